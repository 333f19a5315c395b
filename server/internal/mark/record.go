package mark

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/timesheet"
)

var (
	errIDConflict = apperror.New(apperror.Conflict, "mark_id_conflict", "Another caller has used this mark id")

	employeeMarkLimit = ratelimit.Rule{Name: "marks from one employee account", Limit: 200, Window: 24 * time.Hour}
)

// Upload is a mark as a phone sends it.
type Upload struct {
	ID uuid.UUID
	// EmployeeID, PINProof and DeviceID are read only from a station.
	EmployeeID     *uuid.UUID
	PINProof       *string
	DeviceID       *uuid.UUID
	Type           model.MarkType
	TypeOverridden bool
	At             time.Time
	SentAt         time.Time
	FaceCount      int
	Offline        bool
	Photo          []byte
}

// Receipt is the outcome of an accepted upload.
type Receipt struct {
	Detail Detail
	// IsReplay is true when the caller had already stored the mark. There are no events then.
	IsReplay bool
	Events   []Event
}

// Record stores the mark of a station or an employee, or returns the one that the caller stored
// earlier under the same id.
func (s *Service) Record(ctx context.Context, caller access.Caller, upload Upload) (Receipt, error) {
	upload, err := validateUpload(caller, upload)
	if err != nil {
		return Receipt{}, err
	}
	receipt, err := s.createWithinLimit(ctx, caller, upload)
	if err == nil {
		return receipt, nil
	}
	// A replay always fails to be created, so a new mark needs no look-up of its id.
	stored, findErr := FindDetail(s.db.WithContext(ctx), caller.OrgID, upload.ID)
	switch {
	case findErr == nil && isSameSender(stored.Mark, caller, upload):
		// The first attempt may have ended between its commit and its own confirmation.
		if stored.PhotoRef != nil {
			s.photos.Confirm(caller.OrgID, *stored.PhotoRef)
		}
		return Receipt{Detail: stored, IsReplay: true}, nil
	case findErr == nil:
		return Receipt{}, errIDConflict
	case errors.Is(findErr, apperror.ErrNotFound):
		return Receipt{}, err
	default:
		return Receipt{}, findErr
	}
}

// isSameSender also recognises a station that was paired again after it sent the stored mark.
func isSameSender(stored model.Mark, caller access.Caller, upload Upload) bool {
	if caller.Kind == access.Employee {
		return stored.Source == model.SourceEmployee && stored.CreatedBy == caller.UserID
	}
	return stored.CreatedBy == caller.DeviceID || (stored.DeviceID != nil && *stored.DeviceID == *upload.DeviceID)
}

func (s *Service) createWithinLimit(ctx context.Context, caller access.Caller, upload Upload) (Receipt, error) {
	if caller.Kind != access.Employee {
		return s.createWithPhoto(ctx, caller, upload)
	}
	attempt, err := s.limiter.Take(ctx, employeeMarkLimit, caller.UserID.String())
	if err != nil {
		return Receipt{}, err
	}
	receipt, err := s.createWithPhoto(ctx, caller, upload)
	if err != nil {
		_ = s.limiter.Refund(ctx, attempt) // err is the failure to report.
	}
	return receipt, err
}

func (s *Service) createWithPhoto(ctx context.Context, caller access.Caller, upload Upload) (Receipt, error) {
	releaseSlot, err := s.slots.acquireSlot(ctx, caller.OrgID)
	if err != nil {
		return Receipt{}, err
	}
	defer releaseSlot()

	var receipt Receipt
	err = s.photos.SaveWithRecord(ctx, s.db, caller.OrgID, upload.Photo, func(tx *gorm.DB, photoRef string) (err error) {
		receipt, err = createMark(tx, caller, upload, photoRef, s.clock.Now())
		return err
	})
	if database.IsUniqueViolation(err, "marks_pkey") {
		return Receipt{}, errIDConflict
	}
	return receipt, err
}

func createMark(tx *gorm.DB, caller access.Caller, upload Upload, photoRef string, now time.Time) (Receipt, error) {
	station, err := findStation(tx, caller, upload)
	if err != nil {
		return Receipt{}, err
	}
	editor, err := OpenEditor(tx, caller.OrgID, *upload.EmployeeID, upload.At)
	if err != nil {
		return Receipt{}, err
	}
	if _, isStored := editor.storedByID[upload.ID]; isStored {
		return Receipt{}, errIDConflict
	}
	mark := buildMark(editor, caller, station, upload, now)
	mark.PhotoRef = &photoRef
	if mark.ReviewCause, err = verifyMark(editor, station, upload, mark); err != nil {
		return Receipt{}, err
	}
	if timesheet.IsDuplicate(editor.Marks, mark.At) {
		return Receipt{}, ErrAlreadyMarked
	}
	mark.Voided = mark.ReviewCause != nil
	mark.NeedsReview = mark.Voided || mark.LateSync || mark.UnverifiedTime || mark.ClockSkewSeconds != nil

	if err := editor.insertOrHold(mark); err != nil {
		return Receipt{}, err
	}
	events, err := editor.Save(now)
	detail := Detail{Mark: *mark, EmployeeName: editor.Employee.Name, EmployeeCode: editor.Employee.Code}
	if station != nil {
		detail.DeviceName = &station.Name
	}
	return Receipt{Detail: detail, Events: events}, err
}

// buildMark returns the unresolved mark with the flags that its times cause. station is nil for an
// employee's own phone.
func buildMark(editor *Editor, caller access.Caller, station *model.Device, upload Upload, now time.Time) *model.Mark {
	mark := &model.Mark{
		ID:           upload.ID,
		OrgID:        caller.OrgID,
		EmployeeID:   editor.Employee.ID,
		ReportedType: upload.Type,
		TypeFixed:    upload.TypeOverridden && editor.Org.OvernightEnabled,
		At:           upload.At,
		ReceivedAt:   now,
		FaceCount:    upload.FaceCount,
		Offline:      upload.Offline,
		LateSync:     now.Sub(upload.At) > maxSyncDelay,
	}
	if station != nil {
		mark.Source, mark.CreatedBy = model.SourceStation, caller.DeviceID
		mark.SiteID, mark.DeviceID = station.SiteID, &station.ID
	} else {
		mark.Source, mark.CreatedBy = model.SourceEmployee, caller.UserID
		mark.SiteID = editor.Employee.SiteID
		mark.UnverifiedTime = now.Sub(upload.At) > maxVerifiedDelay
	}
	if skew := upload.SentAt.Sub(now); skew.Abs() > clockTolerance {
		mark.ClockSkewSeconds = new(int64(skew.Round(time.Second).Seconds()))
	}
	return mark
}
