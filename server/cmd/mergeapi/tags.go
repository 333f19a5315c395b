package main

import (
	"fmt"
	"strings"
)

type object = map[string]any

// keywordRules pairs each numeric OpenAPI keyword with its validator rule, in checking order.
var keywordRules = []struct{ keyword, rule string }{
	{"minLength", "min"}, {"maxLength", "max"},
	{"minimum", "min"}, {"maximum", "max"},
	{"minItems", "min"}, {"maxItems", "max"},
}

var formatRules = map[any]string{"email": "email", "time-zone": "time_zone"}

// patternEscaper escapes the validator's two separators and the struct tag's string syntax.
var patternEscaper = strings.NewReplacer(",", "0x2C", "|", "0x7C", `\`, `\\`, `"`, `\"`)

// addValidationTags adds struct tags to every property and parameter at or below node.
func addValidationTags(document object, node any) {
	switch node := node.(type) {
	case []any:
		for _, child := range node {
			addValidationTags(document, child)
		}
	case object:
		for _, child := range node {
			addValidationTags(document, child)
		}
		if node["format"] == "email" && node["x-go-type"] == nil {
			// The default Go type validates while decoding, before white space is trimmed.
			node["x-go-type"] = "string"
		}
		if schema, ok := node["schema"].(object); ok && node["in"] != nil {
			setTags(document, node, schema)
		}
		properties, _ := node["properties"].(object)
		for _, property := range properties {
			if schema, ok := property.(object); ok {
				setTags(document, schema, schema)
			}
		}
	}
}

func setTags(document, target, schema object) {
	schema = resolveSchema(document, schema)
	tags := object{}
	if rules := buildRules(document, schema); len(rules) > 0 {
		tags["validate"] = "omitnil," + strings.Join(rules, ",")
	}
	if schema["format"] == "password" {
		tags["trim"] = "false"
	}
	if len(tags) > 0 {
		target["x-oapi-codegen-extra-tags"] = tags
	}
}

func buildRules(document, schema object) []string {
	var rules []string
	for _, pair := range keywordRules {
		if value, ok := schema[pair.keyword]; ok {
			rules = append(rules, fmt.Sprintf("%s=%v", pair.rule, value))
		}
	}
	if rule, ok := formatRules[schema["format"]]; ok {
		rules = append(rules, rule)
	}
	if pattern, ok := schema["pattern"].(string); ok {
		rules = append(rules, "pattern="+patternEscaper.Replace(pattern))
	}
	if values, ok := schema["enum"].([]any); ok {
		rules = append(rules, "oneof="+strings.Trim(fmt.Sprint(values), "[]"))
	}
	if items, ok := schema["items"].(object); ok {
		rules = append(rules, "dive")
		rules = append(rules, buildRules(document, resolveSchema(document, items))...)
	}
	return rules
}

// resolveSchema follows a $ref, also through the one-element allOf that annotates a reference.
func resolveSchema(document, schema object) object {
	if allOf, ok := schema["allOf"].([]any); ok && len(allOf) == 1 {
		schema, _ = allOf[0].(object)
	}
	reference, ok := schema["$ref"].(string)
	if !ok {
		return schema
	}
	resolved := document
	for key := range strings.SplitSeq(strings.TrimPrefix(reference, "#/"), "/") {
		resolved, _ = resolved[key].(object)
	}
	return resolveSchema(document, resolved)
}
