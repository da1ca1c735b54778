paths:
  /history:
    get:
      operationId: listHistory
      summary: List and search the past runs and issues of the member's sites, newest first. Every role.
      description: >-
        A run is dated by its completion, an issue by when it was raised, and overdue work by its
        due time. Fails with `date_range_invalid` when `from` is after `to`.
      parameters:
        - name: kind
          in: query
          description: Absent means completed runs and issues.
          schema: { $ref: "#/components/schemas/HistoryKind" }
        - name: search
          in: query
          description: >-
            Every word must begin a word of the record, ignoring case, accents and punctuation. It
            covers the template's name, the site's name and code, the names of the members that
            `memberId` matches, an issue's title and description, and a run's notes and typed answers.
          schema: { type: string, maxLength: 100 }
        - name: sites
          in: query
          description: Absent means all of the member's sites.
          explode: false
          schema: { type: array, maxItems: 2000, items: { type: string, format: uuid } }
        - { name: templateId, in: query, schema: { type: string, format: uuid } }
        - name: memberId
          in: query
          description: A run's performer, an issue's reporter or owner, or overdue work's assignee.
          schema: { type: string, format: uuid }
        - name: from
          in: query
          description: The first site-local date.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last site-local date.
          schema: { type: string, format: date }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of records.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HistoryPage" }
        default: { $ref: "#/components/responses/Problem" }
  /history/templates:
    get:
      operationId: listHistoryTemplates
      summary: List the templates ever published, by name, as filter options. Every role.
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of templates.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HistoryFilterOptionPage" }
        default: { $ref: "#/components/responses/Problem" }
  /history/members:
    get:
      operationId: listHistoryMembers
      summary: List who works or has worked at the member's sites, by name, as filter options. Every role.
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/HistoryFilterOptionPage" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    HistoryKind:
      description: "`overdue` is work past its due time that was never completed."
      type: string
      enum: [run, issue, overdue]
    WorkStatus:
      description: "`missed` is overdue work whose time window has closed."
      type: string
      enum: [completed, overdue, missed]
    WorkRecord:
      description: A completed run or an overdue assignment, as a list row.
      type: object
      required:
        - id
        - status
        - late
        - siteId
        - siteName
        - siteTimeZone
        - templateId
        - templateName
        - category
        - nonConformityCount
        - corrected
        - flags
      properties:
        id:
          description: Opens the change log and, when the status is `completed`, the report.
          type: string
          format: uuid
        status: { $ref: "#/components/schemas/WorkStatus" }
        late: { type: boolean, description: Completed after `dueAt`. }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        siteTimeZone: { type: string }
        templateId: { type: string, format: uuid }
        templateName: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        memberId: { type: string, format: uuid }
        memberName:
          description: Who completed it, or else its assignee. Absent for overdue shared work.
          type: string
        dueAt: { type: string, format: date-time, description: Absent for an unscheduled run. }
        completedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time, description: When the submission arrived. }
        scoreTenths: { type: integer, description: The original score. }
        verdict: { $ref: "#/components/schemas/Verdict" }
        nonConformityCount: { type: integer }
        corrected: { type: boolean, description: A manager has added a correction. }
        flags:
          type: array
          items: { $ref: "#/components/schemas/RunFlag" }
    HistoryItem:
      description: Has `issue` when its kind is `issue`, and `work` otherwise.
      type: object
      required: [id, kind, occurredAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/HistoryKind" }
        occurredAt: { type: string, format: date-time }
        work: { $ref: "#/components/schemas/WorkRecord" }
        issue: { $ref: "#/components/schemas/Issue" }
    HistoryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/HistoryItem" }
        nextCursor: { type: string }
    HistoryFilterOption:
      type: object
      required: [id, name, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        active: { type: boolean, description: False once archived or deactivated. }
    HistoryFilterOptionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/HistoryFilterOption" }
        nextCursor: { type: string }
