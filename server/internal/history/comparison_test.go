package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/homes"
)

func TestComparisonIsThePreviousPeriodCutToTheElapsedLength(t *testing.T) {
	tests := map[string]struct {
		from, to   string
		expectedWh int64
	}{
		"finished day":               {"2026-06-15", "2026-06-15", 960},
		"today until 14:00":          {"2026-06-16", "2026-06-16", 560},
		"this week":                  {"2026-06-15", "2026-06-21", 1520},
		"this month":                 {"2026-06-01", "2026-06-30", 14_960},
		"May against all of April":   {"2026-05-01", "2026-05-31", 28_800},
		"April against all of March": {"2026-04-01", "2026-04-30", 29_720},
	}
	f := newFixture(t)
	f.storeReadings("M1", "2026-03-01T00:00:00+01:00", 107*96-4+56)
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			comparison := f.getHistory(test.from, test.to, "day").Comparison

			require.NotNil(t, comparison)
			assert.Equal(t, test.expectedWh, comparison.ProductionWh)
		})
	}
}

func TestComparisonNeeds95PercentOnBothSides(t *testing.T) {
	tests := map[string]struct {
		previousCount, currentCount int
		isShown                     bool
	}{
		"92 of 96 on both sides": {92, 92, true},
		"91 of 96 before":        {91, 96, false},
		"91 of 96 now":           {96, 91, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.storeReadings("M1", "2026-06-14T00:00:00+02:00", test.previousCount)
			f.storeReadings("M1", "2026-06-15T00:00:00+02:00", test.currentCount)

			assert.Equal(t, test.isShown, f.getHistory("2026-06-15", "2026-06-15", "hour").Comparison != nil)
		})
	}
}

func TestComparisonNeverUsesAFormerOccupantsReadings(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-14T00:00:00+02:00", 2*96)

	assert.Nil(t, f.getTenantHistory("2026-06-15", "2026-06-15", "2026-06-15", "hour").Comparison)
}

func TestComparisonIsHiddenForAFuturePeriod(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-16T00:00:00+02:00", 56)

	assert.Nil(t, f.getHistory("2026-06-17", "2026-06-17", "hour").Comparison)
}

func TestComparisonIsHiddenWhenTheSchemeHasGrown(t *testing.T) {
	f := newFixture(t)
	f.CreateHome(homes.Home{MeterID: "M2"})
	f.storeReadings("M1", "2026-06-14T00:00:00+02:00", 2*96)
	f.storeReadings("M2", "2026-06-15T00:00:00+02:00", 96)

	assert.Nil(t, f.getHistory("2026-06-15", "2026-06-15", "hour").Comparison)
}

func TestComparisonIgnoresAHomeThatNeverReported(t *testing.T) {
	f := newFixture(t)
	f.CreateHome(homes.Home{MeterID: "M2"})
	f.storeReadings("M1", "2026-06-14T00:00:00+02:00", 2*96)

	assert.NotNil(t, f.getHistory("2026-06-15", "2026-06-15", "hour").Comparison)
}
