paths:
  /api-keys:
    get:
      operationId: listApiKeys
      tags: [apiKeys]
      summary: List the API keys, newest first, revoked ones included
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of keys.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApiKeyList'}
    post:
      operationId: createApiKey
      tags: [apiKeys]
      summary: Create a key for the operations under /api/v1
      description: A key may make 60 requests in any 60 seconds; further ones answer 429 with `Retry-After`.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateApiKeyRequest'}
      responses:
        '201':
          description: The new key. This is the only answer that holds its full text.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CreatedApiKey'}
  /api-keys/{id}:
    delete:
      operationId: revokeApiKey
      tags: [apiKeys]
      summary: Revoke a key
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Requests with the key now answer 401.
  /api/v1/attendance:
    get:
      operationId: listIntegrationMarks
      tags: [integration]
      summary: List marks in time order, voided ones included
      security: [{apiKey: []}]
      parameters:
        - name: from
          in: query
          description: First work date, inclusive.
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Last work date, inclusive.
          schema: {type: string, format: date}
        - $ref: '#/components/parameters/SiteIdFilter'
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of marks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkPage'}
  /api/v1/employees:
    get:
      operationId: listIntegrationEmployees
      tags: [integration]
      summary: List employees of every status, by name
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/EmployeeIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of employees.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeList'}
  /api/v1/sites:
    get:
      operationId: listIntegrationSites
      tags: [integration]
      summary: List the sites by name
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of sites.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SiteList'}
  /api/v1/timesheets:
    get:
      operationId: listIntegrationTimesheets
      tags: [integration]
      summary: List worked hours, one row per employee and work date
      description: The same rows as `/reports`. A range over 31 days answers 422 `range_too_long`, a reversed one `range_reversed`.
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
              schema: {$ref: '#/components/schemas/ReportPage'}
  /api/v1/changes:
    get:
      operationId: listIntegrationChanges
      tags: [integration]
      summary: List the marks that are new or have changed since the cursor
      description: |
        Without a cursor the feed starts with every mark. Each item is a mark's current state, so store it
        by `id`. No change is skipped under concurrent commits, and a mark may be listed more than once.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/ChangeCursor'
        - name: limit
          in: query
          description: The greatest number of marks in the page; 1,000 when omitted.
          schema: {type: integer, minimum: 1, maximum: 1000}
      responses:
        '200':
          description: A page of the feed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MarkChanges'}
components:
  schemas:
    ApiKey:
      type: object
      required: [id, prefix, label, createdAt, lastUsedAt, revokedAt]
      properties:
        id: {type: string, format: uuid}
        prefix: {type: string, description: The first characters of the key.}
        label: {type: string}
        createdAt: {type: string, format: date-time}
        lastUsedAt: {type: string, format: date-time, nullable: true}
        revokedAt: {type: string, format: date-time, nullable: true}
    ApiKeyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ApiKey'}}
        nextCursor: {type: string, nullable: true}
    CreateApiKeyRequest:
      type: object
      required: [label]
      properties:
        label: {type: string, minLength: 1, maxLength: 100}
    CreatedApiKey:
      type: object
      required: [id, prefix, label, key]
      properties:
        id: {type: string, format: uuid}
        prefix: {type: string}
        label: {type: string}
        key: {type: string}
    MarkChanges:
      type: object
      required: [items, nextCursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Mark'}}
        nextCursor: {type: string, description: 'Never null, so that a client can always resume.'}
        hasMore: {type: boolean, description: False once the client has every change committed before the request.}
