package training

import (
	"slices"
	"strings"

	"daymark/server/internal/corpus"
	"daymark/server/internal/extract"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/names"
)

// The probabilities of the kinds of substitute. Each applies where the ones tried before it were not drawn.
const (
	inventedNameRate      = 0.25
	wordNameRate          = 0.15
	monthNameRate         = 0.015
	placeGivenNameRate    = 0.12
	frequentGivenNameRate = 0.4
	suffixRate            = 0.6
	keptWordRate          = 0.5
	placePrefixRate       = 0.2
	companyNameRate       = 0.5
	founderNameRate       = 0.5
)

// substitutes holds the words that replace the words of a name, each list in sorted order.
type substitutes struct {
	givenNames, frequentGivenNames, familyNames, placeNames []string
	// These names are also common words ("Grant", "Wood") or places ("Sofia"), so only their context tells.
	wordGivenNames, wordFamilyNames, placeGivenNames []string
	companyNames, acronyms, organizationSuffixes     []string
	// codeNames are concrete nouns.
	codeNames []string
}

func collectSubstitutes(dictionary *lexicon.Dictionary) substitutes {
	s := substitutes{organizationSuffixes: names.ListOrganizationSuffixes()}
	for word, entry := range dictionary.All() {
		s.addEntry(word, entry)
	}
	for _, words := range [][]string{s.givenNames, s.familyNames, s.wordGivenNames, s.codeNames, s.placeNames} {
		slices.Sort(words)
	}
	for word, profile := range lexicon.AllProfiles() {
		s.addProfile(word, profile, dictionary.Lookup(word))
	}
	return s
}

func (s *substitutes) addEntry(word string, entry lexicon.Entry) {
	switch {
	case len(word) < 3:
	case entry.IsGivenName() && entry.IsCommonWord() && entry.NounCategory > 0:
		s.wordGivenNames = append(s.wordGivenNames, word)
	case entry.IsGivenName():
		s.givenNames = append(s.givenNames, word)
	case entry.IsPlace() && !entry.IsWord():
		s.placeNames = append(s.placeNames, word)
	case entry.IsFamilyName():
		s.familyNames = append(s.familyNames, word)
	}
	// WordNet's files of animals, artifacts, locations, natural objects, phenomena, plants and substances.
	concreteCategories := []uint8{5, 6, 15, 17, 19, 20, 27}
	if entry.Rarity >= 2 && entry.Rarity <= 4 && slices.Contains(concreteCategories, entry.NounCategory) && !strings.HasSuffix(word, "s") && len(word) > 3 {
		s.codeNames = append(s.codeNames, word)
	}
}

func (s *substitutes) addProfile(word string, profile lexicon.Profile, entry lexicon.Entry) {
	// Only frequent spellings have a cluster.
	isFrequentGivenName := entry.IsGivenName() && !entry.IsCommonWord() && profile.CapitalizedCluster != ""
	isCompany := profile.HasSense(lexicon.SenseOrganization) && profile.IsProperNoun() && !entry.IsWord()
	switch {
	case len(word) < 2 || profile.Casing == "" || profile.Senses == "":
	case isFrequentGivenName && entry.IsPlace() && profile.MayHaveSense(lexicon.SensePlace):
		s.placeGivenNames = append(s.placeGivenNames, word)
	case isFrequentGivenName:
		s.frequentGivenNames = append(s.frequentGivenNames, word)
	case entry.IsFamilyName() && entry.IsCommonWord() && entry.NounCategory > 0:
		s.wordFamilyNames = append(s.wordFamilyNames, word)
	case isCompany && profile.IsAcronym():
		s.acronyms = append(s.acronyms, strings.ToUpper(word))
	case isCompany:
		s.companyNames = append(s.companyNames, word)
	}
}

func (a *augmenter) pickWord(words []string) string { return words[a.random.IntN(len(words))] }

// pickName returns one of words, or a splice of two that no dictionary holds.
func (a *augmenter) pickName(words []string) string {
	first, second := a.pickWord(words), a.pickWord(words)
	if a.isDrawn(inventedNameRate) {
		return first[:(len(first)+1)/2] + second[len(second)/2:]
	}
	return first
}

// substituteWord replaces the distinctive words of a name, and keeps "van" and "Logistics".
func (a *augmenter) substituteWord(word string, position int, entity extract.Entity) string {
	const maxAcronymLength = 5
	isUppercase := word == strings.ToUpper(word)
	isParticle := position > 0 && word == strings.ToLower(word) && len(word) < 4
	switch {
	case entity.Kind == extract.KindOrganization && position == 0 && isUppercase && len(word) > 1 && len(word) <= maxAcronymLength:
		return a.pickName(a.acronyms)
	case len(word) < 3 || isUppercase || isParticle || word == "The":
		return word
	case entity.Kind == corpus.KindOther:
		return a.substitutePlace(word)
	case entity.Kind == extract.KindPerson:
		return a.substitutePersonWord(word, position, entity.Name)
	}
	return a.substituteGroupWord(word, position, entity)
}

func (a *augmenter) substitutePlace(word string) string {
	switch entry := a.dictionary.Lookup(document.Fold(word)); {
	case !entry.IsPlace() || entry.IsWord():
		return word
	case a.isDrawn(placeGivenNameRate):
		return a.pickWord(a.placeGivenNames)
	}
	return a.pickName(a.placeNames)
}

func (a *augmenter) substitutePersonWord(word string, position int, name string) string {
	entry := a.dictionary.Lookup(document.Fold(word))
	switch {
	case position > 0 && a.isDrawn(wordNameRate):
		return a.pickWord(a.wordFamilyNames)
	case position > 0 || word == name && entry.IsFamilyName() && !entry.IsGivenName():
		return a.pickName(a.familyNames)
	case a.isDrawn(wordNameRate):
		return a.pickWord(a.wordGivenNames)
	case a.isDrawn(monthNameRate):
		return a.pickWord(names.ListMonthNames())
	case a.isDrawn(placeGivenNameRate):
		return a.pickWord(a.placeGivenNames)
	case a.isDrawn(frequentGivenNameRate):
		return a.pickWord(a.frequentGivenNames)
	}
	return a.pickName(a.givenNames)
}

// substituteGroupWord replaces a word of an organization's or a project's name.
func (a *augmenter) substituteGroupWord(word string, position int, entity extract.Entity) string {
	folded, isLong := document.Fold(word), word != entity.Name
	switch {
	case entity.Kind == extract.KindOrganization && position > 0 && strings.HasSuffix(entity.Name, " "+word) && a.isDrawn(suffixRate):
		return a.pickWord(a.organizationSuffixes)
	case position > 0 || (isLong && a.dictionary.Lookup(folded).Rarity == 1 && a.isDrawn(keptWordRate)) || slices.Contains(a.organizationSuffixes, folded):
		return word
	case entity.Kind == extract.KindProject:
		return a.pickWord(a.codeNames)
	case isLong && a.isDrawn(placePrefixRate):
		return a.pickName(a.placeNames)
	case a.isDrawn(companyNameRate):
		return a.pickName(a.companyNames)
	case a.isDrawn(founderNameRate):
		return a.pickName(a.familyNames)
	}
	return a.pickName(a.codeNames)
}
