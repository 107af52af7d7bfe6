package tasks

import (
	"slices"
	"strconv"
	"strings"

	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// The readings of a word that can be a verb or a noun.
const (
	readingVerb       = "verb"
	readingLikelyVerb = "likely verb"
	readingAlone      = "alone"
	readingLikelyNoun = "likely noun"
	readingNoun       = "noun"
)

// describeNext returns the class of the word after the head.
func (c *candidate) describeNext() string {
	index := c.head + 1
	// In "print and sign the form" and "print/sign the form" the verbs share what follows.
	for (c.WordAt(index) == "/" || grammar.Coordinators.Has(c.WordAt(index))) && lexicon.IsActionVerb(c.WordAt(index+1)) {
		index += 2
	}
	token := c.TokenAt(index)
	switch date := c.findDateAt(index); {
	case c.NameAt(index) != nil:
		return "name"
	case date != nil && date.Role != duedate.RoleReference:
		return "date"
	case grammar.IsQuotationMark(token.Word) || currencies.Has(token.Word) && !token.IsWord():
		return "number"
	case !token.IsWord():
		return "end"
	case grammar.Determiners.Has(token.Word) || grammar.ObjectPronouns.Has(token.Word):
		return "object"
	case grammar.Auxiliaries.Has(token.Word) || token.Word == "'s":
		return "auxiliary"
	case grammar.IsFunctionWord(token.Word) || grammar.Particles.Has(token.Word):
		return token.Word
	case token.IsNumber():
		return "number"
	case grammar.IsPastForm(token):
		return "past " + strconv.FormatBool(c.isBeforeNoun(index))
	}
	return token.Tag[:min(len(token.Tag), 2)]
}

func (p *passage) isBeforeNoun(index int) bool {
	next := p.TokenAt(index + 1)
	isNoun := next.HasTag("NN") || next.HasTag("JJ") && p.TokenAt(index+2).HasTag("NN") || p.NameAt(index+1) != nil
	return isNoun && p.findDateAt(index+1) == nil
}

// describeReading tells whether the head reads as a verb, or as a noun as in "Call went well".
func (c *candidate) describeReading() string {
	if c.reading == "" {
		c.reading = c.computeReading()
	}
	return c.reading
}

func (c *candidate) computeReading() string {
	next, isAction := c.describeNext(), lexicon.IsActionVerb(c.getVerb())
	isMostlyVerb := c.Tokens[c.head].Entry.VerbUsage == lexicon.VerbMostly
	isPhrasal := phrasalVerbs.MatchAt(c.Words, c.head).Exists()
	switch {
	case next == "object" && (isAction || isMostlyVerb) || (next == "object" || next == "name" && isAction) && !c.hasOwnPredicate():
		return readingVerb
	case c.head == 0 && c.WordAt(2) == ":" && !isMostlyVerb && c.Tokens[1].HasTag("NN"):
		return readingNoun
	case next == "auxiliary" || next == "of" && !isPhrasal || next == "past false" || c.hasOwnPredicate():
		return readingNoun
	case next == "end" || next == "date":
		return readingAlone
	case eventPhrases.MatchAt(c.Words, c.head).Exists() || c.namesEvent():
		return readingLikelyNoun
	case isPhrasal:
		return readingVerb
	case next == "from" || grammar.Prepositions.Has(next) && !isMostlyVerb:
		return readingLikelyNoun
	case isAction && (isMostlyVerb || grammar.Particles.Has(next)):
		return readingVerb
	case isAction || isMostlyVerb:
		return readingLikelyVerb
	}
	return readingLikelyNoun
}

// namesEvent reports whether the head starts a compound such as "survey trip" or "design review".
func (c *candidate) namesEvent() bool {
	return eventNouns.Has(c.WordAt(c.head+1)) && !bookingVerbs.Has(c.getVerb()) && c.Tokens[c.head].Entry.VerbUsage != lexicon.VerbMostly && !c.hasDueDate()
}

// hasOwnPredicate reports whether a predicate follows the head before any other clause starts.
func (c *candidate) hasOwnPredicate() bool {
	end := c.findSeparator(c.head)
	takesComplement := complementVerbs.Has(c.getVerb())
	for index := c.head + 1; index < end; index++ {
		token, previous := c.Tokens[index], c.Tokens[index-1]
		if grammar.SubjectPronouns.Has(token.Word) || grammar.Subordinators.Has(token.Word) || clauseOpeners.Has(token.Word) ||
			grammar.Coordinators.Has(token.Word) || token.Word == "or" {
			return false
		}
		isScheduled := c.findDateAt(index+1) != nil && (scheduleVerbs.Has(token.Word) && !grammar.IsFunctionWord(previous.Word) || token.Word == "is" || token.Word == "are")
		if isScheduled {
			return true
		}
		if c.NameAt(index) != nil || c.findDateAt(index) != nil || grammar.IsFunctionWord(previous.Word) || previous.Word == "'s" {
			continue
		}
		if grammar.Auxiliaries.Has(token.Word) || linkingVerbs.Has(token.Word) && index+1 < end && !grammar.Prepositions.Has(c.Words[index+1]) && !takesComplement || (!takesComplement && (c.isTensedAt(index, end) || c.isStatusAt(index, end))) {
			return true
		}
	}
	return false
}

// isTensedAt reports whether the token at index, in a clause that ends at end, is a verb with the head in its subject.
func (c *candidate) isTensedAt(index, end int) bool {
	token, previous := c.Tokens[index], c.Tokens[index-1]
	if grammar.IsPastForm(token) {
		return (!c.isBeforeNoun(index) || c.WordAt(index+1) == "last") && !token.HasTag("NN")
	}
	if index == c.head+1 || index+1 == end {
		return false
	}
	hasObject := grammar.Determiners.Has(c.Words[index+1]) && c.findDateAt(index+1) == nil || grammar.ObjectPronouns.Has(c.Words[index+1])
	if token.BaseVerb != "" && strings.HasSuffix(token.Word, "s") {
		return token.Entry.NounCategory == 0 || token.BaseUsage == lexicon.VerbMostly && (token.Tag == "VBZ" || hasObject)
	}
	isAfterPlural := index <= c.head+3 && previous.Tag == "NNS" && !slices.ContainsFunc(c.Words[c.head+1:index], grammar.IsFunctionWord)
	return isAfterPlural && token.Entry.VerbUsage == lexicon.VerbMostly && token.Word != "like" || isAfterPlural && hasObject && token.Entry.VerbUsage > lexicon.VerbRarely
}

// isStatusAt reports whether the token at index says how the head's noun phrase is: "build green", "sales up 5%".
func (c *candidate) isStatusAt(index, end int) bool {
	word, next := c.Words[index], c.TokenAt(index+1)
	if index == c.head {
		return false
	}
	if slices.ContainsFunc(c.Words[c.head:index], grammar.Prepositions.Has) {
		return statusWords.Has(word) && index+1 == end
	}
	if word == "up" || word == "down" {
		return index > c.head+1 && (next.IsNumber() && c.findDateAt(index+1) == nil || next.Word == "again" || c.TokenAt(index+2).IsNumber() && next.Word == "to")
	}
	endsPhrase := index+1 == end || grammar.IsFunctionWord(next.Word) && !grammar.Coordinators.Has(next.Word) || adverbs.Has(next.Word)
	token := c.Tokens[index]
	isAdjective := token.Entry.IsAdjective() && token.Entry.NounCategory == 0 && !token.HasTag("RB") && c.skipAdverbial(index) == index && !grammar.Particles.Has(word) && token.Entry.VerbUsage == lexicon.VerbNever
	isFinalAdjective := isAdjective && index+1 == end && c.Tokens[c.head].Entry.VerbUsage != lexicon.VerbMostly && !grammar.Determiners.Has(c.Words[index-1])
	isFinalGerund := grammar.IsGerund(token) && token.Entry.NounCategory == 0 && index+1 == end && index > c.head+1 && c.Tokens[index-1].HasTag("NN")
	return isFinalAdjective || isFinalGerund || word == "still" && index+1 < end || word == "%" && index+1 == end || statusWords.Has(word) && endsPhrase
}

// describeOpening tells whether the sentence opens with a past verb or an imperative.
func (p *passage) describeOpening() string {
	switch {
	case len(p.skeleton) == 0:
		return ""
	case grammar.IsPastForm(p.Tokens[p.tokenIndexes[0]]):
		return "past"
	case lexicon.IsActionVerb(p.skeleton[0]):
		return "action"
	}
	return "other"
}
