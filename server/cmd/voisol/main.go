// Command voisol runs the Voisol server and its administration commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"voisol/internal/config"
	"voisol/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// The first signal starts an orderly stop; a second one ends the process.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "voisol:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "voisol",
		Short:             "Monitor a collective solar self-consumption scheme",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(),
		newCreateOperatorCommand(),
		newRemoveUserCommand(),
		newImportCommand(),
		newBackupCommand(),
		newCheckCommand(),
	)
	return root
}

// withDatabase opens the database at path, which it creates if absent, runs operation and closes it.
func withDatabase(ctx context.Context, path string, operation func(db *database.DB) error) error {
	db, err := database.Open(ctx, path)
	if err != nil {
		return err
	}
	return errors.Join(operation(db), db.Close())
}

// withExistingDatabase is withDatabase on VOISOL_DATABASE_PATH, for a command that must not create
// an empty database at a mistyped path.
func withExistingDatabase(ctx context.Context, operation func(db *database.DB) error) error {
	storage, err := config.LoadStorage()
	if err != nil {
		return err
	}
	if _, err := os.Stat(storage.DatabasePath); err != nil {
		return fmt.Errorf("VOISOL_DATABASE_PATH: %w", err)
	}
	return withDatabase(ctx, storage.DatabasePath, operation)
}
