paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness check, also used by the app to detect a connection.
      security: []
      responses:
        "204": { description: The process is serving requests. }
        default: { $ref: "#/components/responses/Problem" }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness check for load balancers. Anyone may call it.
      description: "Problems: `database_unavailable` (503)."
      security: []
      x-timeout-seconds: 5
      responses:
        "204": { description: The database answers. }
        default: { $ref: "#/components/responses/Problem" }
