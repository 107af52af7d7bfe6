import type {
  Meeting,
  MeetingPatch,
  Mention,
  NewMeeting,
  Task,
} from '../../api';
import type { NewMutation } from '../../sync/mutation';
import type { HtmlChange, Outbox } from '../../sync/outbox';
import { listTaskEffects } from './checkboxes';
import { removeMentions } from './entityMutations';

export type NewMeetingFields = Omit<NewMeeting, 'updatedAt'>;
export type MeetingFields = Omit<MeetingPatch, 'updatedAt'>;

const getTarget = (id: string) => ({ type: 'meetings', id } as const);

export function createMeeting(
  id: string,
  { title, startedAt }: NewMeetingFields,
  updatedAt: string,
): NewMutation {
  const record: Meeting = {
    id,
    title,
    startedAt,
    durationSec: 0,
    status: 'recording',
    progress: 0,
    hasAudio: false,
    hasSpeech: false,
    summary: [],
    agreements: [],
    notesHtml: '',
  };
  const body = { title, startedAt, updatedAt };
  return {
    request: { route: 'PUT /meetings/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'create', record }],
  };
}

export function updateMeeting(
  id: string,
  fields: MeetingFields,
  updatedAt: string,
): NewMutation {
  const body = { ...fields, updatedAt };
  const visibleFields: Partial<Meeting> =
    fields.durationSec === undefined
      ? fields
      : { ...fields, status: 'uploading' };
  return {
    request: { route: 'PATCH /meetings/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'patch', fields: visibleFields }],
  };
}

export function enqueueMeetingNotesEdit(
  outbox: Outbox,
  id: string,
  change: HtmlChange,
  tasks: readonly Task[] = [],
) {
  const fields = { notesHtml: change.contentHtml };
  outbox.enqueueRichText(getTarget(id), change, body => ({
    request: { route: 'PUT /meetings/{id}/notes', id, body },
    effects: [
      { ...getTarget(id), kind: 'patch', fields },
      ...listTaskEffects(tasks, body),
    ],
  }));
}

export function processMeeting(id: string): NewMutation {
  const fields = { status: 'processing', progress: 0 } as const;
  return {
    request: { route: 'POST /meetings/{id}/process', id },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'patch', fields }],
  };
}

export function deleteMeeting(
  id: string,
  mentions: readonly Mention[],
): NewMutation {
  return {
    request: { route: 'DELETE /meetings/{id}', id },
    target: getTarget(id),
    effects: [
      { ...getTarget(id), kind: 'remove' },
      { type: 'transcripts', id, kind: 'remove' },
      ...removeMentions(mentions),
    ],
  };
}
