package document_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"roundmark/server/dev/testfiles"
	"roundmark/server/internal/imports/document"
)

func readRows(t *testing.T, fileName string, content []byte) []document.Row {
	t.Helper()
	source, err := document.ReadFile(document.File{Name: fileName, Content: content})
	require.NoError(t, err)
	return source.ListTables()[0].Rows
}

func TestCSVGivesSameRowsHoweverItWasSaved(t *testing.T) {
	t.Parallel()
	expected := []document.Row{
		{Number: 1, Cells: []string{"Code", "Name"}}, {Number: 2, Cells: []string{"007", "Café, Leeds"}},
	}
	for name, text := range map[string]string{
		"commas":              "Code,Name\n007,\"Café, Leeds\"\n",
		"semicolons and CRLF": "Code;Name\r\n007;Café, Leeds\r\n",
		"tabs and CR":         "Code\tName\r007\tCafé, Leeds",
		"pipes":               "Code|Name\n007|Café, Leeds",
		"separator hint":      "sep=;\nCode;Name\n007;Café, Leeds",
		"padding":             "Code , Name,,\n 007, \"Café, Leeds\",,\n,,,\n",
		"decomposed accent":   "Code;Name\n007;Cafe\u0301,\u00A0Leeds\x00",
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, expected, readRows(t, "SITES.CSV", []byte(text)))
		})
	}
}

func TestCSVNumbersRowsAsSpreadsheetDoes(t *testing.T) {
	t.Parallel()

	rows := readRows(t, "sites.csv", []byte("1,\"Leeds\nKirkgate\"\n\n2,York\n"))

	require.Equal(t, 3, rows[1].Number)
}

func TestCSVKeepsInchMark(t *testing.T) {
	t.Parallel()

	rows := readRows(t, "checks.csv", []byte("Gap is under 3\" wide,2\nDoor closes,1\n"))

	require.Equal(t, []string{`Gap is under 3" wide`, "2"}, rows[0].Cells)
}

func TestWorkbookKeepsLeadingZerosOfNumberFormat(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("0000")})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellInt("Sheet1", "A1", 7))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "A1", "A1", styleID))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	require.Equal(t, []string{"0007"}, readRows(t, "sites.xlsx", buffer.Bytes())[0].Cells)
}

func TestWorkbookOmitsHiddenSheet(t *testing.T) {
	t.Parallel()
	content := testfiles.BuildWorkbook(t,
		testfiles.Sheet{Name: "Lists", Rows: []string{"Hidden"}, IsHidden: true},
		testfiles.Sheet{Name: "Checks", Rows: []string{"Visible"}})

	require.Equal(t, []string{"Visible"}, readRows(t, "checks.xlsx", content)[0].Cells)
}

func TestWorkbookExtendsMergedCellToItsRowsOnly(t *testing.T) {
	t.Parallel()
	content := testfiles.BuildWorkbook(t,
		testfiles.Sheet{Name: "Staff", Rows: []string{"Leeds|Ann", "|Ben", "|Cy"}, MergedRanges: []string{"A1:A2"}})

	rows := readRows(t, "staff.xlsx", content)

	require.Equal(t, []string{"Leeds", ""}, []string{rows[1].GetMergedCell(0), rows[2].GetMergedCell(0)})
}
