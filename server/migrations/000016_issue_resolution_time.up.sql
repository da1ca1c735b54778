-- When the latest resolution was made. It supersedes a reopening that was made earlier, offline.
ALTER TABLE issues ADD COLUMN resolved_at timestamptz;
