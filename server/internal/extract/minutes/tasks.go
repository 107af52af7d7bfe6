package minutes

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/tasks"
)

// addTasks adds a point for each spoken task, at the clause of its sentence that is closest to its title.
func (v *conversation) addTasks(found []tasks.Task) {
	bySentence := map[*document.Sentence][]*clause{}
	for _, c := range v.clauses {
		bySentence[c.sentence] = append(bySentence[c.sentence], c)
	}
	for _, task := range found {
		if len(bySentence[task.Sentence]) == 0 {
			continue
		}
		titleStems := document.CollectStems(task.Title)
		source := slices.MaxFunc(bySentence[task.Sentence], func(left, right *clause) int {
			return cmp.Or(cmp.Compare(document.CountSharedStems(titleStems, left.stems), document.CountSharedStems(titleStems, right.stems)),
				cmp.Compare(countIf(v.pointOf[left] == nil), countIf(v.pointOf[right] == nil)))
		})
		if v.isLong && (!isConcreteTask(task) || !isFluent(source.gist[min(len(source.gist), 2*countIf(source.isQuestion)):]) || len(listNounPhrases(source.gist)) == 0) {
			continue
		}
		added := &point{kind: kindTask, text: writeNumbers(tokenize(task.Title)), remark: describeAssignment(task), first: source, last: source}
		added.stems = sortStems(slices.Concat(titleStems, source.stems))
		if agreement := v.pointOf[source]; agreement != nil && agreement.kind == kindAgreed && isSameAction(agreement, titleStems) {
			if !strings.HasPrefix(agreement.text.String(), added.remark) {
				agreement.remark = added.remark
			}
			continue
		}
		v.addPoint(added)
	}
}

// isSameAction reports whether p and a task title with titleStems differ by one word at most.
func isSameAction(p *point, titleStems []string) bool {
	return document.CountSharedStems(titleStems, p.stems) >= len(titleStems)-1 && len(p.stems) <= len(titleStems)+1
}

// isConcreteTask reports whether the title of task has an object, and no pronoun that needs its context.
func isConcreteTask(task tasks.Task) bool {
	const minStemCount = 3
	hasPronoun := slices.ContainsFunc(document.SplitWords(task.Title), func(word string) bool {
		return grammar.ObjectPronouns.Has(word) || grammar.SubjectPronouns.Has(word) || isOneOf(word, "this", "that", "your", "my")
	})
	return !hasPronoun && !strings.Contains(task.Title, ",") && (task.DueDate != "" || task.Assignee != nil || len(document.CollectStems(task.Title)) >= minStemCount)
}

// describeAssignment returns who does task and by when, as in "Ana Ruiz, urgent, due Jan 15".
func describeAssignment(task tasks.Task) string {
	var details []string
	if task.Assignee != nil {
		details = append(details, task.Assignee.Name)
	}
	if task.Urgency == tasks.UrgencyHigh {
		details = append(details, "urgent")
	}
	if dueDate, err := time.Parse(time.DateOnly, task.DueDate); err == nil {
		details = append(details, "due "+dueDate.Format("Jan 2"))
	}
	return strings.Join(details, ", ")
}
