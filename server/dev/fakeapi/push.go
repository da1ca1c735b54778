package fakeapi

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/datasync"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/runs"
)

// PushItems applies the items in order.
func (h *handler) PushItems(
	ctx context.Context, request api.PushItemsRequestObject,
) (api.PushItemsResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	deviceClock, err := datasync.ValidateBatch(*request.Body, h.clock.Now())
	if err != nil {
		return nil, err
	}
	results := database.MapRows(request.Body.Items, func(itemJSON json.RawMessage) api.PushItemResult {
		return datasync.ToItemResult(h.applyItem(member, deviceClock, itemJSON), false)
	})
	return api.PushItems200JSONResponse{ServerTime: deviceClock.Now, Results: results}, nil
}

func (s *store) applyItem(member access.Member, deviceClock clock.Device, itemJSON json.RawMessage) error {
	item, err := datasync.DecodeItem(itemJSON)
	switch {
	case err != nil:
		return err
	case item.Run != nil:
		return s.applyRun(&runs.Push{Input: *item.Run, Member: member, Clock: deviceClock})
	case item.Issue != nil:
		return s.applyIssue(member, *item.Issue)
	case item.Comment != nil:
		return s.applyComment(member, *item.Comment)
	case item.StatusChange != nil:
		return s.applyStatusChange(member, *item.StatusChange)
	default:
		s.applyTrainingRead(member, *item.TrainingRead)
		return nil
	}
}

func (s *store) applyTrainingRead(member access.Member, read api.TrainingRead) {
	reads := s.trainingReadsByMember[member.ID]
	isSameItem := func(stored api.TrainingRead) bool { return stored.TrainingItemID == read.TrainingItemID }
	if !slices.ContainsFunc(reads, isSameItem) {
		s.trainingReadsByMember[member.ID] = append(reads, read)
	}
}

func (s *store) applyRun(push *runs.Push) error {
	if err := s.loadState(push); err != nil {
		return err
	}
	changes, err := push.PlanChanges()
	if err != nil {
		return err
	}
	if changes.Run != nil {
		s.storeRun(changes, push)
	}
	for _, photo := range changes.Photos {
		s.photos[photo.ID] = photo
	}
	s.syncNonConformities(push, changes)
	if changes.IsAfterCompletion {
		s.notifyLateAuthor(push)
	}
	return s.logEntries(push, changes.Entries)
}

func (s *store) loadState(push *runs.Push) error {
	var err error
	if push.Version, err = s.versions.getRow(push.Input.TemplateVersionID, "not_found"); err != nil {
		return err
	}
	if push.Site, err = s.sites.getRow(push.Input.SiteID, "not_found"); err != nil {
		return err
	}
	push.Assignment, push.IsSharedWithMember = s.assignments[push.Input.ID], true
	if run, isStored := s.runs[push.Input.ID]; isStored {
		push.StoredRun, push.StoredAnswers, push.LoggedEntries = &run.Run, run.answers, run.entries
		push.StoredPhotos = s.listRunPhotos(run.ID)
	}
	return nil
}

func (s *store) listRunPhotos(runID uuid.UUID) []database.Photo {
	return s.photos.selectRows(func(photo database.Photo) bool { return photo.RunID != nil && *photo.RunID == runID })
}

func (s *store) storeRun(changes runs.Changes, push *runs.Push) {
	if push.StoredRun == nil {
		s.runs[push.Input.ID] = &storedRun{answers: runs.AnswersByStep{}, entries: table[database.AuditLog]{}}
	}
	run := s.runs[push.Input.ID]
	run.Run = *changes.Run
	for _, answer := range changes.Answers {
		run.answers[answer.StepID] = answer
	}
	if changes.Completion != nil {
		run.report = &database.Report{Digest: changes.Completion.Digest, GeneratedAt: push.Clock.Now}
	}
	if assignment := push.Assignment; assignment != nil {
		assignment.StartedAt = new(run.StartedAt)
		assignment.CompletedAt, assignment.ScoreTenths = run.CompletedAt, run.ScoreTenths
	}
}

func (s *store) logEntries(push *runs.Push, entries []auditlog.Entry) error {
	for _, entry := range entries {
		diffJSON, err := json.Marshal(entry.Diff)
		if err != nil {
			return fmt.Errorf("encode diff of %s: %w", entry.EntityID, err)
		}
		runEntries := s.runs[entry.SubjectID].entries
		if _, isLogged := runEntries[entry.EntityID]; !isLogged {
			runEntries[entry.EntityID] = database.AuditLog{
				Entity: string(entry.Entity), EntityID: entry.EntityID, SubjectID: entry.SubjectID,
				ActorID: &push.Member.ID, OccurredAt: entry.OccurredAt, Diff: string(diffJSON),
			}
		}
	}
	return nil
}

func (s *store) notifyLateAuthor(push *runs.Push) {
	inbox := s.notificationsByMember[push.Member.ID]
	if slices.ContainsFunc(inbox, func(stored api.Notification) bool { return stored.TargetID == push.Input.ID }) {
		return
	}
	notification := push.BuildLateWorkNotification(s.members[push.StoredRun.PerformerID].Name)
	s.notificationsByMember[push.Member.ID] = slices.Insert(inbox, 0, api.Notification{
		ID: ids.New(), Kind: notification.Kind, Title: notification.Title, Body: notification.Body,
		TargetID: notification.TargetID, CreatedAt: push.Clock.Now,
	})
}
