package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/history"
	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

type fixture struct {
	*ingesttest.Fixture

	t    *testing.T
	home homes.Home
}

// newFixture has one home, with the meter "M1", at 14:05 on 16 June 2026 in Paris.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	base := ingesttest.New(t, "2026-06-16T14:05:00+02:00")
	return &fixture{Fixture: base, t: t, home: base.CreateHome(homes.Home{MeterID: "M1"})}
}

// storeReadings stores count consecutive readings of 10 Wh of production.
func (f *fixture) storeReadings(meterID, start string, count int) {
	f.t.Helper()
	f.Store(ingest.KindReadings, ingesttest.NewReading(meterID, start, 10, 4, 2).Repeat(count)...)
}

func (f *fixture) runQuery(query history.Query, from, to string) openapi.History {
	f.t.Helper()
	query.Period = f.ParsePeriod(from, to)
	result, err := history.NewService(f.DB, f.Now).GetHistory(f.t.Context(), query)
	require.NoError(f.t, err)
	return result
}

func (f *fixture) getHistory(from, to string, level openapi.HistoryLevel) openapi.History {
	f.t.Helper()
	return f.runQuery(history.Query{Level: level}, from, to)
}

func (f *fixture) getTenantHistory(historyFrom, from, to string, level openapi.HistoryLevel) openapi.History {
	f.t.Helper()
	visibleFrom := f.ParsePeriod(historyFrom, historyFrom).Start
	return f.runQuery(history.Query{Scope: rollup.Scope{HomeKey: f.home.Key}, Level: level, VisibleFrom: visibleFrom}, from, to)
}

func listStarts(buckets []openapi.Bucket) []string {
	var starts []string
	for _, bucket := range buckets {
		starts = append(starts, bucket.Start)
	}
	return starts
}

func TestBucketCountFollowsTheLengthOfTheDay(t *testing.T) {
	tests := []struct {
		date     string
		level    openapi.HistoryLevel
		expected int
	}{
		{"2026-03-29", "interval", 92}, {"2026-06-16", "interval", 96}, {"2025-10-26", "interval", 100},
		{"2026-03-29", "hour", 23}, {"2026-06-16", "hour", 24}, {"2025-10-26", "hour", 25},
	}
	f := newFixture(t)
	for _, test := range tests {
		assert.Len(t, f.getHistory(test.date, test.date, test.level).Buckets, test.expected, "%s by %s", test.date, test.level)
	}
}

func TestRepeatedAutumnHourHasTwoBuckets(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2025-10-26T02:00:00+02:00", 5)

	buckets := f.getHistory("2025-10-26", "2025-10-26", "hour").Buckets[2:4]

	assert.Equal(t, []string{"2025-10-26T02:00:00+02:00", "2025-10-26T02:00:00+01:00"}, listStarts(buckets))
	assert.Equal(t, []int{4, 1}, []int{buckets[0].ReadingCount, buckets[1].ReadingCount})
}

func TestReadingAtLocalMidnightCountsInTheNewMonth(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-01T00:00:00+02:00", 1)

	buckets := f.getHistory("2026-01-01", "2026-12-31", "month").Buckets

	assert.Nil(t, buckets[4].Energy)
	assert.Equal(t, 1, buckets[5].ReadingCount)
}

func TestPartialMonthsHoldOnlyTheDaysOfThePeriod(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-04-28T00:00:00+02:00", 40*96)

	result := f.getHistory("2026-04-30", "2026-06-02", "month")

	expectedStarts := []string{"2026-04-30T00:00:00+02:00", "2026-05-01T00:00:00+02:00", "2026-06-01T00:00:00+02:00"}
	assert.Equal(t, expectedStarts, listStarts(result.Buckets))
	assert.Equal(t, 34*96, result.Totals.ReadingCount)
}

func TestDayOfZerosDiffersFromDayWithoutData(t *testing.T) {
	f := newFixture(t)
	f.Store(ingest.KindReadings, ingesttest.NewReading("M1", "2026-06-10T00:00:00+02:00", 0, 0, 0).Repeat(96)...)

	buckets := f.getHistory("2026-06-10", "2026-06-11", "day").Buckets

	assert.Equal(t, []openapi.Bucket{
		{Start: "2026-06-10T00:00:00+02:00", Energy: &openapi.Energy{}, ReadingCount: 96, PendingIntervalCount: 96},
		{Start: "2026-06-11T00:00:00+02:00", MissingIntervalCount: 96},
	}, buckets)
}

func TestRateIsARatioOfSums(t *testing.T) {
	f := newFixture(t)
	f.Store(ingest.KindReadings,
		ingesttest.NewReading("M1", "2026-06-10T08:00:00+02:00", 100, 0, 0),
		ingesttest.NewReading("M1", "2026-06-11T12:00:00+02:00", 900, 900, 0))

	assert.Equal(t, new(0.1), f.getHistory("2026-06-10", "2026-06-11", "day").Totals.SelfConsumptionRate)
}

func TestReadingsWithoutAnAllocationArePending(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-15T10:00:00+02:00", 8)
	f.Store(ingest.KindAllocations, ingesttest.NewAllocation("M1", "2026-06-15T10:00:00+02:00", 1, 3).Repeat(5)...)

	totals := f.getHistory("2026-06-15", "2026-06-15", "hour").Totals

	assert.Equal(t, 3, totals.PendingIntervalCount)
	assert.Equal(t, int64(12), totals.Energy.PendingExportWh)
}

