package runs

import (
	"cmp"
	"slices"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/clock"
)

// checkAccess refuses work that the member could never have been given. Work that they could have
// been given before going offline is accepted, and listFlags marks it.
func (p *Push) checkAccess() error {
	if !slices.Contains(access.FieldRoles, p.Member.Role) {
		return apperror.NewForbiddenError("role_forbidden", "role %s cannot run checklists", p.Member.Role)
	}
	return cmp.Or(p.checkOrganisation(), p.checkSite(), p.checkIdentity(), p.checkPerformer())
}

func (p *Push) checkOrganisation() error {
	err := cmp.Or(p.Member.CheckOrganisation(p.Site.OrgID), p.Member.CheckOrganisation(p.Version.OrgID))
	if p.Assignment != nil {
		err = cmp.Or(err, p.Member.CheckOrganisation(p.Assignment.OrgID))
	}
	if p.StoredRun != nil {
		err = cmp.Or(err, p.Member.CheckOrganisation(p.StoredRun.OrgID))
	}
	return err
}

// checkSite accepts an assignee too, since a demoted admin has no past membership of the site.
func (p *Push) checkSite() error {
	if p.WasSiteMember || p.isAssignee() {
		return nil
	}
	return p.Member.CheckSite(p.Site.OrgID, p.Site.ID)
}

// checkIdentity refuses an input that describes the stored run or assignment differently.
func (p *Push) checkIdentity() error {
	input := p.Input
	isMatch := input.AssignmentID == nil
	if assignment := p.Assignment; assignment != nil {
		isMatch = input.AssignmentID != nil && *input.AssignmentID == assignment.ID &&
			input.SiteID == assignment.SiteID && input.TemplateVersionID == assignment.TemplateVersionID
	}
	if run := p.StoredRun; run != nil {
		isMatch = isMatch && input.SiteID == run.SiteID && input.TemplateVersionID == run.TemplateVersionID
	}
	if !isMatch {
		return apperror.NewConflictError("run_mismatch",
			"assignmentId, siteId or templateVersionId does not match what is stored for id %s", input.ID)
	}
	return nil
}

// checkPerformer lets any member of the site push a shared assignment: its schedule may have named
// them when they went offline.
func (p *Push) checkPerformer() error {
	switch {
	case p.Assignment != nil:
		if p.Assignment.AssigneeID != nil && !p.isAssignee() {
			return apperror.NewForbiddenError("run_forbidden", "assignment %s is another member's", p.Input.ID)
		}
	case p.StoredRun != nil:
		if p.StoredRun.PerformerID != p.Member.ID {
			return apperror.NewForbiddenError("run_forbidden", "unscheduled run %s is another member's", p.Input.ID)
		}
	case p.Member.Role == api.RoleWorker && p.Version.Content.Category == api.CategoryAudit:
		return apperror.NewForbiddenError("role_forbidden", "role %s cannot start an unscheduled audit", p.Member.Role)
	}
	return nil
}

func (p *Push) isAssignee() bool {
	return p.Assignment != nil && p.Assignment.AssigneeID != nil && *p.Assignment.AssigneeID == p.Member.ID
}

// checkWindowOpened refuses work that arrives before the assignment opens. A later retry is
// accepted and flagged, so that the work is not lost.
func (p *Push) checkWindowOpened() error {
	if p.Assignment == nil || p.Assignment.OpensAt == nil {
		return nil
	}
	if opensAt := *p.Assignment.OpensAt; opensAt.Sub(p.Clock.Now) > clock.MaxDeviceSkew {
		return apperror.NewConflictError("assignment_not_open", "assignment %s opens at %s", p.Input.ID, opensAt)
	}
	return nil
}
