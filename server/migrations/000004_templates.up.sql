CREATE TABLE templates (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    published_version_id uuid, -- the newest published version; null if never published
    -- Counts saved and discarded drafts, to detect a concurrent editor. It is kept here, not on the
    -- draft, so that a number is never used twice.
    revision integer NOT NULL DEFAULT 0,
    created_by uuid NOT NULL,
    updated_by uuid, -- null stands for created_by
    updated_at timestamptz NOT NULL,
    archived_at timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id),
    FOREIGN KEY (org_id, updated_by) REFERENCES members (org_id, id)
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
    changes jsonb NOT NULL DEFAULT '[]', -- the API's TemplateChange list, set when published
    updated_by uuid NOT NULL, -- who saved the draft; once published, who published it
    updated_at timestamptz NOT NULL,
    published_at timestamptz, -- null for the draft
    -- Assignments and runs refer to this key. A draft has none, so deleting or publishing one does
    -- not search those tables for references.
    published_id uuid GENERATED ALWAYS AS (CASE WHEN published_at IS NOT NULL THEN id END) STORED,
    UNIQUE (org_id, id),
    UNIQUE (org_id, published_id),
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

-- Each template with its newest version, which is the draft if there is one.
CREATE VIEW template_summaries AS
SELECT templates.id, templates.org_id, templates.revision, templates.updated_at,
    editor.name AS updated_by_name, newest.name, newest.category, newest.step_count,
    lower(newest.name) AS sort_name,
    (newest.published_at IS NULL)::boolean AS has_draft,
    templates.published_version_id, published.version AS published_version,
    published.name AS published_name,
    (CASE
        WHEN templates.archived_at IS NOT NULL THEN 'archived'
        WHEN templates.published_version_id IS NOT NULL THEN 'published'
        ELSE 'draft'
    END)::text AS status
FROM templates
JOIN members AS editor ON editor.id = coalesce(templates.updated_by, templates.created_by)
JOIN template_versions AS newest ON newest.template_id = templates.id AND newest.version = (
    SELECT max(version) FROM template_versions WHERE template_id = templates.id
)
LEFT JOIN template_versions AS published ON published.id = templates.published_version_id;

-- Failures are tracked by step ID alone, so a published step ID belongs to one template.
CREATE TABLE published_steps (
    org_id uuid NOT NULL,
    step_id uuid NOT NULL,
    template_id uuid NOT NULL,
    PRIMARY KEY (org_id, step_id),
    FOREIGN KEY (org_id, template_id) REFERENCES templates (org_id, id)
);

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

CREATE INDEX training_reads_template_index ON training_reads (template_id, training_item_id);
