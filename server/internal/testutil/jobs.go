package testutil

import (
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
)

// StartJobs makes this instance run background jobs through redis. Without it, jobs stay in the outbox.
func (s *Server) StartJobs(redis *Redis) {
	s.t.Helper()
	require.NoError(s.t, s.instance.StartJobs(s.t.Context(), redis.URL))
}

// WaitForJobs waits until every schedule and job that is due on the fake clock has been attempted.
// Advance the clock to make a retry due, or to relay again a job that a Redis restart dropped.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for {
		relayError := s.Services.Jobs.Relay(s.t.Context())
		var dueKinds []string
		require.NoError(s.t, s.DB.Model(&model.Job{}).Where("failed_at IS NULL AND run_at <= ?", s.Clock.Now()).Pluck("kind", &dueKinds).Error)
		if relayError == nil && len(dueKinds) == 0 {
			return
		}
		require.True(s.t, time.Now().Before(deadline), "jobs still due: %v; relay error: %v", dueKinds, relayError)
		time.Sleep(PollInterval)
	}
}
