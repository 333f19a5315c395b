package report_test

import (
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/access"
	"daymark/server/internal/report"
	"daymark/server/internal/testutil"
)

// copyEmployeeSQL gives the only employee and their only work day the given number of copies.
const copyEmployeeSQL = `
WITH copies AS (
	INSERT INTO employees (id, org_id, site_id, code, name, pin_hash, status, created_at)
	SELECT gen_random_uuid(), org_id, site_id, 'copy' || number, name, pin_hash, status, created_at
	FROM employees, generate_series(1, ?) AS number
	RETURNING id)
INSERT INTO work_days
SELECT copied.* FROM work_days, copies, jsonb_populate_record(work_days, jsonb_build_object('employee_id', copies.id)) AS copied`

func TestWriteCSV_ReleasesItsConnectionWhileOutputIsBlocked(t *testing.T) {
	const copyCount = 3000 // The file is larger than the writer's buffer.
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00")
	services := marker.Org.Server.Services
	require.NoError(t, services.DB.Exec(copyEmployeeSQL, copyCount).Error)
	pool, err := services.DB.DB()
	require.NoError(t, err)
	date := testutil.ParseTime(t, "02 00:00")
	admin := access.Caller{Kind: access.Admin, OrgID: marker.Org.ID}
	export, err := services.Reports.PrepareExport(t.Context(), admin, report.Request{From: date, To: date})
	require.NoError(t, err)
	reader, writer := io.Pipe()

	go func() { writer.CloseWithError(export.WriteCSV(writer)) }()
	_, err = reader.Read(make([]byte, 1))
	require.NoError(t, err)

	assert.Eventually(t, func() bool { return pool.Stats().InUse == 0 }, testutil.WaitTimeout, 10*time.Millisecond)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, copyCount+1, strings.Count(string(content), ",8.00,\r\n"))
}
