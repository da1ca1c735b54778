components:
  schemas:
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: At most 10 MB. Send its file name. }
    ProcedureUpload:
      description: Exactly one of the two.
      type: object
      properties:
        file:
          description: A text, Markdown, CSV, XLSX or DOCX file of at most 10 MB. Send its file name.
          type: string
          format: binary
        text: { type: string, description: "Pasted text, Markdown or spreadsheet cells." }
    ImportSample:
      type: object
      required: [fileName, content]
      properties:
        fileName: { type: string }
        content: { type: string, description: CSV text to save as UTF-8 and share. }
    ColumnMeaning:
      type: string
      enum:
        - ignore
        - prompt
        - section
        - subsection
        - type
        - min
        - max
        - range
        - unit
        - weight
        - guidance
        - required
        - critical
        - options
        - code
        - name
        - timeZone
        - email
        - firstName
        - lastName
        - role
        - sites
    ImportLayout:
      description: How the file was read, and the choices that the user has.
      type: object
      required: [tables, isDocument, columns, availableMeanings, missingMeanings]
      properties:
        tables:
          type: array
          items: { $ref: "#/components/schemas/ImportTable" }
        isDocument:
          description: True for text, Markdown and DOCX, which are read whole unless `table` is sent.
          type: boolean
        tableIndex: { type: integer, description: Absent when a document was read whole. }
        headerRow: { type: integer, description: Absent when no row names the columns. }
        columns:
          description: Empty when no table was read.
          type: array
          items: { $ref: "#/components/schemas/ImportColumn" }
        availableMeanings:
          description: What a column can mean in this kind of import.
          type: array
          items: { $ref: "#/components/schemas/ColumnMeaning" }
        missingMeanings:
          description: Meanings that the user must give to a column before any row is read.
          type: array
          items: { $ref: "#/components/schemas/ColumnMeaning" }
    ImportTable:
      type: object
      required: [name, rowCount]
      properties:
        name:
          description: The sheet's name, the heading above the table, or its first cell.
          type: string
        rowCount: { type: integer }
    ImportColumn:
      type: object
      required: [header, samples, meaning]
      properties:
        header: { type: string, description: Empty when the column has no name. }
        samples:
          description: The first three distinct values.
          type: array
          items: { type: string }
        meaning: { $ref: "#/components/schemas/ColumnMeaning" }
    ProcedurePreview:
      description: >-
        Has either `content` or `refusal`. A refusal is not a problem document, so that the user
        can still choose another table or other columns from `layout`.
      type: object
      required: [layout, stepCount, skipped, skippedCount]
      properties:
        layout: { $ref: "#/components/schemas/ImportLayout" }
        content: { $ref: "#/components/schemas/TemplateContent" }
        refusal:
          description: "`step_limit_exceeded`: `stepCount` is over 500."
          type: string
          enum: [no_steps, step_limit_exceeded]
        stepCount: { type: integer }
        skipped:
          description: The first 200.
          type: array
          items: { $ref: "#/components/schemas/SkippedText" }
        skippedCount: { type: integer }
    SkippedText:
      type: object
      required: [reason, text]
      properties:
        reason: { $ref: "#/components/schemas/SkipReason" }
        text: { type: string, description: The first 200 characters. }
        rowNumber:
          description: The row of the sheet or table; absent for other text.
          type: integer
          x-go-type-skip-optional-pointer: true
        column: { $ref: "#/components/schemas/ColumnMeaning" }
    SkipReason:
      description: >-
        `paragraph`: prose between the steps. `details`: a date, name, total or similar line of a
        paper form. `other_table`: a sheet or table that was not read. `no_prompt`: a row whose
        step cell is empty. `empty_section`: a heading without steps. The reasons that start with
        `value_` have a `column` and keep the step: an invalid or ambiguous (1,000) value is left
        out, and one that is too long is shortened.
      type: string
      enum:
        - paragraph
        - details
        - other_table
        - repeated_header
        - no_prompt
        - empty_section
        - value_invalid
        - value_ambiguous
        - value_too_long
    ImportResult:
      description: The outcome of a site or member import. Each count is of rows.
      type: object
      required: [layout, createCount, updateCount, unchangedCount, errorCount, changes, errors]
      properties:
        layout: { $ref: "#/components/schemas/ImportLayout" }
        createCount: { type: integer, description: New sites or invites. }
        updateCount: { type: integer }
        unchangedCount: { type: integer }
        errorCount: { type: integer }
        changes:
          description: The first 200 rows that create and the first 200 that update, in row order.
          type: array
          items: { $ref: "#/components/schemas/ImportChange" }
        errors:
          description: The first 1,000, one for each row.
          type: array
          items: { $ref: "#/components/schemas/ImportRowError" }
    ImportChange:
      type: object
      required: [rowNumber, action, key, name, fields]
      properties:
        rowNumber: { type: integer }
        action: { type: string, enum: [create, update] }
        key: { type: string, description: The site's code or the member's email. }
        name: { type: string }
        fields:
          description: The values that change, among `name`, `timeZone`, `role` and `sites`.
          type: array
          items: { $ref: "#/components/schemas/ImportFieldChange" }
    ImportFieldChange:
      description: A role is a `Role` value; sites are their names, joined by commas.
      type: object
      required: [column, from, to]
      properties:
        column: { $ref: "#/components/schemas/ColumnMeaning" }
        from: { type: string, description: Empty for a new record. }
        to: { type: string }
    ImportRowError:
      type: object
      required: [rowNumber, code, column, value]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet shows it. }
        code:
          description: >-
            `duplicate` has `firstRowNumber`, and `value_too_long` has `maxLength`.
            `site_ambiguous`: several sites have that name. `own_role`: an import cannot change
            the role of the admin who runs it. `extra_cell`: `value` is beyond the last column,
            usually after a comma that was not in quotes.
          type: string
          enum:
            - value_missing
            - value_too_long
            - extra_cell
            - duplicate
            - time_zone_unknown
            - email_invalid
            - role_unknown
            - site_unknown
            - site_ambiguous
            - member_deactivated
            - own_role
        column: { $ref: "#/components/schemas/ColumnMeaning" }
        value: { type: string, description: The first 200 characters of the value at fault. }
        firstRowNumber: { type: integer }
        maxLength: { type: integer }
