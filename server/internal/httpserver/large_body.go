package httpserver

import (
	"bytes"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"roundmark/server/internal/apperror"
)

// maxJSONValueCount is more than a valid body of 8 MB holds. Decoding 8 MB of empty objects would
// allocate hundreds of megabytes before any schema refused them.
const maxJSONValueCount = 500_000

// hasLargeJSONBody reports whether r can make the server decode more than defaultMaxBodyBytes.
func hasLargeJSONBody(operation *openapi3.Operation, r *http.Request) bool {
	_, allowsLargeBody := operation.Extensions["x-max-body-bytes"]
	isLengthUnknown := r.ContentLength < 0
	return allowsLargeBody && (isLengthUnknown || r.ContentLength > defaultMaxBodyBytes) &&
		operation.RequestBody.Value.Content["application/json"] != nil
}

func limitJSONValueCount(operation *openapi3.Operation, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if hasLargeJSONBody(operation, r) {
			body, err := readBoundedJSON(r.Body)
			if err != nil {
				writeProblem(w, r, err)
				return
			}
			r.Body = io.NopCloser(bytes.NewReader(body))
		}
		next.ServeHTTP(w, r)
	})
}

func readBoundedJSON(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(reader)
	if err != nil {
		return nil, toValidationError(err)
	}
	if countJSONValues(body) > maxJSONValueCount {
		return nil, apperror.New(http.StatusRequestEntityTooLarge, "body_too_large",
			"request body exceeds maximum %d JSON values", maxJSONValueCount)
	}
	return body, nil
}

// countJSONValues counts the commas and opening brackets outside strings; one precedes each nested value.
func countJSONValues(body []byte) int {
	valueCount, isInString, isEscaped := 0, false, false
	for _, character := range body {
		switch {
		case isEscaped:
			isEscaped = false
		case character == '"':
			isInString = !isInString
		case isInString:
			isEscaped = character == '\\'
		case character == ',' || character == '[' || character == '{':
			valueCount++
		}
	}
	return valueCount
}
