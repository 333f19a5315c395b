package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/enrollment"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

func (s *Server) CreateEnrollment(ctx context.Context, request gen.CreateEnrollmentRequestObject) (gen.CreateEnrollmentResponseObject, error) {
	body, err := bindMultipart[gen.CreateEnrollmentMultipartRequestBody](request.Body)
	if err != nil {
		return nil, err
	}
	content, err := body.Photo.Bytes()
	if err != nil {
		return nil, err
	}
	submission := enrollment.Submission{Name: body.Name, Code: body.Code, SiteID: body.SiteID, PIN: body.Pin, Photo: content}
	created, err := s.Enrollments.Submit(ctx, getCaller(ctx), submission)
	if err != nil {
		return nil, err
	}
	return gen.CreateEnrollment201JSONResponse(toOwnEnrollmentResponse(created)), nil
}

func (s *Server) ListEnrollments(ctx context.Context, request gen.ListEnrollmentsRequestObject) (gen.ListEnrollmentsResponseObject, error) {
	page, err := s.Enrollments.ListPending(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListEnrollments200JSONResponse{Items: mapSlice(page.Items, toEnrollmentResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ApproveEnrollment(ctx context.Context, request gen.ApproveEnrollmentRequestObject) (gen.ApproveEnrollmentResponseObject, error) {
	approved, err := s.Enrollments.Approve(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return gen.ApproveEnrollment200JSONResponse(toOwnEnrollmentResponse(approved)), nil
}

func (s *Server) RejectEnrollment(ctx context.Context, request gen.RejectEnrollmentRequestObject) (gen.RejectEnrollmentResponseObject, error) {
	rejected, err := s.Enrollments.Reject(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return gen.RejectEnrollment200JSONResponse(toOwnEnrollmentResponse(rejected)), nil
}

func (s *Server) UnlinkEmployeeAccount(ctx context.Context, request gen.UnlinkEmployeeAccountRequestObject) (gen.UnlinkEmployeeAccountResponseObject, error) {
	temporaryPIN, err := s.Enrollments.UnlinkAccount(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return gen.UnlinkEmployeeAccount200JSONResponse{TemporaryPin: temporaryPIN}, nil
}

func (s *Server) ChangeOwnPin(ctx context.Context, request gen.ChangeOwnPinRequestObject) (gen.ChangeOwnPinResponseObject, error) {
	if err := s.Enrollments.ChangePIN(ctx, getCaller(ctx), request.Body.CurrentPin, request.Body.NewPin); err != nil {
		return nil, err
	}
	return gen.ChangeOwnPin204Response{}, nil
}

func toOwnEnrollmentResponse(source model.Enrollment) gen.OwnEnrollment {
	return gen.OwnEnrollment{
		ID:        source.ID,
		Status:    gen.ApprovalStatus(source.Status),
		Name:      source.Name,
		Code:      source.Code,
		SiteID:    source.SiteID,
		CreatedAt: source.CreatedAt,
	}
}

func toEnrollmentResponse(detail enrollment.Detail) gen.Enrollment {
	response := gen.Enrollment{
		ID:        detail.ID,
		Status:    gen.ApprovalStatus(detail.Status),
		Name:      detail.Name,
		Code:      detail.Code,
		SiteID:    detail.SiteID,
		Email:     detail.User.Email,
		PhotoRef:  detail.PhotoRef,
		CreatedAt: detail.CreatedAt,
	}
	if detail.MatchField != nil {
		response.Match = &gen.EnrollmentMatch{
			Field:     gen.EnrollmentMatchField(*detail.MatchField),
			Employee:  toEmployeeResponse(detail.Employee),
			IsSamePin: detail.PINHash == detail.Employee.PINHash,
		}
	}
	return response
}
