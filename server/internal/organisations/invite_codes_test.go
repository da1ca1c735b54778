package organisations

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestInviteCodeMatchesAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	expected := hashInviteCode("7GK01-X9QRT")
	for _, typed := range []string{
		"7gk01-x9qrt", "7GK01X9QRT", " 7GK01 X9QRT\n", "7GK01–X9QRT.", "7GKOI-X9QRT", "7gkol-x9qrt",
		"roundmark://invite?code=7GK01-X9QRT", "ROUNDMARK://INVITE?CODE=7GK01-X9QRT",
	} {
		require.Equal(t, expected, hashInviteCode(typed), typed)
	}
}

func TestInviteCodeWithOneWrongCharacterDoesNotMatch(t *testing.T) {
	t.Parallel()
	require.NotEqual(t, hashInviteCode("7GK01-X9QRT"), hashInviteCode("7GK01-X9QRS"))
}

func TestGeneratedInviteCodeHasNoConfusableLetter(t *testing.T) {
	t.Parallel()
	for range 100 {
		require.Regexp(t, `^[0-9A-HJKMNP-Z]{5}-[0-9A-HJKMNP-Z]{5}$`, generateInviteCode())
	}
}
