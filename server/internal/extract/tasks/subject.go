package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// The classes of subject, besides the pronouns "i", "we" and "you".
const (
	subjectNone  = "none"
	subjectOther = "other"
	subjectThing = "thing"
)

// subject is who a frame is about.
type subject struct {
	class string
	// position is the skeleton position of the subject, or of the frame when it has none.
	position int
	// isInherited is true when the subject belongs to an earlier clause: "Ana called and will send it".
	isInherited bool
	person      *document.Entity
}

// findSubject returns the subject of frame.
func (p *passage) findSubject(frame lexicon.Match) subject {
	switch frame.Class {
	case frameStart, frameBare:
		return subject{class: subjectNone, position: frame.Start}
	case frameAnd, frameComma, "or":
		inherited := p.findEarlierSubject(frame.Start)
		inherited.position, inherited.isInherited = frame.Start, true
		return inherited
	}
	position := frame.Start - 1
	for position >= 0 && (grammar.Auxiliaries.Has(p.skeleton[position]) || p.skeleton[position] == "do" || p.skeleton[position] == "been") {
		position--
	}
	// Only a third person "has promised to", whether or not its subject is found.
	isThirdPerson := frame.Class != frameRequest && slices.ContainsFunc(p.skeleton[position+1:min(frame.Start+1, frame.End)], thirdPersonVerbs.Has)
	if position < 0 {
		return subject{class: subjectNone}
	}
	word := p.skeleton[position]
	if p.isClauseBreak(position, frame) {
		return subject{class: subjectNone, position: position + 1}
	}
	if word == "and" || word == "but" || word == "&" || word == "+" || word == "," {
		inherited := p.findEarlierSubject(position)
		inherited.position, inherited.isInherited = position+1, true
		// The commas of "the vendor, Acme, will" enclose an apposition.
		isAfterApposition := word == "," && position > 0 && p.WordAt(grammar.FindClauseStart(p.Sentence, p.tokenIndexes[position])-1) == "," && p.skeleton[position-1] == namePlaceholder && !p.hasFiniteVerb(document.Span{End: p.tokenIndexes[position]})
		if isThirdPerson && inherited.class != subjectThing || isAfterApposition && frame.Class == frameCommitment {
			inherited.class = subjectOther
		}
		return inherited
	}
	found := p.classifySubject(position)
	if word == ")" || (found.class == "word" && (position == 0 || isThirdPerson && p.skeleton[position+1] == "has")) {
		found.class = subjectOther
	}
	if found.class == subjectNone {
		found.position = position + 1
	}
	return found
}

// isClauseBreak reports whether the word at position ends an earlier clause, and so is not the subject of frame:
// "met Ana so will call", or the run-on "lunch with Ana need to call".
func (p *passage) isClauseBreak(position int, frame lexicon.Match) bool {
	index := p.tokenIndexes[position]
	if grammar.SubjectPronouns.Has(p.Words[index]) && p.Words[index] != "it" {
		return false
	}
	word, next := p.Words[index], p.skeleton[position+1]
	if word == "," {
		return frame.Class == frameObligation && !thirdPersonVerbs.Has(next)
	}
	isSingular := grammar.IsPerson(p.Sentence, index) || p.Tokens[index].Tag == "NN" || word == "him" || word == "her" || word == "it"
	isMismatch := isSingular && (position < 2 || p.skeleton[position-1] != "and") && (next == "need" || next == "have") && frame.Class == frameObligation
	return isMismatch || slices.Contains(p.Words[index:p.tokenIndexes[position+1]], "so")
}

func (p *passage) classifySubject(position int) subject {
	index := p.tokenIndexes[position]
	token, found := p.Tokens[index], subject{position: position}
	switch name := p.NameAt(index); {
	case name != nil && name.Entity.Kind == document.KindProject:
		found.class = subjectThing
	case name != nil:
		found.class = subjectOther
		if name.Entity.Kind == document.KindPerson {
			found.person = name.Entity
		}
	case selfSubjects.Has(token.Word):
		found.class = "i"
	case token.Word == "we" || token.Word == "you":
		found.class = token.Word
	case token.Word == "he" || token.Word == "she" || token.Word == "they" || token.Word == "who" || p.skeleton[position] == namePlaceholder:
		found.class = subjectOther
	case token.Word == "it" || token.Word == "that" || token.Word == "this" || token.Word == "which" || token.Word == "there":
		found.class = subjectThing
	case !token.IsWord() || grammar.IsFunctionWord(token.Word):
		found.class = subjectNone
	case token.Entry.IsPersonNoun() || token.Word == "someone" || token.Word == "somebody":
		found.class = subjectOther
	case token.HasTag("NN") || token.Entry.NounCategory > 0 && (position == 0 || grammar.Determiners.Has(p.skeleton[position-1])):
		found.class = subjectThing
	default:
		found.class = "word"
	}
	return found
}

// findEarlierSubject returns the subject of the last tensed verb before the skeleton position end.
func (p *passage) findEarlierSubject(end int) subject {
	for position := end - 1; position > 0; position-- {
		if grammar.IsFiniteVerb(p.Sentence, p.tokenIndexes[position]) && !grammar.Auxiliaries.Has(p.skeleton[position-1]) {
			if found := p.classifySubject(position - 1); found.class != subjectNone && found.class != "word" {
				return found
			}
		}
	}
	return subject{class: subjectNone}
}
