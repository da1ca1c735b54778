package procedure_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testfiles"
	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
)

var tableCases = map[string]struct{ text, expected string }{
	"title, and sections on their first rows": {
		"Close,\n,\nArea,Check\nBar,Wipe taps\n,Lock cellar\nYard,Sweep", "Close [Bar] Wipe taps; Lock cellar [Yard] Sweep",
	},
	"one section on every row": {"Area,Check\nBar,Wipe taps\nbar,Lock cellar", "File [Bar] Wipe taps; Lock cellar"},
	"details above and below": {
		"Close\nSite:,,Date:,\nArea:,,Type:,\nTask,Done\nWipe taps,\nTotal,1\nSignature:,", "Close [Close] Wipe taps",
	},
	"no header":             {"1,Wipe taps\n2,Lock cellar", "File [File] Wipe taps; Lock cellar"},
	"no header, one column": {"Wipe taps\nLock cellar", "File [File] Wipe taps; Lock cellar"},
	"no header, with title": {
		"Close\nSite:,Leeds\n1,Wipe taps\n2,Lock cellar", "Close [Close] Wipe taps; Lock cellar",
	},
	"no header, answers to circle": {"Wipe taps,Yes,No\nLock cellar,Yes,No", "File [File] Wipe taps; Lock cellar"},
	"references under Item": {
		"Item,Description\nA-1,Wipe taps\nA-2,Lock cellar", "File [File] Wipe taps; Lock cellar",
	},
	"numbered section rows": {
		"No.,Check\n1,Bar\n1.1,Wipe taps\n1.2,Lock cellar\n2,Yard\n2.1,Sweep",
		"File [Bar] Wipe taps; Lock cellar [Yard] Sweep",
	},
	"two levels of section rows": {
		"Ref,Check\nInside\nBar\n1,Wipe taps\nHall\n2,Mop\nOutside\nYard\n3,Sweep",
		"File [Inside – Bar] Wipe taps [Inside – Hall] Mop [Outside – Yard] Sweep",
	},
	"two section columns": {
		"Category,Area,Task\nInside,Bar,Wipe taps\n,Hall,Mop\nOutside,,Sweep",
		"File [Inside – Bar] Wipe taps [Inside – Hall] Mop [Outside] Sweep",
	},
	"section names in headers":     {"Bar,Yes,No\nWipe taps,,\nYard,Yes,No\nSweep,,", "File [Bar] Wipe taps [Yard] Sweep"},
	"header repeated on each page": {"Task,Done\nWipe taps,\nTask,Done\nSweep,", "File [File] Wipe taps; Sweep"},
	"header repeated under each section": {
		"Close\nBar\nTask,Done\nWipe taps,\nYard\nTask,Done\nSweep,", "Close [Bar] Wipe taps [Yard] Sweep",
	},
	"export comments": {"# Source: Stock system\nTask,Done\nWipe taps,", "File [File] Wipe taps"},
	"German": {
		"Nr.;BEREICH;Prüfpunkt\n1;Küche;Boden ist sauber\n2;Hof;Tor schließt",
		"File [Küche] Boden ist sauber [Hof] Tor schließt",
	},
	"header in an unknown language": {
		"Nro;Tarkastuskohde;Kunnossa\n1;Lattia on puhdas;\n2;Ovi on lukittu;", "File [File] Lattia on puhdas; Ovi on lukittu",
	},
}

func TestTableBecomesSectionsAndSteps(t *testing.T) {
	t.Parallel()
	for name, testCase := range tableCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, formatOutline(t, previewLines(t, "File.csv", testCase.text)))
		})
	}
}

func TestMergedRowsBecomeSections(t *testing.T) {
	t.Parallel()
	content := testfiles.BuildWorkbook(t, testfiles.Sheet{
		Name:         "Checks",
		Rows:         []string{"Check||Yes|No", "Bar", "Wipe taps", "Yard", "Sweep"},
		MergedRanges: []string{"A2:D2", "A3:B3", "A4:D4", "A5:B5"},
	})

	preview := previewFile(t, "File.xlsx", content, columns.Choices{})

	require.Equal(t, "File [Bar] Wipe taps [Yard] Sweep", formatOutline(t, preview))
}

func buildWorkbookWithCover(t *testing.T) []byte {
	return testfiles.BuildWorkbook(t,
		testfiles.Sheet{Name: "Cover", Rows: []string{"Store routines", "Print one sheet a day.", "Keep for a year."}},
		testfiles.Sheet{Name: "Opening", Rows: []string{"Task|Done", "Unlock door"}},
		testfiles.Sheet{Name: "Closing", Rows: []string{"Task|Done", "Set alarm"}})
}

