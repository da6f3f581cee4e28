package ingest

import (
	"context"
	"errors"
	"io"
	"strconv"
	"time"

	"voisol/internal/apperror"
	"voisol/internal/calendar"
	"voisol/internal/openapi"
	"voisol/internal/spreadsheet"
)

const (
	maxFileRejections = 100
	energyUnit        = "Wh"
	socUnit           = "%"
)

// fileFormat lists the columns of one kind of record.
type fileFormat struct {
	// numbers starts with a required field, to which a misaligned row is attributed.
	numbers  []Field
	required [][]Field
}

var fileFormats = map[Kind]fileFormat{
	KindReadings: {
		numbers: []Field{
			FieldProductionWh, FieldDirectSelfWh, FieldBatteryChargeWh, FieldBatteryDischargeWh,
			FieldGridImportWh, FieldMeterImportWh, FieldExportWh, FieldSocPct,
		},
		required: [][]Field{
			{FieldMeterID, FieldHomeID}, {FieldStart}, {FieldProductionWh}, {FieldExportWh},
			{FieldGridImportWh, FieldMeterImportWh},
		},
	},
	KindAllocations: {
		numbers:  []Field{FieldSharedReceivedWh, FieldSharedGivenWh, FieldSurplusWh},
		required: [][]Field{{FieldMeterID, FieldHomeID}, {FieldStart}, {FieldSharedReceivedWh}, {FieldSharedGivenWh}},
	},
}

func (f fileFormat) buildSchema() spreadsheet.Schema {
	schema := spreadsheet.Schema{Columns: map[string][]string{}, Units: []string{energyUnit, socUnit}}
	for _, field := range append([]Field{FieldMeterID, FieldHomeID, FieldStart}, f.numbers...) {
		schema.Columns[field.String()] = nil
	}
	for _, fields := range f.required {
		var names []string
		for _, field := range fields {
			names = append(names, field.String())
		}
		schema.Required = append(schema.Required, names)
	}
	return schema
}

// File is a CSV file of readings or allocations.
type File struct {
	Content io.ReadSeeker
	// ContentType may be empty, or name the file's charset.
	ContentType string
}

// FileOptions adjusts one run of IngestFile.
type FileOptions struct {
	// DryRun validates every record and stores nothing.
	DryRun bool
	// OnProgress, if set, receives the number of rows processed so far and in the whole file.
	OnProgress func(processedCount, rowCount int)
}

// IngestFile is Ingest for a CSV file. It streams the file twice. The first pass infers the date
// format and the row order, and refuses a malformed file before anything is stored.
func (s *Service) IngestFile(ctx context.Context, kind Kind, file File, options FileOptions) (openapi.IngestResult, error) {
	format, isSupported := fileFormats[kind]
	if !isSupported {
		return openapi.IngestResult{}, apperror.New(apperror.InvalidRequest, "%s cannot be read from a file", kind)
	}
	source := &fileSource{file: file, format: format, times: spreadsheet.NewTimeParser(calendar.Paris)}
	rowCount, err := source.scan(ctx)
	if err == nil {
		err = source.rewind()
	}
	if err != nil {
		return openapi.IngestResult{}, err
	}

	ingestOptions := Options{DryRun: options.DryRun, MaxRejections: maxFileRejections}
	if options.OnProgress != nil {
		ingestOptions.OnProgress = func(result openapi.IngestResult) {
			options.OnProgress(result.AcceptedCount+result.RejectedCount, rowCount)
		}
	}
	return s.Ingest(ctx, kind, source, ingestOptions)
}

// fileSource converts cells to the canonical text that JSON records have. It validates nothing.
type fileSource struct {
	file    File
	format  fileFormat
	times   *spreadsheet.TimeParser
	reader  *spreadsheet.Reader
	columns [fieldCount]int
}

func (s *fileSource) rewind() error {
	if _, err := s.file.Content.Seek(0, io.SeekStart); err != nil {
		return err
	}
	text, err := spreadsheet.Decode(s.file.Content, s.file.ContentType)
	if err != nil {
		return err
	}
	if s.reader, err = spreadsheet.NewReader(text, s.format.buildSchema()); err != nil {
		return err
	}
	for field := range fieldCount {
		s.columns[field] = s.reader.GetColumnNumber(field.String())
	}
	return nil
}

// scan passes the start column to the time parser, and returns the number of data rows.
func (s *fileSource) scan(ctx context.Context) (int, error) {
	if err := s.rewind(); err != nil {
		return 0, err
	}
	for rowCount := 0; ctx.Err() == nil; rowCount++ {
		row, err := s.reader.Read()
		if errors.Is(err, io.EOF) {
			return rowCount, nil
		}
		if err != nil {
			return 0, err
		}
		s.times.Observe(row.GetCell(FieldStart.String()))
	}
	return 0, ctx.Err()
}

// Read implements Source.
func (s *fileSource) Read(record *Record) error {
	row, err := s.reader.Read()
	if err != nil {
		return err
	}
	record.Line = row.Line
	values := &record.Values
	for field, column := range s.columns {
		if column > 0 {
			values[field] = Value{Raw: row.GetCell(Field(field).String()), Column: column}
		}
	}

	values[FieldMeterID].setText(spreadsheet.ParseID(values[FieldMeterID].Raw))
	values[FieldHomeID].Text = values[FieldHomeID].Raw
	start, err := s.times.Parse(values[FieldMeterID].Text+values[FieldHomeID].Text, values[FieldStart].Raw)
	values[FieldStart].setText(start.Format(time.RFC3339Nano), err)
	for _, field := range s.format.numbers {
		values[field].setText(convertNumber(field, values[field].Raw))
	}
	if err := row.CheckAlignment(); err != nil {
		values[s.format.numbers[0]].Problem = "may be in the wrong column: " + err.Error()
	}
	return nil
}

func convertNumber(field Field, cell string) (string, error) {
	parse, unit := spreadsheet.ParseNumber, energyUnit
	if field == FieldSocPct {
		parse, unit = spreadsheet.ParseSmallNumber, socUnit
	}
	number, err := parse(cell, unit)
	return strconv.FormatFloat(number, 'f', -1, 64), err
}

// setText records the outcome of parsing Raw. An empty cell leaves the value absent.
func (v *Value) setText(text string, err error) {
	switch {
	case err == nil:
		v.Text = text
	case !errors.Is(err, spreadsheet.ErrEmpty):
		v.Problem = err.Error()
	}
}
