package live_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/homes"
	"voisol/internal/live"
	"voisol/internal/openapi"
)

const (
	homeID      = "home-1"
	userID      = "user-1"
	readTimeout = 10 * time.Second
)

var noon = time.Date(2026, 6, 16, 12, 0, 0, 0, time.UTC)

// fixture serves one home, whose stored snapshot has pvW 1000 at noon.
type fixture struct {
	t   *testing.T
	hub *live.Hub
	url string
	// beforeFirstSnapshot, if set, runs on the socket's goroutine once it is authorised.
	beforeFirstSnapshot func()

	mutex   sync.Mutex
	grant   live.Grant
	refusal error
}

func newFixture(t *testing.T, limits live.Limits) *fixture {
	t.Helper()
	f := &fixture{t: t, hub: live.NewHub(limits), grant: live.Grant{UserID: userID}}
	source := live.Source{
		Authorize: func(context.Context, string, string) (live.Grant, error) {
			f.mutex.Lock()
			defer f.mutex.Unlock()
			return f.grant, f.refusal
		},
		GetSnapshot: func(context.Context, homes.Home) (*openapi.LiveSnapshot, error) {
			if f.beforeFirstSnapshot != nil {
				f.beforeFirstSnapshot()
			}
			return &openapi.LiveSnapshot{At: noon, PvW: 1000}, nil
		},
	}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if err := f.hub.Serve(writer, request, homeID, source); err != nil {
			writer.WriteHeader(apperror.From(err).Code.HTTPStatus())
		}
	}))
	t.Cleanup(server.Close)
	t.Cleanup(f.hub.Close)
	f.url = strings.Replace(server.URL, "http", "ws", 1)
	return f
}

func (f *fixture) setAuthorization(grant live.Grant, refusal error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.grant, f.refusal = grant, refusal
}

func (f *fixture) refuse(code apperror.Code) {
	f.setAuthorization(live.Grant{}, apperror.New(code, "refused"))
}

func (f *fixture) publish(at time.Time, pvW int) {
	f.hub.Publish(openapi.LiveSnapshot{HomeID: homeID, At: at, PvW: pvW})
}

func (f *fixture) dial() *websocket.Conn {
	f.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(f.url, nil)
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	require.NoError(f.t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	f.t.Cleanup(func() { _ = connection.Close() })
	return connection
}

func (f *fixture) authenticate() *websocket.Conn {
	f.t.Helper()
	connection := f.dial()
	require.NoError(f.t, connection.WriteJSON(map[string]string{"token": "session"}))
	return connection
}

// subscribe returns a socket that has received its first snapshot.
func (f *fixture) subscribe() *websocket.Conn {
	f.t.Helper()
	connection := f.authenticate()
	readSnapshot(f.t, connection)
	return connection
}

func readSnapshot(t *testing.T, connection *websocket.Conn) *openapi.LiveSnapshot {
	t.Helper()
	var snapshot *openapi.LiveSnapshot
	require.NoError(t, connection.ReadJSON(&snapshot))
	return snapshot
}

// readCloseCode fails the test when a message arrives before the close frame.
func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	// The default handlers reply, and a write to a closed socket would hide the close frame.
	connection.SetPingHandler(func(string) error { return nil })
	_, _, err := connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}
