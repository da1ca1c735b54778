package testserver

import (
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
)

// BuildScheduleInput returns a schedule that is due daily at 09:00 from StartTime.
func BuildScheduleInput(templateID, siteID uuid.UUID, assigneeIDs ...uuid.UUID) api.ScheduleInput {
	return api.ScheduleInput{
		TemplateID:  templateID,
		SiteIds:     []uuid.UUID{siteID},
		AssigneeIds: append([]uuid.UUID{}, assigneeIDs...),
		Recurrence:  api.RecurrenceDaily,
		DueTimes:    []string{"09:00"},
		StartDate:   types.Date{Time: StartTime},
	}
}

// CreateTestSchedule saves input through the API and returns the schedule's ID.
func (m *Member) CreateTestSchedule(t testing.TB, input api.ScheduleInput) uuid.UUID {
	t.Helper()
	response, err := m.CreateScheduleWithResponse(t.Context(), input)
	require.NoError(t, err)
	require.NotNil(t, response.JSON201, string(response.Body))
	return response.JSON201.Summary.ID
}
