package markrequest

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

// ResolvePendingDates gives each pending request its work date under the organisation's new settings.
// Call it after mark.ResolveRecentMarks, in the same transaction.
func ResolvePendingDates(tx *gorm.DB, orgID uuid.UUID) error {
	var requests []model.MarkRequest
	if err := tx.Order("employee_id").Find(&requests, "org_id = ? AND status = ?", orgID, model.ApprovalPending).Error; err != nil {
		return fmt.Errorf("list pending mark requests: %w", err)
	}
	for _, request := range requests {
		workDate, err := resolveWorkDate(tx, request)
		if err != nil {
			return err
		}
		if err := tx.Model(&request).Update("work_date", workDate).Error; err != nil {
			return fmt.Errorf("update work date of mark request %s: %w", request.ID, err)
		}
	}
	return nil
}

// resolveWorkDate locks the employee and returns the work date that the requested mark would get.
func resolveWorkDate(tx *gorm.DB, request model.MarkRequest) (time.Time, error) {
	editor, err := mark.OpenEditor(tx, request.OrgID, request.EmployeeID, request.At)
	if err != nil {
		return time.Time{}, err
	}
	requested := &model.Mark{Source: model.SourceAdmin, ReportedType: request.Type, TypeFixed: true, At: request.At}
	editor.Insert(requested)
	return requested.WorkDate, nil
}
