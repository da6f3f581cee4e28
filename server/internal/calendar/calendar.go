// Package calendar computes days, months and periods in the scheme's time zone.
package calendar

import (
	"fmt"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// IntervalLength is the metering interval.
const IntervalLength = 15 * time.Minute

// Paris is the time zone of every period, whatever the zone of the host.
var Paris = mustLoadLocation("Europe/Paris")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(fmt.Sprintf("load time zone %q: %v", name, err))
	}
	return location
}

// ParseDate returns the local midnight that starts a YYYY-MM-DD date.
func ParseDate(date string) (time.Time, error) {
	return time.ParseInLocation(time.DateOnly, date, Paris)
}

// FormatDate returns the local date of instant as YYYY-MM-DD.
func FormatDate(instant time.Time) string {
	return instant.In(Paris).Format(time.DateOnly)
}

// FromUnix converts epoch seconds to local time.
func FromUnix(seconds int64) time.Time {
	return time.Unix(seconds, 0).In(Paris)
}

// StartOfInterval returns the last quarter-hour at or before instant, in local time.
func StartOfInterval(instant time.Time) time.Time {
	return instant.Truncate(IntervalLength).In(Paris)
}

// StartOfDay returns the last local midnight at or before instant.
func StartOfDay(instant time.Time) time.Time {
	year, month, day := instant.In(Paris).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Paris)
}

// StartOfMonth returns the local midnight that starts the month of instant.
func StartOfMonth(instant time.Time) time.Time {
	year, month, _ := instant.In(Paris).Date()
	return time.Date(year, month, 1, 0, 0, 0, 0, Paris)
}
