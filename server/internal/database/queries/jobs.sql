-- name: TryLockJob :one
SELECT pg_try_advisory_xact_lock(hashtextextended('job:' || @name::text, 0));
