package app

import (
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/alert"
	"daymark/server/internal/apikey"
	"daymark/server/internal/auth"
	"daymark/server/internal/correction"
	"daymark/server/internal/csvimport"
	"daymark/server/internal/device"
	"daymark/server/internal/employee"
	"daymark/server/internal/enrollment"
	"daymark/server/internal/httpapi"
	"daymark/server/internal/jobs"
	"daymark/server/internal/mail"
	"daymark/server/internal/mark"
	"daymark/server/internal/markrequest"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/payperiod"
	"daymark/server/internal/photo"
	"daymark/server/internal/privacy"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/realtime"
	"daymark/server/internal/report"
	"daymark/server/internal/review"
	"daymark/server/internal/shift"
	"daymark/server/internal/webhook"
)

// newServices constructs the feature services in their import order.
func newServices(db *gorm.DB, options Options) (*httpapi.Server, error) {
	photos, err := photo.NewStore(options.Config.PhotoDirectory)
	if err != nil {
		return nil, err
	}
	mailSender, err := mail.NewSender(options.Config.SMTPURL, options.Config.MailFrom)
	if err != nil {
		return nil, err
	}
	s := &httpapi.Server{
		DB:                  db,
		Clock:               options.Clock,
		Logger:              options.Logger,
		Hub:                 realtime.NewHub(options.Logger),
		Limiter:             ratelimit.NewLimiter(db, options.Clock),
		Photos:              photos,
		Jobs:                jobs.NewRunner(db, options.Clock, options.Logger),
		Mail:                mailSender,
		TokenAuthenticators: map[string]access.Authenticator{},
	}

	s.Orgs = org.NewService(db, s.Hub, func(tx *gorm.DB, updated model.Organisation) error {
		if err := mark.ResolveRecentMarks(tx, updated, s.Clock.Now()); err != nil {
			return err
		}
		return markrequest.ResolvePendingDates(tx, updated.ID)
	})
	s.Auth, err = auth.NewService(db, s.Clock, s.Limiter, s.Hub, s.Mail, auth.Options{
		TokenSecret:      options.Config.TokenSecret,
		PasswordHashCost: options.PasswordHashCost,
	})
	if err != nil {
		return nil, err
	}
	s.APIKeys = apikey.NewService(db, s.Clock, s.Limiter)
	s.TokenAuthenticators[access.APIKeyPrefix] = s.APIKeys.Authenticate
	s.Webhooks = webhook.NewService(db, s.Clock, s.Limiter, webhook.Options{
		MasterSecret:  options.Config.PINSecret,
		AllowedRanges: options.Config.WebhookAllowedRanges,
		BuildBody:     s.BuildWebhookBody,
	})
	s.Devices = device.NewService(db, s.Clock, s.Limiter, s.Auth, options.Config.PINSecret)
	s.TokenAuthenticators[access.StationTokenPrefix] = s.Devices.Authenticate
	s.Employees = employee.NewService(db, s.Clock, s.Hub, options.Config.PINSecret)
	s.Enrollments = enrollment.NewService(db, s.Clock, s.Hub, s.Limiter, photos, options.Config.PINSecret)
	s.Privacy = privacy.NewService(db, s.Clock, s.Hub, s.Auth, photos)
	s.Imports = csvimport.NewService(db, s.Clock, s.Hub, options.Config.PINSecret)
	s.Shifts = shift.NewService(db, s.Clock, s.Hub)

	s.Marks = mark.NewService(db, options.Config.DatabasePoolSize, s.Clock, photos, s.Limiter)
	s.Corrections = correction.NewService(db, s.Clock)
	s.MarkRequests = markrequest.NewService(db, s.Clock, s.Limiter, s.Corrections)
	s.Reviews = review.NewService(db, s.Clock)
	s.Reports = report.NewService(db, s.Clock)
	s.PayPeriods = payperiod.NewService(db, s.Clock, s.Hub)
	s.Outages = device.NewOutageDetector(db, s.Clock, device.RecordOutageEvent)
	s.Alerts = alert.NewService(db, s.Clock, s.Hub, s.Mail)

	return s, nil
}
