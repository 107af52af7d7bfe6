package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"

	"daymark/server/internal/apperror"
)

// NormalizeEmail returns the lower-case ASCII address in input, which may have spaces or a name around it.
func NormalizeEmail(input string) (string, error) {
	errInvalid := apperror.Invalid("email is not a valid address")
	parsed, err := mail.ParseAddress(strings.TrimSpace(input))
	if err != nil {
		return "", errInvalid
	}
	localPart, domain, _ := strings.Cut(parsed.Address, "@")
	domain, err = idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(domain, ".") || strings.ContainsFunc(localPart, needsQuoting) {
		return "", errInvalid
	}
	return strings.ToLower(localPart + "@" + domain), nil
}

func needsQuoting(character rune) bool {
	return character <= ' ' || character >= unicode.MaxASCII || strings.ContainsRune(`"(),:;<>[\]`, character)
}
