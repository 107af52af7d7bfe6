package api

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"daymark/server/internal/apperror"
)

// bodyIdleTimeout ends a stalled body without limiting how long a slow upload may take.
const bodyIdleTimeout = time.Minute

// A date near either end of the calendar leaves it in another time zone or with a day added,
// and could then be stored but never encoded again.
const minYear, maxYear = 1900, 2999

var validationOptions = &openapi3filter.Options{
	SkipSettingDefaults: true,
	// KeepValidatedValue lets the generated handler bind the body without parsing it again.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"date":      newTimeValidator(time.DateOnly),
			"date-time": newTimeValidator(time.RFC3339),
		}),
	},
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		if parsed, err := time.Parse(layout, value); err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected RFC 3339 with a year from %d to %d", minYear, maxYear)
		}
		return nil
	})
}

// limitedBody reports its failures as client errors, whichever handler reads it.
type limitedBody struct {
	io.ReadCloser
	controller *http.ResponseController
	isFinished bool
}

func (b *limitedBody) Read(buffer []byte) (int, error) {
	// After the end of the body, the deadline belongs to net/http again.
	if !b.isFinished {
		if err := b.controller.SetReadDeadline(time.Now().Add(bodyIdleTimeout)); err != nil {
			return 0, err
		}
	}
	byteCount, err := b.ReadCloser.Read(buffer)
	b.isFinished = err != nil
	if err == nil || errors.Is(err, io.EOF) {
		return byteCount, err
	}
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return byteCount, newBodyTooLargeError(limitError.Limit)
	}
	return byteCount, errors.Join(apperror.Invalid("the request body ended early"), err)
}

func newBodyTooLargeError(maxBytes int64) error {
	return apperror.TooLarge("the request body is larger than %d bytes", maxBytes)
}

func validateRequest(c *gin.Context, operation operation) error {
	if c.Request.ContentLength > operation.maxBodyBytes {
		return newBodyTooLargeError(operation.maxBodyBytes)
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = &limitedBody{
			ReadCloser: http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes),
			controller: http.NewResponseController(c.Writer),
		}
	}
	input := &openapi3filter.RequestValidationInput{Request: c.Request, Options: validationOptions}
	for _, parameter := range operation.queryParameters {
		if err := openapi3filter.ValidateParameter(c, input, parameter); err != nil {
			return describeValidationError("query parameter "+parameter.Name, err)
		}
	}
	if operation.jsonBody == nil {
		return nil
	}
	if err := openapi3filter.ValidateRequestBody(c, input, operation.jsonBody); err != nil {
		return describeValidationError("body", err)
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		replaceNULs(body.ValidatedValue())
	}
	return nil
}

// describeValidationError omits the submitted value, which the library's messages include.
func describeValidationError(location string, err error) error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path := append([]string{location}, schemaError.JSONPointer()...)
		return apperror.Invalid("%s: %s", strings.Join(path, "."), schemaError.Reason)
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Reason != "" {
		return apperror.Invalid("%s: %s", location, requestError.Reason)
	}
	return apperror.Invalid("%s is missing or malformed", location)
}

// replaceNULs changes decoded JSON in place. PostgreSQL cannot store NUL, and refusing
// a pasted one would block the rest of the user's text.
func replaceNULs(value any) any {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return strings.ReplaceAll(typed, "\x00", "\uFFFD")
		}
	case []any:
		for index, item := range typed {
			typed[index] = replaceNULs(item)
		}
	case map[string]any:
		for key, item := range typed {
			typed[key] = replaceNULs(item)
		}
	}
	return value
}
