openapi: 3.0.3
info:
  title: Roundmark API
  version: 0.1.0
  description: >-
    Every operation needs a bearer token unless it declares `security: []`. Errors are RFC 9457
    problem documents with a stable `code`. A request body is limited to 512 KB and a request to
    30 seconds, unless the operation sets `x-max-body-bytes` or `x-timeout-seconds`. With
    `x-handler-validates-body` the handler, not the middleware, checks the body. Requests past a
    user's concurrency limit, which `x-concurrency-group` selects, wait and then get 429
    `server_busy` with Retry-After. Any operation can give 503 `database_unavailable`.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
    PageLimit:
      name: limit
      in: query
      description: Page size, 50 by default.
      schema: { type: integer, minimum: 1, maximum: 200 }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/ProblemDetails" }
  schemas:
    ProblemDetails:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: Stable identifier of the cause. }
        detail: { type: string, description: For developers; apps choose their text by `code`. }
        errors:
          type: array
          items: { $ref: "#/components/schemas/FieldError" }
    FieldError:
      type: object
      required: [path, code]
      properties:
        path: { type: string, example: sections.0.steps.2.prompt }
        code: { type: string }
    Name:
      description: A display name with at least one character that is not white space.
      type: string
      maxLength: 200
      pattern: \S
    Role:
      type: string
      enum: [worker, auditor, manager, executive, admin]
    Severity:
      type: string
      enum: [low, medium, high, critical]
