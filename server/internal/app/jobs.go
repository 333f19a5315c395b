package app

import (
	"context"

	"daymark/server/internal/httpapi"
)

// registerJobs registers the job handlers and the schedules of every feature.
func registerJobs(s *httpapi.Server) {
	s.Jobs.Schedule("ratelimit:delete-expired", "*/15 * * * *", s.Limiter.DeleteExpired)
	s.Jobs.Schedule("auth:delete-expired-sessions", "10 3 * * *", s.Auth.DeleteExpiredSessions)
	s.Jobs.Schedule("photo:sweep-orphans", "25 * * * *", func(ctx context.Context) error { return s.Photos.SweepOrphans(ctx, s.DB) })
	s.Privacy.RegisterJobs(s.Jobs)
	s.Jobs.Schedule("jobs:delete-old-failures", "20 3 * * *", s.Jobs.DeleteOldFailures)
	s.Webhooks.RegisterJobs(s.Jobs)
}
