paths:
  /devices/pairing-codes:
    post:
      operationId: createPairingCode
      tags: [devices]
      summary: Issue a pairing code that is valid for 10 minutes
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreatePairingCodeRequest'}
      responses:
        '201':
          description: The code to enter on the phone.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PairingCode'}
  /devices/pairing-codes/{id}:
    delete:
      operationId: cancelPairingCode
      tags: [devices]
      summary: Invalidate a pairing code before it expires
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The code can no longer be used. A station that has used it stays paired.
  /devices/pair:
    post:
      operationId: pairDevice
      tags: [stations]
      summary: Bind a phone as a station
      description: |
        Answers 422 `pairing_code_invalid` for an unknown, expired or used code, and 429 after
        10 invalid codes from one address in 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PairDeviceRequest'}
      responses:
        '201':
          description: The station is active.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pairing'}
        '202':
          description: |
            More than 50 invalid codes were tried across all addresses in 10 minutes. The station has
            the status `pairing`, and `pinKey` is withheld until an administrator confirms the phone.
            The station polls the heartbeat, then calls `completePairing`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Pairing'}
  /devices/complete-pairing:
    post:
      operationId: completePairing
      tags: [stations]
      summary: Receive the PIN key after an administrator has confirmed the phone
      description: Can be repeated until the station first loads its roster; then it answers 409 `pairing_completed`.
      security: [{station: []}]
      responses:
        '200':
          description: The PIN key.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CompletedPairing'}
  /devices:
    get:
      operationId: listDevices
      tags: [devices]
      summary: List the stations by name, revoked ones included
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of stations.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeviceList'}
  /devices/{id}:
    get:
      operationId: getDevice
      tags: [devices]
      summary: Get a station with its set-aside marks and recent lockouts
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The station.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeviceDetail'}
    patch:
      operationId: updateDevice
      tags: [devices]
      summary: Rename, confirm, disable, enable or revoke a station
      description: |
        `active` confirms a station in `pairing` or enables a disabled one. Revocation is final.
        Any other transition answers 409 `device_status_conflict`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateDeviceRequest'}
      responses:
        '200':
          description: The changed station.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Device'}
  /devices/roster:
    get:
      operationId: getRoster
      tags: [stations]
      summary: Get the employees that changed since the cursor, with the organisation's settings
      description: |
        Without a cursor the answer starts with every employee of every site and status. An employee
        appears again after a change to their record or marks; none is skipped under concurrent commits.
        Call again at once while `hasMore` is true, and keep the last `nextCursor` for the next refresh.
      security: [{station: []}]
      parameters:
        - $ref: '#/components/parameters/ChangeCursor'
        - name: limit
          in: query
          description: The greatest number of employees in the page; 1,000 when omitted.
          schema: {type: integer, minimum: 1, maximum: 1000}
      responses:
        '200':
          description: A page of the roster.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Roster'}
  /devices/heartbeat:
    post:
      operationId: sendHeartbeat
      tags: [stations]
      summary: Report the station's state, every 5 minutes
      description: |
        Also answers a station that is disabled or awaits confirmation, which learns here that it is active.
        Other operations refuse such a station with 403 `station_disabled` (`verifyAdmin` admits a disabled one), and a
        revoked station is refused everywhere. That error holds the station's status in `fields.status`.
      security: [{station: []}]
      x-allow-inactive-station: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HeartbeatRequest'}
      responses:
        '200':
          description: The station's status and the server's time.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Heartbeat'}
  /devices/verify-admin:
    post:
      operationId: verifyAdmin
      tags: [stations]
      summary: Check the password of any administrator, to leave kiosk mode
      description: Answers 403 `wrong_password`, and 429 after 5 wrong passwords on one station in 15 minutes.
      security: [{station: []}]
      x-allow-inactive-station: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyAdminRequest'}
      responses:
        '204':
          description: The password is an administrator's.
  /devices/change-pin:
    post:
      operationId: changePinAtStation
      tags: [stations]
      summary: Change an employee's PIN, given the proof of the current one
      description: |
        Answers 403 `invalid_pin` or `employee_not_allowed`, and 429 after 5 wrong proofs for one
        employee on one station in 5 minutes.
      security: [{station: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangePinAtStationRequest'}
      responses:
        '204':
          description: The PIN is changed. The next roster refresh carries its hash.
  /devices/lockouts:
    post:
      operationId: reportLockout
      tags: [stations]
      summary: Report that five wrong PINs locked a code on this station
      security: [{station: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportLockoutRequest'}
      responses:
        '204':
          description: The lockout is stored. Sending the same `id` again changes nothing.
components:
  parameters:
    ChangeCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous answer.
      schema: {type: string, maxLength: 16000}
  schemas:
    DeviceStatus:
      type: string
      enum: [pairing, active, disabled, revoked]
    Device:
      type: object
      description: |
        A station. It is also the data of the socket event `device:status`, which administrators receive
        after a pairing, change, heartbeat or lockout. A station receives the event for a change to itself;
        its socket is then closed if it was disabled or revoked.
      required:
        - id
        - orgId
        - siteId
        - siteName
        - name
        - deviceUid
        - model
        - status
        - pairingCodeId
        - createdAt
        - lastSeenAt
        - queuedMarkCount
        - setAsideMarkCount
        - clockSkewSeconds
        - batteryPercent
        - appVersion
        - lastLockoutAt
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        siteId: {type: string, format: uuid}
        siteName: {type: string}
        name: {type: string}
        deviceUid: {type: string}
        model: {type: string}
        status: {$ref: '#/components/schemas/DeviceStatus'}
        pairingCodeId: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        lastSeenAt: {type: string, format: date-time, nullable: true}
        queuedMarkCount: {type: integer}
        setAsideMarkCount: {type: integer}
        clockSkewSeconds:
          type: integer
          format: int64
          nullable: true
          description: The phone's clock minus the server's at the last heartbeat.
        batteryPercent: {type: integer, nullable: true}
        appVersion: {type: string, nullable: true}
        lastLockoutAt: {type: string, format: date-time, nullable: true}
    DeviceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Device'}}
        nextCursor: {type: string, nullable: true}
    DeviceDetail:
      type: object
      required: [device, setAsideMarks, lockouts]
      properties:
        device: {$ref: '#/components/schemas/Device'}
        setAsideMarks: {type: array, items: {$ref: '#/components/schemas/SetAsideMark'}}
        lockouts:
          type: array
          description: The 20 latest lockouts of the last 7 days, newest first.
          items: {$ref: '#/components/schemas/Lockout'}
    SetAsideMark:
      type: object
      description: A mark that the server refused as invalid, which the station keeps outside its queue.
      required: [employeeName, at, errorCode]
      properties:
        employeeName: {type: string, maxLength: 200}
        at: {type: string, format: date-time}
        errorCode: {type: string, maxLength: 100}
    Lockout:
      type: object
      required: [id, employeeId, employeeName, lockedAt]
      properties:
        id: {type: string, format: uuid}
        employeeId: {type: string, format: uuid, nullable: true, description: Null for a code that no employee has.}
        employeeName: {type: string, nullable: true}
        lockedAt: {type: string, format: date-time}
    UpdateDeviceRequest:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
        status: {$ref: '#/components/schemas/DeviceStatus'}
    CreatePairingCodeRequest:
      type: object
      required: [siteId, name]
      properties:
        siteId: {type: string, format: uuid}
        name: {type: string, minLength: 1, maxLength: 100}
    PairingCode:
      type: object
      required: [id, code, expiresAt, expiresInSeconds]
      properties:
        id: {type: string, format: uuid}
        code: {type: string}
        expiresAt: {type: string, format: date-time}
        expiresInSeconds: {type: integer, description: For a countdown that does not depend on the phone's clock.}
    PairDeviceRequest:
      type: object
      required: [code, deviceUid, model]
      properties:
        code: {type: string, minLength: 1, maxLength: 20}
        deviceUid: {type: string, minLength: 1, maxLength: 200}
        model: {type: string, minLength: 1, maxLength: 200}
    Pairing:
      type: object
      required: [deviceToken, device]
      properties:
        deviceToken: {type: string}
        pinKey: {type: string, description: 32 bytes as lower-case hex. Absent from a 202 answer.}
        device: {$ref: '#/components/schemas/Device'}
    CompletedPairing:
      type: object
      required: [pinKey, device]
      properties:
        pinKey: {type: string, description: 32 bytes as lower-case hex.}
        device: {$ref: '#/components/schemas/Device'}
    Roster:
      type: object
      description: Stations receive the socket events `employee:changed`, `mark:created` and `mark:voided` when there is something to fetch.
      required: [org, device, items, nextCursor, hasMore]
      properties:
        org: {$ref: '#/components/schemas/OrgSettings'}
        device: {$ref: '#/components/schemas/Device'}
        items: {type: array, items: {$ref: '#/components/schemas/RosterEmployee'}}
        nextCursor: {type: string}
        hasMore: {type: boolean}
    RosterEmployee:
      type: object
      required: [id, code, name, status, pinHash, lastMark]
      properties:
        id: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        status: {$ref: '#/components/schemas/EmployeeStatus'}
        pinHash: {type: string}
        lastMark:
          description: The latest non-voided mark.
          nullable: true
          allOf: [{$ref: '#/components/schemas/LastMark'}]
    HeartbeatRequest:
      type: object
      required: [queuedMarkCount]
      properties:
        queuedMarkCount: {type: integer, minimum: 0, maximum: 1000000}
        setAsideMarkCount: {type: integer, minimum: 0, maximum: 1000000}
        setAsideMarks:
          type: array
          description: The latest set-aside marks.
          maxItems: 20
          items: {$ref: '#/components/schemas/SetAsideMark'}
        sentAt: {type: string, format: date-time, description: The phone's clock at sending.}
        batteryPercent: {type: integer, minimum: 0, maximum: 100}
        appVersion: {type: string, maxLength: 50}
    Heartbeat:
      type: object
      required: [status, serverTime, device]
      properties:
        status: {$ref: '#/components/schemas/DeviceStatus'}
        serverTime: {type: string, format: date-time}
        device: {$ref: '#/components/schemas/Device'}
    VerifyAdminRequest:
      type: object
      required: [password]
      properties:
        password: {type: string, format: password, minLength: 1}
    ChangePinAtStationRequest:
      type: object
      required: [employeeId, pinProof, newPin]
      properties:
        employeeId: {type: string, format: uuid}
        pinProof: {type: string, pattern: '^[0-9a-f]{64}$'}
        newPin: {type: string, pattern: '^[0-9]{4,6}$'}
    ReportLockoutRequest:
      type: object
      required: [id, lockedAt]
      properties:
        id: {type: string, format: uuid, description: Generated by the station.}
        employeeId: {type: string, format: uuid, description: Omitted for a code that no employee has.}
        lockedAt: {type: string, format: date-time}
