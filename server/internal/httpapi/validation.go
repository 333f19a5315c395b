package httpapi

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"
	"sync"
	"time"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/labstack/echo/v4"
	"github.com/oapi-codegen/nullable"

	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/httpapi/gen"
)

// The years allowed in a request. JSON cannot encode a year past 9999.
const (
	minYear = 1900
	maxYear = 2999
)

// structValidator checks the validate tags that cmd/mergeapi derives from the OpenAPI constraints.
var structValidator = newStructValidator()

var compiledPatterns sync.Map

func newStructValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(getFieldName)
	validate.RegisterCustomTypeFunc(unwrapNullableString, nullable.Nullable[string]{})
	err := errors.Join(validate.RegisterValidation("time_zone", isTimeZone), validate.RegisterValidation("pattern", matchesPattern))
	if err != nil {
		panic(err)
	}
	return validate
}

func unwrapNullableString(field reflect.Value) any {
	if text, err := field.Interface().(nullable.Nullable[string]).Get(); err == nil {
		return text
	}
	return (*string)(nil)
}

func isTimeZone(field validator.FieldLevel) bool {
	_, err := clock.LoadLocation(field.Field().String())
	return err == nil
}

func matchesPattern(field validator.FieldLevel) bool {
	pattern, ok := compiledPatterns.Load(field.Param())
	if !ok {
		pattern, _ = compiledPatterns.LoadOrStore(field.Param(), regexp.MustCompile(field.Param()))
	}
	return pattern.(*regexp.Regexp).MatchString(field.Field().String())
}

// validateRequest validates the parameters and the JSON body of every operation.
func validateRequest(next gen.StrictHandlerFunc, _ string) gen.StrictHandlerFunc {
	return func(c echo.Context, request any) (any, error) {
		pointer := reflect.New(reflect.TypeOf(request))
		pointer.Elem().Set(reflect.ValueOf(request))
		if err := validateStruct(pointer.Interface()); err != nil {
			return nil, err
		}
		return next(c, pointer.Elem().Interface())
	}
}

// validateStruct sanitizes the struct that pointer refers to, then checks its tags.
func validateStruct(pointer any) error {
	if err := sanitizeValue(reflect.ValueOf(pointer), reflect.StructField{}); err != nil {
		return err
	}
	err := structValidator.Struct(pointer)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	invalid := apperror.NewInvalidField(fieldErrors[0].Field(), describeFailure(fieldErrors[0]))
	invalid.Violations = map[string]apperror.Violation{}
	for _, fieldError := range fieldErrors {
		invalid.Fields[fieldError.Field()] = describeFailure(fieldError)
		if violation, ok := findViolation(fieldError); ok {
			invalid.Violations[fieldError.Field()] = violation
		}
	}
	return invalid
}

// sanitizeValue trims every string at or below value, converts every instant to UTC, and refuses text
// and times that could not be stored and sent back.
func sanitizeValue(value reflect.Value, field reflect.StructField) error {
	switch value.Kind() {
	case reflect.String:
		text := value.String()
		if strings.ContainsRune(text, 0) || !utf8.ValidString(text) {
			return apperror.NewInvalidField(getFieldName(field), "must be UTF-8 text without NUL characters").WithRule(apperror.RuleReadableText)
		}
		if field.Tag.Get("trim") != "false" {
			value.SetString(strings.TrimSpace(text))
		}
	case reflect.Pointer:
		return sanitizeValue(value.Elem(), field)
	case reflect.Struct:
		// Go parses the offset +24:00, but cannot encode it.
		if instant, ok := value.Interface().(time.Time); ok {
			value.Set(reflect.ValueOf(instant.UTC()))
		}
		// Both time.Time and the generated date type have this method.
		if date, ok := value.Interface().(interface{ Year() int }); ok && (date.Year() < minYear || date.Year() > maxYear) {
			return apperror.NewInvalidField(getFieldName(field), fmt.Sprintf("must be in the years %d to %d", minYear, maxYear)).
				WithRule(apperror.RuleYearRange)
		}
		for definition, child := range value.Fields() {
			if !definition.IsExported() {
				continue
			}
			if err := sanitizeValue(child, definition); err != nil {
				return err
			}
		}
	case reflect.Slice:
		for _, element := range value.Seq2() {
			if err := sanitizeValue(element, field); err != nil {
				return err
			}
		}
	case reflect.Map:
		for key, element := range value.Seq2() {
			addressable := reflect.New(element.Type()).Elem()
			addressable.Set(element)
			if err := sanitizeValue(addressable, field); err != nil {
				return err
			}
			value.SetMapIndex(key, addressable)
		}
	}
	return nil
}
