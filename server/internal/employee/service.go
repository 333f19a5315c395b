package employee

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/realtime"
)

// ErrNotApproved refuses a status change that only an enrollment decision may make.
var ErrNotApproved = apperror.New(apperror.Conflict, "employee_not_approved",
	"The status of a pending or rejected employee changes through their enrollment")

// Service is the administrator's side of the directory.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	hub       *realtime.Hub
	pinSecret string
}

// NewService returns a service that derives PIN keys from pinSecret.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub, pinSecret string) *Service {
	return &Service{db: db, clock: clk, hub: hub, pinSecret: pinSecret}
}

// Changes holds the fields of an update. A nil field stays as it is; an empty Email removes it.
type Changes struct {
	Code   *string
	Name   *string
	Email  *string
	SiteID *uuid.UUID
	Status *model.EmployeeStatus
}

// List returns one page of the organisation's employees by name.
func (s *Service) List(ctx context.Context, orgID uuid.UUID, page database.PageRequest) (database.Page[model.Employee], error) {
	return database.FindPage(s.db.WithContext(ctx).Where("org_id = ?", orgID), page, database.Keyset[model.Employee]{
		Columns:   []string{"name", "id"},
		GetValues: func(row model.Employee) []string { return []string{row.Name, row.ID.String()} },
	})
}

// Get returns one employee of the organisation.
func (s *Service) Get(ctx context.Context, orgID, employeeID uuid.UUID) (model.Employee, error) {
	return Find(s.db.WithContext(ctx), orgID, employeeID)
}

// Create adds an active employee whose PIN is initialPIN.
func (s *Service) Create(ctx context.Context, orgID uuid.UUID, profile Profile, initialPIN string) (model.Employee, error) {
	key, err := pin.DeriveKey(s.pinSecret, orgID)
	if err != nil {
		return model.Employee{}, err
	}
	created := NewActive(orgID, profile, key, initialPIN)
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return Insert(tx, &created) })
	if err != nil {
		return model.Employee{}, err
	}
	PublishChange(s.hub, orgID, created.ID)
	return created, nil
}

// Update applies changes to an employee.
func (s *Service) Update(ctx context.Context, orgID, employeeID uuid.UUID, changes Changes) (model.Employee, error) {
	var updated model.Employee
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockCodes(tx, orgID); err != nil {
			return err
		}
		var err error
		if updated, err = Lock(tx, orgID, employeeID); err != nil {
			return err
		}
		if err := updateProfile(tx, &updated, changes); err != nil {
			return err
		}
		if changes.Status == nil || *changes.Status == updated.Status {
			return nil
		}
		if updated.Status == model.EmployeePending || updated.Status == model.EmployeeRejected {
			return ErrNotApproved
		}
		updated.Status = *changes.Status
		state := model.EmployeeState{Status: updated.Status, PINHash: updated.PINHash}
		return UpdateState(tx, orgID, employeeID, state, s.clock.Now())
	})
	if err != nil {
		return model.Employee{}, err
	}
	PublishChange(s.hub, orgID, employeeID)
	return updated, nil
}

// ResetPIN replaces an employee's PIN with a temporary one, which it returns.
func (s *Service) ResetPIN(ctx context.Context, orgID, employeeID uuid.UUID) (string, error) {
	key, err := pin.DeriveKey(s.pinSecret, orgID)
	if err != nil {
		return "", err
	}
	temporaryPIN := pin.GenerateTemporary()
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := Lock(tx, orgID, employeeID)
		if err != nil {
			return err
		}
		state := model.EmployeeState{Status: current.Status, PINHash: key.ComputeHash(employeeID, temporaryPIN)}
		return UpdateState(tx, orgID, employeeID, state, s.clock.Now())
	})
	if err != nil {
		return "", fmt.Errorf("reset PIN: %w", err)
	}
	PublishChange(s.hub, orgID, employeeID)
	return temporaryPIN, nil
}

// changeEvent is the API's EmployeeEvent.
type changeEvent struct {
	EmployeeID uuid.UUID `json:"employeeId,omitzero"`
}

// PublishChange tells administrators, stations and the employee's own phones to read that employee
// again. Call it after the transaction has committed.
func PublishChange(hub *realtime.Hub, orgID, employeeID uuid.UUID) {
	hub.Publish(realtime.Event{Name: "employee:changed", Data: changeEvent{EmployeeID: employeeID}},
		realtime.AdminRoom(orgID), realtime.StationRoom(orgID), realtime.EmployeeRoom(employeeID))
}

// PublishDirectoryChange tells administrators and stations that any employee may have changed.
func PublishDirectoryChange(hub *realtime.Hub, orgID uuid.UUID) {
	hub.Publish(realtime.Event{Name: "employee:changed", Data: changeEvent{}}, realtime.AdminRoom(orgID), realtime.StationRoom(orgID))
}
