package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/openapi"
)

// ListAppliances lists the caller's appliances, oldest first.
func (s *Server) ListAppliances(c *gin.Context) {
	list, err := s.Appliances.ListAppliances(c.Request.Context(), getCaller(c).UserID)
	respond(c, http.StatusOK, list, err)
}

// CreateAppliance creates an appliance for the caller.
func (s *Server) CreateAppliance(c *gin.Context) {
	var input openapi.ApplianceInput
	if !bindJSON(c, &input) {
		return
	}
	appliance, err := s.Appliances.CreateAppliance(c.Request.Context(), getCaller(c).UserID, input)
	respond(c, http.StatusCreated, appliance, err)
}

// UpdateAppliance replaces one of the caller's appliances.
func (s *Server) UpdateAppliance(c *gin.Context, id openapi.ID) {
	var input openapi.ApplianceInput
	if !bindJSON(c, &input) {
		return
	}
	appliance, err := s.Appliances.UpdateAppliance(c.Request.Context(), getCaller(c).UserID, id, input)
	respond(c, http.StatusOK, appliance, err)
}

// DeleteAppliance deletes one of the caller's appliances.
func (s *Server) DeleteAppliance(c *gin.Context, id openapi.ID) {
	respondNoContent(c, s.Appliances.DeleteAppliance(c.Request.Context(), getCaller(c).UserID, id))
}
