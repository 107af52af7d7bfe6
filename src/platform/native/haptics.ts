import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
