package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voisol/internal/openapi"
)

const uploadedReadings = "meterId;start;productionWh;exportWh;gridImportWh\nM1;16/06/2026 13:15;1 250;250,0;0\n"

func formatUpload(fieldName, contentType, content string) string {
	return "--boundary\r\nContent-Disposition: form-data; name=\"" + fieldName + "\"; filename=\"data.csv\"\r\n" +
		"Content-Type: " + contentType + "\r\n\r\n" + content + "\r\n--boundary--\r\n"
}

func (h *harness) postUpload(kind, body string) response {
	h.t.Helper()
	request := h.newRequest(http.MethodPost, "/ingest/"+kind, testIngestToken, body)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")
	return h.send(request)
}

func TestUploadedReadingsAppearInHistory(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	home := h.createHome("M1")

	requireStatus(t, http.StatusOK, h.postUpload("readings", formatUpload("file", "text/csv", uploadedReadings)))

	path := "/homes/" + home.ID + "/history?from=2026-06-16&to=2026-06-16&level=day"
	history := decodeJSON[openapi.History](t, h.request(http.MethodGet, path, h.operatorToken, nil))
	assert.Equal(t, int64(1250), history.Totals.Energy.ProductionWh)
}

func TestUploadIsDecodedWithItsDeclaredCharset(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createHome("€1")
	content := "meterId;start;sharedReceivedWh;sharedGivenWh\n\xa41;16/06/2026 13:15;0;0\n"

	result := h.postUpload("allocations", formatUpload("file", "text/csv; charset=iso-8859-15", content))

	assert.Equal(t, 1, decodeJSON[openapi.IngestResult](t, result).AcceptedCount)
}

func TestUnusableUploadIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	complete := formatUpload("file", "text/csv", uploadedReadings)

	for name, test := range map[string]struct{ kind, body, expectedCode string }{
		"other field name": {"readings", formatUpload("csv", "text/csv", uploadedReadings), "invalid_request"},
		"truncated body":   {"readings", complete[:len(complete)-20], "invalid_request"},
		"snapshots":        {"snapshots", complete, "invalid_request"},
		"other kind":       {"allocations", complete, "invalid_file"},
		"empty file":       {"readings", formatUpload("file", "text/csv", ""), "invalid_file"},
	} {
		assert.Equal(t, test.expectedCode, h.postUpload(test.kind, test.body).getErrorCode(), name)
	}
}
