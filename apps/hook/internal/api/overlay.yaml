overlay: 1.0.0
info:
  title: The hook's view of the Mossbit API
  version: 1.0.0
actions:
  - description: The hook's operations take no parameters, and the generator would keep their types.
    target: $..parameters
    remove: true
  - description: An event without a language leaves the field out.
    target: $.components.schemas.ActivityEvent.properties.language
    update:
      x-omitempty: true
