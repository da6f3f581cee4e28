package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"voisol/internal/ingest/ingesttest"
	"voisol/internal/openapi"
)

func (h *harness) postRecords(kind string, records ...ingesttest.Record) openapi.IngestResult {
	h.t.Helper()
	return decodeJSON[openapi.IngestResult](h.t, h.request(http.MethodPost, "/ingest/"+kind, testIngestToken, object{"records": records}))
}

func TestIngestStoresValidRecordsAndListsTheOthers(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createHome("M1")

	result := h.postRecords("readings",
		ingesttest.NewReading("M2", "2026-06-16T10:00:00Z", 500, 100, 0),
		ingesttest.NewReading("M1", "2026-06-16T10:00:00Z", 500, 100, 0))

	assert.Equal(t, openapi.IngestResult{AcceptedCount: 1, RejectedCount: 1, Rejected: []openapi.Rejection{
		{Index: 0, Code: "unknown_meter", Field: "meterId", Value: "M2", Message: "meterId=M2 belongs to no home"},
	}}, result)
}

func TestIngestAcceptsAnEmptyBatch(t *testing.T) {
	t.Parallel()

	result := newHarness(t).request(http.MethodPost, "/ingest/snapshots", testIngestToken, `{"records": []}`)

	assert.JSONEq(t, `{"acceptedCount": 0, "rejectedCount": 0, "rejected": []}`, string(result.body))
}

func TestIngestRefusesMalformedJSON(t *testing.T) {
	t.Parallel()

	result := newHarness(t).request(http.MethodPost, "/ingest/allocations", testIngestToken, `{"records": [`)

	requireErrorCode(t, http.StatusBadRequest, "invalid_request", result)
}

func TestIngestRefusesJSONAbove16MB(t *testing.T) {
	t.Parallel()

	result := newHarness(t).request(http.MethodPost, "/ingest/readings", testIngestToken, `{"records": []}`+strings.Repeat(" ", 16<<20))

	requireErrorCode(t, http.StatusRequestEntityTooLarge, "too_large", result)
}
