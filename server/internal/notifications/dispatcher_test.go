package notifications_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/notifications"
)

var errGatewayUnavailable = errors.New("gateway unavailable")

type senderFunc func(context.Context, notifications.Push) error

func (f senderFunc) SendPush(ctx context.Context, push notifications.Push) error { return f(ctx, push) }

func TestPushHoldsRecordThatTapOpens(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	notification := buildNotification(f.worker)
	f.storeNotifications(t, notification)

	pushes := f.dispatchPushes(t)

	require.Equal(t, []notifications.Push{{
		Token:          deviceToken,
		Platform:       api.PushPlatformIos,
		NotificationID: pullInbox(t, f.worker)[0].ID,
		Kind:           notification.Kind,
		Title:          notification.Title,
		Body:           notification.Body,
		TargetID:       notification.TargetID,
		ExpiresAt:      testserver.StartTime.Add(24 * time.Hour),
	}}, pushes)
}

func TestSecondDispatchSendsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))
	f.dispatchPushes(t)

	f.Clock.AdvanceTime(time.Hour)

	require.Len(t, f.dispatchPushes(t), 1)
}

func TestConcurrentReplicasSendEachPushOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const pushCount = 450
	f.storeNotifications(t, buildNotifications(f.worker, pushCount)...)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error { return f.buildDispatcher(f.PushLog).DispatchPushes(t.Context()) })
	}
	require.NoError(t, replicas.Wait())

	sentIDs := map[uuid.UUID]bool{}
	for _, push := range f.PushLog.ListMessages() {
		sentIDs[push.NotificationID] = true
	}
	require.Len(t, f.PushLog.ListMessages(), pushCount)
	require.Len(t, sentIDs, pushCount)
}

func TestPushClaimedBeforeCrashIsSentWhenLeaseEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))
	crashingPool, err := database.OpenPool(t.Context(), f.Pool.Config().ConnString())
	require.NoError(t, err)
	crashingDispatcher := f.buildDispatcher(senderFunc(func(context.Context, notifications.Push) error {
		crashingPool.Close()
		return errGatewayUnavailable
	}))
	crashingDispatcher.Pool = crashingPool
	require.Error(t, crashingDispatcher.DispatchPushes(t.Context()))
	require.Empty(t, f.dispatchPushes(t))

	f.Clock.AdvanceTime(2 * time.Minute)

	require.Len(t, f.dispatchPushes(t), 1)
}

func TestPushSentDuringShutdownIsNotSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))
	ctx, startShutdown := context.WithCancel(t.Context())
	dispatcher := f.buildDispatcher(senderFunc(func(context.Context, notifications.Push) error {
		startShutdown()
		return nil
	}))

	require.ErrorIs(t, dispatcher.DispatchPushes(ctx), context.Canceled)

	require.Zero(t, f.countPendingPushes(t))
}

func TestFailedPushIsRetriedWithDoublingDelay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))
	var attemptOffsets []time.Duration
	dispatcher := f.buildDispatcher(senderFunc(func(context.Context, notifications.Push) error {
		attemptOffsets = append(attemptOffsets, f.Clock.Now().Sub(testserver.StartTime))
		return errGatewayUnavailable
	}))

	for range 20 {
		require.NoError(t, dispatcher.DispatchPushes(t.Context()))
		f.Clock.AdvanceTime(5 * time.Second)
	}

	require.Equal(t, []time.Duration{0, 10 * time.Second, 30 * time.Second, 70 * time.Second}, attemptOffsets)
}

func TestPushIsSentSoonAfterLongOutageEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))
	f.ExecuteSQL(t, "UPDATE notifications SET push_attempt_count = 100")
	f.PushLog.SetError(errGatewayUnavailable)
	f.dispatchPushes(t)

	f.PushLog.SetError(nil)
	f.Clock.AdvanceTime(11 * time.Minute)

	require.Len(t, f.dispatchPushes(t), 1)
}

func TestBlockedSendDoesNotDelayOtherPushes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotifications(f.worker, 2)...)
	// Each send returns only once the other has started.
	rendezvous := make(chan struct{})
	dispatcher := f.buildDispatcher(senderFunc(func(ctx context.Context, _ notifications.Push) error {
		select {
		case rendezvous <- struct{}{}:
		case <-rendezvous:
		case <-ctx.Done():
		}
		return ctx.Err()
	}))

	require.NoError(t, dispatcher.DispatchPushes(t.Context()))

	require.Zero(t, f.countPendingPushes(t))
}

func TestInvalidTokenIsClearedWithoutRetry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))
	f.PushLog.SetError(notifications.ErrInvalidToken)

	f.dispatchPushes(t)

	require.Zero(t, f.CountRows(t, "members WHERE push_token IS NOT NULL"))
	require.Zero(t, f.countPendingPushes(t))
}

func TestPendingPushIsDiscardedWithoutGateway(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))

	require.NoError(t, f.buildDispatcher(nil).DispatchPushes(t.Context()))

	require.Zero(t, f.countPendingPushes(t))
	require.Len(t, pullInbox(t, f.worker), 1)
}

func TestPushOlderThanOneDayIsDiscarded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotification(f.worker))

	f.Clock.AdvanceTime(24 * time.Hour)

	require.Empty(t, f.dispatchPushes(t))
	require.Zero(t, f.countPendingPushes(t))
}

func TestDueReminderIsSentOnlyWhileCurrent(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name              string
		statement         string
		expectedPushCount int
	}{
		{"assignment started", "UPDATE assignments SET started_at = created_at", 1},
		{"assignment completed", "UPDATE assignments SET started_at = created_at, completed_at = created_at", 0},
		{"assignment cancelled", "UPDATE assignments SET cancelled_at = created_at, cancel_cause = 'manual'", 0},
		{"due time passed", "UPDATE assignments SET due_at = created_at - interval '1 minute'", 0},
		{"notification read", "UPDATE notifications SET read_at = created_at", 0},
		{"member deactivated", "UPDATE members SET active = false", 0},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			version := f.CreateTemplateVersion(t, f.worker, testserver.BuildContent())
			reminder := buildNotification(f.worker)
			reminder.Kind = api.NotificationKindAssignmentDue
			reminder.TargetID = f.CreateAssignment(t, version, f.Site.ID, &f.worker.ID, f.Clock.Now().Add(time.Hour))
			f.storeNotifications(t, reminder)

			f.ExecuteSQL(t, testCase.statement)

			require.Len(t, f.dispatchPushes(t), testCase.expectedPushCount)
		})
	}
}
