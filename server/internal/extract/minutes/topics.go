package minutes

import (
	"cmp"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
)

const (
	// maxTopicCount bounds the summary of a long meeting.
	maxTopicCount = 10
	// minTopicLength is the fewest sentences in a topic that no phrase announces.
	minTopicLength = 4
	// minBoundaryScore is the score from which a sentence starts a topic.
	minBoundaryScore = 1.15
)

// splitTopics divides the spoken utterances where a topic is announced or the vocabulary changes.
// isOutcome holds the sentences that state an agreement or a task, which tend to close a topic.
func splitTopics(utterances []utterance, isOutcome map[*document.Sentence]bool) [][]utterance {
	minLength := max(minTopicLength, len(utterances)/(2*maxTopicCount))
	scores := make([]float64, len(utterances))
	var candidates []int
	for index := 1; index < len(utterances); index++ {
		if scores[index] = scoreBoundary(utterances, index, minLength, isOutcome); scores[index] >= minBoundaryScore {
			candidates = append(candidates, index)
		}
	}
	slices.SortStableFunc(candidates, func(left, right int) int { return cmp.Compare(scores[right], scores[left]) })
	boundaries := []int{0, len(utterances)}
	for _, index := range candidates {
		minDistance := minLength
		if utterances[index].findAnnouncedTitle() != nil {
			minDistance = minLength / 2
		}
		isCrowded := slices.ContainsFunc(boundaries, func(other int) bool { return max(index-other, other-index) < minDistance })
		if !isCrowded && len(boundaries) <= maxTopicCount {
			boundaries = append(boundaries, index)
		}
	}
	slices.Sort(boundaries)
	segments := make([][]utterance, len(boundaries)-1)
	for position := range segments {
		segments[position] = utterances[boundaries[position]:boundaries[position+1]]
	}
	return segments
}

// scoreBoundary adds the signs that a topic starts at index to the lexical distance across it, which is at most 1.
func scoreBoundary(utterances []utterance, index, window int, isOutcome map[*document.Sentence]bool) float64 {
	const announcedBonus, openerBonus, afterOutcomeBonus, sharedStemCost = 1, 0.4, 0.35, 0.6
	current := utterances[index]
	if len(current.listNounPhrases()) == 0 {
		return 0
	}
	before, after := mergeStems(utterances[max(0, index-window):index]), mergeStems(utterances[index:min(len(utterances), index+window)])
	score := 1 - document.CompareStems(before, after)
	switch {
	case current.findAnnouncedTitle() != nil:
		score += announcedBonus
	case topicOpeners.Find(current.Words).Exists():
		score += openerBonus
	case isOutcome[current.Sentence] || dependentOpenings.Has(current.text.WordAt(0)) && !current.isAsking():
		return 0
	}
	if slices.ContainsFunc(utterances[max(0, index-2):index], func(u utterance) bool { return isOutcome[u.Sentence] || u.hasCue(cueDeferral) && len(u.stems) <= 2 }) {
		score += afterOutcomeBonus
	}
	return score - sharedStemCost*float64(document.CountSharedStems(current.stems, before))/float64(max(1, len(current.stems)))
}

func mergeStems(utterances []utterance) []string {
	var stems []string
	for _, u := range utterances {
		stems = append(stems, u.stems...)
	}
	slices.Sort(stems)
	return slices.Compact(stems)
}

// listNounPhrases returns the noun phrases of u that can title a topic.
func (u utterance) listNounPhrases() []document.Span {
	if smallTalk.Find(u.Words).Exists() && !topicOpeners.Find(u.Words).Exists() {
		return nil
	}
	var phrases []document.Span
	for _, phrase := range grammar.FindNounPhrases(u.Sentence, document.Span{End: len(u.Words)}) {
		if u.Tokens[phrase.End-1].Tag == "CD" || (u.TokenAt(phrase.Start-1).Word == "it" && u.Tokens[phrase.Start].BaseVerb != "") {
			continue
		}
		for phrase.Length() > 1 && (u.Tokens[phrase.Start].Tag == "CD" && u.Tokens[phrase.End-1].Tag == "NNS" || vagueNouns.Has(u.Words[phrase.Start]) || u.Words[phrase.Start] == "'s") {
			phrase.Start++
		}
		head := u.Tokens[phrase.End-1]
		isVague := vagueNouns.Has(head.Word) || grammar.IsAbstractNoun(head.Word) || cues.Has(head.Word) || duedate.IsDateWord(head.Word)
		if u.NameAt(phrase.End-1) != nil || (!isVague && len(head.Word) > 2 && (head.Entry.NounCategory > 0 || !head.Entry.IsCommonWord() || head.BaseVerb != "")) {
			phrases = append(phrases, phrase)
		}
	}
	return phrases
}

