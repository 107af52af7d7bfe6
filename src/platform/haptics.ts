export type HapticEffect = 'selection' | 'light' | 'medium' | 'success';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
