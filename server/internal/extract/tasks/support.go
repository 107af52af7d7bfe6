package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// The strengths of support for a candidate. Support and objections are the classifier's main
// features: they let rare wordings share the weight of frequent ones.
const (
	supportStrong = "strong"
	supportWeak   = "weak"
	supportNone   = "none"
)

// getSupport returns how clearly the construction states a task.
func (c *candidate) getSupport() string {
	switch {
	case c.form == formFragment:
		return c.getFragmentSupport()
	case c.form == formNoun:
		return c.getNounSupport()
	case c.frame == framePriority || c.isDelivery() || c.isTakenOn():
		return supportStrong
	case c.form != formVerb && c.frame != frameAnd:
		return c.getInflectedSupport()
	case c.getConstruction() == constructionImperative || c.frame == frameAnd:
		return c.getImperativeSupport()
	case !c.IsSpeech() && !c.hasDueDate() && (c.hasWeakFrame() || c.subject.class == "you" && c.frame != frameAsk) && c.isOwnedBySpeaker():
		return supportWeak
	case (bindingFrames.Has(c.frame) || c.IsSpeech() && c.frame == frameOffer && c.hasDueDate()) && c.isOwnedBySpeaker():
		return supportStrong
	case c.isOwnedBySpeaker() && (c.hasDueDate() || c.IsSpeech() && c.frame == frameOffer) && c.frame != frameInfinitive && c.frame != frameNegated && c.frame != "past":
		return supportWeak
	case c.frame == frameInfinitive && (c.isPendingObject() || c.subject.class == "i" && c.subject.position == 0):
		return supportStrong
	case c.frame == frameInfinitive && c.hasDueDate() && (c.subject.class == subjectThing || c.IsSpeech()):
		return supportWeak
	}
	return supportNone
}

// getInflectedSupport covers "needs cleaning", "has to be sent", "will be sending" and "haven't sent".
// They describe as often as they oblige, so without a date they need a common task verb.
func (c *candidate) getInflectedSupport() string {
	isAction, isDated := lexicon.IsActionVerb(c.getVerb()), c.hasDueDate() || len(c.urgencyCues) > 0
	isPlan := c.frameText == "will be" || c.frameText == "to be" || c.frame == frameOverdue && c.form == formParticiple
	switch {
	case c.frame != frameNeeded && !c.isOwnedBySpeaker(), !isAction && !isDated:
		return supportNone
	case c.frame == frameNeeded && !isPlan, bindingFrames.Has(c.frame) && (!isPlan || isDated && c.frame == frameOverdue):
		return supportStrong
	case isDated || c.frame == frameOverdue:
		return supportWeak
	}
	return supportNone
}

// isOwnedBySpeaker reports whether the action falls to the writer, or in a meeting to anyone.
func (c *candidate) isOwnedBySpeaker() bool {
	switch c.subject.class {
	case "i", "we", subjectNone, "word":
		return true
	case "you", subjectOther:
		return c.IsSpeech() || (c.subject.class == "you" && bindingFrames.Has(c.frame) && c.frame != frameCommitment) || c.frame == frameRequest || c.frame == frameReminder || strings.Contains(c.frameText, " i ")
	}
	return c.frame == frameRequest || c.frame == frameReminder || c.frame == frameAsk || c.followsTaskNoun() || ownFrames.Find(strings.Fields(c.frameText)).Exists()
}

// isDelivery reports whether c is the verb of "the contract has to go out".
func (c *candidate) isDelivery() bool {
	next := c.WordAt(c.head + 1)
	return c.Words[c.head] == "go" && c.frame == frameObligation && c.subject.class != "i" && c.subject.class != "we" && c.subject.class != subjectNone && c.subject.person == nil && !c.subject.isInherited &&
		(next == "out" || next == "to" || next == "back" || next == "in" || next == "off")
}

func (p *passage) hasDeadline() bool {
	return slices.ContainsFunc(p.dates, func(date duedate.Expression) bool {
		return date.Role == duedate.RoleDeadline && p.Words[date.Start] != "until"
	})
}

