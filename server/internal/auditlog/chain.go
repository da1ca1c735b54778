package auditlog

import (
	"context"
	"encoding/hex"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
)

const entryBatchSize = 2000

var headPattern = regexp.MustCompile(`^([0-9a-f-]{36}):(\d+):([0-9a-f]{64})?$`)

// Head identifies a chain's newest entry at one time. Its hash depends on every earlier entry. An
// empty chain has Sequence 0 and no Hash.
type Head struct {
	ChainID  uuid.UUID
	Sequence int64
	// Hash is lower-case hexadecimal.
	Hash string
}

// String returns "<chain ID>:<sequence>:<hash>".
func (h Head) String() string {
	return fmt.Sprintf("%s:%d:%s", h.ChainID, h.Sequence, h.Hash)
}

// MarshalText encodes the head as String does.
func (h Head) MarshalText() ([]byte, error) {
	return []byte(h.String()), nil
}

// UnmarshalText parses the result of String, in any letter case.
func (h *Head) UnmarshalText(text []byte) error {
	fields := headPattern.FindStringSubmatch(strings.ToLower(strings.TrimSpace(string(text))))
	if fields == nil {
		return fmt.Errorf("chain head %q is not <chain ID>:<sequence>:<SHA-256>", text)
	}
	chainID, err := uuid.Parse(fields[1])
	if err != nil {
		return fmt.Errorf("parse chain ID of head %q: %w", text, err)
	}
	sequence, err := strconv.ParseInt(fields[2], 10, 64)
	if err != nil {
		return fmt.Errorf("parse sequence of head %q: %w", text, err)
	}
	if (sequence == 0) != (fields[3] == "") {
		return fmt.Errorf("chain head %q must have a hash exactly when its sequence is above 0", text)
	}
	*h = Head{ChainID: chainID, Sequence: sequence, Hash: fields[3]}
	return nil
}

// GetHead returns the stored head of a chain.
func GetHead(ctx context.Context, queries *database.Queries, chainID uuid.UUID) (Head, error) {
	chains, err := queries.ListAuditChainHeads(ctx, []uuid.UUID{chainID})
	if err != nil {
		return Head{}, fmt.Errorf("get head of chain %s: %w", chainID, err)
	}
	if len(chains) == 0 {
		return Head{ChainID: chainID}, nil
	}
	return Head{ChainID: chainID, Sequence: chains[0].LastSequence, Hash: hex.EncodeToString(chains[0].LastHash)}, nil
}

// ReadChain calls visitEntry for each entry of a chain in order, holding one batch in memory.
func ReadChain(
	ctx context.Context, queries *database.Queries, chainID uuid.UUID, visitEntry func(database.AuditLog) error,
) error {
	params := database.ListAuditChainEntriesParams{
		ChainID: chainID, AfterSequence: math.MinInt64, RowLimit: entryBatchSize,
	}
	for {
		entries, err := queries.ListAuditChainEntries(ctx, params)
		if err != nil {
			return fmt.Errorf("list entries of chain %s after %d: %w", chainID, params.AfterSequence, err)
		}
		for _, entry := range entries {
			if err := visitEntry(entry); err != nil {
				return err
			}
			params.AfterSequence = entry.Sequence
		}
		if len(entries) < entryBatchSize {
			return nil
		}
	}
}
