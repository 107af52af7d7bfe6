package minutes

import (
	"cmp"
	"math"
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	// maxPointCount bounds a summary, and maxFactCount the facts and proposals under one topic.
	maxPointCount = 32
	maxFactCount  = 4
	// maxReportFactCount replaces maxFactCount in a meeting without an outcome, whose facts are its whole result.
	maxReportFactCount = 8
	// maxPointSimilarity is the similarity from which a point repeats another.
	maxPointSimilarity = 0.6
	// minLongMeetingScore is the score that a point needs in a long meeting, where most talk is not worth keeping.
	minLongMeetingScore = 2.4
	// minKeywordCount is the number of clauses from which a noun is a subject of a long meeting.
	minKeywordCount = 4
)

// scorePoint rates how much a reader would miss p. clauseCounts holds the number of clauses with each stem.
func scorePoint(p *point, clauseCounts map[string]int) float64 {
	const outcomeScore, numberBonus, nameBonus, problemBonus, verdictBonus = 100, 1.5, 0.5, 0.7, 0.7
	if p.isOutcome() {
		return outcomeScore
	}
	score := 0.0
	for _, stem := range collectNounStems(p.text) {
		score += 1 + math.Log(float64(max(1, clauseCounts[stem])))/2
	}
	score *= 2 / math.Sqrt(float64(len(p.text)))
	score += numberBonus * float64(countIf(hasNumber(p.text) || slices.ContainsFunc(p.text, isDate)))
	score += nameBonus * float64(countIf(slices.ContainsFunc(p.text, func(piece grammar.Piece) bool { return piece.Entity != nil })))
	score += problemBonus * float64(countIf(hasNegation(p.text) || slices.ContainsFunc(listWords(p.text), problemWords.Has)))
	return score + verdictBonus*float64(countIf(p.kind == kindRejected || p.kind == kindOpen))
}

func hasFigureOrProblem(text grammar.Text) bool {
	return hasNumber(text) || hasNegation(text) || slices.ContainsFunc(text, func(piece grammar.Piece) bool { return isDate(piece) || problemWords.Has(piece.Word) })
}

// hasKeyword reports whether p is about something that a long meeting came back to, and says more of it.
func hasKeyword(p *point, clauseCounts map[string]int) bool {
	nouns := collectNounStems(p.text)
	return (len(nouns) > 1 || hasNumber(p.text)) && slices.ContainsFunc(nouns, func(stem string) bool { return clauseCounts[stem] >= minKeywordCount })
}

// selectPoints returns the best points that repeat no other, in spoken order.
func (v *conversation) selectPoints() []*point {
	clauseCounts := v.countStems()
	for _, p := range v.points {
		p.score = scorePoint(p, clauseCounts)
	}
	var selected []*point
	businessStart := v.findBusinessStart()
	for _, candidate := range sortByScore(v.points) {
		if len(selected) == maxPointCount || v.isLong && candidate.score < minLongMeetingScore {
			break
		}
		if v.isLong && !candidate.isOutcome() && !hasKeyword(candidate, clauseCounts) {
			continue
		}
		isRepeated := slices.ContainsFunc(selected, func(other *point) bool {
			return document.CompareStems(candidate.stems, other.stems) >= maxPointSimilarity ||
				document.CountSharedStems(candidate.stems, other.stems) == len(candidate.stems)
		})
		if candidate.isOutcome() || !isRepeated && !isChat(candidate, selected) && candidate.first.index >= businessStart {
			selected = append(selected, candidate)
		}
	}
	return sortByPosition(selected)
}

// findBusinessStart returns the index of the clause that ends the opening chat, or 0 if there is none. That
// clause announces a topic, or starts a point that has a figure, an outcome, or a noun of a later point.
func (v *conversation) findBusinessStart() int {
	const maxChatLength = 16
	opening := v.clauses[:min(maxChatLength, len(v.clauses)/2)]
	start := slices.IndexFunc(opening, func(c *clause) bool {
		p := v.pointOf[c]
		if p == nil || p.kind != kindFact || c.announcement != nil {
			return p != nil || c.announcement != nil
		}
		isMarked := slices.ContainsFunc(c.opening, businessMarkers.Has)
		nouns := collectNounStems(p.text)
		return isMarked || hasDigits(p.text) || slices.ContainsFunc(v.points, func(other *point) bool {
			return other.first.index > p.last.index+1 && document.CountSharedStems(nouns, other.stems) > 0
		})
	})
	if start < 0 || !slices.ContainsFunc(opening[:start], isSocialClause) {
		return 0
	}
	return start
}

// isSocialClause reports whether c greets, asks something, or speaks of the speaker or the listener.
func isSocialClause(c *clause) bool {
	return c.isQuestion || c.isSmallTalk() || slices.ContainsFunc(c.words, func(word string) bool {
		return word == "you" || pluralPronouns[word] != "" || chatNouns.Has(word) || greetings.Has(word)
	})
}

// isChat reports whether p is about the weather, lunch or the like, and no outcome is.
func isChat(p *point, selected []*point) bool {
	return slices.ContainsFunc(p.text, func(piece grammar.Piece) bool {
		return chatNouns.Has(piece.Word) && !hasNumber(p.text) && len(listNounPhrases(p.text)) < 3 &&
			!slices.ContainsFunc(selected, func(other *point) bool { return other.isOutcome() && slices.Contains(other.stems, getStem(piece)) })
	})
}

// limitFacts returns the outcomes of t and its best other points, in spoken order.
func (v *conversation) limitFacts(t *thread) []*point {
	var kept []*point
	factCount, limit := 0, maxFactCount
	if !v.isLong && !v.hasOutcome() {
		limit = maxReportFactCount
	}
	for _, candidate := range sortByScore(t.points) {
		if factCount += countIf(!candidate.isOutcome()); factCount <= limit {
			kept = append(kept, candidate)
		}
	}
	return sortByPosition(kept)
}

// selectExcerpt returns the first clauses with content, for a recording in which nothing reads as a point.
func (v *conversation) selectExcerpt() []Topic {
	const maxLineCount = 2
	excerpt := Topic{Title: defaultTitle}
	for _, c := range v.clauses {
		if len(excerpt.Points) < maxLineCount && len(c.stems) >= 2 && !c.isSmallTalk() && (!v.isLong || isFluent(c.text) && startsWithSubject(c.text)) {
			excerpt.Points = append(excerpt.Points, Line{Text: c.text.String(), Sentence: c.sentence})
		}
	}
	if len(excerpt.Points) == 0 {
		return nil
	}
	return []Topic{excerpt}
}

func (v *conversation) countStems() map[string]int {
	counts := map[string]int{}
	for _, c := range v.clauses {
		for _, stem := range c.stems {
			counts[stem]++
		}
	}
	return counts
}

func sortByScore(points []*point) []*point {
	return slices.SortedStableFunc(slices.Values(points), func(left, right *point) int { return cmp.Compare(right.score, left.score) })
}

func sortByPosition(points []*point) []*point {
	return slices.SortedStableFunc(slices.Values(points), func(left, right *point) int { return cmp.Compare(left.first.index, right.first.index) })
}
