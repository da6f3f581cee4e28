package insights_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

func (f *fixture) listHomes() []openapi.SchemeHome {
	f.t.Helper()
	rows, err := f.service.ListSchemeHomes(f.t.Context(), f.ParsePeriod("2026-06-01", "2026-06-15"))
	require.NoError(f.t, err)
	return rows
}

func (f *fixture) getRow(home homes.Home) openapi.SchemeHome {
	f.t.Helper()
	rows := f.listHomes()
	index := slices.IndexFunc(rows, func(row openapi.SchemeHome) bool { return row.ID == home.ID })
	require.NotEqual(f.t, -1, index, "home %s has no row", home.ID)
	return rows[index]
}

// createHomesWithRate creates count homes whose one reading has a self-consumption rate of ratePercent.
func (f *fixture) createHomesWithRate(count int, template homes.Home, ratePercent int) (last homes.Home) {
	f.t.Helper()
	for range count {
		last = f.CreateHome(template)
		f.Store(ingest.KindReadings, ingesttest.NewReading(last.MeterID, "2026-06-15T23:45:00+02:00", 100, 100-ratePercent, 0))
	}
	return last
}

func TestHomeThatNeverReportedHasARowFlaggedNoData(t *testing.T) {
	f := newFixture(t)
	group := homestest.CreateGroup(t, f.DB, "North")
	f.CreateHome(homes.Home{ID: "id", Label: "3 allée des Tilleuls", MeterID: "M1", GroupID: &group.ID, HasStorage: true})

	assert.Equal(t, []openapi.SchemeHome{{
		ID: "id", Label: "3 allée des Tilleuls", MeterID: "M1", GroupID: &group.ID, GroupName: new("North"), HasStorage: true,
		Status: "active", TenantAccess: "none", Flags: []openapi.HomeFlag{"no_data"},
	}}, f.listHomes())
}

func TestDataFlagsFollowTheAgeOfTheLastRecords(t *testing.T) {
	tests := map[string]struct {
		readingStart, snapshotAt string
		expected                 []openapi.HomeFlag
	}{
		"interval ended 24 hours ago":        {"2026-06-15T13:45:00+02:00", "2026-06-01T00:00:00Z", []openapi.HomeFlag{}},
		"nothing for over 24 hours":          {"2026-06-15T13:30:00+02:00", "2026-06-01T00:00:00Z", []openapi.HomeFlag{"no_data"}},
		"nothing for over 48 hours":          {"2026-06-10T13:30:00+02:00", "2026-06-01T00:00:00Z", []openapi.HomeFlag{"no_data"}},
		"snapshots, interval 48 hours ago":   {"2026-06-14T13:45:00+02:00", now, []openapi.HomeFlag{}},
		"snapshots, no interval in 48 hours": {"2026-06-14T13:30:00+02:00", now, []openapi.HomeFlag{"missing_intervals"}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			home := f.CreateHome(homes.Home{MeterID: "M1"})
			f.Store(ingest.KindReadings, ingesttest.NewReading("M1", test.readingStart, 10, 0, 0))
			f.Store(ingest.KindSnapshots, ingesttest.NewSnapshot("M1", test.snapshotAt, 0, 0))

			assert.Equal(t, test.expected, f.getRow(home).Flags)
		})
	}
}

func TestLastReadingIsTheEndOfTheNewestIntervalWhenThatIsLater(t *testing.T) {
	f := newFixture(t)
	home := f.CreateHome(homes.Home{MeterID: "M1"})
	f.Store(ingest.KindReadings, ingesttest.NewReading("M1", "2026-06-16T11:00:00Z", 10, 0, 0))
	f.Store(ingest.KindSnapshots, ingesttest.NewSnapshot("M1", "2026-06-16T11:10:00Z", 0, 0))

	assert.Equal(t, new(ingesttest.ParseTime("2026-06-16T11:15:00Z")), f.getRow(home).LastReadingAt)
}

func TestArchivedHomeHasARowOnlyWithReadingsInThePeriod(t *testing.T) {
	f := newFixture(t)
	withReadings := f.createHomesWithRate(1, homes.Home{}, 50)
	f.ArchiveHome(withReadings, now)
	f.ArchiveHome(f.CreateHome(homes.Home{}), now)

	rows := f.listHomes()

	require.Len(t, rows, 1)
	assert.Equal(t, withReadings.ID, rows[0].ID)
}

func TestArchivedHomeIsNeverFlagged(t *testing.T) {
	f := newFixture(t)
	home := f.createHomesWithRate(1, homes.Home{}, 50)
	f.ArchiveHome(home, now)
	f.SetNow("2026-07-16T12:00:00Z")

	assert.Empty(t, f.getRow(home).Flags)
}

func TestRateUnderHalfThePeerMedianIsFlagged(t *testing.T) {
	tests := map[string]struct {
		peerCount   int
		peer        homes.Home
		ratePercent int
		isFlagged   bool
	}{
		"under half the median":           {4, homes.Home{}, 29, true},
		"exactly half the median":         {4, homes.Home{}, 30, false},
		"fewer than five homes":           {3, homes.Home{}, 5, false},
		"peers with another storage flag": {5, homes.Home{HasStorage: true}, 5, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.createHomesWithRate(test.peerCount, test.peer, 60)
			home := f.createHomesWithRate(1, homes.Home{}, test.ratePercent)

			assert.Equal(t, test.isFlagged, slices.Contains(f.getRow(home).Flags, "low_self_consumption"))
		})
	}
}

func TestPeerRateOfAnEvenCountIsTheMeanOfTheMiddleTwo(t *testing.T) {
	f := newFixture(t)
	f.createHomesWithRate(3, homes.Home{}, 25)
	home := f.createHomesWithRate(3, homes.Home{}, 75)

	assert.Equal(t, new(0.5), f.getRow(home).PeerSelfConsumptionRate)
}

func TestHomeWithoutARateIsNotFlaggedForSelfConsumption(t *testing.T) {
	f := newFixture(t)
	f.createHomesWithRate(5, homes.Home{}, 60)
	home := f.CreateHome(homes.Home{MeterID: "M1"})
	f.Store(ingest.KindReadings, ingesttest.NewReading("M1", "2026-06-15T23:45:00+02:00", 0, 0, 80))

	assert.Empty(t, f.getRow(home).Flags)
}

func TestGroupRowSumsItsCurrentHomes(t *testing.T) {
	f := newFixture(t)
	group := homestest.CreateGroup(t, f.DB, "North")
	f.createHomesWithRate(2, homes.Home{GroupID: &group.ID}, 50)
	f.createHomesWithRate(1, homes.Home{GroupID: &group.ID, HasStorage: true}, 90)
	f.ArchiveHome(f.createHomesWithRate(1, homes.Home{GroupID: &group.ID}, 10), now)
	f.createHomesWithRate(1, homes.Home{}, 100)

	rows, err := f.service.ListSchemeGroups(t.Context(), f.ParsePeriod("2026-06-15", "2026-06-15"))

	require.NoError(t, err)
	assert.Equal(t, []openapi.SchemeGroup{{
		ID: group.ID, Name: "North", HomeCount: 3, StorageHomeCount: 1,
		Totals: openapi.Totals{
			Energy:              &openapi.Energy{ProductionWh: 400, ConsumptionWh: 200, DirectSelfWh: 200, ExportWh: 200, PendingExportWh: 200},
			SelfConsumptionRate: new(0.5), SelfSufficiencyRate: new(1.0),
			ReadingCount: 4, MissingIntervalCount: 380, PendingIntervalCount: 4,
		},
	}}, rows)
}
