package auth

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
)

// Errors of account management.
var (
	ErrEmailTaken = apperror.New(apperror.Conflict, "email_taken", "This e-mail address already has an account").
			WithField("email", "already has an account")
	ErrLastAdmin = apperror.New(apperror.Conflict, "last_admin", "An organisation needs at least one administrator")
)

var userKeyset = database.Keyset[model.User]{
	Columns:   []string{"email", "id"},
	GetValues: func(user model.User) []string { return []string{user.Email, user.ID.String()} },
}

// Profile is what a user may know about themselves and their organisation.
type Profile struct {
	User  model.User
	Org   model.Organisation
	Sites []model.Site
	// Employee is nil unless the account is linked to an employee.
	Employee *model.Employee
}

// GetProfile returns the caller's profile.
func (s *Service) GetProfile(ctx context.Context, caller access.Caller) (Profile, error) {
	db := s.db.WithContext(ctx)
	var profile Profile
	var err error
	if profile.User, err = findUser(db, caller.OrgID, caller.UserID); err != nil {
		return Profile{}, err
	}
	if profile.Org, err = org.Find(db, caller.OrgID); err != nil {
		return Profile{}, err
	}
	if profile.Sites, err = org.FindSites(db, caller.OrgID); err != nil {
		return Profile{}, err
	}
	if profile.User.EmployeeID != nil {
		err = db.Take(&profile.Employee, "org_id = ? AND id = ?", caller.OrgID, *profile.User.EmployeeID).Error
	}
	return profile, err
}

// ListAdmins returns a page of the organisation's administrators by e-mail address.
func (s *Service) ListAdmins(ctx context.Context, orgID uuid.UUID, page database.PageRequest) (database.Page[model.User], error) {
	return database.FindPage(selectAdmins(s.db.WithContext(ctx), orgID), page, userKeyset)
}

// CreateAdmin adds an administrator.
func (s *Service) CreateAdmin(ctx context.Context, orgID uuid.UUID, credentials Credentials) (model.User, error) {
	passwordHash, err := s.hashPassword(ctx, "password", credentials.Password)
	if err != nil {
		return model.User{}, err
	}
	return insertUser(s.db.WithContext(ctx), orgID, model.RoleAdmin, credentials.Email, passwordHash)
}

// RemoveAdmin removes an administrator, unless they are the only one, and ends their sessions.
func (s *Service) RemoveAdmin(ctx context.Context, orgID, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Locking every administrator keeps two of them from removing each other at once.
		var adminIDs []uuid.UUID
		err := selectAdmins(tx, orgID).Model(&model.User{}).
			Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Order("id").Pluck("id", &adminIDs).Error
		if err != nil {
			return err
		}
		if !slices.Contains(adminIDs, userID) {
			return apperror.NewNotFound("administrator")
		}
		if len(adminIDs) == 1 {
			return ErrLastAdmin
		}
		if err := tx.Model(&model.User{ID: userID}).Update("removed_at", s.clock.Now()).Error; err != nil {
			return err
		}
		return tx.Delete(&model.Session{}, "user_id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("remove administrator: %w", err)
	}
	s.hub.Disconnect(userID)
	return nil
}

// FindEmployeeAccount returns the employee and their account, which is nil when they have none.
func (s *Service) FindEmployeeAccount(ctx context.Context, orgID, employeeID uuid.UUID) (model.Employee, *model.User, error) {
	db := s.db.WithContext(ctx)
	var employee model.Employee
	if err := db.Take(&employee, "org_id = ? AND id = ?", orgID, employeeID).Error; err != nil {
		return employee, nil, database.TranslateNotFound(err, "employee")
	}
	var user model.User
	result := db.Find(&user, "org_id = ? AND employee_id = ? AND removed_at IS NULL", orgID, employeeID)
	if result.Error != nil || result.RowsAffected == 0 {
		return employee, nil, result.Error
	}
	return employee, &user, nil
}

// FindAdmins returns the organisation's administrators.
func FindAdmins(db *gorm.DB, orgID uuid.UUID) ([]model.User, error) {
	var admins []model.User
	err := selectAdmins(db, orgID).Find(&admins).Error
	return admins, err
}

func selectAdmins(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Where("org_id = ? AND role = ? AND removed_at IS NULL", orgID, model.RoleAdmin)
}

func findUser(db *gorm.DB, orgID, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := db.Take(&user, "org_id = ? AND id = ? AND removed_at IS NULL", orgID, userID).Error
	return user, database.TranslateNotFound(err, "user")
}

func findUserByEmail(db *gorm.DB, email string) (model.User, error) {
	var user model.User
	err := db.Take(&user, "email = ? AND removed_at IS NULL", strings.ToLower(email)).Error
	return user, database.TranslateNotFound(err, "account")
}

func insertUser(db *gorm.DB, orgID uuid.UUID, role model.Role, email, passwordHash string) (model.User, error) {
	user := model.User{ID: uuid.New(), OrgID: orgID, Role: role, Email: strings.ToLower(email), PasswordHash: passwordHash}
	err := db.Create(&user).Error
	if database.IsUniqueViolation(err, "users_email_key") {
		return model.User{}, ErrEmailTaken
	}
	if err != nil {
		return model.User{}, fmt.Errorf("insert user: %w", err)
	}
	return user, nil
}
