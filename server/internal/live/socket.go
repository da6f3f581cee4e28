package live

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"voisol/internal/apperror"
	"voisol/internal/homes"
	"voisol/internal/openapi"
)

// Close codes that mirror HTTP 401 and 403. A client must not reconnect after either.
const (
	closeUnauthorized = 4401
	closeForbidden    = 4403
)

const socketBufferBytes = 512

var upgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	WriteBufferPool: &sync.Pool{},
	// The credential is a token in the first message, not a cookie, so a page of another origin
	// has nothing to replay.
	CheckOrigin: func(*http.Request) bool { return true },
}

var (
	errNoToken        = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: `expected {"token": "..."} as the first message`}
	errTooManySockets = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "too many sockets for this user and home"}
	errShutdown       = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is shutting down"}
	errDisconnected   = &websocket.CloseError{Code: websocket.CloseNormalClosure}
)

// Grant is a user's permission to watch one home.
type Grant struct {
	UserID string
	Home   homes.Home
	// VisibleFrom is the start of a tenancy; earlier snapshots are a former occupant's.
	VisibleFrom time.Time
}

// Filter returns snapshot, or nil when the grant does not cover it.
func (g Grant) Filter(snapshot *openapi.LiveSnapshot) *openapi.LiveSnapshot {
	if snapshot == nil || snapshot.At.Before(g.VisibleFrom) {
		return nil
	}
	return snapshot
}

// Source is what a socket needs from the rest of the server.
type Source struct {
	// Authorize refuses with an apperror whose code is Unauthorized, Forbidden or NotFound.
	Authorize func(ctx context.Context, token, homeID string) (Grant, error)
	// GetSnapshot returns nil when the home has no snapshot.
	GetSnapshot func(ctx context.Context, home homes.Home) (*openapi.LiveSnapshot, error)
}

// socket is one upgraded connection. Only the goroutine of Serve writes to it.
type socket struct {
	hub        *Hub
	subscriber *subscriber
	source     Source
	connection *websocket.Conn

	firstMessage chan []byte
	disconnected chan struct{}

	token      string
	grant      Grant
	lastSentAt time.Time
}

// Serve upgrades request and streams the snapshots of homeID until either side closes the socket.
// It returns an error only when it has written no response.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, homeID string, source Source) error {
	subscriber := h.subscribe(homeID)
	if subscriber == nil {
		return apperror.New(apperror.RateLimited, "the server accepts no more WebSocket connections; retry later")
	}
	defer h.unsubscribe(subscriber)

	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil // Upgrade has already answered with an HTTP error.
	}
	client := &socket{
		hub:          h,
		subscriber:   subscriber,
		source:       source,
		connection:   connection,
		firstMessage: make(chan []byte, 1),
		disconnected: make(chan struct{}),
	}
	go client.readMessages()
	client.close(client.run(request.Context()))
	return nil
}

// run returns the reason for which the socket must close.
func (s *socket) run(ctx context.Context) error {
	err := s.receiveToken()
	if err == nil {
		err = s.start(ctx)
	}

	ticker := time.NewTicker(s.hub.limits.CheckInterval)
	defer ticker.Stop()
	for err == nil {
		select {
		case <-s.subscriber.updated:
			err = s.sendPendingSnapshot(ctx)
		case <-s.subscriber.reauthorize:
			err = s.authorize(ctx)
		case <-ticker.C:
			err = s.checkClient(ctx)
		case <-s.disconnected:
			err = errDisconnected
		case <-s.hub.shutdown:
			err = errShutdown
		}
	}
	return err
}

func (s *socket) receiveToken() error {
	select {
	case payload := <-s.firstMessage:
		var message struct {
			Token string `json:"token"`
		}
		if json.Unmarshal(payload, &message) != nil {
			return errNoToken
		}
		s.token = message.Token
		return nil
	case <-time.After(s.hub.limits.AuthenticationTimeout):
		return errNoToken
	case <-s.disconnected:
		return errDisconnected
	case <-s.hub.shutdown:
		return errShutdown
	}
}

func (s *socket) start(ctx context.Context) error {
	if err := s.authorize(ctx); err != nil {
		return err
	}
	if !s.hub.assignUser(s.subscriber, s.grant.UserID) {
		return errTooManySockets
	}
	snapshot, err := s.source.GetSnapshot(ctx, s.grant.Home)
	if err != nil {
		return err
	}
	return s.send(s.grant.Filter(snapshot))
}

func (s *socket) authorize(ctx context.Context) (err error) {
	s.grant, err = s.source.Authorize(ctx, s.token, s.subscriber.homeID)
	return err
}

// checkClient detects an expired session, a change made by another process, and a dead peer.
func (s *socket) checkClient(ctx context.Context) error {
	if err := s.authorize(ctx); err != nil {
		return err
	}
	if s.connection.WriteControl(websocket.PingMessage, nil, s.getWriteDeadline()) != nil {
		return errDisconnected
	}
	return nil
}

func (s *socket) sendPendingSnapshot(ctx context.Context) error {
	snapshot := s.hub.getPendingSnapshot(s.subscriber)
	// A revocation that was signalled before this snapshot must take effect first.
	select {
	case <-s.subscriber.reauthorize:
		notify(s.subscriber.updated) // The next iteration sends whichever snapshot is newest by then.
		return s.authorize(ctx)
	default:
	}
	if s.grant.Filter(&snapshot) == nil || snapshot.At.Before(s.lastSentAt) {
		return nil
	}
	return s.send(&snapshot)
}

func (s *socket) send(snapshot *openapi.LiveSnapshot) error {
	if snapshot != nil {
		s.lastSentAt = snapshot.At
	}
	if s.connection.SetWriteDeadline(s.getWriteDeadline()) != nil || s.connection.WriteJSON(snapshot) != nil {
		return errDisconnected
	}
	return nil
}

// readMessages delivers the first message and discards the others. Reading is also what processes
// pong and close frames.
func (s *socket) readMessages() {
	defer close(s.disconnected)
	extendDeadline := func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(s.hub.limits.PongTimeout))
	}
	s.connection.SetReadLimit(s.hub.limits.MaxMessageBytes)
	s.connection.SetPongHandler(extendDeadline)
	if extendDeadline("") != nil {
		return
	}

	_, payload, err := s.connection.ReadMessage()
	if err == nil {
		s.firstMessage <- payload
	}
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

// close ignores write errors, because the peer may already be gone.
func (s *socket) close(reason error) {
	frame := toCloseError(reason)
	payload := websocket.FormatCloseMessage(frame.Code, frame.Text)
	_ = s.connection.WriteControl(websocket.CloseMessage, payload, s.getWriteDeadline())
	_ = s.connection.Close()
}

func (s *socket) getWriteDeadline() time.Time {
	return time.Now().Add(s.hub.limits.WriteTimeout)
}

func toCloseError(reason error) *websocket.CloseError {
	if closeError, ok := errors.AsType[*websocket.CloseError](reason); ok {
		return closeError
	}
	code := apperror.From(reason).Code
	if code == apperror.Unauthorized {
		return &websocket.CloseError{Code: closeUnauthorized, Text: string(code)}
	}
	if code == apperror.Forbidden || code == apperror.NotFound {
		return &websocket.CloseError{Code: closeForbidden, Text: string(code)}
	}
	slog.Error("live socket failed", "error", reason)
	return &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: string(code)}
}
