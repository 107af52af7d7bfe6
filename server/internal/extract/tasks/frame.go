package tasks

import (
	"slices"

	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// The frame classes that code refers to; frames.txt holds the rest.
const (
	frameStart        = "start"
	frameComma        = "comma"
	frameAnd          = "and"
	frameBare         = "bare"
	frameInfinitive   = "infinitive"
	frameReminder     = "reminder"
	frameTransparent  = "transparent"
	frameNeeded       = "needed"
	framePriority     = "priority"
	frameDue          = "due"
	frameRequest      = "request"
	frameRequested    = "requested"
	frameAsk          = "ask"
	frameCommitment   = "commitment"
	frameCopula       = "copula"
	frameHypothetical = "hypothetical"
	frameIndirect     = "indirect"
	frameNegated      = "negated"
	frameObligation   = "obligation"
	frameOffer        = "offer"
	frameOverdue      = "overdue"
	frameOwed         = "owed"
	framePresent      = "present"
	framePromise      = "promise"
	frameRemembered   = "remembered"
	frameSuggestion   = "suggestion"
)

// matchFrame returns the frame that ends before position. A clause start is an empty frame with a class.
func (p *passage) matchFrame(position int) lexicon.Match {
	frame := verbFrames.MatchBefore(p.skeleton, position)
	// "In better shape" and "the plan to move" only look like frames.
	if (frame.Class == frameObligation || frame.Class == frameCommitment) && frame.Start > 0 && nounMarkers.Has(p.WordAt(p.tokenIndexes[frame.Start]-1)) {
		return lexicon.Match{}
	}
	switch frame.Class {
	case "":
		return lexicon.Match{Start: position, End: position, Class: p.classifyClauseStart(position)}
	case frameReminder, frameTransparent:
		outer := p.matchFrame(frame.Start)
		if frame.Class == frameTransparent || (outer.Exists() && outer.Class != frameAnd && outer.Class != frameNegated) {
			frame.Start, frame.Class = outer.Start, outer.Class
		}
	case frameIndirect:
		frame.Class = frameHypothetical
		if p.reportsQuestion(frame.Start) {
			frame.Class = frameRequest
		}
	case frameSuggestion:
		isAskedOfWriter := p.skeleton[frame.End-1] == "i" && p.skeleton[frame.Start] != "should" && !p.IsSpeech()
		if isAskedOfWriter && (p.reportsQuestion(frame.Start) || p.isAnswered()) {
			frame.Class = frameRequest
		}
	case frameCopula:
		frame = p.resolveCopula(frame)
	}
	return frame
}

// reportsQuestion reports whether someone else's asking precedes the skeleton position, as in "Ana wondered if I could".
func (p *passage) reportsQuestion(position int) bool {
	const maxDistance = 6
	for index := position - 1; index >= max(0, position-maxDistance); index-- {
		if askingVerbs.Has(p.skeleton[index]) {
			return index > 0 && p.skeleton[index-1] != "i" && p.skeleton[index-1] != "am" && p.skeleton[index-1] != "was"
		}
	}
	return false
}

// resolveCopula classifies the "is to" of "my next job is to call" by the noun before it,
// and the "is that I" of "it is urgent that I call" by its urgency cue.
func (p *passage) resolveCopula(frame lexicon.Match) lexicon.Match {
	const maxSubjectLength = 4
	subject, last := p.skeleton[max(0, frame.Start-maxSubjectLength):frame.Start], p.skeleton[frame.End-1]
	isOwnTask := (len(subject) == 0 && len(p.urgencyCues) > 0 || p.findUrgencyAt(p.tokenIndexes[frame.Start]-1).Exists() || taskNouns.MatchBefore(p.skeleton, frame.Start).Exists()) &&
		!slices.ContainsFunc(subject, otherPossessives.Has)
	if grammar.SubjectPronouns.Has(last) {
		isOwnTask = p.findUrgencyAt(p.tokenIndexes[frame.Start] + 1).Exists()
	}
	switch {
	case isOwnTask:
		frame.Class = frameObligation
	case last == "to":
		frame.Start, frame.Class = frame.End-1, frameInfinitive
	case last == "is":
		frame.Class = ""
	default:
		frame.Start, frame.Class = frame.End, framePresent
	}
	return frame
}

// classifyClauseStart returns the class of the empty frame before position, or "" when no clause can start there.
func (p *passage) classifyClauseStart(position int) string {
	if position == 0 {
		return frameStart
	}
	previous := p.Tokens[p.tokenIndexes[position-1]]
	isAfterAdverbial := p.tokenIndexes[position]-p.tokenIndexes[position-1] > 1 && p.skeleton[position-1] != namePlaceholder
	switch {
	case previous.Word == "," || slices.Contains(p.Words[p.tokenIndexes[position-1]:p.tokenIndexes[position]], "so"):
		return frameComma
	case grammar.IsSeparator(previous) || (position == 1 && !previous.IsWord()) || frontedPhrases.MatchAt(p.skeleton, 0).End == position:
		return frameStart
	case grammar.SubjectPronouns.Has(previous.Word) && previous.Word != "it":
		return framePresent
	case previous.Word == "but" || (isAfterAdverbial && !grammar.Auxiliaries.Has(previous.Word) && !grammar.Determiners.Has(previous.Word)):
		return frameComma
	case lexicon.IsActionVerb(p.skeleton[position]) && !grammar.IsFunctionWord(previous.Word):
		return frameBare
	}
	return ""
}
