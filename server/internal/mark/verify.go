package mark

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/device"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/timesheet"
)

const (
	clockTolerance   = 2 * time.Minute
	maxVerifiedDelay = 15 * time.Minute
	maxSyncDelay     = 72 * time.Hour
)

var (
	errEmployeeModeDisabled = apperror.New(apperror.Forbidden, "employee_mode_disabled", "Clocking from your own phone is switched off")
	errClockSkewExceeded    = apperror.New(apperror.Forbidden, "clock_skew_exceeded", "Your phone's clock is wrong")

	// refusalByCause holds the answer to an online mark. An offline mark waits for review instead.
	refusalByCause = map[model.ReviewCause]error{
		model.CauseStationRevoked:       device.ErrStationDisabled,
		model.CauseStationDisabled:      device.ErrStationDisabled,
		model.CauseEmployeeNotActive:    employee.ErrNotAllowed,
		model.CauseInvalidPIN:           employee.ErrInvalidPIN,
		model.CauseEmployeeModeDisabled: errEmployeeModeDisabled,
		model.CauseFutureTime:           errClockSkewExceeded,
	}
)

// validateUpload returns upload with EmployeeID set and, for a station, PINProof and DeviceID.
func validateUpload(caller access.Caller, upload Upload) (Upload, error) {
	var err error
	if upload.At, err = NormalizeTime("at", upload.At); err != nil {
		return upload, err
	}
	if upload.SentAt, err = NormalizeTime("sentAt", upload.SentAt); err != nil {
		return upload, err
	}
	switch {
	case upload.ID == uuid.Nil:
		return upload, apperror.NewInvalidField("id", "must not be the nil UUID")
	case upload.FaceCount != 1:
		return upload, apperror.NewInvalidField("faceCount", "must be 1")
	case caller.Kind == access.Employee && caller.EmployeeID == nil:
		return upload, employee.ErrNotAllowed
	case caller.Kind == access.Employee:
		upload.EmployeeID = caller.EmployeeID
	case upload.EmployeeID == nil:
		return upload, apperror.NewInvalidField("employeeId", "is required from a station")
	case upload.PINProof == nil:
		return upload, apperror.NewInvalidField("pinProof", "is required from a station")
	case upload.DeviceID == nil:
		upload.DeviceID = &caller.DeviceID
	}
	return upload, nil
}

// findStation returns the station that took the mark, or nil for an employee's own phone. A station
// may name another one only if that is revoked or an earlier pairing of the same phone.
func findStation(tx *gorm.DB, caller access.Caller, upload Upload) (*model.Device, error) {
	if caller.Kind != access.Station {
		return nil, nil
	}
	if *upload.DeviceID == caller.DeviceID {
		// Authentication has read this station, and admits only an active one.
		return &model.Device{
			ID: caller.DeviceID, OrgID: caller.OrgID, SiteID: caller.DeviceSiteID, Name: caller.DeviceName, Status: model.DeviceActive,
		}, nil
	}
	station, err := device.Find(tx, caller.OrgID, *upload.DeviceID)
	if err != nil || station.Status == model.DeviceRevoked {
		return &station, err
	}
	sender, err := device.Find(tx, caller.OrgID, caller.DeviceID)
	if err == nil && sender.DeviceUID != station.DeviceUID {
		return nil, apperror.NewInvalidField("deviceId", "must be this phone's station or a revoked one")
	}
	return &station, err
}

// verifyMark returns the cause for which mark must wait for review, or nil. An online mark that
// breaks a rule is refused instead, unless the cause is a correction of its day.
func verifyMark(editor *Editor, station *model.Device, upload Upload, mark *model.Mark) (*model.ReviewCause, error) {
	state, err := findState(editor, station, upload)
	if err != nil {
		return nil, err
	}
	cause := findBrokenRule(editor.Org, state, upload)
	switch {
	case cause != nil && upload.Offline:
		return cause, nil
	case cause != nil:
		return nil, refusalByCause[*cause]
	case !upload.Offline && station == nil && mark.ClockSkewSeconds != nil:
		return nil, errClockSkewExceeded
	case isDayCorrectedSince(editor, mark):
		return new(model.CauseDayCorrected), nil
	default:
		return nil, nil
	}
}

// senderState is what a mark is checked against.
type senderState struct {
	model.EmployeeState
	// stationStatus is nil for an employee's own phone.
	stationStatus *model.DeviceStatus
}

// findState returns the state at the time of an offline mark. An online mark is being made now,
// whatever the phone's clock says, so it gets the current state.
func findState(editor *Editor, station *model.Device, upload Upload) (senderState, error) {
	state := senderState{EmployeeState: model.EmployeeState{Status: editor.Employee.Status, PINHash: editor.Employee.PINHash}}
	if station != nil {
		state.stationStatus = new(station.Status)
	}
	if !upload.Offline {
		return state, nil
	}
	var err error
	if state.EmployeeState, err = employee.FindStateAt(editor.tx, editor.Employee, upload.At); err != nil {
		return state, err
	}
	if station != nil && station.Status != model.DeviceRevoked {
		*state.stationStatus, err = device.FindStatusAt(editor.tx, *station, upload.At)
	}
	return state, err
}

func findBrokenRule(org model.Organisation, state senderState, upload Upload) *model.ReviewCause {
	isFromStation := state.stationStatus != nil
	switch {
	case isFromStation && *state.stationStatus == model.DeviceRevoked:
		return new(model.CauseStationRevoked)
	case isFromStation && *state.stationStatus == model.DeviceDisabled:
		return new(model.CauseStationDisabled)
	case state.Status != model.EmployeeActive:
		return new(model.CauseEmployeeNotActive)
	case isFromStation && !pin.VerifyProof(*upload.PINProof, state.PINHash):
		return new(model.CauseInvalidPIN)
	case !isFromStation && !org.EmployeeModeAllowed:
		return new(model.CauseEmployeeModeDisabled)
	case upload.At.Sub(upload.SentAt) > clockTolerance:
		return new(model.CauseFutureTime)
	default:
		return nil
	}
}

// isDayCorrectedSince reports whether an administrator corrected the work date of mark after the
// mark was made, and so without knowing of it.
func isDayCorrectedSince(editor *Editor, mark *model.Mark) bool {
	previous := timesheet.FindLastMark(editor.Marks[:timesheet.FindInsertIndex(editor.Marks, mark.At)])
	workDate := editor.Rules.ResolveMark(previous, mark).WorkDate
	return slices.ContainsFunc(editor.Marks, func(other *model.Mark) bool {
		return other.WorkDate.Equal(workDate) && other.CorrectedAt != nil && other.CorrectedAt.After(mark.At)
	})
}
