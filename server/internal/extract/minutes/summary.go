package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
)

const (
	maxOutcomeCount = 4
	minFactCount    = 2
	// targetPointCount is the number of points up to which a topic is filled with facts.
	targetPointCount = 4
)

// Topic is one section of a summary.
type Topic struct {
	Title  string
	Points []Line
}

// Summarize returns short minutes: for each topic its main facts, its agreements and its tasks,
// in the order in which they were said. The user's typed notes join the topic that they share words with.
func Summarize(parsed *document.Document, agreements, tasks []Line) []Topic {
	outcomes, isOutcome := slices.Concat(labelLines("Agreed: ", agreements), labelLines("To do: ", tasks)), map[*document.Sentence]bool{}
	for _, outcome := range outcomes {
		isOutcome[outcome.Sentence] = true
	}
	utterances := buildUtterances(parsed)
	spoken := slices.DeleteFunc(slices.Clone(utterances), func(u utterance) bool { return !u.IsSpeech() })
	sentenceCounts, isUsed := countStems(spoken), map[string]bool{}
	var topics []Topic
	var topicStems [][]string
	for _, segment := range splitTopics(spoken, isOutcome) {
		points := selectPoints(segment, outcomes)
		topic := Topic{Title: chooseTitle(segment, points, sentenceCounts, isUsed), Points: points}
		switch {
		case len(topic.Points) == 0:
		case topic.Title == "" && len(topics) > 0:
			topics[len(topics)-1].Points = append(topics[len(topics)-1].Points, topic.Points...)
		default:
			if topic.Title == "" {
				topic.Title = "Discussion"
			}
			isUsed[topic.Title] = true
			topics, topicStems = append(topics, topic), append(topicStems, mergeStems(segment))
		}
	}
	if len(topics) == 0 {
		if excerpt := selectExcerpt(spoken); len(excerpt) > 0 {
			topics, topicStems = []Topic{{Title: "Discussion", Points: excerpt}}, [][]string{mergeStems(spoken)}
		}
	}
	return addTypedNotes(topics, topicStems, utterances)
}

func labelLines(label string, lines []Line) []point {
	points := make([]point, len(lines))
	for index, line := range lines {
		points[index] = point{Line: Line{Text: label + line.Text, Sentence: line.Sentence}, stems: document.CollectStems(line.Text)}
	}
	return points
}

func selectPoints(segment []utterance, outcomes []point) []Line {
	if len(segment) == 0 {
		return nil
	}
	points := slices.DeleteFunc(slices.Clone(outcomes), func(outcome point) bool {
		return outcome.Sentence.Index < segment[0].Index || outcome.Sentence.Index > segment[len(segment)-1].Index
	})
	facts := selectFacts(segment, points, max(minFactCount, targetPointCount-len(points)))
	points = slices.Concat(facts, points[:min(len(points), maxOutcomeCount)])
	slices.SortStableFunc(points, func(left, right point) int { return left.Sentence.Index - right.Sentence.Index })
	lines := make([]Line, len(points))
	for index, selected := range points {
		lines[index] = selected.Line
	}
	return lines
}

// selectExcerpt returns the first sentences with content, for a recording in which nothing reads as a fact.
func selectExcerpt(spoken []utterance) []Line {
	var lines []Line
	for _, u := range spoken {
		if len(lines) < minFactCount && len(u.stems) >= 2 && !smallTalk.Find(u.Words).Exists() {
			lines = append(lines, Line{Text: trimEdges(removeFillers(u.Sentence), pointLeadIns).String(), Sentence: u.Sentence})
		}
	}
	return lines
}

// addTypedNotes adds each typed sentence, as the user wrote it, to the closest topic or to a last one.
func addTypedNotes(topics []Topic, topicStems [][]string, utterances []utterance) []Topic {
	const maxAddedCount, maxRemainderCount = 2, 5
	addedCounts, remainder := make([]int, len(topics)), Topic{Title: "From your notes"}
	for _, u := range utterances {
		if u.IsSpeech() || len(u.stems) < 2 || u.Block.Kind == document.BlockHeading || u.Block.Kind == document.BlockTableRow {
			continue
		}
		repeats := func(other Line) bool {
			return document.CompareStems(u.stems, document.CollectStems(other.Text)) >= maxPointSimilarity
		}
		if slices.ContainsFunc(topics, func(topic Topic) bool { return slices.ContainsFunc(topic.Points, repeats) }) {
			continue
		}
		line := Line{Text: u.copyPhrase(document.Span{End: len(u.Words)}).Trim().String(), Sentence: u.Sentence}
		best, bestCount := -1, 1
		for index, stems := range topicStems {
			if sharedCount := document.CountSharedStems(u.stems, stems); sharedCount > bestCount && addedCounts[index] < maxAddedCount {
				best, bestCount = index, sharedCount
			}
		}
		if best >= 0 {
			topics[best].Points = append(topics[best].Points, line)
			addedCounts[best]++
		} else if len(remainder.Points) < maxRemainderCount {
			remainder.Points = append(remainder.Points, line)
		}
	}
	if len(remainder.Points) > 0 {
		topics = append(topics, remainder)
	}
	return topics
}
