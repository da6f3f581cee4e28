package insights_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/homes"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/insights"
	"voisol/internal/openapi"
)

const (
	now      = "2026-06-16T14:00:00+02:00"
	noonSlot = 48
)

type fixture struct {
	*ingesttest.Fixture

	t       *testing.T
	service *insights.Service
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	base := ingesttest.New(t, now)
	return &fixture{Fixture: base, t: t, service: insights.NewService(base.DB, base.Now)}
}

func (f *fixture) getInsights(home homes.Home, visibleFrom time.Time) openapi.Insights {
	f.t.Helper()
	result, err := f.service.GetHomeInsights(f.t.Context(), home.Key, visibleFrom)
	require.NoError(f.t, err)
	return result
}

// storeNoonReadings stores one reading at 12:00 on each of the given days of June.
func (f *fixture) storeNoonReadings(home homes.Home, exportWh, gridImportWh int, days ...int) {
	f.t.Helper()
	for _, day := range days {
		start := fmt.Sprintf("2026-06-%02dT12:00:00+02:00", day)
		f.Store(ingest.KindReadings, ingesttest.NewReading(home.MeterID, start, exportWh+100, exportWh, gridImportWh))
	}
}

// storeSnapshots creates count homes without storage, each with one snapshot whose loadW is 500.
func (f *fixture) storeSnapshots(count int, at string, pvW int) {
	f.t.Helper()
	for range count {
		f.Store(ingest.KindSnapshots, ingesttest.NewSnapshot(f.CreateHome(homes.Home{}).MeterID, at, pvW, 500))
	}
}

func (f *fixture) getSchemeSurplusW() *int {
	f.t.Helper()
	return f.getInsights(f.CreateHome(homes.Home{}), time.Time{}).SchemeSurplusW
}

func TestProfileAveragesSurplusWithDeficitsAsZero(t *testing.T) {
	f := newFixture(t)
	home := f.CreateHome(homes.Home{})
	f.storeNoonReadings(home, 500, 0, 11, 12, 13, 14)
	f.storeNoonReadings(home, 0, 900, 15)

	expected := make([]int, 96)
	expected[noonSlot] = 1600
	assert.Equal(t, &expected, f.getInsights(home, time.Time{}).SurplusProfileW)
}

func TestProfileNeedsFiveOfTheLast14Days(t *testing.T) {
	f := newFixture(t)
	home := f.CreateHome(homes.Home{})
	f.storeNoonReadings(home, 500, 0, 1, 2, 3, 4, 5)

	assert.Nil(t, f.getInsights(home, time.Time{}).SurplusProfileW)
}

func TestProfileExcludesAFormerOccupantsDays(t *testing.T) {
	f := newFixture(t)
	home := f.CreateHome(homes.Home{})
	f.storeNoonReadings(home, 900, 0, 9, 10)
	f.storeNoonReadings(home, 100, 0, 11, 12, 13, 14, 15)

	profile := f.getInsights(home, ingesttest.ParseTime("2026-06-11T00:00:00+02:00")).SurplusProfileW

	assert.Equal(t, 400, (*profile)[noonSlot])
}

func TestProfileFollowsLocalTimeAcrossADaylightSavingChange(t *testing.T) {
	f := newFixture(t)
	home := f.CreateHome(homes.Home{})
	for _, start := range []string{"26T12:00:00+01:00", "27T12:00:00+01:00", "28T12:00:00+01:00", "29T12:00:00+02:00", "30T12:00:00+02:00"} {
		f.Store(ingest.KindReadings, ingesttest.NewReading(home.MeterID, "2026-03-"+start, 100, 100, 0))
	}
	f.SetNow("2026-03-31T08:00:00+02:00")

	profile := *f.getInsights(home, time.Time{}).SurplusProfileW

	assert.Equal(t, []int{0, 400, 0}, []int{profile[noonSlot-4], profile[noonSlot], profile[noonSlot+4]})
}

func TestSchemeSurplusIsTheRoundedSumOfFreshSnapshots(t *testing.T) {
	tests := map[string]struct {
		homeCount int
		at        string
		pvW       int
		expected  *int
	}{
		"rounds to 1 kW":          {10, now, 1660, new(12_000)},
		"counts 15 minutes fresh": {10, "2026-06-16T13:45:00+02:00", 1500, new(10_000)},
		"ignores stale snapshots": {10, "2026-06-16T13:44:59+02:00", 1500, nil},
		"needs ten homes":         {9, now, 1500, nil},
		"hides a deficit":         {10, now, 100, nil},
		"hides a rounded zero":    {10, now, 540, nil},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.storeSnapshots(test.homeCount, test.at, test.pvW)

			assert.Equal(t, test.expected, f.getSchemeSurplusW())
		})
	}
}

func TestSchemeSurplusOmitsTheSurplusOfAChargingBattery(t *testing.T) {
	tests := map[string]struct{ socPct, pvW, expectedW int }{
		"charging battery keeps its surplus": {89, 5000, 10_000},
		"charging battery adds its deficit":  {89, 0, 8000},
		"full battery adds its surplus":      {90, 5000, 13_000},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.storeSnapshots(10, now, 1500)
			f.CreateHome(homes.Home{MeterID: "battery", HasStorage: true})
			f.Store(ingest.KindSnapshots, ingesttest.NewSnapshot("battery", now, test.pvW, 2000).With(ingesttest.Record{"socPct": test.socPct}))

			assert.Equal(t, &test.expectedW, f.getSchemeSurplusW())
		})
	}
}

func TestSchemeSurplusOmitsAnArchivedHome(t *testing.T) {
	f := newFixture(t)
	f.storeSnapshots(10, now, 1500)
	home := f.CreateHome(homes.Home{MeterID: "M1"})
	f.Store(ingest.KindSnapshots, ingesttest.NewSnapshot("M1", now, 5000, 0))

	f.ArchiveHome(home, now)

	assert.Equal(t, new(10_000), f.getSchemeSurplusW())
}

func TestSchemeSurplusIgnoresSocPctOfAHomeWithoutStorage(t *testing.T) {
	f := newFixture(t)
	f.storeSnapshots(10, now, 1500)
	f.CreateHome(homes.Home{MeterID: "M1"})

	f.Store(ingest.KindSnapshots, ingesttest.NewSnapshot("M1", now, 5000, 0).With(ingesttest.Record{"socPct": 0}))

	assert.Equal(t, new(15_000), f.getSchemeSurplusW())
}
