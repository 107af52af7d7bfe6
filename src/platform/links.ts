import type { Unsubscribe } from './subscription';

export interface Links {
  /**
   * Delivers each incoming URL once, from deep links, notification presses,
   * shortcuts and widgets. URLs that arrive without a listener, including the
   * one that launched the app, are queued for the next listener.
   */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` outside the app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
}

export type ShortcutKind = 'capture' | 'record' | 'newTask';

export interface Shortcut {
  kind: ShortcutKind;
  title: string;
  url: string;
}

export interface Shortcuts {
  /** Replaces the app icon's shortcuts. A press arrives through `Links`. */
  setItems(shortcuts: Shortcut[]): void;
}
