paths:
  /imports/procedure/preview:
    post:
      operationId: previewProcedureImport
      summary: Turn a written procedure into template content, storing nothing. Managers and admins.
      description: >-
        Send the same text or file again with `table`, `headerRow` or `columns` to change how it is
        read, then create the draft from `content`. Every import reports an unusable file as
        `import_file_empty`, `import_file_corrupt`, `import_file_password_protected`,
        `import_format_outdated` (XLS, DOC), `import_format_unsupported`,
        `import_encoding_unsupported`, `body_too_large` (10 MB), `import_unzipped_too_large`
        (100 MB), `import_too_many_rows` (20,000), `import_too_many_columns` (200) or
        `import_too_complex` (too much text or formatting).
      x-concurrency-group: import
      x-handler-validates-body: true
      x-max-body-bytes: 10551296
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/ImportTableIndex"
        - $ref: "#/components/parameters/ImportHeaderRow"
        - $ref: "#/components/parameters/ImportColumns"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ProcedureUpload" }
      responses:
        "200":
          description: What would be created, and what was skipped.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ProcedurePreview" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/sites/preview:
    post:
      operationId: previewSiteImport
      summary: Show what importing a CSV or XLSX file of sites would do. Admins only.
      description: >-
        Has the problem codes of `previewProcedureImport`.
      x-concurrency-group: import
      x-handler-validates-body: true
      x-max-body-bytes: 10551296
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/ImportTableIndex"
        - $ref: "#/components/parameters/ImportHeaderRow"
        - $ref: "#/components/parameters/ImportColumns"
        - $ref: "#/components/parameters/ImportDefaultTimeZone"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ImportUpload" }
      responses:
        "200":
          description: What would change, and the errors by row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/sites:
    post:
      operationId: applySiteImport
      summary: Create sites, or update them by code, leaving out rows with errors. Admins only.
      description: >-
        Takes the file and parameters of the preview. Adds the problem code `import_column_missing`.
      x-concurrency-group: import
      x-handler-validates-body: true
      x-max-body-bytes: 10551296
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/ImportTableIndex"
        - $ref: "#/components/parameters/ImportHeaderRow"
        - $ref: "#/components/parameters/ImportColumns"
        - $ref: "#/components/parameters/ImportDefaultTimeZone"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ImportUpload" }
      responses:
        "200":
          description: What changed, and the errors by row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/sites/sample:
    get:
      operationId: getSiteImportSample
      summary: Get a CSV file of sites to fill in. Admins only.
      responses:
        "200":
          description: The sample file.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportSample" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/members/preview:
    post:
      operationId: previewMemberImport
      summary: Show what importing a CSV or XLSX file of members would do. Admins only.
      description: >-
        Has the problem codes of `previewProcedureImport`.
      x-concurrency-group: import
      x-handler-validates-body: true
      x-max-body-bytes: 10551296
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/ImportTableIndex"
        - $ref: "#/components/parameters/ImportHeaderRow"
        - $ref: "#/components/parameters/ImportColumns"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ImportUpload" }
      responses:
        "200":
          description: What would change, and the errors by row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/members:
    post:
      operationId: applyMemberImport
      summary: Invite people, or update them by email, leaving out rows with errors. Admins only.
      description: >-
        Takes the file and parameters of the preview. Adds the problem codes `import_column_missing`
        and `invite_limit_exceeded` (429).
      x-concurrency-group: import
      x-handler-validates-body: true
      x-max-body-bytes: 10551296
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/ImportTableIndex"
        - $ref: "#/components/parameters/ImportHeaderRow"
        - $ref: "#/components/parameters/ImportColumns"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ImportUpload" }
      responses:
        "200":
          description: What changed, and the errors by row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
        default: { $ref: "#/components/responses/Problem" }
  /imports/members/sample:
    get:
      operationId: getMemberImportSample
      summary: Get a CSV file of members to fill in. Admins only.
      responses:
        "200":
          description: The sample file.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportSample" }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    ImportTableIndex:
      name: table
      in: query
      description: Index in `layout.tables` of the one sheet or table to read. Detected by default.
      schema: { type: integer, minimum: 0 }
    ImportHeaderRow:
      name: headerRow
      in: query
      description: Number of the row that names the columns, or 0 for none. Detected by default.
      schema: { type: integer, minimum: 0 }
    ImportColumns:
      name: columns
      in: query
      description: >-
        The meaning of each of `layout.columns`, in order. Detected by default. Only `ignore` may
        repeat (`import_columns_invalid`).
      explode: false
      schema:
        type: array
        maxItems: 200
        items: { $ref: "#/components/schemas/ColumnMeaning" }
    ImportDefaultTimeZone:
      name: defaultTimeZone
      in: query
      description: IANA zone for new sites whose row has none.
      schema: { type: string, minLength: 1, maxLength: 100 }
