package runs_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

func TestDatabaseKeepsAnswersWithinTheirOrganisation(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)
	f.worker.SendItems(t, api.PushItem{Run: new(f.buildInput(f.editAnswer(0, "pass")))})
	foreignMember := f.WithNewOrganisation(t).CreateMember(t, api.RoleWorker)
	foreignMemberID := fmt.Sprintf("'%s'", foreignMember.ID)
	buildInsert := func(orgID, runID, authorID string) string {
		return fmt.Sprintf(`INSERT INTO answers SELECT %s, %s, gen_random_uuid(), id, %s, answered_at, received_at,
			na, non_conformity, value, note FROM answers`, orgID, runID, authorID)
	}

	for _, statement := range []string{
		buildInsert("org_id", "gen_random_uuid()", "author_id"),
		buildInsert("org_id", "run_id", foreignMemberID),
		buildInsert("(SELECT org_id FROM members WHERE id = "+foreignMemberID+")", "run_id", foreignMemberID),
		"UPDATE answers SET author_id = " + foreignMemberID,
	} {
		_, err := f.Pool.Exec(t.Context(), statement)

		require.ErrorContains(t, err, "is not in organisation", statement)
	}
}

func TestDatabaseKeepsTheRowsThatAnswersReferTo(t *testing.T) {
	t.Parallel()
	f := newRunFixture(t)

	for _, statement := range []string{
		"DELETE FROM members", "UPDATE members SET id = gen_random_uuid()", "UPDATE runs SET org_id = gen_random_uuid()",
	} {
		_, err := f.Pool.Exec(t.Context(), statement)

		require.ErrorContains(t, err, "is not allowed", statement)
	}
}
