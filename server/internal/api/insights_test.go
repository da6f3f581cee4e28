package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

const june2026 = "?from=2026-06-01&to=2026-06-30"

func TestHomeWithoutDataHasNullInsights(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.request(http.MethodGet, "/homes/"+h.createHome("M1").ID+"/insights", h.operatorToken, nil)

	assert.JSONEq(t, `{"surplusProfileW": null, "schemeSurplusW": null}`, string(result.body))
}

func TestEmptySchemeListsAreEmptyArrays(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	for _, path := range []string{"/scheme/homes", "/scheme/groups"} {
		assert.JSONEq(t, `[]`, string(h.request(http.MethodGet, path+june2026, h.operatorToken, nil).body), path)
	}
}

func TestSchemeHomesReportTenantAccess(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.inviteTenant(h.createHome("M1").ID, testTenantEmail)

	rows := decodeJSON[[]openapi.SchemeHome](t, h.request(http.MethodGet, "/scheme/homes"+june2026, h.operatorToken, nil))

	require.Len(t, rows, 1)
	assert.Equal(t, openapi.TenantAccessStatusInvited, rows[0].TenantAccess)
}

func TestSchemeGroupsReportTheirTotals(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createMixedGroup()

	rows := decodeJSON[[]openapi.SchemeGroup](t, h.request(http.MethodGet, "/scheme/groups"+june2026, h.operatorToken, nil))

	require.Len(t, rows, 1)
	assert.Equal(t, int64(120), rows[0].Totals.Energy.ProductionWh)
}

func TestSchemeStatusNamesAMistypedMeter(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.postRecords("snapshots", ingesttest.NewSnapshot("M0001", "2026-06-16T12:00:00Z", 0, 0))

	status := decodeJSON[openapi.SchemeStatus](t, h.request(http.MethodGet, "/scheme/status", h.operatorToken, nil))

	require.Len(t, status.Rejections, 1)
	assert.Equal(t, "M0001", status.Rejections[0].MeterID)
}
