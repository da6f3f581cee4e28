package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/spreadsheet"
)

func TestFrenchDialectWritesSemicolonsAndDecimalCommas(t *testing.T) {
	var output strings.Builder

	err := spreadsheet.French.Write(&output, [][]string{{"a;b", spreadsheet.French.FormatNumber(1250.5, 3)}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFF\"a;b\";1250,500\r\n", output.String())
}

func TestFormatTextNeutralisesFormula(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"} {
		assert.Equal(t, "'"+text, spreadsheet.English.FormatText(text))
	}
}

func TestFormatTextKeepsOrdinaryText(t *testing.T) {
	assert.Equal(t, "Saint-Lô", spreadsheet.English.FormatText("Saint-Lô"))
}
