package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/openapi"
)

// GetCurrentUser returns the caller with their home.
func (s *Server) GetCurrentUser(c *gin.Context) {
	user, err := s.Auth.GetUser(c.Request.Context(), getCaller(c).UserID)
	respond(c, http.StatusOK, user, err)
}

// UpdateCurrentUser saves the caller's language.
func (s *Server) UpdateCurrentUser(c *gin.Context) {
	var input openapi.UserInput
	if !bindJSON(c, &input) {
		return
	}
	user, err := s.Auth.UpdateLocale(c.Request.Context(), getCaller(c).UserID, input)
	respond(c, http.StatusOK, user, err)
}

// DeleteCurrentUser deletes the tenant's account and closes its sockets.
func (s *Server) DeleteCurrentUser(c *gin.Context) {
	userID := getCaller(c).UserID
	err := s.Tenancy.DeleteAccount(c.Request.Context(), userID)
	s.Live.ReauthorizeUser(userID)
	respondNoContent(c, err)
}
