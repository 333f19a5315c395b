package alert

import (
	"errors"
	"time"

	"daymark/server/internal/mark"
	"daymark/server/internal/markrequest"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/review"
)

// buildDigest counts what awaits a decision, in the first scan of each local date from the digest
// hour. It returns nil in every other scan, and when nothing awaits one.
func (s scan) buildDigest() (*model.Alert, error) {
	orgID := s.settings.OrgID
	rules, err := org.FindRules(s.tx, orgID)
	if err != nil {
		return nil, err
	}
	localTime := s.now.In(rules.Location)
	if localTime.Hour() < s.settings.DigestHour {
		return nil, nil
	}
	claimed, err := s.claimCauses(model.AlertDigest, []cause{{Key: localTime.Format(time.DateOnly)}})
	if err != nil || len(claimed) == 0 {
		return nil, err
	}

	requestCount, err := markrequest.CountPending(s.tx, orgID, mark.Filter{})
	if err != nil {
		return nil, err
	}
	var itemCount, enrollmentCount int64
	err = errors.Join(
		review.QueryItems(s.tx, orgID, mark.Filter{}, rules, s.now).Count(&itemCount).Error,
		s.tx.Model(&model.Enrollment{}).Where("org_id = ? AND status = ?", orgID, model.ApprovalPending).Count(&enrollmentCount).Error,
	)
	counts := model.DigestCounts{ReviewCount: int(itemCount) + requestCount, EnrollmentCount: int(enrollmentCount)}
	if err != nil || counts == (model.DigestCounts{}) {
		return nil, err
	}
	return &model.Alert{Digest: &counts}, nil
}
