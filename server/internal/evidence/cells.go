package evidence

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"roundmark/server/internal/api"
	"roundmark/server/internal/scoring"
)

// formulaPrefixes start a formula in a spreadsheet; the full-width ones do in East Asian locales.
const formulaPrefixes = "=+-@＝＋－＠"

var (
	negativeNumberPattern = regexp.MustCompile(`^-\d+(\.\d+)?$`)
	// A spreadsheet set to another separator ignores the quotes, so a cell can start at any of these.
	embeddedFormulaPattern = regexp.MustCompile(`([;\t\r\n])(["=+\-@＝＋－＠])`)
)

// EscapeText returns users' text in a form that no spreadsheet evaluates. A negative number is left
// as it is.
func EscapeText(text string) string {
	if text == "" {
		return text
	}
	if strings.ContainsAny(text, ";\t\r\n") {
		text = embeddedFormulaPattern.ReplaceAllString(text, "$1 $2")
	}
	firstRune, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(text, unicode.IsSpace))
	if strings.ContainsRune(formulaPrefixes, firstRune) && !negativeNumberPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

// formatAnswer writes a number with an ASCII minus sign and no unit, so that the cell stays a number.
func formatAnswer(step api.Step, response scoring.Response) string {
	if step.Type == api.StepTypeNumber && !response.NA {
		return EscapeText(strings.TrimSpace(response.Value))
	}
	return EscapeText(scoring.FormatResponse(step, response))
}

// GetCompletionStatus classifies a completed run. dueAt is nil for an unscheduled one.
func GetCompletionStatus(dueAt *time.Time, completedAt time.Time) api.ComplianceStatus {
	switch {
	case dueAt == nil:
		return api.ComplianceStatusUnscheduled
	case completedAt.After(*dueAt):
		return api.ComplianceStatusLate
	default:
		return api.ComplianceStatusOnTime
	}
}

// formatLabel turns an enum value such as in_progress into "In progress".
func formatLabel(value string) string {
	if value == "" {
		return ""
	}
	return strings.ToUpper(value[:1]) + strings.ReplaceAll(value[1:], "_", " ")
}

func formatScore(scoreTenths *int) string {
	if scoreTenths == nil {
		return ""
	}
	return fmt.Sprintf("%d.%d", *scoreTenths/10, *scoreTenths%10)
}

func formatTime(instant *time.Time, location *time.Location) string {
	if instant == nil || instant.IsZero() {
		return ""
	}
	// Equals Format(time.DateTime), but RFC 3339 is the only layout with a fast path.
	text := instant.In(location).AppendFormat(make([]byte, 0, len(time.RFC3339)), time.RFC3339)
	text[len(time.DateOnly)] = ' '
	return string(text[:len(time.DateTime)])
}

// formatPhotoPaths lists the archive paths of the uploaded photos that isIncluded accepts.
func formatPhotoPaths(photos []Photo, isIncluded func(Photo) bool) string {
	var paths []string
	for _, photo := range photos {
		if photo.Path != "" && isIncluded(photo) {
			paths = append(paths, photo.Path)
		}
	}
	return strings.Join(paths, " ")
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
