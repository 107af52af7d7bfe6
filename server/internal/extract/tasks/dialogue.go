package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

const (
	replyVolunteer = "volunteer"
	replyRefuse    = "refuse"
)

// replyWindow is the number of sentences after a request in which its answer is expected.
const replyWindow = 3

// listReplies returns the spoken sentences that follow p.
func (p *passage) listReplies() []*passage {
	var following []*passage
	for next := p.next; next != nil && next.IsSpeech() && len(following) < replyWindow; next = next.next {
		following = append(following, next)
	}
	return following
}

// classifyReply returns "volunteer", "accept", "refuse" or "", from the first words of p.
func (p *passage) classifyReply() string {
	const openingLength = 6
	if volunteering.Find(p.Words).Exists() {
		return replyVolunteer
	}
	class := ""
	for _, cue := range replies.FindAll(p.Words[:min(len(p.Words), openingLength)]) {
		// "Sure, but not today" accepts, and "yeah, no" refuses.
		if cue.Class == replyRefuse && (class == "" || cue.Start <= 2) {
			return cue.Class
		}
		if cue.Start <= 2 {
			class = cue.Class
		}
	}
	return class
}

// getReplyClass returns the class of the first answer to p.
func (p *passage) getReplyClass() string {
	for _, reply := range p.listReplies() {
		if class := reply.classifyReply(); class != "" {
			return class
		}
		if !p.isSameBlock(reply) {
			break
		}
	}
	return ""
}

func (c *candidate) addDialogueFeatures(set *featureSet) {
	reply := c.getReplyClass()
	set.add("reply", reply)
	set.add("reply frame", reply, c.frame, c.subject.class)
	set.addIf(c.findAddressee() != nil, "addressee")
}

// isTakenOn reports whether the next sentence volunteers for c: "Someone should call them." "I'll do that."
func (c *candidate) isTakenOn() bool {
	if !c.IsSpeech() || c.next == nil || c.getConstruction() != constructionFramed || c.frame == frameNegated || c.frame == "past" || c.frame == framePresent {
		return false
	}
	return c.next.classifyReply() == replyVolunteer && lexicon.IsActionVerb(c.getVerb()) && !c.isVolunteering()
}

// isVolunteering reports whether c is part of a phrase such as "I'll do that".
func (c *candidate) isVolunteering() bool {
	return slices.ContainsFunc(volunteering.FindAll(c.Words), func(cue lexicon.Match) bool { return cue.Start <= c.head && c.head < cue.End })
}

// findAddressee returns the person who is asked in "Ana, can you …" or "can you …, Ana?".
func (c *candidate) findAddressee() *document.Entity {
	isAddressed := c.frame == frameAsk || c.subject.class == "you" || c.frame == frameComma || c.frame == frameReminder || c.frame == frameBare
	if !isAddressed {
		return nil
	}
	for _, name := range slices.Backward(c.Names) {
		before, after := c.TokenAt(name.Start-1), c.TokenAt(name.End)
		isBefore := name.End <= c.head && (after.Word == "," || name.End >= c.getLeadStart()) && !grammar.Prepositions.Has(before.Word)
		isAfter := name.Start > c.head && before.Word == "," && !after.IsWord()
		if name.Entity.Kind == document.KindPerson && (isBefore || isAfter) {
			return name.Entity
		}
	}
	if name := c.NameAt(0); name != nil && name.Entity.Kind == document.KindPerson && c.frame == frameAsk && c.WordAt(name.End) == "you" {
		return name.Entity
	}
	if previous := c.previous; previous != nil && len(previous.skeleton) <= 3 && len(previous.Names) == 1 && c.isSameBlock(previous) &&
		previous.Names[0].Entity.Kind == document.KindPerson {
		return previous.Names[0].Entity
	}
	return nil
}

// findAssignee returns the named person who is to do a task from a meeting.
func (c *candidate) findAssignee() *document.Entity {
	if addressee := c.findAddressee(); addressee != nil {
		return addressee
	}
	if earlier := c.findEarlierVerb(); c.frame == frameAnd && earlier != nil && earlier.isTask {
		return earlier.findAssignee()
	}
	if c.form == formNoun {
		return nil
	}
	return c.subject.person
}

// acceptsRequest reports whether c only confirms the task just asked for: "Sure, I'll call him tomorrow".
func (c *candidate) acceptsRequest() bool {
	if !c.IsSpeech() || c.previous == nil || c.findEarlierVerb() != nil && c.findEarlierVerb().isTask {
		return false
	}
	requests := c.previous.listTasks()
	if len(requests) == 0 || c.classifyReply() == replyRefuse {
		return false
	}
	request := requests[len(requests)-1]
	hasPronoun := grammar.ObjectPronouns.Has(c.WordAt(c.head+1)) || c.WordAt(c.head+1) == "that" || c.WordAt(c.head+2) == "it"
	return hasPronoun && (request.getVerb() == c.getVerb() || (request.frame == frameAsk || request.subject.class == subjectOther) && c.classifyReply() != "")
}

// isFirmlyAssigned reports whether a spoken action has a date, a named owner, or a speaker who says "I will".
func (c *candidate) isFirmlyAssigned() bool {
	isPromise := c.frame == frameCommitment && c.subject.class == "i" && lexicon.IsActionVerb(c.getVerb())
	return isPromise || c.isTakenOn() || c.hasDueDate() || c.findAssignee() != nil
}

// isMusing reports whether a spoken action without a date is vague, or is about people in general.
func (c *candidate) isMusing() bool {
	isGeneral := c.subject.class == "you" && c.frame != frameAsk && c.findAddressee() == nil && c.getReplyClass() != replyVolunteer
	return !c.hasDueDate() && (isGeneral || musings.Find(c.Words[c.head:c.findClauseEnd()]).Exists())
}
