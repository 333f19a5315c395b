package main

import (
	"fmt"
	"io/fs"
	"slices"

	"go.yaml.in/yaml/v3"
)

const baseFileName = "base.yaml"

// mergeDepth is the depth of the entries that only one file may define, such as
// paths./sites.get and components.schemas.Site.
const mergeDepth = 3

// mergeSources works on yaml.Node values to keep the order in which keys were written.
func mergeSources(sources fs.FS) (*yaml.Node, error) {
	fileNames, err := fs.Glob(sources, "*.yaml")
	if err != nil {
		return nil, err
	}
	fileNames = slices.DeleteFunc(fileNames, func(name string) bool { return name == baseFileName })

	merged := &yaml.Node{Kind: yaml.MappingNode}
	for _, fileName := range slices.Insert(fileNames, 0, baseFileName) {
		content, err := fs.ReadFile(sources, fileName)
		if err != nil {
			return nil, err
		}
		var document yaml.Node
		if err := yaml.Unmarshal(content, &document); err != nil {
			return nil, fmt.Errorf("parse %s: %w", fileName, err)
		}
		for _, root := range document.Content {
			if err := mergeMapping(merged, root, mergeDepth); err != nil {
				return nil, fmt.Errorf("merge %s: %w", fileName, err)
			}
		}
	}
	return merged, addErrorResponses(merged)
}

func mergeMapping(target, source *yaml.Node, depth int) error {
	target.Style = 0
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0], entry[1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
			continue
		}
		if depth == 1 || existing.Kind != yaml.MappingNode {
			return fmt.Errorf("%s is already defined", key.Value)
		}
		if err := mergeMapping(existing, value, depth-1); err != nil {
			return fmt.Errorf("%s.%w", key.Value, err)
		}
	}
	return nil
}

// addErrorResponses gives every operation the Error body as its default response.
func addErrorResponses(document *yaml.Node) error {
	var errorResponse yaml.Node
	if err := errorResponse.Encode(object{"default": object{"$ref": "#/components/responses/Error"}}); err != nil {
		return err
	}
	for path := range slices.Chunk(findValue(document, "paths").Content, 2) {
		for operation := range slices.Chunk(path[1].Content, 2) {
			responses := findValue(operation[1], "responses")
			if responses != nil && findValue(responses, "default") == nil {
				responses.Content = append(responses.Content, errorResponse.Content...)
			}
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key && mapping.Kind == yaml.MappingNode {
			return entry[1]
		}
	}
	return nil
}
