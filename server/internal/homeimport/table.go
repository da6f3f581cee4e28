package homeimport

import (
	"errors"
	"io"
	"slices"
	"strings"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
	"voisol/internal/spreadsheet"
)

const maxRowCount = 2000

// Codes of a row's error, besides the API's field codes.
const (
	codeRounded      = "rounded"
	codeMissingZeros = "missing_zeros"
	codeMisaligned   = "misaligned"
)

// table is the pasted text. A column that it lacks leaves that field of existing homes unchanged.
type table struct {
	rows       []*row
	hasGroup   bool
	hasBattery bool
}

type row struct {
	line      int
	input     openapi.HomeInput
	groupName string
	cells     map[string]string // by column, as pasted
	errors    apperror.FieldErrors
}

// reject keeps the first error of each column.
func (r *row) reject(column, code string) {
	if _, exists := r.errors[column]; !exists {
		r.errors[column] = code
	}
}

func parseTable(text string) (table, error) {
	reader, err := spreadsheet.NewReader(strings.NewReader(text), schema)
	if err != nil {
		return table{}, err
	}
	parsed := table{
		hasGroup:   reader.GetColumnNumber(columnGroup) > 0,
		hasBattery: reader.GetColumnNumber(columnBattery) > 0 || reader.GetColumnNumber(columnStorage) > 0,
	}
	for {
		source, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return parsed, nil
		}
		if err != nil {
			return table{}, err
		}
		if len(parsed.rows) == maxRowCount {
			return table{}, apperror.New(apperror.TooLarge, "text has more than %d rows", maxRowCount)
		}
		parsed.rows = append(parsed.rows, parseRow(source))
	}
}

func parseRow(source spreadsheet.Row) *row {
	parsed := &row{line: source.Line, cells: map[string]string{}, errors: apperror.FieldErrors{}}
	for column := range schema.Columns {
		parsed.cells[column] = source.GetCell(column)
	}
	parsed.input.Label = parsed.cells[columnLabel]
	parsed.groupName = parsed.cells[columnGroup]
	if source.CheckAlignment() != nil {
		parsed.reject(columnLabel, codeMisaligned)
	}

	var err error
	if parsed.input.MeterID, err = spreadsheet.ParseID(parsed.cells[columnMeterID]); err != nil {
		parsed.reject(columnMeterID, codeRounded)
	}
	parsed.input.PeakKWp, err = spreadsheet.ParseSmallNumber(parsed.cells[columnPeak], peakUnits...)
	if errors.Is(err, spreadsheet.ErrEmpty) {
		parsed.reject(columnPeak, apperror.FieldRequired)
	} else if err != nil {
		parsed.reject(columnPeak, apperror.FieldInvalid)
	}
	parsed.parseBattery()
	return parsed
}

// parseBattery merges the capacity column and the yes-or-no column, which must agree.
func (r *row) parseBattery() {
	hasNo := false
	for _, column := range []string{columnStorage, columnBattery} {
		cell := strings.ToLower(r.cells[column])
		capacity, err := spreadsheet.ParseSmallNumber(cell, batteryUnits...)
		switch {
		case errors.Is(err, spreadsheet.ErrEmpty):
		case slices.Contains(yesWords, cell):
			r.input.HasStorage = true
		case slices.Contains(noWords, cell), err == nil && capacity == 0:
			hasNo = true
		case err == nil:
			r.input.HasStorage, r.input.BatteryCapacityKWh = true, &capacity
		default:
			r.reject(columnBattery, apperror.FieldInvalid)
		}
	}
	if hasNo && r.input.HasStorage {
		r.reject(columnBattery, apperror.FieldInvalid)
	}
	// Errors report both columns as the battery.
	r.cells[columnBattery] = strings.TrimSpace(r.cells[columnStorage] + " " + r.cells[columnBattery])
}

func (r *row) toHomeImportRow(action openapi.HomeImportAction) openapi.HomeImportRow {
	result := openapi.HomeImportRow{
		Line:               r.line,
		Action:             action,
		Label:              r.input.Label,
		MeterID:            r.input.MeterID,
		BatteryCapacityKWh: r.input.BatteryCapacityKWh,
		Errors:             []openapi.HomeImportError{},
	}
	if r.groupName != "" {
		result.GroupName = &r.groupName
	}
	if r.input.PeakKWp != 0 {
		result.PeakKWp = &r.input.PeakKWp
	}
	for _, column := range []string{columnLabel, columnGroup, columnMeterID, columnPeak, columnBattery} {
		if code, isRejected := r.errors[column]; isRejected {
			result.Errors = append(result.Errors, openapi.HomeImportError{Field: column, Code: code, Value: r.cells[column]})
		}
	}
	return result
}
