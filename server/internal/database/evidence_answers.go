package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// VisitEvidenceAnswers is ListEvidenceAnswers without the allocation of each row and of their
// slice, for exports that read millions of rows.
func (q *Queries) VisitEvidenceAnswers(
	ctx context.Context, runIDs []uuid.UUID, visitRow func(ListEvidenceAnswersRow),
) error {
	rows, err := q.db.Query(ctx, listEvidenceAnswers, runIDs)
	if err != nil {
		return err
	}
	var row ListEvidenceAnswersRow
	columns := []any{&row.RunID, &row.ID, &row.StepID, &row.Value, &row.Na, &row.Note, &row.AnsweredAt, &row.AuthorID}
	_, err = pgx.ForEachRow(rows, columns, func() error {
		visitRow(row)
		return nil
	})
	return err
}
