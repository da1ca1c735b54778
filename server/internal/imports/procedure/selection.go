package procedure

import (
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
)

// tableRank orders tables by how surely they hold a checklist.
type tableRank int

const (
	rankDetails tableRank = iota
	rankUnlabelled
	rankChecklist
)

// tableSelection holds the tables to read.
type tableSelection struct {
	// primary is the table whose columns the user sees.
	primary  columns.Mapping
	mappings map[*document.Table]columns.Mapping
	// hasDifferentHeaders is true when the tables name their prompt columns differently.
	hasDifferentHeaders bool
}

// selectTables returns the chosen table, or else the likeliest sheet, or else all checklist tables
// of a document. The chosen columns apply to each table that is as wide as the primary one.
func selectTables(source document.Document, choices columns.Choices) tableSelection {
	tables := source.ListTables()
	detected := make([]columns.Mapping, len(tables))
	for index, table := range tables {
		detected[index] = schema.MapTable(table, columns.Choices{})
	}
	primaryIndex := findPrimaryTable(source, detected)
	if choices.Table != nil {
		primaryIndex = *choices.Table
	}
	if primaryIndex < 0 {
		return tableSelection{}
	}
	primary := schema.MapTable(tables[primaryIndex], choices)
	selection := tableSelection{primary: primary, mappings: map[*document.Table]columns.Mapping{primary.Table: primary}}
	if source.IsSpreadsheet || choices.Table != nil {
		return selection
	}
	for index, mapping := range detected {
		rank, isSameWidth := rankTable(mapping), len(mapping.Meanings) == len(primary.Meanings)
		if index == primaryIndex || rank == rankDetails || rank == rankUnlabelled && !isSameWidth {
			continue
		}
		if isSameWidth {
			mapping = schema.MapTable(mapping.Table, columns.Choices{Columns: choices.Columns})
		}
		selection.mappings[mapping.Table] = mapping
		if getPromptHeader(mapping) != getPromptHeader(primary) {
			selection.hasDifferentHeaders = true
		}
	}
	return selection
}

// findPrimaryTable returns the index of the first checklist table, or else of the longest table.
// In a document that must be longer than the lists, or the result is -1.
func findPrimaryTable(source document.Document, mappings []columns.Mapping) int {
	bestIndex, bestRowCount := -1, 0
	if source.IsSpreadsheet {
		bestIndex = 0
	}
	for _, block := range source.Blocks {
		if isListItem(block) {
			bestRowCount++
		}
	}
	for index, mapping := range mappings {
		rank := rankTable(mapping)
		if rank == rankChecklist {
			return index
		}
		if rank == rankUnlabelled && len(mapping.Body) > bestRowCount {
			bestIndex, bestRowCount = index, len(mapping.Body)
		}
	}
	return bestIndex
}

func rankTable(mapping columns.Mapping) tableRank {
	detailRowCount := 0
	for _, row := range mapping.Body {
		if isDetailRow(row) {
			detailRowCount++
		}
	}
	switch {
	case mapping.GetColumnIndex(api.ColumnMeaningPrompt) < 0, detailRowCount == len(mapping.Body),
		slices.ContainsFunc(mapping.Header.Cells, revisionHeaders.Contains):
		return rankDetails
	case promptHeaders.Contains(getPromptHeader(mapping)),
		slices.ContainsFunc(mapping.Header.Cells, answerHeaders.Contains):
		return rankChecklist
	case 2*detailRowCount >= len(mapping.Body):
		return rankDetails
	case isNumberedForm(mapping):
		return rankChecklist
	default:
		return rankUnlabelled
	}
}

// isNumberedForm recognises a checklist whose header has no known name: the prompt column has
// reference numbers before it, and a named column that is not filled in after it.
func isNumberedForm(mapping columns.Mapping) bool {
	promptIndex := mapping.GetColumnIndex(api.ColumnMeaningPrompt)
	references := columns.ListSampleValues(mapping.Body, promptIndex-1)
	answers := columns.ListSampleValues(mapping.Body, promptIndex+1)
	return slices.ContainsFunc(references, referencePattern.MatchString) &&
		mapping.Header.GetCell(promptIndex+1) != "" && !slices.ContainsFunc(answers, isFilledIn)
}

// isFilledIn is false for an empty tick box or a line to write on.
func isFilledIn(cell string) bool {
	return document.ToKeyword(cell) != ""
}

func getPromptHeader(mapping columns.Mapping) string {
	return mapping.GetValue(mapping.Header, api.ColumnMeaningPrompt)
}

func (o *outline) addSelectedTable(table *document.Table, selection tableSelection) {
	if mapping, isSelected := selection.mappings[table]; !isSelected {
		o.skipText(api.SkipReasonOtherTable, table.Name)
	} else if mapping.GetColumnIndex(api.ColumnMeaningPrompt) >= 0 {
		o.addTable(mapping, selection.hasDifferentHeaders)
	}
}
