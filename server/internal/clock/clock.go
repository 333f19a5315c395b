// Package clock supplies the current time and time zones.
package clock

import (
	"fmt"
	"regexp"
	"sync"
	"time"

	// The system's zone files come first. Some systems omit aliases that phones report, such as Asia/Calcutta.
	_ "time/tzdata"
)

// Clock returns the current time. Tests inject a fake.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC, truncated to PostgreSQL's precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// zoneNamePattern excludes names that time.LoadLocation accepts but that are not IANA zones,
// such as "", "localtime" and "posix/Europe/Madrid".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

var locationsByName sync.Map

// LoadLocation returns the IANA time zone with the given name, reading each zone file only once.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "Local" || name == "Factory" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("load time zone %q: not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
