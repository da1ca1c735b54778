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
