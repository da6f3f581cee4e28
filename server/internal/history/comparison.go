package history

import (
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

const minComparisonPercent = 95

// readComparison returns the energy of the previous period, cut to the elapsed length of the
// query's period, or nil when either side has too few readings that the caller may see.
func readComparison(tx *gorm.DB, query Query, coverages []rollup.Coverage, missingCount int, now time.Time) (*openapi.Energy, error) {
	elapsed := query.Period.ClipEnd(calendar.StartOfInterval(now))
	if elapsed.IsEmpty() {
		return nil, nil
	}
	previous := query.Period.Previous()
	if elapsed.End.Before(query.Period.End) {
		previous = previous.ClipEnd(previous.Start.Add(elapsed.End.Sub(elapsed.Start)))
	}

	// A home in service on one side only counts against the other, so that growth of the scheme
	// is not reported as a change in energy.
	homeCount := 0
	for _, home := range coverages {
		if !home.Expected.Intersect(elapsed).IsEmpty() || !home.Expected.Intersect(previous).IsEmpty() {
			homeCount++
		}
	}
	elapsedReadingCount := countDue(coverages, elapsed.ClipStart(query.VisibleFrom)) - missingCount
	if !isComparable(elapsedReadingCount, homeCount*elapsed.CountIntervals()) {
		return nil, nil
	}
	sums, err := rollup.Sum(tx, query.Scope, previous.ClipStart(query.VisibleFrom))
	if err != nil || !isComparable(sums.ReadingCount, homeCount*previous.CountIntervals()) {
		return nil, err
	}
	return sums.ToEnergy(), nil
}

func isComparable(readingCount, intervalCount int) bool {
	return readingCount > 0 && 100*readingCount >= minComparisonPercent*intervalCount
}
