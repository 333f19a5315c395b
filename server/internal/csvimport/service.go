package csvimport

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/pin"
	"daymark/server/internal/realtime"
)

// insertBatchSize keeps a statement well below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 500

// Service previews and commits imports.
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

// Preview returns the outcome that Commit would give each row of the file.
func (s *Service) Preview(ctx context.Context, orgID uuid.UUID, content []byte) ([]CheckedRow, error) {
	rows, err := Parse(content)
	if err != nil {
		return nil, err
	}
	return checkAgainstDirectory(s.db.WithContext(ctx), orgID, rows)
}

// Commit creates the file's valid rows and the batch record in one transaction.
func (s *Service) Commit(ctx context.Context, orgID, batchID uuid.UUID, content []byte) ([]CheckedRow, error) {
	rows, err := Parse(content)
	if err != nil {
		return nil, err
	}
	key, err := pin.DeriveKey(s.pinSecret, orgID)
	if err != nil {
		return nil, err
	}
	var checkedRows []CheckedRow
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := employee.LockCodes(tx, orgID); err != nil {
			return err
		}
		if checkedRows, err = checkAgainstDirectory(tx, orgID, rows); err != nil {
			return err
		}
		if err := insertBatch(tx, orgID, batchID, checkedRows); err != nil {
			return err
		}
		return insertEmployees(tx, orgID, batchID, key, checkedRows)
	})
	if err != nil {
		return nil, fmt.Errorf("commit import batch %s: %w", batchID, err)
	}
	employee.PublishDirectoryChange(s.hub, orgID)
	return checkedRows, nil
}

// ListBatches returns one page of the organisation's imports, newest first.
func (s *Service) ListBatches(ctx context.Context, orgID uuid.UUID, page database.PageRequest) (database.Page[model.ImportBatch], error) {
	return database.FindPage(s.db.WithContext(ctx).Where("org_id = ?", orgID), page, database.Keyset[model.ImportBatch]{
		Columns:    []string{"created_at", "id"},
		Descending: true,
		GetValues: func(batch model.ImportBatch) []string {
			return []string{batch.CreatedAt.Format(time.RFC3339Nano), batch.ID.String()}
		},
	})
}

func checkAgainstDirectory(tx *gorm.DB, orgID uuid.UUID, rows []Row) ([]CheckedRow, error) {
	sites, err := org.FindSites(tx, orgID)
	if err != nil {
		return nil, err
	}
	var existingCodes []string
	if err := tx.Model(&model.Employee{}).Where("org_id = ?", orgID).Pluck("code", &existingCodes).Error; err != nil {
		return nil, fmt.Errorf("list employee codes: %w", err)
	}
	return CheckRows(rows, sites, existingCodes), nil
}

func insertBatch(tx *gorm.DB, orgID, batchID uuid.UUID, rows []CheckedRow) error {
	rowErrors := []model.ImportBatchError{}
	for _, row := range rows {
		if row.Error != nil {
			rowErrors = append(rowErrors, model.ImportBatchError{Row: row.Number, Message: row.Error.Message})
		}
	}
	err := tx.Create(&model.ImportBatch{
		ID:       batchID,
		OrgID:    orgID,
		Rows:     len(rows),
		Accepted: len(rows) - len(rowErrors),
		Rejected: len(rowErrors),
		Errors:   rowErrors,
	}).Error
	if database.IsUniqueViolation(err, "import_batches_pkey") {
		return ErrAlreadyCommitted
	}
	return err
}

// insertEmployees creates the valid rows and sets their TemporaryPIN.
func insertEmployees(tx *gorm.DB, orgID, batchID uuid.UUID, key pin.Key, rows []CheckedRow) error {
	var employees []model.Employee
	var links []model.ImportedEmployee
	for index := range rows {
		row := &rows[index]
		if row.Error != nil {
			continue
		}
		row.TemporaryPIN = pin.GenerateTemporary()
		profile := employee.Profile{Code: row.Code, Name: row.Name, Email: row.Email, SiteID: row.SiteID}
		created := employee.NewActive(orgID, profile, key, row.TemporaryPIN)
		employees = append(employees, created)
		links = append(links, model.ImportedEmployee{
			OrgID: orgID, BatchID: batchID, EmployeeID: created.ID, RowNumber: row.Number, PINHash: created.PINHash,
		})
	}
	if err := tx.CreateInBatches(employees, insertBatchSize).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(links, insertBatchSize).Error
}
