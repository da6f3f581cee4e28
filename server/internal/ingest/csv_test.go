package ingest_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/database"
	"voisol/internal/database/databasetest"
	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
	"voisol/internal/ingest"
	"voisol/internal/openapi"
)

const readingsHeader = "meterId;start;productionWh;exportWh;gridImportWh\n"

// fileFixture has one home without storage, whose meter is 007.
type fileFixture struct {
	t       *testing.T
	db      *database.DB
	service *ingest.Service
}

func newFileFixture(t *testing.T) fileFixture {
	t.Helper()
	db := databasetest.Open(t)
	homestest.CreateHome(t, db, homes.Home{ID: "home-7", MeterID: "007"})
	now := func() time.Time { return time.Date(2026, 6, 17, 0, 0, 0, 0, time.UTC) }
	return fileFixture{t: t, db: db, service: ingest.NewService(db, now, nil)}
}

func (f fileFixture) ingestFile(kind ingest.Kind, content string, options ingest.FileOptions) (openapi.IngestResult, error) {
	return f.service.IngestFile(f.t.Context(), kind, ingest.File{Content: strings.NewReader(content)}, options)
}

func (f fileFixture) ingestReadings(content string) openapi.IngestResult {
	f.t.Helper()
	result, err := f.ingestFile(ingest.KindReadings, content, ingest.FileOptions{})
	require.NoError(f.t, err)
	return result
}

// listIntervals returns "<UTC start> <columns>" for each stored interval.
func (f fileFixture) listIntervals(columns string) []string {
	f.t.Helper()
	var intervals []string
	query := "SELECT concat_ws(' ', datetime(start, 'unixepoch'), " + columns + ") FROM intervals ORDER BY start"
	require.NoError(f.t, f.db.Reader.Raw(query).Scan(&intervals).Error)
	return intervals
}

func TestFileInEachNotationStoresTheSameReading(t *testing.T) {
	for name, content := range map[string]string{
		"clean": "meterId,start,productionWh,exportWh,gridImportWh,socPct\n007,2026-06-16T13:15:00+02:00,1250,250,0,55.5\n",
		"French Excel": "Relev\xe9s de juin;;;;;\r\n;;;;;\r\nStart;Meter ID;Production (Wh);Export Wh;GRID_IMPORT_WH;SoC pct\r\n" +
			"16/06/2026 13:15;007;1\xa0250;250,0;0;55,5 %\r\n;;;;;\r\n",
		"home id": "homeId\tstart\tproductionWh\texportWh\tmeterImportWh\tsocPct\nhome-7\t2026-06-16 11:15Z\t1250\t250\t0\t55.500\n",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFileFixture(t)

			f.ingestReadings(content)

			assert.Equal(t, []string{"2026-06-16 11:15:00 1250 250 55.5"}, f.listIntervals("production_wh, export_wh, soc_pct"))
		})
	}
}

func TestUTF8FileWithoutMarkReadsSpacesAfterAnASCIIKilobyte(t *testing.T) {
	nightRows := strings.Repeat("007;16/06/2026 03:00;0;0;35;55\n", 50)
	for name, row := range map[string]string{
		"no-break space":        "007;16/06/2026 13:15;1\u00A0250;250\u00A0;0;55,5\u00A0%",
		"narrow no-break space": "007;16/06/2026 13:15;1\u202F250;250\u202FWh;0;55,5\u202F%",
		"thin space":            "007;16/06/2026 13:15;1\u2009250;250;0;55,5",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFileFixture(t)

			f.ingestReadings("meterId;start;productionWh;exportWh;gridImportWh;socPct\n" + nightRows + row)

			assert.Contains(t, f.listIntervals("production_wh, export_wh, soc_pct"), "2026-06-16 11:15:00 1250 250 55.5")
		})
	}
}

// asciiKilobyte is a header and enough rows to fill the prefix from which the encoding is chosen.
var asciiKilobyte = readingsHeader + strings.Repeat("007;16/06/2026 03:00;0;0;35\n", 50)

func TestMisdecodedUTF8IsRejectedWithItsCauseAndFix(t *testing.T) {
	for _, row := range []string{"007;16 août 2025 13:15;0;0;0", "007;16/06/2026 à 13:15;0;0;0", "Allée-7;16/06/2026 13:15;0;0;0"} {
		result := newFileFixture(t).ingestReadings(asciiKilobyte + row)

		require.Len(t, result.Rejected, 1, row)
		assert.Contains(t, result.Rejected[0].Message, "decoded as Windows-1252: save it as UTF-8 with a byte order mark", row)
	}
}

func TestAccentedMonthIsReadAfterAnASCIIKilobyte(t *testing.T) {
	for name, content := range map[string]string{
		"UTF-8 with a byte order mark": "\uFEFF" + asciiKilobyte + "007;16 août 2025 13:15;0;0;9",
		"Windows-1252":                 asciiKilobyte + "007;16 ao\xfbt 2025 13:15;0;0;9",
	} {
		f := newFileFixture(t)

		f.ingestReadings(content)

		assert.Contains(t, f.listIntervals("import_wh"), "2025-08-16 11:15:00 9", name)
	}
}

