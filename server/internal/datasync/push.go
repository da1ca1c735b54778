package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/runs"
	"roundmark/server/internal/templates"
)

// PushItems applies the items in order, each in its own transaction.
func (h Handler) PushItems(
	ctx context.Context, request api.PushItemsRequestObject,
) (api.PushItemsResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	deviceClock, err := ValidateBatch(*request.Body, h.Clock.Now())
	if err != nil {
		return nil, err
	}

	results := make([]api.PushItemResult, len(request.Body.Items))
	hasRetry := false
	for index, itemJSON := range request.Body.Items {
		err := h.pushItem(ctx, member, deviceClock, itemJSON)
		results[index] = ToItemResult(err, hasRetry)
		if results[index].Status == api.PushItemResultStatusRetry && ctx.Err() == nil {
			hasRetry = true
			h.Logger.Error("push item failed", "memberId", member.ID, "index", index, "error", err)
		}
	}
	return api.PushItems200JSONResponse{ServerTime: h.Clock.Now(), Results: results}, nil
}

// ToItemResult classifies the error of an item. After an earlier item of the batch got `retry`, an
// unknown ID gets `retry` too, since that item may be the one that creates the record.
func ToItemResult(err error, hasEarlierRetry bool) api.PushItemResult {
	if err == nil {
		return api.PushItemResult{Status: api.PushItemResultStatusApplied}
	}
	if errors.Is(err, pgx.ErrNoRows) {
		err = apperror.NewNotFoundError("not_found", "a record that the item names does not exist")
	}
	appErr, isAppErr := errors.AsType[*apperror.Error](err)
	if !isAppErr || appErr.Status == http.StatusNotFound && hasEarlierRetry {
		return api.PushItemResult{Status: api.PushItemResultStatusRetry}
	}
	return api.PushItemResult{Status: api.PushItemResultStatusRejected, Code: &appErr.Code, Detail: &appErr.Detail}
}

func (h Handler) pushItem(
	ctx context.Context, member access.Member, deviceClock clock.Device, itemJSON json.RawMessage,
) error {
	item, err := DecodeItem(itemJSON)
	if err != nil {
		return err
	}
	return auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), deviceClock.Now,
		func(tx *auditlog.Transaction) error { return applyItem(ctx, tx, member, deviceClock, item) })
}

func applyItem(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, deviceClock clock.Device, item api.PushItem,
) error {
	CorrectItemTimes(deviceClock, &item)
	switch {
	case item.Run != nil:
		return runs.ApplyRun(ctx, tx, member, deviceClock, *item.Run)
	case item.Issue != nil:
		return issues.ApplyIssue(ctx, tx, member, *item.Issue)
	case item.Comment != nil:
		return issues.ApplyComment(ctx, tx, member, *item.Comment)
	case item.StatusChange != nil:
		return issues.ApplyStatusChange(ctx, tx, member, *item.StatusChange)
	default:
		return templates.ApplyTrainingRead(ctx, tx, member, *item.TrainingRead)
	}
}

// CorrectItemTimes converts the times in item to the server's. It leaves a run as it is, since
// runs.Push also needs the uncorrected times.
func CorrectItemTimes(deviceClock clock.Device, item *api.PushItem) {
	switch {
	case item.Issue != nil:
		correctTimes(deviceClock, &item.Issue.CreatedAt, item.Issue.Photos)
	case item.Comment != nil:
		correctTimes(deviceClock, &item.Comment.CreatedAt, item.Comment.Photos)
	case item.StatusChange != nil:
		correctTimes(deviceClock, &item.StatusChange.CreatedAt, item.StatusChange.Photos)
	case item.TrainingRead != nil:
		correctTimes(deviceClock, &item.TrainingRead.ReadAt, nil)
	}
}

// correctTimes converts stamp and the times of photos to the server's time, in place.
func correctTimes(deviceClock clock.Device, stamp *time.Time, photos []api.PhotoInput) {
	*stamp = deviceClock.CorrectTime(*stamp)
	for index, photo := range photos {
		photos[index].TakenAt = deviceClock.CorrectTime(photo.TakenAt)
	}
}
