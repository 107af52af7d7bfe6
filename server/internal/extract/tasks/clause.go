package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// isVagueAt reports whether a whole object such as "a break" starts at index.
func (c *candidate) isVagueAt(index int) bool {
	object := vagueObjects.MatchAt(c.Words, index)
	return object.Exists() && (!c.TokenAt(object.End).HasTag("NN") || c.findDateAt(object.End) != nil)
}

// isQuoted reports whether a quotation opens before the head, in its sentence, and is still open.
func (c *candidate) isQuoted() bool {
	isOpen := false
	for _, word := range c.Words[:c.head] {
		isOpen = isOpen != grammar.IsQuotationMark(word)
	}
	return isOpen
}

func (c *candidate) isInParentheses() bool {
	for _, word := range slices.Backward(c.Words[:c.head]) {
		if word == "(" || word == ")" {
			return word == "("
		}
	}
	return false
}

// followsCondition reports whether "if" or an inverted "had" or "were" opens an earlier clause of the sentence.
func (c *candidate) followsCondition() bool {
	const maxDistance = 16
	before := c.Words[max(0, c.head-maxDistance):c.head]
	isInverted := (c.Words[0] == "had" || c.Words[0] == "were") && c.frame == frameHypothetical
	return isInverted || conditions.Find(before).Exists() && !concessions.Find(before).Exists()
}

// continuesRejectedVerb reports whether c shares a frame that is no task: "they want to redo it and launch",
// or the routine "I get up, make tea".
func (c *candidate) continuesRejectedVerb() bool {
	var earlier *candidate
	for _, other := range c.candidates {
		if other.isTask {
			return false
		}
		if other.head < c.head && (other.getConstruction() == constructionFramed || other.frame == frameInfinitive) {
			earlier = other
		}
	}
	if earlier == nil || c.hasFiniteVerb(document.Span{Start: earlier.head + 1, End: c.head}) {
		return false
	}
	isRoutine := earlier.frame == framePresent && !c.hasDueDate()
	return c.frame == frameAnd || c.frame == "or" || (c.frame == frameComma && (isRoutine || c.WordAt(c.head-1) == "then"))
}
