package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// addProposals adds a point for each proposal that did not become an agreement, and for each question left open.
func (v *conversation) addProposals() {
	for _, c := range v.clauses {
		isProposal := c.leadIn == leadInProposal || c.leadIn == leadInPoll
		if v.pointOf[c] != nil || c.isReaction() || c.stance == stanceOpen || !isProposal && !c.isQuestion || c.isSmallTalk() {
			continue
		}
		replies := v.listReplies(c)
		verdict := findVerdict(replies)
		kind, text := classifyProposal(getStance(verdict)), v.wordProposal(c)
		switch {
		case c.announcement != nil && getStance(verdict) == stanceOpen && len(replies) > 0 && !slices.ContainsFunc(replies, func(reply *clause) bool { return reply.leadIn == leadInProposal && reply != verdict }):
			text = c.announcement
		case c.announcement != nil || !isProposal && kind != kindOpen:
			continue
		case !isProposal:
			text = wordOpenQuestion(c.text)
		case kind == kindOpen && isImperative(text):
			text = slices.Concat(grammar.Text{newPiece("whether", "IN"), newPiece("to", "TO")}, convertToInnerCase(text))
		}
		if text == nil || !isWellFormed(text) || v.isLong && (!isFluent(text) || !v.isComplete(c) || !isImperative(wordAction(c.gist)) || c.gist[0].Word == "have") || findAnaphor(text) >= 0 || !isConcreteProposal(text, kind) || v.isSettledLater(c, kind) {
			continue
		}
		added := newPoint(kind, convertToWrittenStyle(text), c)
		v.addPoint(added)
		v.addReason(added, replies, verdict)
	}
}

func classifyProposal(stance string) pointKind {
	switch stance {
	case stanceNo:
		return kindRejected
	case stanceOpen, stanceDoubt:
		return kindOpen
	}
	return kindProposed
}

func (v *conversation) wordProposal(c *clause) grammar.Text {
	const referenceWindow = 10
	if topicOpeners.Find(c.words).Exists() {
		return nil
	}
	text := wordAction(c.gist)
	if words := listWords(text); len(text) > 2 && words[0] == "think" && words[1] == "about" {
		text = wordAction(text[2:])
	}
	if len(text) > 1 && len(c.gist) < len(c.text) && (text[0].Word == "do" || text[0].Word == "have") && isArticle(text[1]) {
		text = slices.Clone(text)
		text[0].Tag = "VB"
	}
	// An aside after a comma, as in "mediation, my brother keeps asking", is no part of the proposal.
	if comma := slices.Index(listWords(text), ","); comma > 0 && len(listNounPhrases(text[:comma])) > 0 && !hasNegation(text) {
		text = text[:comma]
	}
	return resolvePronoun(text, v.listBefore(c, referenceWindow))
}

// isConcreteProposal reports whether text tells a reader what was proposed. A bare "what about X" only
// raises a topic, unless it is turned down or put off.
func isConcreteProposal(text grammar.Text, kind pointKind) bool {
	const maxLength = 18
	words := listWords(text)
	isPersonal := slices.ContainsFunc(words, func(word string) bool { return word == "you" || word == "your" || pluralPronouns[word] != "" })
	if isPersonal || len(text) > maxLength || musings.Find(words).Exists() || len(listNounPhrases(text)) == 0 && (!hasNumber(text) || !isImperative(text)) {
		return false
	}
	return kind != kindProposed || isImperative(text) && isInformative(text)
}

// isSettledLater reports whether an agreement or a task near c already records what became of it.
func (v *conversation) isSettledLater(c *clause, kind pointKind) bool {
	const window, minSimilarity = 12, 0.5
	return slices.ContainsFunc(slices.Concat(v.listBefore(c, window/2), v.listAfter(c, window)), func(other *clause) bool {
		outcome := v.pointOf[other]
		if outcome == nil || !outcome.isOutcome() || document.CountSharedStems(c.stems, outcome.stems) == 0 {
			return false
		}
		isAnswer := outcome.kind == kindAgreed && other.index > c.index && (kind == kindProposed || hasNegation(outcome.text))
		return isAnswer || document.CompareStems(c.stems, outcome.stems) >= minSimilarity && (kind != kindRejected || outcome.kind == kindAgreed)
	})
}

// addReason adds the first reply that says why proposal was turned down or put off.
func (v *conversation) addReason(proposal *point, replies []*clause, verdict *clause) {
	const maxLength, maxDelay = 14, 2
	for position, reply := range replies {
		text, words := reply.gist, listWords(reply.gist)
		isReason := hasNegation(text) && position == 0 || verdict != nil && verdict.stance == stanceNo && reply.index-verdict.index <= maxDelay
		if proposal.kind == kindOpen {
			isReason = slices.Contains(words, "depends") || text.WordAt(0) == "too" || hasNegation(text) && reply.stance == ""
		}
		isStatement := (findVerb(text) > 0 || text.WordAt(0) == "depends") && !reply.isQuestion && (reply.leadIn == "" || reply.leadIn == leadInOpinion)
		isPersonal := slices.ContainsFunc(words, func(word string) bool { return word == "you" || word == "let" || pluralPronouns[word] != "" })
		isConceded := position+1 < len(replies) && replies[position+1].sentence == reply.sentence && findLink(replies[position+1].opening) == "but"
		isStatement = isStatement || reply == verdict && reply.leadIn == "" && (text.WordAt(0) == "too" || text.WordAt(0) == "not")
		if isReason && isStatement && !isPersonal && !isConceded && len(text) <= maxLength && isWellFormed(text) && (hasSubstance(text) || text[0].Word == "too") {
			proposal.remark, proposal.last, v.pointOf[reply] = formatRemark(text), reply, proposal
			return
		}
	}
}

// wordOpenQuestion returns what question asks about: "whether to charge entry", "where to send the paper",
// or "onsite training" for "do you want onsite training". It returns nil for other forms.
func wordOpenQuestion(question grammar.Text) grammar.Text {
	opening := grammar.Text{newPiece("whether", "IN")}
	if isOpenQuestion(question) && len(question) > 1 {
		opening, question = question[:1], question[1:]
	}
	if !isInverted(question) || question[1].Word != "we" && question[1].Word != "you" || hasNegation(question) {
		return nil
	}
	start := skipAdverbs(question, 2)
	frame := questionFrames.MatchAt(listWords(question), start)
	rest := question[max(start, frame.End):]
	switch {
	case len(rest) == 0:
		return nil
	case frame.Exists() && question[frame.End-1].Word != "to" && opening[0].Word == "whether":
		return rest
	case frame.Exists() && question[frame.End-1].Word != "to", question[1].Word == "you" && !frame.Exists(), question[0].Word == "did" && !frame.Exists(), question[0].Word == "have":
		return nil
	case isCopula(question[0]) && !frame.Exists() && !grammar.IsGerund(rest[0].Token):
		return nil
	}
	return slices.Concat(opening, grammar.Text{newPiece("to", "TO"), convertToBaseForm(rest[0])}, rest[1:])
}
