package spreadsheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voisol/internal/calendar"
	"voisol/internal/spreadsheet"
)

// parseColumn returns each cell of one meter in UTC with layout, or the text of its error.
func parseColumn(layout string, cells ...string) []string {
	parser := spreadsheet.NewTimeParser(calendar.Paris)
	for _, cell := range cells {
		parser.Observe(cell)
	}
	results := make([]string, len(cells))
	for index, cell := range cells {
		instant, err := parser.Parse("M1", cell)
		if err != nil {
			results[index] = err.Error()
		} else {
			results[index] = instant.UTC().Format(layout)
		}
	}
	return results
}

func TestReadsEachSpellingOfTheSameInstant(t *testing.T) {
	for _, cell := range []string{
		"2026-06-16T13:15:00+02:00", "2026-06-16T11:15:00.000Z", "2026-06-16 13:15+0200",
		"2026-06-16 13:15:00+02", "2026-06-16 07:45-03:30", "2026-06-16 11:15:00 UTC",
		"2026-06-16 13:15", "2026/06/16 13:15:00", "16/06/2026 13:15", "16/6/26 13:15",
		"16.06.2026 13:15", "16-06-2026 13h15", "16/06/2026 à 13 h 15", "16/06/2026 1:15 PM",
		"16 Jun 2026 13:15", "16 juin 2026 13:15", "16-JUN-2026 13:15:00",
	} {
		assert.Equal(t, []string{"2026-06-16 11:15:00"}, parseColumn(time.DateTime, cell), cell)
	}
}

func TestReadsSwappableDateDayFirst(t *testing.T) {
	assert.Equal(t, []string{"2026-02-01 12:15:00"}, parseColumn(time.DateTime, "01/02/2026 13:15"))
}

func TestNamesWhyATimeIsRefused(t *testing.T) {
	for cell, expected := range map[string]error{
		"":                    spreadsheet.ErrEmpty,
		"16/06/2026":          spreadsheet.ErrNotTime,
		"16 jui 2026 13:15":   spreadsheet.ErrNotTime,
		"46189,55":            spreadsheet.ErrDateSerial,
		"31/06/2026 13:15":    spreadsheet.ErrNotTime,
		"16/06/2026 24:00":    spreadsheet.ErrNotTime,
		"16/06/2026 13:75":    spreadsheet.ErrNotTime,
		"29/03/2026 02:15":    spreadsheet.ErrSkippedTime,
		"06/16/2026 13:15":    spreadsheet.ErrMonthFirst,
		"6/1/2026 13:15":      spreadsheet.ErrAmbiguousDate,
		"06/01/2026 01:15 PM": spreadsheet.ErrAmbiguousDate,
	} {
		assert.Equal(t, []string{expected.Error()}, parseColumn(time.DateTime, cell), cell)
	}
}

func TestLaterMonthFirstDateMakesEarlierDateAmbiguous(t *testing.T) {
	results := parseColumn(time.DateOnly, "06/12/2026 13:15", "06/13/2026 13:15")

	assert.Equal(t, spreadsheet.ErrAmbiguousDate.Error(), results[0])
}

func TestLaterDayFirstDateDisambiguatesEarlierUnpaddedDate(t *testing.T) {
	results := parseColumn(time.DateOnly, "12/6/2026 13:15", "13/6/2026 13:15")

	assert.Equal(t, []string{"2026-06-12", "2026-06-13"}, results)
}

func TestResolvesRepeatedHourByRowOrder(t *testing.T) {
	for name, test := range map[string]struct{ clocks, expected []string }{
		"oldest first": {
			[]string{"01:45", "02:00", "02:45", "02:00", "02:45", "03:00"},
			[]string{"23:45", "00:00", "00:45", "01:00", "01:45", "02:00"},
		},
		"newest first": {
			[]string{"03:00", "02:45", "02:00", "02:45", "02:00", "01:45"},
			[]string{"02:00", "01:45", "01:00", "00:45", "00:00", "23:45"},
		},
		"sorted by local time": {
			[]string{"02:00", "02:00", "02:15", "02:15"},
			[]string{"00:00", "01:00", "00:15", "01:15"},
		},
		"with gaps": {
			[]string{"02:15", "02:30", "02:00", "02:45"},
			[]string{"00:15", "00:30", "01:00", "01:45"},
		},
		"three times": {
			[]string{"02:00", "02:00", "02:00"},
			[]string{"00:00", "01:00", spreadsheet.ErrRepeatedThrice.Error()},
		},
	} {
		t.Run(name, func(t *testing.T) {
			cells := make([]string, len(test.clocks))
			for index, clock := range test.clocks {
				cells[index] = "26/10/2025 " + clock
			}

			assert.Equal(t, test.expected, parseColumn("15:04", cells...))
		})
	}
}

func TestResolvesRepeatedHourOfEachSeriesSeparately(t *testing.T) {
	parser := spreadsheet.NewTimeParser(calendar.Paris)
	_, firstError := parser.Parse("M1", "26/10/2025 02:00")

	instant, secondError := parser.Parse("M2", "26/10/2025 02:00")

	assert.Equal(t, []error{nil, nil}, []error{firstError, secondError})
	assert.Equal(t, "00:00", instant.UTC().Format("15:04"))
}
