package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/openapi"
)

// ImportHomes previews or applies rows pasted from a spreadsheet.
func (s *Server) ImportHomes(c *gin.Context) {
	var input openapi.HomeImportInput
	if !bindJSON(c, &input) {
		return
	}
	result, err := s.HomeImport.Import(c.Request.Context(), input)
	respond(c, http.StatusOK, result, err)
}
