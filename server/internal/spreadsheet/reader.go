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

	"voisol/internal/apperror"
)

const (
	previewBytes  = 32 << 10 // the header must lie within this prefix
	maxRowBytes   = 1 << 20
	byteOrderMark = "\uFEFF"
)

// Field codes that say why a table cannot be read at all.
const (
	codeMissingHeader   = "missing_header"
	codeMissingColumn   = "missing_column"
	codeDuplicateColumn = "duplicate_column"
	codeUnclosedQuote   = "unclosed_quote"
)

// newFileError returns an InvalidFile error. field is a column's name, or "file".
func newFileError(field, fieldCode, format string, args ...any) *apperror.Error {
	return apperror.New(apperror.InvalidFile, format, args...).WithField(field, fieldCode)
}

// Reader streams the data rows of a table. It finds the separator and the header, and skips the
// rows that hold a title, units, totals, the header again or nothing.
type Reader struct {
	parser *csv.Reader
	limit  *rowLimitReader
	schema Schema
	header header
}

// Row is one data row. It is valid until the next call of Read.
type Row struct {
	// Line is the 1-based line of the file on which the row starts.
	Line   int
	cells  []string
	header *header
}

// NewReader reads UTF-8 text up to its header. A table without a header that matches schema is
// an InvalidFile error.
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
	return &Reader{parser: newParser(limit, found.separator), limit: limit, schema: schema, header: found}, nil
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

// GetColumnNumber returns the 1-based position of the column name, or 0 when the header lacks it.
func (r *Reader) GetColumnNumber(name string) int {
	if !r.header.hasColumn(name) {
		return 0
	}
	return r.header.indexes[name] + 1
}

// Read returns the next data row, io.EOF after the last, or an InvalidFile error.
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
			return Row{}, newFileError("file", codeUnclosedQuote,
				`line %d: the row does not end: a cell starts with a quote (") that is not closed`, line)
		}
		if line <= r.header.line {
			continue
		}

		for index, cell := range cells {
			cells[index] = trimCell(cell)
		}
		if row := (Row{Line: line, cells: cells, header: &r.header}); !row.isAnnotation(r.schema) {
			return row, nil
		}
	}
}

// containsRow reports whether a quoted cell has absorbed a following row, which LazyQuotes allows.
func (r *Reader) containsRow(cell string) bool {
	_, nextLines, isMultiline := strings.Cut(cell, "\n")
	return isMultiline && strings.Count(nextLines, string(r.header.separator)) >= max(len(r.header.cells)-1, 1)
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
