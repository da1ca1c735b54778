-- name: CreateOrganisation :one
INSERT INTO organisations (id, name, created_at) VALUES (@id, @name, @now) RETURNING *;
