package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// specifyTitle extends title to a longer compound that the speakers used. A title of one word can also
// take what it belongs to ("Launch date"), what t settles about it, or the name that follows it.
func (r *titler) specifyTitle(title grammar.Text, t *thread, candidates []titleCandidate) grammar.Text {
	stems := collectContentStems(title)
	for _, candidate := range candidates {
		isCompound := len(candidate.text) > len(title) && isNoun(candidate.text[len(candidate.text)-2]) && !r.isUsed[candidate.text.String()]
		// A task's "window schedule" is narrower than the topic "windows".
		hasSameHead := getStem(candidate.text[len(candidate.text)-1]) == getStem(title[len(title)-1])
		isExtension := document.CountSharedStems(stems, candidate.stems) == len(stems) &&
			(hasSameHead || !candidate.isInTask || len(title) > 1 && candidate.text[0].Word == title[0].Word)
		if isCompound && isExtension && candidate.score >= candidates[0].score/2 {
			return candidate.text
		}
	}
	if len(title) > 1 {
		return title
	}
	if attributeNouns.Has(title[0].Word) {
		return slices.Concat(r.findOwner(title[0], t, candidates), convertToInnerCase(title))
	}
	if attribute := findSettledAttribute(t, title[0]); attribute != "" {
		noun := title[0]
		if isPlural(noun) {
			noun.Text = strings.TrimSuffix(noun.Text, "s")
		}
		return grammar.Text{noun, newPiece(attribute, "NN")}
	}
	for _, candidate := range candidates {
		if slices.Equal(candidate.stems, stems) && candidate.complement != nil && title[0].Entity == nil {
			return slices.Concat(title, candidate.complement)
		}
	}
	return title
}

// findOwner returns what attribute, such as "date", belongs to: a thing in an outcome of t, else the meeting's subject.
func (r *titler) findOwner(attribute grammar.Piece, t *thread, candidates []titleCandidate) grammar.Text {
	for _, candidate := range candidates {
		head := candidate.text[len(candidate.text)-1]
		stem := getStem(head)
		isInOutcome := slices.ContainsFunc(t.points, func(p *point) bool { return p.isOutcome() && slices.Contains(p.stems, stem) })
		if isInOutcome && !slices.Contains(candidate.stems, getStem(attribute)) && !isPerson(head) && !isPlural(head) && r.clauseCounts[stem] > 1 {
			return candidate.text
		}
	}
	return r.subject
}

// findSettledAttribute returns "date" or "price" when an agreement of t sets that for noun, else "".
func findSettledAttribute(t *thread, noun grammar.Piece) string {
	for _, p := range t.points {
		words := listWords(p.text)
		if p.kind != kindAgreed || hasNegation(p.text) || !slices.Equal(collectNounStems(p.text), []string{getStem(noun)}) {
			continue
		}
		day := slices.IndexFunc(p.text, isDate)
		isOneDay := day >= 0 && !strings.HasSuffix(words[day], "s") && !isNoun(getPiece(p.text, day+1)) && p.text.WordAt(day-1) != "of"
		switch {
		case isOneDay && !isPlural(noun) && !slices.Contains(words, "from") && !slices.Contains(words, "until"):
			return "date"
		case slices.ContainsFunc(words, currencies.Has) && noun.Entry.NounCategory != possessionCategory && !strings.HasSuffix(noun.Word, "es"):
			return "price"
		}
	}
	return ""
}

// findDetail returns the phrase that makes a title of one word specific, or nil. Such a title is a name,
// or a label that no point of t uses. The phrase comes from an agreement, else from the first point.
func findDetail(title grammar.Text, t *thread, candidates []titleCandidate) grammar.Text {
	if len(title) != 1 {
		return nil
	}
	stem := getStem(title[0])
	isInPoints := slices.ContainsFunc(t.points, func(p *point) bool { return slices.Contains(p.stems, stem) })
	if isInPoints && title[0].Entity == nil {
		return nil
	}
	isAgreed, sources := t.hasKind(kindAgreed), t.points[:1]
	if isAgreed {
		sources = slices.DeleteFunc(slices.Clone(t.points), func(p *point) bool { return p.kind != kindAgreed })
	}
	isMoney := title[0].Entry.NounCategory == possessionCategory
	for _, candidate := range candidates {
		isSubject := candidate.text[0].Word == sources[0].text[0].Word
		isSpecific := isAgreed && isPerson(title[0]) || isMoney && (isAgreed || isSubject)
		if len(candidate.text) > 1 {
			isSpecific = !isPlural(candidate.text[0]) && (isAgreed || isNoun(candidate.text[0]))
		}
		isInSource := slices.ContainsFunc(sources, func(p *point) bool {
			return p.kind != kindTask && document.CountSharedStems(candidate.stems, p.stems) == len(candidate.stems)
		})
		if isSpecific && isInSource && !slices.Contains(candidate.stems, stem) {
			return candidate.text
		}
	}
	return nil
}
