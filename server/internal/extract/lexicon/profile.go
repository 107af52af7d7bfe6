package lexicon

import (
	_ "embed"
	"hash/maphash"
	"iter"
	"strings"
)

// profileTable has one word a line, in sorted order.
//
//go:embed data/profiles.tsv
var profileTable string

// Sense is a kind of thing that a name can stand for.
type Sense int

// The senses of a Profile.
const (
	SenseGivenName Sense = iota
	SenseFamilyName
	SensePlace
	SenseOrganization
	SenseCount
)

// Profile describes how a large body of English text uses a folded word. The zero Profile stands
// for a word that it lacks. A level is a digit from 0 to 4, with bounds at 10%, 35%, 65% and 90%.
type Profile struct {
	// Senses holds the level of the probability of each Sense.
	Senses string
	// Casing holds the levels of the shares of the spellings "Word" and "WORD".
	Casing string
	// TopicCluster groups words of similar meaning.
	TopicCluster string
	// LowercaseCluster and CapitalizedCluster group the spellings that have similar neighbors.
	LowercaseCluster, CapitalizedCluster string
}

// HasSense reports whether the probability of sense is above 65%.
func (p Profile) HasSense(sense Sense) bool { return p.Senses != "" && p.Senses[sense] >= '3' }

// MayHaveSense reports whether the probability of sense is above 10%.
func (p Profile) MayHaveSense(sense Sense) bool { return p.Senses != "" && p.Senses[sense] >= '1' }

// IsAcronym reports whether more than 65% of the word's occurrences are in upper case.
func (p Profile) IsAcronym() bool { return p.Casing != "" && p.Casing[1] >= '3' }

// IsProperNoun reports whether "Word" or "WORD" makes up more than 65% of the word's occurrences.
func (p Profile) IsProperNoun() bool { return strings.ContainsAny(p.Casing, "34") }

// profileSlots is a hash table with linear probing, of the offsets of the lines of profileTable plus 1.
// A map of this size would add tens of milliseconds to the start.
var profileSlots = indexProfiles()

var hashSeed = maphash.MakeSeed()

// slotCount is more than twice the number of profiles.
const slotCount = 1 << 19

func indexProfiles() []uint32 {
	slots, offset := make([]uint32, slotCount), 0
	for line := range strings.Lines(profileTable) {
		slot := hashWord(line[:strings.IndexByte(line, '\t')])
		for slots[slot] != 0 {
			slot = (slot + 1) % slotCount
		}
		slots[slot] = uint32(offset + 1)
		offset += len(line)
	}
	return slots
}

func hashWord(word string) uint64 { return maphash.String(hashSeed, word) % slotCount }

// LookupProfile returns the profile of a folded word.
func LookupProfile(word string) Profile {
	for slot := hashWord(word); profileSlots[slot] != 0; slot = (slot + 1) % slotCount {
		line, _, _ := strings.Cut(profileTable[profileSlots[slot]-1:], "\n")
		if lineWord, profile := parseProfile(line); lineWord == word {
			return profile
		}
	}
	return Profile{}
}

// AllProfiles iterates over the words and their profiles, in sorted order.
func AllProfiles() iter.Seq2[string, Profile] {
	return func(yield func(string, Profile) bool) {
		for line := range strings.Lines(profileTable) {
			if !yield(parseProfile(strings.TrimSuffix(line, "\n"))) {
				return
			}
		}
	}
}

func parseProfile(line string) (word string, profile Profile) {
	for _, field := range [...]*string{&word, &profile.Casing, &profile.Senses, &profile.TopicCluster, &profile.LowercaseCluster, &profile.CapitalizedCluster} {
		*field, line, _ = strings.Cut(line, "\t")
	}
	return word, profile
}
