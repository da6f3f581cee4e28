package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"voisol/internal/openapi"
)

const washerID = "f7a1c2de-5b34-4c6d-8e9f-0a1b2c3d4e5f"

var washerInput = object{"id": washerID, "name": "Washer", "powerW": 2000, "cycleMin": 120}

// newTenantHarness also returns the session token of a tenant.
func newTenantHarness(t *testing.T) (*harness, string) {
	t.Helper()
	h := newHarness(t)
	return h, h.createTenant(h.createHome("M1").ID, testTenantEmail)
}

func (h *harness) createAppliance(token string, input object) response {
	h.t.Helper()
	return h.request(http.MethodPost, "/appliances", token, input)
}

func (h *harness) listApplianceNames(token string) []string {
	h.t.Helper()
	names := []string{}
	for _, appliance := range decodeJSON[[]openapi.Appliance](h.t, h.request(http.MethodGet, "/appliances", token, nil)) {
		names = append(names, appliance.Name)
	}
	return names
}

func TestAppliancesAreListedInOrderOfCreation(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	h.createAppliance(token, washerInput)
	h.createAppliance(token, object{"id": "00000000-0000-4000-8000-000000000000", "name": "Dryer", "powerW": 2500, "cycleMin": 90})

	assert.Equal(t, []string{"Washer", "Dryer"}, h.listApplianceNames(token))
}

func TestReplayedCreateMakesOneAppliance(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	h.createAppliance(token, washerInput)

	replayed := decodeJSON[openapi.Appliance](t, h.createAppliance(token, washerInput))

	assert.Equal(t, washerID, replayed.ID)
	assert.Equal(t, []string{"Washer"}, h.listApplianceNames(token))
}

func TestUpdateReplacesTheAppliance(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	created := decodeJSON[openapi.Appliance](t, h.createAppliance(token, washerInput))

	h.request(http.MethodPut, "/appliances/"+washerID, token, object{"name": "Eco wash", "powerW": 900, "cycleMin": 200})

	assert.Equal(t,
		[]openapi.Appliance{{ID: washerID, UserID: created.UserID, Name: "Eco wash", PowerW: 900, CycleMin: 200, CreatedAt: h.clock.Now()}},
		decodeJSON[[]openapi.Appliance](t, h.request(http.MethodGet, "/appliances", token, nil)))
}

func TestDeletingAnApplianceTwiceSucceeds(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	h.createAppliance(token, washerInput)

	for range 2 {
		requireStatus(t, http.StatusNoContent, h.request(http.MethodDelete, "/appliances/"+washerID, token, nil))
	}

	assert.Empty(t, h.listApplianceNames(token))
}

func TestApplianceIDNeverReachesAnotherUsersAppliance(t *testing.T) {
	t.Parallel()
	h, ownerToken := newTenantHarness(t)
	h.createAppliance(ownerToken, washerInput)
	otherToken := h.createTenant(h.createHome("M2").ID, "other@example.org")
	oven := object{"id": washerID, "name": "Oven", "powerW": 3000, "cycleMin": 60}

	requireStatus(t, http.StatusNotFound, h.request(http.MethodPut, "/appliances/"+washerID, otherToken, oven))
	requireStatus(t, http.StatusNoContent, h.request(http.MethodDelete, "/appliances/"+washerID, otherToken, nil))
	requireStatus(t, http.StatusCreated, h.createAppliance(otherToken, oven))

	assert.Equal(t, []string{"Washer"}, h.listApplianceNames(ownerToken))
	assert.Equal(t, []string{"Oven"}, h.listApplianceNames(otherToken))
}

func TestApplianceFieldIsRefusedOnlyOutsideItsLimits(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	testCases := []struct {
		field    string
		value    any
		expected string
	}{
		{"name", " ", "required"},
		{"name", strings.Repeat("é", 40), ""},
		{"name", strings.Repeat("é", 41), "too_long"},
		{"powerW", 49, "out_of_range"},
		{"powerW", 50, ""},
		{"powerW", 5000, ""},
		{"powerW", 5001, "out_of_range"},
		{"powerW", 100.5, "invalid"},
		{"cycleMin", 4, "out_of_range"},
		{"cycleMin", 5, ""},
		{"cycleMin", 300, ""},
		{"cycleMin", 301, "out_of_range"},
		{"id", "washer", "invalid"},
	}

	for _, testCase := range testCases {
		input := object{"name": "Washer", "powerW": 2000, "cycleMin": 120}
		input[testCase.field] = testCase.value
		actual := h.createAppliance(token, input).getFieldErrors()[testCase.field]
		assert.Equal(t, testCase.expected, actual, "%s = %v", testCase.field, testCase.value)
	}
}

// createFiftyAppliances starts with washerInput.
func (h *harness) createFiftyAppliances(token string) {
	h.t.Helper()
	requireStatus(h.t, http.StatusCreated, h.createAppliance(token, washerInput))
	for range 49 {
		requireStatus(h.t, http.StatusCreated, h.createAppliance(token, validAppliance))
	}
}

func TestFiftyFirstApplianceIsRefused(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	h.createFiftyAppliances(token)

	requireErrorCode(t, http.StatusConflict, "appliance_limit", h.createAppliance(token, validAppliance))
}

func TestReplayedCreateSucceedsAtTheApplianceLimit(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	h.createFiftyAppliances(token)

	requireStatus(t, http.StatusCreated, h.createAppliance(token, washerInput))
}

func TestApplianceLimitIsPerTenant(t *testing.T) {
	t.Parallel()
	h, token := newTenantHarness(t)
	h.createFiftyAppliances(token)
	otherToken := h.createTenant(h.createHome("M2").ID, "other@example.org")

	requireStatus(t, http.StatusCreated, h.createAppliance(otherToken, validAppliance))
}
