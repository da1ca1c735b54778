CREATE TABLE schedules (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    template_id uuid NOT NULL,
    recurrence text NOT NULL CHECK (recurrence IN ('once', 'daily', 'weekly', 'monthly')),
    weekdays integer[] NOT NULL, -- ISO 8601: 1 is Monday
    month_day integer CHECK (month_day BETWEEN 1 AND 31),
    due_times text[] NOT NULL, -- HH:mm in each site's zone
    start_date date NOT NULL,
    end_date date,
    -- One assignment per site and occurrence. With no assignees it is for everyone at the site.
    shared boolean NOT NULL,
    window_before_minutes integer,
    window_after_minutes integer,
    active boolean NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, template_id) REFERENCES templates (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
);

CREATE TABLE schedule_sites (
    org_id uuid NOT NULL,
    schedule_id uuid NOT NULL,
    site_id uuid NOT NULL,
    PRIMARY KEY (schedule_id, site_id),
    FOREIGN KEY (org_id, schedule_id) REFERENCES schedules (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE TABLE schedule_assignees (
    org_id uuid NOT NULL,
    schedule_id uuid NOT NULL,
    member_id uuid NOT NULL,
    PRIMARY KEY (schedule_id, member_id),
    FOREIGN KEY (org_id, schedule_id) REFERENCES schedules (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

-- Status is derived when read. started_at, completed_at and score_tenths repeat the run's values
-- so that rates need no join.
CREATE TABLE assignments (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    schedule_id uuid,
    template_id uuid NOT NULL,
    template_version_id uuid NOT NULL,
    site_id uuid NOT NULL,
    assignee_id uuid, -- null for a shared assignment
    due_at timestamptz NOT NULL,
    due_date date NOT NULL, -- in the site's zone
    opens_at timestamptz,
    closes_at timestamptz,
    started_at timestamptz,
    completed_at timestamptz,
    score_tenths integer,
    cancelled_at timestamptz,
    cancel_reason text,
    replaced_by_id uuid, -- the assignment issued when this one was reassigned or reissued
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, schedule_id) REFERENCES schedules (org_id, id),
    FOREIGN KEY (org_id, template_version_id) REFERENCES template_versions (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, assignee_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, replaced_by_id) REFERENCES assignments (org_id, id)
);

CREATE INDEX assignments_site_index ON assignments (site_id, due_date);
CREATE INDEX assignments_assignee_index ON assignments (assignee_id, due_at);
