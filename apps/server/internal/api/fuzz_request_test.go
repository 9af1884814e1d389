package api_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// inputs holds JSON text by input name: "{name}" for a parameter, "body" for the whole body,
// "name" for a property at any depth, and "name[]" for the element of an array.
type inputs map[string]string

// operation builds requests from its definition in openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
	parameters   openapi3.Parameters
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)

	var operations []operation
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			parameters := slices.Concat(item.Parameters, definition.Parameters)
			operations = append(operations, operation{Operation: definition, method: method, path: path, parameters: parameters})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}

func (o operation) needsDeviceToken() bool {
	return o.Security != nil && len(*o.Security) > 0 && (*o.Security)[0]["deviceToken"] != nil
}

func (o operation) getBodySchema() *openapi3.Schema {
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

func (o operation) collectInputSchemas() map[string]*openapi3.Schema {
	schemas := map[string]*openapi3.Schema{}
	for _, parameter := range o.parameters {
		schemas["{"+parameter.Value.Name+"}"] = parameter.Value.Schema.Value
	}
	if o.RequestBody != nil {
		addSchemas(schemas, "body", o.getBodySchema())
	}
	return schemas
}

func addSchemas(schemas map[string]*openapi3.Schema, name string, schema *openapi3.Schema) {
	schemas[name] = schema
	for propertyName, property := range schema.Properties {
		addSchemas(schemas, propertyName, property.Value)
	}
	if schema.Items != nil {
		addSchemas(schemas, name+"[]", schema.Items.Value)
	}
}

func (o operation) buildURL(values inputs) string {
	path, query := o.path, url.Values{}
	for _, parameter := range o.parameters {
		name := "{" + parameter.Value.Name + "}"
		text := encodeInput(values, name, parameter.Value.Schema.Value)
		_ = json.Unmarshal([]byte(text), &text) // Anything but a JSON string is sent as it is.
		if parameter.Value.In == openapi3.ParameterInQuery {
			query.Set(parameter.Value.Name, text)
		}
		path = strings.Replace(path, name, url.PathEscape(text), 1)
	}
	return path + "?" + query.Encode()
}

func (o operation) buildBody(values inputs) []byte {
	if o.RequestBody == nil {
		return nil
	}
	return []byte(encodeInput(values, "body", o.getBodySchema()))
}

// encodeInput returns the input's entry in values, or else a value that satisfies schema.
func encodeInput(values inputs, name string, schema *openapi3.Schema) string {
	switch value, isPresent := values[name]; {
	case isPresent:
		return value
	case schema.Type.Is(openapi3.TypeObject):
		var members []string
		for _, key := range slices.Sorted(maps.Keys(schema.Properties)) {
			members = append(members, fmt.Sprintf("%q:%s", key, encodeInput(values, key, schema.Properties[key].Value)))
		}
		return "{" + strings.Join(members, ",") + "}"
	case schema.Type.Is(openapi3.TypeArray):
		return "[" + encodeInput(values, name+"[]", schema.Items.Value) + "]"
	case schema.Type.Is(openapi3.TypeInteger):
		return "0"
	case schema.Type.Is(openapi3.TypeBoolean):
		return "true"
	case len(schema.Enum) > 0:
		return mustEncodeJSON(schema.Enum[0])
	default:
		return `"text"`
	}
}

func mustEncodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
