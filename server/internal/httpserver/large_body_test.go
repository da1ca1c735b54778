package httpserver

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestJSONValueCountIgnoresPunctuationInText(t *testing.T) {
	t.Parallel()

	require.Equal(t, 4, countJSONValues([]byte(`{"note": "a, \"b, [c]\" {d} \\", "weekdays": [1, 2]}`)))
}
