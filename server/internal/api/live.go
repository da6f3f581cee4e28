package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"voisol/internal/auth"
	"voisol/internal/live"
	"voisol/internal/openapi"
)

// GetLiveSnapshot answers with the home's newest snapshot, or upgrades to a WebSocket of snapshots.
func (s *Server) GetLiveSnapshot(c *gin.Context, id openapi.ID) {
	if websocket.IsWebSocketUpgrade(c.Request) {
		source := live.Source{Authorize: s.authorizeSocket, GetSnapshot: s.Ingest.GetSnapshot}
		if err := s.Live.Serve(c.Writer, c.Request, id, source); err != nil {
			respondError(c, err)
		}
		return
	}

	grant, err := s.grantLiveAccess(c.Request.Context(), getCaller(c), id)
	if err != nil {
		respondError(c, err)
		return
	}
	snapshot, err := s.Ingest.GetSnapshot(c.Request.Context(), grant.Home)
	respond(c, http.StatusOK, grant.Filter(snapshot), err)
}

func (s *Server) authorizeSocket(ctx context.Context, token, homeID string) (live.Grant, error) {
	caller, err := s.Auth.Authenticate(ctx, token)
	if err != nil {
		return live.Grant{}, err
	}
	return s.grantLiveAccess(ctx, caller, homeID)
}

func (s *Server) grantLiveAccess(ctx context.Context, caller auth.Session, homeID string) (live.Grant, error) {
	home, visibleFrom, err := s.authorizeHome(ctx, caller, homeID)
	return live.Grant{UserID: caller.UserID, Home: home, VisibleFrom: visibleFrom}, err
}
