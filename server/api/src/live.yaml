paths:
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
components:
  schemas:
    LiveStatus:
      type: string
      enum: [in, out, absent]
    LiveCounts:
      type: object
      required: [in, out, absent]
      properties:
        in: { type: integer }
        out: { type: integer }
        absent: { type: integer }
    LiveEntry:
      type: object
      description: >
        `shift` is yesterday's while it is still running, otherwise today's, and is left out for an
        employee without one.
      required: [employeeId, code, name, siteId, photoRef, status, lastMarkAt]
      properties:
        employeeId: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        siteId: { type: string, format: uuid }
        photoRef: { type: string, nullable: true }
        status:
          $ref: '#/components/schemas/LiveStatus'
        lastMarkAt: { type: string, format: date-time, nullable: true, description: Null when absent. }
        shift:
          $ref: '#/components/schemas/ShiftDay'
    Live:
      type: object
      required: [date, counts, items]
      properties:
        date: { type: string, format: date, description: Today in the organisation's time zone. }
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
