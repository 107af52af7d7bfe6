package minutes

import (
	"slices"
	"strconv"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// wordAgreement turns "we're going with the tab bar" into "Go with the tab bar".
func wordAgreement(u utterance) grammar.Text {
	text := writeDaysAsDigits(slices.Clone(u.text))
	switch {
	case len(text) > 2 && text[0].Word == "we" && text[1].Word == "are" && grammar.IsGerund(text[2].Token):
		text = slices.Concat(grammar.Text{grammar.NewWord(text[2].BaseVerb)}, text[3:])
	case len(text) > 2 && text[0].Word == "we" && !grammar.Auxiliaries.Has(text[1].Word) && text[1].Word != "need":
		text = trimEdges(text[1:], leadIns)
	case len(text) > 2 && text[len(text)-2].Word == "it" && text[len(text)-1].Word == "is":
		text = slices.Concat(grammar.Text{grammar.NewWord("go"), grammar.NewWord("with")}, text[:len(text)-2].Trim())
		text[min(2, len(text)-1)].HasSpaceBefore = true
	case len(text) > 1 && text[0].Word == "not":
		text = slices.Concat(grammar.Text{grammar.NewWord("do"), grammar.NewWord("not")}, text[1:])
	}
	if len(text) == 0 {
		return u.text
	}
	if grammar.IsGerund(text[0].Token) && text[0].Tag == "VBG" {
		text[0] = grammar.NewWord(text[0].BaseVerb)
	}
	return text
}

// addContext names what a pronoun stands for, and what a bare choice such as "five pounds" is about.
// earlier holds the sentences before the agreement.
func addContext(text grammar.Text, earlier []utterance) grammar.Text {
	const maxBareLength = 3
	for index, piece := range text {
		next := text.WordAt(index + 1)
		isObject := index > 0 && (next == "" || grammar.IsFunctionWord(next) || grammar.Particles.Has(next))
		kind := document.KindPerson
		if piece.Word == "it" {
			kind = document.KindProject
		}
		if isObject && (piece.Word == "him" || piece.Word == "her" || piece.Word == "it" && index == 1) {
			if entity := findLastEntity(earlier, kind); entity != nil {
				return slices.Concat(text[:index], grammar.Text{grammar.NewName(entity)}, text[index+1:])
			}
		}
	}
	if len(text) > maxBareLength || lexicon.IsActionVerb(text[0].Word) || text[0].Word == "no" || hasStatement(text) {
		return text
	}
	stems := document.CollectStems(text.String())
	for _, u := range slices.Backward(earlier[max(0, len(earlier)-contextWindow):]) {
		for _, phrase := range u.listNounPhrases() {
			subject := u.copyPhrase(phrase)
			if (u.isAsking() || u.findAnnouncedTitle() != nil) && document.CountSharedStems(stems, document.CollectStems(subject.String())) == 0 {
				return slices.Concat(subject, grammar.Text{{Token: document.Token{Text: ":", Word: ":"}}}, text)
			}
		}
	}
	return text
}

func findLastEntity(utterances []utterance, kind document.EntityKind) *document.Entity {
	for _, u := range slices.Backward(utterances) {
		if position := slices.IndexFunc(u.Names, func(name document.Name) bool { return name.Entity.Kind == kind }); position >= 0 {
			return u.Names[position].Entity
		}
	}
	return nil
}

// writeDaysAsDigits turns "February fifteenth" into "February 15".
func writeDaysAsDigits(text grammar.Text) grammar.Text {
	words := listWords(text)
	for index := len(text) - 1; index > 0; index-- {
		if day, length := duedate.ReadSpelledDay(words, index); length > 0 {
			text = slices.Concat(text[:index], grammar.Text{grammar.NewWord(strconv.Itoa(day))}, text[index+length:])
		}
	}
	return text
}
