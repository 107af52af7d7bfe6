package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// findAnaphor returns the index of the first pronoun that stands for something outside text, or -1.
func findAnaphor(text grammar.Text) int {
	nounCount, verbCount := 0, 0
	for index, piece := range text {
		next := getPiece(text, index+1)
		switch piece.Word {
		case "it", "they", "he", "she", "them", "him":
			// The object of a verb is not its subject, so it needs another noun or another verb before it.
			isObject := verbCount > 0 && text.WordAt(index-1) != "in" && !isFinite(getPiece(text, skipAdverbs(text, index+1)))
			if piece.Text != "IT" && (nounCount == 0 || isObject && nounCount == 1 && verbCount == 1) {
				return index
			}
		case "some":
			if !isNoun(next) && !next.HasTag("JJ") && !next.HasTag("VB") && next.Word != "of" {
				return index
			}
		case "then":
			if text.WordAt(index-1) == "by" || text.WordAt(index-1) == "until" {
				return index
			}
		case "its", "their", "his", "her":
			if !slices.ContainsFunc(text[:index], isNoun) || piece.Word == "her" && !isNoun(next) && !next.HasTag("JJ") {
				return index
			}
		case "that", "this", "those", "these", "both", "neither":
			isDeterminer := isNoun(next) || next.HasTag("JJ") || next.Tag == "CD"
			isBackReference := isDemonstrative(piece) && piece.Word != "this" && isConcreteNoun(next) && verbCount > 0 &&
				!isEmbedding(getPiece(text, index-1)) && !isNoun(getPiece(text, index-1)) && !startsWithSubject(text[index+1:])
			isConjunction := piece.Word == "that" && index > 0 && !isDoSupport(text[index-1]) && (startsWithSubject(text[index+1:]) || isNoun(text[index-1]) && isFinite(next))
			if !isDeterminer && !isConjunction && (piece.Word != "both" || nounCount == 0) || next.Word == "one" && nounCount == 0 || isBackReference {
				return index
			}
		}
		nounCount += countIf(isConcreteNoun(piece) && !isConcreteNoun(next))
		verbCount += countIf(piece.HasTag("VB") && !isAuxiliary(piece) || isCopula(piece) && !next.HasTag("VB"))
	}
	return -1
}

// findPerson returns the person that pronoun stands for: the last one who was talked about, and not to.
func findPerson(pronoun string, earlier []*clause) grammar.Text {
	isFemale := pronoun == "she" || pronoun == "her"
	for _, c := range slices.Backward(earlier) {
		if isVocative := len(c.text) == 1 && c.announcement == nil && slices.Contains(c.sentence.Words, "you"); isVocative {
			continue
		}
		for _, name := range slices.Backward(c.sentence.Names) {
			entry := c.sentence.Tokens[name.Start].Entry
			isInClause := slices.ContainsFunc(c.text, func(piece grammar.Piece) bool { return piece.Entity == name.Entity })
			if isInClause && name.Entity.Kind == document.KindPerson && !(isFemale && entry.IsMaleName() || !isFemale && entry.IsFemaleName()) {
				return grammar.Text{grammar.NewName(name.Entity)}
			}
		}
		if slices.ContainsFunc(c.text, func(piece grammar.Piece) bool {
			return isConcreteNoun(piece) && !isPlural(piece) && piece.Entry.IsPersonNoun() && !piece.Entry.IsAdjective()
		}) {
			return nil
		}
	}
	return nil
}

// findThing returns what "it" or "they" stands for, where the last clause with a noun leaves no choice.
func findThing(isPluralPronoun bool, earlier []*clause) grammar.Text {
	const maxDistance = 4
	for _, c := range slices.Backward(earlier[max(0, len(earlier)-maxDistance):]) {
		phrases := listNounPhrases(c.gist)
		if len(phrases) == 0 && (c.isReaction() || !hasFiniteVerb(c.text) || findAnaphor(c.gist) == 0) {
			continue
		}
		var referent grammar.Text
		switch {
		case c.announcement != nil:
			referent = copyAnnouncement(c)
		case len(phrases) == 1 && c.leadIn != leadInProposal && findAnaphor(c.gist) < 0 && isSubject(c, phrases[0]):
			referent = copyWithDeterminer(c.gist, phrases[0])
		default:
			return nil
		}
		head := referent[len(referent)-1]
		isOrganization := head.Entity != nil && head.Entity.Kind == document.KindOrganization
		if isPerson(head) || referent[0].Tag == "PRP$" && referent[0].Word != "our" || isPluralPronoun != (isPlural(head) || isOrganization) {
			return nil
		}
		return convertToInnerCase(referent)
	}
	return nil
}

