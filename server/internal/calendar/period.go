package calendar

import (
	"time"

	"voisol/internal/apperror"
)

const (
	maxPeriodYears = 3
	hoursPerDay    = 24
)

// Period is the half-open range [Start, End), in local time. It is empty unless Start is before End.
type Period struct {
	Start, End time.Time
}

// ParsePeriod returns the local dates from through to, both inclusive, or a coded error.
func ParsePeriod(from, to string) (Period, error) {
	firstDay, err := parseDateField("from", from)
	if err != nil {
		return Period{}, err
	}
	lastDay, err := parseDateField("to", to)
	if err != nil {
		return Period{}, err
	}
	if lastDay.Before(firstDay) {
		return Period{}, apperror.New(apperror.InvalidRequest, "to %s is earlier than from %s", to, from).
			WithField("to", apperror.FieldTooEarly)
	}
	if !lastDay.Before(addYears(firstDay, maxPeriodYears)) {
		return Period{}, apperror.New(apperror.RangeTooLong, "to %s must be earlier than from %s plus %d years", to, from, maxPeriodYears)
	}
	return Period{Start: firstDay, End: lastDay.AddDate(0, 0, 1)}, nil
}

// addYears moves 29 February to 28 February, as the app does. AddDate alone gives 1 March.
func addYears(date time.Time, yearCount int) time.Time {
	result := date.AddDate(yearCount, 0, 0)
	if result.Month() != date.Month() {
		return result.AddDate(0, 0, -1)
	}
	return result
}

func parseDateField(name, value string) (time.Time, error) {
	date, err := ParseDate(value)
	if err != nil {
		return time.Time{}, apperror.New(apperror.InvalidRequest, "%s %q is not a YYYY-MM-DD date", name, value).
			WithField(name, apperror.FieldInvalid)
	}
	return date, nil
}

// DayOf returns the local day that contains instant: 23, 24 or 25 hours.
func DayOf(instant time.Time) Period {
	start := StartOfDay(instant)
	return Period{Start: start, End: start.AddDate(0, 0, 1)}
}

// MonthOf returns the local month that contains instant.
func MonthOf(instant time.Time) Period {
	start := StartOfMonth(instant)
	return Period{Start: start, End: start.AddDate(0, 1, 0)}
}

// DaysBefore returns the last dayCount complete local days before instant.
func DaysBefore(instant time.Time, dayCount int) Period {
	end := StartOfDay(instant)
	return Period{Start: end.AddDate(0, 0, -dayCount), End: end}
}

// IsEmpty reports whether the period contains no instant.
func (p Period) IsEmpty() bool {
	return !p.Start.Before(p.End)
}

// Contains reports whether instant lies in the period.
func (p Period) Contains(instant time.Time) bool {
	return !instant.Before(p.Start) && instant.Before(p.End)
}

// ClipStart returns the part of the period at or after start.
func (p Period) ClipStart(start time.Time) Period {
	if start.After(p.Start) {
		p.Start = start.In(Paris)
	}
	return p
}

// ClipEnd returns the part of the period before end.
func (p Period) ClipEnd(end time.Time) Period {
	if end.Before(p.End) {
		p.End = end.In(Paris)
	}
	return p
}

// Intersect returns the part of the period that lies in other.
func (p Period) Intersect(other Period) Period {
	return p.ClipStart(other.Start).ClipEnd(other.End)
}

// CountIntervals returns the number of whole metering intervals in the period.
func (p Period) CountIntervals() int {
	return int(max(0, p.End.Unix()-p.Start.Unix()) / int64(IntervalLength/time.Second))
}

// CountDays returns the number of local days in a period of whole days.
func (p Period) CountDays() int {
	// Rounding absorbs the hour that a daylight-saving change adds or removes.
	return int(p.End.Sub(p.Start).Round(hoursPerDay*time.Hour).Hours()) / hoursPerDay
}

// LastDay returns the start of the last day in a period of whole days.
func (p Period) LastDay() time.Time {
	return p.End.AddDate(0, 0, -1)
}

// Previous returns the calendar month or year before this one when the period is one,
// and otherwise as many days just before it.
func (p Period) Previous() Period {
	switch {
	case p.Start.Day() == 1 && p.End.Equal(p.Start.AddDate(0, 1, 0)):
		return Period{Start: p.Start.AddDate(0, -1, 0), End: p.Start}
	case p.Start.YearDay() == 1 && p.End.Equal(p.Start.AddDate(1, 0, 0)):
		return Period{Start: p.Start.AddDate(-1, 0, 0), End: p.Start}
	default:
		return DaysBefore(p.Start, p.CountDays())
	}
}
