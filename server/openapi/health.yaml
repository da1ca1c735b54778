paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness check, also used by the app to detect a connection.
      security: []
      responses:
        "204": { description: The process is serving requests. }
        default: { $ref: "#/components/responses/Problem" }
