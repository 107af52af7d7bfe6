import type { LocalFile } from './files';
import type { Unsubscribe } from './subscription';

export type SharedItem =
  | { id: string; kind: 'text'; text: string }
  | { id: string; kind: 'file'; file: LocalFile };

export interface Sharing {
  /** Opens the system share sheet. */
  shareText(content: { title: string; text: string }): Promise<void>;
  /** Items shared in from other apps. They persist until acknowledged. */
  listReceived(): Promise<SharedItem[]>;
  /** Removes the item from the list; its file then belongs to the caller. */
  acknowledge(id: string): Promise<void>;
  /** Notifies when `listReceived` may have new items. */
  subscribe(listener: () => void): Unsubscribe;
}
