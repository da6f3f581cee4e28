// Package backup copies the database while it is in use, and deletes old copies.
package backup

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"time"

	"voisol/internal/config"
	"voisol/internal/database"
)

const (
	// retainedDayCount counts days that have a backup, so downtime does not expire the older ones.
	retainedDayCount = 14

	nameLayout     = "voisol-2006-01-02T150405Z.db"
	partialPattern = "voisol-*.partial"
	// partialLifetime is the age from which a partial file belongs to a process that was killed.
	partialLifetime = 12 * time.Hour
	directoryMode   = 0o700
)

// Create writes a verified, owner-only copy of the database, deletes the backups that have left
// retention, and returns the copy's path. It neither migrates the database nor blocks its writers.
func Create(ctx context.Context, storage config.Storage, now time.Time) (string, error) {
	path := filepath.Join(storage.BackupDirectory, now.UTC().Format(nameLayout))
	if err := writeCopy(ctx, storage.DatabasePath, path); err != nil {
		return "", fmt.Errorf("back up %s to %s: %w", storage.DatabasePath, path, err)
	}
	if err := deleteExpiredFiles(storage.BackupDirectory, now); err != nil {
		return "", fmt.Errorf("wrote %s, but could not delete old backups: %w", path, err)
	}
	return path, nil
}

// writeCopy makes the file appear at path only once it is complete and on disk.
func writeCopy(ctx context.Context, databasePath, path string) error {
	if _, err := os.Stat(databasePath); err != nil {
		return err
	}
	directory := filepath.Dir(path)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	// CreateTemp uses mode 0600, and VACUUM INTO accepts an existing file that is empty.
	partial, err := os.CreateTemp(directory, partialPattern)
	if err != nil {
		return err
	}
	err = errors.Join(copyAndVerify(ctx, databasePath, partial), partial.Close())
	if err == nil {
		err = os.Rename(partial.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(partial.Name()))
	}
	return syncDirectory(directory)
}

func copyAndVerify(ctx context.Context, databasePath string, file *os.File) error {
	err := database.WithReadOnly(databasePath, func(source *sql.DB) error {
		_, err := source.ExecContext(ctx, "VACUUM INTO ?", file.Name())
		return err
	})
	if err != nil {
		return err
	}
	err = database.WithReadOnly(file.Name(), func(backup *sql.DB) error {
		return database.CheckIntegrity(ctx, backup)
	})
	if err != nil {
		return err
	}
	return file.Sync()
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// deleteExpiredFiles touches only the files that Create names.
func deleteExpiredFiles(directory string, now time.Time) error {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return err
	}
	days := map[string]bool{}
	// ReadDir sorts by name, which is by time.
	for _, entry := range slices.Backward(entries) {
		isExpired := isAbandonedPartial(entry, now)
		if createdAt, parseErr := time.Parse(nameLayout, entry.Name()); parseErr == nil {
			days[createdAt.Format(time.DateOnly)] = true
			isExpired = len(days) > retainedDayCount && createdAt.Before(now.Truncate(time.Second))
		}
		if isExpired {
			err = errors.Join(err, os.Remove(filepath.Join(directory, entry.Name())))
		}
	}
	return err
}

func isAbandonedPartial(entry os.DirEntry, now time.Time) bool {
	if isPartial, _ := filepath.Match(partialPattern+"*", entry.Name()); !isPartial {
		return false
	}
	info, err := entry.Info()
	return err == nil && now.Sub(info.ModTime()) > partialLifetime
}
