package testserver

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// ExecuteSQL runs a statement that arranges state for a test.
func (s *Server) ExecuteSQL(t testing.TB, statement string, args ...any) {
	t.Helper()
	_, err := s.Pool.Exec(t.Context(), statement, args...)
	require.NoError(t, err)
}

// CountRows returns the number of rows in source: a table name with an optional WHERE clause.
func (s *Server) CountRows(t testing.TB, source string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source, args...).Scan(&rowCount))
	return rowCount
}

// ListAuditActions returns "entity.action" for each entry in the subject's change log, in order.
func (s *Server) ListAuditActions(t testing.TB, subjectID uuid.UUID) []string {
	t.Helper()
	entries, err := s.Queries.ListSubjectAuditEntries(t.Context(), subjectID)
	require.NoError(t, err)
	return database.MapRows(entries, func(entry database.AuditLog) string {
		return entry.Entity + "." + entry.Action
	})
}

// RequireProblem fails the test unless problem has the expected status and code.
func RequireProblem(t testing.TB, problem *api.ProblemDetails, expectedStatus int, expectedCode string) {
	t.Helper()
	require.NotNil(t, problem, "request succeeded; expected problem %s", expectedCode)
	require.Equal(t, expectedCode, problem.Code, problem.Detail)
	require.Equal(t, expectedStatus, problem.Status)
}
