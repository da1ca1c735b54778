-- Live Status reads a site's runs of one day, and counts the failed ones at every site.
CREATE INDEX runs_live_status_index ON runs (site_id, local_date, verdict);
