package httpapi

import (
	"context"

	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

func (s *Server) RegisterOrg(ctx context.Context, request gen.RegisterOrgRequestObject) (gen.RegisterOrgResponseObject, error) {
	body := request.Body
	credentials := auth.Credentials{Email: body.Email, Password: body.Password}
	signIn, err := s.Auth.RegisterOrg(ctx, credentials, body.OrgName, body.TimeZone, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return gen.RegisterOrg201JSONResponse(toSessionResponse(signIn)), nil
}

func (s *Server) JoinOrg(ctx context.Context, request gen.JoinOrgRequestObject) (gen.JoinOrgResponseObject, error) {
	credentials := auth.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	signIn, err := s.Auth.JoinOrg(ctx, credentials, request.Body.JoinCode, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return gen.JoinOrg201JSONResponse(toSessionResponse(signIn)), nil
}

func (s *Server) Login(ctx context.Context, request gen.LoginRequestObject) (gen.LoginResponseObject, error) {
	credentials := auth.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	signIn, err := s.Auth.Login(ctx, credentials, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return gen.Login200JSONResponse(toSessionResponse(signIn)), nil
}

func (s *Server) RefreshSession(ctx context.Context, request gen.RefreshSessionRequestObject) (gen.RefreshSessionResponseObject, error) {
	signIn, err := s.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return gen.RefreshSession200JSONResponse(toSessionResponse(signIn)), nil
}

func (s *Server) Logout(ctx context.Context, request gen.LogoutRequestObject) (gen.LogoutResponseObject, error) {
	if err := s.Auth.Logout(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return gen.Logout204Response{}, nil
}

func (s *Server) ChangePassword(ctx context.Context, request gen.ChangePasswordRequestObject) (gen.ChangePasswordResponseObject, error) {
	if err := s.Auth.ChangePassword(ctx, getCaller(ctx), request.Body.CurrentPassword, request.Body.NewPassword); err != nil {
		return nil, err
	}
	return gen.ChangePassword204Response{}, nil
}

func (s *Server) GetMe(ctx context.Context, _ gen.GetMeRequestObject) (gen.GetMeResponseObject, error) {
	caller := getCaller(ctx)
	// Read first, so that an approved enrollment never comes with a profile from before its approval.
	latestEnrollment, err := s.Enrollments.FindLatest(ctx, caller.OrgID, caller.UserID)
	if err != nil {
		return nil, err
	}
	profile, err := s.Auth.GetProfile(ctx, caller)
	if err != nil {
		return nil, err
	}
	response := gen.GetMe200JSONResponse{
		User:  toUserResponse(profile.User),
		Org:   toOrgSettingsResponse(profile.Org),
		Sites: mapSlice(profile.Sites, toSiteResponse),
	}
	if profile.Employee != nil {
		response.Employee = new(toEmployeeResponse(*profile.Employee))
	}
	if latestEnrollment != nil {
		response.Enrollment = new(toOwnEnrollmentResponse(*latestEnrollment))
	}
	return response, nil
}

func (s *Server) ListAdmins(ctx context.Context, request gen.ListAdminsRequestObject) (gen.ListAdminsResponseObject, error) {
	page, err := s.Auth.ListAdmins(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListAdmins200JSONResponse{Items: mapSlice(page.Items, toUserResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateAdmin(ctx context.Context, request gen.CreateAdminRequestObject) (gen.CreateAdminResponseObject, error) {
	credentials := auth.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	user, err := s.Auth.CreateAdmin(ctx, getCaller(ctx).OrgID, credentials)
	if err != nil {
		return nil, err
	}
	return gen.CreateAdmin201JSONResponse(toUserResponse(user)), nil
}

func (s *Server) RemoveAdmin(ctx context.Context, request gen.RemoveAdminRequestObject) (gen.RemoveAdminResponseObject, error) {
	if err := s.Auth.RemoveAdmin(ctx, getCaller(ctx).OrgID, request.ID); err != nil {
		return nil, err
	}
	return gen.RemoveAdmin204Response{}, nil
}

func toSessionResponse(signIn auth.SignIn) gen.AuthSession {
	return gen.AuthSession{AccessToken: signIn.AccessToken, RefreshToken: signIn.RefreshToken, User: toUserResponse(signIn.User)}
}

func toUserResponse(user model.User) gen.User {
	return gen.User{ID: user.ID, OrgID: user.OrgID, Role: gen.UserRole(user.Role), EmployeeID: user.EmployeeID, Email: user.Email}
}
