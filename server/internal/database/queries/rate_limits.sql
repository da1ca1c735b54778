-- name: IncrementRateLimit :one
-- Counts requests in the key's current window, or starts a window if the last one has ended.
INSERT INTO rate_limits AS limits (key, request_count, window_ends_at)
VALUES (@key, @request_count, @window_ends_at)
ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN limits.window_ends_at > @now::timestamptz
        THEN limits.request_count + excluded.request_count ELSE excluded.request_count END,
    window_ends_at = CASE WHEN limits.window_ends_at > @now::timestamptz
        THEN limits.window_ends_at ELSE excluded.window_ends_at END
RETURNING *;

-- name: DecrementRateLimit :exec
UPDATE rate_limits SET request_count = request_count - 1 WHERE key = @key AND request_count > 0;

-- name: DeleteExpiredRateLimits :exec
-- Skipping locked rows prevents a deadlock with a request that counts against several keys.
DELETE FROM rate_limits WHERE key IN (
    SELECT key FROM rate_limits WHERE window_ends_at <= @now::timestamptz FOR UPDATE SKIP LOCKED
);
