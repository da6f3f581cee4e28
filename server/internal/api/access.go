package api

import (
	"context"
	"crypto/sha256"
	"crypto/subtle"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/calendar"
	"voisol/internal/homes"
	"voisol/internal/openapi"
)

// accessLevel names who may call a route, as x-access does in openapi.yaml.
type accessLevel string

const (
	accessPublic   accessLevel = "public"
	accessUser     accessLevel = "user"
	accessTenant   accessLevel = "tenant"
	accessOperator accessLevel = "operator"
	accessHome     accessLevel = "home"
	accessIngest   accessLevel = "ingest"
)

const (
	callerKey = "caller"
	liveRoute = "GET /homes/:id/live"
)

// accessByRoute lists every route. One that is absent is refused to everyone.
var accessByRoute = map[string]accessLevel{
	"GET /healthz":                accessPublic,
	"POST /auth/sign-in":          accessPublic,
	"POST /auth/sign-out":         accessUser,
	"POST /auth/accept-invite":    accessPublic,
	"POST /auth/reset":            accessPublic,
	"POST /auth/reset/confirm":    accessPublic,
	"POST /auth/link":             accessPublic,
	"GET /me":                     accessUser,
	"PATCH /me":                   accessUser,
	"DELETE /me":                  accessTenant,
	"GET /homes":                  accessOperator,
	"POST /homes":                 accessOperator,
	"POST /homes/import":          accessOperator,
	"GET /homes/:id":              accessOperator,
	"PUT /homes/:id":              accessOperator,
	"POST /homes/:id/archive":     accessOperator,
	"POST /homes/:id/restore":     accessOperator,
	"POST /homes/:id/invitations": accessOperator,
	"DELETE /homes/:id/tenant":    accessOperator,
	"GET /homes/:id/live":         accessHome,
	"GET /homes/:id/insights":     accessHome,
	"GET /homes/:id/history":      accessHome,
	"GET /groups":                 accessOperator,
	"POST /groups":                accessOperator,
	"PUT /groups/:id":             accessOperator,
	"DELETE /groups/:id":          accessOperator,
	"PUT /groups/:id/homes":       accessOperator,
	"GET /groups/:id/history":     accessOperator,
	"GET /scheme/history":         accessOperator,
	"GET /scheme/homes":           accessOperator,
	"GET /scheme/groups":          accessOperator,
	"GET /scheme/status":          accessOperator,
	"POST /exports":               accessOperator,
	"GET /exports/download":       accessPublic,
	"GET /appliances":             accessTenant,
	"POST /appliances":            accessTenant,
	"PUT /appliances/:id":         accessTenant,
	"DELETE /appliances/:id":      accessTenant,
	"POST /ingest/readings":       accessIngest,
	"POST /ingest/allocations":    accessIngest,
	"POST /ingest/snapshots":      accessIngest,
}

func (s *Server) checkAccess(c *gin.Context) {
	if err := s.authorizeRequest(c); err != nil {
		respondError(c, err)
	}
}

func (s *Server) authorizeRequest(c *gin.Context) error {
	route := getRoute(c)
	level := accessByRoute[route]
	switch {
	case level == accessPublic:
		return nil
	case level == accessIngest:
		return s.checkIngestToken(getBearerToken(c))
	case route == liveRoute && websocket.IsWebSocketUpgrade(c.Request):
		return nil // A browser cannot set headers here; the socket's first message carries the token.
	}

	caller, err := s.Auth.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.Set(callerKey, caller)
	isAllowed := level == accessUser ||
		level == accessTenant && caller.Role == openapi.RoleTenant ||
		level == accessOperator && caller.Role == openapi.RoleOperator ||
		level == accessHome && canReadHome(caller, c.Param("id"))
	if !isAllowed {
		return newForbiddenError()
	}
	return nil
}

// authorizeHome returns the home if caller may read it, with the first instant that they may see.
// visibleFrom is zero when there is no limit. A tenant is refused whether or not the home exists.
func (s *Server) authorizeHome(ctx context.Context, caller auth.Session, homeID string) (home homes.Home, visibleFrom time.Time, err error) {
	if !canReadHome(caller, homeID) {
		return homes.Home{}, time.Time{}, newForbiddenError()
	}
	if caller.HistoryFrom != "" {
		if visibleFrom, err = calendar.ParseDate(caller.HistoryFrom); err != nil {
			return homes.Home{}, time.Time{}, err
		}
	}
	home, err = homes.FindHome(s.db.Read(ctx), homeID)
	return home, visibleFrom, err
}

func canReadHome(caller auth.Session, homeID string) bool {
	return caller.Role == openapi.RoleOperator || caller.HomeID != "" && caller.HomeID == homeID
}

// checkIngestToken compares digests, so that the time taken reveals neither content nor length.
func (s *Server) checkIngestToken(token string) error {
	actual, expected := sha256.Sum256([]byte(token)), sha256.Sum256([]byte(s.config.IngestToken))
	if subtle.ConstantTimeCompare(actual[:], expected[:]) != 1 {
		return apperror.New(apperror.Unauthorized, "the ingest token is missing or invalid")
	}
	return nil
}

// getCaller returns the session that checkAccess authenticated, or the zero Session.
func getCaller(c *gin.Context) auth.Session {
	value, _ := c.Get(callerKey)
	caller, _ := value.(auth.Session)
	return caller
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func newForbiddenError() error {
	return apperror.New(apperror.Forbidden, "the caller may not access this resource")
}
