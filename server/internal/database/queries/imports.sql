-- name: ListMembersForImport :many
SELECT * FROM member_details WHERE org_id = @org_id;

-- name: ListPendingInvitesForImport :many
SELECT * FROM invites WHERE org_id = @org_id AND accepted_at IS NULL AND revoked_at IS NULL;
