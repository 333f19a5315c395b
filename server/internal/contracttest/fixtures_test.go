package contracttest

import (
	"fmt"
	"maps"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/access"
	"daymark/server/internal/testutil"
)

// The registries that each feature fills from an init function in its own file.
var (
	// publicOperationIDs lists the operations that are meant to need no credential.
	publicOperationIDs []string
	// credentials creates a caller of each kind.
	credentials = map[access.Kind]func(*testutil.Org) *testutil.Client{}
	// resources creates a resource and returns its id. The key is an input's name ("siteId"), or a
	// path up to its parameter ("/sites/{id}").
	resources = map[string]func(*testutil.Org) any{}
	// overrides supplies values where the samples do not make a valid request. The key is an
	// operation id, or "operationId.input" to apply only while that input is tested.
	overrides = map[string]func(*testutil.Org) testutil.Object{}
	// clientGeneratedIDs lists, as "operationId.input", the UUIDs that refer to no resource.
	clientGeneratedIDs = map[string]bool{}
)

func registerResource(create func(*testutil.Org) any, keys ...string) {
	for _, key := range keys {
		resources[key] = create
	}
}

// createCaller returns a client of the first kind that may call the operation.
func createCaller(t *testing.T, org *testutil.Org, o operation) *testutil.Client {
	kinds := o.listCallerKinds()
	if len(kinds) == 0 {
		return org.Server.NewClient("")
	}
	require.Contains(t, credentials, kinds[0], "add a credential of this kind to a fixtures file")
	return credentials[kinds[0]](org)
}

// createValues returns values for the required inputs and for tested, all belonging to org.
func createValues(t *testing.T, org *testutil.Org, o operation, tested input) testutil.Object {
	values := testutil.Object{}
	for _, key := range []string{o.ID, o.ID + "." + tested.Name} {
		if override, ok := overrides[key]; ok {
			maps.Copy(values, override(org))
		}
	}
	for _, in := range o.Inputs {
		if _, isSet := values[in.Name]; isSet || (!in.Required && in.Name != tested.Name) {
			continue
		}
		if o.refersToResource(in) {
			values[in.Name] = createResource(t, org, o, in)
		} else {
			values[in.Name] = createSample(t, in.Schema)
		}
	}
	return values
}

func createResource(t *testing.T, org *testutil.Org, o operation, in input) any {
	key := in.Name
	if in.In == "path" {
		prefix, _, _ := strings.Cut(o.path, "{"+in.Name+"}")
		key = prefix + "{" + in.Name + "}"
	}
	create, ok := resources[key]
	require.True(t, ok, "add registerResource(create, %q) to a fixtures file", key)
	if in.Schema.Type == "array" {
		return []any{create(org)}
	}
	return create(org)
}

func createSample(t *testing.T, s schema) any {
	switch {
	case s.Example != nil:
		return s.Example
	case len(s.Enum) > 0:
		return s.Enum[0]
	case s.Type == "array":
		return []any{createSample(t, *s.Items)}
	case s.Type == "object":
		sample := testutil.Object{}
		for _, name := range s.Required {
			sample[name] = createSample(t, s.Properties[name])
		}
		return sample
	case s.Type == "boolean":
		return false
	case s.Type == "integer" || s.Type == "number":
		return max(s.Minimum, 1)
	}
	switch s.Format {
	case "binary":
		return testutil.EncodeJPEG(t, 8, 8)
	case "date":
		return testutil.StartTime.Format(time.DateOnly)
	case "date-time":
		return testutil.StartTime.Format(time.RFC3339)
	case "email":
		return testutil.GenerateEmail()
	case "time-zone":
		return "UTC"
	case "uuid":
		return uuid.New()
	default:
		return strings.Repeat("7", max(s.MinLength, 6))
	}
}

// buildTarget returns the path and query. A path parameter without a value gets a random id.
func buildTarget(o operation, values testutil.Object) string {
	target, query := o.path, url.Values{}
	for _, in := range o.Inputs {
		value, isSet := values[in.Name]
		switch {
		case in.In == "path":
			if !isSet {
				value = uuid.New()
			}
			target = strings.Replace(target, "{"+in.Name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		case in.In == "query" && isSet:
			query.Set(in.Name, fmt.Sprint(value))
		}
	}
	return target + "?" + query.Encode()
}

func sendRequest(client *testutil.Client, o operation, values testutil.Object) *testutil.Response {
	body := testutil.Object{}
	for _, in := range o.Inputs {
		if value, isSet := values[in.Name]; isSet && in.In == "body" {
			body[in.Name] = value
		}
	}
	switch o.contentType {
	case "":
		return client.SendJSON(o.method, buildTarget(o, values), nil)
	case multipartType:
		return client.PostForm(buildTarget(o, values), body)
	default:
		return client.SendJSON(o.method, buildTarget(o, values), body)
	}
}

func replaceValue(values testutil.Object, name string, value any) testutil.Object {
	replaced := maps.Clone(values)
	replaced[name] = value
	return replaced
}
