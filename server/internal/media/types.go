package media

const (
	maxImageBytes    = 10 << 20
	maxDocumentBytes = 25 << 20
	maxVideoBytes    = 200 << 20
)

// sizeLimits maps each accepted content type to its maximum size in bytes.
type sizeLimits map[string]int

var (
	photoSizeLimits = sizeLimits{"image/jpeg": maxImageBytes, "image/png": maxImageBytes}

	trainingSizeLimits = sizeLimits{
		"image/jpeg":      maxImageBytes,
		"image/png":       maxImageBytes,
		"video/mp4":       maxVideoBytes,
		"video/x-m4v":     maxVideoBytes,
		"video/quicktime": maxVideoBytes,
		"application/pdf": maxDocumentBytes,

		"application/vnd.openxmlformats-officedocument.wordprocessingml.document":   maxDocumentBytes,
		"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet":         maxDocumentBytes,
		"application/vnd.openxmlformats-officedocument.presentationml.presentation": maxDocumentBytes,
	}
)
