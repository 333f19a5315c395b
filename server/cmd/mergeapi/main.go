// Command mergeapi merges the per-feature OpenAPI files into one document. It also writes a copy
// for oapi-codegen in which the schema constraints are repeated as validator struct tags.
package main

import (
	"bytes"
	"flag"
	"fmt"
	"log"
	"os"

	"go.yaml.in/yaml/v3"
)

const generatedHeader = "# Code generated from api/src by cmd/mergeapi. DO NOT EDIT.\n"

func main() {
	sourceDirectory := flag.String("source", "", "directory of base.yaml and the feature files")
	outputPath := flag.String("output", "", "path of the merged document")
	codegenPath := flag.String("codegen-output", "", "path of the document for oapi-codegen")
	flag.Parse()

	if err := generateDocuments(*sourceDirectory, *outputPath, *codegenPath); err != nil {
		log.Fatal(err)
	}
}

func generateDocuments(sourceDirectory, outputPath, codegenPath string) error {
	merged, err := mergeSources(os.DirFS(sourceDirectory))
	if err != nil {
		return err
	}
	if err := writeDocument(outputPath, merged); err != nil {
		return err
	}

	var document object
	if err := merged.Decode(&document); err != nil {
		return fmt.Errorf("decode merged document: %w", err)
	}
	addValidationTags(document, document)
	return writeDocument(codegenPath, document)
}

func writeDocument(path string, document any) error {
	buffer := bytes.NewBufferString(generatedHeader)
	encoder := yaml.NewEncoder(buffer)
	encoder.SetIndent(2)
	if err := encoder.Encode(document); err != nil {
		return fmt.Errorf("encode %s: %w", path, err)
	}
	return os.WriteFile(path, buffer.Bytes(), 0o644)
}
