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

-- name: ReplaceSitesOfMembers :exec
-- Gives each of member_ids exactly the sites that the two pair arrays hold for it.
WITH pairs AS (
    SELECT unnest(@pair_member_ids::uuid[]) AS member_id, unnest(@pair_site_ids::uuid[]) AS site_id
), obsolete AS (
    SELECT member_id, site_id FROM member_sites
    WHERE member_id = ANY(@member_ids::uuid[]) AND removed_at IS NULL
    EXCEPT
    SELECT member_id, site_id FROM pairs
), removed AS (
    UPDATE member_sites SET removed_at = @now::timestamptz FROM obsolete
    WHERE member_sites.member_id = obsolete.member_id AND member_sites.site_id = obsolete.site_id
)
INSERT INTO member_sites (org_id, member_id, site_id)
SELECT @org_id::uuid, member_id, site_id FROM pairs
ON CONFLICT (member_id, site_id) DO UPDATE SET removed_at = NULL
WHERE member_sites.removed_at IS NOT NULL;

-- name: LockMembership :one
SELECT * FROM members WHERE id = @id FOR NO KEY UPDATE;

-- name: GetUserMembership :one
SELECT * FROM members WHERE user_id = @user_id AND org_id = @org_id;

-- name: ListActiveMemberships :many
SELECT members.id, members.name, members.role, members.org_id, organisations.name AS organisation_name
FROM members JOIN organisations ON organisations.id = members.org_id
WHERE members.user_id = @user_id AND members.active
ORDER BY members.last_used_at DESC NULLS LAST, members.id DESC;

-- name: MarkMembershipUsed :exec
UPDATE members SET last_used_at = @now::timestamptz WHERE id = @id;

-- name: MarkMemberSignedOut :exec
UPDATE members SET signed_out_at = @now::timestamptz, push_token = NULL, push_platform = NULL
WHERE id = @id;

-- name: UpdateMemberRows :exec
UPDATE members SET
    name = input.name, role = input.role, active = input.active,
    push_token = CASE WHEN input.active THEN push_token END,
    push_platform = CASE WHEN input.active THEN push_platform END
FROM (
    SELECT
        unnest(@ids::uuid[]) AS id, unnest(@names::text[]) AS name, unnest(@roles::text[]) AS role,
        unnest(@active_flags::boolean[]) AS active
) AS input
WHERE members.id = input.id
    AND (members.name, members.role, members.active) <> (input.name, input.role, input.active);

-- name: HasActiveAdmin :one
SELECT EXISTS (SELECT FROM members WHERE org_id = @org_id AND role = 'admin' AND active);

-- name: ListMemberDetailsByID :many
SELECT * FROM member_details WHERE id = ANY(@ids::uuid[]);

-- name: GetMemberDetail :one
SELECT * FROM member_details WHERE id = @id;

-- name: SearchMemberDetails :many
SELECT * FROM member_details
WHERE member_details.org_id = @org_id
    AND (search_name, id) > (@after_search_name::text, @after_id::uuid)
    AND (sqlc.narg(role)::text IS NULL OR role = sqlc.narg(role))
    AND (sqlc.narg(active)::boolean IS NULL OR active = sqlc.narg(active))
    AND (@any_site::boolean OR id IN (
        SELECT member_id FROM member_sites WHERE site_id = ANY(@site_ids::uuid[]) AND removed_at IS NULL
    ))
    AND search_name || ' ' || email
        LIKE ALL (ARRAY(SELECT build_search_patterns(sqlc.narg(search)::text)))
ORDER BY search_name, id
LIMIT @row_limit::integer;

-- name: CountOrganisationMembers :one
SELECT
    (count(*) FILTER (WHERE active))::integer AS active_count,
    (count(*) FILTER (WHERE NOT active))::integer AS deactivated_count,
    (
        SELECT count(*) FROM invites
        WHERE invites.org_id = @org_id AND accepted_at IS NULL AND revoked_at IS NULL
    )::integer AS pending_invite_count
FROM members WHERE members.org_id = @org_id;

-- name: ListMemberOptions :many
SELECT members.id, members.name, members.role, coalesce(shared.site_ids, '{}')::uuid[] AS site_ids
FROM members
LEFT JOIN (
    SELECT member_id, array_agg(site_id ORDER BY site_id) AS site_ids FROM member_sites
    WHERE site_id = ANY(@site_ids::uuid[]) AND removed_at IS NULL
    GROUP BY member_id
) AS shared ON shared.member_id = members.id
WHERE members.org_id = @org_id AND members.active AND members.role <> 'executive'
    AND (members.role = 'admin' OR shared.member_id IS NOT NULL)
ORDER BY members.search_name, members.id;
