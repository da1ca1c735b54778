package dashboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/access"
	"roundmark/server/internal/database"
)

// scope is the sites and dates that one request covers.
type scope struct {
	pool    *pgxpool.Pool
	member  access.Member
	siteIDs []uuid.UUID
	// allSites lets a query skip testing each row against siteIDs.
	allSites bool
	dates    dateRange
	now      time.Time
}

// reader reads the records of a scope from one snapshot.
type reader struct {
	scope
	queries *database.Queries
}

// resolveScope authorises and validates the parameters that all dashboard operations share.
func (h Handler) resolveScope(ctx context.Context, from, to types.Date, requestedSiteIDs []uuid.UUID) (scope, error) {
	member, err := access.RequireMember(ctx, access.OversightRoles)
	if err != nil {
		return scope{}, err
	}
	dates := dateRange{from: from.Time, to: to.Time}
	if err := validateDateRange(dates); err != nil {
		return scope{}, err
	}
	siteIDs, err := member.ResolveSiteFilter(ctx, database.New(h.Pool), requestedSiteIDs)
	return scope{
		pool: h.Pool, member: member, dates: dates, now: h.Clock.Now(),
		siteIDs: siteIDs, allSites: member.HasAllSites() && len(requestedSiteIDs) == 0,
	}, err
}

func (s scope) readSnapshot(ctx context.Context, read func(reader) error) error {
	return database.ReadSnapshot(ctx, s.pool, func(queries *database.Queries) error {
		if err := queries.UseCustomPlans(ctx); err != nil {
			return fmt.Errorf("use custom plans: %w", err)
		}
		return read(reader{scope: s, queries: queries})
	})
}

// readPage returns the page that read takes from a new snapshot of s.
func readPage[Page any](ctx context.Context, s scope, read func(reader) (Page, error)) (Page, error) {
	var page Page
	err := s.readSnapshot(ctx, func(r reader) (err error) {
		page, err = read(r)
		return err
	})
	return page, err
}
