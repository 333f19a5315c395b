paths:
  /org:
    get:
      operationId: getOrg
      tags: [org]
      summary: Get the organisation
      security: [{admin: []}]
      responses:
        '200':
          description: The organisation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Org'}
    patch:
      operationId: updateOrg
      tags: [org]
      summary: Change the organisation's settings
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateOrgRequest'}
      responses:
        '200':
          description: The changed organisation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Org'}
  /org/join-code:
    post:
      operationId: replaceJoinCode
      tags: [org]
      summary: Replace the join code, which invalidates the old one
      security: [{admin: []}]
      responses:
        '200':
          description: The organisation with its new join code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Org'}
  /sites:
    get:
      operationId: listSites
      tags: [org]
      summary: List the sites by name
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of sites.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteList'}
    post:
      operationId: createSite
      tags: [org]
      summary: Add a site
      description: Answers 409 `site_name_taken` when a site has that name in any letter case.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SiteRequest'}
      responses:
        '201':
          description: The new site.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
  /sites/{id}:
    patch:
      operationId: renameSite
      tags: [org]
      summary: Rename a site
      description: Answers 409 `site_name_taken` when another site has that name in any letter case.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SiteRequest'}
      responses:
        '200':
          description: The renamed site.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Site'}
components:
  schemas:
    TimeZone:
      type: string
      format: time-zone
      description: An IANA time zone name, such as `Europe/Madrid`.
    OvertimeThreshold:
      type: number
      format: double
      minimum: 0
      maximum: 168
      description: The hours in a week past which work is overtime. 0, the default, turns overtime off.
    PhotoRetentionDays:
      type: integer
      minimum: 0
      maximum: 3650
      description: The photo of a mark is deleted this many days after the server received it. 0 keeps photos indefinitely.
    OrgSettings:
      type: object
      description: The part of the organisation that every member and station may read.
      required: [id, name, timeZone, employeeModeAllowed, overnightEnabled, photoRetentionDays, weekStartDay, overtimeThresholdHours]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        employeeModeAllowed: {type: boolean}
        overnightEnabled: {type: boolean}
        photoRetentionDays: {$ref: '#/components/schemas/PhotoRetentionDays'}
        weekStartDay: {$ref: '#/components/schemas/Weekday'}
        overtimeThresholdHours: {$ref: '#/components/schemas/OvertimeThreshold'}
    Org:
      type: object
      required: [id, name, timeZone, employeeModeAllowed, overnightEnabled, photoRetentionDays, weekStartDay, overtimeThresholdHours, joinCode, deletionDueAt, createdAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        employeeModeAllowed: {type: boolean}
        overnightEnabled: {type: boolean}
        photoRetentionDays: {$ref: '#/components/schemas/PhotoRetentionDays'}
        weekStartDay: {$ref: '#/components/schemas/Weekday'}
        overtimeThresholdHours: {$ref: '#/components/schemas/OvertimeThreshold'}
        joinCode: {type: string}
        deletionDueAt: {type: string, format: date-time, nullable: true, description: When the organisation will be erased; null unless its deletion was requested.}
        createdAt: {type: string, format: date-time}
    UpdateOrgRequest:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        employeeModeAllowed: {type: boolean}
        overnightEnabled: {type: boolean}
        photoRetentionDays: {$ref: '#/components/schemas/PhotoRetentionDays'}
        weekStartDay: {$ref: '#/components/schemas/Weekday'}
        overtimeThresholdHours: {$ref: '#/components/schemas/OvertimeThreshold'}
    Site:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    SiteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Site'}}
        nextCursor: {type: string, nullable: true}
    SiteRequest:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
