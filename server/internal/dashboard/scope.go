package dashboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/access"
	"roundmark/server/internal/database"
)

// scope is the sites and dates that one request covers, and the snapshot that it reads.
type scope struct {
	queries *database.Queries
	member  access.Member
	siteIDs []uuid.UUID
	dates   dateRange
	now     time.Time
}

// readScope authorises and validates the parameters that all dashboard operations share, then
// calls read in one snapshot, so that the figures of a response agree with each other.
func readScope[Result any](
	ctx context.Context, h Handler, from, to types.Date, requestedSiteIDs []uuid.UUID,
	read func(scope) (Result, error),
) (Result, error) {
	var result Result
	member, err := access.RequireMember(ctx, access.OversightRoles)
	if err != nil {
		return result, err
	}
	dates := dateRange{from: from.Time, to: to.Time}
	if err := validateDateRange(dates); err != nil {
		return result, err
	}
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		siteIDs, err := member.ResolveSiteFilter(ctx, queries, requestedSiteIDs)
		if err != nil {
			return err
		}
		if err := queries.UseCustomPlans(ctx); err != nil {
			return fmt.Errorf("use custom plans: %w", err)
		}
		result, err = read(scope{queries: queries, member: member, siteIDs: siteIDs, dates: dates, now: h.Clock.Now()})
		return err
	})
	return result, err
}
