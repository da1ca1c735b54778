paths:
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
