package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/jobs"
)

const (
	// deliveryBatchSize is also the number of concurrent SMTP connections, which mail servers limit.
	deliveryBatchSize    = 3
	deliveryBatchTimeout = 2 * smtpTimeout
)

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

// deliverDueEmails sends batches until ctx ends, none is due or a whole batch fails, as in an outage.
func (d dispatcher) deliverDueEmails(ctx context.Context) error {
	var deliveryErrors []error
	for ctx.Err() == nil {
		emails, err := d.queries.ClaimDueEmails(ctx, database.ClaimDueEmailsParams{
			Now: d.clock.Now(), BatchSize: deliveryBatchSize,
		})
		if err != nil {
			deliveryErrors = append(deliveryErrors, fmt.Errorf("claim due emails: %w", err))
			break
		}
		batchErrors := d.deliverBatch(ctx, emails)
		deliveryErrors = append(deliveryErrors, batchErrors...)
		if len(batchErrors) == len(emails) {
			break
		}
	}
	return errors.Join(deliveryErrors...)
}

// deliverBatch sends emails concurrently and returns one error per failure. It outlasts a
// cancellation of ctx, since an email that is sent but not deleted would be sent again.
func (d dispatcher) deliverBatch(ctx context.Context, emails []database.QueuedEmail) []error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryBatchTimeout)
	defer cancel()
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
	sendErr := d.sender.SendMail(ctx, message)
	if sendErr == nil || errors.Is(sendErr, ErrUnknownRecipient) {
		if err := d.queries.DeleteQueuedEmail(ctx, email.ID); err != nil {
			return fmt.Errorf("delete email %s: %w", email.ID, err)
		}
	}
	if sendErr != nil {
		return fmt.Errorf("send email with sourceId %s, attempt %d: %w", email.SourceID, email.AttemptCount, sendErr)
	}
	return nil
}
