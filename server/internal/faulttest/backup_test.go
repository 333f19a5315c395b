//go:build linux

package faulttest

import (
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

var (
	shellBlockPattern = regexp.MustCompile("(?s)```sh\n(.*?)```")
	systemPathPattern = regexp.MustCompile(` (/etc|/var)/`)
)

// documentedCommands holds the shell blocks of docs/operating.md.
type documentedCommands struct {
	backUp, setDatabaseAside, restore string
}

func readDocumentedCommands(t *testing.T) documentedCommands {
	page, err := os.ReadFile(repositoryRoot + "/docs/operating.md")
	require.NoError(t, err)
	_, sections, _ := strings.Cut(string(page), "\n## Backup\n")
	sections, _, _ = strings.Cut(sections, "\n## Upgrade\n")
	blocks := shellBlockPattern.FindAllStringSubmatch(sections, -1)
	require.Len(t, blocks, 3)
	return documentedCommands{backUp: blocks[0][1], setDatabaseAside: blocks[1][1], restore: blocks[2][1]}
}

// tryScript runs script with its paths moved below the installation's root.
func (i *installation) tryScript(script string) (string, error) {
	command := newServiceCommand("sh", "-ec", systemPathPattern.ReplaceAllString(script, " "+i.root+"$1/"))
	command.Env = append(command.Env, "PGHOST="+i.database.directory, "PGUSER=daymark")
	output, err := command.CombinedOutput()
	return string(output), err
}

func (i *installation) runScript(script string) {
	i.t.Helper()
	output, err := i.tryScript(script)
	require.NoError(i.t, err, output)
}

// eraseMachine leaves what a new machine has after the installation steps, and the backups.
func (i *installation) eraseMachine() {
	i.database.recreate()
	require.NoError(i.t, os.RemoveAll(i.photoDirectory))
	require.NoError(i.t, os.Truncate(i.settingsPath, 0))
}

func exportReport(org *testutil.Org, firstMark gen.Mark) string {
	from, to := firstMark.WorkDate.String(), firstMark.WorkDate.AddDate(0, 0, 30).Format(time.DateOnly)
	return string(org.Admin.Get("/reports/export?from=" + from + "&to=" + to).RequireStatus(http.StatusOK).Body)
}

func TestRestore_OnNewMachineGivesSameReportPhotosAndPINs(t *testing.T) {
	commands := readDocumentedCommands(t)
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)
	marks.finish()
	expectedMarks := marks.listStoredMarks()
	expectedReport := exportReport(org, expectedMarks[0])
	deployment.runScript(commands.backUp)

	server.kill()
	deployment.eraseMachine()
	deployment.runScript(commands.restore)
	deployment.startInstance()

	assert.Contains(t, expectedReport, "Ravi Menon")
	assert.Equal(t, expectedReport, exportReport(org, expectedMarks[0]))
	assert.Equal(t, expectedMarks, marks.listStoredMarks())
	// A station paired now gets a key that is derived from the restored PIN_SECRET.
	marker := marks.markers[0]
	marker.Station = org.PairStation()
	marker.Send(nil).RequireStatus(http.StatusCreated)
}

func TestBackup_DuringRushHasPhotoOfEveryMark(t *testing.T) {
	commands := readDocumentedCommands(t)
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)

	// The second backup links to the first, which is then deleted.
	deployment.runScript(commands.backUp + "mv /var/backups/daymark/2* /var/backups/daymark/first; ln -sfn first /var/backups/daymark/latest")
	marks.waitForMarks()
	deployment.runScript(commands.backUp + "rm -r /var/backups/daymark/first")
	marks.finish()
	server.kill()
	deployment.eraseMachine()
	deployment.runScript(commands.restore)
	deployment.startInstance()

	assert.GreaterOrEqual(t, len(marks.listStoredMarks()), 2*phaseMarkCount)
}

func TestRestore_OnSameMachineMakesStationReloadRoster(t *testing.T) {
	commands := readDocumentedCommands(t)
	deployment, server, org := startOrg(t)
	marker := addMarker(org)
	deployment.runScript(commands.backUp)
	org.ResetPIN(marker.EmployeeID)
	cursor := testutil.Decode[gen.Roster](marker.Station.Get("/devices/roster"), http.StatusOK).NextCursor

	server.shutDown()
	deployment.runScript(commands.setDatabaseAside + commands.restore)
	deployment.startInstance()

	roster := testutil.Decode[gen.Roster](marker.Station.Get("/devices/roster?cursor="+cursor), http.StatusOK)
	require.Len(t, roster.Items, 1)
	assert.Equal(t, marker.Station.PINKey.ComputeHash(marker.EmployeeID, testutil.PIN), roster.Items[0].PinHash)
}

func TestRestore_RefusesDatabaseWithTables(t *testing.T) {
	commands := readDocumentedCommands(t)
	deployment, _, _ := startOrg(t)
	deployment.runScript(commands.backUp)

	output, err := deployment.tryScript(commands.restore)

	assert.Error(t, err)
	assert.Contains(t, output, "is not empty")
}

func TestRestore_RefusesOtherPINSecret(t *testing.T) {
	deployment := newInstallation(t)
	deployment.startInstance()
	deployment.runScript(readDocumentedCommands(t).backUp + "echo PIN_SECRET=other >> /etc/daymark/daymark.env")

	output, err := deployment.tryScript("daymark-restore /etc/daymark/daymark.env /var/backups/daymark/latest")

	assert.Error(t, err)
	assert.Contains(t, output, "no PIN would work")
}
