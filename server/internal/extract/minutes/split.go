package minutes

import (
	"slices"

	"daymark/server/internal/extract/grammar"
)

// chunk is a run of words between two marks or two run-on clauses.
type chunk struct {
	// opening and closing hold the discourse markers around text.
	opening, closing []string
	text             grammar.Text
	hasQuestionMark  bool
}

func (c chunk) isClause() bool {
	return findVerb(c.text) > 0 || isInverted(c.text) || isOpenQuestion(c.text) || isImperative(c.text) || leadIns.MatchAt(listWords(c.text), 0).Exists()
}

// splitSentence returns the clauses of text. The speech engine joins sentences with a comma or
// with nothing, so a sentence of a transcript often holds several.
func splitSentence(text grammar.Text) []chunk {
	var chunks []chunk
	var opening []string
	add := func(part grammar.Text, hasQuestionMark bool) {
		current := trimMarkers(part)
		current.opening, current.hasQuestionMark = slices.Concat(opening, current.opening), hasQuestionMark
		if opening = nil; len(current.text) == 0 && !hasQuestionMark {
			opening = slices.Concat(current.opening, current.closing)
		} else {
			chunks = append(chunks, current)
		}
	}
	words, start := listWords(text), 0
	for index, piece := range text {
		switch {
		case grammar.IsSeparator(piece.Token) && piece.Word != "(" && piece.Word != ")":
			add(text[start:index], piece.Word[0] == '?')
			start = index + 1
		case index > start && startsRunOn(text[start:], words[start:], index-start):
			add(text[start:index], false)
			start = index
		}
	}
	if add(text[start:], false); len(chunks) > 0 && slices.Equal(opening, []string{"then"}) {
		last := &chunks[len(chunks)-1]
		last.closing = slices.Concat(last.closing, opening)
	} else if len(opening) > 0 {
		chunks = append(chunks, chunk{opening: opening})
	}
	return joinChunks(chunks)
}

// startsRunOn reports whether a new clause starts at text[index], with no mark before it.
func startsRunOn(text grammar.Text, words []string, index int) bool {
	word, previous, rest := words[index], text[index-1], text[index:]
	isLink := word == "and" || word == "but" || word == "so" || word == "because"
	isOpener := clauseOpeners.MatchAt(words, index).Exists() || topicOpeners.MatchAt(words, index).End > index+1 && (word == "the" || word == "next") && isCopula(pieceAt(text, topicOpeners.MatchAt(words, index).End))
	if !isLink && !isOpener && !grammar.SubjectPronouns.Has(word) && !isArticle(text[index]) || word == "'s" || isDangling(previous) {
		return false
	}
	left := trimMarkers(text[:index]).text
	if len(left) == 0 || isUnfinished(left) && !isOpener {
		return false
	}
	if isOpenQuestion(left) && !hasVerbTag(left) || isInverted(text[len(text[:index])-len(left):]) && word == "because" {
		return false
	}
	if isOpener {
		isPredicate := isCopula(previous) || slices.Contains([]string{"not", "everyone", "everybody", "all", "you", "that"}, previous.Word) && (word == "okay" || word == "alright")
		return !isPredicate && (!isEmbedding(previous) || isNoun(previous) || previous.Word == "that") && !slices.ContainsFunc(left, func(piece grammar.Piece) bool { return conditionWords.Has(piece.Word) })
	}
	verb := findVerb(left)
	if isLink {
		isInScope := slices.ContainsFunc(left, func(piece grammar.Piece) bool { return conditionWords.Has(piece.Word) })
		rest = trimMarkers(rest).text
		return !isInScope && (verb > 0 || word != "and" || len(rest) > 0 && rest[0].Tag == "PRP") && (startsWithSubject(rest) || isInverted(rest) && rest[1].Tag == "PRP")
	}
	if (word == "you" || word == "it" || word == "there") && !isAuxiliary(pieceAt(rest, 1)) {
		return false
	}
	isComplete := verb > 0 && verb < len(left)-1 && !grammar.Prepositions.Has(previous.Word) && (!previous.HasTag("VB") || previous.Tag == "VBN")
	if !isComplete || slices.ContainsFunc(left, isEmbedding) || !startsWithSubject(rest) {
		return false
	}
	// A relative clause, as in "the site you have got", ends without its object.
	last := rest[len(rest)-1]
	return !isNoun(previous) || len(rest) > findVerb(rest)+2 && !last.HasTag("VB") && !grammar.Prepositions.Has(last.Word)
}

