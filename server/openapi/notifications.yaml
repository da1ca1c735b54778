components:
  schemas:
    NotificationKind:
      type: string
      enum:
        - assignment_new
        - assignment_due
        - assignment_overdue
        - issue_new
        - issue_assigned
        - run_already_completed
    Notification:
      type: object
      required: [id, kind, title, body, targetId, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/NotificationKind" }
        title: { type: string }
        body: { type: string }
        targetId:
          description: The assignment, issue or run; for `assignment_overdue`, the site.
          type: string
          format: uuid
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
