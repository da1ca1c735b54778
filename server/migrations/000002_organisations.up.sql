-- Foreign keys include org_id: a single-column key would accept another organisation's parent.

CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lower-cases value and removes its accents. Naming the dictionary makes it safe to index.
-- As SQL it could not be inlined, and would be parsed again for every statement.
CREATE FUNCTION normalise_search_text(value text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT
AS $$ BEGIN RETURN lower(public.unaccent('public.unaccent'::regdictionary, value)); END $$;

-- Returns one LIKE pattern per word of search, which matches normalised text that contains the word.
CREATE FUNCTION build_search_patterns(search text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
AS $$
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    FROM regexp_split_to_table(normalise_search_text(search), '\s+') AS word
$$;

CREATE TABLE organisations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    request_id uuid UNIQUE, -- identifies a retry of the request that created the organisation
    created_at timestamptz NOT NULL
);

CREATE TABLE sites (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    code text NOT NULL,
    time_zone text NOT NULL,
    active boolean NOT NULL DEFAULT true,
    UNIQUE (org_id, id)
);

CREATE UNIQUE INDEX sites_code_key ON sites (org_id, lower(code));

CREATE TABLE members (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    role text NOT NULL CHECK (role IN ('worker', 'auditor', 'manager', 'executive', 'admin')),
    active boolean NOT NULL DEFAULT true,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    created_at timestamptz NOT NULL,
    last_used_at timestamptz, -- when an access token was last issued
    signed_out_at timestamptz, -- when an admin last revoked all of the member's sessions
    search_name text NOT NULL GENERATED ALWAYS AS (normalise_search_text(name)) STORED,
    UNIQUE (org_id, id),
    UNIQUE (user_id, org_id)
);

CREATE INDEX members_name_index ON members (org_id, search_name);

-- A removed row is kept so that work done offline before the removal is still accepted.
CREATE TABLE member_sites (
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    site_id uuid NOT NULL,
    removed_at timestamptz,
    PRIMARY KEY (member_id, site_id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE INDEX member_sites_site_index ON member_sites (site_id) WHERE removed_at IS NULL;

CREATE VIEW member_details AS
SELECT
    members.id, members.org_id, members.name, users.email, members.role, members.active,
    members.created_at, members.last_used_at, members.search_name,
    ARRAY(
        SELECT site_id FROM member_sites
        WHERE member_id = members.id AND removed_at IS NULL ORDER BY site_id
    )::uuid[] AS site_ids
FROM members JOIN users ON users.id = members.user_id;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    member_id uuid REFERENCES members, -- null until the user chooses an organisation
    refresh_token_hash bytea NOT NULL UNIQUE,
    signed_in_at timestamptz NOT NULL, -- when the sign-in code was entered; a switch inherits it
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX sessions_member_index ON sessions (member_id);

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    email text NOT NULL,
    name text NOT NULL,
    role text NOT NULL CHECK (role IN ('worker', 'auditor', 'manager', 'executive', 'admin')),
    site_ids uuid[] NOT NULL,
    code_hash bytea NOT NULL UNIQUE,
    invited_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    accepted_at timestamptz,
    revoked_at timestamptz,
    search_name text NOT NULL GENERATED ALWAYS AS (normalise_search_text(name)) STORED,
    FOREIGN KEY (org_id, invited_by) REFERENCES members (org_id, id)
);

CREATE UNIQUE INDEX invites_pending_key ON invites (email, org_id)
WHERE accepted_at IS NULL AND revoked_at IS NULL;

CREATE INDEX invites_pending_index ON invites (org_id, id)
WHERE accepted_at IS NULL AND revoked_at IS NULL;

-- A row is deleted once its email is sent or expired, since the body can hold an invite code.
CREATE TABLE queued_emails (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    source_id uuid NOT NULL, -- the record that the email is about
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX queued_emails_due_index ON queued_emails (next_attempt_at);
CREATE INDEX queued_emails_source_index ON queued_emails (source_id);
