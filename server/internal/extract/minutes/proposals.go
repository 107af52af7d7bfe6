package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// addProposals adds a point for each proposal that did not become an agreement, and for each question left open.
func (v *conversation) addProposals() {
	for _, c := range v.clauses {
		if c.offer != nil && v.pointOf[c] == nil {
			v.addOffer(c)
			continue
		}
		if v.pointOf[c] != nil || c.isReaction() || c.stance == stanceOpen || !c.isProposal() && !c.isQuestion || c.isSmallTalk() {
			continue
		}
		replies := v.listReplies(c)
		verdict := findVerdict(replies)
		kind := classifyProposal(verdict)
		text := v.wordProposalPoint(c, kind, replies)
		if !isWellFormed(text) || findAnaphor(text) >= 0 || !isConcreteProposal(text, kind) || v.isSettledNearby(c, kind) {
			continue
		}
		if v.isLong && (!isFluent(text) || !v.isComplete(c) || !isImperative(wordAction(c.gist)) || c.gist[0].Word == "have") {
			continue
		}
		added := newPoint(kind, convertToWrittenStyle(text), c)
		if reason := findReason(kind, replies, verdict); reason != nil {
			added.remark, added.last, v.pointOf[reason] = formatRemark(reason.gist), reason, added
		}
		if kind == kindOpen && verdict.index > added.last.index && len(listNounPhrases(verdict.gist)) > 0 {
			added.last = verdict
		}
		v.addPoint(added)
	}
}

func (c *clause) isProposal() bool { return c.leadIn == leadInProposal || c.leadIn == leadInPoll }

// wordProposalPoint returns what c puts to the group, for a point of kind, or nil if that makes no point.
func (v *conversation) wordProposalPoint(c *clause, kind pointKind, replies []*clause) grammar.Text {
	switch {
	case c.announcement != nil:
		// "What about the office?" is itself left open only if nobody proposes anything for it.
		verdict := findVerdict(replies)
		if getStance(verdict) == stanceOpen && !slices.ContainsFunc(replies, func(reply *clause) bool { return reply.isProposal() && reply != verdict }) {
			return c.announcement
		}
	case c.isProposal():
		text := v.wordProposal(c)
		if kind == kindOpen && isImperative(text) {
			return slices.Concat(grammar.Text{newPiece("whether", "IN"), newPiece("to", "TO")}, convertToInnerCase(text))
		}
		return text
	case kind == kindOpen:
		return wordOpenQuestion(c.text)
	}
	return nil
}

func classifyProposal(verdict *clause) pointKind {
	switch getStance(verdict) {
	case stanceNo:
		// "Not yet" denies a fact, but only puts off a proposal.
		if verdict.text.WordAt(1) == "yet" {
			return kindOpen
		}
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
	if comma := slices.Index(listWords(text), ","); comma > 0 && len(listNounPhrases(text[:comma])) > 0 && !hasNegation(text) && !slices.Contains(c.words, "or") {
		text = text[:comma]
	}
	return resolvePronoun(text, v.listBefore(c, referenceWindow))
}

// isConcreteProposal reports whether text tells a reader what was proposed. A bare "what about X" only
// raises a topic, unless it is turned down or put off.
func isConcreteProposal(text grammar.Text, kind pointKind) bool {
	const maxLength = 18
	hasObject := len(listNounPhrases(text)) > 0 || hasNumber(text) && isImperative(text)
	if !hasObject || isPersonal(text) || len(text) > maxLength || speculations.Find(listWords(text)).Exists() {
		return false
	}
	return kind != kindProposed || isImperative(text) && isInformative(text)
}

// isSettledNearby reports whether an agreement or a task near c already records what became of it.
func (v *conversation) isSettledNearby(c *clause, kind pointKind) bool {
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

// findReason returns the first reply that says why a proposal became a point of kind, or nil.
func findReason(kind pointKind, replies []*clause, verdict *clause) *clause {
	const maxDelay = 2
	for position, reply := range replies {
		isReason := hasNegation(reply.gist) && position == 0 || getStance(verdict) == stanceNo && reply.index-verdict.index <= maxDelay
		if kind == kindOpen {
			isCaveat := findLink(reply.opening) == "but" && (reply == verdict || position > 0 && replies[position-1] == verdict)
			isObstacle := hasNegation(reply.gist) && reply.stance == "" && reply.index-verdict.index <= maxDelay
			isReason = isCaveat || isObstacle || slices.Contains(reply.words, "depends") || reply.gist.WordAt(0) == "too"
		}
		isConceded := position+1 < len(replies) && findConjunction(reply, replies[position+1]) == "but"
		if isReason && !isConceded && isUsableReason(reply) {
			return reply
		}
	}
	return nil
}

// isUsableReason reports whether c is a short, impersonal statement, or a phrase such as "too early to say".
func isUsableReason(c *clause) bool {
	const maxLength = 14
	text, words := c.gist, listWords(c.gist)
	if !isWellFormed(text) || len(text) > maxLength || c.isQuestion || c.leadIn != "" && c.leadIn != leadInOpinion || words[len(words)-1] == "not" {
		return false
	}
	isStatement := findVerb(text) > 0 || words[0] == "depends" || words[0] == "not"
	return !isPersonal(text) && !slices.Contains(words, "let") && (isStatement && hasSubstance(text) || words[0] == "too")
}

// isPersonal reports whether text speaks of the speaker or the listener.
func isPersonal(text grammar.Text) bool {
	return slices.ContainsFunc(text, func(piece grammar.Piece) bool {
		return piece.Word == "you" || piece.Word == "your" || pluralPronouns[piece.Word] != ""
	})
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
	case frame.Exists() && question[frame.End-1].Word != "to", question[1].Word == "you" &&
		!frame.Exists(), question[0].Word == "did" && !frame.Exists(), question[0].Word == "have":
		return nil
	case isCopula(question[0]) && !frame.Exists() && !grammar.IsGerund(rest[0].Token):
		return nil
	}
	return slices.Concat(opening, grammar.Text{newPiece("to", "TO"), convertToBaseForm(rest[0])}, rest[1:])
}
