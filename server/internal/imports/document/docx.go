package document

import (
	"cmp"
	"encoding/xml"
	"slices"
	"strings"
)

// ignoredElements hold tracked deletions, earlier formatting, tab stops and duplicates of drawings.
var ignoredElements = []string{"del", "moveFrom", "pPrChange", "rPrChange", "tcPrChange", "tabs", "Fallback"}

// wordReader consumes the tokens of a DOCX body. It keeps stacks because a cell can hold a table,
// and a paragraph can hold a text box.
type wordReader struct {
	builder
	formatsByStyleID map[string]*paragraphFormat
	paragraphs       []*wordParagraph
	tables           []*wordTable
	ignoredDepth     int
	isInText         bool
}

type wordParagraph struct {
	paragraphFormat
	text           strings.Builder
	isRunBold      bool
	hasRegularText bool
}

type wordTable struct {
	Table
	row       Row
	cellLines []string
	cellSpan  int
}

// findWordPartName returns the name of the main part, which Word for the web calls document2.xml.
func (a *archive) findWordPartName() string {
	for _, name := range []string{"word/document.xml", "word/document2.xml"} {
		if a.partsByName[name] != nil {
			return name
		}
	}
	return ""
}

func readWordDocument(officeArchive *archive) (Document, error) {
	formatsByStyleID, err := readStyles(officeArchive)
	if err != nil {
		return Document{}, err
	}
	// The first entry of each stack is a sentinel that absorbs elements outside their proper parent.
	reader := wordReader{formatsByStyleID: formatsByStyleID, paragraphs: []*wordParagraph{{}}, tables: []*wordTable{{}}}
	if err := officeArchive.scanPart(officeArchive.findWordPartName(), reader.visitToken); err != nil {
		return Document{}, err
	}
	return reader.buildDocument()
}

func (r *wordReader) visitToken(token xml.Token) error {
	paragraph, table := r.paragraphs[len(r.paragraphs)-1], r.tables[len(r.tables)-1]
	switch token := token.(type) {
	case xml.StartElement:
		if r.ignoredDepth > 0 || slices.Contains(ignoredElements, token.Name.Local) {
			r.ignoredDepth++
			break
		}
		r.startParagraphElement(token, paragraph)
		r.startTableElement(token, table)
	case xml.EndElement:
		if r.ignoredDepth > 0 {
			r.ignoredDepth--
			break
		}
		r.endElement(token.Name.Local, paragraph, table)
	case xml.CharData:
		if r.isInText {
			r.countText(string(token))
			paragraph.text.Write(token)
			paragraph.hasRegularText = paragraph.hasRegularText || !paragraph.isRunBold && hasLetterOrDigit(string(token))
		}
	}
	return r.err
}

func (r *wordReader) startParagraphElement(element xml.StartElement, paragraph *wordParagraph) {
	value := getAttribute(element, "val")
	switch element.Name.Local {
	case "p":
		r.paragraphs = append(r.paragraphs, &wordParagraph{})
	case "pStyle":
		if format := r.formatsByStyleID[value]; format != nil {
			paragraph.paragraphFormat = *format
		}
	case "r":
		paragraph.isRunBold = paragraph.isBold
	case "rStyle":
		if format := r.formatsByStyleID[value]; format != nil && format.isBold {
			paragraph.isRunBold = true
		}
	case "b":
		paragraph.isRunBold = parseToggle(value)
	case "t":
		r.isInText = true
	case "tab":
		paragraph.text.WriteByte('\t')
	case "br", "cr":
		paragraph.text.WriteByte('\n')
	case "noBreakHyphen":
		paragraph.text.WriteByte('-')
	default:
		paragraph.applyProperty(element)
	}
}

func (r *wordReader) startTableElement(element xml.StartElement, table *wordTable) {
	value := getAttribute(element, "val")
	switch element.Name.Local {
	case "tbl":
		r.tables = append(r.tables, &wordTable{})
	case "tr":
		table.row = Row{Number: table.row.Number + 1}
	case "gridBefore":
		table.row.Cells = make([]string, parseCount(value))
	case "gridSpan":
		table.cellSpan = parseCount(value)
	case "vMerge":
		if value != "restart" && len(table.Rows) > 0 {
			columnIndex, previousRow := len(table.row.Cells), table.Rows[len(table.Rows)-1]
			r.inheritCell(&table.row, columnIndex, previousRow.GetMergedCell(columnIndex))
		}
	}
}

func (r *wordReader) endElement(name string, paragraph *wordParagraph, table *wordTable) {
	switch name {
	case "t":
		r.isInText = false
	case "p":
		r.paragraphs = r.paragraphs[:len(r.paragraphs)-1]
		if isInTable := len(r.tables) > 1; isInTable {
			table.cellLines = append(table.cellLines, paragraph.text.String())
		} else {
			r.addParagraph(paragraph)
		}
	case "tc":
		table.endCell()
		r.checkColumnCount(table.row.Number, len(table.row.Cells))
	case "tr":
		r.addRow(&table.Table, table.row)
		table.row = Row{Number: table.row.Number}
	case "tbl":
		r.tables = r.tables[:len(r.tables)-1]
		r.addTable(&table.Table)
	}
}

func (r *wordReader) addParagraph(paragraph *wordParagraph) {
	text := normaliseCharacters(paragraph.text.String())
	switch {
	case paragraph.isContents:
		return
	case paragraph.isHeading:
		r.addBlock(Block{Kind: KindHeading, Text: text, Level: paragraph.headingLevel})
	case paragraph.isListItem:
		r.addBlock(Block{Kind: KindListItem, Text: text, Level: paragraph.listLevel})
	case !paragraph.hasRegularText:
		r.addBlock(Block{Kind: KindParagraph, Text: text, IsBold: true})
	default:
		r.addLines(text)
	}
}

func (t *wordTable) endCell() {
	text := strings.TrimSpace(strings.Join(t.cellLines, "\n"))
	cells := make([]string, cmp.Or(t.cellSpan, 1))
	cells[0] = text
	t.row.Cells = append(t.row.Cells, cells...)
	if text != "" && t.cellSpan > 1 {
		t.row.MergedWidth = max(t.row.MergedWidth, t.cellSpan)
	}
	t.cellLines, t.cellSpan = nil, 0
}
