paths:
  /templates/{id}/training-coverage:
    get:
      operationId: getTrainingCoverage
      summary: Count who has read each training item of the published version. Managers and admins.
      description: >-
        Covers the active members of the sites, other than executives. Codes:
        `template_not_published`.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: sites
          in: query
          explode: false
          description: Absent means all of the member's sites.
          schema: { type: array, items: { type: string, format: uuid } }
      responses:
        "200":
          description: The coverage.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TrainingCoverage" }
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}/training-coverage/{trainingItemId}:
    get:
      operationId: listTrainingMembers
      summary: List who has and has not read a training item, by name. Managers and admins.
      description: "Codes: `template_not_published`, `training_item_not_found`."
      parameters:
        - $ref: "#/components/parameters/PathId"
        - { name: trainingItemId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: hasRead, in: query, description: Absent means both., schema: { type: boolean } }
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
        - name: sites
          in: query
          explode: false
          description: Absent means all of the member's sites.
          schema: { type: array, items: { type: string, format: uuid } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TrainingMemberPage" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    TrainingCoverage:
      type: object
      required: [templateName, version, memberCount, items]
      properties:
        templateName: { type: string }
        version: { type: integer }
        memberCount: { type: integer }
        items:
          description: In template order.
          type: array
          items: { $ref: "#/components/schemas/TrainingItemCoverage" }
    TrainingItemCoverage:
      type: object
      required: [trainingItemId, stepId, stepPrompt, kind, excerpt, readCount]
      properties:
        trainingItemId: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        stepPrompt: { type: string, description: The start of the prompt. }
        kind: { type: string, enum: [text, image, video, link] }
        excerpt: { type: string, description: The start of the text or caption. }
        readCount: { type: integer }
    TrainingMember:
      type: object
      required: [id, name, role]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        readAt: { type: string, format: date-time, description: Absent if unread. }
    TrainingMemberPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/TrainingMember" }
        nextCursor: { type: string }
