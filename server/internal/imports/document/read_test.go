package document_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"roundmark/server/dev/testfiles"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/imports/document"
)

const compoundFileSignature = "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"

// buildArchiveWithHeader stores content under header as it is, even if the header is untrue.
func buildArchiveWithHeader(t *testing.T, header zip.FileHeader, content string) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	header.Name, header.CompressedSize64 = "word/document.xml", uint64(len(content))
	writer, err := archive.CreateRaw(&header)
	require.NoError(t, err)
	_, err = writer.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func TestReadFileNamesCauseOfUnusableFile(t *testing.T) {
	t.Parallel()
	workbook := testfiles.BuildWorkbook(t, testfiles.Sheet{Name: "Checks", Rows: []string{"Doors locked"}})
	streamName := encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), "EncryptedPackage")
	const firstRowXML = `<worksheet><sheetData><row><c t="str"><v>Doors locked</v></c></row>`
	contentsByCodeAndName := map[string]map[string][]byte{
		"import_file_empty": {
			"no-bytes.xlsx":  nil,
			"spaces.txt":     []byte(" \r\n\t\n"),
			"separators.csv": []byte(";;;\n;;;\n"),
			"no-cells.xlsx":  testfiles.BuildWorkbook(t),
			"no-text.docx":   testfiles.BuildWordDocument(t, "<w:p/>"),
		},
		"import_file_corrupt": {
			"truncated.xlsx":       workbook[:len(workbook)/2],
			"truncated-sheet.xlsx": testfiles.BuildRawWorkbook(t, firstRowXML+"<row><c"),
			"text.xlsx":            []byte("Access denied"),
			"unclosed-tag.docx":    testfiles.BuildWordDocument(t, "<w:p>"),
			"understated.docx":     buildArchiveWithHeader(t, zip.FileHeader{UncompressedSize64: 1}, "<a>text</a>"),
			"binary.csv":           bytes.Repeat([]byte("\x00\x01ab"), 100),
			"unclosed-quote.csv":   []byte("Code,Name\n1,\"Leeds\n2,York\n3,Hull\n"),
		},
		"import_file_password_protected": {
			"encrypted.xlsx":     append([]byte(compoundFileSignature), streamName...),
			"encrypted-zip.docx": buildArchiveWithHeader(t, zip.FileHeader{Flags: 1}, ""),
		},
		"import_format_outdated": {
			"checks.xls":   []byte(compoundFileSignature),
			"renamed.docx": []byte(compoundFileSignature),
		},
		"import_format_unsupported": {
			"checks.pdf": []byte("%PDF-1.7\n"),
			"checks.rtf": []byte(`{\rtf1 Doors locked}`),
			"checks.ods": testfiles.BuildArchive(t, map[string]string{"content.xml": "<a/>"}),
		},
		"import_encoding_unsupported": {
			"mixed-encodings.csv": []byte("\uFEFF" + strings.Repeat("1;Besançon Évêché\n", 20) + "2;Orl\xE9ans\n"),
		},
		"import_unzipped_too_large": {
			"bomb.docx": buildArchiveWithHeader(t, zip.FileHeader{UncompressedSize64: document.MaxUnzippedBytes + 1}, ""),
		},
		"import_too_many_rows": {
			"long.csv": bytes.Repeat([]byte("1,Leeds\n"), document.MaxRowCount+1),
			"long.txt": bytes.Repeat([]byte("- Sweep\n"), document.MaxRowCount+1),
			"long.md":  bytes.Repeat([]byte("- Sweep\n"), document.MaxRowCount+1),
		},
		"import_too_many_columns": {"wide.csv": bytes.Repeat([]byte("1,"), document.MaxColumnCount+1)},
		"import_too_complex": {
			"nested.docx": testfiles.BuildWordDocument(t, strings.Repeat("<w:p>", 1_000)),
			"table.md":    []byte(strings.Repeat("|a", 500) + "\n" + strings.Repeat("|-", 500) + strings.Repeat("\nx", 5_000)),
			"nested.md":   []byte(strings.Repeat(">", 10_000) + " Sweep"),
		},
	}
	for expectedCode, contentsByName := range contentsByCodeAndName {
		for name, content := range contentsByName {
			t.Run(name, func(t *testing.T) {
				_, err := document.ReadFile(document.File{Name: name, Content: content})

				var problem *apperror.Error
				require.ErrorAs(t, err, &problem)
				require.Equal(t, expectedCode, problem.Code)
			})
		}
	}
}

func TestReadSpreadsheetRejectsWordDocument(t *testing.T) {
	t.Parallel()
	content := testfiles.BuildWordDocument(t, testfiles.BuildWordTable("Code|Name", "1|Leeds"))

	_, err := document.ReadSpreadsheet(document.File{Name: "sites.docx", Content: content})

	require.ErrorContains(t, err, "import_format_unsupported")
}
