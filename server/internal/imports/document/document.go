// Package document reads text, Markdown, CSV, XLSX and DOCX into one model of blocks and tables.
package document

import (
	"cmp"
	"strings"
)

// Kind classifies a block.
type Kind int

// The kinds of block.
const (
	KindParagraph Kind = iota
	KindHeading
	KindListItem
	// KindNote is a paragraph that belongs to the list item before it.
	KindNote
	KindTable
)

// Document is the content of a file, in reading order.
type Document struct {
	Blocks []Block
	// IsSpreadsheet is true when each block is an independent sheet.
	IsSpreadsheet bool
}

// Block is a paragraph, heading, list item, note or table.
type Block struct {
	Kind Kind
	Text string
	// Level is greater for a nested heading or list item than for its parent.
	Level  int
	IsBold bool
	Table  *Table
}

// Table has at least one row, and no empty rows.
type Table struct {
	Name string
	Rows []Row
}

// Row is a row without its trailing empty cells.
type Row struct {
	// Number is 1-based and counts empty rows, as a spreadsheet does.
	Number int
	Cells  []string
	// MergedWidth is the column count of the row's widest merged cell, or 0.
	MergedWidth int
	// InheritedCells holds, by column index, the text of merged cells that start in an earlier row.
	InheritedCells map[int]string
}

// ListTables returns the document's tables in order.
func (d Document) ListTables() []*Table {
	var tables []*Table
	for _, block := range d.Blocks {
		if block.Kind == KindTable {
			tables = append(tables, block.Table)
		}
	}
	return tables
}

// GetCell returns the text at columnIndex, or "" if the row has no such cell.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex < 0 || columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// GetMergedCell is GetCell, with a vertically merged cell counting for each of its rows.
func (r Row) GetMergedCell(columnIndex int) string {
	return cmp.Or(r.GetCell(columnIndex), r.InheritedCells[columnIndex])
}

// ListFilledCells returns the cells that are not empty.
func (r Row) ListFilledCells() []string {
	var cells []string
	for _, cell := range r.Cells {
		if cell != "" {
			cells = append(cells, cell)
		}
	}
	return cells
}

// JoinCells returns the row as one text.
func (r Row) JoinCells() string {
	return strings.Join(r.ListFilledCells(), " · ")
}
