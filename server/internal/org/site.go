package org

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/usertext"
)

// ErrSiteNameTaken reports a name that another site has, in any letter case.
var ErrSiteNameTaken = apperror.New(apperror.Conflict, "site_name_taken", "A site with this name already exists").
	WithField("name", "is the name of another site")

var siteKeyset = database.Keyset[model.Site]{
	Columns:   []string{"name", "id"},
	GetValues: func(site model.Site) []string { return []string{site.Name, site.ID.String()} },
}

// FindSite returns one of the organisation's sites, or apperror.ErrNotFound.
func FindSite(db *gorm.DB, orgID, siteID uuid.UUID) (model.Site, error) {
	var site model.Site
	err := db.Take(&site, "org_id = ? AND id = ?", orgID, siteID).Error
	return site, database.TranslateNotFound(err, "site")
}

// FindSites returns all of the organisation's sites by name.
func FindSites(db *gorm.DB, orgID uuid.UUID) ([]model.Site, error) {
	var sites []model.Site
	err := db.Where("org_id = ?", orgID).Order("name, id").Find(&sites).Error
	return sites, err
}

// ListSites returns a page of the organisation's sites by name.
func (s *Service) ListSites(ctx context.Context, orgID uuid.UUID, page database.PageRequest) (database.Page[model.Site], error) {
	return database.FindPage(s.db.WithContext(ctx).Where("org_id = ?", orgID), page, siteKeyset)
}

// CreateSite adds a site.
func (s *Service) CreateSite(ctx context.Context, orgID uuid.UUID, name string) (model.Site, error) {
	site, err := insertSite(s.db.WithContext(ctx), orgID, name)
	if err != nil {
		return model.Site{}, err
	}
	s.publishUpdate(orgID)
	return site, nil
}

// RenameSite changes a site's name.
func (s *Service) RenameSite(ctx context.Context, orgID, siteID uuid.UUID, name string) (model.Site, error) {
	name, err := normalizeSiteName(name)
	if err != nil {
		return model.Site{}, err
	}
	var site model.Site
	result := s.db.WithContext(ctx).Model(&site).Clauses(clause.Returning{}).
		Where("org_id = ? AND id = ?", orgID, siteID).Update("name", name)
	if result.Error != nil {
		return model.Site{}, translateSiteError(result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Site{}, apperror.NewNotFound("site")
	}
	s.publishUpdate(orgID)
	return site, nil
}

func insertSite(db *gorm.DB, orgID uuid.UUID, name string) (model.Site, error) {
	name, err := normalizeSiteName(name)
	if err != nil {
		return model.Site{}, err
	}
	site := model.Site{ID: uuid.New(), OrgID: orgID, Name: name}
	if err := db.Create(&site).Error; err != nil {
		return model.Site{}, translateSiteError(err)
	}
	return site, nil
}

// normalizeSiteName returns name as an import reads it, so that no two sites match one cell.
func normalizeSiteName(name string) (string, error) {
	normalized := usertext.Normalize(name)
	if normalized == "" || !usertext.IsReadable(normalized) {
		return "", apperror.NewInvalidField("name", "must be readable text").WithRule(apperror.RuleReadableText)
	}
	return normalized, nil
}

func translateSiteError(err error) error {
	if database.IsUniqueViolation(err, "sites_name_key") {
		return ErrSiteNameTaken
	}
	return fmt.Errorf("write site: %w", err)
}
