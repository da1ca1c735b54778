paths:
  /runs/{id}/verification:
    get:
      operationId: getRunVerification
      summary: Check a completed run against the audit log. Any member with access to its site.
      description: >-
        Checks the answers, score, corrections and photo files against the run's log entries, and
        each of those entries against its neighbours in the chain. Problem codes:
        `run_not_completed` (409), `media_store_unavailable` (503).
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The result of the check.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RunVerification" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    RunVerification:
      type: object
      required: [verified, digest, pendingPhotoCount, checkedAt]
      properties:
        verified: { type: boolean }
        digest: { type: string, description: SHA-256 of the run's answers and photo hashes. }
        pendingPhotoCount:
          description: Photos of the report that are not uploaded, so only their hash was checked.
          type: integer
        checkedAt: { type: string, format: date-time }
        mismatch: { $ref: "#/components/schemas/RecordMismatch" }
    RecordMismatch:
      description: The first record that differs from the audit log. Set when `verified` is false.
      type: object
      required: [record, detail]
      properties:
        record: { type: string, example: photo 0194a3c2-7d10-7b6e-9f41-5c8e2a7d3b90 }
        detail: { type: string, description: In technical English. }
