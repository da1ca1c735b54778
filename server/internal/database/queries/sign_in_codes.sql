-- name: ReplaceSignInCode :exec
INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (@email, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountSignInAttempt :one
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND expires_at > @now::timestamptz
RETURNING code_hash, attempt_count;

-- name: ConsumeSignInCode :execrows
DELETE FROM sign_in_codes WHERE email = @email AND code_hash = @code_hash;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now::timestamptz;
