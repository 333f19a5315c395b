package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/ratelimit"
)

// ErrInvalidCredentials is the answer to an unknown e-mail address and to a wrong password alike.
var ErrInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials", "Wrong e-mail or password")

var (
	accountFailureRule = ratelimit.Rule{Name: "failed sign-ins for this account", Limit: 10, Window: 15 * time.Minute}
	addressFailureRule = ratelimit.Rule{Name: "failed sign-ins from this address", Limit: 100, Window: 15 * time.Minute}
	registrationRule   = ratelimit.Rule{Name: "new organisations from this address", Limit: 100, Window: time.Hour}
	joinRule           = ratelimit.Rule{Name: "joins from this address", Limit: 1000, Window: time.Hour}
)

// Credentials are an e-mail address, in any letter case, and a password.
type Credentials struct {
	Email    string
	Password string
}

// RegisterOrg creates an organisation with its first administrator, and signs them in.
func (s *Service) RegisterOrg(ctx context.Context, credentials Credentials, orgName, timeZone, clientAddress string) (SignIn, error) {
	if _, err := s.limiter.Take(ctx, registrationRule, clientAddress); err != nil {
		return SignIn{}, err
	}
	return s.createAccount(ctx, credentials, model.RoleAdmin, func(tx *gorm.DB) (uuid.UUID, error) {
		organisation, err := org.Create(tx, orgName, timeZone)
		return organisation.ID, err
	})
}

// JoinOrg creates an employee's account, not yet linked to an employee, and signs it in.
func (s *Service) JoinOrg(ctx context.Context, credentials Credentials, joinCode, clientAddress string) (SignIn, error) {
	if _, err := s.limiter.Take(ctx, joinRule, clientAddress); err != nil {
		return SignIn{}, err
	}
	return s.createAccount(ctx, credentials, model.RoleEmployee, func(tx *gorm.DB) (uuid.UUID, error) {
		organisation, err := org.FindByJoinCode(tx, joinCode)
		return organisation.ID, err
	})
}

// Login checks credentials and starts a session.
func (s *Service) Login(ctx context.Context, credentials Credentials, clientAddress string) (SignIn, error) {
	email := strings.ToLower(credentials.Email)
	user := model.User{PasswordHash: s.dummyHash}
	if err := s.db.WithContext(ctx).Find(&user, "email = ? AND removed_at IS NULL", email).Error; err != nil {
		return SignIn{}, fmt.Errorf("find user by e-mail address: %w", err)
	}
	isMatch, err := s.comparePassword(ctx, credentials.Password, []string{user.PasswordHash},
		failureLimit{addressFailureRule, clientAddress},
		failureLimit{accountFailureRule, clientAddress + " " + email})
	if err != nil {
		return SignIn{}, err
	}
	if !isMatch {
		return SignIn{}, ErrInvalidCredentials
	}

	var signIn SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A password change during the comparison must not leave a session of the old password.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Take(&user, "password_hash = ? AND removed_at IS NULL", user.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrInvalidCredentials
		}
		if err != nil {
			return err
		}
		signIn, err = s.startSession(tx, user)
		return err
	})
	return signIn, err
}

// createAccount calls resolveOrg, inserts the user and starts a session, in one transaction.
func (s *Service) createAccount(
	ctx context.Context, credentials Credentials, role model.Role, resolveOrg func(tx *gorm.DB) (uuid.UUID, error),
) (SignIn, error) {
	passwordHash, err := s.hashPassword(ctx, "password", credentials.Password)
	if err != nil {
		return SignIn{}, err
	}
	var signIn SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		orgID, err := resolveOrg(tx)
		if err != nil {
			return err
		}
		user, err := insertUser(tx, orgID, role, credentials.Email, passwordHash)
		if err != nil {
			return err
		}
		signIn, err = s.startSession(tx, user)
		return err
	})
	return signIn, err
}
