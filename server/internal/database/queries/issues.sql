-- name: GetIssue :one
SELECT * FROM issues WHERE id = @id;

-- name: LockIssue :one
SELECT * FROM issues WHERE id = @id FOR NO KEY UPDATE;

-- name: GetIssueSiteMembership :one
SELECT removed_at FROM member_sites WHERE member_id = @member_id AND site_id = @site_id;

-- name: CreateReportedIssue :one
-- Returns no row if the ID exists.
INSERT INTO issues (
    id, org_id, site_id, title, description, severity, status, reported_by, local_date, created_at,
    received_at, updated_at
)
VALUES (
    @id, @org_id, @site_id, @title, @description, @severity, 'open', @reported_by, @local_date,
    @created_at, @now, @now
)
ON CONFLICT DO NOTHING
RETURNING *;

-- name: ListIssuesOfRun :many
SELECT id, source_step_id::uuid AS step_id, description, answer_changed
FROM issues WHERE source_run_id = @run_id::uuid;

-- name: CreateNonConformityIssues :many
INSERT INTO issues (
    org_id, site_id, source_run_id, source_template_id, status, received_at, updated_at,
    id, source_step_id, title, description, severity, reported_by, local_date, created_at
)
SELECT
    @org_id::uuid, @site_id::uuid, @run_id::uuid, @template_id::uuid, 'open', @now::timestamptz,
    @now::timestamptz, unnest(@ids::uuid[]), unnest(@step_ids::uuid[]), unnest(@titles::text[]),
    unnest(@descriptions::text[]), unnest(@severities::text[]), unnest(@reporter_ids::uuid[]),
    unnest(@local_dates::date[]), unnest(@created_ats::timestamptz[])
RETURNING *;

-- name: UpdateNonConformityIssues :exec
UPDATE issues
SET description = input.description, answer_changed = input.answer_changed, updated_at = @now
FROM (
    SELECT
        unnest(@ids::uuid[]) AS id, unnest(@descriptions::text[]) AS description,
        unnest(@answer_changed_flags::boolean[]) AS answer_changed
) AS input
WHERE issues.id = input.id;

-- name: CreateIssueComments :execrows
INSERT INTO comments (org_id, author_id, text, created_at, received_at, id, issue_id)
SELECT
    @org_id::uuid, @author_id::uuid, @text::text, @created_at::timestamptz, @now::timestamptz,
    unnest(@ids::uuid[]), unnest(@issue_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: SetIssueUpdatedAt :exec
UPDATE issues SET updated_at = @now WHERE id = @id;

-- name: GetIssueComment :one
SELECT * FROM comments WHERE id = @id;

-- name: CreateIssueStatusChange :execrows
INSERT INTO issue_status_changes (id, org_id, issue_id) VALUES (@id, @org_id, @issue_id)
ON CONFLICT DO NOTHING;

-- name: ListMissingRecordIDs :many
SELECT requested.id::uuid FROM (SELECT unnest(@ids::uuid[]) AS id) AS requested
WHERE NOT EXISTS (SELECT FROM issues WHERE issues.id = requested.id AND issues.reported_by = @member_id)
    AND NOT EXISTS (SELECT FROM comments WHERE comments.id = requested.id AND comments.author_id = @member_id)
    AND NOT EXISTS (
        SELECT FROM issue_status_changes AS changes WHERE changes.id = requested.id AND changes.org_id = @org_id
    )
    AND NOT EXISTS (
        SELECT FROM photos
        WHERE photos.id = requested.id AND photos.author_id = @member_id AND photos.uploaded_at IS NOT NULL
    );

-- name: GetIssueStatusChange :one
SELECT * FROM issue_status_changes WHERE id = @id;

-- name: SetIssuesStatus :exec
UPDATE issues SET status = @status, updated_at = @now WHERE id = ANY(@ids::uuid[]);

-- name: SetIssueReopenedAt :exec
UPDATE issues SET reopened_at = @reopened_at WHERE id = @id;

-- name: SetIssuesResolvedAt :exec
UPDATE issues SET resolved_at = greatest(resolved_at, @resolved_at::timestamptz) WHERE id = ANY(@ids::uuid[]);

-- name: UpdateIssueFields :exec
UPDATE issues
SET owner_id = sqlc.narg(owner_id), former_owner_ids = @former_owner_ids::uuid[],
    due_date = sqlc.narg(due_date), severity = @severity, updated_at = @now
WHERE id = @id;

-- name: GetEligibleIssueOwnerName :one
SELECT members.name FROM assignable_members
JOIN members ON members.id = assignable_members.member_id
WHERE assignable_members.member_id = @member_id AND assignable_members.site_id = @site_id;

-- name: LockIssueWithRepeats :many
-- Locks the issue and those of repeat_ids that share its step and site, in ID order, which
-- prevents deadlocks.
SELECT issues.* FROM issues
JOIN issues AS origin ON origin.id = @id
WHERE issues.id = ANY(array_append(@repeat_ids::uuid[], origin.id))
    AND (issues.id = origin.id OR (issues.site_id = origin.site_id
        AND issues.source_step_id = origin.source_step_id
        AND issues.source_template_id = origin.source_template_id))
ORDER BY issues.id FOR NO KEY UPDATE OF issues;
