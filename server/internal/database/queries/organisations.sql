-- name: CreateOrganisation :one
INSERT INTO organisations (id, name, created_at) VALUES (@id, @name, @now) RETURNING *;

-- name: UpsertRequestedOrganisation :one
-- Returns the existing organisation, unchanged, if request_id has already created one.
INSERT INTO organisations (id, name, request_id, created_at) VALUES (@id, @name, @request_id::uuid, @now)
ON CONFLICT (request_id) DO UPDATE SET name = organisations.name
RETURNING *;

-- name: GetOrganisationSettings :one
SELECT * FROM organisations WHERE id = @id;

-- name: LockOrganisationSettings :one
-- Serialises changes to the organisation and to its members, sites and invites. The lock mode
-- does not block foreign key checks.
SELECT * FROM organisations WHERE id = @id FOR NO KEY UPDATE;

-- name: RenameOrganisation :one
UPDATE organisations SET name = @name WHERE id = @id RETURNING *;
