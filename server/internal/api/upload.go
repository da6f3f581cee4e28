package api

import (
	"errors"
	"io/fs"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/ingest"
	"voisol/internal/openapi"
)

// uploadMemoryBytes is the size from which an upload is buffered in a temporary file. net/http
// deletes that file when the request ends.
const uploadMemoryBytes = 1 << 20

// ingestUpload ingests the CSV in the multipart field "file".
func (s *Server) ingestUpload(c *gin.Context, kind ingest.Kind) (openapi.IngestResult, error) {
	if err := c.Request.ParseMultipartForm(uploadMemoryBytes); err != nil {
		if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError || apperror.HasCode(err, apperror.TooLarge) {
			return openapi.IngestResult{}, err
		}
		return openapi.IngestResult{}, apperror.New(apperror.InvalidRequest, "the multipart body is malformed or incomplete")
	}
	uploads := c.Request.MultipartForm.File["file"]
	if len(uploads) != 1 {
		return openapi.IngestResult{}, apperror.New(apperror.InvalidRequest,
			"the multipart field \"file\" must hold one file, not %d", len(uploads)).WithField("file", apperror.FieldInvalid)
	}

	content, err := uploads[0].Open()
	if err != nil {
		return openapi.IngestResult{}, err
	}
	file := ingest.File{Content: content, ContentType: uploads[0].Header.Get("Content-Type")}
	result, err := s.Ingest.IngestFile(c.Request.Context(), kind, file, ingest.FileOptions{})
	return result, errors.Join(err, content.Close())
}
