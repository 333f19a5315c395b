openapi: 3.0.3
info:
  title: Daymark API
  version: 1.0.0
  description: |
    Time and attendance for phones.

    - Credentials travel as `Authorization: Bearer …`. The organisation always comes from the credential: another organisation's id answers 404, and the wrong kind of credential 403.
    - Every failure has the `Error` body. A value that fails validation answers 422 and is named in `fields`.
    - A list is `{items, nextCursor}`. `nextCursor` is null on the last page.
    - White space around text is removed, except in passwords.
    - A request body is limited to 256 KB unless the operation sets `x-body-limit-bytes`.
paths: {}
components:
  securitySchemes:
    admin:
      type: http
      scheme: bearer
      description: The access token of an administrator.
    employee:
      type: http
      scheme: bearer
      description: The access token of an employee's account.
    station:
      type: http
      scheme: bearer
      description: The device token that a station receives at pairing.
    apiKey:
      type: http
      scheme: bearer
      description: An API key issued by an administrator.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 1000}
    Limit:
      name: limit
      in: query
      description: The greatest number of items in the page; 100 when omitted.
      schema: {type: integer, minimum: 1, maximum: 1000}
  responses:
    Error:
      description: The request failed. A 429 or 503 answer may carry `Retry-After`, in seconds.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            A stable identifier. Any operation may answer `malformed_request` (400), `unauthenticated` (401),
            `forbidden` (403), `not_found` (404), `body_too_large` (413), `validation_failed` (422),
            `rate_limited` (429), `internal_error` (500) or `unavailable` (503).
        message: {type: string}
        fields:
          type: object
          description: The reason for each rejected field, by field name.
          additionalProperties: {type: string}
        violations:
          type: object
          description: |
            With `validation_failed`, the rule that a field in `fields` broke, by field name, for a client
            that words the reason itself. A field may have no entry.
          additionalProperties: {$ref: '#/components/schemas/Violation'}
    Violation:
      type: object
      required: [rule]
      properties:
        rule: {$ref: '#/components/schemas/ViolationRule'}
        limit:
          type: integer
          description: Characters for `min_length` and `max_length`, the value for `minimum` and `maximum`, days for `max_age`.
    ViolationRule:
      type: string
      description: A later release may add rules.
      enum: [required, min_length, max_length, minimum, maximum, email, time_zone, readable_text, year_range, not_future, max_age]
