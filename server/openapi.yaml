# Generated from openapi/*.yaml by `npm run generate`.
openapi: 3.0.3
info:
  title: Roundmark API
  version: 0.1.0
  description: "Every operation needs a bearer token unless it declares `security:
    []`. Errors are RFC 9457 problem documents with a stable `code`. A request
    body is limited to 512 KB and a request to 30 seconds, unless the operation
    sets `x-max-body-bytes` or `x-timeout-seconds`. With
    `x-handler-validates-body` the handler, not the middleware, checks the body.
    Requests past a user's concurrency limit, which `x-concurrency-group`
    selects, wait and then get 429 `server_busy` with Retry-After. Any operation
    can give 503 `database_unavailable`."
security:
  - bearerAuth: []
paths:
  /assignments/{id}/reassign:
    post:
      operationId: reassignAssignment
      summary: Cancel an assignment and issue it to another member. Managers of its
        site.
      description: "Field errors at assigneeId: `assignee_not_assignable`
        (deactivated, an executive, or not at the site);
        `assignee_already_assigned` (has this occurrence already). Problems
        (409): `assignment_completed`, `assignment_cancelled`,
        `assignment_missed`."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReassignmentInput"
      responses:
        "200":
          description: The new assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentDetail"
        default:
          $ref: "#/components/responses/Problem"
  /assignments/{id}/cancel:
    post:
      operationId: cancelAssignment
      summary: Cancel an assignment, which is not generated again. Managers of its site.
      description: "Problems (409): `assignment_completed`, `assignment_cancelled`."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CancellationInput"
      responses:
        "200":
          description: The cancelled assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentDetail"
        default:
          $ref: "#/components/responses/Problem"
  /assignments/reassign:
    post:
      operationId: reassignAssignmentRange
      summary: Reassign a member's or site's upcoming assignments at the caller's
        sites. Managers.
      description: "Where the new assignee has the same occurrence already, the
        assignment is cancelled and they get no second one. Field errors:
        `member_or_site_required` (range.memberId); `end_before_start`
        (range.to); `assignee_not_assignable` (assigneeId) unless they can work
        at every site affected."
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RangeReassignmentInput"
      responses:
        "200":
          description: How many assignments were reassigned.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentCount"
        default:
          $ref: "#/components/responses/Problem"
  /assignments/cancel:
    post:
      operationId: cancelAssignmentRange
      summary: Cancel a member's or site's upcoming assignments at the caller's sites.
        Managers.
      description: "Field errors: `member_or_site_required` (range.memberId);
        `end_before_start` and `range_too_far_ahead` (range.to)."
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RangeCancellationInput"
      responses:
        "200":
          description: How many assignments were cancelled.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentCount"
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/reissue:
    post:
      operationId: reissueAssignments
      summary: Replace them with ones on the published version. Managers of every site
        affected.
      description: "Problems: `site_forbidden` (403)."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: How many assignments were reissued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentCount"
        default:
          $ref: "#/components/responses/Problem"
  /assignments:
    get:
      operationId: listUpcomingAssignments
      summary: List the assignments not yet due, completed or cancelled, soonest
        first. Managers.
      parameters:
        - name: sites
          in: query
          explode: false
          schema:
            type: array
            maxItems: 1500
            items:
              type: string
              format: uuid
        - name: memberId
          in: query
          description: The assignee. Shared assignments have none.
          schema:
            type: string
            format: uuid
        - name: scheduleId
          in: query
          schema:
            type: string
            format: uuid
        - name: from
          in: query
          description: The first site-local due date.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last site-local due date.
          schema:
            type: string
            format: date
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of assignments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentDetailPage"
        default:
          $ref: "#/components/responses/Problem"
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: Get an assignment. Any member with access to its site.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentDetail"
        default:
          $ref: "#/components/responses/Problem"
  /history/runs/{id}/changes:
    get:
      operationId: listRunChanges
      summary: List the change log of a run or an assignment, last received first.
        Every role, within its sites.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeLogPage"
        default:
          $ref: "#/components/responses/Problem"
  /history/issues/{id}/changes:
    get:
      operationId: listIssueChanges
      summary: List the change log of an issue, last received first. Every role,
        within its sites.
      parameters:
        - $ref: "#/components/parameters/PathId"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangeLogPage"
        default:
          $ref: "#/components/responses/Problem"
  /dashboard:
    get:
      operationId: getDashboard
      summary: Calculate the metrics of a date range. Managers, executives and admins.
      description: "The range selects by site-local date: an assignment and its run by
        the due date, an unscheduled run by its start date. The pages list the
        sites that have overdue work, most first. Every dashboard operation can
        fail with `date_range_invalid` (`from` is after `to`) or
        `date_range_too_long` (over 1,830 days)."
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: The metrics and one page of sites.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dashboard"
        default:
          $ref: "#/components/responses/Problem"
  /dashboard/assignments:
    get:
      operationId: listDashboardAssignments
      summary: List the assignments behind a rate, latest due first. Managers,
        executives and admins.
      description: For one site's overdue work, pass that site with the `overdue` filter.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: filter
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/DashboardAssignmentFilter"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of assignments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkRecordPage"
        default:
          $ref: "#/components/responses/Problem"
  /dashboard/runs:
    get:
      operationId: listDashboardRuns
      summary: List the runs behind the score or a verdict count, newest first.
        Managers, executives and admins.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: filter
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/DashboardRunFilter"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of completed runs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkRecordPage"
        default:
          $ref: "#/components/responses/Problem"
  /dashboard/non-conformities:
    get:
      operationId: listDashboardNonConformities
      summary: List the open non-conformities, oldest first. Managers, executives and
        admins.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: age
          in: query
          description: Absent means every age.
          schema:
            $ref: "#/components/schemas/AgeBucket"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of non-conformities.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NonConformityPage"
        default:
          $ref: "#/components/responses/Problem"
  /dashboard/failures:
    get:
      operationId: listDashboardFailures
      summary: List the failing answers to one step, newest first. Managers,
        executives and admins.
      parameters:
        - $ref: "#/components/parameters/DashboardFrom"
        - $ref: "#/components/parameters/DashboardTo"
        - $ref: "#/components/parameters/DashboardSites"
        - name: templateId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: stepId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of failing answers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StepFailurePage"
        default:
          $ref: "#/components/responses/Problem"
  /exports/summary:
    get:
      operationId: getExportSummary
      summary: Count what an export would hold. Managers, executives and admins,
        within their sites.
      description: "Problem codes, shared by every export: `date_range_invalid` (400),
        `site_forbidden` (403)."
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
              schema:
                $ref: "#/components/schemas/ExportSummary"
        default:
          $ref: "#/components/responses/Problem"
  /exports/compliance-log/checks:
    get:
      operationId: listComplianceChecks
      summary: List the due checks and completed unscheduled runs. Managers,
        executives and admins.
      description: Grouped by site, then oldest first. Cancelled and future checks are
        not due.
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
              schema:
                $ref: "#/components/schemas/ComplianceCheckPage"
        default:
          $ref: "#/components/responses/Problem"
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
              schema:
                $ref: "#/components/schemas/ComplianceIssuePage"
        default:
          $ref: "#/components/responses/Problem"
  /exports/compliance-log/corrections:
    get:
      operationId: listComplianceCorrections
      summary: List the corrections of the runs in the range. Managers, executives and
        admins.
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
              schema:
                $ref: "#/components/schemas/ComplianceCorrectionPage"
        default:
          $ref: "#/components/responses/Problem"
  /exports/csv/{table}:
    get:
      operationId: downloadCsv
      summary: Download completed runs, their answers or issues. Managers, executives
        and admins.
      description: "Streamed without `Content-Length`. A failure after the first byte
        aborts the connection. Problem code: `export_too_large` (400, over
        1,000,000 runs or issues)."
      x-concurrency-group: export
      x-timeout-seconds: 3600
      parameters:
        - name: table
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ExportTable"
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportSites"
        - $ref: "#/components/parameters/ExportTemplates"
      responses:
        "200":
          description: The file, named by `Content-Disposition`.
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /exports/evidence:
    get:
      operationId: downloadEvidence
      summary: Download the evidence ZIP. Managers, executives and admins, within
        their sites.
      description: "Streamed without `Content-Length`. A failure after the first byte
        aborts the connection. Problem code: `export_too_large` (400, over
        100,000 runs or issues, or 50,000 photos)."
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
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness check, also used by the app to detect a connection.
      security: []
      responses:
        "204":
          description: The process is serving requests.
        default:
          $ref: "#/components/responses/Problem"
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness check for load balancers. Anyone may call it.
      description: "Problems: `database_unavailable` (503)."
      security: []
      x-timeout-seconds: 5
      responses:
        "204":
          description: The database answers.
        default:
          $ref: "#/components/responses/Problem"
  /history:
    get:
      operationId: listHistory
      summary: List and search the past runs and issues of the member's sites, newest
        first. Every role.
      description: A run is dated by its completion, an issue by when it was raised,
        and overdue work by its due time. Fails with `date_range_invalid` when
        `from` is after `to`.
      parameters:
        - name: kind
          in: query
          description: Absent means completed runs and issues.
          schema:
            $ref: "#/components/schemas/HistoryKind"
        - name: search
          in: query
          description: Every word must begin a word of the record, ignoring case, accents
            and punctuation. It covers the template's name, the site's name and
            code, the names of the members that `memberId` matches, an issue's
            title and description, and a run's notes and typed answers.
          schema:
            type: string
            maxLength: 100
        - name: sites
          in: query
          description: Absent means all of the member's sites.
          explode: false
          schema:
            type: array
            maxItems: 2000
            items:
              type: string
              format: uuid
        - name: templateId
          in: query
          schema:
            type: string
            format: uuid
        - name: memberId
          in: query
          description: A run's performer, an issue's reporter or owner, or overdue work's
            assignee.
          schema:
            type: string
            format: uuid
        - name: from
          in: query
          description: The first site-local date.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last site-local date.
          schema:
            type: string
            format: date
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HistoryPage"
        default:
          $ref: "#/components/responses/Problem"
  /history/templates:
    get:
      operationId: listHistoryTemplates
      summary: List the templates ever published, by name, as filter options. Every
        role.
      parameters:
        - name: search
          in: query
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of templates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HistoryFilterOptionPage"
        default:
          $ref: "#/components/responses/Problem"
  /history/members:
    get:
      operationId: listHistoryMembers
      summary: List who works or has worked at the member's sites, by name, as filter
        options. Every role.
      parameters:
        - name: search
          in: query
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HistoryFilterOptionPage"
        default:
          $ref: "#/components/responses/Problem"
  /imports/procedure/preview:
    post:
      operationId: previewProcedureImport
      summary: Turn a written procedure into template content, storing nothing.
        Managers and admins.
      description: Send the same text or file again with `table`, `headerRow` or
        `columns` to change how it is read, then create the draft from
        `content`. Every import reports an unusable file as `import_file_empty`,
        `import_file_corrupt`, `import_file_password_protected`,
        `import_format_outdated` (XLS, DOC), `import_format_unsupported`,
        `import_encoding_unsupported`, `body_too_large` (10 MB),
        `import_unzipped_too_large` (100 MB), `import_too_many_rows` (20,000),
        `import_too_many_columns` (200) or `import_too_complex` (too much text
        or formatting).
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
            schema:
              $ref: "#/components/schemas/ProcedureUpload"
      responses:
        "200":
          description: What would be created, and what was skipped.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProcedurePreview"
        default:
          $ref: "#/components/responses/Problem"
  /imports/sites/preview:
    post:
      operationId: previewSiteImport
      summary: Show what importing a CSV or XLSX file of sites would do. Admins only.
      description: Has the problem codes of `previewProcedureImport`.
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
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: What would change, and the errors by row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Problem"
  /imports/sites:
    post:
      operationId: applySiteImport
      summary: Create sites, or update them by code, leaving out rows with errors.
        Admins only.
      description: Takes the file and parameters of the preview. Adds the problem code
        `import_column_missing`.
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
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: What changed, and the errors by row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Problem"
  /imports/sites/sample:
    get:
      operationId: getSiteImportSample
      summary: Get a CSV file of sites to fill in. Admins only.
      responses:
        "200":
          description: The sample file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportSample"
        default:
          $ref: "#/components/responses/Problem"
  /imports/members/preview:
    post:
      operationId: previewMemberImport
      summary: Show what importing a CSV or XLSX file of members would do. Admins only.
      description: Has the problem codes of `previewProcedureImport`.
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
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: What would change, and the errors by row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Problem"
  /imports/members:
    post:
      operationId: applyMemberImport
      summary: Invite people, or update them by email, leaving out rows with errors.
        Admins only.
      description: Takes the file and parameters of the preview. Adds the problem
        codes `import_column_missing` and `invite_limit_exceeded` (429).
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
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: What changed, and the errors by row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Problem"
  /imports/members/sample:
    get:
      operationId: getMemberImportSample
      summary: Get a CSV file of members to fill in. Admins only.
      responses:
        "200":
          description: The sample file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportSample"
        default:
          $ref: "#/components/responses/Problem"
  /invites:
    get:
      operationId: listInvites
      summary: List pending invites, expired ones included, newest first. Admins only.
      parameters:
        - name: search
          in: query
          description: Words that must all occur in the name or email, ignoring case and
            accents.
          schema:
            type: string
            maxLength: 200
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of invites.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitePage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createInvite
      summary: Invite a person by email. Admins only.
      description: "The invite lasts 14 days and replaces an expired one for the same
        address. Problems, each 400 at `email`: `email_invalid`,
        `invite_pending` (already invited), `member_exists`,
        `member_exists_deactivated` (reactivate them instead). Also
        `invite_limit_exceeded` (429, after 25,000 invite emails by the
        organisation in a week)."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InviteInput"
      responses:
        "201":
          description: The invite. Its email is queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Problem"
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join an organisation. Only the user with the invited address.
      description: "Accepting again returns another session. Problems:
        `invite_not_found` (404, also for a code that a resend replaced),
        `invite_email_mismatch` (403), `invite_expired` and `invite_revoked`
        (409), and those of `switchMembership`."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcceptInviteInput"
      responses:
        "200":
          description: A session on the new membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /invites/{id}:
    put:
      operationId: updateInvite
      summary: Change a pending invite's name, role and sites. Admins only.
      description: "No email is sent. Problems: `invite_accepted` and `invite_revoked`
        (409)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberInput"
      responses:
        "200":
          description: The changed invite.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: revokeInvite
      summary: Revoke an invite. Admins only.
      description: "Revoking again changes nothing. Problems: `invite_accepted` (409)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The invite is revoked.
        default:
          $ref: "#/components/responses/Problem"
  /invites/{id}/resend:
    post:
      operationId: resendInvite
      summary: Email a new code that lasts 14 days and replaces the previous one.
        Admins only.
      description: "Problems: `invite_accepted` and `invite_revoked` (409),
        `rate_limited` (429, after 5 resends of one invite in an hour),
        `invite_limit_exceeded` (429)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The renewed invite. Its email is queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Problem"
  /issues:
    get:
      operationId: listIssues
      summary: List the issues at the member's sites, newest first. Any role.
      description: Open and in-progress non-conformities of one step at one site are
        repeats. Those that match the filters form one item, which holds the
        newest. An absent filter matches everything. Issues, comments and status
        changes are created through `POST /sync/push`.
      parameters:
        - name: sites
          in: query
          explode: false
          schema:
            type: array
            items:
              type: string
              format: uuid
        - name: statuses
          in: query
          explode: false
          schema:
            type: array
            items:
              $ref: "#/components/schemas/IssueStatus"
        - name: severities
          in: query
          explode: false
          schema:
            type: array
            items:
              $ref: "#/components/schemas/Severity"
        - name: mine
          in: query
          description: Only the issues that the member owns or reported.
          schema:
            type: boolean
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of issues.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueGroupPage"
        default:
          $ref: "#/components/responses/Problem"
  /issues/{id}:
    get:
      operationId: getIssue
      summary: Get an issue with its evidence, comments and activity. Any role, at
        their sites.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The issue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueDetail"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateIssue
      summary: Set an issue's owner, due date or severity. Managers and admins.
      description: "A new owner is notified. Codes: `issue_owner_invalid` (not an
        active non-executive with access to the issue's site), `issue_verified`
        (a verified issue is final)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IssueUpdate"
      responses:
        "200":
          description: The updated issue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueDetail"
        default:
          $ref: "#/components/responses/Problem"
  /issues/{id}/resolve-repeats:
    post:
      operationId: resolveIssueRepeats
      summary: Resolve an issue and its repeats with one comment. Managers and admins.
      description: "Issues that are resolved already are left as they are, so the
        request can be retried. Code: `issue_not_repeat` (an ID is not a
        non-conformity of the same step and site)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RepeatResolutionInput"
      responses:
        "200":
          description: The resolved issue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssueDetail"
        default:
          $ref: "#/components/responses/Problem"
  /live-status:
    get:
      operationId: getLiveStatus
      summary: Show each active site's work for its own today. Managers and executives.
      description: Sites that need attention come first, those with most overdue at
        the top; then sites with work left, finished sites and sites with
        nothing due, each by name.
      parameters:
        - name: sites
          in: query
          explode: false
          schema:
            type: array
            maxItems: 1500
            items:
              type: string
              format: uuid
        - name: needsAttention
          in: query
          description: List only the sites that need attention. The totals do not change.
          schema:
            type: boolean
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: The totals and one page of sites.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveStatus"
        default:
          $ref: "#/components/responses/Problem"
  /media:
    post:
      operationId: uploadMedia
      summary: Store a photo's bytes (its author only) or a training file (managers
        and admins).
      description: "Send the fields in the order `id`, `purpose`, `file`. Repeating an
        upload changes nothing. The type is read from the content. A photo is
        JPEG or PNG. A training file is JPEG or PNG up to 10 MB; PDF, DOCX, XLSX
        or PPTX up to 25 MB; or MP4 or QuickTime up to 200 MB. Problem codes:
        `photo_record_missing` (404, push the photo's record first),
        `photo_mismatch` (400, the size or SHA-256 differs from the record),
        `photo_author_required` (403), `media_type_unsupported` (415),
        `media_too_large` and `body_too_large` (413), `media_id_taken` (409, the
        ID holds another file), `multipart_invalid` (400), and two to retry:
        `upload_incomplete` (408) and `media_store_unavailable` (503)."
      x-concurrency-group: upload
      x-handler-validates-body: true
      x-max-body-bytes: 209780736
      x-timeout-seconds: 1800
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/MediaUpload"
      responses:
        "200":
          description: The file is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UploadedMedia"
        default:
          $ref: "#/components/responses/Problem"
  /media/{id}:
    get:
      operationId: getMedia
      summary: Download a photo (members of its site) or a training file (any member).
      description: "Supports `Range`, `If-Range` and `If-None-Match`. A photo that is
        deleted or not yet uploaded gives 404. Problem code:
        `media_store_unavailable` (503)."
      x-concurrency-group: download
      x-timeout-seconds: 1800
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The file, with the content type detected at upload.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "304":
          description: The cached copy is current.
        "416":
          description: The range is outside the file.
        default:
          $ref: "#/components/responses/Problem"
  /members:
    get:
      operationId: listMembers
      summary: List the organisation's members by name. Admins only.
      parameters:
        - name: search
          in: query
          description: Words that must all occur in the name or email, ignoring case and
            accents.
          schema:
            type: string
            maxLength: 200
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/Role"
        - name: active
          in: query
          schema:
            type: boolean
        - name: sites
          in: query
          description: Only members whose `siteIds` hold one of these sites.
          explode: false
          schema:
            type: array
            items:
              type: string
              format: uuid
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberPage"
        default:
          $ref: "#/components/responses/Problem"
  /member-options:
    get:
      operationId: listMemberOptions
      summary: List the possible assignees and issue owners by name. Managers and
        admins.
      description: Holds the active workers, auditors and managers who share a site
        with the caller, and the active admins, who can access every site
        whatever their `siteIds`.
      parameters:
        - name: sites
          in: query
          description: Only members who can access one of these sites.
          explode: false
          schema:
            type: array
            items:
              type: string
              format: uuid
      responses:
        "200":
          description: The members.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/MemberOption"
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}:
    get:
      operationId: getMember
      summary: Get a member. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateMember
      summary: Change a member's name, role and sites. Admins only.
      description: "Upcoming assignments follow the change. Problems: `last_admin` (409)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberInput"
      responses:
        "200":
          description: The changed member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}/deactivate:
    post:
      operationId: deactivateMember
      summary: Refuse a member's requests from now on. Admins only.
      description: "Cancels their unstarted future assignments, so reassign those
        first. Problems: `last_admin` (409)."
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The deactivated member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}/reactivate:
    post:
      operationId: reactivateMember
      summary: Restore a member's access and scheduled assignments. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The active member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}/sign-out:
    post:
      operationId: signOutMember
      summary: Revoke all of a member's sessions and clear their push token. Admins
        only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The member needs a new sign-in code on every phone.
        default:
          $ref: "#/components/responses/Problem"
  /sync/missing-records:
    post:
      operationId: listMissingRecords
      summary: Find which of the caller's pushed records the server lacks. Any member.
      description: Takes the IDs of reported issues, comments, status changes and
        photos, and writes nothing. A photo is missing until its bytes are
        stored. A phone uses it to find what a restored backup has lost.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordIdList"
      responses:
        "200":
          description: The IDs that are missing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecordIdList"
        default:
          $ref: "#/components/responses/Problem"
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the member's own notifications as read. Any role.
      description: The inbox itself arrives through `GET /sync/pull`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationReadInput"
      responses:
        "204":
          description: The notifications are read.
        default:
          $ref: "#/components/responses/Problem"
  /push-settings:
    get:
      operationId: getPushSettings
      summary: Tell whether the server sends pushes. Any role.
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushSettings"
        default:
          $ref: "#/components/responses/Problem"
  /push-token:
    put:
      operationId: registerPushToken
      summary: Send the member's pushes to this device. Any role.
      description: The token is taken from any other member who holds it, and is
        cleared at sign-out. The data of a push holds the `notificationId`,
        `kind` and `targetId` of its notification.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushTokenInput"
      responses:
        "204":
          description: The token is stored.
        default:
          $ref: "#/components/responses/Problem"
  /account:
    get:
      operationId: getAccount
      summary: List the caller's memberships and pending invites. Any signed-in user.
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Problem"
  /account/profile:
    put:
      operationId: updateProfile
      summary: Change the caller's name in the current organisation. Any member.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "200":
          description: The changed profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Problem"
  /organisations:
    post:
      operationId: createOrganisation
      summary: Create an organisation with the caller as its admin. Any signed-in user.
      description: "Repeating a `requestId` creates nothing and returns a session on
        the organisation that it first created. Problems:
        `organisation_limit_exceeded` (429, after 10 by one user in a year)."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewOrganisationInput"
      responses:
        "201":
          description: A session on the new admin membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /organisation:
    get:
      operationId: getOrganisation
      summary: Get the settings of the caller's organisation. Any member.
      responses:
        "200":
          description: The organisation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateOrganisation
      summary: Change the settings of the caller's organisation. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganisationInput"
      responses:
        "200":
          description: The changed organisation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Problem"
  /runs/{id}:
    get:
      operationId: getRun
      summary: Get a run with its answers, photos and corrections. Any member of its
        site.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The run.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Run"
        default:
          $ref: "#/components/responses/Problem"
  /runs/{id}/corrections:
    post:
      operationId: createCorrection
      summary: Correct an answer of a completed run, keeping the original. Managers
        and admins.
      description: "Idempotent by `id`. Problem codes: `run_not_completed`,
        `step_unknown`, `answer_invalid`, `correction_unchanged`,
        `correction_id_taken`."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorrectionInput"
      responses:
        "201":
          description: The run, with the correction.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Run"
        default:
          $ref: "#/components/responses/Problem"
  /schedules:
    get:
      operationId: listSchedules
      summary: List the schedules that cover any of the member's sites, by checklist
        name. Managers.
      parameters:
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/ScheduleStatus"
        - name: templateId
          in: query
          schema:
            type: string
            format: uuid
        - name: search
          in: query
          description: Part of the checklist's name.
          schema:
            type: string
            maxLength: 200
        - name: sites
          in: query
          explode: false
          schema:
            type: array
            maxItems: 1500
            items:
              type: string
              format: uuid
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of schedules.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SchedulePage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createSchedule
      summary: Create a schedule and generate its assignments. Managers of every site
        in it.
      description: "Field errors: `template_not_published` and `template_archived`
        (templateId); `weekdays_required`; `month_day_required`;
        `date_out_of_range` (startDate, endDate); `end_before_start` and
        `no_occurrences` (endDate); `assignees_required`,
        `assignee_not_assignable` (an executive) and `assignees_without_sites`
        (assigneeIds); `sites_deactivated` and `assignment_limit_exceeded`
        (siteIds; over 150,000 assignments in 14 days)."
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleInput"
      responses:
        "201":
          description: The new schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Schedule"
        default:
          $ref: "#/components/responses/Problem"
  /schedules/preview:
    post:
      operationId: previewSchedule
      summary: Show what a schedule would generate, without saving it. Managers.
      description: Gives the field errors of createSchedule, except
        `assignees_required`, `assignees_without_sites` and `sites_deactivated`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleInput"
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SchedulePreview"
        default:
          $ref: "#/components/responses/Problem"
  /schedules/{id}:
    get:
      operationId: getSchedule
      summary: Get a schedule. Managers of any site in it.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Schedule"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateSchedule
      summary: Edit a schedule and its unstarted future assignments. Managers of every
        site in it.
      description: "Gives the field errors of createSchedule. Problems (409):
        `schedule_ended`, and `schedule_conflict` if the edit would overwrite a
        later revision. A paused schedule stays paused."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: revision
          in: query
          required: true
          description: The revision that the edit is based on.
          schema:
            type: integer
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleInput"
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Schedule"
        default:
          $ref: "#/components/responses/Problem"
  /schedules/{id}/status:
    put:
      operationId: setScheduleStatus
      summary: Pause, resume or end a schedule. Managers of every site in it.
      description: "Pausing and ending cancel the unstarted future assignments;
        resuming issues them again. Ending is final. Problems (409):
        `schedule_ended`; `template_archived` on resuming."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleStatusInput"
      responses:
        "200":
          description: The schedule.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Schedule"
        default:
          $ref: "#/components/responses/Problem"
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code. Anyone may call it.
      description: "The code lasts 10 minutes and replaces the address's previous one.
        Known and unknown addresses get the same reply. An address gets 5 codes
        in 15 minutes and 20 in a day. Problems: `email_invalid` (400, at
        `email`), `rate_limited` (429, with Retry-After), `mail_unavailable`
        (503)."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeInput"
      responses:
        "204":
          description: The mail server accepted the email.
        default:
          $ref: "#/components/responses/Problem"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session. Anyone may call it.
      description: "A code works once and allows five attempts. Problems, each 400 at
        `code`: `code_invalid` (try again), `code_expired` (expired, used or
        never requested) and `code_attempts_exceeded` (both need a new code).
        Also `rate_limited` (429)."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyCodeInput"
      responses:
        "200":
          description: A session on the user's most recently used active membership, if
            there is one.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /auth/switch:
    post:
      operationId: switchMembership
      summary: Start a session on another of the caller's memberships. Any signed-in
        user.
      description: "The calling session stays valid, so a lost response signs nobody
        out. Problems, each 403: `membership_forbidden`,
        `membership_deactivated`, and `sign_in_required` when an admin signed
        that member out after the caller entered their sign-in code."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SwitchMembershipInput"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issue a new access token and extend the refresh token by 90 days.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshInput"
      responses:
        "200":
          description: The session, with the same refresh token.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session and clear the member's push token.
      responses:
        "204":
          description: The session is revoked.
        default:
          $ref: "#/components/responses/Problem"
  /sites:
    get:
      operationId: listSites
      summary: List the sites that the member can access, deactivated ones included,
        by name.
      responses:
        "200":
          description: The sites.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createSite
      summary: Add a site. Admins only.
      description: "Problems, each 400: `site_code_taken` at `code`,
        `time_zone_unknown` at `timeZone`."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteInput"
      responses:
        "201":
          description: The new site.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Problem"
  /sites/{id}:
    put:
      operationId: updateSite
      summary: Change a site's name, code and time zone. Admins only.
      description: "A new zone moves the unstarted future assignments. Problems, each
        400: `site_code_taken` at `code`, `time_zone_unknown` at `timeZone`."
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteInput"
      responses:
        "200":
          description: The changed site.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Problem"
  /sites/{id}/deactivate:
    post:
      operationId: deactivateSite
      summary: Deactivate a site and cancel its unstarted future assignments. Admins
        only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The deactivated site.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Problem"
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
              schema:
                $ref: "#/components/schemas/Site"
        default:
          $ref: "#/components/responses/Problem"
  /starter-templates:
    get:
      operationId: listStarterTemplates
      summary: List the ready-made checklists. Managers and admins.
      description: Each response has new IDs. Pass a starter's `content` to
        `createTemplate`.
      responses:
        "200":
          description: The starters.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/StarterTemplate"
        default:
          $ref: "#/components/responses/Problem"
  /sync/push:
    post:
      operationId: pushItems
      summary: Store field work. Any member; each item is authorised separately.
      description: Each item has its own transaction. A replay is `applied` and writes
        nothing. NUL is removed from all text. If `deviceTime` plus
        `clockOffsetMs` is over two minutes from the server's time, the items'
        times are shifted by the difference and runs are flagged
        `clock_changed`. A run is rejected with `item_invalid`,
        `answer_invalid`, `step_unknown`, `required_step_missing`,
        `photo_limit_exceeded`, `photo_source_invalid`, `run_mismatch`,
        `assignment_not_open`, `run_forbidden`, `role_forbidden`,
        `site_forbidden`, `organisation_forbidden` or `not_found`.
      x-max-body-bytes: 8388608
      x-handler-validates-body: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushBatch"
      responses:
        "200":
          description: The result of each item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushResult"
        default:
          $ref: "#/components/responses/Problem"
  /sync/pull:
    get:
      operationId: pullWorkingSet
      summary: Get the changed collections of the caller's working set. Any member.
      parameters:
        - name: since
          in: query
          allowEmptyValue: true
          description: The `cursor` of the last pull. Without a valid one, all collections
            are sent.
          schema:
            type: string
            maxLength: 2000
      responses:
        "200":
          description: The changed collections.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullResult"
        default:
          $ref: "#/components/responses/Problem"
  /template-versions/{id}:
    get:
      operationId: getTemplateVersion
      summary: Get a published version, which never changes. Any member of the
        organisation.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The version.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateVersion"
        default:
          $ref: "#/components/responses/Problem"
  /templates:
    get:
      operationId: listTemplates
      summary: List the organisation's templates by name. Managers and admins.
      parameters:
        - name: search
          in: query
          description: Every word must occur in the name. Case and accents are ignored.
          schema:
            type: string
            maxLength: 200
        - name: status
          in: query
          description: Absent means all but the archived. `draft` includes published
            templates that have a draft.
          schema:
            $ref: "#/components/schemas/TemplateStatus"
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of templates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplatePage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createTemplate
      summary: Create a template with its first draft. Managers and admins.
      description: "Also serves starters, imports and duplicates: send their content
        as it is. Repeating the request changes nothing. Codes:
        `step_limit_exceeded` (over 500 steps), `body_too_large` (over 8 MB),
        `draft_conflict` (the `id` exists with other content)."
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TemplateInput"
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateDetail"
        default:
          $ref: "#/components/responses/Problem"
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
              schema:
                $ref: "#/components/schemas/TemplateDetail"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteTemplate
      summary: Delete a template that was never published. Managers and admins.
      description: "Codes: `template_published` (archive it instead), `not_found`."
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204":
          description: The template is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/draft:
    put:
      operationId: saveTemplateDraft
      summary: Save the draft, which starts the next version if there is none.
        Managers and admins.
      description: "Content that equals the stored content is accepted with any
        `revision`, so after a lost response repeat the same request before
        sending newer content. Codes: `draft_conflict`, `template_archived`,
        `step_limit_exceeded`, `body_too_large`. After `draft_conflict`,
        `getTemplate` tells who saved and when; saving with its `revision`
        replaces their draft."
      x-max-body-bytes: 8388608
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TemplateDraftInput"
      responses:
        "200":
          description: The template, with the `revision` for the next request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateSummary"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: discardTemplateDraft
      summary: Discard the draft of a published template. Managers and admins.
      description: "Without a draft it changes nothing. Codes: `draft_conflict`,
        `template_not_published` (delete the template instead)."
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: revision
          in: query
          required: true
          schema:
            type: integer
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateDetail"
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/publish:
    post:
      operationId: publishTemplate
      summary: Freeze the draft as the next version. Managers and admins.
      description: >
        Without a draft it changes nothing, so it can be repeated. It changes no
        issued assignment.

        It trims text, drops the settings that a step's type does not use, and
        gives a new `id` to

        a changed training item and to a step copied from another template.


        Codes: `draft_conflict`, `template_archived`, and `template_invalid`,
        whose `errors` are in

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

        | `T.training.N.mediaUrl` | `training_link_invalid`,
        `training_media_invalid` |

        | `S.condition`, `T.condition` | `condition_step_missing`,
        `condition_step_not_earlier`, `condition_impossible` |

        | any `id` | `id_duplicate` |
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TemplatePublishInput"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateDetail"
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/archive:
    post:
      operationId: archiveTemplate
      summary: Archive a template and cancel its unstarted future assignments.
        Managers with access to every site affected, and admins.
      description: "Codes: `site_forbidden`, `template_not_published` (delete it instead)."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateDetail"
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/restore:
    post:
      operationId: restoreTemplate
      summary: Restore an archived template, whose active schedules then issue
        assignments again. Managers with access to every site affected, and
        admins.
      description: "Codes: `site_forbidden`."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateDetail"
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/training-coverage:
    get:
      operationId: getTrainingCoverage
      summary: Count who has read each training item of the published version.
        Managers and admins.
      description: "Covers the active members of the sites, other than executives.
        Codes: `template_not_published`."
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: sites
          in: query
          explode: false
          description: Absent means all of the member's sites.
          schema:
            type: array
            items:
              type: string
              format: uuid
      responses:
        "200":
          description: The coverage.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrainingCoverage"
        default:
          $ref: "#/components/responses/Problem"
  /templates/{id}/training-coverage/{trainingItemId}:
    get:
      operationId: listTrainingMembers
      summary: List who has and has not read a training item, by name. Managers and
        admins.
      description: "Codes: `template_not_published`, `training_item_not_found`."
      parameters:
        - $ref: "#/components/parameters/PathId"
        - name: trainingItemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: hasRead
          in: query
          description: Absent means both.
          schema:
            type: boolean
        - name: search
          in: query
          schema:
            type: string
            maxLength: 200
        - name: sites
          in: query
          explode: false
          description: Absent means all of the member's sites.
          schema:
            type: array
            items:
              type: string
              format: uuid
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrainingMemberPage"
        default:
          $ref: "#/components/responses/Problem"
  /runs/{id}/verification:
    get:
      operationId: getRunVerification
      summary: Check a completed run against the audit log. Any member with access to
        its site.
      description: "Checks the answers, score, corrections and photo files against the
        run's log entries, and each of those entries against its neighbours in
        the chain. Problem codes: `run_not_completed` (409),
        `media_store_unavailable` (503)."
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The result of the check.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RunVerification"
        default:
          $ref: "#/components/responses/Problem"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 2000
    PageLimit:
      name: limit
      in: query
      description: Page size, 50 by default.
      schema:
        type: integer
        minimum: 1
        maximum: 200
    DashboardFrom:
      name: from
      in: query
      required: true
      description: The first site-local date.
      schema:
        type: string
        format: date
    DashboardTo:
      name: to
      in: query
      required: true
      description: The last site-local date.
      schema:
        type: string
        format: date
    DashboardSites:
      name: sites
      in: query
      description: Absent means all of the member's sites.
      explode: false
      schema:
        type: array
        maxItems: 2000
        items:
          type: string
          format: uuid
    ExportFrom:
      name: from
      in: query
      required: true
      description: The first site-local date. An assigned run counts on its due date.
      schema:
        type: string
        format: date
    ExportTo:
      name: to
      in: query
      required: true
      description: The last site-local date.
      schema:
        type: string
        format: date
    ExportSites:
      name: sites
      in: query
      description: Absent means all of the member's sites.
      explode: false
      schema:
        type: array
        maxItems: 2000
        items:
          type: string
          format: uuid
    ExportTemplates:
      name: templates
      in: query
      description: Absent means all. When set, issues that no run raised are left out.
      explode: false
      schema:
        type: array
        maxItems: 500
        items:
          type: string
          format: uuid
    ImportTableIndex:
      name: table
      in: query
      description: Index in `layout.tables` of the one sheet or table to read.
        Detected by default.
      schema:
        type: integer
        minimum: 0
    ImportHeaderRow:
      name: headerRow
      in: query
      description: Number of the row that names the columns, or 0 for none. Detected
        by default.
      schema:
        type: integer
        minimum: 0
    ImportColumns:
      name: columns
      in: query
      description: The meaning of each of `layout.columns`, in order. Detected by
        default. Only `ignore` may repeat (`import_columns_invalid`).
      explode: false
      schema:
        type: array
        maxItems: 200
        items:
          $ref: "#/components/schemas/ColumnMeaning"
    ImportDefaultTimeZone:
      name: defaultTimeZone
      in: query
      description: IANA zone for new sites whose row has none.
      schema:
        type: string
        minLength: 1
        maxLength: 100
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/ProblemDetails"
  schemas:
    ProblemDetails:
      type: object
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
          description: Stable identifier of the cause.
        detail:
          type: string
          description: For developers; apps choose their text by `code`.
        errors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
    FieldError:
      type: object
      required:
        - path
        - code
      properties:
        path:
          type: string
          example: sections.0.steps.2.prompt
        code:
          type: string
    Name:
      description: A display name with at least one character that is not white space.
      type: string
      maxLength: 200
      pattern: \S
    Role:
      type: string
      enum:
        - worker
        - auditor
        - manager
        - executive
        - admin
    Severity:
      type: string
      enum:
        - low
        - medium
        - high
        - critical
    CancelReason:
      type: string
      maxLength: 500
      pattern: \S
    ReassignReason:
      type: string
      maxLength: 500
    AssignmentRange:
      description: Selects the assignments that are not yet due, completed or
        cancelled. It needs `memberId`, `siteId` or both. The dates are the
        site's and inclusive. `to` is at most 90 days ahead
        (`range_too_far_ahead`); occurrences beyond the 14 days already
        generated are included.
      type: object
      required:
        - from
        - to
      properties:
        memberId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        from:
          type: string
          format: date
        to:
          type: string
          format: date
    ReassignmentInput:
      type: object
      required:
        - assigneeId
      properties:
        assigneeId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/ReassignReason"
    CancellationInput:
      type: object
      required:
        - reason
      properties:
        reason:
          $ref: "#/components/schemas/CancelReason"
    RangeReassignmentInput:
      type: object
      required:
        - range
        - assigneeId
      properties:
        range:
          $ref: "#/components/schemas/AssignmentRange"
        assigneeId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/ReassignReason"
    RangeCancellationInput:
      type: object
      required:
        - range
        - reason
      properties:
        range:
          $ref: "#/components/schemas/AssignmentRange"
        reason:
          $ref: "#/components/schemas/CancelReason"
    AssignmentCount:
      type: object
      required:
        - assignmentCount
      properties:
        assignmentCount:
          type: integer
    AssignmentStatus:
      type: string
      enum:
        - not_started
        - in_progress
        - completed
        - overdue
        - cancelled
    Assignment:
      description: "The status follows from the times, in this order: completed,
        cancelled, overdue, in progress, not started."
      type: object
      required:
        - id
        - templateId
        - templateVersionId
        - templateName
        - category
        - stepCount
        - siteId
        - dueAt
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        scheduleId:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        templateVersionId:
          type: string
          format: uuid
        templateName:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        stepCount:
          type: integer
        siteId:
          type: string
          format: uuid
        assigneeId:
          type: string
          format: uuid
          description: Absent for a shared assignment.
        dueAt:
          type: string
          format: date-time
        dueDate:
          type: string
          format: date
          description: In the site's zone.
        opensAt:
          type: string
          format: date-time
        closesAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        completedAt:
          type: string
          format: date-time
        cancelledAt:
          type: string
          format: date-time
        scoreTenths:
          type: integer
    CancelCause:
      description: "`schedule_changed` covers a change to the schedule or to its
        template, site or assignee. `original_completed` means that the
        assignment which this one replaced was completed."
      type: string
      enum:
        - manual
        - reassigned
        - reissued
        - schedule_changed
        - original_completed
    AssignmentDetail:
      type: object
      required:
        - assignment
        - status
        - missed
        - siteName
        - siteTimeZone
        - templateVersion
      properties:
        assignment:
          $ref: "#/components/schemas/Assignment"
        status:
          $ref: "#/components/schemas/AssignmentStatus"
        missed:
          type: boolean
          description: It is overdue and its time window has closed.
        siteName:
          type: string
        siteTimeZone:
          type: string
        templateVersion:
          type: integer
        assigneeName:
          type: string
        cancelCause:
          $ref: "#/components/schemas/CancelCause"
        cancelReason:
          type: string
        replacedById:
          type: string
          format: uuid
    AssignmentDetailPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AssignmentDetail"
        nextCursor:
          type: string
    ChangeKind:
      description: >-
        What happened, with the fields that its entry may have.

        - `assignment_created`: `assignee` (none for shared work), `due_at`.

        - `assignment_reassigned`, `assignment_cancelled`: `assignee`, `reason`.

        - `run_updated`: `started_at`, or only new `flags`.

        - `run_completed`: `score`, `verdict`, `non_conformity_count`.

        - `answer_created`, `answer_updated`: `answer`, `note`.

        - `answer_superseded`: the same, for an edit that lost to a later one
        and was not applied.

        - `answer_corrected`: `answer`, `reason`.

        - `run_after_completion`, `answer_after_completion`,
        `photo_after_completion`: a submission,
          edit or photo that arrived after the run was completed, and changed nothing in it.
        - `issue_created`: `title`, `description`, `severity`, `status`.

        - `issue_updated`: those, `owner`, `due_date`, `source_answer` (whether
        it still fails).

        - `comment_created`: `comment`.

        - `other`: an entry of none of these kinds.
      type: string
      enum:
        - assignment_created
        - assignment_reassigned
        - assignment_cancelled
        - assignment_overdue
        - run_created
        - run_updated
        - run_completed
        - run_after_completion
        - answer_created
        - answer_updated
        - answer_superseded
        - answer_corrected
        - answer_after_completion
        - photo_created
        - photo_deleted
        - photo_after_completion
        - issue_created
        - issue_updated
        - comment_created
        - other
    ChangeField:
      type: string
      enum:
        - answer
        - note
        - assignee
        - due_at
        - started_at
        - score
        - verdict
        - non_conformity_count
        - title
        - description
        - severity
        - status
        - owner
        - due_date
        - source_answer
        - comment
        - reason
    FieldChange:
      description: "`from` and `to` differ and are ready to show, such as \"Fail\",
        \"7.5 °C\", \"In progress\", a member's name, or \"11 Jan 2027, 09:00\"
        in the site's zone. An empty side is absent."
      type: object
      required:
        - field
      properties:
        field:
          $ref: "#/components/schemas/ChangeField"
        from:
          type: string
          x-go-type-skip-optional-pointer: true
        to:
          type: string
          x-go-type-skip-optional-pointer: true
    ChangeLogEntry:
      type: object
      required:
        - id
        - kind
        - occurredAt
        - receivedAt
        - changes
        - flags
      properties:
        id:
          type: string
          description: Unique within this change log.
        kind:
          $ref: "#/components/schemas/ChangeKind"
        actorName:
          type: string
          description: Absent for a change that the server made itself.
        occurredAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        stepId:
          type: string
          format: uuid
        stepPrompt:
          type: string
          description: Set for an answer and for a run's photo.
        changes:
          type: array
          items:
            $ref: "#/components/schemas/FieldChange"
        flags:
          description: The flags that this change added.
          type: array
          items:
            $ref: "#/components/schemas/RunFlag"
        photo:
          $ref: "#/components/schemas/Photo"
    ChangeLogPage:
      description: A photo's entry has `photo` unless the photo has been deleted.
      type: object
      required:
        - title
        - siteName
        - siteTimeZone
        - items
      properties:
        title:
          type: string
          description: The template's name or the issue's title.
        siteName:
          type: string
        siteTimeZone:
          type: string
        items:
          type: array
          items:
            $ref: "#/components/schemas/ChangeLogEntry"
        nextCursor:
          type: string
    DashboardAssignmentFilter:
      description: Each value lists the assignments behind the `PeriodFigures` count
        of that name.
      type: string
      enum:
        - due
        - completed
        - on_time
        - late
        - overdue
    DashboardRunFilter:
      description: Each value lists the runs behind the `PeriodFigures` count of that name.
      type: string
      enum:
        - scored
        - passed
        - failed
    AgeBucket:
      description: Calendar days at the site from the day an issue was raised until today.
      type: string
      enum:
        - days_0_to_2
        - days_3_to_7
        - days_8_to_30
        - days_over_30
    TrendInterval:
      description: Days for a range of up to 45 days, weeks from Monday up to 190
        days, then months.
      type: string
      enum:
        - day
        - week
        - month
    PeriodFigures:
      description: Rates and the score are in tenths (942 is 94.2), rounded half up,
        and absent when nothing was counted. Unscheduled runs count in the score
        and verdicts, not in the rates.
      type: object
      required:
        - from
        - to
        - dueCount
        - completedCount
        - onTimeCount
        - lateCount
        - overdueCount
        - scoredCount
        - passedCount
        - failedCount
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        dueCount:
          type: integer
          description: Assignments that are completed or overdue.
        completedCount:
          type: integer
        onTimeCount:
          type: integer
          description: Completed by their due time.
        lateCount:
          type: integer
          description: Completed after their due time.
        overdueCount:
          type: integer
          description: Past their due time and not completed.
        completionRateTenths:
          type: integer
          description: "`completedCount` of `dueCount`."
        onTimeRateTenths:
          type: integer
          description: "`onTimeCount` of `completedCount`."
        scoredCount:
          type: integer
          description: Completed audit and safety runs with a score.
        averageScoreTenths:
          type: integer
          description: The mean of their original scores.
        passedCount:
          type: integer
          description: Completed runs of any category that passed.
        failedCount:
          type: integer
          description: Completed runs of any category that failed.
    AgeBucketCount:
      type: object
      required:
        - age
        - count
      properties:
        age:
          $ref: "#/components/schemas/AgeBucket"
        count:
          type: integer
    FailedStep:
      description: The texts come from the newest published version that has the step.
      type: object
      required:
        - templateId
        - templateName
        - stepId
        - prompt
        - failureCount
      properties:
        templateId:
          type: string
          format: uuid
        templateName:
          type: string
        stepId:
          type: string
          format: uuid
        prompt:
          type: string
        failureCount:
          type: integer
    DashboardMetrics:
      type: object
      required:
        - siteCount
        - current
        - previous
        - trendInterval
        - trend
        - openNonConformities
        - mostFailedSteps
      properties:
        siteCount:
          type: integer
          description: The number of sites covered.
        current:
          $ref: "#/components/schemas/PeriodFigures"
        previous:
          $ref: "#/components/schemas/PeriodFigures"
        trendInterval:
          $ref: "#/components/schemas/TrendInterval"
        trend:
          description: Consecutive periods that cover the range, oldest first, empty ones
            included.
          type: array
          items:
            $ref: "#/components/schemas/PeriodFigures"
        openNonConformities:
          description: Issues from failing answers that were raised by the end of the
            range and are now open or in progress. Always all four buckets,
            youngest first.
          type: array
          items:
            $ref: "#/components/schemas/AgeBucketCount"
        mostFailedSteps:
          description: Up to five steps, by their failing answers in completed runs.
          type: array
          items:
            $ref: "#/components/schemas/FailedStep"
    OverdueSite:
      type: object
      required:
        - siteId
        - siteName
        - overdueCount
      properties:
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        overdueCount:
          type: integer
    Dashboard:
      description: Only the first page has `metrics`. Its `previous` period has as
        many days as the range and ends the day before it.
      type: object
      required:
        - items
      properties:
        metrics:
          $ref: "#/components/schemas/DashboardMetrics"
        items:
          type: array
          items:
            $ref: "#/components/schemas/OverdueSite"
        nextCursor:
          type: string
    WorkRecordPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WorkRecord"
        nextCursor:
          type: string
    NonConformityPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Issue"
        nextCursor:
          type: string
    StepFailure:
      type: object
      required:
        - run
        - displayValue
        - note
      properties:
        run:
          $ref: "#/components/schemas/WorkRecord"
        displayValue:
          type: string
          example: 7.5 °C
        note:
          type: string
        issueId:
          type: string
          format: uuid
        issueStatus:
          $ref: "#/components/schemas/IssueStatus"
    StepFailurePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StepFailure"
        nextCursor:
          type: string
    ExportTable:
      type: string
      enum:
        - runs
        - answers
        - issues
    ExportFile:
      type: object
      required:
        - fileName
        - estimatedKilobytes
        - withinLimit
      properties:
        fileName:
          type: string
        estimatedKilobytes:
          description: From typical row sizes, so a download can end before or after this
            size.
          type: integer
        withinLimit:
          type: boolean
          description: False if the download would be refused.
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
          description: The exported sites, by name. Compliance log items refer to them by
            `siteId`.
          type: array
          items:
            $ref: "#/components/schemas/Site"
        checkCount:
          type: integer
          description: Items of `listComplianceChecks`.
        runCount:
          type: integer
          description: Completed runs.
        answerCount:
          type: integer
          description: Answered steps of those runs.
        issueCount:
          type: integer
        correctionCount:
          type: integer
        photoCount:
          type: integer
          description: Photos in the evidence ZIP.
        pendingPhotoCount:
          type: integer
          description: Photos that are still on a phone.
        runsCsv:
          $ref: "#/components/schemas/ExportFile"
        answersCsv:
          $ref: "#/components/schemas/ExportFile"
        issuesCsv:
          $ref: "#/components/schemas/ExportFile"
        evidenceZip:
          $ref: "#/components/schemas/ExportFile"
    ComplianceStatus:
      description: An `overdue` check can still be done; the window of a `missed` one
        has closed.
      type: string
      enum:
        - on_time
        - late
        - overdue
        - missed
        - unscheduled
    ComplianceCheck:
      type: object
      required:
        - id
        - siteId
        - date
        - templateName
        - templateVersion
        - status
        - nonConformityCount
        - flags
      properties:
        id:
          type: string
          format: uuid
          description: The assignment's and the run's ID.
        siteId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          description: In the site's zone.
        templateName:
          type: string
        templateVersion:
          type: integer
        status:
          $ref: "#/components/schemas/ComplianceStatus"
        assigneeName:
          type: string
          description: Absent if shared or unscheduled.
        performerName:
          type: string
          description: Who submitted it; absent unless completed.
        dueAt:
          type: string
          format: date-time
        completedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
          description: When the submission arrived.
        scoreTenths:
          type: integer
        verdict:
          $ref: "#/components/schemas/Verdict"
        nonConformityCount:
          type: integer
        flags:
          type: array
          items:
            $ref: "#/components/schemas/RunFlag"
    ComplianceCheckPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ComplianceCheck"
        nextCursor:
          type: string
    ComplianceComment:
      type: object
      required:
        - authorName
        - text
        - createdAt
      properties:
        authorName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    ComplianceIssue:
      type: object
      required:
        - id
        - siteId
        - title
        - description
        - severity
        - status
        - reporterName
        - createdAt
        - comments
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        severity:
          $ref: "#/components/schemas/Severity"
        status:
          $ref: "#/components/schemas/IssueStatus"
        templateName:
          type: string
          description: Set for a non-conformity.
        reporterName:
          type: string
        ownerName:
          type: string
        dueDate:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        comments:
          description: Oldest first. They say what was done about the issue.
          type: array
          items:
            $ref: "#/components/schemas/ComplianceComment"
    ComplianceIssuePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ComplianceIssue"
        nextCursor:
          type: string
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
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        runId:
          type: string
          format: uuid
        runCompletedAt:
          type: string
          format: date-time
        templateName:
          type: string
        prompt:
          type: string
        originalValue:
          description: As displayed, such as `Fail`, `N.A.` or `−18 °C`. Empty if
            unanswered.
          type: string
        correctedValue:
          type: string
          description: As displayed.
        reason:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
    ComplianceCorrectionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ComplianceCorrection"
        nextCursor:
          type: string
    HistoryKind:
      description: "`overdue` is work past its due time that was never completed."
      type: string
      enum:
        - run
        - issue
        - overdue
    WorkStatus:
      description: "`missed` is overdue work whose time window has closed."
      type: string
      enum:
        - completed
        - overdue
        - missed
    WorkRecord:
      description: A completed run or an overdue assignment, as a list row.
      type: object
      required:
        - id
        - status
        - late
        - siteId
        - siteName
        - siteTimeZone
        - templateId
        - templateName
        - category
        - nonConformityCount
        - corrected
        - flags
      properties:
        id:
          description: Opens the change log and, when the status is `completed`, the report.
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/WorkStatus"
        late:
          type: boolean
          description: Completed after `dueAt`.
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        siteTimeZone:
          type: string
        templateId:
          type: string
          format: uuid
        templateName:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        memberId:
          type: string
          format: uuid
        memberName:
          description: Who completed it, or else its assignee. Absent for overdue shared
            work.
          type: string
        dueAt:
          type: string
          format: date-time
          description: Absent for an unscheduled run.
        completedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
          description: When the submission arrived.
        scoreTenths:
          type: integer
          description: The original score.
        verdict:
          $ref: "#/components/schemas/Verdict"
        nonConformityCount:
          type: integer
        corrected:
          type: boolean
          description: A manager has added a correction.
        flags:
          type: array
          items:
            $ref: "#/components/schemas/RunFlag"
    HistoryItem:
      description: Has `issue` when its kind is `issue`, and `work` otherwise.
      type: object
      required:
        - id
        - kind
        - occurredAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/HistoryKind"
        occurredAt:
          type: string
          format: date-time
        work:
          $ref: "#/components/schemas/WorkRecord"
        issue:
          $ref: "#/components/schemas/Issue"
    HistoryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HistoryItem"
        nextCursor:
          type: string
    HistoryFilterOption:
      type: object
      required:
        - id
        - name
        - active
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
          description: False once archived or deactivated.
    HistoryFilterOptionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HistoryFilterOption"
        nextCursor:
          type: string
    ImportUpload:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
          description: At most 10 MB. Send its file name.
    ProcedureUpload:
      description: Exactly one of the two.
      type: object
      properties:
        file:
          description: A text, Markdown, CSV, XLSX or DOCX file of at most 10 MB. Send its
            file name.
          type: string
          format: binary
        text:
          type: string
          description: Pasted text, Markdown or spreadsheet cells.
    ImportSample:
      type: object
      required:
        - fileName
        - content
      properties:
        fileName:
          type: string
        content:
          type: string
          description: CSV text to save as UTF-8 and share.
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
      required:
        - tables
        - isDocument
        - columns
        - availableMeanings
        - missingMeanings
      properties:
        tables:
          type: array
          items:
            $ref: "#/components/schemas/ImportTable"
        isDocument:
          description: True for text, Markdown and DOCX, which are read whole unless
            `table` is sent.
          type: boolean
        tableIndex:
          type: integer
          description: Absent when a document was read whole.
        headerRow:
          type: integer
          description: Absent when no row names the columns.
        columns:
          description: Empty when no table was read.
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        availableMeanings:
          description: What a column can mean in this kind of import.
          type: array
          items:
            $ref: "#/components/schemas/ColumnMeaning"
        missingMeanings:
          description: Meanings that the user must give to a column before any row is read.
          type: array
          items:
            $ref: "#/components/schemas/ColumnMeaning"
    ImportTable:
      type: object
      required:
        - name
        - rowCount
      properties:
        name:
          description: The sheet's name, the heading above the table, or its first cell.
          type: string
        rowCount:
          type: integer
    ImportColumn:
      type: object
      required:
        - header
        - samples
        - meaning
      properties:
        header:
          type: string
          description: Empty when the column has no name.
        samples:
          description: The first three distinct values.
          type: array
          items:
            type: string
        meaning:
          $ref: "#/components/schemas/ColumnMeaning"
    ProcedurePreview:
      description: Has either `content` or `refusal`. A refusal is not a problem
        document, so that the user can still choose another table or other
        columns from `layout`.
      type: object
      required:
        - layout
        - stepCount
        - skipped
        - skippedCount
      properties:
        layout:
          $ref: "#/components/schemas/ImportLayout"
        content:
          $ref: "#/components/schemas/TemplateContent"
        refusal:
          description: "`step_limit_exceeded`: `stepCount` is over 500."
          type: string
          enum:
            - no_steps
            - step_limit_exceeded
        stepCount:
          type: integer
        skipped:
          description: The first 200.
          type: array
          items:
            $ref: "#/components/schemas/SkippedText"
        skippedCount:
          type: integer
    SkippedText:
      type: object
      required:
        - reason
        - text
      properties:
        reason:
          $ref: "#/components/schemas/SkipReason"
        text:
          type: string
          description: The first 200 characters.
        rowNumber:
          description: The row of the sheet or table; absent for other text.
          type: integer
          x-go-type-skip-optional-pointer: true
        column:
          $ref: "#/components/schemas/ColumnMeaning"
    SkipReason:
      description: "`paragraph`: prose between the steps. `details`: a date, name,
        total or similar line of a paper form. `other_table`: a sheet or table
        that was not read. `no_prompt`: a row whose step cell is empty.
        `empty_section`: a heading without steps. The reasons that start with
        `value_` have a `column` and keep the step: an invalid or ambiguous
        (1,000) value is left out, and one that is too long is shortened."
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
      required:
        - layout
        - createCount
        - updateCount
        - unchangedCount
        - errorCount
        - changes
        - errors
      properties:
        layout:
          $ref: "#/components/schemas/ImportLayout"
        createCount:
          type: integer
          description: New sites or invites.
        updateCount:
          type: integer
        unchangedCount:
          type: integer
        errorCount:
          type: integer
        changes:
          description: The first 200 rows that create and the first 200 that update, in
            row order.
          type: array
          items:
            $ref: "#/components/schemas/ImportChange"
        errors:
          description: The first 1,000, one for each row.
          type: array
          items:
            $ref: "#/components/schemas/ImportRowError"
    ImportChange:
      type: object
      required:
        - rowNumber
        - action
        - key
        - name
        - fields
      properties:
        rowNumber:
          type: integer
        action:
          type: string
          enum:
            - create
            - update
        key:
          type: string
          description: The site's code or the member's email.
        name:
          type: string
        fields:
          description: The values that change, among `name`, `timeZone`, `role` and `sites`.
          type: array
          items:
            $ref: "#/components/schemas/ImportFieldChange"
    ImportFieldChange:
      description: A role is a `Role` value; sites are their names, joined by commas.
      type: object
      required:
        - column
        - from
        - to
      properties:
        column:
          $ref: "#/components/schemas/ColumnMeaning"
        from:
          type: string
          description: Empty for a new record.
        to:
          type: string
    ImportRowError:
      type: object
      required:
        - rowNumber
        - code
        - column
        - value
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet shows it.
        code:
          description: "`duplicate` has `firstRowNumber`, and `value_too_long` has
            `maxLength`. `site_ambiguous`: several sites have that name.
            `own_role`: an import cannot change the role of the admin who runs
            it. `extra_cell`: `value` is beyond the last column, usually after a
            comma that was not in quotes."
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
        column:
          $ref: "#/components/schemas/ColumnMeaning"
        value:
          type: string
          description: The first 200 characters of the value at fault.
        firstRowNumber:
          type: integer
        maxLength:
          type: integer
    InviteInput:
      type: object
      required:
        - email
        - name
        - role
        - siteIds
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        name:
          $ref: "#/components/schemas/Name"
        role:
          $ref: "#/components/schemas/Role"
        siteIds:
          $ref: "#/components/schemas/MemberSiteIds"
    AcceptInviteInput:
      description: Exactly one property is set.
      type: object
      properties:
        code:
          description: The emailed code or link. Case, spaces and dashes are ignored.
          type: string
          maxLength: 200
          pattern: \S
        inviteId:
          type: string
          format: uuid
          description: An invite listed by `getAccount`.
    Invite:
      type: object
      required:
        - id
        - email
        - name
        - role
        - siteIds
        - siteNames
        - invitedByName
        - sentAt
        - expiresAt
        - expired
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        name:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        siteIds:
          $ref: "#/components/schemas/MemberSiteIds"
        siteNames:
          $ref: "#/components/schemas/MemberSiteNames"
        invitedByName:
          type: string
        sentAt:
          type: string
          format: date-time
          description: When its latest email was queued.
        expiresAt:
          type: string
          format: date-time
        expired:
          type: boolean
    InvitePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invite"
        nextCursor:
          type: string
    IssueDetail:
      type: object
      required:
        - issue
        - photos
        - comments
        - activity
        - repeats
      properties:
        issue:
          $ref: "#/components/schemas/Issue"
        sourceAnswer:
          $ref: "#/components/schemas/IssueSourceAnswer"
        photos:
          description: The photos reported with the issue, or the source answer's current
            ones.
          type: array
          items:
            $ref: "#/components/schemas/Photo"
        comments:
          description: Oldest first.
          type: array
          items:
            $ref: "#/components/schemas/IssueComment"
        activity:
          description: Oldest first. Comments are not repeated here.
          type: array
          items:
            $ref: "#/components/schemas/IssueActivity"
        repeats:
          description: The newest 500 other open or in-progress issues of the same step
            and site.
          type: array
          items:
            $ref: "#/components/schemas/IssueRepeat"
    IssueSourceAnswer:
      description: The current answer to the step behind a non-conformity.
      type: object
      required:
        - prompt
        - answerText
        - note
        - runCompleted
        - afterCompletion
      properties:
        prompt:
          type: string
        answerText:
          type: string
          example: 7.5 °C
          description: Empty if the answer was removed.
        note:
          type: string
        runCompleted:
          type: boolean
        afterCompletion:
          description: The failure arrived after the run was completed. `answerText` and
            `note` are those of the completed run, and the issue's `description`
            is the failure's note.
          type: boolean
    IssueComment:
      type: object
      required:
        - id
        - authorId
        - authorName
        - text
        - createdAt
        - photos
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        photos:
          type: array
          items:
            $ref: "#/components/schemas/Photo"
    IssueActivityKind:
      type: string
      enum:
        - created
        - status_changed
        - owner_changed
        - due_date_changed
        - severity_changed
        - answer_changed
        - answer_failed_again
    IssueActivity:
      description: "Holds the new value that `kind` names. `ownerName` and `dueDate`
        are absent when the value was removed, and `status: open` means
        reopened."
      type: object
      required:
        - kind
        - actorName
        - occurredAt
      properties:
        kind:
          $ref: "#/components/schemas/IssueActivityKind"
        actorName:
          type: string
        occurredAt:
          type: string
          format: date-time
        status:
          $ref: "#/components/schemas/IssueStatus"
        ownerName:
          type: string
        dueDate:
          type: string
          format: date
        severity:
          $ref: "#/components/schemas/Severity"
    IssueRepeat:
      type: object
      required:
        - id
        - status
        - severity
        - reporterName
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/IssueStatus"
        severity:
          $ref: "#/components/schemas/Severity"
        reporterName:
          type: string
        createdAt:
          type: string
          format: date-time
    IssueStatus:
      type: string
      enum:
        - open
        - in_progress
        - resolved
        - verified
    IssuePhotos:
      description: The limit is per report or comment. An offline phone cannot know an
        issue's total, so the server never refuses photos for it.
      type: array
      maxItems: 20
      items:
        $ref: "#/components/schemas/PhotoInput"
    IssueInput:
      type: object
      required:
        - id
        - siteId
        - title
        - description
        - severity
        - createdAt
        - photos
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Name"
        description:
          type: string
          maxLength: 5000
        severity:
          $ref: "#/components/schemas/Severity"
        createdAt:
          type: string
          format: date-time
        photos:
          $ref: "#/components/schemas/IssuePhotos"
    CommentInput:
      type: object
      required:
        - id
        - issueId
        - text
        - createdAt
        - photos
      properties:
        id:
          type: string
          format: uuid
        issueId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 5000
          pattern: \S
        createdAt:
          type: string
          format: date-time
        photos:
          $ref: "#/components/schemas/IssuePhotos"
    StatusChangeInput:
      description: "Resolving, reopening (`status: open`) and photos need `comment`,
        which is stored under this `id`. The owner or a manager starts and
        resolves; only a manager verifies and reopens. A change that another has
        superseded is applied as its comment alone. Rejection codes:
        `comment_required`, `role_forbidden`, `issue_owner_required`,
        `issue_not_resolved`, `issue_not_found`."
      type: object
      required:
        - id
        - issueId
        - status
        - comment
        - createdAt
        - photos
      properties:
        id:
          type: string
          format: uuid
        issueId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/IssueStatus"
        comment:
          type: string
          maxLength: 5000
        createdAt:
          type: string
          format: date-time
        photos:
          $ref: "#/components/schemas/IssuePhotos"
    IssueSource:
      description: The failing answer behind a non-conformity.
      type: object
      required:
        - runId
        - stepId
        - templateName
        - answerChanged
      properties:
        runId:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        templateName:
          type: string
        answerChanged:
          type: boolean
    Issue:
      type: object
      required:
        - id
        - siteId
        - siteName
        - siteTimeZone
        - title
        - description
        - severity
        - status
        - reportedBy
        - reporterName
        - createdAt
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        siteTimeZone:
          type: string
        title:
          type: string
        description:
          type: string
        severity:
          $ref: "#/components/schemas/Severity"
        status:
          $ref: "#/components/schemas/IssueStatus"
        source:
          $ref: "#/components/schemas/IssueSource"
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        needsNewOwner:
          description: Present if the issue is unresolved and its owner can no longer work
            at its site.
          type: boolean
        dueDate:
          type: string
          format: date
        reportedBy:
          type: string
          format: uuid
        reporterName:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: A comment changes it too.
    PreviousFailure:
      description: A step that failed in the last completed run of its template at a site.
      type: object
      required:
        - siteId
        - stepId
        - runId
        - failedAt
      properties:
        siteId:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        runId:
          type: string
          format: uuid
        failedAt:
          type: string
          format: date-time
        openIssueId:
          type: string
          format: uuid
    IssueGroup:
      type: object
      required:
        - issue
        - issueCount
      properties:
        issue:
          $ref: "#/components/schemas/Issue"
        issueCount:
          type: integer
          description: Counts `issue` and its repeats; at least 1.
    IssueGroupPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/IssueGroup"
        nextCursor:
          type: string
    IssueUpdate:
      description: An absent property keeps its value.
      type: object
      properties:
        ownerId:
          type: string
          format: uuid
        clearOwner:
          type: boolean
          x-go-type-skip-optional-pointer: true
        dueDate:
          type: string
          format: date
          description: In the site's time zone.
        clearDueDate:
          type: boolean
          x-go-type-skip-optional-pointer: true
        severity:
          $ref: "#/components/schemas/Severity"
    RepeatResolutionInput:
      type: object
      required:
        - comment
        - repeatIds
      properties:
        comment:
          type: string
          maxLength: 5000
          pattern: \S
        repeatIds:
          description: The IDs of the detail's `repeats`, so that a newer failure stays
            open.
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
    LiveCounts:
      description: Today's assignments by status. Unscheduled runs are not counted.
      type: object
      required:
        - notStarted
        - inProgress
        - completed
        - overdue
      properties:
        notStarted:
          type: integer
        inProgress:
          type: integer
        completed:
          type: integer
        overdue:
          type: integer
    LiveRun:
      type: object
      required:
        - performerName
        - startedAt
        - answeredCount
        - nonConformityCount
      properties:
        performerName:
          type: string
        startedAt:
          type: string
          format: date-time
        answeredCount:
          type: integer
        nonConformityCount:
          type: integer
        completedAt:
          type: string
          format: date-time
        scoreTenths:
          type: integer
        verdict:
          $ref: "#/components/schemas/Verdict"
    LiveRow:
      description: An assignment or an unscheduled run. `run` is set once it has been
        started.
      type: object
      required:
        - id
        - templateName
        - category
        - stepCount
        - status
        - missed
      properties:
        id:
          type: string
          format: uuid
          description: Of both the assignment and its run.
        templateName:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        stepCount:
          type: integer
        status:
          $ref: "#/components/schemas/AssignmentStatus"
        missed:
          type: boolean
          description: It is overdue and its time window has closed.
        dueAt:
          type: string
          format: date-time
          description: Absent for an unscheduled run.
        assigneeName:
          type: string
          description: Absent if shared or unscheduled.
        run:
          $ref: "#/components/schemas/LiveRun"
    LiveSite:
      type: object
      required:
        - id
        - name
        - timeZone
        - date
        - needsAttention
        - counts
        - failedRunCount
        - rows
        - omittedRowCount
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timeZone:
          type: string
        date:
          type: string
          format: date
          description: Today at the site.
        needsAttention:
          type: boolean
          description: It has overdue work or a failed run today.
        counts:
          $ref: "#/components/schemas/LiveCounts"
        failedRunCount:
          type: integer
          description: Today's runs with the verdict `failed`.
        rows:
          description: Overdue, in progress, not started, then completed; each by due
            time. At most 50, unless the request covers only this site.
          type: array
          items:
            $ref: "#/components/schemas/LiveRow"
        omittedRowCount:
          type: integer
    LiveStatus:
      type: object
      required:
        - generatedAt
        - totals
        - siteCount
        - attentionSiteCount
        - items
      properties:
        generatedAt:
          type: string
          format: date-time
        totals:
          $ref: "#/components/schemas/LiveCounts"
        siteCount:
          type: integer
        attentionSiteCount:
          type: integer
        items:
          type: array
          items:
            $ref: "#/components/schemas/LiveSite"
        nextCursor:
          type: string
    MediaPurpose:
      type: string
      enum:
        - photo
        - training
    MediaUpload:
      type: object
      required:
        - id
        - purpose
        - file
      properties:
        id:
          description: The photo record's ID, or a new ID for a training file.
          type: string
          format: uuid
        purpose:
          $ref: "#/components/schemas/MediaPurpose"
        file:
          type: string
          format: binary
    UploadedMedia:
      type: object
      required:
        - remoteUrl
      properties:
        remoteUrl:
          type: string
          description: "`/media/{id}`, relative to the API's address."
    MemberSiteIds:
      description: Executives and admins can access every site, whatever this holds.
      type: array
      maxItems: 10000
      items:
        type: string
        format: uuid
    MemberSiteNames:
      description: The first three names, alphabetically, of the sites in `siteIds`.
      type: array
      items:
        type: string
    MemberInput:
      type: object
      required:
        - name
        - role
        - siteIds
      properties:
        name:
          $ref: "#/components/schemas/Name"
        role:
          $ref: "#/components/schemas/Role"
        siteIds:
          $ref: "#/components/schemas/MemberSiteIds"
    Member:
      type: object
      required:
        - id
        - name
        - email
        - role
        - siteIds
        - siteNames
        - active
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        siteIds:
          $ref: "#/components/schemas/MemberSiteIds"
        siteNames:
          $ref: "#/components/schemas/MemberSiteNames"
        active:
          type: boolean
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          description: When an access token was last issued to the member.
          type: string
          format: date-time
    MemberCounts:
      description: Totals for the whole organisation, whatever the filters.
      type: object
      required:
        - activeCount
        - deactivatedCount
        - pendingInviteCount
      properties:
        activeCount:
          type: integer
        deactivatedCount:
          type: integer
        pendingInviteCount:
          type: integer
          description: The length of `listInvites`.
    MemberPage:
      type: object
      required:
        - items
        - counts
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        counts:
          $ref: "#/components/schemas/MemberCounts"
        nextCursor:
          type: string
    MemberOption:
      type: object
      required:
        - id
        - name
        - role
        - siteIds
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        siteIds:
          description: The member's sites among those requested, or else among the caller's.
          type: array
          items:
            type: string
            format: uuid
    RecordIdList:
      type: object
      required:
        - ids
      properties:
        ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
    NotificationKind:
      type: string
      enum:
        - assignment_new
        - assignment_due
        - assignment_overdue
        - issue_new
        - issue_assigned
        - run_already_completed
    Notification:
      type: object
      required:
        - id
        - kind
        - title
        - body
        - targetId
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/NotificationKind"
        title:
          type: string
        body:
          type: string
        targetId:
          description: The assignment, issue or run; for `assignment_overdue`, the site.
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
    NotificationReadInput:
      type: object
      properties:
        ids:
          description: An ID that is not in the member's inbox is ignored.
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
        all:
          description: Marks every notification, whatever `ids` holds.
          type: boolean
          x-go-type-skip-optional-pointer: true
    PushSettings:
      type: object
      required:
        - gatewayConfigured
      properties:
        gatewayConfigured:
          description: When false, the app schedules its own due reminders.
          type: boolean
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    PushTokenInput:
      type: object
      required:
        - token
        - platform
      properties:
        token:
          description: The device's own APNs or FCM token.
          type: string
          maxLength: 1000
          pattern: ^[!-~]+$
        platform:
          $ref: "#/components/schemas/PushPlatform"
    Account:
      type: object
      required:
        - email
        - memberships
        - invites
      properties:
        email:
          type: string
        memberships:
          description: Active memberships, most recently used first.
          type: array
          items:
            $ref: "#/components/schemas/Profile"
        invites:
          description: Invites that the user can accept, newest first.
          type: array
          items:
            $ref: "#/components/schemas/ReceivedInvite"
    ReceivedInvite:
      type: object
      required:
        - id
        - organisationName
        - invitedByName
        - role
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        organisationName:
          type: string
        invitedByName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        expiresAt:
          type: string
          format: date-time
    ProfileInput:
      type: object
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/Name"
    NewOrganisationInput:
      type: object
      required:
        - requestId
        - name
        - memberName
      properties:
        requestId:
          type: string
          format: uuid
          description: Made by the client once per form.
        name:
          $ref: "#/components/schemas/Name"
        memberName:
          $ref: "#/components/schemas/Name"
    OrganisationInput:
      type: object
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/Name"
    Organisation:
      type: object
      required:
        - id
        - name
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
    PhotoSource:
      type: string
      enum:
        - camera
        - gallery
        - signature
    PhotoInput:
      description: A photo's record. Its bytes follow through `POST /media`.
      type: object
      required:
        - id
        - source
        - width
        - height
        - byteSize
        - sha256
        - takenAt
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
          description: Set for a photo of a run.
        source:
          $ref: "#/components/schemas/PhotoSource"
        width:
          type: integer
          minimum: 1
          maximum: 100000
        height:
          type: integer
          minimum: 1
          maximum: 100000
        byteSize:
          type: integer
          minimum: 1
          maximum: 10485760
        sha256:
          type: string
          pattern: ^[0-9a-f]{64}$
        takenAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
    Photo:
      type: object
      required:
        - id
        - authorId
        - source
        - width
        - height
        - takenAt
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        source:
          $ref: "#/components/schemas/PhotoSource"
        width:
          type: integer
        height:
          type: integer
        takenAt:
          type: string
          format: date-time
        remoteUrl:
          description: "`/media/{id}`, relative to the API's address. Absent until
            uploaded."
          type: string
    Verdict:
      type: string
      enum:
        - passed
        - failed
    RunFlag:
      description: A circumstance under which work done offline was accepted.
      type: string
      enum:
        - assignment_cancelled
        - assignment_reassigned
        - outside_window
        - template_archived
        - site_deactivated
        - member_left_site
        - clock_changed
    AnswerValue:
      description: "By step type: `pass` or `fail`; `yes` or `no`; a decimal such as
        `-18.5`; the text; `attached` for a photo step with a photo; the
        signer's name; the chosen option's ID. Empty when the step is unanswered
        or N.A."
      type: string
      maxLength: 5000
    AnswerEdit:
      type: object
      required:
        - id
        - stepId
        - value
        - na
        - note
        - answeredAt
      properties:
        id:
          type: string
          format: uuid
          description: Identifies this edit of the answer.
        stepId:
          type: string
          format: uuid
        value:
          $ref: "#/components/schemas/AnswerValue"
        na:
          type: boolean
        note:
          type: string
          maxLength: 5000
        answeredAt:
          type: string
          format: date-time
    Submission:
      type: object
      required:
        - id
        - completedAt
      properties:
        id:
          type: string
          format: uuid
        completedAt:
          type: string
          format: date-time
    RunInput:
      description: Without `submission` it holds the pending edits. With it, it holds
        every answer on the phone, other authors' included, and every photo
        record that the phone made.
      type: object
      required:
        - id
        - siteId
        - templateVersionId
        - startedAt
        - answers
        - photos
      properties:
        id:
          type: string
          format: uuid
        assignmentId:
          type: string
          format: uuid
          description: Equals `id`; absent if unscheduled.
        siteId:
          type: string
          format: uuid
        templateVersionId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        answers:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/AnswerEdit"
        photos:
          type: array
          items:
            $ref: "#/components/schemas/PhotoInput"
        submission:
          $ref: "#/components/schemas/Submission"
    Answer:
      type: object
      required:
        - id
        - stepId
        - value
        - na
        - note
        - answeredAt
        - authorId
        - authorName
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        value:
          type: string
        na:
          type: boolean
        note:
          type: string
        answeredAt:
          type: string
          format: date-time
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
    CorrectionInput:
      type: object
      required:
        - id
        - stepId
        - value
        - na
        - reason
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        value:
          $ref: "#/components/schemas/AnswerValue"
        na:
          type: boolean
        reason:
          type: string
          maxLength: 5000
          pattern: \S
    Correction:
      type: object
      required:
        - id
        - stepId
        - value
        - na
        - reason
        - authorName
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        value:
          type: string
        na:
          type: boolean
        reason:
          type: string
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
    RunSummary:
      type: object
      required:
        - id
        - revision
        - siteId
        - siteName
        - siteTimeZone
        - templateId
        - templateVersionId
        - templateName
        - category
        - performerId
        - performerName
        - startedAt
        - stepCount
        - answeredCount
        - nonConformityCount
        - flags
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          description: Increases whenever the run's detail changes.
        assignmentId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        siteTimeZone:
          type: string
        templateId:
          type: string
          format: uuid
        templateVersionId:
          type: string
          format: uuid
        templateName:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        performerId:
          type: string
          format: uuid
        performerName:
          type: string
        dueAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        completedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
          description: When the submission arrived.
        submissionId:
          type: string
          format: uuid
        stepCount:
          type: integer
        answeredCount:
          type: integer
        nonConformityCount:
          type: integer
        scoreTenths:
          type: integer
        verdict:
          $ref: "#/components/schemas/Verdict"
        digest:
          type: string
          description: SHA-256 of a completed run's answers and photos.
        flags:
          type: array
          items:
            $ref: "#/components/schemas/RunFlag"
    Run:
      type: object
      required:
        - summary
        - answers
        - photos
        - corrections
      properties:
        summary:
          $ref: "#/components/schemas/RunSummary"
        answers:
          type: array
          items:
            $ref: "#/components/schemas/Answer"
        photos:
          description: Excludes deleted photos and those that arrived after completion.
          type: array
          items:
            $ref: "#/components/schemas/Photo"
        corrections:
          description: Oldest first.
          type: array
          items:
            $ref: "#/components/schemas/Correction"
    Recurrence:
      type: string
      enum:
        - once
        - daily
        - weekly
        - monthly
    ScheduleStatus:
      description: A schedule is `ended` once a manager ends it or its last date has passed.
      type: string
      enum:
        - active
        - paused
        - ended
    ScheduleStatusInput:
      type: object
      required:
        - status
      properties:
        status:
          $ref: "#/components/schemas/ScheduleStatus"
    ScheduleInput:
      description: Fields that the recurrence does not use are ignored.
      type: object
      required:
        - templateId
        - siteIds
        - assigneeIds
        - shared
        - recurrence
        - dueTimes
        - startDate
      properties:
        id:
          description: Read on create only. Repeating a create with one ID saves one
            schedule.
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        siteIds:
          type: array
          minItems: 1
          maxItems: 1500
          items:
            type: string
            format: uuid
        assigneeIds:
          description: May be empty if `shared`, which means every worker, auditor and
            manager of the site.
          type: array
          maxItems: 5000
          items:
            type: string
            format: uuid
        shared:
          description: One assignment per site and occurrence, for any one of the assignees.
          type: boolean
        recurrence:
          $ref: "#/components/schemas/Recurrence"
        weekdays:
          description: Required for `weekly`. 1 is Monday.
          type: array
          maxItems: 7
          items:
            type: integer
            minimum: 1
            maximum: 7
        monthDay:
          description: Required for `monthly`. A shorter month uses its last day.
          type: integer
          minimum: 1
          maximum: 31
        dueTimes:
          description: HH:mm in each site's zone.
          type: array
          minItems: 1
          maxItems: 24
          items:
            type: string
            pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        startDate:
          type: string
          format: date
          description: The only date of `once`.
        endDate:
          type: string
          format: date
          description: Inclusive.
        windowBeforeMinutes:
          description: How long before the due time a run can start. Absent means from the
            start of the due date, and at least 4 hours.
          type: integer
          minimum: 0
          maximum: 10080
        windowAfterMinutes:
          description: How long after the due time the assignment closes. Absent means
            never. If both sides are 0, the field error is `window_empty`.
          type: integer
          minimum: 0
          maximum: 10080
    ScheduleSummary:
      type: object
      required:
        - id
        - templateId
        - templateName
        - category
        - templateArchived
        - status
        - canEdit
        - shared
        - recurrence
        - weekdays
        - dueTimes
        - startDate
        - siteCount
        - firstSite
        - assigneeCount
      properties:
        id:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        templateName:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        templateArchived:
          type: boolean
          description: Nothing is generated while it is set.
        status:
          $ref: "#/components/schemas/ScheduleStatus"
        canEdit:
          description: False if a manager ended it, or the member lacks one of its sites.
          type: boolean
        shared:
          type: boolean
        recurrence:
          $ref: "#/components/schemas/Recurrence"
        weekdays:
          type: array
          items:
            type: integer
        monthDay:
          type: integer
        dueTimes:
          type: array
          items:
            type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        windowBeforeMinutes:
          type: integer
        windowAfterMinutes:
          type: integer
        siteCount:
          type: integer
        firstSite:
          $ref: "#/components/schemas/ScheduleSite"
        assigneeCount:
          type: integer
        firstAssigneeName:
          type: string
        nextDueAt:
          type: string
          format: date-time
          description: At `firstSite`.
    ScheduleSite:
      type: object
      required:
        - id
        - name
        - timeZone
        - active
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timeZone:
          type: string
        active:
          type: boolean
    ScheduleAssignee:
      type: object
      required:
        - id
        - name
        - active
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
    Schedule:
      description: Lists, by name, only the sites that the member can access and their
        assignees.
      type: object
      required:
        - summary
        - revision
        - sites
        - assignees
      properties:
        summary:
          $ref: "#/components/schemas/ScheduleSummary"
        revision:
          type: integer
          description: Increases with each edit.
        sites:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleSite"
        assignees:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleAssignee"
    SchedulePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleSummary"
        nextCursor:
          type: string
    SchedulePreview:
      type: object
      required:
        - nextDueTimes
        - timeZone
        - sitesWithoutAssignee
        - alreadyOverdue
        - assignmentCount
      properties:
        nextDueTimes:
          description: Up to five, at the first site by name.
          type: array
          items:
            type: string
            format: date-time
        timeZone:
          type: string
          description: The zone of that site.
        sitesWithoutAssignee:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleSite"
        alreadyOverdue:
          description: The schedule is `once`, and a due time has passed at one of its
            sites.
          type: boolean
        assignmentCount:
          description: Assignments from now to 14 days ahead; for `once`, all of them.
          type: integer
    EmailAddress:
      description: Compared trimmed and without case.
      type: string
      maxLength: 254
      pattern: ^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$
    SignInCodeInput:
      type: object
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
    VerifyCodeInput:
      type: object
      required:
        - email
        - code
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          type: string
          pattern: ^[0-9]{6}$
    SwitchMembershipInput:
      type: object
      required:
        - memberId
      properties:
        memberId:
          type: string
          format: uuid
    RefreshInput:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 200
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - email
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        email:
          type: string
        profile:
          $ref: "#/components/schemas/Profile"
    Profile:
      description: One membership of a user. A session has none until an organisation
        is chosen.
      type: object
      required:
        - memberId
        - name
        - role
        - organisationId
        - organisationName
      properties:
        memberId:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        organisationId:
          type: string
          format: uuid
        organisationName:
          type: string
    SiteInput:
      type: object
      required:
        - name
        - code
        - timeZone
      properties:
        name:
          $ref: "#/components/schemas/Name"
        code:
          type: string
          maxLength: 40
          pattern: \S
        timeZone:
          type: string
          minLength: 1
          maxLength: 100
          example: Europe/London
    Site:
      type: object
      required:
        - id
        - name
        - code
        - timeZone
        - active
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        code:
          type: string
        timeZone:
          type: string
        active:
          type: boolean
    StarterKey:
      type: string
      enum:
        - store_opening
        - store_closing
        - fridge_freezer_log
        - food_hygiene_audit
        - fire_safety_walk
        - forklift_pre_use
        - five_s_audit
        - hazard_inspection
    StarterTemplate:
      type: object
      required:
        - key
        - description
        - stepCount
        - content
      properties:
        key:
          $ref: "#/components/schemas/StarterKey"
        description:
          type: string
          description: What it covers and how often to run it.
        stepCount:
          type: integer
        content:
          $ref: "#/components/schemas/TemplateContent"
    PushItem:
      description: Exactly one property is set.
      type: object
      minProperties: 1
      maxProperties: 1
      additionalProperties: false
      properties:
        run:
          $ref: "#/components/schemas/RunInput"
        issue:
          $ref: "#/components/schemas/IssueInput"
        comment:
          $ref: "#/components/schemas/CommentInput"
        statusChange:
          $ref: "#/components/schemas/StatusChangeInput"
        trainingRead:
          $ref: "#/components/schemas/TrainingRead"
    PushBatch:
      type: object
      required:
        - deviceTime
        - clockOffsetMs
        - items
      properties:
        deviceTime:
          type: string
          format: date-time
          description: The uncorrected device clock.
        clockOffsetMs:
          description: The server offset that the device added to its clock to stamp the
            items.
          type: number
          format: double
        items:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/PushItem"
          x-go-type: "[]json.RawMessage"
    PushItemResult:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - applied
            - rejected
            - retry
        code:
          type: string
        detail:
          type: string
    PushResult:
      type: object
      required:
        - serverTime
        - results
      properties:
        serverTime:
          type: string
          format: date-time
        results:
          description: One result per item, in the order of the items.
          type: array
          items:
            $ref: "#/components/schemas/PushItemResult"
    PullResult:
      description: Holds, whole, each collection that differs from the one in the
        `since` cursor.
      type: object
      required:
        - cursor
        - serverTime
      properties:
        cursor:
          type: string
        serverTime:
          type: string
          format: date-time
        profile:
          $ref: "#/components/schemas/Profile"
        sites:
          type: array
          items:
            $ref: "#/components/schemas/Site"
          x-go-type-skip-optional-pointer: false
        templates:
          type: array
          items:
            $ref: "#/components/schemas/PublishedTemplate"
          x-go-type-skip-optional-pointer: false
        assignments:
          type: array
          items:
            $ref: "#/components/schemas/Assignment"
          x-go-type-skip-optional-pointer: false
        runs:
          type: array
          items:
            $ref: "#/components/schemas/RunSummary"
          x-go-type-skip-optional-pointer: false
        issues:
          type: array
          items:
            $ref: "#/components/schemas/Issue"
          x-go-type-skip-optional-pointer: false
        previousFailures:
          type: array
          items:
            $ref: "#/components/schemas/PreviousFailure"
          x-go-type-skip-optional-pointer: false
        trainingReads:
          type: array
          items:
            $ref: "#/components/schemas/TrainingRead"
          x-go-type-skip-optional-pointer: false
        notifications:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
          x-go-type-skip-optional-pointer: false
    Category:
      type: string
      enum:
        - sop
        - audit
        - safety
    StepType:
      type: string
      enum:
        - passfail
        - yesno
        - number
        - text
        - photo
        - signature
        - choice
    TemplateContent:
      description: The limits here hold for a draft too. Publishing applies the
        remaining rules.
      type: object
      required:
        - name
        - category
        - sections
      properties:
        name:
          type: string
          maxLength: 200
        category:
          $ref: "#/components/schemas/Category"
        passMarkTenths:
          type: integer
          minimum: 0
          maximum: 1000
        sections:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/Section"
    Section:
      type: object
      required:
        - id
        - title
        - steps
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        condition:
          $ref: "#/components/schemas/Condition"
        steps:
          type: array
          items:
            $ref: "#/components/schemas/Step"
    Step:
      description: A step keeps its `id` across the versions of its template.
      type: object
      required:
        - id
        - prompt
        - type
        - required
        - weight
      properties:
        id:
          type: string
          format: uuid
        prompt:
          type: string
          maxLength: 1000
        type:
          $ref: "#/components/schemas/StepType"
        required:
          type: boolean
        weight:
          type: integer
          minimum: 0
          maximum: 10
        min:
          type: number
          format: double
        max:
          type: number
          format: double
        unit:
          type: string
          maxLength: 20
          x-go-type-skip-optional-pointer: true
        allowNa:
          description: A `passfail` step always allows N.A.
          type: boolean
          x-go-type-skip-optional-pointer: true
        critical:
          type: boolean
          x-go-type-skip-optional-pointer: true
        expectedAnswer:
          description: The passing answer of a `yesno` step, `yes` by default.
          type: string
          enum:
            - "yes"
            - "no"
        failureSeverity:
          $ref: "#/components/schemas/Severity"
        options:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/ChoiceOption"
        condition:
          $ref: "#/components/schemas/Condition"
        training:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/TrainingItem"
    ChoiceOption:
      type: object
      required:
        - id
        - label
        - outcome
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 200
        outcome:
          type: string
          enum:
            - pass
            - fail
            - neutral
    Condition:
      description: Holds when the earlier step `stepId` is visible and has the answer
        `value` or the outcome `outcome`. Exactly one of the two is set.
      type: object
      required:
        - stepId
      properties:
        stepId:
          type: string
          format: uuid
        value:
          type: string
          maxLength: 200
        outcome:
          type: string
          enum:
            - pass
            - fail
            - na
    TrainingItem:
      description: Publishing gives an item whose content changed a new `id`.
      type: object
      required:
        - id
        - kind
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - text
            - image
            - video
            - link
        body:
          description: The text, or the caption of an image, video or link.
          type: string
          maxLength: 10000
          x-go-type-skip-optional-pointer: true
        mediaUrl:
          description: A `remoteUrl` from `POST /media`, or for a link an http or https
            address.
          type: string
          maxLength: 2000
          x-go-type-skip-optional-pointer: true
    TemplateVersion:
      description: A published, immutable version.
      type: object
      required:
        - id
        - templateId
        - version
        - publishedAt
        - content
      properties:
        id:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        version:
          type: integer
        publishedAt:
          type: string
          format: date-time
        content:
          $ref: "#/components/schemas/TemplateContent"
    PublishedTemplate:
      description: The newest published version of a template that is not archived.
      type: object
      required:
        - id
        - versionId
        - version
        - name
        - category
        - stepCount
      properties:
        id:
          type: string
          format: uuid
        versionId:
          type: string
          format: uuid
        version:
          type: integer
        name:
          type: string
        category:
          $ref: "#/components/schemas/Category"
        stepCount:
          type: integer
    TrainingRead:
      type: object
      required:
        - templateId
        - trainingItemId
        - readAt
      properties:
        templateId:
          type: string
          format: uuid
        trainingItemId:
          type: string
          format: uuid
        readAt:
          type: string
          format: date-time
    TemplateChange:
      type: object
      required:
        - target
        - kind
        - label
        - fields
      properties:
        target:
          type: string
          enum:
            - template
            - section
            - step
        kind:
          type: string
          enum:
            - added
            - removed
            - changed
        label:
          type: string
          description: The start of the name, title or prompt.
        fields:
          description: What differs when `kind` is `changed`.
          type: array
          items:
            $ref: "#/components/schemas/TemplateField"
    TemplateField:
      type: string
      enum:
        - name
        - category
        - passMark
        - title
        - position
        - condition
        - prompt
        - type
        - required
        - weight
        - range
        - unit
        - allowNa
        - critical
        - expectedAnswer
        - failureSeverity
        - options
        - training
    TemplateDraft:
      type: object
      required:
        - version
        - content
        - changes
      properties:
        version:
          type: integer
          description: The number that publishing will give it.
        content:
          $ref: "#/components/schemas/TemplateContent"
        changes:
          description: Since the published version. Empty if there is none.
          type: array
          items:
            $ref: "#/components/schemas/TemplateChange"
    TemplateVersionSummary:
      type: object
      required:
        - id
        - version
        - stepCount
        - publishedAt
        - publishedByName
        - changes
        - upcomingAssignmentCount
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        stepCount:
          type: integer
        publishedAt:
          type: string
          format: date-time
        publishedByName:
          type: string
        changes:
          description: Since the version before. Empty for version 1.
          type: array
          items:
            $ref: "#/components/schemas/TemplateChange"
        upcomingAssignmentCount:
          description: Unstarted future assignments on this version, at all sites.
          type: integer
    TemplateStatus:
      description: A `draft` template was never published.
      type: string
      enum:
        - draft
        - published
        - archived
    TemplateInput:
      type: object
      required:
        - id
        - content
      properties:
        id:
          type: string
          format: uuid
        content:
          $ref: "#/components/schemas/TemplateContent"
    TemplateDraftInput:
      type: object
      required:
        - revision
        - content
      properties:
        revision:
          type: integer
          description: The revision that the edit is based on.
        content:
          $ref: "#/components/schemas/TemplateContent"
    TemplatePublishInput:
      type: object
      required:
        - revision
      properties:
        revision:
          type: integer
          description: The revision that the member has seen.
    TemplateSummary:
      description: The name, category and step count are those of the draft if there is one.
      type: object
      required:
        - id
        - name
        - category
        - status
        - stepCount
        - hasDraft
        - revision
        - updatedAt
        - updatedByName
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: May be empty in a draft.
        category:
          $ref: "#/components/schemas/Category"
        status:
          $ref: "#/components/schemas/TemplateStatus"
        stepCount:
          type: integer
        hasDraft:
          type: boolean
        publishedVersion:
          type: integer
        revision:
          type: integer
          description: Increases when a draft is saved or discarded.
        updatedAt:
          type: string
          format: date-time
        updatedByName:
          type: string
    TemplateCounts:
      description: The number of templates under each `status` filter, whatever the search.
      type: object
      required:
        - draft
        - published
        - archived
      properties:
        draft:
          type: integer
        published:
          type: integer
        archived:
          type: integer
    TemplatePage:
      type: object
      required:
        - items
        - counts
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TemplateSummary"
        counts:
          $ref: "#/components/schemas/TemplateCounts"
        nextCursor:
          type: string
    TemplateDetail:
      description: Has `draft`, `published` or both. An editor opens the draft if
        there is one.
      type: object
      required:
        - summary
        - versions
        - outdatedAssignmentCount
      properties:
        summary:
          $ref: "#/components/schemas/TemplateSummary"
        draft:
          $ref: "#/components/schemas/TemplateDraft"
        published:
          $ref: "#/components/schemas/TemplateVersion"
        versions:
          description: The published versions, newest first.
          type: array
          items:
            $ref: "#/components/schemas/TemplateVersionSummary"
        outdatedAssignmentCount:
          description: Unstarted future assignments on older versions, which can be
            reissued.
          type: integer
    TrainingCoverage:
      type: object
      required:
        - templateName
        - version
        - memberCount
        - items
      properties:
        templateName:
          type: string
        version:
          type: integer
        memberCount:
          type: integer
        items:
          description: In template order.
          type: array
          items:
            $ref: "#/components/schemas/TrainingItemCoverage"
    TrainingItemCoverage:
      type: object
      required:
        - trainingItemId
        - stepId
        - stepPrompt
        - kind
        - excerpt
        - readCount
      properties:
        trainingItemId:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        stepPrompt:
          type: string
          description: The start of the prompt.
        kind:
          type: string
          enum:
            - text
            - image
            - video
            - link
        excerpt:
          type: string
          description: The start of the text or caption.
        readCount:
          type: integer
    TrainingMember:
      type: object
      required:
        - id
        - name
        - role
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        readAt:
          type: string
          format: date-time
          description: Absent if unread.
    TrainingMemberPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TrainingMember"
        nextCursor:
          type: string
    RunVerification:
      type: object
      required:
        - verified
        - digest
        - pendingPhotoCount
        - checkedAt
      properties:
        verified:
          type: boolean
        digest:
          type: string
          description: SHA-256 of the run's answers and photo hashes.
        pendingPhotoCount:
          description: Photos of the report that are not uploaded, so only their hash was
            checked.
          type: integer
        checkedAt:
          type: string
          format: date-time
        mismatch:
          $ref: "#/components/schemas/RecordMismatch"
    RecordMismatch:
      description: The first record that differs from the audit log. Set when
        `verified` is false.
      type: object
      required:
        - record
        - detail
      properties:
        record:
          type: string
          example: photo 0194a3c2-7d10-7b6e-9f41-5c8e2a7d3b90
        detail:
          type: string
          description: In technical English.
