package minutes

import (
	"cmp"
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	// maxTopicCount bounds the summary of a long meeting.
	maxTopicCount = 7
	// maxLeadUpLength is the most clauses before a point that count as talk about it.
	maxLeadUpLength = 8
	// maxPromptDistance is the most clauses from a question to the point that answers it.
	maxPromptDistance = 5
	// maxFactGap is the most sentences between two facts of one thread that share no noun.
	maxFactGap = 3
)

// thread is a run of points about one matter, with the talk that led to them.
type thread struct {
	points  []*point
	clauses []*clause
	// announcement is the topic that a speaker gave the thread, or nil.
	announcement grammar.Text
	// isShift is true when a speaker marked the thread's start as a change of subject.
	isShift bool
	// gap is the number of sentences between the thread's first point and the point before it.
	gap   int
	nouns []string
}

func (t *thread) absorb(other *thread) {
	t.points, t.clauses = append(t.points, other.points...), append(t.clauses, other.clauses...)
	t.nouns = sortStems(slices.Concat(t.nouns, other.nouns))
}

func (t *thread) hasKind(kinds ...pointKind) bool {
	return slices.ContainsFunc(t.points, func(p *point) bool { return slices.Contains(kinds, p.kind) })
}

// buildTopics groups the points into titled topics.
func (v *conversation) buildTopics() []Topic {
	threads := limitThreads(dropAsides(mergeThreads(v.splitThreads(v.selectPoints()))))
	titles := newTitler(v)
	looseCount := len(slices.DeleteFunc(slices.Clone(threads), func(t *thread) bool { return !isLoose(t) }))
	var topics []Topic
	for _, current := range threads {
		topic := Topic{Title: titles.chooseTitle(current)}
		if isLoose(current) && (looseCount > 1 || !strings.Contains(topic.Title, " ")) && looseCount < len(threads) {
			topic.Title = looseTitle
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
	slices.SortStableFunc(topics, func(left, right Topic) int {
		return countIf(left.Title == looseTitle) - countIf(right.Title == looseTitle)
	})
	return topics
}

// isLoose reports whether t is a single task that came up with no talk about it.
func isLoose(t *thread) bool {
	return !t.hasKind(kindFact, kindProposed, kindRejected, kindOpen, kindAgreed) && t.announcement == nil && t.clauses[0] == t.points[0].first
}

// startThread returns a thread of one point. previous is the point before it, or nil.
func (v *conversation) startThread(current, previous *point) *thread {
	start := max(0, current.first.index-maxLeadUpLength)
	started := &thread{points: []*point{current}, nouns: collectNounStems(current.text)}
	if previous != nil {
		start, started.gap = min(max(start, previous.last.index+1), current.first.index), current.first.sentence.Index-previous.last.sentence.Index-1
	}
	for _, c := range v.clauses[start : current.last.index+1] {
		isBefore := c.index <= current.first.index
		if c.announcement != nil && isBefore && (!v.isLong || document.CountSharedStems(collectNounStems(c.announcement), current.stems) > 0) {
			started.announcement, started.clauses = c.announcement, nil
		}
		isShift := c.isTopicShift() || c == current.first && slices.ContainsFunc(v.listAfter(c, 1), func(next *clause) bool {
			return next.sentence == c.sentence && next.isReaction() && next.isTopicShift()
		})
		if isBefore && isShift && c.announcement == nil {
			started.isShift, started.announcement, started.clauses = true, nil, nil
		}
		isPrompt := c.isQuestion && !c.hasCue(cuePersonal) && c.leadIn == "" && current.first.index-c.index <= maxPromptDistance && getStance(findVerdict(v.listReplies(c))) != stanceNo
		if c == current.first || !c.isSmallTalk() && (c.index >= current.first.index || isPrompt || c.announcement != nil || document.CountSharedStems(c.stems, current.stems) > 0) {
			started.clauses = append(started.clauses, c)
		}
	}
	for _, c := range started.clauses {
		started.nouns = append(started.nouns, collectNounStems(c.gist)...)
	}
	started.nouns = sortStems(started.nouns)
	return started
}

// splitThreads cuts points where a speaker changes the subject, and where talk goes on after an outcome.
func (v *conversation) splitThreads(points []*point) []*thread {
	const maxGap = 30
	var threads []*thread
	var previous *point
	for _, current := range points {
		next := v.startThread(current, previous)
		if previous == nil || next.announcement != nil || next.isShift || current.first.index-previous.last.index > maxGap || isBreak(threads[len(threads)-1], next) {
			threads = append(threads, next)
		} else {
			threads[len(threads)-1].absorb(next)
		}
		previous = current
	}
	return threads
}

// isBreak reports whether next, a thread of one point, is about something else than last.
func isBreak(last, next *thread) bool {
	previous, current := last.points[len(last.points)-1], next.points[0]
	if current.first.sentence == previous.last.sentence && (current.kind == kindFact || current.kind == kindTask) {
		return false
	}
	isRelated := document.CountSharedStems(next.nouns, last.nouns) > 0
	isLedUp := slices.ContainsFunc(next.clauses, func(c *clause) bool { return c.index < current.first.index && len(collectNounStems(c.gist)) > 0 })
	switch {
	case current.kind == kindTask:
		// The first task after a fact or an agreement follows from it. Later ones need a word in common.
		isPrompted := previous.kind == kindFact && (hasFigureOrProblem(previous.text) && next.gap <= maxFactGap || next.gap <= 1 && !current.first.isQuestion)
		isFollowUp := (previous.kind == kindAgreed || isPrompted) && !last.hasKind(kindTask) || len(next.nouns) == 0 || previous.kind == kindTask && (current.first.isSameBlock(previous.first) || next.gap == 0 && findLink(current.first.opening) == "and")
		return !isRelated && !isFollowUp || isLedUp && previous.kind == kindTask
	case previous.isOutcome() || previous.kind == kindOpen:
		return true
	case isRelated || current.kind == kindAgreed || current.first.leadIn == leadInProposal:
		return false
	}
	isAsked := current.first.isQuestion || isLedUp && next.clauses[0].isQuestion
	return isAsked && len(last.points) > 1 || next.gap > maxFactGap || previous.kind == kindRejected && next.gap > 1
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
			// "Salary" after "Let's start with Ana" is still about Ana.
			isAspect := position == len(merged)-1 && len(earlier.announcement) == 1 && isPerson(earlier.announcement[0]) && slices.Contains(current.nouns, getStem(earlier.announcement[0]))
			if isAspect || overlap >= minOverlap && current.announcement == nil && !isApart {
				best, minOverlap = earlier, overlap
			}
		}
		if best == nil {
			merged = append(merged, current)
		} else {
			best.absorb(current)
		}
	}
	return merged
}

// dropAsides removes the threads of one slight remark, unless the meeting has little else.
func dropAsides(threads []*thread) []*thread {
	const minThreadCount = 2
	kept := slices.DeleteFunc(slices.Clone(threads), func(t *thread) bool {
		only := t.points[0]
		return len(t.points) == 1 && only.kind == kindFact && t.announcement == nil && !hasFigureOrProblem(only.text)
	})
	if len(kept) < minThreadCount && !slices.ContainsFunc(kept, func(t *thread) bool { return t.hasKind(kindAgreed, kindTask) }) {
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
		threads[position-1].absorb(smallest)
		threads = slices.Delete(threads, position, position+1)
	}
	return threads
}
