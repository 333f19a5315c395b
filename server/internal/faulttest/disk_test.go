//go:build linux

package faulttest

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFullPhotoDirectory_RefusesMarksUntilSpaceReturns(t *testing.T) {
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)

	server.limitFileSize(strconv.Itoa(photoSizeBytes / 2))
	marks.waitForResponses(http.StatusServiceUnavailable)
	org.Admin.Get("/live").RequireStatus(http.StatusOK)
	server.limitFileSize("unlimited")

	marks.finish(http.StatusServiceUnavailable)
	assert.Equal(t, len(marks.confirmedIDs), deployment.countPhotos(), "no partial photo remains")
}

func TestReadOnlyPhotoDirectory_RefusesMarksUntilWritable(t *testing.T) {
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)

	runServiceCommand(t, "find", deployment.photoDirectory, "-ignore_readdir_race", "-type", "d", "-exec", "chmod", "u-w", "{}", "+")
	marks.waitForResponses(http.StatusServiceUnavailable)
	org.Admin.Get("/live").RequireStatus(http.StatusOK)
	runServiceCommand(t, "find", deployment.photoDirectory, "-ignore_readdir_race", "-type", "d", "-exec", "chmod", "u+w", "{}", "+")

	marks.finish(http.StatusServiceUnavailable)
	deployment.sweepOrphans()
	assert.Equal(t, len(marks.confirmedIDs), deployment.countPhotos())
}
