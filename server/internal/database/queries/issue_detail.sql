-- name: GetIssueSummary :one
SELECT * FROM issue_summaries WHERE id = @id;

-- name: GetIssueSourceAnswer :one
SELECT
    runs.template_version_id, (runs.completed_at IS NOT NULL)::boolean AS run_completed,
    coalesce(answers.value, '')::text AS value, coalesce(answers.na, false)::boolean AS na,
    coalesce(answers.note, '')::text AS note,
    coalesce(answers.non_conformity, false)::boolean AS non_conformity
FROM runs
LEFT JOIN answers ON answers.run_id = runs.id AND answers.step_id = @step_id
WHERE runs.id = @run_id;

-- name: ListIssueDetailPhotos :many
-- Returns the photos of the issue, of its comments and of its source answer.
SELECT * FROM photos
WHERE (issue_id = @issue_id::uuid OR (run_id = sqlc.narg(run_id) AND step_id = sqlc.narg(step_id)))
    AND deleted_at IS NULL
ORDER BY taken_at, id;

-- name: ListIssueDetailComments :many
SELECT comments.id, comments.author_id, members.name AS author_name, comments.text, comments.created_at
FROM comments
JOIN members ON members.id = comments.author_id
WHERE comments.issue_id = @issue_id
ORDER BY comments.created_at, comments.id;

-- name: ListIssueUpdateEntries :many
SELECT audit_log.occurred_at, audit_log.diff, members.name AS actor_name
FROM audit_log
JOIN members ON members.id = audit_log.actor_id
WHERE audit_log.subject_id = @issue_id AND audit_log.entity = 'issue' AND audit_log.action = 'updated'
ORDER BY audit_log.occurred_at, audit_log.sequence;

-- name: ListIssueRepeats :many
SELECT issues.id, issues.status, issues.severity, issues.created_at, members.name AS reporter_name
FROM issues AS origin
JOIN issues ON issues.site_id = origin.site_id AND issues.source_step_id = origin.source_step_id
    AND issues.source_template_id = origin.source_template_id
JOIN members ON members.id = issues.reported_by
WHERE origin.id = @id AND issues.id <> origin.id AND issues.status IN ('open', 'in_progress')
ORDER BY issues.created_at DESC, issues.id DESC LIMIT @max_count::integer;
