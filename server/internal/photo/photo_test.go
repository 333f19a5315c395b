package photo_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/photo"
	"daymark/server/internal/testutil"
)

var orgID = uuid.New()

func createStoreWithPhoto(t *testing.T) (store *photo.Store, ref string) {
	store, err := photo.NewStore(filepath.Join(t.TempDir(), "nested", "photos"))
	require.NoError(t, err)
	err = store.SaveWithRecord(t.Context(), testutil.NewServer(t).DB, orgID, testutil.EncodeJPEG(t, 480, 640), func(_ *gorm.DB, savedRef string) error {
		ref = savedRef
		return nil
	})
	require.NoError(t, err)
	return store, ref
}

func TestValidate_NamesCause(t *testing.T) {
	valid := testutil.EncodeJPEG(t, 480, 640)
	var pngContent bytes.Buffer
	require.NoError(t, png.Encode(&pngContent, image.NewGray(image.Rect(0, 0, 8, 8))))

	for name, testCase := range map[string]struct {
		content        []byte
		expectedReason string
	}{
		"empty":     {nil, "must be a JPEG image"},
		"PNG":       {pngContent.Bytes(), "must be a JPEG image"},
		"truncated": {valid[:len(valid)/2], "must be a complete JPEG image"},
		"too wide":  {testutil.EncodeJPEG(t, 2001, 8), "must be at most 2000 pixels on each side"},
		"too high":  {testutil.EncodeJPEG(t, 8, 2001), "must be at most 2000 pixels on each side"},
		"too large": {append(bytes.Clone(valid), make([]byte, photo.MaxSizeBytes)...), "must be at most 1 MB"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, apperror.NewInvalidField("photo", testCase.expectedReason), photo.Validate(testCase.content))
		})
	}
}

func TestValidate_AcceptsPaddingAfterImage(t *testing.T) {
	assert.NoError(t, photo.Validate(append(testutil.EncodeJPEG(t, 2000, 8), 0, 0, 0)))
}

func TestOpen_ReturnsSavedContent(t *testing.T) {
	store, ref := createStoreWithPhoto(t)

	file, err := store.Open(orgID, ref)

	require.NoError(t, err)
	defer file.Close()
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, testutil.EncodeJPEG(t, 480, 640), content)
}

func TestOpen_DoesNotFindPhotoOfAnotherOrg(t *testing.T) {
	store, ref := createStoreWithPhoto(t)

	_, err := store.Open(uuid.New(), ref)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestOpen_DoesNotTreatRefAsPath(t *testing.T) {
	store, ref := createStoreWithPhoto(t)

	_, err := store.Open(orgID, "./"+ref)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestRemove_DeletesPhoto(t *testing.T) {
	store, ref := createStoreWithPhoto(t)

	require.NoError(t, store.Remove(orgID, ref))

	_, err := store.Open(orgID, ref)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestSaveWithRecord_ReturnsRetryableErrorWhenWriteFails(t *testing.T) {
	directory := t.TempDir()
	store, err := photo.NewStore(directory)
	require.NoError(t, err)
	// A file takes the path of the organisation's directory.
	require.NoError(t, os.WriteFile(filepath.Join(directory, orgID.String()), nil, 0o600))

	err = store.SaveWithRecord(t.Context(), nil, orgID, testutil.EncodeJPEG(t, 8, 8), nil)

	assert.ErrorIs(t, err, apperror.ErrUnavailable)
}
