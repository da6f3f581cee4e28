package backup_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"voisol/internal/backup"
	"voisol/internal/config"
	"voisol/internal/database"
	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
)

var now = time.Date(2026, 6, 16, 1, 30, 0, 0, time.UTC)

func openDatabase(t *testing.T, path string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), path)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

// newStorage returns an open database that holds the home M1.
func newStorage(t *testing.T) (config.Storage, *database.DB) {
	t.Helper()
	directory := t.TempDir()
	storage := config.Storage{
		DatabasePath:    filepath.Join(directory, "voisol.db"),
		BackupDirectory: filepath.Join(directory, "backups"),
	}
	db := openDatabase(t, storage.DatabasePath)
	homestest.CreateHome(t, db, homes.Home{MeterID: "M1"})
	return storage, db
}

func createBackup(t *testing.T, storage config.Storage, at time.Time) string {
	t.Helper()
	path, err := backup.Create(t.Context(), storage, at)
	require.NoError(t, err)
	return path
}

func createFile(t *testing.T, storage config.Storage, name string, modifiedAt time.Time) string {
	t.Helper()
	path := filepath.Join(storage.BackupDirectory, name)
	require.NoError(t, os.MkdirAll(storage.BackupDirectory, 0o700))
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	require.NoError(t, os.Chtimes(path, modifiedAt, modifiedAt))
	return path
}

func TestCopiesCommittedRowsWhileWriteIsInProgress(t *testing.T) {
	storage, db := newStorage(t)
	var path string

	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec("UPDATE homes SET meter_id = 'uncommitted'").Error)
		path = createBackup(t, storage, now)
		return nil
	}))

	var meterIDs []string
	require.NoError(t, openDatabase(t, path).Reader.Table("homes").Pluck("meter_id", &meterIDs).Error)
	assert.Equal(t, []string{"M1"}, meterIDs)
}

func TestBackupIsReadableByOwnerOnly(t *testing.T) {
	storage, _ := newStorage(t)

	path := createBackup(t, storage, now)

	for path, expected := range map[string]fs.FileMode{path: 0o600, storage.BackupDirectory: 0o700} {
		info, err := os.Stat(path)
		require.NoError(t, err)
		assert.Equal(t, expected, info.Mode().Perm(), path)
	}
}

func TestKeepsTheLastFourteenDaysThatHaveABackup(t *testing.T) {
	storage, _ := newStorage(t)
	var paths []string
	for day := 1; day <= 14; day++ {
		name := time.Date(2026, 1, day, 0, 0, 0, 0, time.UTC).Format("voisol-2006-01-02T150405Z.db")
		paths = append(paths, createFile(t, storage, name, now))
	}

	createBackup(t, storage, now)
	createBackup(t, storage, now.Add(time.Hour))

	assert.NoFileExists(t, paths[0])
	assert.FileExists(t, paths[1])
}

func TestKeepsFileThatIsNotABackup(t *testing.T) {
	storage, _ := newStorage(t)
	path := createFile(t, storage, "voisol-before-upgrade.db", now.AddDate(-1, 0, 0))

	createBackup(t, storage, now)

	assert.FileExists(t, path)
}

func TestDeletesPartialFileOfKilledRun(t *testing.T) {
	storage, _ := newStorage(t)
	path := createFile(t, storage, "voisol-123.partial", now.AddDate(0, 0, -1))

	createBackup(t, storage, now)

	assert.NoFileExists(t, path)
}

func TestFailedBackupLeavesNoFile(t *testing.T) {
	storage := config.Storage{DatabasePath: filepath.Join(t.TempDir(), "voisol.db"), BackupDirectory: t.TempDir()}
	require.NoError(t, os.WriteFile(storage.DatabasePath, []byte("this file is not an SQLite database"), 0o600))

	_, err := backup.Create(t.Context(), storage, now)

	require.ErrorContains(t, err, "not a database")
	entries, err := os.ReadDir(storage.BackupDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestRefusesDatabaseWithBrokenReference(t *testing.T) {
	storage, db := newStorage(t)
	require.NoError(t, db.Writer.Exec("PRAGMA foreign_keys = off; UPDATE homes SET group_id = 'absent'").Error)

	_, err := backup.Create(t.Context(), storage, now)

	assert.ErrorContains(t, err, "table homes references a missing row of home_groups")
}

func TestRefusesAbsentDatabase(t *testing.T) {
	storage := config.Storage{DatabasePath: filepath.Join(t.TempDir(), "absent.db"), BackupDirectory: t.TempDir()}

	_, err := backup.Create(t.Context(), storage, now)

	assert.ErrorIs(t, err, fs.ErrNotExist)
}
