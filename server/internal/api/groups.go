package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/openapi"
)

// ListGroups lists every group.
func (s *Server) ListGroups(c *gin.Context) {
	groups, err := s.Homes.ListGroups(c.Request.Context())
	respond(c, http.StatusOK, groups, err)
}

// CreateGroup creates an empty group.
func (s *Server) CreateGroup(c *gin.Context) {
	var input openapi.GroupInput
	if !bindJSON(c, &input) {
		return
	}
	group, err := s.Homes.CreateGroup(c.Request.Context(), input.Name)
	respond(c, http.StatusCreated, group, err)
}

// UpdateGroup renames a group.
func (s *Server) UpdateGroup(c *gin.Context, id openapi.ID) {
	var input openapi.GroupInput
	if !bindJSON(c, &input) {
		return
	}
	group, err := s.Homes.RenameGroup(c.Request.Context(), id, input.Name)
	respond(c, http.StatusOK, group, err)
}

// DeleteGroup deletes a group and leaves its homes ungrouped.
func (s *Server) DeleteGroup(c *gin.Context, id openapi.ID) {
	respondNoContent(c, s.Homes.DeleteGroup(c.Request.Context(), id))
}

// AssignGroupHomes sets the active homes of a group.
func (s *Server) AssignGroupHomes(c *gin.Context, id openapi.ID) {
	var input openapi.GroupHomesInput
	if !bindJSON(c, &input) {
		return
	}
	group, err := s.Homes.AssignHomes(c.Request.Context(), id, input.HomeIds)
	respond(c, http.StatusOK, group, err)
}
