package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/linear"
)

// rateDecisions returns for each clause the probability that it states a decision.
func (v *conversation) rateDecisions(model *linear.Model, talkFactor float64) []float64 {
	const maxChoiceLength = 5
	rated := make([]float64, len(v.clauses))
	for index, c := range v.clauses {
		switch {
		case !mayStateDecision(v.clauses, index) || v.isDeclined(c):
		case isDeclaredDecision(c):
			rated[index] = 1
		case isAnnouncedChoice(c.gist) && len(c.gist) <= maxChoiceLength && !c.isQuestion:
			rated[index] = linear.Dilute(minUncuedProbability, talkFactor)
		default:
			probability := model.Predict(buildFeatures(v.clauses, index))
			if v.isAccepted(c) {
				probability = max(probability, minUncuedProbability)
			}
			rated[index] = linear.Dilute(probability, talkFactor)
		}
	}
	probabilities := v.poolRestatements(rated)
	for _, c := range v.clauses {
		if confirmed := v.findConfirmed(c, rated); confirmed != nil {
			probabilities[confirmed.index] = max(probabilities[confirmed.index], minUncuedProbability)
		}
	}
	return probabilities
}

// poolRestatements adds to each probability those of the less likely clauses nearby that say the same.
// A decision is often proposed and then repeated, which divides the evidence for it.
func (v *conversation) poolRestatements(rated []float64) []float64 {
	const minSimilarity = 0.4
	pooled := slices.Clone(rated)
	for index, c := range v.clauses {
		for _, other := range slices.Concat(v.listBefore(c, contextWindow+1), v.listAfter(c, contextWindow+1)) {
			if rated[other.index] > 0 && rated[other.index] < rated[index] && document.CompareStems(c.stems, other.stems) >= minSimilarity {
				pooled[index] += rated[other.index] * (1 - pooled[index])
			}
		}
	}
	return pooled
}

// findConfirmed returns the likeliest decision near c if c shows that one was made, as "that's settled" does.
// It returns nil otherwise.
func (v *conversation) findConfirmed(c *clause, rated []float64) *clause {
	const lookBehind, lookAhead, minProbability, sameSentenceFactor = 6, 2, 0.05, 4
	isAcceptedPoll := c.hasCue(cuePoll) && describeResponse(v.clauses, c.index, 1) == cueAssent
	isConfirmation := c.isReaction() && confirmations.Find(c.words).Exists() && !hasNegation(c.text)
	if !isAcceptedPoll && !isConfirmation && !slices.Contains(c.closing, "agreed") {
		return nil
	}
	var best *clause
	bestScore := minProbability
	for _, other := range slices.Concat(v.listBefore(c, lookBehind), []*clause{c}, v.listAfter(c, lookAhead)) {
		score := rated[other.index]
		if other.sentence == c.sentence && len(other.stems) > 1 {
			score *= sameSentenceFactor
		}
		if score > bestScore {
			best, bestScore = other, score
		}
	}
	// "Let's do it" after a quote takes the quote, not the word that somebody echoed last.
	if best == nil || !hasFiniteVerb(best.gist) && !isImperative(best.gist) && !hasNumber(best.gist) {
		for _, other := range slices.Backward(v.listBefore(c, lookBehind+lookAhead)) {
			if other.offer != nil && c.leadIn == leadInProposal && !v.isDeclined(other) {
				return other
			}
		}
	}
	return best
}

// isAccepted reports whether c is a proposal or an offer that the next speaker accepts without reservation.
func (v *conversation) isAccepted(c *clause) bool {
	// A listener often repeats the terms of an offer before accepting it.
	const maxOfferDelay = 2
	isFigure := slices.Contains(c.opening, "then") && hasDigits(c.gist) && isChoice(c.gist)
	isAction := c.leadIn == leadInProposal && isImperative(wordAction(c.gist)) && findAnaphor(c.gist) < 0 && !slices.Contains(c.words, "or")
	if !isFigure && !isAction && c.offer == nil || c.announcement != nil {
		return false
	}
	replies := v.listReplies(c)
	position := slices.IndexFunc(replies, (*clause).isAcceptance)
	if position < 0 || position > maxOfferDelay*countIf(c.offer != nil) {
		return false
	}
	for index, reply := range replies {
		isReservation := reply.stance != "" && reply.stance != stanceYes || slices.Contains(reply.words, "but") || slices.Contains(reply.words, "if")
		if isReservation && (index <= position+1 || reply.isSameBlock(replies[position])) {
			return false
		}
	}
	return true
}