func TestPreviewReadsFirstChecklistSheetAndReportsOthers(t *testing.T) {
	t.Parallel()

	preview := previewFile(t, "File.xlsx", buildWorkbookWithCover(t), columns.Choices{})

	require.Equal(t, "Opening [Opening] Unlock door", formatOutline(t, preview))
	require.Equal(t, []api.SkippedText{
		{Reason: api.SkipReasonOtherTable, Text: "Cover"}, {Reason: api.SkipReasonOtherTable, Text: "Closing"},
	}, preview.Skipped)
}

func TestPreviewReadsChosenSheet(t *testing.T) {
	t.Parallel()

	preview := previewFile(t, "File.xlsx", buildWorkbookWithCover(t), columns.Choices{Table: new(2)})

	require.Equal(t, "Closing [Closing] Set alarm", formatOutline(t, preview))
	require.Equal(t, 2, *preview.Layout.TableIndex)
}

func TestPreviewDescribesColumns(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.csv", "Ref,Area,Check", "1,Bar,Wipe taps", "2,Bar,Mop")

	require.Equal(t, []api.ImportColumn{
		{Header: "Ref", Samples: []string{"1", "2"}, Meaning: api.ColumnMeaningIgnore},
		{Header: "Area", Samples: []string{"Bar"}, Meaning: api.ColumnMeaningSection},
		{Header: "Check", Samples: []string{"Wipe taps", "Mop"}, Meaning: api.ColumnMeaningPrompt},
	}, preview.Layout.Columns)
}

func TestHeaderRowZeroReadsFirstRowAsStep(t *testing.T) {
	t.Parallel()

	preview := previewFile(t, "File.csv", []byte("Check\nSweep"), columns.Choices{HeaderRow: new(0)})

	require.Equal(t, "File [File] Check; Sweep", formatOutline(t, preview))
}

func TestWordStylesBecomeSectionsAndSteps(t *testing.T) {
	t.Parallel()
	content := testfiles.BuildWordDocument(t,
		testfiles.BuildWordParagraph("Titel", "Close"),
		testfiles.BuildWordParagraph("Verzeichnis1", "1. Inside"),
		testfiles.BuildWordParagraph("berschrift1", "Inside"),
		testfiles.BuildWordParagraph("berschrift2", "Bar"),
		testfiles.BuildWordParagraph("Aufzhlungszeichen", "Wipe taps"),
		testfiles.BuildWordParagraph("berschrift1", "Outside"),
		testfiles.BuildWordParagraph("", "☐ Sweep"),
		testfiles.BuildWordTable("Version|Description", "1|First issue", "2|Added the yard", "3|New logo"))

	preview := previewFile(t, "File.docx", content, columns.Choices{})

	require.Equal(t, "Close [Inside – Bar] Wipe taps [Outside] Sweep", formatOutline(t, preview))
}

var wordFormXML = `<w:p><w:r><w:rPr><w:b/></w:rPr><w:t>Close</w:t></w:r></w:p>` +
	testfiles.BuildWordTable("Site:||Date:|", "Checked by:||Time:|") +
	testfiles.BuildWordTable("No.|Check|Yes|No", "Bar", "1|Wipe taps||", "Hall", "2|Mop||") +
	testfiles.BuildWordTable("No.|Yard|Yes|No", "3|Sweep||")

func TestWordFormJoinsItsChecklistTables(t *testing.T) {
	t.Parallel()

	preview := previewFile(t, "File.docx", testfiles.BuildWordDocument(t, wordFormXML), columns.Choices{})

	require.Equal(t, "Close [Bar] Wipe taps [Hall] Mop [Yard] Sweep", formatOutline(t, preview))
}

func TestPreviewReadsOnlyChosenTableOfDocument(t *testing.T) {
	t.Parallel()

	preview := previewFile(t, "File.docx", testfiles.BuildWordDocument(t, wordFormXML), columns.Choices{Table: new(2)})

	require.Equal(t, "File [File] Sweep", formatOutline(t, preview))
}

func TestNumberedFormWithUnknownHeaderIsPreferredToLongerDetailsTable(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.md",
		"| Osasto | Varasto |", "|-|-|", "| Vastuuhenkilö | Aino Virtanen |", "| Vuoro | Aamu |", "",
		"| Nro | Tarkastuskohde | Kunnossa |", "|-|-|-|", "| 1 | Ovi on lukittu | |", "| 2 | Lattia on puhdas | |")

	require.Equal(t, "File [File] Ovi on lukittu; Lattia on puhdas", formatOutline(t, preview))
}
