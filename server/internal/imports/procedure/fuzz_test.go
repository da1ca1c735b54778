package procedure_test

import (
	"encoding/json"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server"
	"roundmark/server/dev/testfiles"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/imports/procedure"
	"roundmark/server/internal/templates"
)

var loadContract = sync.OnceValues(server.LoadContract)

// requireProblemOrValidPreview checks that a parser's result is a problem for the client, or a
// document whose preview satisfies openapi.yaml and holds every step that it counts.
func requireProblemOrValidPreview(t *testing.T, source document.Document, parseErr error) {
	if parseErr != nil {
		require.ErrorAs(t, parseErr, new(*apperror.Error))
		return
	}
	preview, err := procedure.BuildPreview(source, "", columns.Choices{})
	require.NoError(t, err)
	if preview.Refusal == nil {
		require.Equal(t, preview.StepCount, templates.CountSteps(*preview.Content))
	}
	contract, err := loadContract()
	require.NoError(t, err)
	encoded, err := json.Marshal(preview)
	require.NoError(t, err)
	var decoded any
	require.NoError(t, json.Unmarshal(encoded, &decoded))
	require.NoError(t, contract.Components.Schemas["ProcedurePreview"].Value.VisitJSON(decoded))
}

func fuzzFile(f *testing.F, fileName string, buildContent func(testing.TB, string) []byte) {
	f.Fuzz(func(t *testing.T, text string) {
		source, err := document.ReadFile(document.File{Name: fileName, Content: buildContent(t, text)})
		requireProblemOrValidPreview(t, source, err)
	})
}

func toBytes(_ testing.TB, text string) []byte {
	return []byte(text)
}

func FuzzTextAndMarkdown(f *testing.F) {
	for _, testCase := range textCases {
		f.Add(testCase.text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		source, err := document.ParseText(text)
		requireProblemOrValidPreview(t, source, err)
	})
}

func FuzzCSV(f *testing.F) {
	for _, testCase := range tableCases {
		f.Add(testCase.text)
	}
	for text := range stepsByRange {
		f.Add("Check;Range;Min;Weight;Options\nProbe;" + text + ";-30;2;\nFloor;;;;Good/Poor")
	}
	fuzzFile(f, "File.csv", toBytes)
}

func FuzzWorksheet(f *testing.F) {
	f.Add(`<worksheet><sheetData><row r="1"><c r="A1" t="str"><v>Bar</v></c></row>` +
		`<row r="2"><c r="B2" t="inlineStr"><is><t>Wipe taps</t></is></c><c s="1"><v>5</v></c></row></sheetData>` +
		`<mergeCells><mergeCell ref="A1:B2"/></mergeCells></worksheet>`)
	fuzzFile(f, "File.xlsx", testfiles.BuildRawWorkbook)
}

func FuzzWordBody(f *testing.F) {
	f.Add(wordFormXML)
	f.Add(testfiles.BuildWordParagraph("berschrift1", "Bar") + testfiles.BuildWordParagraph("Aufzhlungszeichen", "Mop"))
	f.Add(`<tbl><tr><tc><p><t>Bar</t></p></tc></tr><tr><tc><vMerge/><tbl/></tc><tc><p><t>Mop</t><br/></p></tc></tr></tbl>`)
	fuzzFile(f, "File.docx", func(t testing.TB, bodyXML string) []byte { return testfiles.BuildWordDocument(t, bodyXML) })
}
