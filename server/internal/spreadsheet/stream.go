package spreadsheet

import (
	"errors"
	"io"
)

// lineFeedReader turns CRLF and CR line endings into LF. encoding/csv does not split on the lone
// CR that Excel for Mac writes.
type lineFeedReader struct {
	source  io.Reader
	afterCR bool
}

func (r *lineFeedReader) Read(buffer []byte) (int, error) {
	readCount, err := r.source.Read(buffer)
	converted := buffer[:0]
	for _, character := range buffer[:readCount] {
		switch {
		case character == '\r':
			converted = append(converted, '\n')
		case character != '\n' || !r.afterCR:
			converted = append(converted, character)
		}
		r.afterCR = character == '\r'
	}
	return len(converted), err
}

var errRowTooLong = errors.New("row exceeds maxRowBytes")

// rowLimitReader fails once a row has consumed remainingBytes, because encoding/csv buffers a whole
// row, and an unclosed quote makes one row of the rest of the file.
type rowLimitReader struct {
	source         io.Reader
	remainingBytes int
}

func (r *rowLimitReader) Read(buffer []byte) (int, error) {
	if r.remainingBytes <= 0 {
		return 0, errRowTooLong
	}
	readCount, err := r.source.Read(buffer)
	r.remainingBytes -= readCount
	return readCount, err
}
