paths:
  /exports/summary:
    get:
      operationId: getExportSummary
      summary: Count what an export would hold. Managers, executives and admins, within their sites.
      description: >-
        Problem codes, shared by every export: `date_range_invalid` (400), `site_forbidden` (403).
      parameters:
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
      responses:
        "200":
          description: The counts and the files on offer.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ExportSummary" }
        default: { $ref: "#/components/responses/Problem" }
  /exports/compliance-log/checks:
    get:
      operationId: listComplianceChecks
      summary: List the due checks and completed unscheduled runs. Managers, executives and admins.
      description: Grouped by site, then oldest first. Cancelled and future checks are not due.
      parameters:
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ComplianceCheckPage" }
        default: { $ref: "#/components/responses/Problem" }
  /exports/compliance-log/issues:
    get:
      operationId: listComplianceIssues
      summary: List the issues raised in the range. Managers, executives and admins.
      description: Grouped by site, then oldest first.
      parameters:
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ComplianceIssuePage" }
        default: { $ref: "#/components/responses/Problem" }
  /exports/compliance-log/corrections:
    get:
      operationId: listComplianceCorrections
      summary: List the corrections of the runs in the range. Managers, executives and admins.
      description: Grouped by site, then by the run's date, then oldest first.
      parameters:
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ComplianceCorrectionPage" }
        default: { $ref: "#/components/responses/Problem" }
  /exports/csv/{table}:
    get:
      operationId: downloadCsv
      summary: Download completed runs, their answers or issues. Managers, executives and admins.
      description: >-
        Streamed without `Content-Length`. A failure after the first byte aborts the connection.
        Problem code: `export_too_large` (400, over 1,000,000 runs or issues).
      x-concurrency-group: export
      x-timeout-seconds: 3600
      parameters:
        - name: table
          in: path
          required: true
          schema: { $ref: "#/components/schemas/ExportTable" }
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
      responses:
        "200":
          description: The file, named by `Content-Disposition`.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }
  /exports/evidence:
    get:
      operationId: downloadEvidence
      summary: Download the evidence ZIP. Managers, executives and admins, within their sites.
      description: >-
        Streamed without `Content-Length`. A failure after the first byte aborts the connection.
        Problem code: `export_too_large` (400, over 100,000 runs or issues, or 50,000 photos).
      x-concurrency-group: export
      x-timeout-seconds: 14400
      parameters:
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
      responses:
        "200":
          description: The file, named by `Content-Disposition`.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Problem" }
components:
  parameters:
    ExportFrom:
      name: from
      in: query
      required: true
      description: The first site-local date. An assigned run counts on its due date.
      schema: { type: string, format: date }
    ExportTo:
      name: to
      in: query
      required: true
      description: The last site-local date.
      schema: { type: string, format: date }
    ExportSites:
      name: sites
      in: query
      description: Absent means all of the member's sites.
      explode: false
      schema: { type: array, maxItems: 2000, items: { type: string, format: uuid } }
    ExportTemplates:
      name: templates
      in: query
      description: Absent means all. When set, issues that no run raised are left out.
      explode: false
      schema: { type: array, maxItems: 500, items: { type: string, format: uuid } }
  schemas:
    ExportTable:
      type: string
      enum: [runs, answers, issues]
    ExportFile:
      type: object
      required: [fileName, estimatedKilobytes, withinLimit]
      properties:
        fileName: { type: string }
        estimatedKilobytes:
          description: From typical row sizes, so a download can end before or after this size.
          type: integer
        withinLimit: { type: boolean, description: False if the download would be refused. }
    ExportSummary:
      type: object
      required:
        - sites
        - checkCount
        - runCount
        - answerCount
        - issueCount
        - correctionCount
        - photoCount
        - pendingPhotoCount
        - runsCsv
        - answersCsv
        - issuesCsv
        - evidenceZip
      properties:
        sites:
          description: The exported sites, by name. Compliance log items refer to them by `siteId`.
          type: array
          items: { $ref: "#/components/schemas/Site" }
        checkCount: { type: integer, description: Items of `listComplianceChecks`. }
        runCount: { type: integer, description: Completed runs. }
        answerCount: { type: integer, description: Answered steps of those runs. }
        issueCount: { type: integer }
        correctionCount: { type: integer }
        photoCount: { type: integer, description: Photos in the evidence ZIP. }
        pendingPhotoCount: { type: integer, description: Photos that are still on a phone. }
        runsCsv: { $ref: "#/components/schemas/ExportFile" }
        answersCsv: { $ref: "#/components/schemas/ExportFile" }
        issuesCsv: { $ref: "#/components/schemas/ExportFile" }
        evidenceZip: { $ref: "#/components/schemas/ExportFile" }
    ComplianceStatus:
      description: An `overdue` check can still be done; the window of a `missed` one has closed.
      type: string
      enum: [on_time, late, overdue, missed, unscheduled]
    ComplianceCheck:
      type: object
      required: [id, siteId, date, templateName, templateVersion, status, nonConformityCount, flags]
      properties:
        id: { type: string, format: uuid, description: The assignment's and the run's ID. }
        siteId: { type: string, format: uuid }
        date: { type: string, format: date, description: In the site's zone. }
        templateName: { type: string }
        templateVersion: { type: integer }
        status: { $ref: "#/components/schemas/ComplianceStatus" }
        assigneeName: { type: string, description: Absent if shared or unscheduled. }
        performerName: { type: string, description: Who submitted it; absent unless completed. }
        dueAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time, description: When the submission arrived. }
        scoreTenths: { type: integer }
        verdict: { $ref: "#/components/schemas/Verdict" }
        nonConformityCount: { type: integer }
        flags:
          type: array
          items: { $ref: "#/components/schemas/RunFlag" }
    ComplianceCheckPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/ComplianceCheck" }
        nextCursor: { type: string }
    ComplianceComment:
      type: object
      required: [authorName, text, createdAt]
      properties:
        authorName: { type: string }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    ComplianceIssue:
      type: object
      required:
        [id, siteId, title, description, severity, status, reporterName, createdAt, comments]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        severity: { $ref: "#/components/schemas/Severity" }
        status: { $ref: "#/components/schemas/IssueStatus" }
        templateName: { type: string, description: Set for a non-conformity. }
        reporterName: { type: string }
        ownerName: { type: string }
        dueDate: { type: string, format: date }
        createdAt: { type: string, format: date-time }
        comments:
          description: Oldest first. They say what was done about the issue.
          type: array
          items: { $ref: "#/components/schemas/ComplianceComment" }
    ComplianceIssuePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/ComplianceIssue" }
        nextCursor: { type: string }
    ComplianceCorrection:
      type: object
      required:
        - id
        - siteId
        - runId
        - runCompletedAt
        - templateName
        - prompt
        - originalValue
        - correctedValue
        - reason
        - authorName
        - createdAt
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        runId: { type: string, format: uuid }
        runCompletedAt: { type: string, format: date-time }
        templateName: { type: string }
        prompt: { type: string }
        originalValue:
          description: As displayed, such as `Fail`, `N.A.` or `−18 °C`. Empty if unanswered.
          type: string
        correctedValue: { type: string, description: As displayed. }
        reason: { type: string }
        authorName: { type: string }
        createdAt: { type: string, format: date-time }
    ComplianceCorrectionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/ComplianceCorrection" }
        nextCursor: { type: string }
