package security_test

import (
	"maps"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

const photoContent = testserver.JPEGPrefix + "pixels"

// The names that a request can write as $name for the ID of a record.
var (
	siteRecordNames = []string{
		"site", "member", "colleague", "schedule", "assignment", "overdueAssignment", "run", "photo",
		"pendingPhoto", "issue", "repeatIssue", "reportedIssue",
	}
	organisationRecordNames = []string{
		"template", "version", "draftTemplate", "trainingFile", "invite",
	}
	allRecordNames = slices.Concat(siteRecordNames, organisationRecordNames)
)

// recordSet is one record of each kind at a site of its own. Each is created on first use.
type recordSet struct {
	server    *testserver.Server
	admin     *testserver.Member
	idsByName map[string]uuid.UUID
	member    *testserver.Member
	version   api.TemplateVersion
}

// newOrganisationRecords returns an empty set in a new organisation.
func newOrganisationRecords(t testing.TB, server *testserver.Server) *recordSet {
	server = server.WithNewOrganisation(t)
	return &recordSet{server: server, admin: server.CreateMember(t, api.RoleAdmin), idsByName: map[string]uuid.UUID{}}
}

// newSibling returns an empty set in the same organisation.
func (r *recordSet) newSibling() *recordSet {
	return &recordSet{server: r.server, admin: r.admin, idsByName: map[string]uuid.UUID{}}
}

// cloneSet returns a set with the records that r has now, and its own IDs for all other names.
func (r *recordSet) cloneSet() *recordSet {
	clone := *r
	clone.idsByName = maps.Clone(r.idsByName)
	return &clone
}

// newSiblingWithSameTemplates returns a set that differs from r only in the records of its site.
func (r *recordSet) newSiblingWithSameTemplates() *recordSet {
	sibling := r.cloneSet()
	sibling.member = nil
	for _, name := range siteRecordNames {
		delete(sibling.idsByName, name)
	}
	return sibling
}

// listIDs returns the IDs of the named records.
func (r *recordSet) listIDs(t testing.TB, names []string) []string {
	var recordIDs []string
	for _, name := range names {
		recordIDs = append(recordIDs, r.getID(t, name).String())
	}
	return recordIDs
}

func (r *recordSet) createAllRecords(t testing.TB) *recordSet {
	r.listIDs(t, allRecordNames)
	return r
}

// expandNames replaces each $name in text with the record's ID.
func (r *recordSet) expandNames(t testing.TB, text string) string {
	return os.Expand(text, func(name string) string { return r.getID(t, name).String() })
}

func (r *recordSet) getID(t testing.TB, name string) uuid.UUID {
	if _, isCreated := r.idsByName[name]; !isCreated {
		r.idsByName[name] = r.createRecord(t, name)
	}
	return r.idsByName[name]
}

// createRecord stores nothing for a name that is not a record's, and returns an unused ID.
func (r *recordSet) createRecord(t testing.TB, name string) uuid.UUID {
	switch name {
	case "site":
		return r.server.CreateSite(t, ids.New().String(), "Europe/London").ID
	case "member":
		return r.getMember(t).ID
	case "colleague":
		return r.createMember(t, api.RoleWorker).ID
	case "schedule":
		input := testserver.BuildScheduleInput(r.getID(t, "template"), r.getID(t, "site"), r.getID(t, "member"))
		return r.admin.CreateTestSchedule(t, input)
	case "assignment":
		return r.createAssignment(t, time.Hour)
	case "overdueAssignment":
		return r.createAssignment(t, -time.Hour)
	case "run":
		return r.createCorrectedRun(t)
	case "photo":
		r.getID(t, "run")
		return r.idsByName["photo"]
	case "pendingPhoto":
		return r.createPendingPhoto(t, r.getMember(t))
	case "issue":
		return r.findIssueID(t, r.getID(t, "run"))
	case "repeatIssue":
		input := r.buildFailingRun(t)
		r.getMember(t).SubmitRun(t, input)
		return r.findIssueID(t, input.ID)
	case "reportedIssue":
		return r.reportIssue(t, r.getMember(t))
	case "template":
		return r.getVersion(t).TemplateID
	case "version":
		return r.getVersion(t).ID
	case "draftTemplate":
		return r.createDraftTemplate(t)
	case "trainingFile":
		fileID := ids.New()
		require.NotNil(t, r.admin.SendFile(t, fileID, api.MediaPurposeTraining, []byte(photoContent)).JSON200)
		return fileID
	case "invite":
		return r.createInvite(t, ids.New().String()+"@example.com")
	default:
		return ids.New()
	}
}

func (r *recordSet) createMember(t testing.TB, role api.Role) *testserver.Member {
	return r.server.CreateMember(t, role, r.getID(t, "site"))
}

func (r *recordSet) getMember(t testing.TB) *testserver.Member {
	if r.member == nil {
		r.member = r.createMember(t, api.RoleWorker)
	}
	return r.member
}

func (r *recordSet) getVersion(t testing.TB) api.TemplateVersion {
	if r.version.ID == uuid.Nil {
		step := testserver.BuildStep(api.StepTypePassfail)
		step.ID = r.getID(t, "step")
		step.Training = []api.TrainingItem{
			{ID: r.getID(t, "trainingItem"), Kind: api.TrainingItemKindText, Body: "Press along the seal"},
		}
		content := testserver.BuildContent(step)
		content.Category = api.CategorySafety
		r.version = r.server.CreateTemplateVersion(t, r.admin, content)
	}
	return r.version
}

func (r *recordSet) createDraftTemplate(t testing.TB) uuid.UUID {
	content := testserver.BuildContent(testserver.BuildStep(api.StepTypePassfail))
	input := api.TemplateInput{ID: ids.New(), Content: content}
	response, err := r.admin.CreateTemplateWithResponse(t.Context(), input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
	return input.ID
}

func (r *recordSet) createInvite(t testing.TB, email string) uuid.UUID {
	input := api.InviteInput{Email: email, Name: "Ana Silva", Role: api.RoleWorker, SiteIds: []uuid.UUID{}}
	response, err := r.admin.CreateInviteWithResponse(t.Context(), input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
	return response.JSON201.ID
}

func (r *recordSet) createAssignment(t testing.TB, dueOffset time.Duration) uuid.UUID {
	dueAt := testserver.StartTime.Add(dueOffset)
	return r.server.CreateAssignment(t, r.getVersion(t), r.getID(t, "site"), new(r.getID(t, "member")), dueAt)
}

// buildSiteText returns text that holds the site's ID, so that a search for IDs also finds leaked text.
func (r *recordSet) buildSiteText(t testing.TB) string {
	return r.expandNames(t, "Seal is torn at $site")
}

func (r *recordSet) buildFailingRun(t testing.TB) api.RunInput {
	input := testserver.BuildRunInput(r.getVersion(t), r.getID(t, "site"), testserver.StartTime, "fail")
	input.Answers[0].Note = r.buildSiteText(t)
	return input
}

func (r *recordSet) createCorrectedRun(t testing.TB) uuid.UUID {
	input, stepID := testserver.WithAssignment(r.buildFailingRun(t), r.createAssignment(t, 0)), r.getID(t, "step")
	photo := testserver.BuildPhotoRecord(&stepID, []byte(photoContent), testserver.StartTime)
	input.Photos, r.idsByName["photo"] = []api.PhotoInput{photo}, photo.ID
	r.getMember(t).SubmitRun(t, input)
	r.getMember(t).UploadPhoto(t, photo.ID, []byte(photoContent))

	correction := api.CorrectionInput{ID: ids.New(), StepID: stepID, Value: "pass", Reason: r.buildSiteText(t)}
	response, err := r.admin.CreateCorrectionWithResponse(t.Context(), input.ID, correction)
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
	return input.ID
}

func (r *recordSet) findIssueID(t testing.TB, runID uuid.UUID) uuid.UUID {
	var issueID uuid.UUID
	row := r.server.Pool.QueryRow(t.Context(), "SELECT id FROM issues WHERE source_run_id = $1", runID)
	require.NoError(t, row.Scan(&issueID))
	return issueID
}

func (r *recordSet) reportIssue(t testing.TB, author *testserver.Member, photos ...api.PhotoInput) uuid.UUID {
	input := api.IssueInput{
		ID: ids.New(), SiteID: r.getID(t, "site"), Title: r.buildSiteText(t), Severity: api.SeverityHigh,
		CreatedAt: testserver.StartTime, Photos: append([]api.PhotoInput{}, photos...),
	}
	testserver.RequireApplied(t, author.SendItems(t, api.PushItem{Issue: &input})...)
	return input.ID
}

// createPendingPhoto stores the record of a photo that author has yet to upload.
func (r *recordSet) createPendingPhoto(t testing.TB, author *testserver.Member) uuid.UUID {
	photo := testserver.BuildPhotoRecord(nil, []byte(photoContent), testserver.StartTime)
	r.reportIssue(t, author, photo)
	return photo.ID
}
