paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Calculate the metrics of a date range. Managers, executives and admins.
      description: >-
        The range selects by site-local date: an assignment and its run by the due date, an
        unscheduled run by its start date. The pages list the sites that have overdue work, most
        first. Every dashboard operation can fail with `date_range_invalid` (`from` is after `to`)
        or `date_range_too_long` (over 1,830 days).
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: The metrics and one page of sites.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Dashboard" }
        default: { $ref: "#/components/responses/Problem" }
  /dashboard/assignments:
    get:
      operationId: listDashboardAssignments
      summary: List the assignments behind a rate, latest due first. Managers, executives and admins.
      description: For one site's overdue work, pass that site with the `overdue` filter.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: filter
          in: query
          required: true
          schema: { $ref: "#/components/schemas/DashboardAssignmentFilter" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of assignments.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/WorkRecordPage" }
        default: { $ref: "#/components/responses/Problem" }
  /dashboard/runs:
    get:
      operationId: listDashboardRuns
      summary: List the runs behind the score or a verdict count, newest first. Managers, executives and admins.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: filter
          in: query
          required: true
          schema: { $ref: "#/components/schemas/DashboardRunFilter" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of completed runs.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/WorkRecordPage" }
        default: { $ref: "#/components/responses/Problem" }
  /dashboard/non-conformities:
    get:
      operationId: listDashboardNonConformities
      summary: List the open non-conformities, oldest first. Managers, executives and admins.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: age
          in: query
          description: Absent means every age.
          schema: { $ref: "#/components/schemas/AgeBucket" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of non-conformities.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NonConformityPage" }
        default: { $ref: "#/components/responses/Problem" }
  /dashboard/failures:
    get:
      operationId: listDashboardFailures
      summary: List the failing answers to one step, newest first. Managers, executives and admins.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - { name: templateId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: stepId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of failing answers.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StepFailurePage" }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    DashboardFrom:
      name: from
      in: query
      required: true
      description: The first site-local date.
      schema: { type: string, format: date }
    DashboardTo:
      name: to
      in: query
      required: true
      description: The last site-local date.
      schema: { type: string, format: date }
    DashboardSites:
      name: sites
      in: query
      description: Absent means all of the member's sites.
      explode: false
      schema: { type: array, maxItems: 2000, items: { type: string, format: uuid } }
  schemas:
    DashboardAssignmentFilter:
      description: Each value lists the assignments behind the `PeriodFigures` count of that name.
      type: string
      enum: [due, completed, on_time, late, overdue]
    DashboardRunFilter:
      description: Each value lists the runs behind the `PeriodFigures` count of that name.
      type: string
      enum: [scored, passed, failed]
    AgeBucket:
      description: Calendar days at the site from the day an issue was raised until today.
      type: string
      enum: [days_0_to_2, days_3_to_7, days_8_to_30, days_over_30]
    TrendInterval:
      description: Days for a range of up to 45 days, weeks from Monday up to 190 days, then months.
      type: string
      enum: [day, week, month]
    PeriodFigures:
      description: >-
        Rates and the score are in tenths (942 is 94.2), rounded half up, and absent when nothing
        was counted. Unscheduled runs count in the score and verdicts, not in the rates.
      type: object
      required:
        - from
        - to
        - dueCount
        - completedCount
        - onTimeCount
        - lateCount
        - overdueCount
        - scoredCount
        - passedCount
        - failedCount
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        dueCount: { type: integer, description: Assignments that are completed or overdue. }
        completedCount: { type: integer }
        onTimeCount: { type: integer, description: Completed by their due time. }
        lateCount: { type: integer, description: Completed after their due time. }
        overdueCount: { type: integer, description: Past their due time and not completed. }
        completionRateTenths: { type: integer, description: "`completedCount` of `dueCount`." }
        onTimeRateTenths: { type: integer, description: "`onTimeCount` of `completedCount`." }
        scoredCount: { type: integer, description: Completed audit and safety runs with a score. }
        averageScoreTenths: { type: integer, description: The mean of their original scores. }
        passedCount: { type: integer, description: Completed runs of any category that passed. }
        failedCount: { type: integer, description: Completed runs of any category that failed. }
    AgeBucketCount:
      type: object
      required: [age, count]
      properties:
        age: { $ref: "#/components/schemas/AgeBucket" }
        count: { type: integer }
    FailedStep:
      description: The texts come from the newest published version that has the step.
      type: object
      required: [templateId, templateName, stepId, prompt, failureCount]
      properties:
        templateId: { type: string, format: uuid }
        templateName: { type: string }
        stepId: { type: string, format: uuid }
        prompt: { type: string }
        failureCount: { type: integer }
    DashboardMetrics:
      type: object
      required:
        [siteCount, current, previous, trendInterval, trend, openNonConformities, mostFailedSteps]
      properties:
        siteCount: { type: integer, description: The number of sites covered. }
        current: { $ref: "#/components/schemas/PeriodFigures" }
        previous: { $ref: "#/components/schemas/PeriodFigures" }
        trendInterval: { $ref: "#/components/schemas/TrendInterval" }
        trend:
          description: Consecutive periods that cover the range, oldest first, empty ones included.
          type: array
          items: { $ref: "#/components/schemas/PeriodFigures" }
        openNonConformities:
          description: >-
            Issues from failing answers that were raised by the end of the range and are now open
            or in progress. Always all four buckets, youngest first.
          type: array
          items: { $ref: "#/components/schemas/AgeBucketCount" }
        mostFailedSteps:
          description: Up to five steps, by their failing answers in completed runs.
          type: array
          items: { $ref: "#/components/schemas/FailedStep" }
    OverdueSite:
      type: object
      required: [siteId, siteName, overdueCount]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        overdueCount: { type: integer }
    Dashboard:
      description: >-
        Only the first page has `metrics`. Its `previous` period has as many days as the range and
        ends the day before it.
      type: object
      required: [items]
      properties:
        metrics: { $ref: "#/components/schemas/DashboardMetrics" }
        items:
          type: array
          items: { $ref: "#/components/schemas/OverdueSite" }
        nextCursor: { type: string }
    WorkRecordPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/WorkRecord" }
        nextCursor: { type: string }
    NonConformityPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Issue" }
        nextCursor: { type: string }
    StepFailure:
      type: object
      required: [run, displayValue, note]
      properties:
        run: { $ref: "#/components/schemas/WorkRecord" }
        displayValue: { type: string, example: 7.5 °C }
        note: { type: string }
        issueId: { type: string, format: uuid }
        issueStatus: { $ref: "#/components/schemas/IssueStatus" }
    StepFailurePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/StepFailure" }
        nextCursor: { type: string }
