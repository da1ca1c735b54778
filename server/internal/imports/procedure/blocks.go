package procedure

import (
	"slices"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/document"
)

// addBlocks reads a whole document, with the tables of selection.
func (o *outline) addBlocks(blocks []document.Block, selection tableSelection) {
	// Without any list or checklist table, each line is a step.
	areLinesSteps := len(selection.mappings) == 0 && !slices.ContainsFunc(blocks, isListItem)
	blocks = flattenLists(blocks)
	for index, block := range blocks {
		switch block.Kind {
		case document.KindHeading:
			o.addHeading(block.Text, block.Level)
		case document.KindListItem:
			o.addStep(newStep(block.Text))
		case document.KindNote:
			o.addNote(block.Text)
		case document.KindParagraph:
			o.addParagraph(block, blocks[index+1:], areLinesSteps)
		case document.KindTable:
			o.addSelectedTable(block.Table, selection)
		}
	}
}

func (o *outline) addNote(text string) {
	if last := len(o.entries) - 1; last >= 0 && o.entries[last].step != nil {
		o.appendGuidance(o.entries[last].step, text)
	} else {
		o.skipText(api.SkipReasonParagraph, text)
	}
}

func (o *outline) addParagraph(block document.Block, following []document.Block, areLinesSteps bool) {
	next := getElement(following, 0)
	isSetApart := isMarkedHeading(block.Text, next.Text) || block.IsBold && (!areLinesSteps || !next.IsBold)
	introducesSteps := isListItem(next) || next.Kind == document.KindTable
	isTitle := len(o.entries) == 0 && (!areLinesSteps || isMarkedHeading(next.Text, getElement(following, 1).Text))
	switch {
	case isDetailLine(block.Text) && (!endsWithColon(block.Text) || !introducesSteps):
		o.skipText(api.SkipReasonDetails, block.Text)
	case endsWithColon(block.Text) && !block.IsBold && o.isAfterStyledSection():
		// "Check the following:" under a heading is not a second heading.
		o.skipText(api.SkipReasonParagraph, block.Text)
	case canBeHeading(block.Text) && (isSetApart || introducesSteps || isTitle):
		o.addHeading(block.Text, inferredLevel)
	case areLinesSteps || isQuestion(block.Text):
		o.addStep(newStep(block.Text))
	default:
		o.skipText(api.SkipReasonParagraph, block.Text)
	}
}

// isAfterStyledSection reports whether the last entry has a heading style and is not the title.
func (o *outline) isAfterStyledSection() bool {
	last := len(o.entries) - 1
	return last > 0 && o.entries[last].step == nil && o.entries[last].level < inferredLevel
}

func isListItem(block document.Block) bool {
	return block.Kind == document.KindListItem
}

// flattenLists rewrites each run of list items with flattenList.
func flattenLists(blocks []document.Block) []document.Block {
	var flattened []document.Block
	listStart := 0
	for index, block := range blocks {
		if !isListItem(block) {
			flattened = append(append(flattened, flattenList(blocks[listStart:index])...), block)
			listStart = index + 1
		}
	}
	return append(flattened, flattenList(blocks[listStart:])...)
}

// flattenList makes headings of the outer items if each is short and has nested items. Otherwise
// an outer item that ends with a colon starts the text of its nested items.
func flattenList(items []document.Block) []document.Block {
	groups := groupNestedItems(items)
	isOutline := !slices.ContainsFunc(groups, func(group []document.Block) bool {
		return len(group) == 1 || !canBeHeading(group[0].Text)
	})
	var flattened []document.Block
	for _, group := range groups {
		parent, children := group[0], group[1:]
		switch {
		case isOutline:
			flattened = append(flattened, document.Block{Kind: document.KindHeading, Text: parent.Text, Level: inferredLevel})
			flattened = append(flattened, flattenList(children)...)
		case len(children) > 0 && endsWithColon(parent.Text) && canBeHeading(parent.Text):
			for _, child := range children {
				child.Text = parent.Text + " " + child.Text
				flattened = append(flattened, child)
			}
		default:
			flattened = append(flattened, group...)
		}
	}
	return flattened
}

// groupNestedItems returns each outer item followed by the items nested in it.
func groupNestedItems(items []document.Block) [][]document.Block {
	var groups [][]document.Block
	groupStart := 0
	for index := 1; index <= len(items); index++ {
		if index == len(items) || items[index].Level <= items[groupStart].Level {
			groups = append(groups, items[groupStart:index])
			groupStart = index
		}
	}
	return groups
}
