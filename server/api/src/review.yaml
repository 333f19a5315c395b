paths:
  /review:
    get:
      operationId: listReviewItems
      tags: [review]
      summary: List flagged marks and faulty days, newest work date first
      description: An open IN of the current workday is not listed.
      security:
        - admin: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
  /review/count:
    get:
      operationId: getReviewCount
      tags: [review]
      summary: Count the items to review and the pending correction requests
      security:
        - admin: []
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewCount'
  /review/decisions:
    post:
      operationId: decideReviewItems
      tags: [review]
      summary: Accept or void up to 200 review items
      description: >
        `accept` makes a pending mark count, and takes any other item off the list as it is. `void`
        needs a reason and voids the item's mark. Each item is decided on its own; one that cannot be
        is returned in `skipped`. Administrators receive the socket event `review:changed`.
      security:
        - admin: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewDecisionRequest'
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewDecisionResult'
components:
  schemas:
    ReviewKind:
      type: string
      description: '`flagged_mark` is explained by the mark''s `flags` and `reviewCause`; the others are day flags.'
      enum: [flagged_mark, missing_out, missing_in, long_interval]
    ReviewItem:
      type: object
      required: [kind, mark, enrolledPhotoRef, workedHours, intervals]
      description: >
        Identified by `kind` and `mark.id`. For a day, `mark` is the IN without an OUT, the OUT
        without an IN, or the OUT that ends the long interval.
      properties:
        kind:
          $ref: '#/components/schemas/ReviewKind'
        mark:
          $ref: '#/components/schemas/Mark'
        enrolledPhotoRef: { type: string, nullable: true }
        workedHours: { type: number, format: double, description: Hours of the mark's work date. }
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/WorkInterval'
        suggestedCorrection:
          $ref: '#/components/schemas/CorrectionRequest'
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
        nextCursor: { type: string, nullable: true }
    ReviewCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    ReviewDecision:
      type: string
      enum: [accept, void]
    ReviewItemKey:
      type: object
      required: [kind, markId]
      properties:
        kind:
          $ref: '#/components/schemas/ReviewKind'
        markId: { type: string, format: uuid }
    ReviewDecisionRequest:
      type: object
      required: [decision, items]
      properties:
        decision:
          $ref: '#/components/schemas/ReviewDecision'
        items:
          type: array
          minItems: 1
          maxItems: 200
          items:
            $ref: '#/components/schemas/ReviewItemKey'
        reason: { type: string, maxLength: 500, description: Required for `void`. }
    SkippedReviewItem:
      type: object
      required: [markId, code]
      properties:
        markId: { type: string, format: uuid }
        code: { type: string, description: 'An error code, such as `already_marked`.' }
    ReviewDecisionResult:
      type: object
      required: [decidedCount, skipped]
      properties:
        decidedCount: { type: integer }
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedReviewItem'
