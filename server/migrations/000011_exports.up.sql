-- Exports read one site's date range at a time. For all runs they use runs_live_status_index.
CREATE INDEX runs_unscheduled_export_index ON runs (site_id, local_date)
WHERE completed_at IS NOT NULL AND assignment_id IS NULL;

CREATE INDEX issues_export_index ON issues (site_id, local_date);

CREATE INDEX corrections_export_index ON corrections (site_id, local_date, created_at, id);
