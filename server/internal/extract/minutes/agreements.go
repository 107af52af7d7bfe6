package minutes

import (
	"cmp"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
)

const (
	minAgreementProbability = 0.33
	// minUncuedProbability applies to a clause without any wording of decision.
	minUncuedProbability = 0.5
)

// findAgreements returns the decisions that the meeting settled, the spoken ones first.
func (v *conversation) findAgreements(typed []*clause, model *linear.Model, talkFactor float64) []*point {
	probabilities := v.rateDecisions(model, talkFactor)
	var candidates, accepted []*point
	for index, probability := range probabilities {
		minProbability := minAgreementProbability
		if role := describeRole(v.clauses[index]); role == roleNone || role == cueAssent {
			minProbability = minUncuedProbability
		}
		if probability >= minProbability {
			candidates = append(candidates, newPoint(kindAgreed, wordAgreement(v.clauses, index), v.clauses[index]))
		}
	}
	slices.SortStableFunc(candidates, func(left, right *point) int {
		return cmp.Or(cmp.Compare(countIf(findAnaphor(left.text) >= 0), countIf(findAnaphor(right.text) >= 0)),
			cmp.Compare(probabilities[right.first.index], probabilities[left.first.index]))
	})
	accept := func(candidate *point) {
		if len(candidate.stems) > 0 && !slices.ContainsFunc(accepted, func(other *point) bool { return isSameDecision(candidate, other) }) {
			accepted = append(accepted, candidate)
		}
	}
	for _, candidate := range candidates {
		if !v.isLong || isClearDecision(candidate) {
			accept(candidate)
		}
	}
	accepted = sortByPosition(accepted)
	for index, current := range typed {
		isLabelled := index > 0 && typed[index-1].sentence == current.sentence && typed[index-1].isReaction() && typed[index-1].hasCue(cueSettled)
		if len(current.stems) > 1 && !current.isQuestion && (isLabelled || isDeclaredDecision(current) || current.words[0] == "agreed" || current.words[0] == "decided") {
			accept(newPoint(kindAgreed, wordAction(current.gist), current))
		}
	}
	return accepted
}

// rateDecisions returns for each clause the probability that it states a decision. A remark such as
// "that's settled" shows that one was made, so it confirms the likeliest clause near it.
func (v *conversation) rateDecisions(model *linear.Model, talkFactor float64) []float64 {
	const lookBehind, lookAhead, minConfirmedProbability = 6, 2, 0.07
	probabilities := make([]float64, len(v.clauses))
	for index, c := range v.clauses {
		switch {
		case !mayStateDecision(v.clauses, index) || v.isTurnedDown(c):
		case isDeclaredDecision(c):
			probabilities[index] = 1
		default:
			probabilities[index] = linear.Dilute(model.Predict(buildFeatures(v.clauses, index)), talkFactor)
		}
	}
	rated := slices.Clone(probabilities)
	for index, c := range v.clauses {
		if !c.isReaction() || !confirmations.Find(c.words).Exists() || hasNegation(c.text) {
			continue
		}
		start := max(0, index-lookBehind)
		nearby := rated[start:min(len(rated), index+1+lookAhead)]
		if best := slices.Max(nearby); best >= minConfirmedProbability {
			probabilities[start+slices.Index(nearby, best)] = max(best, minUncuedProbability)
		}
	}
	return probabilities
}

// isTurnedDown reports whether c is a proposal that the first reply refuses or puts off.
func (v *conversation) isTurnedDown(c *clause) bool {
	replies := v.listReplies(c)
	isProposal := c.leadIn == leadInProposal && c.text[0].Word != "let" && !hasNegation(c.gist)
	stance := getStance(findVerdict(replies))
	return isProposal && (stance == stanceNo || stance == stanceOpen && replies[0].stance != stanceYes)
}

// isClearDecision reports whether p is an action of the group that reads well alone. In a long
// meeting, most other candidates are broken remarks.
func isClearDecision(p *point) bool {
	c := p.first
	isOfGroup := c.leadIn == leadInDecision || c.leadIn == leadInPoll || c.leadIn == leadInProposal || c.gist[0].Word == "we"
	return isOfGroup && (isImperative(p.text) || isDeclaredDecision(c)) && isFluent(p.text) && findAnaphor(p.text) < 0 && len(listNounPhrases(p.text)) > 0 && !c.hasCue(cueProcedure) && !isEmbedding(p.text[0])
}

// mayStateDecision excludes open questions, and the clauses that are too long, too vague or broken.
func mayStateDecision(clauses []*clause, index int) bool {
	const maxLength = 24
	c := clauses[index]
	if len(c.stems) == 0 || !isWellFormed(c.gist) || c.stance == stanceOpen || c.leadIn == leadInDecision && slices.Contains(c.words, "last") && findVerb(c.gist) < 0 && !isImperative(c.gist) {
		return false
	}
	isConcluded := c.leadIn != "" || slices.Contains(c.words, "then") || slices.Contains(c.words, "so") || describeResponse(clauses, index, 1) == cueSettled || describeResponse(clauses, index, -1) != roleNone
	isOpenQuestion := describeForm(c) == formQuestion && !c.hasCue(cueProposal) && !c.hasCue(cueSettled)
	isPast := c.leadIn == "" && pieceAt(c.gist, findVerb(c.gist)).Tag == "VBD" && !canBeVerb(c.gist[findVerb(c.gist)])
	isPlain := !isOpenQuestion && !isPast && !isSituation(c) && hasContent(c.gist) && len(c.gist) <= maxLength && !musings.Find(listWords(c.gist)).Exists() && !c.isSmallTalk() && (isConcluded || !isChoice(c.gist))
	return isDeclaredDecision(c) || isPlain
}

// isSituation reports whether c tells where the group stands or what it must do: "we are at 300", "we need to pick one".
func isSituation(c *clause) bool {
	verb := skipAdverbs(c.gist, 1)
	next := pieceAt(c.gist, skipAdverbs(c.gist, verb+1))
	word := c.gist.WordAt(verb)
	return c.leadIn == "" && c.gist[0].Word == "we" && (word == "need" || word == "have" || word == "can" && hasNegation(c.gist) || word == "are" && !next.HasTag("VB") && !grammar.IsGerund(next.Token))
}

// isDeclaredDecision reports whether c says in so many words that something was decided in this meeting.
func isDeclaredDecision(c *clause) bool {
	declaration := declarations.Find(c.words)
	isDeclared := declaration.Exists() && declaration.End <= len(c.words)-len(c.closing)-len(c.gist) && !slices.Contains(c.words, "last")
	return isDeclared && (len(c.stems) > 1 || c.gist.WordAt(0) == "not") && !c.isQuestion && !slices.Contains(c.words[:declaration.Start], "if")
}

func isSameDecision(left, right *point) bool {
	const minDistantSimilarity = 0.5
	distance := max(left.first.index-right.first.index, right.first.index-left.first.index)
	isNear := distance <= contextWindow && left.first.sentence.IsSpeech() && !(isDeclaredDecision(left.first) && isDeclaredDecision(right.first))
	return isNear && document.CountSharedStems(left.stems, right.stems) > 0 || document.CompareStems(left.stems, right.stems) >= minDistantSimilarity
}
