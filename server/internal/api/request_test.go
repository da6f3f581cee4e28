package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/openapi"
)

// listRequiredFields returns the fields that openapi.yaml requires in the JSON body of route.
func listRequiredFields(t *testing.T, route string) []string {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	method, path, _ := strings.Cut(route, " ")
	requestBody := contract.Paths.Find(path).GetOperation(method).RequestBody
	if requestBody == nil {
		return nil
	}
	return requestBody.Value.Content.Get("application/json").Schema.Value.Required
}

func TestEmptyBodyIsRefusedWithExactlyTheFieldsThatTheContractRequires(t *testing.T) {
	t.Parallel()
	h, tenantToken := newTenantHarness(t)
	tokenByAccess := map[any]string{
		"user": tenantToken, "tenant": tenantToken, "operator": h.operatorToken, "ingest": testIngestToken,
	}
	for route, access := range listContractAccess(t) {
		expected := map[string]string{}
		for _, field := range listRequiredFields(t, route) {
			expected[field] = "required"
		}
		if len(expected) == 0 {
			continue
		}
		method, path, _ := strings.Cut(route, " ")

		result := h.request(method, strings.Replace(path, "{id}", "any", 1), tokenByAccess[access], object{})

		requireErrorCode(t, http.StatusBadRequest, "invalid_request", result)
		assert.Equal(t, expected, result.getFieldErrors(), route)
	}
}

func TestNullRequiredFieldIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.request(http.MethodPost, "/homes", h.operatorToken, buildHomeInput(object{"hasStorage": nil}))

	assert.Equal(t, map[string]string{"hasStorage": "required"}, result.getFieldErrors())
}

func TestUpdateWithoutHasStorageKeepsTheBattery(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	input := buildHomeInput(nil)
	home := decodeJSON[openapi.Home](t, h.request(http.MethodPost, "/homes", h.operatorToken, input))
	delete(input, "hasStorage")

	h.request(http.MethodPut, "/homes/"+home.ID, h.operatorToken, input)

	assert.True(t, h.getHome(home.ID).HasStorage)
}

func TestPasteWithoutDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	h.request(http.MethodPost, "/homes/import", h.operatorToken, object{"text": "Logement\tCompteur\tkWc\nAllée 1\t007\t3\n"})

	assert.Empty(t, h.listHomeLabels(""))
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	for _, body := range []string{"", "{", "[]", `{"name":"North"} {}`} {
		requireErrorCode(t, http.StatusBadRequest, "invalid_request", h.request(http.MethodPost, "/groups", h.operatorToken, body))
	}
}
