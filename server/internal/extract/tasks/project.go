package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
)

func (p *passage) findProjectIn(span document.Span) *document.Entity {
	var project *document.Entity
	for _, name := range p.Names {
		if name.Entity.Kind == document.KindProject && name.Overlaps(span) {
			project = name.Entity
		}
	}
	return project
}

func (p *passage) findAnyProject() *document.Entity {
	return p.findProjectIn(document.Span{End: len(p.Words)})
}

// linkProjects sets the blockProject of each passage.
func linkProjects(passages []*passage) {
	for _, current := range passages {
		if current.blockProject = current.findAnyProject(); current.blockProject == nil && current.isSameBlock(current.previous) {
			current.blockProject = current.previous.blockProject
		}
	}
	for _, current := range slices.Backward(passages) {
		if current.blockProject == nil && current.isSameBlock(current.next) {
			current.blockProject = current.next.blockProject
		}
	}
}

// findProject returns the project named in the task, else in its sentence, its block, or a label above it.
func (c *candidate) findProject(area scope) *document.Entity {
	for _, span := range []document.Span{area.title, {End: c.head}, {End: len(c.Words)}} {
		if project := c.findProjectIn(span); project != nil {
			return project
		}
	}
	if c.blockProject != nil {
		return c.blockProject
	}
	for label := c.introduction; label != nil; label = label.introduction {
		if project := label.findAnyProject(); project != nil {
			return project
		}
	}
	for label := c.heading; label != nil; label = label.heading {
		if project := label.findAnyProject(); project != nil {
			return project
		}
	}
	return nil
}
