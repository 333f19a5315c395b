// Package photo validates JPEG photos and stores them durably on disk.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
	// saveTimeout bounds the time from the start of a photo's write to the commit of its record.
	saveTimeout = time.Minute
)

// Store keeps each photo at <directory>/<org id>/<UTC date>/<ref>.jpg. A ref is a version 7 UUID,
// whose timestamp gives the date.
type Store struct {
	directory string
	// directoryMutex keeps a writer from using a new directory before that directory is synced.
	directoryMutex sync.Mutex
	directorySyncs singleflight.Group
}

// NewStore returns a store in directory, creating the directory when it is missing.
func NewStore(directory string) (*Store, error) {
	if err := createDirectory(filepath.Join(directory, pendingDirectoryName)); err != nil {
		return nil, fmt.Errorf("create photo directory %q: %w", directory, err)
	}
	return &Store{directory: directory}, nil
}

// SaveWithRecord validates content, syncs it to disk under a new ref, and then runs insertRecord,
// which stores the ref, in a transaction. The photo is removed when that transaction rolls back.
// When its outcome is unknown, as after a crash, the photo stays pending for SweepOrphans.
func (s *Store) SaveWithRecord(
	ctx context.Context, db *gorm.DB, orgID uuid.UUID, content []byte, insertRecord func(tx *gorm.DB, ref string) error,
) error {
	if err := Validate(content); err != nil {
		return err
	}
	id, err := uuid.NewV7()
	if err != nil {
		return fmt.Errorf("generate photo ref: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, saveTimeout)
	defer cancel()

	isCommitSent := false
	if err = s.writePending(orgID, id, content); err == nil {
		err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := insertRecord(tx, id.String())
			isCommitSent = err == nil
			return err
		})
	}
	switch {
	case err == nil:
		s.Confirm(orgID, id.String())
	case !isCommitSent:
		_ = s.removePending(orgID, id) // SweepOrphans tries again; err is the failure to report.
	}
	return err
}

// Open returns the organisation's photo, or apperror.ErrNotFound. The caller closes the file.
func (s *Store) Open(orgID uuid.UUID, ref string) (*os.File, error) {
	id, err := uuid.Parse(ref)
	if err != nil {
		return nil, apperror.NewNotFound("photo")
	}
	file, err := os.Open(s.buildPath(orgID, id))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NewNotFound("photo")
	}
	if err != nil {
		return nil, fmt.Errorf("open photo: %w: %w", err, apperror.ErrUnavailable)
	}
	return file, nil
}

// Remove deletes a photo that no record refers to.
func (s *Store) Remove(orgID uuid.UUID, ref string) error {
	id, err := uuid.Parse(ref)
	if err != nil {
		return fmt.Errorf("parse photo ref %q: %w", ref, err)
	}
	return os.Remove(s.buildPath(orgID, id))
}

func (s *Store) buildPath(orgID, id uuid.UUID) string {
	date := time.Unix(id.Time().UnixTime()).UTC().Format(time.DateOnly)
	return filepath.Join(s.directory, orgID.String(), date, id.String()+".jpg")
}

func (s *Store) writeFile(path string, content []byte) error {
	s.directoryMutex.Lock()
	err := createDirectory(filepath.Dir(path))
	s.directoryMutex.Unlock()
	if err != nil {
		return err
	}

	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	createdAt := time.Now()
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return err
	}
	return s.syncDirectorySince(filepath.Dir(path), createdAt)
}

// syncDirectorySince returns after a sync of path that began later than changedAt. Concurrent
// writers share one sync.
func (s *Store) syncDirectorySince(path string, changedAt time.Time) error {
	for {
		startedAt, err, _ := s.directorySyncs.Do(path, func() (any, error) {
			startedAt := time.Now()
			return startedAt, syncDirectory(path)
		})
		if err != nil || startedAt.(time.Time).After(changedAt) {
			return err
		}
	}
}

// createDirectory works like os.MkdirAll and also syncs the parent of each directory it creates.
func createDirectory(path string) error {
	if _, err := os.Stat(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	parent := filepath.Dir(path)
	if err := createDirectory(parent); err != nil {
		return err
	}
	if err := os.Mkdir(path, directoryMode); err != nil && !errors.Is(err, fs.ErrExist) {
		return err
	}
	return syncDirectory(parent)
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
