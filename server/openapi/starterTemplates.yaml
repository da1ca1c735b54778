paths:
  /starter-templates:
    get:
      operationId: listStarterTemplates
      summary: List the ready-made checklists. Managers and admins.
      description: Each response has new IDs. Pass a starter's `content` to `createTemplate`.
      responses:
        "200":
          description: The starters.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/StarterTemplate" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    StarterKey:
      type: string
      enum:
        - store_opening
        - store_closing
        - fridge_freezer_log
        - food_hygiene_audit
        - fire_safety_walk
        - forklift_pre_use
        - five_s_audit
        - hazard_inspection
    StarterTemplate:
      type: object
      required: [key, description, stepCount, content]
      properties:
        key: { $ref: "#/components/schemas/StarterKey" }
        description: { type: string, description: What it covers and how often to run it. }
        stepCount: { type: integer }
        content: { $ref: "#/components/schemas/TemplateContent" }
