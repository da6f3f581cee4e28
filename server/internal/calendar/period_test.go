package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
)

func TestDayHasTheIntervalsOfItsLocalLength(t *testing.T) {
	for date, expected := range map[string]int{"2026-03-29": 92, "2026-06-16": 96, "2026-10-25": 100} {
		period, err := ParsePeriod(date, date)

		require.NoError(t, err)
		assert.Equal(t, expected, period.CountIntervals(), date)
	}
}

func TestStartOfDayIgnoresTheZoneOfItsArgument(t *testing.T) {
	instant := time.Date(2026, time.May, 31, 15, 0, 0, 0, time.FixedZone("PDT", -7*3600))

	assert.Equal(t, "2026-06-01T00:00:00+02:00", StartOfDay(instant).Format(time.RFC3339))
}

func TestParsePeriodAcceptsThreeYearsLessADay(t *testing.T) {
	period, err := ParsePeriod("2023-06-16", "2026-06-15")

	require.NoError(t, err)
	assert.Equal(t, 1096, period.CountDays())
}

func TestParsePeriodFrom29FebruaryReaches27February(t *testing.T) {
	period, err := ParsePeriod("2024-02-29", "2027-02-27")

	require.NoError(t, err)
	assert.Equal(t, 1095, period.CountDays())
}

func TestParsePeriodRefusesInvalidRanges(t *testing.T) {
	tests := map[string]struct {
		from, to string
		expected apperror.Code
	}{
		"exactly three years later": {"2023-06-16", "2026-06-16", apperror.RangeTooLong},
		"28 February after a 29th":  {"2024-02-29", "2027-02-28", apperror.RangeTooLong},
		"reversed":                  {"2026-06-16", "2026-06-15", apperror.InvalidRequest},
		"nonexistent date":          {"2026-02-30", "2026-03-05", apperror.InvalidRequest},
		"timestamp":                 {"2026-06-16", "2026-06-16T00:00:00Z", apperror.InvalidRequest},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := ParsePeriod(test.from, test.to)

			assert.True(t, apperror.HasCode(err, test.expected), err)
		})
	}
}

func TestPreviousPeriodIsTheCalendarUnitOrTheSameDayCount(t *testing.T) {
	tests := map[string]struct{ from, to, expectedFrom, expectedTo string }{
		"day after the spring change": {"2026-03-30", "2026-03-30", "2026-03-29", "2026-03-29"},
		"week with the autumn change": {"2026-10-19", "2026-10-25", "2026-10-12", "2026-10-18"},
		"month after a shorter month": {"2026-03-01", "2026-03-31", "2026-02-01", "2026-02-28"},
		"year after a leap year":      {"2025-01-01", "2025-12-31", "2024-01-01", "2024-12-31"},
		"two whole months":            {"2026-02-01", "2026-03-31", "2025-12-04", "2026-01-31"},
		"part of a month":             {"2026-03-01", "2026-03-10", "2026-02-19", "2026-02-28"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			period, err := ParsePeriod(test.from, test.to)
			require.NoError(t, err)

			previous := period.Previous()

			assert.Equal(t, test.expectedFrom, FormatDate(previous.Start))
			assert.Equal(t, test.expectedTo, FormatDate(previous.LastDay()))
		})
	}
}

// Splitting a period into days would not terminate on a midnight that a historic clock change skipped.
func TestEveryDayOfTheZoneHistoryEndsAtTheNextMidnight(t *testing.T) {
	for date := time.Date(1880, time.January, 1, 12, 0, 0, 0, time.UTC); date.Year() < 2040; date = date.AddDate(0, 0, 1) {
		require.Equal(t, date.AddDate(0, 0, 1).Format(time.DateOnly), FormatDate(DayOf(date).End))
	}
}
