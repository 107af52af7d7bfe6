package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/grammar"
)

// objection is a reason why a candidate may be no task. frames.txt lists the names that are vetoes.
type objection struct {
	name    string
	applies bool
}

// listObjections returns the names of the reasons why c may be no task despite its construction.
func (c *candidate) listObjections() []string {
	var names []string
	for _, check := range slices.Concat(c.checkCertainty(), c.checkAction(), c.checkOwner(), c.checkSpeech()) {
		if check.applies {
			names = append(names, check.name)
		}
	}
	return names
}

// isExplicit reports whether a frame, a date or an urgency cue marks c.
func (c *candidate) isExplicit() bool {
	return c.getConstruction() == constructionFramed || c.hasDueDate() || len(c.urgencyCues) > 0
}

// checkCertainty asks whether the action is still to be done, for certain and once.
func (c *candidate) checkCertainty() []objection {
	// Without punctuation a clause has no clear start, so only the nearest words count.
	const maxLeadLength = 4
	end, leadStart, isFramed := c.findClauseEnd(), c.getLeadStart(), c.getConstruction() == constructionFramed
	clauseStart := max(grammar.FindClauseStart(c.Sentence, leadStart), leadStart-maxLeadLength)
	lead, opener := c.Words[max(0, clauseStart-1):c.head], c.WordAt(leadStart-1)
	isRequest := (c.frame == frameRequest || c.frame == frameAsk) && !questionWords.Find(lead).Exists()
	isWritten := !c.IsSpeech()
	isFollowedByClause := slices.Contains(c.Words[end:], ",") || c.frame == frameObligation && grammar.SubjectPronouns.Has(c.WordAt(end))
	return []objection{
		{"question", isWritten && c.isQuestion() && !c.isJotting() && !isRequest && !isFollowedByClause && !c.isAnswered()},
		{"inversion", isWritten && c.frame == frameCommitment && grammar.SubjectPronouns.Has(c.WordAt(leadStart)) && grammar.Auxiliaries.Has(opener)},
		{"hedge", hedges.Find(lead).Exists() || hedges.MatchBefore(c.Words, end).Exists()},
		{"modal", isFramed && c.framePosition > 0 && modals.Has(c.skeleton[c.framePosition-1]) && c.frame != frameRequest},
		{"condition", c.followsCondition() && opener != "so" && len(c.urgencyCues) == 0 && !isRequest},
		{"circumstance", isWritten && isFramed && c.frame != frameRequest && c.frame != framePresent && c.subject.class != subjectNone && circumstances.Has(opener)},
		{"subordinate", c.frame == framePresent && grammar.Subordinators.Has(opener)},
		{"negation", c.frame != frameReminder && c.frame != frameOverdue && c.frame != frameAsk && slices.ContainsFunc(lead, negations.Has)},
		{"withdrawal", c.isWithdrawn(end)},
		{"past", !c.isExplicit() && c.isPastTense() || c.WordAt(end) == "and" && c.TokenAt(end+1).Tag == "VBD"},
		{"habit", isWritten && (habits.Find(lead).Exists() || habits.MatchBefore(c.Words, end).Exists() || slices.Contains(c.Words[c.head:end], "every")) && !c.hasDueDate()},
		{"continuation", c.continuesRejectedVerb()},
		{"section", !c.isExplicit() && excludedSections.Has(c.getSection(c.head))},
		{"aside", !c.isExplicit() && c.isInParentheses()},
	}
}

// checkAction asks whether the words name something to do.
func (c *candidate) checkAction() []objection {
	hasVerb, verbClass, next := c.form != formNoun && c.form != formFragment, verbClasses.GetClass(c.getVerb()), c.describeNext()
	isEnclosure := c.getVerb() == "find" && (slices.Contains(c.Words, "attached") || slices.Contains(c.Words, "enclosed"))
	isLabel := c.next != nil && c.next.introduction == c.passage && !c.isListItem() && c.findClauseEnd() >= len(c.Words)-1
	return []objection{
		{"involuntary", hasVerb && verbClass == "involuntary"},
		{"state verb", hasVerb && verbClass == "state" && !c.hasDueDate()},
		{"idiom", idioms.MatchAt(c.Words, c.head).Exists() || isEnclosure},
		{"vague", c.isVagueAt(c.head+1) || (c.form == formNoun && c.isVagueAt(c.head+2))},
		{"no object", hasVerb && next == "end" && !c.hasDueDate() && c.frame != frameNeeded},
		{"fact", c.form == formFragment && c.statesFact()},
		{"statement", c.frame == frameReminder && !strings.HasSuffix(c.frameText, " to") && c.describeReading() == readingNoun},
		{"label", isLabel && !c.hasDueDate() && next != "object"},
		{"arrival", c.frame == frameDue && !slices.ContainsFunc(c.Words, isDeliverable) && !c.isListItem()},
		{"decision", c.isDecision()},
	}
}

// checkOwner asks whether the action falls to the writer of a note.
func (c *candidate) checkOwner() []objection {
	if c.IsSpeech() {
		return nil
	}
	isImperative := c.getConstruction() == constructionImperative
	hasSubject := (c.form == formVerb || c.form == formGerund) && c.frame != frameNeeded && !isImperative
	isOthers := hasSubject && c.subject.class == subjectOther && !c.isOwnedBySpeaker()
	isPolite := c.frame == frameAsk || politeWords.Find(c.Words).Exists()
	return []objection{
		{"delegation", isOthers && !c.subject.isInherited && c.frame != frameInfinitive},
		{"other subject", isOthers},
		{"owner", !isPolite && c.hasOtherOwner()},
		{"quotation", !isPolite && c.isQuoted() && (c.subject.class != subjectNone || !c.hasDueDate())},
		{"appeal", isImperative && c.form == formVerb && c.WordAt(c.head+1) == "me" && c.getVerb() != "remind" && !c.isQuoted()},
	}
}

// checkSpeech asks whether a spoken action is taken on, for after the meeting.
func (c *candidate) checkSpeech() []objection {
	if !c.IsSpeech() {
		return nil
	}
	isProcedure := meetingProcedure.MatchAt(c.Words, c.head).Exists() || meetingObjects.Find(c.Words[c.head:]).Exists()
	isAgenda := c.subject.class == "we" && slices.Contains(c.Words, "today")
	isOutsider := c.subject.class == subjectOther && c.subject.person == nil && c.getConstruction() == constructionFramed
	return []objection{
		{"procedure", isProcedure && (!c.hasDueDate() || isAgenda)},
		{"outsider", isOutsider && c.frame != frameRequest && !c.isDelivery()},
		{"musing", c.isMusing()},
		{"refusal", (c.frame == frameAsk || c.frame == frameSuggestion || c.frame == frameOffer) && c.getReplyClass() == replyRefuse},
	}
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
