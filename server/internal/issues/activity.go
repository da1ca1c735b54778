package issues

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// updateDiff holds the fields of an issue.updated audit entry that the activity shows. A field is
// nil if it did not change.
type updateDiff struct {
	Status        *fieldChange[api.IssueStatus] `json:"status"`
	OwnerName     *fieldChange[string]          `json:"ownerName"`
	DueDate       *fieldChange[types.Date]      `json:"dueDate"`
	Severity      *fieldChange[api.Severity]    `json:"severity"`
	AnswerChanged *struct{ To bool }            `json:"answerChanged"`
}

type fieldChange[Value any] struct {
	// To is nil if the value was removed.
	To *Value `json:"to"`
}

// listActivity returns the issue's creation and its audited changes, oldest first.
func listActivity(ctx context.Context, queries *database.Queries, issue api.Issue) ([]api.IssueActivity, error) {
	entries, err := queries.ListIssueUpdateEntries(ctx, issue.ID)
	if err != nil {
		return nil, fmt.Errorf("list audit entries of issue %s: %w", issue.ID, err)
	}
	activity := []api.IssueActivity{
		{Kind: api.IssueActivityKindCreated, ActorName: issue.ReporterName, OccurredAt: issue.CreatedAt},
	}
	for _, entry := range entries {
		var diff updateDiff
		if err := json.Unmarshal([]byte(entry.Diff), &diff); err != nil {
			return nil, fmt.Errorf("decode audit entry of issue %s: %w", issue.ID, err)
		}
		for _, item := range diff.toActivity() {
			item.ActorName, item.OccurredAt = entry.ActorName, entry.OccurredAt
			activity = append(activity, item)
		}
	}
	return activity, nil
}

// toActivity returns one item per changed field, without actor and time.
func (d updateDiff) toActivity() []api.IssueActivity {
	var items []api.IssueActivity
	if d.Status != nil {
		items = append(items, api.IssueActivity{Kind: api.IssueActivityKindStatusChanged, Status: d.Status.To})
	}
	if d.OwnerName != nil {
		items = append(items, api.IssueActivity{Kind: api.IssueActivityKindOwnerChanged, OwnerName: d.OwnerName.To})
	}
	if d.DueDate != nil {
		items = append(items, api.IssueActivity{Kind: api.IssueActivityKindDueDateChanged, DueDate: d.DueDate.To})
	}
	if d.Severity != nil {
		items = append(items, api.IssueActivity{Kind: api.IssueActivityKindSeverityChanged, Severity: d.Severity.To})
	}
	if d.AnswerChanged != nil {
		kind := api.IssueActivityKindAnswerFailedAgain
		if d.AnswerChanged.To {
			kind = api.IssueActivityKindAnswerChanged
		}
		items = append(items, api.IssueActivity{Kind: kind})
	}
	return items
}
