-- The dashboard reads a date range from these indexes alone, and its lists page in their order.
CREATE INDEX assignments_dashboard_index ON assignments (org_id, due_date, due_at, id)
INCLUDE (site_id, completed_at) WHERE completed_at IS NOT NULL OR cancelled_at IS NULL;

CREATE INDEX assignments_late_index ON assignments (org_id, due_date, due_at, id)
INCLUDE (site_id, completed_at) WHERE completed_at > due_at;

CREATE INDEX assignments_incomplete_index ON assignments (org_id, due_at, id)
INCLUDE (site_id, due_date, template_id, template_version_id, assignee_id)
WHERE completed_at IS NULL AND cancelled_at IS NULL;

CREATE INDEX runs_dashboard_score_index ON runs (org_id, local_date, completed_at, id)
INCLUDE (site_id, score_tenths, category, verdict)
WHERE completed_at IS NOT NULL AND (category <> 'sop' OR verdict IS NOT NULL);

CREATE INDEX runs_dashboard_failure_index ON runs (org_id, local_date, completed_at, id)
INCLUDE (site_id, template_id, template_version_id) WHERE completed_at IS NOT NULL AND non_conformity_count > 0;

CREATE INDEX answers_dashboard_failure_index ON answers (run_id, step_id) WHERE non_conformity;

CREATE INDEX issues_dashboard_index ON issues (org_id, local_date, created_at, id)
INCLUDE (site_id) WHERE source_run_id IS NOT NULL AND status IN ('open', 'in_progress');

-- Returns value in lower case without accents, with one space between its words.
CREATE FUNCTION separate_search_words(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
AS $$ SELECT regexp_replace(public.normalise_search_text(value), '[[:punct:][:space:]]+', ' ', 'g') $$;

-- Only the first 100,000 characters are indexed, because a tsvector holds at most 1 MB.
CREATE FUNCTION build_search_vector(value text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
AS $$ SELECT strip(to_tsvector('simple', left(public.separate_search_words(value), 100000))) $$;

-- One row per completed run and per issue, written only by the triggers below. It holds no names:
-- a search resolves them to IDs, so renaming a site or member rewrites nothing here.
CREATE TABLE history_records (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    template_id uuid,
    template_version_id uuid,
    member_id uuid NOT NULL, -- a run's performer or an issue's reporter
    owner_id uuid,
    occurred_at timestamptz NOT NULL,
    kind text NOT NULL CHECK (kind IN ('run', 'issue')),
    search_vector tsvector, -- the text that members typed
    PRIMARY KEY (id, kind)
);

CREATE INDEX history_records_organisation_index ON history_records (org_id, occurred_at, id);
CREATE INDEX history_records_issue_index ON history_records (org_id, occurred_at) WHERE kind = 'issue';
CREATE INDEX history_records_site_index ON history_records (site_id, occurred_at);
CREATE INDEX history_records_template_index ON history_records (template_id, occurred_at);
CREATE INDEX history_records_version_index ON history_records (template_version_id);
CREATE INDEX history_records_member_index ON history_records (member_id, occurred_at);
CREATE INDEX history_records_owner_index ON history_records (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX history_records_search_index ON history_records USING gin (search_vector)
WHERE search_vector IS NOT NULL;

CREATE FUNCTION add_run_to_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO history_records (
        id, kind, org_id, site_id, template_id, template_version_id, member_id, occurred_at, search_vector
    )
    SELECT
        id, 'run', org_id, site_id, template_id, template_version_id, performer_id, completed_at,
        (
            SELECT build_search_vector(string_agg(typed.text, ' '))
            FROM answers, LATERAL (VALUES (note), (value)) AS typed (text)
            WHERE run_id = runs.id
                -- Fixed answer values and option IDs are not typed text.
                AND typed.text NOT IN ('', 'pass', 'fail', 'yes', 'no', 'attached')
                AND typed.text NOT LIKE '________-____-____-____-____________'
        )
    FROM runs WHERE id = new.run_id;
    RETURN NULL;
END
$$;

-- A report is inserted once its run and the run's answers are final.
CREATE TRIGGER reports_history AFTER INSERT ON reports
FOR EACH ROW EXECUTE FUNCTION add_run_to_history();

CREATE FUNCTION save_issue_to_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO history_records (
        id, kind, org_id, site_id, template_id, template_version_id, member_id, owner_id, occurred_at,
        search_vector
    )
    VALUES (
        new.id, 'issue', new.org_id, new.site_id, new.source_template_id,
        (SELECT template_version_id FROM runs WHERE id = new.source_run_id),
        new.reported_by, new.owner_id, new.created_at,
        build_search_vector(new.title || ' ' || new.description)
    )
    ON CONFLICT (id, kind) DO UPDATE SET owner_id = excluded.owner_id, search_vector = excluded.search_vector;
    RETURN NULL;
END
$$;

CREATE TRIGGER issues_history AFTER INSERT OR UPDATE OF title, description, owner_id ON issues
FOR EACH ROW EXECUTE FUNCTION save_issue_to_history();

-- Assignments that are neither completed nor cancelled, with the columns of history_records.
CREATE VIEW incomplete_history_records AS
SELECT
    id, org_id, site_id, template_id, template_version_id, assignee_id AS member_id,
    NULL::uuid AS owner_id, due_at AS occurred_at, 'overdue'::text AS kind, NULL::tsvector AS search_vector
FROM assignments
WHERE completed_at IS NULL AND cancelled_at IS NULL;
