package dashboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/paging"
	"roundmark/server/internal/timezone"
)

// unlimitedAgeDays exceeds the age of any issue and still gives a valid date.
const unlimitedAgeDays = 1_000_000

// ageBucket holds inclusive bounds.
type ageBucket struct {
	name             api.AgeBucket
	minDays, maxDays int
}

var ageBuckets = []ageBucket{
	{name: api.AgeBucketDays0To2, minDays: 0, maxDays: 2},
	{name: api.AgeBucketDays3To7, minDays: 3, maxDays: 7},
	{name: api.AgeBucketDays8To30, minDays: 8, maxDays: 30},
	{name: api.AgeBucketDaysOver30, minDays: 31, maxDays: unlimitedAgeDays},
}

// ListDashboardNonConformities returns the open non-conformities of one age bucket, or of all.
func (h Handler) ListDashboardNonConformities(
	ctx context.Context, request api.ListDashboardNonConformitiesRequestObject,
) (api.ListDashboardNonConformitiesResponseObject, error) {
	params := request.Params
	requestScope, err := h.resolveScope(ctx, params.From, params.To, params.Sites)
	if err != nil {
		return nil, err
	}
	page, err := readPage(ctx, requestScope, func(r reader) (api.NonConformityPage, error) {
		return r.listNonConformities(ctx, params)
	})
	return api.ListDashboardNonConformities200JSONResponse(page), err
}

func (r reader) countNonConformitiesByAge(ctx context.Context) ([]api.AgeBucketCount, error) {
	siteIDs, currentDates, err := r.loadCurrentDates(ctx)
	if err != nil {
		return nil, err
	}
	rows, err := r.queries.CountDashboardNonConformitiesByAge(ctx, database.CountDashboardNonConformitiesByAgeParams{
		OrgID: r.member.OrgID, SiteIds: siteIDs, CurrentDates: currentDates, ToDate: r.dates.to,
	})
	if err != nil {
		return nil, fmt.Errorf("count open non-conformities: %w", err)
	}
	return database.MapRows(ageBuckets, func(bucket ageBucket) api.AgeBucketCount {
		issueCount := 0
		for _, row := range rows {
			if row.AgeDays >= bucket.minDays && row.AgeDays <= bucket.maxDays {
				issueCount += row.IssueCount
			}
		}
		return api.AgeBucketCount{Age: bucket.name, Count: issueCount}
	}), nil
}

func (r reader) listNonConformities(
	ctx context.Context, params api.ListDashboardNonConformitiesParams,
) (api.NonConformityPage, error) {
	bucket, pageSize := findAgeBucket(params.Age), paging.GetPageSize(params.Limit)
	// No site's date is more than a day behind UTC, so the bucket holds nothing older than this.
	firstPageKey := sortKey{LocalDate: timezone.GetLocalDate(r.now, time.UTC).AddDate(0, 0, -bucket.maxDays-1)}
	cursor, err := paging.DecodeCursor(params.Cursor, firstPageKey)
	if err != nil {
		return api.NonConformityPage{}, err
	}
	siteIDs, currentDates, err := r.loadCurrentDates(ctx)
	if err != nil {
		return api.NonConformityPage{}, err
	}
	keys, err := r.queries.ListDashboardNonConformityKeys(ctx, database.ListDashboardNonConformityKeysParams{
		OrgID: r.member.OrgID, SiteIds: siteIDs, CurrentDates: currentDates, ToDate: r.dates.to,
		MinAgeDays: bucket.minDays, MaxAgeDays: bucket.maxDays,
		CursorDate: cursor.LocalDate, CursorTime: cursor.OccurredAt, CursorID: cursor.ID, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.NonConformityPage{}, fmt.Errorf("list open non-conformities: %w", err)
	}
	issueIDs, nextCursor, err := splitKeyPage(keys, pageSize)
	if err != nil {
		return api.NonConformityPage{}, err
	}
	items, err := issues.ListByID(ctx, r.queries, issueIDs)
	return api.NonConformityPage{Items: items, NextCursor: nextCursor}, err
}

// findAgeBucket returns a bucket of every age when name is nil.
func findAgeBucket(name *api.AgeBucket) ageBucket {
	for _, bucket := range ageBuckets {
		if name != nil && bucket.name == *name {
			return bucket
		}
	}
	return ageBucket{maxDays: unlimitedAgeDays}
}

// loadCurrentDates returns the scope's sites and, at the same index, today's date in each zone.
func (r reader) loadCurrentDates(ctx context.Context) (siteIDs []uuid.UUID, currentDates []time.Time, err error) {
	sites, err := r.queries.ListSitesByID(ctx, r.siteIDs)
	if err != nil {
		return nil, nil, fmt.Errorf("list sites: %w", err)
	}
	for _, site := range sites {
		location, err := timezone.LoadLocation(site.TimeZone)
		if err != nil {
			return nil, nil, fmt.Errorf("load time zone of site %s: %w", site.ID, err)
		}
		siteIDs = append(siteIDs, site.ID)
		currentDates = append(currentDates, timezone.GetLocalDate(r.now, location))
	}
	return siteIDs, currentDates, nil
}
