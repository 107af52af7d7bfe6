package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// maxPointLength is the most words and marks in a fact.
const maxPointLength = 27

// addFacts adds a point for each run of statements that can be read without the transcript.
func (v *conversation) addFacts() {
	// open is the fact that the next clause may continue.
	var open *point
	for _, c := range v.clauses {
		if c.isReaction() && findVerb(c.text) < 0 && !c.isQuestion || v.isRetracted(c) || c.isRetraction() && findLink(c.opening) == "but" {
			continue
		}
		if v.pointOf[c] != nil || c.isRetraction() {
			open = nil
			continue
		}
		text := v.wordStatement(c)
		switch {
		case text != nil && open != nil && v.extendFact(open, c, text):
			v.pointOf[c] = open
		case text != nil:
			open = v.startFact(c, text)
		case open != nil && (v.addDetail(open, c) || v.correctFigure(open, c)):
		default:
			if answer := v.wordAnswer(c); answer != nil {
				v.addPoint(answer)
				open = answer
			} else if changesFocus(c) {
				open = nil
			}
		}
	}
	v.points = slices.DeleteFunc(v.points, func(p *point) bool { return p.kind == kindFact && (!isInformative(p.text) || isMereMention(p.text)) })
}

// changesFocus reports whether a pronoun after c may stand for something that c brings up.
func changesFocus(c *clause) bool {
	isFollowUp := len(c.text) <= 1 || c.text[0].Word == "how" || c.text[0].Word == "why"
	isSingledOut := slices.ContainsFunc(c.gist, func(piece grammar.Piece) bool { return piece.Word == "one" || isDate(piece) }) && findVerb(c.gist) > 0
	return isSingledOut || len(listNounPhrases(c.gist)) > 0 || c.leadIn == leadInProposal || c.isQuestion && !isFollowUp
}

// startFact adds a point for text, the statement of c, once its pronouns are resolved. It returns nil otherwise.
func (v *conversation) startFact(c *clause, text grammar.Text) *point {
	const referenceWindow, proposalWindow = 10, 3
	if !v.isLong {
		text = resolvePronoun(text, v.listBefore(c, referenceWindow))
	}
	isConsequence := slices.Contains(c.opening, "then") &&
		slices.ContainsFunc(v.listBefore(c, proposalWindow), func(other *clause) bool { return other.leadIn == leadInProposal })
	// "95 is too much" does not say what is counted.
	isBareFigure := isNumberWord(text[0]) && findVerb(text) == 1
	if findAnaphor(text) >= 0 || isConsequence || isBareFigure || slices.Contains(c.opening, "sorry") || len(text) > maxPointLength {
		return nil
	}
	if text[0].Tag == "CD" && !isNumberWord(text[0]) {
		text = slices.Concat(grammar.Text{newPiece("the", "DT")}, convertToInnerCase(text))
	}
	fact := newPoint(kindFact, text, c)
	v.addPoint(fact)
	return fact
}

// findConjunction returns the conjunction that ties c to previous, or "".
func findConjunction(previous, c *clause) string {
	link := findLink(c.opening)
	isTied := c.sentence == previous.sentence || link == "because" || link == "but" && c.isSameBlock(previous)
	if link == "or" || c.index != previous.index+1 || !isTied {
		return ""
	}
	return link
}

// isParallel reports whether two clauses are items of one list: "the racking is in, the network is not".
func isParallel(previous, c *clause) bool {
	const maxLength = 5
	isItem := func(item *clause) bool {
		return len(item.gist) <= maxLength && isCopula(getPiece(item.gist, findVerb(item.gist)))
	}
	return c.sentence == previous.sentence && isItem(previous) && isItem(c)
}

// dependsOnClause reports whether text, the statement of c, needs previous to be understood.
func dependsOnClause(previous, c *clause, text grammar.Text) bool {
	const maxDistance = 4
	// Another speaker's "that's steep" is a comment.
	if isDemonstrative(text[0]) && !c.isSameBlock(previous) && !hasNumber(text) || c.index-previous.index > maxDistance {
		return false
	}
	isElliptical := len(listNounPhrases(text)) == 0 && (c.isSameBlock(previous) || c.index == previous.index+1 && text[0].Tag == "CD")
	// "We did that" stands for an action, which is seldom the previous statement.
	anaphor := findAnaphor(text)
	return isElliptical || anaphor >= 0 && !isDoSupport(getPiece(text, anaphor-1))
}

// extendFact reports whether text, the statement of c, belongs to fact, and joins it unless it adds nothing.
func (v *conversation) extendFact(fact *point, c *clause, text grammar.Text) bool {
	conjunction, isListed := findConjunction(fact.last, c), isParallel(fact.last, c)
	isConnected := conjunction != "" || !v.isLong && (isListed || dependsOnClause(fact.last, c, text))
	if !isConnected || fact.remark != "" || len(fact.text)+len(text) > maxPointLength || c.announcement != nil || c.isTopicShift() || !hasContent(text) {
		return false
	}
	if document.CountSharedStems(c.stems, fact.stems) == len(c.stems) && !hasNegation(text) && conjunction == "" {
		return true
	}
	isFull := conjunction == "" && !isListed && slices.Contains(listWords(fact.text), ";")
	if isFull || !hasSubstance(text) && (conjunction == "" || conjunction == "and") {
		return findAnaphor(text) >= 0
	}
	if conjunction == "" && findLink(c.opening) == "but" && !slices.Contains(listWords(fact.text), "but") {
		conjunction = "but"
	}
	fact.text, fact.last = joinClause(fact, conjunction, text), c
	fact.stems = collectContentStems(fact.text)
	return true
}

// joinClause returns the text of fact followed by conjunction, which may be "", and text.
func joinClause(fact *point, conjunction string, text grammar.Text) grammar.Text {
	text = convertToInnerCase(text)
	verb := findVerb(fact.text)
	switch {
	case conjunction == "" && isMereMention(fact.text) && text[0].Word == "they" && fact.text[verb-1].Entity != nil:
		return slices.Concat(fact.text[:verb], convertToSingular(text[1:]))
	case conjunction == "":
		return slices.Concat(fact.text, grammar.Text{newMark(";")}, text)
	case conjunction == "because":
		return slices.Concat(fact.text, grammar.Text{newPiece(conjunction, "IN")}, text)
	case conjunction == "and" && text[0].Tag == "PRP" && text[0].Word == fact.last.gist.WordAt(0) && fact.last != fact.first:
		return slices.Concat(fact.text, grammar.Text{newPiece(conjunction, "CC")}, text[1:])
	}
	return slices.Concat(fact.text, grammar.Text{newMark(","), newPiece(conjunction, "CC")}, text)
}

// isMereMention reports whether text only singles out its subject: "Acme was the interesting one".
func isMereMention(text grammar.Text) bool {
	verb := findVerb(text)
	return verb > 0 && isCopula(text[verb]) && text[len(text)-1].Word == "one" && !hasNegation(text) && !hasSubstance(text[verb:len(text)-1])
}
