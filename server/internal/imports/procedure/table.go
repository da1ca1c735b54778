package procedure

import (
	"slices"
	"strings"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
)

// tableReader adds the rows of one table to an outline.
type tableReader struct {
	*outline
	columns.Mapping
	promptIndex int
	// stepMergedWidth is the MergedWidth of a typical step, since some forms merge every step's cell.
	stepMergedWidth       int
	section, subsection   string
	hasStep               bool
	hasHeadingAboveHeader bool
}

// addTable reads a table. If isHeaderSection, its header is like "Kitchen | Yes | No".
func (o *outline) addTable(mapping columns.Mapping, isHeaderSection bool) {
	reader := tableReader{
		outline:         o,
		Mapping:         mapping,
		promptIndex:     mapping.GetColumnIndex(api.ColumnMeaningPrompt),
		stepMergedWidth: findStepMergedWidth(mapping),
	}
	reader.addPreamble()
	headerText := mapping.Header.GetCell(reader.promptIndex)
	isHeaderSection = isHeaderSection || slices.ContainsFunc(mapping.Body, func(row document.Row) bool {
		return reader.isRepeatedHeader(row) && row.GetCell(reader.promptIndex) != headerText
	})
	if isHeaderSection && headerText != "" && !promptHeaders.Contains(headerText) {
		o.rowNumber = mapping.Header.Number
		o.addHeading(headerText, inferredLevel)
	}
	for index, row := range mapping.Body {
		o.rowNumber = row.Number
		reader.addRow(row, getElement(mapping.Body, index+1))
	}
	o.rowNumber = 0
}

// addPreamble takes as headings the first lone text, and one directly above a header that repeats.
func (r *tableReader) addPreamble() {
	hasHeading := false
	for _, row := range r.Preamble {
		r.rowNumber = row.Number
		cells := row.ListFilledCells()
		isLoneText := len(cells) == 1 && isText(cells[0]) && !isDetailRow(row)
		isAboveHeader := row.Number == r.Header.Number-1 && canBeHeading(cells[0])
		if isLoneText && (!hasHeading || isAboveHeader && slices.ContainsFunc(r.Body, r.isRepeatedHeader)) {
			r.addHeading(cells[0], inferredLevel)
			hasHeading, r.hasHeadingAboveHeader = true, isAboveHeader
		} else {
			r.skipText(api.SkipReasonDetails, row.JoinCells())
		}
	}
}

func (r *tableReader) addRow(row, nextRow document.Row) {
	prompt := row.GetCell(r.promptIndex)
	switch {
	case r.isRepeatedHeader(row) && (prompt == "" || prompt == r.Header.GetCell(r.promptIndex)):
		r.skipText(api.SkipReasonRepeatedHeader, row.JoinCells())
	case r.isRepeatedHeader(row):
		r.addSectionRow(prompt)
	case r.isFormField(row):
		r.skipText(api.SkipReasonDetails, row.JoinCells())
	case r.isSectionRow(row, nextRow):
		r.addSectionRow(listTextCells(row)[0])
	default:
		hasSectionValue := r.addColumnHeadings(row)
		if document.ToKeyword(prompt) != "" {
			r.addStep(r.readStep(r.Mapping, row))
			r.hasStep = true
		} else if !hasSectionValue || len(row.ListFilledCells()) > 1 {
			r.skipText(api.SkipReasonNoPrompt, row.JoinCells())
		}
	}
}

func (r *tableReader) addSectionRow(text string) {
	r.addHeading(text, inferredLevel)
	r.section, r.subsection = "", ""
}

// addColumnHeadings starts a section where a section column changes. An empty cell continues one.
func (r *tableReader) addColumnHeadings(row document.Row) (hasSectionValue bool) {
	section, subsection := r.GetLine(row, api.ColumnMeaningSection), r.GetLine(row, api.ColumnMeaningSubsection)
	if section != "" && document.ToKeyword(section) != document.ToKeyword(r.section) {
		r.addHeading(section, columnLevel)
		r.section, r.subsection = section, ""
	}
	if subsection != "" && document.ToKeyword(subsection) != document.ToKeyword(r.subsection) {
		r.addHeading(subsection, columnLevel+1)
		r.subsection = subsection
	}
	return section != "" || subsection != ""
}

