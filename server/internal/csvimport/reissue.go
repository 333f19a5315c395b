package csvimport

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
)

type pinHolder struct {
	EmployeeID uuid.UUID
	Row
}

// ReissuePINs gives a new temporary PIN to each active employee of the batch who still has the
// batch's PIN, and returns their rows in file order.
func (s *Service) ReissuePINs(ctx context.Context, orgID, batchID uuid.UUID) ([]CheckedRow, error) {
	key, err := pin.DeriveKey(s.pinSecret, orgID)
	if err != nil {
		return nil, err
	}
	var rows []CheckedRow
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		holders, err := lockPINHolders(tx, orgID, batchID)
		if err != nil || len(holders) == 0 {
			return err
		}
		states := make(map[uuid.UUID]model.EmployeeState, len(holders))
		employeeIDs := make([]uuid.UUID, len(holders))
		for index, holder := range holders {
			row := CheckedRow{Row: holder.Row, TemporaryPIN: pin.GenerateTemporary()}
			rows = append(rows, row)
			employeeIDs[index] = holder.EmployeeID
			states[holder.EmployeeID] = model.EmployeeState{
				Status:  model.EmployeeActive,
				PINHash: key.ComputeHash(holder.EmployeeID, row.TemporaryPIN),
			}
		}
		if err := employee.UpdateStates(tx, orgID, states, s.clock.Now()); err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE imported_employees i SET pin_hash = e.pin_hash FROM employees e
			WHERE i.batch_id = ? AND e.id = i.employee_id AND e.id IN ?`, batchID, employeeIDs).Error
	})
	if err != nil {
		return nil, fmt.Errorf("reissue PINs of import batch %s: %w", batchID, err)
	}
	employee.PublishDirectoryChange(s.hub, orgID)
	return rows, nil
}

func lockPINHolders(tx *gorm.DB, orgID, batchID uuid.UUID) ([]pinHolder, error) {
	// The lock waits for a commit of this batch that is still running, and for another reissue.
	if err := employee.LockCodes(tx, orgID); err != nil {
		return nil, err
	}
	err := tx.Select("id").Where("org_id = ? AND id = ?", orgID, batchID).Take(&model.ImportBatch{}).Error
	if err != nil {
		return nil, database.TranslateNotFound(err, "import batch")
	}
	// Employees are locked by id, as a period lock and a change of time zone lock them.
	var holders []pinHolder
	err = tx.Raw(`
		SELECT e.id AS employee_id, i.row_number AS number, e.code, e.name,
			coalesce(e.email, '') AS email, s.name AS site
		FROM imported_employees i
		JOIN employees e ON e.id = i.employee_id
		JOIN sites s ON s.id = e.site_id
		WHERE i.batch_id = ? AND e.status = ? AND e.pin_hash = i.pin_hash
		ORDER BY e.id
		FOR NO KEY UPDATE OF e`, batchID, model.EmployeeActive).Find(&holders).Error
	slices.SortFunc(holders, func(a, b pinHolder) int { return cmp.Compare(a.Number, b.Number) })
	return holders, err
}
