package enrollment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/usertext"
)

var (
	errAlreadyEnrolled = apperror.New(apperror.Conflict, "already_enrolled", "The account is already linked to an employee")
	errPending         = apperror.New(apperror.Conflict, "enrollment_pending", "An enrollment of this account awaits approval")

	submissionRule = ratelimit.Rule{Name: "enrollments of this account", Limit: 20, Window: time.Hour}
)

// Submission is what a person enters to enroll.
type Submission struct {
	Name   string
	Code   string
	SiteID uuid.UUID
	PIN    string
	Photo  []byte
}

// Submit stores a pending enrollment. A matched employee is not changed before approval.
func (s *Service) Submit(ctx context.Context, caller access.Caller, submission Submission) (model.Enrollment, error) {
	created, err := buildEnrollment(s.db.WithContext(ctx), caller, submission)
	if err != nil {
		return created, err
	}
	key, err := pin.DeriveKey(s.pinSecret, caller.OrgID)
	if err != nil {
		return created, err
	}
	if _, err := s.limiter.Take(ctx, submissionRule, caller.UserID.String()); err != nil {
		return created, err
	}
	err = s.photos.SaveWithRecord(ctx, s.db, caller.OrgID, submission.Photo, func(tx *gorm.DB, photoRef string) error {
		created.PhotoRef = photoRef
		return s.insertEnrollment(tx, &created, key, submission.PIN)
	})
	if err != nil {
		return created, err
	}
	s.publishChange(created)
	return created, nil
}

// buildEnrollment validates submission and returns an enrollment without an employee or a photo.
func buildEnrollment(db *gorm.DB, caller access.Caller, submission Submission) (model.Enrollment, error) {
	built := model.Enrollment{
		OrgID: caller.OrgID, UserID: caller.UserID, Approval: model.Approval{Status: model.ApprovalPending},
		Name: usertext.Normalize(submission.Name), Code: submission.Code, SiteID: submission.SiteID,
	}
	if err := employee.ValidateProfile(&model.Employee{Name: built.Name, Code: built.Code}); err != nil {
		return built, err
	}
	if err := db.Take(&model.Site{}, "org_id = ? AND id = ?", caller.OrgID, built.SiteID).Error; err != nil {
		return built, database.TranslateNotFound(err, "site")
	}
	var err error
	built.ID, err = uuid.NewV7()
	return built, err
}

func (s *Service) insertEnrollment(tx *gorm.DB, created *model.Enrollment, key pin.Key, enteredPIN string) error {
	// Decisions take the same lock, so the account and the directory stay as they are read here.
	if err := employee.LockCodes(tx, created.OrgID); err != nil {
		return err
	}
	user, err := findUnenrolledUser(tx, created.UserID)
	if err != nil {
		return err
	}
	match, matchField, err := findMatch(tx, user, created.Code)
	if err != nil {
		return err
	}
	if match != nil {
		created.EmployeeID, created.MatchField = match.ID, &matchField
		created.PINHash = key.ComputeHash(match.ID, enteredPIN)
	} else {
		pending, err := s.savePendingEmployee(tx, *created, user.Email, key, enteredPIN)
		if err != nil {
			return err
		}
		created.EmployeeID, created.PINHash = pending.ID, pending.PINHash
	}
	if err := tx.Create(created).Error; err != nil {
		return fmt.Errorf("insert enrollment: %w", err)
	}
	return nil
}

func findUnenrolledUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
		return user, fmt.Errorf("find user %s: %w", userID, err)
	}
	if user.EmployeeID != nil {
		return user, errAlreadyEnrolled
	}
	pending, err := findOptional[model.Enrollment](tx.Where("user_id = ? AND status = ?", userID, model.ApprovalPending))
	if pending != nil {
		return user, errPending
	}
	return user, err
}

// findMatch returns the approved employee without an account who has the user's e-mail address, or
// else the code. Among employees who share the address, the code decides.
func findMatch(tx *gorm.DB, user model.User, code string) (*model.Employee, model.MatchField, error) {
	match, err := findOptional[model.Employee](tx.
		Where("org_id = ? AND status IN ('active', 'inactive')", user.OrgID).
		Where("NOT EXISTS (SELECT FROM users WHERE employee_id = employees.id AND removed_at IS NULL)").
		Where("email = ? OR "+hasCodeSQL, user.Email, code).
		Order(clause.OrderBy{Expression: gorm.Expr("email IS NOT DISTINCT FROM ? DESC, "+hasCodeSQL+" DESC, status, id", user.Email, code)}))
	if match != nil && match.Email != nil && *match.Email == user.Email {
		return match, model.MatchByEmail, err
	}
	return match, model.MatchByCode, err
}

const hasCodeSQL = `lower(code COLLATE "C") = lower(? COLLATE "C")`

// savePendingEmployee reuses a rejected employee with the code or the e-mail address, so that a
// rejected attempt neither blocks its code nor leaves a second row behind. The code alone does not
// give a person the marks of another.
func (s *Service) savePendingEmployee(tx *gorm.DB, source model.Enrollment, email string, key pin.Key, enteredPIN string) (model.Employee, error) {
	profile := employee.Profile{Code: source.Code, Name: source.Name, Email: email, SiteID: source.SiteID}
	pending := employee.NewActive(source.OrgID, profile, key, enteredPIN)
	pending.Status, pending.PhotoRef = model.EmployeePending, &source.PhotoRef

	rejected, err := findOptional[model.Employee](tx.
		Where("org_id = ? AND status = ?", source.OrgID, model.EmployeeRejected).
		Where("email = ? OR ("+hasCodeSQL+" AND NOT EXISTS (SELECT FROM marks WHERE employee_id = employees.id))", email, source.Code).
		Order(clause.OrderBy{Expression: gorm.Expr(hasCodeSQL+" DESC, id", source.Code)}))
	if err != nil {
		return pending, err
	}
	if rejected == nil {
		return pending, employee.Insert(tx, &pending)
	}
	pending.ID, pending.PINHash = rejected.ID, key.ComputeHash(rejected.ID, enteredPIN)
	err = tx.Select("code", "name", "email", "site_id", "photo_ref").Updates(&pending).Error
	if database.IsUniqueViolation(err, "employees_code_key") {
		return pending, employee.ErrCodeTaken
	}
	if err != nil {
		return pending, fmt.Errorf("update rejected employee %s: %w", pending.ID, err)
	}
	state := model.EmployeeState{Status: pending.Status, PINHash: pending.PINHash}
	return pending, employee.UpdateState(tx, source.OrgID, pending.ID, state, s.clock.Now())
}
