package datasync_test

import (
	"fmt"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/datasync"
	"roundmark/server/internal/ids"
)

// buildItemJSON returns a valid item that starts with extraProperties, each followed by a comma.
func buildItemJSON(extraProperties string) []byte {
	return fmt.Appendf(nil,
		`{"trainingRead": {%s "templateId": %q, "trainingItemId": %q, "readAt": "2027-01-11T08:00:00Z"}}`,
		extraProperties, ids.New(), ids.New())
}

func TestItemThatRepeatsPropertyIsRejected(t *testing.T) {
	t.Parallel()

	_, err := datasync.DecodeItem(buildItemJSON(`"readAt": "2027-01-11T07:00:00Z",`))

	require.ErrorContains(t, err, `duplicate object member name "readAt"`)
}

// Not parallel, because it counts the allocations of the whole process.
func TestUnknownPropertiesAreDecodedInBoundedMemory(t *testing.T) {
	const propertyCount, maxBytesPerProperty = 100_000, 350
	var properties strings.Builder
	for index := range propertyCount {
		fmt.Fprintf(&properties, `"name%d": 1,`, index)
	}
	itemJSON := buildItemJSON(properties.String())
	// The first call loads the schema.
	_, err := datasync.DecodeItem(buildItemJSON(""))
	require.NoError(t, err)
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	_, err = datasync.DecodeItem(itemJSON)
	runtime.ReadMemStats(&after)

	require.NoError(t, err)
	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(propertyCount*maxBytesPerProperty))
}
