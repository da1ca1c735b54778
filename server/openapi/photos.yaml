components:
  schemas:
    PhotoSource:
      type: string
      enum: [camera, gallery, signature]
    PhotoInput:
      description: A photo's record. Its bytes follow through `POST /media`.
      type: object
      required: [id, source, width, height, byteSize, sha256, takenAt]
      properties:
        id: { type: string, format: uuid }
        stepId: { type: string, format: uuid, description: Set for a photo of a run. }
        source: { $ref: "#/components/schemas/PhotoSource" }
        width: { type: integer, minimum: 1, maximum: 100000 }
        height: { type: integer, minimum: 1, maximum: 100000 }
        byteSize: { type: integer, minimum: 1, maximum: 10485760 }
        sha256: { type: string, pattern: "^[0-9a-f]{64}$" }
        takenAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
    Photo:
      type: object
      required: [id, authorId, source, width, height, takenAt]
      properties:
        id: { type: string, format: uuid }
        stepId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        source: { $ref: "#/components/schemas/PhotoSource" }
        width: { type: integer }
        height: { type: integer }
        takenAt: { type: string, format: date-time }
        remoteUrl:
          description: "`/media/{id}`, relative to the API's address. Absent until uploaded."
          type: string
