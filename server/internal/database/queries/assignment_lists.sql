-- name: GetAssignmentDetail :one
SELECT
    sqlc.embed(assignments), versions.name AS template_name, versions.category, versions.step_count,
    versions.version, sites.name AS site_name, sites.time_zone, members.name AS assignee_name
FROM assignments
JOIN template_versions AS versions ON versions.id = assignments.template_version_id
JOIN sites ON sites.id = assignments.site_id
LEFT JOIN members ON members.id = assignments.assignee_id
WHERE assignments.id = @id;

-- name: ListUpcomingAssignmentDetails :many
SELECT
    sqlc.embed(assignments), versions.name AS template_name, versions.category, versions.step_count,
    versions.version, sites.name AS site_name, sites.time_zone, members.name AS assignee_name
FROM assignments
JOIN template_versions AS versions ON versions.id = assignments.template_version_id
JOIN sites ON sites.id = assignments.site_id
LEFT JOIN members ON members.id = assignments.assignee_id
WHERE assignments.id IN (
    SELECT pending.id FROM assignments AS pending
    WHERE pending.org_id = @org_id
        AND pending.completed_at IS NULL AND pending.cancelled_at IS NULL AND pending.overdue_recorded_at IS NULL
        AND pending.due_at >= @after_due_at::timestamptz
        AND (pending.due_at, pending.id) > (@after_due_at::timestamptz, @after_id::uuid)
        AND pending.due_date BETWEEN @first_date::date AND coalesce(sqlc.narg(last_date)::date, 'infinity')
        AND pending.site_id = ANY(@site_ids::uuid[])
        AND (sqlc.narg(assignee_id)::uuid IS NULL OR pending.assignee_id = sqlc.narg(assignee_id))
        AND (sqlc.narg(schedule_id)::uuid IS NULL
            OR pending.schedule_id = sqlc.narg(schedule_id) AND pending.replaced_by_id IS NULL)
    ORDER BY pending.due_at, pending.id
    LIMIT @row_limit::integer
)
ORDER BY assignments.due_at, assignments.id;

-- name: ListAssignmentsInRange :many
SELECT * FROM assignments
WHERE site_id = ANY(@site_ids::uuid[]) AND due_date BETWEEN @first_date::date AND @last_date::date
    AND due_at >= @now AND completed_at IS NULL AND cancelled_at IS NULL
    AND (sqlc.narg(assignee_id)::uuid IS NULL OR assignee_id = sqlc.narg(assignee_id))
ORDER BY due_at, id;

-- name: ListAssigneeAssignmentsDueBetween :many
SELECT * FROM assignments
WHERE assignee_id = @assignee_id::uuid AND cancelled_at IS NULL
    AND due_at BETWEEN @first_due_at::timestamptz AND @last_due_at::timestamptz;

-- name: ListReissuableAssignments :many
SELECT * FROM assignments
WHERE org_id = @org_id AND due_at >= @now
    AND completed_at IS NULL AND cancelled_at IS NULL AND overdue_recorded_at IS NULL AND started_at IS NULL
    AND template_id = @template_id AND template_version_id <> @published_version_id;

-- name: ListNextScheduleAssignmentIDs :many
-- Returns the schedule's next shared assignment at each site.
SELECT DISTINCT ON (site_id) id FROM assignments
WHERE org_id = @org_id AND due_at >= @now AND schedule_id = @schedule_id::uuid AND assignee_id IS NULL
    AND completed_at IS NULL AND cancelled_at IS NULL AND overdue_recorded_at IS NULL
ORDER BY site_id, due_at;
