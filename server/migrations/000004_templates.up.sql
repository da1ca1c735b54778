CREATE TABLE templates (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    published_version_id uuid, -- the newest published version; null if never published
    created_by uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    archived_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
);

-- name, category and step_count repeat values of content so that lists never read it.
CREATE TABLE template_versions (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    template_id uuid NOT NULL,
    version integer NOT NULL,
    name text NOT NULL,
    category text NOT NULL CHECK (category IN ('sop', 'audit', 'safety')),
    step_count integer NOT NULL,
    content jsonb NOT NULL, -- the API's TemplateContent
    revision integer NOT NULL DEFAULT 1, -- counts draft saves, to detect a concurrent editor
    updated_by uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    published_at timestamptz, -- null for the draft
    UNIQUE (org_id, id),
    UNIQUE (template_id, version),
    FOREIGN KEY (org_id, template_id) REFERENCES templates (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, updated_by) REFERENCES members (org_id, id)
);

CREATE UNIQUE INDEX template_versions_draft_key ON template_versions (template_id)
WHERE published_at IS NULL;

ALTER TABLE templates
ADD FOREIGN KEY (org_id, published_version_id) REFERENCES template_versions (org_id, id);

CREATE TRIGGER template_versions_frozen BEFORE UPDATE OR DELETE ON template_versions
FOR EACH ROW WHEN (old.published_at IS NOT NULL) EXECUTE FUNCTION reject_change();

-- Publishing gives a changed training item a new ID, so changed content counts as unread.
CREATE TABLE training_reads (
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    template_id uuid NOT NULL,
    training_item_id uuid NOT NULL,
    read_at timestamptz NOT NULL,
    PRIMARY KEY (member_id, template_id, training_item_id),
    FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, template_id) REFERENCES templates (org_id, id)
);

CREATE INDEX training_reads_template_index ON training_reads (template_id);
