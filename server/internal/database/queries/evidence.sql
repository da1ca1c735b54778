-- name: ListEvidenceRuns :many
SELECT
    sqlc.embed(runs), members.name AS performer_name, assignments.due_at,
    reports.digest, reports.generated_at AS received_at,
    coalesce(audit_chains.last_sequence, 0)::bigint AS log_sequence
FROM runs
JOIN members ON members.id = runs.performer_id
LEFT JOIN assignments ON assignments.id = runs.assignment_id
LEFT JOIN reports ON reports.run_id = runs.id
LEFT JOIN audit_chains ON audit_chains.id = runs.site_id
WHERE runs.id = ANY(@ids::uuid[])
ORDER BY runs.local_date, runs.completed_at, runs.id;

-- name: ListEvidenceAnswers :many
SELECT run_id, id, step_id, value, na, note, answered_at, author_id FROM answers WHERE run_id = ANY(@run_ids::uuid[]);

-- name: ListEvidenceAuthorNames :many
SELECT id, name FROM members WHERE id = ANY(@ids::uuid[]);

-- name: ListEvidenceCorrections :many
SELECT corrections.*, members.name AS author_name
FROM corrections JOIN members ON members.id = corrections.author_id
WHERE run_id = ANY(@run_ids::uuid[])
ORDER BY corrections.created_at, corrections.id;

-- name: ListEvidenceRunPhotos :many
SELECT * FROM photos WHERE run_id = ANY(@run_ids::uuid[]) ORDER BY taken_at, id;

-- name: ListEvidenceIssues :many
SELECT
    sqlc.embed(issues), reporter.name AS reporter_name, owner.name AS owner_name,
    template_versions.name AS template_name, coalesce(audit_chains.last_sequence, 0)::bigint AS log_sequence
FROM issues
JOIN members AS reporter ON reporter.id = issues.reported_by
LEFT JOIN members AS owner ON owner.id = issues.owner_id
LEFT JOIN runs ON runs.id = issues.source_run_id
LEFT JOIN template_versions ON template_versions.id = runs.template_version_id
LEFT JOIN audit_chains ON audit_chains.id = issues.site_id
WHERE issues.id = ANY(@ids::uuid[])
ORDER BY issues.site_id, issues.local_date, issues.created_at, issues.id;

-- name: ListEvidenceComments :many
SELECT comments.*, members.name AS author_name
FROM comments JOIN members ON members.id = comments.author_id
WHERE issue_id = ANY(@issue_ids::uuid[])
ORDER BY comments.created_at, comments.id;

-- name: ListEvidenceIssuePhotos :many
SELECT * FROM photos WHERE issue_id = ANY(@issue_ids::uuid[]) ORDER BY taken_at, id;
