package columns

import (
	"math"
	"slices"
	"strings"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/document"
)

// SampleRowCount is the number of leading rows that detection reads.
const SampleRowCount = 50

// findHeader returns the index of the row that names the most fields, or -1. A single name is
// enough only if its field is required and no earlier row is wider.
func (s Schema) findHeader(rows []document.Row) int {
	rows = rows[:min(len(rows), SampleRowCount)]
	bestIndex, bestScore, maxWidth := -1, 0, 0
	for index, row := range rows {
		cells := row.ListFilledCells()
		fieldCount, requiredCount := s.countNamedFields(cells)
		if isFormRow := requiredCount == 0 && strings.HasSuffix(cells[0], ":"); isFormRow {
			continue
		}
		isCandidate := fieldCount > 1 || requiredCount == 1 && len(cells) >= maxWidth && (len(cells) > 1 || index <= 1)
		if score := fieldCount + requiredCount*len(s.Fields); isCandidate && score > bestScore {
			bestIndex, bestScore = index, score
		}
		maxWidth = max(maxWidth, len(cells))
	}
	if bestIndex < 0 && s.FindUnknownHeader != nil {
		return s.FindUnknownHeader(rows)
	}
	return bestIndex
}

// countNamedFields counts the fields that cells name, using each cell once.
func (s Schema) countNamedFields(cells []string) (fieldCount, requiredCount int) {
	terms := make([]string, len(cells))
	for index, cell := range cells {
		terms[index] = toTerm(cell)
	}
	for _, field := range s.Fields {
		index := slices.IndexFunc(terms, func(term string) bool {
			_, found := field.Headers[term]
			return found
		})
		if index < 0 {
			continue
		}
		terms = slices.Delete(terms, index, index+1)
		fieldCount++
		if field.IsRequired {
			requiredCount++
		}
	}
	return fieldCount, requiredCount
}

// detectMeanings fills in mapping.Meanings, first from the header and then from the values.
func (s Schema) detectMeanings(mapping Mapping) {
	for _, field := range s.Fields {
		if index := findColumnByHeader(mapping, field); index >= 0 {
			mapping.Meanings[index] = field.Meaning
		}
	}
	namedFieldCount, _ := s.countNamedFields(mapping.Header.Cells)
	for _, field := range s.Fields {
		if field.ScoreValue == nil || mapping.GetColumnIndex(field.Meaning) >= 0 ||
			namedFieldCount > 0 && !field.AcceptsAnyHeader {
			continue
		}
		if index := findColumnByValues(mapping, field); index >= 0 {
			mapping.Meanings[index] = field.Meaning
		}
	}
}

func findColumnByHeader(mapping Mapping, field Field) int {
	bestIndex, bestRank := -1, math.MaxInt
	for index, header := range mapping.Header.Cells {
		rank, found := field.Headers[toTerm(header)]
		if found && rank < bestRank && mapping.Meanings[index] == api.ColumnMeaningIgnore &&
			isPlausibleColumn(ListSampleValues(mapping.Body, index), field) {
			bestIndex, bestRank = index, rank
		}
	}
	return bestIndex
}

func isPlausibleColumn(values []string, field Field) bool {
	if field.IsPlausible == nil {
		return true
	}
	valueCount := len(values)
	implausibleCount := len(slices.DeleteFunc(values, field.IsPlausible))
	return 2*implausibleCount <= valueCount
}

func findColumnByValues(mapping Mapping, field Field) int {
	bestIndex, bestScore := -1, 0
	for index, meaning := range mapping.Meanings {
		score := 0
		for _, value := range ListSampleValues(mapping.Body, index) {
			score += field.ScoreValue(value)
		}
		if meaning == api.ColumnMeaningIgnore && score > bestScore {
			bestIndex, bestScore = index, score
		}
	}
	return bestIndex
}

// ListSampleValues returns an excerpt of each filled cell at columnIndex in the leading rows.
func ListSampleValues(rows []document.Row, columnIndex int) []string {
	var values []string
	for _, row := range rows[:min(len(rows), SampleRowCount)] {
		if value := row.GetCell(columnIndex); value != "" {
			values = append(values, document.GetExcerpt(value))
		}
	}
	return values
}
