-- name: InsertInvites :exec
-- site_id_lists holds one comma-separated list per invite, since unnest flattens nested arrays.
INSERT INTO invites (org_id, invited_by, created_at, expires_at, id, email, name, role, site_ids, code_hash)
SELECT
    @org_id::uuid, @invited_by::uuid, @now::timestamptz, unnest(@expiry_times::timestamptz[]),
    unnest(@ids::uuid[]), unnest(@emails::text[]), unnest(@names::text[]), unnest(@roles::text[]),
    string_to_array(unnest(@site_id_lists::text[]), ',')::uuid[], unnest(@code_hashes::bytea[]);

-- name: UpdateInviteRows :exec
UPDATE invites
SET name = input.name, role = input.role, site_ids = string_to_array(input.site_id_list, ',')::uuid[]
FROM (
    SELECT
        unnest(@ids::uuid[]) AS id, unnest(@names::text[]) AS name, unnest(@roles::text[]) AS role,
        unnest(@site_id_lists::text[]) AS site_id_list
) AS input
WHERE invites.id = input.id;

-- name: RevokeExpiredInvites :many
UPDATE invites SET revoked_at = @now::timestamptz
WHERE org_id = @org_id AND email = ANY(@emails::text[])
    AND accepted_at IS NULL AND revoked_at IS NULL AND expires_at <= @now::timestamptz
RETURNING id;

-- name: ListMembersAmongInvitees :many
SELECT users.email, members.active FROM users JOIN members ON members.user_id = users.id
WHERE members.org_id = @org_id AND users.email = ANY(@emails::text[]);

-- name: GetInvite :one
SELECT * FROM invites WHERE id = @id;

-- name: FindInviteByIDOrCode :one
SELECT * FROM invites WHERE id = sqlc.narg(id) OR code_hash = @code_hash;

-- name: ListInvitesByID :many
SELECT invites.* FROM unnest(@ids::uuid[]) WITH ORDINALITY AS input (id, position)
JOIN invites ON invites.id = input.id
ORDER BY input.position;

-- name: SearchPendingInvites :many
SELECT sqlc.embed(invites), inviters.name AS invited_by_name
FROM invites JOIN members AS inviters ON inviters.id = invites.invited_by
WHERE invites.org_id = @org_id AND accepted_at IS NULL AND revoked_at IS NULL
    AND invites.id < @before_id::uuid
    AND invites.search_name || ' ' || email
        LIKE ALL (ARRAY(SELECT build_search_patterns(sqlc.narg(search)::text)))
ORDER BY invites.id DESC
LIMIT @row_limit::integer;

-- name: ListReceivedInvites :many
SELECT
    invites.id, invites.role, invites.expires_at,
    organisations.name AS organisation_name, inviters.name AS invited_by_name
FROM invites
JOIN organisations ON organisations.id = invites.org_id
JOIN members AS inviters ON inviters.id = invites.invited_by
WHERE email = @email AND accepted_at IS NULL AND revoked_at IS NULL AND expires_at > @now::timestamptz
ORDER BY invites.id DESC;

-- name: RenewInvite :one
UPDATE invites SET code_hash = @code_hash, invited_by = @invited_by, expires_at = @expires_at
WHERE id = @id
RETURNING *;

-- name: MarkInviteRevoked :exec
UPDATE invites SET revoked_at = @now::timestamptz WHERE id = @id;

-- name: MarkInviteAccepted :exec
UPDATE invites SET accepted_at = @now::timestamptz WHERE id = @id;
