package dashboard

import (
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
	"roundmark/server/internal/paging"
)

// sortKey orders the rows of every drill-down list. It is an alias so that the generated row types
// with these fields satisfy the constraint ~sortKey.
type sortKey = struct {
	LocalDate  time.Time
	OccurredAt time.Time
	ID         uuid.UUID
}

// decodeDescendingCursor returns the key that the rows of a newest-first page sort below.
func (r reader) decodeDescendingCursor(cursor *string) (sortKey, error) {
	return paging.DecodeCursor(cursor, sortKey{LocalDate: r.dates.to.AddDate(0, 0, 1)})
}

// splitKeyPage returns the IDs on the page and the cursor of the next page.
func splitKeyPage[Row ~sortKey](rows []Row, pageSize int) ([]uuid.UUID, *string, error) {
	page, nextCursor, err := paging.SplitPage(rows, pageSize, func(row Row) sortKey { return sortKey(row) })
	return database.MapRows(page, func(row Row) uuid.UUID { return sortKey(row).ID }), nextCursor, err
}
