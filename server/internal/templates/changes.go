package templates

import (
	"cmp"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
)

// element is the template itself, a section or a step, in the form in which versions are compared.
type element struct {
	elementKey
	// sectionID is set for a step.
	sectionID uuid.UUID
	label     string
	values    map[api.TemplateField]any
}

type elementKey struct {
	target api.TemplateChangeTarget
	id     uuid.UUID
}

// listChanges returns what was added or changed, in the order of current, and then what was removed.
func listChanges(previous, current api.TemplateContent) []api.TemplateChange {
	previousElements, currentElements := listElements(previous), listElements(current)
	previousIndexes, currentIndexes := indexElements(previousElements), indexElements(currentElements)
	isUnmoved := findUnmovedIndexes(previousElements, currentElements)

	changes := []api.TemplateChange{}
	for _, element := range currentElements {
		previousIndex, existed := previousIndexes[element.elementKey]
		if !existed {
			changes = append(changes, element.toChange(api.TemplateChangeKindAdded))
			continue
		}
		fields := listChangedFields(previousElements[previousIndex], element)
		if !isUnmoved[previousIndex] {
			fields = append(fields, api.TemplateFieldPosition)
		}
		if len(fields) > 0 {
			changes = append(changes, element.toChange(api.TemplateChangeKindChanged, fields...))
		}
	}
	for _, element := range previousElements {
		if _, exists := currentIndexes[element.elementKey]; !exists {
			changes = append(changes, element.toChange(api.TemplateChangeKindRemoved))
		}
	}
	return changes
}

func (e element) toChange(kind api.TemplateChangeKind, fields ...api.TemplateField) api.TemplateChange {
	return api.TemplateChange{
		Target: e.target, Kind: kind, Label: getExcerpt(e.label), Fields: append([]api.TemplateField{}, fields...),
	}
}

func listElements(content api.TemplateContent) []element {
	elements := []element{{
		elementKey: elementKey{target: api.TemplateChangeTargetTemplate},
		label:      content.Name,
		values: map[api.TemplateField]any{
			api.TemplateFieldName:     content.Name,
			api.TemplateFieldCategory: content.Category,
			api.TemplateFieldPassMark: content.PassMarkTenths,
		},
	}}
	for _, section := range content.Sections {
		elements = append(elements, element{
			elementKey: elementKey{target: api.TemplateChangeTargetSection, id: section.ID},
			label:      section.Title,
			values: map[api.TemplateField]any{
				api.TemplateFieldTitle:     section.Title,
				api.TemplateFieldCondition: section.Condition,
			},
		})
		for _, step := range section.Steps {
			elements = append(elements, buildStepElement(section.ID, step))
		}
	}
	return elements
}

// buildStepElement fills in defaults, since an absent setting and its default are no change.
func buildStepElement(sectionID uuid.UUID, step api.Step) element {
	return element{
		elementKey: elementKey{target: api.TemplateChangeTargetStep, id: step.ID},
		sectionID:  sectionID,
		label:      step.Prompt,
		values: map[api.TemplateField]any{
			api.TemplateFieldPrompt:          step.Prompt,
			api.TemplateFieldType:            step.Type,
			api.TemplateFieldRequired:        step.Required,
			api.TemplateFieldWeight:          step.Weight,
			api.TemplateFieldRange:           []*float64{step.Min, step.Max},
			api.TemplateFieldUnit:            step.Unit,
			api.TemplateFieldAllowNa:         step.AllowNa,
			api.TemplateFieldCritical:        step.Critical,
			api.TemplateFieldExpectedAnswer:  cmp.Or(step.ExpectedAnswer, new(api.StepExpectedAnswerYes)),
			api.TemplateFieldFailureSeverity: cmp.Or(step.FailureSeverity, new(api.SeverityMedium)),
			api.TemplateFieldOptions:         step.Options,
			api.TemplateFieldCondition:       step.Condition,
			api.TemplateFieldTraining:        step.Training,
		},
	}
}

func indexElements(elements []element) map[elementKey]int {
	indexes := make(map[elementKey]int, len(elements))
	for index, element := range elements {
		indexes[element.elementKey] = index
	}
	return indexes
}

func listChangedFields(previous, current element) []api.TemplateField {
	var fields []api.TemplateField
	for field, value := range current.values {
		if !reflect.DeepEqual(value, previous.values[field]) {
			fields = append(fields, field)
		}
	}
	slices.Sort(fields)
	return fields
}

// findUnmovedIndexes returns the indexes in previous of the largest set of elements that kept their
// section and their order among their siblings. Dragging one step thus moves only that step.
func findUnmovedIndexes(previous, current []element) map[int]bool {
	previousIndexes := indexElements(previous)
	indexesBySection := map[uuid.UUID][]int{}
	for _, element := range current {
		index, existed := previousIndexes[element.elementKey]
		if existed && previous[index].sectionID == element.sectionID {
			indexesBySection[element.sectionID] = append(indexesBySection[element.sectionID], index)
		}
	}
	isUnmoved := map[int]bool{}
	for _, indexes := range indexesBySection {
		for _, index := range findLongestIncreasingSubsequence(indexes) {
			isUnmoved[index] = true
		}
	}
	return isUnmoved
}

// findLongestIncreasingSubsequence requires at least one value.
func findLongestIncreasingSubsequence(values []int) []int {
	// tails[n] is the smallest value that ends an increasing subsequence of length n+1.
	var tails []int
	predecessors := make(map[int]int, len(values))
	for _, value := range values {
		position, _ := slices.BinarySearch(tails, value)
		if position > 0 {
			predecessors[value] = tails[position-1]
		}
		if position == len(tails) {
			tails = append(tails, value)
		} else {
			tails[position] = value
		}
	}
	subsequence := make([]int, len(tails))
	value := tails[len(tails)-1]
	for position := range slices.Backward(subsequence) {
		subsequence[position], value = value, predecessors[value]
	}
	return subsequence
}
