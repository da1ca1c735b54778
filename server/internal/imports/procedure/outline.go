package procedure

import (
	"cmp"
	"slices"
	"strings"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/imports/document"
)

const (
	maxSkippedCount = 200
	// inferredLevel is the level of a heading that has no heading style. It is below every styled one.
	inferredLevel = 1_000
	// columnLevel is the level of a value in a section column.
	columnLevel    = inferredLevel + 1
	titleSeparator = " – "
	// maxTitleDepth is the number of nested headings that a section's title shows.
	maxTitleDepth = 2
)

// entry is a step or, if step is nil, a heading.
type entry struct {
	step      *api.Step
	heading   string
	level     int
	rowNumber int
}

// outline collects the headings and steps of a procedure in order, and what was skipped.
type outline struct {
	entries      []entry
	stepCount    int
	skipped      []api.SkippedText
	skippedCount int
	// rowNumber is that of the table row being read, or 0.
	rowNumber int
}

func (o *outline) addHeading(text string, level int) {
	text = strings.TrimRight(document.CollapseWhitespace(text), ":： ")
	text = o.limitText(text, api.ColumnMeaningSection, maxTitleLength)
	o.entries = append(o.entries, entry{heading: text, level: level, rowNumber: o.rowNumber})
}

func (o *outline) addStep(step api.Step) {
	step.Type = inferStepType(step)
	step.Prompt = o.limitText(step.Prompt, api.ColumnMeaningPrompt, maxPromptLength)
	o.entries = append(o.entries, entry{step: &step})
	o.stepCount++
}

func (o *outline) skipText(reason api.SkipReason, text string) {
	o.addSkipped(api.SkippedText{Reason: reason, Text: text})
}

func (o *outline) skipValue(reason api.SkipReason, meaning api.ColumnMeaning, value string) {
	o.addSkipped(api.SkippedText{Reason: reason, Text: value, Column: &meaning})
}

func (o *outline) addSkipped(skipped api.SkippedText) {
	if o.skippedCount++; o.skippedCount <= maxSkippedCount {
		skipped.Text, skipped.RowNumber = document.GetExcerpt(skipped.Text), o.rowNumber
		o.skipped = append(o.skipped, skipped)
	}
}

// limitText shortens text to maxLength, and reports it if that changes the text.
func (o *outline) limitText(text string, meaning api.ColumnMeaning, maxLength int) string {
	shortened := document.TruncateText(text, maxLength)
	if len(shortened) < len(text) {
		o.skipValue(api.SkipReasonValueTooLong, meaning, text)
	}
	return shortened
}

// buildContent groups the steps under their headings.
func (o *outline) buildContent(defaultName string) api.TemplateContent {
	promoteParentHeadings(o.entries)
	title, entries := splitTitle(o.entries)
	content := api.TemplateContent{Name: cmp.Or(title, defaultName), Category: api.CategorySop}

	var openHeadings []entry
	for index, current := range entries {
		if current.step == nil {
			if !hasContent(entries, index) {
				o.rowNumber = current.rowNumber
				o.skipText(api.SkipReasonEmptySection, current.heading)
			}
			openHeadings = slices.DeleteFunc(openHeadings, func(open entry) bool { return open.level >= current.level })
			openHeadings = append(openHeadings, current)
			continue
		}
		if index == 0 || entries[index-1].step == nil {
			content.Sections = append(content.Sections,
				api.Section{ID: ids.New(), Title: cmp.Or(joinHeadings(openHeadings), content.Name)})
		}
		section := &content.Sections[len(content.Sections)-1]
		section.Steps = append(section.Steps, *current.step)
	}
	return content
}

// promoteParentHeadings makes an inferred heading the parent of one that directly follows it.
func promoteParentHeadings(entries []entry) {
	const minInferredLevel = inferredLevel - maxTitleDepth
	for index := len(entries) - 2; index >= 0; index-- {
		current, next := &entries[index], entries[index+1]
		if current.level == inferredLevel && next.level >= minInferredLevel && next.level <= inferredLevel {
			current.level = max(next.level-1, minInferredLevel)
		}
	}
}

// splitTitle separates a first heading that encloses all other entries, or none of them.
func splitTitle(entries []entry) (title string, remaining []entry) {
	first := entries[0]
	hasSibling := slices.ContainsFunc(entries[1:], func(other entry) bool {
		return other.step == nil && other.level <= first.level
	})
	if first.step != nil || first.level >= columnLevel || hasSibling && hasContent(entries, 0) {
		return "", entries
	}
	return first.heading, entries[1:]
}

// hasContent reports whether a step or a nested heading follows the heading at index.
func hasContent(entries []entry, index int) bool {
	return index+1 < len(entries) && (entries[index+1].step != nil || entries[index+1].level > entries[index].level)
}

func joinHeadings(headings []entry) string {
	var texts []string
	for _, heading := range headings[max(0, len(headings)-maxTitleDepth):] {
		texts = append(texts, heading.heading)
	}
	return document.TruncateText(strings.Join(texts, titleSeparator), maxTitleLength)
}
