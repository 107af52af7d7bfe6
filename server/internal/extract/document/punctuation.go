package document

import "slices"

// minSubstituteCount is the number of uses from which a word or a sign in a block stands for punctuation.
const minSubstituteCount = 2

// restorePunctuation gives the Word "." or "," to what stands for one throughout tokens: the dictated
// "period" and "comma", or the spaced slash of "milk bought / call Ana / rain".
func restorePunctuation(tokens []Token) []Token {
	var indexes []int
	for index, token := range tokens {
		isSpaced := token.HasSpaceBefore && (index+1 == len(tokens) || tokens[index+1].HasSpaceBefore)
		if punctuationSubstitutes[token.Word] != "" && isSpaced && index > 0 && !nounPrefixes.Has(tokens[index-1].Word) {
			indexes = append(indexes, index)
		}
	}
	isDictated := !slices.ContainsFunc(tokens, func(token Token) bool { return token.Word == "," })
	for _, index := range indexes {
		isNumberList := tokens[index-1].IsNumber() && index+1 < len(tokens) && tokens[index+1].IsNumber()
		if token := &tokens[index]; len(indexes) >= minSubstituteCount && !isNumberList && (isDictated || !token.IsWord()) {
			token.Word = punctuationSubstitutes[token.Word]
		}
	}
	return tokens
}
