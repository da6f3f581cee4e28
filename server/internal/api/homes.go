package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/openapi"
)

// ListHomes lists the active homes, or those that params.Status selects.
func (s *Server) ListHomes(c *gin.Context, params openapi.ListHomesParams) {
	filter := openapi.HomeStatusFilterActive
	if params.Status != nil {
		filter = *params.Status
	}
	list, err := s.Homes.ListHomes(c.Request.Context(), filter)
	respond(c, http.StatusOK, list, err)
}

// CreateHome creates a home.
func (s *Server) CreateHome(c *gin.Context) {
	var input openapi.HomeInput
	if !bindJSON(c, &input) {
		return
	}
	home, err := s.Homes.CreateHome(c.Request.Context(), input)
	respond(c, http.StatusCreated, home, err)
}

// GetHome returns one home with its tenant access.
func (s *Server) GetHome(c *gin.Context, id openapi.ID) {
	home, err := s.Homes.GetHome(c.Request.Context(), id)
	respond(c, http.StatusOK, home, err)
}

// UpdateHome replaces the details of a home.
func (s *Server) UpdateHome(c *gin.Context, id openapi.ID) {
	var input openapi.HomeInput
	if !bindJSON(c, &input) {
		return
	}
	home, err := s.Homes.UpdateHome(c.Request.Context(), id, input)
	respond(c, http.StatusOK, home, err)
}

// ArchiveHome archives a home, revokes its tenant and closes their sockets.
func (s *Server) ArchiveHome(c *gin.Context, id openapi.ID) {
	home, err := s.Homes.ArchiveHome(c.Request.Context(), id)
	s.Live.ReauthorizeHome(id)
	respond(c, http.StatusOK, home, err)
}

// RestoreHome makes an archived home active.
func (s *Server) RestoreHome(c *gin.Context, id openapi.ID) {
	home, err := s.Homes.RestoreHome(c.Request.Context(), id)
	respond(c, http.StatusOK, home, err)
}

// CreateInvitation mails an invitation to a home and revokes the previous one.
func (s *Server) CreateInvitation(c *gin.Context, id openapi.ID) {
	var input openapi.InvitationInput
	if !bindJSON(c, &input) {
		return
	}
	invitation, err := s.Tenancy.CreateInvitation(c.Request.Context(), id, input)
	respond(c, http.StatusCreated, invitation, err)
}

// RevokeTenant revokes a home's tenant or pending invitation, and closes the tenant's sockets.
func (s *Server) RevokeTenant(c *gin.Context, id openapi.ID) {
	err := s.Tenancy.RevokeTenant(c.Request.Context(), id)
	s.Live.ReauthorizeHome(id)
	respondNoContent(c, err)
}
