export type { HtmlChange } from '../sync/outbox';
export type { Upload } from '../sync/uploads';
export * from './accountHooks';
export type { Actions } from './actions/createActions';
export type {
  EntityFields,
  NewTaskFields,
  TaskFields,
} from './actions/mutations';
export * from './appStore';
export type { Preferences } from './preferences';
export * from './recordHooks';
export type { RecordChange } from './recordTable';
export { SINGLETON_ID, type RecordOf, type TableName } from './recordTypes';
export type { SessionState } from './session';
export * from './StoreProvider';
export * from './syncHooks';
export type { Tables } from './tables';
export type { Workspace } from './workspace';
