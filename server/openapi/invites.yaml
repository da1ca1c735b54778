paths:
  /invites:
    get:
      operationId: listInvites
      summary: List pending invites, expired ones included, newest first. Admins only.
      parameters:
        - name: search
          in: query
          description: Words that must all occur in the name or email, ignoring case and accents.
          schema: { type: string, maxLength: 200 }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of invites.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InvitePage" }
        default: { $ref: "#/components/responses/Problem" }
    post:
      operationId: createInvite
      summary: Invite a person by email. Admins only.
      description: >-
        The invite lasts 14 days and replaces an expired one for the same address. Problems, each
        400 at `email`: `email_invalid`, `invite_pending` (already invited), `member_exists`,
        `member_exists_deactivated` (reactivate them instead). Also `invite_limit_exceeded` (429,
        after 25,000 invite emails by the organisation in a week).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InviteInput" }
      responses:
        "201":
          description: The invite. Its email is queued.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invite" }
        default: { $ref: "#/components/responses/Problem" }
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join an organisation. Only the user with the invited address.
      description: >-
        Accepting again returns another session. Problems: `invite_not_found` (404, also for a code
        that a resend replaced), `invite_email_mismatch` (403), `invite_expired` and
        `invite_revoked` (409), and those of `switchMembership`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AcceptInviteInput" }
      responses:
        "200":
          description: A session on the new membership.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
  /invites/{id}:
    put:
      operationId: updateInvite
      summary: Change a pending invite's name, role and sites. Admins only.
      description: >-
        No email is sent. Problems: `invite_accepted` and `invite_revoked` (409).
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MemberInput" }
      responses:
        "200":
          description: The changed invite.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invite" }
        default: { $ref: "#/components/responses/Problem" }
    delete:
      operationId: revokeInvite
      summary: Revoke an invite. Admins only.
      description: >-
        Revoking again changes nothing. Problems: `invite_accepted` (409).
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204": { description: The invite is revoked. }
        default: { $ref: "#/components/responses/Problem" }
  /invites/{id}/resend:
    post:
      operationId: resendInvite
      summary: Email a new code that lasts 14 days and replaces the previous one. Admins only.
      description: >-
        Problems: `invite_accepted` and `invite_revoked` (409), `rate_limited` (429, after 5 resends
        of one invite in an hour), `invite_limit_exceeded` (429).
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The renewed invite. Its email is queued.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invite" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    InviteInput:
      type: object
      required: [email, name, role, siteIds]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        name: { $ref: "#/components/schemas/Name" }
        role: { $ref: "#/components/schemas/Role" }
        siteIds: { $ref: "#/components/schemas/MemberSiteIds" }
    AcceptInviteInput:
      description: Exactly one property is set.
      type: object
      properties:
        code:
          description: The emailed code or link. Case, spaces and dashes are ignored.
          type: string
          maxLength: 200
          pattern: \S
        inviteId: { type: string, format: uuid, description: An invite listed by `getAccount`. }
    Invite:
      type: object
      required:
        [id, email, name, role, siteIds, siteNames, invitedByName, sentAt, expiresAt, expired]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        siteIds: { $ref: "#/components/schemas/MemberSiteIds" }
        siteNames: { $ref: "#/components/schemas/MemberSiteNames" }
        invitedByName: { type: string }
        sentAt: { type: string, format: date-time, description: When its latest email was queued. }
        expiresAt: { type: string, format: date-time }
        expired: { type: boolean }
    InvitePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Invite" }
        nextCursor: { type: string }
