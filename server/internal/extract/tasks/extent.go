package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// maxTitleLength is the token count after which a title ends at the next preposition or conjunction.
const maxTitleLength = 14

// findClauseEnd returns where the action ends when no other task follows it.
func (c *candidate) findClauseEnd() int {
	if c.clauseEnd == 0 {
		c.clauseEnd = c.findTitleEnd(len(c.Words))
	}
	return c.clauseEnd
}

// findTitleEnd returns the index, at most limit, where the action that starts at the head ends.
func (c *candidate) findTitleEnd(limit int) int {
	takesClause := clauseVerbs.Has(c.getVerb())
	for index := c.head + 1; index < limit; index++ {
		word := c.Words[index]
		if name := c.NameAt(index); name != nil && !c.startsClause(index, takesClause) {
			index = name.End - 1
			continue
		}
		if date := c.findDateAt(index); date != nil {
			if c.endsAfterDate(*date) {
				return min(date.End, limit)
			}
			index = date.End - 1
			continue
		}
		if word == "(" && c.WordAt(c.findSeparator(index+1)) == ")" && grammar.Prepositions.Has(c.WordAt(c.findSeparator(index+1)+1)) {
			index = c.findSeparator(index + 1)
			continue
		}
		isLong := index-c.head > maxTitleLength && (grammar.Prepositions.Has(word) || word == "and" || index-c.head > 2*maxTitleLength)
		if isLong || c.isTitleBoundary(index, takesClause) {
			return index
		}
	}
	return limit
}

// endsAfterDate reports whether the words after date start something else: "call Ana by Friday she leaves".
func (c *candidate) endsAfterDate(date duedate.Expression) bool {
	if date.Role == duedate.RoleReference || c.datesObject(date) {
		return false
	}
	next := c.WordAt(date.End)
	if date.Start == c.head+1 && (grammar.Determiners.Has(next) || c.NameAt(date.End) != nil) {
		return false
	}
	if clauseVerbs.Has(c.getVerb()) && (next == "whether" || next == "if" && c.getVerb() == "ask") {
		return false
	}
	isPurpose := next == "to" && c.TokenAt(date.End+1).Tag == "VB"
	return isPurpose || !grammar.Prepositions.Has(next)
}

func (c *candidate) isTitleBoundary(index int, takesClause bool) bool {
	token, next := c.Tokens[index], c.TokenAt(index+1)
	switch {
	case token.Word == ",":
		return !c.continuesList(index) && !c.isPause(index) && !c.startsApposition(index) && !(index == c.head+1 && lexicon.IsActionVerb(next.Word))
	case token.Word == ":":
		return c.Words[index-1] != "re" && index > c.head+1
	case grammar.IsSeparator(token):
		isRange := (token.Word == "-" || token.Word == "–") && c.Tokens[index-1].IsNumber() && next.IsNumber()
		return !isRange
	case c.findUrgencyAt(index).Start == index && c.findUrgencyAt(index).Exists():
		return !c.isUrgencyModifier(c.findUrgencyAt(index)) && !grammar.Prepositions.Has(c.WordAt(c.findUrgencyAt(index).End))
	case token.Word == "then" || token.Word == "also":
		return true
	case token.Word == "and" || token.Word == "or":
		return c.startsPredicate(index+1) && index > c.head+1 && !(c.WordAt(index-2) == "," && index == c.head+3)
	case token.Word == "before" || token.Word == "after" || token.Word == "until":
		return index > c.head+1
	case token.Word == "as":
		return grammar.SubjectPronouns.Has(next.Word) || grammar.IsPastForm(next) || next.Word == "soon"
	case token.Word == "that":
		return !takesClause && index > c.head+2 && (grammar.SubjectPronouns.Has(next.Word) || grammar.IsFiniteVerb(c.Sentence, index+1))
	case grammar.Subordinators.MatchAt(c.Words, index).Exists():
		isEmbedded := token.Word != "but" && token.Word != "because" && token.Word != "so" && c.isObjectPosition(index)
		return !(takesClause && isEmbedded) && !grammar.Prepositions.Has(c.Words[index-1])
	}
	return c.startsClause(index, takesClause)
}

// isObjectPosition reports whether only a recipient or a particle lies between the head and index.
func (c *candidate) isObjectPosition(index int) bool {
	const maxRecipientLength = 3
	if name := c.NameAt(c.head + 1); name != nil && (index == name.End || c.findDateAt(name.End) != nil && c.findDateAt(name.End).End == index) {
		return true
	}
	return index-c.head-1 <= 1 || (index-c.head-1 <= maxRecipientLength && (c.getVerb() == "ask" || c.NameAt(index-1) != nil || c.Words[index-1] == "know"))
}

