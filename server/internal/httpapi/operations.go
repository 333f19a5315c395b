package httpapi

import (
	"cmp"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"

	"daymark/server/internal/access"
)

const defaultBodyLimitBytes = 256 << 10

// routeKey identifies a route as Echo reports it, such as {"PATCH", "/sites/:id"}.
type routeKey struct {
	method string
	path   string
}

// operation holds the rules that the OpenAPI document sets for one route.
type operation struct {
	// Security is empty for a public operation, and nil when the rule is missing.
	Security       []map[access.Kind][]string `yaml:"security"`
	BodyLimitBytes int64                      `yaml:"x-body-limit-bytes"`
	// AllowInactiveStation admits a station that is disabled or awaits confirmation.
	AllowInactiveStation bool `yaml:"x-allow-inactive-station"`
}

func (o operation) allowsCaller(kind access.Kind) bool {
	for _, requirement := range o.Security {
		if _, ok := requirement[kind]; ok {
			return true
		}
	}
	return false
}

var echoPathReplacer = strings.NewReplacer("{", ":", "}", "")

func parseOperations(content []byte) (map[routeKey]operation, error) {
	var document struct {
		Paths map[string]map[string]yaml.Node `yaml:"paths"`
	}
	if err := yaml.Unmarshal(content, &document); err != nil {
		return nil, fmt.Errorf("parse OpenAPI document: %w", err)
	}

	operations := map[routeKey]operation{}
	for path, nodesByMethod := range document.Paths {
		delete(nodesByMethod, "parameters")
		for method, node := range nodesByMethod {
			var parsed operation
			if err := node.Decode(&parsed); err != nil {
				return nil, fmt.Errorf("parse operation %s %s: %w", method, path, err)
			}
			if parsed.Security == nil {
				return nil, fmt.Errorf("operation %s %s has no security rule", method, path)
			}
			parsed.BodyLimitBytes = cmp.Or(parsed.BodyLimitBytes, defaultBodyLimitBytes)
			operations[routeKey{strings.ToUpper(method), echoPathReplacer.Replace(path)}] = parsed
		}
	}
	return operations, nil
}
