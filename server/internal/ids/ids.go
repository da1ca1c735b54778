// Package ids generates primary keys.
package ids

import "github.com/google/uuid"

// New returns a version 7 UUID. It cannot fail, since crypto/rand never returns an error.
func New() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
