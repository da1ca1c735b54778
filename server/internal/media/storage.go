package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

const (
	// writeBufferBytes joins the 4 KB reads of mime/multipart into fewer system calls.
	writeBufferBytes = 64 << 10
	// An S3 upload holds its parts in memory. 5 MB is the smallest part that S3 accepts.
	uploadPartBytes       = 5 << 20
	uploadPartConcurrency = 1
)

var errStoreUnavailable = apperror.New(http.StatusServiceUnavailable, "media_store_unavailable",
	"media store is unavailable; retry later")

// GetPhotoKey returns the key of photo's bytes in the media store.
func GetPhotoKey(photo database.Photo) string {
	return fmt.Sprintf("%s/photos/%s/%s", photo.OrgID, photo.SiteID, photo.ID)
}

func getTrainingKey(orgID, objectID uuid.UUID) string {
	return fmt.Sprintf("%s/training/%s", orgID, objectID)
}

// OpenObject returns a reader of the stored bytes at key. Its error is a 503 that wraps the store's.
func OpenObject(ctx context.Context, bucket *blob.Bucket, key string) (*blob.Reader, error) {
	reader, err := bucket.NewReader(ctx, key, nil)
	return reader, wrapStoreError(err)
}

// writeObject stores what writeContent writes under key, or nothing if writeContent fails.
func writeObject(
	ctx context.Context, bucket *blob.Bucket, key, contentType string, writeContent func(io.Writer) error,
) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	var localFile *os.File // Stays nil unless the store is a directory.
	writer, err := bucket.NewWriter(ctx, key, &blob.WriterOptions{
		ContentType:    contentType,
		BufferSize:     uploadPartBytes,
		MaxConcurrency: uploadPartConcurrency,
		BeforeWrite: func(getDriverValue func(any) bool) error {
			getDriverValue(&localFile)
			return nil
		},
	})
	if err != nil {
		return wrapStoreError(err)
	}

	buffer := bufio.NewWriterSize(storeWriter{writer}, writeBufferBytes)
	err = writeContent(buffer)
	if err == nil {
		err = buffer.Flush()
	}
	// The directory driver does not call fsync, and an acknowledged upload must survive a power cut.
	if err == nil && localFile != nil {
		err = wrapStoreError(localFile.Sync())
	}
	if err != nil {
		cancel() // Closing a cancelled writer discards what it has written.
		return errors.Join(err, writer.Close())
	}
	return wrapStoreError(writer.Close())
}

// storeWriter marks write errors as the store's, to tell them from errors in reading the request.
type storeWriter struct {
	destination io.Writer
}

func (w storeWriter) Write(data []byte) (int, error) {
	byteCount, err := w.destination.Write(data)
	return byteCount, wrapStoreError(err)
}

func wrapStoreError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", errStoreUnavailable, err)
}
