package ingest

import (
	"math"
	"strconv"

	"voisol/internal/openapi"
)

const maxSocPct = 100

// numberReader reads the numbers of one record and keeps the violation with the highest precedence.
type numberReader struct {
	record *Record
	// limit is the largest plausible value.
	limit       int64
	invalid     *violation
	implausible *violation
}

func (r *numberReader) getViolation() *violation {
	if r.invalid != nil {
		return r.invalid
	}
	return r.implausible
}

func (r *numberReader) reject(field Field, format string, args ...any) {
	if r.invalid == nil {
		r.invalid = newViolation(openapi.RejectionCodeInvalidValue, field, format, args...)
	}
}

func (r *numberReader) hasValue(field Field) bool {
	return !r.record.Values[field].isAbsent()
}

// readNumber returns 0 after it has rejected the field.
func (r *numberReader) readNumber(field Field) float64 {
	value := &r.record.Values[field]
	number, err := strconv.ParseFloat(value.Text, 64)
	switch {
	case value.isAbsent():
		r.reject(field, "is required")
	case value.Problem != "":
		r.reject(field, "%s", value.Problem)
	case err != nil || math.IsNaN(number) || math.IsInf(number, 0):
		r.reject(field, "is not a finite number")
	default:
		return number
	}
	return 0
}

// readInteger returns 0 after it has rejected the field.
func (r *numberReader) readInteger(field Field, minimum int64) int64 {
	switch number := r.readNumber(field); {
	case number < float64(minimum):
		r.reject(field, "must be at least %d", minimum)
	case number != math.Trunc(number):
		r.reject(field, "must be an integer")
	case number <= float64(r.limit):
		return int64(number)
	case r.implausible == nil:
		r.implausible = newViolation(openapi.RejectionCodeImplausibleValue, field, "exceeds %d", r.limit)
	}
	return 0
}

func (r *numberReader) readSocPct() *float64 {
	if !r.hasValue(FieldSocPct) {
		return nil
	}
	socPct := r.readNumber(FieldSocPct)
	if socPct < 0 || socPct > maxSocPct {
		r.reject(FieldSocPct, "must be between 0 and %d", maxSocPct)
	}
	return &socPct
}
