package api

import (
	"encoding/json"
	"errors"
	"io"
	"reflect"
	"strings"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
)

// bindJSON decodes the request body into target, a pointer to a struct of the openapi package.
// When it returns false, it has sent the refusal.
func bindJSON(c *gin.Context, target any) bool {
	err := decodeBody(c.Request.Body, target)
	if err != nil {
		respondError(c, err)
	}
	return err == nil
}

func decodeBody(body io.Reader, target any) error {
	document, err := io.ReadAll(body)
	if apperror.HasCode(err, apperror.TooLarge) {
		return err
	}
	var members map[string]json.RawMessage
	if err != nil || json.Unmarshal(document, &members) != nil {
		return apperror.New(apperror.InvalidRequest, "the request body must be one JSON object")
	}
	if err := checkRequiredFields(members, reflect.TypeOf(target).Elem()); err != nil {
		return err
	}

	err = json.Unmarshal(document, target)
	if mismatch, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return apperror.FieldErrors{mismatch.Field: apperror.FieldInvalid}.Err()
	}
	return err
}

// checkRequiredFields refuses an absent or null member that would decode to a zero value.
// oapi-codegen declares optional and nullable fields as pointers, so every other field is required.
func checkRequiredFields(members map[string]json.RawMessage, bodyType reflect.Type) error {
	fields := apperror.FieldErrors{}
	for field := range bodyType.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		value, isPresent := members[name]
		if field.Type.Kind() != reflect.Pointer && (!isPresent || string(value) == "null") {
			fields[name] = apperror.FieldRequired
		}
	}
	return fields.Err()
}
