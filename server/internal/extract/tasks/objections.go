package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// maxCellCount bounds the search of a table row for an owner or a status.
const maxCellCount = 12

// listObjections returns the reasons why c may be no task despite its construction.
func (c *candidate) listObjections() []string {
	end := c.findClauseEnd()
	// Without punctuation a clause has no clear start, so only the nearest words count.
	const maxLeadLength = 4
	clauseStart := max(grammar.FindClauseStart(c.Sentence, c.getLeadStart()), c.getLeadStart()-maxLeadLength)
	lead, own, after := c.Words[max(0, clauseStart-1):c.head], c.Words[c.head:end], c.Words[end:]
	isExplicit := c.getConstruction() == constructionFramed || c.hasDueDate() || len(c.urgencyCues) > 0
	isOthers := !c.IsSpeech() && c.form == formVerb && c.subject.class == subjectOther && c.getConstruction() != constructionImperative && !c.isOwnedBySpeaker()
	checks := []struct {
		name    string
		applies bool
	}{
		{"question", c.isQuestion() && !c.IsSpeech() && !c.isJotting() && c.frame != frameRequest && c.frame != frameAsk && !slices.Contains(after, ",") && !c.isAnswered()},
		{"hedge", hedges.Find(lead).Exists() || hedges.MatchBefore(c.Words, end).Exists()},
		{"condition", c.followsCondition() && c.WordAt(c.getLeadStart()-1) != "so" && len(c.urgencyCues) == 0 && c.frame != frameRequest && c.frame != frameAsk},
		{"negation", c.frame != frameReminder && c.frame != frameOverdue && c.frame != frameAsk && slices.ContainsFunc(lead, negations.Has)},
		{"withdrawal", c.isWithdrawn(end)},
		{"involuntary", c.form == formVerb && verbClasses.GetClass(c.getVerb()) == "involuntary"},
		{"fact", c.form == formFragment && c.statesFact()},
		{"idiom", idioms.MatchAt(c.Words, c.head).Exists() || c.getVerb() == "find" && (slices.Contains(own, "attached") || slices.Contains(own, "enclosed"))},
		{"delegation", isOthers && !c.subject.isInherited && c.frame != frameInfinitive},
		{"other subject", isOthers},
		{"subordinate", c.frame == framePresent && grammar.Subordinators.Has(c.WordAt(c.getLeadStart()-1))},
		{"continuation", c.continuesRejectedVerb()},
		{"state verb", c.form == formVerb && verbClasses.GetClass(c.getVerb()) == "state" && !c.hasDueDate()},
		{"habit", !c.IsSpeech() && (habits.Find(lead).Exists() || habits.MatchBefore(c.Words, end).Exists() || slices.Contains(own, "every")) && !c.hasDueDate()},
		{"procedure", c.IsSpeech() && (meetingProcedure.MatchAt(c.Words, c.head).Exists() || meetingObjects.Find(c.Words[c.head:]).Exists()) && (!c.hasDueDate() || c.subject.class == "we" && slices.Contains(c.Words, "today"))},
		{"outsider", c.IsSpeech() && c.subject.class == subjectOther && c.subject.person == nil && c.getConstruction() == constructionFramed && c.frame != frameRequest && !c.isDelivery()},
		{"musing", c.isMusing(own)},
		{"decision", c.isDecision()},
		{"refusal", c.IsSpeech() && (c.frame == frameAsk || c.frame == frameSuggestion || c.frame == frameOffer) && c.getReplyClass() == replyRefuse},
		{"section", !isExplicit && excludedSections.Has(c.getSection(c.head))},
		{"owner", c.hasOtherOwner(own)},
		{"past", !isExplicit && c.isPastTense()},
		{"vague", c.isVagueAt(c.head+1) || (c.form == formNoun && c.isVagueAt(c.head+2))},
		{"quotation", c.isQuoted() && c.frame != frameAsk && !politeWords.Find(c.Words).Exists() && (c.subject.class != subjectNone || !c.hasDueDate())},
		{"inversion", c.subject.class != subjectNone && c.subject.position > 0 && grammar.SubjectPronouns.Has(c.skeleton[c.subject.position]) && !c.IsSpeech() && c.frame == frameCommitment && grammar.Auxiliaries.Has(c.skeleton[c.subject.position-1])},
		{"statement", c.frame == frameReminder && !strings.HasSuffix(c.frameText, " to") && c.describeReading() == readingNoun},
		{"no object", c.form != formFragment && c.describeNext() == "end" && !c.hasDueDate() && c.frame != frameNeeded},
		{"aside", c.isInParentheses() && !isExplicit},
		{"modal", c.framePosition > 0 && modals.Has(c.skeleton[c.framePosition-1]) && c.getConstruction() == constructionFramed && c.frame != frameRequest && c.frame != frameNegated},
	}
	var objections []string
	for _, check := range checks {
		if check.applies {
			objections = append(objections, check.name)
		}
	}
	return objections
}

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

// continuesRejectedVerb reports whether c shares a frame that is no task: "they want to redo it and launch".
func (c *candidate) continuesRejectedVerb() bool {
	isLinked := c.frame == frameAnd || c.frame == "or" || (c.frame == frameComma && c.WordAt(c.head-1) == "then")
	if !isLinked {
		return false
	}
	var earlier *candidate
	for _, other := range c.candidates {
		if other.head < c.head && other.form != formFragment && (other.isTask || other.getConstruction() == constructionFramed || other.frame == frameInfinitive) {
			earlier = other
		}
	}
	return earlier != nil && len(c.listTasks()) == 0 && !c.hasFiniteVerb(document.Span{Start: earlier.head + 1, End: c.head})
}

// isDecision reports whether c is what a group settled, which is an agreement rather than a task.
func (c *candidate) isDecision() bool {
	if c.IsSpeech() {
		return c.subject.class == "we" && (strings.Contains(c.frameText, "agree") || strings.Contains(c.frameText, "decide"))
	}
	return c.frame == frameStart && c.head == 2 && decisionLabels.Has(c.Words[0])
}

// isAnswered reports whether the sentence after a question accepts it: "Can I send it? Yes."
func (p *passage) isAnswered() bool {
	return p.isSameBlock(p.next) && p.next.classifyReply() != "" && p.next.classifyReply() != replyRefuse
}

// hasOtherOwner reports whether a label or an owner column gives the action to a named person.
func (c *candidate) hasOtherOwner(own []string) bool {
	if c.IsSpeech() || c.subject.class == "i" || slices.Contains(own, "her") || slices.Contains(own, "him") || slices.Contains(own, "his") {
		return false
	}
	if c.Block.Kind != document.BlockTableRow {
		return c.getSection(c.head) == string(document.KindPerson) && c.frame != frameRequest && c.frame != frameAsk && !politeWords.Find(c.Words).Exists()
	}
	cell := c.passage
	for c.isSameBlock(cell.previous) && c.Index-cell.Index < maxCellCount {
		cell = cell.previous
	}
	for ; c.isSameBlock(cell) && cell.Index-c.Index <= maxCellCount; cell = cell.next {
		if cell.introduction != nil && ownerColumns.Find(cell.introduction.Words).Exists() {
			isObject := slices.ContainsFunc(c.Names, func(name document.Name) bool { return len(cell.Names) > 0 && name.Entity == cell.Names[0].Entity })
			return cell != c.passage && !isObject && !selfWords.Find(cell.Words).Exists()
		}
	}
	return false
}
