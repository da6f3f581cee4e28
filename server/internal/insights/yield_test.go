package insights_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
)

// newYieldReadings returns the last three complete days, with productionWh in each interval from 12:00 to 17:00.
func newYieldReadings(meterID string, productionWh int) []ingesttest.Record {
	records := ingesttest.NewReading(meterID, "2026-06-13T00:00:00+02:00", 0, 0, 0).Repeat(3 * 96)
	for index, record := range records {
		if slot := index % 96; slot >= noonSlot && slot < noonSlot+20 {
			record["productionWh"] = productionWh
		}
	}
	return records
}

// createProducingHomes creates count homes, of 3 kWp by default, and returns the last.
func (f *fixture) createProducingHomes(count int, template homes.Home, productionWh int) (last homes.Home) {
	f.t.Helper()
	for range count {
		last = f.CreateHome(template)
		f.Store(ingest.KindReadings, newYieldReadings(last.MeterID, productionWh)...)
	}
	return last
}

func (f *fixture) hasLowYield(home homes.Home) bool {
	f.t.Helper()
	return slices.Contains(f.getRow(home).Flags, "low_yield")
}

func TestYieldUnderHalfThePeerMedianIsFlagged(t *testing.T) {
	tests := map[string]struct {
		peerCount, peerWh, homeWh int
		isFlagged                 bool
	}{
		"under half the median":    {4, 600, 299, true},
		"exactly half the median":  {4, 600, 300, false},
		"fewer than five homes":    {3, 600, 0, false},
		"median of 0.5 kWh/kWp":    {4, 75, 0, true},
		"median below 0.5 kWh/kWp": {4, 74, 0, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.createProducingHomes(test.peerCount, homes.Home{}, test.peerWh)

			assert.Equal(t, test.isFlagged, f.hasLowYield(f.createProducingHomes(1, homes.Home{}, test.homeWh)))
		})
	}
}

func TestYieldRatioIsPerKWp(t *testing.T) {
	f := newFixture(t)
	f.createProducingHomes(4, homes.Home{PeakKWp: 3}, 600)

	home := f.createProducingHomes(1, homes.Home{PeakKWp: 12}, 600)

	assert.Equal(t, new(0.25), f.getRow(home).YieldRatio)
}

func TestYieldPeersAreTheGroupFromFiveReportingHomes(t *testing.T) {
	for memberCount, isFlagged := range map[int]bool{4: true, 5: false} {
		f := newFixture(t)
		group := homestest.CreateGroup(t, f.DB, "Overcast town")
		f.createProducingHomes(6, homes.Home{}, 600)

		assert.Equal(t, isFlagged, f.hasLowYield(f.createProducingHomes(memberCount, homes.Home{GroupID: &group.ID}, 200)), memberCount)
	}
}

func TestLowYieldNeeds80PercentOfTheIntervals(t *testing.T) {
	for readingCount, isFlagged := range map[int]bool{230: false, 231: true} {
		f := newFixture(t)
		f.createProducingHomes(5, homes.Home{}, 600)
		home := f.CreateHome(homes.Home{MeterID: "M1"})
		f.Store(ingest.KindReadings, newYieldReadings("M1", 0)[3*96-readingCount:]...)

		assert.Equal(t, isFlagged, f.hasLowYield(home), readingCount)
	}
}

func TestGapsAtMiddayAreNotLowYield(t *testing.T) {
	f := newFixture(t)
	f.createProducingHomes(5, homes.Home{}, 600)
	home := f.CreateHome(homes.Home{MeterID: "M1"})
	days := newYieldReadings("M1", 600)
	f.Store(ingest.KindReadings, slices.Concat(days[:noonSlot], days[noonSlot+20:96+noonSlot], days[96+noonSlot+20:])...)

	assert.Equal(t, new(1.0), f.getRow(home).YieldRatio)
}
