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
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      tags: [accountMail]
      summary: Send a password reset code by e-mail
      description: >
        The answer is the same whether or not the address has an account. A new code replaces the
        previous one. Refusals: 409 `mail_not_configured`; 429 past 5 requests an hour for one e-mail address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204':
          description: The code will be sent if the address has an account.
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
  /employees/{id}/invite:
    post:
      operationId: inviteEmployee
      tags: [accountMail]
      summary: Send the join code to an employee's e-mail address
      description: >
        Refusals: 409 `mail_not_configured`, `employee_has_no_email`, `employee_has_account`; 429 past
        3 invitations a day for one employee, or 500 for the organisation.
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
components:
  schemas:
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
