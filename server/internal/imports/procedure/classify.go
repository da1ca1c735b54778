package procedure

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
)

const (
	maxHeadingLength = 80
	maxHeaderLength  = 40
	// maxPromptScore stops a column of long guidance from outscoring the prompts before it.
	maxPromptScore = 20
)

// referencePattern matches the reference numbers that contain letters: "a)", "iv", "4b", "FS-01".
var referencePattern = regexp.MustCompile(`(?i)^\(?(?:[a-z]|[ivx]{1,4}|[a-z]{0,4}[-. ]?\d+(?:[-.]\d+)*[a-z]?)[.)]?$`)

// isText reports whether value is words, as opposed to a number, reference number or tick box.
func isText(value string) bool {
	return strings.ContainsFunc(value, unicode.IsLetter) && !referencePattern.MatchString(value)
}

func listTextCells(row document.Row) []string {
	return slices.DeleteFunc(row.ListFilledCells(), func(cell string) bool { return !isText(cell) })
}

func scorePrompt(value string) int {
	if !isText(value) || answerHeaders.Contains(value) || scoreStepType(value) > 0 {
		return 0
	}
	return min(utf8.RuneCountInString(value), maxPromptScore)
}

func scoreStepType(value string) int {
	if _, found := columns.FindKey(termsByStepType, value); found {
		return 1
	}
	return -1
}

// canBeHeading reports whether text is short and does not end like a sentence.
func canBeHeading(text string) bool {
	return utf8.RuneCountInString(text) <= maxHeadingLength && !endsWithAny(text, ".?!,;。？_")
}

// isMarkedHeading reports whether a colon or capitals set text apart from nextText as its heading.
func isMarkedHeading(text, nextText string) bool {
	return canBeHeading(text) && (endsWithColon(text) || isUpperCase(text) && nextText != "" && !isUpperCase(nextText))
}

func isUpperCase(text string) bool {
	return strings.ContainsFunc(text, unicode.IsUpper) && !strings.ContainsFunc(text, unicode.IsLower)
}

func isQuestion(text string) bool {
	return endsWithAny(text, "?？؟")
}

func endsWithColon(text string) bool {
	return endsWithAny(text, ":：")
}

func endsWithAny(text, characters string) bool {
	lastCharacter, _ := utf8.DecodeLastRuneInString(text)
	return strings.ContainsRune(characters, lastCharacter)
}

// isDetailLine matches "Date: ______", "Version: 3" and an export's "# Source: Stock system".
func isDetailLine(text string) bool {
	labelLength := strings.IndexAny(text, ":_")
	return labelLength > 0 && (detailLabels.Contains(text[:labelLength]) || strings.HasPrefix(text, "# "))
}

// isDetailRow matches a row that starts with the label of a form field.
func isDetailRow(row document.Row) bool {
	cells := row.ListFilledCells()
	return detailLabels.Contains(cells[0]) || isDetailLine(cells[0]) || len(cells) > 1 && endsWithColon(cells[0])
}

// findUnknownHeader returns the index of the first row of several cells if it is a header: one
// with a short text above a column that holds none, or with the names of answer columns.
func findUnknownHeader(rows []document.Row) int {
	rowIndex := slices.IndexFunc(rows, func(row document.Row) bool {
		return len(listTextCells(row)) > 1 && !isDetailRow(row)
	})
	if rowIndex < 0 || 2*rowIndex >= len(rows) || rowIndex == len(rows)-1 {
		return -1
	}
	hasColumnName := false
	for columnIndex, cell := range rows[rowIndex].Cells {
		isAnswerHeader := answerHeaders.Contains(cell)
		isNumber := !isText(cell) && strings.ContainsFunc(cell, unicode.IsDigit)
		isStepType := scoreStepType(cell) > 0 && !isAnswerHeader
		if isNumber || isStepType || utf8.RuneCountInString(cell) > maxHeaderLength {
			return -1
		}
		values := columns.ListSampleValues(rows[rowIndex+1:], columnIndex)
		hasColumnName = hasColumnName || isText(cell) && !slices.ContainsFunc(values, isText) ||
			isAnswerHeader && !isText(rows[rowIndex+1].GetCell(columnIndex))
	}
	if !hasColumnName {
		return -1
	}
	return rowIndex
}
