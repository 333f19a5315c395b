//go:build linux

package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/testutil"
)

const metricsSetting = "METRICS_ADDRESS=127.0.0.1:0"

func (s *instance) readMetrics() string {
	listener := testutil.ConnectServer(s.t, "http://"+s.findAddress("serving metrics"), nil)
	return string(listener.NewClient("").Get("/metrics").RequireStatus(http.StatusOK).Body)
}

func TestMetrics_AreOffByDefault(t *testing.T) {
	server := newInstallation(t).startInstance()

	assert.Empty(t, server.findAddress("serving metrics"))
	server.api.NewClient("").Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestMetrics_CountRequestsByRoutePatternAndSockets(t *testing.T) {
	_, server, org := startOrg(t, metricsSetting)
	org.UpdateEmployee(org.CreateEmployee().ID, testutil.Object{"name": "Ravi Menon"})
	org.Admin.Get("/metrics").RequireStatus(http.StatusNotFound)
	org.Admin.OpenSocket()

	metrics := server.readMetrics()

	assert.Contains(t, metrics, `daymark_http_requests_total{operation="PATCH /employees/:id",status="200"} 1`)
	assert.Contains(t, metrics, `daymark_http_requests_total{operation="unknown",status="404"} 1`)
	assert.Contains(t, metrics, "daymark_sockets 1\n")
	assert.Contains(t, metrics, "daymark_failed_jobs 0\n")
}

func TestMetrics_ReportDatabaseOutage(t *testing.T) {
	deployment := newInstallation(t)
	server := deployment.startInstance(metricsSetting)

	deployment.database.stop(fastShutdown)

	assert.Contains(t, server.readMetrics(), "daymark_database_up 0\n")
}
