package fakeapi

import (
	"context"
	"slices"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/database"
	"roundmark/server/internal/datasync"
	"roundmark/server/internal/media"
	"roundmark/server/internal/runs"
	"roundmark/server/internal/templates"
)

// PullWorkingSet returns the caller's collections that changed since the cursor.
func (h *handler) PullWorkingSet(
	ctx context.Context, request api.PullWorkingSetRequestObject,
) (api.PullWorkingSetResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	result, err := h.buildWorkingSet(member).BuildPullResult(request.Params.Since, h.clock.Now())
	return api.PullWorkingSet200JSONResponse(result), err
}

// GetRun returns a run of the caller's organisation.
func (h *handler) GetRun(ctx context.Context, request api.GetRunRequestObject) (api.GetRunResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	run, err := h.runs.getRow(request.ID, "not_found")
	if err != nil {
		return nil, err
	}
	if err := member.CheckSite(run.OrgID, run.SiteID); err != nil {
		return nil, err
	}
	isOmitted := func(photo database.Photo) bool { return !runs.IsReportPhoto(photo) }
	return api.GetRun200JSONResponse{
		Summary:     h.toAPISummary(run),
		Answers:     database.MapRows(table[database.Answer](run.answers).listRows(), h.toAPIAnswer),
		Photos:      database.MapRows(slices.DeleteFunc(h.listRunPhotos(run.ID), isOmitted), media.ToAPIPhoto),
		Corrections: []api.Correction{},
	}, nil
}

// GetTemplateVersion returns a version of the caller's organisation.
func (h *handler) GetTemplateVersion(
	ctx context.Context, request api.GetTemplateVersionRequestObject,
) (api.GetTemplateVersionResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	version, err := h.versions.getRow(request.ID, "not_found")
	if err != nil {
		return nil, err
	}
	if err := member.CheckOrganisation(version.OrgID); err != nil {
		return nil, err
	}
	return api.GetTemplateVersion200JSONResponse(version.TemplateVersion), nil
}

func (s *store) buildWorkingSet(member access.Member) datasync.WorkingSet {
	isAssigned := func(assignment *database.Assignment) bool {
		return assignment != nil && assignment.OrgID == member.OrgID &&
			(assignment.AssigneeID == nil || *assignment.AssigneeID == member.ID)
	}
	memberRuns := s.runs.selectRows(func(run *storedRun) bool {
		return run.PerformerID == member.ID || isAssigned(s.assignments[run.ID])
	})
	versions := s.versions.selectRows(func(version *templates.Version) bool { return version.OrgID == member.OrgID })
	return datasync.WorkingSet{
		Profile:     member.ToProfile(),
		Sites:       []api.Site{toAPISite(s.getOrganisationSite(member.OrgID))},
		Templates:   database.MapRows(versions, toPublishedTemplate),
		Assignments: database.MapRows(s.assignments.selectRows(isAssigned), s.toAPIAssignment),
		Runs:        database.MapRows(memberRuns, s.toAPISummary),
		Issues: s.issues.selectRows(func(issue api.Issue) bool {
			isUnresolved := issue.Status == api.IssueStatusOpen || issue.Status == api.IssueStatusInProgress
			return issue.ReportedBy == member.ID && isUnresolved
		}),
		PreviousFailures: []api.PreviousFailure{},
		TrainingReads:    append([]api.TrainingRead{}, s.trainingReadsByMember[member.ID]...),
		Notifications:    append([]api.Notification{}, s.notificationsByMember[member.ID]...),
	}
}

func toAPISite(site database.Site) api.Site {
	return api.Site{ID: site.ID, Name: site.Name, Code: site.Code, TimeZone: site.TimeZone, Active: site.Active}
}

func toPublishedTemplate(version *templates.Version) api.PublishedTemplate {
	return api.PublishedTemplate{
		ID: version.TemplateID, VersionID: version.ID, Version: version.Version, Name: version.Content.Name,
		Category: version.Content.Category, StepCount: len(version.StepsByID),
	}
}

func (s *store) toAPIAssignment(assignment *database.Assignment) api.Assignment {
	template := toPublishedTemplate(s.versions[assignment.TemplateVersionID])
	return assignments.ToAPIAssignment(*assignment, template.Name, string(template.Category), template.StepCount)
}

func (s *store) toAPISummary(run *storedRun) api.RunSummary {
	site, version := s.sites[run.SiteID], s.versions[run.TemplateVersionID]
	row := database.ListRunSummaryRowsRow{
		Run: run.Run, SiteName: site.Name, SiteTimeZone: site.TimeZone, TemplateName: version.Content.Name,
		StepCount: len(version.StepsByID), PerformerName: s.members[run.PerformerID].Name,
	}
	if assignment, isAssigned := s.assignments[run.ID]; isAssigned {
		row.DueAt = &assignment.DueAt
	}
	if run.report != nil {
		row.Digest, row.GeneratedAt = run.report.Digest, &run.report.GeneratedAt
	}
	return runs.ToAPISummary(row)
}

func (s *store) toAPIAnswer(answer database.Answer) api.Answer {
	authorName := s.members[answer.AuthorID].Name
	return runs.ToAPIAnswer(database.ListAuthoredAnswersRow{Answer: answer, AuthorName: authorName})
}
