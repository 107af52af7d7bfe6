package minutes

import (
	"cmp"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// titleCandidate is a noun phrase of a thread.
type titleCandidate struct {
	text grammar.Text
	// complement is the "with Acme" of "the renewal with Acme", or nil.
	complement grammar.Text
	stems      []string
	score      float64
	isInTask   bool
}

// isReliable excludes a word that is in no dictionary and was said once, which is usually misheard,
// and a noun that a long meeting only touched on.
func (r *titler) isReliable(piece grammar.Piece) bool {
	if r.isLong && isNoun(piece) && r.clauseCounts[getStem(piece)] < minKeywordCount-1 {
		return false
	}
	return piece.Entry.IsWord() || piece.Entry.NounCategory > 0 || piece.Entity != nil && piece.Entity.ID != "" ||
		piece.IsCapitalized() || r.clauseCounts[getStem(piece)] > 1
}

// trimModifiers returns the last words of phrase, from after its last weak modifier.
func trimModifiers(phrase grammar.Text) grammar.Text {
	for index := len(phrase) - 2; index >= 0; index-- {
		if weakModifiers.Has(phrase[index].Word) && !slices.ContainsFunc(phrase[:index], isConcreteNoun) || phrase[index].Tag == "JJR" || phrase[index].Tag == "JJS" {
			return phrase[index+1:]
		}
	}
	return phrase
}

// rankCandidates returns the noun phrases of t, the one that best names its points first.
func (r *titler) rankCandidates(t *thread) []titleCandidate {
	const subjectFactor = 1.7
	localCounts, pointWeights := map[string]float64{}, map[string]float64{}
	for _, c := range t.clauses {
		for _, stem := range c.stems {
			localCounts[stem]++
			// The question that opens a thread says what it is about.
			pointWeights[stem] += float64(countIf(c == t.clauses[0] && c.isQuestion && c != t.points[0].first))
		}
	}
	for _, p := range t.points {
		for _, stem := range p.stems {
			pointWeights[stem] += weighPoint(p)
		}
	}
	var candidates []titleCandidate
	for position, c := range t.clauses {
		for _, phrase := range listNounPhrases(c.gist) {
			text := trimModifiers(c.gist[max(phrase.Start, phrase.End-maxTitleLength):phrase.End])
			// In "a five page site", the number belongs to the modifier.
			if start := phrase.End - len(text); len(text) > 1 && isNumberWord(getPiece(c.gist, start-1)) &&
				!isPlural(text[len(text)-1]) && isArticle(getPiece(c.gist, start-2)) {
				text = c.gist[start-1 : phrase.End]
			}
			head := text[len(text)-1]
			candidate := titleCandidate{text: text, stems: collectContentStems(text), complement: findComplement(c.gist[phrase.End:])}
			candidate.isInTask = slices.ContainsFunc(t.points, func(p *point) bool { return p.first == c && p.kind == kindTask })
			for _, stem := range candidate.stems {
				share := localCounts[stem] / float64(max(1, r.clauseCounts[stem]))
				candidate.score += (pointWeights[stem] + 0.3*localCounts[stem]) * (0.5 + 0.5*share) / float64(len(candidate.stems))
			}
			candidate.score *= r.weighPhrase(c.gist, document.Span{Start: phrase.End - len(text), End: phrase.End}) * (1 + 0.4/float64(1+position))
			if t.isMainSubject(c, phrase) && (head.Entity == nil || head.Entity.Kind == document.KindProject) {
				candidate.score *= subjectFactor
			}
			if candidate.score > 0 {
				candidates = append(candidates, candidate)
			}
		}
	}
	slices.SortStableFunc(candidates, func(left, right titleCandidate) int { return cmp.Compare(right.score, left.score) })
	return candidates
}

// isMainSubject reports whether phrase is the subject of the first point of t or of an agreement,
// which is usually what the thread is about.
func (t *thread) isMainSubject(c *clause, phrase document.Span) bool {
	position := slices.IndexFunc(t.points, func(p *point) bool { return p.first == c })
	if position < 0 || t.points[position].kind == kindTask || position > 0 && t.points[position].kind != kindAgreed {
		return false
	}
	return phrase.End <= findVerb(c.gist) || t.points[position].kind == kindOpen
}

func weighPoint(p *point) float64 {
	switch p.kind {
	case kindAgreed:
		return 1.8
	case kindRejected, kindProposed, kindTask:
		return 0.7
	}
	return 1
}

// weighPhrase rates phrase as a title by its form and its role in text.
func (r *titler) weighPhrase(text grammar.Text, phrase document.Span) float64 {
	// These are WordNet's categories for nouns such as "gram" and "summer".
	const quantityCategory, timeCategory = 23, 28
	words, head := text[phrase.Start:phrase.End], text[phrase.End-1]
	weight := 1.0
	switch {
	case r.isUsed[words.String()] || slices.ContainsFunc(words, func(piece grammar.Piece) bool { return !r.isReliable(piece) }):
		weight = 0.1
	case isPerson(head):
		weight = 0
	case len(words) == 1 && (head.Entry.NounCategory == timeCategory || head.Entry.NounCategory == quantityCategory):
		weight = 0.3
	case len(words) > 1 && isNoun(words[len(words)-2]):
		weight = 1.7
	case len(words) > 1:
		weight = 1.3
	case head.Entry.IsPersonNoun():
		weight = 0.6
	}
	before := phrase.Start - 1
	for before >= 0 && (grammar.Determiners.Has(text[before].Word) || text[before].HasTag("JJ") || text[before].Tag == "CD") {
		before--
	}
	if word := text.WordAt(before); grammar.Prepositions.Has(word) && word != "about" && word != "for" && word != "of" {
		weight *= 0.7
	}
	return weight
}

// findComplement returns the preposition and the name that rest starts with, or nil.
func findComplement(rest grammar.Text) grammar.Text {
	name := 1 + countIf(rest.WordAt(1) == "the")
	isName := getPiece(rest, name).HasTag("NNP") && isConcreteNoun(rest[name]) && !isNoun(getPiece(rest, name+1))
	if isName && isOneOf(rest[0].Word, "with", "from", "for", "in") {
		return rest[:name+1]
	}
	return nil
}
