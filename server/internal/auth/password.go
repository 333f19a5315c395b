package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
)

const (
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
	hashSlotTimeout  = 10 * time.Second
)

// ErrWrongPassword reports a wrong current password of a signed-in user.
var ErrWrongPassword = apperror.New(apperror.Invalid, "wrong_password", "The current password is wrong").
	WithField("currentPassword", "does not match the account's password")

var failedPasswordCheckRule = ratelimit.Rule{Name: "wrong current passwords", Limit: 10, Window: 15 * time.Minute}

// failureLimit is a rule and the key under which a failed comparison counts.
type failureLimit struct {
	rule ratelimit.Rule
	key  string
}

// VerifyPassword returns ErrWrongPassword unless currentPassword is the caller's.
func (s *Service) VerifyPassword(ctx context.Context, caller access.Caller, currentPassword string) error {
	user, err := findUser(s.db.WithContext(ctx), caller.OrgID, caller.UserID)
	if err != nil {
		return err
	}
	isMatch, err := s.comparePassword(ctx, currentPassword, []string{user.PasswordHash},
		failureLimit{failedPasswordCheckRule, user.ID.String()})
	if err == nil && !isMatch {
		return ErrWrongPassword
	}
	return err
}

// ChangePassword sets the caller's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller access.Caller, currentPassword, newPassword string) error {
	if err := s.VerifyPassword(ctx, caller, currentPassword); err != nil {
		return err
	}
	user, err := findUser(s.db.WithContext(ctx), caller.OrgID, caller.UserID)
	if err != nil {
		return err
	}
	return s.replacePassword(ctx, user, newPassword, caller.SessionID)
}

// replacePassword sets the user's password and ends their sessions, apart from keptSessionID.
func (s *Service) replacePassword(ctx context.Context, user model.User, newPassword string, keptSessionID uuid.UUID) error {
	passwordHash, err := s.hashPassword(ctx, "newPassword", newPassword)
	if err != nil {
		return err
	}
	var endedSessionIDs []uuid.UUID
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		endedSessionIDs, err = storePasswordHash(tx, user, passwordHash, keptSessionID)
		return err
	})
	if err != nil {
		return fmt.Errorf("replace password: %w", err)
	}
	s.disconnectSessions(endedSessionIDs)
	return nil
}

// storePasswordHash also deletes the user's reset code, and their sessions apart from keptSessionID.
func storePasswordHash(tx *gorm.DB, user model.User, passwordHash string, keptSessionID uuid.UUID) (endedSessionIDs []uuid.UUID, err error) {
	if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
		return nil, err
	}
	if err := tx.Delete(&model.PasswordReset{}, "email = ?", user.Email).Error; err != nil {
		return nil, err
	}
	err = tx.Raw("DELETE FROM sessions WHERE user_id = ? AND id <> ? RETURNING id", user.ID, keptSessionID).Scan(&endedSessionIDs).Error
	return endedSessionIDs, err
}

func (s *Service) disconnectSessions(sessionIDs []uuid.UUID) {
	for _, sessionID := range sessionIDs {
		s.hub.Disconnect(sessionID)
	}
}

// VerifyAdminPassword reports whether password belongs to any administrator of the organisation.
// The caller limits the attempts.
func (s *Service) VerifyAdminPassword(ctx context.Context, orgID uuid.UUID, password string) (bool, error) {
	var hashes []string
	if err := selectAdmins(s.db.WithContext(ctx), orgID).Model(&model.User{}).Pluck("password_hash", &hashes).Error; err != nil {
		return false, fmt.Errorf("list administrators' password hashes: %w", err)
	}
	return s.comparePassword(ctx, password, hashes)
}

// hashPassword names the request field in the error for a password that is too long.
func (s *Service) hashPassword(ctx context.Context, field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("must be at most %d bytes of UTF-8", maxPasswordBytes))
	}
	if err := s.acquireHashSlot(ctx); err != nil {
		return "", err
	}
	defer s.hashSlots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordHashCost)
	return string(hash), err
}

// comparePassword reports whether password matches one of hashes, counting a mismatch against
// limits. The attempts are counted inside the hash slot, so that a queue of correct sign-ins
// never reaches a limit.
func (s *Service) comparePassword(ctx context.Context, password string, hashes []string, limits ...failureLimit) (bool, error) {
	if err := s.acquireHashSlot(ctx); err != nil {
		return false, err
	}
	defer s.hashSlots.Release(1)

	attempts := make([]ratelimit.Attempt, 0, len(limits))
	for _, limit := range limits {
		attempt, err := s.limiter.Take(ctx, limit.rule, limit.key)
		if err != nil {
			return false, errors.Join(err, s.refundAttempts(ctx, attempts))
		}
		attempts = append(attempts, attempt)
	}

	// bcrypt ignores the bytes past its limit when it compares.
	isMatch := len(password) <= maxPasswordBytes && slices.ContainsFunc(hashes, func(hash string) bool {
		return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
	})
	if !isMatch {
		return false, nil
	}
	return true, s.refundAttempts(ctx, attempts)
}

func (s *Service) refundAttempts(ctx context.Context, attempts []ratelimit.Attempt) error {
	for _, attempt := range attempts {
		if err := s.limiter.Refund(ctx, attempt); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) acquireHashSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, hashSlotTimeout)
	defer cancel()
	if err := s.hashSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a password hash slot: %w: %w", err, apperror.ErrUnavailable)
	}
	return nil
}
