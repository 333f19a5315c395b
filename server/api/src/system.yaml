paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Check that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Check that the server can reach its database
      description: Answers 503 `unavailable` when it cannot.
      security: []
      responses:
        '200':
          description: The server can take requests.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
  /openapi.yaml:
    get:
      operationId: getOpenApiDocument
      tags: [system]
      summary: Get this document
      security: []
      responses:
        '200':
          description: The OpenAPI document.
          content:
            application/yaml:
              schema: {type: string, format: binary}
  /ws:
    get:
      operationId: openSocket
      tags: [system]
      summary: Open a WebSocket for live events
      description: |
        Send `SocketCredential` as the first message, within 10 seconds. The server answers with the
        event `ready`, then sends each event as a `SocketMessage`. The credential decides which events
        arrive. Events are not replayed, so fetch the current state after each `ready`.

        | Event | Receivers | Data |
        |---|---|---|
        | `ready` | all | none |
        | `pong` | the client that sent the event `ping` | none |
        | `token:expired` | a client whose token is no longer valid | none; send a new `SocketCredential` within 10 seconds, and no event is missed |
        | `org:updated` | all | none; the settings or the sites changed |
        | `mark:created`, `mark:voided` | administrators, stations, the employee concerned | `MarkEvent` |
        | `review:changed` | administrators | none; a correction or a review decision was saved |
        | `employee:changed` | administrators, stations, the employee | `EmployeeEvent` |
        | `enrollment:changed` | administrators, the account concerned | none; an enrollment was submitted or decided |
        | `mark-request:changed` | administrators, the employee concerned | none; a correction request was made or decided |
        | `shift:changed` | all | none; a shift or an assignment changed |
        | `lock:changed` | administrators | none; a pay period was locked or unlocked |
        | `alert:changed` | administrators | none; an alert was raised or read, or the alert settings changed |
        | `device:status` | administrators; the station that an administrator changed | `Device` |

        The server closes with 4401 when the credential is invalid, has expired or has lost access,
        with 4403 when it may not open a socket, and with 1012 when the client should reconnect.
      security: []
      responses:
        '101':
          description: The connection is upgraded. The schema lists the `data` that events carry.
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/MarkEvent'
                  - $ref: '#/components/schemas/Device'
                  - $ref: '#/components/schemas/EmployeeEvent'
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    EmployeeEvent:
      type: object
      properties:
        employeeId: {type: string, format: uuid, description: 'The employee who was added or changed. Absent when there may be several, as after an import.'}
    SocketCredential:
      type: object
      required: [token]
      properties:
        token: {type: string, description: An access token or a device token.}
    SocketMessage:
      type: object
      required: [event]
      properties:
        event: {type: string}
        data: {type: object, additionalProperties: true}
