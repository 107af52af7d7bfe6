package minutes

import (
	"cmp"
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
)

// maxTopicCount bounds the summary of a long meeting.
const maxTopicCount = 7

// buildTopics groups the points into titled topics.
func (v *conversation) buildTopics() []Topic {
	threads := limitThreads(v.dropAsides(mergeThreads(v.splitThreads(v.selectPoints()))))
	titles := newTitler(v)
	taskOnlyCount := len(slices.DeleteFunc(slices.Clone(threads), func(t *thread) bool { return !isTaskOnly(t) }))
	var topics []Topic
	for _, current := range threads {
		topic := Topic{Title: titles.chooseTitle(current)}
		if isTaskOnly(current) && (taskOnlyCount > 1 || !strings.Contains(topic.Title, " ")) && taskOnlyCount < len(threads) {
			topic.Title = otherTasksTitle
		} else if topic.Title == defaultTitle && len(threads) > 1 {
			topic.Title = untitledTitle
		}
		for _, selected := range v.limitFacts(current) {
			topic.Points = append(topic.Points, selected.buildLine(topic.Title))
		}
		if earlier := slices.IndexFunc(topics, func(other Topic) bool { return other.Title == topic.Title }); earlier >= 0 {
			topics[earlier].Points = append(topics[earlier].Points, topic.Points...)
		} else {
			topics = append(topics, topic)
		}
	}
	if len(topics) == 0 {
		return v.selectExcerpt()
	}
	closingTitles := []string{untitledTitle, otherTasksTitle}
	slices.SortStableFunc(topics, func(left, right Topic) int {
		return slices.Index(closingTitles, left.Title) - slices.Index(closingTitles, right.Title)
	})
	return topics
}

// isTaskOnly reports whether t holds only tasks that came up with no talk about them.
func isTaskOnly(t *thread) bool {
	return !t.hasKind(kindFact, kindProposed, kindRejected, kindOpen, kindAgreed) && t.announcement == nil && t.clauses[0] == t.points[0].first
}

// measureOverlap counts the nouns that two threads share. A name counts half, since a project or a
// client runs through several topics.
func measureOverlap(left, right *thread) float64 {
	overlap := 0.0
	for _, stem := range left.nouns {
		if _, isShared := slices.BinarySearch(right.nouns, stem); isShared {
			overlap += 1 - 0.5*float64(countIf(stem == document.Capitalize(stem)))
		}
	}
	return overlap
}

// mergeThreads joins each thread that no speaker set apart to the earlier one that it shares most nouns with.
func mergeThreads(threads []*thread) []*thread {
	var merged []*thread
	for _, current := range threads {
		// The more a thread settles by itself, the more it must share.
		minOverlap := 1 + 0.5*float64(countIf(current.hasKind(kindAgreed, kindOpen))+countIf(len(current.points) > 2)+2*countIf(current.isShift))
		var best *thread
		for position, earlier := range merged {
			overlap := measureOverlap(current, earlier) + 0.5*float64(countIf(!current.hasKind(kindAgreed, kindOpen, kindFact)))
			isApart := position < len(merged)-1 && overlap < 2 && (len(current.points) > 1 || !current.hasKind(kindTask))
			if position == len(merged)-1 && continuesThread(earlier, current) || overlap >= minOverlap && current.announcement == nil && !isApart {
				best, minOverlap = earlier, overlap
			}
		}
		if best == nil {
			merged = append(merged, current)
		} else {
			best.mergeThread(current)
		}
	}
	return merged
}

// continuesThread reports whether current has no subject of its own, or still speaks of the topic that previous announced.
func continuesThread(previous, current *thread) bool {
	// "Salary" after "Let's start with Ana" is still about Ana.
	if len(previous.announcement) == 1 && isPerson(previous.announcement[0]) {
		return slices.Contains(current.nouns, getStem(previous.announcement[0]))
	}
	topic := collectContentStems(previous.announcement)
	namesTopic := len(topic) > 0 && slices.ContainsFunc(current.points, func(p *point) bool {
		return p.kind == kindAgreed && slices.Contains(topic, getStem(p.text[0]))
	})
	hasSubject := slices.ContainsFunc(current.clauses, func(c *clause) bool {
		return slices.ContainsFunc(listNounPhrases(c.gist), func(phrase document.Span) bool { return !isPerson(c.gist[phrase.Start]) })
	})
	isSequel := !hasSubject && current.gap <= maxFactGap && (!current.hasKind(kindFact) || hasFigureOrProblem(current.points[0].text))
	concludesTalk := len(topic) > 0 && !previous.hasKind(kindAgreed, kindOpen, kindTask) && current.hasKind(kindAgreed) && measureOverlap(previous, current) >= 1
	return current.announcement == nil && !current.isShift && (namesTopic || isSequel || concludesTalk)
}

// dropAsides removes the threads of one slight remark, unless the meeting has little else.
func (v *conversation) dropAsides(threads []*thread) []*thread {
	const minThreadCount, minLongPhraseCount = 2, 3
	kept := slices.DeleteFunc(slices.Clone(threads), func(t *thread) bool {
		only := t.points[0]
		isSlight := t.announcement == nil && !hasFigureOrProblem(only.text)
		if v.isLong {
			isSlight = !hasDigits(only.text) && len(listNounPhrases(only.text)) < minLongPhraseCount
		}
		return len(t.points) == 1 && only.kind == kindFact && isSlight
	})
	if !v.hasOutcome() && (!v.isLong || len(kept) < minThreadCount) {
		return threads
	}
	return kept
}

// limitThreads joins the smallest thread to the one before it until maxTopicCount are left.
func limitThreads(threads []*thread) []*thread {
	for len(threads) > maxTopicCount {
		smallest := slices.MinFunc(threads[1:], func(left, right *thread) int {
			return cmp.Or(cmp.Compare(len(left.announcement), len(right.announcement)), cmp.Compare(len(left.points), len(right.points)))
		})
		position := slices.Index(threads, smallest)
		threads[position-1].mergeThread(smallest)
		threads = slices.Delete(threads, position, position+1)
	}
	return threads
}
