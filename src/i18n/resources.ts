import account from './en/account.json';
import atlas from './en/atlas.json';
import calendar from './en/calendar.json';
import canvas from './en/canvas.json';
import common from './en/common.json';
import digests from './en/digests.json';
import documents from './en/documents.json';
import focus from './en/focus.json';
import meetings from './en/meetings.json';
import note from './en/note.json';
import search from './en/search.json';
import signIn from './en/signIn.json';
import sync from './en/sync.json';
import tasks from './en/tasks.json';
import widget from './en/widget.json';

export const englishResources = {
  account,
  atlas,
  calendar,
  canvas,
  common,
  digests,
  documents,
  focus,
  meetings,
  note,
  search,
  signIn,
  sync,
  tasks,
  widget,
};
