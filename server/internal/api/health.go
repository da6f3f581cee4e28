package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/homes"
	"voisol/internal/openapi"
)

// GetHealth answers 200 when the database does.
func (s *Server) GetHealth(c *gin.Context) {
	var homeCount int64
	err := s.db.Read(c.Request.Context()).Model(&homes.Home{}).Count(&homeCount).Error
	respond(c, http.StatusOK, openapi.Health{Status: "ok"}, err)
}
