package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// buildNounTitle supplies the verb of "I owe Ana the deck", "Ana needs the deck" and "need a deck".
func (c *candidate) buildNounTitle(end int) grammar.Text {
	if c.frame == frameDue {
		return addImpliedVerb(c.findAntecedent(false), "Finish")
	}
	object := trimTitle(c.copyText(document.Span{Start: c.head + 1, End: end}))
	switch {
	case len(object) == 0:
		return nil
	case c.frame == frameRemembered:
		return prependWords("remember", object)
	case c.frame == frameOwed:
		return buildDebtTitle(object)
	}
	if last := object[len(object)-1]; len(object) > 1 && grammar.IsPastForm(last.Token) && c.subject.class == subjectOther {
		return prependWords(last.BaseVerb, object[:len(object)-1])
	}
	if c.subject.class != subjectOther {
		return prependWords("get", object)
	}
	if from := slices.IndexFunc(object, func(piece grammar.Piece) bool { return piece.Word == "from" }); from > 0 {
		object = object[:from]
	}
	recipient := c.findReferent(document.KindPerson, c.skeleton[c.subject.position])
	if name := c.NameAt(c.tokenIndexes[c.subject.position]); name != nil {
		recipient = grammar.Text{grammar.NewName(name.Entity)}
	}
	if recipient != nil {
		object = slices.Concat(dropArticle(object), prependWords("to", recipient))
	}
	return prependWords("send", object)
}

// buildDebtTitle words what is owed, given as "Ana £40", "Ana a reply" or "Ana the deck".
func buildDebtTitle(debt grammar.Text) grammar.Text {
	if slices.ContainsFunc(debt, func(piece grammar.Piece) bool { return currencies.Has(piece.Word) }) {
		return prependWords("pay", debt)
	}
	if owed := dropArticle(debt[1:]); owedActions[owed.WordAt(0)] != "" && (len(owed) == 1 || grammar.Prepositions.Has(owed[1].Word)) {
		return prependWords(owedActions[owed[0].Word], slices.Concat(debt[:1], owed[1:]))
	}
	return prependWords("send", debt)
}

func prependWords(phrase string, text grammar.Text) grammar.Text {
	var words grammar.Text
	for word := range strings.FieldsSeq(phrase) {
		words = append(words, grammar.NewWord(word))
	}
	return append(words, text...)
}

func (c *candidate) buildFragmentTitle(end int) grammar.Text {
	text := trimTitle(c.copyText(document.Span{Start: c.head, End: end}))
	switch {
	case c.Block.Kind == document.BlockCheckbox && c.getSection(c.head) != sectionShopping:
		return text
	case c.frame == frameDue:
		return addImpliedVerb(dropArticle(text), "Finish")
	case c.hasDeadline() && len(text) > 0 && impliedVerbs.Has(text[len(text)-1].Word) && !lexicon.IsActionVerb(text[0].Word):
		return addImpliedVerb(text, "Finish")
	case c.getSection(c.head) == sectionShopping:
		return addImpliedVerb(text, "Buy")
	}
	return text
}

// addImpliedVerb puts the verb that suits object before it, or defaultVerb.
func addImpliedVerb(object grammar.Text, defaultVerb string) grammar.Text {
	if len(object) == 0 {
		return nil
	}
	verb := defaultVerb
	if implied := impliedVerbs.GetClass(object[len(object)-1].Word); implied != "" && defaultVerb != "Buy" {
		verb = implied
	}
	return prependWords(verb, lowercaseStart(object))
}

// isDeliverable reports whether word names something that a person hands in, pays or renews.
func isDeliverable(word string) bool { return impliedVerbs.Has(word) }
