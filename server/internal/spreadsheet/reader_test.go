package spreadsheet_test

import (
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/spreadsheet"
)

var schema = spreadsheet.Schema{
	Columns:  map[string][]string{"meterId": nil, "label": {"libellé"}},
	Required: [][]string{{"meterId"}, {"label"}},
	Units:    []string{"Wh"},
}

type tableRow struct {
	line           int
	meterID, label string
}

func openTable(file string) (*spreadsheet.Reader, error) {
	text, err := spreadsheet.Decode(strings.NewReader(file), "")
	if err != nil {
		return nil, err
	}
	return spreadsheet.NewReader(text, schema)
}

func readTable(file string) ([]tableRow, error) {
	reader, err := openTable(file)
	if err != nil {
		return nil, err
	}
	var rows []tableRow
	for {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		rows = append(rows, tableRow{row.Line, row.GetCell("meterId"), row.GetCell("label")})
	}
}

func TestReadsEachFormOfTheSameTable(t *testing.T) {
	for name, file := range map[string]string{
		"commas":                 "meterId,label\n007,Allée 1\n",
		"semicolons":             "meterId;label\n007;Allée 1\n",
		"tabs":                   "meterId\tlabel\n007\tAllée 1\n",
		"no final line feed":     "meterId,label\n007,Allée 1",
		"CRLF":                   "meterId,label\r\n007,Allée 1\r\n",
		"CR":                     "meterId,label\r007,Allée 1\r",
		"byte order mark":        "\uFEFF\"meterId\",\"label\"\n007,Allée 1\n",
		"Windows-1252":           "meterId;libell\xe9\n007;All\xe9e 1\n",
		"header spelling":        " METER_ID ;Libelle\n007;Allée 1\n",
		"column order":           "label,meterId\nAllée 1,007\n",
		"extra columns":          "note,meterId,,label\nx,007,,Allée 1\n",
		"two spellings":          "meterId,libellé,label\n007,x,Allée 1\n",
		"spaces around cells":    "meterId, label\n 007 , \"Allée 1\"\n",
		"trailing empty rows":    "meterId;label\n007;Allée 1\n;\n\n \n",
		"total row":              "meterId;label;energy\n007;Allée 1;5\nTOTAL :;;5\n",
		"repeated header":        "meterId;label\n007;Allée 1\nmeterId;label\n",
		"MS-DOS end of file":     "meterId;label\r\n007;Allée 1\r\n\x1a",
		"line break in any cell": "meterId;label;note\n007;Allée 1;\"one\ntwo\"\n",
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := readTable(file)

			require.NoError(t, err)
			assert.Equal(t, []tableRow{{2, "007", "Allée 1"}}, rows)
		})
	}
}

func TestCountsTitleAndEmptyRowsInLineNumbers(t *testing.T) {
	rows, err := readTable("Export, juin 2026\r\n\r\nmeterId;label\r\n;\r\n007;A\r\n")

	require.NoError(t, err)
	assert.Equal(t, []tableRow{{5, "007", "A"}}, rows)
}

func TestSkipsRowOfExpectedUnits(t *testing.T) {
	rows, err := readTable("meterId;label;energy\n;-;(Wh)\n")

	require.NoError(t, err)
	assert.Empty(t, rows)
}

func TestKeepsRowThatNamesAnotherUnit(t *testing.T) {
	rows, err := readTable("meterId;label;energy\n;;kWh\n")

	require.NoError(t, err)
	assert.Equal(t, []tableRow{{2, "", ""}}, rows)
}

func TestKeepsCompleteRowLabelledTotal(t *testing.T) {
	rows, err := readTable("label;meterId\nTotal;007\n")

	require.NoError(t, err)
	assert.Equal(t, []tableRow{{2, "007", "Total"}}, rows)
}

func TestKeepsEmptyCellBetweenTabs(t *testing.T) {
	rows, err := readTable("meterId\tlabel\n\tA\n")

	require.NoError(t, err)
	assert.Equal(t, []tableRow{{2, "", "A"}}, rows)
}

func TestKeepsQuotesInsideUnquotedCell(t *testing.T) {
	rows, err := readTable("meterId\tlabel\n007\tVilla \"Iris\"\n")

	require.NoError(t, err)
	assert.Equal(t, []tableRow{{2, "007", `Villa "Iris"`}}, rows)
}

func TestNamesTheCauseOfAnUnreadableFile(t *testing.T) {
	const unclosedQuote = `line 2: the row does not end: a cell starts with a quote (") that is not closed`
	for name, test := range map[string]struct{ file, expected string }{
		"empty file":            {"", "the file is empty"},
		"no header":             {"007;A\n", "no header row names the columns meterId, label"},
		"missing column":        {"Title\nmeterId;name\n", "line 2: the header has no column label"},
		"duplicate column":      {"meterId;label;LABEL\n", "line 1: the header has two columns for label"},
		"unclosed quote":        {"meterId;label\n007;\"A\n008;B\n", unclosedQuote},
		"row over one mebibyte": {"meterId;label\n007;\"A" + strings.Repeat("x\n", 1<<20), unclosedQuote},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readTable(test.file)

			assert.EqualError(t, err, test.expected)
		})
	}
}

func checkFirstRow(t *testing.T, file string) error {
	t.Helper()
	reader, err := openTable(file)
	require.NoError(t, err)
	row, err := reader.Read()
	require.NoError(t, err)
	return row.CheckAlignment()
}

func TestRefusesRowShiftedByUnquotedComma(t *testing.T) {
	err := checkFirstRow(t, "meterId,label,note\n007,12, rue Haute,\n")

	assert.EqualError(t, err, "the row has 4 cells and the header has 3: quote each value that contains ','")
}

func TestAcceptsTrailingSemicolon(t *testing.T) {
	assert.NoError(t, checkFirstRow(t, "meterId;label\n007;A;\n"))
}
