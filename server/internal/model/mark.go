package model

import (
	"time"

	"github.com/google/uuid"
)

// MarkType is the direction of a mark.
type MarkType string

// The types of a mark.
const (
	MarkIn  MarkType = "in"
	MarkOut MarkType = "out"
)

// MarkSource is the kind of caller that created a mark.
type MarkSource string

// The sources of a mark.
const (
	SourceStation  MarkSource = "station"
	SourceEmployee MarkSource = "employee"
	SourceAdmin    MarkSource = "admin"
)

// MarkFlag names an irregularity of one mark.
type MarkFlag string

// The flags of a mark.
const (
	FlagLateSync       MarkFlag = "late_sync"
	FlagClockSkew      MarkFlag = "clock_skew"
	FlagUnverifiedTime MarkFlag = "unverified_time"
	FlagTypeChanged    MarkFlag = "type_changed"
	FlagPendingReview  MarkFlag = "pending_review"
)

// ReviewCause is the rule that a mark broke, for which it was stored voided.
type ReviewCause string

// The causes of a pending review.
const (
	CauseEmployeeNotActive    ReviewCause = "employee_not_active"
	CauseInvalidPIN           ReviewCause = "invalid_pin"
	CauseStationDisabled      ReviewCause = "station_disabled"
	CauseStationRevoked       ReviewCause = "station_revoked"
	CauseEmployeeModeDisabled ReviewCause = "employee_mode_disabled"
	CauseFutureTime           ReviewCause = "future_time"
	CauseDayCorrected         ReviewCause = "day_corrected"
	CausePeriodLocked         ReviewCause = "period_locked"
)

// Mark is one clock-in or clock-out. A mark is never deleted and its At never changes. Its JSON
// names are its column names, because PostgreSQL receives its rows as JSON.
type Mark struct {
	ID         uuid.UUID `json:"id"`
	OrgID      uuid.UUID `json:"org_id"`
	EmployeeID uuid.UUID `json:"employee_id"`
	SiteID     uuid.UUID `json:"site_id"`
	Type       MarkType  `json:"type"`
	// ReportedType is the type that the phone showed or the administrator chose.
	ReportedType MarkType `json:"reported_type"`
	// TypeFixed makes resolving keep ReportedType.
	TypeFixed  bool      `json:"type_fixed"`
	At         time.Time `json:"at"`
	ReceivedAt time.Time `json:"received_at"`
	// WorkDate is a calendar date, held as midnight UTC.
	WorkDate       time.Time  `json:"work_date"`
	ShiftStartedAt time.Time  `json:"shift_started_at"`
	Source         MarkSource `json:"source"`
	DeviceID       *uuid.UUID `json:"device_id"`
	PhotoRef       *string    `json:"photo_ref"`
	FaceCount      int        `json:"face_count"`
	Offline        bool       `json:"offline"`
	Voided         bool       `json:"voided"`
	// CreatedBy is a device id for a station's mark, otherwise a user id.
	CreatedBy uuid.UUID `json:"created_by"`
	// Reason, CorrectedBy and CorrectedAt describe the latest correction that added or voided the mark.
	Reason      *string    `json:"reason"`
	CorrectedBy *uuid.UUID `json:"corrected_by"`
	CorrectedAt *time.Time `json:"corrected_at"`

	LateSync       bool `json:"late_sync"`
	UnverifiedTime bool `json:"unverified_time"`
	TypeChanged    bool `json:"type_changed"`
	// ClockSkewSeconds is the phone's clock minus the server's; nil within the tolerance.
	ClockSkewSeconds *int64       `json:"clock_skew_seconds"`
	ReviewCause      *ReviewCause `json:"review_cause"`
	// NeedsReview is true from the arrival of a flagged mark until it is accepted or voided.
	NeedsReview bool `json:"needs_review"`
}

// IsPendingReview reports whether the mark is voided only until an administrator accepts it.
func (m *Mark) IsPendingReview() bool {
	return m.ReviewCause != nil && m.NeedsReview
}

// Flags returns the mark's flags. The result is never nil.
func (m *Mark) Flags() []MarkFlag {
	flags := []MarkFlag{}
	if m.LateSync {
		flags = append(flags, FlagLateSync)
	}
	if m.ClockSkewSeconds != nil {
		flags = append(flags, FlagClockSkew)
	}
	if m.UnverifiedTime {
		flags = append(flags, FlagUnverifiedTime)
	}
	if m.TypeChanged {
		flags = append(flags, FlagTypeChanged)
	}
	if m.IsPendingReview() {
		flags = append(flags, FlagPendingReview)
	}
	return flags
}

// LastMark holds the columns of the employees table that copy the latest non-voided mark.
// All fields are nil for an employee without one.
type LastMark struct {
	LastMarkID         *uuid.UUID
	LastMarkAt         *time.Time
	LastMarkType       *MarkType
	LastWorkDate       *time.Time
	LastShiftStartedAt *time.Time
}

// NewLastMark copies the fields of mark, which may be nil.
func NewLastMark(mark *Mark) LastMark {
	if mark == nil {
		return LastMark{}
	}
	return LastMark{
		LastMarkID:         &mark.ID,
		LastMarkAt:         &mark.At,
		LastMarkType:       &mark.Type,
		LastWorkDate:       &mark.WorkDate,
		LastShiftStartedAt: &mark.ShiftStartedAt,
	}
}

// ToMark returns a mark with the copied fields set, or nil.
func (l LastMark) ToMark() *Mark {
	if l.LastMarkID == nil {
		return nil
	}
	return &Mark{
		ID:             *l.LastMarkID,
		At:             *l.LastMarkAt,
		Type:           *l.LastMarkType,
		WorkDate:       *l.LastWorkDate,
		ShiftStartedAt: *l.LastShiftStartedAt,
	}
}

// LiveStatus is an employee's state in the current workday.
type LiveStatus string

// The statuses shown on Live.
const (
	LiveIn     LiveStatus = "in"
	LiveOut    LiveStatus = "out"
	LiveAbsent LiveStatus = "absent"
)

// CorrectionAction is what a correction did.
type CorrectionAction string

// The actions of a correction.
const (
	CorrectionAdd        CorrectionAction = "add"
	CorrectionVoid       CorrectionAction = "void"
	CorrectionChangeTime CorrectionAction = "change_time"
	CorrectionAccept     CorrectionAction = "accept"
)

// Correction is the audit record of an administrator's change to an employee's marks.
type Correction struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	EmployeeID uuid.UUID
	Action     CorrectionAction
	MarkID     uuid.UUID
	// ReplacedMarkID is the mark that CorrectionChangeTime voided.
	ReplacedMarkID *uuid.UUID
	// Reason is nil only for CorrectionAccept.
	Reason    *string
	CreatedBy uuid.UUID
	CreatedAt time.Time
}
