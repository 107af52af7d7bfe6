package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
)

// minAlignmentScore is the similarity from which a clause stands for a labelled agreement.
const minAlignmentScore = 0.3

// minExampleLength is the fewest clauses in a meeting whose lack of agreements means something.
// The corpus labels shorter exchanges for their tasks only.
const minExampleLength = 12

// BuildExamples returns a training example for each spoken clause with content. The positive ones are
// those closest to one of agreements; other clauses that word an agreement are left out.
func BuildExamples(parsed *document.Document, agreements []string) []linear.Example {
	const minParaphraseScore, settledBonus = 0.45, 0.15
	clauses := buildClauses(parsed, true)
	if len(agreements) == 0 && len(clauses) < minExampleLength {
		return nil
	}
	markAnnouncements(clauses)
	isPositive, isParaphrase := map[int]bool{}, map[int]bool{}
	for _, agreement := range agreements {
		labelStems := document.CollectStems(writeNumbers(tokenize(agreement)).String())
		scores := make([]float64, len(clauses))
		for index, current := range clauses {
			if current.isReaction() {
				continue
			}
			scores[index] = document.CompareStems(document.CollectStems(wordAgreement(clauses, index).String()), labelStems)
			isParaphrase[index] = isParaphrase[index] || scores[index] >= minParaphraseScore
			if scores[index] >= minParaphraseScore && (current.hasCue(cueSettled) || current.hasCue(cuePlan) || describeResponse(clauses, index, 1) == cueSettled) {
				scores[index] += settledBonus
			}
		}
		if len(scores) > 0 && slices.Max(scores) >= minAlignmentScore {
			isPositive[slices.Index(scores, slices.Max(scores))] = true
		}
	}
	var examples []linear.Example
	for index, current := range clauses {
		if !current.isReaction() && (isPositive[index] || !isParaphrase[index]) {
			examples = append(examples, linear.Example{Features: buildFeatures(clauses, index), IsPositive: isPositive[index]})
		}
	}
	return examples
}
