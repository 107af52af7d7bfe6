package minutes

import (
	"cmp"
	"math"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	maxPointLength = 32
	// maxPointSimilarity is the similarity from which a point repeats another.
	maxPointSimilarity = 0.4
)

type point struct {
	Line
	stems []string
	score float64
}

// splitClauses cuts text at the commas that come before a new clause.
func splitClauses(text grammar.Text) []grammar.Text {
	var clauses []grammar.Text
	start := 0
	for index, piece := range text {
		next := text.WordAt(index + 1)
		startsClause := grammar.SubjectPronouns.Has(next) || grammar.Determiners.Has(next) || grammar.Auxiliaries.Has(next) || next == "let" || next == "so" || next == "but" || next == "and"
		if grammar.IsSeparator(piece.Token) && (startsClause || !hasStatement(text[start:index])) {
			clauses, start = append(clauses, text[start:index]), index+1
		}
	}
	return append(clauses, text[start:])
}

// hasStatement reports whether text has a subject and then a tensed verb.
func hasStatement(text grammar.Text) bool {
	return len(text) > 2 && !grammar.Auxiliaries.Has(text[0].Word) && slices.ContainsFunc(text[1:len(text)-1], func(piece grammar.Piece) bool {
		return piece.Tag == "VBD" || piece.Tag == "VBZ" || piece.Tag == "VBP" || grammar.Auxiliaries.Has(piece.Word)
	})
}

// refersOutside reports whether text has a pronoun for something that it does not name, as in "we tried that".
func refersOutside(text grammar.Text) bool {
	for index, piece := range text {
		next := text.WordAt(index + 1)
		isPronoun := piece.Word == "that" && (next == "" || grammar.Prepositions.Has(next) || next == "a") || piece.Word == "them" || piece.Word == "him"
		if isPronoun && index > 0 {
			return true
		}
	}
	return false
}

// wordFact returns the first run of clauses in u that states something by itself, or nil.
func wordFact(u utterance) grammar.Text {
	var fact grammar.Text
	for _, clause := range splitClauses(removeFillers(u.Sentence)) {
		trimmed := trimEdges(clause, pointLeadIns)
		words := listWords(trimmed)
		isPersonal := slices.Contains(words, "you") || slices.Contains(words, "i") || slices.Contains(words, "let") || smallTalk.Find(words).Exists() || musings.Find(words).Exists() || refersOutside(trimmed)
		isStatement := hasStatement(trimmed) && !isPersonal && len(fact)+len(clause) <= maxPointLength && len(collectContentStems(trimmed)) >= 2
		switch {
		case isStatement && fact == nil && (!dependentOpenings.Has(words[0]) || words[0] == "there"):
			fact = trimmed
		case isStatement && fact != nil && !grammar.Auxiliaries.Has(clause.WordAt(0)):
			separator := ";"
			if word := clause.WordAt(0); word == "so" || word == "but" || word == "and" {
				separator, trimmed = ",", slices.Concat(clause[:1], trimmed)
			}
			fact = slices.Concat(fact, grammar.Text{{Token: document.Token{Text: separator, Word: separator}}}, trimmed)
		case fact != nil:
			return fact
		}
	}
	return fact
}

// isInformative excludes speculation, and a short remark unless it is about a definite thing.
func isInformative(text grammar.Text, stems []string) bool {
	const minStemCount = 3
	words := listWords(text)
	if len(stems) < minStemCount-1 || slices.Contains(words, "me") || (words[0] == "we" && speculativeModals.Has(words[1])) {
		return false
	}
	return len(stems) >= minStemCount || (words[0] == "the" && !grammar.IsAbstractNoun(words[1]))
}

// selectFacts returns the count most informative statements of segment that repeat nothing in taken.
func selectFacts(segment []utterance, taken []point, count int) []point {
	const detailBonus, tentativeFactor = 0.6, 0.4
	counts := countStems(segment)
	var candidates []point
	for _, u := range segment {
		isTaken := slices.ContainsFunc(taken, func(other point) bool { return other.Sentence == u.Sentence })
		if isTaken || u.isAsking() || u.hasCue("procedure") && u.findAnnouncedTitle() != nil {
			continue
		}
		text := wordFact(u)
		stems := collectContentStems(text)
		if !isInformative(text, stems) || topicOpeners.Find(listWords(text)).Exists() {
			continue
		}
		score := 0.0
		for _, stem := range stems {
			score += 1 + math.Log(float64(max(1, counts[stem])))
		}
		score /= math.Sqrt(float64(len(text)))
		if slices.ContainsFunc(text, func(piece grammar.Piece) bool { return piece.Entity != nil || piece.Tag == "CD" }) {
			score += detailBonus
		}
		if u.hasCue(cueProposal) || u.hasCue(cueDeferral) {
			score *= tentativeFactor
		}
		candidates = append(candidates, point{Line: Line{Text: writeDaysAsDigits(text).String(), Sentence: u.Sentence}, stems: stems, score: score})
	}
	slices.SortStableFunc(candidates, func(left, right point) int { return cmp.Compare(right.score, left.score) })
	var facts []point
	for _, candidate := range candidates {
		repeats := func(other point) bool {
			return document.CompareStems(candidate.stems, other.stems) >= maxPointSimilarity
		}
		if len(facts) < count && !slices.ContainsFunc(facts, repeats) && !slices.ContainsFunc(taken, repeats) {
			facts = append(facts, candidate)
		}
	}
	return facts
}
