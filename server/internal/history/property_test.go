package history_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/calendar"
	"voisol/internal/energy"
	"voisol/internal/history"
	"voisol/internal/homes"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

// The week has the 100-interval day and a change of month.
const (
	firstDate, lastDate = "2025-10-26", "2025-11-01"
	seedCount           = 3
)

var allLevels = []openapi.HistoryLevel{"interval", "hour", "day", "month"}

type intervalID struct{ meterID, start string }

// delivery is a fixture after random batches, with the last record sent for each interval.
type delivery struct {
	*fixture

	homes  []homes.Home
	latest map[ingest.Kind]map[intervalID]ingesttest.Record
}

// forEachDelivery runs check on seeded sequences of readings, allocations and corrections in random order.
func forEachDelivery(t *testing.T, check func(*delivery)) {
	t.Helper()
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			d := &delivery{
				fixture: newFixture(t),
				latest:  map[ingest.Kind]map[intervalID]ingesttest.Record{ingest.KindReadings: {}, ingest.KindAllocations: {}},
			}
			d.homes = []homes.Home{d.home, d.CreateHome(homes.Home{HasStorage: true}), d.CreateHome(homes.Home{})}
			random := rand.New(rand.NewPCG(seed, 0))
			for range 24 {
				d.sendRandomBatch(random)
			}
			check(d)
		})
	}
}

func (d *delivery) sendRandomBatch(random *rand.Rand) {
	kind, newRecord := ingest.KindReadings, newRandomReading
	if random.IntN(2) == 0 {
		kind, newRecord = ingest.KindAllocations, newRandomAllocation
	}
	week := d.ParsePeriod(firstDate, lastDate)
	records := make([]ingesttest.Record, 1+random.IntN(300))
	for index := range records {
		start := week.Start.Add(time.Duration(random.IntN(week.CountIntervals())) * calendar.IntervalLength)
		id := intervalID{d.homes[random.IntN(len(d.homes))].MeterID, start.Format(time.RFC3339)}
		records[index] = newRecord(random, id)
		d.latest[kind][id] = records[index]
	}
	d.Store(kind, records...)
}

func newRandomReading(random *rand.Rand, id intervalID) ingesttest.Record {
	directWh, chargeWh, exportWh := random.IntN(500), random.IntN(500), random.IntN(500)
	importField := []string{"gridImportWh", "meterImportWh"}[random.IntN(2)]
	return ingesttest.Record{
		"meterId": id.meterID, "start": id.start, "productionWh": directWh + chargeWh + exportWh + random.IntN(10),
		"directSelfWh": directWh, "batteryChargeWh": chargeWh, "batteryDischargeWh": random.IntN(500),
		"exportWh": exportWh, importField: random.IntN(500),
	}
}

func newRandomAllocation(random *rand.Rand, id intervalID) ingesttest.Record {
	return ingesttest.NewAllocation(id.meterID, id.start, random.IntN(500), random.IntN(500))
}

func getWh(record ingesttest.Record, field string) int64 {
	value, _ := record[field].(int)
	return int64(value)
}

// addInterval applies the documented split with no code of the product. allocation may be nil.
func addInterval(total *openapi.Energy, reading, allocation ingesttest.Record) {
	directWh, chargeWh := getWh(reading, "directSelfWh"), getWh(reading, "batteryChargeWh")
	dischargeWh, exportWh := getWh(reading, "batteryDischargeWh"), getWh(reading, "exportWh")
	gridWh, receivedWh := getWh(reading, "gridImportWh"), getWh(allocation, "sharedReceivedWh")
	if reading["meterImportWh"] != nil {
		receivedWh = min(receivedWh, getWh(reading, "meterImportWh"))
		gridWh = getWh(reading, "meterImportWh") - receivedWh
	}
	total.ProductionWh += directWh + chargeWh + exportWh
	total.ConsumptionWh += directWh + dischargeWh + receivedWh + gridWh
	total.DirectSelfWh += directWh
	total.BatteryChargeWh += chargeWh
	total.BatteryDischargeWh += dischargeWh
	total.GridImportWh += gridWh
	total.SharedReceivedWh += receivedWh
	total.ExportWh += exportWh
	if allocation == nil {
		total.PendingExportWh += exportWh
		return
	}
	givenWh := min(exportWh, getWh(allocation, "sharedGivenWh"))
	total.SharedGivenWh += givenWh
	total.SurplusWh += exportWh - givenWh
}

