package document

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
)

const (
	separators = "\t;|,"
	// maxSeparatorCount allows for the empty cells that pad a row to a spreadsheet's full width.
	maxSeparatorCount = 20_000
	// sampleRowCount is the number of leading rows from which the separator is chosen.
	sampleRowCount = 50
)

var (
	separatorHintPattern = regexp.MustCompile(`(?i)^"?sep=([,;\t|])"?\n`)
	// In prose a comma or semicolon is followed by a space or, within a number, by a digit.
	cellBoundaryPattern = regexp.MustCompile(`\t|[,;][^ \d]|\D[,;]\d`)
)

func parseCSV(text string) (Document, error) {
	text = normaliseSource(text)
	if err := checkSeparatorCounts(text); err != nil {
		return Document{}, err
	}
	separator := detectSeparator(text)
	if hint := separatorHintPattern.FindStringSubmatch(text); hint != nil {
		text, separator = text[len(hint[0]):], rune(hint[1][0])
	}

	var output builder
	table := &Table{}
	reader := newCSVReader(text, separator)
	// A line break inside a quoted cell starts a line but not a row.
	cellLineBreakCount := 0
	for output.err == nil {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Document{}, newCorruptError(err)
		}
		lineNumber, _ := reader.FieldPos(0)
		row := Row{Number: lineNumber - cellLineBreakCount, Cells: cells}
		lineBreakCount := strings.Count(strings.Join(cells, ""), "\n")
		if lineBreakCount > 0 && !hasValidQuotes(text[startOffset:reader.InputOffset()], separator) {
			return Document{}, newCorruptError(fmt.Sprintf("row %d has an unclosed quotation mark", row.Number))
		}
		cellLineBreakCount += lineBreakCount
		output.addRow(table, row)
	}
	output.addTable(table)
	return output.buildSpreadsheet()
}

// checkSeparatorCounts refuses an oversized line before encoding/csv allocates all of its cells.
func checkSeparatorCounts(text string) error {
	for line := range strings.Lines(text) {
		if len(line) > maxSeparatorCount && countCharacters(line, separators) > maxSeparatorCount {
			return newLimitError("import_too_many_columns", "line exceeds maximum %d separators", maxSeparatorCount)
		}
	}
	return nil
}

// newCSVReader accepts a bare quotation mark, as in `3" gap`, and a space after the separator.
func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.TrimLeadingSpace = separator != '\t'
	reader.ReuseRecord = true
	return reader
}

// hasValidQuotes tells a cell of several lines from an unclosed quotation mark, which would merge
// the following rows into one cell.
func hasValidQuotes(record string, separator rune) bool {
	reader := newCSVReader(record, separator)
	reader.LazyQuotes = false
	_, err := reader.Read()
	return err == nil
}

// detectSeparator returns the separator that splits the most rows into the same number of cells.
// The comma loses a tie, since it also occurs within cells.
func detectSeparator(text string) rune {
	bestSeparator, bestRowCount := ',', 0
	for _, separator := range separators {
		reader := newCSVReader(text, separator)
		rowCountsByWidth := map[int]int{}
		for range sampleRowCount {
			cells, err := reader.Read()
			if err != nil {
				break
			}
			rowCountsByWidth[len(cells)]++
			if rowCount := rowCountsByWidth[len(cells)]; len(cells) > 1 && rowCount > bestRowCount {
				bestSeparator, bestRowCount = separator, rowCount
			}
		}
	}
	return bestSeparator
}

// isDelimited reports whether most of the leading lines of text consist of several cells.
func isDelimited(text string) bool {
	lineCount, delimitedLineCount := 0, 0
	for line := range strings.Lines(text) {
		// Word separates a list marker from its text with a tab.
		_, content := splitListMarker(strings.TrimRight(strings.TrimLeft(line, " \t"), " \n"))
		if content == "" {
			continue
		}
		if cellBoundaryPattern.MatchString(content) {
			delimitedLineCount++
		}
		if lineCount++; lineCount == sampleRowCount {
			break
		}
	}
	return lineCount > 1 && 2*delimitedLineCount > lineCount
}
