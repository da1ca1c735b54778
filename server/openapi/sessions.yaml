paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code. Anyone may call it.
      description: >-
        The code lasts 10 minutes and replaces the address's previous one. Known and unknown
        addresses get the same reply. An address gets 5 codes in 15 minutes and 20 in a day.
        Problems: `email_invalid` (400, at `email`), `rate_limited` (429, with Retry-After),
        `mail_unavailable` (503).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInCodeInput" }
      responses:
        "204": { description: The mail server accepted the email. }
        default: { $ref: "#/components/responses/Problem" }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session. Anyone may call it.
      description: >-
        A code works once and allows five attempts. Problems, each 400 at `code`: `code_invalid`
        (try again), `code_expired` (expired, used or never requested) and `code_attempts_exceeded`
        (both need a new code). Also `rate_limited` (429).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/VerifyCodeInput" }
      responses:
        "200":
          description: A session on the user's most recently used active membership, if there is one.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
  /auth/switch:
    post:
      operationId: switchMembership
      summary: Start a session on another of the caller's memberships. Any signed-in user.
      description: >-
        The calling session stays valid, so a lost response signs nobody out. Problems, each 403:
        `membership_forbidden`, `membership_deactivated`, and `sign_in_required` when an admin
        signed that member out after the caller entered their sign-in code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SwitchMembershipInput" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issue a new access token and extend the refresh token by 90 days.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshInput" }
      responses:
        "200":
          description: The session, with the same refresh token.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session and clear the member's push token.
      responses:
        "204": { description: The session is revoked. }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    EmailAddress:
      description: Compared trimmed and without case.
      type: string
      maxLength: 254
      pattern: ^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$
    SignInCodeInput:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
    VerifyCodeInput:
      type: object
      required: [email, code]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        code: { type: string, pattern: "^[0-9]{6}$" }
    SwitchMembershipInput:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
    RefreshInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    Session:
      type: object
      required: [accessToken, refreshToken, email]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        email: { type: string }
        profile: { $ref: "#/components/schemas/Profile" }
    Profile:
      description: One membership of a user. A session has none until an organisation is chosen.
      type: object
      required: [memberId, name, role, organisationId, organisationName]
      properties:
        memberId: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        organisationId: { type: string, format: uuid }
        organisationName: { type: string }
