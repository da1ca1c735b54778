package seed

import (
	"context"
	"slices"
	"time"

	"roundmark/server/dev/fake"
)

// timeline runs planned events in time order, moving its clock to each one.
type timeline struct {
	clock  *fake.Clock
	events []event
}

type event struct {
	occursAt time.Time
	run      func(context.Context) error
}

func (t *timeline) planEvent(occursAt time.Time, run func(context.Context) error) {
	index, _ := slices.BinarySearchFunc(t.events, occursAt, func(planned event, target time.Time) int {
		return planned.occursAt.Compare(target)
	})
	t.events = slices.Insert(t.events, index, event{occursAt: occursAt, run: run})
}

// runEvents runs the events up to until, including those that they plan.
func (t *timeline) runEvents(ctx context.Context, until time.Time) error {
	for len(t.events) > 0 && !t.events[0].occursAt.After(until) {
		next := t.events[0]
		t.events = t.events[1:]
		t.clock.SetTime(next.occursAt)
		if err := next.run(ctx); err != nil {
			return err
		}
	}
	t.clock.SetTime(until)
	return nil
}
