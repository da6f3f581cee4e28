package rollup

import (
	"fmt"

	"gorm.io/gorm"

	"voisol/internal/calendar"
)

const (
	refreshSuffix = " WHERE home_key = +?1 AND start >= +?2 AND start < +?3 HAVING count(*) > 0"

	refreshDayStatement = "INSERT OR REPLACE INTO " + dailyTable +
		" SELECT ?1, ?2, " + sumColumns + " FROM " + intervalTable + refreshSuffix
	refreshMonthStatement = "INSERT OR REPLACE INTO " + monthlyTable +
		" SELECT ?1, ?2, " + sumColumns + " FROM " + dailyTable + refreshSuffix

	boundColumns = `
		min(start) FILTER (WHERE direct_self_wh IS NOT NULL) AS first_reading_start,
		max(start) FILTER (WHERE direct_self_wh IS NOT NULL) AS last_reading_start,
		max(start) FILTER (WHERE allocated_given_wh IS NOT NULL) AS last_allocation_start`

	// Intervals are never deleted, so bounds only widen. Scalar min and max return NULL if either side is NULL.
	widenBoundsStatement = `
		INSERT INTO interval_bounds
		SELECT ?1, ` + boundColumns + ` FROM intervals WHERE home_key = +?1 AND start >= +?2 AND start < +?3
		ON CONFLICT DO UPDATE SET
			first_reading_start = coalesce(
				min(first_reading_start, excluded.first_reading_start), first_reading_start, excluded.first_reading_start),
			last_reading_start = coalesce(
				max(last_reading_start, excluded.last_reading_start), last_reading_start, excluded.last_reading_start),
			last_allocation_start = coalesce(
				max(last_allocation_start, excluded.last_allocation_start), last_allocation_start, excluded.last_allocation_start)`
)

// Refresh recomputes everything derived from a home's intervals in changes, which are ascending
// and lie each within a different day. Call it in the transaction that changed those intervals.
// Recomputing, unlike adding differences, gives the same result for any order of delivery.
func Refresh(tx *gorm.DB, homeKey int64, changes []calendar.Period) error {
	for index, change := range changes {
		if err := execOverPeriod(tx, widenBoundsStatement, homeKey, change); err != nil {
			return err
		}
		if err := execOverPeriod(tx, refreshDayStatement, homeKey, calendar.DayOf(change.Start)); err != nil {
			return err
		}
		month := calendar.MonthOf(change.Start)
		if index+1 < len(changes) && month.Contains(changes[index+1].Start) {
			continue
		}
		if err := execOverPeriod(tx, refreshMonthStatement, homeKey, month); err != nil {
			return err
		}
	}
	return nil
}

// execOverPeriod bypasses GORM's statement builder, which does not support numbered parameters.
func execOverPeriod(tx *gorm.DB, statement string, homeKey int64, period calendar.Period) error {
	_, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, homeKey, period.Start.Unix(), period.End.Unix())
	if err != nil {
		return fmt.Errorf("refresh rollups of home key %d from %s: %w", homeKey, calendar.FormatDate(period.Start), err)
	}
	return nil
}
