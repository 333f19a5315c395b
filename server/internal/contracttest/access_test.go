package contracttest

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/access"
	"daymark/server/internal/testutil"
)

func TestOperations_ArePublicOnlyWhenListed(t *testing.T) {
	var publicIDs []string
	for _, o := range loadOperations(t) {
		if len(o.Security) == 0 {
			publicIDs = append(publicIDs, o.ID)
		}
	}

	assert.ElementsMatch(t, publicOperationIDs, publicIDs)
}

func TestOperations_RefuseMissingOrUnknownCredential(t *testing.T) {
	server := testutil.NewServer(t)
	tokens := []string{"", "unknown", access.GenerateToken(access.StationTokenPrefix), access.GenerateToken(access.APIKeyPrefix)}
	for _, o := range loadOperations(t) {
		if len(o.Security) == 0 {
			continue
		}
		for _, token := range tokens {
			response := sendRequest(server.NewClient(token), o, nil)

			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s with token %q", o.ID, token)
		}
	}
}

func TestOperations_RefuseWrongKindOfCredential(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	for kind, createClient := range credentials {
		client := createClient(org)
		for _, o := range loadOperations(t) {
			if len(o.Security) == 0 || slices.Contains(o.listCallerKinds(), kind) {
				continue
			}
			org.Server.Clock.Advance(2 * time.Second) // An API key may make 60 requests a minute.
			response := sendRequest(client, o, nil)

			assert.Equal(t, http.StatusForbidden, response.Status, "%s as %s", o.ID, kind)
		}
	}
}

func TestOperations_AnswerNotFoundForIDOfAnotherOrg(t *testing.T) {
	for _, o := range loadOperations(t) {
		if !slices.ContainsFunc(o.Inputs, o.refersToResource) {
			continue
		}
		t.Run(o.ID, func(t *testing.T) {
			server := testutil.NewServer(t)
			for _, in := range o.Inputs {
				if !o.refersToResource(in) {
					continue
				}
				org := server.CreateOrg()
				client, ownValues := createCaller(t, org, o), createValues(t, org, o, in)
				foreignValues := replaceValue(ownValues, in.Name, createValues(t, server.CreateOrg(), o, in)[in.Name])

				foreign, own := sendRequest(client, o, foreignValues), sendRequest(client, o, ownValues)

				assert.Equal(t, http.StatusNotFound, foreign.Status, "another organisation's %s: %s", in.Name, foreign.Body)
				// Without this control, a fixture that creates the wrong resource would pass.
				assert.True(t, own.Status != http.StatusNotFound && own.Status < http.StatusInternalServerError,
					"the caller's own %s answered %d: %s", in.Name, own.Status, own.Body)
			}
		})
	}
}
