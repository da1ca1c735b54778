package concurrency

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestPanicFreesSlotAndQueue(t *testing.T) {
	t.Parallel()
	limiter := NewLimiter(1, 1)

	require.Panics(t, func() {
		require.NoError(t, limiter.RunInSlot(t.Context(), "ana", func() { panic("response aborted") }))
	})

	require.True(t, limiter.total.TryAcquire(1))
	require.Empty(t, limiter.queuesByKey)
}
