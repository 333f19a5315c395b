package contracttest

import (
	"cmp"
	"maps"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"daymark/server/api"
	"daymark/server/internal/access"
)

const multipartType = "multipart/form-data"

type schema struct {
	Ref        string `yaml:"$ref"`
	Type       string
	Format     string
	Enum       []any
	Example    any
	MinLength  int `yaml:"minLength"`
	Minimum    int
	Items      *schema
	AllOf      []schema `yaml:"allOf"`
	Required   []string
	Properties map[string]schema
}

// input is a parameter, or a top-level field of the body with In set to "body".
type input struct {
	Ref      string `yaml:"$ref"`
	Name     string
	In       string
	Required bool
	Schema   schema
}

type operation struct {
	ID          string `yaml:"operationId"`
	Summary     string
	Tags        []string
	Security    []map[access.Kind][]string
	Inputs      []input `yaml:"parameters"`
	RequestBody struct {
		Content map[string]struct{ Schema schema }
	} `yaml:"requestBody"`

	method      string
	path        string
	contentType string
}

type document struct {
	Paths      map[string]map[string]yaml.Node
	Components struct {
		Parameters map[string]input
		Schemas    map[string]schema
	}
}

// loadOperations returns every operation, with its references resolved.
func loadOperations(t *testing.T) []operation {
	var contract document
	require.NoError(t, yaml.Unmarshal(api.Document, &contract))

	var operations []operation
	for route, nodesByMethod := range contract.Paths {
		var sharedInputs []input
		if node, ok := nodesByMethod["parameters"]; ok {
			require.NoError(t, node.Decode(&sharedInputs))
			delete(nodesByMethod, "parameters")
		}
		for method, node := range nodesByMethod {
			parsed := operation{method: strings.ToUpper(method), path: route}
			require.NoError(t, node.Decode(&parsed))
			parsed.Inputs = append(parsed.Inputs, sharedInputs...)
			operations = append(operations, contract.resolveOperation(parsed))
		}
	}
	require.NotEmpty(t, operations)
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.ID, b.ID) })
	return operations
}

func (d document) resolveOperation(o operation) operation {
	for index, parameter := range o.Inputs {
		if parameter.Ref != "" {
			parameter = d.Components.Parameters[path.Base(parameter.Ref)]
		}
		parameter.Schema = d.resolveSchema(parameter.Schema)
		o.Inputs[index] = parameter
	}
	for contentType, media := range o.RequestBody.Content {
		o.contentType = contentType
		body := d.resolveSchema(media.Schema)
		for _, name := range slices.Sorted(maps.Keys(body.Properties)) {
			o.Inputs = append(o.Inputs, input{
				Name: name, In: "body", Required: slices.Contains(body.Required, name), Schema: body.Properties[name],
			})
		}
	}
	return o
}

func (d document) resolveSchema(s schema) schema {
	switch {
	case s.Ref != "":
		return d.resolveSchema(d.Components.Schemas[path.Base(s.Ref)])
	case len(s.AllOf) == 1:
		return d.resolveSchema(s.AllOf[0])
	case s.Items != nil:
		s.Items = new(d.resolveSchema(*s.Items))
	}
	for name, property := range s.Properties {
		s.Properties[name] = d.resolveSchema(property)
	}
	return s
}

// listCallerKinds returns the kinds that may call the operation; none when it is public.
func (o operation) listCallerKinds() []access.Kind {
	var kinds []access.Kind
	for _, requirement := range o.Security {
		kinds = slices.AppendSeq(kinds, maps.Keys(requirement))
	}
	return kinds
}

// refersToResource reports whether the input is the id of something that an organisation owns.
func (o operation) refersToResource(in input) bool {
	isID := in.In == "path" || in.Schema.Format == "uuid" || (in.Schema.Items != nil && in.Schema.Items.Format == "uuid")
	return isID && !clientGeneratedIDs[o.ID+"."+in.Name]
}
