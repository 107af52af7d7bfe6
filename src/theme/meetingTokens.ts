export const meetingSizes = {
  /** From this short side of the window, the transcript is beside the notes. */
  sideBySideWidth: 500,
  timestampWidth: 52,
  scrubberTrack: 4,
  scrubberThumb: 14,
} as const;

/** Each halo rests at `scale` times the recorder's core and grows by `gain` at full level. */
export const recorderHalos = [
  { scale: 1.5, gain: 0.55, opacity: 0.12 },
  { scale: 1.22, gain: 0.3, opacity: 0.24 },
] as const;
