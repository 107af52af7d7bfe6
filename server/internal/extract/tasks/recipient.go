package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// isRecipient reports whether text[index] receives the object that follows it.
func (c *candidate) isRecipient(text grammar.Text, index int) bool {
	if index != 1 || len(text) < 3 || !recipientVerbs.Has(text[0].Word) {
		return false
	}
	piece, next := text[1], text[2]
	isPronoun := grammar.ObjectPronouns.Has(piece.Word) && piece.Word != "it"
	if !isPronoun && (piece.Entity == nil || piece.Entity.Kind == document.KindProject) {
		return false
	}
	if grammar.Determiners.Has(next.Word) {
		return next.Word != "that" && next.Word != "this" || len(text) > 3 && !grammar.SubjectPronouns.Has(text[3].Word)
	}
	isNoun := next.IsWord() && !grammar.IsFunctionWord(next.Word) && !grammar.Particles.Has(next.Word) && next.Word != "'s" && !grammar.IsGerund(next.Token)
	isTransfer := text[0].Word == "send" || text[0].Word == "give" || (piece.Word != "her" && recipientVerbs.GetClass(text[0].Word) == "to")
	return isNoun && isTransfer && (isPronoun || piece.Entity.Kind == document.KindPerson)
}

// moveRecipient rewrites "send Ana the budget" as "send budget to Ana". unresolved is text with its pronouns.
func (c *candidate) moveRecipient(text, unresolved grammar.Text) grammar.Text {
	if last := len(text) - 1; last > 2 && text[0].Word == "get" && text[last-1].Word == "to" && text[last].Entity != nil {
		return slices.Concat(grammar.Text{grammar.NewWord("send")}, text[1:])
	}
	if !c.isRecipient(unresolved, 1) {
		return text
	}
	verb, recipient, object := text[0], text[1], text[2:]
	if noun := dropArticle(object)[0].Word; verb.Word == "give" && (noun == "call" || noun == "ring") {
		return slices.Concat(grammar.Text{grammar.NewWord(noun), recipient}, dropArticle(object)[1:])
	} else if fixedObjects.Has(noun) {
		return text
	}
	if verb.Word == "get" || verb.Word == "shoot" || verb.Word == "drop" {
		verb = grammar.NewWord("send")
	}
	switch {
	case recipient.Word == "me" || recipient.Word == "us" || recipient.Word == "you":
		return slices.Concat(grammar.Text{verb}, object)
	case recipient.Entity == nil:
		return text
	}
	return slices.Concat(grammar.Text{verb}, dropArticle(object), grammar.Text{grammar.NewWord(recipientVerbs.GetClass(verb.Word)), recipient})
}

// addRequester completes "Ana asked me to send the deck" with "to Ana".
func (c *candidate) addRequester(text grammar.Text) grammar.Text {
	hasRecipient := slices.ContainsFunc(text, func(piece grammar.Piece) bool {
		return piece.Word == "to" || (piece.Entity != nil && piece.Entity.Kind != document.KindProject)
	})
	isToRequester := c.frame == frameRequest || (c.frame == framePromise && strings.Contains(c.frameText, namePlaceholder))
	if hasRecipient || !isToRequester || !transferVerbs.Has(text[0].Word) || len(text) < 2 {
		return text
	}
	recipient := c.findRequester()
	if recipient == nil {
		return text
	}
	preposition := "to"
	if text[0].Word == "share" {
		preposition = "with"
	}
	return slices.Concat(text[:1], dropArticle(text[1:]), grammar.Text{grammar.NewWord(preposition)}, recipient)
}

// findRequester returns the organization that is the sentence's subject, or else the last person named.
func (c *candidate) findRequester() grammar.Text {
	for _, name := range slices.Backward(c.Names) {
		if name.End <= c.head && name.Entity.Kind == document.KindOrganization && !grammar.Prepositions.Has(c.WordAt(name.Start-1)) {
			return grammar.Text{grammar.NewName(name.Entity)}
		} else if name.End <= c.head && name.Entity.Kind == document.KindPerson {
			break
		}
	}
	return c.findReferent(document.KindPerson, c.skeleton[c.subject.position])
}

func dropArticle(text grammar.Text) grammar.Text {
	first, second := text.WordAt(0), text.WordAt(1)
	isQuantity := second == "few" || second == "couple" || second == "bit" || second == "lot"
	if len(text) > 1 && !isQuantity && (first == "the" || first == "a" || first == "an" || first == "my" || first == "our") {
		return text[1:]
	}
	return text
}
