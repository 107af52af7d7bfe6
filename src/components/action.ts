import type { IconName } from './Icon';

export type Action = { label: string; onPress: () => void };

export type IconAction = Action & { icon: IconName; isDisabled?: boolean };
