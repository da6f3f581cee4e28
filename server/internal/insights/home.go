package insights

import (
	"context"
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/energy"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

const (
	profileDayCount    = 14
	minProfileDayCount = 5
	intervalsPerHour   = 4
	profileSlotCount   = 24 * intervalsPerHour

	maxSnapshotAge       = 15 * time.Minute
	fullBatterySocPct    = 90
	minContributingHomes = 10
	schemeSurplusStepW   = 1000
)

// GetHomeInsights returns a home's usual surplus, from readings at or after visibleFrom,
// and the scheme's current surplus.
func (s *Service) GetHomeInsights(ctx context.Context, homeKey int64, visibleFrom time.Time) (openapi.Insights, error) {
	now := s.now()
	profile, err := readSurplusProfile(s.db.Read(ctx), homeKey, calendar.DaysBefore(now, profileDayCount).ClipStart(visibleFrom))
	if err != nil {
		return openapi.Insights{}, err
	}
	schemeSurplusW, err := readSchemeSurplus(s.db.Read(ctx), now)
	insights := openapi.Insights{SchemeSurplusW: schemeSurplusW}
	if profile != nil {
		insights.SurplusProfileW = &profile
	}
	return insights, err
}

// readSurplusProfile returns the mean surplus power of each local quarter-hour, or nil with too few days.
func readSurplusProfile(tx *gorm.DB, homeKey int64, period calendar.Period) ([]int, error) {
	var surplusWh, readingCounts [profileSlotCount]int64
	daysWithData := map[int]bool{}
	err := rollup.SumByInterval(tx, rollup.Scope{HomeKey: homeKey}, period, func(start int64, sums energy.Sums) {
		localStart := calendar.FromUnix(start)
		hour, minute, _ := localStart.Clock()
		slot := hour*intervalsPerHour + minute*intervalsPerHour/60
		surplusWh[slot] += max(0, sums.ProductionWh()-sums.ConsumptionWh())
		readingCounts[slot]++
		daysWithData[localStart.YearDay()] = true
	})
	if err != nil || len(daysWithData) < minProfileDayCount {
		return nil, err
	}
	profile := make([]int, profileSlotCount)
	for slot, readingCount := range readingCounts {
		if readingCount > 0 {
			profile[slot] = int(math.Round(float64(surplusWh[slot]*intervalsPerHour) / float64(readingCount)))
		}
	}
	return profile, nil
}

// readSchemeSurplus is rounded, and needs enough homes, so that no tenant can infer a neighbour's power.
func readSchemeSurplus(tx *gorm.DB, now time.Time) (*int, error) {
	var homeCount int
	var surplusW float64
	err := tx.Raw(`
		SELECT count(*), total(CASE WHEN has_storage AND soc_pct < ? THEN min(0, pv_w - load_w) ELSE pv_w - load_w END)
		FROM snapshots JOIN homes ON homes.key = home_key
		WHERE at_ms >= ? AND archived_at IS NULL`,
		fullBatterySocPct, now.Add(-maxSnapshotAge).UnixMilli()).Row().Scan(&homeCount, &surplusW)
	if err != nil {
		return nil, fmt.Errorf("sum snapshots: %w", err)
	}
	roundedW := int(math.Round(surplusW/schemeSurplusStepW)) * schemeSurplusStepW
	if homeCount < minContributingHomes || roundedW <= 0 {
		return nil, nil
	}
	return &roundedW, nil
}
