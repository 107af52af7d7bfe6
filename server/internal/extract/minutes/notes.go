package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
)

// addTypedNotes adds each typed sentence, as the user wrote it, to the closest topic or to a last one.
func addTypedNotes(topics []Topic, parsed *document.Document) []Topic {
	const maxAddedCount, maxRemainderCount, minRepeatSimilarity = 2, 5, 0.5
	topicStems := make([][]string, len(topics))
	var pointStems [][]string
	for index, topic := range topics {
		topicStems[index] = document.CollectStems(topic.Title)
		for _, line := range topic.Points {
			pointStems = append(pointStems, document.CollectStems(line.Text))
			topicStems[index] = sortStems(append(topicStems[index], pointStems[len(pointStems)-1]...))
		}
	}
	addedCounts, remainder := make([]int, len(topics)), Topic{Title: "From your notes"}
	for _, sentence := range parsed.Sentences {
		if slices.Contains([]document.BlockKind{document.BlockSpeech, document.BlockHeading, document.BlockTableRow, document.BlockCode}, sentence.Block.Kind) {
			continue
		}
		line := Line{Text: document.Capitalize(strings.TrimSuffix(sentence.GetSnippet(), ".")), Sentence: sentence}
		stems := document.CollectStems(line.Text)
		if len(stems) < 2 || slices.ContainsFunc(pointStems, func(other []string) bool { return document.CompareStems(stems, other) >= minRepeatSimilarity }) {
			continue
		}
		best, bestCount := -1, 1
		for index := range topics {
			if sharedCount := document.CountSharedStems(stems, topicStems[index]); sharedCount > bestCount && addedCounts[index] < maxAddedCount {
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
