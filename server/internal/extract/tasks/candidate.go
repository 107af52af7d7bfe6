package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// form is the construction by which a candidate names an action.
type form string

const (
	formVerb       form = "verb"       // need to send the deck
	formGerund     form = "gerund"     // committed to sending the deck
	formParticiple form = "participle" // the deck has to be sent
	formNoun       form = "noun"       // Ana needs the deck; the deck is due
	formFragment   form = "fragment"   // deck for Ana
)

// The frame classes that code refers to; frames.txt holds the rest.
const (
	frameStart       = "start"
	frameComma       = "comma"
	frameAnd         = "and"
	frameBare        = "bare"
	frameInfinitive  = "infinitive"
	frameReminder    = "reminder"
	frameTransparent = "transparent"
	frameNeeded      = "needed"
	framePriority    = "priority"
	frameDue         = "due"
	frameRequest     = "request"
	frameRequested   = "requested"
)

// candidate is a word that may head a task.
type candidate struct {
	*passage
	form form
	// head is the token index of the verb, or of the first word of a fragment.
	head int
	// frame is the class of the phrase before the head, and frameText the phrase itself.
	frame, frameText string
	// framePosition is the skeleton position where the frame starts.
	framePosition int
	subject       subject
	// reading caches describeReading.
	reading string
	isTask  bool
}

// findCandidates fills p.candidates, in token order.
func (p *passage) findCandidates() {
	if !p.mayHoldTasks() {
		return
	}
	for position, word := range p.skeleton {
		if word == namePlaceholder {
			continue
		}
		found := p.matchVerb(position)
		if noun := p.matchNoun(position); noun != nil {
			found = noun
		} else if found == nil {
			found = p.matchInflectedVerb(position)
		}
		if found != nil {
			p.candidates = append(p.candidates, found)
		}
	}
	if fragment := p.matchFragment(); fragment != nil {
		p.candidates = append(p.candidates, fragment)
	}
}

func (p *passage) mayHoldTasks() bool {
	return p.IsEnglish && !p.isReminder && !p.Block.IsChecked && !p.Block.IsHeader &&
		p.Block.Kind != document.BlockCode && p.Block.Kind != document.BlockHeading
}

func (p *passage) newCandidate(candidateForm form, position int, frame lexicon.Match) *candidate {
	return &candidate{
		passage: p, form: candidateForm, head: p.tokenIndexes[position], frame: frame.Class,
		frameText: strings.Join(p.skeleton[frame.Start:frame.End], " "), framePosition: frame.Start, subject: p.findSubject(frame),
	}
}

func (p *passage) matchVerb(position int) *candidate {
	token := p.Tokens[p.tokenIndexes[position]]
	if !token.IsWord() || token.IsNumber() || (grammar.IsFunctionWord(token.Word) && token.Word != "do" && token.Word != "have") {
		return nil
	}
	if own := verbFrames.MatchAt(p.skeleton, position); own.Exists() && (p.isVerbAt(own.End) || token.Word == "need") {
		return nil
	}
	isLabel := p.WordAt(p.tokenIndexes[position]+1) == ":" && !lexicon.IsActionVerb(token.Word)
	if isLabel || verbFrames.MatchBefore(p.skeleton, position+1).Class == frameReminder {
		return nil
	}
	frame := p.matchFrame(position)
	isCued := frame.Exists() && frame.Class != frameAnd && frame.Class != frameInfinitive && frame.Class != "or" && frame.Class != "negated"
	isUnlistedVerb := token.BaseVerb == "" && (isCued && (!token.Entry.IsWord() || token.Tag == "VB") || grammar.Determiners.Has(p.WordAt(p.tokenIndexes[position]+1)) && position == 0)
	isIrregularPast := token.Tag == "VBD" && grammar.IsPastForm(token) || token.Word == "found"
	if (token.Entry.VerbUsage == lexicon.VerbNever && !isUnlistedVerb) || frame.Class == "" || isIrregularPast {
		return nil
	}
	return p.newCandidate(formVerb, position, frame)
}

func (p *passage) isVerbAt(position int) bool {
	if position >= len(p.skeleton) || p.skeleton[position] == namePlaceholder {
		return false
	}
	token := p.Tokens[p.tokenIndexes[position]]
	return token.Entry.VerbUsage > lexicon.VerbRarely && !grammar.Particles.Has(token.Word)
}

