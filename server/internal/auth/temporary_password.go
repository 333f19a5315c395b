package auth

import (
	"context"
	"crypto/rand"
	"strings"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
)

// ErrEmployeeHasNoAccount refuses an action on the account of an employee who has none.
var ErrEmployeeHasNoAccount = apperror.New(apperror.Conflict, "employee_has_no_account", "The employee has no account")

// ResetEmployeePassword gives the employee's account a random password and ends its sessions.
func (s *Service) ResetEmployeePassword(ctx context.Context, orgID, employeeID uuid.UUID) (Credentials, error) {
	_, user, err := s.FindEmployeeAccount(ctx, orgID, employeeID)
	if err != nil {
		return Credentials{}, err
	}
	if user == nil {
		return Credentials{}, ErrEmployeeHasNoAccount
	}
	return s.issueTemporaryPassword(ctx, *user)
}

// ResetPasswordByEmail does the same for any account. It is for the server's operator, not the API.
func (s *Service) ResetPasswordByEmail(ctx context.Context, email string) (Credentials, error) {
	user, err := findUserByEmail(s.db.WithContext(ctx), email)
	if err != nil {
		return Credentials{}, err
	}
	return s.issueTemporaryPassword(ctx, user)
}

func (s *Service) issueTemporaryPassword(ctx context.Context, user model.User) (Credentials, error) {
	// 60 random bits, grouped so that they can be read out and typed.
	characters := strings.ToLower(rand.Text())
	password := characters[:4] + "-" + characters[4:8] + "-" + characters[8:12]
	if err := s.replacePassword(ctx, user, password, uuid.Nil); err != nil {
		return Credentials{}, err
	}
	return Credentials{Email: user.Email, Password: password}, nil
}
