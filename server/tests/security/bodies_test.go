package security_test

import (
	"crypto/sha256"
	"fmt"
	"testing"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

const (
	pushLine = "POST /sync/push"
	nowJSON  = `"2027-01-11T08:00:00Z"`

	rangeQuery  = "?from=2027-01-04&to=2027-01-18&sites=$site"
	exportQuery = rangeQuery + "&templates=$template"

	rangeJSON      = `{"memberId": "$member", "siteId": "$site", "from": "2027-01-11", "to": "2027-01-18"}`
	memberBody     = `{"name": "Ana Silva", "role": "auditor", "siteIds": ["$site"]}`
	siteBody       = `{"name": "Harbour Street", "code": "$newCode", "timeZone": "Europe/Lisbon"}`
	scheduleBody   = `{` + scheduleFields + `}`
	scheduleFields = `"templateId": "$template", "siteIds": ["$site"], "assigneeIds": ["$member"], "shared": false,
		"recurrence": "weekly", "weekdays": [1], "dueTimes": ["09:00"], "startDate": "2027-01-11",
		"endDate": "2027-02-11", "windowBeforeMinutes": 60, "windowAfterMinutes": 60`
	contentJSON = `{"name": "Opening checks", "category": "audit", "passMarkTenths": 800, "sections": [
		{"id": "$newSection", "title": "Chillers", "steps": [
			{"id": "$newStep", "prompt": "Temperature", "type": "number", "required": true, "weight": 1, "min": 0,
				"max": 5, "unit": "C", "training": [{"id": "$newItem", "kind": "text", "body": "Use the probe"}]}]}]}`
)

var (
	photoFields = fmt.Sprintf(`"id": "$newPhoto", "source": "camera", "width": 1600, "height": 1200,
		"byteSize": %d, "sha256": "%x", "takenAt": %s`, len(photoContent), sha256.Sum256([]byte(photoContent)), nowJSON)
	actionFields = `"id": "$new", "createdAt": ` + nowJSON + `, "photos": [{` + photoFields + `}]`
	runFields    = `"siteId": "$site", "templateVersionId": "$version", "startedAt": ` + nowJSON + `,
		"answers": [{"id": "$newAnswer", "stepId": "$step", "value": "fail", "na": false, "note": "Torn",
			"answeredAt": ` + nowJSON + `}],
		"photos": [{"stepId": "$step", ` + photoFields + `}],
		"submission": {"id": "$newSubmission", "completedAt": ` + nowJSON + `}`

	unscheduledRunBody = buildPushBody("run", `"id": "$new", `+runFields)
	assignedRunBody    = buildPushBody("run", `"id": "$assignment", "assignmentId": "$assignment", `+runFields)
	issueBody          = buildPushBody("issue",
		`"siteId": "$site", "title": "Leak", "description": "Under the sink", "severity": "high", `+actionFields)
	commentBody      = buildPushBody("comment", `"issueId": "$issue", "text": "Ordered", `+actionFields)
	statusChangeBody = buildPushBody("statusChange",
		`"issueId": "$issue", "status": "resolved", "comment": "Replaced", `+actionFields)
	trainingReadBody = buildPushBody("trainingRead",
		`"templateId": "$template", "trainingItemId": "$trainingItem", "readAt": `+nowJSON)

	procedureForm = encodeForm("opening.txt", "1. Check the door seals\n2. Record the temperature\n")
	sitesForm     = encodeForm("sites.csv", "Code,Name,Time zone\n$newCode,Harbour Street,Europe/London\n")
	membersForm   = encodeForm("members.csv", "Email,Name,Role\n$newUser@example.com,Ana Silva,Executive\n")
)

func buildPushBody(kind, fields string) string {
	return fmt.Sprintf(`{"deviceTime": %s, "clockOffsetMs": 0, "items": [{%q: {%s}}]}`, nowJSON, kind, fields)
}

func buildVerifyBody(t testing.TB, records *recordSet) string {
	email := ids.New().String() + "@example.com"
	return fmt.Sprintf(`{"email": %q, "code": %q}`, email, records.server.RequestSignInCode(t, email))
}

func buildRefreshBody(t testing.TB, records *recordSet) string {
	return fmt.Sprintf(`{"refreshToken": %q}`, records.getMember(t).Session.RefreshToken)
}

// useCallerAsMember makes the caller the assignee and author of the records, if their role can be.
func useCallerAsMember(_ testing.TB, records *recordSet, caller *testserver.Member) {
	records.idsByName["member"] = caller.ID
	if caller.Role != string(api.RoleExecutive) {
		records.member = caller
	}
}

func makeCallerIssueOwner(t testing.TB, records *recordSet, caller *testserver.Member) {
	records.server.ExecuteSQL(t, "UPDATE issues SET owner_id = $1 WHERE id = $2", caller.ID, records.getID(t, "issue"))
}

func inviteCallerToNewOrganisation(t testing.TB, records *recordSet, caller *testserver.Member) {
	records.idsByName["invite"] = newOrganisationRecords(t, records.server).createInvite(t, caller.Session.Email)
}
