// Package api holds the OpenAPI contract. Edit the files in src/, then run `go generate ./api`.
package api

import _ "embed"

//go:generate go run ../cmd/mergeapi -source src -output openapi.yaml -codegen-output .codegen.yaml
//go:generate go tool -modfile=../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml .codegen.yaml

// Document is the merged OpenAPI document.
//
//go:embed openapi.yaml
var Document []byte
