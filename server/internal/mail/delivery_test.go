package mail_test

import (
	"context"
	"errors"
	"slices"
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

// cancellingSender cancels the job's context during each send, as a shutdown does.
type cancellingSender struct {
	cancel context.CancelFunc
}

func (s cancellingSender) SendMail(context.Context, mail.Message) error {
	s.cancel()
	return nil
}

// enqueueMessages queues messageCount messages to recipient, which expire in a day.
func enqueueMessages(t *testing.T, server *testserver.Server, recipient string, messageCount int) {
	t.Helper()
	now := server.Clock.Now()
	messages := slices.Repeat([]mail.QueuedMessage{{
		Message:   mail.Message{To: recipient, Subject: "Subject", Body: "Body"},
		SourceID:  ids.New(),
		ExpiresAt: now.Add(24 * time.Hour),
	}}, messageCount)
	require.NoError(t, mail.EnqueueMessages(t.Context(), server.Queries, server.Organisation.ID, now, messages))
}

func runDelivery(t *testing.T, server *testserver.Server, sender mail.Sender) error {
	return mail.NewDeliveryJob(server.Pool, server.Clock, sender).Run(t.Context())
}

func TestDeliverySendsEveryQueuedEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, "ana@example.com", 10)

	server.DeliverEmails(t)

	require.Len(t, server.Mailbox.ListMessages(), 10)
}

func TestDeliveryDeletesSentEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, "ana@example.com", 1)

	server.DeliverEmails(t)

	require.Zero(t, server.CountRows(t, "queued_emails"))
}

func TestDeliveryDeletesEmailSentDuringShutdown(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, "ana@example.com", 1)
	ctx, cancel := context.WithCancel(t.Context())

	err := mail.NewDeliveryJob(server.Pool, server.Clock, cancellingSender{cancel}).Run(ctx)

	require.NoError(t, err)
	require.Zero(t, server.CountRows(t, "queued_emails"))
}

func TestConcurrentDeliveriesSendEachEmailOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, "ana@example.com", 40)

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
	enqueueMessages(t, server, "ana@example.com", 10)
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
	enqueueMessages(t, server, "ana@example.com", 1)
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

func TestRefusedEmailDelaysNoOther(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	settings, received := startSMTPServer(t)
	enqueueMessages(t, server, relayDeniedRecipient, 1)
	server.Clock.AdvanceTime(time.Second)
	enqueueMessages(t, server, "ana@example.com", 9)

	require.Error(t, runDelivery(t, server, newSMTPSender(t, settings)))

	require.Len(t, received, 9)
}

func TestEmailToUnknownRecipientIsNotRetried(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	settings, _ := startSMTPServer(t)
	enqueueMessages(t, server, unknownRecipient, 1)

	require.ErrorContains(t, runDelivery(t, server, newSMTPSender(t, settings)), "SMTP status 550 5.1.1")

	require.Zero(t, server.CountRows(t, "queued_emails"))
}

func TestEmailRefusedByRelayPolicyStaysQueued(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	settings, _ := startSMTPServer(t)
	enqueueMessages(t, server, relayDeniedRecipient, 1)

	require.ErrorContains(t, runDelivery(t, server, newSMTPSender(t, settings)), "SMTP status 550 5.7.1")

	require.Equal(t, 1, server.CountRows(t, "queued_emails"))
}

func TestExpiredEmailIsNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, "ana@example.com", 1)
	server.Clock.AdvanceTime(24 * time.Hour)

	server.DeliverEmails(t)

	require.Empty(t, server.Mailbox.ListMessages())
}

func TestCleanupDeletesExpiredEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueMessages(t, server, "ana@example.com", 1)
	server.Clock.AdvanceTime(24 * time.Hour)

	require.NoError(t, auth.NewCleanupJob(server.Pool, server.Clock).Run(t.Context()))

	require.Zero(t, server.CountRows(t, "queued_emails"))
}
