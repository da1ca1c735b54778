CREATE TABLE issues (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    -- The source columns are set for a non-conformity and null for a reported issue.
    source_run_id uuid,
    source_step_id uuid,
    source_template_id uuid,
    answer_changed boolean NOT NULL DEFAULT false, -- the source answer no longer fails
    title text NOT NULL,
    description text NOT NULL,
    severity text NOT NULL CHECK (severity IN ('low', 'medium', 'high', 'critical')),
    status text NOT NULL CHECK (status IN ('open', 'in_progress', 'resolved', 'verified')),
    owner_id uuid,
    due_date date,
    reported_by uuid NOT NULL,
    local_date date NOT NULL, -- created_at in the site's zone
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (source_run_id, source_step_id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, source_run_id) REFERENCES runs (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, reported_by) REFERENCES members (org_id, id)
);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    issue_id uuid NOT NULL,
    author_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, issue_id) REFERENCES issues (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id)
);

CREATE INDEX comments_issue_index ON comments (issue_id);
