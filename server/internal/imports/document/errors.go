package document

import (
	"net/http"

	"roundmark/server/internal/apperror"
)

func newEmptyError() error {
	return apperror.NewValidationError("import_file_empty", "file has no text")
}

func newPasswordError() error {
	return apperror.NewValidationError("import_file_password_protected", "file is encrypted")
}

func newUnsupportedError(detail string) error {
	return apperror.NewValidationError("import_format_unsupported", "%s", detail)
}

func newLimitError(code, format string, args ...any) error {
	return apperror.New(http.StatusRequestEntityTooLarge, code, format, args...)
}

func newCorruptError(cause any) error {
	return apperror.NewValidationError("import_file_corrupt", "file is corrupt: %.200v", cause)
}

func newEncodingError(cause error) error {
	return apperror.NewValidationError("import_encoding_unsupported", "decode text: %v", cause)
}

func newOutdatedError() error {
	return apperror.NewValidationError("import_format_outdated", "file is in an Office 97-2003 format")
}