// findAnnouncedTitle returns the X of "the next topic is X", or of a sentence that opens with "X, …".
func (u utterance) findAnnouncedTitle() grammar.Text {
	const maxGap, maxLabelEnd = 3, 5
	phrases := u.listNounPhrases()
	for _, opener := range slices.Backward(topicOpeners.FindAll(u.Words)) {
		position := slices.IndexFunc(phrases, func(phrase document.Span) bool { return phrase.End > opener.End && phrase.Start <= opener.End+maxGap })
		if position >= 0 && u.Words[opener.Start] != "what" && u.Words[opener.Start] != "by" {
			phrase := phrases[position]
			phrase.Start = max(phrase.Start, opener.End)
			if position+1 < len(phrases) && u.WordAt(phrase.End) == "of" && phrases[position+1].Start <= phrase.End+2 {
				phrase.End = phrases[position+1].End
			}
			return u.copyPhrase(phrase)
		}
	}
	if len(phrases) == 0 || phrases[0].End > maxLabelEnd || grammar.IsPerson(u.Sentence, phrases[0].End-1) {
		return nil
	}
	isLabel := !slices.ContainsFunc(u.Words[:phrases[0].Start], func(word string) bool {
		return word != "the" && word != "," && (!grammar.Openers.Has(word) && !grammar.Fillers.Has(word) || word == "no" || word == "yeah" || word == "yes")
	})
	next := u.WordAt(phrases[0].End)
	isAlone := next == "." && (phrases[0].Start > 0 && topicMarkers.Has(u.Words[0]))
	if isLabel && (isAlone || next == "," && phrases[0].End+2 < len(u.Words)) {
		return u.copyPhrase(phrases[0])
	}
	return nil
}

func (u utterance) copyPhrase(phrase document.Span) grammar.Text {
	return grammar.CopySpan(u.Sentence, phrase, func(int) bool { return false }).RemoveRepetitions()
}

// chooseTitle returns the announced title of segment, or the noun phrase that is most particular to it.
// sentenceCounts holds the number of the meeting's sentences that contain each stem.
func chooseTitle(segment []utterance, points []Line, sentenceCounts map[string]int, isUsed map[string]bool) string {
	const announcementWindow, compoundBonus, positionCost, personFactor = 4, 0.7, 0.8, 0.5
	for _, u := range slices.Backward(segment[:min(len(segment), announcementWindow)]) {
		isOpening := u.Index == segment[0].Index || topicOpeners.Find(u.Words).Exists()
		if title := u.findAnnouncedTitle().String(); title != "" && isOpening && !isUsed[title] {
			return title
		}
	}
	// A word of the selected points counts again, so that the title fits what stands under it.
	localCounts := countStems(segment)
	for _, line := range points {
		for _, stem := range document.CollectStems(line.Text) {
			localCounts[stem]++
		}
	}
	bestTitle, bestScore := "", 0.0
	for position, u := range segment {
		for _, phrase := range u.listNounPhrases() {
			title := u.copyPhrase(phrase).String()
			stems, score := document.CollectStems(title), 0.0
			for _, stem := range stems {
				score += float64(localCounts[stem]*localCounts[stem]) / float64(max(1, sentenceCounts[stem])) / float64(len(stems))
			}
			if len(stems) > 1 && u.Tokens[phrase.Start].HasTag("NN") {
				score *= 1 + compoundBonus
			}
			if grammar.IsPerson(u.Sentence, phrase.End-1) {
				score *= personFactor
			}
			score *= 1 - positionCost*float64(position)/float64(2*len(segment))
			if score > bestScore && !isUsed[title] {
				bestTitle, bestScore = title, score
			}
		}
	}
	return bestTitle
}

func countStems(utterances []utterance) map[string]int {
	counts := map[string]int{}
	for _, u := range utterances {
		for _, stem := range u.stems {
			counts[stem]++
		}
	}
	return counts
}
