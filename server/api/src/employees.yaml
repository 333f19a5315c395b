paths:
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
components:
  schemas:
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
