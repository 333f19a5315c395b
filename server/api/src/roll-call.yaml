paths:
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
components:
  schemas:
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
