package workspace

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/lexicon"
)

func loadParser() (*document.Parser, error) {
	dictionary, err := lexicon.LoadDictionary()
	if err != nil {
		return nil, err
	}
	return document.NewParser(dictionary)
}

// findDueDate returns the one date that title is due on or by, or nil.
func findDueDate(parser *document.Parser, title string, today time.Time) *types.Date {
	var dates []duedate.Expression
	for _, sentence := range parser.Parse([]document.Block{{Kind: document.BlockCheckbox, Text: title}}).Sentences {
		dates = append(dates, duedate.Find(sentence, today)...)
	}
	if len(dates) != 1 || dates[0].Role != duedate.RoleDeadline && dates[0].Role != duedate.RoleOn {
		return nil
	}
	return &types.Date{Time: dates[0].Date}
}
