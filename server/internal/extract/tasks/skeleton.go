package tasks

import (
	"strings"

	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// namePlaceholder stands for a name or an object pronoun in a skeleton.
const namePlaceholder = "NAME"

// buildSkeleton reduces the sentence to the words that frames are matched against.
func (p *passage) buildSkeleton() {
	for index := 0; index < len(p.Words); index++ {
		word, start := p.Words[index], index
		if name := p.NameAt(index); name != nil {
			word, index = namePlaceholder, name.End-1
		} else if end := p.skipListener(index); end > index {
			word, index = namePlaceholder, end-1
		} else if end := max(p.skipAdverbial(index), p.skipEnumerator(index)); end > index {
			index = end - 1
			continue
		} else if p.isHesitation(word) || grammar.IsQuotationMark(word) {
			continue
		} else if word == "him" || word == "her" || word == "them" {
			word = namePlaceholder
		}
		p.dropInterruption(word)
		p.skeleton, p.tokenIndexes = append(p.skeleton, word), append(p.tokenIndexes, start)
	}
}

// dropInterruption removes the commas that an aside leaves before word: "asked me, politely, to" and "he, though, will".
func (p *passage) dropInterruption(word string) {
	end := len(p.skeleton)
	for end > 0 && p.skeleton[end-1] == "," {
		end--
	}
	if end == 0 || end == len(p.skeleton) {
		return
	}
	isRequest := p.skeleton[end-1] == "me" && (word == "to" || word == "if" || word == "whether")
	isPredicate := len(p.skeleton)-end > 1 && grammar.Auxiliaries.Has(word) && (end == 1 || grammar.SubjectPronouns.Has(p.skeleton[end-1]))
	if isRequest || isPredicate {
		p.skeleton, p.tokenIndexes = p.skeleton[:end], p.tokenIndexes[:end]
	}
}

// skipListener returns the index after "the landlord" in "told the landlord I would", or index.
func (p *passage) skipListener(index int) int {
	const maxListenerLength = 4
	if !promiseVerbs.Has(p.WordAt(index-1)) || p.Words[index] == "me" || p.Words[index] == "us" || p.skipAdverbial(index) > index {
		return index
	}
	for end := index; end <= index+maxListenerLength && p.TokenAt(end).IsWord(); end++ {
		word := p.Words[end]
		if word == "i" || word == "we" || word == "that" || (word == "to" && p.Words[index-1] == "promised") {
			return end
		}
		if grammar.Coordinators.Has(word) || grammar.Subordinators.Has(word) || grammar.Auxiliaries.Has(word) {
			break
		}
	}
	return index
}

// skipAdverbial returns the index after the adverb, filler, date or urgency cue at index.
func (p *passage) skipAdverbial(index int) int {
	end := max(index, adverbs.MatchAt(p.Words, index).End, grammar.Fillers.MatchAt(p.Words, index).End)
	if token := p.TokenAt(index); token.Tag == "RB" && strings.HasSuffix(token.Word, "ly") && token.Entry.VerbUsage == lexicon.VerbNever && token.Word != "kindly" {
		end = max(end, index+1)
	}
	if date := p.findDateAt(index); date != nil && date.Role != duedate.RoleReference {
		end = max(end, date.End)
	}
	if cue := p.findUrgencyAt(index); cue.Exists() {
		end = max(end, cue.End)
	}
	return end
}

// skipEnumerator returns the index after the "(a)" or "(2)" at index, or index.
func (p *passage) skipEnumerator(index int) int {
	const enumeratorLength = 3
	if p.Words[index] == "(" && p.WordAt(index+2) == ")" && len(p.Words[index+1]) == 1 && p.Tokens[index+1].IsWord() {
		return index + enumeratorLength
	}
	return index
}

// isHesitation reports whether word interrupts a frame, as the commas do in "I'll, um, call".
func (p *passage) isHesitation(word string) bool {
	if len(p.skeleton) == 0 {
		return word == "," || word == "*"
	}
	switch p.skeleton[len(p.skeleton)-1] {
	case "to", "will", "must", "should", "can", "could", "you":
		return word == "," || word == "like" && p.IsSpeech() || word == ":" || word == "..."
	}
	return false
}
