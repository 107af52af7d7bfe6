/** Messages between the app and the editor page. Both sides validate what they receive. */
import { z } from 'zod';
import { isAllowedLink } from '../../domain/linkAddress';

const linkSchema = z.string().refine(isAllowedLink);
const entityKindSchema = z.enum(['person', 'project', 'organization']);

/** Identifies one load of one document; messages of another session are not applied to it. */
const sessionId = z.number().int();
/** The count of local changes in a session. */
const revision = z.number().int().nonnegative();

const commandSchema = z.enum([
  'bold',
  'italic',
  'strike',
  'heading',
  'bulletList',
  'orderedList',
  'taskList',
  'indent',
  'outdent',
  'table',
  'addRow',
  'deleteRow',
  'addColumn',
  'deleteColumn',
  'deleteTable',
  'mention',
  'reminder',
  'undo',
  'redo',
  'focus',
  'blur',
]);

const configurationSchema = z.object({
  scheme: z.enum(['light', 'dark']),
  fontScale: z.number().positive(),
  labels: z.object({
    editor: z.string(),
    placeholder: z.string(),
    checkbox: z.string(),
    /** Contains "{time}". */
    reminderSet: z.string(),
    reminderPast: z.string(),
    reminderMissingTime: z.string(),
    reminderInvalidTime: z.string(),
  }),
});

const annotationsSchema = z.object({
  /** Detected mentions to underline. */
  underlines: z.array(
    z.object({
      blockId: z.string(),
      text: z.string().min(1),
      entityId: z.string(),
      kind: entityKindSchema,
    }),
  ),
  /** The current name and kind of each entity link; a deleted entity is absent. */
  linkedEntities: z.record(
    z.object({ name: z.string(), kind: entityKindSchema }),
  ),
  /** Reminders at or before this minute of the day are past. Null disables reminder chips. */
  elapsedMinute: z.number().nullable(),
});

const suggestionSchema = z.object({
  entityId: z.string(),
  name: z.string().min(1),
  kind: entityKindSchema,
  /** Selecting it creates the entity. */
  isNew: z.boolean(),
});

const suggestionListSchema = z.object({
  /** The status text that the list answers. */
  textBeforeCursor: z.string(),
  replacedText: z.string().min(1),
  suggestions: z.array(suggestionSchema).min(1),
});

const statusSchema = z.object({
  isFocused: z.boolean(),
  /** The input of autocomplete. */
  textBeforeCursor: z.string(),
  /** The suggestion that Enter selects. */
  suggestionIndex: z.number().int().nullable(),
  isSuggestionDismissed: z.boolean(),
  activeCommands: z.array(commandSchema),
  canUndo: z.boolean(),
  canRedo: z.boolean(),
  /** The link and the underlined entity at the cursor. */
  href: linkSchema.nullable(),
  entityId: z.string().nullable(),
});

const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('configure'),
    configuration: configurationSchema,
  }),
  // With its `annotations`, a document is laid out once instead of twice.
  z.object({
    type: z.literal('load'),
    sessionId,
    html: z.string(),
    annotations: annotationsSchema.optional(),
  }),
  // Ignored unless `revision` is the page's current one.
  z.object({
    type: z.literal('replace'),
    sessionId,
    revision,
    html: z.string(),
  }),
  z.object({ type: z.literal('annotate'), annotations: annotationsSchema }),
  z.object({ type: z.literal('command'), command: commandSchema }),
  z.object({ type: z.literal('setLink'), href: linkSchema.nullable() }),
  z.object({
    type: z.literal('insertMention'),
    entityId: z.string(),
    name: z.string().min(1),
    replacedText: z.string().min(1),
  }),
  z.object({
    type: z.literal('suggest'),
    list: suggestionListSchema.nullable(),
  }),
  z.object({ type: z.literal('reveal'), blockId: z.string() }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  // Answers `load` and an accepted `replace`: `html` is the base of the next change.
  z.object({ type: z.literal('applied'), sessionId, html: z.string() }),
  z.object({
    type: z.literal('change'),
    sessionId,
    revision,
    html: z.string(),
  }),
  z.object({ type: z.literal('status'), status: statusSchema }),
  z.object({ type: z.literal('openEntity'), entityId: z.string() }),
  z.object({ type: z.literal('openLink'), href: linkSchema }),
  z.object({ type: z.literal('sizeLimitReached') }),
  // Selected with a key; the page inserts its link.
  z.object({
    type: z.literal('suggestionSelected'),
    suggestion: suggestionSchema,
  }),
]);

export type EditorCommand = z.infer<typeof commandSchema>;
export type PageConfiguration = z.infer<typeof configurationSchema>;
export type Annotations = z.infer<typeof annotationsSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
export type SuggestionList = z.infer<typeof suggestionListSchema>;
export type EditorStatus = z.infer<typeof statusSchema>;
export type SuggestionStatus = Pick<
  EditorStatus,
  'suggestionIndex' | 'isSuggestionDismissed'
>;
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(
  schema: z.ZodType<Message>,
  data: string,
): Message | null {
  try {
    return schema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/** Returns null when `data` is not a valid message from the app. */
export function parseHostMessage(data: string): HostMessage | null {
  return parseMessage(hostMessageSchema, data);
}

/** Returns null when `data` is not a valid message from the page. */
export function parsePageMessage(data: string): PageMessage | null {
  return parseMessage(pageMessageSchema, data);
}
