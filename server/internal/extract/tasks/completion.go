package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// isWithdrawn reports whether the words after end, the next sentence or another cell say that c is done or off.
func (c *candidate) isWithdrawn(end int) bool {
	limit := len(c.Words)
	if later := slices.IndexFunc(c.candidates, func(other *candidate) bool {
		isFramed := other.getConstruction() == constructionFramed && other.frame != frameNegated && other.frame != framePresent
		return other.head > end && other.form == formVerb && isFramed && other.getVerb() != "do"
	}); later >= 0 {
		limit = c.candidates[later].head
	}
	// Without punctuation, only a nearby remark can be told to be about c.
	const maxRemarkDistance = 14
	if c.hasWithdrawal(document.Span{Start: end, End: min(limit, end+maxRemarkDistance)}) || checkMarks.Has(c.Words[0]) || c.isRepeatedInPast(end) ||
		slices.Contains(c.Words[grammar.FindClauseStart(c.Sentence, c.head):c.head], "already") {
		return true
	}
	for next := c.next; c.isSameBlock(next) && !c.IsSpeech() && next.Index-c.Index <= maxCellCount; next = next.next {
		isRemark := next == c.next && !next.StartsLine && len(next.Words) <= 2*maxLabelLength && limit == len(c.Words)
		if (isRemark || c.Block.Kind == document.BlockTableRow) && next.hasWithdrawal(document.Span{End: min(len(next.Words), maxLabelLength)}) {
			return true
		}
	}
	return false
}

// hasWithdrawal reports whether span says "done" or "no need" of an earlier action, rather than of an object of its own.
func (p *passage) hasWithdrawal(span document.Span) bool {
	return slices.ContainsFunc(withdrawals.FindAll(p.Words[:span.End]), func(cue lexicon.Match) bool {
		next, leadLength := p.TokenAt(cue.End), cue.Start-grammar.FindClauseStart(p.Sentence, cue.Start)
		if cue.Start < span.Start || p.WordAt(cue.Start-1) == "not" || p.findUrgencyAt(cue.End-1).Exists() {
			return false
		}
		hasOwnSubject := leadLength > 0 && (p.Tokens[cue.Start-1].HasTag("NN") || p.NameAt(cue.Start-1) != nil)
		if cue.Class == "withdrawal words" {
			return leadLength <= 1 && !next.IsWord() && (!hasOwnSubject || p.Words[cue.Start] == "did")
		}
		hasOwnObject := next.Word == "to" && p.TokenAt(cue.End+1).IsWord() || next.Word == "for" || next.Word == "with" && !grammar.ObjectPronouns.Has(p.WordAt(cue.End+1)) || grammar.Determiners.Has(next.Word) && next.Word != "that" || next.HasTag("NN") && p.findDateAt(cue.End) == nil
		// "Bingo was cancelled", as a sentence of its own, is about bingo.
		isOtherNews := span.Start == 0 && hasOwnSubject && p.Words[cue.End-1] == "cancelled"
		return cue.Class == "check marks" || !hasOwnObject && !isOtherNews
	})
}

// isRepeatedInPast reports whether the verb returns in the past tense after end: "asked me to sign, signed it".
func (c *candidate) isRepeatedInPast(end int) bool {
	for index := end; index < len(c.Words); index++ {
		if token := c.Tokens[index]; token.BaseVerb == c.getVerb() && grammar.IsPastForm(token) && c.Words[index-1] != "not" && c.WordAt(index+1) == "it" {
			return true
		}
	}
	return false
}

// isPastTense reports whether a verb such as "put" or "read" stands among past verbs.
func (c *candidate) isPastTense() bool {
	if verbClasses.GetClass(c.getVerb()) != "same past" || c.form != formVerb || c.getSection(c.head) == sectionTodo {
		return false
	}
	opensInPast := func(p *passage) bool { return p != nil && p.describeOpening() == "past" }
	return opensInPast(c.previous) || opensInPast(c.next) || opensInPast(c.passage) ||
		slices.ContainsFunc(c.Tokens, func(token document.Token) bool { return token.Tag == "VBD" && grammar.IsPastForm(token) })
}
