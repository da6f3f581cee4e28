package api

import (
	"bytes"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	// Exports use the separator of their language, which the default CSV decoder refuses.
	openapi3filter.RegisterBodyDecoder("text/csv", openapi3filter.PlainBodyDecoder)
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// requireValidResponse checks the status and body of result against the operation in openapi.yaml.
func requireValidResponse(tb testing.TB, request *http.Request, result response) {
	tb.Helper()
	router, err := loadContractRouter()
	require.NoError(tb, err)
	route, _, err := router.FindRoute(request)
	require.NoError(tb, err, "openapi.yaml has no operation for %s %s", request.Method, request.URL.Path)
	if result.status < http.StatusBadRequest {
		require.NotNil(tb, route.Operation.Responses.Status(result.status), "status %d is not documented", result.status)
	}
	require.NoError(tb, openapi3filter.ValidateResponse(tb.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 result.status,
		Header:                 result.header,
		Body:                   io.NopCloser(bytes.NewReader(result.body)),
	}))
}
