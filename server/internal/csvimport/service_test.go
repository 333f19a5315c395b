package csvimport_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

const (
	previewPath = "/employees/import/preview"
	commitPath  = "/employees/import/commit"
)

func uploadFile(admin *testutil.Account, path, text string) gen.ImportResult {
	return testutil.Decode[gen.ImportResult](admin.PostForm(path, testutil.Object{"file": []byte(text)}), http.StatusOK)
}

func reissuePINs(org *testutil.Org, batchID *uuid.UUID) []gen.ImportRow {
	response := org.Admin.Post("/import-batches/"+batchID.String()+"/reissue-pins", nil)
	return testutil.Decode[gen.ReissuedPins](response, http.StatusOK).Rows
}

func mapIDsByCode(org *testutil.Org) map[string]uuid.UUID {
	ids := map[string]uuid.UUID{}
	for _, stored := range org.ListEmployees() {
		ids[stored.Code] = stored.ID
	}
	return ids
}

func TestPreview_StoresNothing(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	preview := uploadFile(org.Admin, previewPath, cleanText)

	assert.Equal(t, 2, preview.Accepted)
	assert.Zero(t, org.Server.CountRows("employees")+org.Server.CountRows("import_batches"))
}

func TestPreview_AcceptsRowOnceItsSiteExists(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateSite("Aeropuerto Málaga")

	preview := uploadFile(org.Admin, previewPath, headerLine+"1,Vera,,AEROPUERTO MÁLAGA")

	assert.Equal(t, []gen.ImportRow{{Row: 2, Code: "1", Name: "Vera", Site: "Aeropuerto Málaga"}}, preview.Rows)
}

func TestCommit_MatchesPreview(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	text := readSample(t, "row-errors.csv")
	preview := uploadFile(org.Admin, previewPath, text)

	result := uploadFile(org.Admin, commitPath, text)

	result.BatchID, result.Rows[0].TemporaryPin = nil, nil
	assert.Equal(t, preview, result)
	assert.Len(t, org.ListEmployees(), 1)
}

func TestCommit_CreatesActiveEmployeesWithWorkingPINs(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	result := uploadFile(org.Admin, commitPath, cleanText)

	stored := org.ListEmployees()[1]
	assert.Equal(t, gen.Employee{
		ID: stored.ID, OrgID: org.ID, SiteID: org.SiteID, CreatedAt: org.Server.Clock.Now(),
		Code: "0042", Name: "Zoë Marlowe", Email: new("zoe@example.com"), Status: gen.EmployeeStatusActive,
	}, stored)
	assert.True(t, org.HasPIN(stored.ID, *result.Rows[0].TemporaryPin))
}

func TestCommit_RecordsBatch(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	result := uploadFile(org.Admin, commitPath, cleanText+"E12,,,\n")

	assert.Equal(t, []gen.ImportBatch{{
		ID: *result.BatchID, Rows: 3, Accepted: 2, Rejected: 1, CreatedAt: org.Server.Clock.Now(),
		Errors: []gen.ImportBatchError{{Row: 4, Message: "The name is empty"}},
	}}, testutil.Decode[gen.ImportBatchList](org.Admin.Get("/import-batches"), http.StatusOK).Items)
}

func TestCommit_NotifiesAdministrators(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	socket := org.Admin.OpenSocket()

	uploadFile(org.Admin, commitPath, cleanText)

	assert.Equal(t, []string{"employee:changed"}, socket.ListPendingEvents())
}

func TestCommit_Refuses2001RowsAndCreatesNothing(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	body := org.Admin.PostForm(commitPath, testutil.Object{"file": []byte(buildFile(2001))}).
		AssertError(http.StatusUnprocessableEntity, "import_too_many_rows")

	assert.Contains(t, body.Message, "2,000")
	assert.Empty(t, org.ListEmployees())
}

func TestCommit_CreatesNothingWhenALateInsertFails(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	require.NoError(t, org.Server.DB.Exec("ALTER TABLE employees ADD CHECK (code <> 'E1999')").Error)

	org.Admin.PostForm(commitPath, testutil.Object{"file": []byte(buildFile(2000))}).RequireStatus(http.StatusInternalServerError)

	assert.Zero(t, org.Server.CountRows("employees")+org.Server.CountRows("import_batches"))
}

func TestCommit_CreatesEachEmployeeOnceForConcurrentAdministrators(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	acceptedCounts := make([]int, 2)

	var group sync.WaitGroup
	for index, admin := range []*testutil.Account{org.Admin, org.CreateAdmin()} {
		group.Go(func() { acceptedCounts[index] = uploadFile(admin, commitPath, buildFile(2000)).Accepted })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{2000, 0}, acceptedCounts)
	assert.Equal(t, 2000, org.Server.CountRows("employees"))
}

func TestCommit_RefusesRepeatedBatchID(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	form := testutil.Object{"file": []byte(cleanText), "batchId": uuid.New()}
	org.Admin.PostForm(commitPath, form).RequireStatus(http.StatusOK)

	org.Admin.PostForm(commitPath, form).AssertError(http.StatusConflict, "import_already_committed")
}

func TestReissuePINs_ReplacesPINsEachTime(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	result := uploadFile(org.Admin, commitPath, cleanText)
	reissuePINs(org, result.BatchID)

	rows := reissuePINs(org, result.BatchID)

	require.Len(t, rows, 2)
	for index, row := range rows {
		assert.True(t, org.HasPIN(mapIDsByCode(org)[row.Code], *row.TemporaryPin))
		row.TemporaryPin = result.Rows[index].TemporaryPin
		assert.Equal(t, result.Rows[index], row)
	}
}

func TestReissuePINs_SkipsResetAndInactiveEmployees(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	result := uploadFile(org.Admin, commitPath, cleanText)
	ids := mapIDsByCode(org)
	currentPIN := org.ResetPIN(ids["0042"])
	org.UpdateEmployee(ids["E11"], testutil.Object{"status": "inactive"})

	rows := reissuePINs(org, result.BatchID)

	assert.Empty(t, rows)
	assert.True(t, org.HasPIN(ids["0042"], currentPIN))
}

func TestReissuePINs_DoesNotDeadlockWithATransactionThatLocksEmployeesByID(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	batchID := uploadFile(org.Admin, commitPath, buildFile(200)).BatchID
	tx := org.Server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM employees ORDER BY id LIMIT 1 FOR NO KEY UPDATE").Error)
	var reissue sync.WaitGroup
	reissue.Go(func() { reissuePINs(org, batchID) })
	org.Server.WaitForBlockedQueries(1)

	err := tx.Exec("SELECT FROM employees ORDER BY id FOR NO KEY UPDATE NOWAIT").Error

	tx.Rollback()
	reissue.Wait()
	assert.NoError(t, err)
}

func TestReissuePINs_HidesBatchOfAnotherOrganisation(t *testing.T) {
	server := testutil.NewServer(t)
	result := uploadFile(server.CreateOrg().Admin, commitPath, cleanText)

	server.CreateOrg().Admin.Post("/import-batches/"+result.BatchID.String()+"/reissue-pins", nil).
		AssertError(http.StatusNotFound, "not_found")
}

func BenchmarkCommit_2000Rows(b *testing.B) {
	server := testutil.NewServer(b)
	text := buildFile(2000)
	for b.Loop() {
		b.StopTimer()
		org := server.CreateOrg()
		b.StartTimer()
		require.Equal(b, 2000, uploadFile(org.Admin, commitPath, text).Accepted)
	}
}
