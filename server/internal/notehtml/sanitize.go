package notehtml

import (
	"regexp"

	"github.com/microcosm-cc/bluemonday"
)

// sanitizer is never modified after construction, and is safe for concurrent use.
var sanitizer = newSanitizer()

func newSanitizer() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements(
		"p", "div", "h1", "h2", "h3", "h4", "h5", "h6", "ul", "ol", "li", "blockquote", "pre", "hr",
		"table", "thead", "tbody", "tfoot", "tr", "th", "td",
		"strong", "b", "em", "i", "s", "del", "code", "br",
	)
	policy.AllowAttrs("data-id").Matching(regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)).
		OnElements("p", "h1", "h2", "h3", "li", "tr", "pre", "hr")
	policy.AllowAttrs("data-type", "data-checked").OnElements("li")
	policy.AllowAttrs("start").Matching(bluemonday.Integer).OnElements("ol")
	policy.AllowAttrs("type", "checked").OnElements("input")
	policy.AllowAttrs("data-entity-id").Matching(regexp.MustCompile(`^[0-9a-f-]{36}$`)).OnElements("span")
	policy.AllowAttrs("href").OnElements("a")
	policy.AllowURLSchemes("http", "https", "mailto", "tel")
	return policy
}
