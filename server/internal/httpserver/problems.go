package httpserver

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

var errDatabaseUnavailable = apperror.New(http.StatusServiceUnavailable, "database_unavailable",
	"database is unavailable; retry later")

// writeProblem sends err as an RFC 9457 problem document.
func writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	abortStartedResponse(r, err)
	problem := classifyError(err)
	if problem.Status >= http.StatusInternalServerError {
		getLogger(r.Context()).Error("request failed", "error", err)
	}
	if problem.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(problem.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(problem.Status)
	err = json.NewEncoder(w).Encode(api.ProblemDetails{
		Title:  http.StatusText(problem.Status),
		Status: problem.Status,
		Code:   problem.Code,
		Detail: problem.Detail,
		Errors: problem.FieldErrors,
	})
	if err != nil {
		getLogger(r.Context()).Debug("write problem response", "error", err)
	}
}

// classifyError returns the client's view of err. A lookup that found no row is a 404, so
// handlers need not translate pgx.ErrNoRows for the record that the request names.
func classifyError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large",
			"request body exceeds maximum %d bytes", sizeErr.Limit)
	}
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return apperror.NewNotFoundError("not_found", "record does not exist")
	case database.IsInvalidText(err):
		return apperror.NewValidationError("text_invalid", "text contains NUL or invalid UTF-8")
	case errors.Is(err, context.Canceled):
		return apperror.New(http.StatusRequestTimeout, "request_cancelled", "request was cancelled")
	case errors.Is(err, context.DeadlineExceeded):
		return apperror.New(http.StatusServiceUnavailable, "timeout", "request exceeded its timeout")
	case database.IsUnavailable(err):
		return errDatabaseUnavailable
	default:
		return apperror.New(http.StatusInternalServerError, "internal_error", "internal server error")
	}
}

// writeDecodingProblem reports a parameter or body that the generated code could not decode.
func writeDecodingProblem(w http.ResponseWriter, r *http.Request, err error) {
	writeProblem(w, r, toValidationError(err))
}

func writeRouteNotFound(w http.ResponseWriter, r *http.Request) {
	writeProblem(w, r, apperror.NewNotFoundError("route_not_found", "no operation matches the method and path"))
}
