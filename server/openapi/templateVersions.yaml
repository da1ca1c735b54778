paths:
  /template-versions/{id}:
    get:
      operationId: getTemplateVersion
      summary: Get a published version, which never changes. Any member of the organisation.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateVersion" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    TemplateChange:
      type: object
      required: [target, kind, label, fields]
      properties:
        target: { type: string, enum: [template, section, step] }
        kind: { type: string, enum: [added, removed, changed] }
        label: { type: string, description: "The start of the name, title or prompt." }
        fields:
          description: What differs when `kind` is `changed`.
          type: array
          items: { $ref: "#/components/schemas/TemplateField" }
    TemplateField:
      type: string
      enum:
        - name
        - category
        - passMark
        - title
        - position
        - condition
        - prompt
        - type
        - required
        - weight
        - range
        - unit
        - allowNa
        - critical
        - expectedAnswer
        - failureSeverity
        - options
        - training
    TemplateDraft:
      type: object
      required: [version, content, changes]
      properties:
        version: { type: integer, description: The number that publishing will give it. }
        content: { $ref: "#/components/schemas/TemplateContent" }
        changes:
          description: Since the published version. Empty if there is none.
          type: array
          items: { $ref: "#/components/schemas/TemplateChange" }
    TemplateVersionSummary:
      type: object
      required:
        [id, version, stepCount, publishedAt, publishedByName, changes, upcomingAssignmentCount]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        stepCount: { type: integer }
        publishedAt: { type: string, format: date-time }
        publishedByName: { type: string }
        changes:
          description: Since the version before. Empty for version 1.
          type: array
          items: { $ref: "#/components/schemas/TemplateChange" }
        upcomingAssignmentCount:
          description: Unstarted future assignments on this version, at all sites.
          type: integer
