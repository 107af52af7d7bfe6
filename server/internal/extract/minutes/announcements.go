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
	if connector := text.WordAt(phrase.End); connector == "of" || connector == "for" || connector == "'s" || connector == "and" || connector == "to" && text.WordAt(phrase.End+1) == "the" {
		rest := text[phrase.End+1:]
		if following := listNounPhrases(rest); len(following) > 0 && following[0].Start <= countIf(isArticle(rest[0])) && !isFinite(pieceAt(rest, following[0].End)) {
			phrase.End += 1 + following[0].End
		}
	}
	return text[phrase.Start:phrase.End]
}

// isLabel reports whether clauses[index] is a lone noun phrase that opens a topic, as in "Now, the budget."
// An answer, an echo of the last speaker and a call by name look the same.
func isLabel(clauses []*clause, index int) bool {
	const echoWindow = 4
	c := clauses[index]
	label := c.text
	if comma := slices.Index(listWords(label), ","); comma > 0 && !hasVerbTag(label) {
		label = label[:comma]
	}
	isAnswer := len(label) > 0 && (slices.Contains(c.opening, "then") && label[0].Word != "the" || len(label) == 1 && label[0].Entry.IsPersonNoun() && !isPlural(label[0]))
	if !isNounPhrase(label) || label[0].Tag == "CD" || label[0].Word == "a" || isAnswer || c.stance != "" || c.isReaction() || c.isSmallTalk() || len(c.closing) > 0 || index+1 == len(clauses) {
		return false
	}
	// "The sales people" does not announce sales.
	if last := label[len(label)-1]; isNoun(last) && vagueWords.Has(last.Word) && !compoundNouns.Has(last.Word) && last.Word != "thing" && len(listNounPhrases(label)) == 1 && isNoun(pieceAt(label, len(label)-2)) {
		return false
	}
	nouns := collectNounStems(label)
	if slices.ContainsFunc(clauses[max(0, index-echoWindow):index], func(other *clause) bool {
		return document.CountSharedStems(nouns, other.stems) == len(nouns) && other.announcement == nil
	}) {
		return false
	}
	isFirstInBlock := index == 0 || !clauses[index-1].isSameBlock(c)
	if index > 0 {
		previous := clauses[index-1]
		if opener := topicOpeners.MatchBefore(previous.words, len(previous.words)); opener.Exists() || previous.isTopicShift() && !hasContent(previous.text) || len(previous.text) == 1 && (previous.text[0].Word == "first" || previous.isTopicShift()) {
			return !isPerson(c.text[0]) || opener.Exists()
		}
		if previous.isQuestion && isFirstInBlock && !previous.isReaction() {
			return false
		}
	}
	isMarked := slices.ContainsFunc(c.opening, labelMarkers.Has)
	isExplained := len(label) < len(c.text) && slices.Contains(c.words, "or") || clauses[index+1].isSameBlock(c) && (!clauses[index+1].isReaction() || clauses[index+1].isQuestion)
	// "And the lighting" after a complaint continues the complaint.
	isAddition := findLink(c.opening) == "and" && !isExplained && !c.hasQuestionMark && len(label) > 3
	return !slices.ContainsFunc(label, isPerson) && !isAddition && (isMarked || c.hasQuestionMark || isExplained)
}
