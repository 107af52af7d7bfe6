package tasks

import (
	_ "embed"

	"daymark/server/internal/extract/lexicon"
)

var (
	//go:embed frames.txt
	framesFile string
	//go:embed titles.txt
	titlesFile string

	frameLists       = lexicon.ParseLists(framesFile)
	verbFrames       = frameLists.Group("frame")
	gerundFrames     = frameLists.Group("gerund frame")
	participleFrames = frameLists.Group("participle frame")
	nounFrames       = frameLists.Group("noun frame")
	bindingFrames    = frameLists.Set("binding frames")
	adverbs          = frameLists.Set("adverbs")
	hedges           = frameLists.Set("hedges")
	conditions       = frameLists.Set("conditions")
	habits           = frameLists.Set("habits")
	withdrawals      = frameLists.Set("withdrawal words", "withdrawal phrases", "check marks")
	vetoes           = frameLists.Set("vetoes")
	decisionLabels   = frameLists.Set("decision labels")
	musings          = frameLists.Set("musings")
	scheduleVerbs    = frameLists.Set("schedule verbs")
	checkMarks       = frameLists.Set("check marks")
	negations        = frameLists.Set("negations")
	ownFrames        = frameLists.Set("own frames")
	excludedSections = frameLists.Set("excluded sections")
	vagueObjects     = frameLists.Set("vague objects")
	ownerColumns     = frameLists.Set("owner columns")
	eventPhrases     = frameLists.Set("event phrases")
	complementVerbs  = frameLists.Set("complement verbs")
	statusWords      = frameLists.Set("status words")
	replies          = frameLists.Group("reply")
	volunteering     = frameLists.Set("volunteering")
	sectionCues      = frameLists.Group("section")
	verbClasses      = frameLists.Group("verb class")
	meetingProcedure = frameLists.Set("meeting procedure")

	titleLists      = lexicon.ParseLists(titlesFile)
	urgencyCues     = titleLists.Group("urgency")
	trailingFillers = titleLists.Set("trailing fillers")
	danglingWords   = titleLists.Set("dangling words")
	recipientVerbs  = titleLists.Group("recipient verbs")
	transferVerbs   = titleLists.Set("transfer verbs")
	personPhrases   = titleLists.Map("person phrases")
	titleGenders    = titleLists.Group("title gender")
	eventNouns      = titleLists.Set("event nouns")
	fixedObjects    = titleLists.Set("fixed objects")
	clauseVerbs     = titleLists.Set("clause verbs")
	nonCues         = titleLists.Set("non-cues")
	bookingVerbs    = titleLists.Set("booking verbs")
	deadlineWords   = titleLists.Set("deadline words")
	contactVerbs    = titleLists.Set("contact verbs")
	roles           = titleLists.Set("roles")
	clauseOpeners   = titleLists.Set("clause openers")
	impliedVerbs    = titleLists.Group("implied verb")
)
