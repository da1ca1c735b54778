-- The record arrives through sync push; the bytes follow through POST /media.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    site_id uuid NOT NULL,
    -- An answer's photo has run_id and step_id. An issue's has issue_id; a comment's has both
    -- issue_id and comment_id.
    run_id uuid,
    step_id uuid,
    issue_id uuid,
    comment_id uuid,
    author_id uuid NOT NULL,
    source text NOT NULL CHECK (source IN ('camera', 'gallery', 'signature')),
    width integer NOT NULL,
    height integer NOT NULL,
    byte_size integer NOT NULL,
    sha256 text NOT NULL, -- lower-case hexadecimal
    after_completion boolean NOT NULL DEFAULT false, -- arrived after its run was completed
    taken_at timestamptz NOT NULL,
    deleted_at timestamptz,
    content_type text,
    uploaded_at timestamptz,
    CHECK ((run_id IS NULL) <> (issue_id IS NULL)),
    CHECK ((run_id IS NULL) = (step_id IS NULL)),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, run_id) REFERENCES runs (org_id, id),
    FOREIGN KEY (org_id, issue_id) REFERENCES issues (org_id, id),
    FOREIGN KEY (org_id, comment_id) REFERENCES comments (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id)
);

CREATE INDEX photos_run_index ON photos (run_id) WHERE run_id IS NOT NULL;
CREATE INDEX photos_issue_index ON photos (issue_id) WHERE issue_id IS NOT NULL;

-- A row exists only once all of the file's bytes are stored. Photos and training files share the
-- /media/{id} address, so each refuses an ID that the other holds.
CREATE TABLE training_files (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    -- Names the stored object. It differs per upload attempt, so no attempt overwrites another.
    object_id uuid NOT NULL DEFAULT gen_random_uuid(),
    content_type text NOT NULL,
    byte_size integer NOT NULL,
    sha256 text NOT NULL, -- lower-case hexadecimal
    uploaded_by uuid NOT NULL,
    uploaded_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, uploaded_by) REFERENCES members (org_id, id)
);
