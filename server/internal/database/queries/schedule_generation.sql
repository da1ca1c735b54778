-- name: ListSchedulesToReconcile :many
SELECT * FROM schedules
WHERE schedules.org_id = @org_id AND active AND coalesce(expires_at, 'infinity') > @expires_after::timestamptz
    AND (sqlc.narg(schedule_id)::uuid IS NULL OR schedules.id = sqlc.narg(schedule_id))
    AND (sqlc.narg(template_id)::uuid IS NULL OR template_id = sqlc.narg(template_id))
    AND (@all_sites::boolean OR schedules.id IN (
        SELECT schedule_sites.schedule_id FROM schedule_sites WHERE site_id = ANY(@site_ids::uuid[])
    ))
ORDER BY schedules.id;

-- name: ListSchedulesToExtend :many
SELECT id, org_id FROM schedules
WHERE active AND coalesce(expires_at, 'infinity') > @now::timestamptz
ORDER BY id;

-- name: ListSitesAffectedByMembers :many
-- Returns the sites where a change to the members can add or remove assignments.
SELECT member_sites.site_id FROM member_sites WHERE member_sites.member_id = ANY(@member_ids::uuid[])
UNION
SELECT assignments.site_id FROM assignments
WHERE assignments.assignee_id = ANY(@member_ids::uuid[]) AND assignments.due_at >= @now::timestamptz
UNION
SELECT schedule_sites.site_id FROM schedule_sites
WHERE schedule_sites.schedule_id IN (
    SELECT schedules.id FROM schedule_assignees
    JOIN schedules ON schedules.id = schedule_assignees.schedule_id
    JOIN members ON members.id = schedule_assignees.member_id
    WHERE members.id = ANY(@member_ids::uuid[]) AND (schedules.shared OR members.role = 'admin')
);

-- name: ListScheduleSites :many
SELECT sites.* FROM schedule_sites JOIN sites ON sites.id = schedule_sites.site_id
WHERE schedule_sites.schedule_id = @schedule_id
    AND (@all_sites::boolean OR sites.id = ANY(@site_ids::uuid[]))
ORDER BY lower(sites.name), sites.id;

-- name: ListScheduleAssignees :many
SELECT members.id, members.name, members.active
FROM schedule_assignees JOIN members ON members.id = schedule_assignees.member_id
WHERE schedule_assignees.schedule_id = @schedule_id
ORDER BY lower(members.name), members.id;

-- name: ListAssignableMembersBySite :many
SELECT * FROM assignable_members WHERE site_id = ANY(@site_ids::uuid[]);

-- name: GetTemplateToSchedule :one
SELECT org_id, published_version_id, archived_at FROM templates WHERE id = @id;

-- name: ListSlotAssignments :many
-- Returns the newest assignment of each slot. Those cancelled by a schedule change come last.
SELECT * FROM assignments
WHERE schedule_id = @schedule_id::uuid AND due_date >= @first_date AND replaced_by_id IS NULL
    AND site_id IN (SELECT unnest(@site_ids::uuid[]))
ORDER BY cancelled_at IS NOT NULL AND cancel_cause = 'schedule_changed', id DESC;

-- name: ListTemplateScheduleSiteIDs :many
SELECT DISTINCT sites.id FROM schedules
JOIN schedule_sites ON schedule_sites.schedule_id = schedules.id
JOIN sites ON sites.id = schedule_sites.site_id
WHERE schedules.template_id = @template_id AND schedules.ended_at IS NULL AND sites.active
    AND (schedules.recurrence <> 'once' OR EXISTS (
        SELECT FROM assignments
        WHERE assignments.schedule_id = schedules.id AND assignments.due_date = schedules.start_date
            AND assignments.site_id = sites.id AND assignments.replaced_by_id IS NULL
            AND assignments.started_at IS NULL AND assignments.cancelled_at IS NULL
            AND assignments.overdue_recorded_at IS NULL
    ));

-- name: ListAssignableSiteIDs :many
SELECT site_id FROM assignable_members WHERE member_id = @member_id AND site_id = ANY(@site_ids::uuid[]);
