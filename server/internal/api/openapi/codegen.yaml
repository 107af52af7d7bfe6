package: openapi
output: openapi.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
