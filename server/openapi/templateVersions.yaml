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
