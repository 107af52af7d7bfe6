package lexicon

import (
	_ "embed"
	"strings"
)

//go:embed data/vocabulary.txt
var vocabularyFile string

var (
	vocabulary     = ParseLists(vocabularyFile)
	actionVerbs    = vocabulary.Set("action verbs")
	irregularVerbs = vocabulary.Map("irregular verbs")
	verbPrefixes   = vocabulary.Items("verb prefixes")
)

func addVocabulary(entries map[string]Entry) {
	const everydayRarity = 3
	for _, word := range append(vocabulary.Items("informal words"), vocabulary.Items("action verbs")...) {
		entry := entries[word]
		if !entry.IsCommonWord() {
			entry.Rarity = everydayRarity
		}
		if actionVerbs.Has(word) {
			entry.VerbUsage = max(entry.VerbUsage, VerbOften)
		}
		entries[word] = entry
	}
}

// IsActionVerb reports whether word is a verb that commonly starts a to-do item.
func IsActionVerb(word string) bool {
	return actionVerbs.Has(word) || actionVerbs.Has(strings.TrimPrefix(strings.TrimPrefix(word, "re"), "-"))
}

// FindBaseVerb returns the base form of a gerund, a past form or a third-person form,
// or "" when word is none of these.
func (d *Dictionary) FindBaseVerb(word string) string {
	if base, isIrregular := irregularVerbs[word]; isIrregular {
		return base
	}
	for _, suffix := range []string{"ing", "ed", "es", "s"} {
		stem, hasSuffix := strings.CutSuffix(word, suffix)
		if !hasSuffix || len(stem) < 2 || strings.HasSuffix(word, "ss") {
			continue
		}
		bases := listBases(stem, suffix)
		for _, base := range bases {
			if actionVerbs.Has(base) {
				return base
			}
		}
		for _, base := range bases {
			if entry := d.Lookup(base); entry.VerbUsage > VerbNever && entry.IsWord() {
				return base
			}
		}
	}
	return ""
}

// listBases returns the spellings that give stem before suffix, the likeliest first.
func listBases(stem, suffix string) []string {
	last := len(stem) - 1
	switch {
	case suffix == "s":
		return []string{stem}
	case stem[last] == 'i' && suffix != "ing":
		return []string{stem[:last] + "y", stem + "e"}
	case stem[last] == stem[last-1]:
		return []string{stem, stem[:last], stem + "e"}
	}
	return []string{stem + "e", stem}
}
