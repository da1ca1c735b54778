-- name: GetSchedule :one
SELECT * FROM schedules WHERE id = @id;

-- name: UpsertSchedule :one
INSERT INTO schedules (
    id, org_id, template_id, recurrence, weekdays, month_day, due_times, start_date, end_date,
    shared, window_before_minutes, window_after_minutes, expires_at, revision, active, created_by, created_at
) VALUES (
    @id, @org_id, @template_id, @recurrence, @weekdays, @month_day, @due_times, @start_date, @end_date,
    @shared, @window_before_minutes, @window_after_minutes, @expires_at, @revision, true, @created_by, @now
)
ON CONFLICT (org_id, id) DO UPDATE SET
    template_id = excluded.template_id, recurrence = excluded.recurrence, weekdays = excluded.weekdays,
    month_day = excluded.month_day, due_times = excluded.due_times, start_date = excluded.start_date,
    end_date = excluded.end_date, shared = excluded.shared, expires_at = excluded.expires_at,
    window_before_minutes = excluded.window_before_minutes,
    window_after_minutes = excluded.window_after_minutes,
    revision = excluded.revision
RETURNING *;

-- name: SetScheduleSites :exec
WITH removed AS (
    DELETE FROM schedule_sites
    WHERE schedule_id = @schedule_id::uuid AND site_id NOT IN (SELECT unnest(@site_ids::uuid[]))
)
INSERT INTO schedule_sites (org_id, schedule_id, site_id)
SELECT @org_id::uuid, @schedule_id::uuid, unnest(@site_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: SetScheduleAssignees :exec
WITH removed AS (
    DELETE FROM schedule_assignees
    WHERE schedule_id = @schedule_id::uuid AND member_id NOT IN (SELECT unnest(@member_ids::uuid[]))
)
INSERT INTO schedule_assignees (org_id, schedule_id, member_id)
SELECT @org_id::uuid, @schedule_id::uuid, unnest(@member_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: SetScheduleState :one
UPDATE schedules SET active = @active, ended_at = @ended_at WHERE id = @id RETURNING *;

-- name: MoveScheduledTimes :exec
UPDATE assignments SET scheduled_time = moves.new_time
FROM (SELECT unnest(@old_times::text[]) AS old_time, unnest(@new_times::text[]) AS new_time) AS moves
WHERE schedule_id = @schedule_id::uuid AND due_date >= @first_date AND replaced_by_id IS NULL
    AND due_at >= @now AND scheduled_time = moves.old_time;

-- name: ListMembersToSchedule :many
SELECT id, org_id, role FROM members WHERE id = ANY(@ids::uuid[]);

-- name: ListScheduleSummaries :many
-- Lists the schedules that cover one of site_ids. own_site_ids are all of the caller's sites.
WITH page AS (
    SELECT
        listed.id, versions.name AS template_name, versions.category,
        (templates.archived_at IS NOT NULL)::boolean AS template_archived,
        lower(versions.name) AS sort_name, state.status
    FROM schedules AS listed
    JOIN templates ON templates.id = listed.template_id
    JOIN template_versions AS versions ON versions.id = templates.published_version_id
    CROSS JOIN LATERAL (
        SELECT (CASE
            WHEN listed.ended_at IS NOT NULL OR listed.expires_at < @now::timestamptz THEN 'ended'
            WHEN listed.active THEN 'active'
            ELSE 'paused'
        END)::text AS status
    ) AS state
    WHERE listed.org_id = @org_id
        AND (sqlc.narg(schedule_id)::uuid IS NULL OR listed.id = sqlc.narg(schedule_id))
        AND (sqlc.narg(template_id)::uuid IS NULL OR listed.template_id = sqlc.narg(template_id))
        AND (sqlc.narg(status)::text IS NULL OR state.status = sqlc.narg(status))
        AND strpos(normalise_search_text(versions.name), normalise_search_text(@search::text)) > 0
        AND (lower(versions.name), listed.id) > (@after_name::text, @after_id::uuid)
        AND (@all_sites::boolean OR listed.id IN (
            SELECT covered.schedule_id FROM schedule_sites AS covered WHERE covered.site_id = ANY(@site_ids::uuid[])
        ))
    ORDER BY lower(versions.name), listed.id
    LIMIT @row_limit::integer
)
SELECT
    sqlc.embed(schedules), sqlc.embed(sites),
    page.template_name, page.category, page.template_archived, page.sort_name, page.status,
    coverage.site_count, coverage.own_site_count,
    (SELECT count(*) FROM schedule_assignees AS named WHERE named.schedule_id = page.id)::integer AS assignee_count,
    members.name AS first_assignee_name
FROM page
JOIN schedules ON schedules.id = page.id
CROSS JOIN LATERAL (
    SELECT
        count(*)::integer AS site_count,
        count(*) FILTER (WHERE covered.site_id IN (SELECT unnest(@own_site_ids::uuid[])))::integer AS own_site_count
    FROM schedule_sites AS covered WHERE covered.schedule_id = page.id
) AS coverage
JOIN sites ON sites.id = (
    SELECT covered.site_id FROM schedule_sites AS covered
    WHERE covered.schedule_id = page.id AND (@all_sites::boolean OR covered.site_id = ANY(@site_ids::uuid[]))
    ORDER BY covered.site_id LIMIT 1
)
LEFT JOIN members ON members.id = (
    SELECT named.member_id FROM schedule_assignees AS named
    WHERE named.schedule_id = page.id ORDER BY named.member_id LIMIT 1
)
ORDER BY page.sort_name, page.id;
