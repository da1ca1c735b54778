package mail_test

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/mail"
)

var errSMTP = errors.New("connection refused")

// rejectingSender fails for one recipient and passes on every other message.
type rejectingSender struct {
	recipient string
	next      mail.Sender
}

func (s rejectingSender) SendMail(ctx context.Context, message mail.Message) error {
	if message.To == s.recipient {
		return errSMTP
	}
	return s.next.SendMail(ctx, message)
}

// enqueueMessages queues messages to user0@example.com and onwards, which expire in a day.
func enqueueMessages(t *testing.T, server *testserver.Server, messageCount int) {
	t.Helper()
	now := server.Clock.Now()
	messages := make([]mail.QueuedMessage, messageCount)
	for index := range messages {
		messages[index] = mail.QueuedMessage{
			Message:   mail.Message{To: fmt.Sprintf("user%d@example.com", index), Subject: "Subject", Body: "Body"},
			SourceID:  ids.New(),
			ExpiresAt: now.Add(24 * time.Hour),
		}
	}
	require.NoError(t, mail.EnqueueMessages(t.Context(), server.Queries, server.Organisation.ID, now, messages))
}

func runDelivery(t *testing.T, server *testserver.Server, sender mail.Sender) error {
	return mail.NewDeliveryJob(server.Pool, server.Clock, sender).Run(t.Context())
}

func TestDeliverySendsAndDeletesEveryQueuedEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, 10)

	server.DeliverEmails(t)

	require.Len(t, server.Mailbox.ListMessages(), 10)
	require.Zero(t, server.CountRows(t, "queued_emails"))
}

func TestConcurrentDeliveriesSendEachEmailOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, 40)

	var deliveries sync.WaitGroup
	for range 3 {
		deliveries.Go(func() { assert.NoError(t, runDelivery(t, server, server.Mailbox)) })
	}
	deliveries.Wait()

	require.Len(t, server.Mailbox.ListMessages(), 40)
}

func TestDeliveryResumesAfterOutage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, 10)
	server.Mailbox.SetError(errSMTP)
	require.ErrorIs(t, runDelivery(t, server, server.Mailbox), errSMTP)
	server.Mailbox.SetError(nil)
	server.Clock.AdvanceTime(30 * time.Second)

	server.DeliverEmails(t)

	require.Len(t, server.Mailbox.ListMessages(), 10)
}

func TestDeliveryDoublesDelayAfterEachFailure(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, 1)
	server.Mailbox.SetError(errSMTP)

	var attemptSeconds []int
	for seconds := 0; seconds <= 450; seconds += 30 {
		server.Clock.SetTime(testserver.StartTime.Add(time.Duration(seconds) * time.Second))
		if errors.Is(runDelivery(t, server, server.Mailbox), errSMTP) {
			attemptSeconds = append(attemptSeconds, seconds)
		}
	}

	require.Equal(t, []int{0, 30, 90, 210, 450}, attemptSeconds)
}

func TestRejectedRecipientDelaysNoOtherEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, 10)

	err := runDelivery(t, server, rejectingSender{recipient: "user0@example.com", next: server.Mailbox})

	require.ErrorIs(t, err, errSMTP)
	require.Len(t, server.Mailbox.ListMessages(), 9)
}

func TestExpiredEmailIsDeletedUnsent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, 1)
	server.Clock.AdvanceTime(24 * time.Hour)

	server.DeliverEmails(t)
	require.NoError(t, auth.NewCleanupJob(server.Pool, server.Clock).Run(t.Context()))

	require.Empty(t, server.Mailbox.ListMessages())
	require.Zero(t, server.CountRows(t, "queued_emails"))
}
