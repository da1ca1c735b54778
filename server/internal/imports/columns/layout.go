package columns

import (
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/document"
)

const maxSampleCount = 3

// DescribeLayout tells the user how source was read. mapping is the zero Mapping if no table was.
func (s Schema) DescribeLayout(source document.Document, mapping Mapping, choices Choices) api.ImportLayout {
	layout := api.ImportLayout{
		Tables:            []api.ImportTable{},
		IsDocument:        !source.IsSpreadsheet,
		Columns:           []api.ImportColumn{},
		AvailableMeanings: s.listMeanings(),
		MissingMeanings:   []api.ColumnMeaning{},
	}
	for index, table := range source.ListTables() {
		layout.Tables = append(layout.Tables,
			api.ImportTable{Name: document.GetExcerpt(table.Name), RowCount: len(table.Rows)})
		if table == mapping.Table && (source.IsSpreadsheet || choices.Table != nil) {
			layout.TableIndex = &index
		}
	}
	if mapping.Table != nil {
		layout.MissingMeanings = s.listMissingMeanings(mapping)
	}
	if mapping.HasHeader() {
		layout.HeaderRow = &mapping.Header.Number
	}
	for index, meaning := range mapping.Meanings {
		layout.Columns = append(layout.Columns, api.ImportColumn{
			Header:  document.GetExcerpt(mapping.Header.GetCell(index)),
			Samples: listDistinctSamples(mapping.Body, index),
			Meaning: meaning,
		})
	}
	return layout
}

func listDistinctSamples(rows []document.Row, columnIndex int) []string {
	samples := []string{}
	for _, value := range ListSampleValues(rows, columnIndex) {
		if len(samples) < maxSampleCount && !slices.Contains(samples, value) {
			samples = append(samples, value)
		}
	}
	return samples
}
