package extract_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/extract"
)

type summaryCase struct {
	name     string
	segments []string
	expected []string
}

func listPoints(result extract.Result) []string {
	var texts []string
	for _, topic := range result.Topics {
		for _, point := range topic.Points {
			texts = append(texts, point.Text)
		}
	}
	return texts
}

func listTopicTitles(result extract.Result) []string {
	var titles []string
	for _, topic := range result.Topics {
		titles = append(titles, topic.Title)
	}
	return titles
}

func runSummaryCases(t *testing.T, list func(extract.Result) []string, cases []summaryCase) {
	t.Helper()
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, list(extractMeeting(t, testCase.segments...)))
		})
	}
}

func TestSummaryGroupsCitedPointsByAnnouncedTopic(t *testing.T) {
	result := extractMeeting(t,
		"Let us talk about the launch date.",
		"So, um, the support team needs, uh, two more days of training.",
		"We agreed to launch the website next month.",
		"The next topic is the budget.",
		"- We have spent seventy percent of the money.",
		"I will send the figures by Friday.",
	)

	assert.Equal(t, []extract.Topic{
		{Title: "Launch date", Points: []extract.Statement{
			{Text: "The support team needs two more days of training", BlockID: "speech1"},
			{Text: "Agreed: Launch the website next month", BlockID: "speech2"},
		}},
		{Title: "Budget", Points: []extract.Statement{
			{Text: "We have spent 70% of the money", BlockID: "speech4"},
			{Text: "To do: Send the figures (due Jan 15)", BlockID: "speech5"},
		}},
	}, result.Topics)
}

func TestPointIsWrittenWithoutDisfluency(t *testing.T) {
	runSummaryCases(t, listPoints, []summaryCase{
		{"fillers", []string{"so um the boiler is, you know, basically leaking again"}, []string{"The boiler is leaking again"}},
		{"hedges", []string{"I think the roof is kind of leaking, to be honest."}, []string{"The roof is leaking"}},
		{"restart", []string{"The, the invoice was, it was late."}, []string{"The invoice was late"}},
		{"approximation", []string{"the backup takes like forty minutes"}, []string{"The backup takes about 40 minutes"}},
		{"like as a verb", []string{"Customers like two of the designs."}, []string{"Customers like two of the designs"}},
		{"negation", []string{"The client hasn't paid the invoice."}, []string{"The client has not paid the invoice"}},
		{"contracted verb", []string{"the printer's out of toner"}, []string{"The printer is out of toner"}},
		{"spoken future", []string{"The login thing isn't going to ship on the fifth of May."}, []string{"The login will not ship on May 5"}},
		{"lone question mark", []string{"The pump is leaking.", "Hmm?"}, []string{"The pump is leaking"}},
		{"ordinal in the subject", []string{"First response time is three hours."}, []string{"First response time is three hours"}},
		{"no punctuation", []string{"the kiln is broken we lost forty pots"}, []string{"The kiln is broken", "We lost 40 pots"}},
	})
}

func TestSpokenNumbersAreWrittenNormally(t *testing.T) {
	cases := map[string]string{
		"The van costs a hundred and twelve dollars.":                "The van costs 112 dollars",
		"The grant is fifty four thousand three hundred.":            "The grant is 54,300",
		"The rating fell to four point one.":                         "The rating fell to 4.1",
		"The audit is on March twenty second.":                       "The audit is on March 22",
		"The ferry left at six thirty.":                              "The ferry left at 6:30",
		"The shop has three ovens.":                                  "The shop has three ovens",
		"The old bid was eighty thousand, and the new bid is sixty.": "The old bid was 80,000, and the new bid is 60,000",
	}
	for spoken, expected := range cases {
		assert.Equal(t, []string{expected}, listPoints(extractMeeting(t, spoken)))
	}
}

