package lexicon

import (
	"fmt"
	"slices"
	"strings"
)

// Lists holds the sections of a word-list file. A section starts with a "[name]" line and
// continues with items separated by ", " or by line breaks. A line starting with "#" is a comment.
type Lists map[string][]string

// ParseLists parses the content of a word-list file.
func ParseLists(content string) Lists {
	lists := Lists{}
	var section string
	for line := range strings.Lines(content) {
		line = strings.TrimSpace(line)
		switch {
		case line == "" || strings.HasPrefix(line, "#"):
		case strings.HasPrefix(line, "[") && strings.HasSuffix(line, "]"):
			section = line[1 : len(line)-1]
		default:
			lists[section] = append(lists[section], strings.Split(line, ", ")...)
		}
	}
	return lists
}

// Items returns the items of section. The files are embedded, so a missing section is a
// programming error and panics.
func (l Lists) Items(section string) []string {
	items, exists := l[section]
	if !exists {
		panic(fmt.Sprintf("word list has no section %q", section))
	}
	return slices.Clip(items)
}

// Map returns the "key = value" items of section.
func (l Lists) Map(section string) map[string]string {
	values := map[string]string{}
	for _, item := range l.Items(section) {
		key, value, _ := strings.Cut(item, " = ")
		values[key] = value
	}
	return values
}

// Set returns the phrases of sections. Each phrase keeps its section's name as its class.
func (l Lists) Set(sections ...string) *PhraseSet {
	set := &PhraseSet{byFirstWord: map[string][]phrase{}, byLastWord: map[string][]phrase{}, wordClasses: map[string]string{}}
	for _, section := range sections {
		for _, item := range l.Items(section) {
			set.add(phrase{words: strings.Fields(item), class: section})
		}
	}
	return set
}

// Group returns the phrases of every section named "prefix: class", with that class.
func (l Lists) Group(prefix string) *PhraseSet {
	members := Lists{}
	var classes []string
	for section, items := range l {
		if class, isMember := strings.CutPrefix(section, prefix+": "); isMember {
			members[class] = items
			classes = append(classes, class)
		}
	}
	slices.Sort(classes)
	return members.Set(classes...)
}
