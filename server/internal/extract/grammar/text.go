package grammar

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
)

// Piece is a token of generated text. A name is one piece.
type Piece struct {
	document.Token
	Entity *document.Entity
}

// Text is a sequence of pieces.
type Text []Piece

// NewWord returns a piece that is not in the source.
func NewWord(text string) Piece {
	return Piece{Token: document.Token{Text: text, Word: document.Fold(text), HasSpaceBefore: true}}
}

// NewName returns a piece that spells the full name of entity.
func NewName(entity *document.Entity) Piece {
	return Piece{Token: document.Token{Text: entity.Name, Word: "name", Tag: "NNP", HasSpaceBefore: true}, Entity: entity}
}

// CopySpan returns the tokens of span with each name in full, except those that isOmitted selects.
func CopySpan(sentence *document.Sentence, span document.Span, isOmitted func(index int) bool) Text {
	var text Text
	for index := span.Start; index < span.End; index++ {
		piece := Piece{Token: sentence.Tokens[index]}
		if name := sentence.NameAt(index); name != nil {
			hasSpaceBefore := piece.HasSpaceBefore
			piece, index = NewName(name.Entity), name.End-1
			piece.HasSpaceBefore = hasSpaceBefore
		} else if isOmitted(index) {
			continue
		}
		piece.HasSpaceBefore = piece.HasSpaceBefore || len(text) == 0
		text = append(text, piece)
	}
	return text
}

// WordAt returns the folded word at index, or "" outside the text.
func (t Text) WordAt(index int) string {
	if index < 0 || index >= len(t) {
		return ""
	}
	return t[index].Word
}

// RemoveRepetitions drops the restarts of speech: "the, the plan" and "we could, we could try".
func (t Text) RemoveRepetitions() Text {
	const maxRepeatLength = 4
	var result Text
	for index := 0; index < len(t); index++ {
		for length := maxRepeatLength; length > 0; length-- {
			next := index + length
			for t.WordAt(next) == "," {
				next++
			}
			if t.isRepeated(index, next, length) {
				index, length = next, maxRepeatLength+1
			}
		}
		if t.isFragment(index) {
			continue
		}
		// "The round was it was rough" restarts with a pronoun.
		if Auxiliaries.Has(t[index].Word) && t.WordAt(index+1) == "it" && t.WordAt(index+2) == t[index].Word {
			index += 2
		}
		if t[index].Word != "," || (len(result) > 0 && result[len(result)-1].Word != ",") {
			piece := t[index]
			piece.HasSpaceBefore = piece.HasSpaceBefore || len(result) == 0
			result = append(result, piece)
		}
	}
	return result
}

// isFragment reports whether the piece at index is a broken-off start of the next word, as in "sha shape".
func (t Text) isFragment(index int) bool {
	piece := t[index]
	return piece.IsWord() && piece.Entity == nil && !piece.IsNumber() && !piece.Entry.IsCommonWord() && !IsFunctionWord(piece.Word) &&
		piece.Word != "'s" && strings.HasPrefix(t.WordAt(index+1), piece.Word)
}

func (t Text) isRepeated(first, second, length int) bool {
	if second+length > len(t) {
		return false
	}
	for offset := range length {
		left, right := t[first+offset], t[second+offset]
		if left.Word != right.Word || left.Entity != right.Entity || !left.IsWord() || left.Tag == "CD" {
			return false
		}
	}
	return true
}

// Trim removes punctuation and conjunctions from both ends.
func (t Text) Trim() Text {
	isLoose := func(piece Piece) bool {
		return IsSeparator(piece.Token) || Coordinators.Has(piece.Word) || piece.Word == "but" || piece.Word == "so"
	}
	if last := len(t) - 1; last > 0 && IsQuotationMark(t[last].Word) && !slices.ContainsFunc(t[:last], func(piece Piece) bool { return IsQuotationMark(piece.Word) }) {
		t = t[:last]
	}
	for len(t) > 0 && isLoose(t[0]) && t[0].Word != "(" {
		t = t[1:]
	}
	for len(t) > 0 && isLoose(t[len(t)-1]) && (t[len(t)-1].Word != ")" || !strings.Contains(t.String(), "(")) {
		t = t[:len(t)-1]
	}
	return t
}

// String joins the pieces and capitalizes the result.
func (t Text) String() string {
	var builder strings.Builder
	for index, piece := range t {
		if index > 0 && piece.HasSpaceBefore {
			builder.WriteByte(' ')
		}
		if piece.Word == "i" || piece.Word == "," {
			piece.Text = strings.ToUpper(piece.Word)
		}
		builder.WriteString(piece.Text)
	}
	return document.Capitalize(builder.String())
}
