package ingest

import (
	"encoding/json"
	"io"

	"github.com/tidwall/gjson"

	"voisol/internal/apperror"
)

// Limits of one JSON request.
const (
	MaxJSONBytes   = 16 << 20
	MaxJSONRecords = 20_000
)

var fieldsByName = indexFieldNames()

func indexFieldNames() map[string]Field {
	fields := make(map[string]Field, fieldCount)
	for field := range fieldCount {
		fields[field.String()] = field
	}
	return fields
}

// jsonSource reads values without decoding into typed structs, so a wrong type rejects one record only.
type jsonSource struct {
	records []gjson.Result
}

// NewJSONSource returns the records of a `{"records": [...]}` document.
func NewJSONSource(document []byte) (Source, error) {
	// gjson does not validate, and encoding/json also limits the nesting depth.
	if !json.Valid(document) {
		return nil, apperror.New(apperror.InvalidRequest, "request body is not valid JSON")
	}
	array := gjson.GetBytes(document, "records")
	if !array.IsArray() {
		return nil, apperror.New(apperror.InvalidRequest, "records must be an array").WithField("records", apperror.FieldRequired)
	}
	source := &jsonSource{}
	array.ForEach(func(_, record gjson.Result) bool {
		source.records = append(source.records, record)
		return len(source.records) <= MaxJSONRecords
	})
	if len(source.records) > MaxJSONRecords {
		return nil, apperror.New(apperror.TooLarge, "records has more than %d elements", MaxJSONRecords)
	}
	return source, nil
}

func (s *jsonSource) Read(record *Record) error {
	if len(s.records) == 0 {
		return io.EOF
	}
	s.records[0].ForEach(func(name, value gjson.Result) bool {
		if field, found := fieldsByName[name.Str]; found {
			record.Values[field] = convertJSONValue(field, value)
		}
		return true
	})
	s.records = s.records[1:]
	return nil
}

func convertJSONValue(field Field, value gjson.Result) Value {
	expectsString := field == FieldMeterID || field == FieldHomeID || field == FieldStart || field == FieldAt
	switch {
	case value.Type == gjson.Null, value.Raw == `""`:
		return Value{Raw: value.Raw}
	case expectsString && value.Type == gjson.String:
		return Value{Raw: value.Str, Text: value.Str}
	case expectsString:
		return Value{Raw: value.Raw, Problem: "must be a JSON string"}
	case value.Type == gjson.Number:
		return Value{Raw: value.Raw, Text: value.Raw}
	default:
		return Value{Raw: value.Raw, Problem: "must be a JSON number"}
	}
}
