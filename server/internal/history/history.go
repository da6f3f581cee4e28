// Package history reports the energy of a home, a group or the scheme over a period.
package history

import (
	"context"
	"slices"
	"sort"
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/database"
	"voisol/internal/energy"
	"voisol/internal/homes"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

// Service answers history queries. It caches nothing, because other processes also write.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Query selects a history.
type Query struct {
	Scope  rollup.Scope
	Period calendar.Period
	Level  openapi.HistoryLevel
	// VisibleFrom is the local midnight before which the caller may see nothing. The zero value hides nothing.
	VisibleFrom time.Time
}

// GetHistory returns every bucket of the period, their totals and the comparison with the previous period.
func (s *Service) GetHistory(ctx context.Context, query Query) (openapi.History, error) {
	if err := ValidateLevel(query.Level, query.Period); err != nil {
		return openapi.History{}, err
	}
	var history openapi.History
	// One transaction gives all the statements one state of the database.
	err := s.db.Read(ctx).Transaction(func(tx *gorm.DB) (err error) {
		history, err = readHistory(tx, query, s.now())
		return err
	})
	return history, err
}

func readHistory(tx *gorm.DB, query Query, now time.Time) (openapi.History, error) {
	if query.Scope.GroupID != "" {
		if _, err := homes.FindGroup(tx, query.Scope.GroupID); err != nil {
			return openapi.History{}, err
		}
	}
	coverages, err := rollup.ListCoverage(tx, query.Scope, now)
	if err != nil {
		return openapi.History{}, err
	}
	periods := levels[query.Level].splitPeriod(query.Period)
	bucketSums, err := sumBuckets(tx, query, periods)
	if err != nil {
		return openapi.History{}, err
	}

	history := openapi.History{
		Buckets:    make([]openapi.Bucket, len(periods)),
		HasStorage: slices.ContainsFunc(coverages, func(home rollup.Coverage) bool { return home.HasStorage }),
	}
	var total energy.Sums
	totalMissingCount := 0
	for index, period := range periods {
		sums := bucketSums[index]
		missingCount := countDue(coverages, period.ClipStart(query.VisibleFrom)) - sums.ReadingCount
		history.Buckets[index] = newBucket(period.Start, sums.ToTotals(missingCount))
		total.Add(sums)
		totalMissingCount += missingCount
	}
	history.Totals = total.ToTotals(totalMissingCount)
	history.Comparison, err = readComparison(tx, query, coverages, totalMissingCount, now)
	return history, err
}

func sumBuckets(tx *gorm.DB, query Query, periods []calendar.Period) ([]energy.Sums, error) {
	bucketSums := make([]energy.Sums, len(periods))
	visible := query.Period.ClipStart(query.VisibleFrom)
	err := levels[query.Level].sum(tx, query.Scope, visible, func(start int64, sums energy.Sums) {
		index := sort.Search(len(periods), func(index int) bool { return start < periods[index].End.Unix() })
		bucketSums[index].Add(sums)
	})
	return bucketSums, err
}

func countDue(coverages []rollup.Coverage, period calendar.Period) int {
	count := 0
	for index := range coverages {
		count += coverages[index].CountDue(period)
	}
	return count
}

func newBucket(start time.Time, totals openapi.Totals) openapi.Bucket {
	return openapi.Bucket{
		Start:                start.Format(time.RFC3339),
		Energy:               totals.Energy,
		SelfConsumptionRate:  totals.SelfConsumptionRate,
		SelfSufficiencyRate:  totals.SelfSufficiencyRate,
		ReadingCount:         totals.ReadingCount,
		MissingIntervalCount: totals.MissingIntervalCount,
		PendingIntervalCount: totals.PendingIntervalCount,
	}
}
