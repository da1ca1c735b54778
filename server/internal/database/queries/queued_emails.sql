-- name: EnqueueEmails :exec
INSERT INTO queued_emails (org_id, next_attempt_at, id, source_id, recipient, subject, body, expires_at)
SELECT
    @org_id::uuid, @now::timestamptz, unnest(@ids::uuid[]), unnest(@source_ids::uuid[]),
    unnest(@recipients::text[]), unnest(@subjects::text[]), unnest(@bodies::text[]),
    unnest(@expiry_times::timestamptz[]);

-- name: ClaimDueEmails :many
-- Schedules the retry before the attempt, so a crash loses nothing. The delay is 30 seconds,
-- doubled per attempt up to 32 minutes.
WITH due AS MATERIALIZED (
    SELECT id FROM queued_emails
    WHERE next_attempt_at <= @now::timestamptz AND expires_at > @now::timestamptz
    ORDER BY next_attempt_at LIMIT @batch_size::integer
    FOR UPDATE SKIP LOCKED
)
UPDATE queued_emails SET
    attempt_count = attempt_count + 1,
    next_attempt_at = sqlc.arg(now)::timestamptz + interval '30 seconds' * power(2, least(attempt_count, 6))
FROM due WHERE queued_emails.id = due.id
RETURNING queued_emails.*;

-- name: DeleteQueuedEmail :exec
DELETE FROM queued_emails WHERE id = @id;

-- name: CancelQueuedEmails :exec
DELETE FROM queued_emails WHERE source_id = @source_id;

-- name: DeleteExpiredQueuedEmails :exec
DELETE FROM queued_emails WHERE expires_at <= @now::timestamptz;
