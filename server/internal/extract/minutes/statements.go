package minutes

import (
	"slices"

	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// wordStatement returns what c states as a fact, or nil for a question, a guess, a personal remark or a broken clause.
func (v *conversation) wordStatement(c *clause) grammar.Text {
	text := c.gist
	if c.leadIn == leadInDecision && c.text.WordAt(0) == "we" {
		text = c.text
	} else if c.leadIn != "" && c.leadIn != leadInOpinion {
		return nil
	}
	verb, words := findVerb(text), listWords(text)
	if verb < 0 || !isMainClause(text, verb) {
		return nil
	}
	isAboutMeeting := c.isSmallTalk() || topicOpeners.Find(words).Exists() ||
		c.stance == stanceOpen && !hasSubstance(text[:verb]) || c.stance == stanceDoubt
	if isAboutMeeting || speculations.Find(words).Exists() || slices.Contains(words, "you") || isSpeculative(text) || v.isUnconfirmed(c) {
		return nil
	}
	if v.isLong && (!isFluent(text) || !startsWithSubject(text) || !v.isComplete(c)) {
		return nil
	}
	return convertToWrittenStyle(removeFirstPerson(text))
}

// isMainClause reports whether text, whose finite verb is at index verb, is a whole declarative sentence.
func isMainClause(text grammar.Text, verb int) bool {
	isElided := verb == len(text)-1 && isAuxiliary(text[verb])
	isRelative := slices.ContainsFunc(listWords(text[:verb]), questionWords.Has) && !isNoun(text[0]) && !isArticle(text[0])
	return !isElided && !isRelative && text[0].Word != "not" && !isInverted(text) && !isAdverbial(text) && isWellFormed(text)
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

// isRetraction reports whether c denies a claim without repeating it: "it was not", "that is not true".
func (c *clause) isRetraction() bool {
	isElided := len(c.text) == 3 || len(c.text) == 4 && c.text[3].Word == "true"
	return isElided && isOneOf(c.text[0].Word, "it", "that", "they", "he", "she") && isAuxiliary(c.text[1]) && c.text[2].Word == "not"
}

// isRetracted reports whether a retraction follows c, which is a positive claim or a question that got a "yes".
func (v *conversation) isRetracted(c *clause) bool {
	const window = 4
	replies := v.listAfter(c, window)
	position := slices.IndexFunc(replies, func(reply *clause) bool { return len(reply.text) > 1 })
	return position >= 0 && replies[position].isRetraction() && !hasNegation(c.text) && (!c.isQuestion || replies[0].stance == stanceYes)
}

// isSpeculative reports whether text is about what could be. A figure with "would" is an estimate, and counts.
func isSpeculative(text grammar.Text) bool {
	words := listWords(text)
	for index, piece := range text {
		switch {
		case piece.Word == "could" && text.WordAt(index+1) != "not",
			piece.Word == "should",
			isOneOf(piece.Word, "was", "were") && text.WordAt(index+1) == "going" && text.WordAt(index+2) == "to",
			piece.Word == "may" && piece.Tag == "MD",
			piece.Word == "would" && (!hasNumber(text[index:]) || slices.Contains(words, "if")):
			return true
		}
	}
	return false
}

// isUnconfirmed reports whether c is a question without a "yes", or a claim that the next speaker denies.
func (v *conversation) isUnconfirmed(c *clause) bool {
	replies := v.listAfter(c, 2)
	if len(replies) == 0 {
		return c.isQuestion
	}
	first := replies[0]
	if c.isQuestion {
		return first.stance != stanceYes && (first.stance != "" || replies[len(replies)-1].stance != stanceYes)
	}
	// "No" agrees with a negative claim, and "oh no" and "no way" only react to one.
	isDenial := !first.isSameBlock(c) && first.sentence.Words[0] == "no" && first.stance == stanceNo && !slices.Contains(first.words, "way")
	return isDenial && !hasNegation(c.text) && !hasNumber(c.text)
}

// removeFirstPerson words in the voice of the group what a speaker did, owns, or puts a figure on.
// It returns nil for the rest, since the transcript does not say who spoke.
func removeFirstPerson(text grammar.Text) grammar.Text {
	position := slices.IndexFunc(text, func(piece grammar.Piece) bool { return pluralPronouns[piece.Word] != "" || piece.Word == "your" })
	if position < 0 {
		return text
	}
	pronoun, verb, words := text[position], text[findVerb(text)], listWords(text)
	isReport := position == 0 && isDoneAction(text)
	switch {
	case slices.Contains(words, "am") || slices.Contains(words, "myself"),
		pronoun.Tag == "PRP$" && getPiece(text, position+1).Entry.IsPersonNoun(),
		pronoun.Word == "i" && !isReport && isAuxiliary(verb) && verb.Word != "would",
		pronoun.Tag == "PRP" && !isReport && !hasNumber(text):
		return nil
	}
	return convertToPlural(text)
}

// isDoneAction reports whether the verb of text is an action in the past or the perfect: "I have sent".
func isDoneAction(text grammar.Text) bool {
	verb := findVerb(text)
	main := getPiece(text, skipAdverbs(text, verb+1))
	return text[verb].Tag == "VBD" && isAction(text[verb]) || text[verb].Word == "have" && main.Tag == "VBN" && isAction(main)
}

func isAction(piece grammar.Piece) bool {
	return piece.HasTag("VB") && (lexicon.IsActionVerb(piece.Word) || lexicon.IsActionVerb(piece.BaseVerb)) && !isAuxiliary(piece)
}

// hasSubstance reports whether text has a noun, a figure, an action or a problem, unlike "it was lovely".
func hasSubstance(text grammar.Text) bool {
	return slices.ContainsFunc(text, func(piece grammar.Piece) bool {
		return isConcreteNoun(piece) || piece.Tag == "CD" || piece.Tag == "VBN" || isDate(piece) || isAction(piece) || problemWords.Has(piece.Word)
	})
}

// isInformative reports whether text names something and says something about it.
func isInformative(text grammar.Text) bool {
	const minWordCount = 2
	wordCount := countIf(hasNegation(text))
	for _, piece := range text {
		isQuality := piece.HasTag("JJ") || piece.Tag == "RB" && piece.Entry.IsAdjective() && !adverbs.Has(piece.Word)
		isFullVerb := piece.HasTag("VB") && !isAuxiliary(piece) && !isCopula(piece)
		wordCount += countIf((isConcreteNoun(piece) || piece.Tag == "CD" || isDate(piece) || isQuality || isFullVerb) && !vagueWords.Has(piece.Word))
	}
	return wordCount >= minWordCount && (len(listNounPhrases(text)) > 0 || hasDigits(text[1:]))
}
