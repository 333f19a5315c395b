paths:
  /webhooks:
    get:
      operationId: listWebhooks
      tags: [webhooks]
      summary: List the webhooks, oldest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of webhooks.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookList'}
    post:
      operationId: createWebhook
      tags: [webhooks]
      summary: Add a webhook
      description: |
        Each delivery is a `WebhookMessage`, signed as Standard Webhooks. An unusable URL answers 422
        `webhook_url_invalid`, and an eleventh webhook 409 `webhook_limit_reached`.
      security: [{admin: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateWebhookRequest'}
      responses:
        '201':
          description: The webhook and its secret, which cannot be read again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookWithSecret'}
  /webhooks/{id}:
    patch:
      operationId: updateWebhook
      tags: [webhooks]
      summary: Change, pause or resume a webhook
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateWebhookRequest'}
      responses:
        '200':
          description: The webhook.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Webhook'}
    delete:
      operationId: deleteWebhook
      tags: [webhooks]
      summary: Delete a webhook with its log and its pending deliveries
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The webhook is deleted.
  /webhooks/{id}/secret:
    post:
      operationId: replaceWebhookSecret
      tags: [webhooks]
      summary: Replace the signing secret
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The webhook and its new secret, which signs every later attempt.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookWithSecret'}
  /webhooks/{id}/test:
    post:
      operationId: sendWebhookTest
      tags: [webhooks]
      summary: Send a `webhook.test` message once and wait for the outcome
      description: An organisation may send 20 tests a minute.
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The delivery, which may have failed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookDelivery'}
  /webhooks/{id}/deliveries:
    get:
      operationId: listWebhookDeliveries
      tags: [webhooks]
      summary: List the pending deliveries and the latest 100 finished ones, newest first
      security: [{admin: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of deliveries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WebhookDeliveryList'}
components:
  schemas:
    WebhookEvent:
      type: string
      enum:
        - mark.created
        - mark.updated
        - mark.voided
        - employee.created
        - employee.updated
        - station.status_changed
        - station.offline
        - station.online
    Webhook:
      type: object
      required: [id, url, events, isEnabled, isFailing, createdAt]
      properties:
        id: {type: string, format: uuid}
        url: {type: string}
        events: {type: array, items: {$ref: '#/components/schemas/WebhookEvent'}}
        isEnabled: {type: boolean, description: A paused webhook records no events.}
        isFailing: {type: boolean, description: True when the latest attempt failed.}
        createdAt: {type: string, format: date-time}
    WebhookList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Webhook'}}
        nextCursor: {type: string, nullable: true}
    WebhookWithSecret:
      type: object
      required: [webhook, secret]
      properties:
        webhook: {$ref: '#/components/schemas/Webhook'}
        secret: {type: string}
    CreateWebhookRequest:
      type: object
      required: [url, events]
      properties:
        url: {type: string, minLength: 1, maxLength: 2000}
        events: {type: array, minItems: 1, maxItems: 20, items: {$ref: '#/components/schemas/WebhookEvent'}}
    UpdateWebhookRequest:
      type: object
      properties:
        url: {type: string, minLength: 1, maxLength: 2000}
        events: {type: array, minItems: 1, maxItems: 20, items: {$ref: '#/components/schemas/WebhookEvent'}}
        isEnabled: {type: boolean}
    WebhookDeliveryStatus:
      type: string
      enum: [pending, delivered, failed]
    WebhookFailure:
      type: string
      enum: [error_status, redirect, timeout, address_not_allowed, host_not_found, certificate_invalid, connection_failed]
    WebhookDelivery:
      type: object
      required: [id, event, status, attemptCount, createdAt]
      properties:
        id: {type: string, format: uuid, description: The value of the `webhook-id` header.}
        event: {type: string, description: 'A `WebhookEvent`, or `webhook.test`.'}
        status: {$ref: '#/components/schemas/WebhookDeliveryStatus'}
        attemptCount: {type: integer}
        createdAt: {type: string, format: date-time}
        lastAttemptAt: {type: string, format: date-time}
        nextAttemptAt: {type: string, format: date-time, description: Present while a retry is scheduled.}
        responseStatus: {type: integer, description: The HTTP status of the latest attempt.}
        failure: {$ref: '#/components/schemas/WebhookFailure'}
    WebhookDeliveryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WebhookDelivery'}}
        nextCursor: {type: string, nullable: true}
    WebhookMessage:
      type: object
      description: The body of a delivery.
      required: [type, timestamp, data]
      properties:
        type: {type: string, description: 'A `WebhookEvent`, or `webhook.test`.'}
        timestamp: {type: string, format: date-time, description: When the event happened.}
        data:
          description: A `Mark`, an `Employee` or a `WebhookStation` as it is at sending; an empty object in a test.
    WebhookStation:
      type: object
      required: [id, orgId, name, siteId, status, lastSeenAt]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        siteId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/DeviceStatus'}
        lastSeenAt: {type: string, format: date-time, nullable: true}
