package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (h *harness) listColumn(table, column string) []string {
	h.t.Helper()
	var values []string
	require.NoError(h.t, h.db.Reader.Table(table).Pluck(column, &values).Error)
	return values
}

func TestPurgeDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.clock.Advance(30 * 24 * time.Hour)
	token := h.startSession(testOperatorEmail)

	require.NoError(t, h.api.Auth.PurgeExpired(t.Context()))

	assert.Len(t, h.listColumn("sessions", "id"), 1)
	requireStatus(t, http.StatusOK, h.getCurrentUser(token))
}

func TestPurgeKeepsAnExpiredResetLinkForThirtyDays(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	linkToken := h.createResetLink(testOperatorEmail)

	h.clock.Advance(30 * 24 * time.Hour)
	require.NoError(t, h.api.Auth.PurgeExpired(t.Context()))
	assert.Equal(t, "link_expired", h.inspectLink("reset", linkToken).getErrorCode())

	h.clock.Advance(time.Hour)
	require.NoError(t, h.api.Auth.PurgeExpired(t.Context()))
	assert.Empty(t, h.listColumn("password_resets", "status"))
}

func TestPurgeMarksOnlyExpiredInvitations(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.inviteTenant(h.createHome("M1").ID, "first@example.org")
	h.clock.Advance(7 * 24 * time.Hour)
	h.inviteTenant(h.createHome("M2").ID, "second@example.org")

	require.NoError(t, h.api.Tenancy.PurgeExpired(t.Context()))

	assert.Equal(t, []string{"expired", "pending"}, h.listColumn("invitations", "status"))
}

func TestPurgeDeletesInvitationsThirtyDaysAfterExpiry(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.inviteTenant(h.createHome("M1").ID, testTenantEmail)
	h.clock.Advance(37 * 24 * time.Hour)

	require.NoError(t, h.api.Tenancy.PurgeExpired(t.Context()))

	assert.Empty(t, h.listColumn("invitations", "status"))
}
