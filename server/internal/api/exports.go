package api

import (
	"mime"
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/calendar"
	"voisol/internal/export"
	"voisol/internal/homes"
	"voisol/internal/openapi"
)

// CreateExport creates a short-lived link to one CSV file.
func (s *Server) CreateExport(c *gin.Context) {
	var input openapi.ExportInput
	if !bindJSON(c, &input) {
		return
	}
	request, err := s.parseExportInput(c, input)
	if err != nil {
		respondError(c, err)
		return
	}
	link, err := s.Export.CreateLink(request)
	respond(c, http.StatusCreated, link, err)
}

// DownloadExport serves the CSV file that a link names.
func (s *Server) DownloadExport(c *gin.Context, params openapi.DownloadExportParams) {
	file, err := s.Export.BuildFile(c.Request.Context(), params.Token)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	c.Data(http.StatusOK, "text/csv; charset=utf-8", file.Content)
}

func (s *Server) parseExportInput(c *gin.Context, input openapi.ExportInput) (export.Request, error) {
	period, err := calendar.ParsePeriod(input.From, input.To)
	request := export.Request{Kind: input.Kind, Period: period, Locale: input.Locale}
	if err != nil || input.Kind != openapi.ExportKindHomeHistory {
		return request, err
	}
	if input.HomeID == nil {
		return request, apperror.FieldErrors{"homeId": apperror.FieldRequired}.Err()
	}
	if input.Level == nil {
		return request, apperror.FieldErrors{"level": apperror.FieldRequired}.Err()
	}
	request.Level = *input.Level
	request.Home, err = homes.FindHome(s.db.Read(c.Request.Context()), *input.HomeID)
	return request, err
}
