export type HexColor = `#${string}`;

export interface WidgetPalette {
  background: HexColor;
  text: HexColor;
  mutedText: HexColor;
  urgent: HexColor;
}

export interface WidgetLine {
  text: string;
  url: string;
  marker: 'task' | 'urgentTask' | 'highlight';
}

/** Localized content, ready to draw. */
export interface WidgetContent {
  heading: string;
  /** A formatted count, or empty. */
  count: string;
  lines: WidgetLine[];
  /** Shown when `lines` is empty. */
  message: string;
  url: string;
}

export interface WidgetEntry {
  /** Epoch milliseconds. The entry shows until the next one starts. */
  startsAt: number;
  small: WidgetContent;
  medium: WidgetContent;
}

export interface WidgetSnapshot {
  light: WidgetPalette;
  dark: WidgetPalette;
  /** Ascending by `startsAt`, never empty. */
  entries: WidgetEntry[];
}

export interface Widgets {
  update(snapshot: WidgetSnapshot): Promise<void>;
}
