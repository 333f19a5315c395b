package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

var allKinds = []string{"station_offline", "station_clock", "pin_lockout", "enrollment_waiting", "no_show", "digest"}

// createEveryCause gives each kind one cause, which a scan finds after offlineDuration.
func (f fixture) createEveryCause() {
	station := f.PairStation()
	f.sendHeartbeat(station, time.Hour)
	f.reportLockout(station, nil)
	f.enroll("2001", "Ravi Menon")
	f.AssignShift(f.CreateShift().ID, "2026-03-02", f.CreateEmployee().ID)
}

func (f fixture) listSubjects() []string {
	var subjects []string
	for _, message := range f.inbox.ListMessages() {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func (f fixture) listRecipients() []string {
	var recipients []string
	for _, message := range f.inbox.ListMessages() {
		recipients = append(recipients, message.Recipients...)
	}
	return recipients
}

func TestSendMail_DescribesEveryKindInOneMessage(t *testing.T) {
	f := newFixture(t, allKinds...)
	f.createEveryCause()
	f.scanAfter(offlineDuration)

	f.startJobs()

	require.Equal(t, []string{"6 alerts – Harbour Bakery"}, f.listSubjects())
	assert.Equal(t, `Morning digest
- Marks and requests to review: 0
- Enrollments to approve: 1
Decide them in Corrections and Employees.

An enrollment is waiting
- Ravi Menon, Main site: 2 Mar 09:00
Approve or reject in Employees.

An employee has not arrived
- Amara Okafor, Main site: due 2 Mar 09:00
Live shows who has arrived since.

A PIN lockout
- Unknown code, Front gate: 2 Mar 09:00
Five wrong PINs lock a code for 5 minutes. You can reset a PIN in Employees.

A station has the wrong time
- Front gate, Main site: last seen 2 Mar 09:00
Turn on automatic date and time in the phone's settings.

A station is offline
- Front gate, Main site: last seen 2 Mar 09:00
Check the phone's power and connection. Marks made offline arrive when it reconnects.

You get this e-mail as an administrator of Harbour Bakery. To change that, open Settings › Alerts in Daymark.`, f.inbox.ListMessages()[0].Body)
}

func TestSendMail_UsesLanguageOfSettings(t *testing.T) {
	f := newFixture(t)
	f.replaceSettings(testutil.Object{"emailKinds": allKinds, "language": "es"})
	f.createEveryCause()
	f.scanAfter(offlineDuration)

	f.startJobs()

	assert.Equal(t, []string{"6 alertas – Harbour Bakery"}, f.listSubjects())
}

func TestSendMail_ShowsTimesInOrgTimeZone(t *testing.T) {
	f := newFixture(t, "enrollment_waiting")
	f.UpdateSettings(testutil.Object{"timeZone": "Asia/Kolkata"})
	f.enroll("2001", "Ravi Menon")

	f.startJobs()

	assert.Contains(t, f.inbox.ListMessages()[0].Body, "2 Mar 14:30")
}

func TestSendMail_KeepsUserTextAsText(t *testing.T) {
	f := newFixture(t, "enrollment_waiting")
	f.UpdateSettings(testutil.Object{"name": "Depot\r\nBcc: other@example.com"})
	f.enroll("2001", "<b>{{.OrgName}}</b>")

	f.startJobs()

	assert.Equal(t, []string{f.Admin.User.Email}, f.listRecipients())
	assert.Equal(t, []string{"An enrollment is waiting – Depot Bcc: other@example.com"}, f.listSubjects())
	assert.Contains(t, f.inbox.ListMessages()[0].Body, "- <b>{{.OrgName}}</b>, Main site")
}

func TestSendMail_FollowsEachChannelsSwitch(t *testing.T) {
	f := newFixture(t)
	f.createEveryCause()
	f.replaceSettings(testutil.Object{"appKinds": []string{"pin_lockout"}, "emailKinds": []string{"station_clock"}})

	f.startJobs()

	assert.EqualValues(t, "pin_lockout", f.requireOneAlert().Kind)
	assert.Equal(t, []string{"A station has the wrong time – Harbour Bakery"}, f.listSubjects())
}

func TestSendMail_CollectsAlertsForTenMinutesAfterAMessage(t *testing.T) {
	f := newFixture(t, "enrollment_waiting")
	f.enroll("2001", "Ravi Menon")
	f.startJobs()

	for _, code := range []string{"2002", "2003"} {
		f.enroll(code, "Lena Berg")
		f.runJobsAfter(5 * time.Minute)
	}

	assert.Equal(t, []string{"An enrollment is waiting – Harbour Bakery", "2 alerts – Harbour Bakery"}, f.listSubjects())
}

func TestSendMail_RetriesAfterRefusal(t *testing.T) {
	f := newFixture(t, "enrollment_waiting")
	f.enroll("2001", "Ravi Menon")
	f.inbox.SetRefusing(true)
	f.startJobs()

	f.inbox.SetRefusing(false)
	f.runJobsAfter(time.Minute)

	assert.Len(t, f.inbox.ListMessages(), 1)
}

func TestSendMail_IsSkippedWithoutSMTP(t *testing.T) {
	f := fixture{Org: testutil.NewServer(t).CreateOrg(), t: t}
	f.replaceSettings(testutil.Object{"appKinds": allKinds, "emailKinds": allKinds})
	f.reportLockout(f.PairStation(), nil)

	f.startJobs()

	assert.Len(t, f.listAlerts(), 1)
	assert.Zero(t, f.Server.CountRows("jobs"))
}

func TestJobs_DeliverOnceAfterRedisRestarts(t *testing.T) {
	f := newFixture(t, "station_offline")
	f.PairStation()
	redis := f.startJobs()

	redis.Stop()
	f.Server.Clock.Advance(offlineDuration)
	require.Error(t, f.Server.Services.Jobs.Relay(t.Context()))
	redis.Start()
	f.runJobsAfter(time.Minute)
	f.runJobsAfter(time.Hour)

	assert.Len(t, f.listAlerts(), 1)
	assert.Equal(t, []string{f.Admin.User.Email}, f.listRecipients())
}

func TestJobs_DeliverOncePerAdministratorWithTwoInstances(t *testing.T) {
	f := newFixture(t, allKinds...)
	secondAdmin := f.CreateAdmin()
	f.createEveryCause()
	secondInstance := f.Server.StartInstance()
	f.Server.Clock.Advance(offlineDuration)
	require.NoError(t, f.Server.Services.Outages.Detect(t.Context()))
	redis := testutil.StartRedis(t)

	f.Server.StartJobs(redis)
	secondInstance.StartJobs(redis)
	for range 3 {
		f.Server.Clock.Advance(15 * time.Minute)
		secondInstance.WaitForJobs()
		f.Server.WaitForJobs()
	}

	assert.Len(t, f.listAlerts(), len(allKinds))
	assert.ElementsMatch(t, []string{f.Admin.User.Email, secondAdmin.User.Email}, f.listRecipients())
}
