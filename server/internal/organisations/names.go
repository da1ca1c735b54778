package organisations

import (
	"strings"
	"unicode"

	"roundmark/server/internal/apperror"
)

// NormaliseName returns a name or site code as it is stored: trimmed, with each run of white space
// and control characters replaced by one space. Names reach email headers, so they stay on one line.
func NormaliseName(name string) string {
	return strings.Join(strings.FieldsFunc(name, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	}), " ")
}

// validateName returns the normalised name, or an error at path if nothing is left of it.
func validateName(path, name string) (string, error) {
	normalised := NormaliseName(name)
	if normalised == "" {
		return "", apperror.NewFieldError(path, "field_invalid", "%s is blank", path)
	}
	return normalised, nil
}
