package api

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/openapi"
)

const formerTenantEmail = "former@example.org"

// createVacatedHome returns a home whose tenant was revoked at the clock's time.
func (h *harness) createVacatedHome() openapi.Home {
	h.t.Helper()
	home := h.createHome("M1")
	h.createTenant(home.ID, formerTenantEmail)
	h.revokeTenant(home.ID)
	return home
}

// inviteWithoutDate returns the historyFrom that the server chooses.
func (h *harness) inviteWithoutDate(homeID, email string) *string {
	h.t.Helper()
	return decodeJSON[openapi.Invitation](h.t, h.createInvitation(homeID, object{"email": email})).HistoryFrom
}

func TestFirstTenantWithoutADateReadsEverything(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	assert.Nil(t, h.inviteWithoutDate(h.createHome("M1").ID, testTenantEmail))
}

func TestOmittedDateIsTheDayAfterTodaysRevocation(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	assert.Equal(t, new("2026-06-17"), h.inviteWithoutDate(h.createVacatedHome().ID, testTenantEmail))
}

func TestOmittedDateIsTodayAfterAnEarlierRevocation(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createVacatedHome()
	h.clock.Advance(10 * 24 * time.Hour)

	assert.Equal(t, new("2026-06-26"), h.inviteWithoutDate(home.ID, testTenantEmail))
}

func TestRevocationDayIsInParisTime(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.clock.Set(time.Date(2026, time.June, 16, 22, 30, 0, 0, time.UTC))

	assert.Equal(t, new("2026-06-18"), h.getHome(h.createVacatedHome().ID).TenantAccess.EarliestHistoryFrom)
}

func TestNullDateAfterAnotherTenantDoesNotGiveEveryReading(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.createInvitation(h.createVacatedHome().ID, object{"email": testTenantEmail, "historyFrom": nil})

	assert.Equal(t, new("2026-06-17"), decodeJSON[openapi.Invitation](t, result).HistoryFrom)
}

func TestDateMustFollowTheFormerTenantsRevocation(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createVacatedHome()

	sameDay := h.createInvitation(home.ID, object{"email": testTenantEmail, "historyFrom": "2026-06-16"})
	nextDay := h.createInvitation(home.ID, object{"email": testTenantEmail, "historyFrom": "2026-06-17"})

	assert.Equal(t, map[string]string{"historyFrom": "too_early"}, sameDay.getFieldErrors())
	requireStatus(t, http.StatusCreated, nextDay)
}

func TestInvitingThePendingAddressAgainKeepsItsDate(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createVacatedHome()
	h.inviteTenant(home.ID, testTenantEmail)
	h.clock.Advance(10 * 24 * time.Hour)

	assert.Equal(t, new("2026-06-17"), h.inviteWithoutDate(home.ID, testTenantEmail))
}

func TestReturningTenantKeepsAccessToEveryReading(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	assert.Nil(t, h.inviteWithoutDate(h.createVacatedHome().ID, formerTenantEmail))
}

func TestReturningTenantKeepsTheirDateAfterDeletingTheirAccount(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	token := h.createTenantFrom(home.ID, formerTenantEmail, "2026-03-01")
	requireStatus(t, http.StatusNoContent, h.request(http.MethodDelete, "/me", token, nil))

	assert.Equal(t, new("2026-03-01"), h.inviteWithoutDate(home.ID, formerTenantEmail))
}

func TestReturningTenantLosesTheirDateAfterAnotherTenant(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createVacatedHome()
	h.createTenant(home.ID, testTenantEmail)
	h.clock.Advance(10 * 24 * time.Hour)
	h.revokeTenant(home.ID)

	assert.Equal(t, new("2026-06-27"), h.inviteWithoutDate(home.ID, formerTenantEmail))
}

func TestFormerTenancyStillLimitsTheDateAfterItsInvitationIsPurged(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createVacatedHome()
	h.clock.Advance(60 * 24 * time.Hour)
	require.NoError(t, h.api.Tenancy.PurgeExpired(t.Context()))
	h.operatorToken = h.startSession(testOperatorEmail)

	assert.Equal(t, new("2026-08-15"), h.inviteWithoutDate(home.ID, testTenantEmail))
}

func TestTenancyOfAnotherHomeDoesNotLimitTheDate(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createVacatedHome()

	assert.Nil(t, h.inviteWithoutDate(h.createHome("M2").ID, testTenantEmail))
}

func TestTenantWhoMovesDoesNotKeepTheDateOfTheirFormerHome(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	formerHome := h.createHome("M1")
	h.createTenantFrom(formerHome.ID, testTenantEmail, "2026-03-01")
	h.revokeTenant(formerHome.ID)

	assert.Nil(t, h.inviteWithoutDate(h.createHome("M2").ID, testTenantEmail))
}
