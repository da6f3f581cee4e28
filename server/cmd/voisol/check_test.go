package main

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/database"
)

func newInstallationWithWrongRollup(t *testing.T) *installation {
	t.Helper()
	site := newInstallation(t, 1)
	site.requireSuccess("import", "readings", writeReadings(t, "M0;16/06/2025 13:15;500;100;0\n"))
	site.withDatabase(func(db *database.DB) {
		require.NoError(t, db.Writer.Exec("UPDATE daily_rollups SET direct_self_wh = 1").Error)
	})
	return site
}

func TestCheckNamesWrongRollup(t *testing.T) {
	t.Parallel()

	output, err := newInstallationWithWrongRollup(t).run("check")

	require.Error(t, err)
	assert.Contains(t, output, `daily_rollups of meter "M0" on 2025-06-16 differs`)
}

func TestCheckRebuildsRollups(t *testing.T) {
	t.Parallel()
	site := newInstallationWithWrongRollup(t)

	site.requireSuccess("check", "--rebuild")

	assert.Equal(t, "The database is intact, and its rollups equal its intervals.\n", site.requireSuccess("check"))
}

func TestCheckFindsDamagedPage(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, 1)
	var pageOffset int64
	site.withDatabase(func(db *database.DB) {
		query := "SELECT (rootpage - 1) * page_size FROM sqlite_schema, pragma_page_size WHERE name = 'appliances'"
		require.NoError(t, db.Reader.Raw(query).Scan(&pageOffset).Error)
	})
	file, err := os.OpenFile(site.databasePath, os.O_WRONLY, 0)
	require.NoError(t, err)
	_, err = file.WriteAt(bytes.Repeat([]byte{0xff}, 64), pageOffset)
	require.NoError(t, err)
	require.NoError(t, file.Close())

	output, err := site.run("check")

	require.Error(t, err)
	assert.Contains(t, output, "integrity check failed")
}

func TestCheckDoesNotCreateAbsentDatabase(t *testing.T) {
	t.Parallel()
	site := &installation{tb: t, databasePath: filepath.Join(t.TempDir(), "mistyped.db")}

	_, err := site.run("check")

	require.Error(t, err)
	assert.NoFileExists(t, site.databasePath)
}
