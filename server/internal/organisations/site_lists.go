package organisations

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
)

const maxSiteNameCount = 3

// normaliseSiteIDs returns a sorted, non-nil copy of siteIDs without duplicates, so that equal sets
// compare equal.
func normaliseSiteIDs(siteIDs []uuid.UUID) []uuid.UUID {
	sorted := append([]uuid.UUID{}, siteIDs...)
	slices.SortFunc(sorted, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	return slices.Compact(sorted)
}

// siteNamesByID holds the names of the sites that a page of members or invites refers to.
type siteNamesByID map[uuid.UUID]string

func loadSiteNames(ctx context.Context, queries *database.Queries, siteIDLists ...[]uuid.UUID) (siteNamesByID, error) {
	sites, err := queries.ListSitesByID(ctx, normaliseSiteIDs(slices.Concat(siteIDLists...)))
	if err != nil {
		return nil, fmt.Errorf("list sites: %w", err)
	}
	names := make(siteNamesByID, len(sites))
	for _, site := range sites {
		names[site.ID] = site.Name
	}
	return names, nil
}

// listFirstNames returns the alphabetically first maxSiteNameCount names of siteIDs.
func (s siteNamesByID) listFirstNames(siteIDs []uuid.UUID) []string {
	names := database.MapRows(siteIDs, func(siteID uuid.UUID) string { return s[siteID] })
	slices.SortFunc(names, func(a, b string) int { return strings.Compare(strings.ToLower(a), strings.ToLower(b)) })
	return names[:min(len(names), maxSiteNameCount)]
}
