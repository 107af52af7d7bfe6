// Package lexicon provides the embedded English dictionary and the word-list file format.
package lexicon

import (
	_ "embed"
	"fmt"
	"iter"
	"maps"
	"strconv"
	"strings"
)

// dictionaryTable is not compressed, so that the keys of a Dictionary refer to it without a copy.
//
//go:embed data/dictionary.tsv
var dictionaryTable string

// VerbUsage is how often a base form is a verb rather than a noun or an adjective.
type VerbUsage uint8

// The levels of VerbUsage.
const (
	VerbNever VerbUsage = iota
	VerbRarely
	VerbOften
	VerbMostly
)

// Entry describes a folded word. The zero Entry stands for an unknown word.
type Entry struct {
	// Rarity runs from 1 (the most frequent words) to 5. It is 0 for a word that is only a name.
	Rarity    uint8
	VerbUsage VerbUsage
	// NounCategory is the number of the WordNet lexicographer file of the first noun sense, or 0.
	NounCategory uint8
	// Flags holds g (given name), f (family name), l (location), c (city), o (organization),
	// p (proper noun), a (adjective), and w or m (a given name of women only, or of men only).
	Flags string
}

// IsWord reports whether the word is English in lower case.
func (e Entry) IsWord() bool { return e.Rarity > 0 }

// IsCommonWord reports whether the word is in everyday use.
func (e Entry) IsCommonWord() bool { return e.Rarity > 0 && e.Rarity <= 3 }

// IsGivenName reports whether the word is a given name in some locale.
func (e Entry) IsGivenName() bool { return strings.Contains(e.Flags, "g") }

// IsFamilyName reports whether the word is a family name in some locale.
func (e Entry) IsFamilyName() bool { return strings.Contains(e.Flags, "f") }

// IsPlace reports whether the word names a city or another location.
func (e Entry) IsPlace() bool { return strings.ContainsAny(e.Flags, "lc") }

// IsFemaleName reports whether the word is a given name of women only.
func (e Entry) IsFemaleName() bool { return strings.Contains(e.Flags, "w") }

// IsMaleName reports whether the word is a given name of men only.
func (e Entry) IsMaleName() bool { return strings.Contains(e.Flags, "m") }

// IsAdjective reports whether the word has an adjective sense.
func (e Entry) IsAdjective() bool { return strings.Contains(e.Flags, "a") }

// IsPersonNoun reports whether the first noun sense denotes a person, as "plumber" does.
func (e Entry) IsPersonNoun() bool {
	const personCategory = 18
	return e.NounCategory == personCategory
}

// Dictionary maps folded words to entries. It is immutable.
type Dictionary struct {
	entries map[string]Entry
}

// LoadDictionary decodes the embedded dictionary and adds the words of data/vocabulary.txt.
func LoadDictionary() (*Dictionary, error) {
	entries := make(map[string]Entry, strings.Count(dictionaryTable, "\n"))
	for line := range strings.Lines(dictionaryTable) {
		word, entry, err := parseEntry(strings.TrimSuffix(line, "\n"))
		if err != nil {
			return nil, fmt.Errorf("parse dictionary line %q: %w", line, err)
		}
		entries[word] = entry
	}
	addVocabulary(entries)
	return &Dictionary{entries: entries}, nil
}

func parseEntry(line string) (string, Entry, error) {
	word, rest, _ := strings.Cut(line, "\t")
	var numbers [3]uint8
	for index := range numbers {
		var field string
		field, rest, _ = strings.Cut(rest, "\t")
		number, err := strconv.ParseUint(field, 10, 8)
		if err != nil {
			return "", Entry{}, err
		}
		numbers[index] = uint8(number)
	}
	return word, Entry{Rarity: numbers[0], VerbUsage: VerbUsage(numbers[1]), NounCategory: numbers[2], Flags: rest}, nil
}

// Lookup returns the entry of a folded word. A verb with a prefix, such as "re-export",
// takes the entry of its base.
func (d *Dictionary) Lookup(word string) Entry {
	entry, isListed := d.entries[word]
	if isListed && (entry.VerbUsage > VerbNever || entry.NounCategory > 0 || entry.Flags != "") {
		return entry
	}
	for _, prefix := range verbPrefixes {
		base, hasPrefix := strings.CutPrefix(word, prefix)
		if hasPrefix && len(base) > 2 && d.entries[base].IsCommonWord() && d.entries[base].VerbUsage > VerbRarely {
			return Entry{Rarity: 4, VerbUsage: VerbMostly}
		}
	}
	return entry
}

// All iterates over the words and their entries, in no fixed order.
func (d *Dictionary) All() iter.Seq2[string, Entry] {
	return maps.All(d.entries)
}
