package mail

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// QueuedMessage is a message that is retried until it is sent, expires or has an unknown recipient.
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
