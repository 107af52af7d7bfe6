/** Sizes of the daily note and the calendar, in dp. */
export const noteSizes = {
  sidePanelWidth: 324,
  dateTitleWidth: 136,
  taskCardWidth: 292,
  chipMaxWidth: 220,
  eventBarWidth: 3,
  eventTimeWidth: 52,
  hourHeight: 56,
} as const;

/** How much of a calendar's colour fills its events; low enough to keep text legible on any colour. */
export const EVENT_TINT_OPACITY = 0.16;
