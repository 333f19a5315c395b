paths:
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: List the alerts of the last 30 days, newest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of alerts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertList'}
  /alerts/summary:
    get:
      operationId: getAlertSummary
      tags: [alerts]
      summary: Count the caller's unread alerts
      security: [{admin: []}]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertSummary'}
  /alerts/{id}/read:
    post:
      operationId: readAlerts
      tags: [alerts]
      summary: Mark an alert and all earlier ones as read by the caller
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The alerts are read.
  /alert-settings:
    get:
      operationId: getAlertSettings
      tags: [alerts]
      summary: Get the organisation's alert settings
      description: Every kind is off until an administrator turns it on.
      security: [{admin: []}]
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertSettings'}
    put:
      operationId: replaceAlertSettings
      tags: [alerts]
      summary: Replace the organisation's alert settings
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AlertSettings'}
      responses:
        '200':
          description: The stored settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AlertSettings'}
components:
  schemas:
    AlertKind:
      type: string
      enum: [station_offline, station_clock, pin_lockout, enrollment_waiting, no_show, digest]
    AlertSettings:
      type: object
      required: [appKinds, emailKinds, digestHour, language]
      properties:
        appKinds:
          type: array
          description: The kinds that are listed in the app.
          maxItems: 6
          items: {$ref: '#/components/schemas/AlertKind'}
        emailKinds:
          type: array
          description: The kinds that are sent to every administrator by e-mail.
          maxItems: 6
          items: {$ref: '#/components/schemas/AlertKind'}
        digestHour: {type: integer, minimum: 0, maximum: 23, description: In the organisation's time zone.}
        language: {$ref: '#/components/schemas/MailLanguage'}
    AlertSubject:
      type: object
      description: A station or a person, as they were named when the alert was raised.
      required: [id, name, locationName, at]
      properties:
        id: {type: string, format: uuid, nullable: true, description: The device or the employee. Null for the lockout of an unknown code.}
        name: {type: string, description: Empty for the lockout of an unknown code.}
        locationName: {type: string, description: The station of a lockout; otherwise the site.}
        at: {type: string, format: date-time, description: 'The last heartbeat, the lockout, the enrollment or the start of the shift.'}
    AlertDigest:
      type: object
      required: [reviewCount, enrollmentCount]
      properties:
        reviewCount: {type: integer}
        enrollmentCount: {type: integer}
    Alert:
      type: object
      description: Everything of one kind that one check found.
      required: [id, kind, subjectCount, subjects, digest, isUnread, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/AlertKind'}
        subjectCount: {type: integer}
        subjects:
          type: array
          description: The first 20 subjects. Empty for a digest.
          items: {$ref: '#/components/schemas/AlertSubject'}
        digest:
          nullable: true
          allOf: [{$ref: '#/components/schemas/AlertDigest'}]
        isUnread: {type: boolean}
        createdAt: {type: string, format: date-time}
    AlertList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Alert'}}
        nextCursor: {type: string, nullable: true}
    AlertSummary:
      type: object
      required: [isEnabled, unreadCount]
      properties:
        isEnabled: {type: boolean, description: Whether any kind is listed in the app.}
        unreadCount: {type: integer}
