package schedules

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/database"
)

// CheckTemplateAccess refuses a member who lacks access to a site where the template is scheduled.
// The caller checks the template's organisation.
func CheckTemplateAccess(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID,
) error {
	siteIDs, err := queries.ListTemplateScheduleSiteIDs(ctx, templateID)
	if err != nil {
		return fmt.Errorf("list scheduled sites of template %s: %w", templateID, err)
	}
	for _, siteID := range siteIDs {
		if err := member.CheckSite(member.OrgID, siteID); err != nil {
			return err
		}
	}
	return nil
}
