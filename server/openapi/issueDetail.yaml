components:
  schemas:
    IssueDetail:
      type: object
      required: [issue, photos, comments, activity, repeats]
      properties:
        issue: { $ref: "#/components/schemas/Issue" }
        sourceAnswer: { $ref: "#/components/schemas/IssueSourceAnswer" }
        photos:
          description: The photos reported with the issue, or the source answer's current ones.
          type: array
          items: { $ref: "#/components/schemas/Photo" }
        comments:
          description: Oldest first.
          type: array
          items: { $ref: "#/components/schemas/IssueComment" }
        activity:
          description: Oldest first. Comments are not repeated here.
          type: array
          items: { $ref: "#/components/schemas/IssueActivity" }
        repeats:
          description: The newest 500 other open or in-progress issues of the same step and site.
          type: array
          items: { $ref: "#/components/schemas/IssueRepeat" }
    IssueSourceAnswer:
      description: The current answer to the step behind a non-conformity.
      type: object
      required: [prompt, answerText, note, runCompleted, afterCompletion]
      properties:
        prompt: { type: string }
        answerText: { type: string, example: 7.5 °C, description: Empty if the answer was removed. }
        note: { type: string }
        runCompleted: { type: boolean }
        afterCompletion:
          description: >-
            The failure arrived after the run was completed. `answerText` and `note` are those of
            the completed run, and the issue's `description` is the failure's note.
          type: boolean
    IssueComment:
      type: object
      required: [id, authorId, authorName, text, createdAt, photos]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        text: { type: string }
        createdAt: { type: string, format: date-time }
        photos:
          type: array
          items: { $ref: "#/components/schemas/Photo" }
    IssueActivityKind:
      type: string
      enum:
        - created
        - status_changed
        - owner_changed
        - due_date_changed
        - severity_changed
        - answer_changed
        - answer_failed_again
    IssueActivity:
      description: >-
        Holds the new value that `kind` names. `ownerName` and `dueDate` are absent when the value
        was removed, and `status: open` means reopened.
      type: object
      required: [kind, actorName, occurredAt]
      properties:
        kind: { $ref: "#/components/schemas/IssueActivityKind" }
        actorName: { type: string }
        occurredAt: { type: string, format: date-time }
        status: { $ref: "#/components/schemas/IssueStatus" }
        ownerName: { type: string }
        dueDate: { type: string, format: date }
        severity: { $ref: "#/components/schemas/Severity" }
    IssueRepeat:
      type: object
      required: [id, status, severity, reporterName, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/IssueStatus" }
        severity: { $ref: "#/components/schemas/Severity" }
        reporterName: { type: string }
        createdAt: { type: string, format: date-time }
