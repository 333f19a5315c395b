components:
  schemas:
    EmployeeStatus:
      type: string
      enum: [pending, active, inactive, rejected]
    Employee:
      type: object
      required: [id, orgId, code, name, email, siteId, photoRef, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        code: {type: string}
        name: {type: string}
        email: {type: string, nullable: true}
        siteId: {type: string, format: uuid}
        photoRef: {type: string, nullable: true, description: The photo taken at enrollment.}
        status: {$ref: '#/components/schemas/EmployeeStatus'}
        createdAt: {type: string, format: date-time}
