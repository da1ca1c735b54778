package notifications_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestInboxHoldsNewestFiftyNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotifications(f.worker, 50)...)
	f.Clock.AdvanceTime(time.Minute)
	newest := buildNotification(f.worker)
	f.storeNotifications(t, newest)

	inbox := pullInbox(t, f.worker)

	require.Len(t, inbox, 50)
	require.Equal(t, newest.TargetID, inbox[0].TargetID)
}

func TestRepeatedEventCreatesOneNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	notification := buildNotification(f.worker)

	f.storeNotifications(t, notification)
	f.storeNotifications(t, notification)

	require.Len(t, pullInbox(t, f.worker), 1)
}

func TestMarkReadChangesOnlyListedNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotifications(f.worker, 2)...)

	markRead(t, f.worker, api.NotificationReadInput{Ids: []uuid.UUID{pullInbox(t, f.worker)[0].ID}})

	inbox := pullInbox(t, f.worker)
	require.Equal(t, &testserver.StartTime, inbox[0].ReadAt)
	require.Nil(t, inbox[1].ReadAt)
}

func TestMarkAllReadChangesEveryNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeNotifications(t, buildNotifications(f.worker, 2)...)

	markRead(t, f.worker, api.NotificationReadInput{All: true})

	require.Equal(t, 2, f.CountRows(t, "notifications WHERE read_at IS NOT NULL"))
}

func TestMarkReadIgnoresAnotherMembersNotifications(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateMember(t, api.RoleAdmin)
	f.storeNotifications(t, buildNotification(f.worker))

	markRead(t, admin, api.NotificationReadInput{Ids: []uuid.UUID{pullInbox(t, f.worker)[0].ID}})
	markRead(t, admin, api.NotificationReadInput{All: true})

	require.Nil(t, pullInbox(t, f.worker)[0].ReadAt)
}
