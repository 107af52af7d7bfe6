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
	token := c.TokenAt(index)
	switch date := c.findDateAt(index); {
	case c.NameAt(index) != nil:
		return "name"
	case date != nil && date.Role != duedate.RoleReference:
		return "date"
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
	usage := c.Tokens[c.head].Entry.VerbUsage
	switch {
	case next == "object" || (next == "name" && isAction && !c.hasOwnPredicate()):
		return readingVerb
	case c.head == 0 && c.WordAt(2) == ":" && usage != lexicon.VerbMostly && c.Tokens[1].HasTag("NN"):
		return readingNoun
	case next == "auxiliary" || next == "of" && usage != lexicon.VerbMostly || next == "past false" || c.hasOwnPredicate():
		return readingNoun
	case next == "end" || next == "date":
		return readingAlone
	case eventPhrases.MatchAt(c.Words, c.head).Exists() || next == "from" || c.namesEvent():
		return readingLikelyNoun
	case isAction && (usage == lexicon.VerbMostly || grammar.Particles.Has(next)):
		return readingVerb
	case isAction || usage == lexicon.VerbMostly:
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
		isPast := grammar.IsPastForm(token) && (!c.isBeforeNoun(index) || c.WordAt(index+1) == "last") && !token.HasTag("NN")
		isThirdPerson := token.BaseVerb != "" && strings.HasSuffix(token.Word, "s") && index+1 < end && index > c.head+1
		isPresent := isThirdPerson && (token.Entry.NounCategory == 0 || token.Tag == "VBZ" && token.BaseUsage == lexicon.VerbMostly)
		isStatus := (statusWords.Has(token.Word) || token.Word == "%" && !slices.ContainsFunc(c.Words[c.head:index], grammar.Prepositions.Has)) && index+1 == end
		if grammar.Auxiliaries.Has(token.Word) || (!takesComplement && (isPast || isPresent || isStatus)) {
			return true
		}
	}
	return false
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
