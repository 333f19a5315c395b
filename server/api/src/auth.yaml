paths:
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
components:
  schemas:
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
