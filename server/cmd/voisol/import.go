package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"voisol/internal/database"
	"voisol/internal/ingest"
	"voisol/internal/openapi"
)

const progressStepPercent = 5

type importOptions struct {
	kind     ingest.Kind
	path     string
	isDryRun bool
}

func newImportCommand() *cobra.Command {
	var options importOptions
	command := &cobra.Command{
		Use:   "import readings|allocations FILE",
		Short: "Import a CSV file; the server may be running",
		RunE: func(command *cobra.Command, args []string) error {
			if len(args) != 2 || args[0] != string(ingest.KindReadings) && args[0] != string(ingest.KindAllocations) {
				return fmt.Errorf("usage: %s", command.UseLine())
			}
			options.kind, options.path = ingest.Kind(args[0]), args[1]
			return withExistingDatabase(command.Context(), func(db *database.DB) error {
				result, err := importFile(command.Context(), db, options, command.ErrOrStderr())
				if err != nil {
					return err
				}
				return reportImport(command.OutOrStdout(), result, options.isDryRun)
			})
		},
	}
	command.Flags().BoolVar(&options.isDryRun, "dry-run", false, "validate the file and store nothing")
	return command
}

func importFile(ctx context.Context, db *database.DB, options importOptions, progress io.Writer) (openapi.IngestResult, error) {
	content, err := os.Open(filepath.Clean(options.path))
	if err != nil {
		return openapi.IngestResult{}, err
	}
	file := ingest.File{Content: content}
	result, err := ingest.NewService(db, time.Now, nil).IngestFile(ctx, options.kind, file, ingest.FileOptions{
		DryRun:     options.isDryRun,
		OnProgress: newProgressPrinter(progress),
	})
	if err != nil && result.AcceptedCount > 0 && !options.isDryRun {
		err = fmt.Errorf("stopped after storing %d records, and it is safe to import again: %w", result.AcceptedCount, err)
	}
	if err = errors.Join(err, content.Close()); err != nil {
		return result, fmt.Errorf("import %s: %w", options.path, err)
	}
	return result, nil
}

func newProgressPrinter(output io.Writer) func(processedCount, rowCount int) {
	printedPercent := 0
	return func(processedCount, rowCount int) {
		if percent := processedCount * 100 / rowCount; percent >= printedPercent+progressStepPercent {
			printedPercent = percent
			_, _ = fmt.Fprintf(output, "%3d %%  %d of %d rows\n", percent, processedCount, rowCount)
		}
	}
}

// reportImport returns an error when a record was rejected, so that scripts notice.
func reportImport(output io.Writer, result openapi.IngestResult, isDryRun bool) error {
	var lines []string
	for _, rejection := range result.Rejected {
		position := fmt.Sprintf("line %d", *rejection.Line)
		if rejection.Column != nil {
			position += fmt.Sprintf(", column %d", *rejection.Column)
		}
		lines = append(lines, fmt.Sprintf("%s: %s: %s", position, rejection.Code, rejection.Message))
	}
	if unlistedCount := result.RejectedCount - len(result.Rejected); unlistedCount > 0 {
		lines = append(lines, fmt.Sprintf("and %d more", unlistedCount))
	}
	summary := fmt.Sprintf("%d accepted, %d rejected", result.AcceptedCount, result.RejectedCount)
	if isDryRun {
		summary += " (dry run: nothing was stored)"
	}

	if _, err := fmt.Fprintln(output, strings.Join(append(lines, summary), "\n")); err != nil {
		return err
	}
	if result.RejectedCount > 0 {
		return errors.New("the file has rejected records")
	}
	return nil
}
