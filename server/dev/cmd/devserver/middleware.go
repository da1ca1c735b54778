package main

import (
	"encoding/json"
	"io/fs"
	"net/http"
	"net/netip"
	"net/url"
	"os"
	"strings"
)

func respondWithJSON(handle func(*http.Request) (any, error)) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, err := handle(r)
		if err == nil {
			w.Header().Set("Content-Type", "application/json")
			err = json.NewEncoder(w).Encode(body)
		}
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
		}
	})
}

func requireLoopback(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		address, err := netip.ParseAddrPort(r.RemoteAddr)
		if err != nil || !address.Addr().IsLoopback() {
			http.Error(w, "this route answers loopback clients only", http.StatusForbidden)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// allowLocalOrigins lets the browser preview, which Expo serves on another port, call the API.
func allowLocalOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		origin, err := url.Parse(r.Header.Get("Origin"))
		if err == nil && (origin.Hostname() == "localhost" || origin.Hostname() == "127.0.0.1") {
			w.Header().Set("Access-Control-Allow-Origin", origin.String())
			w.Header().Set("Access-Control-Allow-Methods", "*")
			w.Header().Set("Access-Control-Allow-Headers", "Authorization, *")
			w.Header().Set("Access-Control-Expose-Headers", "*")
		}
		if r.Method == http.MethodOptions {
			w.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(w, r)
	})
}

// serveWebPreview answers page loads and asset requests from directory, and passes on the rest.
func serveWebPreview(directory string, next http.Handler) http.Handler {
	files := os.DirFS(directory)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		name := strings.TrimPrefix(r.URL.Path, "/")
		if strings.HasPrefix(r.Header.Get("Accept"), "text/html") {
			name = "index.html"
			// A page such as /issues/{id} shares its URL with an API route, so it must not be cached.
			w.Header().Set("Cache-Control", "no-store")
		}
		if info, err := fs.Stat(files, name); err == nil && !info.IsDir() {
			http.ServeFileFS(w, r, files, name)
			return
		}
		next.ServeHTTP(w, r)
	})
}
