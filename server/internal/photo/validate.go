package photo

import (
	"bytes"
	"fmt"
	"image/jpeg"

	"daymark/server/internal/apperror"
)

// The limits of an uploaded photo.
const (
	MaxSizeBytes  = 1 << 20
	MaxSidePixels = 2000
)

const fieldName = "photo"

var (
	startOfScanMarker = []byte{0xFF, 0xDA}
	endOfImageMarker  = []byte{0xFF, 0xD9}
)

// Validate returns an error naming the "photo" field unless content is a complete JPEG within
// the limits. It reads the headers and markers and decodes no pixels.
func Validate(content []byte) error {
	if len(content) > MaxSizeBytes {
		return apperror.NewInvalidField(fieldName, "must be at most 1 MB")
	}
	config, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return apperror.NewInvalidField(fieldName, "must be a JPEG image")
	}
	if config.Width > MaxSidePixels || config.Height > MaxSidePixels {
		return apperror.NewInvalidField(fieldName, fmt.Sprintf("must be at most %d pixels on each side", MaxSidePixels))
	}
	// Compressed data never contains a marker, so a complete file has an end marker after its last scan.
	if !bytes.Contains(findLastScan(content), endOfImageMarker) {
		return apperror.NewInvalidField(fieldName, "must be a complete JPEG image")
	}
	return nil
}

// findLastScan returns what follows the last start-of-scan marker, or nil. It searches forwards
// because bytes.LastIndex has no vectorised implementation.
func findLastScan(content []byte) []byte {
	var lastScan []byte
	for {
		_, after, isFound := bytes.Cut(content, startOfScanMarker)
		if !isFound {
			return lastScan
		}
		content, lastScan = after, after
	}
}
