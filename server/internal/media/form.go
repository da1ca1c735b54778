package media

import (
	"bufio"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
)

const (
	maxFieldBytes = 64
	// detectionBytes is how much of a file mimetype.Detect reads.
	detectionBytes = 4096
)

// uploadForm is a POST /media body that has been read up to the start of its file.
type uploadForm struct {
	id      uuid.UUID
	purpose api.MediaPurpose
	// contentType is detected from the file's first bytes; the client's claim is ignored.
	contentType string
	file        io.Reader
}

// checksum identifies a file's content.
type checksum struct {
	byteSize int
	sha256   string
}

func readUploadForm(reader *multipart.Reader) (uploadForm, error) {
	idText, err := readField(reader, "id")
	if err != nil {
		return uploadForm{}, err
	}
	mediaID, err := uuid.Parse(idText)
	if err != nil {
		return uploadForm{}, apperror.NewFieldError("id", "field_invalid", "id %q is not a UUID", idText)
	}
	purpose, err := readField(reader, "purpose")
	if err != nil {
		return uploadForm{}, err
	}
	part, err := openPart(reader, "file")
	if err != nil {
		return uploadForm{}, err
	}
	file := bufio.NewReaderSize(part, detectionBytes)
	prefix, err := file.Peek(detectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return uploadForm{}, classifyCopyError(err)
	}
	return uploadForm{
		id: mediaID, purpose: api.MediaPurpose(purpose), contentType: mimetype.Detect(prefix).String(), file: file,
	}, nil
}

func readField(reader *multipart.Reader, name string) (string, error) {
	part, err := openPart(reader, name)
	if err != nil {
		return "", err
	}
	value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
	if err != nil {
		return "", classifyCopyError(err)
	}
	return string(value), nil
}

func openPart(reader *multipart.Reader, name string) (*multipart.Part, error) {
	part, err := reader.NextPart()
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, classifyCopyError(err)
	}
	if err != nil || part.FormName() != name {
		return nil, apperror.NewValidationError("multipart_invalid",
			"field %q is missing or out of order; the order is id, purpose, file", name)
	}
	return part, nil
}

// getMaxBytes returns the size limit of the file's type, and refuses a type that limits lacks.
func (f uploadForm) getMaxBytes(limits sizeLimits) (int, error) {
	maxBytes, isAccepted := limits[f.contentType]
	if !isAccepted {
		return 0, apperror.New(http.StatusUnsupportedMediaType, "media_type_unsupported",
			"file has type %s, which is not one of %v", f.contentType, slices.Sorted(maps.Keys(limits)))
	}
	return maxBytes, nil
}

// copyFile streams the file to destination. It stops one byte past maxBytes, so that the checksum
// of a larger file has a byteSize above maxBytes.
func (f uploadForm) copyFile(destination io.Writer, maxBytes int) (checksum, error) {
	hash := sha256.New()
	byteCount, err := io.Copy(io.MultiWriter(hash, destination), io.LimitReader(f.file, int64(maxBytes)+1))
	if err != nil {
		return checksum{}, classifyCopyError(err)
	}
	return checksum{byteSize: int(byteCount), sha256: hex.EncodeToString(hash.Sum(nil))}, nil
}

// classifyCopyError reports err as a cut upload unless the store or the body limit caused it.
func classifyCopyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || errors.Is(err, errStoreUnavailable) {
		return err
	}
	return apperror.New(http.StatusRequestTimeout, "upload_incomplete", "request body ended before the end of file")
}
