package photo

import (
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// RemoveAll deletes every photo of the organisation, with its directory.
func (s *Store) RemoveAll(orgID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(s.directory, orgID.String()))
}
