-- name: LockScheduling :exec
-- Serialises the transactions that issue or cancel an organisation's assignments.
SELECT pg_advisory_xact_lock(hashtextextended('scheduling:' || (@org_id::uuid)::text, 0));

-- name: InsertAssignments :copyfrom
INSERT INTO assignments (
    id, org_id, schedule_id, template_id, template_version_id, site_id, assignee_id,
    due_at, due_date, opens_at, closes_at, scheduled_time, scheduled_assignee_id, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14);

-- name: CancelAssignmentsByID :many
-- A zero replacement ID means none. An assignment that is already cancelled keeps its time.
UPDATE assignments SET
    cancelled_at = coalesce(assignments.cancelled_at, @now::timestamptz),
    cancel_cause = @cause::text,
    cancel_reason = nullif(@reason::text, ''),
    replaced_by_id = nullif(input.replacement_id, '00000000-0000-0000-0000-000000000000')
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@replacement_ids::uuid[]) AS replacement_id) AS input
WHERE assignments.id = input.id AND assignments.completed_at IS NULL
RETURNING assignments.id;

-- name: GetAssignmentForUpdate :one
SELECT * FROM assignments WHERE id = @id FOR NO KEY UPDATE;

-- name: SetAssignmentProgress :exec
UPDATE assignments SET
    started_at = @started_at::timestamptz, completed_at = @completed_at,
    score_tenths = @score_tenths, cancelled_at = @cancelled_at
WHERE id = @id;

-- name: IsScheduleSharedWith :one
SELECT coalesce(bool_or(member_id = @member_id), true)::boolean
FROM schedule_assignees WHERE schedule_id = @schedule_id;

-- name: ListSharedScheduleSiteIDs :many
SELECT DISTINCT schedule_sites.site_id FROM schedule_assignees
JOIN schedules ON schedules.id = schedule_assignees.schedule_id
JOIN schedule_sites ON schedule_sites.schedule_id = schedules.id
WHERE schedule_assignees.member_id = @member_id AND schedules.shared;

-- name: ListWorkingSetAssignments :many
-- holder_ids lists the member and the sites whose shared assignments may be theirs.
-- MATERIALIZED keeps the planner from also reading the sites' whole history by assignments_site_index.
WITH held AS MATERIALIZED (
    SELECT
        id, schedule_id, template_id, template_version_id, site_id, assignee_id, due_at, due_date, opens_at,
        closes_at, started_at, completed_at, score_tenths
    FROM assignments
    WHERE coalesce(assignee_id, site_id) = ANY(@holder_ids::uuid[])
        AND coalesce(completed_at, closes_at, 'infinity') >= @completed_since::timestamptz
        AND cancelled_at IS NULL
), shared_schedules AS (
    -- Those that name the member or, except for an admin, nobody. ORDER BY selects the primary key.
    SELECT distinct_held.schedule_id
    FROM (SELECT DISTINCT held.schedule_id FROM held WHERE held.assignee_id IS NULL) AS distinct_held
    LEFT JOIN LATERAL (
        SELECT named.member_id FROM schedule_assignees AS named
        WHERE named.schedule_id = distinct_held.schedule_id ORDER BY named.member_id LIMIT 1
    ) AS first_named ON true
    WHERE first_named.member_id IS NULL AND NOT @is_admin::boolean
    UNION ALL
    SELECT named.schedule_id FROM schedule_assignees AS named WHERE named.member_id = @member_id
), candidates AS (
    SELECT
        own.*,
        own.completed_at IS NULL AND own.due_at >= @now::timestamptz AS is_upcoming,
        row_number() OVER (
            PARTITION BY own.completed_at IS NULL, own.completed_at IS NULL AND own.due_at >= @now::timestamptz
            ORDER BY abs(date_part('epoch', coalesce(own.completed_at, own.due_at) - @now::timestamptz)), own.id
        ) AS proximity_rank
    FROM held AS own
    WHERE (own.completed_at IS NOT NULL OR coalesce(own.closes_at, 'infinity') >= @now::timestamptz)
        AND own.due_at < @due_before::timestamptz
        AND (@is_admin::boolean OR own.site_id = ANY(@holder_ids::uuid[]))
        AND (
            own.assignee_id IS NOT NULL
            OR own.schedule_id IN (SELECT shared_schedules.schedule_id FROM shared_schedules)
            OR own.schedule_id IS NULL AND NOT @is_admin::boolean
        )
)
SELECT
    candidates.id, schedule_id, candidates.template_id, template_version_id, site_id, assignee_id, due_at, due_date,
    opens_at, closes_at, started_at, completed_at, score_tenths,
    versions.name AS template_name, versions.category, versions.step_count
FROM candidates
JOIN template_versions AS versions ON versions.id = candidates.template_version_id
WHERE candidates.proximity_rank
    <= CASE WHEN candidates.is_upcoming THEN @upcoming_limit::integer ELSE @past_limit::integer END
ORDER BY candidates.due_at, candidates.id;

-- name: ListUnassignableSiteIDs :many
SELECT unnest(@site_ids::uuid[])::uuid AS site_id
EXCEPT
SELECT site_id FROM assignable_members WHERE member_id = @member_id;
