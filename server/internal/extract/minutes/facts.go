package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// maxPointLength is the most words and marks in a fact.
const maxPointLength = 27

// addFacts adds a point for each run of statements that can be read without the transcript.
func (v *conversation) addFacts() {
	var open *point
	for _, c := range v.clauses {
		if c.isReaction() && findVerb(c.text) < 0 && !c.isQuestion {
			continue
		}
		if v.pointOf[c] != nil {
			open = nil
			continue
		}
		text := v.wordStatement(c)
		switch {
		case text != nil && open != nil && extendFact(open, c, text):
			v.pointOf[c] = open
		case text != nil:
			open = v.startFact(c, text)
		case open != nil && (v.addDetail(open, c) || v.correctFigure(open, c)):
		default:
			if answer := v.wordAnswer(c); answer != nil {
				v.addPoint(answer)
				open = answer
			} else if len(listNounPhrases(c.gist)) > 0 || c.leadIn == leadInProposal || c.isQuestion && c.text.WordAt(0) != "how" && c.text.WordAt(0) != "why" && len(c.text) > 1 {
				open = nil
			}
		}
	}
	v.points = slices.DeleteFunc(v.points, func(p *point) bool { return p.kind == kindFact && !isInformative(p.text) })
}

// wordStatement returns what c states as a fact, or nil for a question, a guess, a personal remark or a broken clause.
func (v *conversation) wordStatement(c *clause) grammar.Text {
	text := c.gist
	if c.leadIn == leadInDecision && c.text.WordAt(0) == "we" {
		text = c.text
	} else if c.leadIn != "" && c.leadIn != leadInOpinion {
		return nil
	}
	verb, words := findVerb(text), listWords(text)
	if verb < 0 || verb == len(text)-1 && isAuxiliary(text[verb]) || questionWords.Has(words[0]) || isInverted(text) || isAdverbial(text) || !isWellFormed(text) {
		return nil
	}
	isAboutMeeting := c.isSmallTalk() || topicOpeners.Find(words).Exists() || c.stance == stanceOpen && len(listNounPhrases(text[:verb])) == 0 || c.stance == stanceDoubt
	if isAboutMeeting || musings.Find(words).Exists() || slices.Contains(words, "you") || isSpeculative(text) || v.isUnconfirmed(c) {
		return nil
	}
	if v.isLong && (!isFluent(text) || !startsWithSubject(text) || !v.isComplete(c)) {
		return nil
	}
	return removeFirstPerson(text)
}

// isComplete reports whether the speaker finished c: its sentence ends there with a period, or goes on with a conjunction.
func (v *conversation) isComplete(c *clause) bool {
	for _, next := range v.listAfter(c, 1) {
		if next.sentence == c.sentence {
			return len(next.opening) > 0
		}
	}
	return c.sentence.Words[len(c.sentence.Words)-1] == "."
}

// isSpeculative reports whether text is about what could be. A figure with "would" is an estimate, and counts.
func isSpeculative(text grammar.Text) bool {
	for index, piece := range text {
		isModal := piece.Word == "could" && text.WordAt(index+1) != "not" || piece.Word == "should" || piece.Word == "may" && piece.Tag == "MD" || piece.Word == "would" && !slices.ContainsFunc(text, func(other grammar.Piece) bool { return other.IsNumber() })
		if isModal || piece.Word == "if" && slices.Contains(listWords(text), "would") {
			return true
		}
	}
	return false
}

// isUnconfirmed reports whether c is a question without a "yes", or a claim that the next speaker denies.
func (v *conversation) isUnconfirmed(c *clause) bool {
	replies := v.listAfter(c, 2)
	if c.isQuestion {
		return !slices.ContainsFunc(replies, func(reply *clause) bool { return reply.stance == stanceYes }) || replies[0].stance != "" && replies[0].stance != stanceYes
	}
	return len(replies) > 0 && !replies[0].isSameBlock(c) && replies[0].words[0] == "no" && replies[0].stance == stanceNo && !hasNegation(c.text) && replies[0].text.WordAt(0) != "way" && !hasNumber(c.text)
}

// removeFirstPerson words what a speaker did without a subject, and what they state for the group with "we".
// It returns nil for the rest, since the transcript does not say who spoke.
func removeFirstPerson(text grammar.Text) grammar.Text {
	position := slices.IndexFunc(text, func(piece grammar.Piece) bool { return pluralPronouns[piece.Word] != "" || piece.Word == "your" })
	if position < 0 {
		return text
	}
	verb := findVerb(text)
	main := pieceAt(text, skipAdverbs(text, verb+1))
	isReport := text[verb].Tag == "VBD" && lexicon.IsActionVerb(text[verb].BaseVerb) || text[verb].Word == "have" && main.Tag == "VBN" && (lexicon.IsActionVerb(main.BaseVerb) || lexicon.IsActionVerb(main.Word))
	isOfPerson := text[position].Tag == "PRP$" && pieceAt(text, position+1).Entry.IsPersonNoun()
	isOwnState := text[position].Word == "i" && !isReport && isAuxiliary(text[verb]) && text[verb].Tag != "MD"
	if isOfPerson || isOwnState || text[position].Tag == "PRP" && !hasNumber(text) && (!isReport || position > 0) {
		return nil
	}
	if slices.ContainsFunc(text, func(piece grammar.Piece) bool { return piece.Word == "am" || piece.Word == "myself" }) || text[verb].Word == "will" && text[position].Word == "i" {
		return nil
	}
	return convertToPlural(text)
}

