package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	// maxPrecedingClauseCount is the most clauses before a point that count as talk about it.
	maxPrecedingClauseCount = 8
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

func (t *thread) mergeThread(other *thread) {
	t.points, t.clauses = append(t.points, other.points...), append(t.clauses, other.clauses...)
	t.nouns = sortStems(slices.Concat(t.nouns, other.nouns))
}

func (t *thread) hasKind(kinds ...pointKind) bool {
	return slices.ContainsFunc(t.points, func(p *point) bool { return slices.Contains(kinds, p.kind) })
}

// startThread returns a thread of one point. previous is the point before it, or nil.
func (v *conversation) startThread(current, previous *point) *thread {
	start := max(0, current.first.index-maxPrecedingClauseCount)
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
		isRelated := c.index >= current.first.index || c.announcement != nil || document.CountSharedStems(c.stems, current.stems) > 0
		if c == current.first || (isRelated || v.isPrompt(c, current)) && !c.isSmallTalk() {
			started.clauses = append(started.clauses, c)
		}
	}
	if started.announcement != nil && v.leavesTopic(current, started.clauses[0]) {
		started.isShift, started.announcement, started.clauses = true, nil, slices.Clone(v.clauses[current.first.index:current.last.index+1])
	}
	for _, c := range started.clauses {
		started.nouns = append(started.nouns, collectNounStems(c.gist)...)
	}
	started.nouns = sortStems(started.nouns)
	return started
}

// isPrompt reports whether c is the question that p answers. A request does not answer a yes-or-no question.
func (v *conversation) isPrompt(c *clause, p *point) bool {
	if !c.isQuestion || c.hasCue(cuePersonal) || c.leadIn != "" || p.first.index-c.index > maxPromptDistance {
		return false
	}
	isNewRequest := p.kind == kindTask && p.first.isQuestion && isInverted(c.text)
	return !isNewRequest && !slices.Contains(p.first.opening, "so") && getStance(findVerdict(v.listReplies(c))) != stanceNo
}

// leavesTopic reports whether p comes after talk about the topic that announcer opened, and shares no word with that talk.
func (v *conversation) leavesTopic(p *point, announcer *clause) bool {
	const minTalkLength = 3
	talkLength := 0
	for _, c := range v.clauses[announcer.index:p.first.index] {
		if document.CountSharedStems(c.stems, p.stems) > 0 {
			return false
		}
		talkLength += countIf(!c.isReaction())
	}
	isAfterConclusion := p.first.index > 0 && v.clauses[p.first.index-1].isReaction() && !v.clauses[p.first.index-1].isQuestion
	return talkLength >= minTalkLength && isAfterConclusion && (p.kind == kindTask || p.kind == kindFact && findLink(p.first.opening) == "and")
}

// splitThreads cuts points where a speaker changes the subject, and where talk goes on after an outcome.
func (v *conversation) splitThreads(points []*point) []*thread {
	const maxGap = 30
	var threads []*thread
	var previous *point
	for _, current := range points {
		next := v.startThread(current, previous)
		if previous == nil || next.announcement != nil || next.isShift || current.first.index-previous.last.index > maxGap || isBreak(threads, next) {
			threads = append(threads, next)
		} else {
			threads[len(threads)-1].mergeThread(next)
		}
		previous = current
	}
	return threads
}

// isBreak reports whether next, a thread of one point, is about something else than the last of threads.
func isBreak(threads []*thread, next *thread) bool {
	last := threads[len(threads)-1]
	previous, current := last.points[len(last.points)-1], next.points[0]
	if current.first.sentence == previous.last.sentence && (current.kind == kindFact || current.kind == kindTask) {
		return false
	}
	isRelated := document.CountSharedStems(next.nouns, last.nouns) > 0
	hasPrecedingTalk := slices.ContainsFunc(next.clauses, func(c *clause) bool { return c.index < current.first.index && len(collectNounStems(c.gist)) > 0 })
	switch {
	case current.kind == kindTask:
		returnsToEarlier := slices.ContainsFunc(threads, func(earlier *thread) bool { return measureOverlap(next, earlier) >= 1 })
		return !isRelated && (returnsToEarlier && previous.kind == kindFact || !isFollowUp(last, next)) || hasPrecedingTalk && previous.kind == kindTask
	case previous.isOutcome() || previous.kind == kindOpen:
		return true
	case isRelated || current.kind == kindAgreed || current.first.leadIn == leadInProposal:
		return false
	}
	isAsked := current.first.isQuestion || hasPrecedingTalk && next.clauses[0].isQuestion
	return isAsked && len(last.points) > 1 || next.gap > maxFactGap || previous.kind == kindRejected && next.gap > 1
}

// isFollowUp reports whether the task in next follows from last, with no word in common.
// The first task after an agreement or a problem does, and so does one said in the same breath as another.
func isFollowUp(last, next *thread) bool {
	previous, task := last.points[len(last.points)-1], next.points[0].first
	switch {
	case len(next.nouns) == 0:
		return true
	case previous.kind == kindTask:
		return task.isSameBlock(previous.first) || next.gap == 0 && findLink(task.opening) == "and"
	case last.hasKind(kindTask):
		return false
	case previous.kind == kindFact:
		return hasFigureOrProblem(previous.text) && next.gap <= maxFactGap || next.gap <= 1 && !task.isQuestion
	}
	return previous.kind == kindAgreed
}
