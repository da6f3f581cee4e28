package apperror

import "net/http"

// Code identifies a failure. The app translates it, so each one is part of the API.
type Code string

// The error codes of the API.
const (
	InvalidRequest     Code = "invalid_request"
	InvalidFile        Code = "invalid_file"
	RangeTooLong       Code = "range_too_long"
	LinkInvalid        Code = "link_invalid"
	LinkExpired        Code = "link_expired"
	LinkRevoked        Code = "link_revoked"
	LinkUsed           Code = "link_used"
	Unauthorized       Code = "unauthorized"
	InvalidCredentials Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	Forbidden          Code = "forbidden"
	NotFound           Code = "not_found"
	MethodNotAllowed   Code = "method_not_allowed"
	Conflict           Code = "conflict"
	TenantActive       Code = "tenant_active"
	HomeArchived       Code = "home_archived"
	EmailIsOperator    Code = "email_is_operator"
	EmailHasHome       Code = "email_has_home"
	ApplianceLimit     Code = "appliance_limit"
	TooLarge           Code = "too_large"
	RateLimited        Code = "rate_limited"
	Internal           Code = "internal"
	MailUnavailable    Code = "mail_unavailable"
	StorageFull        Code = "storage_full"
)

// The codes that describe an invalid request field.
const (
	FieldRequired   = "required"
	FieldInvalid    = "invalid"
	FieldTooShort   = "too_short"
	FieldTooLong    = "too_long"
	FieldTooEarly   = "too_early"
	FieldOutOfRange = "out_of_range"
	FieldDuplicate  = "duplicate"
	FieldNotFound   = "not_found"
)

var statusByCode = map[Code]int{
	InvalidRequest:     http.StatusBadRequest,
	InvalidFile:        http.StatusBadRequest,
	RangeTooLong:       http.StatusBadRequest,
	LinkInvalid:        http.StatusBadRequest,
	LinkExpired:        http.StatusBadRequest,
	LinkRevoked:        http.StatusBadRequest,
	LinkUsed:           http.StatusBadRequest,
	Unauthorized:       http.StatusUnauthorized,
	InvalidCredentials: http.StatusUnauthorized,
	Forbidden:          http.StatusForbidden,
	NotFound:           http.StatusNotFound,
	MethodNotAllowed:   http.StatusMethodNotAllowed,
	Conflict:           http.StatusConflict,
	TenantActive:       http.StatusConflict,
	HomeArchived:       http.StatusConflict,
	EmailIsOperator:    http.StatusConflict,
	EmailHasHome:       http.StatusConflict,
	ApplianceLimit:     http.StatusConflict,
	TooLarge:           http.StatusRequestEntityTooLarge,
	RateLimited:        http.StatusTooManyRequests,
	Internal:           http.StatusInternalServerError,
	MailUnavailable:    http.StatusServiceUnavailable,
	StorageFull:        http.StatusInsufficientStorage,
}

// HTTPStatus returns the response status for the code.
func (c Code) HTTPStatus() int {
	if status, found := statusByCode[c]; found {
		return status
	}
	return http.StatusInternalServerError
}
