package api

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/ingest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// schemaOptions validates each format with the parser that will decode it.
var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid": openapi3.NewCallbackValidator(uuid.Validate),
		"date-time": openapi3.NewCallbackValidator(func(value string) error {
			return new(time.Time).UnmarshalText([]byte(value))
		}),
	}),
}

var validationOptions = &openapi3filter.Options{
	AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
	SchemaValidationOptions: schemaOptions,
	SkipSettingDefaults:     true,
	// Handlers receive the validated value, instead of a second, case-insensitive decoding.
	KeepValidatedValue: true,
}

type requestValidator struct {
	ingest *ingest.Service
}

// validateRequest checks the parameters and the body against openapi.yaml.
func (v requestValidator) validateRequest(c *gin.Context, route *routers.Route) error {
	body, err := readBody(c.Request)
	if err != nil {
		return err
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err = openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: route, Options: validationOptions,
	})
	switch {
	case err == nil:
		return nil
	case isEventError(err):
		return v.rejectBatch(route.Spec, body)
	default:
		return apperror.New(openapi.ErrorCodeInvalidRequest, "%s", describeValidationError(err))
	}
}

// readBody returns the request's body and leaves it readable.
func readBody(request *http.Request) ([]byte, error) {
	body, err := io.ReadAll(request.Body)
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.New(openapi.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", maxBodyBytes)
	}
	if err != nil {
		return nil, apperror.New(openapi.ErrorCodeInvalidRequest, "request body is incomplete")
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

// describeValidationError names the field and the rule. The error's own text quotes the whole
// body, which can hold a token.
func describeValidationError(err error) string {
	location := "request body"
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		location = "parameter " + requestErr.Parameter.Name
	}
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return "invalid " + location + ": missing, malformed or of the wrong content type"
	}
	if path := schemaErr.JSONPointer(); len(path) > 0 {
		location = strings.Join(path, ".")
	}
	return "invalid " + location + ": " + schemaErr.Reason
}
