package corpus

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"daymark/server/internal/extract"
)

// The similarities from which an output matches a label.
const (
	minTitleSimilarity     = 0.6
	minAgreementSimilarity = 0.4
)

type ratio struct{ numerator, denominator int }

// Score accumulates the agreement between outputs and labels.
type Score struct {
	ratios map[string]ratio
	// Errors describes each mismatch.
	Errors []string
}

// Add runs extractor on example and counts the result. Metrics are named like "note task precision".
func (s *Score) Add(extractor *extract.Extractor, example Example) error {
	input, marks, err := example.BuildInput()
	if err != nil {
		return err
	}
	result := extractor.Extract(input)
	var expectedNames, actualNames []string
	for _, mark := range marks {
		expectedNames = append(expectedNames, describeEntities(mark.Entity))
	}
	for _, mention := range result.Mentions {
		actualNames = append(actualNames, describeEntities(mention.Entity))
	}
	slices.Sort(expectedNames)
	slices.Sort(actualNames)
	s.addMatches(example, "entity", slices.Compact(expectedNames), slices.Compact(actualNames), 1)

	for _, pair := range s.addMatches(example, "task", listTitles(example.Tasks), listTitles(result.Tasks), minTitleSimilarity) {
		expected, actual := describeFields(example.Tasks[pair.expected]), describeFields(result.Tasks[pair.actual])
		for _, field := range slices.Sorted(maps.Keys(expected)) {
			s.count(example, field, expected[field] == actual[field], fmt.Sprintf("%q is %q, expected %q", result.Tasks[pair.actual].Title, actual[field], expected[field]))
		}
	}
	var agreements []string
	for _, agreement := range result.Agreements {
		agreements = append(agreements, agreement.Text)
	}
	s.addMatches(example, "agreement", example.Agreements, agreements, minAgreementSimilarity)
	return nil
}

func listTitles(tasks []extract.Task) []string {
	titles := make([]string, len(tasks))
	for index, task := range tasks {
		titles[index] = task.Title
	}
	return titles
}

func describeEntities(entities ...extract.Entity) string {
	descriptions := make([]string, len(entities))
	for index, entity := range entities {
		descriptions[index] = string(entity.Kind) + " " + extract.NormalizeTitle(entity.Name)
	}
	slices.Sort(descriptions)
	return strings.Join(descriptions, ", ")
}

func describeFields(task extract.Task) map[string]string {
	fields := map[string]string{"due date": task.DueDate, "urgency": string(task.Urgency), "people": describeEntities(task.People...), "project": ""}
	if task.Project != nil {
		fields["project"] = describeEntities(*task.Project)
	}
	return fields
}

type pair struct {
	expected, actual int
	similarity       float64
}

// addMatches pairs the texts one to one, the most similar first, and counts precision and recall.
func (s *Score) addMatches(example Example, metric string, expected, actual []string, minSimilarity float64) []pair {
	var candidates, pairs []pair
	for expectedIndex := range expected {
		for actualIndex := range actual {
			candidate := pair{expected: expectedIndex, actual: actualIndex, similarity: 1}
			if expected[expectedIndex] != actual[actualIndex] {
				candidate.similarity = extract.CompareTitles(expected[expectedIndex], actual[actualIndex])
			}
			candidates = append(candidates, candidate)
		}
	}
	slices.SortStableFunc(candidates, func(left, right pair) int { return cmp.Compare(right.similarity, left.similarity) })
	isRecalled, isCorrect := map[int]bool{}, map[int]bool{}
	for _, candidate := range candidates {
		if candidate.similarity >= minSimilarity && !isRecalled[candidate.expected] && !isCorrect[candidate.actual] {
			isRecalled[candidate.expected], isCorrect[candidate.actual], pairs = true, true, append(pairs, candidate)
		}
	}
	for index, text := range expected {
		s.count(example, metric+" recall", isRecalled[index], "missing "+text)
	}
	for index, text := range actual {
		s.count(example, metric+" precision", isCorrect[index], "unexpected "+text)
	}
	return pairs
}

func (s *Score) count(example Example, metric string, isCorrect bool, description string) {
	if s.ratios == nil {
		s.ratios = map[string]ratio{}
	}
	if example.IsMeeting {
		metric = "meeting " + metric
	} else {
		metric = "note " + metric
	}
	counts := s.ratios[metric]
	counts.denominator++
	if isCorrect {
		counts.numerator++
	} else {
		s.Errors = append(s.Errors, fmt.Sprintf("%s: %s: %s", example.Location, metric, description))
	}
	s.ratios[metric] = counts
}

// ComputeMetrics returns each ratio by name, and an F1 for each pair of precision and recall.
func (s *Score) ComputeMetrics() map[string]float64 {
	metrics := map[string]float64{}
	for name, counts := range s.ratios {
		metrics[name] = float64(counts.numerator) / float64(counts.denominator)
	}
	for name := range s.ratios {
		if prefix, isRecall := strings.CutSuffix(name, " recall"); isRecall && metrics[name] > 0 {
			precision := metrics[prefix+" precision"]
			metrics[prefix+" F1"] = 2 * precision * metrics[name] / (precision + metrics[name])
		}
	}
	return metrics
}
