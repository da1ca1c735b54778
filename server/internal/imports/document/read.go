package document

import (
	"bytes"
	"net/http"
	"path"
	"slices"
	"strings"
	"unicode"
)

// maxControlPercentage separates text from binary data, of which about 10% are control characters.
const maxControlPercentage = 5

var (
	zipSignature = []byte("PK\x03\x04")
	// Office stores XLS, DOC and all password-protected files in a compound file.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1")
	// encryptedStreamName is "EncryptedPackage" in UTF-16LE.
	encryptedStreamName = []byte(strings.Join(strings.Split("EncryptedPackage", ""), "\x00"))
	rtfSignature        = []byte(`{\rtf`)
	textExtensions      = []string{".txt", ".csv", ".tsv", ".md", ".markdown"}
)

// File is an uploaded file.
type File struct {
	Name    string
	Content []byte
}

// ReadFile reads a file in any supported format.
func ReadFile(file File) (Document, error) {
	switch file.getExtension() {
	case ".csv", ".tsv":
		return readFile(file, parseCSV)
	case ".md", ".markdown":
		return readFile(file, parseMarkdown)
	default:
		return readFile(file, ParseText)
	}
}

// ReadSpreadsheet reads a file that must be CSV or XLSX.
func ReadSpreadsheet(file File) (Document, error) {
	document, err := readFile(file, parseCSV)
	if err == nil && !document.IsSpreadsheet {
		return Document{}, newUnsupportedError("file is not CSV or XLSX")
	}
	return document, err
}

// ParseText reads plain text, Markdown or delimited cells, whichever text holds.
func ParseText(text string) (Document, error) {
	text = normaliseSource(text)
	switch {
	case isDelimited(text):
		return parseCSV(text)
	case markdownPattern.MatchString(text):
		return parseMarkdown(text)
	default:
		return parsePlainText(text)
	}
}

func (f File) getExtension() string {
	return strings.ToLower(path.Ext(f.Name))
}

// readFile recognises binary formats by their content, and gives any text to parseText.
func readFile(file File, parseText func(string) (Document, error)) (Document, error) {
	extension := file.getExtension()
	switch {
	case len(file.Content) == 0:
		return Document{}, newEmptyError()
	case bytes.HasPrefix(file.Content, zipSignature):
		return readOfficeFile(file.Content)
	case bytes.HasPrefix(file.Content, compoundFileSignature) && bytes.Contains(file.Content, encryptedStreamName):
		return Document{}, newPasswordError()
	case bytes.HasPrefix(file.Content, compoundFileSignature), extension == ".xls", extension == ".doc":
		return Document{}, newOutdatedError()
	case extension == ".xlsx", extension == ".docx":
		return Document{}, newCorruptError("ZIP signature is missing")
	case !slices.Contains(textExtensions, extension) && !isPlainText(file.Content):
		return Document{}, newUnsupportedError("file is not text, Markdown, CSV, XLSX or DOCX")
	case isBinary(file.Content):
		return Document{}, newCorruptError("text file holds binary data")
	}
	text, err := decodeText(file.Content)
	if err != nil {
		return Document{}, err
	}
	return parseText(text)
}

func isPlainText(content []byte) bool {
	return strings.HasPrefix(http.DetectContentType(content), "text/plain") && !bytes.HasPrefix(content, rtfSignature)
}

// isBinary tolerates the stray NUL characters that some exports leave in text.
func isBinary(content []byte) bool {
	controlCount := 0
	for _, character := range content {
		if character < ' ' && !unicode.IsSpace(rune(character)) {
			controlCount++
		}
	}
	return !isPlainText(content) && controlCount*100 > len(content)*maxControlPercentage
}
