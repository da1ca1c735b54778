package httpserver

import "roundmark/server/internal/jobs"

// ListJobs returns the background jobs of every feature.
func ListJobs(config Config, dependencies Dependencies) []jobs.Job {
	return []jobs.Job{}
}
