-- name: HasPublishedTrainingItem :one
SELECT EXISTS (
    SELECT FROM template_versions
    WHERE template_id = @template_id AND published_at IS NOT NULL
        AND jsonb_path_exists(content, '$.sections[*].steps[*].training[*] ? (@.id == $id)',
            jsonb_build_object('id', sqlc.arg(training_item_id)::uuid))
);

-- name: CreateTrainingRead :exec
INSERT INTO training_reads (org_id, member_id, template_id, training_item_id, read_at)
VALUES (@org_id, @member_id, @template_id, @training_item_id, @read_at)
ON CONFLICT DO NOTHING;

-- name: ListMemberTrainingReads :many
SELECT * FROM training_reads WHERE member_id = @member_id ORDER BY template_id, training_item_id;

-- name: ListTrainingMemberIDs :many
SELECT id FROM members
WHERE members.org_id = @org_id AND active AND role <> 'executive'
    AND (@all_sites::boolean OR id IN (
        SELECT member_id FROM member_sites WHERE site_id = ANY(@site_ids::uuid[]) AND removed_at IS NULL
    ));

-- name: CountTrainingReadsByItem :many
SELECT training_item_id, count(*)::integer AS read_count FROM training_reads
WHERE template_id = @template_id AND training_item_id = ANY(@training_item_ids::uuid[])
    AND member_id IN (SELECT unnest(@member_ids::uuid[]))
GROUP BY training_item_id;

-- name: ListTrainingItemMembers :many
SELECT members.id, members.name, lower(members.name) AS sort_name, members.role, reads.read_at
FROM members
LEFT JOIN training_reads AS reads ON reads.member_id = members.id
    AND reads.template_id = @template_id AND reads.training_item_id = @training_item_id
WHERE members.id IN (SELECT unnest(@member_ids::uuid[]))
    AND (sqlc.narg(has_read)::boolean IS NULL OR sqlc.narg(has_read)::boolean = (reads.read_at IS NOT NULL))
    AND (@search::text = '' OR strpos(members.search_name, normalise_search_text(@search::text)) > 0)
    AND (lower(members.name), members.id) > (@after_name::text, @after_id::uuid)
ORDER BY lower(members.name), members.id
LIMIT @row_limit::integer;
