import type { Node, ResolvedPos } from '@tiptap/pm/model';
import { Decoration } from '@tiptap/pm/view';
import type {
  Annotations,
  PageConfiguration,
} from '../../src/components/richText/bridgeProtocol';
import {
  formatMinuteOfDay,
  parseReminderLines,
  type ReminderLine,
} from '../../src/domain/reminderSyntax';
import { findBlockAt } from './blockIds';

export interface DecorationSource extends Omit<Annotations, 'underlines'> {
  /** Longest text first, so that "Ana Ruiz" is matched before "Ana". */
  underlinesByBlockId: Map<string, Annotations['underlines']>;
  labels: PageConfiguration['labels'];
}

/** Scripts without spaces have no word boundary to require. */
const WORD_CHARACTER_PATTERN = /[\p{Lu}\p{Ll}\p{N}\p{M}]/u;

/** Returns text whose indexes are document offsets: an entity link is U+FFFC and a line break "\n". */
export function getOffsetText(
  textblock: Node,
  from: number,
  to: number,
): string {
  return textblock.textBetween(from, to, null, leaf =>
    leaf.type.name === 'hardBreak' ? '\n' : '\ufffc',
  );
}

function decorateUnderlines(
  start: ResolvedPos,
  text: string,
  source: DecorationSource,
) {
  const blockId = findBlockAt(start)?.node.attrs.id;
  const decorations: Decoration[] = [];
  for (const underline of source.underlinesByBlockId.get(blockId) ?? []) {
    const { entityId, kind } = underline;
    let index = text.indexOf(underline.text);
    while (index !== -1) {
      const endIndex = index + underline.text.length;
      const from = start.pos + index;
      const to = start.pos + endIndex;
      const neighbors = text.charAt(index - 1) + text.charAt(endIndex);
      const isOverlapping = decorations.some(
        other => other.from < to && from < other.to,
      );
      if (!isOverlapping && !WORD_CHARACTER_PATTERN.test(neighbors)) {
        const attributes = {
          class: 'underline',
          role: 'link',
          'data-entity-id': entityId,
          'data-kind': kind,
        };
        decorations.push(Decoration.inline(from, to, attributes, { entityId }));
      }
      index = text.indexOf(underline.text, endIndex);
    }
  }
  return decorations;
}

function decorateMentions(start: ResolvedPos, source: DecorationSource) {
  const decorations: Decoration[] = [];
  start.parent.forEach((node, offset) => {
    const entity = source.linkedEntities[node.attrs.entityId];
    if (entity) {
      const from = start.pos + offset;
      decorations.push(Decoration.node(from, from + 1, {}, entity));
    }
  });
  return decorations;
}

function describeReminder(
  line: ReminderLine,
  elapsedMinute: number,
  labels: DecorationSource['labels'],
) {
  if (line.status !== 'valid') {
    return line.status === 'missingTime'
      ? { state: 'hint', label: labels.reminderMissingTime }
      : { state: 'warning', label: labels.reminderInvalidTime };
  }
  if (line.minuteOfDay <= elapsedMinute) {
    return { state: 'warning', label: labels.reminderPast };
  }
  const time = formatMinuteOfDay(line.minuteOfDay);
  return {
    state: 'scheduled',
    label: labels.reminderSet.replace('{time}', time),
  };
}

/** The chip is a pseudo-element of the block, so it never sits between the cursor and the text. */
function decorateReminders(
  start: ResolvedPos,
  text: string,
  { elapsedMinute, labels }: DecorationSource,
) {
  const container = start.node(-1);
  const isCell = container.type.spec.tableRole !== undefined;
  if (
    elapsedMinute === null ||
    container.attrs.checked ||
    (isCell && start.index(-2) > 0)
  ) {
    return [];
  }
  const chips = parseReminderLines(text).map(line =>
    describeReminder(line, elapsedMinute, labels),
  );
  if (chips.length === 0) {
    return [];
  }
  return [
    Decoration.node(start.before(), start.after(), {
      'data-reminder': (
        chips.find(chip => chip.state === 'warning') ?? chips[0]
      ).state,
      'data-reminder-label': chips.map(chip => chip.label).join(' · '),
    }),
  ];
}

/** Returns the decorations of the textblock whose content begins at `start`. */
export function decorateTextblock(
  start: ResolvedPos,
  source: DecorationSource,
): Decoration[] {
  if (start.parent.type.spec.code) {
    return [];
  }
  const text = getOffsetText(start.parent, 0, start.parent.content.size);
  return [
    ...decorateUnderlines(start, text, source),
    ...decorateMentions(start, source),
    ...decorateReminders(start, text, source),
  ];
}
