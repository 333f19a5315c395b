package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/jobs"
	"daymark/server/internal/org"
	"daymark/server/internal/ratelimit"
)

var (
	errEmployeeHasAccount = apperror.New(apperror.Conflict, "employee_has_account", "The employee already has an account")
	errEmployeeHasNoEmail = apperror.New(apperror.Conflict, "employee_has_no_email", "The employee has no e-mail address")

	employeeInvitationRule = ratelimit.Rule{Name: "invitations to this employee", Limit: 3, Window: 24 * time.Hour}
	orgInvitationRule      = ratelimit.Rule{Name: "invitations from this organisation", Limit: 500, Window: 24 * time.Hour}
)

// Invitation names the employee who is to receive the join code.
type Invitation struct {
	OrgID      uuid.UUID `json:"orgId"`
	EmployeeID uuid.UUID `json:"employeeId"`
	Language   string    `json:"language"`
}

// InvitationJob sends one invitation.
var InvitationJob = jobs.Kind[Invitation]{Name: "auth:send-invitation", IsSlow: true}

// InviteEmployee enqueues an invitation to an employee who has an e-mail address and no account.
func (s *Service) InviteEmployee(ctx context.Context, invitation Invitation) error {
	employee, user, err := s.FindEmployeeAccount(ctx, invitation.OrgID, invitation.EmployeeID)
	switch {
	case err != nil:
		return err
	case !s.mail.IsConfigured():
		return errMailNotConfigured
	case user != nil:
		return errEmployeeHasAccount
	case employee.Email == nil:
		return errEmployeeHasNoEmail
	}
	if _, err := s.limiter.Take(ctx, employeeInvitationRule, employee.ID.String()); err != nil {
		return err
	}
	if _, err := s.limiter.Take(ctx, orgInvitationRule, employee.OrgID.String()); err != nil {
		return err
	}
	return InvitationJob.Enqueue(s.db.WithContext(ctx), invitation)
}

// SendInvitation handles InvitationJob, with the join code and the address as they are at sending.
func (s *Service) SendInvitation(ctx context.Context, invitation Invitation) error {
	employee, user, err := s.FindEmployeeAccount(ctx, invitation.OrgID, invitation.EmployeeID)
	if err != nil || user != nil || employee.Email == nil {
		return err
	}
	organisation, err := org.Find(s.db.WithContext(ctx), invitation.OrgID)
	if err != nil {
		return err
	}
	message, err := mailTemplates.Render(invitation.Language, "invitation", *employee.Email,
		map[string]any{"Org": organisation, "Employee": employee})
	if err != nil {
		return err
	}
	return s.mail.Send(ctx, message)
}
