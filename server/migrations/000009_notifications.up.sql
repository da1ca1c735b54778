CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    deduplication_key text NOT NULL,
    kind text NOT NULL CHECK (kind IN (
        'assignment_new', 'assignment_due', 'assignment_overdue',
        'issue_new', 'issue_assigned', 'run_already_completed'
    )),
    title text NOT NULL,
    body text NOT NULL,
    target_id uuid NOT NULL, -- the record that a tap opens; kind gives its type
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    push_due_at timestamptz, -- the next delivery attempt; null when no push is pending
    push_attempt_count integer NOT NULL DEFAULT 0,
    UNIQUE (member_id, deduplication_key),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
);

CREATE INDEX notifications_inbox_index ON notifications (member_id, created_at, id);
CREATE INDEX notifications_push_index ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;
