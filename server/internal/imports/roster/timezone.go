package roster

import (
	"regexp"
	"slices"
	"strings"

	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/timezone"
)

var (
	// zoneNamePattern captures the name in "(GMT+01:00) Europe/Paris" and "America/New York (EST)".
	zoneNamePattern       = regexp.MustCompile(`(?i)(etc/gmt[-+]\d+|[a-z]+(?:/[a-z]+(?:[-_ ][a-z]+)*)+)`)
	trailingOffsetPattern = regexp.MustCompile(`(?i) (?:gmt|utc)\b[^/]*$`)
	wordPattern           = regexp.MustCompile(`[A-Za-z]+`)
)

// irregularWords are the words of IANA names that are not simply capitalised.
var irregularWords = []string{
	"au", "es", "of", "US", "UTC", "GMT", "ACT", "NSW", "McMurdo", "DumontDUrville", "BajaNorte", "BajaSur",
}

// parseTimeZone returns the IANA name in text, in any letter case. An offset or an abbreviation
// such as "EST" is not enough, because it does not say when the clocks change.
func parseTimeZone(text string) (name string, found bool) {
	if strings.EqualFold(text, "UTC") {
		return "UTC", true
	}
	text = trailingOffsetPattern.ReplaceAllString(document.GetExcerpt(text), "")
	name = strings.ReplaceAll(zoneNamePattern.FindString(text), " ", "_")
	name = wordPattern.ReplaceAllStringFunc(name, restoreWordCase)
	_, err := timezone.LoadLocation(name)
	return name, err == nil
}

func restoreWordCase(word string) string {
	index := slices.IndexFunc(irregularWords, func(irregular string) bool { return strings.EqualFold(irregular, word) })
	if index >= 0 {
		return irregularWords[index]
	}
	return strings.ToUpper(word[:1]) + strings.ToLower(word[1:])
}
