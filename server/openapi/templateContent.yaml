components:
  schemas:
    Category:
      type: string
      enum: [sop, audit, safety]
    StepType:
      type: string
      enum: [passfail, yesno, number, text, photo, signature, choice]
    TemplateContent:
      description: The limits here hold for a draft too. Publishing applies the remaining rules.
      type: object
      required: [name, category, sections]
      properties:
        name: { type: string, maxLength: 200 }
        category: { $ref: "#/components/schemas/Category" }
        passMarkTenths: { type: integer, minimum: 0, maximum: 1000 }
        sections:
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/Section" }
    Section:
      type: object
      required: [id, title, steps]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, maxLength: 200 }
        condition: { $ref: "#/components/schemas/Condition" }
        steps:
          type: array
          items: { $ref: "#/components/schemas/Step" }
    Step:
      description: A step keeps its `id` across the versions of its template.
      type: object
      required: [id, prompt, type, required, weight]
      properties:
        id: { type: string, format: uuid }
        prompt: { type: string, maxLength: 1000 }
        type: { $ref: "#/components/schemas/StepType" }
        required: { type: boolean }
        weight: { type: integer, minimum: 0, maximum: 10 }
        min: { type: number, format: double }
        max: { type: number, format: double }
        unit: { type: string, maxLength: 20, x-go-type-skip-optional-pointer: true }
        allowNa:
          description: A `passfail` step always allows N.A.
          type: boolean
          x-go-type-skip-optional-pointer: true
        critical: { type: boolean, x-go-type-skip-optional-pointer: true }
        expectedAnswer:
          description: The passing answer of a `yesno` step, `yes` by default.
          type: string
          enum: ["yes", "no"]
        failureSeverity: { $ref: "#/components/schemas/Severity" }
        options:
          type: array
          maxItems: 20
          items: { $ref: "#/components/schemas/ChoiceOption" }
        condition: { $ref: "#/components/schemas/Condition" }
        training:
          type: array
          maxItems: 20
          items: { $ref: "#/components/schemas/TrainingItem" }
    ChoiceOption:
      type: object
      required: [id, label, outcome]
      properties:
        id: { type: string, format: uuid }
        label: { type: string, maxLength: 200 }
        outcome: { type: string, enum: [pass, fail, neutral] }
    Condition:
      description: >-
        Holds when the earlier step `stepId` is visible and has the answer `value` or the outcome
        `outcome`. Exactly one of the two is set.
      type: object
      required: [stepId]
      properties:
        stepId: { type: string, format: uuid }
        value: { type: string, maxLength: 200 }
        outcome: { type: string, enum: [pass, fail, na] }
    TrainingItem:
      description: Publishing gives an item whose content changed a new `id`.
      type: object
      required: [id, kind]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [text, image, video, link] }
        body:
          description: The text, or the caption of an image, video or link.
          type: string
          maxLength: 10000
          x-go-type-skip-optional-pointer: true
        mediaUrl:
          description: A `remoteUrl` from `POST /media`, or for a link an http or https address.
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
    TemplateVersion:
      description: A published, immutable version.
      type: object
      required: [id, templateId, version, publishedAt, content]
      properties:
        id: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        version: { type: integer }
        publishedAt: { type: string, format: date-time }
        content: { $ref: "#/components/schemas/TemplateContent" }
    PublishedTemplate:
      description: The newest published version of a template that is not archived.
      type: object
      required: [id, versionId, version, name, category, stepCount]
      properties:
        id: { type: string, format: uuid }
        versionId: { type: string, format: uuid }
        version: { type: integer }
        name: { type: string }
        category: { $ref: "#/components/schemas/Category" }
        stepCount: { type: integer }
    TrainingRead:
      type: object
      required: [templateId, trainingItemId, readAt]
      properties:
        templateId: { type: string, format: uuid }
        trainingItemId: { type: string, format: uuid }
        readAt: { type: string, format: date-time }
