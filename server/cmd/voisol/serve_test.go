package main

import (
	"context"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// observedListener signals when the server stops accepting connections.
type observedListener struct {
	net.Listener

	closed    chan struct{}
	closeOnce sync.Once
}

func (l *observedListener) Close() error {
	l.closeOnce.Do(func() { close(l.closed) })
	return l.Listener.Close()
}

func openListener(t *testing.T) *observedListener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return &observedListener{Listener: listener, closed: make(chan struct{})}
}

func getStatus(t *testing.T, listener net.Listener, header http.Header) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	request.Header = header
	response, err := new(http.Transport).RoundTrip(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestServeRefusesAWeakSecretByName(t *testing.T) {
	useTemporaryDatabase(t)
	t.Setenv("VOISOL_JWT_SECRET", "short")

	_, err := executeCommand(t, "", "serve")

	assert.ErrorContains(t, err, "VOISOL_JWT_SECRET")
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	listener := openListener(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	stopped := make(chan error)
	go func() {
		stopped <- serveHTTP(ctx, listener, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
			cancel()
			<-listener.closed
			writer.WriteHeader(http.StatusCreated)
		}))
	}()

	assert.Equal(t, http.StatusCreated, getStatus(t, listener, http.Header{}))
	assert.NoError(t, <-stopped)
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	listener := openListener(t)
	go func() { _ = serveHTTP(t.Context(), listener, http.NotFoundHandler()) }()

	status := getStatus(t, listener, http.Header{"X-Padding": {strings.Repeat("a", 24<<10)}})

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, status)
}
