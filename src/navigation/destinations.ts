import type { IconName } from '../components';
import type { StackName, TabName } from './types';

export const TAB_NAMES = [
  'Today',
  'Tasks',
  'Meetings',
  'Atlas',
] as const satisfies TabName[];

export const MENU_NAMES = [
  'Calendar',
  'Focus',
  'Digests',
  'Documents',
] as const satisfies StackName[];

export const destinationIcons = {
  Today: 'notebook-outline',
  Tasks: 'checkbox-marked-circle-outline',
  Meetings: 'microphone-outline',
  Atlas: 'compass-outline',
  Search: 'magnify',
  Calendar: 'calendar-blank-outline',
  Focus: 'timer-outline',
  Digests: 'chart-box-outline',
  Documents: 'file-document-multiple-outline',
  Settings: 'cog-outline',
} as const satisfies Partial<Record<TabName | StackName, IconName>>;

/** A top-level screen: a row of the sidebar. */
export type Destination = keyof typeof destinationIcons;

export function isDestination(routeName: string): routeName is Destination {
  return routeName in destinationIcons;
}

export function isTabName(routeName: string): routeName is TabName {
  return TAB_NAMES.some(name => name === routeName);
}
