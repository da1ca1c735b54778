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
-- The cost is one index lookup per site and template, so the sites are limited: first those of the
-- member's newest assignments, then their own.
WITH chosen_sites AS (
    SELECT sites.id FROM sites
    WHERE sites.org_id = @org_id AND sites.active
        AND (@all_sites::boolean OR sites.id = ANY(@site_ids::uuid[]))
    ORDER BY
        sites.id IN (
            SELECT assignments.site_id FROM assignments WHERE assignments.assignee_id = @member_id::uuid
            ORDER BY assignments.due_at DESC LIMIT @max_site_count::integer
        ) DESC,
        sites.id = ANY(@site_ids::uuid[]) DESC,
        sites.id
    LIMIT @max_site_count::integer
)
SELECT
    chosen_sites.id AS site_id, answers.step_id, answers.run_id, answers.answered_at,
    ARRAY(
        SELECT issues.id FROM issues
        WHERE issues.site_id = chosen_sites.id AND issues.source_step_id = answers.step_id
            AND issues.source_template_id = templates.id AND issues.status IN ('open', 'in_progress')
        ORDER BY issues.created_at DESC, issues.id DESC LIMIT 1
    )::uuid[] AS open_issue_ids
FROM chosen_sites
JOIN templates ON templates.org_id = @org_id AND templates.archived_at IS NULL
    AND templates.published_version_id IS NOT NULL
CROSS JOIN LATERAL (
    SELECT runs.id, runs.non_conformity_count FROM runs
    WHERE runs.site_id = chosen_sites.id AND runs.template_id = templates.id
        AND runs.completed_at IS NOT NULL
    ORDER BY runs.completed_at DESC, runs.id DESC LIMIT 1
) AS last_run
JOIN answers ON answers.run_id = last_run.id AND answers.non_conformity
WHERE last_run.non_conformity_count > 0
ORDER BY answers.answered_at DESC, answers.run_id, answers.step_id
LIMIT @max_count::integer;
