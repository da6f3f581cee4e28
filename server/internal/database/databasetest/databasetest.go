// Package databasetest provides a migrated SQLite file to tests.
package databasetest

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"voisol/internal/database"
)

// Open returns an empty database in a temporary directory and closes it when the test ends.
func Open(tb testing.TB) *database.DB {
	tb.Helper()
	db, err := database.Open(tb.Context(), filepath.Join(tb.TempDir(), "voisol.db"))
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, db.Close()) })
	return db
}
