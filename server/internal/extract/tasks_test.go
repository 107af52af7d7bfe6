package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract"
)

func TestImplicitTaskGetsItsPersonProjectAndDueDate(t *testing.T) {
	const text = "Met Ana Ruiz about the Harbor project, need to send her the budget by Friday"

	result := extractParagraph(t, text)

	assert.Equal(t, []string{"person Ana Ruiz", "project Harbor"}, listNames(result))
	assert.Equal(t, []extract.Task{{
		Title: "Send budget to Ana Ruiz", DueDate: "2027-01-15", Urgency: extract.UrgencyNormal,
		People:  []extract.Entity{{Name: "Ana Ruiz", Kind: extract.KindPerson}},
		Project: &extract.Entity{Name: "Harbor", Kind: extract.KindProject},
		BlockID: "paragraph0", Sentence: text,
	}}, result.Tasks)
}

func TestWordsThatResembleDatesStayInTheTitle(t *testing.T) {
	for text, title := range map[string]string{
		"Need to review the 24/7 support rota": "Review the 24/7 support rota",
		"Need to order 3/4 inch pipe":          "Order 3/4 inch pipe",
		"Call Marcus":                          "Call Marcus",
		"Email April about the lease":          "Email April about the lease",
		"Decide on the venue":                  "Decide on the venue",
		"Need to fix the monitor":              "Fix the monitor",
		"Buy sunscreen":                        "Buy sunscreen",
	} {
		t.Run(text, func(t *testing.T) {
			result := extractParagraph(t, text)

			require.Equal(t, []string{title}, listTitles(result))
			assert.Empty(t, result.Tasks[0].DueDate)
		})
	}
}

func TestTaskWordings(t *testing.T) {
	for text, titles := range map[string][]string{
		"I promised to return the ladder.":                                         {"Return the ladder"},
		"Ana asked me to review the lease.":                                        {"Review the lease"},
		"gotta f/u w/ ana tmrw":                                                    {"Follow up with Ana Ruiz"},
		"dont forget to water the plants":                                          {"Water the plants"},
		"Need to order a laptop for Ana and book her flights.":                     {"Order a laptop for Ana Ruiz", "Book Ana Ruiz's flights"},
		"Buy milk, eggs and bread.":                                                {"Buy milk, eggs and bread"},
		"The passport expired, need to renew it.":                                  {"Renew passport"},
		"The gutters need cleaning.":                                               {"Clean the gutters"},
		"I need to do the laundry.":                                                {"Do the laundry"},
		"Lunch with Ana so need to book a table.":                                  {"Book a table"},
		"Told the landlord I'd send photos of the damp.":                           {"Send photos of the damp to landlord"},
		"Ana wondered if I might check the figures.":                               {"Check the figures"},
		"My next job is to bleed the radiators.":                                   {"Bleed the radiators"},
		"I have three essays to mark tonight.":                                     {"Mark three essays"},
		"I owe Ana a reply.":                                                       {"Reply to Ana Ruiz"},
		"Ask Ana whether 10% off is OK.":                                           {"Ask Ana Ruiz whether 10% off is OK"},
		"Renew the permit. No need to order ice.":                                  {"Renew the permit"},
		"rent paid / order the towels / feet dead":                                 {"Order the towels"},
		"fix the latch period the dog is fine period":                              {"Fix the latch"},
		"The heater in the shed broke. What a pain. Replace it tomorrow.":          {"Replace heater"},
		"I promised Ana a revised quote by Wednesday. Also need to call the bank.": {"Send revised quote to Ana Ruiz", "Call the bank"},
		"I owe Ana the contract.":                                                  {"Send contract to Ana Ruiz"},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, titles, listTitles(extractParagraph(t, text, anaRuiz)))
		})
	}
}

func TestStatementsThatAreNoTasks(t *testing.T) {
	for _, text := range []string{
		"Sent the budget this morning.",
		"No need to book the room.",
		"I don't have to call the bank.",
		"Was going to repaint the hall.",
		"If we had time I could rewrite the parser.",
		"Should I call the landlord?",
		"Ana will send the budget by Friday.",
		"Call went well.",
		"Dentist on Thursday at 3.",
		"Should've booked earlier.",
		"Let's not do that again.",
		"They want to redo the logo and launch in May.",
		"The plumber's going to replace the valve.",
		"Ana asked me to sign the form, signed it on the spot.",
		"Renew car tax ✅",
		"The roof may need patching.",
		"The courier is due on Friday.",
		"I hate it when I have to chase the bank.",
		"Give me a quiet week and I am happy.",
		"Ana wrote: \"I'll bring the projector.\"",
		"Test coverage up to 81%.",
		"⏰ 15:30 — call the studio",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Empty(t, listTitles(extractParagraph(t, text, anaRuiz)))
		})
	}
}

func TestUrgencyComesFromAnExplicitCue(t *testing.T) {
	for text, urgency := range map[string]extract.Urgency{
		"Call the bank ASAP":             extract.UrgencyHigh,
		"Call the bank!!":                extract.UrgencyHigh,
		"Call the bank. It's urgent.":    extract.UrgencyHigh,
		"Call the bank, not urgent":      extract.UrgencyLow,
		"Call the bank, never urgent":    extract.UrgencyLow,
		"Someday I should call the bank": extract.UrgencyLow,
		"Call the bank":                  extract.UrgencyNormal,
	} {
		t.Run(text, func(t *testing.T) {
			result := extractParagraph(t, text)

			require.Equal(t, []string{"Call the bank"}, listTitles(result))
			assert.Equal(t, urgency, result.Tasks[0].Urgency)
		})
	}
}

