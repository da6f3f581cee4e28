package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/spf13/cobra"

	"voisol/internal/backup"
	"voisol/internal/config"
	"voisol/internal/jobs"
)

func newBackupCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "backup",
		Short: "Write a verified copy of the database and print its path; the server may be running",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			storage, err := config.LoadStorage()
			if err != nil {
				return err
			}
			path, err := backup.Create(command.Context(), storage, time.Now())
			if err != nil {
				return err
			}
			_, err = fmt.Fprintln(command.OutOrStdout(), path)
			return err
		},
	}
}

// newBackupJob runs at 03:30, because daylight saving skips or repeats the hour before.
func newBackupJob(storage config.Storage) jobs.Job {
	return jobs.Job{Name: "backup", Schedule: "30 3 * * *", Run: func(ctx context.Context) error {
		path, err := backup.Create(ctx, storage, time.Now())
		if err == nil {
			slog.InfoContext(ctx, "backup written", "path", path)
		}
		return err
	}}
}
