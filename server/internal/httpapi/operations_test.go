package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseOperations_RejectsOperationWithoutSecurityRule(t *testing.T) {
	_, err := parseOperations([]byte(`paths: {/sites: {get: {operationId: listSites}}}`))

	assert.EqualError(t, err, "operation get /sites has no security rule")
}
