package runs_test

import (
	"crypto/sha256"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/database"
	"roundmark/server/internal/runs"
)

func TestDigestFollowsDocumentedFormat(t *testing.T) {
	t.Parallel()
	const zeroID = "00000000-0000-0000-0000-000000000000"
	answer := database.Answer{AnsweredAt: time.UnixMicro(17), Value: "4 °C", Note: "Top shelf"}
	photo := database.Photo{StepID: new(uuid.Nil), Sha256: "ab12"}

	digest := runs.CalculateDigest([]database.Answer{answer}, []database.Photo{photo})

	expectedDigest := sha256.Sum256([]byte(
		"answer " + zeroID + " " + zeroID + " " + zeroID + " 17 false 5:4 °C 9:Top shelf\n" +
			"photo " + zeroID + " " + zeroID + " ab12\n"))
	require.Equal(t, expectedDigest[:], digest)
}

func TestDigestIgnoresOrder(t *testing.T) {
	t.Parallel()
	first, second := database.Answer{Value: "pass"}, database.Answer{Value: "fail"}

	require.Equal(t, runs.CalculateDigest([]database.Answer{first, second}, nil),
		runs.CalculateDigest([]database.Answer{second, first}, nil))
}

func TestDigestSkipsDeletedAndLatePhotos(t *testing.T) {
	t.Parallel()
	photos := []database.Photo{{DeletedAt: new(time.UnixMicro(17))}, {AfterCompletion: true}}

	require.Equal(t, runs.CalculateDigest(nil, nil), runs.CalculateDigest(nil, photos))
}
