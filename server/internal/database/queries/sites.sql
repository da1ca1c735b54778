-- name: CreateSite :one
INSERT INTO sites (id, org_id, name, code, time_zone)
VALUES (@id, @org_id, @name, @code, @time_zone)
RETURNING *;

-- name: GetSite :one
SELECT * FROM sites WHERE id = @id;

-- name: ListSitesByID :many
SELECT * FROM sites WHERE id = ANY(@ids::uuid[]);

-- name: ListOrganisationSiteIDs :many
SELECT id FROM sites WHERE org_id = @org_id;

-- name: ListAccessibleSites :many
SELECT * FROM sites
WHERE org_id = @org_id AND (@all_sites::boolean OR id = ANY(@site_ids::uuid[]))
ORDER BY lower(name), id;

-- name: UpsertSites :exec
INSERT INTO sites (org_id, id, name, code, time_zone, active)
SELECT
    @org_id::uuid, unnest(@ids::uuid[]), unnest(@names::text[]), unnest(@codes::text[]),
    unnest(@time_zones::text[]), unnest(@active_flags::boolean[])
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, code = excluded.code, time_zone = excluded.time_zone, active = excluded.active;
