// Package correction lets an administrator add, void and move marks, and keeps the record of it.
package correction

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

var errAlreadyVoided = apperror.New(apperror.Conflict, "mark_already_voided", "The mark is already voided")

// Service applies, previews and lists corrections.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a service on db.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// Request is a correction to make. An add needs EmployeeID, Type and At; a void needs MarkID; a
// change of time needs MarkID and At.
type Request struct {
	Action     model.CorrectionAction
	EmployeeID *uuid.UUID
	MarkID     *uuid.UUID
	Type       *model.MarkType
	At         *time.Time
	Reason     string
}

// Result holds the added or voided mark, and the events to publish after the commit.
type Result struct {
	Detail mark.Detail
	Events []mark.Event
}

// Create makes a correction in its own transaction.
func (s *Service) Create(ctx context.Context, admin access.Caller, request Request) (result Result, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result, err = Apply(tx, admin, request, s.clock.Now())
		return err
	})
	return result, err
}

// Apply makes a correction in tx.
func Apply(tx *gorm.DB, admin access.Caller, request Request, now time.Time) (Result, error) {
	if request.Reason == "" {
		return Result{}, apperror.NewInvalidField("reason", "is required")
	}
	editor, record, err := editMarks(tx, admin, request, now)
	if err != nil {
		return Result{}, err
	}
	events, err := editor.Save(now)
	if err != nil {
		return Result{}, err
	}
	if err := Insert(tx, record); err != nil {
		return Result{}, err
	}
	detail, err := mark.FindDetail(tx, admin.OrgID, record.MarkID)
	return Result{Detail: detail, Events: events}, err
}

// Insert stores the record of a correction under a new id.
func Insert(tx *gorm.DB, record model.Correction) error {
	// A version 7 id orders the corrections that share an instant.
	id, err := uuid.NewV7()
	if err != nil {
		return fmt.Errorf("generate correction id: %w", err)
	}
	record.ID = id
	if err := tx.Create(&record).Error; err != nil {
		return fmt.Errorf("insert correction of mark %s: %w", record.MarkID, err)
	}
	return nil
}

// editMarks returns an unsaved editor that holds the correction, and the record to store with it.
func editMarks(tx *gorm.DB, admin access.Caller, request Request, now time.Time) (*mark.Editor, model.Correction, error) {
	record := model.Correction{
		OrgID: admin.OrgID, Action: request.Action, Reason: &request.Reason, CreatedBy: admin.UserID, CreatedAt: now,
	}
	request, err := validateRequest(request, now)
	if err != nil {
		return nil, record, err
	}
	var editor *mark.Editor
	switch request.Action {
	case model.CorrectionAdd:
		editor, record.MarkID, err = addMark(tx, record, request)
	case model.CorrectionChangeTime:
		record.ReplacedMarkID = request.MarkID
		editor, record.MarkID, err = changeMarkTime(tx, record, request)
	default:
		record.MarkID = *request.MarkID
		editor, _, err = voidMark(tx, record, *request.MarkID)
	}
	if err != nil {
		return nil, record, err
	}
	record.EmployeeID = editor.Employee.ID
	return editor, record, nil
}

func validateRequest(request Request, now time.Time) (Request, error) {
	isAdd, requiredReason := request.Action == model.CorrectionAdd, "is required for "+string(request.Action)
	switch {
	case isAdd && request.EmployeeID == nil:
		return request, apperror.NewInvalidField("employeeId", requiredReason)
	case isAdd && request.Type == nil:
		return request, apperror.NewInvalidField("type", requiredReason)
	case !isAdd && request.MarkID == nil:
		return request, apperror.NewInvalidField("markId", requiredReason)
	case request.Action == model.CorrectionVoid:
		return request, nil
	case request.At == nil:
		return request, apperror.NewInvalidField("at", requiredReason)
	case request.At.After(now):
		return request, apperror.NewInvalidField("at", "must not be in the future").WithRule(apperror.RuleNotFuture)
	}
	at, err := mark.NormalizeTime("at", *request.At)
	request.At = &at
	return request, err
}

func addMark(tx *gorm.DB, record model.Correction, request Request) (*mark.Editor, uuid.UUID, error) {
	editor, err := mark.OpenEditor(tx, record.OrgID, *request.EmployeeID, *request.At)
	if err != nil {
		return nil, uuid.Nil, err
	}
	added := &model.Mark{SiteID: editor.Employee.SiteID, ReportedType: *request.Type, TypeFixed: true, At: *request.At}
	err = insertMark(editor, record, added)
	return editor, added.ID, err
}

// changeMarkTime gives the replacement the site of the original. Unless the request names a type,
// the replacement's type is fixed only if the original's was.
func changeMarkTime(tx *gorm.DB, record model.Correction, request Request) (*mark.Editor, uuid.UUID, error) {
	editor, original, err := voidMark(tx, record, *request.MarkID, *request.At)
	if err != nil {
		return nil, uuid.Nil, err
	}
	added := &model.Mark{SiteID: original.SiteID, ReportedType: original.Type, TypeFixed: original.TypeFixed, At: *request.At}
	if request.Type != nil {
		added.ReportedType, added.TypeFixed = *request.Type, true
	}
	err = insertMark(editor, record, added)
	return editor, added.ID, err
}

func voidMark(tx *gorm.DB, record model.Correction, markID uuid.UUID, otherTimes ...time.Time) (*mark.Editor, *model.Mark, error) {
	editor, target, err := mark.OpenEditorForMark(tx, record.OrgID, markID, otherTimes...)
	if err != nil {
		return nil, nil, err
	}
	if target.Voided && !target.IsPendingReview() {
		return nil, nil, errAlreadyVoided
	}
	setCorrectionFields(target, record)
	editor.SetVoided(target, true)
	return editor, target, nil
}

// insertMark completes added and inserts it. It refuses an identical mark, which a retry would add.
func insertMark(editor *mark.Editor, record model.Correction, added *model.Mark) error {
	if slices.ContainsFunc(editor.Marks, func(other *model.Mark) bool {
		return !other.Voided && other.At.Equal(added.At) && other.Type == added.ReportedType
	}) {
		return mark.ErrAlreadyMarked
	}
	added.ID, added.OrgID, added.EmployeeID = uuid.New(), record.OrgID, editor.Employee.ID
	added.Source, added.CreatedBy, added.ReceivedAt = model.SourceAdmin, record.CreatedBy, record.CreatedAt
	setCorrectionFields(added, record)
	editor.Insert(added)
	return nil
}

func setCorrectionFields(target *model.Mark, record model.Correction) {
	target.Reason, target.CorrectedBy, target.CorrectedAt = record.Reason, &record.CreatedBy, &record.CreatedAt
}
