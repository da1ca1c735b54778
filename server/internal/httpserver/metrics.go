package httpserver

import (
	"context"
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"roundmark/server/internal/jobs"
)

// NewMetricsRegistry returns a registry with the metrics of the Go runtime, the process and pool.
func NewMetricsRegistry(pool *pgxpool.Pool) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "roundmark_database_connections_in_use",
			Help: "Connections taken from the pool.",
		}, func() float64 { return float64(pool.Stat().AcquiredConns()) }),
		prometheus.NewCounterFunc(prometheus.CounterOpts{
			Name: "roundmark_database_wait_seconds_total",
			Help: "Time spent waiting for a connection.",
		}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() }),
	)
	return registry
}

// measureRequests labels by route pattern, so that labels are bounded and hold no IDs.
func measureRequests(registerer prometheus.Registerer, next http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "roundmark_http_request_duration_seconds",
		Help: "Duration of requests.",
	}, []string{"route", "status"})
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		metrics := httpsnoop.CaptureMetrics(next, w, r)
		durations.WithLabelValues(r.Pattern, strconv.Itoa(metrics.Code)).Observe(metrics.Duration.Seconds())
	})
}

// measureJobs returns jobs that also count their failures.
func measureJobs(registerer prometheus.Registerer, unmeasuredJobs []jobs.Job) []jobs.Job {
	failures := promauto.With(registerer).NewCounterVec(prometheus.CounterOpts{
		Name: "roundmark_job_failures_total",
		Help: "Runs of background jobs that returned an error.",
	}, []string{"name"})
	var measuredJobs []jobs.Job
	for _, job := range unmeasuredJobs {
		runJob, failureCounter := job.Run, failures.WithLabelValues(job.Name)
		job.Run = func(ctx context.Context) error {
			err := runJob(ctx)
			if err != nil {
				failureCounter.Inc()
			}
			return err
		}
		measuredJobs = append(measuredJobs, job)
	}
	return measuredJobs
}
