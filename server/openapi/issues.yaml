components:
  schemas:
    IssueStatus:
      type: string
      enum: [open, in_progress, resolved, verified]
    IssuePhotos:
      type: array
      maxItems: 20
      items: { $ref: "#/components/schemas/PhotoInput" }
    IssueInput:
      type: object
      required: [id, siteId, title, description, severity, createdAt, photos]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Name" }
        description: { type: string, maxLength: 5000 }
        severity: { $ref: "#/components/schemas/Severity" }
        createdAt: { type: string, format: date-time }
        photos: { $ref: "#/components/schemas/IssuePhotos" }
    CommentInput:
      type: object
      required: [id, issueId, text, createdAt, photos]
      properties:
        id: { type: string, format: uuid }
        issueId: { type: string, format: uuid }
        text: { type: string, maxLength: 5000, pattern: \S }
        createdAt: { type: string, format: date-time }
        photos: { $ref: "#/components/schemas/IssuePhotos" }
    StatusChangeInput:
      description: Resolving and reopening need `comment`, which is stored under this `id`.
      type: object
      required: [id, issueId, status, comment, createdAt, photos]
      properties:
        id: { type: string, format: uuid }
        issueId: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/IssueStatus" }
        comment: { type: string, maxLength: 5000 }
        createdAt: { type: string, format: date-time }
        photos: { $ref: "#/components/schemas/IssuePhotos" }
    IssueSource:
      description: The failing answer behind a non-conformity.
      type: object
      required: [runId, stepId, templateName, answerChanged]
      properties:
        runId: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        templateName: { type: string }
        answerChanged: { type: boolean }
    Issue:
      type: object
      required:
        - id
        - siteId
        - siteName
        - siteTimeZone
        - title
        - description
        - severity
        - status
        - reportedBy
        - reporterName
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        siteTimeZone: { type: string }
        title: { type: string }
        description: { type: string }
        severity: { $ref: "#/components/schemas/Severity" }
        status: { $ref: "#/components/schemas/IssueStatus" }
        source: { $ref: "#/components/schemas/IssueSource" }
        ownerId: { type: string, format: uuid }
        ownerName: { type: string }
        dueDate: { type: string, format: date }
        reportedBy: { type: string, format: uuid }
        reporterName: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    PreviousFailure:
      description: A step that failed in the last completed run of its template at a site.
      type: object
      required: [siteId, stepId, runId, failedAt]
      properties:
        siteId: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        runId: { type: string, format: uuid }
        failedAt: { type: string, format: date-time }
        openIssueId: { type: string, format: uuid }
