package document

import (
	"bytes"
	"io"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf16"

	"github.com/gogs/chardet"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/unicode/norm"
)

const maxExcerptLength = 200

// chardet is certain of UTF-8 only after four multi-byte characters. Given one copy of English
// text with a single "°", it answers ISO-8859-1.
const detectorRepeatCount = 4

var codeFencePattern = regexp.MustCompile("(?m)```\\w*$")

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n")

func decodeText(content []byte) (string, error) {
	detected, err := chardet.NewTextDetector().DetectBest(bytes.Repeat(content, detectorRepeatCount))
	if err != nil {
		return "", newEncodingError(err)
	}
	reader, err := charset.NewReaderLabel(detected.Charset, bytes.NewReader(content))
	if err != nil {
		return "", newEncodingError(err)
	}
	decoded, err := io.ReadAll(reader)
	if err != nil {
		return "", newEncodingError(err)
	}
	return string(decoded), nil
}

// NormaliseText returns text trimmed, in NFC, with "\n" line ends and no invisible characters.
func NormaliseText(text string) string {
	return strings.TrimSpace(normaliseCharacters(text))
}

// normaliseSource prepares a whole text for parsing. Text copied from a chat can be in a code fence.
func normaliseSource(text string) string {
	return codeFencePattern.ReplaceAllString(normaliseCharacters(text), "")
}

func normaliseCharacters(text string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || character == '\t':
			return character
		case unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character), character == '\uFEFF', character == '\u200B', character == '\u00AD':
			return -1
		default:
			return character
		}
	}, lineEndReplacer.Replace(text)))
}

// CollapseWhitespace returns text on one line, with single spaces.
func CollapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// TruncateText shortens text to maxLength UTF-16 code units, the unit of the app's schemas.
func TruncateText(text string, maxLength int) string {
	length := 0
	for offset, character := range text {
		if length += utf16.RuneLen(character); length > maxLength {
			return text[:offset]
		}
	}
	return text
}

// GetExcerpt returns the start of text, for display in a preview.
func GetExcerpt(text string) string {
	return CollapseWhitespace(TruncateText(text, maxExcerptLength))
}

// ToKeyword reduces the start of text to lower-case letters and digits without accents, so that
// "E-mail" equals "email".
func ToKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		if !isLetterOrDigit(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(TruncateText(text, maxExcerptLength)))
}

// countCharacters returns the number of occurrences in text of any of characters.
func countCharacters(text, characters string) int {
	count := 0
	for _, character := range characters {
		count += strings.Count(text, string(character))
	}
	return count
}

func hasLetterOrDigit(text string) bool {
	return strings.ContainsFunc(text, isLetterOrDigit)
}

func isLetterOrDigit(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
