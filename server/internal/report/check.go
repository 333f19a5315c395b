package report

import (
	"context"
	"fmt"
	"slices"

	"daymark/server/internal/access"
	"daymark/server/internal/device"
	"daymark/server/internal/markrequest"
	"daymark/server/internal/model"
	"daymark/server/internal/review"
)

// ExportCheck lists what could still change the hours of a report.
type ExportCheck struct {
	MissingOutCount int
	StillInCount    int
	// OpenReviewCount includes pending correction requests. It leaves out the missing OUTs, which MissingOutCount has.
	OpenReviewCount int
	// Stations report unsent marks, or went offline before the range ended.
	Stations []model.Device
}

// CheckExport returns what could still change the hours of the report.
func (s *Service) CheckExport(ctx context.Context, caller access.Caller, request Request) (ExportCheck, error) {
	scope, err := s.openScope(ctx, caller, request)
	if err != nil {
		return ExportCheck{}, err
	}
	totals, err := scope.sumDays()
	if err != nil {
		return ExportCheck{}, err
	}
	var reviewCount int64
	err = review.QueryItems(scope.db, scope.orgID, scope.filter, scope.rules, scope.now).
		Where("kind <> ?", review.MissingOut).Count(&reviewCount).Error
	if err != nil {
		return ExportCheck{}, fmt.Errorf("count open reviews: %w", err)
	}
	requestCount, err := markrequest.CountPending(scope.db, scope.orgID, scope.filter)
	if err != nil {
		return ExportCheck{}, err
	}
	// An employee may mark at any site's station, so the site filter does not apply.
	var stations []model.Device
	err = scope.db.Where("org_id = ? AND status IN ?", scope.orgID, []model.DeviceStatus{model.DeviceActive, model.DeviceDisabled}).
		Order("name, id").Find(&stations).Error
	if err != nil {
		return ExportCheck{}, fmt.Errorf("list stations: %w", err)
	}
	return ExportCheck{
		MissingOutCount: totals.MissingOutCount,
		StillInCount:    totals.StillInCount,
		OpenReviewCount: int(reviewCount) + requestCount,
		Stations:        slices.DeleteFunc(stations, scope.isSynced),
	}, nil
}

func (s scope) isSynced(station model.Device) bool {
	if station.QueuedMarkCount > 0 {
		return false
	}
	if station.Status != model.DeviceActive || station.LastSeenAt == nil {
		return true
	}
	isOnline := s.now.Sub(*station.LastSeenAt) <= device.OfflineDelay
	return isOnline || s.rules.GetLocalDate(*station.LastSeenAt).After(*s.filter.To)
}
