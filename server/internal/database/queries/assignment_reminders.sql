-- name: ListAssignmentRecipients :many
-- Pairs each assignment with its assignee or, if it is shared, with everyone it is shared with.
WITH selected AS MATERIALIZED (
    SELECT id, schedule_id, template_version_id, site_id, assignee_id, due_at
    FROM assignments WHERE id = ANY(@assignment_ids::uuid[])
)
SELECT
    selected.id AS assignment_id, selected.due_at, assignable_members.member_id,
    versions.name AS template_name, sites.name AS site_name, sites.time_zone
FROM selected
JOIN template_versions AS versions ON versions.id = selected.template_version_id
JOIN sites ON sites.id = selected.site_id
JOIN assignable_members ON assignable_members.site_id = selected.site_id
    AND assignable_members.member_id = coalesce(selected.assignee_id, assignable_members.member_id)
LEFT JOIN schedule_assignees AS named
    ON named.schedule_id = selected.schedule_id AND named.member_id = assignable_members.member_id
WHERE selected.assignee_id IS NOT NULL
    OR named.member_id IS NOT NULL
    OR assignable_members.is_site_member AND NOT EXISTS (
        SELECT FROM schedule_assignees WHERE schedule_assignees.schedule_id = selected.schedule_id
    )
ORDER BY selected.due_at, selected.id;

-- name: ListAssignmentsToRemind :many
SELECT organisations.id AS org_id, due.assignment_ids
FROM organisations CROSS JOIN LATERAL (
    SELECT array_agg(assignments.id)::uuid[] AS assignment_ids FROM assignments
    WHERE assignments.org_id = organisations.id
        AND due_at BETWEEN @now::timestamptz AND @due_by::timestamptz AND reminded_at IS NULL
        AND completed_at IS NULL AND cancelled_at IS NULL AND overdue_recorded_at IS NULL
    HAVING count(*) > 0
) AS due;

-- name: MarkAssignmentsReminded :many
-- A row that another transaction holds is left for the job's next run.
UPDATE assignments SET reminded_at = @now::timestamptz
WHERE id IN (
    SELECT due.id FROM assignments AS due
    WHERE due.id = ANY(@ids::uuid[])
        AND due.reminded_at IS NULL AND due.completed_at IS NULL AND due.cancelled_at IS NULL
    FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING id;

-- name: ListNewlyOverdueAssignments :many
SELECT organisations.id AS org_id, overdue.site_id, overdue.assignment_ids
FROM organisations CROSS JOIN LATERAL (
    SELECT site_id, array_agg(assignments.id)::uuid[] AS assignment_ids FROM assignments
    WHERE assignments.org_id = organisations.id AND due_at < @now::timestamptz
        AND completed_at IS NULL AND cancelled_at IS NULL AND overdue_recorded_at IS NULL
    GROUP BY site_id
) AS overdue;

-- name: MarkAssignmentsOverdue :many
-- A row that another transaction holds is left for the job's next run.
UPDATE assignments SET overdue_recorded_at = @now::timestamptz
WHERE id IN (
    SELECT due.id FROM assignments AS due
    WHERE due.id = ANY(@ids::uuid[])
        AND coalesce(due.overdue_recorded_at, due.completed_at, due.cancelled_at) IS NULL
    FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING id, due_at;
