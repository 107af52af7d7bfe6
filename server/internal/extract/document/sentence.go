package document

import "strings"

// Document is a list of blocks and the sentences in them.
type Document struct {
	Blocks    []Block
	Sentences []*Sentence
}

// Sentence is a run of tokens from one line of a block or from one table cell.
type Sentence struct {
	Block *Block
	// Index is the position in Document.Sentences, and BlockIndex that in Document.Blocks.
	Index, BlockIndex int
	CellIndex         int
	// Source is the text of the whole block or cell, which the tokens' offsets refer to.
	Source string
	Tokens []Token
	// Words holds each token's Word, for phrase matching.
	Words      []string
	StartsLine bool
	IsEnglish  bool
	// Names is filled by the name stage, in token order.
	Names []Name
}

// Span is the half-open range of token indexes [Start, End).
type Span struct {
	Start, End int
}

// Contains reports whether index is in the span.
func (s Span) Contains(index int) bool { return s.Start <= index && index < s.End }

// Overlaps reports whether the spans share a token.
func (s Span) Overlaps(other Span) bool { return s.Start < other.End && other.Start < s.End }

// Length returns the number of tokens in the span.
func (s Span) Length() int { return s.End - s.Start }

// Name is a span that refers to an entity. Names of one entity share the Entity pointer.
type Name struct {
	Span
	Entity *Entity
}

// TokenAt returns the token at index, or the zero Token outside the sentence.
func (s *Sentence) TokenAt(index int) Token {
	if index < 0 || index >= len(s.Tokens) {
		return Token{}
	}
	return s.Tokens[index]
}

// WordAt returns the folded word at index, or "" outside the sentence.
func (s *Sentence) WordAt(index int) string {
	if index < 0 || index >= len(s.Words) {
		return ""
	}
	return s.Words[index]
}

// NameAt returns the name that covers index, or nil.
func (s *Sentence) NameAt(index int) *Name {
	for nameIndex := range s.Names {
		if s.Names[nameIndex].Contains(index) {
			return &s.Names[nameIndex]
		}
	}
	return nil
}

// GetText returns the source text of span, which must not be empty.
func (s *Sentence) GetText(span Span) string {
	return s.Source[s.Tokens[span.Start].Start:s.Tokens[span.End-1].End]
}

// GetSnippet returns the text to show as evidence: the sentence, or the whole row for a cell.
func (s *Sentence) GetSnippet() string {
	if s.Block.Kind == BlockTableRow {
		return strings.Join(s.Block.Cells, " · ")
	}
	return s.GetText(Span{End: len(s.Tokens)})
}

// IsSpeech reports whether the sentence comes from a transcript.
func (s *Sentence) IsSpeech() bool { return s.Block.Kind == BlockSpeech }

// SentenceAt returns the sentence at index, or nil outside the document.
func (d *Document) SentenceAt(index int) *Sentence {
	if index < 0 || index >= len(d.Sentences) {
		return nil
	}
	return d.Sentences[index]
}

// GetTalkFactor returns how many times longer the transcript is than the short meetings of the
// training corpus, and at least 1. A long meeting holds more talk, but few more tasks and decisions.
func (d *Document) GetTalkFactor() float64 {
	const shortMeetingLength = 50
	spokenCount := 0
	for _, sentence := range d.Sentences {
		if sentence.IsSpeech() {
			spokenCount++
		}
	}
	return max(1, float64(spokenCount)/shortMeetingLength)
}
