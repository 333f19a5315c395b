package webhook_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
	"daymark/server/internal/webhook"
)

func importEmployees(org *testutil.Org, employeeCount int) {
	var file strings.Builder
	file.WriteString("code,name\n")
	for index := range employeeCount {
		fmt.Fprintf(&file, "E%d,Employee %d\n", index, index)
	}
	org.Admin.PostForm("/employees/import/commit", testutil.Object{"file": []byte(file.String())}).RequireStatus(http.StatusOK)
}

func TestDelivery_IsSignedAsStandardWebhooks(t *testing.T) {
	f := newFixture(t, "mark.created")

	f.Mark(nil)

	message := f.waitForMessages()[0]
	assert.NoError(t, verifySignature(t, f.secret, message))
	assert.Equal(t, "1772442000", message.Header.Get("webhook-timestamp"))
}

func TestDelivery_IsRetriedUnderTheSameID(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.receiver.SetStatus(http.StatusServiceUnavailable)
	f.Mark(nil)
	f.server.WaitForJobs()

	f.receiver.SetStatus(http.StatusNoContent)
	f.Clock.Advance(10 * time.Second)

	messages := f.waitForMessages()
	require.Len(t, messages, 2)
	assert.Equal(t, messages[0].Header.Get("webhook-id"), messages[1].Header.Get("webhook-id"))
	assert.Equal(t, gen.WebhookDeliveryStatusDelivered, f.listDeliveries()[0].Status)
}

func TestDelivery_BacksOffAndFailsAfterTwelveAttempts(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.receiver.SetStatus(http.StatusInternalServerError)
	f.Mark(nil)

	var delaySeconds []float64
	for f.server.WaitForJobs(); f.listDeliveries()[0].NextAttemptAt != nil; f.server.WaitForJobs() {
		nextAttemptAt := *f.listDeliveries()[0].NextAttemptAt
		delaySeconds = append(delaySeconds, nextAttemptAt.Sub(f.Clock.Now()).Seconds())
		f.Clock.Set(nextAttemptAt)
	}

	assert.Equal(t, []float64{10, 30, 90, 270, 810, 2430, 7290, 21600, 21600, 21600, 21600}, delaySeconds)
	assert.Equal(t, gen.WebhookDeliveryStatusFailed, f.listDeliveries()[0].Status)
}

func TestDelivery_WaitsWhileRedisIsStopped(t *testing.T) {
	f := newFixture(t, "mark.created")
	f.redis.Stop()
	f.Mark(nil)
	require.Error(t, f.server.Services.Jobs.Relay(t.Context()))
	require.Empty(t, f.receiver.ListMessages())

	f.redis.Start()

	assert.Len(t, f.waitForMessages(), 1)
}

func TestDelivery_IsSentOnceByTwoInstances(t *testing.T) {
	f := newFixture(t, "employee.created")
	second := f.server.StartInstance()
	second.StartJobs(f.redis)

	importEmployees(f.Org, 50)

	require.NoError(t, second.Services.Jobs.Relay(t.Context()))
	messages := f.waitForMessages()
	assert.ElementsMatch(t, f.Org.ListEmployees()[1:], decodeData[gen.Employee](t, messages))
}

func TestDelivery_IsNotDelayedBySlowReceivers(t *testing.T) {
	f := newFixture(t, "mark.created")
	slowReceiver, released := f.server.StartReceiver(), make(chan struct{})
	slowReceiver.SetHandler(func(http.ResponseWriter, *http.Request) { <-released })
	defer f.server.Stop() // The backlog must not outlive its receiver.
	defer close(released)
	// Twelve webhooks would occupy all ten workers of the other jobs. Each backlog outlasts WaitTimeout.
	for range 2 {
		org := f.server.CreateOrg()
		for range 6 {
			org.CreateWebhook(slowReceiver.URL, "employee.created")
		}
		importEmployees(org, 40)
	}
	require.Eventually(t, func() bool {
		var runningCount int64
		err := f.server.DB.Table("jobs").Where("kind = 'webhook:deliver' AND is_running").Count(&runningCount).Error
		return err == nil && runningCount == 12
	}, testutil.WaitTimeout, testutil.PollInterval)

	f.Mark(nil)

	require.Eventually(t, func() bool { return len(f.receiver.ListMessages()) == 1 }, testutil.WaitTimeout, testutil.PollInterval)
}

func TestDelivery_IsDroppedWhenItsRecordNoLongerExists(t *testing.T) {
	f := newFixture(t, "employee.updated")

	require.NoError(t, webhook.RecordEvent(f.server.DB, f.Org.ID, model.EventEmployeeUpdated, uuid.New()))

	assert.Empty(t, f.waitForMessages())
	assert.Empty(t, f.listDeliveries())
}

func TestLog_KeepsTheLatestHundredDeliveries(t *testing.T) {
	f := newFixture(t, "employee.created")

	importEmployees(f.Org, 105)

	require.Len(t, f.waitForMessages(), 105)
	assert.Len(t, f.listDeliveries(), 100)
}
