import type { Changes } from '../api';
import {
  RECORD_TYPES,
  SINGLETON_ID,
  SINGLETON_TYPES,
  type RecordUpdate,
} from '../store/recordTypes';

export function listUpdates(changes: Changes): RecordUpdate[] {
  return [
    ...SINGLETON_TYPES.map(type => ({
      type,
      id: SINGLETON_ID,
      record: changes[type],
    })),
    ...RECORD_TYPES.flatMap(type =>
      changes[type].map(record => ({ type, id: record.id, record })),
    ),
    ...changes.deletions.map(deletion => ({ ...deletion, record: null })),
  ];
}
