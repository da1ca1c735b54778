package document_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testfiles"
	"roundmark/server/internal/imports/document"
)

func TestWordDocumentAppliesTrackedChanges(t *testing.T) {
	t.Parallel()
	content := testfiles.BuildWordDocument(t, `<w:p><w:r><w:t>Keep below </w:t></w:r>
		<w:del><w:r><w:delText>8</w:delText></w:r></w:del><w:moveFrom><w:r><w:t>7</w:t></w:r></w:moveFrom>
		<w:ins><w:r><w:t>5</w:t></w:r></w:ins></w:p>`)

	source, err := document.ReadFile(document.File{Name: "checks.docx", Content: content})

	require.NoError(t, err)
	require.Equal(t, []document.Block{{Text: "Keep below 5"}}, source.Blocks)
}

func TestWordParagraphTakesBoldFromStyles(t *testing.T) {
	t.Parallel()
	const stylesXML = `<styles><style styleId="Bold"><rPr><b/></rPr></style><style styleId="Link"/></styles>`
	for name, test := range map[string]struct {
		paragraphStyleID, runPropertiesXML string
		isBoldExpected                     bool
	}{
		"paragraph style":         {"Bold", "", true},
		"character style":         {"", `<rStyle val="Bold"/>`, true},
		"another character style": {"Bold", `<rStyle val="Link"/>`, true},
		"turned off in the run":   {"Bold", `<b val="false"/>`, false},
	} {
		t.Run(name, func(t *testing.T) {
			content := testfiles.BuildArchive(t, map[string]string{
				"word/styles.xml": stylesXML,
				"word/document.xml": `<p><pPr><pStyle val="` + test.paragraphStyleID + `"/></pPr>` +
					`<r><rPr>` + test.runPropertiesXML + `</rPr><t>Tills</t></r></p>`,
			})

			source, err := document.ReadFile(document.File{Name: "checks.docx", Content: content})

			require.NoError(t, err)
			require.Equal(t, []document.Block{{Text: "Tills", IsBold: test.isBoldExpected}}, source.Blocks)
		})
	}
}
