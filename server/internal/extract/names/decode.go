package names

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	// minDoubtfulProbability applies to a span for which isDoubtful holds.
	minDoubtfulProbability = 0.75
	// minGivenNameProbability applies to a capitalized given name, which the tagger may take for a town.
	minGivenNameProbability = 0.15
)

// decode turns label probabilities into spans.
func decode(sentence *document.Sentence, marginals [][]float64) []occurrence {
	var occurrences []occurrence
	for position, row := range marginals {
		token := sentence.Tokens[position]
		followsPerson := len(occurrences) > 0 && occurrences[len(occurrences)-1].End == position-1 &&
			occurrences[len(occurrences)-1].getKind() == document.KindPerson && grammar.Coordinators.Has(sentence.Words[position-1])
		isGivenName := getShape(token.Text) == "Title" && token.Entry.IsGivenName() && wordClasses.GetClass(token.Word) == "" &&
			(followsPerson || !token.Entry.IsPlace() && (!token.Entry.IsWord() || !token.Entry.IsCommonWord() && !isInitial(sentence, position)))
		if probability := getNameProbability(row); probability < minNameProbability && (!isGivenName || probability < minGivenNameProbability && !followsPerson) {
			continue
		}
		beginProbability := 0.0
		for kindIndex := range kinds {
			beginProbability += row[getBeginLabel(kindIndex)]
		}
		if len(occurrences) == 0 || occurrences[len(occurrences)-1].End < position || beginProbability > getNameProbability(row)/2 {
			occurrences = append(occurrences, occurrence{Span: document.Span{Start: position}, sentence: sentence})
		}
		last := &occurrences[len(occurrences)-1]
		last.End = position + 1
		for kindIndex := range kinds {
			last.kindScores[kindIndex] += row[getBeginLabel(kindIndex)] + row[getBeginLabel(kindIndex)+1]
		}
	}
	for position := range occurrences {
		occurrences[position].trim()
	}
	return slices.DeleteFunc(occurrences, func(o occurrence) bool {
		return o.Length() == 0 || (o.isDoubtful() && getNameProbability(marginals[o.Start]) < minDoubtfulProbability)
	})
}

// isDoubtful reports whether the spelling of the span gives no sign of a name: an acronym,
// a word without a telling capital, or a phrase of common words.
func (o occurrence) isDoubtful() bool {
	tokens := o.sentence.Tokens[o.Start:o.End]
	first := tokens[0]
	if len(tokens) > 1 {
		return !slices.ContainsFunc(tokens, func(token document.Token) bool {
			return !token.Entry.IsCommonWord() || token.Entry.IsGivenName() || wordClasses.GetClass(token.Word) != ""
		})
	}
	if getShape(first.Text) == "UPPER" || !first.IsCapitalized() {
		return !first.Entry.IsGivenName() && wordClasses.GetClass(first.Word) != "brand"
	}
	return isInitial(o.sentence, o.Start) && first.Entry.IsWord() && !first.Entry.IsGivenName()
}

// trim removes titles, punctuation, possessives, the word "project" and what follows "Ltd" from the span.
func (o *occurrence) trim() {
	isAffix := func(token document.Token) bool {
		return !token.IsWord() || token.Word == "project" || token.Word == "'s" || token.Word == "and" || token.Word == "of" ||
			((grammar.Fillers.Has(token.Word) || grammar.Openers.Has(token.Word)) && (o.sentence.IsSpeech() || o.Length() == 1))
	}
	isPerson := o.getKind() == document.KindPerson
	if suffix := slices.IndexFunc(o.sentence.Words[o.Start:o.End], legalSuffixes.Has); suffix > 0 && o.sentence.WordAt(o.Start+suffix+1) != "of" {
		o.End = o.Start + suffix + 1
	}
	for o.Length() > 0 {
		first, last := o.sentence.Tokens[o.Start], o.sentence.Tokens[o.End-1]
		switch {
		case isAffix(first) || (wordClasses.GetClass(first.Word) == classJobTitle && len(first.Word) <= 4 && first.Text == strings.ToUpper(first.Text)) || (isPerson && wordClasses.GetClass(first.Word) == classHonorific && !first.Entry.IsGivenName()):
			o.Start++
		case isAffix(last) && (isPerson || last.Word != "'s"), isPerson && o.Length() > 1 && trailingTitles.Has(last.Word):
			o.End--
		default:
			return
		}
	}
}
