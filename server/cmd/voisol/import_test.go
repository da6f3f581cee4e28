package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const readingsHeader = "meterId;start;productionWh;exportWh;gridImportWh\n"

func writeReadings(t *testing.T, rows string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "readings.csv")
	require.NoError(t, os.WriteFile(path, []byte(readingsHeader+rows), 0o600))
	return path
}

func TestImportStoresRecordsBesideRunningServer(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, 1)
	site.startServer()

	site.requireSuccess("import", "readings", writeReadings(t, "M0;16/06/2025 13:15;1 250;250;0\n"))

	assert.Equal(t, 1, site.countIntervals("production_wh = 1250"))
}

func TestImportDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	site := newInstallation(t, 1)

	output := site.requireSuccess("import", "readings", writeReadings(t, "M0;16/06/2025 13:15;500;100;0\n"), "--dry-run")

	assert.Equal(t, "1 accepted, 0 rejected (dry run: nothing was stored)\n", output)
	assert.Zero(t, site.countIntervals("TRUE"))
}

func TestImportListsRejectionsAndFails(t *testing.T) {
	t.Parallel()
	path := writeReadings(t, "M0;16/06/2025 13:15;500;100;0\nM0;16/06/2025 13:30;500;-1;0\n")

	output, err := newInstallation(t, 1).run("import", "readings", path)

	require.EqualError(t, err, "exit status 1")
	assert.Equal(t, "line 3, column 4: invalid_value: exportWh=-1 must be at least 0\n"+
		"1 accepted, 1 rejected\nvoisol: the file has rejected records\n", output)
}

func TestProgressIsPrintedEveryFivePercent(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	printProgress := newProgressPrinter(&output)

	for _, processedCount := range []int{20, 60, 80, 120} {
		printProgress(processedCount, 1000)
	}

	assert.Equal(t, "  6 %  60 of 1000 rows\n 12 %  120 of 1000 rows\n", output.String())
}
