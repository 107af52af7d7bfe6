// Package minutes finds a meeting's agreements and summarizes it by topic. Write runs these stages:
//
//  1. Clean each sentence: disfluency.go, numbers.go, amounts.go, contractions.go, tags.go, context.go.
//  2. Split it into clauses: split.go, runons.go, join.go, clause.go.
//  3. Annotate each clause: stance.go, offers.go, announcements.go.
//  4. Find agreements: signals.go (classifier features), rating.go, agreements.go, wording.go.
//  5. Add the other points: tasks.go, proposals.go, statements.go, facts.go, answers.go.
//  6. Select the points and group them: selection.go, threads.go, topics.go.
//  7. Title the topics and add the typed notes: candidates.go, titles.go, specificity.go, notes.go.
//
// The stages share pieces.go, phrases.go, syntax.go, reference.go, inflection.go and style.go.
// lists.go loads cues.txt and words.txt, and training.go builds the classifier's examples.
package minutes
