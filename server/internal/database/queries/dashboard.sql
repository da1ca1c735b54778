-- name: CountDashboardAssignmentsByDate :many
SELECT
    due_date,
    count(*)::integer AS due_count,
    count(completed_at)::integer AS completed_count,
    (count(*) FILTER (WHERE completed_at <= due_at))::integer AS on_time_count
FROM assignments
WHERE org_id = @org_id AND (@all_sites::boolean OR site_id = ANY(@site_ids::uuid[]))
    AND due_date >= @from_date::date AND due_date <= @to_date::date
    AND (completed_at IS NOT NULL OR cancelled_at IS NULL)
    AND (completed_at IS NOT NULL OR due_at < @now)
GROUP BY due_date;

-- name: ListDashboardAssignmentKeys :many
SELECT due_date AS local_date, due_at AS occurred_at, id
FROM assignments
WHERE org_id = @org_id AND site_id = ANY(@site_ids::uuid[])
    AND due_date >= @from_date::date AND due_date <= least(@to_date::date, @cursor_date::date)
    AND (completed_at IS NOT NULL OR cancelled_at IS NULL)
    AND (completed_at IS NOT NULL OR due_at < @now)
    AND CASE @filter::text
        WHEN 'due' THEN true
        WHEN 'completed' THEN completed_at IS NOT NULL
        WHEN 'on_time' THEN completed_at <= due_at
        WHEN 'late' THEN completed_at > due_at
        WHEN 'overdue' THEN completed_at IS NULL
    END
    AND (due_date, due_at, id) < (@cursor_date::date, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY due_date DESC, due_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListDashboardOverdueSites :many
SELECT sites.id, sites.name, overdue.overdue_count
FROM (
    SELECT site_id, count(*)::integer AS overdue_count
    FROM assignments
    WHERE assignments.org_id = @org_id AND (@all_sites::boolean OR site_id = ANY(@site_ids::uuid[]))
        AND due_date >= @from_date::date AND due_date <= @to_date::date
        -- Implied by due_date in every zone; it limits the index scan.
        AND due_at >= sqlc.arg(from_date)::date - 2 AND due_at <= sqlc.arg(to_date)::date + 3
        AND completed_at IS NULL AND cancelled_at IS NULL AND due_at < @now
    GROUP BY site_id
) AS overdue
JOIN sites ON sites.id = overdue.site_id
WHERE (-overdue.overdue_count, sites.name, sites.id)
    > (-sqlc.arg(cursor_count)::integer, @cursor_name::text, @cursor_id::uuid)
ORDER BY overdue.overdue_count DESC, sites.name, sites.id
LIMIT @row_limit::integer;

-- name: CountDashboardRunsByDate :many
SELECT
    local_date,
    (count(score_tenths) FILTER (WHERE category <> 'sop'))::integer AS scored_count,
    coalesce(sum(score_tenths) FILTER (WHERE category <> 'sop'), 0)::bigint AS score_tenths_sum,
    (count(*) FILTER (WHERE verdict = 'passed'))::integer AS passed_count,
    (count(*) FILTER (WHERE verdict = 'failed'))::integer AS failed_count
FROM runs
WHERE org_id = @org_id AND (@all_sites::boolean OR site_id = ANY(@site_ids::uuid[]))
    AND local_date >= @from_date::date AND local_date <= @to_date::date
    AND completed_at IS NOT NULL AND (category <> 'sop' OR verdict IS NOT NULL)
GROUP BY local_date;

-- name: ListDashboardRunKeys :many
SELECT local_date, completed_at::timestamptz AS occurred_at, id
FROM runs
WHERE org_id = @org_id AND site_id = ANY(@site_ids::uuid[])
    AND local_date >= @from_date::date AND local_date <= least(@to_date::date, @cursor_date::date)
    AND completed_at IS NOT NULL
    AND CASE @filter::text
        WHEN 'scored' THEN category <> 'sop' AND score_tenths IS NOT NULL
        ELSE verdict = @filter::text
    END
    AND (local_date, completed_at, id) < (@cursor_date::date, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY local_date DESC, completed_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListDashboardFailedSteps :many
SELECT failed.template_id, failed.step_id, failed.failure_count, newest.name, newest.prompt::text AS prompt
FROM (
    SELECT runs.template_id, answers.step_id, count(*)::integer AS failure_count
    FROM runs JOIN answers ON answers.run_id = runs.id AND answers.non_conformity
    WHERE runs.org_id = @org_id AND (@all_sites::boolean OR runs.site_id = ANY(@site_ids::uuid[]))
        AND runs.local_date >= @from_date::date AND runs.local_date <= @to_date::date
        AND runs.completed_at IS NOT NULL AND runs.non_conformity_count > 0
    GROUP BY runs.template_id, answers.step_id
    ORDER BY failure_count DESC, answers.step_id, runs.template_id
    LIMIT @row_limit::integer
) AS failed
CROSS JOIN LATERAL (
    SELECT versions.name, step ->> 'prompt' AS prompt
    FROM (
        SELECT name, version, content FROM template_versions
        WHERE template_id = failed.template_id AND published_at IS NOT NULL
        ORDER BY version DESC
    ) AS versions, jsonb_path_query(versions.content, '$.sections[*].steps[*]') AS step
    WHERE step ->> 'id' = failed.step_id::text
    ORDER BY versions.version DESC
    LIMIT 1
) AS newest
ORDER BY failed.failure_count DESC, failed.step_id, failed.template_id;

-- name: ListDashboardFailures :many
SELECT
    runs.local_date, runs.completed_at::timestamptz AS occurred_at, runs.id, runs.template_version_id,
    failure.value, failure.note, issues.id AS issue_id, issues.status AS issue_status
FROM runs
CROSS JOIN LATERAL (
    -- LIMIT keeps the planner from starting with the failing answers of all history.
    SELECT answers.step_id, answers.value, answers.note FROM answers
    WHERE answers.run_id = runs.id AND answers.step_id = @step_id AND answers.non_conformity
    LIMIT 1
) AS failure
LEFT JOIN issues ON issues.source_run_id = runs.id AND issues.source_step_id = failure.step_id
WHERE runs.org_id = @org_id AND runs.site_id = ANY(@site_ids::uuid[]) AND runs.template_id = @template_id
    AND runs.local_date >= @from_date::date AND runs.local_date <= least(@to_date::date, @cursor_date::date)
    AND runs.completed_at IS NOT NULL AND runs.non_conformity_count > 0
    AND (runs.local_date, runs.completed_at, runs.id)
        < (@cursor_date::date, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY runs.local_date DESC, runs.completed_at DESC, runs.id DESC
LIMIT @row_limit::integer;

-- name: CountDashboardNonConformitiesByAge :many
-- current_dates holds today's date at each of site_ids.
SELECT greatest(site.today - issues.local_date, 0)::integer AS age_days, count(*)::integer AS issue_count
FROM issues
JOIN (SELECT unnest(@site_ids::uuid[]) AS id, unnest(@current_dates::date[]) AS today) AS site
    ON site.id = issues.site_id
WHERE issues.org_id = @org_id AND issues.local_date <= @to_date::date
    AND issues.source_run_id IS NOT NULL AND issues.status IN ('open', 'in_progress')
GROUP BY age_days;

-- name: ListDashboardNonConformityKeys :many
SELECT issues.local_date, issues.created_at AS occurred_at, issues.id
FROM issues
JOIN (SELECT unnest(@site_ids::uuid[]) AS id, unnest(@current_dates::date[]) AS today) AS site
    ON site.id = issues.site_id
WHERE issues.org_id = @org_id AND issues.local_date <= @to_date::date
    AND issues.source_run_id IS NOT NULL AND issues.status IN ('open', 'in_progress')
    AND greatest(site.today - issues.local_date, 0) >= @min_age_days::integer
    AND site.today - issues.local_date <= @max_age_days::integer
    AND (issues.local_date, issues.created_at, issues.id)
        > (@cursor_date::date, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY issues.local_date, issues.created_at, issues.id
LIMIT @row_limit::integer;
