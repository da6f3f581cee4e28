package api

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

func (h *harness) createExport(input object) response {
	h.t.Helper()
	return h.request(http.MethodPost, "/exports", h.operatorToken, input)
}

func (h *harness) createHomesExportPath(locale string) string {
	h.t.Helper()
	input := object{"kind": "scheme_homes", "from": "2026-06-15", "to": "2026-06-15", "locale": locale}
	return decodeJSON[openapi.ExportLink](h.t, h.createExport(input)).Path
}

func (h *harness) createHistoryExportPath(homeID, from, to, level string) string {
	h.t.Helper()
	input := object{"kind": "home_history", "homeId": homeID, "from": from, "to": to, "level": level, "locale": "en"}
	return decodeJSON[openapi.ExportLink](h.t, h.createExport(input)).Path
}

// downloadRows returns the lines that follow the header. It sends no session token.
func (h *harness) downloadRows(path string) []string {
	h.t.Helper()
	result := h.request(http.MethodGet, path, "", nil)
	requireStatus(h.t, http.StatusOK, result)
	return strings.Split(strings.TrimSuffix(string(result.body), "\r\n"), "\r\n")[1:]
}

func TestHomesExportIsWrittenInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createHome("007")
	h.postRecords("readings", ingesttest.NewReading("007", "2026-06-15T10:00:00Z", 1250, 250, 100))
	h.postRecords("allocations", ingesttest.NewAllocation("007", "2026-06-15T10:00:00Z", 150, 200))

	result := h.request(http.MethodGet, h.createHomesExportPath("fr"), "", nil)

	assert.Equal(t, "\uFEFFLogement;Groupe;Compteur;Stockage;Archivé;Production (kWh);Consommation (kWh);"+
		"Autoconsommation directe (kWh);Autoconsommation indirecte (kWh);Fourniture réseau (kWh);Solaire direct (kWh);"+
		"Charge de la batterie (kWh);Décharge de la batterie (kWh);Injection (kWh);Partagé avec les voisins (kWh);"+
		"Surplus (kWh);Injection en attente de répartition (kWh);Taux d’autoconsommation (%);Taux d’autoproduction (%);"+
		"Intervalles manquants;Intervalles en attente de répartition\r\n"+
		`Home 007;;"=""007""";non;non;1,250;1,250;1,000;0,150;0,100;1,000;0,000;0,000;0,250;0,200;0,050;0,000;80,0;92,0;95;0`+"\r\n",
		string(result.body))
}

func TestHomesExportNeutralisesFormulaInLabel(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.request(http.MethodPost, "/homes", h.operatorToken, openapi.HomeInput{Label: "=1+1", MeterID: "@M1", PeakKWp: 3})

	assert.Equal(t, []string{"'=1+1,,'@M1,no,no,,,,,,,,,,,,,,,0,0"}, h.downloadRows(h.createHomesExportPath("en")))
}

func TestHomesExportSortsLabelsNaturally(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createHome("M10")
	h.createHome("M2")

	assert.Contains(t, h.downloadRows(h.createHomesExportPath("en"))[0], "Home M2,")
}

func TestHistoryExportLeavesGapsAndPendingSharesEmpty(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	h.postRecords("readings", ingesttest.NewReading("M1", "2026-06-15T10:00:00Z", 1000, 250, 0))

	assert.Equal(t, []string{
		"2026-06-15 00:00,2,1.000,0.750,0.750,,0.000,0.750,0.000,0.000,0.250,,,0.250,75.0,100.0,95,1",
		"2026-06-16 00:00,2,,,,,,,,,,,,,,,56,0",
	}, h.downloadRows(h.createHistoryExportPath(home.ID, "2026-06-15", "2026-06-21", "day")))
}

// downloadJune15 returns the cells of the home's history on 15 June, by English header.
func (h *harness) downloadJune15(homeID string) map[string]string {
	h.t.Helper()
	result := h.request(http.MethodGet, h.createHistoryExportPath(homeID, "2026-06-15", "2026-06-15", "day"), "", nil)
	rows, err := csv.NewReader(bytes.NewReader(result.body)).ReadAll()
	require.NoError(h.t, err)
	cells := map[string]string{}
	for index, header := range rows[0] {
		cells[header] = rows[1][index]
	}
	return cells
}

func TestExportReportsBatteryFlowsUnderTheirHeaders(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	batteryFlows := ingesttest.Record{"batteryChargeWh": 200, "batteryDischargeWh": 30}
	h.postRecords("readings", ingesttest.NewReading("M1", "2026-06-15T10:00:00Z", 1000, 0, 0).With(batteryFlows))

	assert.Subset(t, h.downloadJune15(home.ID), map[string]string{
		"Battery charge (kWh)":          "0.200",
		"Battery discharge (kWh)":       "0.030",
		"Direct self-consumption (kWh)": "0.830",
	})
}

func TestExportReportsTheAllocatedPartOfAPartlyPendingShare(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")
	h.postRecords("readings", ingesttest.NewReading("M1", "2026-06-15T10:00:00Z", 0, 0, 100).Repeat(2)...)
	h.postRecords("allocations", ingesttest.NewAllocation("M1", "2026-06-15T10:00:00Z", 40, 0))

	assert.Equal(t, "0.040", h.downloadJune15(home.ID)["Indirect self-consumption (kWh)"])
}

func TestHistoryExportDistinguishesRepeatedHours(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	rows := h.downloadRows(h.createHistoryExportPath(h.createHome("M1").ID, "2025-10-26", "2025-10-26", "hour"))

	assert.Equal(t, []string{"2025-10-26 02:00,2", "2025-10-26 02:00,1"}, []string{rows[2][:18], rows[3][:18]})
}

func TestExportIsNamedAfterHomeAndPeriod(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	path := h.createHistoryExportPath(h.createHome(`"M/1"`).ID, "2026-06-01", "2026-06-30", "day")

	disposition := h.request(http.MethodGet, path, "", nil).header.Get("Content-Disposition")

	assert.Equal(t, "attachment; filename=voisol_Home-M-1_2026-06-01_2026-06-30.csv", disposition)
}

func TestExportLinkExpiresAfterTwoMinutes(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	path := h.createHomesExportPath("en")

	h.clock.Advance(2*time.Minute + time.Second)

	requireErrorCode(t, http.StatusBadRequest, "link_expired", h.request(http.MethodGet, path, "", nil))
}

func TestExportTokenIsNotASession(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	_, token, _ := strings.Cut(h.createHomesExportPath("en"), "token=")

	requireStatus(t, http.StatusUnauthorized, h.getCurrentUser(token))
}

func TestInvalidExportIsRefusedBeforeALinkExists(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")

	for _, test := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"kind", "users", "invalid_request"},
		{"locale", "de", "invalid_request"},
		{"homeId", nil, "invalid_request"},
		{"homeId", "absent", "not_found"},
		{"level", nil, "invalid_request"},
		{"level", "hour", "range_too_long"},
	} {
		input := object{"kind": "home_history", "homeId": home.ID, "from": "2026-06-01", "to": "2026-06-30", "level": "day", "locale": "en"}
		input[test.field] = test.value

		assert.Equal(t, test.expectedCode, h.createExport(input).getErrorCode(), "%s=%v", test.field, test.value)
	}
}
