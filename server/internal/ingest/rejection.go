package ingest

import (
	"fmt"
	"strings"

	"voisol/internal/openapi"
	"voisol/internal/spreadsheet"
)

const (
	maxQuotedBytes = 80
	misdecodedHint = "; the file is UTF-8 but was decoded as Windows-1252: save it as UTF-8 with a byte order mark"
)

func newRejection(index int, record *Record, failure *violation) openapi.Rejection {
	value := &record.Values[failure.field]
	rejection := openapi.Rejection{
		Index:   index,
		Code:    failure.code,
		Field:   failure.field.String(),
		Value:   truncateText(value.Raw),
		Message: failure.field.String() + " " + failure.predicate,
	}
	if value.Raw != "" {
		rejection.Message = fmt.Sprintf("%s=%s %s", rejection.Field, rejection.Value, failure.predicate)
	}
	if record.Line > 0 {
		rejection.Line = new(record.Line)
		if spreadsheet.IsMisdecoded(value.Raw) {
			rejection.Message += misdecodedHint
		}
	}
	if value.Column > 0 {
		rejection.Column = new(value.Column)
	}
	return rejection
}

// truncateText returns a bounded copy, which does not keep the source's buffer alive.
func truncateText(text string) string {
	if len(text) > maxQuotedBytes {
		return strings.ToValidUTF8(text[:maxQuotedBytes], "") + "…"
	}
	return strings.Clone(text)
}
