package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// repairTags corrects the tagger, which was trained on newspapers: first by the dictionary, then by
// the neighbors of each word, and last by giving a verb to each clause that seems to lack one.
func repairTags(text grammar.Text) grammar.Text {
	for _, chooseTag := range [...]func(grammar.Text, int) string{chooseLexicalTag, chooseContextualTag, chooseClauseTag} {
		for index := range text {
			if piece := &text[index]; piece.Entity == nil && piece.IsWord() && piece.Tag != "CD" && piece.Start < piece.End {
				piece.Tag = chooseTag(text, index)
			}
		}
	}
	return text
}

// chooseLexicalTag replaces a tag that the dictionary does not allow for the word.
func chooseLexicalTag(text grammar.Text, index int) string {
	piece := text[index]
	entry, word := piece.Entry, piece.Word
	isVerb := canBeVerb(piece) || piece.BaseVerb != ""
	isFalseVerb := piece.HasTag("VB") && !isVerb && !isOneOf(word, "be", "been") &&
		(entry.NounCategory > 0 || entry.IsCommonWord() && !isOneOf(piece.Tag, "VBN", "VBD", "VBG"))
	switch {
	case len(word) == 1 && word != "i" && index > 0 && piece.IsCapitalized():
		// A capital letter names an option, and its folded form would read as the article.
		text[index].Text = strings.TrimSuffix(piece.Text, ".")
		text[index].Word = text[index].Text
		return "NNP"
	case piece.Text == "IT" || weekdays.Has(word) || months.Has(word) &&
		(piece.IsCapitalized() && index > 0 || getPiece(text, index+1).IsNumber() || text.WordAt(index-1) == "in"):
		return "NNP"
	case adverbs.Has(word):
		return "RB"
	case ordinalValues[word] > 0:
		return "JJ"
	case grammar.IsFunctionWord(word) || grammar.Particles.Has(word) || word == "do" || piece.HasTag("NNP") && piece.IsCapitalized():
		return piece.Tag
	case isNoun(piece) && entry.IsWord() && entry.NounCategory == 0 && !grammar.IsGerund(piece.Token) && entry.Rarity <= 2:
		if isVerb && (!entry.IsAdjective() || piece.BaseVerb != "") {
			return chooseInflectedTag(piece, "VB")
		}
		if entry.IsAdjective() || strings.HasSuffix(word, "er") || strings.HasSuffix(word, "est") {
			return "JJ"
		}
		return chooseNounTag(piece)
	case isOneOf(piece.Tag, "NN", "ADD", "FW"), isFalseVerb,
		piece.HasTag("JJ") && entry.NounCategory > 0 && !entry.IsAdjective() && piece.BaseVerb == "":
		return chooseNounTag(piece)
	}
	return piece.Tag
}

// chooseClauseTag makes the word after a noun the verb of a clause that has none,
// as in "the date clashes with the match" and "does the effect hold".
func chooseClauseTag(text grammar.Text, index int) string {
	piece, next, host := text[index], getPiece(text, index+1), getPiece(text, findHost(text, index))
	if isFinite(piece) || !isNoun(host) && host.Tag != "CD" || !canBeVerb(piece) && piece.BaseVerb == "" ||
		grammar.IsGerund(piece.Token) || grammar.IsFunctionWord(piece.Word) || grammar.Particles.Has(piece.Word) {
		return piece.Tag
	}
	start, end := index, index
	for !startsPhrase(text, start) {
		start--
	}
	for end < len(text) && text[end].IsWord() && !grammar.Coordinators.Has(text[end].Word) &&
		!grammar.Subordinators.Has(text[end].Word) && !grammar.SubjectPronouns.Has(text[end].Word) {
		end++
	}
	isVerb := func(other grammar.Piece) bool { return other.HasTag("VB") || other.Tag == "MD" }
	if isDoSupport(text[start]) && start+1 < index && piece.BaseVerb == "" && !isNoun(next) &&
		!slices.ContainsFunc(text[start+1:end], func(other grammar.Piece) bool { return other.Tag == "VB" }) && text[start].Word != "do" {
		return "VB"
	}
	if hasFiniteVerb(text[start:end]) || slices.ContainsFunc(text[start:index], isVerb) || !isVerbInContext(piece, host, next) {
		return piece.Tag
	}
	return chooseInflectedTag(piece, "VBP")
}

// isVerbInContext reports whether piece reads as a verb between the noun host and next.
func isVerbInContext(piece, host, next grammar.Piece) bool {
	hasObject := isArticle(next) && next.Word != "'s" || next.Tag == "CD" || next.Tag == "PRP"
	hasComplement := hasObject || next.IsWord() && !isNoun(next) && next.Word != "of"
	switch {
	case isNumberWord(host) && piece.Tag == "NNS":
		return false
	case grammar.IsPastForm(piece.Token) && !next.IsWord():
		return strings.HasSuffix(piece.Word, "ed") && !piece.Entry.IsAdjective() || problemWords.Has(piece.Word)
	case grammar.IsPastForm(piece.Token):
		return hasObject || isNoun(next) && isPlural(host) || hasComplement && next.Word != "by" && strings.HasSuffix(piece.Word, "ed")
	case piece.BaseVerb != "":
		isPhrasal := isOneOf(next.Word, "to", "with") || grammar.Particles.Has(next.Word)
		return hasObject || hasComplement && (piece.BaseUsage == lexicon.VerbMostly || piece.BaseUsage == lexicon.VerbOften && isPhrasal)
	}
	isPluralSubject := host.Tag == "NNS" || host.Entity != nil || host.Tag == "CD"
	return isPluralSubject && (hasObject && !isNumberWord(host) || hasComplement && (piece.Tag == "VB" || piece.Entry.VerbUsage == lexicon.VerbMostly))
}

func chooseAuxiliaryTag(piece, host grammar.Piece) string {
	switch piece.Word {
	case "have", "do":
		if host.Word == "to" || isAuxiliary(host) || piece.Tag == "VB" && !grammar.SubjectPronouns.Has(host.Word) && host.Tag != "NNS" {
			return "VB"
		}
		return "VBP"
	case "had":
		if isAuxiliary(host) {
			return "VBN"
		}
		return "VBD"
	case "was", "were", "did":
		return "VBD"
	case "is", "has", "does":
		return "VBZ"
	case "are", "am":
		return "VBP"
	}
	return "MD"
}

// chooseInflectedTag returns the tag of piece as a finite verb, or baseTag if it has no ending.
func chooseInflectedTag(piece grammar.Piece, baseTag string) string {
	switch {
	case piece.BaseVerb == "":
		return baseTag
	case strings.HasSuffix(piece.Word, "s"):
		return "VBZ"
	}
	return "VBD"
}

func chooseNounTag(piece grammar.Piece) string {
	if stem, hasSuffix := strings.CutSuffix(piece.Word, "s"); hasSuffix && len(stem) > 2 && !strings.ContainsAny(stem[len(stem)-1:], "suioa") {
		return "NNS"
	}
	return "NN"
}
