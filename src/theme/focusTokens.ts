export const focusSizes = { ringDiameter: 288, ringStroke: 10 } as const;
