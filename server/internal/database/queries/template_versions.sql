-- name: GetPublishedTemplateVersion :one
SELECT * FROM template_versions WHERE id = @id AND published_at IS NOT NULL;

-- name: ListPublishedTemplates :many
SELECT templates.id, versions.id AS version_id, versions.version, versions.name, versions.category,
    versions.step_count
FROM templates
JOIN template_versions AS versions ON versions.id = templates.published_version_id
WHERE templates.org_id = @org_id AND templates.archived_at IS NULL
ORDER BY lower(versions.name), templates.id;
