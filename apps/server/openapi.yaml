openapi: 3.0.3
info:
  title: Mossbit API
  version: 1.0.0
  description: |
    The one source of the app's types, the server's interface and request validation, and the
    hook's models. Dates are calendar dates in the user's time zone. Every failure is an `ErrorBody`.
    Socket.IO payloads are listed in `ServerEvents`.
security:
  - sessionToken: []

paths:
  /auth/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code, voiding the previous one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a sign-in code for a session token, creating the account if it is new
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshSessionToken
      tags: [auth]
      summary: Issue a token with a later expiry for the same sign-in
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke this sign-in, with its push tokens and sockets
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getUser
      tags: [user]
      summary: Read the signed-in user
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [user]
      summary: Change the profile or settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [user]
      summary: Delete the account and all its records
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      operationId: exportAccount
      tags: [user]
      summary: Read all of the user's data, locked history included
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }

  /devices/pairing:
    post:
      operationId: createPairingToken
      tags: [devices]
      summary: Create a one-time pairing token, valid for 15 minutes
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pairing' }
        default: { $ref: '#/components/responses/Error' }

  /devices:
    get:
      operationId: listDevices
      tags: [devices]
      summary: List the paired computers that are not revoked
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pairDevice
      tags: [devices]
      summary: Exchange a pairing token for a device token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PairDeviceRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairDeviceResult' }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
    patch:
      operationId: renameDevice
      tags: [devices]
      summary: Rename a computer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeDevice
      tags: [devices]
      summary: Revoke a computer's token
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /device:
    get:
      operationId: getCurrentDevice
      tags: [devices]
      summary: Read the computer that owns the device token
      security:
        - deviceToken: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeCurrentDevice
      tags: [devices]
      summary: Revoke the device token in use
      security:
        - deviceToken: []
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /ingest:
    post:
      operationId: ingestEvents
      tags: [activity]
      summary: Store a batch of events in one transaction, or none of them with status 422
      security:
        - deviceToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IngestRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IngestResult' }
        default: { $ref: '#/components/responses/Error' }

  /activity:
    get:
      operationId: getActivity
      tags: [activity]
      summary: Read everything on the Activity screen except the live sessions
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Activity' }
        default: { $ref: '#/components/responses/Error' }

  /days/{date}:
    parameters:
      - $ref: '#/components/parameters/DateParameter'
    get:
      operationId: getDailyStat
      tags: [activity]
      summary: Read one day, all zero if it has no events
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailyStat' }
        default: { $ref: '#/components/responses/Error' }

  /forest/{month}:
    parameters:
      - $ref: '#/components/parameters/MonthParameter'
    get:
      operationId: getForest
      tags: [activity]
      summary: Read one month's trees
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forest' }
        default: { $ref: '#/components/responses/Error' }

  /recaps:
    get:
      operationId: getWeeklyRecaps
      tags: [activity]
      summary: Read this week's and last week's totals
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeeklyRecaps' }
        default: { $ref: '#/components/responses/Error' }

  /summary:
    get:
      operationId: getSummary
      tags: [activity]
      summary: Read the figures that widgets and the watch cache
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Summary' }
        default: { $ref: '#/components/responses/Error' }

  /sessions:
    get:
      operationId: listAgentSessions
      tags: [activity]
      summary: List the agent sessions with an event in the last 24 hours, waiting first, then newest first
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AgentSessionList' }
        default: { $ref: '#/components/responses/Error' }

  /garden:
    get:
      operationId: getGarden
      tags: [garden]
      summary: Read the garden without spending energy
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Garden' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateGarden
      tags: [garden]
      summary: Change the focus
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GardenUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Garden' }
        default: { $ref: '#/components/responses/Error' }

  /garden/tick:
    post:
      operationId: tickGarden
      tags: [garden]
      summary: Grant earned items, spend energy, and return what happened since the last call
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TickResult' }
        default: { $ref: '#/components/responses/Error' }

  /garden/plots/{plotId}/item:
    parameters:
      - $ref: '#/components/parameters/PlotIdParameter'
    put:
      operationId: placeItem
      tags: [garden]
      summary: Plant a seed, or put a decor item on a plot
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Placement' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Garden' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeDecor
      tags: [garden]
      summary: Remove the decor from a plot
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Garden' }
        default: { $ref: '#/components/responses/Error' }

  /items:
    get:
      operationId: listItems
      tags: [items]
      summary: List every item with the user's progress, in catalog order
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemList' }
        default: { $ref: '#/components/responses/Error' }

  /items/seen:
    post:
      operationId: markItemsSeen
      tags: [items]
      summary: Clear `isNew` on items whose unlock was announced
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeenItems' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /items/{itemId}:
    parameters:
      - $ref: '#/components/parameters/ItemIdParameter'
    patch:
      operationId: updateItem
      tags: [items]
      summary: Equip an item in place of the one of its type, or unequip it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Slime' }
        default: { $ref: '#/components/responses/Error' }

  /push-tokens:
    post:
      operationId: registerPushToken
      tags: [notifications]
      summary: Attach a push token to this sign-in
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterPushTokens
      tags: [notifications]
      summary: Remove this sign-in's push tokens
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /teams:
    get:
      operationId: listTeams
      tags: [teams]
      summary: List the user's teams
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTeam
      tags: [teams]
      summary: Create a team owned by the user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTeamRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Error' }

  /teams/join:
    post:
      operationId: joinTeam
      tags: [teams]
      summary: Join a team by invite code; joining again changes nothing
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinTeamRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Error' }

  /teams/{id}:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
    get:
      operationId: getTeam
      tags: [teams]
      summary: Read a team that the user belongs to
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Error' }

  /teams/{id}/report:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
    get:
      operationId: getTeamReport
      tags: [teams]
      summary: Read a team's weekly report
      parameters:
        - name: weeksAgo
          in: query
          description: 0, the default, is the current week.
          schema: { type: integer, minimum: 0, maximum: 520 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamReport' }
        default: { $ref: '#/components/responses/Error' }

  /teams/{id}/invite-code:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
    post:
      operationId: rotateInviteCode
      tags: [teams]
      summary: Replace the invite code (owner only)
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Error' }

  /teams/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
      - $ref: '#/components/parameters/UserIdParameter'
    delete:
      operationId: removeTeamMember
      tags: [teams]
      summary: Leave the team, or remove another member (owner only)
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /teams/{id}/kudos:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
    post:
      operationId: sendKudos
      tags: [teams]
      summary: Send kudos; a repeated `id` succeeds and counts once
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamMessageRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /teams/{id}/nudges:
    parameters:
      - $ref: '#/components/parameters/IdParameter'
    post:
      operationId: sendNudge
      tags: [teams]
      summary: Nudge an idle teammate; a repeated `id` succeeds and counts once
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamMessageRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /inbox:
    get:
      operationId: getInbox
      tags: [teams]
      summary: List the 50 newest kudos and nudges received
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inbox' }
        default: { $ref: '#/components/responses/Error' }

  /inbox/read:
    post:
      operationId: markInboxRead
      tags: [teams]
      summary: Mark all received kudos and nudges as read
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /feed:
    get:
      operationId: getFeed
      tags: [feed]
      summary: List up to 50 opted-in coders who were active in the last 10 minutes
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Feed' }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      operationId: listBlockedUsers
      tags: [moderation]
      summary: List the users whom this user has blocked
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserList' }
        default: { $ref: '#/components/responses/Error' }

  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserIdParameter'
    put:
      operationId: blockUser
      tags: [moderation]
      summary: Hide two users from each other's feed, and stop kudos and nudges between them
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      tags: [moderation]
      summary: Remove a block
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: reportUser
      tags: [moderation]
      summary: Mail a report about a user to support
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbuseReport' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }

  /subscription:
    get:
      operationId: getEntitlement
      tags: [billing]
      summary: Read the verified Pro entitlement
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: verifyPurchase
      tags: [billing]
      summary: Verify a purchase with its store and bind it to the account
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Purchase' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    deviceToken: { type: http, scheme: bearer }

  parameters:
    IdParameter: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    UserIdParameter:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    DateParameter: { name: date, in: path, required: true, schema: { type: string, format: date } }
    MonthParameter:
      name: month
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Month' }
    PlotIdParameter:
      name: plotId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/PlotId' }
    ItemIdParameter:
      name: itemId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ItemId' }

  responses:
    Error:
      description: The request failed. Status 429 carries `Retry-After`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    # Errors

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: English text for developers. The app translates `code`.
        invalidEvents: { type: array, items: { $ref: '#/components/schemas/InvalidEvent' } }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - forbidden
        - not_found
        - body_too_large
        - rate_limited
        - internal_error
        - invalid_email
        - invalid_sign_in_code
        - too_many_sign_in_attempts
        - mail_unavailable
        - invalid_display_name
        - name_not_allowed
        - invalid_pairing_token
        - invalid_device_name
        - device_limit_reached
        - invalid_events
        - history_locked
        - pro_required
        - item_locked
        - no_seeds
        - invalid_team_name
        - invalid_invite_code
        - team_limit_reached
        - team_full
        - cannot_send_to_self
        - user_blocked
        - kudos_limit_reached
        - already_nudged
        - teammate_not_idle
        - invalid_purchase
        - purchase_claimed
        - store_unavailable

    InvalidEvent:
      type: object
      required: [index, code]
      properties:
        index: { type: integer }
        code: { type: string, enum: [invalid_event, event_too_old, event_in_future] }

    # Sign-in and the user

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        locale: { $ref: '#/components/schemas/Locale' }

    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 64 }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }

    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }

    Locale: { type: string, enum: [en, ko, ja] }

    TimeZone: { type: string, maxLength: 64, description: An IANA time zone name. }

    User:
      type: object
      required:
        - id
        - email
        - displayName
        - slimeColor
        - slime
        - locale
        - timeZone
        - countryCode
        - feedVisible
        - alerts
        - isPro
        - hasActivity
        - createdAt
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          type: string
          description: Empty until onboarding sets it.
        slimeColor: { $ref: '#/components/schemas/SlimeColor' }
        slime: { $ref: '#/components/schemas/Slime' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        countryCode: { type: string, nullable: true }
        feedVisible: { type: boolean }
        alerts: { $ref: '#/components/schemas/AlertSettings' }
        isPro: { type: boolean }
        hasActivity:
          type: boolean
          description: Whether the first event has arrived.
        createdAt: { type: string, format: date-time }

    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 200
          description: 2 to 24 characters after trimming.
        slimeColor: { $ref: '#/components/schemas/SlimeColor' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        countryCode:
          type: string
          nullable: true
          pattern: '^[A-Za-z]{2}$'
          description: ISO 3166-1 alpha-2; null stops sharing the country.
        feedVisible: { type: boolean }
        alerts: { $ref: '#/components/schemas/AlertSettingsUpdate' }

    AlertSettings:
      type: object
      required: [permission, turnFinished, kudos, nudge]
      properties:
        permission: { type: boolean }
        turnFinished: { type: boolean }
        kudos: { type: boolean }
        nudge: { type: boolean }

    AlertSettingsUpdate:
      type: object
      properties:
        permission: { type: boolean }
        turnFinished: { type: boolean }
        kudos: { type: boolean }
        nudge: { type: boolean }

    SlimeColor: { type: integer, minimum: 0, maximum: 9 }

    Slime:
      type: object
      required: [color, sproutLevel]
      properties:
        color: { $ref: '#/components/schemas/SlimeColor' }
        sproutLevel: { type: integer, minimum: 1, maximum: 5 }
        hat: { $ref: '#/components/schemas/ItemId' }
        outfit: { $ref: '#/components/schemas/ItemId' }
        weapon: { $ref: '#/components/schemas/ItemId' }
        eyes: { $ref: '#/components/schemas/ItemId' }

    AccountExport:
      type: object
      description: One property per kind of record.
      additionalProperties: true

    # Devices

    Pairing:
      type: object
      required: [token, expiresAt, expiresInSeconds, commands]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        expiresInSeconds:
          type: integer
          description: Lets a phone with a wrong clock count down correctly.
        commands: { $ref: '#/components/schemas/PairingCommands' }

    PairingCommands:
      type: object
      required: [unix, windows]
      properties:
        unix: { type: string }
        windows: { type: string }

    OperatingSystem: { type: string, enum: [macos, linux, windows] }

    Device:
      type: object
      required: [id, name, os, lastSeenAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        os: { $ref: '#/components/schemas/OperatingSystem' }
        lastSeenAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }

    DeviceList:
      type: object
      required: [devices]
      properties:
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }

    DeviceUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 255, description: 1 to 60 characters after trimming. }

    PairDeviceRequest:
      type: object
      required: [pairingToken, name, os]
      properties:
        pairingToken: { type: string, maxLength: 64 }
        name: { type: string, maxLength: 255, description: Cut to 60 characters. }
        os: { $ref: '#/components/schemas/OperatingSystem' }

    PairDeviceResult:
      type: object
      required: [deviceToken, device]
      properties:
        deviceToken: { type: string }
        device: { $ref: '#/components/schemas/Device' }

    # Ingest

    Tool: { type: string, enum: [claude_code, cursor, codex, gemini_cli] }

    EventKind:
      type: string
      enum:
        - edit
        - commit
        - test_pass
        - test_fail
        - prompt
        - tool_use
        - waiting
        - session_start
        - session_end

    WaitReason:
      type: string
      description: A `waiting` event without a reason is `permission`.
      enum: [permission, turn_finished]

    ActivityEvent:
      type: object
      required: [id, sessionId, tool, kind, project, files, at]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, minLength: 1, maxLength: 200 }
        tool: { $ref: '#/components/schemas/Tool' }
        kind: { $ref: '#/components/schemas/EventKind' }
        reason: { $ref: '#/components/schemas/WaitReason' }
        project: { type: string, maxLength: 4096, description: Cut to 80 characters. }
        language: { type: string, nullable: true, maxLength: 40 }
        files: { type: integer, minimum: 0, maximum: 10000 }
        at: { type: string, format: date-time }

    IngestRequest:
      type: object
      required: [events]
      properties:
        sentAt:
          type: string
          format: date-time
          description: The sender's clock. Over a minute of difference shifts every `at`.
        events:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/ActivityEvent' }

    IngestResult:
      type: object
      required: [acceptedCount, duplicateCount]
      properties:
        acceptedCount: { type: integer }
        duplicateCount: { type: integer }

    # Activity

    CountsByName:
      type: object
      additionalProperties: { type: integer }

    DailyStat:
      type: object
      description: '`byTool` and `byProject` hold minutes, and `byLanguage` holds edits. The empty project name stands for all other projects.'
      required:
        - date
        - minutes
        - commits
        - testsPassed
        - testsFailed
        - edits
        - files
        - energy
        - byTool
        - byLanguage
        - byProject
        - hourly
      properties:
        date: { type: string, format: date }
        minutes: { type: integer }
        commits: { type: integer }
        testsPassed: { type: integer }
        testsFailed: { type: integer }
        edits: { type: integer }
        files: { type: integer }
        energy: { type: integer }
        byTool: { $ref: '#/components/schemas/CountsByName' }
        byLanguage: { $ref: '#/components/schemas/CountsByName' }
        byProject: { $ref: '#/components/schemas/CountsByName' }
        hourly: { type: array, minItems: 24, maxItems: 24, items: { type: integer } }
        tree: { $ref: '#/components/schemas/ForestTree' }

    DayMinutes:
      type: object
      required: [date, minutes]
      properties:
        date: { type: string, format: date }
        minutes: { type: integer }

    PeriodTotals:
      type: object
      description: The sum of a period's `DailyStat` values.
      required:
        - minutes
        - commits
        - testsPassed
        - testsFailed
        - edits
        - files
        - byTool
        - byLanguage
        - byProject
      properties:
        minutes: { type: integer }
        commits: { type: integer }
        testsPassed: { type: integer }
        testsFailed: { type: integer }
        edits: { type: integer }
        files: { type: integer }
        byTool: { $ref: '#/components/schemas/CountsByName' }
        byLanguage: { $ref: '#/components/schemas/CountsByName' }
        byProject: { $ref: '#/components/schemas/CountsByName' }

    Activity:
      type: object
      required:
        - today
        - streak
        - bestStreak
        - streakGoalMinutes
        - isStreakGoalMet
        - last7Days
        - last30Days
        - calendar
      properties:
        today: { $ref: '#/components/schemas/DailyStat' }
        streak: { type: integer }
        bestStreak: { type: integer }
        streakGoalMinutes: { type: integer }
        isStreakGoalMet:
          type: boolean
          description: Whether today counts toward the streak.
        last7Days: { $ref: '#/components/schemas/PeriodTotals' }
        last30Days: { $ref: '#/components/schemas/PeriodTotals' }
        calendar:
          type: array
          description: 'Every date of 15 weeks, from a Monday to today. The last seven make the 7-day chart.'
          items: { $ref: '#/components/schemas/CalendarDay' }

    CalendarDay:
      type: object
      required: [date, minutes, isLocked]
      properties:
        # The generated date type is slow to encode, and a calendar has a hundred.
        date: { type: string, format: date, x-go-type: string }
        minutes:
          type: integer
          description: 0 on a locked day.
        size: { $ref: '#/components/schemas/TreeSize' }
        isLocked:
          type: boolean
          description: Whether the day has activity that only Pro shows.

    Month: { type: string, pattern: '^[0-9]{4}-(0[1-9]|1[0-2])$', example: 2027-04 }

    TreeSize: { type: string, enum: [S, M, L, XL] }

    TreeSpecies: { type: string, enum: [oak, pine, cherry, maple, birch, ginkgo, willow, cypress] }

    ForestTree:
      type: object
      required: [date, minutes, size, species, season]
      properties:
        date: { type: string, format: date }
        minutes: { type: integer }
        size: { $ref: '#/components/schemas/TreeSize' }
        species: { $ref: '#/components/schemas/TreeSpecies' }
        season: { $ref: '#/components/schemas/Season' }
        language:
          type: string
          description: The most edited language of the day. It selects the species.

    Forest:
      type: object
      description: Trees and totals leave out the locked days.
      required:
        - month
        - season
        - trees
        - lockedDates
        - minutes
        - commits
        - bestDayMinutes
        - hasEarlierMonth
      properties:
        month: { $ref: '#/components/schemas/Month' }
        season: { $ref: '#/components/schemas/Season' }
        trees: { type: array, items: { $ref: '#/components/schemas/ForestTree' } }
        lockedDates:
          type: array
          description: Active days that only Pro shows.
          items: { type: string, format: date }
        minutes: { type: integer }
        commits: { type: integer }
        bestDayMinutes: { type: integer }
        hasEarlierMonth:
          type: boolean
          description: Whether any earlier month has activity.

    WeeklyRecap:
      type: object
      required:
        - days
        - trees
        - season
        - minutes
        - previousMinutes
        - commits
        - testsPassed
        - files
        - energy
        - streak
      properties:
        days:
          type: array
          description: Monday to Sunday.
          items: { $ref: '#/components/schemas/DayMinutes' }
        trees: { type: array, items: { $ref: '#/components/schemas/ForestTree' } }
        season: { $ref: '#/components/schemas/Season' }
        minutes: { type: integer }
        previousMinutes:
          type: integer
          description: Minutes on the same elapsed weekdays of the week before.
        commits: { type: integer }
        testsPassed: { type: integer }
        files: { type: integer }
        energy: { type: integer }
        streak:
          type: integer
          description: The streak on the last elapsed day of the week.
        topTool: { $ref: '#/components/schemas/Tool' }
        topLanguage: { type: string }

    WeeklyRecaps:
      type: object
      required: [thisWeek, lastWeek]
      properties:
        thisWeek: { $ref: '#/components/schemas/WeeklyRecap' }
        lastWeek: { $ref: '#/components/schemas/WeeklyRecap' }

    Summary:
      type: object
      required: [slime, entries]
      properties:
        slime: { $ref: '#/components/schemas/Slime' }
        entries:
          type: array
          description: 'Today and each of the next 14 dates, as they read if no further event arrives.'
          items: { $ref: '#/components/schemas/SummaryEntry' }

    SummaryEntry:
      type: object
      required: [date, streak, days]
      properties:
        date: { type: string, format: date }
        streak: { type: integer }
        days:
          type: array
          description: The 7 days that end on `date`.
          items: { $ref: '#/components/schemas/DayMinutes' }

    # Agent sessions

    AgentSessionState: { type: string, enum: [active, waiting, idle, ended] }

    AgentSession:
      type: object
      required: [id, tool, project, deviceName, state, startedAt, lastEventAt, activeMinutes]
      properties:
        id:
          type: string
          description: The `sessionId` of its events.
        tool: { $ref: '#/components/schemas/Tool' }
        project: { type: string }
        deviceName: { type: string }
        state: { $ref: '#/components/schemas/AgentSessionState' }
        reason: { $ref: '#/components/schemas/WaitReason' }
        startedAt: { type: string, format: date-time }
        lastEventAt: { type: string, format: date-time }
        activeMinutes: { type: integer }
        stateChangesInSeconds:
          type: integer
          description: Time until the state changes with no further event. Absent once ended.

    AgentSessionList:
      type: object
      required: [sessions]
      properties:
        sessions: { type: array, items: { $ref: '#/components/schemas/AgentSession' } }

    # Garden

    Focus: { type: string, enum: [grow, decor, harvest] }

    Season: { type: string, enum: [spring, summer, autumn, winter] }

    Weather: { type: string, enum: [sun, rain, cloud, snow] }

    CreatureKind: { type: string, enum: [butterfly, bee, bird] }

    AreaTheme: { type: string, enum: [cottage, pond, orchard, windmill, tea_house] }

    PlantKind:
      type: string
      enum:
        - tulip
        - daisy
        - strawberry
        - sunflower
        - lavender
        - carrot
        - bluebell
        - pumpkin
        - mushroom
        - rose
        - fern
        - tomato
        - cactus
        - dandelion
        - corn
        - hydrangea
        - watermelon
        - bamboo
        - grapevine
        - lily
        - lotus
        - bonsai
        - orchid
        - flytrap
        - moonflower
        - crystal_bloom

    Garden:
      type: object
      required:
        - energy
        - energyToday
        - focus
        - nextActionKind
        - nextActionCost
        - season
        - weather
        - sproutLevel
        - plantCount
        - seedCount
        - harvestCount
        - plantingCost
        - lastTickAt
        - areas
        - plots
        - creatures
      properties:
        energy:
          type: integer
          description: The unspent balance.
        energyToday: { $ref: '#/components/schemas/EnergyToday' }
        focus: { $ref: '#/components/schemas/Focus' }
        nextActionKind: { $ref: '#/components/schemas/Focus' }
        nextActionCost: { type: integer }
        season: { $ref: '#/components/schemas/Season' }
        weather: { $ref: '#/components/schemas/Weather' }
        sproutLevel: { type: integer, minimum: 1, maximum: 5 }
        nextSproutPlantCount:
          type: integer
          description: The plant count of the next level. Absent at level 5.
        plantCount: { type: integer }
        seedCount: { type: integer }
        harvestCount: { type: integer }
        plantingCost: { type: integer }
        lastTickAt: { type: string, format: date-time }
        areas: { type: array, items: { $ref: '#/components/schemas/Area' } }
        plots:
          type: array
          description: Every plot of every open area in id order.
          items: { $ref: '#/components/schemas/Plot' }
        creatures: { type: array, items: { $ref: '#/components/schemas/Creature' } }

    GardenUpdate:
      type: object
      required: [focus]
      properties:
        focus: { $ref: '#/components/schemas/Focus' }

    EnergyToday:
      type: object
      required: [earned, spent, sources]
      properties:
        earned: { type: integer }
        spent:
          type: integer
          description: The part of `earned` that is no longer in the balance.
        sources: { type: array, items: { $ref: '#/components/schemas/EnergySource' } }

    EnergySource:
      type: object
      description: Every `unitCount` of `count` earns `unitEnergy`, up to `dailyCap`.
      required: [kind, count, energy, unitCount, unitEnergy]
      properties:
        kind: { type: string, enum: [minutes, commits, tests, edits] }
        count: { type: integer }
        energy: { type: integer }
        unitCount: { type: integer }
        unitEnergy: { type: integer }
        dailyCap: { type: integer }

    Area:
      type: object
      description: 6 columns by 4 rows of plots.
      required: [index, theme]
      properties:
        index: { type: integer }
        theme: { $ref: '#/components/schemas/AreaTheme' }

    PlotId: { type: integer, minimum: 0, maximum: 1000000, description: y * 6 + x }

    Plot:
      type: object
      required: [id, x, 'y', areaIndex, stage, isHarvestable]
      properties:
        id: { $ref: '#/components/schemas/PlotId' }
        x: { type: integer }
        'y': { type: integer }
        areaIndex: { type: integer }
        stage: { type: integer, minimum: 0, maximum: 4 }
        plantKind: { $ref: '#/components/schemas/PlantKind' }
        decorItemId: { $ref: '#/components/schemas/ItemId' }
        isHarvestable: { type: boolean }
        progress: { $ref: '#/components/schemas/PlantProgress' }

    PlantProgress:
      type: object
      description: Progress toward the next stage or, at stage 4, the next harvest.
      required: [wateringCount, requiredWateringCount, needsPruning]
      properties:
        wateringCount: { type: integer }
        requiredWateringCount: { type: integer }
        needsPruning: { type: boolean }

    Creature:
      type: object
      required: [kind, count]
      properties:
        kind: { $ref: '#/components/schemas/CreatureKind' }
        count: { type: integer }

    Placement:
      type: object
      description: '`fromPlotId` moves the decor on that plot. Without it, decor that the user has already placed moves.'
      required: [itemId]
      properties:
        itemId: { $ref: '#/components/schemas/ItemId' }
        fromPlotId: { $ref: '#/components/schemas/PlotId' }

    GardenActionKind: { type: string, enum: [plant, water, prune, harvest, build] }

    GardenAction:
      type: object
      description: '`plot` is the state after the action.'
      required: [kind, plot]
      properties:
        kind: { $ref: '#/components/schemas/GardenActionKind' }
        plot: { $ref: '#/components/schemas/Plot' }

    ActionCounts:
      type: object
      required: [plant, water, prune, harvest, build]
      properties:
        plant: { type: integer }
        water: { type: integer }
        prune: { type: integer }
        harvest: { type: integer }
        build: { type: integer }

    TickSummary:
      type: object
      description: Everything since the previous `POST /garden/tick`, scheduled ticks included.
      required: [elapsedSeconds, energyEarned, energySpent, actionCounts, previousSproutLevel]
      properties:
        elapsedSeconds: { type: integer }
        energyEarned: { type: integer }
        energySpent: { type: integer }
        actionCounts: { $ref: '#/components/schemas/ActionCounts' }
        previousSproutLevel: { type: integer }

    TickResult:
      type: object
      required: [garden, actions, summary, unlockedItemIds]
      properties:
        garden: { $ref: '#/components/schemas/Garden' }
        actions:
          type: array
          description: 'At most the last 100, oldest first.'
          items: { $ref: '#/components/schemas/GardenAction' }
        summary: { $ref: '#/components/schemas/TickSummary' }
        unlockedItemIds: { type: array, items: { $ref: '#/components/schemas/ItemId' } }

    # Items

    ItemType: { type: string, enum: [hat, outfit, weapon, eyes, decor, seed] }

    ItemId:
      type: string
      enum:
        - hat_straw
        - hat_beanie
        - hat_headphones
        - hat_cap
        - hat_flower_crown
        - hat_builder
        - hat_chef
        - hat_wizard
        - hat_party
        - hat_cat_ears
        - hat_crown
        - hat_pirate
        - outfit_scarf
        - outfit_overalls
        - outfit_bow_tie
        - outfit_hoodie
        - outfit_raincoat
        - outfit_lab_coat
        - outfit_cape
        - outfit_armor
        - weapon_trowel
        - weapon_sword
        - weapon_bug_net
        - weapon_hammer
        - weapon_keyboard
        - weapon_heart_wand
        - weapon_staff
        - weapon_laser_sword
        - eyes_happy
        - eyes_sleepy
        - eyes_wink
        - eyes_glasses
        - eyes_shades
        - eyes_stars
        - decor_bench
        - decor_lantern
        - decor_birdhouse
        - decor_scarecrow
        - decor_mailbox
        - decor_fountain
        - decor_beehive
        - decor_wheelbarrow
        - decor_gnome
        - decor_well
        - decor_campfire
        - decor_rubber_duck
        - decor_pinwheel
        - decor_telescope
        - decor_stone_lantern
        - decor_arcade
        - seed_tulip
        - seed_daisy
        - seed_strawberry
        - seed_sunflower
        - seed_lavender
        - seed_carrot
        - seed_bluebell
        - seed_pumpkin
        - seed_mushroom
        - seed_rose
        - seed_fern
        - seed_tomato
        - seed_cactus
        - seed_dandelion
        - seed_corn
        - seed_hydrangea
        - seed_watermelon
        - seed_bamboo
        - seed_grapevine
        - seed_lily
        - seed_lotus
        - seed_bonsai
        - seed_orchid
        - seed_flytrap
        - seed_moonflower
        - seed_crystal_bloom

    UnlockMetric:
      type: string
      description: Lifetime totals. `streak` is the best streak, and `tools` and `languages` count distinct ones.
      enum:
        - commits
        - tests_passed
        - streak
        - hours
        - tools
        - languages
        - harvests
        - kudos_sent
        - kudos_received

    UnlockRule:
      type: object
      required: [metric, threshold, progress]
      properties:
        metric: { $ref: '#/components/schemas/UnlockMetric' }
        threshold: { type: integer }
        progress:
          type: integer
          description: At most `threshold`.

    Item:
      type: object
      description: An item without `unlockRule` is granted at the start or, if `proOnly`, with Pro.
      required: [id, type, proOnly, isOwned, isLocked, isNew, equipped]
      properties:
        id: { $ref: '#/components/schemas/ItemId' }
        type: { $ref: '#/components/schemas/ItemType' }
        plantKind: { $ref: '#/components/schemas/PlantKind' }
        proOnly: { type: boolean }
        unlockRule: { $ref: '#/components/schemas/UnlockRule' }
        isOwned: { type: boolean }
        isLocked:
          type: boolean
          description: True when it is not owned or it needs Pro.
        isNew:
          type: boolean
          description: True from earning it by its rule until it is marked as seen.
        equipped: { type: boolean }

    ItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Item' } }

    ItemUpdate:
      type: object
      required: [equipped]
      properties:
        equipped: { type: boolean }

    SeenItems:
      type: object
      required: [itemIds]
      properties:
        itemIds: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ItemId' } }

    # Notifications

    MobilePlatform: { type: string, enum: [ios, android] }

    PushToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { $ref: '#/components/schemas/MobilePlatform' }
        isSandbox:
          type: boolean
          description: Whether an iOS token belongs to the APNs development environment.

    PushData:
      type: object
      description: The custom data of a push, which selects the screen that a tap opens.
      required: [kind]
      properties:
        kind: { type: string, enum: [waiting, kudos, nudge] }
        sessionId: { type: string }
        teamId: { type: string, format: uuid }

    # Teams

    TeamSummary:
      type: object
      required: [id, name, memberCount, codingNowCount, todayMinutes, slimes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        memberCount: { type: integer }
        codingNowCount: { type: integer }
        todayMinutes: { type: integer }
        slimes:
          type: array
          description: Up to five members' slimes.
          items: { $ref: '#/components/schemas/Slime' }

    TeamList:
      type: object
      required: [teams, teamLimit, canAddTeam]
      properties:
        teams: { type: array, items: { $ref: '#/components/schemas/TeamSummary' } }
        teamLimit: { type: integer }
        canAddTeam: { type: boolean }

    Team:
      type: object
      required:
        - id
        - name
        - ownerId
        - inviteCode
        - inviteUrl
        - createdAt
        - season
        - todayMinutes
        - weekMinutes
        - streak
        - members
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        ownerId: { type: string, format: uuid }
        inviteCode: { type: string }
        inviteUrl:
          type: string
          description: The web page that shows `inviteCode` and opens the app with it.
        createdAt: { type: string, format: date-time }
        season: { $ref: '#/components/schemas/Season' }
        todayMinutes: { type: integer }
        weekMinutes: { type: integer }
        streak: { type: integer }
        members:
          type: array
          description: Most minutes today first.
          items: { $ref: '#/components/schemas/TeamMember' }

    TeamMember:
      type: object
      description: '`kudosErrorCode` and `nudgeErrorCode` hold the error that sending would give.'
      required:
        - userId
        - displayName
        - slime
        - joinedAt
        - todayMinutes
        - streak
        - isCodingNow
        - canSendKudos
        - canNudge
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        slime: { $ref: '#/components/schemas/Slime' }
        joinedAt: { type: string, format: date-time }
        todayMinutes:
          type: integer
          description: Minutes on the current date of the member's own time zone.
        streak: { type: integer }
        lastActiveAt: { type: string, format: date-time }
        isCodingNow: { type: boolean }
        canSendKudos: { type: boolean }
        kudosErrorCode: { $ref: '#/components/schemas/ErrorCode' }
        canNudge: { type: boolean }
        nudgeErrorCode: { $ref: '#/components/schemas/ErrorCode' }

    CreateTeamRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 200, description: 1 to 30 characters after trimming. }

    JoinTeamRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 64 }

    TeamTotals:
      type: object
      required: [minutes, commits, testsPassed]
      properties:
        minutes: { type: integer }
        commits: { type: integer }
        testsPassed: { type: integer }

    TeamReport:
      type: object
      description: '`previousTotals` covers the same elapsed weekdays of the week before.'
      required: [days, totals, previousTotals, members, hasEarlierWeek, isEarlierWeekLocked]
      properties:
        days:
          type: array
          description: Monday to Sunday.
          items: { $ref: '#/components/schemas/DayMinutes' }
        totals: { $ref: '#/components/schemas/TeamTotals' }
        previousTotals: { $ref: '#/components/schemas/TeamTotals' }
        members:
          type: array
          description: Most minutes first.
          items: { $ref: '#/components/schemas/TeamReportMember' }
        hasEarlierWeek: { type: boolean }
        isEarlierWeekLocked: { type: boolean }

    TeamReportMember:
      type: object
      required: [userId, displayName, slime, totals]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        slime: { $ref: '#/components/schemas/Slime' }
        totals: { $ref: '#/components/schemas/TeamTotals' }

    TeamMessageRequest:
      type: object
      required: [id, toUserId]
      properties:
        id: { type: string, format: uuid }
        toUserId: { type: string, format: uuid }

    TeamMessageKind: { type: string, enum: [kudos, nudge] }

    TeamMessage:
      type: object
      required: [id, kind, fromUserId, fromDisplayName, fromSlime, at, isRead]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TeamMessageKind' }
        fromUserId: { type: string, format: uuid }
        fromDisplayName: { type: string }
        fromSlime: { $ref: '#/components/schemas/Slime' }
        teamId:
          type: string
          format: uuid
          description: Absent once the team is deleted.
        teamName:
          type: string
          description: Absent once the team is deleted.
        at: { type: string, format: date-time }
        isRead: { type: boolean }

    Inbox:
      type: object
      required: [messages, unreadCount]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/TeamMessage' } }
        unreadCount: { type: integer }

    # Feed and moderation

    FeedEntry:
      type: object
      required: [userId, displayName, slime, tool, minutes]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        slime: { $ref: '#/components/schemas/Slime' }
        tool: { $ref: '#/components/schemas/Tool' }
        countryCode: { type: string }
        minutes:
          type: integer
          description: Active minutes in the current session.

    Feed:
      type: object
      required: [entries, totalCount]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/FeedEntry' } }
        totalCount: { type: integer }

    BlockedUser:
      type: object
      required: [userId, displayName]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }

    BlockedUserList:
      type: object
      required: [users]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }

    AbuseReason: { type: string, enum: [offensive_name, harassment, spam, other] }

    AbuseReport:
      type: object
      required: [userId, reason]
      properties:
        userId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/AbuseReason' }

    # Billing

    PlanId:
      type: string
      description: The product identifier in both stores.
      enum: [mossbit_pro_monthly, mossbit_pro_annual]

    Purchase:
      type: object
      required: [platform, purchaseToken]
      properties:
        platform: { $ref: '#/components/schemas/MobilePlatform' }
        purchaseToken:
          type: string
          minLength: 1
          maxLength: 1024
          description: The App Store's transaction id or Google Play's purchase token.

    Entitlement:
      type: object
      description: The optional properties describe the subscription that grants Pro.
      required: [isPro]
      properties:
        isPro: { type: boolean }
        planId: { $ref: '#/components/schemas/PlanId' }
        platform: { $ref: '#/components/schemas/MobilePlatform' }
        expiresAt: { type: string, format: date-time }
        willRenew: { type: boolean }

    # Socket.IO

    Resource:
      type: string
      description: '`activity` covers the daily stats and the energy that they earn.'
      enum: [user, devices, activity, items, teams, inbox, subscription]

    ResourceChange:
      type: object
      required: [resources]
      properties:
        resources: { type: array, items: { $ref: '#/components/schemas/Resource' } }

    FirstEvent:
      type: object
      required: [tool]
      properties:
        tool: { $ref: '#/components/schemas/Tool' }

    GardenActionList:
      type: object
      required: [actions]
      properties:
        actions: { type: array, items: { $ref: '#/components/schemas/GardenAction' } }

    ServerEvents:
      type: object
      description: |
        The payload of each event that the server emits. A client connects over WebSocket with
        `auth: {token}`. It receives `feed:update` between emitting `feed:subscribe` and
        `feed:unsubscribe`. `garden:actions` follows a scheduled tick, whose actions the next
        `POST /garden/tick` returns too. `resource:change` names what to fetch again.
      required:
        - 'event:first'
        - 'session:update'
        - 'session:waiting'
        - 'garden:actions'
        - 'feed:update'
        - 'resource:change'
      properties:
        'event:first': { $ref: '#/components/schemas/FirstEvent' }
        'session:update': { $ref: '#/components/schemas/AgentSession' }
        'session:waiting': { $ref: '#/components/schemas/AgentSession' }
        'garden:actions': { $ref: '#/components/schemas/GardenActionList' }
        'feed:update': { $ref: '#/components/schemas/Feed' }
        'resource:change': { $ref: '#/components/schemas/ResourceChange' }
