package alert

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/shift"
)

const (
	// maxCauseAge bounds how long an outage or an enrollment is looked for.
	maxCauseAge   = 7 * 24 * time.Hour
	maxLockoutAge = 24 * time.Hour

	maxClockSkewSeconds = 120
	// correctedClockSkewSeconds is lower, so that a clock near the limit is not reported repeatedly.
	correctedClockSkewSeconds = 60
)

// cause is one occurrence. Key identifies it among those of its kind and organisation.
type cause struct {
	Key string
	model.AlertSubject
}

var causeFinders = map[model.AlertKind]func(scan) ([]cause, error){
	model.AlertStationOffline:    scan.findOutages,
	model.AlertStationClock:      scan.findWrongClocks,
	model.AlertPINLockout:        scan.findLockouts,
	model.AlertEnrollmentWaiting: scan.findEnrollments,
	model.AlertNoShow:            scan.findNoShows,
}

func (s scan) findOutages() ([]cause, error) {
	return s.queryCauses(`
		SELECT outages.id AS key, devices.id, devices.name, sites.name AS location_name, outages.last_seen_at AS at
		FROM station_outages outages
		JOIN devices ON devices.id = outages.device_id
		JOIN sites ON sites.id = devices.site_id
		WHERE outages.org_id = ? AND ended_at IS NULL AND detected_at > ?
		ORDER BY devices.name`, s.settings.OrgID, s.now.Add(-maxCauseAge))
}

// findWrongClocks first deletes the causes of corrected clocks, so that a new fault is reported.
func (s scan) findWrongClocks() ([]cause, error) {
	orgID := s.settings.OrgID
	err := s.tx.Delete(&model.AlertCause{},
		"org_id = ? AND kind = ? AND key IN (SELECT id::text FROM devices WHERE org_id = ? AND abs(clock_skew_seconds) <= ?)",
		orgID, model.AlertStationClock, orgID, correctedClockSkewSeconds).Error
	if err != nil {
		return nil, err
	}
	return s.queryCauses(`
		SELECT devices.id AS key, devices.id, devices.name, sites.name AS location_name, last_seen_at AS at
		FROM devices JOIN sites ON sites.id = devices.site_id
		WHERE devices.org_id = ? AND status = 'active' AND abs(clock_skew_seconds) > ?
		ORDER BY devices.name`, orgID, maxClockSkewSeconds)
}

// findLockouts counts the lockouts of one employee on one station within a UTC hour as one cause.
func (s scan) findLockouts() ([]cause, error) {
	return s.queryCauses(`
		SELECT concat_ws(' ', devices.id, employees.id, floor(extract(epoch FROM locked_at) / 3600)) AS key,
			employees.id, coalesce(employees.name, '') AS name, devices.name AS location_name, min(locked_at) AS at
		FROM lockouts
		JOIN devices ON devices.id = lockouts.device_id
		LEFT JOIN employees ON employees.id = lockouts.employee_id
		WHERE lockouts.org_id = ? AND locked_at > ?
		GROUP BY key, employees.id, devices.id
		ORDER BY at`, s.settings.OrgID, s.now.Add(-maxLockoutAge))
}

func (s scan) findEnrollments() ([]cause, error) {
	return s.queryCauses(`
		SELECT enrollments.id AS key, employee_id AS id, enrollments.name, sites.name AS location_name, enrollments.created_at AS at
		FROM enrollments JOIN sites ON sites.id = enrollments.site_id
		WHERE enrollments.org_id = ? AND status = 'pending' AND enrollments.created_at > ?
		ORDER BY enrollments.id`, s.settings.OrgID, s.now.Add(-maxCauseAge))
}

func (s scan) findNoShows() ([]cause, error) {
	noShows, err := shift.ListNoShows(s.tx, s.settings.OrgID, s.now)
	if err != nil || len(noShows) == 0 {
		return nil, err
	}
	sites, err := org.FindSites(s.tx, s.settings.OrgID)
	if err != nil {
		return nil, err
	}
	siteNames := make(map[uuid.UUID]string, len(sites))
	for _, site := range sites {
		siteNames[site.ID] = site.Name
	}
	causes := make([]cause, len(noShows))
	for index, noShow := range noShows {
		absent := noShow.Employee
		causes[index] = cause{
			Key:          absent.ID.String() + " " + noShow.Day.Date.Format(time.DateOnly),
			AlertSubject: model.AlertSubject{ID: &absent.ID, Name: absent.Name, LocationName: siteNames[absent.SiteID], At: noShow.Day.StartsAt},
		}
	}
	return causes, nil
}

func (s scan) queryCauses(query string, arguments ...any) ([]cause, error) {
	var causes []cause
	err := s.tx.Raw(query, arguments...).Scan(&causes).Error
	return causes, err
}
