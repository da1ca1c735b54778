-- name: UpsertUser :one
INSERT INTO users (id, email, created_at) VALUES (@id, @email, @now)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING *;

-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, member_id, refresh_token_hash, signed_in_at, expires_at, created_at)
VALUES (@id, @user_id, @member_id, @refresh_token_hash, @signed_in_at, @expires_at, @now);

-- name: ExtendSession :one
UPDATE sessions SET expires_at = @expires_at
WHERE refresh_token_hash = @refresh_token_hash AND expires_at > @now::timestamptz
RETURNING id;

-- name: GetSessionSignInTime :one
SELECT signed_in_at FROM sessions WHERE id = @id;

-- name: GetSession :one
SELECT
    sessions.user_id, users.email, sessions.member_id,
    members.org_id, members.name, members.role, members.active,
    organisations.name AS organisation_name,
    ARRAY(
        SELECT site_id FROM member_sites
        WHERE member_sites.member_id = members.id AND removed_at IS NULL
    )::uuid[] AS site_ids
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN members ON members.id = sessions.member_id
LEFT JOIN organisations ON organisations.id = members.org_id
WHERE sessions.id = @id;

-- name: RevokeSession :exec
WITH revoked AS (DELETE FROM sessions WHERE sessions.id = @id RETURNING member_id)
UPDATE members SET push_token = NULL, push_platform = NULL
FROM revoked WHERE members.id = revoked.member_id;

-- name: RevokeMemberSessions :exec
DELETE FROM sessions WHERE member_id = @member_id::uuid;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now::timestamptz;