func (c *candidate) hasDueDate() bool {
	end := c.findClauseEnd()
	return slices.ContainsFunc(c.dates, func(date duedate.Expression) bool {
		return date.Role != duedate.RolePast && date.Role != duedate.RoleReference && date.Start <= end && date.End >= c.getLeadStart()-1
	})
}

func (c *candidate) getImperativeSupport() string {
	reading, earlier := c.describeReading(), c.findEarlierVerb()
	isContinuation := earlier != nil && earlier.isTask
	isVerb := reading == readingVerb || (reading == readingLikelyVerb && lexicon.IsActionVerb(c.getVerb())) || c.form == formGerund
	switch {
	case reading == readingNoun:
		return supportNone
	case c.Tokens[c.head].Entry.VerbUsage == lexicon.VerbNever && !c.hasDueDate():
		return supportNone
	case c.frame == frameBare:
		if reading == readingVerb && c.hasDueDate() && c.describeNext() == "object" && !c.Tokens[c.head-1].HasTag("VB") {
			return supportStrong
		}
		if reading == readingVerb && earlier == nil {
			return supportWeak
		}
		return supportNone
	case c.frame == frameAnd && !isContinuation:
		if earlier == nil && isVerb && c.subject.class == subjectNone && c.form == formVerb {
			return supportWeak
		}
		return supportNone
	case isVerb || reading == readingAlone && c.frame == frameComma && c.Tokens[c.head].Entry.VerbUsage == lexicon.VerbMostly && c.describeNext() == "date":
		return supportStrong
	case reading == readingLikelyVerb || c.hasDueDate():
		return supportWeak
	}
	return supportNone
}

func (c *candidate) getNounSupport() string {
	rest := c.Words[c.head:]
	isMine := slices.Contains(rest, "my") || slices.Contains(rest, "me") || strings.HasSuffix(c.frameText, "my") || strings.Contains(c.frameText, " me ")
	isWriter := c.subject.class == "i" || c.subject.class == subjectNone || c.subject.class == "we"
	switch {
	case c.frame == frameDue:
		return supportNone
	case c.frame == frameRemembered:
		return supportWeak
	case c.frame == frameOwed && c.frameText == "owe" && isWriter:
		return supportStrong
	case c.frame == frameOwed:
		if isWriter && c.hasDueDate() {
			return supportStrong
		}
		return supportNone
	case c.subject.class == subjectOther && (isMine || c.hasDeadline()):
		return supportStrong
	case (isWriter && c.frameText == "need") || c.hasDueDate():
		return supportWeak
	}
	return supportNone
}

// followsTaskNoun reports whether the frame is the "is to" of "the next step is to".
func (c *candidate) followsTaskNoun() bool {
	return c.frame == frameObligation && verbFrames.MatchAt(c.skeleton, c.framePosition).Class == frameCopula
}

// isPendingObject reports whether c is the verb of "I have three essays to mark".
func (c *candidate) isPendingObject() bool {
	const maxObjectLength = 6
	start := max(0, c.framePosition-maxObjectLength)
	verb := possessionVerbs.Find(c.skeleton[start:c.framePosition])
	if !verb.Exists() || start+verb.End == c.framePosition || !lexicon.IsActionVerb(c.getVerb()) {
		return false
	}
	object, next := c.skeleton[start+verb.End:c.framePosition], c.describeNext()
	isSimple := !slices.ContainsFunc(object, func(word string) bool {
		return grammar.IsAbstractNoun(word) || negations.Has(word) || word == namePlaceholder || word == "lots" || grammar.IsFunctionWord(word) && !grammar.Determiners.Has(word)
	})
	hasNoObject := next == "end" || next == "date" || next == "for" || next == "before" || next == "and" || grammar.Particles.Has(next)
	return isSimple && hasNoObject && (start+verb.Start == 0 || c.classifySubject(start+verb.Start-1).class != subjectOther)
}

func (c *candidate) hasWeakFrame() bool {
	frame := strings.Fields(c.frameText)
	return len(frame) > 0 && weakFrames.MatchAt(frame, 0).End == len(frame)
}
