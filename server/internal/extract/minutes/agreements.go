package minutes

import (
	"cmp"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
)

const (
	minAgreementProbability = 0.33
	// minUncuedProbability applies to a sentence without any wording of decision.
	minUncuedProbability = 0.5
	// referenceWindow is the number of sentences that a pronoun may reach back.
	referenceWindow = 20
	// minAlignmentScore is the similarity from which a sentence stands for a labelled agreement.
	minAlignmentScore = 0.3
)

// FindAgreements returns the decisions that the meeting settled. model classifies sentences.
func FindAgreements(parsed *document.Document, model *linear.Model) []Line {
	utterances, talkFactor := buildUtterances(parsed), parsed.GetTalkFactor()
	probabilities := make([]float64, len(utterances))
	var candidates, accepted []int
	for index, current := range utterances {
		if !mayStateDecision(current) {
			continue
		}
		probabilities[index] = linear.Dilute(model.Predict(buildFeatures(utterances, index)), talkFactor)
		minProbability := minAgreementProbability
		if role := describeRole(current); role == "none" || role == cueAssent {
			minProbability = minUncuedProbability
		}
		if isRecordedDecision(current) {
			probabilities[index] = 1
		} else if !current.IsSpeech() {
			continue
		}
		if probabilities[index] >= minProbability {
			candidates = append(candidates, index)
		}
	}
	slices.SortStableFunc(candidates, func(left, right int) int { return cmp.Compare(probabilities[right], probabilities[left]) })
	for _, index := range candidates {
		if !slices.ContainsFunc(accepted, func(other int) bool { return isSameDecision(utterances[index], utterances[other]) }) {
			accepted = append(accepted, index)
		}
	}
	slices.Sort(accepted)
	lines := make([]Line, len(accepted))
	for position, index := range accepted {
		lines[position] = Line{Text: addContext(wordAgreement(utterances[index]), utterances[max(0, index-referenceWindow):index]).String(), Sentence: utterances[index].Sentence}
	}
	return lines
}

// mayStateDecision excludes open questions, and the sentences that are too long or too vague for minutes.
func mayStateDecision(u utterance) bool {
	const maxLength = 24
	if len(u.stems) == 0 || len(u.text) < 2 {
		return false
	}
	isOpenQuestion := describeForm(u) == formQuestion && !u.hasCue(cueProposal) && !u.hasCue(cueSettled)
	return isRecordedDecision(u) || (!isOpenQuestion && len(u.text) <= maxLength && !musings.Find(listWords(u.text)).Exists())
}

// isRecordedDecision reports whether u says in so many words that something was decided in this meeting.
func isRecordedDecision(u utterance) bool {
	declaration := declarations.Find(u.Words)
	isLabelled := !u.IsSpeech() && len(u.cues) > 0 && u.cues[0].Class == cueSettled && u.cues[0].Start == 0
	isDeclared := declaration.Exists() && u.Tokens[declaration.Start].Start < u.text[0].Start && !slices.Contains(u.Words, "last")
	return len(u.stems) > 1 && (isLabelled || isDeclared) && !u.isAsking() && !slices.Contains(u.Words[:declaration.Start], "if")
}

func isSameDecision(left, right utterance) bool {
	const minDistantSimilarity = 0.5
	distance := max(left.Index-right.Index, right.Index-left.Index)
	if isRecordedDecision(left) && isRecordedDecision(right) {
		distance = contextWindow + 1
	}
	return (distance <= contextWindow && left.IsSpeech() && document.CountSharedStems(left.stems, right.stems) > 0) ||
		document.CompareStems(left.stems, right.stems) >= minDistantSimilarity
}

// BuildExamples returns a training example for each sentence with content. The positive ones are
// those closest to one of agreements; other sentences that word an agreement are left out.
func BuildExamples(parsed *document.Document, agreements []string) []linear.Example {
	const minParaphraseScore, settledBonus = 0.45, 0.15
	utterances := buildUtterances(parsed)
	isPositive, isParaphrase := map[int]bool{}, map[int]bool{}
	for _, agreement := range agreements {
		scores := make([]float64, len(utterances))
		for index, current := range utterances {
			scores[index] = document.CompareStems(document.CollectStems(wordAgreement(current).String()), document.CollectStems(agreement))
			isParaphrase[index] = isParaphrase[index] || scores[index] >= minParaphraseScore
			if scores[index] >= minParaphraseScore && (current.hasCue(cueSettled) || current.hasCue(cuePlan)) {
				scores[index] += settledBonus
			}
		}
		if len(scores) > 0 && slices.Max(scores) >= minAlignmentScore {
			isPositive[slices.Index(scores, slices.Max(scores))] = true
		}
	}
	var examples []linear.Example
	for index, current := range utterances {
		if len(current.stems) > 0 && (isPositive[index] || !isParaphrase[index]) {
			examples = append(examples, linear.Example{Features: buildFeatures(utterances, index), IsPositive: isPositive[index]})
		}
	}
	return examples
}
