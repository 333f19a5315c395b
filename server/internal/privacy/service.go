// Package privacy erases expired photos, employees' accounts and deleted organisations.
package privacy

import (
	"gorm.io/gorm"

	"daymark/server/internal/auth"
	"daymark/server/internal/clock"
	"daymark/server/internal/jobs"
	"daymark/server/internal/photo"
	"daymark/server/internal/realtime"
)

// batchSize bounds the rows of one statement, so that a run that times out keeps its progress.
const batchSize = 1000

// Service erases personal data.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	hub    *realtime.Hub
	auth   *auth.Service
	photos *photo.Store
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub, authService *auth.Service, photos *photo.Store) *Service {
	return &Service{db: db, clock: clk, hub: hub, auth: authService, photos: photos}
}

// RegisterJobs registers the package's job handler and schedules.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	removePhotosJob.Register(runner, s.removePhotos)
	runner.Schedule("privacy:purge-photos", "35 * * * *", s.PurgeExpiredPhotos)
	runner.Schedule("privacy:erase-organisations", "*/10 * * * *", s.EraseDueOrgs)
}
