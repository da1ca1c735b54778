package runs

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"

	"roundmark/server/internal/database"
)

// CalculateDigest returns the SHA-256 of a completed run's answers and photo hashes. It hashes one
// record per answer and per photo, sorted bytewise, each followed by a line feed:
//
//	answer <stepId> <id> <authorId> <answeredAt in Unix microseconds> <na> <length>:<value> <length>:<note>
//	photo <stepId> <id> <sha256>
//
// Lengths count UTF-8 bytes. Photos that were deleted or arrived after completion are skipped.
func CalculateDigest(answers []database.Answer, photos []database.Photo) []byte {
	records := make([]string, 0, len(answers)+len(photos))
	for _, answer := range answers {
		records = append(records, fmt.Sprintf("answer %s %s %s %d %t %d:%s %d:%s\n",
			answer.StepID, answer.ID, answer.AuthorID, answer.AnsweredAt.UnixMicro(), answer.Na,
			len(answer.Value), answer.Value, len(answer.Note), answer.Note))
	}
	for _, photo := range photos {
		if IsReportPhoto(photo) {
			records = append(records, fmt.Sprintf("photo %s %s %s\n", photo.StepID, photo.ID, photo.Sha256))
		}
	}
	slices.Sort(records)
	digest := sha256.Sum256([]byte(strings.Join(records, "")))
	return digest[:]
}

// IsReportPhoto reports whether photo is part of its run, and not only of the run's change log.
func IsReportPhoto(photo database.Photo) bool {
	return photo.DeletedAt == nil && !photo.AfterCompletion
}