// isSubject reports whether phrase is the subject of c, a statement or a question.
func isSubject(c *clause, phrase document.Span) bool {
	if verb := slices.IndexFunc(c.gist, isFinite); c.isQuestion && verb >= 0 && verb <= 2 {
		return verb < phrase.Start && phrase.Start <= verb+2 && c.gist[verb+1].Tag != "PRP"
	}
	return phrase.End <= findVerb(c.gist) && !grammar.Prepositions.Has(c.gist[0].Word)
}

// resolveAnaphor replaces the pronoun at index by its referent. It returns nil when the referent is not certain.
func resolveAnaphor(text grammar.Text, index int, earlier []*clause) grammar.Text {
	var referent grammar.Text
	pronoun, next := text[index].Word, getPiece(text, index+1)
	switch pronoun {
	case "he", "she", "him", "his", "her":
		if referent = findPerson(pronoun, earlier); referent != nil && (pronoun == "his" || pronoun == "her" && isNoun(next)) {
			referent = append(referent, newMark("'s"))
		}
	case "it", "they":
		if index == 0 {
			referent = findThing(pronoun == "they", earlier)
		}
	}
	if referent == nil {
		return nil
	}
	rest := text[index+1:]
	if pronoun == "they" && referent[len(referent)-1].Entity != nil {
		rest = convertToSingular(rest)
	}
	return slices.Concat(text[:index], referent, rest)
}

// resolvePronoun names what the first pronoun of text stands for, where that is certain.
// An object "it" is too often an idiom ("let's risk it"), so it stands only for an announced topic.
func resolvePronoun(text grammar.Text, earlier []*clause) grammar.Text {
	index := findAnaphor(text)
	if index < 0 {
		return text
	}
	if object := findEarlierObject(getPiece(text, index-1), earlier); object != nil && (text[index].Word == "it" || text[index].Word == "them") {
		return slices.Concat(text[:index], object, text[index+1:])
	}
	if text[index].Word != "it" || index == 0 {
		if resolved := resolveAnaphor(text, index, earlier); resolved != nil {
			return resolved
		}
		return text
	}
	if topic := findTopicReferent(earlier); topic != nil {
		return slices.Concat(text[:index], topic, text[index+1:])
	}
	return text
}

// findTopicReferent returns the last announced topic if "it" stands for it, or nil. That is certain when nothing
// else was named since. It is also when the speakers went on to call the topic "it", and it is a project or has no rival.
func findTopicReferent(earlier []*clause) grammar.Text {
	const chainWindow = 5
	for position, c := range slices.Backward(earlier) {
		if c.announcement == nil {
			continue
		}
		head, later := c.announcement[len(c.announcement)-1], earlier[position+1:]
		isOnlyNoun := !slices.ContainsFunc(later, func(other *clause) bool { return len(listNounPhrases(other.gist)) > 0 })
		isCalledIt := slices.ContainsFunc(later[:min(len(later), chainWindow)], func(other *clause) bool { return other.gist.WordAt(0) == "it" })
		isProject := head.Entity != nil && head.Entity.Kind == document.KindProject
		if !isPerson(head) && !isPlural(head) && (isOnlyNoun || isCalledIt && (isProject || !slices.ContainsFunc(later, namesSingularThing))) {
			return copyAnnouncement(c)
		}
		break
	}
	return nil
}

// namesSingularThing reports whether c brings up something new that "it" could stand for.
func namesSingularThing(c *clause) bool {
	return findAnaphor(c.gist) != 0 && slices.ContainsFunc(listNounPhrases(c.gist), func(phrase document.Span) bool { return !isPlural(c.gist[phrase.End-1]) })
}

// findEarlierObject returns the object that verb had in one of the last clauses, or nil.
func findEarlierObject(verb grammar.Piece, earlier []*clause) grammar.Text {
	for _, c := range slices.Backward(earlier[max(0, len(earlier)-contextWindow):]) {
		for _, phrase := range listNounPhrases(c.gist) {
			object := copyWithDeterminer(c.gist, phrase)
			if before := getPiece(c.gist, phrase.End-len(object)-1); verb.HasTag("VB") && convertToBaseForm(before).Word == verb.Word {
				return object
			}
		}
	}
	return nil
}

// copyAnnouncement returns the topic that c announces, with its article.
func copyAnnouncement(c *clause) grammar.Text {
	index := slices.IndexFunc(c.text, func(piece grammar.Piece) bool { return piece.Start == c.announcement[0].Start })
	return convertToInnerCase(c.text[index-countIf(isArticle(getPiece(c.text, index-1))) : index+len(c.announcement)])
}
