package contracttest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func TestOperations_HaveSummaryAndTag(t *testing.T) {
	for _, o := range loadOperations(t) {
		assert.NotEmpty(t, o.Summary, o.ID)
		assert.NotEmpty(t, o.Tags, o.ID)
	}
}

// assertInputsAreNamed sends value in each selected input in turn, and expects a 422 that names it.
func assertInputsAreNamed(t *testing.T, value string, isSelected func(input) bool) {
	server := testutil.NewServer(t)
	for _, o := range loadOperations(t) {
		if !slices.ContainsFunc(o.Inputs, isSelected) {
			continue
		}
		org := server.CreateOrg()
		client, values := createCaller(t, org, o), createValues(t, org, o, input{})
		for _, in := range o.Inputs {
			if !isSelected(in) {
				continue
			}
			response := sendRequest(client, o, replaceValue(values, in.Name, value))

			var body gen.Error
			isNamed := json.Unmarshal(response.Body, &body) == nil && body.Fields != nil && (*body.Fields)[in.Name] != ""
			assert.True(t, response.Status == http.StatusUnprocessableEntity && isNamed,
				"%s with %q in %s answered %d: %s", o.ID, value, in.Name, response.Status, response.Body)
		}
	}
}

func TestOperations_NameInputThatHoldsNUL(t *testing.T) {
	assertInputsAreNamed(t, "a\x00b", func(in input) bool { return in.Schema.Format != "binary" && in.In != "header" })
}

func TestOperations_NameInstantOutsideSupportedYears(t *testing.T) {
	assertInputsAreNamed(t, "9999-12-31T23:59:59-12:00", func(in input) bool { return in.Schema.Format == "date-time" })
}

func TestOperations_NameDateOutsideSupportedYears(t *testing.T) {
	assertInputsAreNamed(t, "0000-01-01", func(in input) bool { return in.Schema.Format == "date" })
}

func TestOperations_RefuseMalformedBody(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	for _, o := range loadOperations(t) {
		if o.contentType == "" {
			continue
		}
		client := createCaller(t, org, o)
		for _, contentType := range []string{"application/json", multipartType, multipartType + "; boundary=b"} {
			response := client.Send(o.method, buildTarget(o, nil), contentType, strings.NewReader("--b\r\n\r\n{\"unclosed"))

			assert.Equal(t, http.StatusBadRequest, response.Status, "%s with %s: %s", o.ID, contentType, response.Body)
		}
	}
}

func TestOperations_RefuseOversizedBody(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	content := make([]byte, 16<<20)
	for _, o := range loadOperations(t) {
		if o.contentType == "" {
			continue
		}
		client := createCaller(t, org, o).WithHeader("Expect", "100-continue")

		response := client.Send(o.method, buildTarget(o, nil), o.contentType, bytes.NewReader(content))

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, "%s: %s", o.ID, response.Body)
	}
}
