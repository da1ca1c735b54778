package verification_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/verification"
)

const removeLastEntryAndResetHead = `
	DELETE FROM audit_log WHERE sequence = 9;
	UPDATE audit_chains SET last_sequence = 8, last_hash = (SELECT hash FROM audit_log WHERE sequence = 8);`

const addAssignmentToUnscheduledRun = `
	INSERT INTO assignments (id, org_id, template_id, template_version_id, site_id, due_at, due_date, created_at)
	SELECT id, org_id, template_id, template_version_id, site_id, completed_at, local_date, started_at FROM runs;
	UPDATE runs SET assignment_id = id;`

func TestUnalteredDatabaseVerifies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	result, err := f.verifyDatabase(t)

	require.NoError(t, err)
	require.Equal(t, verification.Result{
		Heads: []auditlog.Head{f.getHead(t)}, EntryCount: 9, RunCount: 1, IssueCount: 1, PhotoCount: 1,
	}, result)
}

func TestAlteredAnswerIsNamed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.executeAsOwner(t, "UPDATE answers SET value = 'pass' WHERE value = 'fail'")

	_, err := f.verifyDatabase(t)

	requireMismatch(t, err, f.formatAnswerName()+`: value is "pass", but the log has "fail"`)
}

func TestChangeByDatabaseOwnerIsDetected(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct{ statement, expectedPattern string }{
		"altered score":       {"UPDATE runs SET score_tenths = 1000", `run \S+: scoreTenths is "1000"`},
		"altered answer time": {"UPDATE answers SET answered_at = '2027-01-01'", `run \S+, recalculated: digest`},
		"backdated run":       {"UPDATE runs SET completed_at = '2027-01-01'", `run \S+: completedAt`},
		"altered issue":       {"UPDATE issues SET status = 'verified'", `issue \S+: status`},
		"altered comment":     {"UPDATE comments SET text = 'Fixed'", `comment \S+ of issue \S+: text`},
		"altered photo hash":  {"UPDATE photos SET sha256 = repeat('0', 64)", `photo \S+ of run \S+: sha256`},
		"hidden photo":        {"UPDATE photos SET uploaded_at = NULL", `photo \S+ of run \S+: hasFile`},
		"removed answer":      {"DELETE FROM answers WHERE value = 'fail'", `answer to step .* record is missing`},
		"removed issue":       {"DELETE FROM comments; DELETE FROM issues", `issue .* record is missing`},
		"edited entry":        {"UPDATE audit_log SET diff = replace(diff, 'fail', 'pass')", `log entry 2 .*: hash`},
		"edited last entry":   {"UPDATE audit_log SET actor_id = NULL WHERE sequence = 9", `log entry 9 .*: hash`},
		"removed entry":       {"DELETE FROM audit_log WHERE sequence = 5", `log entry 5 .*: is missing`},
		"removed last entry":  {"DELETE FROM audit_log WHERE sequence = 9", `log entry 9 .*: is missing`},
		"removed head":        {"DELETE FROM audit_chains", `log entry 1 .*: follows the stored chain head`},
		"removed chain":       {"DELETE FROM audit_log; DELETE FROM audit_chains", `run \S+: is not in the log`},

		"removed last entry with reset head": {removeLastEntryAndResetHead, `correction .*: is not in the log`},
		"due time added to unscheduled run":  {addAssignmentToUnscheduledRun, `run \S+: dueAt is .*, but the log has ""`},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.executeAsOwner(t, test.statement)

			_, err := f.verifyDatabase(t)

			requireMismatch(t, err, test.expectedPattern)
		})
	}
}

func TestReplacedPhotoFileIsDetected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replacement := testserver.BuildFile(testserver.JPEGPrefix, 500)
	require.NoError(t, f.MediaBucket.WriteAll(t.Context(), f.getPhotoKey(t), replacement, nil))

	_, err := f.verifyDatabase(t)

	requireMismatch(t, err, "photo "+f.run.Photos[0].ID.String()+` of run \S+: file has SHA-256`)
}

func TestRemovedPhotoFileIsDetected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.MediaBucket.Delete(t.Context(), f.getPhotoKey(t)))

	_, err := f.verifyDatabase(t)

	requireMismatch(t, err, `photo .*: file is missing`)
}

func TestMovedDueTimeIsDetected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assignmentID := f.issueAssignment(t, f.Clock.Now().Add(-time.Hour))
	f.manager.SubmitRun(t, testserver.WithAssignment(f.buildRun("pass", "Late"), assignmentID))
	_, err := f.verifyDatabase(t)
	require.NoError(t, err)
	f.ExecuteSQL(t, "UPDATE assignments SET due_at = completed_at")

	_, err = f.verifyDatabase(t)

	requireMismatch(t, err, "run "+assignmentID.String()+": dueAt")
}

