package httpserver

import (
	"context"
	"net/http"

	"github.com/felixge/httpsnoop"
)

type bodyStartedKey struct{}

// trackBodyStart records in the request's context whether any of the response body was written.
func trackBodyStart(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		isStarted := false
		tracked := httpsnoop.Wrap(w, httpsnoop.Hooks{
			Write: func(write httpsnoop.WriteFunc) httpsnoop.WriteFunc {
				return func(data []byte) (int, error) {
					isStarted = true
					return write(data)
				}
			},
		})
		next.ServeHTTP(tracked, r.WithContext(context.WithValue(r.Context(), bodyStartedKey{}, &isStarted)))
	})
}

// abortStartedResponse closes the connection if part of the body was written before err. Ending
// the response normally would make a truncated file look complete.
func abortStartedResponse(r *http.Request, err error) {
	if isStarted, ok := r.Context().Value(bodyStartedKey{}).(*bool); ok && *isStarted {
		getLogger(r.Context()).Warn("response aborted", "route", r.Pattern, "error", err)
		panic(http.ErrAbortHandler)
	}
}