// isDeclined reports whether c is a proposal or an offer that is refused, put off or replaced.
// "Let's" often concludes rather than proposes, so only a direct refusal counts against it.
func (v *conversation) isDeclined(c *clause) bool {
	if c.offer == nil && (c.leadIn != leadInProposal || hasNegation(c.gist)) {
		return false
	}
	if c.offer != nil && v.isSuperseded(c) {
		return true
	}
	replies := v.listReplies(c)
	if len(replies) == 0 {
		return false
	}
	if c.text[0].Word == "let" {
		return replies[0].stance == stanceNo && !replies[0].isSameBlock(c)
	}
	stance := getStance(findVerdict(replies))
	return stance == stanceNo || stance == stanceOpen && replies[0].stance != stanceYes
}

// mayStateDecision excludes the clauses that cannot be a decision, or would not read as one.
func mayStateDecision(clauses []*clause, index int) bool {
	const maxLength = 24
	c := clauses[index]
	if c.isReaction() || !isWellFormed(c.gist) || c.stance == stanceOpen || isPast(c) {
		return false
	}
	isAsking := (isInverted(c.text) || isOpenQuestion(c.text)) && !c.hasCue(cuePoll) && !c.hasCue(cueProposal) && !c.hasCue(cueSettled)
	isApproval := c.leadIn == "" && approvals.Find(c.words).Exists() && !c.hasCue(cueSettled) && findVerb(c.gist) == 1
	isVague := !hasContent(c.gist) || c.gist[0].Word == "you" || speculations.Find(listWords(c.gist)).Exists() || c.isSmallTalk()
	isAgendaItem := c.announcement != nil && c.hasCue(cueProcedure) && isChoice(c.gist)
	switch {
	case isDeclaredDecision(c) || c.offer != nil:
		return true
	case isAsking || isApproval || isVague || isAgendaItem || isComplaint(c) || isSituation(c) || len(c.gist) > maxLength:
		return false
	}
	return !isChoice(c.gist) || isConcluded(clauses, index)
}

// isPast reports whether c tells of something that happened, or was decided, before the meeting.
func isPast(c *clause) bool {
	verb := getPiece(c.gist, findVerb(c.gist))
	if c.leadIn == leadInDecision {
		return slices.Contains(c.words, "last") && verb.Word == "" && !isImperative(c.gist)
	}
	return c.leadIn == "" && verb.Tag == "VBD" && !canBeVerb(verb)
}

// isConcluded reports whether the wording of clauses[index], or a reaction beside it, presents it as an outcome.
func isConcluded(clauses []*clause, index int) bool {
	c := clauses[index]
	return c.leadIn != "" || slices.ContainsFunc(c.opening, conclusionMarkers.Has) || slices.Contains(c.closing, "then") ||
		describeResponse(clauses, index, 1) == cueSettled || describeResponse(clauses, index, -1) != roleNone
}

// isSituation reports whether c tells where the group stands or what it must do: "we are at 300", "we need to pick one".
func isSituation(c *clause) bool {
	verb := skipAdverbs(c.gist, 1)
	next := getPiece(c.gist, skipAdverbs(c.gist, verb+1))
	word := c.gist.WordAt(verb)
	isLack := word == "can" && hasNegation(c.gist) || word == "do" && next.Word == "have" && describeForm(c) != formConclusion
	isState := word == "are" && !next.HasTag("VB") && !grammar.IsGerund(next.Token)
	return c.leadIn == "" && c.gist[0].Word == "we" && (word == "need" || word == "have" || isLack || isState)
}

// isComplaint reports whether c only finds fault: "parking is a problem", "the fee is too high".
func isComplaint(c *clause) bool {
	verb := findVerb(c.gist)
	isFault := c.gist.WordAt(verb+1) == "too" || isOneOf(c.gist.WordAt(verb+2), "problem", "issue")
	return verb > 0 && isCopula(c.gist[verb]) && isFault
}

// isDeclaredDecision reports whether c says in so many words that something was decided in this meeting.
func isDeclaredDecision(c *clause) bool {
	declaration := declarations.Find(c.words)
	isDeclared := declaration.Exists() && declaration.End <= len(c.words)-len(c.closing)-len(c.gist) && !slices.Contains(c.words, "last")
	return isDeclared && (len(c.stems) > 1 || c.gist.WordAt(0) == "not") && !c.isQuestion && !slices.Contains(c.words[:declaration.Start], "if")
}
