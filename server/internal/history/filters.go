package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// maxZoneOffset is the largest distance between UTC and any time zone.
const maxZoneOffset = 14 * time.Hour

const localDateExpression = "(occurred_at AT TIME ZONE time_zone)::date"

// CheckTemplateFilter refuses an unknown template, or one of another organisation.
func CheckTemplateFilter(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID,
) error {
	template, err := queries.GetTemplateByID(ctx, templateID)
	if err != nil {
		return fmt.Errorf("get template %s: %w", templateID, err)
	}
	return member.CheckOrganisation(template.OrgID)
}

func checkFilters(
	ctx context.Context, queries *database.Queries, member access.Member, params api.ListHistoryParams,
) error {
	if params.From != nil && params.To != nil && params.From.After(params.To.Time) {
		return apperror.NewValidationError("date_range_invalid", "from %s is after to %s", params.From, params.To)
	}
	if params.TemplateID != nil {
		if err := CheckTemplateFilter(ctx, queries, member, *params.TemplateID); err != nil {
			return err
		}
	}
	if params.MemberID == nil {
		return nil
	}
	filterMember, err := queries.GetMember(ctx, *params.MemberID)
	if err != nil {
		return fmt.Errorf("get member %s: %w", params.MemberID, err)
	}
	return member.CheckOrganisation(filterMember.OrgID)
}

// buildFilterQuery applies every parameter except the search text and the cursor.
func buildFilterQuery(orgID uuid.UUID, siteIDs []uuid.UUID, params api.ListHistoryParams, now time.Time) recordQuery {
	query := selectKind(params.Kind, now).withCondition("org_id = %s AND site_id = ANY(%s)", orgID, siteIDs)
	if params.TemplateID != nil {
		query = query.withCondition("template_id = %s", params.TemplateID)
	}
	if params.MemberID != nil {
		query = query.withCondition("member_id = %[1]s OR owner_id = %[1]s", params.MemberID)
		query.materialised = true
	}
	// A site's zone matters only within maxZoneOffset of the date's boundary in UTC.
	if params.From != nil {
		start := params.From.Time
		query = query.withCondition("occurred_at >= %s AND (occurred_at >= %s OR "+localDateExpression+" >= %s)",
			start.Add(-maxZoneOffset), start.Add(maxZoneOffset), start)
	}
	if params.To != nil {
		end := params.To.AddDate(0, 0, 1)
		query = query.withCondition("occurred_at < %s AND (occurred_at < %s OR "+localDateExpression+" < %s)",
			end.Add(maxZoneOffset), end.Add(-maxZoneOffset), end)
	}
	return query
}

func selectKind(kind *api.HistoryKind, now time.Time) recordQuery {
	switch {
	case kind == nil:
		return recordQuery{relation: "history_records"}
	case *kind == api.HistoryKindOverdue:
		return recordQuery{relation: "incomplete_history_records"}.withCondition("occurred_at < %s", now)
	default:
		return recordQuery{relation: "history_records"}.withCondition("kind = %s", string(*kind))
	}
}
