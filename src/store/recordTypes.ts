import type { Changes, RecordType } from '../api';

export type SingletonType = 'user' | 'usage' | 'pomodoro';
export type TableName = RecordType | SingletonType;

export type RecordOf<Type extends TableName> = ({
  [T in RecordType]: Changes[T][number];
} & Pick<Changes, SingletonType>)[Type];

/** The id of the only record of a SingletonType. */
export const SINGLETON_ID = 'current';

export const SINGLETON_TYPES: SingletonType[] = ['user', 'usage', 'pomodoro'];

/** In the order of hydration: what the first screens show, then the large types. */
export const RECORD_TYPES: RecordType[] = [
  'entities',
  'tasks',
  'meetings',
  'digests',
  'imports',
  'notes',
  'mentions',
  'documents',
  'transcripts',
  'strokes',
];

export interface RecordKey {
  type: TableName;
  id: string;
}

/** The server's state of one record; `record` is null when it was deleted. */
export interface RecordUpdate extends RecordKey {
  record: RecordOf<TableName> | null;
}

type RecordEffect = {
  [Type in TableName]: { type: Type; id: string } & (
    | { kind: 'create'; record: RecordOf<Type> }
    | { kind: 'patch'; fields: Partial<RecordOf<Type>> }
    | { kind: 'remove' }
  );
}[TableName];

export interface CheckboxEffect {
  type: 'notes' | 'meetings';
  id: string;
  kind: 'checkbox';
  blockId: string;
  isChecked: boolean;
}

/** What a mutation changes on the device until the server's result is pulled. */
export type Effect = RecordEffect | CheckboxEffect;

export function getRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}
