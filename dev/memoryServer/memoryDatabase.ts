import type {
  Changes,
  Error as ErrorBody,
  ErrorCode,
  Pomodoro,
  RecordType,
  Usage,
  User,
} from '../../src/api';
import { RECORD_TYPES, type RecordOf } from '../../src/store/recordTypes';

export class HttpFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Pick<ErrorBody, 'limit' | 'isAccountDeleted'> = {},
  ) {
    super(`${status} ${code}`);
  }
}

interface Row {
  type: RecordType;
  id: string;
  version: number;
  /** Null for a tombstone. */
  record: object | null;
}

/** One account's records, with the version counter that `GET /changes` pages by. */
export function createMemoryDatabase(
  user: User,
  onChange: (change: { type: RecordType; id: string }) => void,
) {
  let rows = new Map<string, Row>();
  let version = 0;
  let epoch = 0;
  const usage: Usage = {
    month: new Date().toISOString().slice(0, 'YYYY-MM'.length),
    meetingMinutes: 0,
    digests: 0,
    meetingMinuteLimit: 120,
    digestLimit: 2,
  };
  const pomodoro: Pomodoro = {
    phase: 'idle',
    endsAt: null,
    pausedRemainingSec: null,
    updatedAt: new Date(0).toISOString(),
  };
  const account = { user, usage, pomodoro };

  function write(type: RecordType, id: string, record: object | null) {
    version += 1;
    rows.set(`${type}/${id}`, { type, id, version, record });
    onChange({ type, id });
  }

  function find<Type extends RecordType>(type: Type, id: string) {
    return rows.get(`${type}/${id}`)?.record as
      | RecordOf<Type>
      | null
      | undefined;
  }

  function get<Type extends RecordType>(type: Type, id: string) {
    const record = find(type, id);
    if (record === null) {
      throw new HttpFailure(410, 'deleted');
    }
    if (!record) {
      throw new HttpFailure(404, 'not_found');
    }
    return record;
  }

  function put<Type extends RecordType>(type: Type, record: RecordOf<Type>) {
    write(type, record.id, record);
    return record;
  }

  function getChanges(cursor = `${epoch}.0`, limit: number): Changes {
    const [cursorEpoch, cursorVersion] = cursor.split('.').map(Number);
    if (cursorEpoch !== epoch) {
      throw new HttpFailure(409, 'cursor_reset');
    }
    const changed = [...rows.values()]
      .filter(row => row.version > cursorVersion)
      .sort((left, right) => left.version - right.version);
    const page = changed.slice(0, limit);
    const hasMore = changed.length > limit;
    const pageVersion = hasMore ? page[limit - 1].version : version;
    const lists = RECORD_TYPES.map(type => [
      type,
      page.flatMap(row => (row.type === type && row.record) || []),
    ]);
    return {
      ...(Object.fromEntries(lists) as Pick<Changes, RecordType>),
      ...account,
      cursor: `${epoch}.${pageVersion}`,
      hasMore,
      progress: hasMore ? pageVersion / version : 1,
      deletions: page
        .filter(row => !row.record)
        .map(({ type, id }) => ({ type, id })),
    };
  }

  return {
    account,
    find,
    get,
    put,
    getChanges,
    /** Like the real create routes: an existing id changes nothing. */
    create: <Type extends RecordType>(type: Type, record: RecordOf<Type>) =>
      find(type, record.id) === undefined
        ? put(type, record)
        : get(type, record.id),
    patch: <Type extends RecordType>(
      type: Type,
      id: string,
      fields: Partial<RecordOf<Type>>,
    ) => put(type, { ...get(type, id), ...fields }),
    remove: (type: RecordType, id: string) => write(type, id, null),
    /** Returns a function that restores the records as they are now. */
    createBackup() {
      const savedRows = new Map(rows);
      return () => {
        rows = savedRows;
        epoch += 1;
      };
    },
  };
}

export type MemoryDatabase = ReturnType<typeof createMemoryDatabase>;
