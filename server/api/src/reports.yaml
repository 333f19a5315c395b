paths:
  /reports:
    get:
      operationId: listReportRows
      tags: [reports]
      summary: List one row per employee and work date, newest date first, then by name
      description: >
        An employee reads only their own rows. A range over 31 days answers 422 `range_too_long`, a
        reversed one `range_reversed`. `siteId` filters by the site of the day's first mark.
      security:
        - admin: []
        - employee: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of rows.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
  /reports/totals:
    get:
      operationId: getReportTotals
      tags: [reports]
      summary: Total the hours of a range, with one entry for each date
      security:
        - admin: []
        - employee: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportTotals'
  /reports/export-check:
    get:
      operationId: getExportCheck
      tags: [reports]
      summary: List what could still change the hours of a range
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The open points.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportCheck'
  /reports/export:
    get:
      operationId: exportReport
      tags: [reports]
      summary: Download the rows as CSV, oldest date first
      description: >
        UTF-8 with a byte-order mark. Columns: date, code, name, site, first_in, last_out,
        worked_hours, flags (separated by spaces). Times are local.
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: { type: string }
components:
  parameters:
    ReportFrom:
      name: from
      in: query
      required: true
      description: First work date, inclusive.
      schema: { type: string, format: date }
    ReportTo:
      name: to
      in: query
      required: true
      description: Last work date, inclusive.
      schema: { type: string, format: date }
  schemas:
    DayFlag:
      type: string
      enum: [ambiguous_pairs, long_interval, missing_in, missing_out]
    WorkInterval:
      type: object
      description: An IN and its OUT. One end is null when that mark is missing.
      required: [in, out]
      properties:
        in: { type: string, format: date-time, nullable: true }
        out: { type: string, format: date-time, nullable: true }
    ReportRow:
      type: object
      required:
        [workDate, employeeId, code, name, siteId, firstIn, lastOut, workedHours, workedSeconds, flags, stillIn, intervals]
      properties:
        workDate: { type: string, format: date }
        employeeId: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        siteId: { type: string, format: uuid }
        firstIn: { type: string, format: date-time, nullable: true }
        lastOut: { type: string, format: date-time, nullable: true }
        workedHours: { type: number, format: double }
        workedSeconds: { type: integer }
        minutesLate: { type: integer, description: Present only when the day holds a late arrival for a shift. }
        flags:
          type: array
          items:
            $ref: '#/components/schemas/DayFlag'
        stillIn:
          type: boolean
          description: The last interval is an open IN of the current workday, so its `missing_out` is no fault.
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/WorkInterval'
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        nextCursor: { type: string, nullable: true }
    DailyTotal:
      type: object
      required: [workDate, workedHours, employeeCount]
      properties:
        workDate: { type: string, format: date }
        workedHours: { type: number, format: double }
        employeeCount: { type: integer }
    ReportTotals:
      type: object
      required: [workedHours, rowCount, missingOutCount, days]
      properties:
        workedHours: { type: number, format: double, description: The sum of the rounded days. }
        rowCount: { type: integer }
        missingOutCount: { type: integer, description: Employees who are still in are not counted. }
        days:
          type: array
          description: Every date of the range, oldest first.
          items:
            $ref: '#/components/schemas/DailyTotal'
    UnsyncedStation:
      type: object
      required: [id, name, queuedMarkCount, lastSeenAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        queuedMarkCount: { type: integer, description: As last reported. }
        lastSeenAt: { type: string, format: date-time, nullable: true }
    ExportCheck:
      type: object
      required: [missingOutCount, stillInCount, openReviewCount, stations]
      properties:
        missingOutCount: { type: integer }
        stillInCount: { type: integer }
        openReviewCount: { type: integer, description: Review items other than missing outs. }
        stations:
          type: array
          description: Stations that report unsent marks, or that went offline before the range ended.
          items:
            $ref: '#/components/schemas/UnsyncedStation'
