package fakeapi

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/runs"
)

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
