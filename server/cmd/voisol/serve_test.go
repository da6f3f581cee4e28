package main

import (
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServeRefusesAWeakSecretByName(t *testing.T) {
	useTemporaryDatabase(t)
	t.Setenv("VOISOL_JWT_SECRET", "short")

	_, err := executeCommand(t, "", "serve")

	assert.ErrorContains(t, err, "VOISOL_JWT_SECRET must have at least 32 characters")
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	server := newInstallation(t, 0).startServer()

	_, err := server.send(http.MethodGet, "/healthz", strings.Repeat("a", 24<<10), "application/json", nil)

	assert.ErrorContains(t, err, "status 431")
}

func TestRemoveUserEndsSessionsOfARunningServer(t *testing.T) {
	site := newInstallation(t, 0)
	server := site.startServer()
	token := site.signInOperator(server)

	site.requireSuccess("remove-user", "--email", testEmail)

	_, err := server.send(http.MethodGet, "/me", token, "application/json", nil)
	assert.ErrorContains(t, err, "status 401")
}

func TestOnlyConnectionsBeyondTheLimitAreClosed(t *testing.T) {
	onStateChange := limitConnections(1)
	first, _ := net.Pipe()
	second, _ := net.Pipe()
	third, _ := net.Pipe()

	onStateChange(first, http.StateNew)
	onStateChange(first, http.StateHijacked)
	onStateChange(second, http.StateNew)
	onStateChange(third, http.StateNew)

	require.NoError(t, second.SetDeadline(time.Time{}))
	assert.ErrorIs(t, third.SetDeadline(time.Time{}), io.ErrClosedPipe)
}
