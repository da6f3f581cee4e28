package database

import (
	"errors"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"voisol/internal/apperror"
)

const insertGroup = "INSERT INTO home_groups VALUES ('id', ?, 'name', 0)"

func openAt(t *testing.T, path string) *DB {
	t.Helper()
	db, err := Open(t.Context(), path)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func getPragma(t *testing.T, connection *gorm.DB, name string) string {
	t.Helper()
	var value string
	require.NoError(t, connection.Raw("PRAGMA "+name).Scan(&value).Error)
	return value
}

func countGroups(t *testing.T, db *DB) (groupCount int64) {
	t.Helper()
	require.NoError(t, db.Reader.Table("home_groups").Count(&groupCount).Error)
	return groupCount
}

func TestWriterIsDurable(t *testing.T) {
	db := openAt(t, filepath.Join(t.TempDir(), "voisol.db"))

	assert.Equal(t, "wal", getPragma(t, db.Writer, "journal_mode"))
	assert.Equal(t, "2", getPragma(t, db.Writer, "synchronous"), "2 is FULL")
}

func TestReaderRefusesWrites(t *testing.T) {
	db := openAt(t, filepath.Join(t.TempDir(), "voisol.db"))

	assert.ErrorContains(t, db.Reader.Exec(insertGroup, "North").Error, "readonly")
}

func TestFilesAreReadableByTheirOwnerOnly(t *testing.T) {
	path := filepath.Join(t.TempDir(), "data", "voisol.db")
	openAt(t, path)

	expectedByPath := map[string]os.FileMode{filepath.Dir(path): 0o700, path: 0o600, path + "-wal": 0o600, path + "-shm": 0o600}
	for filePath, expected := range expectedByPath {
		info, err := os.Stat(filePath)
		require.NoError(t, err)
		assert.Equal(t, expected, info.Mode().Perm(), filePath)
	}
}

func TestExistingFileIsMadePrivate(t *testing.T) {
	path := filepath.Join(t.TempDir(), "voisol.db")
	require.NoError(t, os.WriteFile(path, nil, 0o644))

	openAt(t, path)

	info, err := os.Stat(path)
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}

func TestPathMayHoldURLCharacters(t *testing.T) {
	path := filepath.Join(t.TempDir(), "a b?c#d%20.db")

	openAt(t, path)

	assert.FileExists(t, path+"-wal")
}

func TestReopeningKeepsTheData(t *testing.T) {
	path := filepath.Join(t.TempDir(), "voisol.db")
	first := openAt(t, path)
	require.NoError(t, first.Writer.Exec(insertGroup, "North").Error)
	require.NoError(t, first.Close())

	assert.Equal(t, int64(1), countGroups(t, openAt(t, path)))
}

func TestDatabaseFromANewerReleaseIsRefused(t *testing.T) {
	path := filepath.Join(t.TempDir(), "voisol.db")
	db := openAt(t, path)
	require.NoError(t, db.Writer.Exec("INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, 1)").Error)

	_, err := Open(t.Context(), path)

	assert.ErrorContains(t, err, "schema version 9999 was written by a newer release")
}

func TestFileThatIsNotADatabaseIsRefusedAndKept(t *testing.T) {
	path := filepath.Join(t.TempDir(), "readings.csv")
	require.NoError(t, os.WriteFile(path, []byte("meterId,start\n"), 0o600))

	_, err := Open(t.Context(), path)

	require.ErrorContains(t, err, "not a database")
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, "meterId,start\n", string(content))
}

func TestFailedWriteRollsBack(t *testing.T) {
	db := openAt(t, filepath.Join(t.TempDir(), "voisol.db"))
	failure := errors.New("failure")

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec(insertGroup, "North").Error)
		return failure
	})

	require.ErrorIs(t, err, failure)
	assert.Zero(t, countGroups(t, db))
}

func insertLargeRow(tx *gorm.DB) error {
	return tx.Exec(insertGroup, string(make([]byte, 1<<20))).Error
}

func setMaxPageCount(t *testing.T, db *DB, pageCount int) {
	t.Helper()
	require.NoError(t, db.Writer.Exec("PRAGMA max_page_count = "+strconv.Itoa(pageCount)).Error)
}

func TestFullDatabaseReportsStorageFull(t *testing.T) {
	db := openAt(t, filepath.Join(t.TempDir(), "voisol.db"))
	setMaxPageCount(t, db, 1)

	assert.Equal(t, apperror.StorageFull, apperror.From(db.Write(t.Context(), insertLargeRow)).Code)
}

func TestWritesResumeOnceSpaceIsFreed(t *testing.T) {
	db := openAt(t, filepath.Join(t.TempDir(), "voisol.db"))
	setMaxPageCount(t, db, 1)
	require.Error(t, db.Write(t.Context(), insertLargeRow))

	setMaxPageCount(t, db, 100_000)

	assert.NoError(t, db.Write(t.Context(), insertLargeRow))
}
