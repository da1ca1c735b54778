package security_test

import (
	"net/http"
	"slices"

	"roundmark/server/internal/api"
)

// These repeat the roles of docs/rules.md, so that a change to package access fails a test.
var (
	admins         = []api.Role{api.RoleAdmin}
	managers       = []api.Role{api.RoleManager, api.RoleAdmin}
	oversightRoles = []api.Role{api.RoleManager, api.RoleExecutive, api.RoleAdmin}
	fieldRoles     = []api.Role{api.RoleWorker, api.RoleAuditor, api.RoleManager, api.RoleAdmin}
	allRoles       = []api.Role{api.RoleWorker, api.RoleAuditor, api.RoleManager, api.RoleExecutive, api.RoleAdmin}
	ownSiteRoles   = []api.Role{api.RoleWorker, api.RoleAuditor, api.RoleManager}
)

// The statuses other than 403 that a foreign ID can get.
const (
	// emptyResult is for a filter that matches nothing within the caller's sites.
	emptyResult = http.StatusOK
	// invalidInput is for an ID that does not fit the caller's own record.
	invalidInput = http.StatusBadRequest
)

// allRequests has at least one request for each operation in openapi.yaml.
var allRequests = slices.Concat(
	accountRequests, adminRequests, templateRequests, scheduleRequests, fieldRequests, oversightRequests,
)

var accountRequests = []request{
	{line: "GET /healthz", roles: allRoles, isPublic: true},
	{line: "GET /readyz", roles: allRoles, isPublic: true},
	{line: "POST /auth/code", roles: allRoles, isPublic: true, body: `{"email": "$newUser@example.com"}`},
	{line: "POST /auth/verify", roles: allRoles, isPublic: true, buildBody: buildVerifyBody},
	{line: "POST /auth/refresh", roles: allRoles, isPublic: true, buildBody: buildRefreshBody},
	{line: "POST /auth/sign-out", roles: allRoles, isForAnyUser: true},
	{
		line: "POST /auth/switch", roles: allRoles, body: `{"memberId": "$member"}`, arrange: useCallerAsMember,
	},
	{line: "GET /account", roles: allRoles, isForAnyUser: true},
	{line: "PUT /account/profile", roles: allRoles, body: `{"name": "Ana Silva"}`},
	{
		line: "POST /organisations", roles: allRoles, isForAnyUser: true,
		body: `{"requestId": "$new", "name": "Fernhill Foods", "memberName": "Ana Silva"}`,
	},
	{
		line: "POST /invites/accept", roles: allRoles, body: `{"inviteId": "$invite"}`,
		arrange: inviteCallerToNewOrganisation,
	},
	{line: "GET /organisation", roles: allRoles},
	{line: "GET /push-settings", roles: allRoles},
	{line: "PUT /push-token", roles: allRoles, body: `{"token": "token-$newToken", "platform": "ios"}`},
	{line: "POST /notifications/read", roles: allRoles, body: `{"ids": ["$new"], "all": true}`},
}

var adminRequests = []request{
	{line: "PUT /organisation", roles: admins, body: `{"name": "Fernhill Foods"}`},
	{line: "GET /sites", roles: allRoles},
	{line: "POST /sites", roles: admins, body: siteBody},
	{line: "PUT /sites/$site", roles: admins, body: siteBody},
	{line: "POST /sites/$site/deactivate", roles: admins},
	{line: "POST /sites/$site/reactivate", roles: admins},
	{line: "GET /members?sites=$site", roles: admins},
	{line: "GET /member-options?sites=$site", roles: managers},
	{line: "GET /members/$member", roles: admins},
	{line: "PUT /members/$member", roles: admins, body: memberBody},
	{line: "POST /members/$member/deactivate", roles: admins},
	{line: "POST /members/$member/reactivate", roles: admins},
	{line: "POST /members/$member/sign-out", roles: admins},
	{line: "GET /invites", roles: admins},
	{
		line: "POST /invites", roles: admins,
		body: `{"email": "$newUser@example.com", "name": "Ana Silva", "role": "worker", "siteIds": ["$site"]}`,
	},
	{line: "PUT /invites/$invite", roles: admins, body: memberBody},
	{line: "DELETE /invites/$invite", roles: admins},
	{line: "POST /invites/$invite/resend", roles: admins},
	{line: "GET /imports/sites/sample", roles: admins},
	{line: "POST /imports/sites/preview", roles: admins, body: sitesForm},
	{line: "POST /imports/sites", roles: admins, body: sitesForm},
	{line: "GET /imports/members/sample", roles: admins},
	{line: "POST /imports/members/preview", roles: admins, body: membersForm},
	{line: "POST /imports/members", roles: admins, body: membersForm},
}

