package ingest_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

var mistypedReading = validReading.With(record{"meterId": "typo"})

func getStatus(t *testing.T, fixture *ingesttest.Fixture) openapi.SchemeStatus {
	t.Helper()
	status, err := fixture.Service.GetStatus(t.Context())
	require.NoError(t, err)
	return status
}

func TestStatusGroupsRejectionsByMeterAndCode(t *testing.T) {
	fixture := newFixture(t)
	fixture.Send(ingest.KindReadings, mistypedReading, record{"homeId": "plain-id"})
	fixture.SetNow("2026-06-16T14:10:00Z")
	fixture.Send(ingest.KindReadings, mistypedReading)

	assert.Equal(t, []openapi.RejectionSummary{
		{MeterID: "typo", Code: "unknown_meter", Count: 2, LastAt: ingesttest.ParseTime("2026-06-16T14:10:00Z")},
		{
			MeterID: "plain", HomeID: new("plain-id"), HomeLabel: new("Home plain"),
			Code: "invalid_start", Count: 1, LastAt: ingesttest.ParseTime("2026-06-16T12:00:00Z"),
		},
	}, getStatus(t, fixture).Rejections)
}

func TestStatusOmitsRejectionsOlderThanADay(t *testing.T) {
	fixture := newFixture(t)
	fixture.Send(ingest.KindReadings, mistypedReading)

	fixture.SetNow("2026-06-17T12:00:01Z")

	assert.Empty(t, getStatus(t, fixture).Rejections)
}

func TestStatusCountsRejectionsBeyondTheListedMeters(t *testing.T) {
	fixture := newFixture(t)
	records := make([]record, 2500)
	for index := range records {
		records[index] = record{"meterId": strconv.Itoa(index)}
	}

	fixture.Send(ingest.KindReadings, records...)

	status := getStatus(t, fixture)
	assert.Len(t, status.Rejections, 100)
	assert.Equal(t, 2500, status.RejectedCount)
}

func TestStatusHasNoAllocationDateBeforeTheFirstAllocation(t *testing.T) {
	fixture := newFixture(t)

	fixture.Store(ingest.KindReadings, validReading)

	assert.Nil(t, getStatus(t, fixture).LatestAllocationAt)
}

func TestLateAllocationDoesNotMoveTheAllocationDateBack(t *testing.T) {
	fixture := newFixture(t)
	fixture.Store(ingest.KindAllocations, validAllocation)

	fixture.Store(ingest.KindAllocations, validAllocation.With(record{"start": "2026-02-01T11:00:00Z"}))

	assert.Equal(t, new(ingesttest.ParseTime("2026-06-16T11:00:00Z")), getStatus(t, fixture).LatestAllocationAt)
}
