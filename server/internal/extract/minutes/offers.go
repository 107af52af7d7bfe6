package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/grammar"
)

// offer is a quoted price. "For a new roof we would be at 9,000, half up front" has the item
// "a new roof" and the terms "9,000, half up front". The item is empty if the speaker named none.
type offer struct {
	item, terms grammar.Text
}

// parseOffer returns the offer in c, or nil.
func parseOffer(c *clause) *offer {
	text := c.gist
	modal := slices.IndexFunc(text, func(piece grammar.Piece) bool { return isOneOf(piece.Word, "would", "can", "could") })
	if modal < 1 || !isOneOf(text[modal-1].Word, "i", "we") || c.isQuestion || hasNegation(text) {
		return nil
	}
	verb := offerVerbs.MatchAt(listWords(text), skipAdverbs(text, modal+1))
	if !verb.Exists() {
		return nil
	}
	parsed := parseOfferObject(text[verb.End:])
	if parsed == nil || !isWellFormed(text) {
		return nil
	}
	switch scope := text[:modal-1].Trim(); {
	case len(scope) == 0:
	case len(parsed.item) == 0 && scope[0].Word == "for":
		parsed.item = scope[1:]
	case len(parsed.item) == 0 && scope[0].Word == "if" && len(scope) > 3 && isOneOf(scope[2].Word, "do", "take", "want"):
		parsed.item = scope[3:]
	default:
		parsed.terms = slices.Concat(parsed.terms, grammar.Text{newMark(",")}, convertToInnerCase(scope))
	}
	return parsed
}

// parseOfferObject reads "PRICE", "PRICE for ITEM" or "ITEM for PRICE". It returns nil for other forms.
func parseOfferObject(object grammar.Text) *offer {
	connector := slices.Index(listWords(object), "for")
	switch {
	case connector > 0 && startsWithPrice(object[connector+1:]):
		if findAnaphor(object[:connector]) >= 0 {
			return &offer{terms: object[connector+1:]}
		}
		return &offer{item: object[:connector], terms: object[connector+1:]}
	case !startsWithPrice(object):
		return nil
	case connector > 0 && isNounPhrase(object[connector+1:]):
		return &offer{item: object[connector+1:], terms: object[:connector]}
	}
	return &offer{terms: object}
}

// startsWithPrice tells "about 900" and "40 an hour" from "12 tables" and "9 on Thursday".
func startsWithPrice(text grammar.Text) bool {
	const minBareLength = 3
	start := countIf(isOneOf(text.WordAt(0), "about", "around"))
	number, next := getPiece(text, start), getPiece(text, start+1)
	if number.Tag == "$" || strings.HasPrefix(number.Word, "$") {
		return true
	}
	hasUnit := currencies.Has(next.Word) || isOneOf(next.Word, "a", "an", "per", "each")
	isBare := len(number.Word) >= minBareLength && !isNoun(next) && !strings.Contains(number.Word, ":")
	return number.IsNumber() && isNumberWord(number) && (hasUnit || isBare)
}

// wordTerms returns o without its conditional wording: "a new roof for 9,000, half up front".
func (o *offer) wordTerms() grammar.Text {
	text := slices.Concat(grammar.Text{newPiece("go", "VB"), newPiece("with", "IN")}, o.terms)
	if len(o.item) > 0 {
		text = slices.Concat(o.item, grammar.Text{newPiece("for", "IN")}, o.terms)
	}
	if index := slices.Index(listWords(text), "you"); index > 0 && text[index-1].Word == "if" {
		text[index] = newPiece("we", "PRP")
	}
	return convertToPlural(text)
}

// addOffer adds a point for the offer in c, which was not accepted, if it says what it is for.
func (v *conversation) addOffer(c *clause) {
	if len(c.offer.item) == 0 {
		return
	}
	v.addPoint(newPoint(classifyProposal(findVerdict(v.listReplies(c))), c.offer.wordTerms(), c))
}

// isSuperseded reports whether another offer follows the one in c before anybody accepts it.
func (v *conversation) isSuperseded(c *clause) bool {
	const window = 8
	for _, later := range v.listAfter(c, window) {
		if later.offer != nil || later.isAcceptance() {
			return later.offer != nil
		}
	}
	return false
}
