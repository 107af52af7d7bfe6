package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
)

// copyText returns span without its due dates, urgency cues and fillers.
func (p *passage) copyText(span document.Span) grammar.Text {
	text := grammar.CopySpan(p.Sentence, span, func(index int) bool {
		date, cue := p.findDateAt(index), p.findUrgencyAt(index)
		isPause := p.IsSpeech() && p.Words[index] == "," && (grammar.Fillers.Has(p.WordAt(index-1)) || grammar.Fillers.Has(p.WordAt(index+1)))
		return (date != nil && date.Role != duedate.RoleReference && date.Role != duedate.RolePast && !p.datesObject(*date)) ||
			(cue.Exists() && !p.isUrgencyModifier(cue)) || grammar.Fillers.Has(p.Words[index]) && p.Tokens[index].Text != "ER" || isPause
	})
	if source := p.GetText(document.Span{End: len(p.Words)}); len(p.Words) > 3 && source == strings.ToUpper(source) {
		for index := range text {
			if text[index].Entry.IsWord() {
				text[index].Text = strings.ToLower(text[index].Text)
			}
		}
	}
	if p.IsSpeech() {
		return text.RemoveRepetitions()
	}
	return text
}

// buildTitle returns the imperative wording of the task that ends at end.
func (c *candidate) buildTitle(end int) grammar.Text {
	var text grammar.Text
	switch {
	case c.form == formFragment:
		return c.buildFragmentTitle(end)
	case c.form == formNoun:
		text = c.buildNounTitle(end)
	default:
		text = trimTitle(c.copyText(document.Span{Start: c.head, End: end}))
		if len(text) == 0 {
			return nil
		}
		if c.form != formVerb {
			text[0] = grammar.NewWord(c.getVerb())
		}
		text = c.fillObject(text)
	}
	if len(text) == 0 {
		return nil
	}
	text = polishTitle(c.addRequester(c.moveRecipient(c.resolvePronouns(text), text)))
	if c.IsSpeech() {
		return removeSpeakers(text)
	}
	return text
}

// findQualifier returns the short phrase that ends the sentence after a bracket or a dash, as in
// "Renew insurance (car)". It may be all that tells two checkboxes apart.
func (c *candidate) findQualifier(area scope) string {
	const maxQualifierLength = 3
	span := document.Span{Start: area.title.End + 1, End: c.findSeparator(area.title.End + 1)}
	if !slices.Contains([]string{"(", "-", "–", "—"}, c.WordAt(area.title.End)) || span.Length() <= 0 || span.Length() > maxQualifierLength || span.End < len(c.Words)-1 {
		return ""
	}
	for index := span.Start; index < span.End; index++ {
		isField := c.findDateAt(index) != nil || c.findUrgencyAt(index).Exists() || c.NameAt(index) != nil
		if isField || c.Tokens[index].HasTag("VB") || index >= area.after.End {
			return ""
		}
	}
	return c.GetText(span)
}

// trimTitle drops the fillers and the dangling words at the end of text.
func trimTitle(text grammar.Text) grammar.Text {
	for {
		text = text.Trim()
		words := make([]string, len(text))
		for index, piece := range text {
			words[index] = piece.Word
		}
		switch filler := trailingFillers.MatchBefore(words, len(words)); {
		case filler.Exists() && filler.Start > 0 && (words[filler.Start-1] != "is" && words[filler.Start-1] != "are" || filler.End-filler.Start > 1):
			text = text[:filler.Start]
		case len(text) > 1 && danglingWords.Has(words[len(words)-1]) && !(len(text) == 2 && words[1] == "that"):
			text = text[:len(text)-1]
		default:
			return text
		}
	}
}

