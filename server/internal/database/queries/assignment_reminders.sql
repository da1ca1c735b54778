-- name: ListAssignmentRecipients :many
-- Pairs each assignment with its assignee or, if it is shared, with everyone it is shared with.
SELECT
    assignments.id AS assignment_id, assignments.due_at, assignable_members.member_id,
    versions.name AS template_name, sites.name AS site_name, sites.time_zone
FROM assignments
JOIN template_versions AS versions ON versions.id = assignments.template_version_id
JOIN sites ON sites.id = assignments.site_id
JOIN assignable_members ON assignable_members.site_id = assignments.site_id
WHERE assignments.id = ANY(@assignment_ids::uuid[]) AND CASE
    WHEN assignments.assignee_id IS NOT NULL THEN assignable_members.member_id = assignments.assignee_id
    WHEN EXISTS (SELECT FROM schedule_assignees AS named WHERE named.schedule_id = assignments.schedule_id)
        THEN EXISTS (
            SELECT FROM schedule_assignees AS named
            WHERE named.schedule_id = assignments.schedule_id AND named.member_id = assignable_members.member_id
        )
    ELSE assignable_members.is_site_member
END
ORDER BY assignments.due_at, assignments.id;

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
