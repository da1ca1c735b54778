-- name: GetPublishedTemplateVersion :one
SELECT * FROM template_versions WHERE id = @id AND published_at IS NOT NULL;

-- name: ListPublishedTemplates :many
SELECT templates.id, versions.id AS version_id, versions.version, versions.name, versions.category,
    versions.step_count
FROM templates
JOIN template_versions AS versions ON versions.id = templates.published_version_id
WHERE templates.org_id = @org_id AND templates.archived_at IS NULL
ORDER BY lower(versions.name), templates.id;

-- name: GetNewestTemplateVersion :one
-- Returns the draft if there is one.
SELECT * FROM template_versions WHERE template_id = @template_id ORDER BY version DESC LIMIT 1;

-- name: IsNewestTemplateContent :one
SELECT coalesce((
    SELECT content = @content::jsonb FROM template_versions
    WHERE template_id = @template_id ORDER BY version DESC LIMIT 1
), false)::boolean;

-- name: UpsertTemplateDraft :exec
INSERT INTO template_versions (
    id, org_id, template_id, name, category, step_count, content, updated_by, updated_at, version
)
VALUES (
    @id, @org_id, @template_id, @name, @category, @step_count, @content, @updated_by, @now,
    (SELECT coalesce(max(version), 0) + 1 FROM template_versions WHERE template_id = @template_id)
)
ON CONFLICT (template_id) WHERE published_at IS NULL DO UPDATE
SET name = excluded.name, category = excluded.category, step_count = excluded.step_count,
    content = excluded.content, updated_by = excluded.updated_by, updated_at = excluded.updated_at;

-- name: DeleteTemplateDraft :exec
DELETE FROM template_versions WHERE template_id = @template_id AND published_at IS NULL;

-- name: PublishTemplateDraft :exec
-- The row gets a new ID, so a version cached by a transaction that rolls back is never found again.
UPDATE template_versions
SET id = @version_id, content = @content, changes = @changes, updated_by = @published_by,
    updated_at = @now, published_at = @now
WHERE template_id = @template_id AND published_at IS NULL;

-- name: RegisterPublishedSteps :exec
INSERT INTO published_steps (org_id, template_id, step_id)
SELECT @org_id::uuid, @template_id::uuid, unnest(@step_ids::uuid[]) AS step_id
ORDER BY step_id
ON CONFLICT DO NOTHING;

-- name: ListStepIDsOfOtherTemplates :many
SELECT step_id FROM published_steps
WHERE org_id = @org_id AND step_id = ANY(@step_ids::uuid[]) AND template_id <> @template_id;

-- name: ListTemplateVersionSummaries :many
SELECT versions.id, versions.version, versions.step_count, versions.changes, versions.published_at,
    publisher.name AS published_by_name,
    coalesce(upcoming.assignment_count, 0)::integer AS upcoming_assignment_count
FROM template_versions AS versions
JOIN members AS publisher ON publisher.id = versions.updated_by
LEFT JOIN (
    SELECT template_version_id, count(*) AS assignment_count FROM assignments
    WHERE assignments.org_id = @org_id AND assignments.template_id = @template_id AND due_at > @now
        AND started_at IS NULL AND completed_at IS NULL AND cancelled_at IS NULL
        AND overdue_recorded_at IS NULL -- selects assignments_pending_index
    GROUP BY template_version_id
) AS upcoming ON upcoming.template_version_id = versions.id
WHERE versions.template_id = @template_id AND versions.published_at IS NOT NULL
ORDER BY versions.version DESC;