// trimMarkers separates the discourse markers at both ends of text from its content.
func trimMarkers(text grammar.Text) chunk {
	words, start, end := listWords(text), 0, len(text)
	for marker := discourseMarkers.MatchAt(words, start); marker.Exists() && isDiscourseMarker(text, marker.Start, marker.End); marker = discourseMarkers.MatchAt(words, start) {
		start = marker.End
	}
	for closer := closers.MatchBefore(words, end); closer.Exists() && closer.Start > start; closer = closers.MatchBefore(words, end) {
		if previous := text[closer.Start-1]; isDangling(previous) || isAuxiliary(previous) || previous.Tag == "RB" || previous.Word == "be" || clauseHeads.Has(previous.Word) || clauseHeads.Has(previous.BaseVerb) {
			break
		}
		end = closer.Start
	}
	return chunk{opening: words[:start:start], text: text[start:end:end], closing: words[end:]}
}

// isDiscourseMarker tells "no we can't" from "no auction", and "good so" from "good coffee".
func isDiscourseMarker(text grammar.Text, start, end int) bool {
	if end == len(text) {
		return true
	}
	next := text[end]
	switch word := text[start].Word; {
	case end-start > 1:
		return true
	case word == "no" || word == "good" || word == "great" || word == "fine" || word == "fair" || word == "perfect" || word == "cool" || word == "lovely" || word == "nice" || word == "true" || word == "same":
		return next.Tag == "PRP" || isArticle(next) || isDemonstrative(next) || next.Word == "there" || next.Word == "not" || next.Word == "let" || discourseMarkers.Has(next.Word) || isInverted(text[end:])
	case word == "look" || word == "thanks" || word == "sorry":
		return !grammar.Prepositions.Has(next.Word)
	}
	return true
}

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
		if !isUnfinished(previous.text) {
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

func continuesChunk(previous, current chunk, following []chunk) bool {
	if len(previous.text) == 0 || len(current.text) == 0 || previous.hasQuestionMark {
		return false
	}
	first, isBare := current.text[0], len(current.opening) == 0 || len(current.opening) == 1 && findLink(current.opening) != "" && current.opening[0] != "so"
	switch {
	case isUnfinished(previous.text):
		return !current.isClause() && hasContent(current.text) || isImperative(current.text) && !isCopula(previous.text[len(previous.text)-1]) && first.Word != "let"
	case isAdverbial(previous.text):
		return current.isClause() && !isOpenQuestion(current.text) && (hasContent(previous.text) || isBare) && !topicOpeners.MatchAt(listWords(previous.text), 0).Exists()
	case isAdverbial(current.text) && len(following) > 0 && len(following[0].opening) == 0 && findVerb(following[0].text) > 0 && (conditionWords.Has(first.Word) || !isBare):
		return false
	case isAdverbial(current.text):
		return isBare && hasContent(previous.text)
	case !isBare || !hasContent(previous.text) || !hasContent(current.text) || first.Word == "which":
		return false
	case isFinite(first) && !isInverted(current.text):
		return true
	}
	isApposition := len(following) > 0 && len(following[0].text) > 0 && isFinite(following[0].text[0]) && !isInverted(following[0].text)
	isVocative := len(current.text) == 1 && isPerson(first) && !isApposition && (previous.isClause() || len(following) > 0 && following[0].isClause())
	return !current.isClause() && !isVocative && !topicOpeners.Find(listWords(current.text)).Exists() && (previous.isClause() || !topicOpeners.Find(listWords(previous.text)).Exists())
}

// isAdverbial reports whether text only sets the scene for a clause: "in testing", "if it rains".
func isAdverbial(text grammar.Text) bool {
	verbCount := 0
	for _, piece := range text {
		verbCount += countIf(isFinite(piece))
	}
	words := listWords(text)
	isCondition := conditionWords.MatchAt(words, 0).Exists() && !isOpenQuestion(text) || len(text) > 1 && clauseConjunctions.Has(words[0]) && startsWithSubject(text[1:])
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
