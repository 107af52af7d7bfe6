package minutes

import (
	"slices"
	"strconv"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// maxAnswerLength is the most words in an answer that is no sentence.
const maxAnswerLength = 10

// findFragmentAnswer returns the phrase that directly answers c, such as "about 2%", or nil.
func (v *conversation) findFragmentAnswer(c *clause) *clause {
	for _, reply := range v.listAfter(c, 1) {
		words := listWords(reply.text)
		isFragment := !hasFiniteVerb(reply.text) && !isImperative(reply.text) && reply.leadIn == "" &&
			reply.announcement == nil && (reply.stance == "" || reply.stance == stanceYes)
		hasPronoun := slices.ContainsFunc(reply.text, func(piece grammar.Piece) bool { return piece.HasTag("PRP") })
		if isFragment && !hasPronoun && v.pointOf[reply] == nil && len(words) <= maxAnswerLength &&
			isWellFormed(reply.text) && !speculations.Find(words).Exists() && !reply.isSmallTalk() {
			return reply
		}
	}
	return nil
}

// addDetail puts in brackets after fact the figure that c gives or asks for. It reports whether there is one.
func (v *conversation) addDetail(fact *point, c *clause) bool {
	const maxDistance = 3
	if fact.remark != "" || len(c.text) == 0 || c.index-fact.last.index > maxDistance {
		return false
	}
	detail := c
	if c.isQuestion && isFollowUpQuestion(fact, c) {
		detail = v.findFragmentAnswer(c)
	} else if !v.givesFigure(fact, c) {
		return false
	}
	if detail == nil || !hasNumber(detail.text) {
		return false
	}
	fact.remark, fact.last, v.pointOf[detail] = formatRemark(detail.text), detail, fact
	return true
}

// isFollowUpQuestion tells "how many?" from "how much do we pay now?", which is about something else than fact.
func isFollowUpQuestion(fact *point, c *clause) bool {
	isAboutFact := !hasFiniteVerb(c.text) || document.CountSharedStems(c.stems, fact.stems) > 0 || findAnaphor(c.text) >= 0
	return c.text[0].Word == "how" && isAboutFact && !slices.Contains(c.words, "last")
}

// givesFigure reports whether c gives the figure of fact for another case ("11 if we hire"),
// or the amount of what fact ends with ("they made an offer", "900, all in").
func (v *conversation) givesFigure(fact *point, c *clause) bool {
	isNext := !slices.ContainsFunc(v.clauses[fact.last.index+1:c.index], func(other *clause) bool { return !other.isReaction() })
	if !isNext || c.isQuestion || v.isLong || len(c.text) < 3 || len(c.text) > maxAnswerLength || c.text[0].Tag != "CD" || !isWellFormed(c.text) {
		return false
	}
	if c.text[1].Word == "if" {
		return hasNumber(fact.text)
	}
	return c.text[0].IsNumber() && !hasFiniteVerb(c.text) && !hasNumber(fact.text) && isNoun(fact.text[len(fact.text)-1])
}

// correctFigure replaces the figure that ends fact when c is another figure and a speaker accepts it as a correction.
func (v *conversation) correctFigure(fact *point, c *clause) bool {
	end := len(fact.text) - 1
	isFigure := !slices.ContainsFunc(c.text, func(piece grammar.Piece) bool { return piece.Tag != "CD" })
	if !isFigure || len(c.text) == 0 || fact.text[end].Tag != "CD" || c.index != fact.last.index+1 || c.isQuestion {
		return false
	}
	isAccepted := func(reply *clause) bool { return slices.Contains(reply.words, "sorry") }
	if c.stance != stanceNo && !slices.ContainsFunc(v.listAfter(c, 2), isAccepted) {
		return false
	}
	figure := c.text
	if strings.TrimSuffix(fact.text[end].Word, "%") == figure[0].Word {
		return true
	}
	// After "two hundred", "two forty" is 240.
	if hundreds := numberValues[figure[0].Word] * 100; len(figure) > 1 && strconv.Itoa(hundreds) == fact.text[end].Word {
		figure = grammar.Text{newPiece(strconv.Itoa(hundreds+parseSmallNumber(figure, 1).value), "CD")}
	}
	fact.text, fact.last = slices.Concat(fact.text[:end], convertToInnerCase(figure)), c
	return true
}

// wordAnswer returns the fact that the question or the topic in c makes with its answer, or nil.
func (v *conversation) wordAnswer(c *clause) *point {
	if c.leadIn != "" || c.isSmallTalk() || v.isLong {
		return nil
	}
	if c.isQuestion && isInverted(c.text) {
		return v.wordPolarAnswer(c)
	}
	answer := v.findFragmentAnswer(c)
	if answer != nil && !answer.isQuestion && hasNumber(answer.text) && len(c.text) > 2 && c.text[0].Word == "how" && isOneOf(c.text[1].Word, "much", "long") {
		return v.wordAmountAnswer(c, answer)
	}
	subject := c.announcement
	if isOpenQuestion(c.text) {
		subject = findQuestionSubject(c.text)
	}
	if answer == nil || answer.isQuestion || subject == nil || slices.Contains(answer.words, "or") ||
		!hasNumber(answer.text) && !slices.ContainsFunc(answer.text, isDate) {
		return nil
	}
	fact := newPoint(kindFact, slices.Concat(subject, grammar.Text{newMark(":")}, convertToInnerCase(answer.text)), c)
	fact.last, v.pointOf[answer] = answer, fact
	return fact
}

// wordAmountAnswer turns "how much will the repair cost" and "about 900" into "the repair will cost about 900".
func (v *conversation) wordAmountAnswer(c, answer *clause) *point {
	question := c.text[2:]
	var statement grammar.Text
	switch last := question[len(question)-1]; {
	case isCopula(question[0]) && isNounPhrase(question[1:]):
		statement = slices.Concat(question[1:], question[:1])
	case isInverted(question) && isOneOf(last.Word, "cost", "take", "last", "charge", "pay", "want"):
		question = slices.Clone(question)
		question[len(question)-1].Tag = "VB"
		statement = convertToStatement(question, false)
	}
	if statement == nil || findAnaphor(statement) >= 0 || isPersonal(statement) {
		return nil
	}
	fact := newPoint(kindFact, slices.Concat(statement, convertToInnerCase(answer.text)), c)
	fact.last, v.pointOf[answer] = answer, fact
	return fact
}

func isDate(piece grammar.Piece) bool {
	return weekdays.Has(piece.Word) || months.Has(piece.Word) && piece.Tag == "NNP"
}

// findQuestionSubject returns the X of "what is X" and "how much is X", or nil.
func findQuestionSubject(text grammar.Text) grammar.Text {
	verb := slices.IndexFunc(text, isFinite)
	if verb < 0 || verb > 2 || !isCopula(text[verb]) || !isNounPhrase(text[verb+1:]) {
		return nil
	}
	return text[verb+1:]
}

// wordPolarAnswer turns "did the parcel arrive" and "no" into "the parcel did not arrive".
func (v *conversation) wordPolarAnswer(c *clause) *point {
	replies := v.listAfter(c, 1)
	if len(replies) == 0 || replies[0].stance != stanceYes && replies[0].stance != stanceNo || getStance(findVerdict(v.listReplies(c))) == stanceOpen {
		return nil
	}
	words := listWords(c.text)
	if slices.ContainsFunc(words, func(word string) bool { return isOneOf(word, "you", "i", "or", "not") }) || c.text[0].Tag == "MD" && words[0] != "will" {
		return nil
	}
	text := convertToStatement(c.text, replies[0].stance == stanceNo)
	if text == nil || findAnaphor(text) >= 0 || !isWellFormed(text) || !isInformative(text) || len(c.stems) < 2 {
		return nil
	}
	return newPoint(kindFact, text, c)
}

// convertToStatement undoes the inversion of question. It returns nil where the subject's end is unclear.
func convertToStatement(question grammar.Text, isNegative bool) grammar.Text {
	end := 2
	if phrases := listNounPhrases(question); question[1].Tag != "PRP" && question[1].Word != "there" && !vagueWords.Has(question[1].Word) {
		if len(phrases) == 0 || phrases[0].Start > 2 {
			return nil
		}
		end = phrases[0].End
	}
	auxiliary, subject, predicate := convertToInnerCase(question[:1]), question[1:end], question[end:]
	if predicate.WordAt(0) == "still" && isNegative || predicate.WordAt(0) == "ever" {
		predicate = predicate[1:]
	}
	if len(predicate) == 0 || isDoSupport(question[0]) && !canBeVerb(getPiece(predicate, skipAdverbs(predicate, 0))) || predicate[0].Word == "of" {
		return nil
	}
	switch isIndefinite := isOneOf(subject[0].Word, "anyone", "anybody", "someone", "somebody"); {
	case isIndefinite && isNegative:
		subject = grammar.Text{newPiece("nobody", "NN")}
	case isNegative:
		return slices.Concat(subject, auxiliary, grammar.Text{newPiece("not", "RB")}, predicate)
	case isIndefinite || slices.Contains(listWords(predicate), "any") || slices.Contains(listWords(predicate), "yet"):
		return nil
	}
	switch {
	case question[0].Word == "did" && canBeVerb(predicate[0]):
		return slices.Concat(subject, grammar.Text{convertToPastTense(predicate[0])}, predicate[1:])
	case question[0].Word == "does":
		return slices.Concat(subject, convertToSingular(predicate))
	case question[0].Word == "do":
		return slices.Concat(subject, predicate)
	}
	return slices.Concat(subject, auxiliary, predicate)
}
