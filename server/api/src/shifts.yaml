paths:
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
components:
  schemas:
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
