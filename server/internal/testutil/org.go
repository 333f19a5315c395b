package testutil

import (
	"crypto/rand"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

// Password is the password of every account that the builders create.
const Password = "correct horse battery"

// tokenRenewalAge is less than the lifetime of an access token.
const tokenRenewalAge = 10 * time.Minute

// Org is an organisation with one site and one administrator.
type Org struct {
	ID       uuid.UUID
	SiteID   uuid.UUID
	JoinCode string
	Admin    *Account
	Server   *Server
}

// Account is a signed-in user. It signs in again when the test has moved the clock past the
// lifetime of its access token.
type Account struct {
	*Client
	User gen.User
}

// GenerateEmail returns an address that no other account has.
func GenerateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// CreateOrg registers an organisation in the UTC time zone.
func (s *Server) CreateOrg() *Org {
	s.t.Helper()
	admin := s.newAccount(Decode[gen.AuthSession](s.NewClient("").Post("/auth/register-org", Object{
		"email": GenerateEmail(), "password": Password, "orgName": "Harbour Bakery", "timeZone": "UTC",
	}), http.StatusCreated))
	return &Org{
		ID:       admin.User.OrgID,
		SiteID:   Decode[gen.SiteList](admin.Get("/sites"), http.StatusOK).Items[0].ID,
		JoinCode: Decode[gen.Org](admin.Get("/org"), http.StatusOK).JoinCode,
		Admin:    admin,
		Server:   s,
	}
}

// Login starts a new session for an account that a builder created.
func (s *Server) Login(email string) gen.AuthSession {
	s.t.Helper()
	return Decode[gen.AuthSession](s.NewClient("").Post("/auth/login", Object{"email": email, "password": Password}), http.StatusOK)
}

// UpdateSettings sends changes to PATCH /org.
func (o *Org) UpdateSettings(changes Object) {
	o.Server.t.Helper()
	o.Admin.Patch("/org", changes).RequireStatus(http.StatusOK)
}

// CreateSite adds a site and returns its id.
func (o *Org) CreateSite(name string) uuid.UUID {
	o.Server.t.Helper()
	return Decode[gen.Site](o.Admin.Post("/sites", Object{"name": name}), http.StatusCreated).ID
}

// CreateAdmin adds an administrator and signs them in.
func (o *Org) CreateAdmin() *Account {
	o.Server.t.Helper()
	email := GenerateEmail()
	o.Admin.Post("/admins", Object{"email": email, "password": Password}).RequireStatus(http.StatusCreated)
	return o.Server.newAccount(o.Server.Login(email))
}

// Join creates an employee's account that has not enrolled.
func (o *Org) Join(email string) *Account {
	o.Server.t.Helper()
	return o.Server.newAccount(Decode[gen.AuthSession](o.Server.NewClient("").Post("/auth/join", Object{
		"joinCode": o.JoinCode, "email": email, "password": Password,
	}), http.StatusCreated))
}

// CreateEmployeeAccount creates an account that is linked to the employee, as after approval.
func (o *Org) CreateEmployeeAccount(employeeID uuid.UUID) *Account {
	o.Server.t.Helper()
	account := o.Join(GenerateEmail())
	require.NoError(o.Server.t, o.Server.DB.Model(&model.User{ID: account.User.ID}).Update("employee_id", employeeID).Error)
	account.User.EmployeeID = &employeeID
	return account
}

func (s *Server) newAccount(session gen.AuthSession) *Account {
	var mutex sync.Mutex
	token, issuedAt := session.AccessToken, s.Clock.Now()
	client := s.NewClient("")
	client.getToken = func() string {
		mutex.Lock()
		defer mutex.Unlock()
		if now := s.Clock.Now(); now.Sub(issuedAt) > tokenRenewalAge {
			token, issuedAt = s.Login(session.User.Email).AccessToken, now
		}
		return token
	}
	return &Account{Client: client, User: session.User}
}
