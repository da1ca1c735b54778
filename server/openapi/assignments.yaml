components:
  schemas:
    AssignmentStatus:
      type: string
      enum: [not_started, in_progress, completed, overdue, cancelled]
    Assignment:
      description: >-
        The status follows from the times, in this order: completed, cancelled, overdue, in
        progress, not started.
      type: object
      required:
        [
          id,
          templateId,
          templateVersionId,
          templateName,
          category,
          stepCount,
          siteId,
          dueAt,
          dueDate,
        ]
      properties:
        id: { type: string, format: uuid }
        scheduleId: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        templateVersionId: { type: string, format: uuid }
        templateName: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        stepCount: { type: integer }
        siteId: { type: string, format: uuid }
        assigneeId: { type: string, format: uuid, description: Absent for a shared assignment. }
        dueAt: { type: string, format: date-time }
        dueDate: { type: string, format: date, description: In the site's zone. }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        cancelledAt: { type: string, format: date-time }
        scoreTenths: { type: integer }
    CancelCause:
      description: >-
        `schedule_changed` covers a change to the schedule or to its template, site or assignee.
        `original_completed` means that the assignment which this one replaced was completed.
      type: string
      enum: [manual, reassigned, reissued, schedule_changed, original_completed]
