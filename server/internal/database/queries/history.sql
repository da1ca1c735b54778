-- name: ListWorkRecordsByID :many
-- Each of ids names a run, an assignment or both. The rows keep the order of ids.
SELECT
    requested.id::uuid AS id, sites.org_id, sites.id AS site_id, sites.name AS site_name, sites.time_zone,
    versions.template_id, versions.id AS template_version_id, versions.name AS template_name, versions.category,
    members.id AS member_id, members.name AS member_name,
    assignments.due_at, assignments.closes_at,
    runs.completed_at, runs.score_tenths, runs.verdict, runs.flags,
    coalesce(runs.non_conformity_count, 0)::integer AS non_conformity_count,
    reports.generated_at AS received_at,
    EXISTS (SELECT FROM corrections WHERE corrections.run_id = runs.id) AS corrected
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS requested (id, position)
LEFT JOIN runs ON runs.id = requested.id
LEFT JOIN assignments ON assignments.id = requested.id
LEFT JOIN reports ON reports.run_id = runs.id
JOIN sites ON sites.id = coalesce(runs.site_id, assignments.site_id)
JOIN template_versions AS versions
    ON versions.id = coalesce(runs.template_version_id, assignments.template_version_id)
LEFT JOIN members
    ON members.id = CASE WHEN runs.completed_at IS NULL THEN assignments.assignee_id ELSE runs.performer_id END
ORDER BY requested.position;

-- name: ResolveHistorySearchWords :many
-- Splits search into words, each with the records that have a name in which it begins a word.
WITH search_words AS (
    SELECT unnest(tsvector_to_array(build_search_vector(@search::text))) AS word
), names AS MATERIALIZED (
    SELECT 'site' AS kind, id, ' ' || separate_search_words(name || ' ' || code) AS words
    FROM sites WHERE id = ANY(@site_ids::uuid[])
    UNION ALL
    SELECT 'member', id, ' ' || separate_search_words(name)
    FROM members
    -- The LIKE is implied by the join below, and saves separating the words of every name.
    WHERE members.org_id = @org_id AND search_name LIKE ANY(ARRAY(SELECT '%' || word || '%' FROM search_words))
    UNION ALL
    SELECT 'version', id, ' ' || separate_search_words(name)
    FROM template_versions WHERE template_versions.org_id = @org_id AND published_at IS NOT NULL
)
SELECT
    (quote_literal(word) || ':*')::text AS prefix_query,
    (array_agg(names.id) FILTER (WHERE names.kind = 'site'))::uuid[] AS site_ids,
    (array_agg(names.id) FILTER (WHERE names.kind = 'member'))::uuid[] AS member_ids,
    (array_agg(names.id) FILTER (WHERE names.kind = 'version'))::uuid[] AS version_ids
FROM search_words
LEFT JOIN names ON strpos(names.words, ' ' || word) > 0
GROUP BY word;

-- name: ListHistoryTemplateOptions :many
SELECT
    templates.id, versions.name, (templates.archived_at IS NULL)::boolean AS active,
    normalise_search_text(versions.name)::text AS sort_name
FROM templates JOIN template_versions AS versions ON versions.id = templates.published_version_id
WHERE templates.org_id = @org_id
    AND strpos(normalise_search_text(versions.name), normalise_search_text(@search::text)) > 0
    AND (normalise_search_text(versions.name), templates.id) > (@cursor_name::text, @cursor_id::uuid)
ORDER BY sort_name, templates.id
LIMIT @row_limit::integer;

-- name: ListHistoryMemberOptions :many
-- An admin can work at every site without being its member.
SELECT id, name, active, search_name AS sort_name
FROM members
WHERE members.org_id = @org_id
    AND (
        @all_sites::boolean OR role = 'admin'
        OR id IN (SELECT member_id FROM member_sites WHERE site_id = ANY(@site_ids::uuid[]))
    )
    AND strpos(search_name, normalise_search_text(@search::text)) > 0
    AND (search_name, id) > (@cursor_name::text, @cursor_id::uuid)
ORDER BY sort_name, id
LIMIT @row_limit::integer;

-- name: ListChangeLogEntries :many
-- MATERIALIZED keeps the planner from scanning the site's whole chain in sequence order.
WITH entries AS MATERIALIZED (SELECT * FROM audit_log WHERE subject_id = @subject_id)
SELECT
    entries.sequence, entries.entity, entries.entity_id, entries.action, entries.occurred_at,
    entries.received_at, entries.diff, members.name AS actor_name
FROM entries LEFT JOIN members ON members.id = entries.actor_id
WHERE entries.chain_id = @site_id::uuid AND entries.sequence < @cursor_sequence::bigint
    -- These repeat another entry: a photo's upload, and an assignment following its run.
    AND entries.action <> 'uploaded'
    AND NOT (entries.entity = 'assignment' AND entries.action = 'completed')
    AND NOT (entries.entity = 'assignment' AND entries.diff::json -> 'startedAt' IS NOT NULL)
ORDER BY entries.sequence DESC
LIMIT @row_limit::integer;

-- name: ListChangeLogMemberNames :many
SELECT id, name FROM members WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);
