package history

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/timezone"
)

// entryFormatter holds the records that one page of audit entries refers to by ID.
type entryFormatter struct {
	location        *time.Location
	stepsByID       map[uuid.UUID]*api.Step
	memberNamesByID map[uuid.UUID]string
	photosByID      map[uuid.UUID]*api.Photo
}

func loadEntryFormatter(
	ctx context.Context, queries *database.Queries, site database.Site, stepsByID map[uuid.UUID]*api.Step,
	entries []auditEntry,
) (entryFormatter, error) {
	var memberIDs, photoIDs []uuid.UUID
	for _, entry := range entries {
		assignee, owner := entry.diff.AssigneeID, entry.diff.OwnerID
		memberIDs = append(memberIDs, assignee.From, assignee.To, owner.From, owner.To)
		if entry.Entity == string(auditlog.EntityPhoto) {
			photoIDs = append(photoIDs, entry.EntityID)
		}
	}
	location, err := timezone.LoadLocation(site.TimeZone)
	if err != nil {
		return entryFormatter{}, fmt.Errorf("load time zone of site %s: %w", site.ID, err)
	}
	members, err := queries.ListChangeLogMemberNames(ctx, database.ListChangeLogMemberNamesParams{
		OrgID: site.OrgID, Ids: memberIDs,
	})
	if err != nil {
		return entryFormatter{}, fmt.Errorf("list member names: %w", err)
	}
	photos, err := queries.ListPhotoRecordsByID(ctx, photoIDs)
	if err != nil {
		return entryFormatter{}, fmt.Errorf("list %d photos by ID: %w", len(photoIDs), err)
	}

	formatter := entryFormatter{
		location:        location,
		stepsByID:       stepsByID,
		memberNamesByID: map[uuid.UUID]string{},
		photosByID:      map[uuid.UUID]*api.Photo{},
	}
	for _, member := range members {
		formatter.memberNamesByID[member.ID] = member.Name
	}
	for _, photo := range photos {
		if photo.DeletedAt == nil {
			formatter.photosByID[photo.ID] = new(media.ToAPIPhoto(photo))
		}
	}
	return formatter, nil
}

func (f entryFormatter) formatEntry(entry auditEntry) api.ChangeLogEntry {
	result := api.ChangeLogEntry{
		ID:         strconv.FormatInt(entry.Sequence, 10),
		Kind:       entry.getKind(),
		ActorName:  entry.ActorName,
		OccurredAt: entry.OccurredAt,
		ReceivedAt: entry.ReceivedAt,
		Changes:    f.formatChanges(entry.diff),
		Flags:      listAddedFlags(entry.diff.Flags),
		Photo:      f.photosByID[entry.EntityID],
	}
	if step, found := f.stepsByID[entry.diff.StepID.To]; found {
		result.StepID, result.StepPrompt = &step.ID, &step.Prompt
	}
	return result
}

// formatChanges returns the fields whose display value differs between the two sides of diff.
func (f entryFormatter) formatChanges(diff auditDiff) []api.FieldChange {
	reason := cmp.Or(diff.Reason.To, diff.CancelReason.To, cancelCauseLabels[diff.CancelCause.To])
	changes := []api.FieldChange{
		f.formatAnswerChange(diff),
		formatTextChange(api.ChangeFieldNote, diff.Note),
		formatChange(api.ChangeFieldAssignee, diff.AssigneeID, f.getMemberName),
		formatChange(api.ChangeFieldDueAt, diff.DueAt, f.formatTime),
		formatChange(api.ChangeFieldStartedAt, diff.StartedAt, f.formatTime),
		formatChange(api.ChangeFieldScore, diff.ScoreTenths, formatTenths),
		formatChange(api.ChangeFieldVerdict, diff.Verdict, formatEnum),
		formatChange(api.ChangeFieldNonConformityCount, diff.NonConformityCount, formatCount),
		formatTextChange(api.ChangeFieldTitle, diff.Title),
		formatTextChange(api.ChangeFieldDescription, diff.Description),
		formatChange(api.ChangeFieldSeverity, diff.Severity, formatEnum),
		formatChange(api.ChangeFieldStatus, diff.Status, formatEnum),
		formatChange(api.ChangeFieldOwner, diff.OwnerID, f.getMemberName),
		formatChange(api.ChangeFieldDueDate, diff.DueDate, formatDate),
		formatChange(api.ChangeFieldSourceAnswer, diff.AnswerChanged, formatSourceAnswer),
		formatTextChange(api.ChangeFieldComment, diff.Text),
		{Field: api.ChangeFieldReason, To: reason},
	}
	return slices.DeleteFunc(changes, func(field api.FieldChange) bool { return field.From == field.To })
}

func (f entryFormatter) formatAnswerChange(diff auditDiff) api.FieldChange {
	answer := api.FieldChange{Field: api.ChangeFieldAnswer}
	if step, found := f.stepsByID[diff.StepID.To]; found {
		answer.From = scoring.FormatResponse(*step, scoring.Response{Value: diff.Value.From, NA: diff.NA.From})
		answer.To = scoring.FormatResponse(*step, scoring.Response{Value: diff.Value.To, NA: diff.NA.To})
	}
	return answer
}

func (f entryFormatter) getMemberName(memberID uuid.UUID) string {
	return f.memberNamesByID[memberID]
}

func (f entryFormatter) formatTime(instant time.Time) string {
	if instant.IsZero() {
		return ""
	}
	return instant.In(f.location).Format(dateTimeLayout)
}

func formatChange[Value any](
	field api.ChangeField, values change[Value], formatValue func(Value) string,
) api.FieldChange {
	return api.FieldChange{Field: field, From: formatValue(values.From), To: formatValue(values.To)}
}

func formatTextChange(field api.ChangeField, texts change[string]) api.FieldChange {
	return api.FieldChange{Field: field, From: texts.From, To: texts.To}
}

func listAddedFlags(flags change[[]api.RunFlag]) []api.RunFlag {
	addedFlags := []api.RunFlag{}
	for _, flag := range flags.To {
		if !slices.Contains(flags.From, flag) {
			addedFlags = append(addedFlags, flag)
		}
	}
	return addedFlags
}
