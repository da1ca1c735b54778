// Package roster compares a sheet of sites or members with the stored ones and plans the changes.
package roster

import (
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
)

// The limits of SiteInput and InviteInput in openapi.yaml.
const (
	maxNameLength  = 200
	maxCodeLength  = 40
	maxEmailLength = 254
)

// sheet is the table to import, with its columns mapped.
type sheet struct {
	mapping          columns.Mapping
	layout           api.ImportLayout
	hasChosenColumns bool
}

// selectSheet returns the chosen sheet, or else the first with a header and the required columns.
func selectSheet(schema columns.Schema, source document.Document, choices columns.Choices) (sheet, error) {
	tables := source.ListTables()
	if err := schema.CheckChoices(choices, len(tables)); err != nil {
		return sheet{}, err
	}
	tableIndex := max(0, slices.IndexFunc(tables, func(table *document.Table) bool {
		mapping := schema.MapTable(table, columns.Choices{})
		return schema.HasRequiredHeaders(mapping)
	}))
	if choices.Table != nil {
		tableIndex = *choices.Table
	}
	mapping := schema.MapTable(tables[tableIndex], choices)
	return sheet{
		mapping:          mapping,
		layout:           schema.DescribeLayout(source, mapping, choices),
		hasChosenColumns: len(choices.Columns) > 0,
	}, nil
}

// CheckColumns refuses a sheet that lacks a required column.
func (s sheet) CheckColumns() error {
	if len(s.layout.MissingMeanings) > 0 {
		return apperror.NewValidationError("import_column_missing", "no column has meaning %v", s.layout.MissingMeanings)
	}
	return nil
}

// planRows calls planRow for each data row and summarises the outcomes. planRow returns a change
// without fields for a row that matches its stored record.
func (s sheet) planRows(planRow func(document.Row) (api.ImportChange, *api.ImportRowError)) api.ImportResult {
	result := api.ImportResult{Layout: s.layout, Changes: []api.ImportChange{}, Errors: []api.ImportRowError{}}
	if len(s.layout.MissingMeanings) > 0 {
		return result
	}
	for _, row := range s.mapping.Body {
		if !s.isDataRow(row) {
			continue
		}
		if rowError := s.checkExtraCell(row); rowError != nil {
			recordError(&result, row, *rowError)
		} else if change, rowError := planRow(row); rowError != nil {
			recordError(&result, row, *rowError)
		} else {
			recordChange(&result, row, change)
		}
	}
	return result
}

// isDataRow excludes a repeated header, and a row with text only in ignored columns.
func (s sheet) isDataRow(row document.Row) bool {
	hasValue := func(meaning api.ColumnMeaning) bool {
		return meaning != api.ColumnMeaningIgnore && s.mapping.GetValue(row, meaning) != ""
	}
	return slices.ContainsFunc(s.mapping.Meanings, hasValue) && !slices.Equal(row.Cells, s.mapping.Header.Cells)
}

// checkExtraCell catches an unquoted comma in the last column, which would shorten a name or a
// list of sites without any other error.
func (s sheet) checkExtraCell(row document.Row) *api.ImportRowError {
	headerWidth := len(s.mapping.Header.Cells)
	if !s.mapping.HasHeader() || s.hasChosenColumns || row.GetCell(headerWidth) == "" ||
		s.mapping.Meanings[headerWidth] != api.ColumnMeaningIgnore {
		return nil
	}
	lastMeaning := s.mapping.Meanings[headerWidth-1]
	if lastMeaning != api.ColumnMeaningName && lastMeaning != api.ColumnMeaningSites {
		return nil
	}
	return newRowError(api.ImportRowErrorCodeExtraCell, lastMeaning, row.GetCell(headerWidth))
}
