package exports

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/organisations"
)

var fileNameSeparatorPattern = regexp.MustCompile(`[^a-z0-9]+`)

// filter is the authorised scope of one export.
type filter struct {
	member access.Member
	// sites is ordered by name.
	sites   []api.Site
	siteIDs []uuid.UUID
	// templateIDs is nil for all templates.
	templateIDs []uuid.UUID
	from, to    time.Time
}

// authoriseFilter checks the caller's role and their access to each site and template in params.
func (h Handler) authoriseFilter(ctx context.Context, params api.GetExportSummaryParams) (filter, error) {
	member, err := access.RequireMember(ctx, access.OversightRoles)
	if err != nil {
		return filter{}, err
	}
	if params.To.Before(params.From.Time) {
		return filter{}, apperror.NewFieldError("to", "date_range_invalid",
			"to %s is before from %s", params.To, params.From)
	}
	result := filter{member: member, from: params.From.Time, to: params.To.Time}
	queries := database.New(h.Pool)
	if len(params.Templates) > 0 {
		if err := checkTemplates(ctx, queries, member, params.Templates); err != nil {
			return filter{}, err
		}
		result.templateIDs = params.Templates
	}
	if result.sites, err = listSites(ctx, queries, member, params.Sites); err != nil {
		return filter{}, err
	}
	result.siteIDs = database.MapRows(result.sites, func(site api.Site) uuid.UUID { return site.ID })
	return result, nil
}

// listSites returns the sites named by requestedIDs, or all of the member's if there is none.
func listSites(
	ctx context.Context, queries *database.Queries, member access.Member, requestedIDs []uuid.UUID,
) ([]api.Site, error) {
	sites, err := organisations.ListMemberSites(ctx, queries, member)
	if err != nil || len(requestedIDs) == 0 {
		return sites, err
	}
	if _, err := member.LoadSites(ctx, queries, requestedIDs); err != nil {
		return nil, err
	}
	return slices.DeleteFunc(sites, func(site api.Site) bool { return !slices.Contains(requestedIDs, site.ID) }), nil
}

func checkTemplates(
	ctx context.Context, queries *database.Queries, member access.Member, templateIDs []uuid.UUID,
) error {
	templates, err := queries.ListExportTemplateOwners(ctx, templateIDs)
	if err != nil {
		return fmt.Errorf("list %d templates: %w", len(templateIDs), err)
	}
	foundIDs := make(map[uuid.UUID]bool, len(templates))
	for _, template := range templates {
		if err := member.CheckOrganisation(template.OrgID); err != nil {
			return err
		}
		foundIDs[template.ID] = true
	}
	for _, templateID := range templateIDs {
		if !foundIDs[templateID] {
			return apperror.NewNotFoundError("template_not_found", "template %s does not exist", templateID)
		}
	}
	return nil
}

// buildFileName returns an ASCII name such as runs-harbour-street-2027-01-01-to-2027-01-31.csv.
func (f filter) buildFileName(title, extension string) string {
	scope := f.member.OrganisationName
	if len(f.sites) == 1 {
		scope = f.sites[0].Name
	}
	name := fmt.Sprintf("%s %.60s %s to %s", title, scope, f.from.Format(time.DateOnly), f.to.Format(time.DateOnly))
	return fileNameSeparatorPattern.ReplaceAllString(strings.ToLower(name), "-") + extension
}