func TestEachTaskOfASentenceKeepsItsOwnDate(t *testing.T) {
	result := extractParagraph(t, "I need to sign the lease today and pay the deposit by Thursday.")

	require.Len(t, result.Tasks, 2)
	assert.Equal(t, []string{"2027-01-11", "2027-01-14"}, []string{result.Tasks[0].DueDate, result.Tasks[1].DueDate})
}

func TestDueDateOutsideTheAction(t *testing.T) {
	for text, expected := range map[string]string{
		"Ana is off on Friday so ask her for the keys before then.": "2027-01-15",
		"Get the prescription before they shut tonight.":            "2027-01-11",
		"Finish the deck by noon.":                                  "2027-01-11",
		"Iron the tablecloths for Sunday lunch.":                    "",
	} {
		t.Run(text, func(t *testing.T) {
			result := extractParagraph(t, text, anaRuiz)

			require.Len(t, result.Tasks, 1)
			assert.Equal(t, expected, result.Tasks[0].DueDate)
		})
	}
}

func TestLoneListItemIsATaskUnlessItIsARemark(t *testing.T) {
	for text, titles := range map[string][]string{
		"boiler service":       {"Boiler service"},
		"Brief at example.com": nil,
		"slept badly":          nil,
		"sales up 4%":          nil,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, titles, listTitles(runExtractor(t, extract.Input{Blocks: makeBlocks(extract.BlockListItem, text)})))
		})
	}
}

func TestVolunteerTurnsAProposalIntoATask(t *testing.T) {
	result := extractMeeting(t, "We should send a reminder to the parents.", "Yeah, I'll do that this week.")

	require.Equal(t, []string{"Send a reminder to the parents"}, listTitles(result))
	assert.Equal(t, "2027-01-15", result.Tasks[0].DueDate)
}

func TestDelegatedActionIsOneTask(t *testing.T) {
	result := extractMeeting(t, "Here is the contract.", "And I will get our legal team to review it by the 29th.")

	require.Len(t, result.Tasks, 1)
	assert.Contains(t, result.Tasks[0].Title, "Get our legal team to review")
}

func TestVolunteerAnswersARequestToAnyone(t *testing.T) {
	result := extractMeeting(t, "Then somebody needs to get quotes from moving companies.", "I can do that by next Wed.",
		"Maybe we could have a party, but let us not decide that now.")

	require.Equal(t, []string{"Get quotes from moving companies"}, listTitles(result))
	assert.Equal(t, "2027-01-20", result.Tasks[0].DueDate)
}

func TestMeetingTalkThatIsNoTask(t *testing.T) {
	for _, turns := range [][]string{
		{"So we launch on the ninth", "We agree", "Good"},
		{"We agree on the price then.", "Yes, we agree."},
		{"I'll explain the forecast in a second.", "Sure."},
		{"Could you build another shelf?", "Not with this shoulder."},
	} {
		t.Run(turns[0], func(t *testing.T) {
			assert.Empty(t, extractMeeting(t, turns...).Tasks)
		})
	}
}

func TestTaskTakesItsProjectFromTheHeading(t *testing.T) {
	blocks := append(makeBlocks(extract.BlockHeading, "Harbor"), makeBlocks(extract.BlockListItem, "update the roadmap")...)

	result := runExtractor(t, extract.Input{KnownEntities: []extract.Entity{harbor}, Blocks: blocks})

	require.Len(t, result.Tasks, 1)
	assert.Equal(t, &harbor, result.Tasks[0].Project)
}

func TestOpenCheckboxIsAlwaysOneTask(t *testing.T) {
	for text, title := range map[string]string{
		"oat milk":                            "Oat milk",
		"new tyres by Fri":                    "New tyres",
		"tomorrow":                            "Tomorrow",
		"Harbor: taxes":                       "Harbor: taxes",
		"Llamar al banco para pedir una cita": "Llamar al banco para pedir una cita",
	} {
		t.Run(text, func(t *testing.T) {
			result := runExtractor(t, extract.Input{Blocks: makeBlocks(extract.BlockCheckbox, text)})

			require.Equal(t, []string{title}, listTitles(result))
			assert.True(t, result.Tasks[0].IsCheckbox)
		})
	}
}

func TestCheckboxKeepsTheQualifierThatTellsItApart(t *testing.T) {
	blocks := makeBlocks(extract.BlockCheckbox, "Renew insurance (car)", "Renew insurance - house", "Renew insurance (Friday)")

	result := runExtractor(t, extract.Input{Blocks: blocks})

	assert.Equal(t, []string{"Renew insurance (car)", "Renew insurance (house)", "Renew insurance"}, listTitles(result))
}

func TestShortActionOnFirstLineIsNoLabel(t *testing.T) {
	result := extractParagraph(t, "Buy milk\nPay rent")

	assert.Equal(t, []string{"Buy milk", "Pay rent"}, listTitles(result))
}

func TestCheckedBoxIsNoTask(t *testing.T) {
	block := extract.Block{Kind: extract.BlockCheckbox, Text: "Call the bank", IsChecked: true}

	assert.Empty(t, runExtractor(t, extract.Input{Blocks: []extract.Block{block}}).Tasks)
}

func TestTableRowOfAnotherOwnerIsNoTask(t *testing.T) {
	result := runExtractor(t, extract.Input{Blocks: []extract.Block{
		{Kind: extract.BlockTableRow, Cells: []string{"Owner", "Action", "Due"}, IsHeader: true},
		{Kind: extract.BlockTableRow, Cells: []string{"Me", "Draft the survey", "Thursday"}},
		{Kind: extract.BlockTableRow, Cells: []string{"Ana", "Book the venue", "Friday"}},
	}})

	require.Equal(t, []string{"Draft the survey"}, listTitles(result))
	assert.Equal(t, "2027-01-14", result.Tasks[0].DueDate)
}