// matchFrame returns the frame that ends before position. A clause start is an empty frame with a class.
func (p *passage) matchFrame(position int) lexicon.Match {
	frame := verbFrames.MatchBefore(p.skeleton, position)
	if frame.Class == frameReminder || frame.Class == frameTransparent {
		outer := p.matchFrame(frame.Start)
		if frame.Class == frameTransparent || (outer.Exists() && outer.Class != frameAnd && outer.Class != "negated") {
			frame.Start, frame.Class = outer.Start, outer.Class
		}
	}
	if frame.Exists() {
		return frame
	}
	frame = lexicon.Match{Start: position, End: position}
	if position == 0 {
		frame.Class = frameStart
		return frame
	}
	previous := p.Tokens[p.tokenIndexes[position-1]]
	isAfterAdverbial := p.tokenIndexes[position]-p.tokenIndexes[position-1] > 1 && p.skeleton[position-1] != namePlaceholder
	switch {
	case previous.Word == ",":
		frame.Class = frameComma
	case grammar.IsSeparator(previous) || (position == 1 && !previous.IsWord()):
		frame.Class = frameStart
	case grammar.SubjectPronouns.Has(previous.Word) && previous.Word != "it":
		frame.Class = "present"
	case previous.Word == "but" || (isAfterAdverbial && !grammar.Auxiliaries.Has(previous.Word) && !grammar.Determiners.Has(previous.Word)):
		frame.Class = frameComma
	case lexicon.IsActionVerb(p.skeleton[position]) && !grammar.IsFunctionWord(previous.Word):
		frame.Class = frameBare
	}
	return frame
}

func (p *passage) matchInflectedVerb(position int) *candidate {
	token := p.Tokens[p.tokenIndexes[position]]
	if frame := gerundFrames.MatchBefore(p.skeleton, position); frame.Exists() && grammar.IsGerund(token) && token.Word != "going" {
		return p.newCandidate(formGerund, position, frame)
	}
	// "Booking the hall is top priority" has its verb as its subject.
	if position == 0 && grammar.IsGerund(token) && slices.ContainsFunc(p.urgencyCues, func(cue lexicon.Match) bool {
		return slices.Contains(p.Words[max(0, cue.Start-3):cue.Start], "is") && cue.Start < p.findSeparator(0)
	}) {
		return p.newCandidate(formGerund, position, lexicon.Match{Class: framePriority})
	}
	if frame := participleFrames.MatchBefore(p.skeleton, position); frame.Exists() && grammar.IsPastForm(token) {
		return p.newCandidate(formParticiple, position, frame)
	}
	return nil
}

// matchNoun finds "owe Ana the deck", "Ana needs the deck" and "the deck is due". The head is the cue's last word.
func (p *passage) matchNoun(position int) *candidate {
	frame := nounFrames.MatchBefore(p.skeleton, position+1)
	if !frame.Exists() || position+1 == len(p.skeleton) && frame.Class != frameDue {
		return nil
	}
	next := p.TokenAt(p.tokenIndexes[position] + 1)
	takesClause := verbFrames.MatchAt(p.skeleton, frame.Start).End > frame.End || next.Word == "to" || next.Word == "me" || next.Word == "us" || next.Word == "from"
	if frame.Class != frameDue && (takesClause || grammar.IsGerund(next) || !next.IsWord()) {
		return nil
	}
	return p.newCandidate(formNoun, position, frame)
}

// matchFragment finds a line without a verb, or a noun phrase with a deadline such as "deck due Friday".
func (p *passage) matchFragment() *candidate {
	start := 0
	if label := p.findInlineLabel(len(p.Words)); label.Length() > 0 && p.classifySection(label) != "other" {
		start = label.End + 1
	}
	position, _ := slices.BinarySearch(p.tokenIndexes, start)
	if position == len(p.skeleton) || p.IsSpeech() || p.endsWithColon() {
		return nil
	}
	end := p.findSeparator(p.tokenIndexes[position])
	hasDeadline := slices.ContainsFunc(p.dates, func(date duedate.Expression) bool { return slices.Contains(p.Words[date.Start:date.End], "due") })
	isPlainLine := p.StartsLine && (p.isListItem() || p.introduction != nil || start > 0) || start > 0
	if !hasDeadline && (!isPlainLine || p.NameAt(start) != nil && p.WordAt(p.NameAt(start).End) == "to" || p.hasFiniteVerb(document.Span{Start: start, End: end})) {
		return nil
	}
	fragment := p.newCandidate(formFragment, position, lexicon.Match{Start: position, End: position, Class: frameStart})
	if hasDeadline {
		fragment.frame = frameDue
	}
	return fragment
}

// getLeadStart returns the token index where the candidate's frame and subject start.
func (c *candidate) getLeadStart() int {
	return c.tokenIndexes[min(c.subject.position, c.framePosition)]
}

// getVerb returns the base form of the head.
func (c *candidate) getVerb() string {
	if c.form == formGerund || c.form == formParticiple {
		return c.Tokens[c.head].BaseVerb
	}
	return c.Words[c.head]
}
