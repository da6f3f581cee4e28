package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

const june15ByHour = "?from=2026-06-15&to=2026-06-15&level=hour"

// createMixedGroup returns a group whose home with storage produced 100 Wh on 15 June and whose
// home without produced 20 Wh. A third home, with storage and in no group, produced 3 Wh.
func (h *harness) createMixedGroup() openapi.Group {
	h.t.Helper()
	group := h.createGroup("North")
	for productionWh, input := range map[int]openapi.HomeInput{
		100: {MeterID: "M1", GroupID: &group.ID, HasStorage: true, BatteryCapacityKWh: new(5.0)},
		20:  {MeterID: "M2", GroupID: &group.ID},
		3:   {MeterID: "M3", HasStorage: true, BatteryCapacityKWh: new(5.0)},
	} {
		input.Label, input.PeakKWp = input.MeterID, 3
		requireStatus(h.t, http.StatusCreated, h.request(http.MethodPost, "/homes", h.operatorToken, input))
		h.postRecords("readings", ingesttest.NewReading(input.MeterID, "2026-06-15T12:00:00+02:00", productionWh, 0, 0))
	}
	return group
}

func TestTenantHistoryReportsTheSelfConsumptionRate(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	reading := ingesttest.NewReading("M1", "2026-06-15T11:00:00+02:00", 1000, 400, 0).With(ingesttest.Record{"batteryChargeWh": 200})
	h.postRecords("readings", reading.Repeat(10)...)

	result := h.request(http.MethodGet, "/homes/"+home.ID+"/history"+june15ByHour, h.createTenant(home.ID, testTenantEmail), nil)

	assert.Equal(t, new(0.6), decodeJSON[openapi.History](t, result).Totals.SelfConsumptionRate)
}

func TestHistoryAppliesGroupAndStorageFilter(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	groupPath, schemePath := "/groups/"+h.createMixedGroup().ID+"/history"+june15ByHour, "/scheme/history"+june15ByHour

	for path, expectedWh := range map[string]int64{
		groupPath:                      120,
		groupPath + "&storage=with":    100,
		groupPath + "&storage=without": 20,
		schemePath + "&storage=all":    123,
		schemePath + "&storage=with":   103,
	} {
		history := decodeJSON[openapi.History](t, h.request(http.MethodGet, path, h.operatorToken, nil))

		assert.Equal(t, expectedWh, history.Totals.Energy.ProductionWh, path)
	}
}

func TestHistoryRefusesInvalidRequests(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	for path, expectedCode := range map[string]string{
		"/scheme/history?from=2022-06-15&to=2026-06-15&level=month": "range_too_long",
		"/scheme/history?from=2026-06-15&to=2026-06-15":             "invalid_request",
		"/scheme/history" + june15ByHour + "&storage=some":          "invalid_request",
		"/homes/unknown/history" + june15ByHour:                     "not_found",
		"/groups/unknown/history" + june15ByHour:                    "not_found",
	} {
		assert.Equal(t, expectedCode, h.request(http.MethodGet, path, h.operatorToken, nil).getErrorCode(), path)
	}
}
