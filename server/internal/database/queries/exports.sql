-- name: ListExportTemplateOwners :many
SELECT id, org_id FROM templates WHERE id = ANY(@ids::uuid[]);

-- name: CountExportRecords :one
WITH selected_runs AS (
    SELECT id, assignment_id, answered_count FROM runs
    WHERE runs.completed_at IS NOT NULL AND runs.site_id = ANY(@site_ids::uuid[])
        AND runs.local_date BETWEEN @from_date::date AND @to_date::date
        AND (@template_ids::uuid[] IS NULL OR runs.template_id = ANY(@template_ids::uuid[]))
), selected_issues AS (
    SELECT id FROM issues
    WHERE issues.site_id = ANY(@site_ids::uuid[])
        AND issues.local_date BETWEEN @from_date::date AND @to_date::date
        AND (@template_ids::uuid[] IS NULL OR issues.source_template_id = ANY(@template_ids::uuid[]))
), selected_photos AS (
    SELECT byte_size, uploaded_at FROM photos
    WHERE deleted_at IS NULL AND run_id IN (SELECT id FROM selected_runs)
    UNION ALL
    SELECT byte_size, uploaded_at FROM photos
    WHERE deleted_at IS NULL AND issue_id IN (SELECT id FROM selected_issues)
)
SELECT
    (
        SELECT count(*) FROM assignments
        WHERE assignments.site_id = ANY(@site_ids::uuid[])
            AND assignments.due_date BETWEEN @from_date::date AND @to_date::date
            AND (@template_ids::uuid[] IS NULL OR assignments.template_id = ANY(@template_ids::uuid[]))
            AND (assignments.completed_at IS NOT NULL
                OR (assignments.cancelled_at IS NULL AND assignments.due_at < @now::timestamptz))
    )::integer AS due_count,
    (SELECT count(*) FROM selected_runs)::integer AS run_count,
    (SELECT count(*) FROM selected_runs WHERE assignment_id IS NULL)::integer AS unscheduled_count,
    (SELECT coalesce(sum(answered_count), 0) FROM selected_runs)::integer AS answer_count,
    (SELECT count(*) FROM selected_issues)::integer AS issue_count,
    (
        SELECT count(*) FROM corrections JOIN selected_runs ON selected_runs.id = corrections.run_id
        WHERE corrections.site_id = ANY(@site_ids::uuid[])
            AND corrections.local_date BETWEEN @from_date::date AND @to_date::date
    )::integer AS correction_count,
    (SELECT count(uploaded_at) FROM selected_photos)::integer AS photo_count,
    (SELECT count(*) FROM selected_photos WHERE uploaded_at IS NULL)::integer AS pending_photo_count,
    (SELECT coalesce(sum(byte_size), 0) FROM selected_photos WHERE uploaded_at IS NOT NULL)::bigint AS photo_bytes,
    (
        SELECT coalesce(sum(last_sequence), 0) FROM audit_chains WHERE audit_chains.id = ANY(@site_ids::uuid[])
    )::bigint AS entry_count;

-- name: SelectExportRunIDs :many
SELECT site_id, array_agg(id ORDER BY local_date, completed_at, id)::uuid[] AS ids,
    max(answered_count)::integer AS max_answered_count
FROM (
    SELECT site_id, id, local_date, completed_at, answered_count FROM runs
    WHERE runs.completed_at IS NOT NULL AND runs.site_id = ANY(@site_ids::uuid[])
        AND runs.local_date BETWEEN @from_date::date AND @to_date::date
        AND (@template_ids::uuid[] IS NULL OR runs.template_id = ANY(@template_ids::uuid[]))
    LIMIT @row_limit::integer
) AS selected
GROUP BY site_id;

-- name: SelectExportIssueIDs :many
SELECT site_id, array_agg(id ORDER BY local_date, created_at, id)::uuid[] AS ids
FROM (
    SELECT site_id, id, local_date, created_at FROM issues
    WHERE issues.site_id = ANY(@site_ids::uuid[])
        AND issues.local_date BETWEEN @from_date::date AND @to_date::date
        AND (@template_ids::uuid[] IS NULL OR issues.source_template_id = ANY(@template_ids::uuid[]))
    LIMIT @row_limit::integer
) AS selected
GROUP BY site_id;

