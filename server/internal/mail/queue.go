package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/jobs"
)

// deliveryBatchSize is also the number of concurrent SMTP connections, which mail servers limit.
const deliveryBatchSize = 3

// QueuedMessage is a message that is retried until it is sent or expires.
type QueuedMessage struct {
	Message
	// SourceID names the record that the message is about, so that the message can be cancelled.
	SourceID  uuid.UUID
	ExpiresAt time.Time
}

// EnqueueMessages stores messages for delivery once the transaction of queries commits.
func EnqueueMessages(
	ctx context.Context, queries *database.Queries, orgID uuid.UUID, now time.Time, messages []QueuedMessage,
) error {
	params := database.EnqueueEmailsParams{OrgID: orgID, Now: now}
	for _, message := range messages {
		params.Ids = append(params.Ids, ids.New())
		params.SourceIds = append(params.SourceIds, message.SourceID)
		params.Recipients = append(params.Recipients, message.To)
		params.Subjects = append(params.Subjects, message.Subject)
		params.Bodies = append(params.Bodies, message.Body)
		params.ExpiryTimes = append(params.ExpiryTimes, message.ExpiresAt)
	}
	if err := queries.EnqueueEmails(ctx, params); err != nil {
		return fmt.Errorf("enqueue %d emails: %w", len(messages), err)
	}
	return nil
}

// NewDeliveryJob returns the job that sends each queued message at least once.
func NewDeliveryJob(pool *pgxpool.Pool, clock clock.Clock, sender Sender) jobs.Job {
	dispatcher := dispatcher{queries: database.New(pool), clock: clock, sender: sender}
	return jobs.Job{Name: "deliver_emails", Schedule: "@every 2s", Run: dispatcher.deliverDueEmails}
}

type dispatcher struct {
	queries *database.Queries
	clock   clock.Clock
	sender  Sender
}

// deliverDueEmails sends batches until none is due or a whole batch fails, as it does in an outage.
func (d dispatcher) deliverDueEmails(ctx context.Context) error {
	var deliveryErrors []error
	for {
		emails, err := d.queries.ClaimDueEmails(ctx, database.ClaimDueEmailsParams{
			Now: d.clock.Now(), BatchSize: deliveryBatchSize,
		})
		if err != nil {
			return fmt.Errorf("claim due emails: %w", err)
		}
		batchErrors := d.deliverBatch(ctx, emails)
		deliveryErrors = append(deliveryErrors, batchErrors...)
		if len(batchErrors) == len(emails) {
			return errors.Join(deliveryErrors...)
		}
	}
}

// deliverBatch sends emails concurrently and returns one error per failure.
func (d dispatcher) deliverBatch(ctx context.Context, emails []database.QueuedEmail) []error {
	results := make([]error, len(emails))
	var deliveries sync.WaitGroup
	for index, email := range emails {
		deliveries.Go(func() { results[index] = d.deliverEmail(ctx, email) })
	}
	deliveries.Wait()
	return slices.DeleteFunc(results, func(err error) bool { return err == nil })
}

func (d dispatcher) deliverEmail(ctx context.Context, email database.QueuedEmail) error {
	message := Message{To: email.Recipient, Subject: email.Subject, Body: email.Body}
	if err := d.sender.SendMail(ctx, message); err != nil {
		return fmt.Errorf("send email %s, attempt %d: %w", email.ID, email.AttemptCount, err)
	}
	if err := d.queries.DeleteQueuedEmail(ctx, email.ID); err != nil {
		return fmt.Errorf("delete sent email %s: %w", email.ID, err)
	}
	return nil
}
