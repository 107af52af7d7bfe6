package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// The classes of stance, from the weakest to the strongest; cues.txt holds their phrases.
const (
	stanceYes   = "yes"
	stanceDoubt = "doubt"
	stanceNo    = "no"
	stanceOpen  = "open"
)

var stanceRanks = []string{"", stanceYes, stanceDoubt, stanceNo, stanceOpen}

// classifyStance returns how c answers what came before, or "".
func classifyStance(c *clause) string {
	const maxOffset = 3
	stance := ""
	for _, match := range stances.FindAll(c.words) {
		offset, isWord := match.Start-len(c.opening), match.End-match.Start == 1
		isMarker := offset < 0 || offset >= len(c.text) || len(c.text) == 1
		isAnswer := isMarker || match.Class == stanceOpen || !isWord && offset <= maxOffset || match.Class == stanceDoubt && offset == 0
		if isAnswer && slices.Index(stanceRanks, match.Class) > slices.Index(stanceRanks, stance) {
			stance = match.Class
		}
	}
	if opening := c.text.WordAt(0); stance == "" && !stances.MatchAt(c.words, len(c.opening)).Exists() &&
		(opening == "not" || opening == "too" || opening == "no" && len(c.text) == 2) {
		return stanceNo
	}
	if stance == "" && isObjection(c.text) {
		return stanceNo
	}
	// "No, not now" refuses more than it puts off.
	if stance == stanceOpen && slices.Contains(c.opening, "no") && c.text.WordAt(0) == "not" {
		return stanceNo
	}
	return stance
}

// isObjection reports whether text has the form of "that is too high" or "that is more than we have".
func isObjection(text grammar.Text) bool {
	degree := 2 + countIf(isOneOf(text.WordAt(2), "way", "far", "much", "still"))
	return text.WordAt(0) == "that" && text.WordAt(1) == "is" &&
		(text.WordAt(degree) == "too" && text.WordAt(degree+1) != "bad" || text.WordAt(degree) == "more" && text.WordAt(degree+2) == "we")
}

func (c *clause) isAcceptance() bool {
	return c.isReaction() && !c.isQuestion && !hasNegation(c.text) && acceptances.Find(c.words).Exists()
}

// markReservations leaves a proposal open whose "yes" the same speaker takes back: "good idea, but we have no money".
func markReservations(clauses []*clause) {
	const maxDistance = 3
	for index, reply := range clauses {
		if index == 0 || reply.stance != stanceYes || !clauses[index-1].isProposal() || reply.isSameBlock(clauses[index-1]) {
			continue
		}
		if slices.ContainsFunc(clauses[index:min(len(clauses), index+1+maxDistance)], func(later *clause) bool {
			isContrary := slices.Contains(later.words, "but") || slices.Contains(later.words, "although") ||
				slices.Contains(later.words, "think") && document.CountSharedStems(later.stems, clauses[index-1].stems) > 0
			return later.isSameBlock(reply) && isContrary && hasNegation(later.text) && (later == reply || later.stance != stanceYes)
		}) {
			reply.stance = stanceOpen
		}
	}
}

// followsCallForObjections reports whether the last of earlier asks "any objections?", to which "no" consents.
func followsCallForObjections(earlier []*clause) bool {
	const maxDistance = 2
	return slices.ContainsFunc(earlier[max(0, len(earlier)-maxDistance):], func(c *clause) bool { return objectionCalls.Find(c.words).Exists() })
}

// listReplies returns the clauses that answer c: those after it, up to the next question, proposal, topic or task.
func (v *conversation) listReplies(c *clause) []*clause {
	const maxReplyCount = 10
	replies := v.listAfter(c, maxReplyCount)
	end := slices.IndexFunc(replies, func(reply *clause) bool {
		isNewMatter := reply.announcement != nil || reply.isTopicShift() ||
			(reply.isQuestion || reply.leadIn == leadInProposal && !isOpenQuestion(c.gist)) && len(listNounPhrases(reply.gist)) > 0
		isNewMatter = isNewMatter || isInverted(reply.text) && reply.isSameBlock(c) && len(reply.text) > 3
		return reply.stance != stanceOpen && (isNewMatter || v.pointOf[reply] != nil)
	})
	if end < 0 {
		return replies
	}
	return replies[:end]
}

// findVerdict returns the reply that settles the matter: a deferral, else the first stance, else nil.
func findVerdict(replies []*clause) *clause {
	const maxDelay = 5
	if index := slices.IndexFunc(replies, func(reply *clause) bool { return reply.stance == stanceOpen }); index >= 0 {
		return replies[index]
	}
	if index := slices.IndexFunc(replies, func(reply *clause) bool { return reply.stance != "" }); index >= 0 && index < maxDelay {
		return replies[index]
	}
	return nil
}

func getStance(verdict *clause) string {
	if verdict == nil {
		return ""
	}
	return verdict.stance
}

func (c *clause) isTopicShift() bool {
	isHandover := len(c.text) == 1 && isPerson(c.text[0]) && slices.Contains(c.opening, "then")
	shift := topicShifts.Find(c.words)
	// "One more month" counts something.
	isQuantity := shift.Exists() && c.words[shift.End-1] == "more" && shift.Start > len(c.opening)
	return isHandover || len(c.text) == 1 && ordinalShifts.Has(c.text[0].Word) || shift.Exists() && !isQuantity
}
