-- name: GetTemplateByID :one
SELECT * FROM templates WHERE id = @id;
