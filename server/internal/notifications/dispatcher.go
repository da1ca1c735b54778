package notifications

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/api"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
)

const (
	batchSize   = 100
	workerCount = 20
	sendTimeout = 10 * time.Second
	// leaseDuration exceeds the longest time a batch takes: batchSize / workerCount * sendTimeout.
	leaseDuration = 2 * time.Minute
	storeTimeout  = 5 * time.Second

	baseRetryDelay = 10 * time.Second
	// maxRetryExponent caps the retry delay at 64 times baseRetryDelay.
	maxRetryExponent = 6

	dueReminderLifetime = time.Hour
	defaultPushLifetime = 24 * time.Hour
)

// Dispatcher delivers the pending pushes. Delivery is at least once: a crash between sending a push
// and storing the result sends it again when the lease ends.
type Dispatcher struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Logger *slog.Logger
	// Sender is nil when no gateway is configured. Pending pushes are then discarded.
	Sender PushSender
}

// attempt is a claimed push and the result of sending it.
type attempt struct {
	database.ClaimDuePushesRow
	err error
}

// DispatchPushes sends every push that is due. Several dispatchers may run at once.
func (d Dispatcher) DispatchPushes(ctx context.Context) error {
	for {
		now := d.Clock.Now()
		rows, err := database.New(d.Pool).ClaimDuePushes(ctx, database.ClaimDuePushesParams{
			Now: now, LeaseEndsAt: now.Add(leaseDuration), MaxCount: batchSize,
		})
		if err != nil {
			return fmt.Errorf("claim due pushes: %w", err)
		}
		if len(rows) == 0 {
			return nil
		}
		if err := d.storeResults(ctx, d.sendBatch(ctx, rows)); err != nil {
			return fmt.Errorf("store results of %d pushes: %w", len(rows), err)
		}
	}
}

// sendBatch feeds rows to a pool of workers and waits for all of them.
func (d Dispatcher) sendBatch(ctx context.Context, rows []database.ClaimDuePushesRow) []attempt {
	attempts := make([]attempt, len(rows))
	indexes := make(chan int)
	var workers sync.WaitGroup
	for range min(workerCount, len(rows)) {
		workers.Go(func() {
			for index := range indexes {
				attempts[index] = attempt{ClaimDuePushesRow: rows[index], err: d.sendUnlessStale(ctx, rows[index])}
			}
		})
	}
	for index := range rows {
		indexes <- index
	}
	close(indexes)
	workers.Wait()
	return attempts
}

// sendUnlessStale returns nil without sending if the push is out of date or has no destination.
func (d Dispatcher) sendUnlessStale(ctx context.Context, row database.ClaimDuePushesRow) error {
	push := toPush(row)
	if d.Sender == nil || push.Token == "" || row.IsObsolete || !d.Clock.Now().Before(push.ExpiresAt) {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return d.Sender.SendPush(ctx, push)
}

func (d Dispatcher) storeResults(ctx context.Context, attempts []attempt) error {
	var (
		finishedIDs   []uuid.UUID
		invalidTokens []string
		retries       database.ReschedulePushesParams
		lastErr       error
	)
	for _, attempt := range attempts {
		switch {
		case attempt.err == nil:
			finishedIDs = append(finishedIDs, attempt.ID)
		case errors.Is(attempt.err, ErrInvalidToken):
			finishedIDs = append(finishedIDs, attempt.ID)
			invalidTokens = append(invalidTokens, attempt.Token)
		default:
			retries.Ids = append(retries.Ids, attempt.ID)
			retries.DueAts = append(retries.DueAts, d.Clock.Now().Add(calculateRetryDelay(attempt.PushAttemptCount)))
			lastErr = attempt.err
		}
	}
	if lastErr != nil {
		d.Logger.Warn("pushes failed and will be retried", "count", len(retries.Ids), "error", lastErr)
	}

	// The results are stored during shutdown too, or the next start would send the pushes again.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storeTimeout)
	defer cancel()
	queries := database.New(d.Pool)
	return errors.Join(
		queries.FinishPushes(ctx, finishedIDs),
		queries.ReschedulePushes(ctx, retries),
		queries.ClearInvalidPushTokens(ctx, invalidTokens),
	)
}

// calculateRetryDelay returns the delay after attemptCount failed attempts.
func calculateRetryDelay(attemptCount int) time.Duration {
	return baseRetryDelay << min(attemptCount-1, maxRetryExponent)
}

func toPush(row database.ClaimDuePushesRow) Push {
	kind, lifetime := api.NotificationKind(row.Kind), defaultPushLifetime
	if kind == api.NotificationKindAssignmentDue {
		lifetime = dueReminderLifetime
	}
	return Push{
		Token:          row.Token,
		Platform:       api.PushPlatform(row.Platform),
		NotificationID: row.ID,
		Kind:           kind,
		Title:          row.Title,
		Body:           row.Body,
		TargetID:       row.TargetID,
		ExpiresAt:      row.CreatedAt.Add(lifetime),
	}
}
