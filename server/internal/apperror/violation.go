package apperror

// Rule identifies a constraint on a field. The values are the API's ViolationRule.
type Rule string

// The rules that a value from one of the app's forms can break.
const (
	RuleRequired     Rule = "required"
	RuleMinLength    Rule = "min_length"
	RuleMaxLength    Rule = "max_length"
	RuleMinimum      Rule = "minimum"
	RuleMaximum      Rule = "maximum"
	RuleEmail        Rule = "email"
	RuleTimeZone     Rule = "time_zone"
	RuleReadableText Rule = "readable_text"
	RuleYearRange    Rule = "year_range"
	RuleNotFuture    Rule = "not_future"
	RuleMaxAge       Rule = "max_age"
)

// Violation is the machine-readable reason for rejecting a field, which the app translates.
type Violation struct {
	Rule Rule
	// Limit is nil for a rule without one.
	Limit *int
}

// WithRule returns a copy of the error which says that its fields broke rule.
func (e *Error) WithRule(rule Rule) *Error {
	return e.withViolation(Violation{Rule: rule})
}

// WithLimit is WithRule for a rule that has a limit.
func (e *Error) WithLimit(rule Rule, limit int) *Error {
	return e.withViolation(Violation{Rule: rule, Limit: &limit})
}

func (e *Error) withViolation(violation Violation) *Error {
	copied := *e
	copied.Violations = make(map[string]Violation, len(e.Fields))
	for field := range e.Fields {
		copied.Violations[field] = violation
	}
	return &copied
}
