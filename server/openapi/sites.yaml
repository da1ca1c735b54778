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
