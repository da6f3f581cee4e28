// Package spreadsheet reads and writes tables in the forms that spreadsheet programs use.
package spreadsheet

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"
)

const (
	previewBytes  = 32 << 10 // the header must lie within this prefix
	maxRowBytes   = 1 << 20
	byteOrderMark = "\uFEFF"
)

// Codes of a FormatError.
const (
	CodeMissingHeader   = "missing_header"
	CodeMissingColumn   = "missing_column"
	CodeDuplicateColumn = "duplicate_column"
	CodeUnclosedQuote   = "unclosed_quote"
)

// FormatError reports a table that cannot be read at all.
type FormatError struct {
	Code   string
	Line   int // 0 when the error has no position
	Reason string
}

func (e *FormatError) Error() string {
	if e.Line == 0 {
		return e.Reason
	}
	return fmt.Sprintf("line %d: %s", e.Line, e.Reason)
}

// Reader streams the data rows of a table. It finds the separator and the header, and skips title
// rows, empty rows and repeated headers.
type Reader struct {
	parser *csv.Reader
	limit  *rowLimitReader
	header header
}

// Row is one data row. It is valid until the next call of Read.
type Row struct {
	// Line is the 1-based line of the file on which the row starts.
	Line   int
	cells  []string
	header *header
}

// NewReader reads UTF-8 text up to its header. It returns a *FormatError when no row matches schema.
func NewReader(text io.Reader, schema Schema) (*Reader, error) {
	buffered := bufio.NewReaderSize(&lineFeedReader{source: text}, previewBytes)
	preview, err := buffered.Peek(previewBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	withoutMark := bytes.TrimPrefix(preview, []byte(byteOrderMark))
	found, err := findHeader(withoutMark, schema)
	if err != nil {
		return nil, err
	}
	if _, err := buffered.Discard(len(preview) - len(withoutMark)); err != nil {
		return nil, err
	}

	limit := &rowLimitReader{source: buffered}
	return &Reader{parser: newParser(limit, found.separator), limit: limit, header: found}, nil
}

func newParser(text io.Reader, separator rune) *csv.Reader {
	parser := csv.NewReader(text)
	parser.Comma = separator
	parser.FieldsPerRecord = -1
	parser.ReuseRecord = true
	// Spreadsheets copy a cell such as `Villa "Iris"` without quoting it.
	parser.LazyQuotes = true
	// With tabs, trimming would also remove empty cells.
	parser.TrimLeadingSpace = separator != '\t'
	return parser
}

// HasColumn reports whether the header holds the column name.
func (r *Reader) HasColumn(name string) bool {
	return r.header.hasColumn(name)
}

// Read returns the next data row, io.EOF after the last, or a *FormatError.
func (r *Reader) Read() (Row, error) {
	for {
		r.limit.remainingBytes = maxRowBytes
		cells, err := r.parser.Read()
		isTooLong := errors.Is(err, errRowTooLong)
		if err != nil && (!isTooLong || len(cells) == 0) {
			return Row{}, err
		}
		line, _ := r.parser.FieldPos(0)
		if isTooLong || slices.ContainsFunc(cells, r.containsRow) {
			return Row{}, &FormatError{Code: CodeUnclosedQuote, Line: line, Reason: `the row does not end: a cell starts with a quote (") that is not closed`}
		}
		if line <= r.header.line {
			continue
		}

		for index, cell := range cells {
			cells[index] = trimCell(cell)
		}
		if hasValue(cells) && !r.repeatsHeader(cells) {
			return Row{Line: line, cells: cells, header: &r.header}, nil
		}
	}
}

// containsRow reports whether a quoted cell has absorbed a following row, which LazyQuotes allows.
func (r *Reader) containsRow(cell string) bool {
	_, nextLines, isMultiline := strings.Cut(cell, "\n")
	return isMultiline && strings.Count(nextLines, string(r.header.separator)) >= max(len(r.header.cells)-1, 1)
}

func (r *Reader) repeatsHeader(cells []string) bool {
	return slices.EqualFunc(cells, r.header.cells, func(cell, headerCell string) bool {
		return cell == trimCell(headerCell)
	})
}

// GetCell returns the trimmed text of the column name, or "" when the row has no such cell.
func (r Row) GetCell(name string) string {
	index, exists := r.header.indexes[name]
	if !exists || index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// CheckAlignment returns an error when the row has cells beyond the header, since its values may
// then lie under the wrong columns.
func (r Row) CheckAlignment() error {
	columnCount := len(r.header.cells)
	if len(r.cells) <= columnCount {
		return nil
	}
	// An unquoted decimal comma can push an empty last cell beyond the header.
	if r.header.separator != ',' && !hasValue(r.cells[columnCount:]) {
		return nil
	}
	return fmt.Errorf("the row has %d cells and the header has %d: quote each value that contains %q",
		len(r.cells), columnCount, r.header.separator)
}

func hasValue(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}

// trimCell removes white space and invisible characters, such as a byte order mark or the
// end-of-file character of MS-DOS.
func trimCell(cell string) string {
	return strings.TrimFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || !unicode.IsGraphic(character)
	})
}