var templateRequests = []request{
	{line: "GET /starter-templates", roles: managers},
	{line: "POST /imports/procedure/preview", roles: managers, body: procedureForm},
	{line: "GET /template-versions/$version", roles: allRoles},
	{line: "GET /templates", roles: managers},
	{line: "POST /templates", roles: managers, body: `{"id": "$new", "content": ` + contentJSON + `}`},
	{line: "GET /templates/$template", roles: managers},
	{line: "DELETE /templates/$draftTemplate", roles: managers},
	{line: "PUT /templates/$template/draft", roles: managers, body: `{"revision": 0, "content": ` + contentJSON + `}`},
	{line: "DELETE /templates/$template/draft?revision=1", roles: managers},
	{line: "POST /templates/$draftTemplate/publish", roles: managers, body: `{"revision": 1}`},
	{line: "POST /templates/$template/archive", roles: managers},
	{line: "POST /templates/$template/restore", roles: managers},
	{line: "POST /templates/$template/reissue", roles: managers},
	{line: "GET /templates/$template/training-coverage?sites=$site", roles: managers},
	{line: "GET /templates/$template/training-coverage/$trainingItem?sites=$site", roles: managers},
	{line: "POST /media", roles: managers, body: encodeForm("seal.jpg", photoContent, "id=$new", "purpose=training")},
	{line: "GET /media/$trainingFile", roles: allRoles},
}

var scheduleRequests = []request{
	{
		line: "GET /schedules?sites=$site&templateId=$template", roles: managers,
		otherOrganisationStatuses: map[string]int{"template": emptyResult},
	},
	{
		line: "POST /schedules", roles: managers, body: `{"id": "$new", ` + scheduleFields + `}`,
		otherSiteStatuses: map[string]int{"member": invalidInput},
	},
	{
		line: "POST /schedules/preview", roles: managers, body: scheduleBody,
		otherSiteStatuses: map[string]int{"member": emptyResult},
	},
	{line: "GET /schedules/$schedule", roles: managers},
	{
		line: "PUT /schedules/$schedule?revision=1", roles: managers, body: scheduleBody,
		otherSiteStatuses: map[string]int{"member": invalidInput},
	},
	{line: "PUT /schedules/$schedule/status", roles: managers, body: `{"status": "paused"}`},
	{
		line: "GET /assignments?sites=$site&memberId=$member&scheduleId=$schedule", roles: managers,
		otherSiteStatuses: map[string]int{"member": emptyResult, "schedule": emptyResult},
	},
	{line: "GET /assignments/$assignment", roles: allRoles},
	{
		line: "POST /assignments/$assignment/reassign", roles: managers,
		body:              `{"assigneeId": "$colleague", "reason": "Holiday"}`,
		otherSiteStatuses: map[string]int{"colleague": invalidInput},
	},
	{line: "POST /assignments/$assignment/cancel", roles: managers, body: `{"reason": "Closed"}`},
	{
		line: "POST /assignments/reassign", roles: managers,
		body:              `{"range": ` + rangeJSON + `, "assigneeId": "$colleague"}`,
		otherSiteStatuses: map[string]int{"member": emptyResult, "colleague": emptyResult},
	},
	{
		line: "POST /assignments/cancel", roles: managers, body: `{"range": ` + rangeJSON + `, "reason": "Closed"}`,
		otherSiteStatuses: map[string]int{"member": emptyResult},
	},
}

