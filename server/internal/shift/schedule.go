package shift

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// Occurrence is one shift on one date.
type Occurrence struct {
	ShiftID uuid.UUID
	Name    string
	timesheet.ShiftWindow
}

// Day is an employee's shift on one date, with their arrival for it.
type Day struct {
	*Occurrence
	EmployeeID uuid.UUID
	// ArrivedAt and ArrivalWorkDate are nil without an arrival, and on a day off.
	ArrivedAt       *time.Time
	ArrivalWorkDate *time.Time
}

// GetMinutesLate returns 0 without an arrival or within the grace.
func (d Day) GetMinutesLate() int {
	if d.ArrivedAt == nil {
		return 0
	}
	return d.CountMinutesLate(*d.ArrivedAt)
}

type namedVersion struct {
	model.ShiftVersion
	Name string
}

// findOccurrences returns each shift on each date of the inclusive range, with the times that it had
// then. The result is empty for an organisation that has never had a shift.
func findOccurrences(db *gorm.DB, orgID uuid.UUID, rules timesheet.Rules, from, to time.Time) ([]*Occurrence, error) {
	var versions []namedVersion
	err := db.Table("shifts").Select("shift_versions.*, shifts.name").
		Joins("JOIN shift_versions ON shift_id = shifts.id").
		Where("shifts.org_id = ?", orgID).Order("shift_id, from_date").Find(&versions).Error
	if err != nil {
		return nil, fmt.Errorf("load shift versions: %w", err)
	}
	var occurrences []*Occurrence
	for index, version := range versions {
		lastDate := to
		if next := index + 1; next < len(versions) && versions[next].ShiftID == version.ShiftID && !versions[next].FromDate.After(to) {
			lastDate = versions[next].FromDate.AddDate(0, 0, -1)
		}
		firstDate := slices.MaxFunc([]time.Time{from, version.FromDate}, time.Time.Compare)
		for date := firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
			occurrences = append(occurrences, &Occurrence{
				ShiftID: version.ShiftID, Name: version.Name, ShiftWindow: rules.BuildShiftWindow(version.ShiftTimes, date),
			})
		}
	}
	return occurrences, nil
}

// dayFilter restricts findDays. Its zero value does not restrict.
type dayFilter struct {
	employeeIDs []uuid.UUID
	isLateOnly  bool
}

// findDays returns, oldest date first, a day for each employee who is assigned to one of occurrences.
func findDays(db *gorm.DB, orgID uuid.UUID, occurrences []*Occurrence, filter dayFilter) ([]Day, error) {
	if len(occurrences) == 0 {
		return nil, nil
	}
	occurrencesJSON, err := json.Marshal(occurrences)
	if err != nil {
		return nil, fmt.Errorf("encode %d shift occurrences: %w", len(occurrences), err)
	}
	query := db.Table(`ROWS FROM (json_to_recordset(?::json) AS (
			"ShiftID" uuid, "Date" date, "IsDayOff" boolean, "IgnoresMarkType" boolean,
			"OpensAt" timestamptz, "LateFrom" timestamptz, "EndsAt" timestamptz
		)) WITH ORDINALITY o`, string(occurrencesJSON)).
		Select("o.ordinality - 1, a.employee_id, arrival.at, arrival.work_date").
		Joins(`JOIN shift_assignments a ON a.org_id = ? AND a.shift_id = o."ShiftID"
			AND a.from_date <= o."Date" AND (a.to_date IS NULL OR a.to_date >= o."Date")`, orgID).
		Joins(`LEFT JOIN LATERAL (
			SELECT at, work_date FROM marks
			WHERE employee_id = a.employee_id AND at >= o."OpensAt" AND at < o."EndsAt"
				AND NOT voided AND NOT o."IsDayOff" AND (type = 'in' OR o."IgnoresMarkType")
			ORDER BY at LIMIT 1
		) AS arrival ON true`)
	if filter.employeeIDs != nil {
		query = query.Where("a.employee_id = ANY(?::uuid[])", formatUUIDArray(filter.employeeIDs))
	}
	if filter.isLateOnly {
		query = query.Where(`arrival.at >= o."LateFrom"`)
	}
	rows, err := query.Order(`o."Date"`).Rows()
	if err != nil {
		return nil, fmt.Errorf("query shift days: %w", err)
	}
	defer rows.Close()

	var days []Day
	for rows.Next() {
		var day Day
		var occurrenceIndex int
		if err := rows.Scan(&occurrenceIndex, &day.EmployeeID, &day.ArrivedAt, &day.ArrivalWorkDate); err != nil {
			return nil, fmt.Errorf("scan shift day: %w", err)
		}
		day.Occurrence = occurrences[occurrenceIndex]
		days = append(days, day)
	}
	return days, rows.Err()
}
