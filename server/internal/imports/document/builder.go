package document

import "cmp"

// The limits of one file.
const (
	MaxFileBytes     = 10 << 20
	MaxUnzippedBytes = 100 << 20
	// MaxRowCount bounds the table rows and paragraphs that are not empty.
	MaxRowCount    = 20_000
	MaxColumnCount = 200
	maxTextBytes   = 30 << 20
)

// builder collects blocks for every format, normalises their text and enforces the limits.
// Parsers stop as soon as err is set.
type builder struct {
	blocks        []Block
	rowCount      int
	textByteCount int
	err           error
}

func (b *builder) addBlock(block Block) {
	block.Text = CollapseWhitespace(NormaliseText(block.Text))
	if hasLetterOrDigit(block.Text) {
		b.countRow()
		b.blocks = append(b.blocks, block)
	}
}

func (b *builder) addRow(table *Table, row Row) {
	columnCount := 0
	for index, cell := range row.Cells {
		if b.countText(cell); b.err != nil {
			return
		}
		if cell == "" {
			continue
		}
		if row.Cells[index] = NormaliseText(cell); row.Cells[index] != "" {
			columnCount = index + 1
		}
	}
	b.checkColumnCount(row.Number, columnCount)
	if columnCount > 0 {
		b.countRow()
		row.Cells = append([]string(nil), row.Cells[:columnCount]...)
		table.Rows = append(table.Rows, row)
	}
}

// addTable names an unnamed table after the heading above it, or else its first cell.
func (b *builder) addTable(table *Table) {
	if len(table.Rows) == 0 {
		return
	}
	heading := ""
	if last := len(b.blocks) - 1; last >= 0 && b.blocks[last].Kind == KindHeading {
		heading = b.blocks[last].Text
	}
	table.Name = cmp.Or(table.Name, heading, table.Rows[0].ListFilledCells()[0])
	b.blocks = append(b.blocks, Block{Kind: KindTable, Table: table})
}

func (b *builder) countRow() {
	if b.rowCount++; b.rowCount > MaxRowCount {
		b.err = newLimitError("import_too_many_rows", "row count exceeds maximum %d", MaxRowCount)
	}
}

func (b *builder) checkColumnCount(rowNumber, columnCount int) {
	if columnCount > MaxColumnCount {
		b.err = newLimitError("import_too_many_columns",
			"row %d has %d columns, maximum %d", rowNumber, columnCount, MaxColumnCount)
	}
}

// countText bounds the total text, since any number of XLSX cells can refer to one long string.
func (b *builder) countText(text string) {
	if b.textByteCount += max(len(text), 1); b.textByteCount > maxTextBytes {
		b.err = newLimitError("import_too_complex", "text exceeds maximum %d bytes", maxTextBytes)
	}
}

func (b *builder) buildDocument() (Document, error) {
	if b.err != nil {
		return Document{}, b.err
	}
	if len(b.blocks) == 0 {
		return Document{}, newEmptyError()
	}
	return Document{Blocks: b.blocks}, nil
}

func (b *builder) buildSpreadsheet() (Document, error) {
	document, err := b.buildDocument()
	document.IsSpreadsheet = true
	return document, err
}

// inheritCell records that a merged cell with text extends into row at columnIndex.
func (b *builder) inheritCell(row *Row, columnIndex int, text string) {
	b.countText(text)
	if row.InheritedCells == nil {
		row.InheritedCells = map[int]string{}
	}
	row.InheritedCells[columnIndex] = text
}
