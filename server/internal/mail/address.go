package mail

import (
	netmail "net/mail"
	"strings"

	"roundmark/server/internal/apperror"
)

// NormaliseAddress returns email trimmed and in lower case, which is how addresses are stored and
// compared. Anything but a bare address is an error at the field "email".
func NormaliseAddress(email string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(email))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return "", apperror.NewFieldError("email", "email_invalid", "email %q is not a valid address", email)
	}
	return address, nil
}
