paths:
  /members:
    get:
      operationId: listMembers
      summary: List the organisation's members by name. Admins only.
      parameters:
        - name: search
          in: query
          description: Words that must all occur in the name or email, ignoring case and accents.
          schema: { type: string, maxLength: 200 }
        - { name: role, in: query, schema: { $ref: "#/components/schemas/Role" } }
        - { name: active, in: query, schema: { type: boolean } }
        - name: sites
          in: query
          description: Only members whose `siteIds` hold one of these sites.
          explode: false
          schema: { type: array, items: { type: string, format: uuid } }
        - $ref: "#/components/parameters/PageCursor"
        - $ref: "#/components/parameters/PageLimit"
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MemberPage" }
        default: { $ref: "#/components/responses/Problem" }
  /member-options:
    get:
      operationId: listMemberOptions
      summary: List the possible assignees and issue owners by name. Managers and admins.
      description: >-
        Holds the active workers, auditors and managers who share a site with the caller, and the
        active admins, who can access every site whatever their `siteIds`.
      parameters:
        - name: sites
          in: query
          description: Only members who can access one of these sites.
          explode: false
          schema: { type: array, items: { type: string, format: uuid } }
      responses:
        "200":
          description: The members.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/MemberOption" }
        default: { $ref: "#/components/responses/Problem" }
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
              schema: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Problem" }
    put:
      operationId: updateMember
      summary: Change a member's name, role and sites. Admins only.
      description: >-
        Upcoming assignments follow the change. Problems: `last_admin` (409).
      parameters:
        - $ref: "#/components/parameters/PathId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MemberInput" }
      responses:
        "200":
          description: The changed member.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Problem" }
  /members/{id}/deactivate:
    post:
      operationId: deactivateMember
      summary: Refuse a member's requests from now on. Admins only.
      description: >-
        Cancels their unstarted future assignments, so reassign those first. Problems: `last_admin`
        (409).
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "200":
          description: The deactivated member.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Problem" }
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
              schema: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Problem" }
  /members/{id}/sign-out:
    post:
      operationId: signOutMember
      summary: Revoke all of a member's sessions and clear their push token. Admins only.
      parameters:
        - $ref: "#/components/parameters/PathId"
      responses:
        "204": { description: The member needs a new sign-in code on every phone. }
        default: { $ref: "#/components/responses/Problem" }
components:
  schemas:
    MemberSiteIds:
      description: Executives and admins can access every site, whatever this holds.
      type: array
      maxItems: 10000
      items: { type: string, format: uuid }
    MemberSiteNames:
      description: The first three names, alphabetically, of the sites in `siteIds`.
      type: array
      items: { type: string }
    MemberInput:
      type: object
      required: [name, role, siteIds]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        role: { $ref: "#/components/schemas/Role" }
        siteIds: { $ref: "#/components/schemas/MemberSiteIds" }
    Member:
      type: object
      required: [id, name, email, role, siteIds, siteNames, active, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        siteIds: { $ref: "#/components/schemas/MemberSiteIds" }
        siteNames: { $ref: "#/components/schemas/MemberSiteNames" }
        active: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt:
          description: When an access token was last issued to the member.
          type: string
          format: date-time
    MemberCounts:
      description: Totals for the whole organisation, whatever the filters.
      type: object
      required: [activeCount, deactivatedCount, pendingInviteCount]
      properties:
        activeCount: { type: integer }
        deactivatedCount: { type: integer }
        pendingInviteCount: { type: integer, description: The length of `listInvites`. }
    MemberPage:
      type: object
      required: [items, counts]
      properties:
        items:
          type: array
          items: { $ref: "#/components/schemas/Member" }
        counts: { $ref: "#/components/schemas/MemberCounts" }
        nextCursor: { type: string }
    MemberOption:
      type: object
      required: [id, name, role, siteIds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        siteIds:
          description: The member's sites among those requested, or else among the caller's.
          type: array
          items: { type: string, format: uuid }
