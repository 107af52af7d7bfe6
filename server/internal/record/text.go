package record

import (
	"strings"

	"daymark/server/internal/apperror"
)

// CleanLine returns a title or a name with single spaces.
// It returns a CodeInvalid error that names field if no text remains.
func CleanLine(field, text string) (string, error) {
	cleaned := strings.Join(strings.Fields(text), " ")
	if cleaned == "" {
		return "", apperror.Invalid("%s must not be blank", field)
	}
	return cleaned, nil
}

// CleanOptionalLine is CleanLine for a field of a patch, where nil means no change.
func CleanOptionalLine(field string, text *string) (*string, error) {
	if text == nil {
		return nil, nil
	}
	cleaned, err := CleanLine(field, *text)
	return &cleaned, err
}
