package httpapi

import (
	"encoding"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"reflect"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/apperror"
)

// jsonBinder decodes a JSON body one field at a time, so that an error can name the field.
type jsonBinder struct{}

// Bind implements echo.Binder for the generated body structs.
func (jsonBinder) Bind(body any, c echo.Context) error {
	content, err := io.ReadAll(c.Request().Body)
	if err != nil {
		return toReadError(err)
	}
	var values map[string]json.RawMessage
	if err := json.Unmarshal(content, &values); err != nil {
		return errMalformedRequest.WithMessage("The request body must be a JSON object")
	}
	return bindFields(body, values, func(value json.RawMessage, field reflect.Value) error {
		if string(value) == "null" && field.Kind() != reflect.Pointer && field.Kind() != reflect.Map {
			return errors.New("null in a field that is not nullable")
		}
		return json.Unmarshal(value, field.Addr().Interface())
	})
}

// bindMultipart reads a multipart body into the generated struct T and validates it. The
// operation's body limit bounds the memory used.
func bindMultipart[T any](reader *multipart.Reader) (T, error) {
	var body T
	values := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the body was cut short.
			break
		}
		if err != nil {
			return body, toReadError(err)
		}
		if values[part.FormName()], err = io.ReadAll(part); err != nil {
			return body, toReadError(err)
		}
	}
	if err := bindFields(&body, values, decodeFormValue); err != nil {
		return body, err
	}
	return body, validateStruct(&body)
}

func decodeFormValue(value []byte, field reflect.Value) error {
	if field.Kind() == reflect.Pointer {
		field.Set(reflect.New(field.Type().Elem()))
		field = field.Elem()
	}
	switch target := field.Addr().Interface().(type) {
	case *types.File:
		target.InitFromBytes(value, "")
		return nil
	case encoding.TextUnmarshaler:
		return target.UnmarshalText(value)
	default:
		if field.Kind() == reflect.String {
			field.SetString(string(value))
			return nil
		}
		return json.Unmarshal(value, target)
	}
}

// bindFields fills the struct that body points to from values, by JSON name. A field is required
// unless it is a pointer or tagged omitempty.
func bindFields[V any](body any, values map[string]V, decode func(V, reflect.Value) error) error {
	for definition, field := range reflect.ValueOf(body).Elem().Fields() {
		name := getFieldName(definition)
		value, isPresent := values[name]
		if !isPresent {
			if field.Kind() != reflect.Pointer && !strings.Contains(definition.Tag.Get("json"), ",omitempty") {
				return apperror.NewInvalidField(name, "is required")
			}
			continue
		}
		if err := decode(value, field); err != nil {
			return apperror.NewInvalidField(name, "has an invalid type or format")
		}
	}
	return nil
}

func getFieldName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}
