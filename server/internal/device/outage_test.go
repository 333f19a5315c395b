package device_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/device"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

// startOutageDetector returns a function that advances the clock and returns the transitions then detected.
func startOutageDetector(t *testing.T, server *testutil.Server) func(time.Duration) []string {
	var transitions []string
	detector := device.NewOutageDetector(server.DB, server.Clock, func(_ *gorm.DB, outage model.StationOutage) error {
		if outage.EndedAt == nil {
			transitions = append(transitions, "opened")
		} else {
			transitions = append(transitions, "ended")
		}
		return nil
	})
	return func(duration time.Duration) []string {
		transitions = nil
		server.Clock.Advance(duration)
		require.NoError(t, detector.Detect(t.Context()))
		return transitions
	}
}

func TestDetect_OpensOneOutageAfter15Minutes(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOrg().PairStation()
	detectAfter := startOutageDetector(t, server)

	assert.Empty(t, detectAfter(15*time.Minute))
	assert.Equal(t, []string{"opened"}, detectAfter(time.Second))
	assert.Empty(t, detectAfter(time.Hour))
}

func TestDetect_EndsOutageAfterHeartbeat(t *testing.T) {
	server := testutil.NewServer(t)
	station := server.CreateOrg().PairStation()
	detectAfter := startOutageDetector(t, server)
	detectAfter(time.Hour)

	station.Post("/devices/heartbeat", testutil.Object{"queuedMarkCount": 0}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"ended"}, detectAfter(time.Minute))
}

func TestDetect_IgnoresTimeWhileDisabled(t *testing.T) {
	server := testutil.NewServer(t)
	station := server.CreateOrg().PairStation()
	detectAfter := startOutageDetector(t, server)

	station.SetStatus("disabled")
	assert.Empty(t, detectAfter(time.Hour))
	station.SetStatus("active")
	assert.Empty(t, detectAfter(time.Minute))
}

func TestDetect_WaitsForHeartbeatsAfterServerDowntime(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOrg().PairStation()
	server.Clock.Advance(time.Hour)

	detectAfter := startOutageDetector(t, server)

	assert.Empty(t, detectAfter(5*time.Minute))
	assert.Equal(t, []string{"opened"}, detectAfter(time.Minute))
}
