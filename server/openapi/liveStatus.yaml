paths:
  /live-status:
    get:
      operationId: getLiveStatus
      summary: Show each active site's work for its own today. Managers and executives.
      description: >-
        Sites that need attention come first, those with most overdue at the top; then sites with
        work left, finished sites and sites with nothing due, each by name.
      parameters:
        - name: sites
          in: query
          explode: false
          schema: { type: array, maxItems: 1500, items: { type: string, format: uuid } }
        - name: needsAttention
          in: query
          description: List only the sites that need attention. The totals do not change.
          schema: { type: boolean }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: The totals and one page of sites.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LiveStatus" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    LiveCounts:
      description: Today's assignments by status. Unscheduled runs are not counted.
      type: object
      required: [notStarted, inProgress, completed, overdue]
      properties:
        notStarted: { type: integer }
        inProgress: { type: integer }
        completed: { type: integer }
        overdue: { type: integer }
    LiveRun:
      type: object
      required: [performerName, startedAt, answeredCount, nonConformityCount]
      properties:
        performerName: { type: string }
        startedAt: { type: string, format: date-time }
        answeredCount: { type: integer }
        nonConformityCount: { type: integer }
        completedAt: { type: string, format: date-time }
        scoreTenths: { type: integer }
        verdict: { $ref: "#/components/schemas/Verdict" }
    LiveRow:
      description: An assignment or an unscheduled run. `run` is set once it has been started.
      type: object
      required: [id, templateName, category, stepCount, status, missed]
      properties:
        id: { type: string, format: uuid, description: Of both the assignment and its run. }
        templateName: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        stepCount: { type: integer }
        status: { $ref: "#/components/schemas/AssignmentStatus" }
        missed: { type: boolean, description: It is overdue and its time window has closed. }
        dueAt: { type: string, format: date-time, description: Absent for an unscheduled run. }
        assigneeName: { type: string, description: Absent if shared or unscheduled. }
        run: { $ref: "#/components/schemas/LiveRun" }
    LiveSite:
      type: object
      required:
        [id, name, timeZone, date, needsAttention, counts, failedRunCount, rows, omittedRowCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string }
        date: { type: string, format: date, description: Today at the site. }
        needsAttention: { type: boolean, description: It has overdue work or a failed run today. }
        counts: { $ref: "#/components/schemas/LiveCounts" }
        failedRunCount: { type: integer, description: Today's runs with the verdict `failed`. }
        rows:
          description: >-
            Overdue, in progress, not started, then completed; each by due time. At most 50, unless
            the request covers only this site.
          type: array
          items: { $ref: "#/components/schemas/LiveRow" }
        omittedRowCount: { type: integer }
    LiveStatus:
      type: object
      required: [generatedAt, totals, siteCount, attentionSiteCount, items]
      properties:
        generatedAt: { type: string, format: date-time }
        totals: { $ref: "#/components/schemas/LiveCounts" }
        siteCount: { type: integer }
        attentionSiteCount: { type: integer }
        items:
          type: array
          items: { $ref: "#/components/schemas/LiveSite" }
        nextCursor: { type: string }
