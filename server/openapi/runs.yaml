paths:
  /runs/{id}:
    get:
      operationId: getRun
      summary: Get a run with its answers, photos and corrections. Any member of its site.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The run.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Run" }
        default: { $ref: "#/components/responses/Problem" }
  /runs/{id}/corrections:
    post:
      operationId: createCorrection
      summary: Correct an answer of a completed run, keeping the original. Managers and admins.
      description: >-
        Idempotent by `id`. Problem codes: `run_not_completed`, `step_unknown`, `answer_invalid`,
        `correction_unchanged`, `correction_id_taken`.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CorrectionInput" }
      responses:
        "201":
          description: The run, with the correction.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Run" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    Verdict:
      type: string
      enum: [passed, failed]
    RunFlag:
      description: A circumstance under which work done offline was accepted.
      type: string
      enum:
        - assignment_cancelled
        - assignment_reassigned
        - outside_window
        - template_archived
        - site_deactivated
        - member_left_site
        - clock_changed
    AnswerValue:
      description: >-
        By step type: `pass` or `fail`; `yes` or `no`; a decimal such as `-18.5`; the text;
        `attached` for a photo step with a photo; the signer's name; the chosen option's ID.
        Empty when the step is unanswered or N.A.
      type: string
      maxLength: 5000
    AnswerEdit:
      type: object
      required: [id, stepId, value, na, note, answeredAt]
      properties:
        id: { type: string, format: uuid, description: Identifies this edit of the answer. }
        stepId: { type: string, format: uuid }
        value: { $ref: "#/components/schemas/AnswerValue" }
        na: { type: boolean }
        note: { type: string, maxLength: 5000 }
        answeredAt: { type: string, format: date-time }
    Submission:
      type: object
      required: [id, completedAt]
      properties:
        id: { type: string, format: uuid }
        completedAt: { type: string, format: date-time }
    RunInput:
      description: >-
        Without `submission` it holds the pending edits. With it, it holds every answer on the
        phone, other authors' included, and every photo record that the phone made.
      type: object
      required: [id, siteId, templateVersionId, startedAt, answers, photos]
      properties:
        id: { type: string, format: uuid }
        assignmentId:
          { type: string, format: uuid, description: Equals `id`; absent if unscheduled. }
        siteId: { type: string, format: uuid }
        templateVersionId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        answers:
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/AnswerEdit" }
        photos:
          type: array
          items: { $ref: "#/components/schemas/PhotoInput" }
        submission: { $ref: "#/components/schemas/Submission" }
    Answer:
      type: object
      required: [id, stepId, value, na, note, answeredAt, authorId, authorName]
      properties:
        id: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        value: { type: string }
        na: { type: boolean }
        note: { type: string }
        answeredAt: { type: string, format: date-time }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
    CorrectionInput:
      type: object
      required: [id, stepId, value, na, reason]
      properties:
        id: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        value: { $ref: "#/components/schemas/AnswerValue" }
        na: { type: boolean }
        reason: { type: string, maxLength: 5000, pattern: \S }
    Correction:
      type: object
      required: [id, stepId, value, na, reason, authorName, createdAt]
      properties:
        id: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        value: { type: string }
        na: { type: boolean }
        reason: { type: string }
        authorName: { type: string }
        createdAt: { type: string, format: date-time }
    RunSummary:
      type: object
      required:
        - id
        - revision
        - siteId
        - siteName
        - siteTimeZone
        - templateId
        - templateVersionId
        - templateName
        - category
        - performerId
        - performerName
        - startedAt
        - stepCount
        - answeredCount
        - nonConformityCount
        - flags
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer, description: Increases whenever the run's detail changes. }
        assignmentId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        siteTimeZone: { type: string }
        templateId: { type: string, format: uuid }
        templateVersionId: { type: string, format: uuid }
        templateName: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        performerId: { type: string, format: uuid }
        performerName: { type: string }
        dueAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time, description: When the submission arrived. }
        submissionId: { type: string, format: uuid }
        stepCount: { type: integer }
        answeredCount: { type: integer }
        nonConformityCount: { type: integer }
        scoreTenths: { type: integer }
        verdict: { $ref: "#/components/schemas/Verdict" }
        digest: { type: string, description: SHA-256 of a completed run's answers and photos. }
        flags:
          type: array
          items: { $ref: "#/components/schemas/RunFlag" }
    Run:
      type: object
      required: [summary, answers, photos, corrections]
      properties:
        summary: { $ref: "#/components/schemas/RunSummary" }
        answers:
          type: array
          items: { $ref: "#/components/schemas/Answer" }
        photos:
          description: Excludes deleted photos and those that arrived after completion.
          type: array
          items: { $ref: "#/components/schemas/Photo" }
        corrections:
          description: Oldest first.
          type: array
          items: { $ref: "#/components/schemas/Correction" }
