package minutes

import (
	"slices"

	"daymark/server/internal/extract/grammar"
)

// isVerbClitic tells the verb in "the hall's free" from the possessive in "the hall's roof".
func isVerbClitic(text grammar.Text, index int) bool {
	next, after := getPiece(text, index+1), getPiece(text, index+2)
	if grammar.IsFunctionWord(next.Word) || grammar.Particles.Has(next.Word) || adverbs.Has(next.Word) || isOneOf(next.Word, "been", "being", "got") {
		return true
	}
	start, end := index, index+1
	for !startsPhrase(text, start) {
		start--
	}
	for end < len(text) && text[end].IsWord() && !grammar.Subordinators.Has(text[end].Word) && !grammar.SubjectPronouns.Has(text[end].Word) && text[end].Word != "and" {
		end++
	}
	isVerb := func(piece grammar.Piece) bool { return piece.HasTag("VB") && piece.Tag != "VBG" || isAuxiliary(piece) }
	hasOtherVerb := index-start > 1 && slices.ContainsFunc(text[start+1:index-1], isVerb) || index+2 < end && (hasFiniteVerb(text[index+2:end]) || isAuxiliary(after))
	isPredicate := next.HasTag("JJ") || next.Entry.IsAdjective() || grammar.IsGerund(next.Token) || grammar.IsPastForm(next.Token)
	return !hasOtherVerb && (next.Tag == "CD" || isPredicate && (!isNoun(after) || vagueWords.Has(after.Word) || weekdays.Has(after.Word)))
}

// expandClitic returns the full form of the contracted word at index.
func expandClitic(text grammar.Text, index int) grammar.Piece {
	piece, next := text[index], getPiece(text, skipAdverbs(text, index+1))
	switch {
	case piece.Word == "us" || piece.Word == "'s" && !isVerbClitic(text, index):
	case (piece.Word == "'s" || piece.Word == "is") && isOneOf(next.Word, "got", "been", "gone", "had"):
		return newPiece("has", "VBZ")
	case (piece.Word == "'s" || piece.Word == "is") && grammar.IsPastForm(next.Token):
		// "Is" and "has" both fit before a participle, so the contraction stays.
		piece.Word, piece.Tag = "is", "VBZ"
	case text[index-1].Word == "there" && piece.Word == "is" && hasPluralHead(text[index+1:]):
		return newPiece("are", "VBP")
	case piece.Word == "'s":
		return newPiece("is", "VBZ")
	case piece.Word == "would" && (next.Word == "better" || next.Word == "been" || grammar.IsPastForm(next.Token)):
		return newPiece("had", "VBD")
	default:
		piece.Text, piece.HasSpaceBefore = piece.Word, true
	}
	return piece
}

// hasPluralHead reports whether the noun phrase that text starts with is plural.
func hasPluralHead(text grammar.Text) bool {
	head := slices.IndexFunc(text, func(piece grammar.Piece) bool { return isNoun(piece) || grammar.Prepositions.Has(piece.Word) })
	return head >= 0 && isPlural(text[head]) && !isNoun(getPiece(text, head+1)) && text[0].Word != "a"
}

// expandContractions writes "we're" as "we are", and "we've got" as "we have".
func expandContractions(text grammar.Text) grammar.Text {
	result := make(grammar.Text, 0, len(text))
	for index, piece := range text {
		host := findHost(result, len(result))
		if piece.Word == "got" && (result.WordAt(host) == "have" || result.WordAt(host) == "has") &&
			!hasNegation(result[host:]) && !grammar.ObjectPronouns.Has(text.WordAt(index+1)) {
			result = slices.Concat(result[:host], result[host+1:], result[host:host+1])
			continue
		}
		if len(result) > 0 && piece.IsWord() && !piece.HasSpaceBefore && text[index-1].IsWord() {
			if piece = expandClitic(text, index); piece.Word == "not" {
				result[len(result)-1].Text = result[len(result)-1].Word
			}
		}
		if piece.Word == "em" {
			piece = newPiece("them", "PRP")
		}
		if piece.Word == "not" && result.WordAt(len(result)-1) == "can" {
			piece.HasSpaceBefore = false
		}
		result = append(result, piece)
	}
	return result
}
