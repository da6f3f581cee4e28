package spreadsheet

import (
	"errors"
	"io"
	"regexp"

	"golang.org/x/net/html/charset"
)

// misdecodedSequence matches UTF-8's accented letters, spaces and dashes as Windows-1252 shows them.
var misdecodedSequence = regexp.MustCompile(`[ÂÃ]([^[:ascii:]]|$)|â€`)

// Decode converts a file to UTF-8. contentType may be empty, or name the file's charset.
// Without a charset or a byte order mark, a file whose first kilobyte is ASCII is Windows-1252.
func Decode(file io.Reader, contentType string) (io.Reader, error) {
	text, err := charset.NewReader(file, contentType)
	if errors.Is(err, io.EOF) {
		return nil, newFileError("file", codeMissingHeader, "the file is empty")
	}
	return text, err
}

// IsMisdecoded reports whether cell is UTF-8 that Decode read as Windows-1252, such as "aoÃ»t".
func IsMisdecoded(cell string) bool {
	return misdecodedSequence.MatchString(cell)
}
