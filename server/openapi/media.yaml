paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Store a photo's bytes (its author only) or a training file (managers and admins).
      description: >-
        Send the fields in the order `id`, `purpose`, `file`. Repeating an upload changes nothing.
        The type is read from the content. A photo is JPEG or PNG. A training file is JPEG or PNG
        up to 10 MB; PDF, DOCX, XLSX or PPTX up to 25 MB; or MP4 or QuickTime up to 200 MB.
        Problem codes: `photo_record_missing` (404, push the photo's record first),
        `photo_mismatch` (400, the size or SHA-256 differs from the record),
        `photo_author_required` (403), `media_type_unsupported` (415), `media_too_large` and
        `body_too_large` (413), `media_id_taken` (409, the ID holds another file),
        `multipart_invalid` (400), and two to retry: `upload_incomplete` (408) and
        `media_store_unavailable` (503).
      x-concurrency-group: upload
      x-handler-validates-body: true
      x-max-body-bytes: 209780736 # 200 MB, and 64 KB for the multipart framing
      x-timeout-seconds: 1800
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/MediaUpload" }
      responses:
        "200":
          description: The file is stored.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UploadedMedia" }
        default: { $ref: "#/components/responses/Problem" }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Download a photo (members of its site) or a training file (any member).
      description: >-
        Supports `Range`, `If-Range` and `If-None-Match`. A photo that is deleted or not yet
        uploaded gives 404. Problem code: `media_store_unavailable` (503).
      x-concurrency-group: download
      x-timeout-seconds: 1800
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The file, with the content type detected at upload.
          content:
            "*/*":
              schema: { type: string, format: binary }
        "206":
          description: The requested range.
          content:
            "*/*":
              schema: { type: string, format: binary }
        "304":
          description: The cached copy is current.
        "416":
          description: The range is outside the file.
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    MediaPurpose:
      type: string
      enum: [photo, training]
    MediaUpload:
      type: object
      required: [id, purpose, file]
      properties:
        id:
          description: The photo record's ID, or a new ID for a training file.
          type: string
          format: uuid
        purpose: { $ref: "#/components/schemas/MediaPurpose" }
        file: { type: string, format: binary }
    UploadedMedia:
      type: object
      required: [remoteUrl]
      properties:
        remoteUrl: { type: string, description: "`/media/{id}`, relative to the API's address." }
