package httpserver

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"roundmark/server/internal/apperror"
)

// validateRequest checks the parameters and body against the schemas of route.
func validateRequest(route *routers.Route, next http.Handler) http.Handler {
	options := &openapi3filter.Options{
		ExcludeRequestBody:  route.Operation.Extensions["x-handler-validates-body"] == true,
		SkipSettingDefaults: true,
		// The handler gets the value that was validated. Decoding the body again would also match
		// property names in another letter case, which no schema has checked.
		KeepValidatedValue: true,
	}
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := checkSchemas(r, route, options); err != nil {
			writeProblem(w, r, toValidationError(err))
			return
		}
		next.ServeHTTP(w, r)
	})
}

// checkSchemas avoids openapi3filter.ValidateRequest, whose security check buffers the whole body.
func checkSchemas(r *http.Request, route *routers.Route, options *openapi3filter.Options) error {
	input := &openapi3filter.RequestValidationInput{
		Request: r, Route: route, Options: options, PathParams: map[string]string{},
	}
	for _, parameter := range route.Operation.Parameters {
		input.PathParams[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return err
		}
	}
	if route.Operation.RequestBody == nil || options.ExcludeRequestBody {
		return nil
	}
	return openapi3filter.ValidateRequestBody(r.Context(), input, route.Operation.RequestBody.Value)
}

func toValidationError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err)
	schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err)
	if !isRequestErr || !isSchemaErr {
		return apperror.NewValidationError("request_invalid", "%v", err)
	}
	path := strings.Join(schemaErr.JSONPointer(), ".")
	if requestErr.Parameter != nil {
		path = requestErr.Parameter.Name
	}
	return apperror.NewFieldError(path, "field_invalid", "%s: %s", path, schemaErr.Reason)
}
