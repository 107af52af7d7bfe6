package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// referenceWindow is the number of sentences that a pronoun may reach back.
const referenceWindow = 4

// walkBack calls visit with the text before the head, nearest sentence first, until visit returns true.
func (c *candidate) walkBack(visit func(p *passage, span document.Span) bool) {
	current, end := c.passage, c.head
	for distance := 0; distance < referenceWindow; distance++ {
		if visit(current, document.Span{End: end}) || current.previous == nil || current.Block.Kind == document.BlockHeading {
			return
		}
		current, end = current.previous, len(current.previous.Words)
	}
}

// findReferent returns the name or the role, such as "the plumber", that pronoun stands for.
func (c *candidate) findReferent(kind document.EntityKind, pronoun string) grammar.Text {
	var referent, mismatch grammar.Text
	addressee := c.findAddressee()
	c.walkBack(func(p *passage, span document.Span) bool {
		for _, name := range p.Names {
			if name.End > span.End || name.Entity.Kind != kind || (c.IsSpeech() && name.Entity == addressee) {
				continue
			}
			// In an earlier sentence the first name is usually its topic; in this one the nearest is.
			if text := (grammar.Text{grammar.NewName(name.Entity)}); kind == document.KindPerson && p.isOtherGender(name, pronoun) {
				mismatch = text
			} else if referent == nil || (p == c.passage && p.WordAt(name.End) != "'s") {
				referent = text
			}
		}
		if referent == nil && mismatch == nil && kind == document.KindPerson {
			referent = p.findRole(span)
		}
		return referent != nil || (mismatch != nil && !c.isSameBlock(p.previous))
	})
	if referent == nil {
		return mismatch
	}
	return referent
}

// findGroup returns the organization that "them" stands for, or else the things when allowsThings is true.
func (c *candidate) findGroup(allowsThings bool) grammar.Text {
	if organization := c.findReferent(document.KindOrganization, "them"); organization != nil || !allowsThings {
		return organization
	}
	return c.findAntecedent(true)
}

func (p *passage) isOtherGender(name document.Name, pronoun string) bool {
	entry, titleGender := p.Tokens[name.Start].Entry, titleGenders.GetClass(p.WordAt(name.Start-1))
	switch pronoun {
	case "she", "her":
		return titleGender == "male" || (titleGender == "" && entry.IsMaleName())
	case "he", "him", "his":
		return titleGender == "female" || (titleGender == "" && entry.IsFemaleName())
	}
	return false
}

// findRole returns a noun for a person that opens span or follows "my".
func (p *passage) findRole(span document.Span) grammar.Text {
	const maxRoleEnd = 4
	opening := p.Words[:min(span.End, maxRoleEnd)]
	for index, word := range p.Words[:span.End] {
		if previous := p.WordAt(index - 1); roles.Has(word) && (previous == "my" || index < maxRoleEnd && opening[0] != "her" && opening[0] != "his") {
			return p.copyText(document.Span{Start: index, End: index + 1})
		}
	}
	return nil
}

// resolvePronouns replaces the object and possessive pronouns of text, which starts with its verb.
func (c *candidate) resolvePronouns(text grammar.Text) grammar.Text {
	var resolved grammar.Text
	hasPerson := false
	for index, piece := range text {
		var replacement grammar.Text
		next := text.WordAt(index + 1)
		endsPhrase := next == "" || grammar.Prepositions.Has(next) || grammar.Particles.Has(next) || grammar.Determiners.Has(next) || grammar.Subordinators.Has(next)
		isObject := index == 1 || (index > 1 && index <= 3 && endsPhrase && (grammar.Prepositions.Has(text[index-1].Word) || grammar.Particles.Has(text[index-1].Word)))
		switch word := piece.Word; {
		case (word == "him" || word == "her" || word == "his") && !hasPerson:
			replacement = c.findReferent(document.KindPerson, word)
			isPossessive := word == "his" || (word == "her" && !endsPhrase && !c.isRecipient(text, index) && next != "know" && next != "that" && !grammar.SubjectPronouns.Has(next))
			if isPossessive {
				replacement = addPossessive(replacement)
			}
		case word == "them" && (index > 1 || contactVerbs.Has(text[0].Word) || c.isRecipient(text, index)):
			replacement = c.findGroup(index > 1 && !contactVerbs.Has(text[0].Word) && text[index-1].Word != "to" && isObject)
		case isObject && (word == "them" || endsPhrase && (word == "those" || word == "these" || word == "some" || word == "both")):
			replacement = c.findAntecedent(true)
		case isObject && (word == "it" || endsPhrase && (word == "that" || word == "this" || word == "one" || word == "more")):
			replacement = c.findAntecedent(false)
		}
		if replacement == nil {
			replacement = grammar.Text{piece}
		} else if word := replacement[0].Word; word == "her" || word == "his" {
			replacement = slices.Concat(addPossessive(c.findReferent(document.KindPerson, word)), replacement[1:])
		}
		hasPerson = hasPerson || (replacement[0].Entity != nil && replacement[0].Entity.Kind == document.KindPerson)
		resolved = append(resolved, replacement...)
	}
	return resolved
}

func addPossessive(owner grammar.Text) grammar.Text {
	if owner == nil {
		return nil
	}
	return append(owner, grammar.Piece{Token: document.Token{Text: "'s", Word: "'s"}})
}

// resolveProVerb moves the task from "do it tonight" to the action that "it" stands for.
// The due date stays within reach, because "do it" is a deadline phrase.
func (c *candidate) resolveProVerb() {
	object := c.WordAt(c.head + 1)
	isProVerb := (c.Words[c.head] == "do" || c.Words[c.head] == "have" || c.Words[c.head] == "get" && c.WordAt(c.head+2) == "done") &&
		(object == "it" || object == "that" || object == "so" || object == "this")
	isProVerb = isProVerb || c.IsSpeech() && object == "that" && !c.TokenAt(c.head+2).IsWord() && takingVerbs.Has(c.Words[c.head])
	if c.acceptsRequest() {
		c.isTask = false
	}
	isPassiveProVerb := c.Words[c.head] == "done" && c.subject.class == subjectThing && grammar.IsFunctionWord(c.Words[c.getLeadStart()])
	if !isPassiveProVerb && (!isProVerb || c.TokenAt(c.head+2).HasTag("NN") && c.findDateAt(c.head+2) == nil) {
		return
	}
	for _, p := range []*passage{c.passage, c.previous} {
		if p == nil || (!c.isSameBlock(p) && !c.IsSpeech()) {
			return
		}
		for _, other := range slices.Backward(p.candidates) {
			isAction := other.form == formVerb && other.frame != frameBare && verbClasses.GetClass(other.getVerb()) != "state" && other.describeReading() != readingNoun
			if (p != c.passage || other.head < c.head) && (other.isTask || isAction && other.getConstruction() == constructionFramed) {
				other.isTask, c.isTask = true, false
				return
			}
		}
	}
}
