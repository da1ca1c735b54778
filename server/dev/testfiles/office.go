// Package testfiles builds XLSX and DOCX files for tests.
package testfiles

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// Sheet is one sheet of a workbook.
type Sheet struct {
	Name string
	// Rows holds each row's cells, separated by "|".
	Rows []string
	// MergedRanges holds references such as "A3:D3".
	MergedRanges []string
	IsHidden     bool
}

// BuildWorkbook returns an XLSX file.
func BuildWorkbook(t testing.TB, sheets ...Sheet) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	for _, sheet := range sheets {
		_, err := workbook.NewSheet(sheet.Name)
		require.NoError(t, err)
		for index, row := range sheet.Rows {
			require.NoError(t, workbook.SetSheetRow(sheet.Name, fmt.Sprintf("A%d", index+1), new(strings.Split(row, "|"))))
		}
		for _, mergedRange := range sheet.MergedRanges {
			firstCell, lastCell, _ := strings.Cut(mergedRange, ":")
			require.NoError(t, workbook.MergeCell(sheet.Name, firstCell, lastCell))
		}
		require.NoError(t, workbook.SetSheetVisible(sheet.Name, !sheet.IsHidden))
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

// BuildRawWorkbook returns an XLSX file whose only sheet is worksheetXML.
func BuildRawWorkbook(t testing.TB, worksheetXML string) []byte {
	t.Helper()
	const schemas = "http://schemas.openxmlformats.org/"
	buildRelationships := func(kind, target string) string {
		return `<Relationships xmlns="` + schemas + `package/2006/relationships"><Relationship Id="r1" Type="` +
			schemas + `officeDocument/2006/relationships/` + kind + `" Target="` + target + `"/></Relationships>`
	}
	return BuildArchive(t, map[string]string{
		"_rels/.rels":                buildRelationships("officeDocument", "xl/workbook.xml"),
		"xl/_rels/workbook.xml.rels": buildRelationships("worksheet", "worksheets/sheet1.xml"),
		"xl/worksheets/sheet1.xml":   worksheetXML,
		"xl/workbook.xml": `<workbook xmlns="` + schemas + `spreadsheetml/2006/main" xmlns:r="` + schemas +
			`officeDocument/2006/relationships"><sheets><sheet name="Data" sheetId="1" r:id="r1"/></sheets></workbook>`,
	})
}

// BuildWordDocument returns a DOCX file. Its style IDs are those of a German Word: Titel,
// berschrift1, berschrift2, Verzeichnis1 and Aufzhlungszeichen.
func BuildWordDocument(t testing.TB, bodyXML ...string) []byte {
	t.Helper()
	const namespace = ` xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">`
	return BuildArchive(t, map[string]string{
		"word/document.xml": "<w:document" + namespace + "<w:body>" + strings.Join(bodyXML, "") + "</w:body></w:document>",
		"word/styles.xml": "<w:styles" + namespace + `
			<w:style w:styleId="Titel"><w:name w:val="Title"/></w:style>
			<w:style w:styleId="berschrift1"><w:name w:val="heading 1"/></w:style>
			<w:style w:styleId="berschrift2"><w:name w:val="heading 2"/></w:style>
			<w:style w:styleId="Verzeichnis1"><w:name w:val="toc 1"/></w:style>
			<w:style w:styleId="Aufzhlungszeichen">
				<w:name w:val="List Bullet"/><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>
			</w:style></w:styles>`,
	})
}

// BuildWordParagraph returns the XML of a paragraph. styleID may be empty.
func BuildWordParagraph(styleID, text string) string {
	return `<w:p><w:pPr><w:pStyle w:val="` + styleID + `"/></w:pPr><w:r><w:t>` + text + `</w:t></w:r></w:p>`
}

// BuildWordTable returns the XML of a table from rows of cells separated by "|". A row of one
// cell is merged across the width of the first row.
func BuildWordTable(rows ...string) string {
	var table strings.Builder
	for _, row := range rows {
		columnSpan := 1
		if !strings.Contains(row, "|") {
			columnSpan += strings.Count(rows[0], "|")
		}
		table.WriteString("<w:tr>")
		for cell := range strings.SplitSeq(row, "|") {
			fmt.Fprintf(&table, `<w:tc><w:tcPr><w:gridSpan w:val="%d"/></w:tcPr>%s</w:tc>`,
				columnSpan, BuildWordParagraph("", cell))
		}
		table.WriteString("</w:tr>")
	}
	return "<w:tbl>" + table.String() + "</w:tbl>"
}

// BuildArchive returns a ZIP file.
func BuildArchive(t testing.TB, contentsByName map[string]string) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for name, content := range contentsByName {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		_, err = writer.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}
