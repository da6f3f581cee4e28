package ingest_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/homes"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

type record = ingesttest.Record

var (
	validReading    = ingesttest.NewReading("plain", "2026-06-16T11:00:00Z", 1000, 400, 50)
	validAllocation = ingesttest.NewAllocation("plain", "2026-06-16T11:00:00Z", 20, 300)
	validSnapshot   = ingesttest.NewSnapshot("plain", "2026-06-16T12:00:00Z", 3000, 800)

	plainHome = homes.Home{Key: 1, ID: "plain-id", MeterID: "plain"}
)

// newFixture has plainHome, the meter "battery" with storage, and the meter "archived".
func newFixture(t *testing.T) *ingesttest.Fixture {
	t.Helper()
	fixture := ingesttest.New(t, "2026-06-16T12:00:00Z")
	fixture.CreateHome(plainHome)
	fixture.CreateHome(homes.Home{ID: "battery-id", MeterID: "battery", HasStorage: true})
	fixture.ArchiveHome(fixture.CreateHome(homes.Home{MeterID: "archived"}), "2026-06-10T08:00:00Z")
	return fixture
}

type rejectionTest struct {
	record        record
	expectedCode  openapi.RejectionCode
	expectedField string
}

func runRejectionTests(t *testing.T, kind ingest.Kind, tests map[string]rejectionTest) {
	t.Helper()
	fixture := newFixture(t)
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			result := fixture.Send(kind, test.record)

			require.Len(t, result.Rejected, 1)
			assert.Equal(t, test.expectedCode, result.Rejected[0].Code)
			assert.Equal(t, test.expectedField, result.Rejected[0].Field)
		})
	}
}

func TestInvalidReadingIsRejectedWithItsCodeAndField(t *testing.T) {
	with, without := validReading.With, validReading.Without
	runRejectionTests(t, ingest.KindReadings, map[string]rejectionTest{
		"unknown meter":          {with(record{"meterId": "typo"}), "unknown_meter", "meterId"},
		"unknown home":           {without("meterId").With(record{"homeId": "typo"}), "unknown_meter", "homeId"},
		"no identifier":          {without("meterId"), "unknown_meter", "meterId"},
		"numeric meter":          {with(record{"meterId": 12}), "unknown_meter", "meterId"},
		"home of another meter":  {with(record{"homeId": "battery-id"}), "unknown_meter", "homeId"},
		"after archiving":        {with(record{"meterId": "archived"}), "archived_home", "start"},
		"no start":               {without("start"), "invalid_start", "start"},
		"start without offset":   {with(record{"start": "2026-06-16T11:00:00"}), "invalid_start", "start"},
		"numeric start":          {with(record{"start": 1781607600}), "invalid_start", "start"},
		"off the quarter-hour":   {with(record{"start": "2026-06-16T11:05:00Z"}), "invalid_start", "start"},
		"fraction of a second":   {with(record{"start": "2026-06-16T11:00:00.5Z"}), "invalid_start", "start"},
		"before 2015":            {with(record{"start": "2014-12-31T23:45:00+01:00"}), "invalid_start", "start"},
		"30 minutes ahead":       {with(record{"start": "2026-06-16T12:30:00Z"}), "invalid_start", "start"},
		"missing value":          {without("productionWh"), "invalid_value", "productionWh"},
		"null value":             {with(record{"exportWh": nil}), "invalid_value", "exportWh"},
		"empty value":            {with(record{"exportWh": ""}), "invalid_value", "exportWh"},
		"negative value":         {with(record{"gridImportWh": -1}), "invalid_value", "gridImportWh"},
		"fractional value":       {with(record{"directSelfWh": 599.5}), "invalid_value", "directSelfWh"},
		"string value":           {with(record{"productionWh": "1000"}), "invalid_value", "productionWh"},
		"object value":           {with(record{"batteryChargeWh": record{}}), "invalid_value", "batteryChargeWh"},
		"socPct above 100":       {with(record{"socPct": 100.1}), "invalid_value", "socPct"},
		"negative socPct":        {with(record{"socPct": -1}), "invalid_value", "socPct"},
		"no import":              {without("gridImportWh"), "invalid_value", "gridImportWh"},
		"null meter import":      {without("gridImportWh").With(record{"meterImportWh": nil}), "invalid_value", "meterImportWh"},
		"both imports":           {with(record{"meterImportWh": 50}), "invalid_value", "meterImportWh"},
		"storage, no charge":     {without("batteryChargeWh").With(record{"meterId": "battery"}), "invalid_value", "batteryChargeWh"},
		"storage, no discharge":  {with(record{"meterId": "battery", "batteryDischargeWh": nil}), "invalid_value", "batteryDischargeWh"},
		"flow above 25,000 Wh":   {with(record{"gridImportWh": 25_001}), "implausible_value", "gridImportWh"},
		"flow above int64":       {with(record{"productionWh": 1e30}), "implausible_value", "productionWh"},
		"charge from the grid":   {with(record{"batteryChargeWh": 1021}), "battery_charged_from_grid", "batteryChargeWh"},
		"parts over 2 percent":   {with(record{"directSelfWh": 621}), "energy_imbalance", "productionWh"},
		"parts under 2 percent":  {with(record{"directSelfWh": 579}), "energy_imbalance", "productionWh"},
		"export 11 Wh too large": {with(record{"productionWh": 0, "exportWh": 11}), "energy_imbalance", "productionWh"},
	})
}

