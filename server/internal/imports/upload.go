package imports

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"

	"roundmark/server/internal/apperror"
	"roundmark/server/internal/imports/document"
)

// upload is the `file` or `text` part of a request.
type upload struct {
	document.File
	isPastedText bool
}

func readUpload(body *multipart.Reader) (upload, error) {
	var uploads []upload
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return upload{}, toBodyError(err)
		}
		if part.FormName() != "file" && part.FormName() != "text" {
			continue
		}
		content, err := io.ReadAll(http.MaxBytesReader(nil, part, document.MaxFileBytes))
		if err != nil {
			return upload{}, toBodyError(err)
		}
		file := document.File{Name: decodeFileName(part.FileName()), Content: content}
		uploads = append(uploads, upload{File: file, isPastedText: part.FormName() == "text"})
	}
	if len(uploads) != 1 {
		return upload{}, apperror.NewFieldError("file", "field_invalid",
			"body has %d file or text parts, expected 1", len(uploads))
	}
	return uploads[0], nil
}

func readSpreadsheet(body *multipart.Reader) (document.Document, error) {
	input, err := readUpload(body)
	if err != nil {
		return document.Document{}, err
	}
	return document.ReadSpreadsheet(input.File)
}

// decodeFileName reverses the percent-encoding that React Native's FormData applies.
func decodeFileName(name string) string {
	if decoded, err := url.PathUnescape(name); err == nil {
		return decoded
	}
	return name
}

func toBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return apperror.NewValidationError("request_invalid", "read multipart body: %v", err)
}
