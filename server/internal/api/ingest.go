package api

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/ingest"
)

// IngestReadings stores quarter-hour readings.
func (s *Server) IngestReadings(c *gin.Context) {
	s.ingestRecords(c, ingest.KindReadings)
}

// IngestAllocations stores quarter-hour allocations.
func (s *Server) IngestAllocations(c *gin.Context) {
	s.ingestRecords(c, ingest.KindAllocations)
}

// IngestSnapshots stores the newest live power of each home.
func (s *Server) IngestSnapshots(c *gin.Context) {
	s.ingestRecords(c, ingest.KindSnapshots)
}

func (s *Server) ingestRecords(c *gin.Context, kind ingest.Kind) {
	if c.ContentType() == gin.MIMEMultipartPOSTForm {
		result, err := s.ingestUpload(c, kind)
		respond(c, http.StatusOK, result, err)
		return
	}
	source, err := readJSONSource(c)
	if err != nil {
		respondError(c, err)
		return
	}
	result, err := s.Ingest.Ingest(c.Request.Context(), kind, source, ingest.Options{})
	respond(c, http.StatusOK, result, err)
}

func readJSONSource(c *gin.Context) (ingest.Source, error) {
	document, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, ingest.MaxJSONBytes))
	if apperror.HasCode(err, apperror.TooLarge) {
		return nil, err
	}
	if err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "the request body is incomplete").WithCause(err)
	}
	return ingest.NewJSONSource(document)
}
