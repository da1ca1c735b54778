package document_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"roundmark/server/internal/imports/document"
)

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) []byte {
	content, err := textEncoding.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return content
}

func TestReadFileDecodesAccentsAfterLongASCIIPrefix(t *testing.T) {
	t.Parallel()
	text := strings.Repeat("12;High Street;Europe/London\n", 1000) + "13;Besançon Gare;Europe/Paris\n"
	for name, textEncoding := range map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"Windows-1252":   charmap.Windows1252,
	} {
		t.Run(name, func(t *testing.T) {
			rows := readRows(t, "sites.csv", encodeText(t, textEncoding, text))

			require.Equal(t, "12", rows[0].Cells[0])
			require.Equal(t, "Besançon Gare", rows[1000].Cells[1])
		})
	}
}

func TestReadFileDecodesUTF8ProseWithOneSymbol(t *testing.T) {
	t.Parallel()
	const text = "Turn on the lights in the stock room and check that the fridge is at 5 °C for the rest of the day"

	source, err := document.ReadFile(document.File{Name: "opening.txt", Content: []byte(text)})

	require.NoError(t, err)
	require.Equal(t, text, source.Blocks[0].Text)
}

func TestReadFileDecodesShortASCIIList(t *testing.T) {
	t.Parallel()

	rows := readRows(t, "members.csv", []byte("EMAIL,NAME\nRAJIV@HQ.ORG,RAJIV\n"))

	require.Equal(t, []string{"RAJIV@HQ.ORG", "RAJIV"}, rows[1].Cells)
}

func BenchmarkRefuseLargestCSV(b *testing.B) {
	for name, row := range map[string]string{
		"UTF-8":        "12;Café Street;Europe/London\r\n",
		"Windows-1252": "12;Caf\xE9 Street;Europe/London\r\n",
	} {
		file := document.File{Name: "sites.csv", Content: bytes.Repeat([]byte(row), document.MaxFileBytes/len(row))}
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				_, err := document.ReadFile(file)
				require.ErrorContains(b, err, "import_too_many_rows")
			}
		})
	}
}
