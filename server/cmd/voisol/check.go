package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/spf13/cobra"

	"voisol/internal/database"
	"voisol/internal/rollup"
)

const maxListedMismatches = 20

func newCheckCommand() *cobra.Command {
	var shouldRebuild bool
	command := &cobra.Command{
		Use:   "check",
		Short: "Verify the database file and its rollups; the server may be running",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withExistingDatabase(command.Context(), func(db *database.DB) error {
				if err := checkDatabase(command.Context(), db, shouldRebuild); err != nil {
					return err
				}
				_, err := fmt.Fprintln(command.OutOrStdout(), "The database is intact, and its rollups equal its intervals.")
				return err
			})
		},
	}
	command.Flags().BoolVar(&shouldRebuild, "rebuild", false, "recompute the rollups from the intervals first")
	return command
}

func checkDatabase(ctx context.Context, db *database.DB, shouldRebuild bool) error {
	pool, err := db.Reader.DB()
	if err != nil {
		return err
	}
	if err := database.CheckIntegrity(ctx, pool); err != nil {
		return err
	}
	if shouldRebuild {
		if err := rollup.Rebuild(ctx, db); err != nil {
			return err
		}
	}

	mismatches, err := rollup.Verify(ctx, db)
	if err != nil || len(mismatches) == 0 {
		return err
	}
	var listing strings.Builder
	for _, mismatch := range mismatches[:min(len(mismatches), maxListedMismatches)] {
		listing.WriteString("\n" + mismatch.String())
	}
	return fmt.Errorf("rollup rows that differ: %d; run \"voisol check --rebuild\"%s", len(mismatches), listing.String())
}
