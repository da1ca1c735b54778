-- name: ListAuditChainHeads :many
SELECT * FROM audit_chains WHERE id = ANY(@ids::uuid[]);

-- name: ListAuditChainEntries :many
SELECT * FROM audit_log WHERE chain_id = @chain_id AND sequence > @after_sequence
ORDER BY sequence LIMIT @row_limit::integer;

-- name: ListAuditEntriesBySequence :many
SELECT * FROM audit_log WHERE chain_id = @chain_id AND sequence = ANY(@sequences::bigint[]);

-- name: ListVerifiableChainIDs :many
-- Reads all three tables, so that a chain is still checked after its head or entries are deleted.
SELECT id FROM sites UNION SELECT id FROM audit_chains UNION SELECT DISTINCT chain_id FROM audit_log
ORDER BY 1;

-- name: ListVerifiableRunIDs :many
SELECT site_id, array_agg(id ORDER BY started_at, id)::uuid[] AS ids FROM runs GROUP BY site_id;

-- name: ListVerifiableIssueIDs :many
SELECT site_id, array_agg(id ORDER BY created_at, id)::uuid[] AS ids FROM issues GROUP BY site_id;

-- name: ListAuditEntriesOfSubjects :many
SELECT * FROM audit_log WHERE subject_id = ANY(@subject_ids::uuid[]) AND chain_id = @chain_id
ORDER BY subject_id, sequence;
