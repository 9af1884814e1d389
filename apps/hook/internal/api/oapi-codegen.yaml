package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  include-operation-ids: [pairDevice, ingestEvents, getCurrentDevice, revokeCurrentDevice]
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  type-mapping:
    string:
      formats:
        # The default type's package compiles a large regular expression at every process start.
        uuid:
          type: string
  overlay:
    path: overlay.yaml
