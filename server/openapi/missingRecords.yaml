paths:
  /sync/missing-records:
    post:
      operationId: listMissingRecords
      summary: Find which of the caller's pushed records the server lacks. Any member.
      description: >-
        Takes the IDs of reported issues, comments, status changes and photos, and writes nothing.
        A photo is missing until its bytes are stored. A phone uses it to find what a restored
        backup has lost.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RecordIdList" }
      responses:
        "200":
          description: The IDs that are missing.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RecordIdList" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    RecordIdList:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
