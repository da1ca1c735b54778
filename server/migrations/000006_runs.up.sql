CREATE TABLE runs (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    -- An assigned run has its assignment's ID, so two phones converge on one run.
    assignment_id uuid CHECK (assignment_id = id),
    site_id uuid NOT NULL,
    template_id uuid NOT NULL,
    template_version_id uuid NOT NULL,
    category text NOT NULL CHECK (category IN ('sop', 'audit', 'safety')),
    performer_id uuid NOT NULL, -- who started it; once completed, who submitted it
    -- The assignment's due_date, or the site-local start date of an unscheduled run.
    local_date date NOT NULL,
    revision integer NOT NULL DEFAULT 1, -- increases with every change that a phone must fetch
    answered_count integer NOT NULL DEFAULT 0,
    non_conformity_count integer NOT NULL DEFAULT 0,
    flags text[] NOT NULL DEFAULT '{}', -- the API's RunFlag values
    started_at timestamptz NOT NULL,
    submission_id uuid,
    completed_at timestamptz,
    score_tenths integer CHECK (score_tenths BETWEEN 0 AND 1000),
    verdict text CHECK (verdict IN ('passed', 'failed')),
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, template_version_id) REFERENCES template_versions (org_id, id),
    FOREIGN KEY (org_id, performer_id) REFERENCES members (org_id, id)
);

CREATE TABLE answers (
    org_id uuid NOT NULL,
    run_id uuid NOT NULL,
    step_id uuid NOT NULL,
    id uuid NOT NULL, -- the edit that holds the current value
    author_id uuid NOT NULL,
    answered_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    na boolean NOT NULL,
    non_conformity boolean NOT NULL, -- false for a step that a condition hides
    value text NOT NULL,
    note text NOT NULL,
    PRIMARY KEY (run_id, step_id),
    FOREIGN KEY (org_id, run_id) REFERENCES runs (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id)
);

CREATE TABLE reports (
    run_id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    digest bytea NOT NULL, -- SHA-256 of the run's answers and photo hashes
    generated_at timestamptz NOT NULL, -- when the server received the submission
    FOREIGN KEY (org_id, run_id) REFERENCES runs (org_id, id)
);

CREATE TABLE corrections (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    run_id uuid NOT NULL,
    step_id uuid NOT NULL,
    value text NOT NULL,
    na boolean NOT NULL,
    reason text NOT NULL,
    author_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, run_id) REFERENCES runs (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id)
);

CREATE INDEX corrections_run_index ON corrections (run_id);
