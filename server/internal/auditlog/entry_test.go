package auditlog_test

import (
	"encoding/hex"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

func TestHashFollowsDocumentedFormat(t *testing.T) {
	t.Parallel()
	// The output of sha256sum for the lines that docs/audit-log.md lists.
	const expectedHash = "9a5818da037f5cdf2510944dfe3729c6ea609d13c8fd3fc3c59351ecbf283ae7"
	row := database.AuditLog{
		OrgID: uuid.UUID{15: 1}, ChainID: uuid.UUID{15: 2}, Sequence: 7,
		Entity: "answer", EntityID: uuid.UUID{15: 3}, SubjectID: uuid.UUID{15: 4},
		Action: "updated", ActorID: &uuid.UUID{15: 5}, Diff: `{"value":{"to":"pass"}}`,
		OccurredAt: time.Unix(1_800_000_000, 1_999), ReceivedAt: time.Unix(1_800_000_000, 2_000),
	}

	hash := auditlog.CalculateHash([]byte{0xAB, 0xCD}, row)

	require.Equal(t, expectedHash, hex.EncodeToString(hash))
}
