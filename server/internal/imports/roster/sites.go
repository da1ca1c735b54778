package roster

import (
	"cmp"
	"strings"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/organisations"
)

// SiteSheet is a sheet with one site in each row.
type SiteSheet struct {
	sheet
	defaultTimeZone string
}

// SitePlan holds the writes that import a SiteSheet.
type SitePlan struct {
	Result  api.ImportResult
	Changes []organisations.SiteChange
}

type sitePlanner struct {
	SiteSheet
	sites siteIndex
	codes keyRegistry
	plan  SitePlan
}

// SelectSiteSheet finds the sites in source. defaultTimeZone may be empty.
func SelectSiteSheet(source document.Document, choices columns.Choices, defaultTimeZone string) (SiteSheet, error) {
	selected, err := selectSheet(siteSchema, source, choices)
	return SiteSheet{sheet: selected, defaultTimeZone: defaultTimeZone}, err
}

// PlanImport matches the rows to storedSites by code. An empty cell keeps the stored value.
func (s SiteSheet) PlanImport(storedSites []database.Site) SitePlan {
	planner := &sitePlanner{SiteSheet: s, sites: newSiteIndex(storedSites), codes: keyRegistry{}}
	planner.plan.Result = s.planRows(planner.planRow)
	return planner.plan
}

func (p *sitePlanner) planRow(row document.Row) (api.ImportChange, *api.ImportRowError) {
	code := organisations.NormaliseName(p.mapping.GetValue(row, api.ColumnMeaningCode))
	if rowError := checkText(api.ColumnMeaningCode, code, maxCodeLength); rowError != nil {
		return api.ImportChange{}, rowError
	}
	stored, isStored := p.sites.findByCode(code)
	input, inputError := p.readSite(row, stored)
	input.Code = cmp.Or(stored.Code, code)
	duplicateError := p.codes.registerKey(strings.ToLower(input.Code), row.Number, api.ColumnMeaningCode, code)
	if rowError := cmp.Or(duplicateError, inputError); rowError != nil {
		return api.ImportChange{}, rowError
	}

	change := api.ImportChange{Action: api.ImportChangeActionCreate, Key: input.Code, Name: input.Name}
	addFieldChange(&change, api.ColumnMeaningName, stored.Name, input.Name)
	addFieldChange(&change, api.ColumnMeaningTimeZone, stored.TimeZone, input.TimeZone)
	siteChange := organisations.SiteChange{Input: &input}
	if isStored {
		change.Action, siteChange.ID = api.ImportChangeActionUpdate, &stored.ID
	}
	if len(change.Fields) > 0 {
		p.plan.Changes = append(p.plan.Changes, siteChange)
	}
	return change, nil
}

// readSite returns the name and time zone that the site of row will have.
func (p *sitePlanner) readSite(row document.Row, stored database.Site) (api.SiteInput, *api.ImportRowError) {
	input := api.SiteInput{
		Name:     cmp.Or(organisations.NormaliseName(p.mapping.GetValue(row, api.ColumnMeaningName)), stored.Name),
		TimeZone: cmp.Or(stored.TimeZone, p.defaultTimeZone),
	}
	if rowError := checkText(api.ColumnMeaningName, input.Name, maxNameLength); rowError != nil {
		return input, rowError
	}
	if text := p.mapping.GetLine(row, api.ColumnMeaningTimeZone); text != "" {
		name, found := parseTimeZone(text)
		if !found {
			return input, newRowError(api.ImportRowErrorCodeTimeZoneUnknown, api.ColumnMeaningTimeZone, text)
		}
		input.TimeZone = name
	}
	if input.TimeZone == "" {
		return input, newRowError(api.ImportRowErrorCodeValueMissing, api.ColumnMeaningTimeZone, "")
	}
	return input, nil
}
