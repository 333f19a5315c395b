package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"
)

const thumbnailWidthPixels = 160

// CreateThumbnail scales a stored JPEG down to 160 pixels wide. It returns content itself when that
// is no wider, or when its pixel data is damaged, which Validate does not detect.
func CreateThumbnail(content []byte) ([]byte, error) {
	original, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil || original.Bounds().Dx() <= thumbnailWidthPixels {
		return content, nil //nolint:nilerr // A phone shows what it can of a damaged JPEG.
	}
	height := max(1, original.Bounds().Dy()*thumbnailWidthPixels/original.Bounds().Dx())
	thumbnail := image.NewRGBA(image.Rect(0, 0, thumbnailWidthPixels, height))
	draw.ApproxBiLinear.Scale(thumbnail, thumbnail.Bounds(), original, original.Bounds(), draw.Src, nil)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, nil); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}