// startsClause reports whether a new clause starts at index without punctuation, as in run-on typing.
func (c *candidate) startsClause(index int, takesClause bool) bool {
	word, previous := c.Words[index], c.Words[index-1]
	if takesClause || slices.ContainsFunc(c.Words[c.head:index], clauseOpeners.Has) && previous != "that" || clauseOpeners.Has(previous) || grammar.Subordinators.Has(previous) {
		return false
	}
	if word == "it" || word == "you" || word == "there" {
		return grammar.Auxiliaries.Has(c.WordAt(index + 1))
	}
	if word == "the" || word == "my" || word == "these" || word == "this" {
		const maxSubjectLength = 4
		subject := document.Span{Start: index, End: min(c.findSeparator(index), index+maxSubjectLength)}
		return index > c.head+2 && c.Tokens[index-1].HasTag("NN") && !grammar.Particles.Has(previous) && c.hasFiniteVerb(subject)
	}
	if name := c.NameAt(index); name != nil {
		return index > c.head+1 && !grammar.Prepositions.Has(previous) && !grammar.Determiners.Has(previous) && grammar.IsFiniteVerb(c.Sentence, name.End)
	}
	return grammar.SubjectPronouns.Has(word) || (grammar.Auxiliaries.Has(word) && c.NameAt(index) == nil && index > c.head+1 && !grammar.Prepositions.Has(previous) && !grammar.Determiners.Has(previous))
}

// startsPredicate reports whether a clause or a verb phrase, rather than a noun, starts at index.
func (c *candidate) startsPredicate(index int) bool {
	index = adverbs.SkipForward(c.Words, index)
	token, next := c.TokenAt(index), c.WordAt(index+1)
	if c.NameAt(index) == nil && token.Entry.VerbUsage > lexicon.VerbNever && (grammar.Determiners.Has(next) || grammar.ObjectPronouns.Has(next)) {
		return true
	}
	const maxSubjectLength = 4
	end := min(c.findSeparator(index), index+maxSubjectLength)
	for position := index; position < end && !grammar.Subordinators.Has(c.Words[position]); position++ {
		if grammar.Auxiliaries.Has(c.Words[position]) || c.Tokens[position].Tag == "VBD" && !c.TokenAt(position+1).HasTag("NN") {
			return true
		}
	}
	return grammar.SubjectPronouns.Has(token.Word) || token.Word == "that" || token.Word == "not" || next == "not"
}

// continuesList reports whether the comma at index separates objects, as in "milk, eggs and bread".
func (c *candidate) continuesList(index int) bool {
	const maxItemLength = 3
	end := index + 1
	for end < len(c.Words) && c.Tokens[end].IsWord() && !grammar.Coordinators.Has(c.Words[end]) && c.skipAdverbial(end) == end {
		end++
	}
	item := document.Span{Start: index + 1, End: end}
	if item.Length() == 0 {
		return c.WordAt(end) == "and" && !c.startsPredicate(end+1) && c.WordAt(grammar.FindClauseStart(c.Sentence, index)-1) == ","
	}
	last := c.Tokens[end-1]
	if item.Length() > maxItemLength || c.startsPredicate(item.Start) || c.hasFiniteVerb(item) || !(last.HasTag("NN") || c.NameAt(end-1) != nil) {
		return false
	}
	isAfterItem := c.WordAt(grammar.FindClauseStart(c.Sentence, index)-1) == "," && grammar.FindClauseStart(c.Sentence, index) > c.head
	return isAfterItem || grammar.Coordinators.Has(c.WordAt(end)) || (c.WordAt(end) == "," && c.continuesList(end))
}

// startsApposition reports whether the comma at index precedes the name of a role: "call the vet, Ana Ruiz,".
func (c *candidate) startsApposition(index int) bool {
	role, name := c.Tokens[index-1], c.NameAt(index+1)
	return (role.Entry.IsPersonNoun() || roles.Has(role.Word)) && c.NameAt(index-1) == nil && name != nil && !c.TokenAt(name.End).IsWord() && !c.IsSpeech()
}

// isPause reports whether the comma at index is a hesitation inside a phrase: "send the, um, the deck".
func (c *candidate) isPause(index int) bool {
	previous := index - 1
	for previous > c.head && (c.Words[previous] == "," || grammar.Fillers.Has(c.Words[previous]) || c.Words[previous] == "like") {
		previous--
	}
	word := c.Words[previous]
	return c.IsSpeech() && (previous == c.head || danglingWords.Has(word) && c.WordAt(index+1) != "let" || word == "about" || word == c.WordAt(index+1))
}