func TestRejectionOfCorrectlyDecodedTextHasNoEncodingHint(t *testing.T) {
	result := newFileFixture(t).ingestReadings(readingsHeader + "CHÂTEAU-7;16/06/2026 13:15;0;0;0")

	assert.Equal(t, "meterId=CHÂTEAU-7 belongs to no home", result.Rejected[0].Message)
}

func TestFileOfAllocationsIsStored(t *testing.T) {
	f := newFileFixture(t)

	_, err := f.ingestFile(ingest.KindAllocations, "meterId;start;sharedReceivedWh;sharedGivenWh\n007;16/06/2026 13:15;0;1 100\n", ingest.FileOptions{})

	require.NoError(t, err)
	assert.Equal(t, []string{"2026-06-16 11:15:00 0 1100"}, f.listIntervals("allocated_received_wh, allocated_given_wh"))
}

func TestFileKeepsBothOccurrencesOfRepeatedHour(t *testing.T) {
	f := newFileFixture(t)

	f.ingestReadings(readingsHeader + "007;26/10/2025 02:00;0;0;10\n007;26/10/2025 02:00;0;0;20\n")

	assert.Equal(t, []string{"2025-10-26 00:00:00 10", "2025-10-26 01:00:00 20"}, f.listIntervals("import_wh"))
}

func TestFileRejectionGivesLineColumnAndValue(t *testing.T) {
	result := newFileFixture(t).ingestReadings("Title\n" + readingsHeader + "007;16/06/2026 13:15;300;12,5;0\n")

	assert.Equal(t, []openapi.Rejection{{
		Code: "invalid_value", Line: new(3), Column: new(4), Field: "exportWh", Value: "12,5",
		Message: "exportWh=12,5 must be an integer",
	}}, result.Rejected)
}

func TestFileRowIsRejectedWithItsReason(t *testing.T) {
	for row, expected := range map[string]string{
		"7;16/06/2026 13:15;1,250;0;0":       "unknown_meter: meterId=7 belongs to no home",
		"1,23E+13;16/06/2026 13:15;0;0;0":    "unknown_meter: meterId=1,23E+13 was rounded",
		"007;29/03/2026 02:15;0;0;0":         "invalid_start: start=29/03/2026 02:15 does not exist",
		"007;2026-06-16T11:15:00.5Z;0;0;0":   "invalid_start: start=2026-06-16T11:15:00.5Z is not on a quarter-hour",
		"007;16/06/2026 13:15;1,250;0;0":     "invalid_value: productionWh=1,250 is ambiguous",
		"007;16/06/2026 13:15;;0;0":          "invalid_value: productionWh is required",
		"007;16/06/2026 13:15;1;250;0;0":     "invalid_value: productionWh=1 may be in the wrong column",
		"007;16/06/2026 13:15;1 250 000;0;0": "implausible_value: productionWh=1 250 000 exceeds 25000",
	} {
		t.Run(row, func(t *testing.T) {
			result := newFileFixture(t).ingestReadings(readingsHeader + row)

			require.Len(t, result.Rejected, 1)
			assert.Contains(t, string(result.Rejected[0].Code)+": "+result.Rejected[0].Message, expected)
		})
	}
}

func TestFileRejectionsAreCappedAndCounted(t *testing.T) {
	result := newFileFixture(t).ingestReadings(readingsHeader +
		strings.Repeat("999;16/06/2026 13:15;0;0;0\n", 150) + "007;16/06/2026 13:15;0;0;0\n")

	assert.Equal(t, []int{1, 150, 100}, []int{result.AcceptedCount, result.RejectedCount, len(result.Rejected)})
}

func TestMalformedFileStoresNothing(t *testing.T) {
	f := newFileFixture(t)
	content := readingsHeader + "007;16/06/2026 13:00;0;0;0\n\"007;16/06/2026 13:15;0;0;0\n007;16/06/2026 13:30;0;0;0\n"

	_, err := f.ingestFile(ingest.KindReadings, content, ingest.FileOptions{})

	assert.True(t, apperror.HasCode(err, apperror.InvalidFile), err)
	assert.Empty(t, f.listIntervals("import_wh"))
}

func TestFileDryRunStoresNothing(t *testing.T) {
	f := newFileFixture(t)

	result, err := f.ingestFile(ingest.KindReadings, readingsHeader+"007;16/06/2026 13:15;0;0;0\n", ingest.FileOptions{DryRun: true})

	require.NoError(t, err)
	assert.Equal(t, 1, result.AcceptedCount)
	assert.Empty(t, f.listIntervals("import_wh"))
}

func TestFileProgressCountsRowsOfTheWholeFile(t *testing.T) {
	var progress [][2]int
	options := ingest.FileOptions{DryRun: true, OnProgress: func(processedCount, rowCount int) {
		progress = append(progress, [2]int{processedCount, rowCount})
	}}

	_, err := newFileFixture(t).ingestFile(ingest.KindReadings, readingsHeader+strings.Repeat("007;;;;\n", 20_001), options)

	require.NoError(t, err)
	assert.Equal(t, [][2]int{{20_000, 20_001}}, progress)
}
