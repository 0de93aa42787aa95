package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [ISBN]
compatibility:
  always-prefix-enum-values: true
