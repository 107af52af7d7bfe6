package minutes

import (
	"slices"
	"strings"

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
		if opening = nil; len(current.text) == 0 && (!hasQuestionMark || len(current.opening) == 0) {
			opening = slices.Concat(current.opening, current.closing)
		} else {
			chunks = append(chunks, current)
		}
	}
	words, start := listWords(text), 0
	for start < len(text) {
		end := start
		for end < len(text) && (!grammar.IsSeparator(text[end].Token) || words[end] == "(" || words[end] == ")") {
			end++
		}
		for index := start + 1; index < end; index++ {
			if startsRunOn(text[start:end], words[start:end], index-start) {
				add(text[start:index], false)
				start = index
			}
		}
		add(text[start:end], strings.HasPrefix(text.WordAt(end), "?"))
		start = end + 1
	}
	if len(chunks) > 0 && slices.Equal(opening, []string{"then"}) {
		last := &chunks[len(chunks)-1]
		last.closing = slices.Concat(last.closing, opening)
	} else if len(opening) > 0 {
		chunks = append(chunks, chunk{opening: opening})
	}
	return joinChunks(chunks)
}

// trimMarkers separates the discourse markers at both ends of text from its content.
func trimMarkers(text grammar.Text) chunk {
	words, start, end := listWords(text), 0, len(text)
	for marker := discourseMarkers.MatchAt(words, start); marker.Exists() &&
		isDiscourseMarker(text, marker.Start, marker.End); marker = discourseMarkers.MatchAt(words, start) {
		start = marker.End
	}
	for closer := closers.MatchBefore(words, end); closer.Exists() && closer.Start > start; closer = closers.MatchBefore(words, end) {
		if previous := text[closer.Start-1]; isDangling(previous) || isAuxiliary(previous) || previous.Tag == "RB" ||
			previous.Word == "be" || clauseHeads.Has(previous.Word) || clauseHeads.Has(previous.BaseVerb) {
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
	case (isOneOf(word, "cool", "great", "perfect", "lovely")) && startsWithSubject(text[end:]):
		return true
	case adjectiveMarkers.Has(word):
		return next.Tag == "PRP" || isArticle(next) || isDemonstrative(next) || isOneOf(next.Word, "there", "not", "let") ||
			discourseMarkers.Has(next.Word) || isInverted(text[end:])
	case word == "although":
		return false
	case isOneOf(word, "look", "thanks", "sorry"):
		return !grammar.Prepositions.Has(next.Word)
	}
	return true
}
