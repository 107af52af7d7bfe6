package minutes

import (
	_ "embed"

	"daymark/server/internal/extract/lexicon"
)

var (
	//go:embed cues.txt
	cuesFile string
	//go:embed words.txt
	wordsFile string
)

// The phrases that tell what a clause does in the conversation.
var (
	cueLists          = lexicon.ParseLists(cuesFile)
	cues              = cueLists.Group("cue")
	stances           = cueLists.Group("stance")
	leadIns           = cueLists.Group("lead-in")
	confirmations     = cueLists.Set("confirmations")
	formulas          = cueLists.Set("formulas", "topic shifts")
	businessMarkers   = cueLists.Set("business markers")
	greetings         = cueLists.Set("greetings")
	adjectiveMarkers  = cueLists.Set("adjective markers")
	ordinalShifts     = cueLists.Set("ordinal shifts")
	approvals         = cueLists.Set("approvals")
	standingRules     = cueLists.Set("standing rules")
	objectionCalls    = cueLists.Set("calls for objections")
	declarations      = cueLists.Set("declarations")
	conclusionMarkers = cueLists.Set("conclusion markers")
	discourseMarkers  = cueLists.Set("discourse markers")
	closers           = cueLists.Set("closers")
	topicOpeners      = cueLists.Set("topic openers")
	topicShifts       = cueLists.Set("topic shifts")
	labelMarkers      = cueLists.Set("label markers")
	smallTalk         = cueLists.Set("small talk")
	speculations      = cueLists.Set("speculations")
	clauseOpeners     = cueLists.Set("clause openers")
	offerVerbs        = cueLists.Set("offer verbs")
	acceptances       = cueLists.Set("acceptances")
	questionFrames    = cueLists.Set("question frames")
)

// The word classes.
var (
	wordLists          = lexicon.ParseLists(wordsFile)
	numberValues       = readNumbers("cardinals")
	ordinalValues      = readNumbers("ordinals")
	scaleValues        = readNumbers("scales")
	pastTenses         = wordLists.Map("past tenses")
	pluralPronouns     = wordLists.Map("plural first person")
	months             = wordLists.Set("months")
	weekdays           = wordLists.Set("weekdays")
	timePrepositions   = wordLists.Set("time prepositions")
	currencies         = wordLists.Set("currencies")
	units              = wordLists.Set("units", "currencies")
	hedges             = wordLists.Set("hedges")
	adverbs            = wordLists.Set("adverbs")
	negations          = wordLists.Set("negations")
	questionWords      = wordLists.Set("question words")
	conditionWords     = wordLists.Set("condition words")
	clauseConjunctions = wordLists.Set("clause conjunctions")
	compoundNouns      = wordLists.Set("compound nouns")
	weakClauseHeads    = wordLists.Set("weak clause heads")
	termVerbs          = wordLists.Set("verbs of a term")
	clauseHeads        = wordLists.Set("clause heads")
	danglingWords      = wordLists.Set("dangling words")
	vagueWords         = wordLists.Set("vague words")
	weakModifiers      = wordLists.Set("weak modifiers")
	attributeNouns     = wordLists.Set("attribute nouns")
	problemWords       = wordLists.Set("problem words")
	chatNouns          = wordLists.Set("chat nouns")
)
