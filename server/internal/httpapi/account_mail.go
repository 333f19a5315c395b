package httpapi

import (
	"context"

	"daymark/server/internal/auth"
	"daymark/server/internal/httpapi/gen"
)

func (s *Server) GetMailStatus(context.Context, gen.GetMailStatusRequestObject) (gen.GetMailStatusResponseObject, error) {
	return gen.GetMailStatus200JSONResponse{IsConfigured: s.Mail.IsConfigured()}, nil
}

func (s *Server) RequestPasswordReset(ctx context.Context, request gen.RequestPasswordResetRequestObject) (gen.RequestPasswordResetResponseObject, error) {
	if err := s.Auth.RequestPasswordReset(ctx, request.Body.Email, string(request.Body.Language), getClientAddress(ctx)); err != nil {
		return nil, err
	}
	return gen.RequestPasswordReset204Response{}, nil
}

func (s *Server) ResetPassword(ctx context.Context, request gen.ResetPasswordRequestObject) (gen.ResetPasswordResponseObject, error) {
	credentials := auth.Credentials{Email: request.Body.Email, Password: request.Body.NewPassword}
	signIn, err := s.Auth.ResetPassword(ctx, credentials, request.Body.Code, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return gen.ResetPassword200JSONResponse(toSessionResponse(signIn)), nil
}

func (s *Server) GetEmployeeAccount(ctx context.Context, request gen.GetEmployeeAccountRequestObject) (gen.GetEmployeeAccountResponseObject, error) {
	_, user, err := s.Auth.FindEmployeeAccount(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	var response gen.GetEmployeeAccount200JSONResponse
	if user != nil {
		response.Email = &user.Email
	}
	return response, nil
}

func (s *Server) ResetEmployeePassword(ctx context.Context, request gen.ResetEmployeePasswordRequestObject) (gen.ResetEmployeePasswordResponseObject, error) {
	credentials, err := s.Auth.ResetEmployeePassword(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.ResetEmployeePassword200JSONResponse{Email: credentials.Email, TemporaryPassword: credentials.Password}, nil
}

func (s *Server) InviteEmployee(ctx context.Context, request gen.InviteEmployeeRequestObject) (gen.InviteEmployeeResponseObject, error) {
	invitation := auth.Invitation{OrgID: getCaller(ctx).OrgID, EmployeeID: request.ID, Language: string(request.Body.Language)}
	if err := s.Auth.InviteEmployee(ctx, invitation); err != nil {
		return nil, err
	}
	return gen.InviteEmployee204Response{}, nil
}
