paths:
  /assignments:
    get:
      operationId: listUpcomingAssignments
      summary: List the assignments not yet due, completed or cancelled, soonest first. Managers.
      parameters:
        - name: sites
          in: query
          explode: false
          schema: { type: array, maxItems: 1500, items: { type: string, format: uuid } }
        - name: memberId
          in: query
          description: The assignee. Shared assignments have none.
          schema: { type: string, format: uuid }
        - name: scheduleId
          in: query
          schema: { type: string, format: uuid }
        - name: from
          in: query
          description: The first site-local due date.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last site-local due date.
          schema: { type: string, format: date }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of assignments.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentDetailPage" }
        default: { $ref: "#/components/responses/Problem" }
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: Get an assignment. Any member with access to its site.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentDetail" }
        default: { $ref: "#/components/responses/Problem" }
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
    AssignmentDetail:
      type: object
      required: [assignment, status, missed, siteName, siteTimeZone, templateVersion]
      properties:
        assignment: { $ref: "#/components/schemas/Assignment" }
        status: { $ref: "#/components/schemas/AssignmentStatus" }
        missed: { type: boolean, description: It is overdue and its time window has closed. }
        siteName: { type: string }
        siteTimeZone: { type: string }
        templateVersion: { type: integer }
        assigneeName: { type: string }
        cancelCause: { $ref: "#/components/schemas/CancelCause" }
        cancelReason: { type: string }
        replacedById: { type: string, format: uuid }
    AssignmentDetailPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/AssignmentDetail" }
        nextCursor: { type: string }
