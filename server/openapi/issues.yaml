paths:
  /issues:
    get:
      operationId: listIssues
      summary: List the issues at the member's sites, newest first. Any role.
      description: >-
        Open and in-progress non-conformities of one step at one site are repeats. Those that match
        the filters form one item, which holds the newest. An absent filter matches everything.
        Issues, comments and status changes are created through `POST /sync/push`.
      parameters:
        - name: sites
          in: query
          explode: false
          schema: { type: array, items: { type: string, format: uuid } }
        - name: statuses
          in: query
          explode: false
          schema: { type: array, items: { $ref: "#/components/schemas/IssueStatus" } }
        - name: severities
          in: query
          explode: false
          schema: { type: array, items: { $ref: "#/components/schemas/Severity" } }
        - name: mine
          in: query
          description: Only the issues that the member owns or reported.
          schema: { type: boolean }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of issues.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssueGroupPage" }
        default: { $ref: "#/components/responses/Problem" }
  /issues/{id}:
    get:
      operationId: getIssue
      summary: Get an issue with its evidence, comments and activity. Any role, at their sites.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The issue.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssueDetail" }
        default: { $ref: "#/components/responses/Problem" }
    patch:
      operationId: updateIssue
      summary: Set an issue's owner, due date or severity. Managers and admins.
      description: >-
        A new owner is notified. Codes: `issue_owner_invalid` (not an active non-executive with
        access to the issue's site), `issue_verified` (a verified issue is final).
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/IssueUpdate" }
      responses:
        "200":
          description: The updated issue.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssueDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /issues/{id}/resolve-repeats:
    post:
      operationId: resolveIssueRepeats
      summary: Resolve an issue and its repeats with one comment. Managers and admins.
      description: >-
        Issues that are resolved already are left as they are, so the request can be retried.
        Code: `issue_not_repeat` (an ID is not a non-conformity of the same step and site).
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RepeatResolutionInput" }
      responses:
        "200":
          description: The resolved issue.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssueDetail" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    IssueStatus:
      type: string
      enum: [open, in_progress, resolved, verified]
    IssuePhotos:
      description: >-
        The limit is per report or comment. An offline phone cannot know an issue's total, so the
        server never refuses photos for it.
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
      description: >-
        Resolving, reopening (`status: open`) and photos need `comment`, which is stored under this
        `id`. The owner or a manager starts and resolves; only a manager verifies and reopens. A
        change that another has superseded is applied as its comment alone. Rejection codes:
        `comment_required`, `role_forbidden`, `issue_owner_required`, `issue_not_resolved`,
        `issue_not_found`.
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
        needsNewOwner:
          description: Present if the issue is unresolved and its owner can no longer work at its site.
          type: boolean
        dueDate: { type: string, format: date }
        reportedBy: { type: string, format: uuid }
        reporterName: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: A comment changes it too. }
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
    IssueGroup:
      type: object
      required: [issue, issueCount]
      properties:
        issue: { $ref: "#/components/schemas/Issue" }
        issueCount: { type: integer, description: Counts `issue` and its repeats; at least 1. }
    IssueGroupPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/IssueGroup" }
        nextCursor: { type: string }
    IssueUpdate:
      description: An absent property keeps its value.
      type: object
      properties:
        ownerId: { type: string, format: uuid }
        clearOwner: { type: boolean, x-go-type-skip-optional-pointer: true }
        dueDate: { type: string, format: date, description: In the site's time zone. }
        clearDueDate: { type: boolean, x-go-type-skip-optional-pointer: true }
        severity: { $ref: "#/components/schemas/Severity" }
    RepeatResolutionInput:
      type: object
      required: [comment, repeatIds]
      properties:
        comment: { type: string, maxLength: 5000, pattern: \S }
        repeatIds:
          description: The IDs of the detail's `repeats`, so that a newer failure stays open.
          type: array
          maxItems: 500
          items: { type: string, format: uuid }
