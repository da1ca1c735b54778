package document

import (
	"bytes"
	"fmt"
	"unicode/utf8"

	"github.com/gogs/chardet"
	"golang.org/x/net/html/charset"
)

func decodeText(content []byte) (string, error) {
	// chardet takes UTF-8 with few accents for ISO-8859-1, and a short ASCII list for EBCDIC.
	if utf8.Valid(content) {
		return string(content), nil
	}
	detected, err := chardet.NewTextDetector().DetectBest(content)
	if err != nil {
		return "", newEncodingError(err)
	}
	encoding, _ := charset.Lookup(detected.Charset)
	if encoding == nil {
		return "", newEncodingError(fmt.Errorf("charset %s is not supported", detected.Charset))
	}
	// A decoder writes U+FFFD for invalid bytes, and returns no error.
	decoded, err := encoding.NewDecoder().Bytes(content)
	if err != nil || bytes.Contains(decoded, []byte("\uFFFD")) {
		return "", newEncodingError(fmt.Errorf("content is not valid %s", detected.Charset))
	}
	return string(decoded), nil
}
