package evidence_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/evidence"
)

func TestEscapeTextNeutralisesFormulas(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"=1+1":         "'=1+1",
		"+44 20 7946":  "'+44 20 7946",
		"-18+A1":       "'-18+A1",
		"- seal split": "'- seal split",
		"@SUM(A1:A9)":  "'@SUM(A1:A9)",
		"  =1+1":       "'  =1+1",
		"\t=1+1":       "'\t =1+1",
		"＝1+1":         "'＝1+1",
		"ok;=1+1":      "ok; =1+1",
		`ok;"=1+1"`:    `ok; "=1+1"`,
		"ok\n=1+1":     "ok\n =1+1",
		"-18\n=1+1":    "'-18\n =1+1",
	} {
		require.Equal(t, expected, evidence.EscapeText(text))
	}
}

func TestEscapeTextKeepsNumbersAndPlainText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "-18", "-17.9", "4.1", "Door A-1; 5 = five", "Kühlraum", "one\ntwo"} {
		require.Equal(t, text, evidence.EscapeText(text))
	}
}
