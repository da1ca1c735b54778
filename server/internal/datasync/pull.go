package datasync

import (
	"context"
	"fmt"
	"time"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/notifications"
	"roundmark/server/internal/organisations"
	"roundmark/server/internal/runs"
	"roundmark/server/internal/templates"
)

// PullWorkingSet returns the collections of the caller's working set that changed since the cursor.
func (h Handler) PullWorkingSet(
	ctx context.Context, request api.PullWorkingSetRequestObject,
) (api.PullWorkingSetResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	var workingSet WorkingSet
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		if err := queries.UseGenericPlans(ctx); err != nil {
			return fmt.Errorf("use generic plans: %w", err)
		}
		workingSet, err = loadWorkingSet(ctx, queries, member, now)
		return err
	})
	if err != nil {
		return nil, err
	}
	result, err := workingSet.BuildPullResult(request.Params.Since, now)
	if err != nil {
		return nil, err
	}
	return api.PullWorkingSet200JSONResponse(result), nil
}

func loadWorkingSet(
	ctx context.Context, queries *database.Queries, member access.Member, now time.Time,
) (WorkingSet, error) {
	set := WorkingSet{Profile: member.ToProfile()}
	var err error
	if set.Sites, err = organisations.ListMemberSites(ctx, queries, member); err != nil {
		return set, err
	}
	if set.Templates, err = templates.ListPublished(ctx, queries, member); err != nil {
		return set, err
	}
	if set.Assignments, err = assignments.ListWorkingSet(ctx, queries, member, now); err != nil {
		return set, err
	}
	if set.Runs, err = runs.ListWorkingSet(ctx, queries, member, set.Assignments, now); err != nil {
		return set, err
	}
	if set.Issues, err = issues.ListWorkingSet(ctx, queries, member); err != nil {
		return set, err
	}
	if set.PreviousFailures, err = issues.ListPreviousFailures(ctx, queries, member); err != nil {
		return set, err
	}
	if set.TrainingReads, err = templates.ListTrainingReads(ctx, queries, member); err != nil {
		return set, err
	}
	set.Notifications, err = notifications.ListInbox(ctx, queries, member)
	return set, err
}
