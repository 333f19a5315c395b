package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"
	"golang.org/x/sync/semaphore"
)

const thumbnailWidthPixels = 160

// decodedPixelBudget bounds the memory of concurrent decodes to that of the largest valid photo.
var decodedPixelBudget = semaphore.NewWeighted(MaxSidePixels * MaxSidePixels)

// CreateThumbnail scales a stored JPEG down to 160 pixels wide. It returns content itself when that
// is no wider, or when its pixel data is damaged, which Validate does not detect.
func CreateThumbnail(ctx context.Context, content []byte) ([]byte, error) {
	config, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("read size of stored photo: %w", err)
	}
	pixelCount := int64(config.Width * config.Height)
	if err := decodedPixelBudget.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer decodedPixelBudget.Release(pixelCount)

	original, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil || original.Bounds().Dx() <= thumbnailWidthPixels {
		return content, nil // A phone shows what it can of a damaged JPEG.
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
