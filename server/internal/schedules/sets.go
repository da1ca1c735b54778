package schedules

import (
	"bytes"
	"slices"

	"github.com/google/uuid"
)

func buildSet[Value comparable](values []Value) map[Value]bool {
	set := make(map[Value]bool, len(values))
	for _, value := range values {
		set[value] = true
	}
	return set
}

// subtractValues returns the elements of values that are not in excluded, in their order.
func subtractValues[Value comparable](values, excluded []Value) []Value {
	excludedSet := buildSet(excluded)
	return slices.DeleteFunc(slices.Clone(values), func(value Value) bool { return excludedSet[value] })
}

// sortIDs returns the distinct values of ids in order.
func sortIDs(ids []uuid.UUID) []uuid.UUID {
	return slices.Compact(slices.SortedFunc(slices.Values(ids), func(first, second uuid.UUID) int {
		return bytes.Compare(first[:], second[:])
	}))
}
