package: apiclient
output: dev/apiclient/apiclient.gen.go
generate:
  client: true
additional-imports:
  - { package: roundmark/server/internal/api, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
