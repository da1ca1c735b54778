paths:
  /sites:
    get:
      operationId: listSites
      summary: List the sites that the member can access, deactivated ones included, by name.
      responses:
        "200":
          description: The sites.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/Site" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createSite
      summary: Add a site. Admins only.
      description: >-
        Problems, each 400: `site_code_taken` at `code`, `time_zone_unknown` at `timeZone`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SiteInput" }
      responses:
        "201":
          description: The new site.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Site" }
        default: { $ref: "#/components/responses/Problem" }
  /sites/{id}:
    put:
      operationId: updateSite
      summary: Change a site's name, code and time zone. Admins only.
      description: >-
        A new zone moves the unstarted future assignments. Problems, each 400: `site_code_taken` at
        `code`, `time_zone_unknown` at `timeZone`.
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SiteInput" }
      responses:
        "200":
          description: The changed site.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Site" }
        default: { $ref: "#/components/responses/Problem" }
  /sites/{id}/deactivate:
    post:
      operationId: deactivateSite
      summary: Deactivate a site and cancel its unstarted future assignments. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The deactivated site.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Site" }
        default: { $ref: "#/components/responses/Problem" }
  /sites/{id}/reactivate:
    post:
      operationId: reactivateSite
      summary: Reactivate a site and resume its schedules. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The active site.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Site" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    SiteInput:
      type: object
      required: [name, code, timeZone]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        code: { type: string, maxLength: 40, pattern: \S }
        timeZone: { type: string, minLength: 1, maxLength: 100, example: Europe/London }
    Site:
      type: object
      required: [id, name, code, timeZone, active]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        code: { type: string }
        timeZone: { type: string }
        active: { type: boolean }