// fillObject supplies the object that precedes the verb: "the gutters need cleaning", "forms to sign".
func (c *candidate) fillObject(text grammar.Text) grammar.Text {
	if c.form == formParticiple && text.WordAt(1) == "by" && selfSubjects.Has(text.WordAt(2)) {
		text = slices.Delete(text, 1, 3)
	}
	objectIndex := 1
	if grammar.Particles.Has(text.WordAt(1)) && (len(text) == 2 || c.frame == frameNeeded && !text[2].HasTag("NN")) {
		objectIndex = 2
	}
	if len(text) == 3 && grammar.Coordinators.Has(text[1].Word) {
		objectIndex = len(text)
	}
	phrase := strings.TrimSpace(text[0].Word + " " + text.WordAt(1))
	switch {
	case c.isDelivery():
		return slices.Concat(grammar.Text{grammar.NewWord("send")}, c.copySubject(), text[1:])
	case c.frame == frameNeeded || (c.frame == frameInfinitive && (len(text) == objectIndex || text[1].Word == "for" && c.subject.class == subjectThing)):
		return slices.Insert(text, objectIndex, c.copySubject()...)
	case c.followsTopic() && personPhrases[phrase] == "" && (len(text) == objectIndex || text[1].Word == "with" && !phrasalVerbs.MatchAt(c.Words, c.head).Exists()):
		return slices.Insert(text, objectIndex, lowercaseStart(trimTitle(c.copyText(c.findInlineLabel(c.head))))...)
	case len(text) > objectIndex:
		return text
	case personPhrases[phrase] != "":
		if person := c.findReferent(document.KindPerson, ""); person != nil {
			return slices.Concat(grammar.Text{grammar.NewWord(personPhrases[phrase])}, person)
		}
		return text
	}
	if intransitiveVerbs.Has(text[0].Word) {
		return text
	}
	return slices.Insert(text, objectIndex, c.findAntecedent(false)...)
}

// followsTopic reports whether the head comes directly after a label that names its object: "Q4 report: finish".
func (c *candidate) followsTopic() bool {
	label := c.findInlineLabel(c.head)
	return label.End == c.head-1 && label.Length() > 1 && !c.hasFiniteVerb(label) && c.classifySection(label) != sectionTodo
}

// copySubject returns the words of the clause before the frame, or what they stand for.
func (c *candidate) copySubject() grammar.Text {
	const maxSubjectLength = 8
	end := c.tokenIndexes[min(c.subject.position+1, c.framePosition)]
	span := document.Span{Start: adverbs.SkipForward(c.Words, grammar.FindClauseStart(c.Sentence, end)), End: end}
	if verb := possessionVerbs.Find(c.Words[span.Start:max(span.Start, end)]); verb.Exists() {
		span.Start += verb.End
	}
	if span.Length() <= 0 || span.Length() > maxSubjectLength || c.hasFiniteVerb(span) || grammar.IsFunctionWord(c.Words[end-1]) {
		return c.findAntecedent(false)
	}
	return lowercaseStart(trimTitle(c.copyText(span)))
}

// lowercaseStart removes the capital that a word has only because it started a sentence.
func lowercaseStart(text grammar.Text) grammar.Text {
	if len(text) > 0 && text[0].Entity == nil && text[0].Entry.IsWord() && text[0].Text == document.Capitalize(text[0].Word) {
		text = slices.Clone(text)
		text[0].Text = text[0].Word
	}
	return text
}

// polishTitle spells out "re" and "@", and drops the participle in "sign the signed form".
func polishTitle(text grammar.Text) grammar.Text {
	var polished grammar.Text
	for index, piece := range text {
		switch {
		case piece.Word == "re":
			piece = grammar.NewWord("about")
		case index > 0 && index < 3 && index+1 < len(text) && grammar.IsPastForm(piece.Token) && piece.BaseVerb == text[0].Word:
			continue
		case piece.Word == ":" && text.WordAt(index-1) == "re":
			continue
		case piece.Word == "@" && index+1 < len(text) && text[index+1].HasSpaceBefore:
			piece = grammar.NewWord("at")
		case index == 0 && piece.Entity == nil && len(piece.Word) > 4:
			piece.Text = piece.Word
		}
		polished = append(polished, piece)
	}
	return polished
}

// removeSpeakers rewords "send my notes to you", whose pronouns mean nothing outside the conversation.
func removeSpeakers(text grammar.Text) grammar.Text {
	if last := len(text) - 1; last > 2 && text[last].Word == "you" && (text[last-1].Word == "to" || text[last-1].Word == "for") {
		text = text[:last-1]
	}
	for index, piece := range text {
		if next := text[index+1:]; (piece.Word == "my" || piece.Word == "your") && len(next) > 0 && !next[0].Entry.IsPersonNoun() && next[0].Word != "own" {
			text[index] = grammar.NewWord("the")
		}
	}
	return text
}
