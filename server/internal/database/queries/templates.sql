-- name: GetTemplateByID :one
SELECT * FROM templates WHERE id = @id;

-- name: LockTemplateForEdit :one
SELECT * FROM templates WHERE id = @id FOR NO KEY UPDATE;

-- name: CreateTemplateIfAbsent :exec
INSERT INTO templates (id, org_id, created_by, updated_at)
VALUES (@id, @org_id, @created_by, @now)
ON CONFLICT DO NOTHING;

-- name: UpdateTemplate :exec
UPDATE templates
SET revision = @revision, published_version_id = @published_version_id, archived_at = @archived_at,
    updated_by = @updated_by, updated_at = @now
WHERE id = @id;

-- name: DeleteTemplate :exec
DELETE FROM templates WHERE id = @id;

-- name: GetTemplateSummary :one
SELECT * FROM template_summaries WHERE id = @id;

-- name: ListTemplateSummaries :many
SELECT * FROM template_summaries
WHERE org_id = @org_id
    AND CASE @status::text
        WHEN '' THEN status <> 'archived'
        WHEN 'draft' THEN status <> 'archived' AND has_draft
        ELSE status = @status::text
    END
    AND NOT EXISTS (
        SELECT FROM unnest(@search_words::text[]) AS word
        WHERE strpos(normalise_search_text(concat(name, ' ', published_name)), normalise_search_text(word)) = 0
    )
    AND (sort_name, id) > (@after_name::text, @after_id::uuid)
ORDER BY sort_name, id
LIMIT @row_limit::integer;

-- name: CountTemplatesByStatus :one
SELECT
    count(*) FILTER (WHERE status <> 'archived' AND has_draft)::integer AS draft_count,
    count(*) FILTER (WHERE status = 'published')::integer AS published_count,
    count(*) FILTER (WHERE status = 'archived')::integer AS archived_count
FROM template_summaries WHERE org_id = @org_id;
