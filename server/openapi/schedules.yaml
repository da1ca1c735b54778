paths:
  /schedules:
    get:
      operationId: listSchedules
      summary: List the schedules that cover any of the member's sites, by checklist name. Managers.
      parameters:
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/ScheduleStatus" }
        - name: templateId
          in: query
          schema: { type: string, format: uuid }
        - name: search
          in: query
          description: Part of the checklist's name.
          schema: { type: string, maxLength: 200 }
        - name: sites
          in: query
          explode: false
          schema: { type: array, maxItems: 1500, items: { type: string, format: uuid } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of schedules.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SchedulePage" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createSchedule
      summary: Create a schedule and generate its assignments. Managers of every site in it.
      description: >-
        Field errors: `template_not_published` and `template_archived` (templateId);
        `weekdays_required`; `month_day_required`; `date_out_of_range` (startDate, endDate);
        `end_before_start` and `no_occurrences` (endDate); `assignees_required`,
        `assignee_not_assignable` (an executive) and `assignees_without_sites` (assigneeIds);
        `sites_deactivated` and `assignment_limit_exceeded` (siteIds; over 150,000 assignments in 14
        days).
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ScheduleInput" }
      responses:
        "201":
          description: The new schedule.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Schedule" }
        default: { $ref: "#/components/responses/Problem" }
  /schedules/preview:
    post:
      operationId: previewSchedule
      summary: Show what a schedule would generate, without saving it. Managers.
      description: >-
        Gives the field errors of createSchedule, except `assignees_required`,
        `assignees_without_sites` and `sites_deactivated`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ScheduleInput" }
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SchedulePreview" }
        default: { $ref: "#/components/responses/Problem" }
  /schedules/{id}:
    get:
      operationId: getSchedule
      summary: Get a schedule. Managers of any site in it.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Schedule" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: updateSchedule
      summary: Edit a schedule and its unstarted future assignments. Managers of every site in it.
      description: >-
        Gives the field errors of createSchedule. Problems (409): `schedule_ended`, and
        `schedule_conflict` if the edit would overwrite a later revision. A paused schedule stays
        paused.
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: revision
          in: query
          required: true
          description: The revision that the edit is based on.
          schema: { type: integer }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ScheduleInput" }
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Schedule" }
        default: { $ref: "#/components/responses/Problem" }
  /schedules/{id}/status:
    put:
      operationId: setScheduleStatus
      summary: Pause, resume or end a schedule. Managers of every site in it.
      description: >-
        Pausing and ending cancel the unstarted future assignments; resuming issues them again.
        Ending is final. Problems (409): `schedule_ended`; `template_archived` on resuming.
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ScheduleStatusInput" }
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Schedule" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    Recurrence:
      type: string
      enum: [once, daily, weekly, monthly]
    ScheduleStatus:
      description: A schedule is `ended` once a manager ends it or its last date has passed.
      type: string
      enum: [active, paused, ended]
    ScheduleStatusInput:
      type: object
      required: [status]
      properties:
        status: { $ref: "#/components/schemas/ScheduleStatus" }
    ScheduleInput:
      description: Fields that the recurrence does not use are ignored.
      type: object
      required: [templateId, siteIds, assigneeIds, shared, recurrence, dueTimes, startDate]
      properties:
        id:
          description: Read on create only. Repeating a create with one ID saves one schedule.
          type: string
          format: uuid
        templateId: { type: string, format: uuid }
        siteIds:
          type: array
          minItems: 1
          maxItems: 1500
          items: { type: string, format: uuid }
        assigneeIds:
          description: >-
            May be empty if `shared`, which means every worker, auditor and manager of the site.
          type: array
          maxItems: 5000
          items: { type: string, format: uuid }
        shared:
          description: One assignment per site and occurrence, for any one of the assignees.
          type: boolean
        recurrence: { $ref: "#/components/schemas/Recurrence" }
        weekdays:
          description: Required for `weekly`. 1 is Monday.
          type: array
          maxItems: 7
          items: { type: integer, minimum: 1, maximum: 7 }
        monthDay:
          description: Required for `monthly`. A shorter month uses its last day.
          type: integer
          minimum: 1
          maximum: 31
        dueTimes:
          description: HH:mm in each site's zone.
          type: array
          minItems: 1
          maxItems: 24
          items: { type: string, pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$" }
        startDate: { type: string, format: date, description: The only date of `once`. }
        endDate: { type: string, format: date, description: Inclusive. }
        windowBeforeMinutes:
          description: >-
            How long before the due time a run can start. Absent means from the start of the due
            date, and at least 4 hours.
          type: integer
          minimum: 0
          maximum: 10080
        windowAfterMinutes:
          description: >-
            How long after the due time the assignment closes. Absent means never. If both sides
            are 0, the field error is `window_empty`.
          type: integer
          minimum: 0
          maximum: 10080
    ScheduleSummary:
      type: object
      required:
        - id
        - templateId
        - templateName
        - category
        - templateArchived
        - status
        - canEdit
        - shared
        - recurrence
        - weekdays
        - dueTimes
        - startDate
        - siteCount
        - firstSite
        - assigneeCount
      properties:
        id: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        templateName: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        templateArchived: { type: boolean, description: Nothing is generated while it is set. }
        status: { $ref: "#/components/schemas/ScheduleStatus" }
        canEdit:
          description: False if a manager ended it, or the member lacks one of its sites.
          type: boolean
        shared: { type: boolean }
        recurrence: { $ref: "#/components/schemas/Recurrence" }
        weekdays: { type: array, items: { type: integer } }
        monthDay: { type: integer }
        dueTimes: { type: array, items: { type: string } }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        windowBeforeMinutes: { type: integer }
        windowAfterMinutes: { type: integer }
        siteCount: { type: integer }
        firstSite: { $ref: "#/components/schemas/ScheduleSite" }
        assigneeCount: { type: integer }
        firstAssigneeName: { type: string }
        nextDueAt: { type: string, format: date-time, description: At `firstSite`. }
    ScheduleSite:
      type: object
      required: [id, name, timeZone, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string }
        active: { type: boolean }
    ScheduleAssignee:
      type: object
      required: [id, name, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        active: { type: boolean }
    Schedule:
      description: Lists, by name, only the sites that the member can access and their assignees.
      type: object
      required: [summary, revision, sites, assignees]
      properties:
        summary: { $ref: "#/components/schemas/ScheduleSummary" }
        revision: { type: integer, description: Increases with each edit. }
        sites:
          type: array
          items: { $ref: "#/components/schemas/ScheduleSite" }
        assignees:
          type: array
          items: { $ref: "#/components/schemas/ScheduleAssignee" }
    SchedulePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/ScheduleSummary" }
        nextCursor: { type: string }
    SchedulePreview:
      type: object
      required: [nextDueTimes, timeZone, sitesWithoutAssignee, alreadyOverdue, assignmentCount]
      properties:
        nextDueTimes:
          description: Up to five, at the first site by name.
          type: array
          items: { type: string, format: date-time }
        timeZone: { type: string, description: The zone of that site. }
        sitesWithoutAssignee:
          type: array
          items: { $ref: "#/components/schemas/ScheduleSite" }
        alreadyOverdue:
          description: The schedule is `once`, and a due time has passed at one of its sites.
          type: boolean
        assignmentCount:
          description: Assignments from now to 14 days ahead; for `once`, all of them.
          type: integer
