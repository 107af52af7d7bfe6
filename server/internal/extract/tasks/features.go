package tasks

import (
	"slices"
	"strconv"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

const (
	constructionImperative = "imperative"
	constructionFramed     = "framed"
)

// featureSet adds each feature alone, for the kind of source, and for the kind of construction.
type featureSet struct {
	linear.Features
	source, construction string
}

func (s *featureSet) add(name string, values ...string) {
	value := strings.Join(values, "|")
	s.Add(name, value)
	s.Add(name, value, s.source, s.construction)
}

func (s *featureSet) addIf(condition bool, name string, values ...string) {
	if condition {
		s.add(name, values...)
	}
}

// getConstruction groups the frames that the same evidence bears on.
func (c *candidate) getConstruction() string {
	switch {
	case c.form == formFragment || c.form == formNoun:
		return string(c.form)
	case c.frame == frameStart || c.frame == frameComma || c.frame == frameBare:
		return constructionImperative
	case c.frame == frameAnd || c.frame == frameInfinitive:
		return c.frame
	}
	return constructionFramed
}

// buildFeatures describes c. Earlier candidates must be decided.
func (c *candidate) buildFeatures(support string, objections []string) linear.Features {
	set := &featureSet{source: strconv.FormatBool(c.IsSpeech()), construction: c.getConstruction()}
	set.add("bias")
	c.addVerdictFeatures(set, support, objections)
	c.addFrameFeatures(set)
	c.addHeadFeatures(set)
	c.addClauseFeatures(set)
	if c.IsSpeech() {
		c.addDialogueFeatures(set)
	} else {
		c.addLayoutFeatures(set)
	}
	return set.Features
}

func (c *candidate) addVerdictFeatures(set *featureSet, support string, objections []string) {
	// A feature that is repeated learns faster and survives dropout, which makes it the default.
	const verdictRepeatCount = 4
	isOpposed := strconv.FormatBool(len(objections) > 0)
	for repeat := range verdictRepeatCount {
		set.Add("verdict", support, isOpposed, set.source, strconv.Itoa(repeat))
	}
	set.add("support", support, isOpposed)
	set.add("support date", support, strconv.FormatBool(c.hasDueDate()))
	for _, objection := range objections {
		set.add("objection", objection)
	}
}

func (c *candidate) addFrameFeatures(set *featureSet) {
	frame, subjectClass := string(c.form)+c.frame, c.subject.class
	isWriter := strconv.FormatBool(subjectClass == "i" || subjectClass == "we" || subjectClass == subjectNone)
	set.add("frame", frame)
	set.add("frame subject", frame, subjectClass)
	set.add("frame writer", frame, isWriter)
	set.add("subject", subjectClass, strconv.FormatBool(c.subject.isInherited))
	set.Add("frame text", c.frameText, isWriter, set.source)
	leadStart := c.getLeadStart()
	set.Add("before lead", c.WordAt(leadStart-1), set.construction)
	for _, word := range c.Words[max(0, leadStart-1):c.head] {
		set.AddIf(adverbs.Has(word), "adverb", word)
	}

	earlier := c.findEarlierVerb()
	state := "none"
	switch {
	case earlier != nil && earlier.isTask:
		state = "task"
	case earlier != nil && slices.ContainsFunc(c.candidates, func(other *candidate) bool { return other.isTask }):
		state = "embedded"
	case earlier != nil:
		state = "rejected"
	case c.hasFiniteVerb(document.Span{End: leadStart}):
		state = "clause"
	}
	set.add("earlier verb", frame, state)
	set.addIf(c.frame == frameAnd || c.frame == frameComma, "earlier verb reading", state, c.describeReading())
}

// findEarlierVerb returns the closest candidate before c in its sentence that is clearly a verb.
func (c *candidate) findEarlierVerb() *candidate {
	var earlier *candidate
	for _, other := range c.candidates {
		isClearVerb := other.form != formFragment && other.frame != frameBare && other.frame != framePresent && other.describeReading() == readingVerb
		if other.head < c.head && (other.isTask || isClearVerb && c.frameText != "and to") {
			earlier = other
		}
	}
	return earlier
}

func (c *candidate) addHeadFeatures(set *featureSet) {
	token, verb := c.Tokens[c.head], c.getVerb()
	if c.form == formFragment {
		set.Add("fragment head", token.Tag, c.frame)
		set.Add("fragment name", strconv.FormatBool(c.NameAt(c.head) != nil))
		set.AddIf(grammar.IsPastForm(token) || grammar.IsGerund(token), "fragment inflected")
		return
	}
	isAction, next := strconv.FormatBool(lexicon.IsActionVerb(verb)), c.describeNext()
	set.Add("verb", verb)
	set.Add("verb next", verb, c.WordAt(c.head+1))
	set.add("action", isAction)
	set.add("verb class", verbClasses.GetClass(verb))
	set.add("reading", c.describeReading())
	set.Add("reading frame", c.describeReading(), c.frame)
	set.Add("usage", strconv.Itoa(int(token.Entry.VerbUsage)), isAction, set.construction)
	set.Add("next", next, set.construction)
	set.Add("tag", token.Tag, set.construction)
	if set.construction == constructionImperative {
		c.addShapeFeatures(set)
	}
	set.addIf(token.BaseVerb != "" && c.form == formVerb, "inflected")
}

// addShapeFeatures describes the words after a head that no frame marks as a verb.
func (c *candidate) addShapeFeatures(set *featureSet) {
	const maxShapeLength = 4
	end, reading := c.findClauseEnd(), c.describeReading()
	shape := ""
	for index := c.head + 1; index < min(end, c.head+1+maxShapeLength); index++ {
		shape += c.Tokens[index].Tag + " "
		set.Add("shape", shape)
	}
	set.Add("last tag", c.Tokens[end-1].Tag, reading)
	for index := c.head + 1; index < min(len(c.Words), end+maxShapeLength); index++ {
		set.AddIf(c.NameAt(index) == nil, "word", c.Words[index], strconv.FormatBool(index < end))
	}
}

func (c *candidate) addClauseFeatures(set *featureSet) {
	end := c.findClauseEnd()
	clause := c.Words[c.head:end]
	set.addIf(c.isQuestion(), "question", c.frame)
	set.addIf(len(c.urgencyCues) > 0, "urgency")
	set.add("length", strconv.Itoa(min(len(clause), 4)+min(len(clause)/9, 1)))
	set.addIf(slices.ContainsFunc(c.Names, func(name document.Name) bool { return name.Start > c.head && name.Start < end }), "name")
	for _, date := range c.dates {
		isClose := date.Start <= end+1 && date.End >= c.getLeadStart()-1
		set.add("date", string(date.Role), strconv.FormatBool(isClose))
	}
	if c.form == formNoun || c.form == formFragment {
		set.AddIf(len(c.dates) > 0, "dated", c.frame, c.subject.class)
		set.AddIf(slices.ContainsFunc(c.Words, isDeliverable), "deliverable", c.frame)
		set.AddIf(c.hasLaterVerb(), "verb later", c.frame)
	}
}

// hasLaterVerb reports whether a verb after c, in this sentence or the next, may state the task instead.
func (c *candidate) hasLaterVerb() bool {
	isExplicit := func(other *candidate) bool {
		return other != c && other.form == formVerb && other.frame != frameBare && other.frame != frameInfinitive && other.describeReading() == readingVerb
	}
	return slices.ContainsFunc(c.candidates, isExplicit) || (c.isSameBlock(c.next) && slices.ContainsFunc(c.next.candidates, isExplicit))
}

func (c *candidate) addLayoutFeatures(set *featureSet) {
	section := c.getSection(c.head)
	set.add("section", section)
	set.addIf(c.isJotting(), "jotting")
	set.add("block", string(c.Block.Kind), strconv.FormatBool(c.StartsLine && c.framePosition == 0))
	if c.previous != nil && (c.isSameBlock(c.previous) || c.previous.Block.Kind == c.Block.Kind) {
		set.add("previous line", c.previous.describeOpening(), strconv.FormatBool(len(c.previous.listTasks()) > 0))
	}
	if c.next != nil && (c.isSameBlock(c.next) || c.next.Block.Kind == c.Block.Kind) {
		set.add("next line", c.next.describeOpening())
	}
}
