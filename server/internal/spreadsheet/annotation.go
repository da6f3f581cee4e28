package spreadsheet

import (
	"slices"
	"strings"
)

var totalLabels = []string{"total", "totals", "totaux", "totalgeneral", "grandtotal", "soustotal", "subtotal", "somme", "sum"}

// isAnnotation reports whether the row is not data: it is empty, repeats the header, lists the
// columns' units or sums the rows above.
func (r Row) isAnnotation(schema Schema) bool {
	return r.hasOnlyUnits(schema.Units) || r.repeatsHeader() || r.lacksRequiredValue(schema) && r.startsWithTotalLabel()
}

// hasOnlyUnits is also true for an empty row.
func (r Row) hasOnlyUnits(units []string) bool {
	for _, cell := range r.cells {
		text := strings.Trim(cell, "-()[] ")
		if text != "" && !slices.ContainsFunc(units, func(unit string) bool { return strings.EqualFold(unit, text) }) {
			return false
		}
	}
	return true
}

func (r Row) repeatsHeader() bool {
	return slices.EqualFunc(r.cells, r.header.cells, func(cell, headerCell string) bool {
		return cell == trimCell(headerCell)
	})
}

func (r Row) lacksRequiredValue(schema Schema) bool {
	return slices.ContainsFunc(schema.Required, func(names []string) bool {
		return !slices.ContainsFunc(names, func(name string) bool { return r.GetCell(name) != "" })
	})
}

func (r Row) startsWithTotalLabel() bool {
	for _, cell := range r.cells {
		if cell != "" {
			return slices.Contains(totalLabels, foldSpelling(cell))
		}
	}
	return false
}
