package apperror

import (
	"errors"
	"fmt"
	"io/fs"
	"math"
	"net/http"
	"syscall"
	"testing"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
)

func TestErrorsMapToHTTPStatus(t *testing.T) {
	testCases := map[string]struct {
		err      error
		expected int
	}{
		"wrapped coded error":   {fmt.Errorf("load: %w", New(NotFound, "absent")), 404},
		"body limit":            {&http.MaxBytesError{Limit: 10}, 413},
		"SQLITE_FULL":           {sqlite3.Error{Code: sqlite3.ErrFull}, 507},
		"SQLite I/O on ENOSPC":  {sqlite3.Error{Code: sqlite3.ErrIoErr, SystemErrno: syscall.ENOSPC}, 507},
		"file write on ENOSPC":  {&fs.PathError{Op: "write", Err: syscall.ENOSPC}, 507},
		"another SQLite error":  {sqlite3.Error{Code: sqlite3.ErrCorrupt}, 500},
		"an unclassified error": {errors.New("unexpected"), 500},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, From(testCase.err).Code.HTTPStatus())
		})
	}
}

func TestInternalErrorHidesItsCauseFromTheMessage(t *testing.T) {
	coded := From(errors.New("no such table: users"))

	assert.Equal(t, "internal server error", coded.Message)
	assert.EqualError(t, coded, "internal server error: no such table: users")
}

func TestEmptyFieldErrorsAreNoError(t *testing.T) {
	assert.NoError(t, FieldErrors{}.Err())
}

func TestFieldErrorMessageNamesEachField(t *testing.T) {
	err := FieldErrors{"powerW": FieldOutOfRange, "name": FieldRequired}.Err()

	assert.EqualError(t, err, "invalid fields: name (required), powerW (out_of_range)")
}

func TestNaNIsOutOfRange(t *testing.T) {
	fields := FieldErrors{}

	fields.CheckRange("peakKWp", math.NaN(), 0, 100)

	assert.Equal(t, FieldErrors{"peakKWp": "out_of_range"}, fields)
}
