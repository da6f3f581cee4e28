package api

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/calendar"
	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

// turnover is a home whose former tenant was revoked on 9 June and whose new tenant reads from 10 June.
type turnover struct {
	*harness

	homeID      string
	formerToken string
	newToken    string
}

// newTurnover gives every quarter-hour from 28 May to 9 June a production of formerProductionWh,
// and every one from 10 to 15 June a production of 100 Wh. The clock ends on 16 June.
func newTurnover(t *testing.T, formerProductionWh int) turnover {
	t.Helper()
	h := newHarness(t)
	today := h.clock.Now()
	moveIn := time.Date(2026, time.June, 10, 0, 0, 0, 0, calendar.Paris)

	h.clock.Set(moveIn.Add(-time.Minute))
	home := h.createHome("M1")
	formerToken := h.createTenant(home.ID, formerTenantEmail)
	h.postSnapshot("2026-06-09T23:59:00+02:00", 4*formerProductionWh)
	h.revokeTenant(home.ID)
	h.clock.Set(today)

	var readings []ingesttest.Record
	for start := moveIn.AddDate(0, 0, -13); start.Before(calendar.StartOfDay(today)); start = start.Add(calendar.IntervalLength) {
		productionWh := 100
		if start.Before(moveIn) {
			productionWh = formerProductionWh
		}
		readings = append(readings, ingesttest.NewReading("M1", start.Format(time.RFC3339), productionWh, productionWh-10, 5))
	}
	require.Empty(t, h.postRecords("readings", readings...).Rejected)
	return turnover{h, home.ID, formerToken, h.createTenantFrom(home.ID, testTenantEmail, "2026-06-10")}
}

func (s turnover) readHome(token, route string) response {
	s.t.Helper()
	return s.request(http.MethodGet, "/homes/"+s.homeID+route, token, nil)
}

// Two homes differ only in the former tenant's figures, so any difference that the new tenant can see is a leak.
func TestNothingThatANewTenantReadsDependsOnTheFormerTenantsData(t *testing.T) {
	t.Parallel()
	first, second := newTurnover(t, 300), newTurnover(t, 900)
	routes := []string{"/live", "/insights", "/history?from=2026-06-01&to=2026-06-30&level=month", "/history?from=2026-01-01&to=2026-12-31&level=month"}
	for _, level := range []string{"interval", "hour", "day", "month"} {
		// The first two periods include the former tenancy; the last two are compared with it.
		for _, period := range []string{"09&to=2026-06-09", "09&to=2026-06-10", "10&to=2026-06-10", "12&to=2026-06-14"} {
			routes = append(routes, fmt.Sprintf("/history?from=2026-06-%s&level=%s", period, level))
		}
	}

	for _, route := range routes {
		result := first.readHome(first.newToken, route)
		requireStatus(t, http.StatusOK, result)
		assert.Equal(t, string(result.body), string(second.readHome(second.newToken, route).body), route)
		assert.NotEqual(t,
			string(first.readHome(first.operatorToken, route).body), string(second.readHome(second.operatorToken, route).body),
			"%s must show the former tenant's data to an operator, or it proves nothing", route)
	}
}

func TestNewTenantReadsEveryIntervalFromTheirFirstDay(t *testing.T) {
	t.Parallel()
	s := newTurnover(t, 300)

	history := decodeJSON[openapi.History](t, s.readHome(s.newToken, "/history?from=2026-01-01&to=2026-12-31&level=month"))

	assert.Equal(t, int64(57_600), history.Totals.Energy.ProductionWh)
}

func TestNewTenantsSocketStartsWithoutTheFormerTenantsSnapshot(t *testing.T) {
	t.Parallel()
	s := newTurnover(t, 300)

	assert.Nil(t, readSocketSnapshot(t, s.openSocket(s.homeID, s.newToken)))
}

func TestFormerTenantCannotReadTheHomeWithTheirOldSession(t *testing.T) {
	t.Parallel()
	s := newTurnover(t, 300)

	for _, route := range []string{"/live", "/insights", "/history" + periodQuery} {
		requireStatus(t, http.StatusForbidden, s.readHome(s.formerToken, route))
	}
}

func TestNewTenantDoesNotInheritAppliances(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	requireStatus(t, http.StatusCreated, h.createAppliance(h.createTenant(home.ID, formerTenantEmail), washerInput))
	h.revokeTenant(home.ID)

	assert.Empty(t, h.listApplianceNames(h.createTenant(home.ID, testTenantEmail)))
}

func TestHomesReadingsOutliveTheTenantsAccount(t *testing.T) {
	t.Parallel()
	s := newTurnover(t, 300)

	requireStatus(t, http.StatusNoContent, s.request(http.MethodDelete, "/me", s.newToken, nil))

	history := decodeJSON[openapi.History](t, s.readHome(s.operatorToken, "/history?from=2026-06-10&to=2026-06-10&level=day"))
	assert.Equal(t, 96, history.Totals.ReadingCount)
}
