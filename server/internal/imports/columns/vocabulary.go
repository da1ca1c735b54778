package columns

import (
	"strings"

	"roundmark/server/internal/imports/document"
)

// Vocabulary is a set of terms in order of preference. Matching ignores case, accents, spaces,
// punctuation and a trailing remark in brackets or temperature unit.
type Vocabulary map[string]int

// NewVocabulary returns the vocabulary of the comma-separated terms.
func NewVocabulary(terms string) Vocabulary {
	vocabulary := Vocabulary{}
	for rank, term := range strings.Split(terms, ",") {
		if !vocabulary.Contains(term) {
			vocabulary[toTerm(term)] = rank
		}
	}
	return vocabulary
}

// Contains reports whether text is one of the terms.
func (v Vocabulary) Contains(text string) bool {
	_, found := v[toTerm(text)]
	return found
}

// FindKey returns the key of the vocabulary that contains text. The vocabularies must be disjoint.
func FindKey[Key comparable](vocabularies map[Key]Vocabulary, text string) (key Key, found bool) {
	term := toTerm(text)
	for candidate, vocabulary := range vocabularies {
		if _, found := vocabulary[term]; found {
			return candidate, true
		}
	}
	return key, false
}

func toTerm(text string) string {
	if index := strings.IndexAny(text, "([°"); index > 0 {
		text = text[:index]
	}
	return document.ToKeyword(text)
}
