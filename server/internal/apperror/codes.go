package apperror

import "net/http"

// Code identifies a failure. The app translates it, so each one is part of the API.
type Code string

// The error codes of the API.
const (
	ValidationFailed Code = "validation_failed"
	Unauthorized     Code = "unauthorized"
	Forbidden        Code = "forbidden"
	NotFound         Code = "not_found"
	PayloadTooLarge  Code = "payload_too_large"
	RateLimited      Code = "rate_limited"
	Internal         Code = "internal"
	StorageFull      Code = "storage_full"
)

var statusByCode = map[Code]int{
	ValidationFailed: http.StatusBadRequest,
	Unauthorized:     http.StatusUnauthorized,
	Forbidden:        http.StatusForbidden,
	NotFound:         http.StatusNotFound,
	PayloadTooLarge:  http.StatusRequestEntityTooLarge,
	RateLimited:      http.StatusTooManyRequests,
	Internal:         http.StatusInternalServerError,
	StorageFull:      http.StatusInsufficientStorage,
}

// HTTPStatus returns the response status for the code.
func (c Code) HTTPStatus() int {
	if status, found := statusByCode[c]; found {
		return status
	}
	return http.StatusInternalServerError
}
