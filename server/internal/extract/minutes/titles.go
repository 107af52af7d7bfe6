package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	defaultTitle   = "Discussion"
	looseTitle     = "Other actions"
	untitledTitle  = "Other business"
	maxTitleLength = 4
	// possessionCategory is the WordNet category of nouns that are money already, such as "fee".
	possessionCategory = 21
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

// chooseTitle returns the announced topic of t or its main noun phrase. It makes a title of one word
// more specific, and adds a second phrase where the first leaves most points uncovered.
func (r *titler) chooseTitle(t *thread) string {
	candidates := r.rankCandidates(t)
	title := t.announcement
	if ordinalValues[title.WordAt(0)] == 0 {
		title = trimModifiers(title)
	}
	isAnnounced := len(title) > 0 && !slices.ContainsFunc(title, func(piece grammar.Piece) bool { return !r.isReliable(piece) && isNoun(piece) })
	if event := findScheduledEvent(t); event != nil && !isAnnounced {
		title = event
	} else if !isAnnounced {
		if len(candidates) == 0 {
			return defaultTitle
		}
		title = candidates[0].text
	}
	if isName := title[len(title)-1].Entity != nil; !isPerson(title[0]) && !(isName && isAnnounced) {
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

// findScheduledEvent returns "launch date" if t agrees to "launch on May 4", which names no noun. It returns nil otherwise.
func findScheduledEvent(t *thread) grammar.Text {
	for _, p := range t.points {
		isDated := p.text.WordAt(1) == "on" && isDate(pieceAt(p.text, 2)) && !strings.HasSuffix(p.text[2].Word, "s")
		if p.kind == kindAgreed && isDated && isAction(p.text[0]) && p.text[0].Entry.NounCategory > 0 && len(collectNounStems(p.text)) == 0 && p.text[0].Word != "go" {
			return grammar.Text{p.text[0], newPiece("date", "NN")}
		}
	}
	return nil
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
		if hasVerdict && isApart && candidate.score >= minScoreShare*candidates[0].score &&
			len(title)+len(candidate.text) <= maxTitleLength && !slices.ContainsFunc(title, isConnector) {
			return candidate.text
		}
	}
	return nil
}

func isConnector(piece grammar.Piece) bool {
	return grammar.Prepositions.Has(piece.Word) || piece.Word == "and"
}

// specifyTitle extends title to a longer compound that the speakers used. A title of one word can also
// take what it belongs to ("Launch date"), what t settles about it, or the name that follows it.
func (r *titler) specifyTitle(title grammar.Text, t *thread, candidates []titleCandidate) grammar.Text {
	stems := collectContentStems(title)
	for _, candidate := range candidates {
		isCompound := len(candidate.text) > len(title) && isNoun(candidate.text[len(candidate.text)-2]) && !r.isUsed[candidate.text.String()]
		// A task's "window schedule" is narrower than the topic "windows".
		hasSameHead := getStem(candidate.text[len(candidate.text)-1]) == getStem(title[len(title)-1])
		isExtension := document.CountSharedStems(stems, candidate.stems) == len(stems) &&
			(hasSameHead || !candidate.isInTask || len(title) > 1 && candidate.text[0].Word == title[0].Word)
		if isCompound && isExtension && candidate.score >= candidates[0].score/2 {
			return candidate.text
		}
	}
	if len(title) > 1 {
		return title
	}
	if attributeNouns.Has(title[0].Word) {
		return slices.Concat(r.findOwner(title[0], t, candidates), convertToInnerCase(title))
	}
	if attribute := findSettledAttribute(t, title[0]); attribute != "" {
		noun := title[0]
		if isPlural(noun) {
			noun.Text = strings.TrimSuffix(noun.Text, "s")
		}
		return grammar.Text{noun, newPiece(attribute, "NN")}
	}
	for _, candidate := range candidates {
		if slices.Equal(candidate.stems, stems) && candidate.complement != nil && title[0].Entity == nil {
			return slices.Concat(title, candidate.complement)
		}
	}
	return title
}

// findOwner returns what attribute, such as "date", belongs to: a thing in an outcome of t, else the meeting's subject.
func (r *titler) findOwner(attribute grammar.Piece, t *thread, candidates []titleCandidate) grammar.Text {
	for _, candidate := range candidates {
		head := candidate.text[len(candidate.text)-1]
		stem := getStem(head)
		isInOutcome := slices.ContainsFunc(t.points, func(p *point) bool { return p.isOutcome() && slices.Contains(p.stems, stem) })
		if isInOutcome && !slices.Contains(candidate.stems, getStem(attribute)) && !isPerson(head) && !isPlural(head) && r.clauseCounts[stem] > 1 {
			return candidate.text
		}
	}
	return r.subject
}

// findSettledAttribute returns "date" or "price" when an agreement of t sets that for noun, else "".
func findSettledAttribute(t *thread, noun grammar.Piece) string {
	for _, p := range t.points {
		words := listWords(p.text)
		if p.kind != kindAgreed || hasNegation(p.text) || !slices.Equal(collectNounStems(p.text), []string{getStem(noun)}) {
			continue
		}
		day := slices.IndexFunc(p.text, isDate)
		isOneDay := day >= 0 && !strings.HasSuffix(words[day], "s") && !isNoun(pieceAt(p.text, day+1)) && p.text.WordAt(day-1) != "of"
		switch {
		case isOneDay && !isPlural(noun) && !slices.Contains(words, "from") && !slices.Contains(words, "until"):
			return "date"
		case slices.ContainsFunc(words, currencies.Has) && noun.Entry.NounCategory != possessionCategory && !strings.HasSuffix(noun.Word, "es"):
			return "price"
		}
	}
	return ""
}
