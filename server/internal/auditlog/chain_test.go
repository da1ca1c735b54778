package auditlog_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/auditlog"
)

func TestHeadHasHashExactlyWhenChainHasEntries(t *testing.T) {
	t.Parallel()
	hash := strings.Repeat("a", 64)

	for suffix, isValid := range map[string]bool{":0:": true, ":7:" + hash: true, ":0:" + hash: false, ":7:": false} {
		err := new(auditlog.Head).UnmarshalText([]byte(uuid.Nil.String() + suffix))

		require.Equal(t, isValid, err == nil, suffix)
	}
}
