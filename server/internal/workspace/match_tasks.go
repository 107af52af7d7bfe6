package workspace

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"daymark/server/internal/extract"
	"daymark/server/internal/model"
)

const (
	// highSimilarity is the CompareTitles score required of two sentences, or of titles in different blocks.
	highSimilarity = 0.8
	// maxComparisonCount bounds the quadratic comparison of titles.
	maxComparisonCount = 40_000
)

// taskMatcher pairs extracted tasks with stored ones. Its lists hold the tasks without a pair.
type taskMatcher struct {
	stored, extracted []*model.Task
	matches           map[*model.Task]*model.Task
}

// matchTasks maps an extracted task to the stored task that it continues, by the strongest evidence first.
func matchTasks(stored, extracted []*model.Task) (matches map[*model.Task]*model.Task, unmatchedStored []*model.Task) {
	matcher := taskMatcher{stored: slices.Clone(stored), extracted: slices.Clone(extracted), matches: map[*model.Task]*model.Task{}}
	matcher.matchByKey(func(task *model.Task) string { return extract.NormalizeTitle(task.ExtractedTitle) })
	matcher.matchByKey(func(task *model.Task) string { return extract.NormalizeTitle(task.Title) })
	matcher.matchByKey(getCheckboxKey)
	getTitle := func(task *model.Task) string { return task.ExtractedTitle }
	matcher.matchBySimilarity(getEvidenceKey, getTitle, extract.RewordingSimilarity)
	// A title changes without its sentence when an entity in it has been renamed or merged.
	matcher.matchBySimilarity(getEvidenceKey, func(task *model.Task) string { return *task.SourceText }, highSimilarity)
	matcher.matchBySimilarity(func(*model.Task) string { return "" }, getTitle, highSimilarity)
	matcher.matchByKey(getPeopleKey)
	return matcher.matches, matcher.stored
}

// getCheckboxKey identifies a live checkbox task by its block, whatever its text has become.
func getCheckboxKey(task *model.Task) string {
	if !task.IsCheckbox || task.DeletedAt.Valid {
		return ""
	}
	return getEvidenceKey(task)
}

// getPeopleKey identifies an open task by its block and its people. It omits a task whose title
// the user has edited, because that title would hide the new sentence.
func getPeopleKey(task *model.Task) string {
	_, isTitleEdited := task.FieldTimes[fieldTitle]
	if len(task.PersonIDs) == 0 || task.IsDone() || task.DeletedAt.Valid || isTitleEdited {
		return ""
	}
	return fmt.Sprint(getEvidenceKey(task), task.PersonIDs)
}

func getEvidenceKey(task *model.Task) string {
	if task.SourceOffsetMs != nil {
		return "offset:" + strconv.Itoa(*task.SourceOffsetMs)
	}
	return "block:" + *task.SourceBlockID
}

func groupTasks(tasks []*model.Task, getKey func(*model.Task) string) map[string][]*model.Task {
	groups := map[string][]*model.Task{}
	for _, task := range tasks {
		key := getKey(task)
		groups[key] = append(groups[key], task)
	}
	return groups
}

// matchByKey pairs the tasks whose keys are equal and not empty.
func (m *taskMatcher) matchByKey(getKey func(*model.Task) string) {
	storedGroups := groupTasks(m.stored, getKey)
	for _, task := range m.extracted {
		if key := getKey(task); key != "" && len(storedGroups[key]) > 0 {
			m.matches[task], storedGroups[key] = storedGroups[key][0], storedGroups[key][1:]
		}
	}
	m.removeMatchedTasks()
}

// matchBySimilarity pairs tasks of equal key, the most similar texts first.
func (m *taskMatcher) matchBySimilarity(getKey, getText func(*model.Task) string, minSimilarity float64) {
	type candidate struct {
		stored, extracted *model.Task
		similarity        float64
	}
	var candidates []candidate
	storedGroups, comparisonCount := groupTasks(m.stored, getKey), 0
	for _, extracted := range m.extracted {
		group := storedGroups[getKey(extracted)]
		if comparisonCount += len(group); comparisonCount > maxComparisonCount {
			break
		}
		for _, stored := range group {
			if similarity := extract.CompareTitles(getText(stored), getText(extracted)); similarity >= minSimilarity {
				candidates = append(candidates, candidate{stored, extracted, similarity})
			}
		}
	}
	slices.SortStableFunc(candidates, func(left, right candidate) int { return cmp.Compare(right.similarity, left.similarity) })
	isTaken := map[*model.Task]bool{}
	for _, pair := range candidates {
		if !isTaken[pair.stored] && m.matches[pair.extracted] == nil {
			m.matches[pair.extracted], isTaken[pair.stored] = pair.stored, true
		}
	}
	m.removeMatchedTasks()
}

func (m *taskMatcher) removeMatchedTasks() {
	isMatched := make(map[*model.Task]bool, 2*len(m.matches))
	for extracted, stored := range m.matches {
		isMatched[extracted], isMatched[stored] = true, true
	}
	m.stored = slices.DeleteFunc(m.stored, func(task *model.Task) bool { return isMatched[task] })
	m.extracted = slices.DeleteFunc(m.extracted, func(task *model.Task) bool { return isMatched[task] })
}
