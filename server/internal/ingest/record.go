package ingest

// Kind names a type of record.
type Kind string

// The kinds of record.
const (
	KindReadings    Kind = "readings"
	KindAllocations Kind = "allocations"
	KindSnapshots   Kind = "snapshots"
)

// Field identifies a field of a record of any kind.
type Field int

// The fields of all kinds of record.
const (
	FieldMeterID Field = iota
	FieldHomeID
	FieldStart
	FieldAt
	FieldProductionWh
	FieldDirectSelfWh
	FieldBatteryChargeWh
	FieldBatteryDischargeWh
	FieldGridImportWh
	FieldMeterImportWh
	FieldExportWh
	FieldSocPct
	FieldSharedReceivedWh
	FieldSharedGivenWh
	FieldSurplusWh
	FieldPvW
	FieldLoadW
	fieldCount
)

var fieldNames = [fieldCount]string{
	FieldMeterID:            "meterId",
	FieldHomeID:             "homeId",
	FieldStart:              "start",
	FieldAt:                 "at",
	FieldProductionWh:       "productionWh",
	FieldDirectSelfWh:       "directSelfWh",
	FieldBatteryChargeWh:    "batteryChargeWh",
	FieldBatteryDischargeWh: "batteryDischargeWh",
	FieldGridImportWh:       "gridImportWh",
	FieldMeterImportWh:      "meterImportWh",
	FieldExportWh:           "exportWh",
	FieldSocPct:             "socPct",
	FieldSharedReceivedWh:   "sharedReceivedWh",
	FieldSharedGivenWh:      "sharedGivenWh",
	FieldSurplusWh:          "surplusWh",
	FieldPvW:                "pvW",
	FieldLoadW:              "loadW",
}

// String returns the name of the field in the API.
func (f Field) String() string {
	return fieldNames[f]
}

// Value is one field of a record, before validation.
type Value struct {
	// Raw is the value as it was sent. Rejections quote it.
	Raw string
	// Text is an id, an RFC 3339 time or a plain decimal number. It is empty for an absent or empty value.
	Text string
	// Problem says why the source could not read Raw, as a predicate such as "is ambiguous".
	Problem string
	// Column is the one-based column in a file, or 0.
	Column int
}

func (v *Value) isAbsent() bool {
	return v.Text == "" && v.Problem == ""
}

// Record is one record in a form that every format shares, so that all formats get the same validation.
type Record struct {
	// Line is the one-based line in a file, or 0.
	Line   int
	Values [fieldCount]Value
}

// Source streams records.
type Source interface {
	// Read fills record, which arrives zeroed. It returns io.EOF after the last record.
	Read(record *Record) error
}
