package mark

import (
	"context"
	"fmt"
	"io"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
)

// ReadPhoto returns a JPEG of the caller's organisation. An employee reads only their enrolled
// photo and the photos of their marks.
func (s *Service) ReadPhoto(ctx context.Context, caller access.Caller, photoRef string) ([]byte, error) {
	if caller.Kind == access.Employee {
		var isOwnPhoto bool
		err := s.db.WithContext(ctx).Raw(`
			SELECT EXISTS (SELECT FROM employees WHERE id = @employeeID AND photo_ref = @photoRef)
				OR EXISTS (SELECT FROM marks WHERE employee_id = @employeeID AND photo_ref = @photoRef)`,
			map[string]any{"employeeID": caller.EmployeeID, "photoRef": photoRef}).Scan(&isOwnPhoto).Error
		if err != nil {
			return nil, fmt.Errorf("find owner of photo: %w", err)
		}
		if !isOwnPhoto {
			return nil, apperror.NewNotFound("photo")
		}
	}
	file, err := s.photos.Open(caller.OrgID, photoRef)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}
