package employee

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

// Find reads one employee of the organisation.
func Find(tx *gorm.DB, orgID, employeeID uuid.UUID) (model.Employee, error) {
	var found model.Employee
	err := tx.Where("org_id = ? AND id = ?", orgID, employeeID).Take(&found).Error
	return found, database.TranslateNotFound(err, "employee")
}

// Lock reads an employee and holds the row until tx ends.
func Lock(tx *gorm.DB, orgID, employeeID uuid.UUID) (model.Employee, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), orgID, employeeID)
}

// LockAll holds every employee of the organisation until tx ends, and makes the creation of another
// wait as long. Each mark therefore either commits before LockAll returns, or sees what tx commits.
func LockAll(tx *gorm.DB, orgID uuid.UUID) error {
	if err := LockCodes(tx, orgID); err != nil {
		return err
	}
	if err := tx.Exec("SELECT FROM employees WHERE org_id = ? ORDER BY id FOR NO KEY UPDATE", orgID).Error; err != nil {
		return fmt.Errorf("lock employees of organisation %s: %w", orgID, err)
	}
	return nil
}

// FindStateAt returns the status and PIN in force at the instant `at`. For an instant before the
// employee was created, it returns the first state.
func FindStateAt(tx *gorm.DB, current model.Employee, at time.Time) (model.EmployeeState, error) {
	state := model.EmployeeState{Status: current.Status, PINHash: current.PINHash}
	var pastStates []model.EmployeePastState
	err := tx.Where("employee_id = ? AND valid_until > ?", current.ID, at).
		Order("valid_until, id").Limit(1).Find(&pastStates).Error
	if err != nil {
		return state, fmt.Errorf("find state of employee %s at %s: %w", current.ID, at, err)
	}
	if len(pastStates) > 0 {
		return pastStates[0].EmployeeState, nil
	}
	return state, nil
}

// UpdateState sets the status and PIN of an employee that tx has locked, and keeps the previous
// pair for offline marks made before now.
func UpdateState(tx *gorm.DB, orgID, employeeID uuid.UUID, state model.EmployeeState, now time.Time) error {
	return UpdateStates(tx, orgID, map[uuid.UUID]model.EmployeeState{employeeID: state}, now)
}

// UpdateStates is UpdateState for many employees, in one statement.
func UpdateStates(tx *gorm.DB, orgID uuid.UUID, states map[uuid.UUID]model.EmployeeState, now time.Time) error {
	statesJSON, err := json.Marshal(states)
	if err != nil {
		return fmt.Errorf("encode employee states: %w", err)
	}
	err = tx.Exec(`
		WITH next AS (
			SELECT key::uuid AS id, value->>'Status' AS status, value->>'PINHash' AS pin_hash
			FROM json_each(?::json)
		), archived AS (
			INSERT INTO employee_past_states (org_id, employee_id, status, pin_hash, valid_until)
			SELECT org_id, id, e.status, e.pin_hash, ? FROM employees e JOIN next USING (id)
			WHERE org_id = ?
		)
		UPDATE employees e SET status = next.status, pin_hash = next.pin_hash
		FROM next WHERE e.org_id = ? AND e.id = next.id`,
		string(statesJSON), now, orgID, orgID).Error
	if err != nil {
		return fmt.Errorf("update state of %d employees: %w", len(states), err)
	}
	return nil
}
