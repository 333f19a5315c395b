package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/device"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

func (s *Server) CreatePairingCode(ctx context.Context, request gen.CreatePairingCodeRequestObject) (gen.CreatePairingCodeResponseObject, error) {
	pairingCode, err := s.Devices.CreatePairingCode(ctx, getCaller(ctx).OrgID, request.Body.SiteID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return gen.CreatePairingCode201JSONResponse{
		ID:               pairingCode.ID,
		Code:             pairingCode.Code,
		ExpiresAt:        pairingCode.ExpiresAt,
		ExpiresInSeconds: int(device.PairingCodeLifetime.Seconds()),
	}, nil
}

func (s *Server) CancelPairingCode(ctx context.Context, request gen.CancelPairingCodeRequestObject) (gen.CancelPairingCodeResponseObject, error) {
	if err := s.Devices.CancelPairingCode(ctx, getCaller(ctx).OrgID, request.ID); err != nil {
		return nil, err
	}
	return gen.CancelPairingCode204Response{}, nil
}

func (s *Server) ListDevices(ctx context.Context, request gen.ListDevicesRequestObject) (gen.ListDevicesResponseObject, error) {
	page, err := s.Devices.List(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListDevices200JSONResponse{Items: mapSlice(page.Items, toDeviceResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetDevice(ctx context.Context, request gen.GetDeviceRequestObject) (gen.GetDeviceResponseObject, error) {
	detail, err := s.Devices.GetDetail(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.GetDevice200JSONResponse{
		Device:        toDeviceResponse(detail.Device),
		SetAsideMarks: mapSlice(detail.Device.SetAsideMarks, toSetAsideMarkResponse),
		Lockouts:      mapSlice(detail.Lockouts, toLockoutResponse),
	}, nil
}

func (s *Server) UpdateDevice(ctx context.Context, request gen.UpdateDeviceRequestObject) (gen.UpdateDeviceResponseObject, error) {
	station, err := s.Devices.Update(ctx, getCaller(ctx).OrgID, request.ID, device.Changes{
		Name:   request.Body.Name,
		Status: (*model.DeviceStatus)(request.Body.Status),
	})
	if err != nil {
		return nil, err
	}
	s.publishDeviceStatus(station, realtime.DeviceRoom(station.ID))
	if station.Status != model.DeviceActive {
		s.Hub.Disconnect(station.ID)
	}
	return gen.UpdateDevice200JSONResponse(toDeviceResponse(station)), nil
}

// publishDeviceStatus sends device:status to the administrators and to otherRooms.
func (s *Server) publishDeviceStatus(station model.Device, otherRooms ...realtime.Room) {
	event := realtime.Event{Name: "device:status", Data: toDeviceResponse(station)}
	s.Hub.Publish(event, append(otherRooms, realtime.AdminRoom(station.OrgID))...)
}

func toDeviceResponse(station model.Device) gen.Device {
	return gen.Device{
		ID:                station.ID,
		OrgID:             station.OrgID,
		SiteID:            station.SiteID,
		SiteName:          station.SiteName,
		Name:              station.Name,
		DeviceUID:         station.DeviceUID,
		Model:             station.Model,
		Status:            gen.DeviceStatus(station.Status),
		PairingCodeID:     station.PairingCodeID,
		CreatedAt:         station.CreatedAt,
		LastSeenAt:        station.LastSeenAt,
		QueuedMarkCount:   station.QueuedMarkCount,
		SetAsideMarkCount: station.SetAsideMarkCount,
		ClockSkewSeconds:  station.ClockSkewSeconds,
		BatteryPercent:    station.BatteryPercent,
		AppVersion:        station.AppVersion,
		LastLockoutAt:     station.LastLockoutAt,
	}
}

func toSetAsideMarkResponse(mark model.SetAsideMark) gen.SetAsideMark {
	return gen.SetAsideMark{EmployeeName: mark.EmployeeName, At: mark.At, ErrorCode: mark.ErrorCode}
}

func toLockoutResponse(lockout model.Lockout) gen.Lockout {
	return gen.Lockout{ID: lockout.ID, EmployeeID: lockout.EmployeeID, EmployeeName: lockout.EmployeeName, LockedAt: lockout.LockedAt}
}
