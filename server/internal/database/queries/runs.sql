-- name: LockRunID :exec
-- An advisory lock, because the first pushes of an unscheduled run have no row to lock.
SELECT pg_advisory_xact_lock(hashtextextended('run:' || @id::uuid, 0));

-- name: GetRunRow :one
SELECT * FROM runs WHERE id = @id;

-- name: GetRunSiteState :one
SELECT
    sqlc.embed(sites),
    EXISTS (
        SELECT FROM member_sites WHERE member_id = @member_id AND member_sites.site_id = sites.id
    ) AS was_site_member,
    EXISTS (
        SELECT FROM templates WHERE templates.id = @template_id AND archived_at IS NOT NULL
    ) AS is_template_archived
FROM sites WHERE sites.id = @site_id;

-- name: ListStoredAnswers :many
SELECT * FROM answers WHERE run_id = @run_id;

-- name: ListStoredRunPhotos :many
SELECT * FROM photos WHERE run_id = @run_id::uuid ORDER BY taken_at, id;

-- name: ListFirstRunEntries :many
-- Returns the entry that first recorded each of the given edits and submissions.
SELECT DISTINCT ON (entity_id) * FROM audit_log
WHERE subject_id = @run_id AND entity_id = ANY(@entity_ids::uuid[])
ORDER BY entity_id, sequence;

-- name: UpsertRun :exec
INSERT INTO runs (
    id, org_id, assignment_id, site_id, template_id, template_version_id, category, performer_id,
    local_date, revision, hidden_step_count, answered_count, non_conformity_count, flags, started_at,
    submission_id, completed_at, score_tenths, verdict
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
ON CONFLICT (id) DO UPDATE SET
    revision = runs.revision + 1, performer_id = excluded.performer_id,
    hidden_step_count = excluded.hidden_step_count,
    answered_count = excluded.answered_count, non_conformity_count = excluded.non_conformity_count,
    flags = excluded.flags, started_at = excluded.started_at,
    submission_id = excluded.submission_id, completed_at = excluded.completed_at,
    score_tenths = excluded.score_tenths, verdict = excluded.verdict;

-- name: IncrementRunRevision :exec
UPDATE runs SET revision = revision + 1 WHERE id = @id;

-- name: InsertAnswers :exec
-- UpsertAnswers for a run that has none yet. It takes 40% less time without ON CONFLICT.
INSERT INTO answers (
    org_id, run_id, step_id, id, author_id, answered_at, received_at, na, non_conformity, value,
    note, session_id
)
SELECT
    @org_id::uuid, @run_id::uuid, unnest(@step_ids::uuid[]), unnest(@ids::uuid[]),
    unnest(@author_ids::uuid[]), unnest(@answered_ats::timestamptz[]),
    unnest(@received_ats::timestamptz[]), unnest(@nas::boolean[]),
    unnest(@non_conformities::boolean[]), unnest(@answer_values::text[]), unnest(@notes::text[]),
    unnest(@session_ids::uuid[]);

-- name: UpsertAnswers :exec
INSERT INTO answers (
    org_id, run_id, step_id, id, author_id, answered_at, received_at, na, non_conformity, value,
    note, session_id
)
SELECT
    @org_id::uuid, @run_id::uuid, unnest(@step_ids::uuid[]), unnest(@ids::uuid[]),
    unnest(@author_ids::uuid[]), unnest(@answered_ats::timestamptz[]),
    unnest(@received_ats::timestamptz[]), unnest(@nas::boolean[]),
    unnest(@non_conformities::boolean[]), unnest(@answer_values::text[]), unnest(@notes::text[]),
    unnest(@session_ids::uuid[])
ON CONFLICT (run_id, step_id) DO UPDATE SET
    id = excluded.id, author_id = excluded.author_id, answered_at = excluded.answered_at,
    received_at = excluded.received_at, na = excluded.na, non_conformity = excluded.non_conformity,
    value = excluded.value, note = excluded.note, session_id = excluded.session_id;

-- name: CreateReport :exec
INSERT INTO reports (run_id, org_id, digest, generated_at) VALUES (@run_id, @org_id, @digest, @now);

-- name: ListRunSummaryRows :many
SELECT
    sqlc.embed(runs), sites.name AS site_name, sites.time_zone AS site_time_zone,
    template_versions.name AS template_name, template_versions.step_count,
    members.name AS performer_name, assignments.due_at, reports.digest, reports.generated_at
FROM runs
JOIN sites ON sites.id = runs.site_id
JOIN template_versions ON template_versions.id = runs.template_version_id
JOIN members ON members.id = runs.performer_id
LEFT JOIN assignments ON assignments.id = runs.assignment_id
LEFT JOIN reports ON reports.run_id = runs.id
WHERE runs.id = ANY(@ids::uuid[])
ORDER BY runs.id;

-- name: ListPerformerRunIDs :many
(
    SELECT started.id FROM runs AS started
    WHERE started.performer_id = @performer_id AND started.completed_at IS NULL
    ORDER BY started.completed_at DESC, started.started_at DESC LIMIT @max_count::integer
)
UNION ALL
(
    SELECT completed.id FROM runs AS completed
    WHERE completed.performer_id = @performer_id
        AND completed.completed_at >= @completed_since::timestamptz
    ORDER BY completed.completed_at DESC, completed.started_at DESC LIMIT @max_count::integer
);

-- name: ListAuthoredAnswers :many
SELECT sqlc.embed(answers), members.name AS author_name
FROM answers JOIN members ON members.id = answers.author_id
WHERE answers.run_id = @run_id
ORDER BY answers.step_id;

-- name: ListAuthoredCorrections :many
SELECT corrections.*, members.name AS author_name
FROM corrections JOIN members ON members.id = corrections.author_id
WHERE corrections.run_id = @run_id
ORDER BY corrections.created_at, corrections.id;

-- name: InsertCorrection :exec
INSERT INTO corrections (id, org_id, run_id, step_id, value, na, reason, author_id, created_at, site_id, local_date)
VALUES (
    @id, @org_id, @run_id, @step_id, @value, @na, @reason, @author_id, @now,
    (SELECT runs.site_id FROM runs WHERE runs.id = @run_id), (SELECT runs.local_date FROM runs WHERE runs.id = @run_id)
);
