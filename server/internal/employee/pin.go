package employee

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
)

// Refusals of an action that an employee takes.
var (
	ErrNotAllowed = apperror.New(apperror.Forbidden, "employee_not_allowed", "Not allowed – contact your administrator")
	ErrInvalidPIN = apperror.New(apperror.Forbidden, "invalid_pin", "Wrong code or PIN")
)

// ReplacePIN stores newPINHash for an active employee whose current PIN gives pinProof.
func ReplacePIN(tx *gorm.DB, orgID, employeeID uuid.UUID, pinProof, newPINHash string, now time.Time) error {
	current, err := Lock(tx, orgID, employeeID)
	if err != nil {
		return err
	}
	if !pin.VerifyProof(pinProof, current.PINHash) {
		return ErrInvalidPIN
	}
	if current.Status != model.EmployeeActive {
		return ErrNotAllowed
	}
	return UpdateState(tx, orgID, employeeID, model.EmployeeState{Status: current.Status, PINHash: newPINHash}, now)
}
