// Package ingesttest stores records for tests through the real ingestion code.
package ingesttest

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"voisol/internal/calendar"
	"voisol/internal/database"
	"voisol/internal/database/databasetest"
	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
	"voisol/internal/ingest"
	"voisol/internal/openapi"
)

// Record is a record as a sender writes it in JSON.
type Record map[string]any

// With returns a copy of the record with the fields of overrides.
func (r Record) With(overrides Record) Record {
	record := maps.Clone(r)
	maps.Copy(record, overrides)
	return record
}

// Without returns a copy of the record without the named fields.
func (r Record) Without(names ...string) Record {
	record := maps.Clone(r)
	for _, name := range names {
		delete(record, name)
	}
	return record
}

// Repeat returns count copies of the record for consecutive intervals from its start.
func (r Record) Repeat(count int) []Record {
	start := ParseTime(r["start"].(string))
	records := make([]Record, count)
	for index := range records {
		records[index] = r.With(Record{"start": start.Add(time.Duration(index) * calendar.IntervalLength).Format(time.RFC3339)})
	}
	return records
}

// NewReading returns a reading with no battery flow, whose directSelfWh is left to be derived.
func NewReading(meterID, start string, productionWh, exportWh, gridImportWh int) Record {
	return Record{
		"meterId": meterID, "start": start, "productionWh": productionWh, "exportWh": exportWh,
		"gridImportWh": gridImportWh, "batteryChargeWh": 0, "batteryDischargeWh": 0,
	}
}

// NewAllocation returns an allocation.
func NewAllocation(meterID, start string, sharedReceivedWh, sharedGivenWh int) Record {
	return Record{"meterId": meterID, "start": start, "sharedReceivedWh": sharedReceivedWh, "sharedGivenWh": sharedGivenWh}
}

// NewSnapshot returns a snapshot with no state of charge.
func NewSnapshot(meterID, at string, pvW, loadW int) Record {
	return Record{"meterId": meterID, "at": at, "pvW": pvW, "loadW": loadW}
}

// ParseTime parses an RFC 3339 literal and panics when it is malformed.
func ParseTime(literal string) time.Time {
	instant, err := time.Parse(time.RFC3339, literal)
	if err != nil {
		panic(err)
	}
	return instant
}

// Fixture is an empty database with an ingest service and a clock.
type Fixture struct {
	DB      *database.DB
	Service *ingest.Service
	// Published holds the snapshots that the service has published.
	Published []openapi.LiveSnapshot

	tb  testing.TB
	now time.Time
}

// New returns a Fixture whose clock reads the RFC 3339 literal now.
func New(tb testing.TB, now string) *Fixture {
	tb.Helper()
	fixture := &Fixture{DB: databasetest.Open(tb), tb: tb, now: ParseTime(now)}
	fixture.Service = ingest.NewService(fixture.DB, fixture.Now, func(snapshot openapi.LiveSnapshot) {
		fixture.Published = append(fixture.Published, snapshot)
	})
	return fixture
}

// Now reads the clock.
func (f *Fixture) Now() time.Time {
	return f.now
}

// SetNow sets the clock to an RFC 3339 literal.
func (f *Fixture) SetNow(now string) {
	f.now = ParseTime(now)
}

// CreateHome inserts home, with defaults for its empty fields.
func (f *Fixture) CreateHome(home homes.Home) homes.Home {
	f.tb.Helper()
	return homestest.CreateHome(f.tb, f.DB, home)
}

// ArchiveHome marks home as archived at an RFC 3339 literal.
func (f *Fixture) ArchiveHome(home homes.Home, archivedAt string) {
	f.tb.Helper()
	require.NoError(f.tb, f.DB.Writer.Model(&home).Update("archived_at", ParseTime(archivedAt).Unix()).Error)
}

// ParsePeriod returns the local dates from through to.
func (f *Fixture) ParsePeriod(from, to string) calendar.Period {
	f.tb.Helper()
	period, err := calendar.ParsePeriod(from, to)
	require.NoError(f.tb, err)
	return period
}

// NewSource returns records as the source of one JSON request.
func (f *Fixture) NewSource(records ...Record) ingest.Source {
	f.tb.Helper()
	document, err := json.Marshal(map[string]any{"records": records})
	require.NoError(f.tb, err)
	source, err := ingest.NewJSONSource(document)
	require.NoError(f.tb, err)
	return source
}

// Send ingests records as one JSON request and returns the result.
func (f *Fixture) Send(kind ingest.Kind, records ...Record) openapi.IngestResult {
	f.tb.Helper()
	result, err := f.Service.Ingest(f.tb.Context(), kind, f.NewSource(records...), ingest.Options{})
	require.NoError(f.tb, err)
	return result
}

// Store ingests any number of records and fails the test when one is rejected.
func (f *Fixture) Store(kind ingest.Kind, records ...Record) {
	f.tb.Helper()
	for chunk := range slices.Chunk(records, ingest.MaxJSONRecords) {
		require.Empty(f.tb, f.Send(kind, chunk...).Rejected)
	}
}
