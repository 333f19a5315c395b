package employee

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/usertext"
)

// ErrCodeTaken refuses a code that another employee has, in any letter case.
var ErrCodeTaken = apperror.New(apperror.Conflict, "employee_code_taken", "Another employee has this code").
	WithField("code", "is already in use")

// Profile is what an administrator enters about an employee. An empty Email means none.
type Profile struct {
	Code   string
	Name   string
	Email  string
	SiteID uuid.UUID
}

// NewActive returns an unsaved active employee with a new id.
func NewActive(orgID uuid.UUID, profile Profile, key pin.Key, initialPIN string) model.Employee {
	employeeID := uuid.New()
	return model.Employee{
		ID:      employeeID,
		OrgID:   orgID,
		SiteID:  profile.SiteID,
		Code:    profile.Code,
		Name:    usertext.Normalize(profile.Name),
		Email:   normalizeEmail(profile.Email),
		PINHash: key.ComputeHash(employeeID, initialPIN),
		Status:  model.EmployeeActive,
	}
}

// LockCodes makes the transactions that assign the organisation's codes run one at a time, so that
// the codes an import has checked are still free when it inserts them. Call it before Lock.
func LockCodes(tx *gorm.DB, orgID uuid.UUID) error {
	err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "employee codes:"+orgID.String()).Error
	if err != nil {
		return fmt.Errorf("lock employee codes of organisation %s: %w", orgID, err)
	}
	return nil
}

// Insert validates and stores a new employee.
func Insert(tx *gorm.DB, created *model.Employee) error {
	if err := ValidateProfile(created); err != nil {
		return err
	}
	if err := LockCodes(tx, created.OrgID); err != nil {
		return err
	}
	return translateWriteError(tx.Create(created).Error)
}

func updateProfile(tx *gorm.DB, target *model.Employee, changes Changes) error {
	if changes.Code != nil {
		target.Code = *changes.Code
	}
	if changes.Name != nil {
		target.Name = usertext.Normalize(*changes.Name)
	}
	if changes.Email != nil {
		target.Email = normalizeEmail(*changes.Email)
	}
	if changes.SiteID != nil {
		target.SiteID = *changes.SiteID
	}
	if err := ValidateProfile(target); err != nil {
		return err
	}
	return translateWriteError(tx.Model(target).Select("code", "name", "email", "site_id").Updates(target).Error)
}

func normalizeEmail(email string) *string {
	normalized := strings.ToLower(strings.TrimSpace(email))
	if normalized == "" {
		return nil
	}
	return &normalized
}

// ValidateProfile returns an error that names the first invalid field of candidate.
func ValidateProfile(candidate *model.Employee) error {
	switch {
	case !IsValidCode(candidate.Code):
		return apperror.NewInvalidField("code", "must be 1–20 letters and digits")
	case utf8.RuneCountInString(candidate.Name) > maxNameLength:
		return apperror.NewInvalidField("name", NameRule).WithLimit(apperror.RuleMaxLength, maxNameLength)
	case !IsValidName(candidate.Name):
		return apperror.NewInvalidField("name", NameRule).WithRule(apperror.RuleReadableText)
	case candidate.Email != nil && !IsValidEmail(*candidate.Email):
		return apperror.NewInvalidField("email", "must be an e-mail address").WithRule(apperror.RuleEmail)
	default:
		return nil
	}
}

func translateWriteError(err error) error {
	switch {
	case err == nil:
		return nil
	case database.IsUniqueViolation(err, "employees_code_key"):
		return ErrCodeTaken
	case database.IsForeignKeyViolation(err, "employees_site_fkey"):
		return apperror.NewNotFound("site")
	default:
		return fmt.Errorf("write employee: %w", err)
	}
}
