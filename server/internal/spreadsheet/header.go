package spreadsheet

import (
	"bytes"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var separators = []rune{'\t', ';', ',', '|'}

// Schema describes the columns that a Reader extracts.
type Schema struct {
	// Columns maps each column's name to the other spellings of its header.
	Columns map[string][]string
	// Required lists sets of column names. The header must hold at least one name of each set.
	Required [][]string
}

type header struct {
	line      int
	separator rune
	cells     []string
	indexes   map[string]int // by column name
	duplicate string         // a column name that two cells spell
}

// findHeader returns the first row of preview that holds the required columns, with any separator.
func findHeader(preview []byte, schema Schema) (header, error) {
	namesBySpelling := map[string]string{}
	for name, aliases := range schema.Columns {
		namesBySpelling[foldSpelling(name)] = name
		for _, alias := range aliases {
			namesBySpelling[foldSpelling(alias)] = name
		}
	}

	var closest header
	for _, separator := range separators {
		parser := newParser(bytes.NewReader(preview), separator)
		for cells, err := parser.Read(); err == nil; cells, err = parser.Read() {
			candidate := matchColumns(cells, namesBySpelling)
			candidate.separator = separator
			candidate.line, _ = parser.FieldPos(0)
			if len(candidate.listMissingColumns(schema)) == 0 {
				return candidate, candidate.checkDuplicate()
			}
			if len(candidate.indexes) > len(closest.indexes) {
				closest = candidate
			}
		}
	}

	missing := strings.Join(closest.listMissingColumns(schema), ", ")
	if closest.line == 0 {
		return header{}, &FormatError{Code: CodeMissingHeader, Reason: "no header row names the columns " + missing}
	}
	return header{}, &FormatError{Code: CodeMissingColumn, Line: closest.line, Reason: "the header has no column " + missing}
}

func matchColumns(cells []string, namesBySpelling map[string]string) header {
	matched := header{cells: slices.Clone(cells), indexes: map[string]int{}}
	for index, cell := range cells {
		name, isKnown := namesBySpelling[foldSpelling(cell)]
		if !isKnown {
			continue
		}
		if _, exists := matched.indexes[name]; exists {
			matched.duplicate = name
		}
		matched.indexes[name] = index
	}
	return matched
}

func (h header) hasColumn(name string) bool {
	_, exists := h.indexes[name]
	return exists
}

func (h header) listMissingColumns(schema Schema) []string {
	var missing []string
	for _, names := range schema.Required {
		if !slices.ContainsFunc(names, h.hasColumn) {
			missing = append(missing, strings.Join(names, " or "))
		}
	}
	return missing
}

func (h header) checkDuplicate() error {
	if h.duplicate == "" {
		return nil
	}
	return &FormatError{Code: CodeDuplicateColumn, Line: h.line, Reason: fmt.Sprintf("the header has two columns for %s", h.duplicate)}
}

// foldSpelling keeps the letters and digits of text, in lower case and without accents.
func foldSpelling(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(text))
}
