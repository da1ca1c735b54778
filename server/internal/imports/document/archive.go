package document

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"strings"
)

// Within MaxUnzippedBytes, XML of tiny or deeply nested elements would still take gigabytes to parse.
const (
	maxXMLDepth        = 200
	maxXMLElementCount = 3_000_000
)

const zipEncryptedFlag = 1

// archive is an Office Open XML package.
type archive struct {
	// partsByName has lower-case keys, since part names are case-insensitive.
	partsByName  map[string]*zip.File
	elementCount int
}

func readOfficeFile(content []byte) (Document, error) {
	officeArchive, err := openArchive(content)
	switch {
	case err != nil:
		return Document{}, err
	case officeArchive.partsByName[workbookPartName] != nil:
		return readWorkbook(officeArchive, content)
	case officeArchive.findWordPartName() != "":
		return readWordDocument(officeArchive)
	default:
		return Document{}, newUnsupportedError("ZIP archive is not XLSX or DOCX")
	}
}

// openArchive checks the sizes that the archive declares. archive/zip refuses to read past them.
func openArchive(content []byte) (*archive, error) {
	reader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newCorruptError(err)
	}
	partsByName := make(map[string]*zip.File, len(reader.File))
	remainingByteCount := uint64(MaxUnzippedBytes)
	for _, part := range reader.File {
		if part.Flags&zipEncryptedFlag != 0 {
			return nil, newPasswordError()
		}
		if part.UncompressedSize64 > remainingByteCount {
			return nil, newLimitError("import_unzipped_too_large",
				"unzipped size exceeds maximum %d bytes", MaxUnzippedBytes)
		}
		remainingByteCount -= part.UncompressedSize64
		partsByName[strings.ToLower(strings.ReplaceAll(part.Name, `\`, "/"))] = part
	}
	return &archive{partsByName: partsByName}, nil
}

// scanPart calls visitToken for each XML token of the named part, if the archive has it.
func (a *archive) scanPart(name string, visitToken func(xml.Token) error) error {
	part := a.partsByName[name]
	if part == nil {
		return nil
	}
	reader, err := part.Open()
	if err != nil {
		return newCorruptError(err)
	}
	defer reader.Close()

	decoder := xml.NewDecoder(reader)
	depth := 0
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return newCorruptError(err)
		}
		switch token.(type) {
		case xml.StartElement:
			depth++
			a.elementCount++
		case xml.EndElement:
			depth--
		}
		if depth > maxXMLDepth || a.elementCount > maxXMLElementCount {
			return newLimitError("import_too_complex",
				"XML exceeds maximum depth %d or %d elements", maxXMLDepth, maxXMLElementCount)
		}
		if err := visitToken(token); err != nil {
			return err
		}
	}
}

// scanElements calls visitElement for each start tag of the named part, if the archive has it.
func (a *archive) scanElements(name string, visitElement func(xml.StartElement)) error {
	return a.scanPart(name, func(token xml.Token) error {
		if element, ok := token.(xml.StartElement); ok {
			visitElement(element)
		}
		return nil
	})
}

func getAttribute(element xml.StartElement, localName string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == localName {
			return attribute.Value
		}
	}
	return ""
}
