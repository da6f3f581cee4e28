package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/openapi"
)

// SignIn starts a session.
func (s *Server) SignIn(c *gin.Context) {
	var credentials openapi.Credentials
	if !bindJSON(c, &credentials) {
		return
	}
	var session openapi.Session
	err := s.throttle.limitSignIn(c, credentials.Email, func() (err error) {
		session, err = s.Auth.SignIn(c.Request.Context(), credentials)
		return err
	})
	respond(c, http.StatusOK, session, err)
}

// SignOut ends the caller's session and closes its sockets.
func (s *Server) SignOut(c *gin.Context) {
	caller := getCaller(c)
	err := s.Auth.SignOut(c.Request.Context(), caller.ID)
	s.Live.ReauthorizeUser(caller.UserID)
	respondNoContent(c, err)
}

// AcceptInvitation sets an invited tenant's password, links the home and starts a session.
func (s *Server) AcceptInvitation(c *gin.Context) {
	var input openapi.PasswordInput
	if !bindJSON(c, &input) {
		return
	}
	var session openapi.Session
	err := s.throttle.limitLink(c, func() (err error) {
		session, err = s.Tenancy.AcceptInvitation(c.Request.Context(), input)
		return err
	})
	if err == nil {
		s.handlePasswordChange(c, session.User.ID, session.User.Email)
	}
	respond(c, http.StatusOK, session, err)
}

// RequestPasswordReset mails a reset link, and answers alike for known and unknown addresses.
func (s *Server) RequestPasswordReset(c *gin.Context) {
	var input openapi.ResetRequest
	if !bindJSON(c, &input) {
		return
	}
	email, err := auth.ParseEmail(input.Email)
	if err == nil {
		err = s.throttle.limitResetRequest(c, email)
	}
	if err == nil {
		s.Auth.RequestPasswordReset(c.Request.Context(), email)
	}
	respondNoContent(c, err)
}

// ConfirmPasswordReset sets a new password and ends every session.
func (s *Server) ConfirmPasswordReset(c *gin.Context) {
	var input openapi.PasswordInput
	if !bindJSON(c, &input) {
		return
	}
	var user auth.User
	err := s.throttle.limitLink(c, func() (err error) {
		user, err = s.Auth.ConfirmPasswordReset(c.Request.Context(), input)
		return err
	})
	if err == nil {
		s.handlePasswordChange(c, user.ID, user.Email)
	}
	respondNoContent(c, err)
}

// InspectLink describes a mailed link without consuming it.
func (s *Server) InspectLink(c *gin.Context) {
	var input openapi.LinkInput
	if !bindJSON(c, &input) {
		return
	}
	var details openapi.LinkDetails
	err := s.throttle.limitLink(c, func() (err error) {
		switch input.Kind {
		case openapi.LinkKindInvitation:
			details, err = s.Tenancy.InspectInvitation(c.Request.Context(), input.Token)
		case openapi.LinkKindReset:
			details, err = s.Auth.InspectResetLink(c.Request.Context(), input.Token)
		default:
			err = apperror.FieldErrors{"kind": apperror.FieldInvalid}.Err()
		}
		return err
	})
	respond(c, http.StatusOK, details, err)
}

// handlePasswordChange closes the sockets of the ended sessions and clears the account's failed sign-ins.
func (s *Server) handlePasswordChange(c *gin.Context, userID, email string) {
	s.Live.ReauthorizeUser(userID)
	s.throttle.clearSignInFailures(c, email)
}