// computeExpectedEnergy sums the latest records into the buckets that start at starts.
func (d *delivery) computeExpectedEnergy(starts []string) []*openapi.Energy {
	expected := make([]*openapi.Energy, len(starts))
	for id, reading := range d.latest[ingest.KindReadings] {
		index, isBucketStart := slices.BinarySearchFunc(starts, id.start, func(a, b string) int {
			return ingesttest.ParseTime(a).Compare(ingesttest.ParseTime(b))
		})
		if !isBucketStart {
			index--
		}
		if expected[index] == nil {
			expected[index] = &openapi.Energy{}
		}
		addInterval(expected[index], reading, d.latest[ingest.KindAllocations][id])
	}
	return expected
}

// sumScopes returns the sum of each figure of the scopes' totals over the week.
func (d *delivery) sumScopes(scopes ...rollup.Scope) [12]int64 {
	var sums [12]int64
	for _, scope := range scopes {
		totals := d.runQuery(history.Query{Scope: scope, Level: "day"}, firstDate, lastDate).Totals
		e := totals.Energy
		for index, value := range [12]int64{
			e.ProductionWh, e.ConsumptionWh, e.DirectSelfWh, e.BatteryChargeWh, e.BatteryDischargeWh, e.GridImportWh,
			e.SharedReceivedWh, e.SharedGivenWh, e.SurplusWh, e.PendingExportWh,
			int64(totals.MissingIntervalCount), int64(totals.PendingIntervalCount),
		} {
			sums[index] += value
		}
	}
	return sums
}

func TestEveryBucketEqualsTheSumOfTheLatestRecords(t *testing.T) {
	forEachDelivery(t, func(d *delivery) {
		results := []openapi.History{d.getHistory("2025-10-01", "2025-11-30", "month")}
		for _, level := range allLevels {
			results = append(results, d.getHistory(firstDate, lastDate, level))
		}
		for _, result := range results {
			for index, expected := range d.computeExpectedEnergy(listStarts(result.Buckets)) {
				require.Equal(d.t, expected, result.Buckets[index].Energy, result.Buckets[index].Start)
			}
		}
	})
}

func TestTotalsAreEqualAtEveryLevel(t *testing.T) {
	forEachDelivery(t, func(d *delivery) {
		expected := d.getHistory(firstDate, lastDate, "interval").Totals
		for _, level := range allLevels[1:] {
			assert.Equal(d.t, expected, d.getHistory(firstDate, lastDate, level).Totals, level)
		}
	})
}

func TestSumUpToAnyHourEqualsTheSumOfItsIntervals(t *testing.T) {
	forEachDelivery(t, func(d *delivery) {
		week := d.ParsePeriod(firstDate, lastDate)
		for end := week.Start; end.Before(week.End); end = end.Add(5 * time.Hour) {
			var expected energy.Sums
			addSums := func(_ int64, sums energy.Sums) { expected.Add(sums) }
			require.NoError(d.t, rollup.SumByHour(d.DB.Reader, rollup.Scope{}, week.ClipEnd(end), addSums))

			actual, err := rollup.Sum(d.DB.Reader, rollup.Scope{}, week.ClipEnd(end))

			require.NoError(d.t, err)
			require.Equal(d.t, expected, actual, end)
		}
	})
}

func TestRollupsEqualRawSums(t *testing.T) {
	forEachDelivery(t, func(d *delivery) {
		mismatches, err := rollup.Verify(d.t.Context(), d.DB)

		require.NoError(d.t, err)
		assert.Empty(d.t, mismatches)
	})
}

func TestSchemeEqualsTheSumOverHomes(t *testing.T) {
	forEachDelivery(t, func(d *delivery) {
		var scopes []rollup.Scope
		for _, home := range d.homes {
			scopes = append(scopes, rollup.Scope{HomeKey: home.Key})
		}

		assert.Equal(d.t, d.sumScopes(rollup.Scope{}), d.sumScopes(scopes...))
	})
}

func TestWithStoragePlusWithoutEqualsAll(t *testing.T) {
	forEachDelivery(t, func(d *delivery) {
		with, without := rollup.Scope{HasStorage: new(true)}, rollup.Scope{HasStorage: new(false)}

		assert.Equal(d.t, d.sumScopes(rollup.Scope{}), d.sumScopes(with, without))
	})
}
