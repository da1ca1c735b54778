CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE, -- trimmed and lower case
    created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
