package organisations

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"fmt"
	"strings"
	"time"
	"unicode"

	"roundmark/server/internal/access"
	"roundmark/server/internal/database"
	"roundmark/server/internal/mail"
)

const (
	inviteLifetimeDays = 14
	inviteLifetime     = inviteLifetimeDays * 24 * time.Hour
	inviteLinkPrefix   = "roundmark://invite?code="
)

const inviteEmailBody = `Hello %s,

%s has invited you to join %s on Roundmark, the app for checklists, audits and inspections.

With Roundmark installed, open this link on your phone:

%s

Or sign in to the app with this email address and enter the invite code %s

The invite expires in %d days. If you weren't expecting it, you can ignore this email.
`

var (
	// Crockford's alphabet has no I, L or O, so those letters can be read as the digits they resemble.
	inviteCodeEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")
	confusableReplacer = strings.NewReplacer("I", "1", "L", "1", "O", "0")
)

// generateInviteCode returns 50 random bits as "7GK2M-X9QRT".
func generateInviteCode() string {
	randomBytes := make([]byte, 7)
	rand.Read(randomBytes)
	characters := inviteCodeEncoding.EncodeToString(randomBytes)
	return characters[:5] + "-" + characters[5:10]
}

// hashInviteCode gives the same hash for a code in any case, with any separators or inside its
// link. The hash needs no key, because only the invited address can use a code.
func hashInviteCode(code string) []byte {
	if _, linkedCode, isLink := strings.Cut(strings.ToLower(code), inviteLinkPrefix); isLink {
		code = linkedCode
	}
	groups := strings.FieldsFunc(strings.ToUpper(code), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	hash := sha256.Sum256([]byte(confusableReplacer.Replace(strings.Join(groups, ""))))
	return hash[:]
}

func buildInviteEmail(inviter access.Member, invite database.Invite, code string) mail.QueuedMessage {
	return mail.QueuedMessage{
		SourceID:  invite.ID,
		ExpiresAt: invite.ExpiresAt,
		Message: mail.Message{
			To:      invite.Email,
			Subject: fmt.Sprintf("%s invited you to %s on Roundmark", inviter.Name, inviter.OrganisationName),
			Body: fmt.Sprintf(inviteEmailBody, invite.Name, inviter.Name, inviter.OrganisationName,
				inviteLinkPrefix+code, code, inviteLifetimeDays),
		},
	}
}
