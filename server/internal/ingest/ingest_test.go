package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/energy"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

var meterReading = validReading.Without("gridImportWh").With(record{"meterImportWh": 50})

func sumJune(t *testing.T, fixture *ingesttest.Fixture) *openapi.Energy {
	t.Helper()
	sums, err := rollup.Sum(fixture.DB.Reader, rollup.Scope{}, fixture.ParsePeriod("2026-06-01", "2026-06-30"))
	require.NoError(t, err)
	return sums.ToEnergy()
}

func TestIntervalIsSplitByItsAllocation(t *testing.T) {
	tests := map[string]struct {
		reading, allocation record
		expected            energy.Sums
	}{
		"export is pending without an allocation": {
			validReading, validAllocation.With(record{"start": "2026-06-16T10:00:00Z"}),
			energy.Sums{DirectSelfWh: 600, GridImportWh: 50, PendingExportWh: 400},
		},
		"the share adds to gridImportWh": {
			validReading, validAllocation.With(record{"sharedReceivedWh": 70}),
			energy.Sums{DirectSelfWh: 600, GridImportWh: 50, SharedReceivedWh: 70, SharedGivenWh: 300, SurplusWh: 100},
		},
		"the share is part of meterImportWh": {
			meterReading, validAllocation,
			energy.Sums{DirectSelfWh: 600, GridImportWh: 30, SharedReceivedWh: 20, SharedGivenWh: 300, SurplusWh: 100},
		},
		"the share is capped at meterImportWh": {
			meterReading, validAllocation.With(record{"sharedReceivedWh": 70}),
			energy.Sums{DirectSelfWh: 600, SharedReceivedWh: 50, SharedGivenWh: 300, SurplusWh: 100},
		},
		"shared export is capped at the export": {
			validReading, validAllocation.With(record{"sharedGivenWh": 450, "surplusWh": 90}),
			energy.Sums{DirectSelfWh: 600, GridImportWh: 50, SharedReceivedWh: 20, SharedGivenWh: 400},
		},
		"derived directSelfWh is at least 0": {
			validReading.With(record{"batteryChargeWh": 610}), validAllocation,
			energy.Sums{BatteryChargeWh: 610, GridImportWh: 50, SharedReceivedWh: 20, SharedGivenWh: 300, SurplusWh: 100},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t)
			fixture.Store(ingest.KindReadings, test.reading)
			fixture.Store(ingest.KindAllocations, test.allocation)

			test.expected.ReadingCount = 1
			assert.Equal(t, test.expected.ToEnergy(), sumJune(t, fixture))
		})
	}
}

func TestReportedProductionIsTheSumOfItsParts(t *testing.T) {
	fixture := newFixture(t)

	fixture.Store(ingest.KindReadings, validReading.With(record{"directSelfWh": 590}))

	assert.Equal(t, int64(990), sumJune(t, fixture).ProductionWh)
}

func TestAllocationDoesNotCountWithoutItsReading(t *testing.T) {
	fixture := newFixture(t)

	fixture.Store(ingest.KindAllocations, validAllocation)

	assert.Nil(t, sumJune(t, fixture))
}

func TestAllocationCountsOnceItsReadingArrives(t *testing.T) {
	fixture := newFixture(t)
	fixture.Store(ingest.KindAllocations, validAllocation)

	fixture.Store(ingest.KindReadings, validReading)

	assert.Equal(t, int64(300), sumJune(t, fixture).SharedGivenWh)
}

func TestLaterRecordOfABatchReplacesTheEarlier(t *testing.T) {
	fixture := newFixture(t)

	fixture.Store(ingest.KindReadings, validReading, validReading.With(record{"gridImportWh": 7}))

	assert.Equal(t, int64(7), sumJune(t, fixture).GridImportWh)
}

func TestRejectedCorrectionKeepsTheStoredReading(t *testing.T) {
	fixture := newFixture(t)
	fixture.Store(ingest.KindReadings, validReading)

	fixture.Send(ingest.KindReadings, validReading.With(record{"gridImportWh": -7}))

	assert.Equal(t, int64(50), sumJune(t, fixture).GridImportWh)
}

func TestBatchOfSeveralTransactionsIsStoredWhole(t *testing.T) {
	fixture := newFixture(t)
	first := validReading.With(record{"start": "2026-06-01T00:00:00+02:00"})

	fixture.Store(ingest.KindReadings, append(first.Repeat(1100), first.With(record{"meterId": "battery"}).Repeat(1100)...)...)

	assert.Equal(t, int64(2_200_000), sumJune(t, fixture).ProductionWh)
}

func TestDryRunStoresNothing(t *testing.T) {
	fixture := newFixture(t)
	source := fixture.NewSource(validReading, validReading.With(record{"meterId": "typo"}))

	result, err := fixture.Service.Ingest(t.Context(), ingest.KindReadings, source, ingest.Options{DryRun: true})

	require.NoError(t, err)
	assert.Equal(t, 1, result.AcceptedCount)
	assert.Nil(t, sumJune(t, fixture))
	assert.Zero(t, getStatus(t, fixture).RejectedCount)
}

func TestMaxRejectionsCapsTheListButNotTheCount(t *testing.T) {
	fixture := newFixture(t)
	source := fixture.NewSource(validReading.With(record{"meterId": "typo"}).Repeat(3)...)

	result, err := fixture.Service.Ingest(t.Context(), ingest.KindReadings, source, ingest.Options{MaxRejections: 2})

	require.NoError(t, err)
	assert.Len(t, result.Rejected, 2)
	assert.Equal(t, 3, result.RejectedCount)
}
