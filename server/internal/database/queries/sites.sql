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
