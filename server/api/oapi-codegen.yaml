package: gen
output: ../internal/httpapi/gen/api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # WebSocket event schemas are not referenced by any generated operation.
  skip-prune: true
  # A WebSocket upgrade needs the raw request, so its route is registered by hand.
  exclude-operation-ids: [openSocket]
compatibility:
  always-prefix-enum-values: true