// extendFact joins text, the statement of c, to fact if it continues fact or leans on it.
func extendFact(fact *point, c *clause, text grammar.Text) bool {
	const maxDistance, maxParallelLength = 4, 5
	link, anaphor := findLink(c.opening), findAnaphor(text)
	isLinked := link != "" && link != "or" && c.index == fact.last.index+1 && (c.sentence == fact.last.sentence || link == "because" || link == "but" && c.isSameBlock(fact.last))
	isElliptical := len(listNounPhrases(text)) == 0 && (c.isSameBlock(fact.last) || c.index == fact.last.index+1 && text[0].Tag == "CD")
	isParallel := c.sentence == fact.last.sentence && len(text) <= maxParallelLength && isCopula(text[findVerb(text)]) && isCopula(pieceAt(fact.last.gist, findVerb(fact.last.gist))) && len(fact.last.gist) <= maxParallelLength
	leansOnFact := (anaphor >= 0 || isElliptical || isParallel) && c.index-fact.last.index <= maxDistance
	isComment := anaphor == 0 && isDemonstrative(text[0]) && !c.isSameBlock(fact.last) && !hasNumber(text)
	if !isLinked && !leansOnFact || isComment || fact.remark != "" || len(fact.text)+len(text) > maxPointLength || c.announcement != nil || c.isTopicShift() || !hasContent(text) {
		return false
	}
	isRepeated := document.CountSharedStems(c.stems, fact.stems) == len(c.stems) && !hasNegation(text)
	isAside := !(isLinked && link != "and") && !hasSubstance(text) || !isLinked && !isParallel && slices.Contains(listWords(fact.text), ";")
	if isRepeated || isAside {
		return isRepeated || anaphor >= 0
	}
	separator := grammar.Text{newMark(";")}
	switch {
	case link == "because":
		separator = grammar.Text{newPiece(link, "IN")}
	case isLinked:
		separator = grammar.Text{newMark(","), newPiece(link, "CC")}
	}
	fact.text, fact.last = slices.Concat(fact.text, separator, convertToInnerCase(text)), c
	fact.stems = collectContentStems(fact.text)
	return true
}

// startFact adds a point for text, the statement of c, once its pronouns are resolved. It returns nil otherwise.
func (v *conversation) startFact(c *clause, text grammar.Text) *point {
	const referenceWindow = 10
	if findAnaphor(text) >= 0 {
		if text = resolvePronoun(text, v.listBefore(c, referenceWindow)); findAnaphor(text) >= 0 || v.isLong {
			return nil
		}
	}
	isConsequence := slices.Contains(c.opening, "then") && slices.ContainsFunc(v.listBefore(c, 3), func(other *clause) bool { return other.leadIn == leadInProposal })
	// "95 is too much" does not say what is counted.
	isBareFigure := isNumberWord(text[0]) && findVerb(text) == 1
	if isConsequence || isBareFigure || slices.Contains(c.opening, "sorry") || len(text) > maxPointLength {
		return nil
	}
	if text[0].Tag == "CD" && !isNumberWord(text[0]) {
		text = slices.Concat(grammar.Text{newPiece("the", "DT")}, convertToInnerCase(text))
	}
	fact := newPoint(kindFact, text, c)
	v.addPoint(fact)
	return fact
}

// hasSubstance reports whether text has a noun, a figure or a problem, unlike "it was lovely".
func hasSubstance(text grammar.Text) bool {
	return hasNumber(text) || slices.ContainsFunc(text, func(piece grammar.Piece) bool {
		return isConcreteNoun(piece) || isDate(piece) || problemWords.Has(piece.Word) || piece.Tag == "VBN" || piece.HasTag("VB") && (lexicon.IsActionVerb(piece.Word) || lexicon.IsActionVerb(piece.BaseVerb)) && !isAuxiliary(piece)
	})
}

// isInformative reports whether text names something and says something about it.
func isInformative(text grammar.Text) bool {
	const minWordCount = 2
	wordCount := 0
	for _, piece := range text {
		isContent := isConcreteNoun(piece) || piece.Tag == "CD" || piece.HasTag("JJ") || piece.Tag == "RB" && piece.Entry.IsAdjective() && !adverbs.Has(piece.Word) || piece.HasTag("VB") && !isAuxiliary(piece) && !isCopula(piece) || isDate(piece)
		wordCount += countIf(isContent && !vagueWords.Has(piece.Word))
	}
	wordCount += countIf(hasNegation(text))
	return wordCount >= minWordCount && (len(listNounPhrases(text)) > 0 || slices.ContainsFunc(text[1:], func(piece grammar.Piece) bool { return piece.IsNumber() }))
}
