package templates

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// ListTrainingReads returns the training items that member has marked as read.
func ListTrainingReads(
	ctx context.Context, queries *database.Queries, member access.Member,
) ([]api.TrainingRead, error) {
	rows, err := queries.ListMemberTrainingReads(ctx, member.ID)
	if err != nil {
		return nil, fmt.Errorf("list training reads of member %s: %w", member.ID, err)
	}
	return database.MapRows(rows, func(row database.TrainingRead) api.TrainingRead {
		return api.TrainingRead{TemplateID: row.TemplateID, TrainingItemID: row.TrainingItemID, ReadAt: row.ReadAt}
	}), nil
}

// ApplyTrainingRead records that member has read an item of any published version of the template.
// The first read of an item is kept, and a ReadAt in the future is clamped to the current time.
func ApplyTrainingRead(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, read api.TrainingRead,
) error {
	if _, err := loadTemplate(ctx, tx.Queries, member, read.TemplateID); err != nil {
		return err
	}
	isPublished, err := tx.HasPublishedTrainingItem(ctx, database.HasPublishedTrainingItemParams{
		TemplateID: read.TemplateID, TrainingItemID: read.TrainingItemID,
	})
	if err != nil {
		return fmt.Errorf("find training item %s: %w", read.TrainingItemID, err)
	}
	if !isPublished {
		return apperror.NewNotFoundError("training_item_not_found",
			"template %s has no published training item %s", read.TemplateID, read.TrainingItemID)
	}
	if read.ReadAt.After(tx.Now) {
		read.ReadAt = tx.Now
	}
	err = tx.CreateTrainingRead(ctx, database.CreateTrainingReadParams{
		OrgID:          member.OrgID,
		MemberID:       member.ID,
		TemplateID:     read.TemplateID,
		TrainingItemID: read.TrainingItemID,
		ReadAt:         read.ReadAt,
	})
	if err != nil {
		return fmt.Errorf("create training read: %w", err)
	}
	return nil
}
