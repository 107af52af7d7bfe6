package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// markAnnouncements sets the announcement of each clause that introduces a topic.
func markAnnouncements(clauses []*clause) {
	for index, c := range clauses {
		if c.announcement = findAnnouncedPhrase(c); c.announcement == nil && isLabel(clauses, index) {
			c.announcement = extendPhrase(c.text, listNounPhrases(c.text)[0])
		}
	}
}

// findAnnouncedPhrase returns the X of "the next topic is X" and of "X first", or nil.
func findAnnouncedPhrase(c *clause) grammar.Text {
	const maxGap = 2
	words, phrases := listWords(c.text), listNounPhrases(c.text)
	if len(phrases) == 0 || c.hasCue(cuePersonal) && c.leadIn == "" && !slices.Contains(words, "tell") {
		return nil
	}
	for _, opener := range slices.Backward(topicOpeners.FindAll(words)) {
		position := slices.IndexFunc(phrases, func(phrase document.Span) bool { return phrase.End > opener.End && phrase.Start <= opener.End+maxGap })
		if position >= 0 {
			phrase := phrases[position]
			phrase.Start = max(phrase.Start, opener.End)
			return extendPhrase(c.text, phrase)
		}
	}
	if len(words) > 3 && (words[0] == "what" || words[0] == "how") && words[1] == "about" && (words[2] == "the" || words[2] == "our") && phrases[0].Start == 3 {
		return extendPhrase(c.text, phrases[0])
	}
	if end := len(c.text) - 1; words[end] == "first" && isNounPhrase(c.text[:end]) {
		return extendPhrase(c.text[:end], phrases[0])
	}
	return nil
}

// extendPhrase returns phrase with the noun phrase that "of", "for", "and" or a possessive joins to it.
func extendPhrase(text grammar.Text, phrase document.Span) grammar.Text {
	if connector := text.WordAt(phrase.End); isOneOf(connector, "of", "for", "'s", "and") || connector == "to" && text.WordAt(phrase.End+1) == "the" {
		rest := text[phrase.End+1:]
		if following := listNounPhrases(rest); len(following) > 0 && following[0].Start <= countIf(isArticle(rest[0])) && !isFinite(getPiece(rest, following[0].End)) {
			phrase.End += 1 + following[0].End
		}
	}
	return text[phrase.Start:phrase.End]
}

// isLabel reports whether clauses[index] is a lone noun phrase that opens a topic, as in "Now, the budget."
// An answer, an echo of the last speaker and a call by name look the same.
func isLabel(clauses []*clause, index int) bool {
	c := clauses[index]
	label := c.text
	if comma := slices.Index(listWords(label), ","); comma > 0 && !hasFiniteVerb(label) {
		label = label[:comma]
	}
	isPlain := c.stance == "" && !c.isReaction() && !c.isSmallTalk() && len(c.closing) == 0
	if index+1 == len(clauses) || !isPlain || !canNameTopic(label) || isEcho(label, clauses[:index]) {
		return false
	}
	if slices.Contains(c.opening, "then") && label[0].Word != "the" {
		return false
	}
	if index > 0 {
		previous := clauses[index-1]
		isOnlyMarker := previous.isTopicShift() && (!hasContent(previous.text) || len(previous.text) == 1) || len(previous.text) == 1 && previous.text[0].Word == "first"
		switch {
		case topicOpeners.MatchBefore(previous.words, len(previous.words)).Exists():
			return true
		case isOnlyMarker:
			return !isPerson(c.text[0])
		case previous.isQuestion && !previous.isSameBlock(c) && !previous.isReaction():
			return false
		}
	}
	next := clauses[index+1]
	isExplained := len(label) < len(c.text) && slices.Contains(c.words, "or") || next.isSameBlock(c) && (!next.isReaction() || next.isQuestion)
	// "And the light on the stairs" after a complaint continues the complaint.
	isMarked := slices.ContainsFunc(c.opening, labelMarkers.Has) && (findLink(c.opening) != "and" || len(label) <= 3)
	return !slices.ContainsFunc(label, isPerson) && (isMarked || c.hasQuestionMark || isExplained)
}

// canNameTopic excludes "a boat", "two weeks", a call such as "Chef", and "the sales people", which does not announce sales.
func canNameTopic(phrase grammar.Text) bool {
	if !isNounPhrase(phrase) || phrase[0].Tag == "CD" || phrase[0].Word == "a" {
		return false
	}
	last := phrase[len(phrase)-1]
	isCall := len(phrase) == 1 && last.Entry.IsPersonNoun() && !isPlural(last)
	hasVagueHead := isNoun(last) && vagueWords.Has(last.Word) && !compoundNouns.Has(last.Word) && last.Word != "thing"
	return !isCall && !(hasVagueHead && len(listNounPhrases(phrase)) == 1 && isNoun(getPiece(phrase, len(phrase)-2)))
}

// isEcho reports whether phrase repeats what one of the last clauses in earlier named.
func isEcho(phrase grammar.Text, earlier []*clause) bool {
	const window = 4
	nouns := collectNounStems(phrase)
	return slices.ContainsFunc(earlier[max(0, len(earlier)-window):], func(other *clause) bool {
		return document.CountSharedStems(nouns, other.stems) == len(nouns) && other.announcement == nil
	})
}
