package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

var olderSnapshot = validSnapshot.With(record{"at": "2026-06-16T11:59:59.900Z", "pvW": 1})

func getSnapshot(t *testing.T, fixture *ingesttest.Fixture) *openapi.LiveSnapshot {
	t.Helper()
	snapshot, err := fixture.Service.GetSnapshot(t.Context(), plainHome)
	require.NoError(t, err)
	return snapshot
}

func TestHomeWithoutASnapshotHasNone(t *testing.T) {
	assert.Nil(t, getSnapshot(t, newFixture(t)))
}

func TestNewerSnapshotReplacesTheStoredOne(t *testing.T) {
	fixture := newFixture(t)
	fixture.Store(ingest.KindSnapshots, olderSnapshot)

	fixture.Store(ingest.KindSnapshots, validSnapshot.With(record{"socPct": 62.5}))

	assert.Equal(t, &openapi.LiveSnapshot{
		HomeID: "plain-id", At: ingesttest.ParseTime("2026-06-16T12:00:00Z"), PvW: 3000, LoadW: 800, SocPct: new(62.5),
	}, getSnapshot(t, fixture))
}

func TestOlderSnapshotDoesNotReplaceTheStoredOne(t *testing.T) {
	fixture := newFixture(t)
	fixture.Store(ingest.KindSnapshots, validSnapshot)

	fixture.Store(ingest.KindSnapshots, olderSnapshot)

	assert.Equal(t, 3000, getSnapshot(t, fixture).PvW)
}

func TestOnlyASnapshotThatBecomesTheNewestIsPublished(t *testing.T) {
	fixture := newFixture(t)

	fixture.Store(ingest.KindSnapshots, validSnapshot, olderSnapshot)
	fixture.Store(ingest.KindSnapshots, olderSnapshot)

	require.Len(t, fixture.Published, 1)
	assert.Equal(t, 3000, fixture.Published[0].PvW)
}

func TestStandbyPowerIsStoredAsZero(t *testing.T) {
	fixture := newFixture(t)

	fixture.Store(ingest.KindSnapshots, validSnapshot.With(record{"pvW": -200}))

	assert.Equal(t, 0, getSnapshot(t, fixture).PvW)
}
