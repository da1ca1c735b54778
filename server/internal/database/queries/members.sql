-- name: CreateMember :one
INSERT INTO members (id, org_id, user_id, name, role, created_at)
VALUES (@id, @org_id, @user_id, @name, @role, @now)
RETURNING *;

-- name: GetMember :one
SELECT * FROM members WHERE id = @id;

-- name: SetMemberSites :exec
WITH removed AS (
    UPDATE member_sites SET removed_at = @now::timestamptz
    WHERE member_id = @member_id::uuid AND removed_at IS NULL
        AND site_id <> ALL(coalesce(@site_ids::uuid[], '{}'))
)
INSERT INTO member_sites (org_id, member_id, site_id)
SELECT DISTINCT @org_id::uuid, @member_id::uuid, unnest(@site_ids::uuid[])
ON CONFLICT (member_id, site_id) DO UPDATE SET removed_at = NULL;
