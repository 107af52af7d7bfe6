import type { ComponentType, Ref } from 'react';

export interface DatePickerProps {
  /** Calendar dates (YYYY-MM-DD). */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  onChange: (date: string) => void;
  /** Called when a `dialog` closes without a date. */
  onDismiss: () => void;
}

export interface DatePicker {
  /**
   * `inline` (iOS) draws a month grid in place. `dialog` (Android) draws
   * nothing and opens the system dialog on mount: unmount it after `onChange`
   * or `onDismiss`.
   */
  presentation: 'inline' | 'dialog';
  View: ComponentType<DatePickerProps>;
}

export interface WebViewHandle {
  /** The page receives `message` as the `data` of a `message` event on `window`. */
  postMessage(message: string): void;
  /** Gives the view native focus, which Android needs to show the keyboard. */
  requestFocus(): void;
}

/** The view fills its parent and is transparent. The page does its own scrolling and font scaling. */
export interface WebViewHostProps {
  ref?: Ref<WebViewHandle>;
  /** A self-contained page. It cannot navigate. */
  html: string;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The page's process died. The host loads `html` again by itself. */
  onProcessTerminated: () => void;
  /** The page tried to navigate to `url`. */
  onExternalLink: (url: string) => void;
}
