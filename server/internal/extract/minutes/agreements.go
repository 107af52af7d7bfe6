package minutes

import (
	"cmp"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
)

const (
	minAgreementProbability = 0.4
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

// isClearDecision reports whether p is an action of the group that reads well alone. In a long
// meeting, most other candidates are broken remarks.
func isClearDecision(p *point) bool {
	c := p.first
	isOfGroup := c.leadIn == leadInDecision || c.isProposal() || c.gist[0].Word == "we"
	isAction := isImperative(p.text) && !isCopula(p.text[0]) && p.text[0].Word != "need" || isDeclaredDecision(c)
	isSelfContained := isFluent(p.text) && findAnaphor(p.text) < 0 && len(listNounPhrases(p.text)) > 0
	return isOfGroup && isAction && isSelfContained && !c.hasCue(cueProcedure) && !isEmbedding(p.text[0])
}

func isSameDecision(left, right *point) bool {
	const minDistantSimilarity = 0.5
	distance := max(left.first.index-right.first.index, right.first.index-left.first.index)
	isNear := distance <= contextWindow && left.first.sentence.IsSpeech() && !(isDeclaredDecision(left.first) && isDeclaredDecision(right.first))
	return isNear && document.CountSharedStems(left.stems, right.stems) > 0 || document.CompareStems(left.stems, right.stems) >= minDistantSimilarity
}
