package verification

import (
	"bytes"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// chainVerifier checks the entries of one chain, in order.
type chainVerifier struct {
	chainID uuid.UUID
	// expectedHeads are the heads that the chain must pass through.
	expectedHeads []auditlog.Head
	last          database.AuditLog
}

// newChainVerifier ignores those of expectedHeads that belong to other chains.
func newChainVerifier(chainID uuid.UUID, expectedHeads []auditlog.Head) *chainVerifier {
	isOtherChain := func(head auditlog.Head) bool { return head.ChainID != chainID }
	return &chainVerifier{chainID: chainID, expectedHeads: slices.DeleteFunc(slices.Clone(expectedHeads), isOtherChain)}
}

func (v *chainVerifier) checkEntry(entry database.AuditLog) error {
	if expected := v.last.Sequence + 1; entry.Sequence != expected || entry.ChainID != v.chainID {
		return newMissingEntryError(v.chainID, expected)
	}
	if err := checkLink(v.last.Hash, entry); err != nil {
		return err
	}
	for _, head := range v.expectedHeads {
		if err := checkHead(head, entry); err != nil {
			return err
		}
	}
	v.last = entry
	return nil
}

// checkEnd refuses a chain that ended before one of the expected heads.
func (v *chainVerifier) checkEnd() error {
	for _, head := range v.expectedHeads {
		if head.Sequence > v.last.Sequence {
			return newMissingEntryError(v.chainID, v.last.Sequence+1)
		}
	}
	return nil
}

func checkLink(previousHash []byte, entry database.AuditLog) error {
	if !bytes.Equal(auditlog.CalculateHash(previousHash, entry), entry.Hash) {
		return newMismatchError(formatEntryName(entry.ChainID, entry.Sequence),
			"hash does not match the entry (%s %s %s) and its predecessor", entry.Entity, entry.EntityID, entry.Action)
	}
	return nil
}

// checkHead refuses entry if it has the sequence of head but another hash.
func checkHead(head auditlog.Head, entry database.AuditLog) error {
	if head.Sequence == entry.Sequence && head.Hash != hex.EncodeToString(entry.Hash) {
		return newMismatchError(formatEntryName(entry.ChainID, entry.Sequence),
			"hash differs from chain head %s, so this entry or an earlier one was rewritten", head)
	}
	return nil
}

// checkChainsPresent refuses an expected head whose chain is not among those verified.
func checkChainsPresent(expectedHeads, verifiedHeads []auditlog.Head) error {
	for _, expected := range expectedHeads {
		isSameChain := func(head auditlog.Head) bool { return head.ChainID == expected.ChainID }
		if !slices.ContainsFunc(verifiedHeads, isSameChain) {
			return newMismatchError("chain "+expected.ChainID.String(), "is missing")
		}
	}
	return nil
}

func newMissingEntryError(chainID uuid.UUID, sequence int64) error {
	return newMismatchError(formatEntryName(chainID, sequence), "is missing")
}

func formatEntryName(chainID uuid.UUID, sequence int64) string {
	return fmt.Sprintf("log entry %d of chain %s", sequence, chainID)
}
