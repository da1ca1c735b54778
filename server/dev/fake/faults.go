package fake

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/felixge/httpsnoop"
)

// FaultKind names a way in which a request fails.
type FaultKind string

// The kinds of fault.
const (
	// FaultServerError answers 500 without running the handler.
	FaultServerError FaultKind = "server_error"
	// FaultTimeout sends no answer until the client gives up.
	FaultTimeout FaultKind = "timeout"
	// FaultLostResponse runs the handler, then closes the connection without an answer.
	FaultLostResponse FaultKind = "lost_response"
	// FaultCaptivePortal answers 200 with a Wi-Fi login page.
	FaultCaptivePortal FaultKind = "captive_portal"
)

// Fault fails the next Count requests whose path starts with PathPrefix.
type Fault struct {
	Kind       FaultKind `json:"kind"`
	PathPrefix string    `json:"pathPrefix"`
	Count      int       `json:"count"`
}

// Faults injects failures in front of a handler.
type Faults struct {
	mutex  sync.Mutex
	faults []*Fault
}

// AddFault queues fault behind those added before it.
func (f *Faults) AddFault(fault Fault) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.faults = append(f.faults, &fault)
}

// HandleAddFault adds the Fault in the request's JSON body.
func (f *Faults) HandleAddFault(w http.ResponseWriter, r *http.Request) {
	var fault Fault
	if err := json.NewDecoder(r.Body).Decode(&fault); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	f.AddFault(fault)
	w.WriteHeader(http.StatusNoContent)
}

// WrapHandler returns next with the faults applied.
func (f *Faults) WrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		switch f.takeFault(r.URL.Path) {
		case FaultServerError:
			http.Error(w, "forced failure", http.StatusInternalServerError)
		case FaultTimeout:
			// net/http reports a closed connection only after the body has been read.
			if _, err := io.Copy(io.Discard, r.Body); err == nil {
				<-r.Context().Done()
			}
		case FaultLostResponse:
			next.ServeHTTP(discardResponse(w), r)
			panic(http.ErrAbortHandler)
		case FaultCaptivePortal:
			w.Header().Set("Content-Type", "text/html")
			fmt.Fprint(w, "<html><body>Sign in to use this network</body></html>")
		default:
			next.ServeHTTP(w, r)
		}
	})
}

func (f *Faults) takeFault(path string) FaultKind {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, fault := range f.faults {
		if fault.Count > 0 && strings.HasPrefix(path, fault.PathPrefix) {
			fault.Count--
			return fault.Kind
		}
	}
	return ""
}

func discardResponse(w http.ResponseWriter) http.ResponseWriter {
	return httpsnoop.Wrap(w, httpsnoop.Hooks{
		Write:       func(httpsnoop.WriteFunc) httpsnoop.WriteFunc { return io.Discard.Write },
		WriteHeader: func(httpsnoop.WriteHeaderFunc) httpsnoop.WriteHeaderFunc { return func(int) {} },
	})
}
