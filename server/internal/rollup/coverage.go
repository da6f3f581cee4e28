package rollup

import (
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
)

// Coverage tells over which intervals a home is expected to have readings.
type Coverage struct {
	HomeKey    int64
	HasStorage bool
	// Expected runs from the midnight before the first reading to the last interval that ended
	// before now or before archiving. It is empty for a home that never reported.
	Expected calendar.Period
	// LastReadingEnd is the end of the newest interval with a reading, or nil.
	LastReadingEnd *time.Time
	// earlyStarts holds the starts of the few readings after Expected, sent before their interval ended.
	earlyStarts []time.Time
}

// CountDue returns how many readings the home would have in period if none were missing.
func (c *Coverage) CountDue(period calendar.Period) int {
	count := c.Expected.Intersect(period).CountIntervals()
	for _, start := range c.earlyStarts {
		if period.Contains(start) {
			count++
		}
	}
	return count
}

// ListCoverage returns the coverage of every home in scope.
func ListCoverage(tx *gorm.DB, scope Scope, now time.Time) ([]Coverage, error) {
	condition, args := scope.buildCondition()
	query := tx.Raw(`
		SELECT key, has_storage, archived_at, first_reading_start, last_reading_start
		FROM homes LEFT JOIN interval_bounds ON home_key = homes.key
		WHERE `+condition, args...)

	var coverages []Coverage
	var earlyIndexes []int
	var homeKey int64
	var hasStorage bool
	var archivedAt, firstStart, lastStart sql.NullInt64
	err := scanRows(query, []any{&homeKey, &hasStorage, &archivedAt, &firstStart, &lastStart}, func() {
		coverage := Coverage{HomeKey: homeKey, HasStorage: hasStorage}
		if firstStart.Valid {
			coverage.Expected = getExpectedPeriod(firstStart.Int64, archivedAt, now)
			coverage.LastReadingEnd = new(time.Unix(lastStart.Int64, 0).UTC().Add(calendar.IntervalLength))
			if lastStart.Int64 >= coverage.Expected.End.Unix() {
				earlyIndexes = append(earlyIndexes, len(coverages))
			}
		}
		coverages = append(coverages, coverage)
	})
	if err != nil {
		return nil, fmt.Errorf("list interval bounds: %w", err)
	}
	for _, index := range earlyIndexes {
		if err := coverages[index].loadEarlyStarts(tx); err != nil {
			return nil, fmt.Errorf("list early readings: %w", err)
		}
	}
	return coverages, nil
}

func getExpectedPeriod(firstStart int64, archivedAt sql.NullInt64, now time.Time) calendar.Period {
	period := calendar.Period{
		Start: calendar.StartOfDay(calendar.FromUnix(firstStart)),
		End:   calendar.StartOfInterval(now),
	}
	if archivedAt.Valid {
		return period.ClipEnd(calendar.StartOfInterval(calendar.FromUnix(archivedAt.Int64)))
	}
	return period
}

func (c *Coverage) loadEarlyStarts(tx *gorm.DB) error {
	query := tx.Raw("SELECT start FROM interval_flows WHERE home_key = +? AND start >= +?", c.HomeKey, c.Expected.End.Unix())
	var start int64
	return scanRows(query, []any{&start}, func() {
		c.earlyStarts = append(c.earlyStarts, calendar.FromUnix(start))
	})
}

// ListGaps returns the runs of intervals in period for which a home has no reading, in ascending order.
func ListGaps(tx *gorm.DB, homeKey int64, period calendar.Period) ([]calendar.Period, error) {
	query := tx.Raw("SELECT start FROM interval_flows WHERE home_key = ? AND start >= ? AND start < ? ORDER BY start",
		homeKey, period.Start.Unix(), period.End.Unix())
	var gaps []calendar.Period
	remainder := period
	var start int64
	err := scanRows(query, []any{&start}, func() {
		readingStart := calendar.FromUnix(start)
		if gap := remainder.ClipEnd(readingStart); !gap.IsEmpty() {
			gaps = append(gaps, gap)
		}
		remainder.Start = readingStart.Add(calendar.IntervalLength)
	})
	if err != nil {
		return nil, fmt.Errorf("list gaps: %w", err)
	}
	if !remainder.IsEmpty() {
		gaps = append(gaps, remainder)
	}
	return gaps, nil
}
