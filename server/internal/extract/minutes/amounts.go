package minutes

import (
	"slices"
	"strconv"
	"strings"

	"daymark/server/internal/extract/grammar"
)

// amountHistory holds the round thousands that were said lately. Speakers say "thousand" once,
// and then go on with "they want 80,000, and the other firm 95".
type amountHistory struct {
	amounts     []amount
	clauseCount int
}

type amount struct {
	thousands, clauseIndex int
}

// restoreThousands rewrites in place each bare number of text, the next clause, that continues an earlier amount.
func (h *amountHistory) restoreThousands(text grammar.Text) {
	const maxRepeatDistance, maxDistance, maxRatio, maxHour = 30, 3, 3, 12
	h.clauseCount++
	h.amounts = slices.DeleteFunc(h.amounts, func(earlier amount) bool { return h.clauseCount-earlier.clauseIndex > maxRepeatDistance })
	for index, piece := range text {
		digits, isThousands := strings.CutSuffix(piece.Word, ",000")
		value, err := strconv.Atoi(digits)
		previous, next := getPiece(text, index-1), getPiece(text, index+1)
		if err != nil || value >= 1000 || (isNoun(next) || next.HasTag("JJ")) && !currencies.Has(next.Word) || next.Word == "of" || isNoun(previous) {
			continue
		}
		isTime := value <= maxHour && timePrepositions.Has(previous.Word)
		isContinued := !isTime && !currencies.Has(next.Word) && slices.ContainsFunc(h.amounts, func(earlier amount) bool {
			return earlier.thousands == value || h.clauseCount-earlier.clauseIndex <= maxDistance &&
				value < earlier.thousands*maxRatio && earlier.thousands < value*maxRatio && next.Word != "a"
		})
		if isThousands || isContinued {
			text[index].Text, text[index].Word = digits+",000", digits+",000"
			h.amounts = append(h.amounts, amount{thousands: value, clauseIndex: h.clauseCount})
		}
	}
}
