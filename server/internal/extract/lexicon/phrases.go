package lexicon

import "slices"

type phrase struct {
	words []string
	class string
}

// PhraseSet finds listed phrases in a sequence of folded words. The longest match wins.
type PhraseSet struct {
	byFirstWord map[string][]phrase
	byLastWord  map[string][]phrase
	wordClasses map[string]string
}

// Match is a phrase found at words[Start:End]. The zero Match means none.
type Match struct {
	Start, End int
	Class      string
}

// Exists reports whether a phrase was found.
func (m Match) Exists() bool { return m.End > m.Start }

func (s *PhraseSet) add(item phrase) {
	first, last := item.words[0], item.words[len(item.words)-1]
	s.byFirstWord[first] = append(s.byFirstWord[first], item)
	s.byLastWord[last] = append(s.byLastWord[last], item)
	if len(item.words) == 1 {
		s.wordClasses[first] = item.class
	}
}

// Has reports whether word is a phrase by itself.
func (s *PhraseSet) Has(word string) bool { return s.wordClasses[word] != "" }

// GetClass returns the class of a one-word phrase, or "".
func (s *PhraseSet) GetClass(word string) string { return s.wordClasses[word] }

// MatchAt returns the phrase that starts at words[start].
func (s *PhraseSet) MatchAt(words []string, start int) Match {
	var best Match
	if start < 0 || start >= len(words) {
		return best
	}
	for _, item := range s.byFirstWord[words[start]] {
		end := start + len(item.words)
		if end > best.End && end <= len(words) && slices.Equal(words[start:end], item.words) {
			best = Match{Start: start, End: end, Class: item.class}
		}
	}
	return best
}

// MatchBefore returns the phrase whose last word is words[end-1].
func (s *PhraseSet) MatchBefore(words []string, end int) Match {
	var best Match
	if end <= 0 || end > len(words) {
		return best
	}
	for _, item := range s.byLastWord[words[end-1]] {
		start := end - len(item.words)
		if start >= 0 && (!best.Exists() || start < best.Start) && slices.Equal(words[start:end], item.words) {
			best = Match{Start: start, End: end, Class: item.class}
		}
	}
	return best
}

// Find returns the first phrase in words.
func (s *PhraseSet) Find(words []string) Match {
	for start := range words {
		if match := s.MatchAt(words, start); match.Exists() {
			return match
		}
	}
	return Match{}
}

// FindAll returns the phrases in words that do not overlap, from left to right.
func (s *PhraseSet) FindAll(words []string) []Match {
	var matches []Match
	for start := 0; start < len(words); start++ {
		if match := s.MatchAt(words, start); match.Exists() {
			matches = append(matches, match)
			start = match.End - 1
		}
	}
	return matches
}

// SkipForward returns the index after the run of phrases that starts at words[start].
func (s *PhraseSet) SkipForward(words []string, start int) int {
	for match := s.MatchAt(words, start); match.Exists(); match = s.MatchAt(words, start) {
		start = match.End
	}
	return start
}
