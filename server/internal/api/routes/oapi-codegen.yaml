package: routes
output: routes.gen.go
generate:
  fiber-v3-server: true
additional-imports:
  - package: bolbol/server/internal/api/model
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
