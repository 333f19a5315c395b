package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/database"
	"daymark/server/internal/device"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

func (s *Server) PairDevice(ctx context.Context, request gen.PairDeviceRequestObject) (gen.PairDeviceResponseObject, error) {
	pairing, err := s.Devices.Pair(ctx, device.PairRequest{
		Code:          request.Body.Code,
		DeviceUID:     request.Body.DeviceUID,
		Model:         request.Body.Model,
		ClientAddress: getClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	s.publishDeviceStatus(pairing.Device)
	response := gen.Pairing{DeviceToken: pairing.Token, Device: toDeviceResponse(pairing.Device)}
	if pairing.PINKey == nil {
		return gen.PairDevice202JSONResponse(response), nil
	}
	response.PinKey = new(pairing.PINKey.EncodeHex())
	return gen.PairDevice201JSONResponse(response), nil
}

func (s *Server) CompletePairing(ctx context.Context, _ gen.CompletePairingRequestObject) (gen.CompletePairingResponseObject, error) {
	pairing, err := s.Devices.CompletePairing(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return gen.CompletePairing200JSONResponse{PinKey: pairing.PINKey.EncodeHex(), Device: toDeviceResponse(pairing.Device)}, nil
}

func (s *Server) GetRoster(ctx context.Context, request gen.GetRosterRequestObject) (gen.GetRosterResponseObject, error) {
	roster, err := s.Devices.GetRoster(ctx, getCaller(ctx), database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.GetRoster200JSONResponse{
		Org:        toOrgSettingsResponse(roster.Org),
		Device:     toDeviceResponse(roster.Device),
		Items:      mapSlice(roster.Employees.Items, toRosterEmployeeResponse),
		NextCursor: roster.Employees.NextCursor,
		HasMore:    roster.Employees.HasMore,
	}, nil
}

func (s *Server) SendHeartbeat(ctx context.Context, request gen.SendHeartbeatRequestObject) (gen.SendHeartbeatResponseObject, error) {
	heartbeat := device.Heartbeat{
		QueuedMarkCount: request.Body.QueuedMarkCount,
		SentAt:          request.Body.SentAt,
		BatteryPercent:  request.Body.BatteryPercent,
		AppVersion:      request.Body.AppVersion,
	}
	if request.Body.SetAsideMarkCount != nil {
		heartbeat.SetAsideMarkCount = *request.Body.SetAsideMarkCount
	}
	if request.Body.SetAsideMarks != nil {
		heartbeat.SetAsideMarks = mapSlice(*request.Body.SetAsideMarks, toSetAsideMark)
	}
	station, err := s.Devices.RecordHeartbeat(ctx, getCaller(ctx), heartbeat)
	if err != nil {
		return nil, err
	}
	s.publishDeviceStatus(station)
	return gen.SendHeartbeat200JSONResponse{
		Status:     gen.DeviceStatus(station.Status),
		ServerTime: *station.LastSeenAt,
		Device:     toDeviceResponse(station),
	}, nil
}

func (s *Server) VerifyAdmin(ctx context.Context, request gen.VerifyAdminRequestObject) (gen.VerifyAdminResponseObject, error) {
	if err := s.Devices.VerifyAdmin(ctx, getCaller(ctx), request.Body.Password); err != nil {
		return nil, err
	}
	return gen.VerifyAdmin204Response{}, nil
}

func (s *Server) ChangePinAtStation(ctx context.Context, request gen.ChangePinAtStationRequestObject) (gen.ChangePinAtStationResponseObject, error) {
	err := s.Devices.ChangePIN(ctx, getCaller(ctx), request.Body.EmployeeID, request.Body.PinProof, request.Body.NewPin)
	if err != nil {
		return nil, err
	}
	s.Hub.Publish(realtime.Event{Name: "employee:changed", Data: struct{}{}}, realtime.StationRoom(getCaller(ctx).OrgID))
	return gen.ChangePinAtStation204Response{}, nil
}

func (s *Server) ReportLockout(ctx context.Context, request gen.ReportLockoutRequestObject) (gen.ReportLockoutResponseObject, error) {
	station, err := s.Devices.RecordLockout(ctx, getCaller(ctx), request.Body.ID, request.Body.EmployeeID, request.Body.LockedAt)
	if err != nil {
		return nil, err
	}
	s.publishDeviceStatus(station)
	return gen.ReportLockout204Response{}, nil
}

func toSetAsideMark(mark gen.SetAsideMark) model.SetAsideMark {
	return model.SetAsideMark{EmployeeName: mark.EmployeeName, At: mark.At, ErrorCode: mark.ErrorCode}
}

func toRosterEmployeeResponse(employee model.Employee) gen.RosterEmployee {
	return gen.RosterEmployee{
		ID:       employee.ID,
		Code:     employee.Code,
		Name:     employee.Name,
		Status:   gen.EmployeeStatus(employee.Status),
		PinHash:  employee.PINHash,
		LastMark: toLastMarkResponse(employee.LastMark.ToMark()),
	}
}

func toLastMarkResponse(mark *model.Mark) *gen.LastMark {
	if mark == nil {
		return nil
	}
	return &gen.LastMark{
		ID:             mark.ID,
		At:             mark.At,
		Type:           gen.MarkType(mark.Type),
		WorkDate:       types.Date{Time: mark.WorkDate},
		ShiftStartedAt: mark.ShiftStartedAt,
	}
}
