package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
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
		return "volunteer"
	}
	class := ""
	for _, cue := range replies.FindAll(p.Words[:min(len(p.Words), openingLength)]) {
		if cue.Class == "refuse" {
			return cue.Class
		}
		if cue.Start <= 2 {
			class = cue.Class
		}
	}
	return class
}

// findReply returns the first answer to p, and its class.
func (p *passage) findReply() (*passage, string) {
	for _, reply := range p.listReplies() {
		if class := reply.classifyReply(); class != "" {
			return reply, class
		}
		if !p.isSameBlock(reply) {
			break
		}
	}
	return nil, ""
}

func (c *candidate) addDialogueFeatures(set *featureSet) {
	_, reply := c.findReply()
	set.add("reply", reply)
	set.add("reply frame", reply, c.frame, c.subject.class)
	set.addIf(slices.ContainsFunc(c.listReplies(), func(p *passage) bool { return p.classifyReply() == "volunteer" }), "volunteer follows", c.subject.class)
	set.addIf(c.findAddressee() != nil, "addressee")
	set.addIf(meetingProcedure.MatchAt(c.Words, c.head).Exists(), "procedure")
	set.addIf(slices.Contains(c.Words[c.head:], "now"), "now")
	set.addIf(c.isVolunteering(), "volunteering")
}

// isVolunteering reports whether c is part of a phrase such as "I'll do that".
func (c *candidate) isVolunteering() bool {
	return slices.ContainsFunc(volunteering.FindAll(c.Words), func(cue lexicon.Match) bool { return cue.Start <= c.head && c.head < cue.End })
}

// findAddressee returns the person who is asked in "Ana, can you …" or "can you …, Ana?".
func (c *candidate) findAddressee() *document.Entity {
	isAddressed := c.frame == "ask" || c.subject.class == "you" || c.frame == frameComma || c.frame == frameReminder || c.frame == frameBare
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
