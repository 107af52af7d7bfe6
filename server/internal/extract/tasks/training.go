package tasks

import (
	"slices"
	"strings"
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
)

// minAlignmentScore is the score from which a candidate stands for a labelled task.
const minAlignmentScore = 0.5

// BuildExamples returns a training example for each candidate in parsed. The positive ones are
// those whose wording is closest to one of titles.
func BuildExamples(parsed *document.Document, today time.Time, titles []string) []linear.Example {
	passages := buildPassages(parsed, today, nil)
	var candidates []*candidate
	for _, current := range passages {
		candidates = append(candidates, current.candidates...)
	}
	scores := make([][]float64, len(titles))
	for index, title := range titles {
		for _, c := range candidates {
			scores[index] = append(scores[index], c.scoreAlignment(title))
		}
	}
	labels, isAmbiguous := map[*candidate]string{}, map[*candidate]bool{}
	for index, row := range scores {
		for position, score := range row {
			c := candidates[position]
			if score >= minAlignmentScore && position == slices.Index(row, slices.Max(row)) {
				labels[c] = titles[index]
			}
			// A meeting often words one task several times; only one wording is labelled.
			isAmbiguous[c] = isAmbiguous[c] || (c.IsSpeech() && score >= 1)
		}
	}
	var examples []linear.Example
	for _, c := range candidates {
		label, isPositive := labels[c]
		if c.isRedundant() || (isAmbiguous[c] && !isPositive) {
			continue
		}
		examples = append(examples, linear.Example{Features: c.buildFeatures(c.getSupport(), c.listObjections()), IsPositive: isPositive})
		if c.isTask = isPositive; isPositive {
			examples = append(examples, c.buildAntecedentExamples(label)...)
		}
	}
	return examples
}

// buildAntecedentExamples returns an example for each antecedent that c's title could take.
// The positive ones are those whose noun is in label.
func (c *candidate) buildAntecedentExamples(label string) []linear.Example {
	c.antecedents = nil
	c.buildTitle(c.findClauseEnd())
	var examples []linear.Example
	for _, option := range c.antecedents {
		noun := document.CollectStems(option.Words[option.phrase.End-1])
		examples = append(examples, linear.Example{Features: option.features, IsPositive: document.CountSharedStems(noun, document.CollectStems(label)) > 0})
	}
	return examples
}

// scoreAlignment returns the similarity of c's wording to title, with a bonus for the same verb.
func (c *candidate) scoreAlignment(title string) float64 {
	const sameVerbBonus, verblessPenalty = 0.4, 0.1
	text := c.buildTitle(c.findClauseEnd())
	if len(text) == 0 || c.isRedundant() {
		return 0
	}
	score := document.CompareStems(document.CollectStems(text.String()), document.CollectStems(title))
	if c.form == formFragment || c.form == formNoun {
		return score - verblessPenalty
	}
	if verb, _, _ := strings.Cut(document.Fold(title), " "); verb == text[0].Word {
		return score + sameVerbBonus
	}
	if c.frame == frameBare || c.frame == frameInfinitive {
		return score - 2*verblessPenalty
	}
	return score
}
