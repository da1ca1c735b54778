package organisations_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

func TestUsersEleventhOrganisationIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateMember(t, api.RoleWorker)
	requestOrganisation := func() *api.ProblemDetails {
		input := api.NewOrganisationInput{RequestID: ids.New(), Name: "Fernhill Foods", MemberName: "Ana"}
		response, err := user.CreateOrganisationWithResponse(t.Context(), input)
		require.NoError(t, err)
		return response.ApplicationProblemJSONDefault
	}
	for range 10 {
		require.Nil(t, requestOrganisation())
	}

	problem := requestOrganisation()

	testserver.RequireProblem(t, problem, http.StatusTooManyRequests, "organisation_limit_exceeded")
	require.Equal(t, 10, server.CountRows(t, "organisations WHERE name = 'Fernhill Foods'"))
}

func TestInvitePastOrganisationsWeeklyLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateMember(t, api.RoleAdmin)
	requestInvite := func(email string) *api.ProblemDetails {
		input := api.InviteInput{Email: email, Name: "Ana", Role: api.RoleWorker, SiteIds: []uuid.UUID{}}
		response, err := admin.CreateInviteWithResponse(t.Context(), input)
		require.NoError(t, err)
		return response.ApplicationProblemJSONDefault
	}
	require.Nil(t, requestInvite("first@example.com"))
	server.ExecuteSQL(t, "UPDATE rate_limits SET request_count = 24999")
	require.Nil(t, requestInvite("last@example.com"))

	problem := requestInvite("excess@example.com")

	testserver.RequireProblem(t, problem, http.StatusTooManyRequests, "invite_limit_exceeded")
	require.Equal(t, 2, server.CountRows(t, "queued_emails"))
}
