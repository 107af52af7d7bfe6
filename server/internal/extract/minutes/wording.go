package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// wordAction turns what the group does or may do into an imperative: "we are going with the tab bar"
// into "go with the tab bar". It returns other statements as they are.
func wordAction(gist grammar.Text) grammar.Text {
	text := gist
	if len(text) > 2 && isInverted(text) && text[1].Word == "we" {
		text = slices.Concat(text[1:2], text[:1], text[2:])
	}
	if len(text) > 2 && text[0].Word == "be" && grammar.IsGerund(text[1].Token) {
		text = text[1:]
	}
	if text.WordAt(0) == "we" {
		verb := skipAdverbs(text, 1)
		main := skipAdverbs(text, verb+1)
		isProgressive := text.WordAt(verb) == "are" && grammar.IsGerund(getPiece(text, main).Token)
		switch {
		case main < len(text) && (isProgressive || text.WordAt(verb) == "do" && canBeVerb(text[main]) && text[main].HasTag("VB")):
			text = keepNegation(text[:main], text[main:])
		case verb < len(text) && !grammar.Auxiliaries.Has(text[verb].Word) && text[verb].Word != "need" && text[verb].Word != "want":
			text = keepNegation(text[:verb], text[verb:])
		}
	} else if verb := 1 + countIf(text.WordAt(1) == "to"); text.WordAt(0) == "not" && canBeVerb(getPiece(text, verb)) {
		text = keepNegation(text[:1], text[verb:])
	}
	head := 2 * countIf(text.WordAt(0) == "do" && text.WordAt(1) == "not")
	first := getPiece(text, head)
	if len(text) < len(gist) && canBeVerb(first) && !grammar.IsPastForm(first.Token) && !grammar.IsGerund(first.Token) && !isAuxiliary(first) {
		text = slices.Clone(text)
		text[head].Tag = "VB"
		return text
	}
	isGerundAction := grammar.IsGerund(first.Token) && findVerb(text) < 0 && (first.HasTag("VB") || isArticle(getPiece(text, 1)))
	if first.BaseVerb == "" || len(text) == len(gist) && !isGerundAction || isCopula(first) {
		return text
	}
	text = slices.Clone(text)
	for index := head; index < len(text); index++ {
		if index == head || text[index-1].Word == "and" && text[index].Tag == first.Tag {
			text[index] = convertToBaseForm(text[index])
		}
	}
	return text
}

// keepNegation returns action, after "do not" if the words that are dropped before it negate it.
func keepNegation(dropped, action grammar.Text) grammar.Text {
	if hasNegation(dropped) {
		return slices.Concat(grammar.Text{newPiece("do", "VB"), newPiece("not", "RB")}, action)
	}
	return action
}

// wordAgreement returns the decision in clauses[index] in words that need no context.
func wordAgreement(clauses []*clause, index int) grammar.Text {
	const referenceWindow = 24
	current, earlier := clauses[index], clauses[max(0, index-referenceWindow):index]
	if current.offer != nil {
		return current.offer.wordTerms()
	}
	text := wordAction(current.gist)
	if len(text) > 1 && text[0].Word == "do" && isDay(text[1:]) {
		text = text[1:]
	}
	if isAnnouncedChoice(text) {
		if text = slices.Clone(text[:len(text)-2].Trim()); len(text) == 1 && text[0].Entity == nil && text[0].HasTag("VB") {
			text[0].Tag = "NN"
		}
	}
	if proposal := findFullerProposal(text, earlier); proposal != nil {
		return proposal
	}
	text = resolvePronoun(text, earlier)
	if len(text) == 0 {
		return current.gist
	}
	if end := len(text) - 2; end > 0 && isCopula(text[end]) && cues.GetClass(text[end+1].Word) == cueSettled {
		text = text[:end]
	}
	if words := listWords(text); len(text) > 3 && words[0] == "do" && words[1] == "not" && (words[2] == "do" || words[2] == "have") && isNoun(text[3]) {
		text = slices.Concat(grammar.Text{newPiece("no", "DT")}, text[3:])
	}
	return completeDecision(text, current, earlier)
}

