package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

const (
	defaultTitle    = "Discussion"
	otherTasksTitle = "Other actions"
	untitledTitle   = "Other business"
	maxTitleLength  = 4
	// possessionCategory is the WordNet category of nouns that are money already, such as "fee".
	possessionCategory = 21
)

// titler names the threads of one meeting.
type titler struct {
	// clauseCounts holds the number of the meeting's clauses that contain each stem.
	clauseCounts map[string]int
	isUsed       map[string]bool
	// subject is the title of the first topic, if it is short and was announced.
	subject grammar.Text
	isLong  bool
}

func newTitler(v *conversation) *titler {
	return &titler{clauseCounts: v.countStems(), isUsed: map[string]bool{}, isLong: v.isLong}
}

// chooseTitle returns the announced topic of t or its main noun phrase. It makes a title of one word
// more specific, and adds a second phrase where the first leaves most points uncovered.
func (r *titler) chooseTitle(t *thread) string {
	candidates := r.rankCandidates(t)
	title := t.announcement
	if ordinalValues[title.WordAt(0)] == 0 {
		title = trimModifiers(title)
	}
	isAnnounced := len(title) > 0 && !slices.ContainsFunc(title, func(piece grammar.Piece) bool {
		return isNoun(piece) && !r.isReliable(piece) && !strings.Contains(piece.Word, "-")
	})
	if event := findScheduledEvent(t); event != nil && !isAnnounced {
		title = event
	} else if !isAnnounced {
		if len(candidates) == 0 {
			return defaultTitle
		}
		title = candidates[0].text
	}
	if isName := title[len(title)-1].Entity != nil; !isPerson(title[0]) && !(isName && isAnnounced) {
		title = r.specifyTitle(title, t, candidates)
	}
	if second := findSecondSubject(title, t, candidates); second != nil && !isAnnounced {
		title = slices.Concat(title, grammar.Text{newPiece("and", "CC")}, convertToInnerCase(second))
	}
	if len(r.isUsed) == 0 && isAnnounced && len(title) <= 2 && !isPerson(title[0]) && !attributeNouns.Has(title[len(title)-1].Word) {
		r.subject = title
	}
	if detail := findDetail(title, t, candidates); detail != nil {
		title = slices.Concat(title, grammar.Text{newMark(":")}, convertToInnerCase(detail))
	}
	r.isUsed[title.String()] = true
	return title.String()
}

// findScheduledEvent returns "launch date" if t agrees to "launch on May 4", which names no noun. It returns nil otherwise.
func findScheduledEvent(t *thread) grammar.Text {
	for _, p := range t.points {
		isDated := p.text.WordAt(1) == "on" && (isDate(getPiece(p.text, 2)) || len(p.text) > 2 && isDay(p.text[2:])) && !strings.HasSuffix(p.text[2].Word, "s")
		if p.kind == kindAgreed && isDated && isAction(p.text[0]) && p.text[0].Entry.NounCategory > 0 && len(collectNounStems(p.text)) == 0 && p.text[0].Word != "go" {
			return grammar.Text{p.text[0], newPiece("date", "NN")}
		}
	}
	return nil
}

// findSecondSubject returns the subject of a verdict of t that shares no word with the points that title covers, or nil.
func findSecondSubject(title grammar.Text, t *thread, candidates []titleCandidate) grammar.Text {
	const minScoreShare = 0.4
	titleStems := collectContentStems(title)
	var covered, uncovered []string
	hasVerdict, isTaskList := false, !t.hasKind(kindFact, kindAgreed, kindOpen, kindRejected, kindProposed)
	for _, p := range t.points {
		isVerdict := p.kind == kindAgreed || p.kind == kindOpen || isTaskList
		if document.CountSharedStems(titleStems, p.stems) > 0 {
			covered, hasVerdict = append(covered, p.stems...), hasVerdict || isVerdict || p.kind == kindTask || p.kind == kindRejected && p == t.points[0]
		} else if isVerdict {
			uncovered = append(uncovered, p.stems...)
		}
	}
	covered, uncovered = sortStems(covered), sortStems(uncovered)
	for _, candidate := range candidates {
		isApart := document.CountSharedStems(candidate.stems, covered) == 0 && document.CountSharedStems(candidate.stems, uncovered) > 0
		if hasVerdict && isApart && candidate.score >= minScoreShare*candidates[0].score &&
			len(title)+len(candidate.text) <= maxTitleLength && !slices.ContainsFunc(title, isConnector) {
			return candidate.text
		}
	}
	return nil
}

func isConnector(piece grammar.Piece) bool {
	return grammar.Prepositions.Has(piece.Word) || piece.Word == "and"
}
