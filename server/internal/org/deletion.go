package org

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
)

// DeletionGracePeriod is the time in which a requested deletion can be cancelled.
const DeletionGracePeriod = 30 * 24 * time.Hour

var (
	errNameMismatch = apperror.New(apperror.Invalid, "org_name_mismatch", "The name is not the organisation's").
			WithField("orgName", "must be the organisation's name")
	errDeletionDue = apperror.New(apperror.Conflict, "org_deletion_due", "The deletion can no longer be cancelled")
)

// ScheduleDeletion starts the grace period, unless it is running. Package privacy erases the
// organisation when it ends.
func (s *Service) ScheduleDeletion(ctx context.Context, orgID uuid.UUID, typedName string) (model.Organisation, error) {
	db := s.db.WithContext(ctx)
	organisation, err := Find(db, orgID)
	if err != nil {
		return model.Organisation{}, err
	}
	if !slices.EqualFunc(strings.Fields(typedName), strings.Fields(organisation.Name), strings.EqualFold) {
		return model.Organisation{}, errNameMismatch
	}
	err = db.Model(&organisation).Clauses(clause.Returning{}).
		Update("deletion_due_at", gorm.Expr("coalesce(deletion_due_at, ?)", db.NowFunc().Add(DeletionGracePeriod))).Error
	if err != nil {
		return model.Organisation{}, fmt.Errorf("schedule deletion of organisation: %w", err)
	}
	s.publishUpdate(orgID)
	return organisation, nil
}

// CancelDeletion ends the grace period and keeps the organisation. After that period it refuses,
// because a part of the organisation may already be erased.
func (s *Service) CancelDeletion(ctx context.Context, orgID uuid.UUID) (model.Organisation, error) {
	db, organisation := s.db.WithContext(ctx), model.Organisation{ID: orgID}
	result := db.Model(&organisation).Clauses(clause.Returning{}).
		Where("deletion_due_at IS NULL OR deletion_due_at > ?", db.NowFunc()).Update("deletion_due_at", nil)
	if result.Error != nil {
		return model.Organisation{}, fmt.Errorf("cancel deletion of organisation: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Organisation{}, errDeletionDue
	}
	s.publishUpdate(orgID)
	return organisation, nil
}
