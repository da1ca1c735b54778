package schedules

import (
	"time"

	"roundmark/server/internal/auditlog"
)

// buildSaveEntry returns the audit entry for replacing previous with current. Its diff is empty if
// they are equal.
func buildSaveEntry(previous, current definition) auditlog.Entry {
	action, previousFields := auditlog.ActionUpdated, previous.listAuditedFields()
	if previous.schedule.CreatedAt.IsZero() {
		action, previousFields = auditlog.ActionCreated, nil
	}
	diff := auditlog.Diff{}
	currentFields := current.listAuditedFields()
	for _, fields := range []map[string]any{previousFields, currentFields} {
		for field := range fields {
			diff.AddChange(field, previousFields[field], currentFields[field])
		}
	}
	return auditlog.Entry{Entity: auditlog.EntitySchedule, EntityID: previous.schedule.ID, Action: action, Diff: diff}
}

// listAuditedFields returns the fields that have a value, by API name.
func (d definition) listAuditedFields() map[string]any {
	fields := map[string]any{
		"templateId": d.schedule.TemplateID,
		"siteIds":    sortIDs(d.listSiteIDs()),
		"shared":     d.schedule.Shared,
		"recurrence": d.schedule.Recurrence,
		"dueTimes":   d.schedule.DueTimes,
		"startDate":  d.schedule.StartDate.Format(time.DateOnly),
	}
	if len(d.assigneeIDs) > 0 {
		fields["assigneeIds"] = sortIDs(d.assigneeIDs)
	}
	if len(d.schedule.Weekdays) > 0 {
		fields["weekdays"] = d.schedule.Weekdays
	}
	if d.schedule.EndDate != nil {
		fields["endDate"] = d.schedule.EndDate.Format(time.DateOnly)
	}
	for field, value := range map[string]*int{
		"monthDay":            d.schedule.MonthDay,
		"windowBeforeMinutes": d.schedule.WindowBeforeMinutes,
		"windowAfterMinutes":  d.schedule.WindowAfterMinutes,
	} {
		if value != nil {
			fields[field] = *value
		}
	}
	return fields
}
