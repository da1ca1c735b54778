CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed: the record is immutable', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'integrity_constraint_violation';
END
$$;

-- The head of one hash chain. id is a site's ID, or the organisation's for changes without a site.
CREATE TABLE audit_chains (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    last_sequence bigint NOT NULL DEFAULT 0,
    last_hash bytea NOT NULL DEFAULT ''
);

-- No foreign keys: rows are written only under their chain's lock, one per answer.
CREATE TABLE audit_log (
    org_id uuid NOT NULL,
    chain_id uuid NOT NULL,
    sequence bigint NOT NULL,
    entity text NOT NULL,
    entity_id uuid NOT NULL,
    subject_id uuid NOT NULL, -- the record whose change log shows the entry: an answer's run
    action text NOT NULL,
    actor_id uuid, -- null for a background job
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    diff text NOT NULL, -- JSON, stored as text because the hash covers these exact bytes
    hash bytea NOT NULL,
    PRIMARY KEY (chain_id, sequence)
);

CREATE INDEX audit_log_subject_index ON audit_log (subject_id);

CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
