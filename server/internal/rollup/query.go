package rollup

import (
	"fmt"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/energy"
)

// grouping is the SQL expression by which a query groups its rows.
type grouping string

const (
	ungrouped grouping = ""
	byHome    grouping = "homes.key"
	byStart   grouping = "start"
	// Paris is a whole number of hours from UTC, so UTC hours are local hours.
	byHour grouping = "start / 3600 * 3600"
)

// segment is a part of a period that one table answers exactly.
type segment struct {
	table  string
	period calendar.Period
}

// Visitor receives sums with the epoch second at which they start, in no particular order.
type Visitor func(start int64, sums energy.Sums)

// Sum returns the total of the homes in scope over a period that starts at midnight.
func Sum(tx *gorm.DB, scope Scope, period calendar.Period) (energy.Sums, error) {
	// Intervals cost the most, so after noon the rest of the last day is subtracted from its rollup.
	var excess []segment
	lastDay := calendar.DayOf(period.End)
	if rest := lastDay.ClipStart(period.End); !period.IsEmpty() && 2*rest.CountIntervals() < lastDay.CountIntervals() {
		excess, period.End = []segment{{intervalTable, rest}}, lastDay.End
	}
	var total energy.Sums
	err := sumSegments(tx, scope, splitByMonth(period), ungrouped, func(_ int64, sums energy.Sums) { total.Add(sums) })
	if err != nil {
		return energy.Sums{}, err
	}
	err = sumSegments(tx, scope, excess, ungrouped, func(_ int64, sums energy.Sums) { total.Subtract(sums) })
	return total, err
}

// SumByHome returns the total of each home over a period that starts at midnight, by home key.
// A home without a reading is absent.
func SumByHome(tx *gorm.DB, scope Scope, period calendar.Period) (map[int64]energy.Sums, error) {
	totals := map[int64]energy.Sums{}
	err := sumSegments(tx, scope, splitByMonth(period), byHome, func(homeKey int64, sums energy.Sums) {
		sums.Add(totals[homeKey])
		totals[homeKey] = sums
	})
	return totals, err
}

// SumIntervalsByHome visits the total of each home over a short period that need not start at midnight.
func SumIntervalsByHome(tx *gorm.DB, scope Scope, period calendar.Period, visit func(homeKey int64, sums energy.Sums)) error {
	return sumSegments(tx, scope, []segment{{intervalTable, period}}, byHome, visit)
}

// SumByInterval visits the total of each interval of period that has a reading.
func SumByInterval(tx *gorm.DB, scope Scope, period calendar.Period, visit Visitor) error {
	return sumSegments(tx, scope, []segment{{intervalTable, period}}, byStart, visit)
}

// SumByHour visits the total of each hour of period that has a reading.
func SumByHour(tx *gorm.DB, scope Scope, period calendar.Period, visit Visitor) error {
	return sumSegments(tx, scope, []segment{{intervalTable, period}}, byHour, visit)
}

// SumByDay visits the total of each day of period that has a reading.
func SumByDay(tx *gorm.DB, scope Scope, period calendar.Period, visit Visitor) error {
	return sumSegments(tx, scope, splitByDay(period), byStart, visit)
}

// SumByMonth visits the total of each whole month of period that has a reading,
// and the total of each day in a partial month.
func SumByMonth(tx *gorm.DB, scope Scope, period calendar.Period, visit Visitor) error {
	return sumSegments(tx, scope, splitByMonth(period), byStart, visit)
}

func sumSegments(tx *gorm.DB, scope Scope, segments []segment, group grouping, visit Visitor) error {
	condition, scopeArgs := scope.buildCondition()
	columns, suffix := string(group)+", "+sumColumns, " GROUP BY 1"
	switch {
	case group == ungrouped:
		columns, suffix = "0, "+sumColumns, " HAVING count(*) > 0"
	case group == byStart && scope.HomeKey != 0:
		// One home has one row for each start, so there is nothing to aggregate.
		columns, suffix = "start, "+flowColumns, ""
	}
	for _, part := range segments {
		if part.period.IsEmpty() {
			continue
		}
		// CROSS JOIN makes homes the outer loop: one primary key range per home instead of a full scan.
		statement := "SELECT " + columns + " FROM homes CROSS JOIN " + part.table +
			" ON home_key = homes.key AND start >= +? AND start < +? WHERE " + condition + suffix
		args := append([]any{part.period.Start.Unix(), part.period.End.Unix()}, scopeArgs...)
		if err := scanSums(tx.Raw(statement, args...), visit); err != nil {
			return fmt.Errorf("sum %s: %w", part.table, err)
		}
	}
	return nil
}

// splitByDay splits a period that starts at midnight into whole days and the intervals after them.
func splitByDay(period calendar.Period) []segment {
	lastMidnight := calendar.StartOfDay(period.End)
	return []segment{
		{dailyTable, period.ClipEnd(lastMidnight)},
		{intervalTable, period.ClipStart(lastMidnight)},
	}
}

// splitByMonth splits a period that starts at midnight into whole months and the remainders around them.
func splitByMonth(period calendar.Period) []segment {
	wholeMonths := calendar.Period{Start: period.Start, End: calendar.StartOfMonth(period.End)}
	if firstMonth := calendar.MonthOf(period.Start); firstMonth.Start.Before(period.Start) {
		wholeMonths.Start = firstMonth.End
	}
	if wholeMonths.IsEmpty() {
		return splitByDay(period)
	}
	leading := []segment{{dailyTable, period.ClipEnd(wholeMonths.Start)}, {monthlyTable, wholeMonths}}
	return append(leading, splitByDay(period.ClipStart(wholeMonths.End))...)
}
