-- name: LockAuditChains :many
-- Creates missing heads and locks all of them in ID order, which prevents deadlocks.
INSERT INTO audit_chains (id, org_id)
SELECT DISTINCT chain_id, @org_id::uuid FROM unnest(@chain_ids::uuid[]) AS chain_id ORDER BY 1
ON CONFLICT (id) DO UPDATE SET last_sequence = audit_chains.last_sequence
RETURNING *;

-- name: AppendAuditEntries :exec
WITH inserted AS (
    INSERT INTO audit_log (
        org_id, actor_id, received_at,
        chain_id, sequence, entity, entity_id, subject_id, action, occurred_at, diff, hash
    )
    SELECT
        @org_id::uuid, sqlc.narg(actor_id)::uuid, @received_at::timestamptz,
        unnest(@chain_ids::uuid[]), unnest(@sequences::bigint[]), unnest(@entities::text[]),
        unnest(@entity_ids::uuid[]), unnest(@subject_ids::uuid[]), unnest(@actions::text[]),
        unnest(@occurred_ats::timestamptz[]), unnest(@diffs::text[]), unnest(@hashes::bytea[])
    RETURNING chain_id, sequence, hash
)
UPDATE audit_chains SET last_sequence = head.sequence, last_hash = head.hash
FROM (
    SELECT DISTINCT ON (chain_id) chain_id, sequence, hash
    FROM inserted ORDER BY chain_id, sequence DESC
) AS head
WHERE audit_chains.id = head.chain_id;

-- name: ListSubjectAuditEntries :many
SELECT * FROM audit_log WHERE subject_id = @subject_id ORDER BY chain_id, sequence;
