package httpapi

import (
	"fmt"
	"reflect"
	"strconv"
	"strings"

	"github.com/go-playground/validator/v10"

	"daymark/server/internal/apperror"
)

// The rules of the validate tags, by the kind of the field.
var (
	stringRules = map[string]apperror.Rule{
		"min": apperror.RuleMinLength, "max": apperror.RuleMaxLength, "email": apperror.RuleEmail, "time_zone": apperror.RuleTimeZone,
	}
	numberRules = map[string]apperror.Rule{"min": apperror.RuleMinimum, "max": apperror.RuleMaximum}
	rulesByKind = map[reflect.Kind]map[string]apperror.Rule{reflect.String: stringRules, reflect.Int: numberRules, reflect.Float64: numberRules}
)

// findViolation returns false when no rule describes failure.
func findViolation(failure validator.FieldError) (apperror.Violation, bool) {
	rule, ok := rulesByKind[failure.Kind()][failure.Tag()]
	limit, err := strconv.Atoi(failure.Param())
	switch {
	case err != nil:
		return apperror.Violation{Rule: rule}, ok
	case rule == apperror.RuleMinLength && limit == 1:
		return apperror.Violation{Rule: apperror.RuleRequired}, true
	default:
		return apperror.Violation{Rule: rule, Limit: &limit}, ok
	}
}

func describeFailure(failure validator.FieldError) string {
	unit := map[reflect.Kind]string{reflect.String: " characters", reflect.Slice: " items"}[failure.Kind()]
	switch failure.Tag() {
	case "min":
		if unit != "" && failure.Param() == "1" {
			return "must not be empty"
		}
		return fmt.Sprintf("must be at least %s%s", failure.Param(), unit)
	case "max":
		return fmt.Sprintf("must be at most %s%s", failure.Param(), unit)
	case "oneof":
		return "must be one of: " + strings.ReplaceAll(failure.Param(), " ", ", ")
	case "pattern":
		return "must match " + failure.Param()
	case "email":
		return "must be an e-mail address"
	case "time_zone":
		return "must be an IANA time zone name"
	default:
		return "is invalid"
	}
}
