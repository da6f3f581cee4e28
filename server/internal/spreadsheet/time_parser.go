package spreadsheet

import (
	"errors"
	"slices"
	"time"
)

// TimeParser reads the time column of one file. The meaning of a local time can depend on later
// rows, so the caller passes the whole column to Observe, and then again to Parse.
type TimeParser struct {
	location *time.Location

	hasDayFirst   bool
	hasMonthFirst bool
	previousClock time.Time
	direction     int // rows later than their predecessor, minus rows earlier

	repeatedHours map[repeatedHourKey]*repeatedHour
}

type repeatedHourKey struct {
	series string
	year   int
}

// repeatedHour tracks one series through the hour that occurs twice when daylight saving ends.
type repeatedHour struct {
	previousClock time.Time
	hasRestarted  bool
	assigned      []time.Time
}

// NewTimeParser returns a parser that reads times without an offset in location.
func NewTimeParser(location *time.Location) *TimeParser {
	return &TimeParser{location: location, repeatedHours: map[repeatedHourKey]*repeatedHour{}}
}

// Observe records what cell implies about the file's date format and sort order.
func (p *TimeParser) Observe(cell string) {
	parsed, err := parseTimestamp(cell)
	if err != nil {
		p.hasMonthFirst = p.hasMonthFirst || errors.Is(err, ErrMonthFirst)
		return
	}
	p.hasDayFirst = p.hasDayFirst || parsed.isDayFirst()
	if !p.previousClock.IsZero() {
		p.direction += parsed.clock.Compare(p.previousClock)
	}
	p.previousClock = parsed.clock
}

// Parse returns the instant that cell names. series identifies the row's meter, whose row order
// resolves the repeated hour.
func (p *TimeParser) Parse(series, cell string) (time.Time, error) {
	parsed, err := parseTimestamp(cell)
	if err != nil {
		return time.Time{}, err
	}
	if parsed.isSwappable() && !p.hasDayFirst && (p.hasMonthFirst || parsed.isUSStyle) {
		return time.Time{}, ErrAmbiguousDate
	}
	if parsed.hasOffset {
		return parsed.clock.Add(-parsed.offset), nil
	}

	instants := p.listInstants(parsed.clock)
	switch len(instants) {
	case 0:
		return time.Time{}, ErrSkippedTime
	case 1:
		return instants[0], nil
	default:
		return p.resolveRepeatedTime(series, parsed.clock, instants)
	}
}

// listInstants returns the instants at which local clocks show clock, earliest first.
func (p *TimeParser) listInstants(clock time.Time) []time.Time {
	instants := make([]time.Time, 0, 2)
	for _, probe := range []time.Time{clock.Add(-24 * time.Hour), clock.Add(24 * time.Hour)} {
		offset := p.getOffset(probe)
		if instant := clock.Add(-offset); p.getOffset(instant) == offset {
			instants = append(instants, instant)
		}
	}
	return slices.CompactFunc(instants, time.Time.Equal)
}

func (p *TimeParser) getOffset(instant time.Time) time.Duration {
	_, seconds := instant.In(p.location).Zone()
	return time.Duration(seconds) * time.Second
}

// resolveRepeatedTime assigns a row to the occurrence that the file reaches first, unless that one
// is taken or the series has already restarted the hour.
func (p *TimeParser) resolveRepeatedTime(series string, clock time.Time, instants []time.Time) (time.Time, error) {
	key := repeatedHourKey{series: series, year: clock.Year()}
	hour, exists := p.repeatedHours[key]
	if !exists {
		hour = &repeatedHour{previousClock: clock}
		p.repeatedHours[key] = hour
	}

	isNewestFirst := p.direction < 0
	if !clock.Equal(hour.previousClock) && clock.After(hour.previousClock) == isNewestFirst {
		hour.hasRestarted = true
	}
	hour.previousClock = clock

	if hour.hasRestarted != isNewestFirst {
		slices.Reverse(instants)
	}
	for _, instant := range instants {
		if !slices.ContainsFunc(hour.assigned, instant.Equal) {
			hour.assigned = append(hour.assigned, instant)
			return instant, nil
		}
	}
	return time.Time{}, ErrRepeatedThrice
}
