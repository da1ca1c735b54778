package database

import (
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUniqueViolation reports whether err is a violation of the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == pgerrcode.UniqueViolation && pgErr.ConstraintName == constraintName
}

// IsInvalidText reports whether PostgreSQL refused a parameter for holding NUL or invalid UTF-8.
func IsInvalidText(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgErr.Code == pgerrcode.CharacterNotInRepertoire ||
		pgErr.Code == pgerrcode.UntranslatableCharacter)
}

// IsUnavailable reports whether a query failed because its connection was refused or lost.
func IsUnavailable(err error) bool {
	if _, isConnectErr := errors.AsType[*pgconn.ConnectError](err); isConnectErr {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgErr.Code) || pgerrcode.IsOperatorIntervention(pgErr.Code)
	}
	_, isNetworkErr := errors.AsType[*net.OpError](err)
	return isNetworkErr || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}

// RedactError returns the text of err without the message of a data exception, in which
// PostgreSQL quotes the value that it refused. The SQLSTATE stays.
func RedactError(err error) string {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgerrcode.IsDataException(pgErr.Code) {
		return strings.ReplaceAll(err.Error(), pgErr.Message, "data exception")
	}
	return err.Error()
}
