// Package columns finds a table's header row and the meaning of each of its columns.
package columns

import (
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/imports/document"
)

// Field describes one meaning that a column can have.
type Field struct {
	Meaning    api.ColumnMeaning
	Headers    Vocabulary
	IsRequired bool
	// IsPlausible, if set, must hold for most values of a column that one of Headers names.
	IsPlausible func(value string) bool
	// ScoreValue, if set, finds the column that no header names: the one with the highest total.
	// It applies only if the header names no field at all, or AcceptsAnyHeader is true.
	ScoreValue       func(value string) int
	AcceptsAnyHeader bool
}

// Schema describes the columns of one kind of import.
type Schema struct {
	// Fields claim their columns in order.
	Fields []Field
	// FindUnknownHeader, if set, returns the index of a header row that has no known name, or -1.
	FindUnknownHeader func(rows []document.Row) int
}

// Choices override detection. They are the query parameters of the import operations.
type Choices struct {
	Table     *int
	HeaderRow *int
	Columns   []api.ColumnMeaning
}

// Mapping is a table divided at its header row, with the meaning of each column.
type Mapping struct {
	Table *document.Table
	// Preamble holds the rows above the header.
	Preamble []document.Row
	// Header is the zero Row if the table has none.
	Header   document.Row
	Body     []document.Row
	Meanings []api.ColumnMeaning
}

// MapTable detects whatever choices leaves open about table.
func (s Schema) MapTable(table *document.Table, choices Choices) Mapping {
	headerIndex := s.findHeader(table.Rows)
	if choices.HeaderRow != nil {
		headerIndex = slices.IndexFunc(table.Rows, func(row document.Row) bool {
			return *choices.HeaderRow > 0 && row.Number >= *choices.HeaderRow
		})
	}
	mapping := Mapping{Table: table, Body: table.Rows[headerIndex+1:]}
	if headerIndex >= 0 {
		mapping.Preamble, mapping.Header = table.Rows[:headerIndex], table.Rows[headerIndex]
	}
	columnCount := len(mapping.Header.Cells)
	for _, row := range mapping.Body {
		columnCount = max(columnCount, len(row.Cells))
	}
	mapping.Meanings = slices.Repeat([]api.ColumnMeaning{api.ColumnMeaningIgnore}, columnCount)
	if len(choices.Columns) > 0 {
		copy(mapping.Meanings, choices.Columns)
	} else {
		s.detectMeanings(mapping)
	}
	return mapping
}

// CheckChoices refuses a table that does not exist, and a meaning that is repeated or not in the schema.
func (s Schema) CheckChoices(choices Choices, tableCount int) error {
	if choices.Table != nil && *choices.Table >= tableCount {
		return apperror.NewFieldError("table", "field_invalid",
			"table %d is out of range for %d tables", *choices.Table, tableCount)
	}
	for index, meaning := range choices.Columns {
		isRepeated := meaning != api.ColumnMeaningIgnore && slices.Contains(choices.Columns[:index], meaning)
		if isRepeated || !slices.Contains(s.listMeanings(), meaning) {
			return apperror.NewFieldError("columns", "import_columns_invalid",
				"columns[%d] %q is repeated or not available in this import", index, meaning)
		}
	}
	return nil
}

// listMissingMeanings returns the required meanings that no column of mapping has.
func (s Schema) listMissingMeanings(mapping Mapping) []api.ColumnMeaning {
	meanings := []api.ColumnMeaning{}
	for _, field := range s.Fields {
		if field.IsRequired && mapping.GetColumnIndex(field.Meaning) < 0 {
			meanings = append(meanings, field.Meaning)
		}
	}
	return meanings
}

// HasRequiredHeaders reports whether the header of mapping names every required field.
func (s Schema) HasRequiredHeaders(mapping Mapping) bool {
	return !slices.ContainsFunc(s.Fields, func(field Field) bool {
		return field.IsRequired && !field.Headers.Contains(mapping.GetValue(mapping.Header, field.Meaning))
	})
}

func (s Schema) listMeanings() []api.ColumnMeaning {
	meanings := []api.ColumnMeaning{api.ColumnMeaningIgnore}
	for _, field := range s.Fields {
		meanings = append(meanings, field.Meaning)
	}
	return meanings
}

// HasHeader reports whether a row names the columns.
func (m Mapping) HasHeader() bool {
	return m.Header.Number > 0
}

// GetColumnIndex returns the index of the column with meaning, or -1.
func (m Mapping) GetColumnIndex(meaning api.ColumnMeaning) int {
	return slices.Index(m.Meanings, meaning)
}

// GetValue returns the text of row in the column with meaning, or "".
func (m Mapping) GetValue(row document.Row, meaning api.ColumnMeaning) string {
	return row.GetMergedCell(m.GetColumnIndex(meaning))
}

// GetLine returns GetValue on one line.
func (m Mapping) GetLine(row document.Row, meaning api.ColumnMeaning) string {
	return document.CollapseWhitespace(m.GetValue(row, meaning))
}
