package exports

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/klauspost/compress/zip"

	"roundmark/server/internal/evidence"
)

// zipWriter streams files into a ZIP archive and records their hashes for the manifest.
type zipWriter struct {
	writer     *zip.Writer
	modifiedAt time.Time
	files      []evidence.ManifestFile
}

func newZipWriter(w io.Writer, modifiedAt time.Time) *zipWriter {
	return &zipWriter{writer: zip.NewWriter(w), modifiedAt: modifiedAt}
}

// writeFile deflates photos too: readers that stream cannot find the end of a stored entry whose
// size follows its data.
func (z *zipWriter) writeFile(path string, writeContent func(io.Writer) error) error {
	entry, err := z.writer.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: z.modifiedAt})
	if err != nil {
		return fmt.Errorf("create %s: %w", path, err)
	}
	hash := sha256.New()
	if err := writeContent(io.MultiWriter(entry, hash)); err != nil {
		return fmt.Errorf("write %s: %w", path, err)
	}
	z.files = append(z.files, evidence.ManifestFile{Path: path, SHA256: hex.EncodeToString(hash.Sum(nil))})
	return nil
}

func (z *zipWriter) copyFile(path string, content io.Reader) error {
	return z.writeFile(path, func(w io.Writer) error {
		_, err := io.Copy(w, content)
		return err
	})
}

func (z *zipWriter) encodeFile(path string, encodeValues func(*json.Encoder) error) error {
	return z.writeFile(path, func(w io.Writer) error { return encodeValues(json.NewEncoder(w)) })
}

// closeWithManifest writes manifest with the hashes of the files so far, then the ZIP directory.
func (z *zipWriter) closeWithManifest(manifest evidence.Manifest) error {
	manifest.Files = z.files
	err := z.encodeFile(evidence.ManifestPath, func(encoder *json.Encoder) error {
		encoder.SetIndent("", "  ")
		return encoder.Encode(manifest)
	})
	if err != nil {
		return err
	}
	return z.writer.Close()
}
