-- name: CreateNotifications :exec
INSERT INTO notifications (
    org_id, created_at, id, member_id, deduplication_key, kind, title, body, target_id, push_due_at
)
SELECT
    @org_id::uuid, @now::timestamptz, id, member_id, deduplication_key, kind, title, body,
    target_id, CASE WHEN send_push THEN @now::timestamptz END
FROM (
    SELECT
        unnest(@ids::uuid[]) AS id, unnest(@member_ids::uuid[]) AS member_id,
        unnest(@deduplication_keys::text[]) AS deduplication_key, unnest(@kinds::text[]) AS kind,
        unnest(@titles::text[]) AS title, unnest(@bodies::text[]) AS body,
        unnest(@target_ids::uuid[]) AS target_id, unnest(@send_pushes::boolean[]) AS send_push
) AS input
ON CONFLICT (member_id, deduplication_key) DO NOTHING;

-- name: ListSiteManagerIDs :many
-- Returns the site's active managers or, if it has none, the organisation's active admins.
WITH managers AS (
    SELECT members.id FROM member_sites
    JOIN members ON members.id = member_sites.member_id
    WHERE member_sites.site_id = @site_id AND member_sites.removed_at IS NULL
        AND members.role = 'manager' AND members.active
)
SELECT id FROM managers
UNION ALL
SELECT admins.id FROM members AS admins
WHERE admins.org_id = @org_id AND admins.role = 'admin' AND admins.active
    AND NOT EXISTS (SELECT FROM managers);

-- name: ListInboxNotifications :many
SELECT * FROM notifications WHERE member_id = @member_id
ORDER BY created_at DESC, id DESC LIMIT @max_count::integer;

-- name: MarkNotificationsReadByID :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE id = ANY(@ids::uuid[]) AND member_id = @member_id AND read_at IS NULL;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz WHERE member_id = @member_id AND read_at IS NULL;

-- name: DeleteOldNotifications :exec
DELETE FROM notifications WHERE created_at < @created_before::timestamptz;
