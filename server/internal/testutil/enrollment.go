package testutil

import (
	"maps"
	"net/http"

	"daymark/server/internal/httpapi/gen"
)

// EnrollmentPIN is the PIN that SendEnrollment enters.
const EnrollmentPIN = "9753"

// SendEnrollment enrolls account as 2001, Ravi Menon, at the first site, with overrides applied.
func (o *Org) SendEnrollment(account *Account, overrides Object) *Response {
	form := Object{"name": "Ravi Menon", "code": "2001", "siteId": o.SiteID, "pin": EnrollmentPIN, "photo": EncodeJPEG(o.Server.t, 48, 64)}
	maps.Copy(form, overrides)
	return account.PostForm("/enrollments", form)
}

// Enroll is SendEnrollment for an enrollment that is expected to be stored.
func (o *Org) Enroll(account *Account, overrides Object) gen.OwnEnrollment {
	o.Server.t.Helper()
	return Decode[gen.OwnEnrollment](o.SendEnrollment(account, overrides), http.StatusCreated)
}
