-- name: LockPushToken :exec
SELECT pg_advisory_xact_lock(hashtextextended('push_token:' || @token::text, 0));

-- name: ReleasePushToken :exec
UPDATE members SET push_token = NULL, push_platform = NULL
WHERE push_token = @token::text AND id <> @new_member_id;

-- name: SetMemberPushToken :exec
UPDATE members SET push_token = @token::text, push_platform = @platform::text WHERE id = @id;

-- name: ClearInvalidPushTokens :exec
UPDATE members SET push_token = NULL, push_platform = NULL WHERE push_token = ANY(@tokens::text[]);

-- name: ClaimDuePushes :many
-- Moving push_due_at to the end of the lease hides a row from other dispatchers, and makes it due
-- again if this one crashes.
WITH due AS MATERIALIZED (
    SELECT pending.id FROM notifications AS pending WHERE pending.push_due_at <= @now::timestamptz
    ORDER BY pending.push_due_at LIMIT @max_count::integer FOR UPDATE SKIP LOCKED
)
UPDATE notifications
SET push_due_at = @lease_ends_at::timestamptz, push_attempt_count = push_attempt_count + 1
FROM due, members
WHERE notifications.id = due.id AND members.id = notifications.member_id
RETURNING
    notifications.id, notifications.kind, notifications.title, notifications.body,
    notifications.target_id, notifications.created_at, notifications.push_attempt_count,
    coalesce(members.push_token, '')::text AS token,
    coalesce(members.push_platform, '')::text AS platform,
    (NOT members.active OR notifications.read_at IS NOT NULL OR CASE notifications.kind
        WHEN 'assignment_due' THEN EXISTS (
            SELECT FROM assignments WHERE assignments.id = notifications.target_id
                AND (assignments.completed_at IS NOT NULL OR assignments.cancelled_at IS NOT NULL
                    OR assignments.due_at < @now::timestamptz)
        )
        WHEN 'issue_assigned' THEN EXISTS (
            SELECT FROM issues WHERE issues.id = notifications.target_id
                AND issues.owner_id IS DISTINCT FROM notifications.member_id
        )
        ELSE false
    END)::boolean AS is_obsolete;

-- name: FinishPushes :exec
UPDATE notifications SET push_due_at = NULL WHERE id = ANY(@ids::uuid[]);

-- name: ReschedulePushes :exec
UPDATE notifications SET push_due_at = input.due_at
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@due_ats::timestamptz[]) AS due_at) AS input
WHERE notifications.id = input.id;
