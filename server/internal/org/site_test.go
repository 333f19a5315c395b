package org_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func listSiteNames(page gen.SiteList) []string {
	var names []string
	for _, site := range page.Items {
		names = append(names, site.Name)
	}
	return names
}

func TestCreateSite_TrimsName(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	site := testutil.Decode[gen.Site](org.Admin.Post("/sites", testutil.Object{"name": "  Depot "}), http.StatusCreated)

	assert.Equal(t, "Depot", site.Name)
}

func TestCreateSite_RejectsExistingNameInAnyLetterCase(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Post("/sites", testutil.Object{"name": "MAIN SITE"}).AssertError(http.StatusConflict, "site_name_taken")
}

func TestCreateSite_RejectsNameThatLooksLikeAnExistingOne(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateSite("Málaga port")

	for _, name := range []string{"Málaga  port", "Málaga\u00a0port", "Ma\u0301laga port", "\u200bMálaga port"} {
		org.Admin.Post("/sites", testutil.Object{"name": name}).AssertError(http.StatusConflict, "site_name_taken")
	}
}

func TestRenameSite_RejectsUnreadableName(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	for _, name := range []string{"\u200b", "Depot\a"} {
		org.Admin.Patch("/sites/"+org.SiteID.String(), testutil.Object{"name": name}).
			AssertViolation("name", gen.Violation{Rule: gen.ViolationRuleReadableText})
	}
}

func TestRenameSite_ChangesName(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	site := testutil.Decode[gen.Site](org.Admin.Patch("/sites/"+org.SiteID.String(), testutil.Object{"name": "Quay"}), http.StatusOK)

	assert.Equal(t, gen.Site{ID: org.SiteID, Name: "Quay"}, site)
	assert.Equal(t, []gen.Site{site}, testutil.Decode[gen.SiteList](org.Admin.Get("/sites"), http.StatusOK).Items)
}

func TestRenameSite_RejectsNameOfAnotherSite(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateSite("Depot")

	org.Admin.Patch("/sites/"+org.SiteID.String(), testutil.Object{"name": "depot"}).AssertError(http.StatusConflict, "site_name_taken")
}

func TestListSites_PagesByName(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateSite("Quay")
	org.CreateSite("Depot")

	first := testutil.Decode[gen.SiteList](org.Admin.Get("/sites?limit=2"), http.StatusOK)
	require.NotNil(t, first.NextCursor)
	second := testutil.Decode[gen.SiteList](org.Admin.Get("/sites?limit=2&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, []string{"Depot", "Main site"}, listSiteNames(first))
	assert.Equal(t, []string{"Quay"}, listSiteNames(second))
	assert.Nil(t, second.NextCursor)
}

func TestListSites_RejectsCursorWithInvalidValue(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	cursor, err := database.EncodeCursor([]string{"Depot", "not a UUID"})
	require.NoError(t, err)

	org.Admin.Get("/sites?cursor=" + cursor).AssertInvalidField("cursor")
}

func TestCreateSite_NotifiesEmployeeAccounts(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	socket := org.Join(testutil.GenerateEmail()).OpenSocket()

	org.CreateSite("Depot")

	assert.Equal(t, "org:updated", socket.ReadEvent().Event)
}
