package main

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptrace"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

type logRecord struct {
	Msg     string
	Address string
}

// logChannel receives one log record per Write.
type logChannel chan logRecord

func (c logChannel) Write(line []byte) (int, error) {
	var record logRecord
	err := json.Unmarshal(line, &record)
	c <- record
	return len(line), err
}

func waitForLog(t *testing.T, records logChannel, result <-chan error, message string) logRecord {
	for {
		select {
		case record := <-records:
			if record.Msg == message {
				return record
			}
		case err := <-result:
			require.FailNow(t, "serve returned early", "error: %v", err)
		}
	}
}

func TestServe_FinishesRequestInProgressOnShutdown(t *testing.T) {
	environ := []string{
		"DATABASE_URL=" + testutil.CreateEmptyDatabase(t),
		"REDIS_URL=" + testutil.StartRedis(t).URL,
		"TOKEN_SECRET=" + strings.Repeat("t", 32),
		"PIN_SECRET=" + strings.Repeat("p", 32),
		"HTTP_ADDRESS=127.0.0.1:0",
		"PHOTO_DIRECTORY=" + t.TempDir(),
	}
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	records, result := make(logChannel, 100), make(chan error, 1)
	go func() { result <- serve(ctx, environ, records) }()
	address := waitForLog(t, records, result, "listening").Address

	// The server asks for the body once the handler runs; the body is sent after shutdown has begun.
	trace := &httptrace.ClientTrace{Got100Continue: func() {
		shutDown()
		waitForLog(t, records, result, "shutting down")
	}}
	body := `{"email": "ana@example.com", "password": "long enough", "orgName": "Harbour Bakery", "timeZone": "UTC"}`
	request, err := http.NewRequestWithContext(httptrace.WithClientTrace(t.Context(), trace),
		http.MethodPost, "http://"+address+"/auth/register-org", strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Expect", "100-continue")
	client := http.Client{Transport: &http.Transport{ExpectContinueTimeout: testutil.WaitTimeout}}
	response, err := client.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusCreated, response.StatusCode)
	assert.NoError(t, <-result)
}
