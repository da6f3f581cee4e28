package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"voisol/internal/apperror"
)

var separators = []rune{'\t', ';', ',', '|'}

// Schema describes the columns that a Reader extracts.
type Schema struct {
	// Columns maps each column's name to the other spellings of its header. When a table has
	// several of them, the earliest in the list is read.
	Columns map[string][]string
	// Required lists sets of column names. The header must hold at least one name of each set.
	Required [][]string
	// Units lists the columns' units. A row that names any other unit is not skipped.
	Units []string
}

type spelling struct {
	column string
	rank   int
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
	spellings := map[string]spelling{}
	for name, aliases := range schema.Columns {
		for rank, alias := range append([]string{name}, aliases...) {
			spellings[foldSpelling(alias)] = spelling{column: name, rank: rank}
		}
	}

	var closest header
	for _, separator := range separators {
		parser := newParser(bytes.NewReader(preview), separator)
		for cells, err := parser.Read(); err == nil; cells, err = parser.Read() {
			candidate := matchColumns(cells, spellings)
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

	missing := closest.listMissingColumns(schema)
	names := strings.Join(missing, ", ")
	if closest.line == 0 {
		return header{}, newFileError("file", codeMissingHeader, "no header row names the columns %s", names)
	}
	err := apperror.New(apperror.InvalidFile, "line %d: the header has no column %s", closest.line, names)
	err.Fields = apperror.FieldErrors{}
	for _, name := range missing {
		err.Fields[name] = codeMissingColumn
	}
	return header{}, err
}

func matchColumns(cells []string, spellings map[string]spelling) header {
	matched := header{cells: slices.Clone(cells), indexes: map[string]int{}}
	ranks := map[string]int{}
	for index, cell := range cells {
		found, isKnown := spellings[foldSpelling(cell)]
		if !isKnown {
			continue
		}
		switch rank, isMatched := ranks[found.column]; {
		case !isMatched || found.rank < rank:
			ranks[found.column] = found.rank
			matched.indexes[found.column] = index
		case found.rank == rank:
			matched.duplicate = found.column
		}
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
	return newFileError(h.duplicate, codeDuplicateColumn, "line %d: the header has two columns for %s", h.line, h.duplicate)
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
