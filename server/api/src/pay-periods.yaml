paths:
  /pay-periods:
    get:
      operationId: listPayPeriodRows
      tags: [payPeriods]
      summary: List the days, regular hours and overtime of each employee with a mark in the range, by name
      description: >
        A range over 31 days answers 422 `range_too_long`, a reversed one `range_reversed`. The weekly
        threshold counts the whole week, including its days outside the range and at other sites.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriodPage'}
  /pay-periods/totals:
    get:
      operationId: getPayPeriodTotals
      tags: [payPeriods]
      summary: Total the rows of a range and list the locks on it
      security: [{admin: []}]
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
              schema: {$ref: '#/components/schemas/PayPeriodTotals'}
  /pay-periods/export:
    get:
      operationId: exportPayPeriod
      tags: [payPeriods]
      summary: Download the rows as CSV
      description: >
        UTF-8 with a byte-order mark. Columns: from, to, code, name, days, regular_hours,
        overtime_hours, total_hours, incomplete_days.
      security: [{admin: []}]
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
              schema: {type: string}
  /api/v1/pay-periods:
    get:
      operationId: listIntegrationPayPeriodRows
      tags: [integration]
      summary: List the days, regular hours and overtime of each employee for a range
      description: The same rows as `/pay-periods`. Once `locked` is true they stay as they are, unless an administrator unlocks the period.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/ReportFrom'
        - $ref: '#/components/parameters/ReportTo'
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PayPeriodPage'}
  /period-locks:
    get:
      operationId: listPeriodLocks
      tags: [payPeriods]
      summary: List the locks, newest first, unlocked ones included
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of locks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PeriodLockList'}
    post:
      operationId: lockPeriod
      tags: [payPeriods]
      summary: Lock the hours of a range of at most 31 days, for every employee
      description: >
        Answers 409 `period_not_ended` when the range includes today or an overnight shift that is still
        open, and 409 `period_already_locked` when any of its dates is locked. Afterwards, a change to
        its hours answers 409 `period_locked`, and a late mark waits as `pending_review`.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LockPeriodRequest'}
      responses:
        '201':
          description: The lock.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PeriodLock'}
  /period-locks/{id}/unlock:
    post:
      operationId: unlockPeriod
      tags: [payPeriods]
      summary: Unlock a period, with a reason
      description: Answers 409 `period_already_unlocked` for a lock that is no longer in force.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UnlockPeriodRequest'}
      responses:
        '200':
          description: The lock, with its unlocking.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PeriodLock'}
components:
  schemas:
    PayPeriodRow:
      type: object
      required: [employeeId, code, name, dayCount, regularHours, overtimeHours, totalHours, incompleteDayCount]
      properties:
        employeeId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        dayCount: {type: integer, description: The work dates with hours above zero.}
        regularHours: {type: number, format: double}
        overtimeHours: {type: number, format: double}
        totalHours: {type: number, format: double}
        incompleteDayCount: {type: integer, description: The work dates with a missing IN or OUT. Being still in is not counted.}
    PayPeriodPage:
      type: object
      required: [items, nextCursor, locked]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayPeriodRow'}}
        nextCursor: {type: string, nullable: true}
        locked: {type: boolean, description: Every date of the range is locked.}
    PayPeriodTotals:
      type: object
      required: [employeeCount, regularHours, overtimeHours, totalHours, incompleteDayCount, locked, locks]
      properties:
        employeeCount: {type: integer}
        regularHours: {type: number, format: double}
        overtimeHours: {type: number, format: double}
        totalHours: {type: number, format: double}
        incompleteDayCount: {type: integer}
        locked: {type: boolean, description: Every date of the range is locked.}
        locks:
          type: array
          description: The locks in force on any date of the range, oldest date first.
          items: {$ref: '#/components/schemas/PeriodLock'}
    PeriodLock:
      type: object
      required: [id, from, to, lockedAt, lockedByEmail, unlockedAt, unlockedByEmail, unlockReason]
      properties:
        id: {type: string, format: uuid}
        from: {type: string, format: date}
        to: {type: string, format: date}
        lockedAt: {type: string, format: date-time}
        lockedByEmail: {type: string}
        unlockedAt: {type: string, format: date-time, nullable: true, description: Null while the lock is in force.}
        unlockedByEmail: {type: string, nullable: true}
        unlockReason: {type: string, nullable: true}
    PeriodLockList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PeriodLock'}}
        nextCursor: {type: string, nullable: true}
    LockPeriodRequest:
      type: object
      required: [from, to]
      properties:
        from: {type: string, format: date}
        to: {type: string, format: date}
    UnlockPeriodRequest:
      type: object
      required: [reason]
      properties:
        reason: {type: string, minLength: 1, maxLength: 500}
