package app

import (
	"context"
	"errors"

	"daymark/server/internal/alert"
	"daymark/server/internal/auth"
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

	auth.ResetCodeJob.Register(s.Jobs, s.Auth.SendResetCode)
	auth.InvitationJob.Register(s.Jobs, s.Auth.SendInvitation)
	s.Jobs.Schedule("auth:delete-expired-resets", "*/15 * * * *", s.Auth.DeleteExpiredResets)

	alert.ScanJob.Register(s.Jobs, s.Alerts.ScanOrg)
	alert.MailJob.Register(s.Jobs, s.Alerts.SendMail)
	// Outages are detected first, so that the same run raises their alerts.
	s.Jobs.Schedule("alert:scan", "* * * * *", func(ctx context.Context) error {
		return errors.Join(s.Outages.Detect(ctx), s.Alerts.ScanAll(ctx))
	})
	s.Jobs.Schedule("alert:delete-expired", "30 3 * * *", s.Alerts.DeleteExpired)
}
