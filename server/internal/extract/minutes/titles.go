package minutes

import (
	"cmp"
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	defaultTitle   = "Discussion"
	looseTitle     = "Other actions"
	maxTitleLength = 4
)

// titler names the threads of one meeting.
type titler struct {
	// clauseCounts holds the number of the meeting's clauses that contain each stem.
	clauseCounts map[string]int
	isUsed       map[string]bool
	// subject is the title of the first topic, if it is short and was announced.
	subject grammar.Text
	isLong  bool
}

func newTitler(v *conversation) *titler {
	return &titler{clauseCounts: v.countStems(), isUsed: map[string]bool{}, isLong: v.isLong}
}

// titleCandidate is a noun phrase of a thread.
type titleCandidate struct {
	text grammar.Text
	// complement is the "with Acme" of "the renewal with Acme", or nil.
	complement grammar.Text
	stems      []string
	score      float64
}

// chooseTitle returns the announced topic of t or its main noun phrase. It makes a title of one word
// more specific, and adds a second phrase where the first leaves most points uncovered.
func (r *titler) chooseTitle(t *thread) string {
	candidates := r.rankCandidates(t)
	title := trimModifiers(t.announcement)
	isAnnounced := len(title) > 0 && !slices.ContainsFunc(title, func(piece grammar.Piece) bool { return !r.isReliable(piece) && isNoun(piece) })
	if !isAnnounced {
		if len(candidates) == 0 {
			return defaultTitle
		}
		title = candidates[0].text
	}
	if len(title) == 1 && !isPerson(title[0]) {
		title = r.specifyTitle(title, t, candidates)
	}
	if second := findSecondSubject(title, t, candidates); second != nil && !isAnnounced {
		title = slices.Concat(title, grammar.Text{newPiece("and", "CC")}, convertToInnerCase(second))
	}
	if len(r.isUsed) == 0 && isAnnounced && len(title) <= 2 && !isPerson(title[0]) && !attributeNouns.Has(title[len(title)-1].Word) {
		r.subject = title
	}
	r.isUsed[title.String()] = true
	return title.String()
}

// findSecondSubject returns the subject of a verdict of t that shares no word with the points that title covers, or nil.
func findSecondSubject(title grammar.Text, t *thread, candidates []titleCandidate) grammar.Text {
	const minScoreShare = 0.4
	titleStems := collectContentStems(title)
	var covered, uncovered []string
	hasVerdict, isTaskList := false, !t.hasKind(kindFact, kindAgreed, kindOpen, kindRejected, kindProposed)
	for _, p := range t.points {
		isVerdict := p.kind == kindAgreed || p.kind == kindOpen || isTaskList
		if document.CountSharedStems(titleStems, p.stems) > 0 {
			covered, hasVerdict = append(covered, p.stems...), hasVerdict || isVerdict || p.kind == kindTask || p.kind == kindRejected && p == t.points[0]
		} else if isVerdict {
			uncovered = append(uncovered, p.stems...)
		}
	}
	covered, uncovered = sortStems(covered), sortStems(uncovered)
	for _, candidate := range candidates {
		isApart := document.CountSharedStems(candidate.stems, covered) == 0 && document.CountSharedStems(candidate.stems, uncovered) > 0
		if hasVerdict && isApart && candidate.score >= minScoreShare*candidates[0].score && len(title)+len(candidate.text) <= maxTitleLength && !slices.ContainsFunc(title, isConnector) {
			return candidate.text
		}
	}
	return nil
}

func isConnector(piece grammar.Piece) bool {
	return grammar.Prepositions.Has(piece.Word) || piece.Word == "and"
}

// isReliable excludes a word that is in no dictionary and was said once, which is usually misheard,
// and a noun that a long meeting only touched on.
func (r *titler) isReliable(piece grammar.Piece) bool {
	if r.isLong && isNoun(piece) && r.clauseCounts[getStem(piece)] < minKeywordCount-1 {
		return false
	}
	return piece.Entry.IsWord() || piece.Entry.NounCategory > 0 || piece.Entity != nil && piece.Entity.ID != "" || piece.IsCapitalized() || r.clauseCounts[getStem(piece)] > 1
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
			head := text[len(text)-1]
			candidate := titleCandidate{text: text, stems: collectContentStems(text), complement: findComplement(c.gist[phrase.End:])}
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

func (t *thread) isInOutcome(stem string) bool {
	return slices.ContainsFunc(t.points, func(p *point) bool { return p.isOutcome() && slices.Contains(p.stems, stem) })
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
	const timeCategory = 28
	words, head := text[phrase.Start:phrase.End], text[phrase.End-1]
	weight := 1.0
	switch {
	case r.isUsed[words.String()] || slices.ContainsFunc(words, func(piece grammar.Piece) bool { return !r.isReliable(piece) }):
		weight = 0.1
	case isPerson(head):
		weight = 0.25
	case len(words) > 1 && isNoun(words[len(words)-2]):
		weight = 1.7
	case len(words) > 1:
		weight = 1.3
	case head.Entry.IsPersonNoun() || head.Entry.NounCategory == timeCategory:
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

// specifyTitle extends a title of one word: to a compound that the speakers used, or by what the thread settles about it.
func (r *titler) specifyTitle(title grammar.Text, t *thread, candidates []titleCandidate) grammar.Text {
	stem := getStem(title[0])
	for _, candidate := range candidates {
		if len(candidate.text) > 1 && slices.Contains(candidate.stems, stem) && isNoun(candidate.text[len(candidate.text)-2]) && candidate.score >= candidates[0].score/2 && !r.isUsed[candidate.text.String()] {
			return candidate.text
		}
	}
	if attributeNouns.Has(title[0].Word) {
		for _, candidate := range candidates {
			if head := candidate.text[len(candidate.text)-1]; !slices.Contains(candidate.stems, stem) && !isPerson(head) && !isPlural(head) && r.clauseCounts[getStem(head)] > 1 && t.isInOutcome(getStem(head)) {
				return slices.Concat(candidate.text, convertToInnerCase(title))
			}
		}
		return slices.Concat(r.subject, convertToInnerCase(title))
	}
	if isDateSettled(t, stem) && !isPlural(title[0]) {
		return slices.Concat(title, grammar.Text{newPiece("date", "NN")})
	}
	for _, candidate := range candidates {
		if len(candidate.text) == 1 && slices.Contains(candidate.stems, stem) && candidate.complement != nil && title[0].Entity == nil {
			return slices.Concat(title, candidate.complement)
		}
	}
	return title
}

// findComplement returns the preposition and the name that rest starts with, or nil.
func findComplement(rest grammar.Text) grammar.Text {
	name := 1 + countIf(rest.WordAt(1) == "the")
	isName := pieceAt(rest, name).HasTag("NNP") && isConcreteNoun(rest[name]) && !isNoun(pieceAt(rest, name+1))
	if isName && slices.Contains([]string{"with", "from", "for", "in"}, rest[0].Word) {
		return rest[:name+1]
	}
	return nil
}

// isDateSettled reports whether t settles a day for the thing with stem.
func isDateSettled(t *thread, stem string) bool {
	return slices.ContainsFunc(t.points, func(p *point) bool {
		day := slices.IndexFunc(p.text, isDate)
		isDated := day >= 0 && !strings.HasSuffix(p.text[day].Word, "s") && !hasNegation(p.text) && !isNoun(pieceAt(p.text, day+1)) && !slices.Contains(listWords(p.text), "from") && !slices.Contains(listWords(p.text), "until")
		return p.kind == kindAgreed && isDated && slices.Equal(collectNounStems(p.text), []string{stem})
	})
}
