package minutes

import (
	"slices"

	"daymark/server/internal/extract/grammar"
)

// joinChunks puts each chunk that cannot stand alone back with the clause that it belongs to.
func joinChunks(chunks []chunk) []chunk {
	var joined []chunk
	for index, current := range chunks {
		if len(joined) == 0 || !continuesChunk(joined[len(joined)-1], current, chunks[index+1:]) {
			joined = append(joined, current)
			continue
		}
		previous := &joined[len(joined)-1]
		var separator grammar.Text
		if !isUnfinished(previous.text) && !isLeadInOnly(previous.text) {
			separator = grammar.Text{newMark(",")}
		}
		if link := findLink(current.opening); link != "" {
			separator = append(separator, newPiece(link, "CC"))
		}
		previous.text = slices.Concat(previous.text, separator, current.text)
		previous.closing, previous.hasQuestionMark = current.closing, current.hasQuestionMark
	}
	return joined
}

// continuesChunk reports whether current belongs to previous. following holds the rest of the sentence.
func continuesChunk(previous, current chunk, following []chunk) bool {
	if len(previous.text) == 0 || len(current.text) == 0 || previous.hasQuestionMark {
		return false
	}
	first, isBare := current.text[0], len(current.opening) == 0 || len(current.opening) == 1 && findLink(current.opening) != "" && current.opening[0] != "so"
	switch {
	case isLeadInOnly(previous.text) && len(current.opening) == 0:
		return hasContent(current.text)
	case isUnfinished(previous.text):
		return !current.isClause() && hasContent(current.text) || isImperative(current.text) && !isCopula(previous.text[len(previous.text)-1]) && first.Word != "let"
	case isAdverbial(previous.text):
		return current.isClause() && !slices.Contains(current.opening, "no") && !isOpenQuestion(current.text) &&
			(hasContent(previous.text) || isBare) && !topicOpeners.MatchAt(listWords(previous.text), 0).Exists()
	case isAdverbial(current.text) && len(following) > 0 && len(following[0].opening) == 0 &&
		findVerb(following[0].text) > 0 && (conditionWords.Has(first.Word) || !isBare):
		return false
	case isAdverbial(current.text):
		return isBare && hasContent(previous.text)
	case !isBare || !hasContent(previous.text) || !hasContent(current.text):
		return false
	case first.Word == "which":
		return hasDigits(current.text) && findVerb(previous.text) > 0
	case isFinite(first) && !isInverted(current.text):
		return true
	}
	isApposition := len(following) > 0 && len(following[0].text) > 0 && isFinite(following[0].text[0]) && !isInverted(following[0].text)
	isVocative := len(current.text) == 1 && (isPerson(first) || first.Entry.IsPersonNoun() && !isPlural(first)) &&
		!isApposition && (previous.isClause() || len(following) > 0 && following[0].isClause())
	return !current.isClause() && !isVocative && !topicOpeners.Find(listWords(current.text)).Exists() &&
		(previous.isClause() || !topicOpeners.Find(listWords(previous.text)).Exists())
}

// isLeadInOnly reports whether text only leads into a question or a proposal, as "can we agree" does.
func isLeadInOnly(text grammar.Text) bool {
	leadIn := leadIns.MatchAt(listWords(text), 0)
	return leadIn.End == len(text) && (leadIn.Class == leadInPoll || leadIn.Class == leadInProposal) && text[0].Word != "everyone"
}

// isAdverbial reports whether text only sets the scene for a clause: "in testing", "if it rains".
func isAdverbial(text grammar.Text) bool {
	verbCount, words := countFiniteVerbs(text), listWords(text)
	isCondition := conditionWords.MatchAt(words, 0).Exists() && !isOpenQuestion(text) ||
		len(text) > 1 && clauseConjunctions.Has(words[0]) && startsWithSubject(text[1:])
	return isCondition && verbCount <= 1 || verbCount == 0 && len(text) > 1 && grammar.Prepositions.Has(words[0]) && words[0] != "about" && words[0] != "around"
}

// findLink returns the conjunction that ends opening, or "".
func findLink(opening []string) string {
	for _, word := range slices.Backward(opening) {
		switch word {
		case "and", "but", "so", "because", "or":
			return word
		case "then", "also":
		default:
			return ""
		}
	}
	return ""
}
