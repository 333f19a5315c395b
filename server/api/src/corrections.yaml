paths:
  /corrections:
    post:
      operationId: createCorrection
      tags: [corrections]
      summary: Add a mark, void a mark or change a mark's time
      description: >
        `add` needs `employeeId`, `type` and `at`; `void` needs `markId`; `change_time` needs `markId`
        and `at`, and voids that mark and adds its replacement in one transaction. Refusals: 422 for a
        future `at`; 409 `mark_already_voided`; 409 `already_marked` for an identical mark.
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
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of corrections.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionPage'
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
components:
  schemas:
    CorrectionAction:
      type: string
      enum: [add, void, change_time]
    CorrectionRequest:
      type: object
      required: [action]
      properties:
        action:
          $ref: '#/components/schemas/CorrectionAction'
        employeeId: { type: string, format: uuid }
        markId: { type: string, format: uuid }
        type:
          $ref: '#/components/schemas/MarkType'
        at: { type: string, format: date-time }
        reason: { type: string, maxLength: 500, description: Required except in a preview. }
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
        markId: { type: string, format: uuid, description: The added or voided mark among `days`. }
        days:
          type: array
          items:
            $ref: '#/components/schemas/PreviewDay'
    PreviewDay:
      type: object
      required: [workDate, previousWorkedHours, workedHours, flags, stillIn, intervals, marks]
      properties:
        workDate: { type: string, format: date }
        previousWorkedHours: { type: number, format: double }
        workedHours: { type: number, format: double }
        flags:
          type: array
          items:
            $ref: '#/components/schemas/DayFlag'
        stillIn: { type: boolean }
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
          items: { type: string, format: uuid }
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
        employeeId: { type: string, format: uuid }
        employeeName: { type: string }
        workDate: { type: string, format: date }
        previousWorkedHours: { type: number, format: double }
        workedHours: { type: number, format: double }
    CorrectionKind:
      type: string
      description: '`accept` is a review decision that made a pending mark count.'
      enum: [add, void, change_time, accept]
    Correction:
      type: object
      required: [id, action, mark, previousAt, reason, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        action:
          $ref: '#/components/schemas/CorrectionKind'
        mark:
          $ref: '#/components/schemas/Mark'
        previousAt:
          type: string
          format: date-time
          nullable: true
          description: For `change_time`, the time of the replaced mark.
        reason: { type: string, nullable: true, description: Null only for `accept`. }
        author: { type: string, description: The administrator's e-mail. }
        createdAt: { type: string, format: date-time }
    CorrectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
        nextCursor: { type: string, nullable: true }
