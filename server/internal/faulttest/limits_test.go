//go:build linux

package faulttest

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/csvimport"
	"daymark/server/internal/photo"
	"daymark/server/internal/testutil"
)

const concurrentRequestCount = 8

// runConcurrently calls send from concurrentRequestCount goroutines.
func runConcurrently(send func()) {
	var requests sync.WaitGroup
	for range concurrentRequestCount {
		requests.Go(send)
	}
	requests.Wait()
}

// buildCSV returns a file of rowCount valid rows, each with paddingBytes in an unused column.
func buildCSV(rowCount, paddingBytes int) []byte {
	content := []byte("code,name,notes\r\n")
	for index := range rowCount {
		content = fmt.Appendf(content, "%d,Amara Okafor,%s\r\n", index, strings.Repeat("x", paddingBytes))
	}
	return content
}

func TestSizeLimits_RefuseConcurrentInputWithinMemoryTarget(t *testing.T) {
	_, server, org := startOrg(t)
	marker := addMarker(org)
	sendPhoto := func(content []byte) func() *testutil.Response {
		return func() *testutil.Response { return marker.Send(testutil.Object{"photo": content}) }
	}
	sendImport := func(content []byte) func() *testutil.Response {
		return func() *testutil.Response {
			return org.Admin.PostForm("/employees/import/preview", testutil.Object{"file": content})
		}
	}

	for expectedText, send := range map[string]func() *testutil.Response{
		"1 MB":        sendPhoto(append(testutil.EncodeJPEG(t, 8, 8), make([]byte, photo.MaxSizeBytes)...)),
		"2000 pixels": sendPhoto(testutil.EncodeJPEG(t, 6000, 6000)),
		"JPEG":        sendPhoto(make([]byte, photo.MaxSizeBytes)),
		"5 MB":        sendImport(bytes.Repeat([]byte("\n"), csvimport.MaxFileBytes+1)),
		"2,000 rows":  sendImport(buildCSV(csvimport.MaxRowCount+1, 2590)),
		"31 days":     func() *testutil.Response { return org.Admin.Get("/reports/export?from=1990-01-01&to=2090-01-01") },
		"256 KB": func() *testutil.Response {
			return org.Admin.Post("/sites", testutil.Object{"name": strings.Repeat("x", 256<<10)})
		},
	} {
		runConcurrently(func() {
			response := send()
			assert.Contains(t, []int{http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}, response.Status)
			assert.Contains(t, string(response.Body), expectedText)
		})
	}

	assert.LessOrEqual(t, server.readPeakMemoryMiB(), memoryTargetMiB)
}

// countingReader yields an endless body and counts the bytes taken from it.
type countingReader struct{ byteCount atomic.Int64 }

func (r *countingReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	r.byteCount.Add(int64(len(buffer)))
	return len(buffer), nil
}

func TestSizeLimits_StopReadingBodyOfUnknownLength(t *testing.T) {
	_, server, org := startOrg(t)
	station := org.PairStation()
	const bodyBytes = 1 << 30
	const partHeader = "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n"

	for path, client := range map[string]*testutil.Client{
		"/sites": org.Admin.Client, "/employees/import/preview": org.Admin.Client, "/marks": station.Client,
	} {
		runConcurrently(func() {
			content := &countingReader{}
			body := io.MultiReader(strings.NewReader(partHeader), io.LimitReader(content, bodyBytes))
			// The server may close the connection before the client has read the refusal.
			if response, err := client.TrySend(http.MethodPost, path, "multipart/form-data; boundary=b", body); err == nil {
				assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, path)
			}
			assert.Less(t, content.byteCount.Load(), int64(bodyBytes/10), path)
		})
	}

	assert.LessOrEqual(t, server.readPeakMemoryMiB(), memoryTargetMiB)
}

func TestThumbnails_OfLargestPhotoStayWithinMemoryTarget(t *testing.T) {
	_, server, org := startOrg(t)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewRGBA(image.Rect(0, 0, photo.MaxSidePixels, photo.MaxSidePixels)), nil))
	stored := addMarker(org).Mark(testutil.Object{"photo": content.Bytes()})

	runConcurrently(func() {
		for range 3 {
			assert.Equal(t, http.StatusOK, org.Admin.Get("/photos/"+*stored.PhotoRef+"?size=thumbnail").Status)
		}
	})

	assert.LessOrEqual(t, server.readPeakMemoryMiB(), memoryTargetMiB)
}
