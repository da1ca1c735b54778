package history_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

// reassignToAuditor returns the ID of the assignment that replaces assignmentID.
func (f fixture) reassignToAuditor(t *testing.T, assignmentID uuid.UUID) uuid.UUID {
	t.Helper()
	auditor := f.CreateMember(t, api.RoleAuditor)
	response, err := f.CreateMember(t, api.RoleManager).ReassignAssignmentWithResponse(t.Context(), assignmentID,
		api.ReassignmentInput{AssigneeID: auditor.ID})
	require.NoError(t, err)
	require.Nil(t, response.ApplicationProblemJSONDefault)
	return (*auditor.PullSince(t, "").Assignments)[0].ID
}

func TestReassignmentEntryNamesBothAssignees(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assignmentID := f.createAssignment(t, time.Hour)

	f.reassignToAuditor(t, assignmentID)

	require.Equal(t, []string{"assignment_reassigned by Test manager; assignee: Test worker > Test auditor"},
		summariseEntries(f.listRunChanges(t, assignmentID)))
}

func TestAssignmentCreationEntryShowsDueTimeInSitesZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL(t, "UPDATE sites SET time_zone = 'Asia/Kolkata'")

	replacementID := f.reassignToAuditor(t, f.createAssignment(t, time.Hour))

	require.Equal(t,
		[]string{"assignment_created by Test manager; assignee:  > Test auditor; due_at:  > 11 Jan 2027, 14:30"},
		summariseEntries(f.listRunChanges(t, replacementID)))
}

func TestCancellationEntryShowsReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assignmentID := f.createAssignment(t, time.Hour)

	_, err := f.CreateMember(t, api.RoleManager).CancelAssignmentWithResponse(t.Context(), assignmentID,
		api.CancellationInput{Reason: "Store closed"})

	require.NoError(t, err)
	require.Equal(t, []string{"assignment_cancelled by Test manager; reason:  > Store closed"},
		summariseEntries(f.listRunChanges(t, assignmentID)))
}
