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
	case c.frame == frameNeeded || c.frame == framePriority || c.isDelivery():
		return supportStrong
	case c.getConstruction() == constructionImperative || c.frame == frameAnd:
		return c.getImperativeSupport()
	case (bindingFrames.Has(c.frame) || c.IsSpeech() && c.frame == "offer" && c.hasDueDate()) && c.isOwnedBySpeaker():
		return supportStrong
	case c.isOwnedBySpeaker() && (c.hasDueDate() || c.IsSpeech() && c.frame == "offer") && c.frame != frameInfinitive && c.frame != "negated" && c.frame != "past":
		return supportWeak
	case c.frame == frameInfinitive && c.hasDueDate() && (c.subject.class == subjectThing || c.IsSpeech()):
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
		return c.IsSpeech() || c.frame == frameRequest || c.frame == frameReminder || strings.Contains(c.frameText, " i ")
	}
	return c.frame == frameRequest || c.frame == frameReminder || c.frame == "ask" || ownFrames.Find(strings.Fields(c.frameText)).Exists()
}

// isDelivery reports whether c is the verb of "the contract has to go out".
func (c *candidate) isDelivery() bool {
	next := c.WordAt(c.head + 1)
	return c.Words[c.head] == "go" && c.frame == "obligation" && c.subject.class != "i" && c.subject.class != "we" && c.subject.class != subjectNone && c.subject.person == nil && !c.subject.isInherited &&
		(next == "out" || next == "to" || next == "back" || next == "in" || next == "off")
}

func (p *passage) hasDeadline() bool {
	return slices.ContainsFunc(p.dates, func(date duedate.Expression) bool {
		return date.Role == duedate.RoleDeadline && p.Words[date.Start] != "until"
	})
}

func (c *candidate) hasDueDate() bool {
	end := c.findTitleEnd(len(c.Words))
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
	case c.frame == frameBare:
		if reading == readingVerb && c.hasDueDate() && grammar.ObjectPronouns.Has(c.WordAt(c.head+1)) && !c.Tokens[c.head-1].HasTag("VB") {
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
	case isVerb:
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
	case c.frame == "owed" && c.frameText == "owe" && isWriter:
		return supportStrong
	case c.frame == "owed":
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

func (c *candidate) getFragmentSupport() string {
	section := c.getSection(c.head)
	switch {
	case section == sectionTodo || (c.isListItem() && c.frame != frameDue && c.hasDeadline() && !slices.ContainsFunc(c.Tokens, grammar.IsPastForm)):
		return supportStrong
	case c.frame == frameDue || c.isListItem() && c.previous == nil && c.next == nil:
		return supportWeak
	}
	return supportNone
}
