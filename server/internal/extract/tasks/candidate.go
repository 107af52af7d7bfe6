package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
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
	// clauseEnd caches findClauseEnd.
	clauseEnd int
	// antecedents holds the options of the last findAntecedent, for training.
	antecedents []antecedent
	isTask      bool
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
	if own := verbFrames.MatchAt(p.skeleton, position); own.Exists() && own.Class != frameCopula && (p.isVerbAt(own.End) || token.Word == "need") {
		return nil
	}
	if p.isAuxiliaryAt(p.tokenIndexes[position]) {
		return nil
	}
	isLabel := p.WordAt(p.tokenIndexes[position]+1) == ":" && (!lexicon.IsActionVerb(token.Word) || token.Word == "do")
	if isLabel || verbFrames.MatchBefore(p.skeleton, position+1).Class == frameReminder {
		return nil
	}
	frame := p.matchFrame(position)
	if frame.Exists() && p.skeleton[position-1] == "go" && grammar.Particles.Has(token.Word) {
		return nil
	}
	isCued := frame.Exists() && frame.Class != frameAnd && frame.Class != frameInfinitive && frame.Class != "or" && frame.Class != frameNegated && p.skeleton[position-1] != "is"
	opensWithObject := position == 0 && grammar.Determiners.Has(p.WordAt(p.tokenIndexes[position]+1)) && !token.Entry.IsCommonWord() && !strings.HasSuffix(token.Word, "ed") && token.Entry.NounCategory == 0
	isUnlistedVerb := token.BaseVerb == "" && (isCued && !token.IsCapitalized() && p.skeleton[position-1] != "go" && (!token.Entry.IsWord() || token.Tag == "VB") || opensWithObject)
	isIrregularPast := token.Tag == "VBD" && grammar.IsPastForm(token) || token.Word == "found"
	if (token.Entry.VerbUsage == lexicon.VerbNever && !isUnlistedVerb) || frame.Class == "" || isIrregularPast {
		return nil
	}
	return p.newCandidate(formVerb, position, frame)
}

// isAuxiliaryAt reports whether the token at index is the first word of "have called", "don't", "try not to" or "let's".
func (p *passage) isAuxiliaryAt(index int) bool {
	next := p.TokenAt(index + 1)
	switch p.Words[index] {
	case "have":
		participle := p.TokenAt(adverbs.SkipForward(p.Words, index+1))
		return !strings.EqualFold(p.Tokens[index].Text, "have") || grammar.IsPastForm(participle) || participle.Tag == "VBN" || participle.Word == "had"
	case "do":
		return next.Word == "not" || next.Word == "is" || grammar.SubjectPronouns.Has(next.Word) && next.Word != "it"
	case "try":
		return next.Word == "not"
	case "let":
		return next.Word == "us" && next.Text != "us"
	}
	return false
}

func (p *passage) isVerbAt(position int) bool {
	if position >= len(p.skeleton) || p.skeleton[position] == namePlaceholder {
		return false
	}
	token := p.Tokens[p.tokenIndexes[position]]
	return token.Entry.VerbUsage > lexicon.VerbRarely && !grammar.Particles.Has(token.Word)
}

func (p *passage) matchInflectedVerb(position int) *candidate {
	token := p.Tokens[p.tokenIndexes[position]]
	if frame := gerundFrames.MatchBefore(p.skeleton, position); frame.Exists() && grammar.IsGerund(token) && token.Word != "going" {
		return p.newCandidate(formGerund, position, frame)
	}
	// "Booking the hall is top priority" has its verb as its subject.
	if grammar.IsGerund(token) && (position == 0 || p.skeleton[position-1] == "means" || grammar.IsSeparator(p.Tokens[p.tokenIndexes[position-1]])) && p.isCalledTask(p.tokenIndexes[position]) {
		return p.newCandidate(formGerund, position, lexicon.Match{Class: framePriority})
	}
	if frame := participleFrames.MatchBefore(p.skeleton, position); frame.Exists() && grammar.IsPastForm(token) {
		return p.newCandidate(formParticiple, position, frame)
	}
	return nil
}

// isCalledTask reports whether the clause from start goes on with "is urgent" or "is on my list".
func (p *passage) isCalledTask(start int) bool {
	for index, end := start, p.findSeparator(start); index < end; index++ {
		if p.Words[index] == "is" {
			next := adverbs.SkipForward(p.Words, index+1)
			isUrgent := slices.ContainsFunc(p.urgencyCues, func(cue lexicon.Match) bool { return cue.Start > index && cue.Start <= next+2 })
			return isUrgent || listPredicates.MatchAt(p.Words, next).Exists()
		}
	}
	return false
}

// matchNoun finds "owe Ana the deck", "Ana needs the deck" and "the deck is due". The head is the cue's last word.
func (p *passage) matchNoun(position int) *candidate {
	frame := nounFrames.MatchBefore(p.skeleton, position+1)
	if !frame.Exists() || position+1 == len(p.skeleton) && frame.Class != frameDue {
		return nil
	}
	next := p.TokenAt(p.tokenIndexes[position] + 1)
	takesClause := verbFrames.MatchAt(p.skeleton, frame.Start).End > frame.End || next.Word == "to" || next.Word == "me" || next.Word == "us" || next.Word == "from" ||
		verbFrames.MatchAt(p.skeleton, frame.Start).Class == frameReminder && p.isVerbAt(position+1)
	if frame.Class != frameDue && (takesClause || grammar.IsGerund(next) || !next.IsWord()) {
		return nil
	}
	return p.newCandidate(formNoun, position, frame)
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
