package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
)

// sessionIdleLifetime is how long a session lasts without a refresh.
const sessionIdleLifetime = 90 * 24 * time.Hour

// ErrSessionExpired reports a refresh token whose session has ended.
var ErrSessionExpired = apperror.New(apperror.Unauthenticated, "session_expired", "The session has ended")

// SignIn is a user with the current tokens of one session.
type SignIn struct {
	User         model.User
	AccessToken  string
	RefreshToken string
}

// Authenticate is the access.Authenticator for access tokens. It reads the session on every call,
// so that signing out or removing a user takes effect at once.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Caller, error) {
	sessionID, err := s.parseAccessToken(token)
	if err != nil {
		return access.Caller{}, apperror.ErrUnauthenticated
	}
	user, err := findSessionUser(s.db.WithContext(ctx), sessionID, apperror.ErrUnauthenticated)
	if err != nil {
		return access.Caller{}, err
	}
	kind := access.Employee
	if user.Role == model.RoleAdmin {
		kind = access.Admin
	}
	return access.Caller{Kind: kind, OrgID: user.OrgID, UserID: user.ID, SessionID: sessionID, EmployeeID: user.EmployeeID}, nil
}

const rotateTokenSQL = `
UPDATE sessions
SET previous_token_hash = @presentedHash, token_hash = @successorHash, expires_at = @expiresAt
WHERE id = @id AND expires_at > @now AND @presentedHash IN (token_hash, previous_token_hash)`

// Refresh exchanges a refresh token for its successor. The token stays valid until that successor
// is used, which lets a client retry after a lost response. An older token ends the session,
// because it shows that two parties hold it.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (SignIn, error) {
	sessionID, isAuthentic := s.parseRefreshToken(refreshToken)
	if !isAuthentic {
		return SignIn{}, ErrSessionExpired
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	successor := s.deriveRefreshToken(sessionID, refreshToken)
	result := db.Exec(rotateTokenSQL, map[string]any{
		"id":            sessionID,
		"presentedHash": access.HashToken(refreshToken),
		"successorHash": access.HashToken(successor),
		"now":           now,
		"expiresAt":     now.Add(sessionIdleLifetime),
	})
	if result.Error != nil {
		return SignIn{}, fmt.Errorf("rotate refresh token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		if err := s.endSession(ctx, sessionID); err != nil {
			return SignIn{}, err
		}
		return SignIn{}, ErrSessionExpired
	}

	user, err := findSessionUser(db, sessionID, ErrSessionExpired)
	if err != nil {
		return SignIn{}, err
	}
	accessToken, err := s.signAccessToken(sessionID)
	return SignIn{User: user, AccessToken: accessToken, RefreshToken: successor}, err
}

// Logout ends the session of refreshToken, if it has one.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	sessionID, isAuthentic := s.parseRefreshToken(refreshToken)
	if !isAuthentic {
		return nil
	}
	return s.endSession(ctx, sessionID)
}

// DeleteExpiredSessions removes the sessions that can no longer be refreshed.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&model.Session{}, "expires_at <= ?", s.clock.Now()).Error
}

func (s *Service) startSession(tx *gorm.DB, user model.User) (SignIn, error) {
	session := model.Session{ID: uuid.New(), OrgID: user.OrgID, UserID: user.ID, ExpiresAt: s.clock.Now().Add(sessionIdleLifetime)}
	refreshToken := s.deriveRefreshToken(session.ID, access.GenerateToken(""))
	session.TokenHash = access.HashToken(refreshToken)
	if err := tx.Create(&session).Error; err != nil {
		return SignIn{}, fmt.Errorf("insert session: %w", err)
	}
	accessToken, err := s.signAccessToken(session.ID)
	return SignIn{User: user, AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func (s *Service) endSession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&model.Session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.hub.Disconnect(sessionID)
	return nil
}

// findSessionUser returns endedError when the session no longer exists.
func findSessionUser(db *gorm.DB, sessionID uuid.UUID, endedError error) (model.User, error) {
	var user model.User
	err := db.Take(&user, "id = (SELECT user_id FROM sessions WHERE id = ?) AND removed_at IS NULL", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, endedError
	}
	return user, err
}