// isRepeatedHeader reports whether row has the header's cells to the right of the prompt. If the
// first step has them too, they are answers to circle on paper.
func (r *tableReader) isRepeatedHeader(row document.Row) bool {
	hasHeaderCells := func(row document.Row) bool {
		start := r.promptIndex + 1
		return len(r.Header.Cells) > start && len(row.Cells) > start &&
			slices.Equal(r.Header.Cells[start:], row.Cells[start:])
	}
	return slices.Equal(row.Cells, r.Header.Cells) || hasHeaderCells(row) && !hasHeaderCells(r.Body[0]) &&
		!promptHeaders.Contains(r.Header.GetCell(r.promptIndex))
}

// isFormField matches "Signature:" and "Total", unless the row's type shows that it is a step.
// Above the steps of a table without a header, it matches any label.
func (r *tableReader) isFormField(row document.Row) bool {
	if scoreStepType(r.GetValue(row, api.ColumnMeaningType)) > 0 {
		return false
	}
	if !r.HasHeader() && !r.hasStep {
		return isDetailRow(row)
	}
	label, prompt := row.ListFilledCells()[0], row.GetCell(r.promptIndex)
	return isDetailLine(label) || detailLabels.Contains(label) && (prompt == "" || prompt == label)
}

// isSectionRow matches a row whose only text is set apart by its column, merged cell, colon,
// capitals or reference number.
func (r *tableReader) isSectionRow(row, nextRow document.Row) bool {
	texts := listTextCells(row)
	hasSetting := slices.ContainsFunc(stepColumns, func(meaning api.ColumnMeaning) bool {
		return row.GetCell(r.GetColumnIndex(meaning)) != ""
	})
	if len(texts) != 1 || hasSetting {
		return false
	}
	text := texts[0]
	columnIndex := slices.Index(row.Cells, text)
	switch {
	case row.MergedWidth > r.stepMergedWidth:
		return canBeHeading(text)
	case columnIndex != r.promptIndex:
		return columnIndex < r.promptIndex && r.Meanings[columnIndex] == api.ColumnMeaningIgnore && canBeHeading(text)
	case len(row.Cells) > columnIndex+1:
		return false
	}
	isTitle := row.Number == r.Table.Rows[0].Number && len(nextRow.Cells) > len(row.Cells)
	return isMarkedHeading(text, nextRow.GetCell(r.promptIndex)) ||
		canBeHeading(text) && (isTitle || r.startsRepeatedTable(row, nextRow) || r.hasParentReference(row, nextRow))
}

// startsRepeatedTable reports whether row is directly above a repeated header, as a heading is
// above the first header.
func (r *tableReader) startsRepeatedTable(row, nextRow document.Row) bool {
	return r.hasHeadingAboveHeader && nextRow.Number == row.Number+1 && slices.Equal(nextRow.Cells, r.Header.Cells)
}

// hasParentReference reports whether nextRow is numbered like "2.1" and row "2" or not at all.
func (r *tableReader) hasParentReference(row, nextRow document.Row) bool {
	referenceIndex := r.promptIndex - 1
	if referenceIndex < 0 || r.Meanings[referenceIndex] != api.ColumnMeaningIgnore {
		return false
	}
	reference := strings.TrimSuffix(strings.TrimSuffix(row.GetCell(referenceIndex), ".0"), ".")
	nextReference := nextRow.GetCell(referenceIndex)
	return nextReference != "" && !isText(nextReference) &&
		(reference == "" || strings.HasPrefix(nextReference, reference+".") || nextReference == reference+"1")
}

// findStepMergedWidth returns the lower quartile of MergedWidth among the rows that have a prompt.
func findStepMergedWidth(mapping columns.Mapping) int {
	var mergedWidths []int
	for _, row := range mapping.Body {
		if mapping.GetValue(row, api.ColumnMeaningPrompt) != "" {
			mergedWidths = append(mergedWidths, row.MergedWidth)
		}
	}
	slices.Sort(mergedWidths)
	return getElement(mergedWidths, len(mergedWidths)/4)
}

// getElement returns elements[index], or the zero value if index is past the end.
func getElement[Element any](elements []Element, index int) (element Element) {
	if index < len(elements) {
		element = elements[index]
	}
	return element
}
