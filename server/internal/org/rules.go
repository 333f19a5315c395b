package org

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// FindRules returns the organisation's current timesheet rules.
func FindRules(db *gorm.DB, orgID uuid.UUID) (timesheet.Rules, error) {
	organisation, err := Find(db, orgID)
	if err != nil {
		return timesheet.Rules{}, err
	}
	return BuildRules(organisation)
}

// BuildRules returns the timesheet rules that the settings of organisation give.
func BuildRules(organisation model.Organisation) (timesheet.Rules, error) {
	location, err := clock.LoadLocation(organisation.TimeZone)
	return timesheet.Rules{Location: location, OvernightEnabled: organisation.OvernightEnabled}, err
}
