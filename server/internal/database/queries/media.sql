-- name: InsertPhotoRecords :many
-- Returns only the new rows. The zero UUID and the zero time stand for null.
INSERT INTO photos (
    org_id, site_id, run_id, issue_id, comment_id, author_id, after_completion,
    id, step_id, source, width, height, byte_size, sha256, taken_at, deleted_at
)
SELECT
    @org_id::uuid, @site_id::uuid, sqlc.narg(run_id)::uuid, sqlc.narg(issue_id)::uuid,
    sqlc.narg(comment_id)::uuid, @author_id::uuid, @after_completion::boolean,
    input.id, nullif(input.step_id, '00000000-0000-0000-0000-000000000000'), input.source,
    input.width, input.height, input.byte_size, input.sha256, input.taken_at,
    nullif(input.deleted_at, '0001-01-01T00:00:00Z')
FROM (
    SELECT
        unnest(@ids::uuid[]) AS id, unnest(@step_ids::uuid[]) AS step_id,
        unnest(@sources::text[]) AS source, unnest(@widths::integer[]) AS width,
        unnest(@heights::integer[]) AS height, unnest(@byte_sizes::integer[]) AS byte_size,
        unnest(@hashes::text[]) AS sha256, unnest(@taken_ats::timestamptz[]) AS taken_at,
        unnest(@deleted_ats::timestamptz[]) AS deleted_at
) AS input
WHERE NOT EXISTS (SELECT 1 FROM training_files WHERE training_files.id = input.id)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: ListPhotoRecordsByID :many
SELECT * FROM photos WHERE id = ANY(@ids::uuid[]);

-- name: MarkPhotoRecordsDeleted :many
UPDATE photos SET deleted_at = input.deleted_at
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@deleted_ats::timestamptz[]) AS deleted_at) AS input
WHERE photos.id = input.id AND photos.author_id = @author_id AND photos.deleted_at IS NULL
RETURNING photos.*;

-- name: ListTrainingFileTypes :many
SELECT id, content_type FROM training_files WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);

-- name: GetPhotoRecord :one
SELECT * FROM photos WHERE id = @id;

-- name: MarkPhotoUploaded :execrows
UPDATE photos SET uploaded_at = @now::timestamptz, content_type = @content_type::text
WHERE id = @id AND uploaded_at IS NULL;

-- name: GetTrainingFile :one
SELECT * FROM training_files WHERE id = @id;

-- name: UpsertTrainingFile :one
-- Returns the stored row when id is taken, and no row when a photo holds it.
INSERT INTO training_files (id, org_id, object_id, content_type, byte_size, sha256, uploaded_by, uploaded_at)
SELECT
    @id::uuid, @org_id::uuid, @object_id::uuid, @content_type::text, @byte_size::integer, @sha256::text,
    @uploaded_by::uuid, @now::timestamptz
WHERE NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = @id::uuid)
ON CONFLICT (id) DO UPDATE SET uploaded_at = training_files.uploaded_at
RETURNING *;
