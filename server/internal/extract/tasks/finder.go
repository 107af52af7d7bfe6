// Package tasks finds the actions still to be done in a document. Rules propose candidates,
// a trained classifier accepts some, and rules word each title and fill its fields.
package tasks

import (
	"slices"
	"strings"
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

// thresholds holds the probabilities from which a candidate is a task.
type thresholds struct {
	// supported applies to a strong construction without objections, and other to the rest.
	supported, other float64
}

// The rules were written for the training corpus, so the classifier is overconfident on other text,
// and a false task costs more than a missed one. Choose these on notes that the rules have not seen.
var (
	writtenThresholds = thresholds{supported: 0.7, other: 0.8}
	spokenThresholds  = thresholds{supported: 0.4, other: 0.75}
)

// Task is an action that is still to be done.
type Task struct {
	Title string
	// DueDate is a YYYY-MM-DD date, or empty.
	DueDate string
	Urgency Urgency
	People  []*document.Entity
	// Assignee is the named person who is to do a task from a meeting, or nil. It is also in People.
	Assignee   *document.Entity
	Project    *document.Entity
	Sentence   *document.Sentence
	IsCheckbox bool
	// isImplied is true when the text has no verb for the task, as in "the report is due".
	isImplied bool
	stems     []string
}

// Find returns the tasks of parsed, whose names must be annotated. model scores candidates and antecedents.
func Find(parsed *document.Document, today time.Time, model *linear.Model) []Task {
	passages, talkFactor := buildPassages(parsed, today, model), parsed.GetTalkFactor()
	for _, current := range passages {
		for _, c := range current.candidates {
			c.isTask = c.decide(talkFactor)
		}
	}
	for _, current := range passages {
		for _, accepted := range current.listTasks() {
			accepted.resolveProVerb()
		}
	}
	var tasks []Task
	for _, current := range passages {
		isCheckbox := current.acceptCheckbox()
		for _, accepted := range current.listTasks() {
			if task, isValid := accepted.buildTask(today, isCheckbox); isValid {
				tasks, isCheckbox = addTask(tasks, task), false
			}
		}
	}
	return tasks
}

func (c *candidate) decide(talkFactor float64) bool {
	if c.isRedundant() {
		return false
	}
	support, objections := c.getSupport(), c.listObjections()
	if slices.ContainsFunc(objections, vetoes.Has) {
		return false
	}
	probability := c.model.Predict(c.buildFeatures(support, objections))
	if c.IsSpeech() && !c.isFirmlyAssigned() {
		probability = linear.Dilute(probability, talkFactor)
	}
	minimum := writtenThresholds
	if c.IsSpeech() {
		minimum = spokenThresholds
	}
	if support == supportStrong && len(objections) == 0 {
		return probability >= minimum.supported
	}
	return probability >= minimum.other
}

// isRedundant reports whether another task covers c: the second verb of "print and sign the form",
// the infinitive of "get the team to review it", a fragment whose sentence has a verb, or a bare "I'll do that".
func (c *candidate) isRedundant() bool {
	if c.IsSpeech() && c.isVolunteering() {
		return true
	}
	return slices.ContainsFunc(c.candidates, func(other *candidate) bool {
		isComplement := c.frame == frameInfinitive && other.form == formVerb && other.head < c.head && c.head < other.findClauseEnd()
		return other.isTask && (c.form == formFragment || isComplement || other.sharesObjectWith(c))
	})
}

// sharesObjectWith reports whether only other verbs and conjunctions lie between c and later.
func (c *candidate) sharesObjectWith(later *candidate) bool {
	if (later.frame != frameAnd && later.frame != frameComma) || later.head <= c.head || c.form != formVerb {
		return false
	}
	return !slices.ContainsFunc(c.Words[c.head+1:later.head], func(word string) bool {
		return word != "," && !grammar.Coordinators.Has(word) && !lexicon.IsActionVerb(word)
	}) && !lexicon.IsActionVerb(c.Words[c.head+1])
}

// acceptCheckbox makes the first sentence of an open checkbox a task, and reports whether p is one.
func (p *passage) acceptCheckbox() bool {
	if p.Block.Kind != document.BlockCheckbox || p.Block.IsChecked || p.isSameBlock(p.previous) {
		return false
	}
	if len(p.candidates) > 0 && p.candidates[0].form == formVerb && p.candidates[0].framePosition == 0 && p.candidates[0].frame == frameStart {
		p.candidates[0].isTask = true
		p.candidates = slices.DeleteFunc(p.candidates, func(c *candidate) bool { return c.form == formFragment })
	}
	if tasks := p.listTasks(); len(tasks) == 0 || tasks[0].form == formFragment {
		if len(p.tokenIndexes) == 0 {
			p.skeleton, p.tokenIndexes = p.Words[:1], []int{0}
		}
		p.candidates = []*candidate{{passage: p, form: formFragment, frame: frameStart, isTask: true}}
	}
	return true
}

// buildTask reports false when the wording leaves nothing to act on.
func (c *candidate) buildTask(today time.Time, isCheckbox bool) (Task, bool) {
	area := c.findScope()
	title := c.buildTitle(area.title.End)
	task := Task{Title: title.String(), Urgency: c.findTaskUrgency(area), Project: c.findProject(area), Sentence: c.Sentence, IsCheckbox: isCheckbox}
	task.isImplied = c.form == formNoun || c.form == formFragment || (c.form == formParticiple && c.frame != frameNeeded)
	if isCheckbox && (task.Title == "" || !c.IsEnglish) {
		task.Title = document.Capitalize(c.GetText(document.Span{End: len(c.Words)}))
	}
	if qualifier := c.findQualifier(area); qualifier != "" && isCheckbox && c.IsEnglish {
		task.Title += " (" + qualifier + ")"
	}
	if date := c.findDueDate(area, today); date != nil {
		task.DueDate = date.Date.Format(time.DateOnly)
	}
	if assignee := c.findAssignee(); assignee != nil && c.IsSpeech() {
		task.Assignee, task.People = assignee, []*document.Entity{assignee}
	}
	for _, piece := range title {
		if piece.Entity != nil && piece.Entity.Kind == document.KindPerson && !slices.Contains(task.People, piece.Entity) {
			task.People = append(task.People, piece.Entity)
		}
	}
	return task, isCheckbox || hasObject(title) || (len(title) == 1 && c.isListItem())
}

// hasObject reports whether title says more than "do it".
func hasObject(title grammar.Text) bool {
	return len(title) > 1 && slices.ContainsFunc(title[1:], func(piece grammar.Piece) bool {
		return piece.IsWord() && !strings.Contains(piece.Word, ":") && !grammar.IsFunctionWord(piece.Word) && !grammar.Particles.Has(piece.Word) && !emptyObjects.Has(piece.Word)
	})
}
