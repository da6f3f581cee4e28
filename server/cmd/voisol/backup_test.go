package main

import (
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/config"
)

// The steps are those of "Restore" in docs/operating.md.
func TestRestoreReturnsToTheStateOfTheBackup(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, batchHomeCount)
	server := site.startServer()
	require.NoError(t, server.postBatch(0))
	backupPath := strings.TrimSpace(site.requireSuccess("backup"))
	require.NoError(t, server.postBatch(1))
	require.Error(t, server.stop(syscall.SIGKILL))

	replacedDirectory := t.TempDir()
	for _, suffix := range []string{"", "-wal", "-shm"} {
		require.NoError(t, os.Rename(site.databasePath+suffix, filepath.Join(replacedDirectory, "voisol.db"+suffix)))
	}
	require.NoError(t, os.Rename(backupPath, site.databasePath))
	site.requireSuccess("check")
	require.NoError(t, site.startServer().postBatch(2))

	counts := []int{site.countBatchRecords(0), site.countBatchRecords(1), site.countBatchRecords(2)}
	assert.Equal(t, []int{600, 0, 600}, counts)
}

func TestBackupOnFullDiskLeavesNoFile(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, 1)
	site.fileSizeLimit = 48 << 10

	output, err := site.run("backup")

	require.Error(t, err)
	assert.Contains(t, output, "file too large")
	entries, err := os.ReadDir(filepath.Join(filepath.Dir(site.databasePath), "backups"))
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestBackupJobWritesOneFile(t *testing.T) {
	t.Parallel()
	storage := config.Storage{DatabasePath: newInstallation(t, 1).databasePath, BackupDirectory: t.TempDir()}

	require.NoError(t, newBackupJob(storage).Run(t.Context()))

	entries, err := os.ReadDir(storage.BackupDirectory)
	require.NoError(t, err)
	assert.Len(t, entries, 1)
}