func TestPointNeedsNoContext(t *testing.T) {
	runSummaryCases(t, listPoints, []summaryCase{
		{"pronoun for a topic", []string{"Next item, the lease.", "It runs out in June."}, []string{"The lease runs out in June"}},
		{"pronoun for a fact", []string{"The export is broken.", "It drops 300 rows."}, []string{"The export is broken; it drops 300 rows"}},
		{"unknown pronoun", []string{"They sent it to the depot.", "The rent is 900."}, []string{"The rent is 900"}},
		{"amount", []string{"The shipment is late.", "How late?", "About two weeks."}, []string{"The shipment is late (about two weeks)"}},
		{"amount of something else", []string{"The vendor wants 900 a year.", "How much do we pay now?", "About 700."}, []string{"The vendor wants 900 a year"}},
		{"asked amount", []string{"How much will the repair cost?", "Around eighteen thousand."}, []string{"The repair will cost around 18,000"}},
		{"dismay", []string{"Priya is leaving in August.", "Oh no."}, []string{"Priya is leaving in August"}},
		{"open question", []string{"What is the hotel budget?", "Twelve thousand."}, []string{"The hotel budget: 12,000"}},
		{"suggested figure", []string{"Next item, the fees.", "Up ten dollars?", "The hall costs 900."}, []string{"The hall costs 900"}},
		{"answer yes", []string{"Did the client sign the contract?", "Yes."}, []string{"The client signed the contract"}},
		{"answer no", []string{"Has the parcel arrived?", "No."}, []string{"The parcel has not arrived"}},
		{"pronoun for another option", []string{"The agency sent three logos.", "The second one isn't bad.", "It tested best with students."}, []string{"The agency sent three logos"}},
		{"unknown action", []string{"The rent is 900.", "Last time we did that we got 40 complaints."}, []string{"The rent is 900"}},
		{"contrast", []string{"Maria has no finance experience.", "True, but she learns fast."}, []string{"Maria has no finance experience, but she learns fast"}},
		{"figure in a relative clause", []string{"Revenue was 900, which is 8% above plan."}, []string{"Revenue was 900, which is 8% above plan"}},
		{"repeated correction", []string{"Signups are up twelve percent.", "No, twenty percent.", "Oh, twenty, sorry."}, []string{"Signups are up 20%"}},
		{"corrected figure", []string{"The stall made three hundred.", "Three twenty.", "Sorry, three twenty."}, []string{"The stall made 320"}},
	})
}

func TestProposalIsLabelledWithItsVerdict(t *testing.T) {
	runSummaryCases(t, listPoints, []summaryCase{
		{"refused", []string{"What if we hired a marquee?", "No, the field is too wet."}, []string{"Rejected: Hire a marquee (the field is too wet)"}},
		{"deferred", []string{"Should we raise the fees?", "Let's come back to that."}, []string{"Left open: Whether to raise the fees"}},
		{"deferred question", []string{"Where do we hold the party?", "No idea yet."}, []string{"Left open: Where to hold the party"}},
		{"pronoun without a certain referent", []string{"Next item, Harbor.", "The labels in the batch are wrong.", "We could redo it ourselves.", "No."}, []string{"The labels in the batch are wrong"}},
		{"not yet", []string{"Should we cancel the lease?", "Not yet."}, []string{"Left open: Whether to cancel the lease"}},
		{"yes with an objection", []string{"Should we hire a band?", "That sounds good, but we don't have the money."}, []string{"Left open: Whether to hire a band (we do not have the money)"}},
		{"yes to a part", []string{"Should we email the users?", "I agree we should tell them, but not by email."}, []string{"Left open: Whether to email the users"}},
		{"accepted before an unrelated denial", []string{"Let's hire a courier.", "Sounds good.", "The tap is leaking.", "No, sorry."}, []string{"Agreed: Hire a courier"}},
		{"accepted", []string{"Should we turn off the disk alerts?", "Yes, definitely."}, []string{"Agreed: Turn off the disk alerts"}},
		{"unanswered", []string{"We could start a referral scheme."}, []string{"Proposed: Start a referral scheme"}},
	})
}

func TestOfferIsWrittenAsItemAndPrice(t *testing.T) {
	runSummaryCases(t, listPoints, []summaryCase{
		{"item first", []string{"For a new roof we would be at 9,000, half up front.", "Okay, let's do it."}, []string{"Agreed: A new roof for 9,000, half up front"}},
		{"price first", []string{"I would charge 300 for the logo.", "That works."}, []string{"Agreed: The logo for 300"}},
		{"too high", []string{"I can do the fence for 800.", "That's too high."}, []string{"Rejected: The fence for 800"}},
		{
			"replaced",
			[]string{"For the whole floor we would be at 14,000.", "Hmm.", "If we do the hall, I could do it for 6,500.", "Let's do that."},
			[]string{"Proposed: The whole floor for 14,000", "Agreed: The hall for 6,500"},
		},
	})
}

func TestSmallBareNumberIsNoOffer(t *testing.T) {
	assert.Empty(t, extractMeeting(t, "I can do 20 by Friday.", "Sounds good.").Agreements)
}

func TestRetractedClaimIsLeftOut(t *testing.T) {
	runSummaryCases(t, listPoints, []summaryCase{
		{"by the speaker", []string{"The rent is 900.", "We thought the meter was broken, but it wasn't."}, []string{"The rent is 900"}},
		{"by the next speaker", []string{"The rent is 900.", "The checkout page is still slow.", "Actually it's not."}, []string{"The rent is 900"}},
		{"after a yes", []string{"The rent is 900.", "Did the client sign the contract?", "Yes. Oh, no, wait, he didn't."}, []string{"The rent is 900"}},
		{"abandoned plan", []string{"The rent is 900.", "We were going to lease the garage."}, []string{"The rent is 900"}},
	})
}

