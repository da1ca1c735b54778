package issues

import (
	"crypto/sha256"

	"github.com/google/uuid"
)

const (
	// nonConformityIDVersion is reserved, so that a reported issue cannot take an ID that a run needs.
	nonConformityIDVersion = 8
	timestampByteCount     = 6
)

// DeriveNonConformityID always gives a run's step the same ID. A run that is sent again after a
// restored backup thus recreates the issue that the phones' comments and status changes name.
func DeriveNonConformityID(runID, stepID uuid.UUID) uuid.UUID {
	issueID := uuid.NewHash(sha256.New(), runID, stepID[:], nonConformityIDVersion)
	// The run's timestamp keeps new rows close together in the indexes.
	copy(issueID[:timestampByteCount], runID[:])
	return issueID
}
