export const focusSizes = {
  ringDiameter: 288,
  largeRingDiameter: 420,
  ringStroke: 10,
} as const;
