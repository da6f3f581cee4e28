openapi: 3.0.3
info:
  title: Voisol API
  version: 1.0.0
  description: |
    Energy is in integer watt-hours and power in integer watts. Dates are calendar dates in
    Europe/Paris. `x-access` names who may call an operation: `public`, `user` (any session),
    `tenant`, `operator`, `home` (an operator, or the tenant of the home in the path) or `ingest`.
    A body that omits a required field, or sets it to null, is 400 `invalid_request` with that field
    marked `required`. An ingested record is the exception: it is rejected alone.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 when the database does
      x-access: public
      security: []
      responses:
        '200':
          description: The database answers
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-in:
    post:
      operationId: signIn
      summary: Starts a 30-day session
      description: A wrong password or unknown address is 401 `invalid_credentials`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the caller's session
      x-access: user
      responses:
        '204': { description: The session has ended }
        default: { $ref: '#/components/responses/Error' }
  /auth/accept-invite:
    post:
      operationId: acceptInvitation
      summary: Sets the password of an invited tenant and links the home
      description: An unusable token is 400 `link_invalid`, `link_expired`, `link_revoked` or `link_used`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordInput' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset link
      description: The answer is the same for known and unknown addresses, and when SMTP is down.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetRequest' }
      responses:
        '204': { description: A link is mailed if the account exists }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password and ends every session
      description: An unusable token is 400 `link_invalid`, `link_expired`, `link_revoked` or `link_used`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordInput' }
      responses:
        '204': { description: The password is set }
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    post:
      operationId: inspectLink
      summary: Describes a mailed link without consuming it
      description: An unusable token is 400 `link_invalid`, `link_expired`, `link_revoked` or `link_used`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkInput' }
      responses:
        '200':
          description: The link is usable
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkDetails' }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      summary: The caller, with their home
      x-access: user
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Saves the caller's language
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the tenant's account and appliances; the home's readings stay
      x-access: tenant
      responses:
        '204': { description: The account is deleted }
        default: { $ref: '#/components/responses/Error' }

  /homes:
    get:
      operationId: listHomes
      summary: Lists homes
      x-access: operator
      parameters:
        - name: status
          in: query
          description: Defaults to `active`
          schema: { $ref: '#/components/schemas/HomeStatusFilter' }
      responses:
        '200':
          description: The homes
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Home' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createHome
      summary: Creates a home
      description: A meter id in use is 409 `conflict` with `fields.meterId` set to `duplicate`.
      x-access: operator
      requestBody: { $ref: '#/components/requestBodies/HomeInput' }
      responses:
        '201': { $ref: '#/components/responses/Home' }
        default: { $ref: '#/components/responses/Error' }
  /homes/import:
    post:
      operationId: importHomes
      summary: Previews or applies rows pasted from a spreadsheet
      description: |
        Creates missing groups and updates homes by meter id. Nothing is written when `dryRun` is
        true or when a row has an error. Text without a usable header is 400 `invalid_file`.
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeImportInput' }
      responses:
        '200':
          description: The outcome of each row
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeImport' }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHome
      summary: One home, with its tenant access
      x-access: operator
      responses:
        '200': { $ref: '#/components/responses/Home' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateHome
      summary: Replaces a home's details
      x-access: operator
      requestBody: { $ref: '#/components/requestBodies/HomeInput' }
      responses:
        '200': { $ref: '#/components/responses/Home' }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/archive:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: archiveHome
      summary: Archives a home and revokes its tenant and invitation
      x-access: operator
      responses:
        '200': { $ref: '#/components/responses/Home' }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreHome
      summary: Makes an archived home active
      x-access: operator
      responses:
        '200': { $ref: '#/components/responses/Home' }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createInvitation
      summary: Mails an invitation and revokes the previous one
      description: |
        409 `tenant_active`, `home_archived`, `email_is_operator` or `email_has_home`;
        503 `mail_unavailable` when SMTP refuses, in which case nothing changes.
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '201':
          description: The mail is sent
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/tenant:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeTenant
      summary: Revokes the tenant or the pending invitation
      x-access: operator
      responses:
        '204': { description: The home has no tenant and no pending invitation }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/live:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getLiveSnapshot
      summary: The newest snapshot, or a WebSocket of snapshots
      description: |
        On a WebSocket upgrade the client's first message is `{"token": "<session token>"}`. The
        server then sends the same JSON as this response, at once and after each new snapshot.
        It closes with code 4401 when the session ends and 4403 when the home is not the caller's.
      x-access: home
      responses:
        '200':
          description: The newest snapshot; `null` when the caller may see none
          content:
            application/json:
              schema:
                nullable: true
                allOf: [{ $ref: '#/components/schemas/LiveSnapshot' }]
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/insights:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHomeInsights
      summary: The home's usual surplus and the scheme's current surplus
      x-access: home
      responses:
        '200':
          description: The insights
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Insights' }
        default: { $ref: '#/components/responses/Error' }
  /homes/{id}/history:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getHomeHistory
      summary: A home's energy over a period, clipped to the tenancy for a tenant
      x-access: home
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Level'
      responses:
        '200': { $ref: '#/components/responses/History' }
        default: { $ref: '#/components/responses/Error' }

  /groups:
    get:
      operationId: listGroups
      summary: Lists groups
      x-access: operator
      responses:
        '200':
          description: The groups
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Group' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGroup
      summary: Creates a group
      description: A name in use is 409 `conflict` with `fields.name` set to `duplicate`.
      x-access: operator
      requestBody: { $ref: '#/components/requestBodies/GroupInput' }
      responses:
        '201': { $ref: '#/components/responses/Group' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updateGroup
      summary: Renames a group
      x-access: operator
      requestBody: { $ref: '#/components/requestBodies/GroupInput' }
      responses:
        '200': { $ref: '#/components/responses/Group' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGroup
      summary: Deletes a group and leaves its homes ungrouped
      x-access: operator
      responses:
        '204': { description: The group is deleted }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/homes:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: assignGroupHomes
      summary: Sets the group's active homes; archived members stay
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupHomesInput' }
      responses:
        '200': { $ref: '#/components/responses/Group' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/history:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getGroupHistory
      summary: The summed energy of a group's current homes
      x-access: operator
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Level'
        - $ref: '#/components/parameters/Storage'
      responses:
        '200': { $ref: '#/components/responses/History' }
        default: { $ref: '#/components/responses/Error' }

  /scheme/history:
    get:
      operationId: getSchemeHistory
      summary: The summed energy of all homes
      x-access: operator
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Level'
        - $ref: '#/components/parameters/Storage'
      responses:
        '200': { $ref: '#/components/responses/History' }
        default: { $ref: '#/components/responses/Error' }
  /scheme/homes:
    get:
      operationId: listSchemeHomes
      summary: A row for each active home, and for each archived home with readings in the period
      x-access: operator
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The rows
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SchemeHome' } }
        default: { $ref: '#/components/responses/Error' }
  /scheme/groups:
    get:
      operationId: listSchemeGroups
      summary: A row for each group
      x-access: operator
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The rows
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SchemeGroup' } }
        default: { $ref: '#/components/responses/Error' }
  /scheme/status:
    get:
      operationId: getSchemeStatus
      summary: The latest allocation and the last 24 hours of rejected records
      x-access: operator
      responses:
        '200':
          description: The status
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchemeStatus' }
        default: { $ref: '#/components/responses/Error' }

  /exports:
    post:
      operationId: createExport
      summary: Creates a short-lived link to one CSV file
      x-access: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExportInput' }
      responses:
        '201':
          description: The link
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExportLink' }
        default: { $ref: '#/components/responses/Error' }
  /exports/download:
    get:
      operationId: downloadExport
      summary: Serves the CSV file that a link names
      x-access: public
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The file
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /appliances:
    get:
      operationId: listAppliances
      summary: The caller's appliances, oldest first
      x-access: tenant
      responses:
        '200':
          description: The appliances
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Appliance' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAppliance
      summary: Creates an appliance; a replay with the same id makes one row
      description: The 51st appliance is 409 `appliance_limit`.
      x-access: tenant
      requestBody: { $ref: '#/components/requestBodies/ApplianceInput' }
      responses:
        '201': { $ref: '#/components/responses/Appliance' }
        default: { $ref: '#/components/responses/Error' }
  /appliances/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updateAppliance
      summary: Replaces an appliance
      x-access: tenant
      requestBody: { $ref: '#/components/requestBodies/ApplianceInput' }
      responses:
        '200': { $ref: '#/components/responses/Appliance' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAppliance
      summary: Deletes an appliance
      x-access: tenant
      responses:
        '204': { description: The caller has no appliance with this id }
        default: { $ref: '#/components/responses/Error' }

  /ingest/readings:
    post:
      operationId: ingestReadings
      summary: Stores quarter-hour readings; a record sent again replaces the earlier one
      description: JSON takes at most 20,000 records and 16 MB, and a CSV file 100 MB; more is 413.
      x-access: ingest
      security: [{ ingestToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                records: { type: array, items: { $ref: '#/components/schemas/ReadingRecord' } }
          multipart/form-data:
            schema: { $ref: '#/components/schemas/CsvUpload' }
      responses:
        '200': { $ref: '#/components/responses/IngestResult' }
        default: { $ref: '#/components/responses/Error' }
  /ingest/allocations:
    post:
      operationId: ingestAllocations
      summary: Stores quarter-hour allocations; a record sent again replaces the earlier one
      description: JSON takes at most 20,000 records and 16 MB, and a CSV file 100 MB; more is 413.
      x-access: ingest
      security: [{ ingestToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                records: { type: array, items: { $ref: '#/components/schemas/AllocationRecord' } }
          multipart/form-data:
            schema: { $ref: '#/components/schemas/CsvUpload' }
      responses:
        '200': { $ref: '#/components/responses/IngestResult' }
        default: { $ref: '#/components/responses/Error' }
  /ingest/snapshots:
    post:
      operationId: ingestSnapshots
      summary: Stores the newest live power of each home
      description: At most 20,000 records and 16 MB; more is 413.
      x-access: ingest
      security: [{ ingestToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                records: { type: array, items: { $ref: '#/components/schemas/SnapshotRecord' } }
      responses:
        '200': { $ref: '#/components/responses/IngestResult' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
    ingestToken: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }
    From:
      name: from
      in: query
      required: true
      description: First date of the period
      schema: { $ref: '#/components/schemas/LocalDate' }
    To:
      name: to
      in: query
      required: true
      description: Last date of the period, earlier than `from` plus three years (else 400 `range_too_long`)
      schema: { $ref: '#/components/schemas/LocalDate' }
    Level:
      name: level
      in: query
      required: true
      schema: { $ref: '#/components/schemas/HistoryLevel' }
    Storage:
      name: storage
      in: query
      description: Defaults to `all`
      schema: { $ref: '#/components/schemas/StorageFilter' }

  requestBodies:
    HomeInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/HomeInput' }
    GroupInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/GroupInput' }
    ApplianceInput:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApplianceInput' }

  responses:
    Error:
      x-go-name: ErrorResponse
      description: A refusal or failure
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Session:
      x-go-name: SessionResponse
      description: The new session
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    User:
      x-go-name: UserResponse
      description: The caller
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Home:
      x-go-name: HomeResponse
      description: The home
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Home' }
    Group:
      x-go-name: GroupResponse
      description: The group
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Group' }
    Appliance:
      x-go-name: ApplianceResponse
      description: The appliance
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Appliance' }
    History:
      x-go-name: HistoryResponse
      description: Totals and buckets
      content:
        application/json:
          schema: { $ref: '#/components/schemas/History' }
    IngestResult:
      x-go-name: IngestResultResponse
      description: Accepted records are committed; one bad record never blocks the others
      content:
        application/json:
          schema: { $ref: '#/components/schemas/IngestResult' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            General codes: `invalid_request` (400), `unauthorized` (401), `forbidden` (403),
            `not_found` (404), `conflict` (409), `too_large` (413), `rate_limited` (429),
            `internal` (500), `storage_full` (507). Operations name their own.
        message: { type: string }
        fields:
          type: object
          description: |
            A code for each invalid field: `required`, `invalid`, `too_short`, `too_long`,
            `too_early`, `out_of_range`, `duplicate` or `not_found`.
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    LocalDate:
      type: string
      pattern: '^\d{4}-\d{2}-\d{2}$'
      example: '2026-06-16'
    Locale: { type: string, enum: [fr, en] }
    Role: { type: string, enum: [tenant, operator] }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    PasswordInput:
      type: object
      required: [token, password]
      properties:
        token: { type: string }
        password: { type: string, minLength: 10, description: At most 72 bytes of UTF-8 }
    ResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
    LinkKind: { type: string, enum: [invitation, reset] }
    LinkInput:
      type: object
      required: [kind, token]
      properties:
        kind: { $ref: '#/components/schemas/LinkKind' }
        token: { type: string }
    LinkDetails:
      type: object
      required: [email, homeLabel]
      properties:
        email: { type: string }
        homeLabel: { type: string, nullable: true, description: Null for a reset link }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, role, homeId, locale, isLocaleChosen, createdAt, home]
      properties:
        id: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        homeId: { type: string, nullable: true }
        locale: { $ref: '#/components/schemas/Locale' }
        isLocaleChosen:
          type: boolean
          description: Whether the user chose `locale`. Until then, the app follows the device.
        createdAt: { type: string, format: date-time }
        home:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/TenantHome' }]
    UserInput:
      type: object
      required: [locale]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        isDeviceLocale:
          type: boolean
          description: Marks `locale` as the device's default, which never replaces a chosen one.
    TenantHome:
      type: object
      required: [id, label, groupName, hasStorage, batteryCapacityKWh, peakKWp, historyFrom]
      properties:
        id: { type: string }
        label: { type: string }
        groupName: { type: string, nullable: true }
        hasStorage: { type: boolean }
        batteryCapacityKWh: { type: number, format: double, nullable: true }
        peakKWp: { type: number, format: double }
        historyFrom:
          type: string
          nullable: true
          description: First date that the tenant may see; null means every reading

    HomeStatus: { type: string, enum: [active, archived] }
    HomeStatusFilter: { type: string, enum: [active, archived, all] }
    HomeInput:
      type: object
      required: [label, hasStorage, peakKWp, meterId]
      properties:
        label: { type: string, minLength: 1, maxLength: 80 }
        groupId: { type: string, nullable: true }
        hasStorage: { type: boolean }
        batteryCapacityKWh:
          type: number
          format: double
          nullable: true
          minimum: 0.1
          maximum: 100
          description: Ignored without storage
        peakKWp: { type: number, format: double, minimum: 0.1, maximum: 100 }
        meterId: { type: string, minLength: 1, maxLength: 64 }
    Home:
      type: object
      required:
        - id
        - label
        - groupId
        - groupName
        - hasStorage
        - batteryCapacityKWh
        - peakKWp
        - meterId
        - status
        - lastReadingAt
        - tenantAccess
      properties:
        id: { type: string }
        label: { type: string }
        groupId: { type: string, nullable: true }
        groupName: { type: string, nullable: true }
        hasStorage: { type: boolean }
        batteryCapacityKWh: { type: number, format: double, nullable: true }
        peakKWp: { type: number, format: double }
        meterId: { type: string }
        status: { $ref: '#/components/schemas/HomeStatus' }
        lastReadingAt: { type: string, format: date-time, nullable: true }
        tenantAccess: { $ref: '#/components/schemas/TenantAccess' }
    TenantAccessStatus: { type: string, enum: [none, invited, active] }
    TenantAccess:
      type: object
      required: [status, email, historyFrom, invitedAt, expiresAt, earliestHistoryFrom]
      properties:
        status: { $ref: '#/components/schemas/TenantAccessStatus' }
        email:
          type: string
          nullable: true
          description: With status `none`, set only when the last invitation expired
        historyFrom: { type: string, nullable: true }
        invitedAt: { type: string, format: date-time, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true }
        earliestHistoryFrom:
          type: string
          nullable: true
          description: The day after the last tenant's revocation; null when there was none
    InvitationInput:
      type: object
      required: [email]
      properties:
        email: { type: string }
        historyFrom:
          type: string
          nullable: true
          description: |
            First date that the tenant may see. When null or omitted: the date that this address
            already had for the home; else, after another tenant, the later of
            `earliestHistoryFrom` and today; else every reading.
        locale: { $ref: '#/components/schemas/Locale' }
    InvitationStatus: { type: string, enum: [pending, accepted, revoked, expired] }
    Invitation:
      type: object
      required: [id, homeId, email, status, historyFrom, expiresAt]
      properties:
        id: { type: string }
        homeId: { type: string }
        email: { type: string }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        historyFrom: { type: string, nullable: true }
        expiresAt: { type: string, format: date-time }

    HomeImportInput:
      type: object
      required: [text, dryRun]
      properties:
        text: { type: string, description: 'At most 2,000 rows' }
        dryRun: { type: boolean }
    HomeImport:
      type: object
      required: [applied, rows, newGroupNames]
      properties:
        applied: { type: boolean }
        rows: { type: array, items: { $ref: '#/components/schemas/HomeImportRow' } }
        newGroupNames: { type: array, items: { type: string } }
    HomeImportAction: { type: string, enum: [create, update, unchanged, error] }
    HomeImportRow:
      type: object
      required: [line, action, label, groupName, meterId, peakKWp, batteryCapacityKWh, errors]
      properties:
        line: { type: integer }
        action: { $ref: '#/components/schemas/HomeImportAction' }
        label: { type: string }
        groupName: { type: string, nullable: true }
        meterId: { type: string }
        peakKWp: { type: number, format: double, nullable: true }
        batteryCapacityKWh: { type: number, format: double, nullable: true }
        errors: { type: array, items: { $ref: '#/components/schemas/HomeImportError' } }
    HomeImportError:
      type: object
      required: [field, code, value]
      properties:
        field: { type: string }
        code: { type: string, description: 'A field code, `rounded`, `missing_zeros` or `misaligned`' }
        value: { type: string }

    GroupInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    GroupHomesInput:
      type: object
      required: [homeIds]
      properties:
        homeIds: { type: array, items: { type: string } }
    Group:
      type: object
      required: [id, name, createdAt, homeCount]
      properties:
        id: { type: string }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        homeCount: { type: integer, description: Active homes }

    ApplianceInput:
      type: object
      required: [name, powerW, cycleMin]
      properties:
        id: { type: string, description: A UUID chosen by the client; read on create only }
        name: { type: string, minLength: 1, maxLength: 40 }
        powerW: { type: integer, minimum: 50, maximum: 5000 }
        cycleMin: { type: integer, minimum: 5, maximum: 300 }
    Appliance:
      type: object
      required: [id, userId, name, powerW, cycleMin, createdAt]
      properties:
        id: { type: string }
        userId: { type: string }
        name: { type: string }
        powerW: { type: integer }
        cycleMin: { type: integer }
        createdAt: { type: string, format: date-time }

    LiveSnapshot:
      type: object
      required: [homeId, at, pvW, loadW, socPct]
      properties:
        homeId: { type: string }
        at: { type: string, format: date-time }
        pvW: { type: integer }
        loadW: { type: integer }
        socPct: { type: number, format: double, nullable: true }
    Insights:
      type: object
      required: [surplusProfileW, schemeSurplusW]
      properties:
        surplusProfileW:
          type: array
          nullable: true
          description: Mean surplus of each local quarter-hour over the last 14 days
          minItems: 96
          maxItems: 96
          items: { type: integer }
        schemeSurplusW: { type: integer, nullable: true }

    HistoryLevel:
      type: string
      description: '`interval` and `hour` allow at most 7 days'
      enum: [interval, hour, day, month]
    StorageFilter: { type: string, enum: [all, with, without] }
    Energy:
      type: object
      required:
        - productionWh
        - consumptionWh
        - directSelfWh
        - batteryChargeWh
        - batteryDischargeWh
        - gridImportWh
        - exportWh
        - sharedReceivedWh
        - sharedGivenWh
        - surplusWh
        - pendingExportWh
      properties:
        productionWh: { type: integer, format: int64 }
        consumptionWh: { type: integer, format: int64 }
        directSelfWh: { type: integer, format: int64 }
        batteryChargeWh: { type: integer, format: int64 }
        batteryDischargeWh: { type: integer, format: int64 }
        gridImportWh: { type: integer, format: int64 }
        exportWh: { type: integer, format: int64 }
        sharedReceivedWh: { type: integer, format: int64 }
        sharedGivenWh: { type: integer, format: int64 }
        surplusWh: { type: integer, format: int64 }
        pendingExportWh: { type: integer, format: int64 }
    Totals:
      type: object
      required:
        - energy
        - selfConsumptionRate
        - selfSufficiencyRate
        - readingCount
        - missingIntervalCount
        - pendingIntervalCount
      properties:
        energy:
          description: Null without a reading
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Energy' }]
        selfConsumptionRate: { type: number, format: double, nullable: true }
        selfSufficiencyRate: { type: number, format: double, nullable: true }
        readingCount: { type: integer }
        missingIntervalCount: { type: integer }
        pendingIntervalCount: { type: integer, description: Readings without an allocation }
    Bucket:
      allOf:
        - $ref: '#/components/schemas/Totals'
        - type: object
          required: [start]
          properties:
            start: { type: string, description: RFC 3339 with the Paris offset }
    History:
      type: object
      required: [totals, buckets, hasStorage, comparison]
      properties:
        totals: { $ref: '#/components/schemas/Totals' }
        buckets:
          type: array
          description: Every bucket of the period, future ones included
          items: { $ref: '#/components/schemas/Bucket' }
        hasStorage: { type: boolean, description: True when any of the homes has storage }
        comparison:
          description: |
            The previous period, cut to the same elapsed length: the previous calendar month or
            year when the period is one, else the same number of days just before it.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Energy' }]

    HomeFlag: { type: string, enum: [no_data, missing_intervals, low_yield, low_self_consumption] }
    SchemeHome:
      type: object
      required:
        - id
        - label
        - meterId
        - groupId
        - groupName
        - hasStorage
        - status
        - totals
        - lastReadingAt
        - lastIntervalAt
        - tenantAccess
        - flags
        - yieldRatio
        - peerSelfConsumptionRate
      properties:
        id: { type: string }
        label: { type: string }
        meterId: { type: string }
        groupId: { type: string, nullable: true }
        groupName: { type: string, nullable: true }
        hasStorage: { type: boolean }
        status: { $ref: '#/components/schemas/HomeStatus' }
        totals: { $ref: '#/components/schemas/Totals' }
        lastReadingAt: { type: string, format: date-time, nullable: true }
        lastIntervalAt:
          type: string
          format: date-time
          nullable: true
          description: End of the newest interval
        tenantAccess: { $ref: '#/components/schemas/TenantAccessStatus' }
        flags: { type: array, items: { $ref: '#/components/schemas/HomeFlag' } }
        yieldRatio:
          type: number
          format: double
          nullable: true
          description: Wh per kWp over the last 3 complete days, divided by the median of its peers
        peerSelfConsumptionRate:
          type: number
          format: double
          nullable: true
          description: The period's median among homes with the same storage flag
    SchemeGroup:
      type: object
      required: [id, name, homeCount, storageHomeCount, totals]
      properties:
        id: { type: string }
        name: { type: string }
        homeCount: { type: integer, description: Active homes }
        storageHomeCount: { type: integer }
        totals: { $ref: '#/components/schemas/Totals' }
    SchemeStatus:
      type: object
      required: [latestAllocationAt, rejectedCount, rejections]
      properties:
        latestAllocationAt:
          type: string
          format: date-time
          nullable: true
          description: Start of the newest allocated interval
        rejectedCount: { type: integer }
        rejections:
          type: array
          description: The 100 largest counts
          items: { $ref: '#/components/schemas/RejectionSummary' }
    RejectionSummary:
      type: object
      required: [meterId, homeId, homeLabel, code, count, lastAt]
      properties:
        meterId: { type: string, description: As the sender spelled it }
        homeId: { type: string, nullable: true }
        homeLabel: { type: string, nullable: true }
        code: { $ref: '#/components/schemas/RejectionCode' }
        count: { type: integer }
        lastAt: { type: string, format: date-time }

    ExportKind: { type: string, enum: [scheme_homes, home_history] }
    ExportInput:
      type: object
      description: '`home_history` also requires `homeId` and `level`'
      required: [kind, from, to, locale]
      properties:
        kind: { $ref: '#/components/schemas/ExportKind' }
        homeId: { type: string }
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        level: { $ref: '#/components/schemas/HistoryLevel' }
        locale: { $ref: '#/components/schemas/Locale' }
    ExportLink:
      type: object
      required: [path, expiresAt]
      properties:
        path: { type: string, description: Path and query to append to the API's URL }
        expiresAt: { type: string, format: date-time }

    CsvUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ReadingRecord:
      type: object
      description: Has `meterId` or `homeId`, and exactly one of `gridImportWh` and `meterImportWh`
      required: [start, productionWh, exportWh]
      properties:
        meterId: { type: string }
        homeId: { type: string }
        start: { type: string, format: date-time }
        productionWh: { type: integer }
        directSelfWh: { type: integer, description: Derived when omitted }
        batteryChargeWh: { type: integer, description: Required for a home with storage }
        batteryDischargeWh: { type: integer, description: Required for a home with storage }
        gridImportWh: { type: integer, description: The supplier's energy only }
        meterImportWh: { type: integer, description: The supplier's energy plus the scheme share }
        exportWh: { type: integer }
        socPct: { type: number, format: double, nullable: true }
    AllocationRecord:
      type: object
      description: Has `meterId` or `homeId`
      required: [start, sharedReceivedWh, sharedGivenWh]
      properties:
        meterId: { type: string }
        homeId: { type: string }
        start: { type: string, format: date-time }
        sharedReceivedWh: { type: integer }
        sharedGivenWh: { type: integer }
        surplusWh: { type: integer, description: Reported surplus is always export minus the shared part }
    SnapshotRecord:
      type: object
      description: Has `meterId` or `homeId`
      required: [at, pvW, loadW]
      properties:
        meterId: { type: string }
        homeId: { type: string }
        at: { type: string, format: date-time }
        pvW: { type: integer }
        loadW: { type: integer }
        socPct: { type: number, format: double, nullable: true }
    RejectionCode:
      type: string
      enum:
        - unknown_meter
        - archived_home
        - invalid_start
        - invalid_value
        - implausible_value
        - battery_charged_from_grid
        - energy_imbalance
    Rejection:
      type: object
      required: [index, code, message, field, value]
      properties:
        index: { type: integer, description: Zero-based index of the record }
        code: { $ref: '#/components/schemas/RejectionCode' }
        message: { type: string }
        field: { type: string }
        value: { type: string }
        line: { type: integer, description: 'CSV only, one-based' }
        column: { type: integer, description: 'CSV only, one-based' }
    IngestResult:
      type: object
      required: [acceptedCount, rejectedCount, rejected]
      properties:
        acceptedCount: { type: integer }
        rejectedCount: { type: integer }
        rejected:
          type: array
          description: Every rejection for JSON; the first 100 for CSV
          items: { $ref: '#/components/schemas/Rejection' }
