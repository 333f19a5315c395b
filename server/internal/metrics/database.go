package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
)

const queryTimeout = 2 * time.Second

var (
	databaseUpDescription = prometheus.NewDesc("daymark_database_up", "1 when PostgreSQL answered during this scrape.", nil, nil)
	jobDelayDescription   = prometheus.NewDesc("daymark_job_delay_seconds", "Time for which the oldest unfinished job has been due.", nil, nil)
	failedJobsDescription = prometheus.NewDesc("daymark_failed_jobs", "Stored jobs that have used all of their attempts.", nil, nil)
)

const jobStateSQL = `
SELECT greatest(0, extract(epoch FROM CAST(? AS timestamptz) - min(run_at) FILTER (WHERE failed_at IS NULL))) AS delay_seconds,
       count(failed_at) AS failed_count
FROM jobs`

// databaseCollector reads the state that all instances share at each scrape.
type databaseCollector struct {
	db    *gorm.DB
	clock clock.Clock
}

// Describe implements prometheus.Collector.
func (databaseCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- databaseUpDescription
	descriptions <- jobDelayDescription
	descriptions <- failedJobsDescription
}

// Collect implements prometheus.Collector.
func (c databaseCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	var jobs struct{ DelaySeconds, FailedCount float64 }
	if err := c.db.WithContext(ctx).Raw(jobStateSQL, c.clock.Now()).Scan(&jobs).Error; err != nil {
		metrics <- prometheus.MustNewConstMetric(databaseUpDescription, prometheus.GaugeValue, 0)
		return
	}
	metrics <- prometheus.MustNewConstMetric(databaseUpDescription, prometheus.GaugeValue, 1)
	metrics <- prometheus.MustNewConstMetric(jobDelayDescription, prometheus.GaugeValue, jobs.DelaySeconds)
	metrics <- prometheus.MustNewConstMetric(failedJobsDescription, prometheus.GaugeValue, jobs.FailedCount)
}
