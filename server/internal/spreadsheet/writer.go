package spreadsheet

import (
	"encoding/csv"
	"io"
	"strconv"
	"strings"
	"time"
)

// Dialect is the CSV notation that Excel expects in one language.
type Dialect struct {
	separator   rune
	decimalMark string
	dateLayout  string
}

// The dialects of the app's languages.
var (
	English = Dialect{separator: ',', decimalMark: ".", dateLayout: time.DateOnly}
	French  = Dialect{separator: ';', decimalMark: ",", dateLayout: "02/01/2006"}
)

// Write writes rows, whose cells come from the Format methods, as UTF-8 CSV.
func (d Dialect) Write(output io.Writer, rows [][]string) error {
	// Without a byte order mark, Excel decodes the file as Windows-1252.
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.Comma = d.separator
	writer.UseCRLF = true
	return writer.WriteAll(rows)
}

// FormatText puts an apostrophe before text that a spreadsheet would evaluate as a formula.
func (Dialect) FormatText(text string) string {
	if strings.IndexAny(strings.TrimSpace(text), "=+-@") == 0 {
		return "'" + text
	}
	return text
}

// FormatID is FormatText for an identifier. One made of digits is written as ="0123", without
// which Excel drops leading zeros and shows 14 digits in scientific notation.
func (d Dialect) FormatID(id string) string {
	if id != "" && strings.Trim(id, "0123456789") == "" {
		return `="` + id + `"`
	}
	return d.FormatText(id)
}

// FormatNumber writes number with decimalCount decimals and no thousands separator.
func (d Dialect) FormatNumber(number float64, decimalCount int) string {
	return strings.Replace(strconv.FormatFloat(number, 'f', decimalCount, 64), ".", d.decimalMark, 1)
}

// FormatTime writes the date and time of instant in its own location.
func (d Dialect) FormatTime(instant time.Time) string {
	return instant.Format(d.dateLayout + " 15:04")
}
