// Package metrics exposes the instance's state to Prometheus. No label holds an id or personal data.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
)

// Registry holds the metrics of one instance.
type Registry struct {
	registry         *prometheus.Registry
	requestCounts    *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
}

// NewRegistry returns the metrics of the process, of db and of the sockets that countSockets counts.
func NewRegistry(db *gorm.DB, clk clock.Clock, countSockets func() int) (*Registry, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	r := &Registry{
		registry: prometheus.NewRegistry(),
		requestCounts: prometheus.NewCounterVec(prometheus.CounterOpts{
			Name: "daymark_http_requests_total",
			Help: "Finished requests.",
		}, []string{"operation", "status"}),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "daymark_http_request_duration_seconds",
			Help: "Time from the request's headers to the end of its response.",
		}, []string{"operation"}),
	}
	r.registry.MustRegister(
		r.requestCounts,
		r.requestDurations,
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "daymark_sockets",
			Help: "Authenticated WebSockets on this instance.",
		}, func() float64 { return float64(countSockets()) }),
		databaseCollector{db, clk},
		collectors.NewDBStatsCollector(pool, "daymark"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return r, nil
}

// ObserveRequest records a finished request. operation is a route pattern, such as "PATCH /sites/:id".
func (r *Registry) ObserveRequest(operation string, status int, duration time.Duration) {
	r.requestCounts.WithLabelValues(operation, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(operation).Observe(duration.Seconds())
}

// NewHandler returns the handler of the metrics listener, which serves only GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return mux
}
