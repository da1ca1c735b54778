package document

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf16"

	"golang.org/x/text/unicode/norm"
)

const maxExcerptLength = 200

var codeFencePattern = regexp.MustCompile("(?m)```\\w*$")

// NormaliseText returns text trimmed, in NFC, with "\n" line ends and no invisible characters.
func NormaliseText(text string) string {
	return strings.TrimSpace(normaliseCharacters(text))
}

// normaliseSource prepares a whole text for parsing. Text copied from a chat can be in a code fence.
func normaliseSource(text string) string {
	text = normaliseCharacters(text)
	if !codeFencePattern.MatchString(text) {
		return text // ReplaceAllString would copy it twice.
	}
	return codeFencePattern.ReplaceAllString(text, "")
}

func normaliseCharacters(text string) string {
	for _, lineEnd := range []string{"\r\n", "\r", "\u2028", "\u2029"} {
		text = strings.ReplaceAll(text, lineEnd, "\n")
	}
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
	}, text))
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
