package csvimport

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"daymark/server/internal/employee"
	"daymark/server/internal/model"
)

// RowErrorCode identifies why a row is rejected.
type RowErrorCode string

// The reasons for which a row is rejected.
const (
	ExtraCells    RowErrorCode = "extra_cells"
	InvalidCode   RowErrorCode = "invalid_code"
	DuplicateCode RowErrorCode = "duplicate_code"
	CodeTaken     RowErrorCode = "code_taken"
	EmptyName     RowErrorCode = "empty_name"
	InvalidName   RowErrorCode = "invalid_name"
	InvalidEmail  RowErrorCode = "invalid_email"
	MissingSite   RowErrorCode = "missing_site"
	UnknownSite   RowErrorCode = "unknown_site"
)

// RowError is the first fault found in a row.
type RowError struct {
	Code    RowErrorCode
	Message string
	// DuplicateOfRow is the earlier row with the same code. It is zero unless Code is DuplicateCode.
	DuplicateOfRow int
}

// CheckedRow is a row with its outcome. Site has the organisation's spelling when it is known.
type CheckedRow struct {
	Row
	SiteID uuid.UUID
	// Error is nil for a valid row.
	Error *RowError
	// TemporaryPIN is set when the row has been committed.
	TemporaryPIN string
}

// CheckRows decides each row against the organisation's sites and the codes that it already uses.
func CheckRows(rows []Row, sites []model.Site, existingCodes []string) []CheckedRow {
	sitesByName := make(map[string]model.Site, len(sites)+1)
	for _, site := range sites {
		sitesByName[strings.ToLower(site.Name)] = site
	}
	if len(sites) == 1 {
		sitesByName[""] = sites[0]
	}
	isCodeTaken := make(map[string]bool, len(existingCodes))
	for _, code := range existingCodes {
		isCodeTaken[strings.ToLower(code)] = true
	}

	firstRowByCode := make(map[string]int, len(rows))
	checkedRows := make([]CheckedRow, len(rows))
	for index, row := range rows {
		checked := CheckedRow{Row: row}
		if site, found := sitesByName[strings.ToLower(row.Site)]; found {
			checked.Site, checked.SiteID = site.Name, site.ID
		}
		codeKey := strings.ToLower(row.Code)
		checked.Error = findRowError(checked, firstRowByCode[codeKey], isCodeTaken[codeKey])
		if firstRowByCode[codeKey] == 0 {
			firstRowByCode[codeKey] = row.Number
		}
		checkedRows[index] = checked
	}
	return checkedRows
}

// findRowError checks the site last, so that creating an unknown site makes its rows valid.
func findRowError(row CheckedRow, duplicateOfRow int, isCodeTaken bool) *RowError {
	switch {
	case row.HasExtraCells:
		return &RowError{Code: ExtraCells, Message: "The row has more cells than the header. Put quotes around a value that contains the delimiter"}
	case !employee.IsValidCode(row.Code):
		return &RowError{Code: InvalidCode, Message: "The code must be 1–20 letters and digits"}
	case isCodeTaken:
		return &RowError{Code: CodeTaken, Message: fmt.Sprintf("Duplicate code: %s already belongs to an employee", row.Code)}
	case duplicateOfRow != 0:
		message := fmt.Sprintf("Duplicate code: %s is already used in row %d", row.Code, duplicateOfRow)
		return &RowError{Code: DuplicateCode, Message: message, DuplicateOfRow: duplicateOfRow}
	case row.Name == "":
		return &RowError{Code: EmptyName, Message: "The name is empty"}
	case !employee.IsValidName(row.Name):
		return &RowError{Code: InvalidName, Message: "The name " + employee.NameRule}
	case !employee.IsValidEmail(row.Email):
		return &RowError{Code: InvalidEmail, Message: "The e-mail address is invalid"}
	case row.SiteID != uuid.Nil:
		return nil
	case row.Site == "":
		return &RowError{Code: MissingSite, Message: "The site is empty, and the organisation has several"}
	default:
		return &RowError{Code: UnknownSite, Message: fmt.Sprintf("Unknown site %.100q", row.Site)}
	}
}
