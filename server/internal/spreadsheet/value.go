package spreadsheet

import (
	"errors"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// Errors of the value parsers. Each reads as the end of a sentence that starts with the value.
var (
	ErrEmpty           = errors.New("is empty")
	ErrNotNumber       = errors.New("is not a number")
	ErrAmbiguousNumber = errors.New("is ambiguous: the separator can mark thousands or decimals; write the number without a thousands separator and without three decimals")
	ErrRoundedID       = errors.New("was rounded to scientific notation by a spreadsheet: format the column as text and enter it again")
)

var (
	missingValueMarkers = []string{"", "-", "–", "—", "na", "n/a", "#n/a", "nan", "null", "none"}

	numberCharacters = strings.NewReplacer(
		"\u00A0", " ", "\u202F", " ", "\u2009", " ", "'", " ", "’", " ", "−", "-",
		// Decode takes UTF-8 for Windows-1252 when the first kilobyte is ASCII. U+00A0 then
		// gains a leading Â, and U+202F and U+2009 become three characters each.
		"Â", "", "â€¯", " ", "â€‰", " ",
	)

	plainNumber     = regexp.MustCompile(`^[+-]?(\d+[.,]?\d*|[.,]\d+)([eE][+-]?\d{1,2})?$`)
	ambiguousNumber = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}[.,]\d{3}$`)
	groupedNumbers  = map[string]*regexp.Regexp{ // by thousands separator
		" ": regexp.MustCompile(`^[+-]?\d{1,3}( \d{3})+([.,]\d+)?$`),
		",": regexp.MustCompile(`^[+-]?\d{1,3}(,\d{3})+(\.\d+)?$`),
		".": regexp.MustCompile(`^[+-]?\d{1,3}(\.\d{3})+(,\d+)?$`),
	}

	scientificID = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	guardedID    = regexp.MustCompile(`^(?:="(.*)"|'(\d+))$`)
)

// ParseNumber reads a number in French or English notation, optionally followed by one of units.
// It returns ErrEmpty for a blank or "n/a" cell, and ErrAmbiguousNumber for 1,250 or 1.250.
func ParseNumber(cell string, units ...string) (float64, error) {
	// Nearly every cell of a large file is empty or an integer.
	if cell == "" {
		return 0, ErrEmpty
	}
	if integer, err := strconv.Atoi(cell); err == nil {
		return float64(integer), nil
	}
	text := normalizeNumber(cell, units)
	if ambiguousNumber.MatchString(text) {
		return 0, ErrAmbiguousNumber
	}
	return parseNormalizedNumber(text)
}

// ParseSmallNumber is ParseNumber for a quantity that is always under 1,000, in which the
// separator of 2,925 can only be a decimal mark.
func ParseSmallNumber(cell string, units ...string) (float64, error) {
	return parseNormalizedNumber(normalizeNumber(cell, units))
}

func normalizeNumber(cell string, units []string) string {
	text := strings.ToLower(numberCharacters.Replace(cell))
	for _, unit := range units {
		if number, hasUnit := strings.CutSuffix(text, strings.ToLower(unit)); hasUnit {
			return strings.TrimSpace(number)
		}
	}
	return strings.TrimSpace(text)
}

func parseNormalizedNumber(text string) (float64, error) {
	if slices.Contains(missingValueMarkers, text) {
		return 0, ErrEmpty
	}
	if plainNumber.MatchString(text) {
		return parseDecimal(text)
	}
	for separator, pattern := range groupedNumbers {
		if pattern.MatchString(text) {
			return parseDecimal(strings.ReplaceAll(text, separator, ""))
		}
	}
	return 0, ErrNotNumber
}

func parseDecimal(text string) (float64, error) {
	number, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err != nil {
		return 0, ErrNotNumber
	}
	return number, nil
}

// ParseID reads an identifier, without the ="…" or apostrophe that keeps its leading zeros in a
// spreadsheet. It returns the cell and ErrRoundedID for 1,23457E+13, whose digits are lost.
func ParseID(cell string) (string, error) {
	if scientificID.MatchString(cell) {
		return cell, ErrRoundedID
	}
	if match := guardedID.FindStringSubmatch(cell); match != nil {
		return match[1] + match[2], nil
	}
	return cell, nil
}