func TestMissingIntervalsStartAtTheMidnightBeforeTheFirstReading(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-15T23:00:00+02:00", 4)

	assert.Equal(t, 92, f.getHistory("2026-06-01", "2026-06-15", "day").Totals.MissingIntervalCount)
}

func TestIntervalsThatHaveNotEndedAreNotMissing(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-16T00:00:00+02:00", 52)

	assert.Equal(t, 4, f.getHistory("2026-01-01", "2026-12-31", "month").Totals.MissingIntervalCount)
}

func TestReadingSentBeforeItsIntervalEndsDoesNotHideAGap(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-16T14:00:00+02:00", 2)

	assert.Equal(t, 56, f.getHistory("2026-06-16", "2026-06-16", "day").Totals.MissingIntervalCount)
}

func TestHomeThatNeverReportedHasNoMissingInterval(t *testing.T) {
	assert.Zero(t, newFixture(t).getHistory("2026-06-01", "2026-06-30", "day").Totals.MissingIntervalCount)
}

func TestIntervalsAfterArchivingAreNotMissing(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-10T00:00:00+02:00", 4)
	f.ArchiveHome(f.home, "2026-06-10T02:10:00+02:00")

	assert.Equal(t, 4, f.getHistory("2026-06-01", "2026-06-30", "day").Totals.MissingIntervalCount)
}

func TestArchivedHomeCountsWhereItHasData(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-10T00:00:00+02:00", 4)
	f.ArchiveHome(f.home, "2026-06-11T00:00:00+02:00")

	assert.Equal(t, int64(40), f.getHistory("2026-06-01", "2026-06-30", "month").Totals.Energy.ProductionWh)
}

func TestTenantSeesNothingBeforeHistoryFrom(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-06-08T00:00:00+02:00", 3*96)

	for _, level := range []openapi.HistoryLevel{"interval", "hour", "day", "month"} {
		assert.Equal(t, 96, f.getTenantHistory("2026-06-10", "2026-06-07", "2026-06-13", level).Totals.ReadingCount, level)
	}
}

func TestTenantYearExcludesTheDaysBeforeHistoryFrom(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-05-08T00:00:00+02:00", 3*96)

	assert.Equal(t, 96, f.getTenantHistory("2026-05-10", "2026-01-01", "2026-12-31", "month").Totals.ReadingCount)
}

func TestTimeBeforeATenancyIsEmptyNotMissing(t *testing.T) {
	f := newFixture(t)
	f.storeReadings("M1", "2026-05-08T00:00:00+02:00", 10)

	assert.Equal(t, openapi.Totals{}, f.getTenantHistory("2026-06-10", "2026-05-01", "2026-05-31", "day").Totals)
}

func TestGroupWithStorageSumsOnlyItsStorageHomes(t *testing.T) {
	f := newFixture(t)
	group := homestest.CreateGroup(t, f.DB, "North")
	f.CreateHome(homes.Home{MeterID: "member with", GroupID: &group.ID, HasStorage: true})
	f.CreateHome(homes.Home{MeterID: "member without", GroupID: &group.ID})
	f.CreateHome(homes.Home{MeterID: "outsider with", HasStorage: true})
	f.storeReadings("member with", "2026-06-10T00:00:00+02:00", 1)
	f.storeReadings("member without", "2026-06-10T00:00:00+02:00", 2)
	f.storeReadings("outsider with", "2026-06-10T00:00:00+02:00", 4)

	query := history.Query{Scope: rollup.Scope{GroupID: group.ID, HasStorage: new(true)}, Level: "day"}

	assert.Equal(t, int64(10), f.runQuery(query, "2026-06-10", "2026-06-10").Totals.Energy.ProductionWh)
}

func TestHasStorageFollowsTheHomesInScope(t *testing.T) {
	f := newFixture(t)
	f.CreateHome(homes.Home{HasStorage: true})

	withoutStorage := history.Query{Scope: rollup.Scope{HasStorage: new(false)}, Level: "day"}

	assert.True(t, f.getHistory("2026-06-10", "2026-06-10", "day").HasStorage)
	assert.False(t, f.runQuery(withoutStorage, "2026-06-10", "2026-06-10").HasStorage)
}

func TestInvalidQueriesAreRefused(t *testing.T) {
	f := newFixture(t)
	eightDays := f.ParsePeriod("2026-06-01", "2026-06-08")
	tests := map[string]struct {
		query    history.Query
		expected apperror.Code
	}{
		"eight days by interval": {history.Query{Period: eightDays, Level: "interval"}, apperror.RangeTooLong},
		"eight days by hour":     {history.Query{Period: eightDays, Level: "hour"}, apperror.RangeTooLong},
		"unknown level":          {history.Query{Period: eightDays, Level: "week"}, apperror.InvalidRequest},
		"unknown group":          {history.Query{Period: eightDays, Level: "day", Scope: rollup.Scope{GroupID: "x"}}, apperror.NotFound},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := history.NewService(f.DB, f.Now).GetHistory(t.Context(), test.query)

			assert.True(t, apperror.HasCode(err, test.expected), err)
		})
	}
}
