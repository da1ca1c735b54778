paths:
  /assignments/{id}/reassign:
    post:
      operationId: reassignAssignment
      summary: Cancel an assignment and issue it to another member. Managers of its site.
      description: >-
        Field errors at assigneeId: `assignee_not_assignable` (deactivated, an executive, or not at
        the site); `assignee_already_assigned` (has this occurrence already). Problems (409):
        `assignment_completed`, `assignment_cancelled`, `assignment_missed`.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ReassignmentInput" }
      responses:
        "200":
          description: The new assignment.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /assignments/{id}/cancel:
    post:
      operationId: cancelAssignment
      summary: Cancel an assignment, which is not generated again. Managers of its site.
      description: >-
        Problems (409): `assignment_completed`, `assignment_cancelled`.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CancellationInput" }
      responses:
        "200":
          description: The cancelled assignment.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /assignments/reassign:
    post:
      operationId: reassignAssignmentRange
      summary: Reassign a member's or site's upcoming assignments at the caller's sites. Managers.
      description: >-
        Where the new assignee has the same occurrence already, the assignment is cancelled and they
        get no second one. Field errors: `member_or_site_required` (range.memberId);
        `end_before_start` (range.to); `assignee_not_assignable` (assigneeId) unless they can work
        at every site affected.
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RangeReassignmentInput" }
      responses:
        "200":
          description: How many assignments were reassigned.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentCount" }
        default: { $ref: "#/components/responses/Problem" }
  /assignments/cancel:
    post:
      operationId: cancelAssignmentRange
      summary: Cancel a member's or site's upcoming assignments at the caller's sites. Managers.
      description: >-
        Field errors: `member_or_site_required` (range.memberId); `end_before_start` and
        `range_too_far_ahead` (range.to).
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RangeCancellationInput" }
      responses:
        "200":
          description: How many assignments were cancelled.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentCount" }
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}/reissue:
    post:
      operationId: reissueAssignments
      summary: Replace them with ones on the published version. Managers of every site affected.
      description: >-
        Problems: `site_forbidden` (403).
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: How many assignments were reissued.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AssignmentCount" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    CancelReason: { type: string, maxLength: 500, pattern: \S }
    ReassignReason: { type: string, maxLength: 500 }
    AssignmentRange:
      description: >-
        Selects the assignments that are not yet due, completed or cancelled. It needs `memberId`,
        `siteId` or both. The dates are the site's and inclusive. `to` is at most 90 days ahead
        (`range_too_far_ahead`); occurrences beyond the 14 days already generated are included.
      type: object
      required: [from, to]
      properties:
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        from: { type: string, format: date }
        to: { type: string, format: date }
    ReassignmentInput:
      type: object
      required: [assigneeId]
      properties:
        assigneeId: { type: string, format: uuid }
        reason: { $ref: "#/components/schemas/ReassignReason" }
    CancellationInput:
      type: object
      required: [reason]
      properties:
        reason: { $ref: "#/components/schemas/CancelReason" }
    RangeReassignmentInput:
      type: object
      required: [range, assigneeId]
      properties:
        range: { $ref: "#/components/schemas/AssignmentRange" }
        assigneeId: { type: string, format: uuid }
        reason: { $ref: "#/components/schemas/ReassignReason" }
    RangeCancellationInput:
      type: object
      required: [range, reason]
      properties:
        range: { $ref: "#/components/schemas/AssignmentRange" }
        reason: { $ref: "#/components/schemas/CancelReason" }
    AssignmentCount:
      type: object
      required: [assignmentCount]
      properties:
        assignmentCount: { type: integer }
