// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"roundmark/server/internal/apperror"
)

const defaultPageSize = 50

// GetPageSize returns the value of the limit parameter, or the default when it is absent.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// DecodeCursor returns the sort key held by cursor, or firstPageKey when cursor is absent.
func DecodeCursor[Key any](cursor *string, firstPageKey Key) (Key, error) {
	if cursor == nil {
		return firstPageKey, nil
	}
	var key Key
	keyJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(keyJSON, &key) != nil {
		return key, apperror.NewValidationError("cursor_invalid", "cursor is not a nextCursor value")
	}
	return key, nil
}

// SplitPage takes the result of a query limited to pageSize+1 rows. It returns the page and, if
// more rows follow, the cursor that holds the sort key of the page's last row.
func SplitPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(keyJSON)), nil
}
