package spreadsheet_test

import (
	"errors"
	"io"
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/calendar"
	"voisol/internal/spreadsheet"
)

// FuzzReader checks that any bytes give rows in line order with finite numbers, or an InvalidFile error.
func FuzzReader(f *testing.F) {
	for _, seed := range []string{
		"",
		"meterId,label\n007,2026-06-16T13:15:00+02:00\n",
		"Relev\xe9s\r\n\r\nMeter ID;Libell\xe9\r\n1\xa0250;26/10/2025 02:15\r\n250,0;26/10/2025 02:15\r\n",
		"\uFEFFlabel\tmeterId\r29/03/2026 02:15\t=\"007\"\r",
		"\xff\xfem\x00e\x00t\x00e\x00r\x00I\x00d\x00;\x00l\x00a\x00b\x00e\x00l\x00\n\x001\x00",
		"meterId,label\n\"1,250\",\"line\nbreak\"\n1.25E+03,6/1/26 1:15 PM,extra\n",
		"meterId;label\n007;\"unclosed\n008;B\n",
	} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, file string) {
		reader, err := openTable(file)
		times := spreadsheet.NewTimeParser(calendar.Paris)
		previousLine := 1
		for err == nil {
			var row spreadsheet.Row
			if row, err = reader.Read(); err != nil {
				break
			}
			require.Greater(t, row.Line, previousLine)
			previousLine = row.Line

			number, _ := spreadsheet.ParseNumber(row.GetCell("meterId"))
			require.False(t, math.IsNaN(number) || math.IsInf(number, 0))
			times.Observe(row.GetCell("label"))
			_, _ = times.Parse(row.GetCell("meterId"), row.GetCell("label"))
		}
		if !errors.Is(err, io.EOF) {
			require.Equal(t, apperror.InvalidFile, apperror.From(err).Code, err)
		}
	})
}
