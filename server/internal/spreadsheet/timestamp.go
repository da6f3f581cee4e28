package spreadsheet

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// Errors of TimeParser.Parse. Each reads as the end of a sentence that starts with the value.
var (
	ErrNotTime        = errors.New("is not a date and time such as 2026-06-16T13:15:00+02:00 or 16/06/2026 13:15")
	ErrMonthFirst     = errors.New("appears to put the month before the day: write dates as 16/06/2026 or 2026-06-16")
	ErrAmbiguousDate  = errors.New("is ambiguous: the day and the month can be swapped; write dates as 2026-06-16")
	ErrDateSerial     = errors.New("is a spreadsheet's date serial number: format the column as a date and time, and save again")
	ErrSkippedTime    = errors.New("does not exist in local time: the clocks go forward over it")
	ErrRepeatedThrice = errors.New("is in the hour that the clocks repeat, and has already occurred twice: add its UTC offset")
)

var timestampPattern = regexp.MustCompile(`^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})` +
	`(?:T|,?\pZ+(?:à\pZ)?)(\d{1,2})\pZ?[:hH]\pZ?(\d\d)(?::(\d\d)(?:[.,]0+)?)?` +
	`\pZ?([AaPp][Mm])?\pZ?(?:(Z|UTC|GMT)?(?:([+-]\d\d):?(\d\d)?)?)$`)

var (
	serialPattern     = regexp.MustCompile(`^\d{5}([.,]\d+)?$`)
	namedMonthPattern = regexp.MustCompile(`^(\d{1,2})[ -](\pL+)\.?[ -](\d{4})(.*)$`)

	monthNames = strings.Fields(`
		january february march april may june july august september october november december
		janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre`)
)

// timestamp is a date and time as written, before a time zone applies.
type timestamp struct {
	clock          time.Time // the written fields, in UTC
	offset         time.Duration
	hasOffset      bool
	isDateYearLast bool
	// isUSStyle marks an unpadded date or an AM/PM time, which French spreadsheets never write.
	isUSStyle bool
}

// isDayFirst reports a date such as 16/06/2026, which has only that reading.
func (t timestamp) isDayFirst() bool {
	return t.isDateYearLast && t.clock.Day() > 12
}

// isSwappable reports a date such as 01/06/2026, which has another reading with the month first.
func (t timestamp) isSwappable() bool {
	return t.isDateYearLast && t.clock.Day() <= 12 && t.clock.Day() != int(t.clock.Month())
}

// commonLayouts are the local times of French and ISO files. time.Parse reads them several times
// faster than timestampPattern does.
var commonLayouts = []string{"02/01/2006 15:04", "02/01/2006 15:04:05", "2006-01-02 15:04", time.DateTime}

func parseTimestamp(cell string) (timestamp, error) {
	if cell == "" {
		return timestamp{}, ErrEmpty
	}
	for _, layout := range commonLayouts {
		if len(cell) != len(layout) {
			continue
		}
		if clock, err := time.Parse(layout, cell); err == nil {
			return timestamp{clock: clock, isDateYearLast: strings.Contains(layout, "/")}, nil
		}
	}
	if instant, err := time.Parse(time.RFC3339, cell); err == nil {
		return timestamp{clock: instant.UTC(), hasOffset: true}, nil
	}
	return matchTimestamp(cell)
}

func matchTimestamp(cell string) (timestamp, error) {
	match := timestampPattern.FindStringSubmatch(cell)
	if match == nil {
		match = timestampPattern.FindStringSubmatch(rewriteNamedMonth(cell))
	}
	if match == nil && serialPattern.MatchString(cell) {
		return timestamp{}, ErrDateSerial
	}
	if match == nil {
		return timestamp{}, ErrNotTime
	}
	first, second, third, meridiem := match[1], match[2], match[3], strings.ToUpper(match[7])

	var parsed timestamp
	year, month, day := parseDigits(first), parseDigits(second), parseDigits(third)
	if len(first) != 4 {
		year, day = day, year
		if len(third) == 2 {
			year += 2000
		}
		if month > 12 && month <= 31 && day <= 12 {
			return timestamp{}, ErrMonthFirst
		}
		parsed.isDateYearLast = true
		parsed.isUSStyle = len(first) == 1 || len(second) == 1 || meridiem != ""
	}

	hour, minute, seconds := parseDigits(match[4]), parseDigits(match[5]), parseDigits(match[6])
	if meridiem == "PM" && hour < 12 {
		hour += 12
	} else if meridiem == "AM" && hour == 12 {
		hour = 0
	}
	parsed.clock = time.Date(year, time.Month(month), day, hour, minute, seconds, 0, time.UTC)
	// time.Date carries an out-of-range field, such as 31 June or 13:75, into the next one.
	if int(parsed.clock.Month()) != month || parsed.clock.Hour() != hour || parsed.clock.Minute() != minute {
		return timestamp{}, ErrNotTime
	}

	parsed.hasOffset = match[8] != "" || match[9] != ""
	parsed.offset = parseOffset(match[9], match[10])
	return parsed, nil
}

// rewriteNamedMonth turns "16 juin 2026 13:15" into "2026-6-16 13:15", and returns "" for other text.
func rewriteNamedMonth(cell string) string {
	match := namedMonthPattern.FindStringSubmatch(cell)
	if match == nil {
		return ""
	}
	prefix := foldSpelling(match[2])
	index := slices.IndexFunc(monthNames, func(name string) bool { return strings.HasPrefix(name, prefix) })
	// "jui" starts both juin and juillet.
	if index < 0 || len(prefix) < 3 || prefix == "jui" {
		return ""
	}
	return fmt.Sprintf("%s-%d-%s%s", match[3], index%12+1, match[1], match[4])
}

func parseOffset(signedHours, minutes string) time.Duration {
	offset := time.Duration(parseDigits(minutes)) * time.Minute
	if strings.HasPrefix(signedHours, "-") {
		offset = -offset
	}
	return offset + time.Duration(parseDigits(signedHours))*time.Hour
}

// parseDigits reads a group of timestampPattern, and returns 0 for one that did not match.
func parseDigits(digits string) int {
	number, err := strconv.Atoi(digits)
	if err != nil {
		return 0
	}
	return number
}
