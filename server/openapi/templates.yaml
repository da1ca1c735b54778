paths:
  /templates:
    get:
      operationId: listTemplates
      summary: List the organisation's templates by name. Managers and admins.
      parameters:
        - name: search
          in: query
          description: Every word must occur in the name. Case and accents are ignored.
          schema: { type: string, maxLength: 200 }
        - name: status
          in: query
          description: >-
            Absent means all but the archived. `draft` includes published templates that have a
            draft.
          schema: { $ref: "#/components/schemas/TemplateStatus" }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of templates.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplatePage" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createTemplate
      summary: Create a template with its first draft. Managers and admins.
      description: >-
        Also serves starters, imports and duplicates: send their content as it is. Repeating the
        request changes nothing. Codes: `step_limit_exceeded` (over 500 steps), `body_too_large`
        (over 8 MB), `draft_conflict` (the `id` exists with other content).
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TemplateInput" }
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}:
    get:
      operationId: getTemplate
      summary: Get a template with its draft and versions. Managers and admins.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateDetail" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: deleteTemplate
      summary: Delete a template that was never published. Managers and admins.
      description: "Codes: `template_published` (archive it instead), `not_found`."
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The template is deleted.
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}/draft:
    put:
      operationId: saveTemplateDraft
      summary: Save the draft, which starts the next version if there is none. Managers and admins.
      description: >-
        Content that equals the stored content is accepted with any `revision`, so after a lost
        response repeat the same request before sending newer content. Codes: `draft_conflict`,
        `template_archived`, `step_limit_exceeded`, `body_too_large`. After `draft_conflict`,
        `getTemplate` tells who saved and when; saving with its `revision` replaces their draft.
      x-max-body-bytes: 8388608
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TemplateDraftInput" }
      responses:
        "200":
          description: The template, with the `revision` for the next request.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateSummary" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: discardTemplateDraft
      summary: Discard the draft of a published template. Managers and admins.
      description: >-
        Without a draft it changes nothing. Codes: `draft_conflict`, `template_not_published`
        (delete the template instead).
      parameters:
        - $ref: "#/components/parameters/PathId"
        - { name: revision, in: query, required: true, schema: { type: integer } }
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}/publish:
    post:
      operationId: publishTemplate
      summary: Freeze the draft as the next version. Managers and admins.
      description: |
        Without a draft it changes nothing, so it can be repeated. It changes no issued assignment.
        It trims text, drops the settings that a step's type does not use, and gives a new `id` to
        a changed training item and to a step copied from another template.

        Codes: `draft_conflict`, `template_archived`, and `template_invalid`, whose `errors` are in
        template order. With S for `sections.N` and T for `sections.N.steps.N`:

        | Path | Codes |
        |---|---|
        | `name` | `name_blank` |
        | `sections` | `steps_missing` |
        | `S.title` | `title_blank` (only with several sections) |
        | `S.steps` | `section_empty` |
        | `T.prompt` | `prompt_blank` |
        | `T.min` | `min_above_max` |
        | `T.options` | `options_too_few` (under two) |
        | `T.options.N.label` | `label_blank`, `label_duplicate` |
        | `T.training.N.body` | `training_text_blank` |
        | `T.training.N.mediaUrl` | `training_link_invalid`, `training_media_invalid` |
        | `S.condition`, `T.condition` | `condition_step_missing`, `condition_step_not_earlier`, `condition_impossible` |
        | any `id` | `id_duplicate` |
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TemplatePublishInput" }
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}/archive:
    post:
      operationId: archiveTemplate
      summary: >-
        Archive a template and cancel its unstarted future assignments. Managers with access to
        every site affected, and admins.
      description: "Codes: `site_forbidden`, `template_not_published` (delete it instead)."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateDetail" }
        default: { $ref: "#/components/responses/Problem" }
  /templates/{id}/restore:
    post:
      operationId: restoreTemplate
      summary: >-
        Restore an archived template, whose active schedules then issue assignments again. Managers
        with access to every site affected, and admins.
      description: "Codes: `site_forbidden`."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateDetail" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    TemplateStatus:
      description: A `draft` template was never published.
      type: string
      enum: [draft, published, archived]
    TemplateInput:
      type: object
      required: [id, content]
      properties:
        id: { type: string, format: uuid }
        content: { $ref: "#/components/schemas/TemplateContent" }
    TemplateDraftInput:
      type: object
      required: [revision, content]
      properties:
        revision: { type: integer, description: The revision that the edit is based on. }
        content: { $ref: "#/components/schemas/TemplateContent" }
    TemplatePublishInput:
      type: object
      required: [revision]
      properties:
        revision: { type: integer, description: The revision that the member has seen. }
    TemplateSummary:
      description: The name, category and step count are those of the draft if there is one.
      type: object
      required:
        [id, name, category, status, stepCount, hasDraft, revision, updatedAt, updatedByName]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: May be empty in a draft. }
        category: { $ref: "#/components/schemas/Category" }
        status: { $ref: "#/components/schemas/TemplateStatus" }
        stepCount: { type: integer }
        hasDraft: { type: boolean }
        publishedVersion: { type: integer }
        revision: { type: integer, description: Increases when a draft is saved or discarded. }
        updatedAt: { type: string, format: date-time }
        updatedByName: { type: string }
    TemplateCounts:
      description: The number of templates under each `status` filter, whatever the search.
      type: object
      required: [draft, published, archived]
      properties:
        draft: { type: integer }
        published: { type: integer }
        archived: { type: integer }
    TemplatePage:
      type: object
      required: [items, counts]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/TemplateSummary" }
        counts: { $ref: "#/components/schemas/TemplateCounts" }
        nextCursor: { type: string }
    TemplateDetail:
      description: Has `draft`, `published` or both. An editor opens the draft if there is one.
      type: object
      required: [summary, versions, outdatedAssignmentCount]
      properties:
        summary: { $ref: "#/components/schemas/TemplateSummary" }
        draft: { $ref: "#/components/schemas/TemplateDraft" }
        published: { $ref: "#/components/schemas/TemplateVersion" }
        versions:
          description: The published versions, newest first.
          type: array
          items: { $ref: "#/components/schemas/TemplateVersionSummary" }
        outdatedAssignmentCount:
          description: Unstarted future assignments on older versions, which can be reissued.
          type: integer
