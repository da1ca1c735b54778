package fakeapi

import (
	"cmp"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/runs"
)

func (s *store) applyIssue(member access.Member, input api.IssueInput) error {
	if err := s.checkSites(member, input.SiteID); err != nil {
		return err
	}
	if _, isStored := s.issues[input.ID]; !isStored {
		s.issues[input.ID] = s.buildIssue(member, input)
		s.storeIssuePhotos(member, input.Photos)
	}
	return nil
}

func (s *store) applyComment(member access.Member, input api.CommentInput) error {
	if _, err := s.getIssue(member, input.IssueID); err != nil || s.isApplied[input.ID] {
		return err
	}
	s.isApplied[input.ID] = true
	s.storeIssuePhotos(member, input.Photos)
	return nil
}

func (s *store) applyStatusChange(member access.Member, input api.StatusChangeInput) error {
	issue, err := s.getIssue(member, input.IssueID)
	if err != nil || s.isApplied[input.ID] {
		return err
	}
	row := database.Issue{
		ID: issue.ID, Status: string(issue.Status),
		ReopenedAt: s.reopenTimesByIssue[issue.ID], ResolvedAt: s.resolveTimesByIssue[issue.ID],
	}
	statuses, err := issues.PlanStatusChange(row, member, input, nil)
	if err != nil {
		return err
	}
	if len(statuses) > 0 {
		issue.Status, issue.UpdatedAt = input.Status, input.CreatedAt
		switch input.Status {
		case api.IssueStatusOpen:
			s.reopenTimesByIssue[issue.ID] = &input.CreatedAt
		case api.IssueStatusResolved:
			s.resolveTimesByIssue[issue.ID] = &input.CreatedAt
		}
	}
	s.issues[issue.ID], s.isApplied[input.ID] = issue, true
	s.storeIssuePhotos(member, input.Photos)
	return nil
}

func (s *store) getIssue(member access.Member, issueID uuid.UUID) (api.Issue, error) {
	issue, err := s.issues.getRow(issueID, "issue_not_found")
	if err != nil {
		return issue, err
	}
	return issue, s.checkSites(member, issue.SiteID)
}

func (s *store) buildIssue(reporter access.Member, input api.IssueInput) api.Issue {
	site := s.sites[input.SiteID]
	return api.Issue{
		ID: input.ID, SiteID: site.ID, SiteName: site.Name, SiteTimeZone: site.TimeZone,
		Title: input.Title, Description: input.Description, Severity: input.Severity, Status: api.IssueStatusOpen,
		ReportedBy: reporter.ID, ReporterName: reporter.Name, CreatedAt: input.CreatedAt, UpdatedAt: input.CreatedAt,
	}
}

// storeIssuePhotos keeps the fields that UploadMedia checks.
func (s *store) storeIssuePhotos(member access.Member, inputs []api.PhotoInput) {
	for _, input := range inputs {
		s.photos[input.ID] = database.Photo{ID: input.ID, AuthorID: member.ID, Sha256: input.Sha256}
	}
}

func (s *store) syncNonConformities(push *runs.Push, changes runs.Changes) {
	for _, failure := range changes.Failures {
		issueID := issues.DeriveNonConformityID(push.Input.ID, failure.Step.ID)
		issue, isStored := s.issues[issueID]
		if isStored && failure.AfterCompletion {
			continue
		}
		if !isStored {
			issue = s.buildIssue(s.members[failure.AuthorID], api.IssueInput{
				ID: issueID, SiteID: push.Site.ID, Title: failure.Step.Prompt, CreatedAt: failure.AnsweredAt,
				Severity: *cmp.Or(failure.Step.FailureSeverity, new(api.SeverityMedium)),
			})
		}
		issue.Description, issue.Source = failure.Note, buildIssueSource(push, failure.Step.ID, false)
		s.issues[issueID] = issue
	}
	for _, stepID := range changes.ClearedStepIDs {
		if issue, isStored := s.issues[issues.DeriveNonConformityID(push.Input.ID, stepID)]; isStored {
			issue.Source = buildIssueSource(push, stepID, true)
			s.issues[issue.ID] = issue
		}
	}
}

func buildIssueSource(push *runs.Push, stepID uuid.UUID, isAnswerChanged bool) *api.IssueSource {
	return &api.IssueSource{
		RunID: push.Input.ID, StepID: stepID, TemplateName: push.Version.Content.Name, AnswerChanged: isAnswerChanged,
	}
}
