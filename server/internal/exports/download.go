package exports

import (
	"io"
	"mime"
	"net/http"
)

// download is a streamed file. If writeBody fails after its first write, package httpserver aborts
// the connection.
type download struct {
	fileName    string
	contentType string
	writeBody   func(io.Writer) error
}

func (d download) VisitDownloadCsvResponse(w http.ResponseWriter) error {
	return d.writeResponse(w)
}

func (d download) VisitDownloadEvidenceResponse(w http.ResponseWriter) error {
	return d.writeResponse(w)
}

func (d download) writeResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", d.contentType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.fileName}))
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.Header().Set("Cache-Control", "no-store")
	return d.writeBody(w)
}