-- name: ListComplianceChecks :many
WITH checks AS (
    (
        SELECT assignments.id, assignments.site_id, assignments.due_date AS local_date,
            assignments.due_at AS sort_time, assignments.template_version_id
        FROM assignments
        WHERE assignments.site_id = ANY(@site_ids::uuid[])
            AND assignments.due_date BETWEEN @from_date::date AND @to_date::date
            AND (@template_ids::uuid[] IS NULL OR assignments.template_id = ANY(@template_ids::uuid[]))
            AND (assignments.completed_at IS NOT NULL
                OR (assignments.cancelled_at IS NULL AND assignments.due_at < @now::timestamptz))
            AND (assignments.site_id, assignments.due_date, assignments.due_at, assignments.id)
                > (@after_site_id::uuid, @after_date::date, @after_time::timestamptz, @after_id::uuid)
        ORDER BY 2, 3, 4, 1
        LIMIT @row_limit::integer
    )
    UNION ALL
    (
        SELECT runs.id, runs.site_id, runs.local_date, runs.started_at, runs.template_version_id
        FROM runs
        WHERE runs.assignment_id IS NULL AND runs.completed_at IS NOT NULL
            AND runs.site_id = ANY(@site_ids::uuid[])
            AND runs.local_date BETWEEN @from_date::date AND @to_date::date
            AND (@template_ids::uuid[] IS NULL OR runs.template_id = ANY(@template_ids::uuid[]))
            AND (runs.site_id, runs.local_date, runs.started_at, runs.id)
                > (@after_site_id::uuid, @after_date::date, @after_time::timestamptz, @after_id::uuid)
        ORDER BY 2, 3, 4, 1
        LIMIT @row_limit::integer
    )
)
SELECT
    checks.id, checks.site_id, checks.local_date, checks.sort_time,
    template_versions.name AS template_name, template_versions.version AS template_version,
    assignments.due_at, assignments.closes_at, assignee.name AS assignee_name, performer.name AS performer_name,
    runs.completed_at, runs.score_tenths, runs.verdict, runs.flags,
    coalesce(runs.non_conformity_count, 0)::integer AS non_conformity_count, reports.generated_at AS received_at
FROM checks
JOIN template_versions ON template_versions.id = checks.template_version_id
LEFT JOIN assignments ON assignments.id = checks.id
LEFT JOIN members AS assignee ON assignee.id = assignments.assignee_id
LEFT JOIN runs ON runs.id = checks.id AND runs.completed_at IS NOT NULL
LEFT JOIN members AS performer ON performer.id = runs.performer_id
LEFT JOIN reports ON reports.run_id = checks.id
ORDER BY checks.site_id, checks.local_date, checks.sort_time, checks.id
LIMIT @row_limit::integer;

-- name: ListComplianceIssueKeys :many
SELECT site_id, local_date, created_at, id FROM issues
WHERE issues.site_id = ANY(@site_ids::uuid[])
    AND issues.local_date BETWEEN @from_date::date AND @to_date::date
    AND (@template_ids::uuid[] IS NULL OR issues.source_template_id = ANY(@template_ids::uuid[]))
    AND (site_id, local_date, created_at, id)
        > (@after_site_id::uuid, @after_date::date, @after_time::timestamptz, @after_id::uuid)
ORDER BY site_id, local_date, created_at, id
LIMIT @row_limit::integer;

-- name: ListComplianceCorrections :many
SELECT
    sqlc.embed(corrections), members.name AS author_name,
    runs.site_id, runs.local_date, runs.template_version_id, runs.completed_at::timestamptz AS run_completed_at,
    coalesce(answers.value, '')::text AS original_value, coalesce(answers.na, false)::boolean AS original_na
FROM corrections
JOIN runs ON runs.id = corrections.run_id
JOIN members ON members.id = corrections.author_id
LEFT JOIN answers ON answers.run_id = corrections.run_id AND answers.step_id = corrections.step_id
WHERE corrections.site_id = ANY(@site_ids::uuid[])
    AND corrections.local_date BETWEEN @from_date::date AND @to_date::date
    AND (@template_ids::uuid[] IS NULL OR runs.template_id = ANY(@template_ids::uuid[]))
    AND (corrections.site_id, corrections.local_date, corrections.created_at, corrections.id)
        > (@after_site_id::uuid, @after_date::date, @after_time::timestamptz, @after_id::uuid)
ORDER BY corrections.site_id, corrections.local_date, corrections.created_at, corrections.id
LIMIT @row_limit::integer;
