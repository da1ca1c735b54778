paths:
  /history/runs/{id}/changes:
    get:
      operationId: listRunChanges
      summary: List the change log of a run or an assignment, last received first. Every role, within its sites.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChangeLogPage" }
        default: { $ref: "#/components/responses/Problem" }
  /history/issues/{id}/changes:
    get:
      operationId: listIssueChanges
      summary: List the change log of an issue, last received first. Every role, within its sites.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChangeLogPage" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    ChangeKind:
      description: |-
        What happened, with the fields that its entry may have.
        - `assignment_created`: `assignee` (none for shared work), `due_at`.
        - `assignment_reassigned`, `assignment_cancelled`: `assignee`, `reason`.
        - `run_updated`: `started_at`, or only new `flags`.
        - `run_completed`: `score`, `verdict`, `non_conformity_count`.
        - `answer_created`, `answer_updated`: `answer`, `note`.
        - `answer_superseded`: the same, for an edit that lost to a later one and was not applied.
        - `answer_corrected`: `answer`, `reason`.
        - `run_after_completion`, `answer_after_completion`, `photo_after_completion`: a submission,
          edit or photo that arrived after the run was completed, and changed nothing in it.
        - `issue_created`: `title`, `description`, `severity`, `status`.
        - `issue_updated`: those, `owner`, `due_date`, `source_answer` (whether it still fails).
        - `comment_created`: `comment`.
        - `other`: an entry of none of these kinds.
      type: string
      enum:
        - assignment_created
        - assignment_reassigned
        - assignment_cancelled
        - assignment_overdue
        - run_created
        - run_updated
        - run_completed
        - run_after_completion
        - answer_created
        - answer_updated
        - answer_superseded
        - answer_corrected
        - answer_after_completion
        - photo_created
        - photo_deleted
        - photo_after_completion
        - issue_created
        - issue_updated
        - comment_created
        - other
    ChangeField:
      type: string
      enum:
        - answer
        - note
        - assignee
        - due_at
        - started_at
        - score
        - verdict
        - non_conformity_count
        - title
        - description
        - severity
        - status
        - owner
        - due_date
        - source_answer
        - comment
        - reason
    FieldChange:
      description: >-
        `from` and `to` differ and are ready to show, such as "Fail", "7.5 °C", "In progress", a
        member's name, or "11 Jan 2027, 09:00" in the site's zone. An empty side is absent.
      type: object
      required: [field]
      properties:
        field: { $ref: "#/components/schemas/ChangeField" }
        from: { type: string, x-go-type-skip-optional-pointer: true }
        to: { type: string, x-go-type-skip-optional-pointer: true }
    ChangeLogEntry:
      type: object
      required: [id, kind, occurredAt, receivedAt, changes, flags]
      properties:
        id: { type: string, description: Unique within this change log. }
        kind: { $ref: "#/components/schemas/ChangeKind" }
        actorName: { type: string, description: Absent for a change that the server made itself. }
        occurredAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        stepId: { type: string, format: uuid }
        stepPrompt: { type: string, description: Set for an answer and for a run's photo. }
        changes:
          type: array
          items: { $ref: "#/components/schemas/FieldChange" }
        flags:
          description: The flags that this change added.
          type: array
          items: { $ref: "#/components/schemas/RunFlag" }
        photo: { $ref: "#/components/schemas/Photo" }
    ChangeLogPage:
      description: A photo's entry has `photo` unless the photo has been deleted.
      type: object
      required: [title, siteName, siteTimeZone, items]
      properties:
        title: { type: string, description: The template's name or the issue's title. }
        siteName: { type: string }
        siteTimeZone: { type: string }
        items:
          type: array
          items: { $ref: "#/components/schemas/ChangeLogEntry" }
        nextCursor: { type: string }
