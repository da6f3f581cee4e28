package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/calendar"
	"voisol/internal/openapi"
)

// GetHomeInsights returns the home's usual surplus and the scheme's current surplus.
func (s *Server) GetHomeInsights(c *gin.Context, id string) {
	home, visibleFrom, err := s.authorizeHome(c.Request.Context(), getCaller(c), id)
	if err != nil {
		respondError(c, err)
		return
	}
	result, err := s.Insights.GetHomeInsights(c.Request.Context(), home.Key, visibleFrom)
	respond(c, http.StatusOK, result, err)
}

// ListSchemeHomes returns each home's totals and flags.
func (s *Server) ListSchemeHomes(c *gin.Context, params openapi.ListSchemeHomesParams) {
	period, err := calendar.ParsePeriod(params.From, params.To)
	if err != nil {
		respondError(c, err)
		return
	}
	rows, err := s.Insights.ListSchemeHomes(c.Request.Context(), period)
	respond(c, http.StatusOK, rows, err)
}

// ListSchemeGroups returns each group's totals.
func (s *Server) ListSchemeGroups(c *gin.Context, params openapi.ListSchemeGroupsParams) {
	period, err := calendar.ParsePeriod(params.From, params.To)
	if err != nil {
		respondError(c, err)
		return
	}
	rows, err := s.Insights.ListSchemeGroups(c.Request.Context(), period)
	respond(c, http.StatusOK, rows, err)
}

// GetSchemeStatus returns the latest allocation and the last day's rejected records.
func (s *Server) GetSchemeStatus(c *gin.Context) {
	status, err := s.Ingest.GetStatus(c.Request.Context())
	respond(c, http.StatusOK, status, err)
}
