package contracttest

import (
	"github.com/google/uuid"

	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func init() {
	publicOperationIDs = append(publicOperationIDs, "getMailStatus", "requestPasswordReset", "resetPassword")
	registerResource(func(org *testutil.Org) any {
		alert := model.Alert{ID: uuid.New(), OrgID: org.ID, Kind: model.AlertDigest, IsInApp: true}
		if err := org.Server.DB.Create(&alert).Error; err != nil {
			panic(err)
		}
		return alert.ID
	}, "/alerts/{id}")
}
