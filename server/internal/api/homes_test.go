package api

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voisol/internal/openapi"
)

// buildHomeInput returns a valid home with changes applied.
func buildHomeInput(changes object) object {
	input := object{"label": "12 rue des Lilas", "meterId": "00123", "peakKWp": 3.2, "hasStorage": true, "batteryCapacityKWh": 5}
	maps.Copy(input, changes)
	return input
}

func (h *harness) listHomeLabels(query string) []string {
	h.t.Helper()
	labels := []string{}
	for _, home := range decodeJSON[[]openapi.Home](h.t, h.request(http.MethodGet, "/homes"+query, h.operatorToken, nil)) {
		labels = append(labels, home.Label)
	}
	return labels
}

func TestCreatedHomeIsListedWithItsDetails(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	group := h.createGroup("North")
	input := buildHomeInput(object{"groupId": group.ID, "meterId": " 00123 "})

	created := decodeJSON[openapi.Home](t, h.request(http.MethodPost, "/homes", h.operatorToken, input))

	expected := openapi.Home{
		ID: created.ID, Label: "12 rue des Lilas", GroupID: &group.ID, GroupName: new("North"), HasStorage: true,
		BatteryCapacityKWh: new(5.0), PeakKWp: 3.2, MeterID: "00123", Status: "active",
		TenantAccess: openapi.TenantAccess{Status: "none"},
	}
	assert.Equal(t, expected, created)
	assert.Equal(t, []openapi.Home{expected}, decodeJSON[[]openapi.Home](t, h.request(http.MethodGet, "/homes", h.operatorToken, nil)))
}

func TestHomeLabelStaysText(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.request(http.MethodPost, "/homes", h.operatorToken, buildHomeInput(object{"label": "<b>O'Neil</b>\nFlat 2"}))

	assert.Equal(t, "<b>O'Neil</b>\nFlat 2", decodeJSON[openapi.Home](t, result).Label)
}

func TestInvalidHomeFieldIsNamed(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	testCases := []struct {
		field    string
		value    any
		expected string
	}{
		{"label", "  ", "required"},
		{"label", strings.Repeat("é", 81), "too_long"},
		{"meterId", "", "required"},
		{"meterId", strings.Repeat("1", 65), "too_long"},
		{"meterId", 123, "invalid"},
		{"peakKWp", 0, "out_of_range"},
		{"peakKWp", 3200, "out_of_range"},
		{"batteryCapacityKWh", -1, "out_of_range"},
		{"groupId", "absent", "not_found"},
	}

	for _, testCase := range testCases {
		result := h.request(http.MethodPost, "/homes", h.operatorToken, buildHomeInput(object{testCase.field: testCase.value}))
		requireStatus(t, http.StatusBadRequest, result)
		assert.Equal(t, map[string]string{testCase.field: testCase.expected}, result.getFieldErrors())
	}
}

func TestMeterIDOfAnArchivedHomeIsStillADuplicate(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.archiveHome(h.createHome("00123").ID)

	result := h.request(http.MethodPost, "/homes", h.operatorToken, buildHomeInput(nil))

	requireErrorCode(t, http.StatusConflict, "conflict", result)
	assert.Equal(t, map[string]string{"meterId": "duplicate"}, result.getFieldErrors())
}

func TestUpdateCannotTakeAnotherHomesMeterID(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createHome("00123")

	result := h.request(http.MethodPut, "/homes/"+h.createHome("M2").ID, h.operatorToken, buildHomeInput(nil))

	requireErrorCode(t, http.StatusConflict, "conflict", result)
}

func TestRemovingStorageClearsTheBatteryCapacity(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := decodeJSON[openapi.Home](t, h.request(http.MethodPost, "/homes", h.operatorToken, buildHomeInput(nil)))

	requireStatus(t, http.StatusOK, h.request(http.MethodPut, "/homes/"+home.ID, h.operatorToken, buildHomeInput(object{"hasStorage": false})))

	updated := h.getHome(home.ID)
	assert.False(t, updated.HasStorage)
	assert.Nil(t, updated.BatteryCapacityKWh)
}

func TestOperatorGetsNotFoundForAnAbsentHome(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	requireErrorCode(t, http.StatusNotFound, "not_found", h.request(http.MethodGet, "/homes/absent", h.operatorToken, nil))
}

func TestHomeListFiltersByStatus(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.archiveHome(h.createHome("M2").ID)
	h.createHome("M1")

	assert.Equal(t, []string{"Home M1"}, h.listHomeLabels(""))
	assert.Equal(t, []string{"Home M2"}, h.listHomeLabels("?status=archived"))
	assert.Equal(t, []string{"Home M1", "Home M2"}, h.listHomeLabels("?status=all"))
}

func TestUnknownHomeStatusIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	requireStatus(t, http.StatusBadRequest, h.request(http.MethodGet, "/homes?status=deleted", h.operatorToken, nil))
}

func TestRestoredHomeIsActiveWithoutItsFormerTenant(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	token := h.createTenant(home.ID, testTenantEmail)
	h.archiveHome(home.ID)

	restored := decodeJSON[openapi.Home](t, h.request(http.MethodPost, "/homes/"+home.ID+"/restore", h.operatorToken, nil))

	assert.Equal(t, openapi.HomeStatusActive, restored.Status)
	assert.Nil(t, decodeJSON[openapi.User](t, h.getCurrentUser(token)).HomeID)
}

func TestArchivingAgainKeepsTheFirstDate(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	h.archiveHome(home.ID)
	h.clock.Advance(24 * time.Hour)

	h.archiveHome(home.ID)

	assert.Equal(t, []string{"1781611200"}, h.listColumn("homes", "archived_at"))
}
