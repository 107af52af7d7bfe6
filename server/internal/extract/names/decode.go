package names

import (
	"cmp"
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/linear"
)

const (
	// minSpanProbability is the probability from which a span, with exactly its bounds, is a name.
	minSpanProbability = 0.45
	// minKindProbability applies to the likeliest kind of a span.
	minKindProbability = 0.35
	// minDoubtfulProbability applies to a span for which isDoubtful holds.
	minDoubtfulProbability = 0.65
)

// decode returns the most probable spans of sentence that do not overlap.
func decode(sentence *document.Sentence, posterior linear.Posterior) []occurrence {
	var candidates, accepted []occurrence
	for start, marginal := range posterior.Marginals {
		if getNameProbability(marginal) >= minSpanProbability {
			candidates = append(candidates, listCandidates(sentence, posterior, start)...)
		}
	}
	slices.SortStableFunc(candidates, func(left, right occurrence) int { return cmp.Compare(right.getProbability(), left.getProbability()) })
	for _, candidate := range candidates {
		candidate.trim()
		overlaps := func(other occurrence) bool { return other.Overlaps(candidate.Span) }
		if candidate.Length() > 0 && candidate.isCredible() && !slices.ContainsFunc(accepted, overlaps) {
			accepted = append(accepted, candidate)
		}
	}
	slices.SortFunc(accepted, func(left, right occurrence) int { return left.Start - right.Start })
	return accepted
}

// listCandidates returns the spans from start that reach minSpanProbability, with the probability of each kind.
func listCandidates(sentence *document.Sentence, posterior linear.Posterior, start int) []occurrence {
	// prefix holds the probabilities that a name starts at start and covers at least its span.
	prefix := occurrence{Span: document.Span{Start: start, End: start + 1}, sentence: sentence}
	for kindIndex := range kinds {
		prefix.kindScores[kindIndex] = posterior.Marginals[start][getLabel(kindIndex, 0)]
	}
	var candidates []occurrence
	for ; prefix.getProbability() >= minSpanProbability; prefix.End++ {
		candidate := prefix
		for kindIndex := range kinds {
			lastLabel := getLabel(kindIndex, prefix.Length()-1)
			prefix.kindScores[kindIndex] *= posterior.ComputeTransitionProbability(prefix.End, lastLabel, getLabel(kindIndex, prefix.Length()))
			candidate.kindScores[kindIndex] -= prefix.kindScores[kindIndex]
		}
		if candidate.getProbability() >= minSpanProbability {
			candidates = append(candidates, candidate)
		}
	}
	return candidates
}

func (o occurrence) isCredible() bool {
	return slices.Max(o.kindScores[:]) >= minKindProbability && (o.getProbability() >= minDoubtfulProbability || !o.isDoubtful())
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

// trim removes titles, days, punctuation, possessives, the word "project" and what follows "Ltd" from the span.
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
		case isAffix(last) && (isPerson || last.Word != "'s"), isPerson && o.Length() > 1 && (trailingTitles.Has(last.Word) || wordClasses.GetClass(last.Word) == "calendar"):
			o.End--
		default:
			return
		}
	}
}
