package spreadsheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/spreadsheet"
)

func TestParseNumberReadsFrenchAndEnglishNotation(t *testing.T) {
	for cell, expected := range map[string]float64{
		"1250": 1250, "+1250": 1250, "1 250": 1250, "1\u00A0250": 1250, "1\u202F250,00": 1250,
		"1'250": 1250, "1.250,0": 1250, "1,250.0": 1250, "1250,000": 1250, "1.25E+03": 1250,
		"250,0": 250, "250.0": 250, "250 Wh": 250, "0,250": 0.25, ",5": 0.5, "−3": -3,
		"1,250,000": 1250000,
	} {
		number, err := spreadsheet.ParseNumber(cell, "Wh")

		require.NoError(t, err, cell)
		assert.InDelta(t, expected, number, 0, cell)
	}
}

func TestParseNumberRefusesAmbiguousSeparator(t *testing.T) {
	for _, cell := range []string{"1,250", "1.250", "250,000", "1,250 Wh"} {
		_, err := spreadsheet.ParseNumber(cell, "Wh")

		assert.ErrorIs(t, err, spreadsheet.ErrAmbiguousNumber, cell)
	}
}

func TestParseNumberRefusesText(t *testing.T) {
	for _, cell := range []string{"abc", "1 25", "1,2,3", "2 kWh", "0x10", "Inf", "1_000", "#REF!"} {
		_, err := spreadsheet.ParseNumber(cell, "Wh")

		assert.ErrorIs(t, err, spreadsheet.ErrNotNumber, cell)
	}
}

func TestParseNumberNeverReadsMissingValueAsZero(t *testing.T) {
	for _, cell := range []string{"", "-", "N/A", "#N/A", "NaN", "null"} {
		_, err := spreadsheet.ParseNumber(cell)

		assert.ErrorIs(t, err, spreadsheet.ErrEmpty, cell)
	}
}

func TestParseSmallNumberReadsThreeDecimals(t *testing.T) {
	number, err := spreadsheet.ParseSmallNumber("2,925 kWc", "kWp", "kWc")

	require.NoError(t, err)
	assert.InDelta(t, 2.925, number, 0)
}

func TestParseIDKeepsLeadingZeros(t *testing.T) {
	for _, cell := range []string{"007", "'007", `="007"`} {
		id, err := spreadsheet.ParseID(cell)

		require.NoError(t, err, cell)
		assert.Equal(t, "007", id, cell)
	}
}

func TestParseIDRefusesScientificNotation(t *testing.T) {
	_, err := spreadsheet.ParseID("1,23457E+13")

	assert.ErrorIs(t, err, spreadsheet.ErrRoundedID)
}
