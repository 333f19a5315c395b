paths:
  /mark-requests:
    post:
      operationId: createMarkRequest
      tags: [markRequests]
      summary: Ask an administrator to add a missing mark
      description: >
        Refusals: 403 `employee_not_allowed`; 409 `already_marked`, `mark_already_requested`; 422 for an
        `at` in the future or over 90 days ago; 429 past 20 requests a day.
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
components:
  schemas:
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
