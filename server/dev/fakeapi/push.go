package fakeapi

import (
	"context"
	"encoding/json"
	"slices"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/datasync"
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
	if err != nil {
		return err
	}
	datasync.CorrectItemTimes(deviceClock, &item)
	switch {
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
