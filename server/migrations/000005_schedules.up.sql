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
    revision integer NOT NULL DEFAULT 1, -- increases with each edit, but not with a change of status
    active boolean NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz, -- the last due time on the last date, at any site; null without an end
    ended_at timestamptz, -- when a manager ended the schedule
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, template_id) REFERENCES templates (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
);

CREATE INDEX schedules_template_index ON schedules (template_id);

CREATE TABLE schedule_sites (
    org_id uuid NOT NULL,
    schedule_id uuid NOT NULL,
    site_id uuid NOT NULL,
    PRIMARY KEY (schedule_id, site_id),
    FOREIGN KEY (org_id, schedule_id) REFERENCES schedules (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE INDEX schedule_sites_site_index ON schedule_sites (site_id);

CREATE TABLE schedule_assignees (
    org_id uuid NOT NULL,
    schedule_id uuid NOT NULL,
    member_id uuid NOT NULL,
    PRIMARY KEY (schedule_id, member_id),
    FOREIGN KEY (org_id, schedule_id) REFERENCES schedules (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

CREATE INDEX schedule_assignees_member_index ON schedule_assignees (member_id);

-- Who can be given work at each site. An admin can be named at any site, but is not part of
-- "everyone at the site".
CREATE VIEW assignable_members AS
SELECT member_sites.site_id, members.id AS member_id, true AS is_site_member
FROM member_sites JOIN members ON members.id = member_sites.member_id
WHERE member_sites.removed_at IS NULL AND members.active
    AND members.role IN ('worker', 'auditor', 'manager')
UNION ALL
SELECT sites.id AS site_id, members.id AS member_id, false AS is_site_member
FROM members JOIN sites ON sites.org_id = members.org_id
WHERE members.active AND members.role = 'admin';

CREATE INDEX members_assignable_admin_index ON members (org_id) WHERE active AND role = 'admin';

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
    -- With site_id and due_date, these two identify the schedule's slot that the assignment fills.
    -- A replacement inherits them, so they outlast a reassignment or a change of zone.
    scheduled_time text NOT NULL DEFAULT '',
    scheduled_assignee_id uuid,
    cancel_cause text CHECK (cancel_cause IN (
        'manual', 'reassigned', 'reissued', 'schedule_changed', 'original_completed'
    )),
    reminded_at timestamptz,
    overdue_recorded_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, schedule_id) REFERENCES schedules (org_id, id),
    FOREIGN KEY (org_id, template_version_id) REFERENCES template_versions (org_id, published_id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, assignee_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, replaced_by_id) REFERENCES assignments (org_id, id)
        DEFERRABLE INITIALLY DEFERRED
);

CREATE INDEX assignments_site_index ON assignments (site_id, due_date);
CREATE INDEX assignments_assignee_index ON assignments (assignee_id, due_at);

CREATE INDEX assignments_slot_index ON assignments (schedule_id, due_date, site_id)
WHERE replaced_by_id IS NULL;

-- Holds upcoming work only: an assignment leaves it on completion, cancellation or becoming overdue.
CREATE INDEX assignments_pending_index ON assignments (org_id, due_at, id)
WHERE completed_at IS NULL AND cancelled_at IS NULL AND overdue_recorded_at IS NULL;

-- Keyed by the assignee, or the site of a shared assignment, and by when the work ended.
CREATE INDEX assignments_working_set_index
ON assignments (coalesce(assignee_id, site_id), coalesce(completed_at, closes_at, 'infinity'))
WHERE cancelled_at IS NULL;