func TestMeetingWithoutOutcomeKeepsMoreFacts(t *testing.T) {
	facts := []string{"The ferry was late", "The hotel costs 900", "The stand had 40 visitors", "The printer broke", "The talk drew 200 students", "The van used 60 litres"}

	result := extractMeeting(t, facts...)

	assert.Equal(t, facts, listPoints(result))
}

func TestTaskPointNamesItsOwnerAndDueDate(t *testing.T) {
	result := extractMeeting(t, "Marta, can you update the release plan by Friday?", "Sure.")

	assert.Equal(t, []string{"To do: Update the release plan (Marta, due Jan 15)"}, listPoints(result))
}

func TestOpeningChatIsLeftOut(t *testing.T) {
	result := extractMeeting(t, "Hi, can you hear me?", "The neighbors are drilling upstairs.", "Oh no.",
		"Okay, so the migration is late.", "We have moved 12 tables.", "Right.", "Thanks.", "Bye.")

	assert.Equal(t, []string{"The migration is late", "We have moved 12 tables"}, listPoints(result))
}

func TestTitleNamesTheSubject(t *testing.T) {
	runSummaryCases(t, listTopicTitles, []summaryCase{
		{"announced inside a sentence", []string{"The other thing is the office move, the lease ends in March."}, []string{"Office move"}},
		{"compound over a person", []string{"Maria Lopez says the card reader is broken."}, []string{"Card reader"}},
		{"settled date", []string{"We agreed to move the audit to May 4."}, []string{"Audit date"}},
		{"scheduled action", []string{"The security review is still open.", "We agreed to launch on May 4."}, []string{"Launch date"}},
		{"settled price", []string{"We agreed to keep tickets at five pounds."}, []string{"Ticket price"}},
		{"misheard word", []string{"The budget is 10,000 over big-alls of the contractors."}, []string{"Budget"}},
		{"hyphenated announcement", []string{"Next, the on-call rotation.", "We had 19 pages last week."}, []string{"On-call rotation"}},
		{"broad label", []string{"Next item, data.", "We agreed to put the files on the university server."}, []string{"Data: university server"}},
		{"handover", []string{"Next item, the migration.", "The migration is late.", "And then Helen.", "The support team hired two agents."}, []string{"Migration", "Support team"}},
		{"quantity that reads like a shift", []string{"Next item, the cleaning.", "The firm is late again.", "We agreed to give the firm one more month."}, []string{"Cleaning"}},
		{"change of subject", []string{"The oven is broken.", "By the way, the rent is overdue."}, []string{"Oven", "Rent"}},
	})
}

func TestSummaryOfALongMeetingStaysShort(t *testing.T) {
	const maxPointCount, maxTopicCount = 32, 7
	var segments []string
	for index := range 400 {
		subject := []string{"battery", "casing", "button", "screen", "logo", "manual", "charger", "cable", "speaker"}[index%9]
		segments = append(segments, fmt.Sprintf("Next item, the %s.", subject), fmt.Sprintf("The %s supplier wants %d euros.", subject, 10+index), "Mm-hmm.")
	}

	result := extractMeeting(t, segments...)

	assert.NotEmpty(t, result.Topics)
	assert.LessOrEqual(t, len(result.Topics), maxTopicCount)
	assert.LessOrEqual(t, len(listPoints(result)), maxPointCount)
}

// Byte mutations seldom form the phrases that the rules look for, so this test shuffles whole phrases.
func TestRandomSpeechGivesNoEmptyLine(t *testing.T) {
	const meetingCount, maxPhraseCount = 1500, 24
	phrases := strings.Split("we;I;you;it;they;she;that;the;a;is;'s;was;have got;do;did;not;no;yes;so;and;but;or;if;then;to;of;for;about;like;um;"+
		"budget;lease;tickets;Maria;A;cut;going;moved;costs;late;twenty;five;hundred;first;May;percent;what;how;should we;let's;we agreed;"+
		"next item;can we agree;it is;settled;maybe;park it;sorry;I'll send;,;,;.;?;(;|;|;|", ";")
	random := rand.New(rand.NewPCG(8, 8))
	for range meetingCount {
		speech := joinRandomPhrases(random, phrases, maxPhraseCount)

		result := extractMeeting(t, strings.Split(speech, "|")...)

		assert.NotContains(t, slices.Concat(listTopicTitles(result), listPoints(result), listAgreements(result)), "", speech)
	}
}

func TestLongMeetingLeavesOutBrokenSentences(t *testing.T) {
	broken := []string{"The remote has a a sha the the of shape.", "The remote is we we need the remote is a button to.", "Yeah."}

	result := extractMeeting(t, append(slices.Repeat(broken, 60), "The remote costs 25 euros.")...)

	assert.Equal(t, []string{"The remote costs 25 euros"}, listPoints(result))
}