// completeDecision gives a verb to a decision that only names an option, and a subject matter to one that has none.
func completeDecision(text grammar.Text, current *clause, earlier []*clause) grammar.Text {
	const maxFigureLength = 5
	var topic grammar.Text
	for _, c := range earlier {
		if c.announcement != nil && !isPerson(c.announcement[0]) {
			topic = copyAnnouncement(c)
		} else if c.announcement != nil || c.isTopicShift() {
			topic = nil
		}
	}
	isBare := len(listNounPhrases(text)) == 0
	switch {
	case isChoice(text):
		if action := findScheduledAction(earlier); action != nil && isDay(text) {
			return slices.Concat(action, convertToInnerCase(text))
		}
		text = slices.Concat(grammar.Text{newPiece("go", "VB"), newPiece("with", "IN")}, restoreArticle(convertToInnerCase(text), earlier))
		if isBare && topic != nil && hasNumber(text) && len(text) <= maxFigureLength && !slices.Contains(listWords(text), "for") {
			connector := grammar.Text{newPiece("for", "IN")}
			if attributeNouns.Has(topic[0].Word) {
				connector = grammar.Text{newPiece("as", "IN"), newPiece("the", "DT")}
			}
			return slices.Concat(text, connector, topic)
		}
	case termVerbs.Has(text[0].Word) && isOneOf(text.WordAt(1), "by", "for", "until", "to"):
		return slices.Concat(text[:1], topic, text[1:])
	}
	if previous := len(earlier) - 1; isBare && previous >= 0 && earlier[previous].sentence == current.sentence && isNounPhrase(earlier[previous].text) {
		label := convertToInnerCase(earlier[previous].text)
		label[0].HasSpaceBefore = false
		return slices.Concat(text, grammar.Text{newPiece("(", "(")}, label, grammar.Text{newMark(")")})
	}
	return text
}

// isDay reports whether text is only a day: "Tuesday", "May 4", "the 15th".
func isDay(text grammar.Text) bool {
	last := text[len(text)-1]
	return len(text) <= 2 && (isDate(text[0]) && (len(text) == 1 || last.IsNumber()) || text[0].Word == "the" && last.IsNumber() && !isNumberWord(last))
}

// findScheduledAction returns "start on" if one of the last clauses in earlier asks "can you start on May 4", or nil.
func findScheduledAction(earlier []*clause) grammar.Text {
	for _, c := range slices.Backward(earlier[max(0, len(earlier)-contextWindow):]) {
		day := slices.IndexFunc(c.gist, isDate)
		if (c.isQuestion || c.isProposal()) && day >= 2 && c.gist[day-1].Word == "on" && c.gist[day-2].Tag == "VB" && isAction(c.gist[day-2]) {
			return c.gist[day-2 : day]
		}
	}
	return nil
}

// restoreArticle puts "the" before phrase if a speaker used it there before.
func restoreArticle(phrase grammar.Text, earlier []*clause) grammar.Text {
	for _, c := range earlier {
		if index := slices.Index(c.words, phrase[0].Word); index > 0 && c.words[index-1] == "the" &&
			phrase[0].Entity == nil && (len(phrase) == 1 || !isNumberWord(phrase[0])) {
			return slices.Concat(grammar.Text{newPiece("the", "DT")}, phrase)
		}
	}
	return phrase
}

// isAnnouncedChoice reports whether text has the form of "Tuesday it is".
func isAnnouncedChoice(text grammar.Text) bool {
	return len(text) > 2 && text[len(text)-2].Word == "it" && text[len(text)-1].Word == "is"
}

// isChoice reports whether text names an option and has no verb: "the church hall", "September 25".
func isChoice(text grammar.Text) bool {
	isVerb := lexicon.IsActionVerb(text[0].Word) && grammar.IsFunctionWord(text.WordAt(1)) || text[0].Word == "a" && len(text) > 5
	return !isVerb && !hasNegation(text) && !slices.ContainsFunc(text, func(piece grammar.Piece) bool { return piece.HasTag("VB") || piece.Tag == "MD" })
}

// findFullerProposal returns the earlier proposal that a short decision repeats a part of:
// "keep tickets at 5 pounds" for "5 pounds". It returns nil if there is none.
func findFullerProposal(text grammar.Text, earlier []*clause) grammar.Text {
	stems := collectContentStems(text)
	if len(stems) == 0 || len(stems) > 3 || len(listNounPhrases(text)) > 0 && !isChoice(text) {
		return nil
	}
	for _, c := range slices.Backward(earlier[max(0, len(earlier)-2*contextWindow):]) {
		isProposal := c.isProposal() || c.isQuestion && c.gist.WordAt(1) == "we"
		if !isProposal || document.CountSharedStems(stems, c.stems) < len(stems) || len(c.stems) <= len(stems) || slices.Contains(c.words, "or") {
			continue
		}
		if action := wordAction(c.gist); isImperative(action) && hasNegation(action) == hasNegation(text) && isWellFormed(action) && findAnaphor(action) < 0 {
			return action
		}
	}
	return nil
}
