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
    -- These two identify a status change that was made offline and has since been superseded.
    reopened_at timestamptz,
    former_owner_ids uuid[] NOT NULL DEFAULT '{}',
    UNIQUE (org_id, id),
    UNIQUE (source_run_id, source_step_id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, source_run_id) REFERENCES runs (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, reported_by) REFERENCES members (org_id, id)
);

CREATE INDEX issues_organisation_list_index ON issues (org_id, status, created_at, id);
CREATE INDEX issues_site_list_index ON issues (site_id, status, created_at, id);
CREATE INDEX issues_owner_index ON issues (owner_id, status, created_at, id) WHERE owner_id IS NOT NULL;
CREATE INDEX issues_reporter_index ON issues (reported_by, status, created_at, id);

-- Most issues are medium, so a filter on another severity would otherwise read the whole history.
CREATE INDEX issues_severity_list_index ON issues (org_id, status, severity, created_at, id)
WHERE severity <> 'medium';

-- Repeats are the unresolved non-conformities of one step at one site.
CREATE INDEX issues_repeat_index ON issues (site_id, source_step_id, source_template_id, created_at, id)
WHERE status IN ('open', 'in_progress');

-- Finds the last completed run of a template at a site, for "Failed last time".
CREATE INDEX runs_last_completed_index ON runs (site_id, template_id, completed_at, id)
INCLUDE (non_conformity_count) WHERE completed_at IS NOT NULL;

-- An issue with the names that every screen shows beside it. A missing name is empty.
CREATE VIEW issue_summaries AS
SELECT
    issues.id, issues.org_id, issues.site_id, issues.source_run_id, issues.source_step_id,
    issues.answer_changed, issues.title, issues.description, issues.severity, issues.status,
    issues.owner_id, issues.due_date, issues.reported_by, issues.created_at, issues.updated_at,
    sites.name AS site_name,
    sites.time_zone AS site_time_zone,
    (SELECT members.name FROM members WHERE members.id = issues.reported_by)::text AS reporter_name,
    coalesce((SELECT members.name FROM members WHERE members.id = issues.owner_id), '')::text AS owner_name,
    (issues.owner_id IS NOT NULL AND issues.status IN ('open', 'in_progress') AND (
        SELECT count(*) FROM assignable_members
        WHERE assignable_members.member_id = issues.owner_id AND assignable_members.site_id = issues.site_id
    ) = 0)::boolean AS needs_new_owner,
    coalesce((
        SELECT template_versions.name FROM runs
        JOIN template_versions ON template_versions.id = runs.template_version_id
        WHERE runs.id = issues.source_run_id
    ), '')::text AS template_name
FROM issues
JOIN sites ON sites.id = issues.site_id;

-- Every status change received, superseded ones included, so that a replay is recognised.
CREATE TABLE issue_status_changes (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    issue_id uuid NOT NULL,
    FOREIGN KEY (org_id, issue_id) REFERENCES issues (org_id, id)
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
