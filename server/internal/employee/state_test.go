package employee_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/employee"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
	"daymark/server/internal/testutil"
)

func findStateAt(t *testing.T, org *testutil.Org, employeeID uuid.UUID, at time.Time) model.EmployeeState {
	t.Helper()
	current, err := employee.Find(org.Server.DB, org.ID, employeeID)
	require.NoError(t, err)
	state, err := employee.FindStateAt(org.Server.DB, current, at)
	require.NoError(t, err)
	return state
}

func TestFindStateAt_ReturnsStatusInForce(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	createdAt := org.Server.Clock.Now()
	employeeID := org.CreateEmployee().ID
	for _, status := range []string{"inactive", "active"} {
		org.Server.Clock.Advance(time.Hour)
		org.UpdateEmployee(employeeID, testutil.Object{"status": status})
	}

	for offset, expected := range map[time.Duration]model.EmployeeStatus{
		-time.Hour:       model.EmployeeActive,
		59 * time.Minute: model.EmployeeActive,
		time.Hour:        model.EmployeeInactive,
		2 * time.Hour:    model.EmployeeActive,
	} {
		assert.Equal(t, expected, findStateAt(t, org, employeeID, createdAt.Add(offset)).Status, offset)
	}
}

func TestFindStateAt_ReturnsPINBeforeReset(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	employeeID := org.CreateEmployee().ID
	org.ResetPIN(employeeID)

	state := findStateAt(t, org, employeeID, org.Server.Clock.Now().Add(-time.Second))

	assert.True(t, pin.VerifyProof(org.ComputePINProof(employeeID, testutil.PIN), state.PINHash))
}
