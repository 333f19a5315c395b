package main

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"
)

func createSources(first, second string) fstest.MapFS {
	return fstest.MapFS{baseFileName: {Data: []byte("paths: {}")}, "a.yaml": {Data: []byte(first)}, "b.yaml": {Data: []byte(second)}}
}

func TestMergeSources_CombinesMethodsAndAddsErrorResponses(t *testing.T) {
	merged, err := mergeSources(createSources("paths: {/sites: {get: {responses: {}}}}", "paths: {/sites: {post: {responses: {}}}}"))

	require.NoError(t, err)
	content, err := yaml.Marshal(merged)
	require.NoError(t, err)
	operation := "{responses: {default: {$ref: '#/components/responses/Error'}}}"
	assert.YAMLEq(t, "paths: {/sites: {get: "+operation+", post: "+operation+"}}", string(content))
}

func TestMergeSources_RejectsDuplicateSchema(t *testing.T) {
	source := "components: {schemas: {Site: {type: object}}}"

	_, err := mergeSources(createSources(source, source))

	assert.EqualError(t, err, "merge b.yaml: components.schemas.Site is already defined")
}

func TestBuildRules_TranslatesConstraints(t *testing.T) {
	document := object{"components": object{"schemas": object{"Pin": object{"pattern": `^\d{4,6}$`}}}}
	for source, expected := range map[string][]string{
		"{minLength: 1, maxLength: 9, format: email}": {"min=1", "max=9", "email"},
		"{enum: [in, out]}":                           {"oneof=in out"},
		"{$ref: '#/components/schemas/Pin'}":          {`pattern=^\\d{40x2C6}$`},
		"{maxItems: 7, items: {minimum: 0}}":          {"max=7", "dive", "min=0"},
	} {
		var schema object
		require.NoError(t, yaml.Unmarshal([]byte(source), &schema))

		assert.Equal(t, expected, buildRules(document, resolveSchema(document, schema)), source)
	}
}
