# Code generated from api/src by cmd/mergeapi. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Daymark API
  version: 1.0.0
  description: |
    Time and attendance for phones.

    - Credentials travel as `Authorization: Bearer …`. The organisation always comes from the credential: another organisation's id answers 404, and the wrong kind of credential 403.
    - Every failure has the `Error` body. A value that fails validation answers 422 and is named in `fields`.
    - A list is `{items, nextCursor}`. `nextCursor` is null on the last page.
    - White space around text is removed, except in passwords.
    - A request body is limited to 256 KB unless the operation sets `x-body-limit-bytes`.
paths:
  /mail-status:
    get:
      operationId: getMailStatus
      tags: [accountMail]
      summary: Check whether the server can send e-mail
      security: []
      responses:
        '200':
          description: Whether an SMTP server is configured.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MailStatus'}
        default:
          $ref: '#/components/responses/Error'
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      tags: [accountMail]
      summary: Send a password reset code by e-mail
      description: >
        The answer is the same whether or not the address has an account. A new code replaces the previous one. Refusals: 409 `mail_not_configured`; 429 past 5 requests an hour for one e-mail address.

      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204':
          description: The code will be sent if the address has an account.
        default:
          $ref: '#/components/responses/Error'
  /auth/reset-password:
    post:
      operationId: resetPassword
      tags: [accountMail]
      summary: Set a new password with a reset code and end the account's sessions
      description: >
        A code works once, for 30 minutes and 5 attempts. Answers 422 `reset_code_invalid` otherwise.

      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResetPasswordRequest'}
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default:
          $ref: '#/components/responses/Error'
  /employees/{id}/account:
    get:
      operationId: getEmployeeAccount
      tags: [employees]
      summary: Get the account that is linked to an employee
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The account's e-mail address.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeAccount'}
        default:
          $ref: '#/components/responses/Error'
  /employees/{id}/reset-password:
    post:
      operationId: resetEmployeePassword
      tags: [accountMail]
      summary: Give an employee's account a random password and end its sessions
      description: Answers 409 `employee_has_no_account`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The new password, which is not shown again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TemporaryPassword'}
        default:
          $ref: '#/components/responses/Error'
  /employees/{id}/invite:
    post:
      operationId: inviteEmployee
      tags: [accountMail]
      summary: Send the join code to an employee's e-mail address
      description: >
        Refusals: 409 `mail_not_configured`, `employee_has_no_email`, `employee_has_account`; 429 past 3 invitations a day for one employee, or 500 for the organisation.

      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvitationRequest'}
      responses:
        '204':
          description: The invitation will be sent.
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
  /auth/register-org:
    post:
      operationId: registerOrg
      tags: [auth]
      summary: Create an organisation and its first administrator
      description: Answers 409 `email_taken` when the e-mail address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RegisterOrgRequest'}
      responses:
        '201':
          description: The administrator is signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default:
          $ref: '#/components/responses/Error'
  /auth/join:
    post:
      operationId: joinOrg
      tags: [auth]
      summary: Create an employee's account with the organisation's join code
      description: Answers 422 `join_code_invalid` or 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/JoinOrgRequest'}
      responses:
        '201':
          description: The account is signed in and has yet to enroll.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Sign in
      description: Answers 401 `invalid_credentials` for a wrong e-mail address or password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginRequest'}
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Exchange a refresh token for new tokens
      description: |
        A refresh token stays valid until its successor is used; reuse after that ends the session.
        Answers 401 `session_expired` when the session has ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenRequest'}
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuthSession'}
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: End the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenRequest'}
      responses:
        '204':
          description: The session has ended, or did not exist.
        default:
          $ref: '#/components/responses/Error'
  /auth/change-password:
    post:
      operationId: changePassword
      tags: [auth]
      summary: Change the caller's password and end their other sessions
      description: Answers 422 `wrong_password` when `currentPassword` does not match.
      security: [{admin: []}, {employee: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangePasswordRequest'}
      responses:
        '204':
          description: The password is changed.
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getMe
      tags: [auth]
      summary: Get the signed-in user and their organisation
      security: [{admin: []}, {employee: []}]
      responses:
        '200':
          description: The caller.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Me'}
        default:
          $ref: '#/components/responses/Error'
  /admins:
    get:
      operationId: listAdmins
      tags: [auth]
      summary: List the administrators by e-mail address
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of administrators.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UserList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createAdmin
      tags: [auth]
      summary: Add an administrator
      description: Answers 409 `email_taken` when the e-mail address has an account.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateAdminRequest'}
      responses:
        '201':
          description: The new administrator.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default:
          $ref: '#/components/responses/Error'
  /admins/{id}:
    delete:
      operationId: removeAdmin
      tags: [auth]
      summary: Remove an administrator and end their sessions
      description: Answers 409 `last_admin` for the only administrator.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The administrator is removed.
        default:
          $ref: '#/components/responses/Error'
  /corrections:
    post:
      operationId: createCorrection
      tags: [corrections]
      summary: Add a mark, void a mark or change a mark's time
      description: >
        `add` needs `employeeId`, `type` and `at`; `void` needs `markId`; `change_time` needs `markId` and `at`, and voids that mark and adds its replacement in one transaction. Refusals: 422 for a future `at`; 409 `mark_already_voided`; 409 `already_marked` for an identical mark.

      security:
        - admin: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionRequest'
      responses:
        '201':
          description: The added or voided mark.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionResult'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listCorrections
      tags: [corrections]
      summary: List corrections, newest first
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - name: workDate
          in: query
          description: Only corrections of a mark on this work date, or moved away from it.
          schema: {type: string, format: date}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of corrections.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionPage'
        default:
          $ref: '#/components/responses/Error'
  /corrections/preview:
    post:
      operationId: previewCorrection
      tags: [corrections]
      summary: Show the days that a correction would produce, without saving it
      description: Takes the body of `POST /corrections`; `reason` may be left out.
      security:
        - admin: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionRequest'
      responses:
        '200':
          description: Every work date that would change, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionPreview'
        default:
          $ref: '#/components/responses/Error'
  /corrections/preview-voids:
    post:
      operationId: previewVoids
      tags: [corrections]
      summary: Show the hours that voiding up to 200 marks would leave
      description: Saves nothing. A mark that cannot be voided changes no day.
      security:
        - admin: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoidsPreviewRequest'
      responses:
        '200':
          description: The changed days, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoidsPreview'
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
  /employees:
    get:
      operationId: listEmployees
      tags: [employees]
      summary: List employees of every status, by name
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of employees.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEmployee
      tags: [employees]
      summary: Add an active employee
      description: A code that the organisation already uses, in any letter case, answers 409 `employee_code_taken`.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateEmployeeRequest'}
      responses:
        '201':
          description: The employee, with a temporary PIN when the request had no `pin`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CreatedEmployee'}
        default:
          $ref: '#/components/responses/Error'
  /employees/{id}:
    get:
      operationId: getEmployee
      tags: [employees]
      summary: Read an employee
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateEmployee
      tags: [employees]
      summary: Edit, deactivate or reactivate an employee
      description: |
        A code in use answers 409 `employee_code_taken`. The status of a pending or rejected employee
        changes only through their enrollment: 409 `employee_not_approved`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateEmployeeRequest'}
      responses:
        '200':
          description: The employee after the change.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default:
          $ref: '#/components/responses/Error'
  /employees/{id}/reset-pin:
    post:
      operationId: resetEmployeePin
      tags: [employees]
      summary: Replace an employee's PIN with a temporary one
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The new PIN, which cannot be read again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ResetPin'}
        default:
          $ref: '#/components/responses/Error'
  /enrollments:
    post:
      operationId: createEnrollment
      tags: [enrollments]
      summary: Ask an administrator to link the caller's account to an employee
      x-body-limit-bytes: 1114112
      description: >
        The enrollment matches an employee without an account, by e-mail address or else by code, and otherwise creates a pending employee. The answer does not say which. Refusals: 409 `already_enrolled`, `enrollment_pending`, `employee_code_taken`; 429 past 20 attempts an hour.

      security: [{employee: []}]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/EnrollmentUpload'}
      responses:
        '201':
          description: The pending enrollment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnEnrollment'}
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listEnrollments
      tags: [enrollments]
      summary: List the enrollments that await approval, oldest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of enrollments.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EnrollmentList'}
        default:
          $ref: '#/components/responses/Error'
  /enrollments/{id}/approve:
    post:
      operationId: approveEnrollment
      tags: [enrollments]
      summary: Link the account to the employee and apply the new PIN and photo
      description: >
        A pending employee becomes active; a matched employee keeps their status, name, code and site. Refusals: 409 `already_decided`, `employee_has_account`.

      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The approved enrollment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnEnrollment'}
        default:
          $ref: '#/components/responses/Error'
  /enrollments/{id}/reject:
    post:
      operationId: rejectEnrollment
      tags: [enrollments]
      summary: Reject an enrollment
      description: >
        A pending employee becomes rejected; a matched employee stays as they are. The account may enroll again. Answers 409 `already_decided`.

      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The rejected enrollment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnEnrollment'}
        default:
          $ref: '#/components/responses/Error'
  /me/pin:
    post:
      operationId: changeOwnPin
      tags: [enrollments]
      summary: Change the PIN that the caller uses at stations
      description: >
        Refusals: 422 `wrong_pin`; 403 `employee_not_allowed`; 429 past 5 wrong PINs in 15 minutes.

      security: [{employee: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangeOwnPinRequest'}
      responses:
        '204':
          description: The PIN is changed.
        default:
          $ref: '#/components/responses/Error'
  /employees/{id}/unlink-account:
    post:
      operationId: unlinkEmployeeAccount
      tags: [employees]
      summary: Undo the approval that linked an account to an employee
      description: >-
        The account's enrollment becomes rejected. The employee keeps their marks and status, loses the enrolled photo and gets a temporary PIN. Answers 409 `employee_has_no_account`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The new PIN, which cannot be read again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ResetPin'}
        default:
          $ref: '#/components/responses/Error'
  /employees/import/preview:
    post:
      operationId: previewImport
      tags: [imports]
      summary: Check a CSV file of employees without storing anything
      description: |
        A file that cannot be read answers 422 with one of `import_not_utf8`, `import_empty`,
        `import_code_column_missing`, `import_name_column_missing`, `import_duplicate_column`,
        `import_unclosed_quote` or `import_too_many_rows` (over 2,000). `fields.row` or `fields.column` says where.
        A file over 5 MB answers 413.
      security: [{admin: []}]
      x-body-limit-bytes: 5308416
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: The result that a commit would have.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportResult'}
        default:
          $ref: '#/components/responses/Error'
  /employees/import/commit:
    post:
      operationId: commitImport
      tags: [imports]
      summary: Create the valid rows of a CSV file as active employees
      description: |
        All valid rows are created in one transaction. A file is refused as in the preview. Repeating a `batchId`
        that was committed answers 409 `import_already_committed`; issue the batch's PINs again instead.
      security: [{admin: []}]
      x-body-limit-bytes: 5308416
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
                batchId: {type: string, format: uuid, description: Generated by the server when omitted.}
      responses:
        '200':
          description: The rows, with a temporary PIN on each valid one.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportResult'}
        default:
          $ref: '#/components/responses/Error'
  /import-batches:
    get:
      operationId: listImportBatches
      tags: [imports]
      summary: List committed imports, newest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of import batches.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportBatchList'}
        default:
          $ref: '#/components/responses/Error'
  /import-batches/{id}/reissue-pins:
    post:
      operationId: reissueImportPins
      tags: [imports]
      summary: Replace the temporary PINs of an import
      description: An employee who is no longer active, or whose PIN has been changed or reset since, is left out.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The employees with their new PINs, in file order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReissuedPins'}
        default:
          $ref: '#/components/responses/Error'
  /api-keys:
    get:
      operationId: listApiKeys
      tags: [apiKeys]
      summary: List the API keys, newest first, revoked ones included
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of keys.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApiKeyList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createApiKey
      tags: [apiKeys]
      summary: Create a key for the operations under /api/v1
      description: A key may make 60 requests in any 60 seconds; further ones answer 429 with `Retry-After`.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateApiKeyRequest'}
      responses:
        '201':
          description: The new key. This is the only answer that holds its full text.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CreatedApiKey'}
        default:
          $ref: '#/components/responses/Error'
  /api-keys/{id}:
    delete:
      operationId: revokeApiKey
      tags: [apiKeys]
      summary: Revoke a key
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Requests with the key now answer 401.
        default:
          $ref: '#/components/responses/Error'
  /api/v1/attendance:
    get:
      operationId: listIntegrationMarks
      tags: [integration]
      summary: List marks in time order, voided ones included
      security: [{apiKey: []}]
      parameters:
        - name: from
          in: query
          description: First work date, inclusive.
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Last work date, inclusive.
          schema: {type: string, format: date}
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of marks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkPage'}
        default:
          $ref: '#/components/responses/Error'
  /api/v1/employees:
    get:
      operationId: listIntegrationEmployees
      tags: [integration]
      summary: List employees of every status, by name
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of employees.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeList'}
        default:
          $ref: '#/components/responses/Error'
  /api/v1/sites:
    get:
      operationId: listIntegrationSites
      tags: [integration]
      summary: List the sites by name
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of sites.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteList'}
        default:
          $ref: '#/components/responses/Error'
  /api/v1/timesheets:
    get:
      operationId: listIntegrationTimesheets
      tags: [integration]
      summary: List worked hours, one row per employee and work date
      description: The same rows as `/reports`. A range over 31 days answers 422 `range_too_long`, a reversed one `range_reversed`.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportPage'}
        default:
          $ref: '#/components/responses/Error'
  /api/v1/changes:
    get:
      operationId: listIntegrationChanges
      tags: [integration]
      summary: List the marks that are new or have changed since the cursor
      description: |
        Without a cursor the feed starts with every mark. Each item is a mark's current state, so store it
        by `id`. No change is skipped under concurrent commits, and a mark may be listed more than once.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/ChangeCursor'
        - name: limit
          in: query
          description: The greatest number of marks in the page; 1,000 when omitted.
          schema: {type: integer, minimum: 1, maximum: 1000}
      responses:
        '200':
          description: A page of the feed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkChanges'}
        default:
          $ref: '#/components/responses/Error'
  /live:
    get:
      operationId: getLive
      tags: [live]
      summary: List every active employee with their status in the current workday
      description: Ordered by name. `siteId` filters by the employee's site.
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/SiteIdFilter'
      responses:
        '200':
          description: Counts and rows.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Live'
        default:
          $ref: '#/components/responses/Error'
  /me/status:
    get:
      operationId: getOwnStatus
      tags: [live]
      summary: Get the calling employee's status and latest mark
      security:
        - employee: []
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnStatus'
        default:
          $ref: '#/components/responses/Error'
  /mark-requests:
    post:
      operationId: createMarkRequest
      tags: [markRequests]
      summary: Ask an administrator to add a missing mark
      description: >
        Refusals: 403 `employee_not_allowed`; 409 `already_marked`, `mark_already_requested`; 422 for an `at` in the future or over 90 days ago; 429 past 20 requests a day.

      security: [{employee: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewMarkRequest'}
      responses:
        '201':
          description: The pending request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkRequest'}
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listMarkRequests
      tags: [markRequests]
      summary: List requests by the time of the mark, newest first
      description: An employee reads only their own requests.
      security: [{admin: []}, {employee: []}]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/ApprovalStatus'}
        - name: from
          in: query
          description: First work date, inclusive.
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Last work date, inclusive.
          schema: {type: string, format: date}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkRequestList'}
        default:
          $ref: '#/components/responses/Error'
  /mark-requests/{id}/approve:
    post:
      operationId: approveMarkRequest
      tags: [markRequests]
      summary: Add the requested mark as a correction, with the employee's reason
      description: Answers 409 `already_decided`, or a refusal of `POST /corrections`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The approved request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkRequest'}
        default:
          $ref: '#/components/responses/Error'
  /mark-requests/{id}/reject:
    post:
      operationId: rejectMarkRequest
      tags: [markRequests]
      summary: Decline a request
      description: Answers 409 `already_decided`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MarkRequestRejection'}
      responses:
        '200':
          description: The rejected request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkRequest'}
        default:
          $ref: '#/components/responses/Error'
  /marks:
    post:
      operationId: createMark
      tags: [marks]
      summary: Record a mark from a station or from an employee's own phone
      x-body-limit-bytes: 1114112
      description: >
        The server decides the type and the work date. Sending an id again returns the stored mark with 200. An offline mark that breaks a rule is stored voided with the flag `pending_review`. Refusals: 409 `already_marked`, `mark_id_conflict`; 403 `station_disabled`, `employee_not_allowed`, `employee_mode_disabled`, `invalid_pin`, `clock_skew_exceeded`; 429 past 200 marks a day from one employee account.

      security:
        - station: []
        - employee: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MarkUpload'
      responses:
        '201':
          description: The new mark.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mark'
        '200':
          description: The mark that this caller stored earlier under the same id.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Mark'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listMarks
      tags: [marks]
      summary: List marks in time order, voided ones included
      description: An employee reads only their own marks.
      security:
        - admin: []
        - employee: []
      parameters:
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/SiteIdFilter'
        - name: from
          in: query
          description: First work date, inclusive.
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Last work date, inclusive.
          schema: {type: string, format: date}
        - name: order
          in: query
          description: '`asc` (the default) lists the oldest mark first.'
          schema:
            $ref: '#/components/schemas/MarkOrder'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of marks.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkPage'
        default:
          $ref: '#/components/responses/Error'
  /photos/{photoRef}:
    get:
      operationId: getPhoto
      tags: [marks]
      summary: Download a mark's photo or an enrolled photo
      description: An employee reads only their own photos. A `photoRef` always names the same bytes. Like every answer it is `no-store`, so that it does not outlast a sign-out on the phone.
      security:
        - admin: []
        - employee: []
      parameters:
        - name: photoRef
          in: path
          required: true
          schema: {type: string}
        - name: size
          in: query
          description: '`thumbnail` is at most 160 px wide; `full` is the default.'
          schema:
            $ref: '#/components/schemas/PhotoSize'
      responses:
        '200':
          description: The photo.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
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
        default:
          $ref: '#/components/responses/Error'
  /pay-periods:
    get:
      operationId: listPayPeriodRows
      tags: [payPeriods]
      summary: List the days, regular hours and overtime of each employee with a mark in the range, by name
      description: >
        A range over 31 days answers 422 `range_too_long`, a reversed one `range_reversed`. The weekly threshold counts the whole week, including its days outside the range and at other sites.

      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriodPage'}
        default:
          $ref: '#/components/responses/Error'
  /pay-periods/totals:
    get:
      operationId: getPayPeriodTotals
      tags: [payPeriods]
      summary: Total the rows of a range and list the locks on it
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriodTotals'}
        default:
          $ref: '#/components/responses/Error'
  /pay-periods/export:
    get:
      operationId: exportPayPeriod
      tags: [payPeriods]
      summary: Download the rows as CSV
      description: >
        UTF-8 with a byte-order mark. Columns: from, to, code, name, days, regular_hours, overtime_hours, total_hours, incomplete_days.

      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: {type: string}
        default:
          $ref: '#/components/responses/Error'
  /api/v1/pay-periods:
    get:
      operationId: listIntegrationPayPeriodRows
      tags: [integration]
      summary: List the days, regular hours and overtime of each employee for a range
      description: The same rows as `/pay-periods`. Once `locked` is true they stay as they are, unless an administrator unlocks the period.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriodPage'}
        default:
          $ref: '#/components/responses/Error'
  /period-locks:
    get:
      operationId: listPeriodLocks
      tags: [payPeriods]
      summary: List the locks, newest first, unlocked ones included
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of locks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PeriodLockList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: lockPeriod
      tags: [payPeriods]
      summary: Lock the hours of a range of at most 31 days, for every employee
      description: >
        Answers 409 `period_not_ended` when the range includes today or an overnight shift that is still open, and 409 `period_already_locked` when any of its dates is locked. Afterwards, a change to its hours answers 409 `period_locked`, and a late mark waits as `pending_review`.

      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LockPeriodRequest'}
      responses:
        '201':
          description: The lock.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PeriodLock'}
        default:
          $ref: '#/components/responses/Error'
  /period-locks/{id}/unlock:
    post:
      operationId: unlockPeriod
      tags: [payPeriods]
      summary: Unlock a period, with a reason
      description: Answers 409 `period_already_unlocked` for a lock that is no longer in force.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UnlockPeriodRequest'}
      responses:
        '200':
          description: The lock, with its unlocking.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PeriodLock'}
        default:
          $ref: '#/components/responses/Error'
  /auth/delete-account:
    post:
      operationId: deleteAccount
      tags: [auth]
      summary: Delete the caller's account
      description: >-
        Erases the login, its enrollments and every photo of its employee. The employee and their marks remain. Answers 422 `wrong_password` when `currentPassword` does not match.
      security: [{employee: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeleteAccountRequest'}
      responses:
        '204':
          description: The account is deleted and its sessions have ended.
        default:
          $ref: '#/components/responses/Error'
  /org/deletion:
    post:
      operationId: scheduleOrgDeletion
      tags: [org]
      summary: Schedule the organisation's erasure in 30 days
      description: >-
        Everything works until then, and a repeated request keeps the first date. Answers 422 `org_name_mismatch` unless `orgName` is the organisation's name in any letter case.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ScheduleOrgDeletionRequest'}
      responses:
        '200':
          description: The organisation with its `deletionDueAt`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Org'}
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: cancelOrgDeletion
      tags: [org]
      summary: Cancel the organisation's scheduled erasure
      description: Answers 409 `org_deletion_due` once `deletionDueAt` has passed.
      security: [{admin: []}]
      responses:
        '200':
          description: The organisation.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Org'}
        default:
          $ref: '#/components/responses/Error'
  /reports:
    get:
      operationId: listReportRows
      tags: [reports]
      summary: List one row per employee and work date, newest date first, then by name
      description: >
        An employee reads only their own rows. A range over 31 days answers 422 `range_too_long`, a reversed one `range_reversed`. `siteId` filters by the site of the day's first mark.

      security:
        - admin: []
        - employee: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of rows.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
        default:
          $ref: '#/components/responses/Error'
  /reports/totals:
    get:
      operationId: getReportTotals
      tags: [reports]
      summary: Total the hours of a range, with one entry for each date
      security:
        - admin: []
        - employee: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportTotals'
        default:
          $ref: '#/components/responses/Error'
  /reports/export-check:
    get:
      operationId: getExportCheck
      tags: [reports]
      summary: List what could still change the hours of a range
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The open points.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportCheck'
        default:
          $ref: '#/components/responses/Error'
  /reports/export:
    get:
      operationId: exportReport
      tags: [reports]
      summary: Download the rows as CSV, oldest date first
      description: >
        UTF-8 with a byte-order mark. Columns: date, code, name, site, first_in, last_out, worked_hours, flags (separated by spaces). Times are local.

      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: {type: string}
        default:
          $ref: '#/components/responses/Error'
  /review:
    get:
      operationId: listReviewItems
      tags: [review]
      summary: List flagged marks and faulty days, newest work date first
      description: An open IN of the current workday is not listed.
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
        default:
          $ref: '#/components/responses/Error'
  /review/count:
    get:
      operationId: getReviewCount
      tags: [review]
      summary: Count the items to review and the pending correction requests
      security:
        - admin: []
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewCount'
        default:
          $ref: '#/components/responses/Error'
  /review/decisions:
    post:
      operationId: decideReviewItems
      tags: [review]
      summary: Accept or void up to 200 review items
      description: >
        `accept` makes a pending mark count, and takes any other item off the list as it is. `void` needs a reason and voids the item's mark. Each item is decided on its own; one that cannot be is returned in `skipped`. Administrators receive the socket event `review:changed`.

      security:
        - admin: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewDecisionRequest'
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewDecisionResult'
        default:
          $ref: '#/components/responses/Error'
  /roll-call:
    get:
      operationId: getRollCall
      tags: [rollCall]
      summary: List everyone who is clocked in, with the site where they clocked in
      description: |
        Ordered by name. It lists each employee, of any status, whose latest mark is an IN of today's
        work date or of the last 16 hours, so a night worker stays listed after midnight.
      security: [{admin: []}]
      responses:
        '200':
          description: The employees.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RollCall'}
        default:
          $ref: '#/components/responses/Error'
  /shifts:
    get:
      operationId: listShifts
      tags: [shifts]
      summary: List every shift by start time
      security: [{admin: []}]
      responses:
        '200':
          description: The shifts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShiftList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createShift
      tags: [shifts]
      summary: Add a shift
      description: Answers 409 `shift_name_taken` for a name in use, and 409 `too_many_shifts` past 500.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShiftRequest'}
      responses:
        '201':
          description: The new shift.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Shift'}
        default:
          $ref: '#/components/responses/Error'
  /shifts/{id}:
    put:
      operationId: updateShift
      tags: [shifts]
      summary: Change a shift from today on
      description: Earlier dates keep the times that they had. Answers 409 `shift_name_taken` for a name in use.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ShiftRequest'}
      responses:
        '200':
          description: The changed shift.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Shift'}
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeShift
      tags: [shifts]
      summary: Remove a shift from today on
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Its employees have no shift from today. Earlier dates keep it.
        default:
          $ref: '#/components/responses/Error'
  /shift-assignments:
    get:
      operationId: listShiftAssignments
      tags: [shifts]
      summary: List the assignments that apply today or later, by employee and then by date
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of assignments.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShiftAssignmentList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: assignShift
      tags: [shifts]
      summary: Put employees on a shift, or on none, from a date
      description: It replaces whatever they had from that date on. Earlier dates keep their shift.
      security: [{admin: []}]
      x-body-limit-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignShiftRequest'}
      responses:
        '204':
          description: All of the employees were assigned.
        default:
          $ref: '#/components/responses/Error'
  /me/shift-days:
    get:
      operationId: listOwnShiftDays
      tags: [shifts]
      summary: List the calling employee's shift for each date of a range, oldest first
      description: A date without a shift is left out. A range over 31 days answers 422 `range_too_long`.
      security: [{employee: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
      responses:
        '200':
          description: The days.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ShiftDayList'}
        default:
          $ref: '#/components/responses/Error'
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Check that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default:
          $ref: '#/components/responses/Error'
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Check that the server can reach its database
      description: Answers 503 `unavailable` when it cannot.
      security: []
      responses:
        '200':
          description: The server can take requests.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default:
          $ref: '#/components/responses/Error'
  /openapi.yaml:
    get:
      operationId: getOpenApiDocument
      tags: [system]
      summary: Get this document
      security: []
      responses:
        '200':
          description: The OpenAPI document.
          content:
            application/yaml:
              schema: {type: string, format: binary}
        default:
          $ref: '#/components/responses/Error'
  /ws:
    get:
      operationId: openSocket
      tags: [system]
      summary: Open a WebSocket for live events
      description: |
        Send `SocketCredential` as the first message, within 10 seconds. The server answers with the
        event `ready`, then sends each event as a `SocketMessage`. The credential decides which events
        arrive. Events are not replayed, so fetch the current state after each `ready`.

        | Event | Receivers | Data |
        |---|---|---|
        | `ready` | all | none |
        | `pong` | the client that sent the event `ping` | none |
        | `token:expired` | a client whose token is no longer valid | none; send a new `SocketCredential` within 10 seconds, and no event is missed |
        | `org:updated` | all | none; the settings or the sites changed |
        | `mark:created`, `mark:voided` | administrators, stations, the employee concerned | `MarkEvent` |
        | `review:changed` | administrators | none; a correction or a review decision was saved |
        | `employee:changed` | administrators, stations, the employee | `EmployeeEvent` |
        | `enrollment:changed` | administrators, the account concerned | none; an enrollment was submitted or decided |
        | `mark-request:changed` | administrators, the employee concerned | none; a correction request was made or decided |
        | `shift:changed` | all | none; a shift or an assignment changed |
        | `lock:changed` | administrators | none; a pay period was locked or unlocked |
        | `alert:changed` | administrators | none; an alert was raised or read, or the alert settings changed |
        | `device:status` | administrators; the station that an administrator changed | `Device` |

        The server closes with 4401 when the credential is invalid, has expired or has lost access,
        with 4403 when it may not open a socket, and with 1012 when the client should reconnect.
      security: []
      responses:
        '101':
          description: The connection is upgraded. The schema lists the `data` that events carry.
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/MarkEvent'
                  - $ref: '#/components/schemas/Device'
                  - $ref: '#/components/schemas/EmployeeEvent'
        default:
          $ref: '#/components/responses/Error'
  /webhooks:
    get:
      operationId: listWebhooks
      tags: [webhooks]
      summary: List the webhooks, oldest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of webhooks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookList'}
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createWebhook
      tags: [webhooks]
      summary: Add a webhook
      description: |
        Each delivery is a `WebhookMessage`, signed as Standard Webhooks. An unusable URL answers 422
        `webhook_url_invalid`, and an eleventh webhook 409 `webhook_limit_reached`.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateWebhookRequest'}
      responses:
        '201':
          description: The webhook and its secret, which cannot be read again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookWithSecret'}
        default:
          $ref: '#/components/responses/Error'
  /webhooks/{id}:
    patch:
      operationId: updateWebhook
      tags: [webhooks]
      summary: Change, pause or resume a webhook
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateWebhookRequest'}
      responses:
        '200':
          description: The webhook.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Webhook'}
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteWebhook
      tags: [webhooks]
      summary: Delete a webhook with its log and its pending deliveries
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The webhook is deleted.
        default:
          $ref: '#/components/responses/Error'
  /webhooks/{id}/secret:
    post:
      operationId: replaceWebhookSecret
      tags: [webhooks]
      summary: Replace the signing secret
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The webhook and its new secret, which signs every later attempt.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookWithSecret'}
        default:
          $ref: '#/components/responses/Error'
  /webhooks/{id}/test:
    post:
      operationId: sendWebhookTest
      tags: [webhooks]
      summary: Send a `webhook.test` message once and wait for the outcome
      description: An organisation may send 20 tests a minute.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The delivery, which may have failed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookDelivery'}
        default:
          $ref: '#/components/responses/Error'
  /webhooks/{id}/deliveries:
    get:
      operationId: listWebhookDeliveries
      tags: [webhooks]
      summary: List the pending deliveries and the latest 100 finished ones, newest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of deliveries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookDeliveryList'}
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    admin:
      type: http
      scheme: bearer
      description: The access token of an administrator.
    employee:
      type: http
      scheme: bearer
      description: The access token of an employee's account.
    station:
      type: http
      scheme: bearer
      description: The device token that a station receives at pairing.
    apiKey:
      type: http
      scheme: bearer
      description: An API key issued by an administrator.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 1000}
    Limit:
      name: limit
      in: query
      description: The greatest number of items in the page; 100 when omitted.
      schema: {type: integer, minimum: 1, maximum: 1000}
    ChangeCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous answer.
      schema: {type: string, maxLength: 16000}
    EmployeeIdFilter:
      name: employeeId
      in: query
      schema: {type: string, format: uuid}
    SiteIdFilter:
      name: siteId
      in: query
      schema: {type: string, format: uuid}
    ReportFrom:
      name: from
      in: query
      required: true
      description: First work date, inclusive.
      schema: {type: string, format: date}
    ReportTo:
      name: to
      in: query
      required: true
      description: Last work date, inclusive.
      schema: {type: string, format: date}
  responses:
    Error:
      description: The request failed. A 429 or 503 answer may carry `Retry-After`, in seconds.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            A stable identifier. Any operation may answer `malformed_request` (400), `unauthenticated` (401),
            `forbidden` (403), `not_found` (404), `body_too_large` (413), `validation_failed` (422),
            `rate_limited` (429), `internal_error` (500) or `unavailable` (503).
        message: {type: string}
        fields:
          type: object
          description: The reason for each rejected field, by field name.
          additionalProperties: {type: string}
        violations:
          type: object
          description: |
            With `validation_failed`, the rule that a field in `fields` broke, by field name, for a client
            that words the reason itself. A field may have no entry.
          additionalProperties: {$ref: '#/components/schemas/Violation'}
    Violation:
      type: object
      required: [rule]
      properties:
        rule: {$ref: '#/components/schemas/ViolationRule'}
        limit:
          type: integer
          description: Characters for `min_length` and `max_length`, the value for `minimum` and `maximum`, days for `max_age`.
    ViolationRule:
      type: string
      description: A later release may add rules.
      enum: [required, min_length, max_length, minimum, maximum, email, time_zone, readable_text, year_range, not_future, max_age]
    MailLanguage:
      type: string
      description: The language of an e-mail.
      enum: [en, es]
    MailStatus:
      type: object
      required: [isConfigured]
      properties:
        isConfigured: {type: boolean}
    PasswordResetRequest:
      type: object
      required: [email, language]
      properties:
        email: {type: string, format: email, maxLength: 254}
        language: {$ref: '#/components/schemas/MailLanguage'}
    ResetPasswordRequest:
      type: object
      required: [email, code, newPassword]
      properties:
        email: {type: string, format: email, maxLength: 254}
        code: {type: string, minLength: 8, maxLength: 8, description: The 8 digits from the e-mail.}
        newPassword: {$ref: '#/components/schemas/NewPassword'}
    EmployeeAccount:
      type: object
      required: [email]
      properties:
        email: {type: string, nullable: true, description: Null when the employee has no account.}
    TemporaryPassword:
      type: object
      required: [email, temporaryPassword]
      properties:
        email: {type: string}
        temporaryPassword: {type: string}
    InvitationRequest:
      type: object
      required: [language]
      properties:
        language: {$ref: '#/components/schemas/MailLanguage'}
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
    NewPassword:
      type: string
      format: password
      description: At least 8 characters and at most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    RegisterOrgRequest:
      type: object
      required: [email, password, orgName, timeZone]
      properties:
        email: {type: string, format: email, maxLength: 254}
        password: {$ref: '#/components/schemas/NewPassword'}
        orgName: {type: string, minLength: 1, maxLength: 100}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
    JoinOrgRequest:
      type: object
      required: [joinCode, email, password]
      properties:
        joinCode:
          type: string
          description: Letter case, spaces and hyphens are ignored.
          minLength: 1
          maxLength: 32
        email: {type: string, format: email, maxLength: 254}
        password: {$ref: '#/components/schemas/NewPassword'}
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: {type: string, minLength: 1, maxLength: 254}
        password: {type: string, format: password, minLength: 1}
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: {type: string, minLength: 1}
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {type: string, format: password, minLength: 1}
        newPassword: {$ref: '#/components/schemas/NewPassword'}
    CreateAdminRequest:
      type: object
      required: [email, password]
      properties:
        email: {type: string, format: email, maxLength: 254}
        password: {$ref: '#/components/schemas/NewPassword'}
    AuthSession:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: {type: string, description: Valid for 15 minutes.}
        refreshToken: {type: string, description: Expires after 90 days without use.}
        user: {$ref: '#/components/schemas/User'}
    UserRole:
      type: string
      enum: [admin, employee]
    User:
      type: object
      required: [id, orgId, role, employeeId, email]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/UserRole'}
        employeeId: {type: string, format: uuid, nullable: true}
        email: {type: string}
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/User'}}
        nextCursor: {type: string, nullable: true}
    Me:
      type: object
      required: [user, org, sites, employee, enrollment]
      properties:
        user: {$ref: '#/components/schemas/User'}
        org: {$ref: '#/components/schemas/OrgSettings'}
        sites: {type: array, items: {$ref: '#/components/schemas/Site'}}
        employee:
          description: Null for an administrator, and for an employee until enrollment is approved.
          nullable: true
          allOf: [{$ref: '#/components/schemas/Employee'}]
        enrollment:
          description: The account's newest enrollment, if it has one.
          nullable: true
          allOf: [{$ref: '#/components/schemas/OwnEnrollment'}]
    CorrectionAction:
      type: string
      enum: [add, void, change_time]
    CorrectionRequest:
      type: object
      required: [action]
      properties:
        action:
          $ref: '#/components/schemas/CorrectionAction'
        employeeId: {type: string, format: uuid}
        markId: {type: string, format: uuid}
        type:
          $ref: '#/components/schemas/MarkType'
        at: {type: string, format: date-time}
        reason: {type: string, maxLength: 500, description: Required except in a preview.}
    CorrectionResult:
      type: object
      required: [mark]
      properties:
        mark:
          $ref: '#/components/schemas/Mark'
    CorrectionPreview:
      type: object
      required: [markId, days]
      properties:
        markId: {type: string, format: uuid, description: The added or voided mark among `days`.}
        days:
          type: array
          items:
            $ref: '#/components/schemas/PreviewDay'
    PreviewDay:
      type: object
      required: [workDate, previousWorkedHours, workedHours, flags, stillIn, intervals, marks]
      properties:
        workDate: {type: string, format: date}
        previousWorkedHours: {type: number, format: double}
        workedHours: {type: number, format: double}
        flags:
          type: array
          items:
            $ref: '#/components/schemas/DayFlag'
        stillIn: {type: boolean}
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/WorkInterval'
        marks:
          type: array
          items:
            $ref: '#/components/schemas/Mark'
    VoidsPreviewRequest:
      type: object
      required: [markIds]
      properties:
        markIds:
          type: array
          minItems: 1
          maxItems: 200
          items: {type: string, format: uuid}
    VoidsPreview:
      type: object
      required: [days]
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/HoursChange'
    HoursChange:
      type: object
      required: [employeeId, employeeName, workDate, previousWorkedHours, workedHours]
      properties:
        employeeId: {type: string, format: uuid}
        employeeName: {type: string}
        workDate: {type: string, format: date}
        previousWorkedHours: {type: number, format: double}
        workedHours: {type: number, format: double}
    CorrectionKind:
      type: string
      description: '`accept` is a review decision that made a pending mark count.'
      enum: [add, void, change_time, accept]
    Correction:
      type: object
      required: [id, action, mark, previousAt, reason, author, createdAt]
      properties:
        id: {type: string, format: uuid}
        action:
          $ref: '#/components/schemas/CorrectionKind'
        mark:
          $ref: '#/components/schemas/Mark'
        previousAt:
          type: string
          format: date-time
          nullable: true
          description: For `change_time`, the time of the replaced mark.
        reason: {type: string, nullable: true, description: Null only for `accept`.}
        author: {type: string, description: The administrator's e-mail.}
        createdAt: {type: string, format: date-time}
    CorrectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
        nextCursor: {type: string, nullable: true}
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
    EmployeeStatus:
      type: string
      enum: [pending, active, inactive, rejected]
    Employee:
      type: object
      required: [id, orgId, code, name, email, siteId, photoRef, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        email: {type: string, nullable: true}
        siteId: {type: string, format: uuid}
        photoRef: {type: string, nullable: true, description: The photo taken at enrollment.}
        status: {$ref: '#/components/schemas/EmployeeStatus'}
        createdAt: {type: string, format: date-time}
    EmployeeList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Employee'}
        nextCursor: {type: string, nullable: true}
    CreateEmployeeRequest:
      type: object
      required: [code, name, siteId]
      properties:
        code: {type: string, description: 1–20 letters and digits.}
        name: {type: string, description: 1–100 characters.}
        siteId: {type: string, format: uuid}
        email: {type: string, description: An e-mail address; empty for none.}
        pin: {type: string, pattern: '^[0-9]{4,6}$'}
    CreatedEmployee:
      type: object
      required: [employee]
      properties:
        employee: {$ref: '#/components/schemas/Employee'}
        temporaryPin: {type: string}
    UpdateEmployeeRequest:
      type: object
      properties:
        code: {type: string, description: 1–20 letters and digits.}
        name: {type: string, description: 1–100 characters.}
        siteId: {type: string, format: uuid}
        email:
          type: string
          nullable: true
          description: An e-mail address. Null or an empty string removes it.
          x-go-type: nullable.Nullable[string]
          x-go-type-import: {path: github.com/oapi-codegen/nullable}
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        status: {$ref: '#/components/schemas/SettableEmployeeStatus'}
    SettableEmployeeStatus:
      type: string
      enum: [active, inactive]
    ResetPin:
      type: object
      required: [temporaryPin]
      properties:
        temporaryPin: {type: string}
    ApprovalStatus:
      type: string
      enum: [pending, approved, rejected]
    EnrollmentMatchField:
      type: string
      enum: [email, code]
    EnrollmentUpload:
      type: object
      required: [name, code, siteId, pin, photo]
      properties:
        name: {type: string, description: 1–100 characters.}
        code: {type: string, description: 1–20 letters and digits.}
        siteId: {type: string, format: uuid}
        pin: {type: string, pattern: '^[0-9]{4,6}$'}
        photo: {type: string, format: binary, description: 'JPEG, at most 1 MB and 2,000 px a side.'}
    OwnEnrollment:
      type: object
      description: The values that the person entered. It holds nothing of a matched employee.
      required: [id, status, name, code, siteId, createdAt]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ApprovalStatus'}
        name: {type: string}
        code: {type: string}
        siteId: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
    EnrollmentMatch:
      type: object
      description: The existing employee that an enrollment asks to link to.
      required: [field, employee, isSamePin]
      properties:
        field: {$ref: '#/components/schemas/EnrollmentMatchField'}
        employee: {$ref: '#/components/schemas/Employee'}
        isSamePin: {type: boolean, description: The PIN entered equals the employee's current PIN.}
    Enrollment:
      type: object
      required: [id, status, name, code, siteId, email, photoRef, createdAt]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ApprovalStatus'}
        name: {type: string}
        code: {type: string}
        siteId: {type: string, format: uuid}
        email: {type: string, description: The account's address. It has not been verified.}
        photoRef: {type: string}
        createdAt: {type: string, format: date-time}
        match: {$ref: '#/components/schemas/EnrollmentMatch'}
    EnrollmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Enrollment'}}
        nextCursor: {type: string, nullable: true}
    ChangeOwnPinRequest:
      type: object
      required: [currentPin, newPin]
      properties:
        currentPin: {type: string, pattern: '^[0-9]{4,6}$'}
        newPin: {type: string, pattern: '^[0-9]{4,6}$'}
    ImportErrorCode:
      type: string
      enum: [extra_cells, invalid_code, duplicate_code, code_taken, empty_name, invalid_name, invalid_email, missing_site, unknown_site]
    ImportRow:
      type: object
      required: [row, code, name, email, site]
      properties:
        row: {type: integer, description: The row number that a spreadsheet shows.}
        code: {type: string}
        name: {type: string}
        email: {type: string}
        site: {type: string}
        error: {type: string, description: Why the row is rejected; absent on a valid row.}
        errorCode: {$ref: '#/components/schemas/ImportErrorCode'}
        duplicateOfRow: {type: integer, description: With `duplicate_code`; the earlier row that has the code.}
        temporaryPin: {type: string}
    ImportResult:
      type: object
      required: [accepted, rejected, rows]
      properties:
        batchId: {type: string, format: uuid, description: Absent from a preview.}
        accepted: {type: integer}
        rejected: {type: integer}
        rows:
          type: array
          items: {$ref: '#/components/schemas/ImportRow'}
    ImportBatchError:
      type: object
      required: [row, message]
      properties:
        row: {type: integer}
        message: {type: string}
    ImportBatch:
      type: object
      required: [id, rows, accepted, rejected, errors, createdAt]
      properties:
        id: {type: string, format: uuid}
        rows: {type: integer}
        accepted: {type: integer}
        rejected: {type: integer}
        errors:
          type: array
          items: {$ref: '#/components/schemas/ImportBatchError'}
        createdAt: {type: string, format: date-time}
    ImportBatchList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ImportBatch'}
        nextCursor: {type: string, nullable: true}
    ReissuedPins:
      type: object
      required: [rows]
      properties:
        rows:
          type: array
          items: {$ref: '#/components/schemas/ImportRow'}
    ApiKey:
      type: object
      required: [id, prefix, label, createdAt, lastUsedAt, revokedAt]
      properties:
        id: {type: string, format: uuid}
        prefix: {type: string, description: The first characters of the key.}
        label: {type: string}
        createdAt: {type: string, format: date-time}
        lastUsedAt: {type: string, format: date-time, nullable: true}
        revokedAt: {type: string, format: date-time, nullable: true}
    ApiKeyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ApiKey'}}
        nextCursor: {type: string, nullable: true}
    CreateApiKeyRequest:
      type: object
      required: [label]
      properties:
        label: {type: string, minLength: 1, maxLength: 100}
    CreatedApiKey:
      type: object
      required: [id, prefix, label, key]
      properties:
        id: {type: string, format: uuid}
        prefix: {type: string}
        label: {type: string}
        key: {type: string}
    MarkChanges:
      type: object
      required: [items, nextCursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Mark'}}
        nextCursor: {type: string, description: 'Never null, so that a client can always resume.'}
        hasMore: {type: boolean, description: False once the client has every change committed before the request.}
    LiveStatus:
      type: string
      enum: [in, out, absent]
    LiveCounts:
      type: object
      required: [in, out, absent]
      properties:
        in: {type: integer}
        out: {type: integer}
        absent: {type: integer}
    LiveEntry:
      type: object
      description: >
        `shift` is yesterday's while it is still running, otherwise today's, and is left out for an employee without one.

      required: [employeeId, code, name, siteId, photoRef, status, lastMarkAt]
      properties:
        employeeId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        siteId: {type: string, format: uuid}
        photoRef: {type: string, nullable: true}
        status:
          $ref: '#/components/schemas/LiveStatus'
        lastMarkAt: {type: string, format: date-time, nullable: true, description: Null when absent.}
        shift:
          $ref: '#/components/schemas/ShiftDay'
    Live:
      type: object
      required: [date, counts, items]
      properties:
        date: {type: string, format: date, description: Today in the organisation's time zone.}
        counts:
          $ref: '#/components/schemas/LiveCounts'
        items:
          type: array
          items:
            $ref: '#/components/schemas/LiveEntry'
    OwnStatus:
      type: object
      required: [status]
      properties:
        status:
          $ref: '#/components/schemas/LiveStatus'
        lastMark:
          $ref: '#/components/schemas/LastMark'
    NewMarkRequest:
      type: object
      required: [type, at, reason]
      properties:
        type: {$ref: '#/components/schemas/MarkType'}
        at: {type: string, format: date-time}
        reason: {type: string, minLength: 1, maxLength: 500}
    MarkRequestRejection:
      type: object
      required: [reason]
      properties:
        reason: {type: string, minLength: 1, maxLength: 500, description: Shown to the employee.}
    MarkRequest:
      type: object
      description: An employee's correction request for a missing mark.
      required: [id, employeeId, employeeName, employeeCode, type, at, workDate, reason, status, rejectionReason, createdAt]
      properties:
        id: {type: string, format: uuid}
        employeeId: {type: string, format: uuid}
        employeeName: {type: string}
        employeeCode: {type: string}
        type: {$ref: '#/components/schemas/MarkType'}
        at: {type: string, format: date-time}
        workDate: {type: string, format: date}
        reason: {type: string}
        status: {$ref: '#/components/schemas/ApprovalStatus'}
        rejectionReason: {type: string, nullable: true}
        createdAt: {type: string, format: date-time}
    MarkRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MarkRequest'}}
        nextCursor: {type: string, nullable: true}
    MarkType:
      type: string
      enum: [in, out]
    MarkSource:
      type: string
      enum: [station, employee, admin]
    MarkFlag:
      type: string
      enum: [late_sync, clock_skew, unverified_time, type_changed, pending_review]
    MarkOrder:
      type: string
      enum: [asc, desc]
    PhotoSize:
      type: string
      enum: [full, thumbnail]
    ReviewCause:
      type: string
      description: Why a mark was stored voided with `pending_review`.
      enum:
        - employee_not_active
        - invalid_pin
        - station_disabled
        - station_revoked
        - employee_mode_disabled
        - future_time
        - day_corrected
        - period_locked
    MarkUpload:
      type: object
      required: [id, type, at, sentAt, faceCount, offline, photo]
      properties:
        id: {type: string, format: uuid, description: Generated by the phone.}
        employeeId:
          type: string
          format: uuid
          description: Required from a station. An employee's id comes from their token.
        type:
          $ref: '#/components/schemas/MarkType'
        at: {type: string, format: date-time, description: The phone's clock at marking.}
        sentAt: {type: string, format: date-time, description: The phone's clock at sending.}
        faceCount: {type: integer, description: Must be 1.}
        offline: {type: boolean}
        typeOverridden:
          type: boolean
          description: The person switched the type. Honoured while overnight shifts are on.
        pinProof: {type: string, description: Required from a station; 64 lower-case hex digits.}
        deviceId:
          type: string
          format: uuid
          description: The station that took the mark, if the phone has been paired again since.
        photo: {type: string, format: binary, description: 'JPEG, at most 1 MB and 2,000 px a side.'}
    Mark:
      type: object
      required:
        - id
        - orgId
        - employeeId
        - employeeName
        - employeeCode
        - siteId
        - type
        - reportedType
        - at
        - receivedAt
        - workDate
        - shiftStartedAt
        - source
        - deviceId
        - deviceName
        - photoRef
        - faceCount
        - offline
        - voided
        - reason
        - createdBy
        - correctedBy
        - correctedAt
        - flags
        - needsReview
        - clockSkewSeconds
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        employeeId: {type: string, format: uuid}
        employeeName: {type: string}
        employeeCode: {type: string}
        siteId: {type: string, format: uuid, description: "The station's site, else the employee's."}
        type:
          $ref: '#/components/schemas/MarkType'
        reportedType:
          $ref: '#/components/schemas/MarkType'
        at: {type: string, format: date-time}
        receivedAt: {type: string, format: date-time}
        workDate: {type: string, format: date}
        shiftStartedAt:
          type: string
          format: date-time
          description: Time of the first mark of this mark's shift, or of its day without overnight shifts.
        source:
          $ref: '#/components/schemas/MarkSource'
        deviceId: {type: string, format: uuid, nullable: true}
        deviceName: {type: string, nullable: true}
        photoRef: {type: string, nullable: true, description: Null for an administrator's mark and after the photo has been deleted.}
        faceCount: {type: integer}
        offline: {type: boolean}
        voided: {type: boolean}
        reason:
          type: string
          nullable: true
          description: Reason of the latest correction that added or voided this mark.
        createdBy: {type: string, format: uuid, description: Id of the station or user that sent the mark.}
        correctedBy: {type: string, nullable: true, description: E-mail of that correction's author.}
        correctedAt: {type: string, format: date-time, nullable: true}
        flags:
          type: array
          items:
            $ref: '#/components/schemas/MarkFlag'
        needsReview: {type: boolean, description: The mark is in the review list.}
        reviewCause:
          $ref: '#/components/schemas/ReviewCause'
        clockSkewSeconds:
          type: integer
          format: int64
          nullable: true
          description: With `clock_skew`, the phone's clock minus the server's.
    MarkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Mark'
        nextCursor: {type: string, nullable: true}
    LastMark:
      type: object
      description: An employee's latest non-voided mark; enough to work out the next type offline.
      required: [id, at, type, workDate, shiftStartedAt]
      properties:
        id: {type: string, format: uuid}
        at: {type: string, format: date-time}
        type:
          $ref: '#/components/schemas/MarkType'
        workDate: {type: string, format: date}
        shiftStartedAt: {type: string, format: date-time}
    MarkEvent:
      type: object
      description: >
        Data of the socket events `mark:created` (also sent when a pending mark is accepted) and `mark:voided`. Administrators, stations and the employee concerned receive them. `status`, `lastMarkAt` and `lastMark` are the employee's state after the change.

      required: [id, employeeId, siteId, type, at, workDate, voided, needsReview, status, lastMarkAt]
      properties:
        siteId: {type: string, format: uuid, description: The site of the mark.}
        id: {type: string, format: uuid}
        employeeId: {type: string, format: uuid}
        type:
          $ref: '#/components/schemas/MarkType'
        at: {type: string, format: date-time}
        workDate: {type: string, format: date}
        voided: {type: boolean}
        needsReview: {type: boolean}
        status:
          $ref: '#/components/schemas/LiveStatus'
        lastMarkAt: {type: string, format: date-time, nullable: true}
        lastMark:
          $ref: '#/components/schemas/LastMark'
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
    PayPeriodRow:
      type: object
      required: [employeeId, code, name, dayCount, regularHours, overtimeHours, totalHours, incompleteDayCount]
      properties:
        employeeId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        dayCount: {type: integer, description: The work dates with hours above zero.}
        regularHours: {type: number, format: double}
        overtimeHours: {type: number, format: double}
        totalHours: {type: number, format: double}
        incompleteDayCount: {type: integer, description: The work dates with a missing IN or OUT. Being still in is not counted.}
    PayPeriodPage:
      type: object
      required: [items, nextCursor, locked]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayPeriodRow'}}
        nextCursor: {type: string, nullable: true}
        locked: {type: boolean, description: Every date of the range is locked.}
    PayPeriodTotals:
      type: object
      required: [employeeCount, regularHours, overtimeHours, totalHours, incompleteDayCount, locked, locks]
      properties:
        employeeCount: {type: integer}
        regularHours: {type: number, format: double}
        overtimeHours: {type: number, format: double}
        totalHours: {type: number, format: double}
        incompleteDayCount: {type: integer}
        locked: {type: boolean, description: Every date of the range is locked.}
        locks:
          type: array
          description: The locks in force on any date of the range, oldest date first.
          items: {$ref: '#/components/schemas/PeriodLock'}
    PeriodLock:
      type: object
      required: [id, from, to, lockedAt, lockedByEmail, unlockedAt, unlockedByEmail, unlockReason]
      properties:
        id: {type: string, format: uuid}
        from: {type: string, format: date}
        to: {type: string, format: date}
        lockedAt: {type: string, format: date-time}
        lockedByEmail: {type: string}
        unlockedAt: {type: string, format: date-time, nullable: true, description: Null while the lock is in force.}
        unlockedByEmail: {type: string, nullable: true}
        unlockReason: {type: string, nullable: true}
    PeriodLockList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PeriodLock'}}
        nextCursor: {type: string, nullable: true}
    LockPeriodRequest:
      type: object
      required: [from, to]
      properties:
        from: {type: string, format: date}
        to: {type: string, format: date}
    UnlockPeriodRequest:
      type: object
      required: [reason]
      properties:
        reason: {type: string, minLength: 1, maxLength: 500}
    DeleteAccountRequest:
      type: object
      required: [currentPassword]
      properties:
        currentPassword: {type: string, format: password, minLength: 1}
    ScheduleOrgDeletionRequest:
      type: object
      required: [orgName]
      properties:
        orgName: {type: string, minLength: 1, maxLength: 100}
    DayFlag:
      type: string
      enum: [ambiguous_pairs, long_interval, missing_in, missing_out]
    WorkInterval:
      type: object
      description: An IN and its OUT. One end is null when that mark is missing.
      required: [in, out]
      properties:
        in: {type: string, format: date-time, nullable: true}
        out: {type: string, format: date-time, nullable: true}
    ReportRow:
      type: object
      required: [workDate, employeeId, code, name, siteId, firstIn, lastOut, workedHours, workedSeconds, flags, stillIn, intervals]
      properties:
        workDate: {type: string, format: date}
        employeeId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        siteId: {type: string, format: uuid}
        firstIn: {type: string, format: date-time, nullable: true}
        lastOut: {type: string, format: date-time, nullable: true}
        workedHours: {type: number, format: double}
        workedSeconds: {type: integer}
        minutesLate: {type: integer, description: Present only when the day holds a late arrival for a shift.}
        flags:
          type: array
          items:
            $ref: '#/components/schemas/DayFlag'
        stillIn:
          type: boolean
          description: The last interval is an open IN of the current workday, so its `missing_out` is no fault.
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/WorkInterval'
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        nextCursor: {type: string, nullable: true}
    DailyTotal:
      type: object
      required: [workDate, workedHours, employeeCount]
      properties:
        workDate: {type: string, format: date}
        workedHours: {type: number, format: double}
        employeeCount: {type: integer}
    ReportTotals:
      type: object
      required: [workedHours, rowCount, missingOutCount, days]
      properties:
        workedHours: {type: number, format: double, description: The sum of the rounded days.}
        rowCount: {type: integer}
        missingOutCount: {type: integer, description: Employees who are still in are not counted.}
        days:
          type: array
          description: Every date of the range, oldest first.
          items:
            $ref: '#/components/schemas/DailyTotal'
    UnsyncedStation:
      type: object
      required: [id, name, queuedMarkCount, lastSeenAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        queuedMarkCount: {type: integer, description: As last reported.}
        lastSeenAt: {type: string, format: date-time, nullable: true}
    ExportCheck:
      type: object
      required: [missingOutCount, stillInCount, openReviewCount, stations]
      properties:
        missingOutCount: {type: integer}
        stillInCount: {type: integer}
        openReviewCount: {type: integer, description: Review items other than missing outs.}
        stations:
          type: array
          description: Stations that report unsent marks, or that went offline before the range ended.
          items:
            $ref: '#/components/schemas/UnsyncedStation'
    ReviewKind:
      type: string
      description: '`flagged_mark` is explained by the mark''s `flags` and `reviewCause`; the others are day flags.'
      enum: [flagged_mark, missing_out, missing_in, long_interval]
    ReviewItem:
      type: object
      required: [kind, mark, enrolledPhotoRef, workedHours, intervals]
      description: >
        Identified by `kind` and `mark.id`. For a day, `mark` is the IN without an OUT, the OUT without an IN, or the OUT that ends the long interval.

      properties:
        kind:
          $ref: '#/components/schemas/ReviewKind'
        mark:
          $ref: '#/components/schemas/Mark'
        enrolledPhotoRef: {type: string, nullable: true}
        workedHours: {type: number, format: double, description: Hours of the mark's work date.}
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/WorkInterval'
        suggestedCorrection:
          $ref: '#/components/schemas/CorrectionRequest'
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
        nextCursor: {type: string, nullable: true}
    ReviewCount:
      type: object
      required: [count]
      properties:
        count: {type: integer}
    ReviewDecision:
      type: string
      enum: [accept, void]
    ReviewItemKey:
      type: object
      required: [kind, markId]
      properties:
        kind:
          $ref: '#/components/schemas/ReviewKind'
        markId: {type: string, format: uuid}
    ReviewDecisionRequest:
      type: object
      required: [decision, items]
      properties:
        decision:
          $ref: '#/components/schemas/ReviewDecision'
        items:
          type: array
          minItems: 1
          maxItems: 200
          items:
            $ref: '#/components/schemas/ReviewItemKey'
        reason: {type: string, maxLength: 500, description: Required for `void`.}
    SkippedReviewItem:
      type: object
      required: [markId, code]
      properties:
        markId: {type: string, format: uuid}
        code: {type: string, description: 'An error code, such as `already_marked`.'}
    ReviewDecisionResult:
      type: object
      required: [decidedCount, skipped]
      properties:
        decidedCount: {type: integer}
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedReviewItem'
    RollCall:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/RollCallEntry'}}
    RollCallEntry:
      type: object
      required: [employeeId, code, name, siteId, clockedInAt]
      properties:
        employeeId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        siteId: {type: string, format: uuid, description: "The site of the mark: the station's, else the employee's."}
        clockedInAt: {type: string, format: date-time}
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      example: '09:00'
      description: A local time as `HH:mm`.
    Weekday:
      type: integer
      minimum: 1
      maximum: 7
      description: An ISO weekday, from 1 for Monday to 7 for Sunday.
    ShiftRequest:
      type: object
      required: [name, startTime, endTime, weekdays, graceMinutes]
      description: An `endTime` before `startTime` is on the next date. The two must differ.
      properties:
        name: {type: string, minLength: 1, maxLength: 60}
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        endTime: {$ref: '#/components/schemas/TimeOfDay'}
        weekdays:
          type: array
          description: The days on which the shift starts.
          minItems: 1
          maxItems: 7
          items: {$ref: '#/components/schemas/Weekday'}
        graceMinutes: {type: integer, minimum: 0, maximum: 120}
    Shift:
      type: object
      required: [id, name, startTime, endTime, weekdays, graceMinutes, employeeCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        startTime: {$ref: '#/components/schemas/TimeOfDay'}
        endTime: {$ref: '#/components/schemas/TimeOfDay'}
        weekdays: {type: array, items: {$ref: '#/components/schemas/Weekday'}}
        graceMinutes: {type: integer}
        employeeCount: {type: integer, description: The active employees who are on the shift today or later.}
    ShiftList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Shift'}}
    AssignShiftRequest:
      type: object
      required: [employeeIds, from]
      properties:
        shiftId: {type: string, format: uuid, description: Omit it to leave the employees without a shift.}
        employeeIds: {type: array, minItems: 1, maxItems: 20000, items: {type: string, format: uuid}}
        from: {type: string, format: date}
    ShiftAssignment:
      type: object
      required: [employeeId, shiftId, from, to]
      properties:
        employeeId: {type: string, format: uuid}
        shiftId: {type: string, format: uuid}
        from: {type: string, format: date}
        to: {type: string, format: date, nullable: true, description: 'The last date, or null without an end.'}
    ShiftAssignmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ShiftAssignment'}}
        nextCursor: {type: string, nullable: true}
    ShiftDay:
      type: object
      description: An employee's shift on one date. On a day off, the times are those that it would have.
      required: [date, name, isDayOff, startsAt, lateFrom, endsAt, arrivedAt, minutesLate]
      properties:
        date: {type: string, format: date}
        name: {type: string}
        isDayOff: {type: boolean}
        startsAt: {type: string, format: date-time}
        lateFrom: {type: string, format: date-time, description: The first instant past the grace minutes.}
        endsAt: {type: string, format: date-time}
        arrivedAt: {type: string, format: date-time, nullable: true}
        minutesLate: {type: integer, description: 'Counted from the start; 0 within the grace minutes or without an arrival.'}
    ShiftDayList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ShiftDay'}}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    EmployeeEvent:
      type: object
      properties:
        employeeId: {type: string, format: uuid, description: 'The employee who was added or changed. Absent when there may be several, as after an import.'}
    SocketCredential:
      type: object
      required: [token]
      properties:
        token: {type: string, description: An access token or a device token.}
    SocketMessage:
      type: object
      required: [event]
      properties:
        event: {type: string}
        data: {type: object, additionalProperties: true}
    WebhookEvent:
      type: string
      enum:
        - mark.created
        - mark.updated
        - mark.voided
        - employee.created
        - employee.updated
        - station.status_changed
        - station.offline
        - station.online
    Webhook:
      type: object
      required: [id, url, events, isEnabled, isFailing, createdAt]
      properties:
        id: {type: string, format: uuid}
        url: {type: string}
        events: {type: array, items: {$ref: '#/components/schemas/WebhookEvent'}}
        isEnabled: {type: boolean, description: A paused webhook records no events.}
        isFailing: {type: boolean, description: True when the latest attempt failed.}
        createdAt: {type: string, format: date-time}
    WebhookList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Webhook'}}
        nextCursor: {type: string, nullable: true}
    WebhookWithSecret:
      type: object
      required: [webhook, secret]
      properties:
        webhook: {$ref: '#/components/schemas/Webhook'}
        secret: {type: string}
    CreateWebhookRequest:
      type: object
      required: [url, events]
      properties:
        url: {type: string, minLength: 1, maxLength: 2000}
        events: {type: array, minItems: 1, maxItems: 20, items: {$ref: '#/components/schemas/WebhookEvent'}}
    UpdateWebhookRequest:
      type: object
      properties:
        url: {type: string, minLength: 1, maxLength: 2000}
        events: {type: array, minItems: 1, maxItems: 20, items: {$ref: '#/components/schemas/WebhookEvent'}}
        isEnabled: {type: boolean}
    WebhookDeliveryStatus:
      type: string
      enum: [pending, delivered, failed]
    WebhookFailure:
      type: string
      enum: [error_status, redirect, timeout, address_not_allowed, host_not_found, certificate_invalid, connection_failed]
    WebhookDelivery:
      type: object
      required: [id, event, status, attemptCount, createdAt]
      properties:
        id: {type: string, format: uuid, description: The value of the `webhook-id` header.}
        event: {type: string, description: 'A `WebhookEvent`, or `webhook.test`.'}
        status: {$ref: '#/components/schemas/WebhookDeliveryStatus'}
        attemptCount: {type: integer}
        createdAt: {type: string, format: date-time}
        lastAttemptAt: {type: string, format: date-time}
        nextAttemptAt: {type: string, format: date-time, description: Present while a retry is scheduled.}
        responseStatus: {type: integer, description: The HTTP status of the latest attempt.}
        failure: {$ref: '#/components/schemas/WebhookFailure'}
    WebhookDeliveryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WebhookDelivery'}}
        nextCursor: {type: string, nullable: true}
    WebhookMessage:
      type: object
      description: The body of a delivery.
      required: [type, timestamp, data]
      properties:
        type: {type: string, description: 'A `WebhookEvent`, or `webhook.test`.'}
        timestamp: {type: string, format: date-time, description: When the event happened.}
        data:
          description: A `Mark`, an `Employee` or a `WebhookStation` as it is at sending; an empty object in a test.
    WebhookStation:
      type: object
      required: [id, orgId, name, siteId, status, lastSeenAt]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        siteId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/DeviceStatus'}
        lastSeenAt: {type: string, format: date-time, nullable: true}
