package verification_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/media"
	"roundmark/server/internal/verification"
)

// fixture is a site with one completed run, which has a photo, a non-conformity and a correction.
// Its chain is: 1 run created, 2 and 3 answers, 4 photo, 5 issue, 6 run completed, 7 photo uploaded,
// 8 comment, 9 correction.
type fixture struct {
	*testserver.Server
	manager *testserver.Member
	version api.TemplateVersion
	run     api.RunInput
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Server: testserver.New(t)}
	// A real clock has nanoseconds, which PostgreSQL does not store.
	f.Clock.AdvanceTime(123456789 * time.Nanosecond)
	f.manager = f.CreateMember(t, api.RoleManager)
	step := testserver.BuildStep(api.StepTypePassfail)
	f.version = f.CreateTemplateVersion(t, f.manager,
		testserver.BuildContent(step, testserver.BuildStep(api.StepTypeText)))

	content := testserver.BuildFile(testserver.JPEGPrefix, 500)
	f.run = f.buildRun("fail", "Line one\r\n\"Größe\" <5>")
	f.run.Answers[0].Note = "Seal is split"
	f.run.Photos = []api.PhotoInput{testserver.BuildPhotoRecord(&step.ID, content, f.Clock.Now())}
	f.manager.SubmitRun(t, f.run)
	f.manager.UploadPhoto(t, f.run.Photos[0].ID, content)

	issues, err := f.Queries.ListIssuesOfRun(t.Context(), f.run.ID)
	require.NoError(t, err)
	testserver.RequireApplied(t, f.manager.SendItems(t, api.PushItem{Comment: &api.CommentInput{
		ID: ids.New(), IssueID: issues[0].ID, Text: "Part ordered", CreatedAt: f.Clock.Now(), Photos: []api.PhotoInput{},
	}})...)
	f.correctText(t, "Corrected text")
	return f
}

func (f *fixture) buildRun(values ...string) api.RunInput {
	return testserver.BuildRunInput(f.version, f.Site.ID, f.Clock.Now(), values...)
}

// issueAssignment stores a shared assignment with its log entry, as a schedule does.
func (f *fixture) issueAssignment(t *testing.T, dueAt time.Time) uuid.UUID {
	t.Helper()
	draft := assignments.Draft{
		ID: ids.New(), TemplateID: f.version.TemplateID, TemplateVersionID: f.version.ID, SiteID: f.Site.ID,
		DueAt: dueAt, DueDate: dueAt,
	}
	f.runTransaction(t, func(tx *auditlog.Transaction) error {
		_, err := assignments.ApplyChanges(t.Context(), tx, assignments.ChangeSet{Additions: []assignments.Draft{draft}})
		return err
	})
	return draft.ID
}

func (f *fixture) correctText(t *testing.T, value string) {
	t.Helper()
	response, err := f.manager.CreateCorrectionWithResponse(t.Context(), f.run.ID,
		api.CorrectionInput{ID: ids.New(), StepID: f.run.Answers[1].StepID, Value: value, Reason: "Typing error"})
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
}

// executeAsOwner runs statement with the triggers that protect the records disabled.
func (f *fixture) executeAsOwner(t *testing.T, statement string, args ...any) {
	t.Helper()
	for _, table := range []string{"audit_log", "runs", "answers", "reports", "corrections", "issues", "comments"} {
		f.ExecuteSQL(t, "ALTER TABLE "+table+" DISABLE TRIGGER USER")
	}
	f.ExecuteSQL(t, statement, args...)
}

// rehashChain gives the entries up to lastSequence the hashes that their current content has.
func (f *fixture) rehashChain(t *testing.T, lastSequence int64) {
	t.Helper()
	var hash []byte
	require.NoError(t, auditlog.ReadChain(t.Context(), f.Queries, f.Site.ID, func(entry database.AuditLog) error {
		if entry.Sequence <= lastSequence {
			hash = auditlog.CalculateHash(hash, entry)
			f.ExecuteSQL(t, "UPDATE audit_log SET hash = $1 WHERE sequence = $2", hash, entry.Sequence)
			f.ExecuteSQL(t, "UPDATE audit_chains SET last_hash = $1 WHERE last_sequence = $2", hash, entry.Sequence)
		}
		return nil
	}))
}

func (f *fixture) getPhotoKey(t *testing.T) string {
	t.Helper()
	photo, err := f.Queries.GetPhotoRecord(t.Context(), f.run.Photos[0].ID)
	require.NoError(t, err)
	return media.GetPhotoKey(photo)
}

func (f *fixture) getHead(t *testing.T) auditlog.Head {
	t.Helper()
	head, err := auditlog.GetHead(t.Context(), f.Queries, f.Site.ID)
	require.NoError(t, err)
	return head
}

func (f *fixture) verifyDatabase(t *testing.T, earlierHeads ...auditlog.Head) (verification.Result, error) {
	return verification.VerifyDatabase(t.Context(), f.Pool, f.MediaBucket, earlierHeads)
}

func (f *fixture) formatAnswerName() string {
	return fmt.Sprintf("answer to step %s of run %s", f.run.Answers[0].StepID, f.run.ID)
}

// requireMismatch fails the test unless err is a mismatch whose message matches expectedPattern.
func requireMismatch(t *testing.T, err error, expectedPattern string) {
	t.Helper()
	mismatch, isMismatch := errors.AsType[*verification.MismatchError](err)
	require.True(t, isMismatch, "expected a mismatch; got %v", err)
	require.Regexp(t, "^"+expectedPattern, mismatch.Error())
}

func (f *fixture) appendEntries(t *testing.T, entries ...auditlog.Entry) {
	t.Helper()
	f.runTransaction(t, func(tx *auditlog.Transaction) error {
		for _, entry := range entries {
			tx.RecordChange(entry)
		}
		return nil
	})
}

func (f *fixture) runTransaction(t *testing.T, work func(*auditlog.Transaction) error) {
	t.Helper()
	actor := auditlog.Actor{OrgID: f.Organisation.ID}
	require.NoError(t, auditlog.RunTransaction(t.Context(), f.Pool, actor, f.Clock.Now(), work))
}
