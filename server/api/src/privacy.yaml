paths:
  /auth/delete-account:
    post:
      operationId: deleteAccount
      tags: [auth]
      summary: Delete the caller's account
      description: >-
        Erases the login, its enrollments and every photo of its employee. The employee and their marks remain.
        Answers 422 `wrong_password` when `currentPassword` does not match.
      security: [{employee: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeleteAccountRequest'}
      responses:
        '204':
          description: The account is deleted and its sessions have ended.
  /org/deletion:
    post:
      operationId: scheduleOrgDeletion
      tags: [org]
      summary: Schedule the organisation's erasure in 30 days
      description: >-
        Everything works until then, and a repeated request keeps the first date.
        Answers 422 `org_name_mismatch` unless `orgName` is the organisation's name in any letter case.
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
components:
  schemas:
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
