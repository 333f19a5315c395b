// Package httpapi implements the operations of the OpenAPI document on Echo. Each feature has a
// file of handlers, which convert between generated types and models and hold no rules.
package httpapi

import (
	"log/slog"

	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/alert"
	"daymark/server/internal/apikey"
	"daymark/server/internal/auth"
	"daymark/server/internal/clock"
	"daymark/server/internal/correction"
	"daymark/server/internal/csvimport"
	"daymark/server/internal/device"
	"daymark/server/internal/employee"
	"daymark/server/internal/enrollment"
	"daymark/server/internal/jobs"
	"daymark/server/internal/mail"
	"daymark/server/internal/mark"
	"daymark/server/internal/markrequest"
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

// Server holds what the handlers use. Package app fills it.
type Server struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Hub     *realtime.Hub
	Limiter *ratelimit.Limiter
	Photos  *photo.Store
	Jobs    *jobs.Runner
	Mail    *mail.Sender

	// TokenAuthenticators maps the prefix of an opaque token to its lookup.
	TokenAuthenticators map[string]access.Authenticator

	Alerts  *alert.Service
	Outages *device.OutageDetector

	APIKeys *apikey.Service
	Auth    *auth.Service
	Devices *device.Service
	Orgs    *org.Service

	Webhooks *webhook.Service

	Marks       *mark.Service
	Corrections *correction.Service
	Reviews     *review.Service
	Shifts      *shift.Service
	PayPeriods  *payperiod.Service
	Reports     *report.Service
	Employees   *employee.Service
	Imports     *csvimport.Service

	Enrollments  *enrollment.Service
	MarkRequests *markrequest.Service
	Privacy      *privacy.Service
}
