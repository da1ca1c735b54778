package httpserver

import (
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

// compressResponses gzips JSON and CSV bodies of 1 KB or more. Media and archives are already
// compressed, and keep their lengths and byte ranges.
func compressResponses(next http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json", "text/csv"}),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrapHandler(next), nil
}
