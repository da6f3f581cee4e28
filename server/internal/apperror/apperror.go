// Package apperror defines the coded errors that services return and the API reports.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"syscall"
	"unicode/utf8"

	"github.com/mattn/go-sqlite3"
)

// Error is a failure whose code and message are safe to send to the caller.
type Error struct {
	Code    Code
	Message string
	Fields  FieldErrors
	cause   error
}

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	if e.cause != nil {
		return e.Message + ": " + e.cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.cause }

// WithField attributes the error to one request field.
func (e *Error) WithField(name, fieldCode string) *Error {
	e.Fields = FieldErrors{name: fieldCode}
	return e
}

// WithCause records the underlying error, which is logged and never sent to the caller.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

// FieldErrors maps the name of each invalid request field to a field code.
type FieldErrors map[string]string

// CheckText records name as invalid unless value has between 1 and maxLength characters and no NUL.
func (f FieldErrors) CheckText(name, value string, maxLength int) {
	switch {
	case value == "":
		f[name] = FieldRequired
	case utf8.RuneCountInString(value) > maxLength:
		f[name] = FieldTooLong
	case strings.ContainsRune(value, 0):
		f[name] = FieldInvalid
	}
}

// CheckRange records name as invalid unless value lies between minimum and maximum, both inclusive.
func (f FieldErrors) CheckRange(name string, value, minimum, maximum float64) {
	if isInRange := value >= minimum && value <= maximum; !isInRange {
		f[name] = FieldOutOfRange
	}
}

// Err returns an InvalidRequest error, or nil when no field is invalid.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	descriptions := make([]string, 0, len(f))
	for _, name := range slices.Sorted(maps.Keys(f)) {
		descriptions = append(descriptions, name+" ("+f[name]+")")
	}
	message := "invalid fields: " + strings.Join(descriptions, ", ")
	return &Error{Code: InvalidRequest, Message: message, Fields: f}
}

// From classifies any non-nil error. An unexpected one becomes Internal, with its text hidden.
func From(err error) *Error {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(TooLarge, "request body exceeds %d bytes", tooLarge.Limit)
	}
	if isDiskFull(err) {
		return New(StorageFull, "the server's disk is full; free space and retry").WithCause(err)
	}
	return New(Internal, "internal server error").WithCause(err)
}

// HasCode reports whether err is classified as code.
func HasCode(err error, code Code) bool {
	return err != nil && From(err).Code == code
}

func isDiskFull(err error) bool {
	if sqliteError, ok := errors.AsType[sqlite3.Error](err); ok {
		if sqliteError.Code == sqlite3.ErrFull {
			return true
		}
		err = sqliteError.SystemErrno
	}
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG)
}
