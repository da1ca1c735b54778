-- In these queries, dates holds today's date at each site of site_ids.

-- name: CountLiveWorkBySite :many
SELECT
    today.site_id::uuid AS site_id, counts.not_started, counts.in_progress, counts.completed, counts.overdue,
    (
        SELECT count(*) FROM runs
        WHERE runs.site_id = today.site_id AND runs.local_date = today.local_date AND runs.verdict = 'failed'
    )::integer AS failed_run_count
FROM (SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@dates::date[]) AS local_date) AS today
CROSS JOIN LATERAL (
    SELECT
        count(*) FILTER (
            WHERE completed_at IS NULL AND due_at >= @now::timestamptz AND started_at IS NULL
        )::integer AS not_started,
        count(*) FILTER (
            WHERE completed_at IS NULL AND due_at >= @now::timestamptz AND started_at IS NOT NULL
        )::integer AS in_progress,
        count(completed_at)::integer AS completed,
        count(*) FILTER (WHERE completed_at IS NULL AND due_at < @now::timestamptz)::integer AS overdue
    FROM assignments
    WHERE assignments.site_id = today.site_id AND due_date = today.local_date
        AND (cancelled_at IS NULL OR completed_at IS NOT NULL)
) AS counts;

-- name: ListLiveAssignments :many
SELECT
    assignments.id, assignments.site_id, assignments.due_at, assignments.closes_at,
    assignments.started_at, assignments.completed_at,
    versions.name AS template_name, versions.category, versions.step_count, members.name AS assignee_name
FROM (SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@dates::date[]) AS local_date) AS today
JOIN assignments ON assignments.site_id = today.site_id AND assignments.due_date = today.local_date
JOIN template_versions AS versions ON versions.id = assignments.template_version_id
LEFT JOIN members ON members.id = assignments.assignee_id
WHERE assignments.cancelled_at IS NULL OR assignments.completed_at IS NOT NULL
ORDER BY assignments.due_at, assignments.id;

-- name: ListLiveRuns :many
SELECT
    runs.id, runs.site_id, (runs.assignment_id IS NULL)::boolean AS is_unscheduled, runs.started_at,
    runs.completed_at, runs.answered_count, runs.non_conformity_count, runs.score_tenths, runs.verdict,
    versions.name AS template_name, versions.category, members.name AS performer_name,
    (versions.step_count - runs.hidden_step_count)::integer AS visible_step_count
FROM (SELECT unnest(@site_ids::uuid[]) AS site_id, unnest(@dates::date[]) AS local_date) AS today
JOIN runs ON runs.site_id = today.site_id AND runs.local_date = today.local_date
JOIN template_versions AS versions ON versions.id = runs.template_version_id
JOIN members ON members.id = runs.performer_id
ORDER BY runs.started_at, runs.id;
