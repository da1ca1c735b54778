paths:
  /sync/push:
    post:
      operationId: pushItems
      summary: Store field work. Any member; each item is authorised separately.
      description: >-
        Each item has its own transaction. A replay is `applied` and writes nothing. NUL is removed
        from all text. If `deviceTime` plus `clockOffsetMs` is over two minutes from the server's
        time, the items' times are shifted by the difference and runs are flagged `clock_changed`.
        A run is rejected with `item_invalid`, `answer_invalid`, `step_unknown`,
        `required_step_missing`, `photo_limit_exceeded`, `photo_source_invalid`, `run_mismatch`,
        `assignment_not_open`, `run_forbidden`, `role_forbidden`, `site_forbidden`,
        `organisation_forbidden` or `not_found`.
      x-max-body-bytes: 8388608
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushBatch" }
      responses:
        "200":
          description: The result of each item.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushResult" }
        default: { $ref: "#/components/responses/Problem" }
  /sync/pull:
    get:
      operationId: pullWorkingSet
      summary: Get the changed collections of the caller's working set. Any member.
      parameters:
        - name: since
          in: query
          allowEmptyValue: true
          description: The `cursor` of the last pull. Without a valid one, all collections are sent.
          schema: { type: string, maxLength: 2000 }
      responses:
        "200":
          description: The changed collections.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PullResult" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    PushItem:
      description: Exactly one property is set.
      type: object
      minProperties: 1
      maxProperties: 1
      additionalProperties: false
      properties:
        run: { $ref: "#/components/schemas/RunInput" }
        issue: { $ref: "#/components/schemas/IssueInput" }
        comment: { $ref: "#/components/schemas/CommentInput" }
        statusChange: { $ref: "#/components/schemas/StatusChangeInput" }
        trainingRead: { $ref: "#/components/schemas/TrainingRead" }
    PushBatch:
      type: object
      required: [deviceTime, clockOffsetMs, items]
      properties:
        deviceTime: { type: string, format: date-time, description: The uncorrected device clock. }
        clockOffsetMs:
          description: The server offset that the device added to its clock to stamp the items.
          type: number
          format: double
        items:
          type: array
          maxItems: 100
          items: { $ref: "#/components/schemas/PushItem" }
          # Items are decoded one by one, so that an invalid item cannot fail its batch.
          x-go-type: "[]json.RawMessage"
    PushItemResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [applied, rejected, retry] }
        code: { type: string }
        detail: { type: string }
    PushResult:
      type: object
      required: [serverTime, results]
      properties:
        serverTime: { type: string, format: date-time }
        results:
          description: One result per item, in the order of the items.
          type: array
          items: { $ref: "#/components/schemas/PushItemResult" }
    PullResult:
      description: Holds, whole, each collection that differs from the one in the `since` cursor.
      type: object
      required: [cursor, serverTime]
      properties:
        cursor: { type: string }
        serverTime: { type: string, format: date-time }
        profile: { $ref: "#/components/schemas/Profile" }
        sites:
          type: array
          items: { $ref: "#/components/schemas/Site" }
          x-go-type-skip-optional-pointer: false
        templates:
          type: array
          items: { $ref: "#/components/schemas/PublishedTemplate" }
          x-go-type-skip-optional-pointer: false
        assignments:
          type: array
          items: { $ref: "#/components/schemas/Assignment" }
          x-go-type-skip-optional-pointer: false
        runs:
          type: array
          items: { $ref: "#/components/schemas/RunSummary" }
          x-go-type-skip-optional-pointer: false
        issues:
          type: array
          items: { $ref: "#/components/schemas/Issue" }
          x-go-type-skip-optional-pointer: false
        previousFailures:
          type: array
          items: { $ref: "#/components/schemas/PreviousFailure" }
          x-go-type-skip-optional-pointer: false
        trainingReads:
          type: array
          items: { $ref: "#/components/schemas/TrainingRead" }
          x-go-type-skip-optional-pointer: false
        notifications:
          type: array
          items: { $ref: "#/components/schemas/Notification" }
          x-go-type-skip-optional-pointer: false
