components:
  schemas:
    MarkType:
      type: string
      enum: [in, out]
    LastMark:
      type: object
      description: An employee's latest non-voided mark; enough to work out the next type offline.
      required: [id, at, type, workDate, shiftStartedAt]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        type:
          $ref: '#/components/schemas/MarkType'
        workDate: { type: string, format: date }
        shiftStartedAt: { type: string, format: date-time }
