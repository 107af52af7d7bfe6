package duedate_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/lexicon"
)

var wednesday = time.Date(2027, time.January, 13, 23, 30, 0, 0, time.FixedZone("UTC-8", -8*60*60))

func newParser(t testing.TB) *document.Parser {
	t.Helper()
	dictionary, err := lexicon.LoadDictionary()
	require.NoError(t, err)
	parser, err := document.NewParser(dictionary)
	require.NoError(t, err)
	return parser
}

func findDates(parser *document.Parser, text string) []duedate.Expression {
	return duedate.Find(parser.Parse([]document.Block{{Text: text}}).Sentences[0], wednesday)
}

func TestExpressionsResolveFromTheLocalDay(t *testing.T) {
	parser := newParser(t)
	for text, expected := range map[string]string{
		"tonight": "2027-01-13", "EOD": "2027-01-13", "tmrw": "2027-01-14", "the day after tomorrow": "2027-01-15",
		"on Wednesday": "2027-01-13", "by tues": "2027-01-19", "next Friday": "2027-01-22", "Friday next week": "2027-01-22",
		"by EOD Thursday": "2027-01-14", "at 5pm on Friday": "2027-01-15", "this week": "2027-01-15", "next week": "2027-01-18",
		"this weekend": "2027-01-16", "by end of month": "2027-01-31", "in two weeks": "2027-01-27", "a week on Friday": "2027-01-22",
		"3 days before March 5": "2027-03-02", "on the 5th": "2027-02-05", "by January 2": "2028-01-02", "on 22 Feb 2028": "2028-02-22",
		"by March twenty-first": "2027-03-21", "by 3/4": "2027-03-04", "on 25/12": "2027-12-25", "2027-06-01": "2027-06-01",
		"on the first Monday of next month": "2027-02-01", "before Easter": "2027-03-28", "by Thanksgiving": "2027-11-25",
		"this coming Wednesday": "2027-01-20", "Friday after next": "2027-01-29", "next week, probably Thursday": "2027-01-21",
		"Friday in two weeks": "2027-01-29", "a week tomorrow": "2027-01-21", "within 5 working days": "2027-01-20",
		"in 48 hours": "2027-01-15", "in 1 month and 2 days": "2027-02-15", "the Monday after Easter": "2027-03-29",
		"two Fridays from now": "2027-01-22", "by mid-March": "2027-03-15", "on the last day of next month": "2027-02-28",
		"next month on the 20th": "2027-02-20", "on the 2nd Friday in March": "2027-03-12", "on March 5 next year": "2028-03-05",
		"on 5 March '28": "2028-03-05", "2027-03-05T14:00": "2027-03-05", "on the morning of March 5": "2027-03-05",
		"by February 29": "2028-02-29", "before Mothers' Day": "2027-05-09",
	} {
		t.Run(text, func(t *testing.T) {
			expressions := findDates(parser, "Call "+text)

			require.Len(t, expressions, 1)
			assert.Equal(t, expected, expressions[0].Date.Format(time.DateOnly))
			assert.Equal(t, 1, expressions[0].Start)
		})
	}
}

func TestLookalikesAreNoDates(t *testing.T) {
	parser := newParser(t)
	for _, text := range []string{
		"May said no", "Give April 3 options", "We sat down", "Sit in the sun", "Order 3/4 inch pipe", "Review 24/7 cover",
		"Pick 4-6 recipes", "Upgrade to 4.2", "Paint the 2nd floor", "Call on February 30",
		"Render it in 3d", "Rest after two weeks of travel", "Plan her twenty first", "Bill 20 this quarter", "Explain it in a minute",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Empty(t, findDates(parser, text))
		})
	}
}

func TestRoleFollowsThePreposition(t *testing.T) {
	parser := newParser(t)
	for text, role := range map[string]duedate.Role{
		"Finish it by Friday": duedate.RoleDeadline, "Finish it Friday": duedate.RoleOn, "Book it for Friday": duedate.RoleFor,
		"Move it to Friday": duedate.RoleReference, "Read Friday's report": duedate.RoleReference, "It broke last Friday": duedate.RolePast,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, role, findDates(parser, text)[0].Role)
		})
	}
}

func FuzzFind(f *testing.F) {
	parser := newParser(f)
	f.Add("by 5pm on the 3rd of March 2027, or two weeks from next fri, 2027-sep-1, Oct2, 22/04")
	f.Fuzz(func(t *testing.T, text string) {
		for _, sentence := range parser.Parse([]document.Block{{Text: text}}).Sentences {
			previousEnd := 0
			for _, expression := range duedate.Find(sentence, wednesday) {
				require.True(t, previousEnd <= expression.Start && expression.Start < expression.End && expression.End <= len(sentence.Tokens))
				previousEnd = expression.End
			}
		}
	})
}
