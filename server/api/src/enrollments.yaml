paths:
  /enrollments:
    post:
      operationId: createEnrollment
      tags: [enrollments]
      summary: Ask an administrator to link the caller's account to an employee
      x-body-limit-bytes: 1114112
      description: >
        The enrollment matches an employee without an account, by e-mail address or else by code, and
        otherwise creates a pending employee. The answer does not say which. Refusals: 409
        `already_enrolled`, `enrollment_pending`, `employee_code_taken`; 429 past 20 attempts an hour.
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
  /enrollments/{id}/approve:
    post:
      operationId: approveEnrollment
      tags: [enrollments]
      summary: Link the account to the employee and apply the new PIN and photo
      description: >
        A pending employee becomes active; a matched employee keeps their status, name, code and site.
        Refusals: 409 `already_decided`, `employee_has_account`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The approved enrollment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnEnrollment'}
  /enrollments/{id}/reject:
    post:
      operationId: rejectEnrollment
      tags: [enrollments]
      summary: Reject an enrollment
      description: >
        A pending employee becomes rejected; a matched employee stays as they are. The account may
        enroll again. Answers 409 `already_decided`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The rejected enrollment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OwnEnrollment'}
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
  /employees/{id}/unlink-account:
    post:
      operationId: unlinkEmployeeAccount
      tags: [employees]
      summary: Undo the approval that linked an account to an employee
      description: >-
        The account's enrollment becomes rejected. The employee keeps their marks and status, loses the
        enrolled photo and gets a temporary PIN. Answers 409 `employee_has_no_account`.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The new PIN, which cannot be read again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ResetPin'}
components:
  schemas:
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