var fieldRequests = []request{
	{line: "GET /sync/pull", roles: allRoles},
	{line: "POST /sync/missing-records", roles: allRoles, body: `{"ids": ["$new"]}`},
	{line: pushLine, roles: fieldRoles, body: unscheduledRunBody},
	{
		line: pushLine, roles: fieldRoles, body: assignedRunBody, arrange: useCallerAsMember,
		otherSiteStatuses: map[string]int{"site": invalidInput, "assignment": invalidInput},
	},
	{line: pushLine, roles: fieldRoles, body: issueBody},
	{line: pushLine, roles: fieldRoles, body: commentBody},
	{line: pushLine, roles: fieldRoles, body: statusChangeBody, arrange: makeCallerIssueOwner},
	{line: pushLine, roles: allRoles, body: trainingReadBody},
	{
		line: "POST /media", roles: fieldRoles, arrange: useCallerAsMember,
		body: encodeForm("seal.jpg", photoContent, "id=$pendingPhoto", "purpose=photo"),
	},
	{line: "GET /media/$photo", roles: allRoles},
	{line: "GET /runs/$run", roles: allRoles},
	{line: "GET /runs/$run/verification", roles: allRoles},
	{
		line: "POST /runs/$run/corrections", roles: managers,
		body: `{"id": "$new", "stepId": "$step", "value": "fail", "na": false, "reason": "Checked again"}`,
	},
	{line: "GET /issues?sites=$site", roles: allRoles},
	{line: "GET /issues/$issue", roles: allRoles},
	{
		line: "PATCH /issues/$issue", roles: managers,
		body:                      `{"ownerId": "$colleague", "dueDate": "2027-01-18", "severity": "high"}`,
		otherSiteStatuses:         map[string]int{"colleague": invalidInput},
		otherOrganisationStatuses: map[string]int{"colleague": invalidInput},
	},
	{
		line: "POST /issues/$issue/resolve-repeats", roles: managers,
		body:                      `{"comment": "Replaced", "repeatIds": ["$repeatIssue"]}`,
		otherSiteStatuses:         map[string]int{"repeatIssue": invalidInput},
		otherOrganisationStatuses: map[string]int{"repeatIssue": invalidInput},
	},
}

var oversightRequests = []request{
	{
		line: "GET /history?sites=$site&templateId=$template&memberId=$member", roles: allRoles,
		otherSiteStatuses: map[string]int{"member": emptyResult},
	},
	{line: "GET /history?search=seal", roles: allRoles},
	{line: "GET /history?kind=overdue", roles: allRoles},
	{line: "GET /history/templates", roles: allRoles},
	{line: "GET /history/members", roles: allRoles},
	{line: "GET /history/runs/$run/changes", roles: allRoles},
	{line: "GET /history/runs/$assignment/changes", roles: allRoles},
	{line: "GET /history/issues/$issue/changes", roles: allRoles},
	{line: "GET /live-status?sites=$site", roles: oversightRoles},
	{line: "GET /dashboard" + rangeQuery, roles: oversightRoles},
	{line: "GET /dashboard/assignments" + rangeQuery + "&filter=due", roles: oversightRoles},
	{line: "GET /dashboard/runs" + rangeQuery + "&filter=scored", roles: oversightRoles},
	{line: "GET /dashboard/non-conformities" + rangeQuery, roles: oversightRoles},
	{line: "GET /dashboard/failures" + rangeQuery + "&templateId=$template&stepId=$step", roles: oversightRoles},
	{line: "GET /exports/summary" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/compliance-log/checks" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/compliance-log/issues" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/compliance-log/corrections" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/csv/runs" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/csv/answers" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/csv/issues" + exportQuery, roles: oversightRoles},
	{line: "GET /exports/evidence" + exportQuery, roles: oversightRoles},
}