func TestConsistentRewriteIsDetectedOnlyByEarlierHead(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"edited record":  "UPDATE comments SET text = 'x'; UPDATE audit_log SET diff = replace(diff, 'Part ordered', 'x')",
		"removed record": removeLastEntryAndResetHead + "DELETE FROM corrections",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			earlierHead := f.getHead(t)
			f.executeAsOwner(t, statement)
			f.rehashChain(t, earlierHead.Sequence)

			_, errWithoutHead := f.verifyDatabase(t)
			_, errWithHead := f.verifyDatabase(t, earlierHead)

			require.NoError(t, errWithoutHead)
			requireMismatch(t, errWithHead, "log entry 9 ")
		})
	}
}

func TestEarlierHeadStaysInGrownChain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierHead := f.getHead(t)
	f.correctText(t, "Corrected again")

	_, err := f.verifyDatabase(t, earlierHead)

	require.NoError(t, err)
}

func TestEarlierHeadOfUnknownChainIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	head := f.getHead(t)
	head.ChainID = ids.New()

	_, err := f.verifyDatabase(t, head)

	requireMismatch(t, err, "chain "+head.ChainID.String()+": is missing")
}

func TestConflictsAndLateWorkVerify(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.CreateMember(t, api.RoleWorker), f.CreateMember(t, api.RoleWorker)
	assignmentID := f.issueAssignment(t, f.Clock.Now())
	content := testserver.BuildFile(testserver.JPEGPrefix, 500)
	buildPush := func(values ...string) api.RunInput {
		f.Clock.AdvanceTime(time.Minute)
		run := testserver.WithAssignment(f.buildRun(values...), assignmentID)
		run.Photos = []api.PhotoInput{testserver.BuildPhotoRecord(&run.Answers[0].StepID, content, f.Clock.Now())}
		return run
	}
	superseded, failing, submitted := buildPush("pass", "Old"), buildPush("fail", "New"), buildPush("", "Newest")
	failing.Answers[0].Note, submitted.Answers[0].Na = "Split", true

	first.PushRun(t, failing)
	first.UploadPhoto(t, failing.Photos[0].ID, content)
	failing.Photos[0].DeletedAt = new(f.Clock.Now())
	first.PushRun(t, failing)
	f.SetMemberSites(t, second.ID)
	second.PushRun(t, superseded)
	first.SubmitRun(t, submitted)
	late := buildPush("fail", "Late")
	second.PushRun(t, testserver.WithSubmission(late, f.Clock.Now()))
	second.UploadPhoto(t, late.Photos[0].ID, content)
	first.PushRun(t, f.buildRun("pass"))

	_, databaseErr := f.verifyDatabase(t)
	_, archiveErr := verifyArchive(t, f.manager.FetchEvidence(t))
	require.NoError(t, databaseErr)
	require.NoError(t, archiveErr)
}

func TestIssueWorkflowVerifies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := testserver.BuildFile(testserver.JPEGPrefix, 500)
	buildPhotos := func() []api.PhotoInput {
		return []api.PhotoInput{testserver.BuildPhotoRecord(nil, content, f.Clock.Now())}
	}
	issue := api.IssueInput{
		ID: ids.New(), SiteID: f.Site.ID, Title: "Leak", Severity: api.SeverityHigh,
		CreatedAt: f.Clock.Now().Add(-time.Hour), Photos: buildPhotos(),
	}

	testserver.RequireApplied(t, f.manager.SendItems(t, api.PushItem{Issue: &issue})...)
	f.manager.UploadPhoto(t, issue.Photos[0].ID, content)
	for _, status := range []api.IssueStatus{"resolved", "open", "resolved", "verified"} {
		f.Clock.AdvanceTime(time.Minute)
		testserver.RequireApplied(t, f.manager.SendItems(t, api.PushItem{StatusChange: &api.StatusChangeInput{
			ID: ids.New(), IssueID: issue.ID, Status: status, Comment: "Checked",
			CreatedAt: f.Clock.Now().Add(-time.Second), Photos: buildPhotos(),
		}})...)
	}

	result, err := f.verifyDatabase(t)
	require.NoError(t, err)
	require.Equal(t, 2, result.IssueCount)
}

func TestChainsStayIntactUnderConcurrentWriters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	siteIDs := []uuid.UUID{f.Site.ID, f.CreateSite(t, "Site B", "Europe/Berlin").ID}
	admin := f.CreateMember(t, api.RoleAdmin)
	buildEntry := func(siteID uuid.UUID) auditlog.Entry {
		return auditlog.Entry{SiteID: siteID, Entity: auditlog.EntitySite, EntityID: siteID, Action: auditlog.ActionUpdated}
	}

	var group sync.WaitGroup
	for writerIndex := range 8 {
		ownSiteID, otherSiteID := siteIDs[writerIndex%2], siteIDs[(writerIndex+1)%2]
		group.Go(func() {
			for range 5 {
				admin.SubmitRun(t, testserver.BuildRunInput(f.version, ownSiteID, f.Clock.Now(), "pass", "Fine"))
				f.appendEntries(t, buildEntry(ownSiteID), buildEntry(otherSiteID))
			}
		})
	}
	group.Wait()

	result, err := f.verifyDatabase(t)
	require.NoError(t, err)
	require.Equal(t, 41, result.RunCount)
}
