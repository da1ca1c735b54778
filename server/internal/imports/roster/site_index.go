package roster

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/imports/document"
)

// siteIndex finds stored sites by code or name, in any letter case.
type siteIndex struct {
	namesByID           map[uuid.UUID]string
	sitesByCode         map[string]database.Site
	sitesByUnpaddedCode map[string][]database.Site
	sitesByName         map[string][]database.Site
}

func newSiteIndex(sites []database.Site) siteIndex {
	index := siteIndex{
		namesByID:           map[uuid.UUID]string{},
		sitesByCode:         map[string]database.Site{},
		sitesByUnpaddedCode: map[string][]database.Site{},
		sitesByName:         map[string][]database.Site{},
	}
	for _, site := range sites {
		code, name := strings.ToLower(site.Code), strings.ToLower(site.Name)
		unpaddedCode := strings.TrimLeft(code, "0")
		index.namesByID[site.ID] = site.Name
		index.sitesByCode[code] = site
		index.sitesByUnpaddedCode[unpaddedCode] = append(index.sitesByUnpaddedCode[unpaddedCode], site)
		index.sitesByName[name] = append(index.sitesByName[name], site)
	}
	return index
}

// findByCode also matches "7" to a stored "0007", since spreadsheets drop leading zeros.
func (i siteIndex) findByCode(code string) (database.Site, bool) {
	code = strings.ToLower(code)
	site, found := i.sitesByCode[code]
	if paddedSites := i.sitesByUnpaddedCode[code]; !found && len(paddedSites) == 1 {
		return paddedSites[0], true
	}
	return site, found
}

// resolveSites returns the sorted, distinct IDs of the sites that text lists by code or name.
func (i siteIndex) resolveSites(text string) ([]uuid.UUID, *api.ImportRowError) {
	siteIDs, rowError := i.resolveList(text, "\n;|,")
	return slices.Compact(sortIDs(siteIDs)), rowError
}

// resolveList splits text at each separator in turn only until it names a site, so that a name
// may contain a comma.
func (i siteIndex) resolveList(text, separators string) ([]uuid.UUID, *api.ImportRowError) {
	reference := document.CollapseWhitespace(text)
	if reference == "" {
		return nil, nil
	}
	if site, found := i.findByCode(reference); found {
		return []uuid.UUID{site.ID}, nil
	}
	switch namedSites := i.sitesByName[strings.ToLower(reference)]; {
	case len(namedSites) == 1:
		return []uuid.UUID{namedSites[0].ID}, nil
	case len(namedSites) > 1:
		return nil, newRowError(api.ImportRowErrorCodeSiteAmbiguous, api.ColumnMeaningSites, reference)
	case separators == "":
		return nil, newRowError(api.ImportRowErrorCodeSiteUnknown, api.ColumnMeaningSites, reference)
	}
	var siteIDs []uuid.UUID
	for part := range strings.SplitSeq(text, separators[:1]) {
		partIDs, rowError := i.resolveList(part, separators[1:])
		if rowError != nil {
			return nil, rowError
		}
		siteIDs = append(siteIDs, partIDs...)
	}
	return siteIDs, nil
}

func (i siteIndex) joinNames(siteIDs []uuid.UUID) string {
	return strings.Join(database.MapRows(siteIDs, func(siteID uuid.UUID) string { return i.namesByID[siteID] }), ", ")
}

func sortIDs(ids []uuid.UUID) []uuid.UUID {
	return slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
}
