package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

func (s *Server) ListAlerts(ctx context.Context, request gen.ListAlertsRequestObject) (gen.ListAlertsResponseObject, error) {
	page, err := s.Alerts.List(ctx, getCaller(ctx), database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListAlerts200JSONResponse{Items: mapSlice(page.Items, toAlertResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetAlertSummary(ctx context.Context, _ gen.GetAlertSummaryRequestObject) (gen.GetAlertSummaryResponseObject, error) {
	settings, err := s.Alerts.GetSettings(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	unreadCount, err := s.Alerts.CountUnread(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return gen.GetAlertSummary200JSONResponse{IsEnabled: len(settings.AppKinds) > 0, UnreadCount: unreadCount}, nil
}

func (s *Server) ReadAlerts(ctx context.Context, request gen.ReadAlertsRequestObject) (gen.ReadAlertsResponseObject, error) {
	if err := s.Alerts.MarkRead(ctx, getCaller(ctx), request.ID); err != nil {
		return nil, err
	}
	return gen.ReadAlerts204Response{}, nil
}

func (s *Server) GetAlertSettings(ctx context.Context, _ gen.GetAlertSettingsRequestObject) (gen.GetAlertSettingsResponseObject, error) {
	settings, err := s.Alerts.GetSettings(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.GetAlertSettings200JSONResponse(toAlertSettingsResponse(settings)), nil
}

func (s *Server) ReplaceAlertSettings(ctx context.Context, request gen.ReplaceAlertSettingsRequestObject) (gen.ReplaceAlertSettingsResponseObject, error) {
	body := request.Body
	toModelKind := func(kind gen.AlertKind) model.AlertKind { return model.AlertKind(kind) }
	settings, err := s.Alerts.ReplaceSettings(ctx, model.AlertSettings{
		OrgID:      getCaller(ctx).OrgID,
		AppKinds:   mapSlice(body.AppKinds, toModelKind),
		EmailKinds: mapSlice(body.EmailKinds, toModelKind),
		DigestHour: body.DigestHour,
		Language:   string(body.Language),
	})
	if err != nil {
		return nil, err
	}
	return gen.ReplaceAlertSettings200JSONResponse(toAlertSettingsResponse(settings)), nil
}

func toAlertSettingsResponse(settings model.AlertSettings) gen.AlertSettings {
	toResponseKind := func(kind model.AlertKind) gen.AlertKind { return gen.AlertKind(kind) }
	return gen.AlertSettings{
		AppKinds:   mapSlice(settings.AppKinds, toResponseKind),
		EmailKinds: mapSlice(settings.EmailKinds, toResponseKind),
		DigestHour: settings.DigestHour,
		Language:   gen.MailLanguage(settings.Language),
	}
}

func toAlertResponse(alert model.Alert) gen.Alert {
	response := gen.Alert{
		ID:           alert.ID,
		Kind:         gen.AlertKind(alert.Kind),
		SubjectCount: alert.SubjectCount,
		Subjects: mapSlice(alert.Subjects, func(subject model.AlertSubject) gen.AlertSubject {
			return gen.AlertSubject{ID: subject.ID, Name: subject.Name, LocationName: subject.LocationName, At: subject.At}
		}),
		IsUnread:  alert.IsUnread,
		CreatedAt: alert.CreatedAt,
	}
	if alert.Digest != nil {
		response.Digest = &gen.AlertDigest{ReviewCount: alert.Digest.ReviewCount, EnrollmentCount: alert.Digest.EnrollmentCount}
	}
	return response
}
