package rollup_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/homes"
	"voisol/internal/ingest"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/rollup"
)

var corruptions = map[string]struct {
	statement string
	expected  rollup.Mismatch
}{
	"changed day": {
		"UPDATE daily_rollups SET grid_import_wh = grid_import_wh + 1",
		rollup.Mismatch{MeterID: "M1", Table: "daily_rollups", Date: "2026-06-15"},
	},
	"absent month": {
		"DELETE FROM monthly_rollups",
		rollup.Mismatch{MeterID: "M1", Table: "monthly_rollups", Date: "2026-06-01"},
	},
	"day without intervals": {
		"INSERT INTO daily_rollups VALUES (1, unixepoch('2026-01-01T00:00+01:00'), 1, 0, 5, 0, 0, 0, 0, 0, 0, 0)",
		rollup.Mismatch{MeterID: "M1", Table: "daily_rollups", Date: "2026-01-01"},
	},
	"absent bounds": {
		"DELETE FROM interval_bounds",
		rollup.Mismatch{MeterID: "M1", Table: "interval_bounds"},
	},
}

func newCorruptedFixture(t *testing.T, statement string) *ingesttest.Fixture {
	t.Helper()
	fixture := ingesttest.New(t, "2026-06-16T12:00:00Z")
	fixture.CreateHome(homes.Home{MeterID: "M1"})
	fixture.CreateHome(homes.Home{MeterID: "never reported"})
	fixture.Store(ingest.KindReadings, ingesttest.NewReading("M1", "2026-06-15T10:00:00Z", 500, 100, 20).Repeat(8)...)
	require.NoError(t, fixture.DB.Writer.Exec(statement).Error)
	return fixture
}

func TestVerifyNamesTheCorruptedRow(t *testing.T) {
	for name, corruption := range corruptions {
		t.Run(name, func(t *testing.T) {
			fixture := newCorruptedFixture(t, corruption.statement)

			mismatches, err := rollup.Verify(t.Context(), fixture.DB)

			require.NoError(t, err)
			assert.Equal(t, []rollup.Mismatch{corruption.expected}, mismatches)
		})
	}
}

func TestRebuildRepairsTheCorruptedRow(t *testing.T) {
	for name, corruption := range corruptions {
		t.Run(name, func(t *testing.T) {
			fixture := newCorruptedFixture(t, corruption.statement)

			require.NoError(t, rollup.Rebuild(t.Context(), fixture.DB))

			mismatches, err := rollup.Verify(t.Context(), fixture.DB)
			require.NoError(t, err)
			assert.Empty(t, mismatches)
		})
	}
}
