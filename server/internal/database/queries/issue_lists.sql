-- name: ListIssueSummariesByID :many
SELECT * FROM issue_summaries WHERE id = ANY(@ids::uuid[]);

-- name: ListWorkingSetIssues :many
-- Returns the newest unresolved issues that the member owns, and the newest that they reported.
SELECT * FROM issue_summaries
WHERE issue_summaries.id = ANY(ARRAY(
    (
        SELECT owned.id FROM issues AS owned
        WHERE owned.owner_id = @member_id::uuid AND owned.status IN ('open', 'in_progress')
            AND (@all_sites::boolean OR owned.site_id = ANY(@site_ids::uuid[]))
        ORDER BY owned.created_at DESC, owned.id DESC LIMIT @max_owned_count::integer
    )
    UNION ALL
    (
        SELECT reported.id FROM issues AS reported
        WHERE reported.reported_by = @member_id::uuid AND reported.status IN ('open', 'in_progress')
            AND (@all_sites::boolean OR reported.site_id = ANY(@site_ids::uuid[]))
        ORDER BY reported.created_at DESC, reported.id DESC LIMIT @max_reported_count::integer
    )
))
ORDER BY issue_summaries.created_at DESC, issue_summaries.id DESC;

-- name: ListPreviousStepFailures :many
-- The cost is one index lookup per site and template that was run there, so the sites are limited:
-- first those of the member's newest assignments, then their own.
WITH RECURSIVE chosen_sites AS (
    SELECT sites.id FROM sites
    WHERE sites.org_id = @org_id AND sites.active
        AND (@all_sites::boolean OR sites.id = ANY(@site_ids::uuid[]))
    ORDER BY
        sites.id IN (
            SELECT assignments.site_id FROM assignments WHERE assignments.assignee_id = @member_id::uuid
            ORDER BY assignments.due_at DESC LIMIT 100
        ) DESC,
        sites.id = ANY(@site_ids::uuid[]) DESC,
        sites.id
    LIMIT @max_site_count::integer
), last_runs AS (
    -- Starts above every template ID, and steps down to the last run of each template at the site.
    SELECT
        chosen_sites.id AS site_id, 'ffffffff-ffff-ffff-ffff-ffffffffffff'::uuid AS template_id,
        NULL::uuid AS run_id, 0 AS non_conformity_count
    FROM chosen_sites
    UNION ALL
    SELECT next_run.site_id, next_run.template_id, next_run.id, next_run.non_conformity_count
    FROM last_runs CROSS JOIN LATERAL (
        SELECT runs.site_id, runs.template_id, runs.id, runs.non_conformity_count FROM runs
        WHERE runs.site_id = last_runs.site_id AND runs.template_id < last_runs.template_id
            AND runs.completed_at IS NOT NULL
        ORDER BY runs.template_id DESC, runs.completed_at DESC, runs.id DESC LIMIT 1
    ) AS next_run
)
SELECT
    last_runs.site_id, answers.step_id, answers.run_id, answers.answered_at,
    ARRAY(
        SELECT issues.id FROM issues
        WHERE issues.site_id = last_runs.site_id AND issues.source_step_id = answers.step_id
            AND issues.source_template_id = templates.id AND issues.status IN ('open', 'in_progress')
        ORDER BY issues.created_at DESC, issues.id DESC LIMIT 1
    )::uuid[] AS open_issue_ids
FROM last_runs
JOIN templates ON templates.org_id = @org_id AND templates.id = last_runs.template_id AND templates.archived_at IS NULL
JOIN answers ON answers.run_id = last_runs.run_id AND answers.non_conformity
WHERE last_runs.non_conformity_count > 0
ORDER BY answers.answered_at DESC, answers.run_id, answers.step_id
LIMIT @max_count::integer;

-- name: ListIssueGroups :many
-- Returns each matching issue that has no newer matching repeat. Each status is read separately,
-- so that an index supplies the order and the scan stops at the limit.
WITH matching AS NOT MATERIALIZED (
    SELECT
        issues.id, issues.org_id, issues.site_id, issues.source_step_id, issues.source_template_id,
        issues.status, issues.created_at
    FROM issues
    WHERE issues.status = ANY(@statuses::text[]) AND issues.severity = ANY(@severities::text[])
        AND (NOT @mine::boolean OR issues.owner_id = @member_id::uuid OR issues.reported_by = @member_id::uuid)
),
page AS (
    SELECT
        newest.id, newest.site_id, newest.source_step_id, newest.source_template_id, newest.status,
        newest.created_at
    FROM (SELECT DISTINCT unnest(@statuses::text[]) AS status) AS requested
    CROSS JOIN LATERAL (
        SELECT
            listed.id, listed.site_id, listed.source_step_id, listed.source_template_id, listed.status,
            listed.created_at
        FROM matching AS listed
        WHERE listed.org_id = @org_id::uuid AND listed.status = requested.status
            AND (@all_sites::boolean OR listed.site_id = ANY(@site_ids::uuid[]))
            AND (listed.created_at, listed.id) < (@before_created_at::timestamptz, @before_id::uuid)
            AND (listed.status NOT IN ('open', 'in_progress') OR NOT EXISTS (
                SELECT FROM matching AS newer
                WHERE newer.site_id = listed.site_id AND newer.source_step_id = listed.source_step_id
                    AND newer.source_template_id = listed.source_template_id
                    AND newer.status IN ('open', 'in_progress')
                    AND (newer.created_at, newer.id) > (listed.created_at, listed.id)
            ))
        ORDER BY listed.created_at DESC, listed.id DESC LIMIT @max_count::integer
    ) AS newest
    ORDER BY newest.created_at DESC, newest.id DESC LIMIT @max_count::integer
)
SELECT
    page.id::uuid AS id, page.created_at::timestamptz AS created_at,
    greatest(1, (
        SELECT count(*) FROM matching AS grouped
        WHERE page.status IN ('open', 'in_progress') AND grouped.status IN ('open', 'in_progress')
            AND grouped.site_id = page.site_id AND grouped.source_step_id = page.source_step_id
            AND grouped.source_template_id = page.source_template_id
    ))::integer AS issue_count
FROM page
ORDER BY page.created_at DESC, page.id DESC;
