paths:
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the member's own notifications as read. Any role.
      description: The inbox itself arrives through `GET /sync/pull`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NotificationReadInput" }
      responses:
        "204": { description: The notifications are read. }
        default: { $ref: "#/components/responses/Problem" }
  /push-settings:
    get:
      operationId: getPushSettings
      summary: Tell whether the server sends pushes. Any role.
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushSettings" }
        default: { $ref: "#/components/responses/Problem" }
  /push-token:
    put:
      operationId: registerPushToken
      summary: Send the member's pushes to this device. Any role.
      description: >-
        The token is taken from any other member who holds it, and is cleared at sign-out. The data
        of a push holds the `notificationId`, `kind` and `targetId` of its notification.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushTokenInput" }
      responses:
        "204": { description: The token is stored. }
        default: { $ref: "#/components/responses/Problem" }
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
    NotificationReadInput:
      type: object
      properties:
        ids:
          description: An ID that is not in the member's inbox is ignored.
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
        all:
          description: Marks every notification, whatever `ids` holds.
          type: boolean
          x-go-type-skip-optional-pointer: true
    PushSettings:
      type: object
      required: [gatewayConfigured]
      properties:
        gatewayConfigured:
          description: When false, the app schedules its own due reminders.
          type: boolean
    PushPlatform:
      type: string
      enum: [ios, android]
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token:
          description: The device's own APNs or FCM token.
          type: string
          maxLength: 1000
          pattern: "^[!-~]+$"
        platform: { $ref: "#/components/schemas/PushPlatform" }
