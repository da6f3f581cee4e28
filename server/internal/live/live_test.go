package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/live"
	"voisol/internal/openapi"
)

func TestSendsStoredSnapshotAfterAuthentication(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())

	assert.Equal(t, 1000, readSnapshot(t, f.authenticate()).PvW)
}

func TestSendsPublishedSnapshotToEverySocket(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	first, second := f.subscribe(), f.subscribe()

	f.publish(noon.Add(time.Second), 2000)

	assert.Equal(t, 2000, readSnapshot(t, first).PvW)
	assert.Equal(t, 2000, readSnapshot(t, second).PvW)
}

func TestIgnoresSnapshotOfOtherHome(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	connection := f.subscribe()

	f.hub.Publish(openapi.LiveSnapshot{HomeID: "home-2", At: noon.Add(time.Hour), PvW: 9000})
	f.publish(noon.Add(time.Second), 2000)

	assert.Equal(t, 2000, readSnapshot(t, connection).PvW)
}

func TestOlderSnapshotDoesNotReplacePendingOne(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	connection := f.dial()
	f.publish(noon.Add(2*time.Second), 2000)
	f.publish(noon.Add(time.Second), 1500)

	require.NoError(t, connection.WriteJSON(map[string]string{"token": "session"}))
	readSnapshot(t, connection)

	assert.Equal(t, 2000, readSnapshot(t, connection).PvW)
}

func TestSendsNullForSnapshotBeforeTenancy(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	f.setAuthorization(live.Grant{UserID: userID, VisibleFrom: noon.Add(time.Hour)}, nil)

	assert.Nil(t, readSnapshot(t, f.authenticate()))
}

func TestDropsPublishedSnapshotBeforeTenancy(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	f.setAuthorization(live.Grant{UserID: userID, VisibleFrom: noon.Add(time.Hour)}, nil)
	f.beforeFirstSnapshot = func() { f.publish(noon.Add(time.Minute), 2000) }
	connection := f.subscribe()

	f.hub.Close()

	assert.Equal(t, 1001, readCloseCode(t, connection))
}

func TestPublishDoesNotWaitForStalledSocket(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	connection := f.subscribe()

	// While the fixture is locked, the socket's goroutine cannot finish its re-authorisation.
	f.mutex.Lock()
	f.hub.ReauthorizeHome(homeID)
	for index := 1; index <= 1000; index++ {
		f.publish(noon.Add(time.Duration(index)*time.Second), index)
	}
	f.mutex.Unlock()

	assert.Equal(t, 1000, readSnapshot(t, connection).PvW)
}

func TestClosesWithCodeOfRefusal(t *testing.T) {
	for code, expected := range map[apperror.Code]int{
		apperror.Unauthorized: 4401,
		apperror.Forbidden:    4403,
		apperror.NotFound:     4403,
		apperror.Internal:     1013,
	} {
		f := newFixture(t, live.DefaultLimits())
		f.refuse(code)

		assert.Equal(t, expected, readCloseCode(t, f.authenticate()), code)
	}
}

func TestClosesWhenUserIsReauthorizedAndRefused(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	connection := f.subscribe()

	f.refuse(apperror.Unauthorized)
	f.hub.ReauthorizeUser(userID)

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestSendsNothingPublishedAfterRevocation(t *testing.T) {
	// Both signals are pending when the socket's loop starts, and select takes either at random.
	for range 20 {
		f := newFixture(t, live.DefaultLimits())
		f.beforeFirstSnapshot = func() {
			f.refuse(apperror.Forbidden)
			f.hub.ReauthorizeHome(homeID)
			f.publish(noon.Add(time.Second), 2000)
		}

		assert.Equal(t, 4403, readCloseCode(t, f.subscribe()))
	}
}

func TestPeriodicCheckClosesExpiredSession(t *testing.T) {
	limits := live.DefaultLimits()
	limits.CheckInterval = 10 * time.Millisecond
	f := newFixture(t, limits)
	connection := f.subscribe()

	f.refuse(apperror.Unauthorized)

	assert.Equal(t, 4401, readCloseCode(t, connection))
}

func TestClosesSocketThatSendsNoToken(t *testing.T) {
	limits := live.DefaultLimits()
	limits.AuthenticationTimeout = time.Millisecond

	assert.Equal(t, 1008, readCloseCode(t, newFixture(t, limits).dial()))
}

func TestClosesSocketWhoseFirstMessageIsNotJSON(t *testing.T) {
	connection := newFixture(t, live.DefaultLimits()).dial()

	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte("hello")))

	assert.Equal(t, 1008, readCloseCode(t, connection))
}

func TestClosesSocketThatSendsOversizedMessage(t *testing.T) {
	limits := live.DefaultLimits()
	limits.MaxMessageBytes = 8

	assert.Equal(t, 1009, readCloseCode(t, newFixture(t, limits).authenticate()))
}

func TestClosesSocketThatSendsNoPong(t *testing.T) {
	limits := live.DefaultLimits()
	limits.PongTimeout = time.Millisecond

	assert.Equal(t, 1000, readCloseCode(t, newFixture(t, limits).dial()))
}

func TestRefusesConnectionBeyondLimit(t *testing.T) {
	limits := live.DefaultLimits()
	limits.MaxConnections = 1
	f := newFixture(t, limits)
	f.subscribe()

	_, response, err := websocket.DefaultDialer.Dial(f.url, nil)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusTooManyRequests, response.StatusCode)
}

func TestClosesSocketBeyondLimitOfUser(t *testing.T) {
	limits := live.DefaultLimits()
	limits.MaxUserHomeSockets = 1
	f := newFixture(t, limits)
	f.subscribe()

	assert.Equal(t, 1013, readCloseCode(t, f.authenticate()))
}

func TestCloseSendsGoingAway(t *testing.T) {
	f := newFixture(t, live.DefaultLimits())
	connection := f.subscribe()

	f.hub.Close()

	assert.Equal(t, 1001, readCloseCode(t, connection))
}
