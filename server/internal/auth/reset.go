package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"embed"
	"encoding/binary"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/jobs"
	"daymark/server/internal/mail"
	"daymark/server/internal/model"
	"daymark/server/internal/ratelimit"
)

const (
	resetCodeLifetime    = 30 * time.Minute
	maxResetAttemptCount = 5
)

var (
	errMailNotConfigured = apperror.New(apperror.Conflict, "mail_not_configured", "This server cannot send e-mail")
	errResetCodeInvalid  = apperror.New(apperror.Invalid, "reset_code_invalid", "The code is wrong or has expired")

	resetRequestRule        = ratelimit.Rule{Name: "reset codes for this e-mail address", Limit: 5, Window: time.Hour}
	addressResetRequestRule = ratelimit.Rule{Name: "reset codes from this address", Limit: 100, Window: time.Hour}
	addressResetAttemptRule = ratelimit.Rule{Name: "password resets from this address", Limit: 100, Window: 15 * time.Minute}
)

// ResetCodeJob sends the code of the password reset with the given id.
var ResetCodeJob = jobs.Kind[uuid.UUID]{Name: "auth:send-reset-code", IsSlow: true}

//go:embed mail.*.tmpl
var templateFiles embed.FS

var mailTemplates = mail.MustParseTemplates(templateFiles)

// RequestPasswordReset replaces the address's reset code. Only the job looks for the account, so
// neither the result nor the duration of the request reveals whether there is one.
func (s *Service) RequestPasswordReset(ctx context.Context, email, language, clientAddress string) error {
	if !s.mail.IsConfigured() {
		return errMailNotConfigured
	}
	reset := model.PasswordReset{
		ID: uuid.New(), Email: strings.ToLower(email), Language: language, ExpiresAt: s.clock.Now().Add(resetCodeLifetime),
	}
	if _, err := s.limiter.Take(ctx, addressResetRequestRule, clientAddress); err != nil {
		return err
	}
	if _, err := s.limiter.Take(ctx, resetRequestRule, reset.Email); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "email"}},
			DoUpdates: clause.AssignmentColumns([]string{"id", "language", "attempt_count", "expires_at"}),
		}).Create(&reset).Error
		if err != nil {
			return fmt.Errorf("store password reset: %w", err)
		}
		return ResetCodeJob.Enqueue(tx, reset.ID)
	})
}

// SendResetCode handles ResetCodeJob. It sends nothing for a reset that is no longer valid, or for
// an address without an account.
func (s *Service) SendResetCode(ctx context.Context, resetID uuid.UUID) error {
	var reset model.PasswordReset
	result := s.db.WithContext(ctx).
		Where("EXISTS (SELECT FROM users WHERE users.email = password_resets.email AND removed_at IS NULL)").
		Find(&reset, "id = ? AND expires_at > ?", resetID, s.clock.Now())
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	message, err := mailTemplates.Render(reset.Language, "reset", reset.Email, map[string]any{
		"Code": s.deriveResetCode(reset.ID), "LifetimeMinutes": resetCodeLifetime.Minutes(),
	})
	if err != nil {
		return err
	}
	return s.mail.Send(ctx, message)
}

// Counting before the comparison keeps concurrent guesses within the limit.
const countResetAttemptSQL = `
UPDATE password_resets SET attempt_count = attempt_count + 1
WHERE email = ? AND expires_at > ? AND attempt_count < ?
RETURNING *`

// ResetPassword sets credentials.Password if code is the address's current reset code. It ends the
// account's sessions and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, credentials Credentials, code, clientAddress string) (SignIn, error) {
	if _, err := s.limiter.Take(ctx, addressResetAttemptRule, clientAddress); err != nil {
		return SignIn{}, err
	}
	db := s.db.WithContext(ctx)
	var reset model.PasswordReset
	attempt := db.Raw(countResetAttemptSQL, strings.ToLower(credentials.Email), s.clock.Now(), maxResetAttemptCount).Scan(&reset)
	if attempt.Error != nil {
		return SignIn{}, fmt.Errorf("count password reset attempt: %w", attempt.Error)
	}
	if attempt.RowsAffected == 0 || !hmac.Equal([]byte(code), []byte(s.deriveResetCode(reset.ID))) {
		return SignIn{}, errResetCodeInvalid
	}
	passwordHash, err := s.hashPassword(ctx, "newPassword", credentials.Password)
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	var endedSessionIDs []uuid.UUID
	err = db.Transaction(func(tx *gorm.DB) error {
		user, err := consumeReset(tx, reset)
		if err != nil {
			return err
		}
		if endedSessionIDs, err = storePasswordHash(tx, user, passwordHash, uuid.Nil); err != nil {
			return err
		}
		signIn, err = s.startSession(tx, user)
		return err
	})
	if err != nil {
		return SignIn{}, err
	}
	s.disconnectSessions(endedSessionIDs)
	return signIn, nil
}

// DeleteExpiredResets removes the password resets whose code no longer works.
func (s *Service) DeleteExpiredResets(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&model.PasswordReset{}, "expires_at <= ?", s.clock.Now()).Error
}

// consumeReset deletes reset and returns its user. Of concurrent calls, one succeeds.
func consumeReset(tx *gorm.DB, reset model.PasswordReset) (model.User, error) {
	// The user is locked before the reset, in the order of storePasswordHash.
	user, err := findUserByEmail(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), reset.Email)
	if errors.Is(err, apperror.ErrNotFound) {
		return user, errResetCodeInvalid
	}
	if err != nil {
		return user, err
	}
	deletion := tx.Delete(&reset)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return user, errResetCodeInvalid
	}
	return user, deletion.Error
}

// deriveResetCode returns 8 digits. Deriving them keeps the code out of the database and the job.
func (s *Service) deriveResetCode(resetID uuid.UUID) string {
	mac := hmac.New(sha256.New, s.tokenSecret)
	mac.Write([]byte("password reset code\n" + resetID.String()))
	return fmt.Sprintf("%08d", binary.BigEndian.Uint64(mac.Sum(nil))%100_000_000)
}
