// Package markrequest handles employees' correction requests for missing marks.
package markrequest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/correction"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
)

const maxAgeDays = 90

var (
	errAlreadyRequested = apperror.New(apperror.Conflict, "mark_already_requested", "A request for this time awaits a decision")

	requestRule = ratelimit.Rule{Name: "correction requests of this account", Limit: 20, Window: 24 * time.Hour}
)

// Service creates, lists and decides requests.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	limiter     *ratelimit.Limiter
	corrections *correction.Service
}

// NewService returns a service that checks each request with corrections.
func NewService(db *gorm.DB, clk clock.Clock, limiter *ratelimit.Limiter, corrections *correction.Service) *Service {
	return &Service{db: db, clock: clk, limiter: limiter, corrections: corrections}
}

// Detail is a request with its employee.
type Detail struct {
	model.MarkRequest
	Employee model.Employee
}

// TableName implements gorm's Tabler.
func (Detail) TableName() string { return "mark_requests" }

// Create stores an active employee's request, unless the same correction would be refused now.
func (s *Service) Create(ctx context.Context, caller access.Caller, markType model.MarkType, at time.Time, reason string) (Detail, error) {
	if caller.EmployeeID == nil {
		return Detail{}, employee.ErrNotAllowed
	}
	db := s.db.WithContext(ctx)
	requester, err := employee.Find(db, caller.OrgID, *caller.EmployeeID)
	if err != nil {
		return Detail{}, err
	}
	if requester.Status != model.EmployeeActive {
		return Detail{}, employee.ErrNotAllowed
	}
	if at.Before(s.clock.Now().AddDate(0, 0, -maxAgeDays)) {
		return Detail{}, apperror.NewInvalidField("at", fmt.Sprintf("must be in the last %d days", maxAgeDays)).
			WithLimit(apperror.RuleMaxAge, maxAgeDays)
	}
	created := model.MarkRequest{
		ID: uuid.New(), OrgID: caller.OrgID, EmployeeID: requester.ID, Type: markType, At: at, Reason: reason,
		Approval: model.Approval{Status: model.ApprovalPending},
	}
	if _, err := s.corrections.Preview(ctx, caller, toCorrection(created)); err != nil {
		return Detail{}, err
	}
	if _, err := s.limiter.Take(ctx, requestRule, caller.UserID.String()); err != nil {
		return Detail{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		if created.WorkDate, err = resolveWorkDate(tx, created); err != nil {
			return err
		}
		return tx.Create(&created).Error
	})
	if database.IsUniqueViolation(err, "mark_requests_pending_key") {
		return Detail{}, errAlreadyRequested
	}
	return Detail{MarkRequest: created, Employee: requester}, err
}

// Approve makes the requested correction and returns the events to publish.
func (s *Service) Approve(ctx context.Context, admin access.Caller, requestID uuid.UUID) (Detail, []mark.Event, error) {
	var approved Detail
	var result correction.Result
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if approved, err = s.saveDecision(tx, admin, requestID, model.ApprovalApproved, nil); err != nil {
			return err
		}
		result, err = correction.Apply(tx, admin, toCorrection(approved.MarkRequest), s.clock.Now())
		return err
	})
	return approved, result.Events, err
}

// Reject declines a request with a reason that the employee sees.
func (s *Service) Reject(ctx context.Context, admin access.Caller, requestID uuid.UUID, reason string) (rejected Detail, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rejected, err = s.saveDecision(tx, admin, requestID, model.ApprovalRejected, &reason)
		return err
	})
	return rejected, err
}

func (s *Service) saveDecision(tx *gorm.DB, admin access.Caller, requestID uuid.UUID, status model.ApprovalStatus, rejectionReason *string) (Detail, error) {
	var request model.MarkRequest
	if err := tx.Take(&request, "org_id = ? AND id = ?", admin.OrgID, requestID).Error; err != nil {
		return Detail{}, database.TranslateNotFound(err, "request")
	}
	// The employee's lock guards their requests, so the request is read again under it.
	requester, err := employee.Lock(tx, admin.OrgID, request.EmployeeID)
	if err != nil {
		return Detail{}, err
	}
	if err := tx.Take(&request).Error; err != nil {
		return Detail{}, database.TranslateNotFound(err, "request")
	}
	if request.Status != model.ApprovalPending {
		return Detail{}, apperror.ErrAlreadyDecided
	}
	request.Approval = model.Approval{Status: status, DecidedBy: &admin.UserID, DecidedAt: new(s.clock.Now())}
	request.RejectionReason = rejectionReason
	if err := tx.Select("status", "decided_by", "decided_at", "rejection_reason").Updates(&request).Error; err != nil {
		return Detail{}, fmt.Errorf("update mark request %s: %w", requestID, err)
	}
	return Detail{MarkRequest: request, Employee: requester}, nil
}

func toCorrection(request model.MarkRequest) correction.Request {
	return correction.Request{
		Action: model.CorrectionAdd, EmployeeID: &request.EmployeeID, Type: &request.Type, At: &request.At, Reason: request.Reason,
	}
}
