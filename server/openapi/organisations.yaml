paths:
  /account:
    get:
      operationId: getAccount
      summary: List the caller's memberships and pending invites. Any signed-in user.
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Account" }
        default: { $ref: "#/components/responses/Problem" }
  /account/profile:
    put:
      operationId: updateProfile
      summary: Change the caller's name in the current organisation. Any member.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProfileInput" }
      responses:
        "200":
          description: The changed profile.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Profile" }
        default: { $ref: "#/components/responses/Problem" }
  /organisations:
    post:
      operationId: createOrganisation
      summary: Create an organisation with the caller as its admin. Any signed-in user.
      description: >-
        Repeating a `requestId` creates nothing and returns a session on the organisation that it
        first created. Problems: `organisation_limit_exceeded` (429, after 10 by one user in a year).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NewOrganisationInput" }
      responses:
        "201":
          description: A session on the new admin membership.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        default: { $ref: "#/components/responses/Problem" }
  /organisation:
    get:
      operationId: getOrganisation
      summary: Get the settings of the caller's organisation. Any member.
      responses:
        "200":
          description: The organisation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Organisation" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: updateOrganisation
      summary: Change the settings of the caller's organisation. Admins only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OrganisationInput" }
      responses:
        "200":
          description: The changed organisation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Organisation" }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    Account:
      type: object
      required: [email, memberships, invites]
      properties:
        email: { type: string }
        memberships:
          description: Active memberships, most recently used first.
          type: array
          items: { $ref: "#/components/schemas/Profile" }
        invites:
          description: Invites that the user can accept, newest first.
          type: array
          items: { $ref: "#/components/schemas/ReceivedInvite" }
    ReceivedInvite:
      type: object
      required: [id, organisationName, invitedByName, role, expiresAt]
      properties:
        id: { type: string, format: uuid }
        organisationName: { type: string }
        invitedByName: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        expiresAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      required: [name]
      properties:
        name: { $ref: "#/components/schemas/Name" }
    NewOrganisationInput:
      type: object
      required: [requestId, name, memberName]
      properties:
        requestId: { type: string, format: uuid, description: Made by the client once per form. }
        name: { $ref: "#/components/schemas/Name" }
        memberName: { $ref: "#/components/schemas/Name" }
    OrganisationInput:
      type: object
      required: [name]
      properties:
        name: { $ref: "#/components/schemas/Name" }
    Organisation:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }
