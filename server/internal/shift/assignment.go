package shift

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
)

var assignmentKeyset = database.Keyset[model.ShiftAssignment]{
	Columns: []string{"employee_id", "from_date"},
	GetValues: func(assignment model.ShiftAssignment) []string {
		return []string{assignment.EmployeeID.String(), assignment.FromDate.Format(time.DateOnly)}
	},
}

// Assign replaces what the employees have from fromDate on with a shift, or with none when shiftID is nil.
func (s *Service) Assign(ctx context.Context, orgID uuid.UUID, shiftID *uuid.UUID, employeeIDs []uuid.UUID, fromDate time.Time) error {
	idArray := formatUUIDArray(employeeIDs)
	return s.change(ctx, orgID, func(tx *gorm.DB, _ time.Time) error {
		if err := requireEmployees(tx, orgID, idArray); err != nil {
			return err
		}
		if err := endAssignments(tx, orgID, gorm.Expr("employee_id = ANY(?::uuid[])", idArray), fromDate); err != nil {
			return err
		}
		if shiftID == nil {
			return nil
		}
		if _, err := findShift(tx, orgID, *shiftID); err != nil {
			return err
		}
		err := tx.Exec(`
			INSERT INTO shift_assignments (org_id, employee_id, shift_id, from_date)
			SELECT org_id, id, ?, ? FROM employees WHERE org_id = ? AND id = ANY(?::uuid[])`,
			*shiftID, fromDate, orgID, idArray).Error
		if err != nil {
			return fmt.Errorf("assign shift %s to %d employees: %w", shiftID, len(employeeIDs), err)
		}
		return nil
	})
}

// ListAssignments returns a page of the assignments that apply today or later. employeeID may be nil.
func (s *Service) ListAssignments(
	ctx context.Context, orgID uuid.UUID, employeeID *uuid.UUID, page database.PageRequest,
) (database.Page[model.ShiftAssignment], error) {
	db := s.db.WithContext(ctx)
	today, err := s.findToday(db, orgID)
	if err != nil {
		return database.Page[model.ShiftAssignment]{}, err
	}
	query := db.Where("org_id = ? AND (to_date IS NULL OR to_date >= ?)", orgID, today)
	if employeeID != nil {
		if _, err := employee.Find(db, orgID, *employeeID); err != nil {
			return database.Page[model.ShiftAssignment]{}, err
		}
		query = query.Where("employee_id = ?", *employeeID)
	}
	return database.FindPage(query, page, assignmentKeyset)
}

// endAssignments makes the assignments that match condition cover no date from fromDate on.
func endAssignments(tx *gorm.DB, orgID uuid.UUID, condition clause.Expr, fromDate time.Time) error {
	err := tx.Exec("DELETE FROM shift_assignments WHERE org_id = ? AND ? AND from_date >= ?", orgID, condition, fromDate).Error
	if err != nil {
		return fmt.Errorf("delete assignments from %s: %w", fromDate.Format(time.DateOnly), err)
	}
	err = tx.Exec("UPDATE shift_assignments SET to_date = ? WHERE org_id = ? AND ? AND (to_date IS NULL OR to_date >= ?)",
		fromDate.AddDate(0, 0, -1), orgID, condition, fromDate).Error
	if err != nil {
		return fmt.Errorf("end assignments before %s: %w", fromDate.Format(time.DateOnly), err)
	}
	return nil
}

func requireEmployees(tx *gorm.DB, orgID uuid.UUID, idArray string) error {
	var unknownCount int64
	err := tx.Table("unnest(?::uuid[]) AS requested (id)", idArray).
		Where("NOT EXISTS (SELECT FROM employees WHERE org_id = ? AND id = requested.id)", orgID).Count(&unknownCount).Error
	if err != nil {
		return fmt.Errorf("count unknown employees: %w", err)
	}
	if unknownCount > 0 {
		return apperror.NewNotFound("employee")
	}
	return nil
}

// formatUUIDArray returns ids as one PostgreSQL array, where GORM would bind a parameter for each.
func formatUUIDArray(ids []uuid.UUID) string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}