func TestFirstMatchingCodeApplies(t *testing.T) {
	with := validReading.With
	runRejectionTests(t, ingest.KindReadings, map[string]rejectionTest{
		"meter before start":         {with(record{"meterId": "typo", "start": "never"}), "unknown_meter", "meterId"},
		"archiving before start":     {with(record{"meterId": "archived", "start": "2027-01-01T00:07:00Z"}), "archived_home", "start"},
		"start before value":         {with(record{"start": "never", "exportWh": -1}), "invalid_start", "start"},
		"invalid before implausible": {with(record{"productionWh": 90_000, "gridImportWh": -1}), "invalid_value", "gridImportWh"},
		"implausible before charge":  {with(record{"batteryChargeWh": 90_000}), "implausible_value", "batteryChargeWh"},
	})
}

func TestInvalidAllocationIsRejectedWithItsCodeAndField(t *testing.T) {
	with := validAllocation.With
	runRejectionTests(t, ingest.KindAllocations, map[string]rejectionTest{
		"off the quarter-hour": {with(record{"start": "2026-06-16T11:05:00Z"}), "invalid_start", "start"},
		"missing share":        {validAllocation.Without("sharedGivenWh"), "invalid_value", "sharedGivenWh"},
		"negative surplus":     {with(record{"surplusWh": -1}), "invalid_value", "surplusWh"},
		"implausible share":    {with(record{"sharedReceivedWh": 25_001}), "implausible_value", "sharedReceivedWh"},
	})
}

func TestInvalidSnapshotIsRejectedWithItsCodeAndField(t *testing.T) {
	with := validSnapshot.With
	runRejectionTests(t, ingest.KindSnapshots, map[string]rejectionTest{
		"after archiving":      {with(record{"meterId": "archived"}), "archived_home", "at"},
		"over 5 minutes ahead": {with(record{"at": "2026-06-16T12:05:01Z"}), "invalid_start", "at"},
		"pvW below standby":    {with(record{"pvW": -201}), "invalid_value", "pvW"},
		"negative load":        {with(record{"loadW": -1}), "invalid_value", "loadW"},
		"socPct above 100":     {with(record{"socPct": 101}), "invalid_value", "socPct"},
		"power above 100 kW":   {with(record{"pvW": 100_001}), "implausible_value", "pvW"},
	})
}

func TestReadingsAtTheLimitsAreAccepted(t *testing.T) {
	with, without := validReading.With, validReading.Without
	tests := map[string]record{
		"homeId alone":             without("meterId").With(record{"homeId": "plain-id"}),
		"both identifiers":         with(record{"homeId": "plain-id"}),
		"before archiving":         with(record{"meterId": "archived", "start": "2026-06-10T07:45:00Z"}),
		"first interval of 2015":   with(record{"start": "2015-01-01T00:00:00+01:00"}),
		"15 minutes ahead":         with(record{"start": "2026-06-16T12:15:00.000Z"}),
		"no storage, no battery":   without("batteryChargeWh").With(record{"batteryDischargeWh": nil}),
		"flow of 25,000 Wh":        with(record{"gridImportWh": 25_000}),
		"imbalance of 2 percent":   with(record{"directSelfWh": 620}),
		"imbalance of 10 Wh":       with(record{"productionWh": 0, "exportWh": 10}),
		"null socPct, extra field": with(record{"socPct": nil, "firmware": "1.2"}),
	}
	fixture := newFixture(t)
	for name, reading := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, fixture.Send(ingest.KindReadings, reading).Rejected)
		})
	}
}

func TestRejectionNamesRecordFieldAndValue(t *testing.T) {
	result := newFixture(t).Send(ingest.KindReadings, validReading, validReading.With(record{"exportWh": -5}))

	assert.Equal(t, []openapi.Rejection{
		{Index: 1, Code: "invalid_value", Field: "exportWh", Value: "-5", Message: "exportWh=-5 must be at least 0"},
	}, result.Rejected)
}

func TestRejectionTruncatesALongValue(t *testing.T) {
	result := newFixture(t).Send(ingest.KindReadings, validReading.With(record{"meterId": strings.Repeat("x", 5000)}))

	assert.Equal(t, strings.Repeat("x", 80)+"…", result.Rejected[0].Value)
}
